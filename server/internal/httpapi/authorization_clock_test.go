package httpapi_test

import (
	"slices"
	"testing"

	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

var clockRouteCases = []routeCase{
	// Every role may sync: a record that the sender may not make has the outcome invalid.
	{
		request: "POST /time-entries/sync", allowedRoles: signedInRoles, expectedText: "applied",
		body: `{"device_id": "gate", "sent_at": "$now", "project_id": "$project", "entries": [
			{"id": "$new_id", "project_id": "$project", "user_id": "$reserve", "source": "kiosk", "clock_in": "$now", "updated_at": "$now"},
			{"id": "$new_id", "project_id": "$project", "user_id": "$reserve", "source": "self", "clock_in": "$now", "updated_at": "$now"},
			{"id": "$new_id", "kind": "check_in", "project_id": "$project", "user_id": "$crew", "post_id": "$post",
				"source": "lead", "clock_in": "$now", "updated_at": "$now"},
			{"id": "$check_in", "kind": "check_in_undo", "project_id": "$project", "user_id": "$crew", "source": "lead", "updated_at": "$now"},
			{"id": "$open_entry", "project_id": "$project", "user_id": "$crew", "source": "kiosk", "clock_out": "$now", "updated_at": "$now"}
		]}`,
	},
	{request: "GET /roster?project_id=$project", allowedRoles: rosterRoles, expectedText: "$crew_name"},
	{request: "GET /roster/shifts?project_id=$project", allowedRoles: rosterRoles, expectedText: "$current_shift"},
	{request: "GET /roster/open-entries?project_id=$project", allowedRoles: rosterRoles, expectedText: "$crew"},
	{request: "GET /devices?project_id=$project", allowedRoles: checkingRoles, expectedText: "$kiosk_name"},

	{request: "POST /media", allowedRoles: signedInRoles, isRepeatable: true, form: map[string]string{"project_id": "$project", "purpose": "clock_photo"}, file: createUploadImage},
	{request: "POST /media", allowedRoles: planningRoles, isRepeatable: true, form: map[string]string{"project_id": "$project", "purpose": "site_map"}, file: createUploadImage},
	{request: "GET /media/$site_map", allowedRoles: signedInRoles},
	{
		request:      "GET /media/$photo",
		allowedRoles: slices.Concat(hoursRoles, crewRoles), notFoundRoles: []string{model.RoleLead, model.RoleKiosk},
	},

	{request: "GET /posts/presence?project_id=$project", allowedRoles: boardRoles, expectedText: "$crew_name"},
	{request: "GET /posts/$post/crew", allowedRoles: boardRoles, expectedText: "$crew_name"},
	{request: "GET /posts/$post/check-in-list?day=2027-07-09", allowedRoles: boardRoles, expectedText: "$crew_name"},
	{request: "GET /headcount?project_id=$project&day=2027-07-09", allowedRoles: boardRoles, expectedText: "$post"},
	{request: "GET /roll-call?project_id=$project", allowedRoles: boardRoles, expectedText: "$crew_name"},
	{request: "PUT /assignments/$missed_assignment/no-show", allowedRoles: []string{model.RoleAdmin, model.RoleLead}, body: `{"is_no_show": true}`},

	{request: "POST /live/tickets", allowedRoles: signedInRoles, isRepeatable: true, body: `{"project_id": "$project"}`},
	{request: "GET /live?ticket=$prepared", allowedRoles: publicRoles, prepare: prepareLiveTicket},
}

func createUploadImage(t *testing.T, _ routeVariables) []byte {
	return encodeSampleImage(t, "png")
}

func prepareLiveTicket(t *testing.T, f *testutil.PopulatedFixture, _ *testutil.Client) string {
	return f.B.Crew.CreateLiveTicket(t)
}
