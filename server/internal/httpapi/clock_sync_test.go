package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

func TestSync_ClockInTakesTheShiftsRolePostAndDay(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	shift := f.CreateShift(t, testutil.ShiftOptions{Start: "2027-07-08 22:00", End: "2027-07-09 06:00", Assignees: []*testutil.Client{f.CrewA}})
	record := f.createClockIn("00:30")

	f.sendRecord(t, f.CrewA, record)

	entry := f.loadEntry(t, record)
	assert.Equal(t, []*uuid.UUID{&shift.ID, &f.JobRole.ID, &f.Post.ID, &f.CompanyA.ID},
		[]*uuid.UUID{entry.ShiftID, entry.JobRoleID, entry.PostID, entry.CompanyID})
	assert.Equal(t, localtime.Date("2027-07-08"), entry.Day)
}

func TestSync_ClockInTakesOnlyAShiftWithinTwoHours(t *testing.T) {
	t.Parallel()
	for clockIn, isPlanned := range map[string]bool{"16:00": true, "15:59": false} {
		t.Run(clockIn, func(t *testing.T) {
			f := newSyncFixture(t)
			f.CreateShift(t, testutil.ShiftOptions{Assignees: []*testutil.Client{f.CrewA}})
			record := f.createClockIn(clockIn)

			f.sendRecord(t, f.CrewA, record)

			assert.Equal(t, isPlanned, f.loadEntry(t, record).ShiftID != nil)
		})
	}
}

func TestSync_RunningShiftWinsOverTheNextOne(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	crew := []*testutil.Client{f.CrewA}
	running := f.CreateShift(t, testutil.ShiftOptions{Start: "2027-07-09 12:00", End: "2027-07-09 18:00", Assignees: crew})
	f.CreateShift(t, testutil.ShiftOptions{Assignees: crew})
	record := f.createClockIn("17:00")

	f.sendRecord(t, f.CrewA, record)

	assert.Equal(t, &running.ID, f.loadEntry(t, record).ShiftID)
}

func TestSync_DeletedShiftAndPostAreDroppedAndTheEntryIsKept(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	record := extendClockRecord(f.createClockIn("17:00"), testutil.JSON{"shift_id": uuid.New(), "post_id": uuid.New()})

	f.sendRecord(t, f.CrewA, record)

	entry := f.loadEntry(t, record)
	assert.Nil(t, entry.ShiftID)
	assert.Nil(t, entry.PostID)
}

func TestSync_StatusAndMinutesOfTheClientAreIgnored(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	record := extendClockRecord(addClockOut(f.createClockIn("10:00"), "18:00"), testutil.JSON{"status": "approved", "worked_minutes": 999})

	f.sendRecord(t, f.CrewA, record)

	entry := f.loadEntry(t, record)
	assert.Equal(t, model.EntryClosed, entry.Status)
	assert.Equal(t, 480, *entry.WorkedMinutes)
}

func TestSync_MinutesAreElapsedTimeAcrossAClockChange(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		clockIn, clockOut string
		expectedMinutes   int
	}{{"2027-03-27 22:00", "2027-03-28 06:00", 420}, {"2027-10-30 22:00", "2027-10-31 06:00", 540}}
	for _, testCase := range testCases {
		f := newSyncFixture(t)
		f.SetNow(parseClockTime(testCase.clockOut))
		record := addClockOut(f.createClockIn(testCase.clockIn), testCase.clockOut)

		f.sendRecord(t, f.CrewA, record)

		assert.Equal(t, testCase.expectedMinutes, *f.loadEntry(t, record).WorkedMinutes)
	}
}

func TestSync_LostResponseLeavesOneEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := f.createClockIn("10:00")
	clockOut := addClockOut(clockIn, "18:00")
	f.sendRecords(t, f.CrewA, clockIn, clockOut)

	results := f.sendRecords(t, f.CrewA, clockIn, clockOut)

	assert.Equal(t, []string{"applied", "applied"}, listSyncOutcomes(results))
	entries := f.listEntries(t, f.CrewA)
	require.Len(t, entries, 1)
	assert.Equal(t, 480, *entries[0].WorkedMinutes)
	assert.Len(t, f.listSubmissions(t, "true"), 2)
}

