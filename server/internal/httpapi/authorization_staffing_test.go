package httpapi_test

var staffingRouteCases = []routeCase{
	{request: "GET /me/unavailable-periods?project_id=$project", allowedRoles: personalRoles},
	{
		request: "POST /me/unavailable-periods", allowedRoles: personalRoles, isRepeatable: true,
		body: `{"project_id": "$project", "starts_at": "2027-07-14T08:00:00Z", "ends_at": "2027-07-14T10:00:00Z"}`,
	},
	{request: "DELETE /me/unavailable-periods/$unavailable_period", allowedRoles: crewRoles, notFoundRoles: boardRoles},
	{request: "GET /skills?project_id=$project", allowedRoles: staffingRoles, expectedText: "$crew_name"},
	{request: "GET /skills?project_id=$project&company=$company", allowedRoles: staffingRoles, expectedText: "$crew_name"},
	{request: "PUT /skills", allowedRoles: staffingRoles, body: `{"project_id": "$project", "user_id": "$crew", "job_role_ids": []}`},

	// A proposal is private to its creator.
	{request: "POST /staffing-proposals", allowedRoles: staffingRoles, body: `{"project_id": "$project"}`},
	{request: "GET /staffing-proposals/$proposal", allowedRoles: managerRoles, notFoundRoles: planningRoles},
	{request: "GET /staffing-proposals/$proposal/assignments", allowedRoles: managerRoles, notFoundRoles: planningRoles, expectedText: "$reserve_name"},
	{request: "GET /staffing-proposals/$proposal/vacancies", allowedRoles: managerRoles, notFoundRoles: planningRoles},
	{request: "POST /staffing-proposals/$proposal/apply", allowedRoles: managerRoles, notFoundRoles: planningRoles},
	{request: "PATCH /proposed-assignments/$proposed_assignment", allowedRoles: managerRoles, notFoundRoles: planningRoles, body: `{"is_removed": true}`},

	{request: "GET /shifts/$future_shift/claiming", allowedRoles: boardRoles},
	{request: "PUT /shifts/$future_shift/claiming", allowedRoles: planningRoles, body: `{"is_open": true}`},
	{request: "GET /open-shifts?project_id=$project", allowedRoles: claimingRoles, expectedText: "$handover"},
	{request: "POST /open-shifts/$open_shift_listing/claim", allowedRoles: claimingRoles},

	{request: "GET /me/shift-offers?project_id=$project", allowedRoles: claimingRoles, expectedText: "$future_assignment"},
	{request: "PUT /me/assignments/$future_assignment/offer", allowedRoles: crewRoles, notFoundRoles: leadRoles},
	{request: "DELETE /me/assignments/$future_assignment/offer", allowedRoles: crewRoles, notFoundRoles: leadRoles},
	{request: "POST /shift-offers/$offer/take", allowedRoles: claimingRoles},
	{request: "GET /handovers?project_id=$project", allowedRoles: staffingRoles, expectedText: "$crew_name"},
	{request: "DELETE /handovers/$handover", allowedRoles: crewRoles, notFoundRoles: leadRoles},
	{request: "POST /handovers/$handover/approve", allowedRoles: staffingRoles},
	{request: "POST /handovers/$handover/decline", allowedRoles: staffingRoles},

	{request: "GET /posts/$post/shortage?shift_id=$short_shift", allowedRoles: staffingRoles, expectedText: "$reserve_name"},
	{request: "POST /shifts/$short_shift/shortage-fix", allowedRoles: staffingRoles, body: `{"user_id": "$reserve", "kind": "free"}`},
}
