package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

// isolationCheck sends requests as callers who must neither receive the identifiers of watcher nor
// change a row that has one. Isolation holds whatever is granted, so they get every permission.
type isolationCheck struct {
	watcher       testutil.RowWatcher
	variables     routeVariables
	callerFixture *testutil.PopulatedFixture
	callers       []*testutil.Client
}

func checkOtherCompany(t *testing.T, cases []routeCase) {
	f := testutil.NewPopulatedFixture(t)

	isolationCheck{
		watcher: testutil.NewRowWatcher(t, f.B.ListIdentifiers(), f), variables: createRouteVariables(f, f.B),
		callerFixture: f, callers: []*testutil.Client{f.A.Manager, f.A.Lead, f.A.Kiosk, f.A.Crew},
	}.sendCases(t, cases)
}

func checkOtherProject(t *testing.T, cases []routeCase) {
	f := testutil.NewPopulatedFixture(t)
	check := isolationCheck{
		watcher:   testutil.NewRowWatcher(t, append(f.B.ListIdentifiers(), f.Project.ID.String()), f),
		variables: createRouteVariables(f, f.B), callerFixture: f,
	}
	f.Project = f.CreateProject(t, "2027-07-05", "2027-07-14")
	for _, role := range []string{model.RolePlanner, model.RoleHoursChecker} {
		check.callers = append(check.callers, f.CreateUser(t, testutil.UserOptions{Role: role}))
	}

	check.sendCases(t, cases)
}

func checkOtherOrganization(t *testing.T, cases []routeCase) {
	f, other := testutil.NewPopulatedFixture(t), testutil.NewPopulatedFixture(t)
	identifiers := append(f.B.ListIdentifiers(), f.Project.ID.String(), f.Organization.ID.String())

	isolationCheck{
		watcher: testutil.NewRowWatcher(t, identifiers, f, other), variables: createRouteVariables(f, f.B),
		callerFixture: other, callers: []*testutil.Client{other.Admin},
	}.sendCases(t, cases)
}

// checkForeignPeople names the caller's own project and shifts, so that only the people and their
// records are outside the caller's scope.
func checkForeignPeople(t *testing.T, cases []routeCase) {
	f, other := testutil.NewPopulatedFixture(t), testutil.NewPopulatedFixture(t)
	cases = slices.DeleteFunc(slices.Clone(cases), func(testCase routeCase) bool { return !testCase.namesCompanyRecord(f.B) })

	isolationCheck{
		watcher: testutil.NewRowWatcher(t, f.B.ListIdentifiers(), f, other), variables: createRouteVariables(other, f.B),
		callerFixture: other, callers: []*testutil.Client{other.Admin},
	}.sendCases(t, cases)
}

// sendCases leaves out the public routes, whose scope comes from a secret in the request.
func (check isolationCheck) sendCases(t *testing.T, cases []routeCase) {
	check.callerFixture.GrantAllPermissions(t)
	rowsBefore := check.watcher.ListRows(t)
	for _, testCase := range cases {
		if slices.Contains(testCase.allowedRoles, anonymousRole) {
			continue
		}
		t.Run(testCase.request, func(t *testing.T) {
			for _, caller := range check.callers {
				check.checkResponse(t, testCase, caller, testCase.send(t, check.callerFixture, caller, check.variables))
			}
			if !testCase.isRead() {
				rowsAfter := check.watcher.ListRows(t)
				assert.Equal(t, rowsBefore, rowsAfter, "watched rows changed")
				rowsBefore = rowsAfter
			}
		})
	}
}

func (check isolationCheck) checkResponse(t *testing.T, testCase routeCase, caller *testutil.Client, response testutil.Response) {
	t.Helper()
	description := fmt.Sprintf("role %s, response body: %s", caller.User.AppRole, response.Body)
	// After a case that ended the caller's session, the later ones would pass without a check.
	assert.NotEqual(t, http.StatusUnauthorized, response.Status, description)
	assert.Less(t, response.Status, http.StatusInternalServerError, description)

	request := check.variables.expand(t, testCase.request)
	if path, _, _ := strings.Cut(request, "?"); len(check.watcher.FindIdentifiers(path)) > 0 {
		assert.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, response.Status, description)
	}
	// A response may repeat what the caller sent.
	sentIdentifiers := check.watcher.FindIdentifiers(request + check.variables.expand(t, testCase.body))
	assert.Subset(t, sentIdentifiers, check.watcher.FindIdentifiers(string(response.Body)), description)
}