func TestSync_DoubleClockInAnswers409WithTheOpenTime(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	open := f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 17:00"})

	response := f.postRecords(t, f.CrewA, f.Now(), f.createClockIn("18:00"))

	result := testutil.Decode[api.ClockSyncOutput](t, response, http.StatusConflict).Results[0]
	assert.Equal(t, &open.ClockIn, result.OpenEntryClockIn)
	assert.Len(t, f.listEntries(t, f.CrewA), 1)
	assert.Len(t, f.listPendingReviews(t), 1)
}

func TestSync_RepeatScanIsAConflictThatNeedsNoReview(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	first := f.createRecord(f.CrewA, "kiosk", "clock_in", f.Now())
	second := f.createRecord(f.CrewA, "kiosk", "clock_in", f.Now().Add(7*time.Second))

	results := f.sendRecords(t, f.KioskA, first, second)

	assert.Equal(t, []string{"applied", "conflict"}, listSyncOutcomes(results))
	assert.Equal(t, f.Now(), *results[1].OpenEntryClockIn)
	assert.Empty(t, f.listPendingReviews(t))
}

func TestSync_LateKioskClockInIsKeptForReviewAndItsQueueArrives(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	colleague := f.CreateUser(t, testutil.UserOptions{CompanyID: &f.CompanyA.ID})
	f.sendRecord(t, f.LeadA, f.createRecord(f.CrewA, "lead", "clock_in", parseClockTime("09:00")))

	response := f.postRecords(t, f.KioskA, f.Now(),
		f.createRecord(f.CrewA, "kiosk", "clock_in", parseClockTime("08:00")),
		f.createRecord(colleague, "kiosk", "clock_in", parseClockTime("08:01")))

	results := testutil.Decode[api.ClockSyncOutput](t, response, http.StatusOK).Results
	assert.Equal(t, []string{"conflict", "applied"}, listSyncOutcomes(results))
	assert.Len(t, f.listEntries(t, f.CrewA), 1)
	assert.Equal(t, parseClockTime("08:00"), *f.listPendingReviews(t)[0].ClockIn)
}

func TestSync_ClockInInsideAClosedEntryIsAConflict(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:00", ClockOut: "2027-07-09 16:00"})

	results := f.sendRecords(t, f.CrewA, f.createClockIn("15:59"), f.createClockIn("16:00"))

	assert.Equal(t, []string{"conflict", "applied"}, listSyncOutcomes(results))
}

func TestSync_RejectedEntryBlocksNothing(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:00", Status: model.EntryRejected})

	assert.Equal(t, api.ClockRecordOutcomeApplied, f.sendRecord(t, f.CrewA, f.createClockIn("11:00")).Outcome)
}

func TestSync_RefusedIdStaysRefusedAndIsReviewedOnce(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	blocker := f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:00"})
	refused := f.createClockIn("12:00")
	f.sendRecord(t, f.CrewA, refused)
	f.Exec(t, "UPDATE time_entries SET status = 'rejected' WHERE id = ?", blocker.ID)

	result := f.sendRecord(t, f.CrewA, extendClockRecord(refused, testutil.JSON{"post_id": f.Post.ID, "updated_at": f.Now()}))

	assert.Equal(t, api.ClockRecordOutcomeConflict, result.Outcome)
	assert.Len(t, f.listPendingReviews(t), 1)
}

