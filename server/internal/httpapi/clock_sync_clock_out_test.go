package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

func TestSync_LoneClockOutClosesTheOpenEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := f.createClockIn("10:00")
	f.sendRecord(t, f.CrewA, clockIn)

	result := f.sendRecord(t, f.KioskA, f.createLoneClockOut("18:00"))

	assert.Equal(t, api.ClockRecordOutcomeApplied, result.Outcome)
	assert.Equal(t, 480, *f.loadEntry(t, clockIn).WorkedMinutes)
}

func TestSync_LoneClockOutBeforeTheOpenEntryIsUnmatched(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := f.createClockIn("17:00")
	f.sendRecord(t, f.CrewA, clockIn)

	result := f.sendRecord(t, f.KioskA, f.createLoneClockOut("12:00"))

	assert.Equal(t, api.ClockRecordOutcomeUnmatched, result.Outcome)
	assert.Nil(t, f.loadEntry(t, clockIn).ClockOut)
	assert.Len(t, f.listPendingReviews(t), 1)
}

func TestSync_RepeatedLoneClockOutNeedsNoReview(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.sendRecord(t, f.CrewA, f.createClockIn("10:00"))

	f.sendRecords(t, f.KioskA, f.createLoneClockOut("18:00"), f.createLoneClockOut("18:00"))

	assert.Empty(t, f.listPendingReviews(t))
}

func TestSync_UnmatchedClockOutIsPairedWhenItsClockInArrives(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.sendRecord(t, f.KioskA, f.createLoneClockOut("18:00"))
	clockIn := f.createClockIn("10:00")

	f.sendRecord(t, f.CrewA, clockIn)

	assert.Equal(t, 480, *f.loadEntry(t, clockIn).WorkedMinutes)
	assert.Empty(t, f.listPendingReviews(t))
}

func TestSync_PairingWorksWhileALaterEntryIsOpen(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.sendRecords(t, f.KioskA, f.createLoneClockOut("12:00"), f.createRecord(f.CrewA, "kiosk", "clock_in", parseClockTime("17:00")))
	clockIn := f.createClockIn("08:00")

	f.sendRecord(t, f.CrewA, clockIn)

	assert.Equal(t, 240, *f.loadEntry(t, clockIn).WorkedMinutes)
}

func TestSync_UnmatchedClockOutSkipsAClockInThatTheBatchClosesEarlier(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.sendRecord(t, f.KioskA, f.createLoneClockOut("18:00"))
	morning, afternoon := f.createClockIn("08:00"), f.createClockIn("13:00")

	f.sendRecords(t, f.CrewA, morning, addClockOut(morning, "12:00"), afternoon)

	assert.Equal(t, 240, *f.loadEntry(t, morning).WorkedMinutes)
	assert.Equal(t, 300, *f.loadEntry(t, afternoon).WorkedMinutes)
}

func TestSync_UnmatchedClockOutIsNotPairedAcrossAnotherEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 12:00", ClockOut: "2027-07-09 14:00"})
	f.sendRecord(t, f.KioskA, f.createLoneClockOut("18:00"))
	clockIn := f.createClockIn("08:00")

	f.sendRecord(t, f.CrewA, clockIn)

	assert.Nil(t, f.loadEntry(t, clockIn).ClockOut)
}

func TestSync_ClockOutAfterARefusedClockInAppliesItAndEndsTheEntryInside(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	inner := f.createRecord(f.CrewA, "lead", "clock_in", parseClockTime("09:00"))
	f.sendRecord(t, f.LeadA, inner)
	clockIn := f.createClockIn("08:00")

	results := f.sendRecords(t, f.CrewA, clockIn, addClockOut(clockIn, "18:00"))

	assert.Equal(t, []string{"conflict", "applied"}, listSyncOutcomes(results))
	assert.Equal(t, 600, *f.loadEntry(t, clockIn).WorkedMinutes)
	assert.Equal(t, parseClockTime("18:00"), *f.loadEntry(t, inner).ClockOut)
	assert.Empty(t, f.listPendingReviews(t))
}

