package httpapi_test

import (
	"strings"
	"testing"

	"tentpole/internal/testutil"
)

var scheduleRouteCases = []routeCase{
	{request: "GET /projects/$project/shifts?with_people=true", allowedRoles: boardRoles, expectedText: "$crew_name"},
	{request: "GET /projects/$project/shifts?with_people=true&company=$company", allowedRoles: boardRoles, expectedText: "$crew_name"},
	{request: "GET /projects/$project/board?company=$company", allowedRoles: boardRoles},
	{
		request: "POST /shifts", allowedRoles: planningRoles,
		body: `{"project_id": "$project", "job_role_id": "$job_role", "day": "2027-07-11", "starts_at": "2027-07-11T16:00:00Z",
			"ends_at": "2027-07-11T20:00:00Z", "required": 2, "quotas": [{"company_id": "$company", "quota": 1}]}`,
	},
	{request: "GET /shifts/$future_shift", allowedRoles: boardRoles, expectedText: "$company"},
	{request: "PATCH /shifts/$future_shift", allowedRoles: planningRoles, body: `{"version": 1, "quotas": [{"company_id": "$company", "quota": 2}]}`},
	{request: "DELETE /shifts/$future_shift", allowedRoles: planningRoles},
	{request: "POST /shifts/$current_shift/finalize", allowedRoles: finalizingRoles},
	{request: "POST /shifts/$missed_shift/unfinalize", allowedRoles: finalizingRoles},

	{request: "POST /projects/$project/copy-day", allowedRoles: planningRoles, body: `{"source_day": "2027-07-10", "target_day": "2027-07-11", "with_people": true}`},
	{request: "POST /projects/$project/finalize-day", allowedRoles: finalizingRoles, body: `{"day": "2027-07-09"}`},
	{request: "POST /shows/$show/move", allowedRoles: planningRoles, body: `{"starts_at": "2027-07-10T19:00:00Z"}`},

	{request: "GET /shifts/$future_shift/staffing", allowedRoles: boardRoles, expectedText: "$crew_name"},
	{request: "GET /shifts/$future_shift/candidates", allowedRoles: staffingRoles, expectedText: "$reserve_name"},
	{request: "GET /shifts/$future_shift/candidates?company=$company", allowedRoles: staffingRoles, expectedText: "$reserve_name"},
	{request: "POST /assignments", allowedRoles: staffingRoles, body: `{"shift_id": "$future_shift", "user_ids": ["$reserve"]}`, expectedText: "$reserve_name"},
	{request: "POST /assignments/$future_assignment/replace", allowedRoles: staffingRoles, body: `{"user_id": "$reserve"}`},
	{request: "DELETE /assignments/$future_assignment", allowedRoles: staffingRoles},

	{request: "GET /me/shifts?project_id=$project", allowedRoles: personalRoles},
	{
		request: "PUT /me/assignments/$future_assignment/confirmation", body: `{"is_coming": true}`,
		allowedRoles: crewRoles, notFoundRoles: boardRoles,
	},
	{request: "GET /me/calendar-feed", allowedRoles: personalRoles},
	{request: "POST /me/calendar-feed", allowedRoles: personalRoles, isRepeatable: true},
	{request: "DELETE /me/calendar-feed", allowedRoles: personalRoles, isRepeatable: true},
	{request: "GET /calendar-feeds/$prepared/shifts.ics", allowedRoles: publicRoles, prepare: prepareCalendarToken},
}

func prepareCalendarToken(t *testing.T, f *testutil.PopulatedFixture, _ *testutil.Client) string {
	return strings.Split(createCalendarFeedPath(t, f.Fixture, f.B.Crew), "/")[2]
}
