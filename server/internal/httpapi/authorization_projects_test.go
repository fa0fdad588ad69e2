package httpapi_test

import (
	"testing"

	"tentpole/internal/testutil"
)

var projectRouteCases = []routeCase{
	{request: "GET /projects", allowedRoles: signedInRoles, expectedText: "$project"},
	{
		request: "POST /projects", allowedRoles: adminRoles,
		body: `{"name": "Copy", "time_zone": "Europe/Amsterdam", "start_date": "2028-07-05", "end_date": "2028-07-14", "source_project_id": "$project"}`,
	},
	{request: "GET /projects/$project", allowedRoles: signedInRoles, expectedText: "$company_name"},
	{request: "PATCH /projects/$project", allowedRoles: adminRoles, isRepeatable: true, body: `{"name": "Renamed"}`},
	{request: "PUT /projects/$project/days", allowedRoles: adminRoles, isRepeatable: true, body: `{"days": [{"day": "2027-07-05", "phase": "setup"}]}`},
	{request: "PUT /projects/$project/map-image", allowedRoles: planningRoles, isRepeatable: true, body: `{"key": "$site_map"}`},

	{request: "POST /companies", allowedRoles: adminRoles, body: `{"project_id": "$project", "name": "Newcomer"}`},
	{request: "PATCH /companies/$company", allowedRoles: adminRoles, body: `{"name": "Renamed"}`},
	{request: "DELETE /companies/$company", allowedRoles: adminRoles},
	{request: "POST /job-roles", allowedRoles: planningRoles, body: `{"project_id": "$project", "name": "Runner", "color": "#7E57C2"}`},
	{request: "PATCH /job-roles/$job_role", allowedRoles: planningRoles, isRepeatable: true, body: `{"name": "Renamed"}`},
	{request: "DELETE /job-roles/$job_role", allowedRoles: planningRoles},
	{request: "POST /posts", allowedRoles: planningRoles, body: `{"project_id": "$project", "name": "North Gate", "type": "gate"}`},
	{request: "PATCH /posts/$post", allowedRoles: planningRoles, isRepeatable: true, body: `{"name": "Renamed"}`},
	{request: "DELETE /posts/$post", allowedRoles: planningRoles},
	{request: "POST /shows", allowedRoles: planningRoles, body: `{"project_id": "$project", "name": "Opening", "starts_at": "$now"}`},
	{request: "PATCH /shows/$show", allowedRoles: planningRoles, isRepeatable: true, body: `{"name": "Renamed"}`},
	{request: "DELETE /shows/$show", allowedRoles: planningRoles},

	{request: "GET /practice", allowedRoles: personalRoles},
	{request: "POST /practice", allowedRoles: personalRoles, isRepeatable: true, body: `{}`},
	{request: "POST /practice/decline", allowedRoles: personalRoles, isRepeatable: true},
	{request: "POST /practice/progress", allowedRoles: personalRoles, isRepeatable: true, body: `{"step": "clock_in", "is_skipped": true}`, prepare: preparePracticeProject},
	{request: "DELETE /practice", allowedRoles: personalRoles, isRepeatable: true, prepare: preparePracticeProject},
}

// preparePracticeProject ignores the refusal that a kiosk or an anonymous caller gets.
func preparePracticeProject(t *testing.T, _ *testutil.PopulatedFixture, caller *testutil.Client) string {
	caller.Post(t, "/practice", testutil.JSON{})
	return ""
}
