package httpapi_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/testutil"
)

// createRecord returns a kiosk's clock record on the fixture's shift.
func (f hoursFixture) createRecord(person *testutil.Client, fields testutil.JSON) testutil.JSON {
	record := testutil.JSON{
		"id": uuid.New(), "project_id": f.Project.ID, "user_id": person.User.ID, "shift_id": f.shift.ID,
		"source": "kiosk", "updated_at": f.Now(),
	}
	maps.Copy(record, fields)
	return record
}

func (f hoursFixture) syncRecords(t *testing.T, sender *testutil.Client, records ...testutil.JSON) {
	t.Helper()
	response := sender.Post(t, "/time-entries/sync", testutil.JSON{"device_id": "device", "sent_at": f.Now(), "entries": records})
	require.Contains(t, []int{http.StatusOK, http.StatusConflict}, response.Status, "response body: %s", response.Body)
}

func (f hoursFixture) listEvents(t *testing.T, viewer *testutil.Client) []api.UnresolvedEvent {
	t.Helper()
	return testutil.Decode[api.UnresolvedEventPage](t, viewer.Get(t, f.formatPath("/clock-events", "")), http.StatusOK).Items
}

// refuseClockIn sends a kiosk clock-in for crew member A that the server must refuse.
func (f hoursFixture) refuseClockIn(t *testing.T, timeOfDay string) (event api.UnresolvedEvent, record testutil.JSON) {
	t.Helper()
	record = f.createRecord(f.CrewA, testutil.JSON{"clock_in": parseHoursTime(timeOfDay)})
	f.syncRecords(t, f.KioskA, record)
	events := f.listEvents(t, f.Checker)
	require.Len(t, events, 1)
	return events[0], record
}

func (f hoursFixture) dismissEvent(t *testing.T, checker *testutil.Client, eventID uuid.UUID) testutil.Response {
	t.Helper()
	return checker.Post(t, "/clock-events/"+eventID.String()+"/dismiss", testutil.JSON{"reason": "Tapped by mistake"})
}

func TestStaleDevice_ApprovedEntryStaysAndTheClockOutAwaitsReview(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "18:00")
	fixture.reviewEntry(t, "approve", entry.ID)
	fixture.SetNow(testutil.ParseLocalTime("2027-07-10 09:00"))

	fixture.syncRecords(t, fixture.CrewA, fixture.createRecord(fixture.CrewA,
		testutil.JSON{"id": entry.ID, "source": "self", "clock_in": entry.ClockIn, "clock_out": fixture.Now()}))

	events := fixture.listEvents(t, fixture.Checker)
	require.Len(t, events, 1)
	detail := testutil.Decode[api.UnresolvedEventDetail](t, fixture.Checker.Get(t, "/clock-events/"+events[0].ID.String()), http.StatusOK)
	assert.Equal(t, fixture.Now(), *detail.Event.ClockOut)
	assert.Equal(t, api.HoursEntryStatusApproved, detail.Entry.Status)
	assert.Equal(t, 480, *detail.Entry.WorkedMinutes)
}

func TestLateUpload_ApplyingTheRefusedClockInCorrectsTheEntry(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:20", "")
	event, _ := fixture.refuseClockIn(t, "09:50")
	require.Equal(t, []api.HoursFlag{"refused_clock_event"}, fixture.getFlags(t, entry.ID))

	response := fixture.correctEntry(t, entry.ID, testutil.JSON{"clock_in": event.ClockIn, "clock_event_id": event.ID})

	corrected := testutil.Decode[api.HoursEntry](t, response, http.StatusOK)
	assert.Equal(t, parseHoursTime("09:50"), corrected.ClockIn)
	assert.Empty(t, corrected.Flags)
	assert.Empty(t, fixture.listEvents(t, fixture.Checker))
}

func TestClockEventInsideAnEntry_BlocksApprovalUntilDismissed(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	event, _ := fixture.refuseClockIn(t, "13:00")

	assert.Equal(t, api.ReviewOutcomeClockEventInside, fixture.reviewEntry(t, "approve", entry.ID))
	testutil.RequireStatus(t, fixture.dismissEvent(t, fixture.Checker, event.ID), http.StatusNoContent)
	assert.Equal(t, api.ReviewOutcomeApproved, fixture.reviewEntry(t, "approve", entry.ID))
}

func TestApplyClockEvent_ResolvedEventLeavesTheEntryUnchanged(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	event, _ := fixture.refuseClockIn(t, "13:00")
	fixture.dismissEvent(t, fixture.Admin, event.ID)

	response := fixture.correctEntry(t, entry.ID, testutil.JSON{"clock_in": event.ClockIn, "clock_event_id": event.ID})

	testutil.RequireError(t, response, http.StatusConflict, "already_resolved")
	assert.Equal(t, entry.ClockIn, fixture.getDetail(t, entry.ID).Entry.ClockIn)
}

func TestApplyClockEvent_AnotherPersonsEntryIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	event, _ := fixture.refuseClockIn(t, "13:00")

	response := fixture.addEntry(t, testutil.JSON{"user_id": fixture.CrewB.User.ID, "clock_event_id": event.ID})

	testutil.RequireError(t, response, http.StatusUnprocessableEntity, "other_person")
}

