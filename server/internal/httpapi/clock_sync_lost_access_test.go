package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

func (f syncFixture) removeFromProject(t *testing.T, member *testutil.Client) {
	t.Helper()
	path := "/users/" + member.User.ID.String() + "/memberships/" + f.Project.ID.String()
	testutil.RequireStatus(t, f.Admin.Delete(t, path), http.StatusNoContent)
}

func (f syncFixture) listEventsOfChecker(t *testing.T) []api.UnresolvedEvent {
	t.Helper()
	response := f.Checker.Get(t, "/clock-events?day=2027-07-09&project_id="+f.Project.ID.String())
	return testutil.Decode[api.UnresolvedEventPage](t, response, http.StatusOK).Items
}

func (f syncFixture) assertCheckerSeesOneTapOf(t *testing.T, person *testutil.Client) {
	t.Helper()
	events := f.listEventsOfChecker(t)
	require.Len(t, events, 1)
	assert.Equal(t, &person.User.DisplayName, events[0].DisplayName)
}

func TestSync_TapOfAKioskThatLeftTheProjectReachesTheChecker(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.removeFromProject(t, f.KioskA)

	f.sendRecord(t, f.KioskA, f.createLoneClockOut("17:00"))

	f.assertCheckerSeesOneTapOf(t, f.CrewA)
}

func TestSync_OwnTapOfAPersonWhoLeftTheProjectReachesTheChecker(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.removeFromProject(t, f.CrewA)

	f.sendRecord(t, f.CrewA, f.createClockIn("10:00"))

	f.assertCheckerSeesOneTapOf(t, f.CrewA)
}

func TestSync_KioskTapOfAPersonWhoLeftTheProjectReachesTheChecker(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.removeFromProject(t, f.CrewA)

	f.sendRecord(t, f.KioskA, f.createLoneClockOut("17:00"))

	f.assertCheckerSeesOneTapOf(t, f.CrewA)
}

func TestListClockEvents_PersonWhoLeftTheProjectKeepsTheirCompany(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.removeFromProject(t, f.CrewA)
	f.sendRecord(t, f.CrewA, f.createClockIn("10:00"))

	events := f.listEventsOfChecker(t)

	assert.Equal(t, &f.CompanyA.ID, events[0].CompanyID)
}

func TestListClockEvents_PersonWhoRejoinedHasTheirNewCompany(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.removeFromProject(t, f.CrewA)
	f.sendRecord(t, f.CrewA, f.createClockIn("10:00"))
	f.Exec(t, "INSERT INTO project_members (project_id, user_id, company_id) VALUES (?, ?, ?)", f.Project.ID, f.CrewA.User.ID, f.CompanyB.ID)

	events := f.listEventsOfChecker(t)

	assert.Equal(t, &f.CompanyB.ID, events[0].CompanyID)
}

func TestSync_CheckInOfALeadWhoBecameCrewReachesTheChecker(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	response := f.Admin.Patch(t, "/users/"+f.LeadA.User.ID.String(), testutil.JSON{"app_role": model.RoleCrew})
	testutil.RequireStatus(t, response, http.StatusOK)

	f.sendRecord(t, f.LeadA, f.createCheckIn("10:00"))

	f.assertCheckerSeesOneTapOf(t, f.CrewA)
}

func TestSync_CheckInOfALeadWhoLostThePermissionReachesTheChecker(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	change := testutil.JSON{"app_role": model.RoleLead, "permission": "clock.others", "allowed": false}
	testutil.RequireStatus(t, f.Admin.Put(t, "/permissions", testutil.JSON{"items": []any{change}}), http.StatusOK)

	f.sendRecord(t, f.LeadA, f.createCheckIn("10:00"))

	f.assertCheckerSeesOneTapOf(t, f.CrewA)
}

func TestSync_KioskThatLeftTheProjectCreatesNoEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.removeFromProject(t, f.KioskA)

	f.sendRecord(t, f.KioskA, f.createRecord(f.CrewA, "kiosk", "clock_in", f.Now()))

	assert.Empty(t, f.listEntries(t, f.CrewA))
}

func TestSync_ManagerWhoNeverClockedOthersCannotPutARecordInReview(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)

	f.sendRecord(t, f.ManagerA, f.createCheckIn("10:00"))

	assert.Empty(t, f.listPendingReviews(t))
}

func TestSync_KioskCannotPutARecordInReviewInAProjectItNeverBelongedTo(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	otherProject := f.CreateProject(t, "2027-07-05", "2027-07-12")
	f.Exec(t, "INSERT INTO project_members (project_id, user_id) VALUES (?, ?)", otherProject.ID, f.CrewA.User.ID)

	f.sendRecord(t, f.KioskA, extendClockRecord(f.createLoneClockOut("17:00"), testutil.JSON{"project_id": otherProject.ID}))

	assert.Empty(t, f.listPendingReviews(t))
}

func TestAddEntry_PersonWhoLeftTheProjectIsRefusedWithTheRemedy(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	f.removeFromProject(t, f.CrewA)

	response := f.Checker.Post(t, "/time-entries", testutil.JSON{
		"project_id": f.Project.ID, "user_id": f.CrewA.User.ID, "reason": "Applied a refused tap",
		"clock_in": parseClockTime("10:00"), "clock_out": parseClockTime("17:00"),
	})

	assert.Contains(t, testutil.RequireError(t, response, http.StatusNotFound, "not_found").Message, "Ask an admin to add them")
}
