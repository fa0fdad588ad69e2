package httpapi_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

func TestSync_InvalidRecordIsStoredAndDoesNotBlockTheNext(t *testing.T) {
	t.Parallel()
	testCases := map[string]testutil.JSON{
		"ends before it starts": {"clock_out": parseClockTime("09:00")},
		"over 24 hours ahead":   {"clock_in": parseClockTime("2027-07-10 18:01")},
		"year 1":                {"clock_in": "0001-01-01T00:00:01Z"},
		"no time":               {"clock_in": nil},
		"unreadable time":       {"clock_in": "ten o'clock"},
		"unreadable id":         {"id": "\x00"},
		"unknown kind":          {"kind": "break"},
		"source manual":         {"source": "manual"},
		"source of a kiosk":     {"source": "kiosk"},
		"own check-in":          {"kind": "check_in"},
		"unknown project":       {"project_id": uuid.New()},
		"unknown photo":         {"photo_key": uuid.NewString()},
	}
	for name, overrides := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newSyncFixture(t)

			results := f.sendRecords(t, f.CrewA, extendClockRecord(f.createClockIn("10:00"), overrides), f.createClockIn("11:00"))

			assert.Equal(t, []string{"invalid", "applied"}, listSyncOutcomes(results))
			assert.Len(t, f.listSubmissions(t, "outcome = 'invalid'"), 1)
		})
	}
}

func TestSync_ItemThatIsNoObjectIsInvalid(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	results := f.sendRecords(t, f.CrewA, nil, 7, "text", f.createClockIn("11:00"))

	assert.Equal(t, []string{"invalid", "invalid", "invalid", "applied"}, listSyncOutcomes(results))
}

func TestSync_PersonOutsideTheSendersScopeIsInvalid(t *testing.T) {
	t.Parallel()
	f, otherFixture := newSyncFixture(t), newSyncFixture(t)
	f.CreateTimeEntry(t, f.CrewB, testutil.EntryOptions{ClockIn: "2027-07-09 10:00"})
	senders := map[*testutil.Client]string{f.CrewA: "self", f.KioskA: "kiosk", f.LeadA: "lead", f.ManagerB: "lead", otherFixture.Admin: "lead"}

	for sender, source := range senders {
		result := f.sendRecord(t, sender, f.createRecord(f.CrewB, source, "clock_in", f.Now()))

		assert.Equal(t, api.ClockRecordOutcomeInvalid, result.Outcome, sender.User.DisplayName)
		assert.Nil(t, result.OpenEntryClockIn)
	}
}

func TestSync_CrewCannotPutARecordOfAColleagueInReview(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	f.sendRecord(t, f.CrewA, f.createRecord(f.CrewB, "self", "clock_in", f.Now()))

	assert.Empty(t, f.listPendingReviews(t))
}

func TestSync_KioskTapOfAPersonWhoChangedCompanyIsKeptForReview(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.Exec(t, "UPDATE project_members SET company_id = ? WHERE user_id = ?", f.CompanyB.ID, f.CrewA.User.ID)

	f.sendRecord(t, f.KioskA, f.createRecord(f.CrewA, "kiosk", "clock_in", f.Now()))

	assert.Len(t, f.listPendingReviews(t), 1)
}

func TestSync_KioskForAllCompaniesClocksAnyMember(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	kiosk := f.CreateUser(t, testutil.UserOptions{Role: model.RoleKiosk, CanClockAllCompanies: true})
	record := f.createRecord(f.CrewB, "kiosk", "clock_in", f.Now())

	f.sendRecord(t, kiosk, record)

	assert.Equal(t, &f.CompanyB.ID, f.loadEntry(t, record).CompanyID)
}

func TestSync_KnownIdWithAnotherPersonIsInvalid(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	entry := f.CreateTimeEntry(t, f.CrewB, testutil.EntryOptions{ClockIn: "2027-07-09 10:00"})
	record := addClockOut(f.createEntryRecord(entry), "18:00")

	result := f.sendRecord(t, f.CrewA, record)

	assert.Equal(t, api.ClockRecordOutcomeInvalid, result.Outcome)
	assert.Equal(t, entry, f.loadEntry(t, record))
}

func TestSync_BatchOf501IsRefused(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	response := f.postRecords(t, f.CrewA, f.Now(), slices.Repeat([]any{f.createClockIn("10:00")}, 501)...)

	assert.Contains(t, testutil.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed").Message, "500")
}

// failEntryInserts makes the database raise errorCode for each new entry of CrewA.
func (f syncFixture) failEntryInserts(t *testing.T, errorCode string) (restore func()) {
	f.Exec(t, `CREATE FUNCTION fail_entry_insert() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN RAISE EXCEPTION 'injected failure' USING ERRCODE = TG_ARGV[0]; END $$`)
	f.Exec(t, `CREATE TRIGGER fail_insert BEFORE INSERT ON time_entries FOR EACH ROW
		WHEN (NEW.user_id = '`+f.CrewA.User.ID.String()+`') EXECUTE FUNCTION fail_entry_insert('`+errorCode+`')`)
	restore = func() { f.Exec(t, "DROP FUNCTION IF EXISTS fail_entry_insert CASCADE") }
	t.Cleanup(restore)
	return restore
}

func TestSync_TransientDatabaseErrorFailsTheRequestSoThatARetrySucceeds(t *testing.T) {
	f := newSyncFixture(t)
	record := f.createClockIn("10:00")
	restore := f.failEntryInserts(t, "deadlock_detected")

	testutil.RequireStatus(t, f.postRecords(t, f.CrewA, f.Now(), record), http.StatusServiceUnavailable)
	restore()

	assert.Equal(t, api.ClockRecordOutcomeApplied, f.sendRecord(t, f.CrewA, record).Outcome)
}

func TestSync_RecordThatAConstraintRefusesIsKeptForReviewAndTheNextApplies(t *testing.T) {
	f := newSyncFixture(t)
	f.failEntryInserts(t, "check_violation")

	results := f.sendRecords(t, f.KioskA,
		f.createRecord(f.CrewA, "kiosk", "clock_in", f.Now()), f.createRecord(f.LeadA, "kiosk", "clock_in", f.Now()))

	assert.Equal(t, []string{"invalid", "applied"}, listSyncOutcomes(results))
	assert.Len(t, f.listPendingReviews(t), 1)
}

func TestSync_ConcurrentBatchesInOppositeOrderOpenOneEntryEach(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	people := make([]*testutil.Client, 60)
	for index := range people {
		people[index] = f.CreateUser(t, testutil.UserOptions{CompanyID: &f.CompanyA.ID})
	}

	var senders sync.WaitGroup
	for senderIndex := range 6 {
		slices.Reverse(people)
		var records []any
		for _, person := range people {
			records = append(records, f.createRecord(person, "kiosk", "clock_in", f.Now().Add(time.Duration(senderIndex)*time.Second)))
		}
		senders.Go(func() { f.sendRecords(t, f.KioskA, records...) })
	}
	senders.Wait()

	require.Len(t, f.listSubmissions(t, "outcome = 'applied'"), len(people))
	assert.Len(t, f.listSubmissions(t, "outcome = 'conflict'"), 5*len(people))
}
