package httpapi_test

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

// routeCase is a valid request on company B's records, with the roles that may send it under the
// default permissions. Its strings refer to the variables of authorization_request_test.go.
type routeCase struct {
	// request is the method and the path, such as "GET /shifts/$future_shift".
	request string
	// body is JSON. With file, the request is a multipart upload of file and form instead.
	body string
	form map[string]string
	file func(t *testing.T, variables routeVariables) []byte
	// prepare returns the value of $prepared, for a token or another value that takes a request.
	prepare func(t *testing.T, f *testutil.PopulatedFixture, caller *testutil.Client) string
	// isRepeatable marks a write that leaves the other cases valid. Any other write gets a new
	// fixture for each role.
	isRepeatable bool

	// allowedRoles get a success, notFoundRoles 404, and the other roles 403.
	allowedRoles, notFoundRoles []string
	// expectedText is in the response to the first of allowedRoles. It shows that the request
	// reaches company B's data, which the isolation checks depend on.
	expectedText string
}

// anonymousRole stands for a caller without a token.
const anonymousRole = "anonymous"

var (
	adminRoles      = []string{model.RoleAdmin}
	managerRoles    = []string{model.RoleCompanyManager}
	leadRoles       = []string{model.RoleLead}
	crewRoles       = []string{model.RoleCrew}
	claimingRoles   = []string{model.RoleCrew, model.RoleLead}
	finalizingRoles = []string{model.RolePlanner}
	planningRoles   = []string{model.RoleAdmin, model.RolePlanner}
	staffingRoles   = []string{model.RoleAdmin, model.RolePlanner, model.RoleCompanyManager}
	checkingRoles   = []string{model.RoleAdmin, model.RoleHoursChecker}
	exportingRoles  = []string{model.RoleAdmin, model.RoleHoursChecker, model.RoleCompanyManager}
	hoursRoles      = []string{model.RoleAdmin, model.RolePlanner, model.RoleHoursChecker, model.RoleCompanyManager}
	rosterRoles     = []string{model.RoleAdmin, model.RoleLead, model.RoleKiosk}
	boardRoles      = slices.Concat(hoursRoles, []string{model.RoleLead})
	personalRoles   = slices.Concat(boardRoles, []string{model.RoleCrew})
	signedInRoles   = slices.Concat(personalRoles, []string{model.RoleKiosk})
	publicRoles     = slices.Concat(signedInRoles, []string{anonymousRole})
)

func TestAuthorization(t *testing.T) {
	cases := slices.Concat(accountRouteCases, projectRouteCases, scheduleRouteCases, staffingRouteCases, clockRouteCases, hoursRouteCases)
	checks := map[string]func(*testing.T, []routeCase){
		"every route has a case":                         checkEveryRouteIsListed,
		"allowed roles succeed":                          checkAllowedRoles,
		"other roles are refused":                        checkRefusedRoles,
		"another company is isolated":                    checkOtherCompany,
		"another project is isolated":                    checkOtherProject,
		"another organization is isolated":               checkOtherOrganization,
		"foreign people in the own project are isolated": checkForeignPeople,
	}
	for name, check := range checks {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			check(t, cases)
		})
	}
}

func checkEveryRouteIsListed(t *testing.T, cases []routeCase) {
	contract, err := testutil.LoadContract()
	require.NoError(t, err)
	router, err := gorillamux.NewRouter(contract)
	require.NoError(t, err)

	remainingRoutes := map[string]bool{}
	for path, item := range contract.Paths.Map() {
		for method := range item.Operations() {
			remainingRoutes[method+" "+path] = true
		}
	}
	for _, testCase := range cases {
		method, path, _ := strings.Cut(os.Expand(testCase.request, func(string) string { return "value" }), " ")
		route, _, err := router.FindRoute(httptest.NewRequest(method, path, nil))
		require.NoError(t, err, testCase.request)
		delete(remainingRoutes, method+" "+route.Path)
	}
	assert.Empty(t, slices.Sorted(maps.Keys(remainingRoutes)), "routes without a routeCase")
}

// getRoleClient returns the organizer's account or company B's, so the records are in its scope.
func getRoleClient(f *testutil.PopulatedFixture, role string) *testutil.Client {
	return map[string]*testutil.Client{
		anonymousRole: f.Anonymous, model.RoleAdmin: f.Admin, model.RolePlanner: f.Planner, model.RoleHoursChecker: f.Checker,
		model.RoleCompanyManager: f.B.Manager, model.RoleLead: f.B.Lead, model.RoleCrew: f.B.Crew, model.RoleKiosk: f.B.Kiosk,
	}[role]
}

func checkAllowedRoles(t *testing.T, cases []routeCase) {
	sharedFixture := testutil.NewPopulatedFixture(t)
	for _, testCase := range cases {
		for index, role := range testCase.allowedRoles {
			t.Run(testCase.request+" as "+role, func(t *testing.T) {
				f := sharedFixture
				if !testCase.isRead() && !testCase.isRepeatable {
					t.Parallel()
					f = testutil.NewPopulatedFixture(t)
				}
				variables := createRouteVariables(f, f.B)

				response := testCase.send(t, f, getRoleClient(f, role), variables)

				require.Less(t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
				if index == 0 {
					assert.Contains(t, string(response.Body), variables.expand(t, testCase.expectedText))
				}
			})
		}
	}
}

func checkRefusedRoles(t *testing.T, cases []routeCase) {
	f := testutil.NewPopulatedFixture(t)
	for _, testCase := range cases {
		for _, role := range publicRoles {
			if slices.Contains(testCase.allowedRoles, role) {
				continue
			}
			expectedStatus := http.StatusForbidden
			if role == anonymousRole {
				expectedStatus = http.StatusUnauthorized
			} else if slices.Contains(testCase.notFoundRoles, role) {
				expectedStatus = http.StatusNotFound
			}
			t.Run(testCase.request+" as "+role, func(t *testing.T) {
				testutil.RequireStatus(t, testCase.send(t, f, getRoleClient(f, role), createRouteVariables(f, f.B)), expectedStatus)
			})
		}
	}
}
