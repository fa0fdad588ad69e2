package httpapi_test

import (
	"testing"

	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

var accountRouteCases = []routeCase{
	{request: "GET /healthz", allowedRoles: publicRoles},
	{request: "GET /readyz", allowedRoles: publicRoles},

	{request: "POST /auth/login", allowedRoles: publicRoles, isRepeatable: true, body: `{"email": "$crew_email", "password": "$password"}`},
	{request: "POST /auth/refresh", allowedRoles: publicRoles, isRepeatable: true, body: `{"refresh_token": "$prepared"}`, prepare: prepareRefreshToken},
	{request: "POST /auth/logout", allowedRoles: publicRoles, isRepeatable: true, body: `{"refresh_token": "$prepared"}`, prepare: prepareRefreshToken},
	{request: "POST /auth/forgot-password", allowedRoles: publicRoles, isRepeatable: true, body: `{"email": "$prepared"}`, prepare: prepareAccountEmail},
	{request: "POST /auth/check-link", allowedRoles: publicRoles, isRepeatable: true, body: `{"token": "$prepared"}`, prepare: preparePasswordLink},
	{request: "POST /auth/set-password", allowedRoles: publicRoles, isRepeatable: true, body: `{"token": "$prepared", "password": "$password"}`, prepare: preparePasswordLink},

	{request: "GET /me", allowedRoles: signedInRoles},
	{request: "PUT /me/password", allowedRoles: personalRoles, isRepeatable: true, body: `{"current_password": "$password", "password": "$password"}`},
	{request: "GET /organization", allowedRoles: signedInRoles},
	{request: "PATCH /organization", allowedRoles: adminRoles, isRepeatable: true, body: `{"photo_retention_days": 30}`},
	{request: "GET /permissions", allowedRoles: adminRoles},
	{request: "PUT /permissions", allowedRoles: adminRoles, body: `{"items": [{"app_role": "planner", "permission": "audit.view", "allowed": true}]}`},

	{request: "GET /users", allowedRoles: boardRoles, expectedText: "$crew_email"},
	{request: "GET /users?project_id=$project&company=$company", allowedRoles: boardRoles, expectedText: "$crew_email"},
	{request: "POST /users", allowedRoles: adminRoles, body: `{"display_name": "Nova", "app_role": "crew", "project_id": "$project", "company_id": "$company"}`},
	{request: "GET /users/$crew", allowedRoles: adminRoles, expectedText: "$crew_email"},
	{request: "PATCH /users/$crew", allowedRoles: adminRoles, body: `{"phone": "0612345678", "project_id": "$project"}`},
	{request: "DELETE /users/$reserve/memberships/$project", allowedRoles: adminRoles},
	{request: "DELETE /users/$crew/sessions", allowedRoles: adminRoles},
	{request: "POST /users/$crew/password-link", allowedRoles: adminRoles},
	{request: "GET /users/$crew/personal-data", allowedRoles: adminRoles},

	{
		request: "POST /users/import", allowedRoles: adminRoles, expectedText: "updated",
		form: map[string]string{"project_id": "$project", "company_id": "$company"}, file: createRenamingCrewList,
	},
	{request: "GET /users/import/progress", allowedRoles: adminRoles},
	{request: "GET /users/import/template", allowedRoles: adminRoles},
	{request: "GET /onboarding?project_id=$project&company=$company", allowedRoles: adminRoles},
	{request: "POST /invitations", allowedRoles: adminRoles, isRepeatable: true, body: `{"project_id": "$project", "company_id": "$company"}`},
	{request: "POST /badge-codes", allowedRoles: adminRoles, isRepeatable: true, body: `{"project_id": "$project", "company_id": "$company"}`},
}

// createSpareAccount returns a new account, because requests for one address are throttled. It is
// a kiosk, which leaves the staffing candidates of the other cases unchanged.
func createSpareAccount(t *testing.T, f *testutil.PopulatedFixture) *testutil.Client {
	return f.CreateUser(t, testutil.UserOptions{Role: model.RoleKiosk, CompanyID: &f.B.Company.ID, Password: loginPassword})
}

func prepareAccountEmail(t *testing.T, f *testutil.PopulatedFixture, _ *testutil.Client) string {
	return *createSpareAccount(t, f).User.Email
}

func prepareRefreshToken(t *testing.T, f *testutil.PopulatedFixture, _ *testutil.Client) string {
	return *startSession(t, f.Fixture, createSpareAccount(t, f)).RefreshToken
}

func preparePasswordLink(t *testing.T, f *testutil.PopulatedFixture, _ *testutil.Client) string {
	return requestResetToken(t, f.Fixture, createSpareAccount(t, f))
}

func createRenamingCrewList(t *testing.T, variables routeVariables) []byte {
	return []byte(variables.expand(t, "Name,E-mail\nNova,$crew_email\n"))
}
