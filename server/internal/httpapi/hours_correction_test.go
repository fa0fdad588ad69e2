package httpapi_test

import (
	"maps"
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

// correctEntry sends fields with the entry's current version and a reason.
func (f hoursFixture) correctEntry(t *testing.T, entryID uuid.UUID, fields testutil.JSON) testutil.Response {
	t.Helper()
	body := testutil.JSON{"version": testutil.Load[model.TimeEntry](t, f.Fixture, entryID).Version, "reason": "Phone died"}
	maps.Copy(body, fields)
	return f.Checker.Patch(t, "/time-entries/"+entryID.String(), body)
}

// addEntry sends fields over a manual entry of crew member A for 10:00–16:00.
func (f hoursFixture) addEntry(t *testing.T, fields testutil.JSON) testutil.Response {
	t.Helper()
	body := testutil.JSON{
		"project_id": f.Project.ID, "user_id": f.CrewA.User.ID, "reason": "Forgot to clock in",
		"clock_in": parseHoursTime("10:00"), "clock_out": parseHoursTime("16:00"),
	}
	maps.Copy(body, fields)
	return f.Checker.Post(t, "/time-entries", body)
}

func TestCorrectTimeEntry_SavesAsCorrectedAndKeepsTheAbsentTime(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "")
	clockIn := entry.ClockIn.Add(30500 * time.Millisecond)
	fixture.Exec(t, "UPDATE time_entries SET clock_in = ? WHERE id = ?", clockIn, entry.ID)

	response := fixture.correctEntry(t, entry.ID, testutil.JSON{"clock_out": parseHoursTime("16:00")})

	corrected := testutil.Decode[api.HoursEntry](t, response, http.StatusOK)
	assert.Equal(t, api.HoursEntryStatusCorrected, corrected.Status)
	assert.Equal(t, clockIn, corrected.ClockIn)
	assert.Equal(t, 359, *corrected.WorkedMinutes)
}

func TestCorrectTimeEntry_RefusesBadInput(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	testCases := map[string]struct {
		fields         testutil.JSON
		expectedStatus int
		expectedCode   string
	}{
		"blank reason":   {testutil.JSON{"clock_out": parseHoursTime("15:00"), "reason": " "}, 422, "validation_failed"},
		"reversed times": {testutil.JSON{"clock_out": parseHoursTime("09:00")}, 422, "validation_failed"},
		"far future":     {testutil.JSON{"clock_out": fixture.Now().Add(25 * time.Hour)}, 422, "validation_failed"},
		"same times":     {testutil.JSON{"clock_out": entry.ClockOut}, 422, "unchanged"},
		"other version":  {testutil.JSON{"clock_out": parseHoursTime("15:00"), "version": 2}, 409, "changed"},
	}

	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			testutil.RequireError(t, fixture.correctEntry(t, entry.ID, testCase.fields), testCase.expectedStatus, testCase.expectedCode)
		})
	}
}

func TestCorrectTimeEntry_ApprovedEntryIsLockedUntilReopened(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	correction := testutil.JSON{"clock_out": parseHoursTime("15:00")}

	fixture.reviewEntry(t, "approve", entry.ID)
	testutil.RequireError(t, fixture.correctEntry(t, entry.ID, correction), http.StatusConflict, "locked")
	fixture.reviewEntry(t, "reopen", entry.ID)
	testutil.RequireStatus(t, fixture.correctEntry(t, entry.ID, correction), http.StatusOK)
}

func TestCorrectTimeEntry_MovesTheDayOfAnUnplannedEntryOnly(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	unplanned := fixture.CreateTimeEntry(t, fixture.CrewB, testutil.EntryOptions{ClockIn: "2027-07-09 00:30", ClockOut: "2027-07-09 04:00"})

	for expectedDay, entryID := range map[localtime.Date]uuid.UUID{
		"2027-07-08": unplanned.ID,
		"2027-07-09": fixture.createEntry(t, fixture.CrewA, "10:00", "16:00").ID,
	} {
		response := fixture.correctEntry(t, entryID, testutil.JSON{"clock_in": testutil.ParseLocalTime("2027-07-08 23:30")})
		assert.Equal(t, expectedDay, testutil.Decode[api.HoursEntry](t, response, http.StatusOK).Day)
	}
}

func TestAddTimeEntry_TakesTheAssignedShiftAndAwaitsApproval(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.CreateAssignment(t, fixture.shift, fixture.CrewA)

	added := testutil.Decode[api.HoursEntry](t, fixture.addEntry(t, nil), http.StatusCreated)

	assert.Equal(t, []any{"manual", api.HoursEntryStatusCorrected, fixture.shift.ID, fixture.Post.ID, fixture.CompanyA.ID},
		[]any{added.Source, added.Status, *added.ShiftID, *added.PostID, *added.CompanyID})
}

