package httpapi_test

import (
	"testing"

	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

var hoursRouteCases = []routeCase{
	{request: "GET /time-entries?project_id=$project", allowedRoles: hoursRoles, expectedText: "$crew_name"},
	{request: "GET /time-entries?project_id=$project&company=$company", allowedRoles: hoursRoles, expectedText: "$crew_name"},
	{request: "GET /time-entries/summary?project_id=$project&company=$company", allowedRoles: hoursRoles},
	{request: "GET /time-entries/pending-days?project_id=$project", allowedRoles: hoursRoles},
	{request: "GET /time-entries/$closed_entry", allowedRoles: hoursRoles, expectedText: "$crew_name"},
	{
		request: "POST /time-entries", allowedRoles: checkingRoles, expectedText: "$reserve_name",
		body: `{"project_id": "$project", "user_id": "$reserve", "clock_in": "2027-07-06T10:00:00Z", "clock_out": "2027-07-06T12:00:00Z", "reason": "Forgot"}`,
	},
	{request: "PATCH /time-entries/$closed_entry", allowedRoles: checkingRoles, body: `{"version": 1, "clock_out": "2027-07-08T20:30:00Z", "reason": "Left early"}`},
	{
		request: "POST /time-entries/review", allowedRoles: checkingRoles, expectedText: "approved",
		body: `{"action": "approve", "entries": [{"id": "$closed_entry", "version": 1}]}`,
	},
	{
		request: "POST /time-entries/approve-ready", allowedRoles: checkingRoles, expectedText: `"approved_count":1`,
		body: `{"project_id": "$project", "company": "$company", "snapshot": "$prepared"}`, prepare: prepareHoursSnapshot,
	},

	{request: "GET /clock-events?project_id=$project", allowedRoles: hoursRoles, expectedText: "$crew_name"},
	{request: "GET /clock-events/$clock_event", allowedRoles: []string{model.RoleAdmin, model.RolePlanner, model.RoleHoursChecker}, notFoundRoles: managerRoles, expectedText: "$crew_name"},
	{request: "POST /clock-events/$clock_event/dismiss", allowedRoles: checkingRoles, body: `{"reason": "Duplicate"}`},
	{request: "GET /unclocked-assignments?project_id=$project", allowedRoles: hoursRoles, expectedText: "$crew_name"},
	{request: "GET /unclocked-assignments/$missed_assignment", allowedRoles: hoursRoles, expectedText: "$crew_name"},

	{request: "GET /export?project_id=$project&format=csv&approvedOnly=false", allowedRoles: exportingRoles, expectedText: "$crew_name"},
	{request: "GET /export?project_id=$project&format=csv&approvedOnly=false&companies=$company", allowedRoles: exportingRoles, expectedText: "$crew_name"},
	{request: "GET /export/preview?project_id=$project&approvedOnly=false", allowedRoles: exportingRoles, expectedText: "$company"},
	{request: "GET /export/rows?project_id=$project&approvedOnly=false&companies=$company", allowedRoles: exportingRoles, expectedText: "$crew_name"},

	{request: "GET /audit?project_id=$project&limit=1000", allowedRoles: checkingRoles, expectedText: "$crew_name"},
	{request: "GET /audit?project_id=$project&entity_id=$closed_entry", allowedRoles: checkingRoles, expectedText: "$crew_name"},
	{request: "GET /audit/people?project_id=$project&search=crew", allowedRoles: checkingRoles, expectedText: "$crew_name"},
}

func prepareHoursSnapshot(t *testing.T, f *testutil.PopulatedFixture, _ *testutil.Client) string {
	return hoursFixture{Fixture: f.Fixture}.getSummary(t, f.Admin).Snapshot
}
