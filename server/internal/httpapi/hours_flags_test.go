package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

func (f hoursFixture) getFlags(t *testing.T, entryID uuid.UUID) []api.HoursFlag {
	t.Helper()
	return f.getDetail(t, entryID).Entry.Flags
}

// createEntryElsewhere adds an entry for 12:00–13:00 to a project that the checker is not in.
func (f hoursFixture) createEntryElsewhere(t *testing.T, project model.Project, person *testutil.Client) {
	t.Helper()
	f.Insert(t, &model.TimeEntry{
		ID: uuid.New(), ProjectID: project.ID, UserID: person.User.ID, Day: "2027-07-09",
		ClockIn: parseHoursTime("12:00"), ClockOut: new(parseHoursTime("13:00")),
		Source: model.SourceSelf, Status: model.EntryClosed, UpdatedAt: f.Now(),
	})
}

// parseHoursTime returns "HH:MM" on 9 July.
func parseHoursTime(timeOfDay string) time.Time {
	return testutil.ParseLocalTime("2027-07-09 " + timeOfDay)
}

func TestEntryFlags_DeviationFromPlanCountsAboveThirtyMinutes(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	testCases := []struct {
		clockIn, clockOut string
		expectedFlags     []api.HoursFlag
	}{
		{"09:30", "16:30", nil},
		{"10:30", "15:30", nil},
		{"09:29", "16:00", []api.HoursFlag{"early_start"}},
		{"10:31", "16:00", []api.HoursFlag{"late_start"}},
		{"10:00", "15:29", []api.HoursFlag{"early_end"}},
		{"10:00", "16:31", []api.HoursFlag{"late_end"}},
	}

	for _, testCase := range testCases {
		entry := fixture.createEntry(t, fixture.createCrew(t, ""), testCase.clockIn, testCase.clockOut)
		assert.ElementsMatch(t, testCase.expectedFlags, fixture.getFlags(t, entry.ID), "%+v", testCase)
	}
}

func TestEntryFlags_BreakIsNoDeviation(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)

	beforeBreak := fixture.createEntry(t, fixture.CrewA, "10:00", "12:30")
	afterBreak := fixture.createEntry(t, fixture.CrewA, "13:15", "16:00")

	assert.Empty(t, fixture.getFlags(t, beforeBreak.ID))
	assert.Empty(t, fixture.getFlags(t, afterBreak.ID))
}

func TestEntryFlags_FollowAnEditedShift(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "11:00", "16:00")

	fixture.Exec(t, "UPDATE shifts SET starts_at = ? WHERE id = ?", parseHoursTime("11:00"), fixture.shift.ID)

	assert.Empty(t, fixture.getFlags(t, entry.ID))
}

func TestEntryFlags_OverlongStartsAboveSixteenHours(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)

	exact := fixture.createEntry(t, fixture.CrewA, "00:00", "16:00")
	longer := fixture.createEntry(t, fixture.CrewB, "00:00", "16:01")

	assert.NotContains(t, fixture.getFlags(t, exact.ID), api.HoursFlagOver16Hours)
	assert.Contains(t, fixture.getFlags(t, longer.ID), api.HoursFlagOver16Hours)
}

func TestEntryFlags_EntryWithoutShiftIsUnplanned(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)

	entry := fixture.CreateTimeEntry(t, fixture.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:00", ClockOut: "2027-07-09 12:00"})

	assert.Equal(t, []api.HoursFlag{"unplanned"}, fixture.getFlags(t, entry.ID))
}

func TestEntryFlags_OpenEntryIsFlaggedAtTheLaterOfDayEndAndTwoHoursAfterItsShift(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ start, end, expectedTime string }{
		"day shift":         {"2027-07-09 10:00", "2027-07-09 16:00", "2027-07-10 06:00"},
		"night shift":       {"2027-07-09 22:00", "2027-07-10 07:00", "2027-07-10 09:00"},
		"after midnight":    {"2027-07-10 01:00", "2027-07-10 03:00", "2027-07-10 06:00"},
		"clocks going back": {"2027-10-30 18:00", "2027-10-30 23:00", "2027-10-31 06:00"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixture := newHoursFixture(t)
			shift := fixture.CreateShift(t, testutil.ShiftOptions{Start: testCase.start, End: testCase.end})
			entry := fixture.CreateTimeEntry(t, fixture.CrewA, testutil.EntryOptions{ClockIn: testCase.start, Shift: &shift})

			fixture.SetNow(testutil.ParseLocalTime(testCase.expectedTime).Add(-time.Second))
			assert.Empty(t, fixture.getFlags(t, entry.ID))
			fixture.SetNow(testutil.ParseLocalTime(testCase.expectedTime))
			assert.Equal(t, []api.HoursFlag{"no_clock_out"}, fixture.getFlags(t, entry.ID))
		})
	}
}

