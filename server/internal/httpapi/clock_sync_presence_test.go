package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

func createCheckInUndo(checkIn testutil.JSON) testutil.JSON {
	return extendClockRecord(checkIn, testutil.JSON{"kind": "check_in_undo"})
}

// assignCrewA puts CrewA on the default shift, and returns a function that reads the state.
func (f syncFixture) assignCrewA(t *testing.T, state string) (getState func() string) {
	assignment := f.CreateAssignment(t, f.CreateShift(t, testutil.ShiftOptions{}), f.CrewA)
	f.Exec(t, "UPDATE assignments SET state = ? WHERE id = ?", state, assignment.ID)
	return func() string { return testutil.Load[model.Assignment](t, f.Fixture, assignment.ID).State }
}

func (f syncFixture) loadCheckIn(t *testing.T, record testutil.JSON) model.CheckIn {
	return testutil.Load[model.CheckIn](t, f.Fixture, record["id"].(uuid.UUID))
}

func TestSync_ClockInOverridesNoShow(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	getState := f.assignCrewA(t, model.AssignmentNoShow)

	f.sendRecord(t, f.CrewA, f.createClockIn("18:00"))

	assert.Equal(t, model.AssignmentCheckedIn, getState())
}

func TestSync_CheckInOpensALeadEntryForAPersonWithoutOne(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	checkIn := f.createCheckIn("18:00")

	f.sendRecord(t, f.LeadA, checkIn)

	entry := f.loadEntry(t, checkIn)
	assert.Equal(t, model.SourceLead, entry.Source)
	assert.Equal(t, entry.ID, f.loadCheckIn(t, checkIn).TimeEntryID)
}

func TestSync_CheckInWithAnOpenEntrySetsPresenceOnly(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	open := f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 17:00"})
	checkIn := f.createCheckIn("18:00")

	f.sendRecord(t, f.LeadA, checkIn)

	assert.Equal(t, []model.TimeEntry{open}, f.listEntries(t, f.CrewA))
	assert.Equal(t, f.Post.ID, f.loadCheckIn(t, checkIn).PostID)
}

func TestSync_CheckInLongBeforeTheOpenEntryIsKeptForReview(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 17:00"})

	f.sendRecord(t, f.LeadA, f.createCheckIn("16:00"))

	assert.Len(t, f.listPendingReviews(t), 1)
}

func TestSync_CheckInThatArrivesAfterTheClockOutOpensNothing(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:00", ClockOut: "2027-07-09 17:00"})

	result := f.sendRecord(t, f.LeadA, f.createCheckIn("12:00"))

	assert.Equal(t, api.ClockRecordOutcomeStale, result.Outcome)
	assert.Len(t, f.listEntries(t, f.CrewA), 1)
}

func TestSync_CheckInAtAnotherLeadsPostIsInvalid(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.Insert(t, &model.MemberPost{ID: uuid.New(), ProjectID: f.Project.ID, UserID: f.LeadA.User.ID, PostID: f.CreatePost(t, "Gate").ID})

	assert.Equal(t, api.ClockRecordOutcomeInvalid, f.sendRecord(t, f.LeadA, f.createCheckIn("18:00")).Outcome)
}

func TestSync_KioskCannotCheckIn(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	assert.Equal(t, api.ClockRecordOutcomeInvalid, f.sendRecord(t, f.KioskA, f.createCheckIn("18:00")).Outcome)
}

func TestSync_UndoRejectsTheEntryThatTheCheckInOpenedAndRestoresTheState(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	getState := f.assignCrewA(t, model.AssignmentComing)
	checkIn := f.createCheckIn("18:00")

	f.sendRecords(t, f.LeadA, checkIn, createCheckInUndo(checkIn))

	assert.Equal(t, model.EntryRejected, f.loadEntry(t, checkIn).Status)
	assert.Equal(t, model.AssignmentComing, getState())
}

func TestSync_UndoKeepsThePersonsOwnEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	open := f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 17:00"})
	checkIn := f.createCheckIn("18:00")

	f.sendRecords(t, f.LeadA, checkIn, createCheckInUndo(checkIn))

	assert.True(t, f.loadCheckIn(t, checkIn).IsUndone)
	assert.Equal(t, []model.TimeEntry{open}, f.listEntries(t, f.CrewA))
}

func TestSync_UndoKeepsAnEntryThatAnotherCheckInConfirms(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	first := f.createCheckIn("17:00")

	f.sendRecords(t, f.LeadA, first, f.createCheckIn("18:00"), createCheckInUndo(first))

	assert.Equal(t, model.EntryOpen, f.loadEntry(t, first).Status)
}

func TestSync_UndoOfARefusedCheckInTakesItOutOfReview(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 17:00"})
	checkIn := f.createCheckIn("16:00")

	f.sendRecords(t, f.LeadA, checkIn, createCheckInUndo(checkIn))

	assert.Empty(t, f.listPendingReviews(t))
}
