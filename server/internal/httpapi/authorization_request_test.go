package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tentpole/internal/testutil"
)

// routeVariables holds the values of the $names in a routeCase.
type routeVariables map[string]any

func createCompanyVariables(records testutil.CompanyRecords) routeVariables {
	return routeVariables{
		"company": records.Company.ID, "company_name": records.Company.Name, "kiosk_name": records.Kiosk.User.DisplayName,
		"crew": records.Crew.User.ID, "crew_name": records.Crew.User.DisplayName, "crew_email": *records.Crew.User.Email,
		"reserve": records.Reserve.User.ID, "reserve_name": records.Reserve.User.DisplayName,
		"missed_assignment": records.MissedAssignment.ID, "future_assignment": records.FutureAssignment.ID,
		"closed_entry": records.ClosedEntry.ID, "open_entry": records.OpenEntry.ID, "clock_event": records.ClockEventID,
		"check_in": records.CheckInID, "photo": records.PhotoKey, "unavailable_period": records.UnavailablePeriodID,
		"offer": records.OfferID, "handover": records.HandoverID,
		"proposal": records.ProposalID, "proposed_assignment": records.ProposedAssignmentID,
	}
}

// createRouteVariables combines the project of f with the records of a company.
func createRouteVariables(f *testutil.PopulatedFixture, records testutil.CompanyRecords) routeVariables {
	variables := routeVariables{
		"project": f.Project.ID, "job_role": f.JobRole.ID, "post": f.Post.ID, "show": f.Show.ID, "site_map": f.SiteMapKey,
		"missed_shift": f.MissedShift.ID, "current_shift": f.CurrentShift.ID, "future_shift": f.FutureShift.ID,
		"short_shift": f.ShortShift.ID, "open_shift_listing": f.OpenShiftListingID,
		"now": f.Now().Format(time.RFC3339), "password": testutil.PopulatedPassword,
	}
	maps.Copy(variables, createCompanyVariables(records))
	return variables
}

func (variables routeVariables) expand(t *testing.T, text string) string {
	t.Helper()
	return os.Expand(text, func(name string) string {
		if name == "new_id" {
			return uuid.NewString()
		}
		require.Contains(t, variables, name)
		return fmt.Sprint(variables[name])
	})
}

func (testCase routeCase) isRead() bool {
	return strings.HasPrefix(testCase.request, http.MethodGet)
}

func (testCase routeCase) namesCompanyRecord(records testutil.CompanyRecords) bool {
	text := fmt.Sprint(testCase.request, testCase.body, testCase.form)
	return slices.ContainsFunc(slices.Collect(maps.Keys(createCompanyVariables(records))), func(name string) bool {
		return strings.Contains(text, "$"+name)
	})
}

// send sends the request as caller, who belongs to f.
func (testCase routeCase) send(t *testing.T, f *testutil.PopulatedFixture, caller *testutil.Client, variables routeVariables) testutil.Response {
	t.Helper()
	if testCase.prepare != nil {
		variables["prepared"] = testCase.prepare(t, f, caller)
	}
	method, path, _ := strings.Cut(variables.expand(t, testCase.request), " ")

	if ticket, isSocket := strings.CutPrefix(path, "/live?ticket="); isSocket {
		_, status := testutil.DialLiveSocket(t, f.ServerURL, ticket, nil)
		return testutil.Response{Status: status}
	}
	if testCase.file != nil {
		form := map[string]string{}
		for name, value := range testCase.form {
			form[name] = variables.expand(t, value)
		}
		return caller.Upload(t, path, form, "upload", testCase.file(t, variables))
	}
	return caller.SendRaw(t, method, path, http.Header{"Content-Type": {"application/json"}}, []byte(variables.expand(t, testCase.body)))
}