func TestSync_ForcedClockInEndsTheOverdueEntryAndFlagsIt(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-08 18:00"})
	refused := f.createClockIn("17:50")
	f.sendRecord(t, f.CrewA, refused)

	f.sendRecord(t, f.CrewA, extendClockRecord(refused, testutil.JSON{"clock_in": f.Now(), "ends_open_entry": true}))

	entries := f.listEntries(t, f.CrewA)
	require.Len(t, entries, 2)
	assert.Equal(t, f.Now(), *entries[0].ClockOut)
	assert.True(t, entries[0].HasForcedClockOut)
	assert.Equal(t, model.EntryOpen, entries[1].Status)
	assert.Empty(t, f.listPendingReviews(t))
}

func TestSync_DeviceClockOffsetFlagsTheEntryAndKeepsTheTappedTime(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	record := f.createClockIn("17:00")

	f.postRecords(t, f.CrewA, parseClockTime("17:00"), record)

	entry := f.loadEntry(t, record)
	assert.True(t, entry.HasDeviceClockOffset)
	assert.Equal(t, parseClockTime("17:00"), entry.ClockIn)
}

func TestSync_CorrectDeviceThatSyncsAnHourLateIsNotFlagged(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	record := addClockOut(f.createClockIn("10:00"), "17:00")

	f.sendRecord(t, f.CrewA, record)

	entry := f.loadEntry(t, record)
	assert.False(t, entry.HasDeviceClockOffset || entry.HasLateUpload)
}

func TestSync_OwnEntryThatFirstArrivesLongAfterItsClockOutIsFlagged(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := f.createClockIn("10:00")

	f.sendRecords(t, f.CrewA, clockIn, addClockOut(clockIn, "16:00"))

	assert.True(t, f.loadEntry(t, clockIn).HasLateUpload)
}

func TestSync_LateClockOutOfAnEntryThatArrivedOnTimeIsNotFlagged(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := f.createClockIn("18:00")
	f.sendRecord(t, f.CrewA, clockIn)
	f.SetNow(parseClockTime("2027-07-10 09:00"))

	f.sendRecord(t, f.CrewA, addClockOut(clockIn, "23:00"))

	assert.False(t, f.loadEntry(t, clockIn).HasLateUpload)
}

func TestSync_OpenPracticeEntryDoesNotBlockARealOne(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	practice := f.Project
	practice.ID, practice.IsPractice, practice.PracticeOwnerID = uuid.New(), true, &f.CrewA.User.ID
	f.Insert(t, &practice)
	f.Insert(t, &model.ProjectMember{ID: uuid.New(), ProjectID: practice.ID, UserID: f.CrewA.User.ID})

	results := f.sendRecords(t, f.CrewA,
		extendClockRecord(f.createClockIn("17:00"), testutil.JSON{"project_id": practice.ID}), f.createClockIn("17:30"))

	assert.Equal(t, []string{"applied", "applied"}, listSyncOutcomes(results))
}

func TestSync_OpenEntryOfAnotherRealProjectIsAConflict(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	other := f.CreateProject(t, "2027-07-09", "2027-07-10")
	f.Insert(t, &model.ProjectMember{ID: uuid.New(), ProjectID: other.ID, UserID: f.CrewA.User.ID})

	results := f.sendRecords(t, f.CrewA,
		extendClockRecord(f.createClockIn("17:00"), testutil.JSON{"project_id": other.ID}), f.createClockIn("17:30"))

	assert.Equal(t, []string{"applied", "conflict"}, listSyncOutcomes(results))
}

func TestSync_HeartbeatListsOnlyKiosksAndLeads(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	for _, sender := range []*testutil.Client{f.KioskA, f.CrewA} {
		for _, queueLength := range []int{3, 7} {
			body := testutil.JSON{"device_id": "device", "sent_at": f.Now(), "project_id": f.Project.ID, "queue_length": queueLength}
			testutil.RequireStatus(t, sender.Post(t, "/time-entries/sync", body), http.StatusOK)
		}
	}

	var queueLengths []int
	require.NoError(t, f.OwnerPool.Table("devices").Where("project_id = ?", f.Project.ID).Pluck("queue_length", &queueLengths).Error)
	assert.Equal(t, []int{7}, queueLengths)
}