func TestAddTimeEntry_CountsElapsedMinutesAcrossClockChanges(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.SetNow(testutil.ParseLocalTime("2027-11-01 12:00"))

	for expectedMinutes, days := range map[int][2]string{420: {"2027-03-27", "2027-03-28"}, 540: {"2027-10-30", "2027-10-31"}} {
		response := fixture.addEntry(t, testutil.JSON{
			"clock_in": testutil.ParseLocalTime(days[0] + " 22:00"), "clock_out": testutil.ParseLocalTime(days[1] + " 06:00"),
		})
		assert.Equal(t, expectedMinutes, *testutil.Decode[api.HoursEntry](t, response, http.StatusCreated).WorkedMinutes)
	}
}

func TestAddTimeEntry_RecordsOutsideTheProjectAreNotFound(t *testing.T) {
	t.Parallel()
	fixture, otherFixture := newHoursFixture(t), newHoursFixture(t)

	for field, id := range map[string]uuid.UUID{
		"project_id": otherFixture.Project.ID, "user_id": otherFixture.CrewA.User.ID,
		"shift_id": otherFixture.shift.ID, "post_id": otherFixture.Post.ID,
	} {
		assert.Equal(t, http.StatusNotFound, fixture.addEntry(t, testutil.JSON{field: id}).Status, field)
	}
}

func TestAddTimeEntry_SecondOpenEntryIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.createEntry(t, fixture.CrewA, "08:00", "")

	testutil.RequireError(t, fixture.addEntry(t, testutil.JSON{"clock_out": nil}), http.StatusUnprocessableEntity, "validation_failed")
}

// createForgottenEntry leaves crew member A clocked in since 10:00, and moves to the next morning.
func (f hoursFixture) createForgottenEntry(t *testing.T) model.TimeEntry {
	t.Helper()
	f.SetNow(testutil.ParseLocalTime("2027-07-10 09:00"))
	return f.createEntry(t, f.CrewA, "10:00", "")
}

func TestSuggestedClockOut_IsTheMedianOfColleaguesLastClockOuts(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createForgottenEntry(t)
	fixture.createEntry(t, fixture.CrewB, "10:00", "12:00")
	fixture.createEntry(t, fixture.CrewB, "13:00", "16:20")
	fixture.createEntry(t, fixture.createCrew(t, ""), "10:00", "16:10")
	fixture.createEntry(t, fixture.createCrew(t, ""), "10:00", "17:45")
	fixture.createEntry(t, fixture.createCrew(t, "Overlong"), "01:00", "23:00")

	assert.Equal(t, &api.ClockOutSuggestion{
		ClockOut: parseHoursTime("16:20"), ShiftEnd: &fixture.shift.EndsAt,
		ColleagueCount: 3, ColleagueClockOut: new(parseHoursTime("16:20")),
	}, fixture.getDetail(t, entry.ID).Suggestion)
}

func TestSuggestedClockOut_IsTheShiftEndWithoutColleagues(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)

	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "18:01")

	assert.Equal(t, fixture.shift.EndsAt, fixture.getDetail(t, entry.ID).Suggestion.ClockOut)
}

func TestSuggestedClockOut_StopsAtThePersonsNextClockIn(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createForgottenEntry(t)

	fixture.createEntry(t, fixture.CrewA, "14:00", "16:00")

	assert.Equal(t, parseHoursTime("14:00"), fixture.getDetail(t, entry.ID).Suggestion.ClockOut)
}

func TestSuggestedClockOut_UnplannedEntryFollowsColleaguesAtItsPost(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.SetNow(testutil.ParseLocalTime("2027-07-10 09:00"))
	entry := fixture.CreateTimeEntry(t, fixture.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:30", PostID: &fixture.Post.ID})
	require.Nil(t, fixture.getDetail(t, entry.ID).Suggestion)

	fixture.createEntry(t, fixture.CrewB, "10:00", "16:05")

	assert.Equal(t, parseHoursTime("16:05"), fixture.getDetail(t, entry.ID).Suggestion.ClockOut)
}

func TestSuggestedClockOut_IsAbsentForAPlausibleEntry(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)

	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "17:00")

	assert.Nil(t, fixture.getDetail(t, entry.ID).Suggestion)
}

func TestSuggestedClockOut_IsHiddenFromAViewerWhoCannotCorrect(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createForgottenEntry(t)

	response := fixture.ManagerA.Get(t, "/time-entries/"+entry.ID.String())

	assert.Nil(t, testutil.Decode[api.HoursEntryDetail](t, response, http.StatusOK).Suggestion)
}