func TestEntryFlags_FollowAnEditedDayEnd(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "")

	fixture.Exec(t, "UPDATE projects SET day_end_time = '17:00' WHERE id = ?", fixture.Project.ID)

	assert.Equal(t, []api.HoursFlag{"no_clock_out"}, fixture.getFlags(t, entry.ID))
}

func TestEntryFlags_TouchingEntriesDoNotOverlap(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)

	first := fixture.createEntry(t, fixture.CrewA, "10:00", "12:00")
	fixture.createEntry(t, fixture.CrewA, "12:00", "16:00")

	assert.Empty(t, fixture.getFlags(t, first.ID))
}

func TestEntryFlags_RejectingOneEntryClearsTheOverlapOfTheOther(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	first := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	second := fixture.createEntry(t, fixture.CrewA, "10:05", "16:00")
	assert.Equal(t, []api.HoursFlag{"overlap"}, fixture.getFlags(t, first.ID))

	fixture.reviewEntry(t, "reject", second.ID)

	assert.Empty(t, fixture.getFlags(t, first.ID))
}

func TestEntryFlags_OverlapCountsAHiddenProjectWithoutShowingIt(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")

	fixture.createEntryElsewhere(t, fixture.CreateProject(t, "2027-07-05", "2027-07-14"), fixture.CrewA)

	detail := fixture.getDetail(t, entry.ID)
	assert.Equal(t, []api.HoursFlag{"overlap"}, detail.Entry.Flags)
	assert.Empty(t, detail.OverlappingEntries)
}

func TestEntryFlags_PracticeEntryNeverOverlapsARealOne(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	practice := fixture.CreateProject(t, "2027-07-05", "2027-07-14")
	fixture.Exec(t, "UPDATE projects SET is_practice = true, practice_owner_id = ? WHERE id = ?", fixture.CrewA.User.ID, practice.ID)

	fixture.createEntryElsewhere(t, practice, fixture.CrewA)

	assert.Empty(t, fixture.getFlags(t, entry.ID))
}

func TestEntryFlags_DeviceFlagsLastUntilACorrection(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	fixture.Exec(t, `UPDATE time_entries SET has_device_clock_offset = true, has_late_upload = true,
		has_replaced_clock_out = true, has_forced_clock_out = true WHERE id = ?`, entry.ID)
	assert.ElementsMatch(t, []api.HoursFlag{"device_clock_offset", "late_upload", "replaced_clock_out", "forced_clock_out"}, fixture.getFlags(t, entry.ID))

	testutil.RequireStatus(t, fixture.correctEntry(t, entry.ID, testutil.JSON{"clock_out": parseHoursTime("16:10")}), http.StatusOK)

	assert.Empty(t, fixture.getFlags(t, entry.ID))
}

func (f hoursFixture) listUnclockedNames(t *testing.T, viewer *testutil.Client) []string {
	t.Helper()
	var names []string
	response := viewer.Get(t, f.formatPath("/unclocked-assignments", "&day=2027-07-09"))
	for _, assignment := range testutil.Decode[api.UnclockedAssignmentPage](t, response, http.StatusOK).Items {
		names = append(names, assignment.DisplayName)
	}
	return names
}

func TestListUnclockedAssignments_ListsOnlyPeopleWithoutHoursOnAnEndedShift(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	absent, present, unplanned := fixture.createCrew(t, "Absent"), fixture.createCrew(t, "Present"), fixture.createCrew(t, "Unplanned")
	for _, person := range []*testutil.Client{absent, present, unplanned} {
		fixture.CreateAssignment(t, fixture.shift, person)
	}
	fixture.createEntry(t, present, "10:00", "16:00")
	fixture.CreateTimeEntry(t, unplanned, testutil.EntryOptions{ClockIn: "2027-07-09 06:00", ClockOut: "2027-07-09 16:00"})
	fixture.CreateShift(t, testutil.ShiftOptions{Assignees: []*testutil.Client{fixture.createCrew(t, "On a running shift")}})

	assert.Equal(t, []string{"Absent"}, fixture.listUnclockedNames(t, fixture.Checker))
}

func TestListUnclockedAssignments_ManagerSeesOnlyOwnCompany(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.CreateAssignment(t, fixture.shift, fixture.CrewA)
	otherAssignment := fixture.CreateAssignment(t, fixture.shift, fixture.CrewB)

	assert.Equal(t, []string{"Crew A"}, fixture.listUnclockedNames(t, fixture.ManagerA))
	testutil.RequireStatus(t, fixture.ManagerA.Get(t, "/unclocked-assignments/"+otherAssignment.ID.String()), http.StatusNotFound)
}