func TestSync_NewClosedEntryLeavesAnEarlierEntryOpen(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-08 18:00"})

	f.sendRecord(t, f.CrewA, addClockOut(f.createClockIn("10:00"), "18:00"))

	entries := f.listEntries(t, f.CrewA)
	require.Len(t, entries, 2)
	assert.Nil(t, entries[0].ClockOut)
}

func TestSync_NewerClockOutReplacesTheRecordedOneAndIsFlagged(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := f.createClockIn("10:00")

	f.sendRecords(t, f.CrewA, addClockOut(clockIn, "17:30"), addClockOut(clockIn, "18:00"))

	entry := f.loadEntry(t, clockIn)
	assert.Equal(t, 480, *entry.WorkedMinutes)
	assert.True(t, entry.HasReplacedClockOut)
}

func TestSync_NewerRecordChangesThePostButNotTheClockIn(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := f.createClockIn("10:00")
	changes := testutil.JSON{"post_id": f.Post.ID, "clock_in": parseClockTime("06:00"), "updated_at": f.Now()}

	f.sendRecords(t, f.CrewA, clockIn, extendClockRecord(clockIn, changes))

	entry := f.loadEntry(t, clockIn)
	assert.Equal(t, &f.Post.ID, entry.PostID)
	assert.Equal(t, parseClockTime("10:00"), entry.ClockIn)
}

func TestSync_OlderClockOutIsStaleAndKeptForReview(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := f.createClockIn("10:00")

	results := f.sendRecords(t, f.CrewA, addClockOut(clockIn, "18:00"), addClockOut(clockIn, "17:00"))

	assert.Equal(t, []string{"applied", "stale"}, listSyncOutcomes(results))
	assert.Equal(t, 480, *f.loadEntry(t, clockIn).WorkedMinutes)
	assert.Len(t, f.listPendingReviews(t), 1)
}

func TestSync_OlderClockOutStillClosesAnOpenEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := extendClockRecord(f.createClockIn("10:00"), testutil.JSON{"updated_at": parseClockTime("20:00")})

	f.sendRecords(t, f.CrewA, clockIn, addClockOut(clockIn, "18:00"))

	assert.Equal(t, model.EntryClosed, f.loadEntry(t, clockIn).Status)
}

func TestSync_NoRecordReopensAClosedEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	clockIn := f.createClockIn("10:00")

	f.sendRecords(t, f.CrewA, addClockOut(clockIn, "17:00"), extendClockRecord(clockIn, testutil.JSON{"updated_at": f.Now()}))

	assert.Equal(t, 420, *f.loadEntry(t, clockIn).WorkedMinutes)
}

func TestSync_StaleDeviceCannotChangeAReviewedEntry(t *testing.T) {
	t.Parallel()
	for _, status := range []string{model.EntryApproved, model.EntryCorrected, model.EntryRejected} {
		t.Run(status, func(t *testing.T) {
			f := newSyncFixture(t)
			entry := f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:00", ClockOut: "2027-07-09 18:00", Status: status})
			record := addClockOut(f.createEntryRecord(entry), "2027-07-10 09:00")

			result := f.sendRecord(t, f.CrewA, record)

			assert.Equal(t, api.ClockRecordOutcomeLocked, result.Outcome)
			assert.Equal(t, entry, f.loadEntry(t, record))
			assert.Len(t, f.listPendingReviews(t), 1)
		})
	}
}

func TestSync_ClockOutClosesACorrectedEntryThatIsOpen(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	entry := f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:00", Status: model.EntryCorrected})
	record := addClockOut(extendClockRecord(f.createClockIn("10:30"), testutil.JSON{"id": entry.ID}), "18:00")

	result := f.sendRecord(t, f.CrewA, record)

	assert.False(t, result.NeedsReview)
	closed := f.loadEntry(t, record)
	assert.Equal(t, model.EntryCorrected, closed.Status)
	assert.Equal(t, 480, *closed.WorkedMinutes)
}