func TestApplyClockEvent_DevicesLaterClockOutClosesTheAddedEntry(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	forgotten := fixture.createEntry(t, fixture.CrewA, "06:00", "")
	event, record := fixture.refuseClockIn(t, "10:00")
	fixture.correctEntry(t, forgotten.ID, testutil.JSON{"clock_out": parseHoursTime("08:00")})
	added := testutil.Decode[api.HoursEntry](t, fixture.addEntry(t, testutil.JSON{"clock_out": nil, "clock_event_id": event.ID}), http.StatusCreated)

	record["clock_out"] = parseHoursTime("16:00")
	fixture.syncRecords(t, fixture.KioskA, record)

	assert.Len(t, fixture.listEntries(t, fixture.Checker, "").Items, 2)
	assert.Equal(t, 360, *fixture.getDetail(t, added.ID).Entry.WorkedMinutes)
}

func TestUnmatchedClockOut_IsOfferedWithTheNearestEntry(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.createEntry(t, fixture.CrewA, "06:00", "08:00")
	nearest := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	fixture.syncRecords(t, fixture.KioskA, fixture.createRecord(fixture.CrewA, testutil.JSON{"clock_out": parseHoursTime("17:00")}))

	response := fixture.Checker.Get(t, "/clock-events/"+fixture.listEvents(t, fixture.Checker)[0].ID.String())

	assert.Equal(t, nearest.ID, testutil.Decode[api.UnresolvedEventDetail](t, response, http.StatusOK).Entry.ID)
}

func TestClockEvents_AreHiddenFromOtherCompaniesAndOrganizations(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	event, _ := fixture.refuseClockIn(t, "13:00")

	assert.Empty(t, fixture.listEvents(t, fixture.ManagerB))
	testutil.RequireStatus(t, fixture.ManagerB.Get(t, "/clock-events/"+event.ID.String()), http.StatusNotFound)
	testutil.RequireStatus(t, fixture.dismissEvent(t, testutil.NewFixture(t).Checker, event.ID), http.StatusNotFound)
}

// createEntryWithHistory clocks 10:00–17:00, corrects it twice, approves it and reopens it.
func (f hoursFixture) createEntryWithHistory(t *testing.T) uuid.UUID {
	t.Helper()
	record := f.createRecord(f.CrewA, testutil.JSON{"clock_in": parseHoursTime("10:00")})
	entryID := record["id"].(uuid.UUID)
	f.syncRecords(t, f.KioskA, record)
	f.SetNow(f.Now().Add(time.Second))
	record["clock_out"], record["updated_at"] = parseHoursTime("17:00"), f.Now()
	f.syncRecords(t, f.KioskA, record)
	f.correctEntry(t, entryID, testutil.JSON{"clock_out": parseHoursTime("16:00")})
	f.correctEntry(t, entryID, testutil.JSON{"clock_in": parseHoursTime("09:55")})
	f.reviewEntry(t, "approve", entryID)
	f.reviewEntry(t, "reopen", entryID)
	return entryID
}

func TestGetTimeEntry_ManagerReadsEachClockEventAndChangeOnceInOrder(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entryID := fixture.createEntryWithHistory(t)

	detail := testutil.Decode[api.HoursEntryDetail](t, fixture.ManagerA.Get(t, "/time-entries/"+entryID.String()), http.StatusOK)

	// Clock events carry the fixture's time and changes the database's, so each has its own order.
	summariesByActor := map[string][]string{}
	for _, item := range detail.History {
		summary := string(item.Kind)
		if item.Reason != nil {
			summary += ": " + *item.Reason
		}
		summariesByActor[item.ActorName] = append(summariesByActor[item.ActorName], summary)
	}
	assert.Equal(t, map[string][]string{
		"Kiosk A":       {"clock_in", "clock_out"},
		"Chris Checker": {"corrected: Phone died", "corrected: Phone died", "approved", "reopened: Checked with the lead"},
	}, summariesByActor)
}

func TestGetTimeEntry_ClockedTimesSurviveCorrections(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)

	clocked := fixture.getDetail(t, fixture.createEntryWithHistory(t)).Clocked

	assert.Equal(t, parseHoursTime("10:00"), clocked.ClockIn)
	assert.Equal(t, parseHoursTime("17:00"), clocked.ClockOut.UTC())
}

func TestEntryHistory_IsHiddenFromAnotherCompanyAlsoInADirectQuery(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entryID := fixture.createEntryWithHistory(t)

	var rowCount int
	require.NoError(t, fixture.RunAs(t, fixture.ManagerB, func(tx *gorm.DB) error {
		return tx.Raw("SELECT (SELECT count(*) FROM list_entry_changes(?)) + (SELECT count(*) FROM list_entry_clock_events(?))", entryID, entryID).Scan(&rowCount).Error
	}))

	assert.Zero(t, rowCount)
	testutil.RequireStatus(t, fixture.ManagerB.Get(t, "/time-entries/"+entryID.String()), http.StatusNotFound)
}
