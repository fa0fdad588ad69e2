package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/testutil"
	"tentpole/internal/timesheet"
)

func (f hoursFixture) getStatus(t *testing.T, entryID uuid.UUID) string {
	t.Helper()
	return testutil.Load[model.TimeEntry](t, f.Fixture, entryID).Status
}

func approveEntryVersions(t *testing.T, checker *testutil.Client, entries ...api.EntryVersion) []api.ReviewOutcome {
	t.Helper()
	response := checker.Post(t, "/time-entries/review", testutil.JSON{"action": "approve", "entries": entries})
	var outcomes []api.ReviewOutcome
	for _, result := range testutil.Decode[api.ReviewResults](t, response, http.StatusOK).Results {
		outcomes = append(outcomes, result.Outcome)
	}
	return outcomes
}

func (f hoursFixture) approveReady(t *testing.T, snapshot string, fields testutil.JSON) int {
	t.Helper()
	body := testutil.JSON{"project_id": f.Project.ID, "snapshot": snapshot}
	maps.Copy(body, fields)
	return testutil.Decode[api.BulkApprovalResult](t, f.Checker.Post(t, "/time-entries/approve-ready", body), http.StatusOK).ApprovedCount
}

// createReadyEntries adds entryCount people, each with an entry as planned.
func (f hoursFixture) createReadyEntries(t *testing.T, entryCount int) {
	t.Helper()
	f.Exec(t, "INSERT INTO users (org_id, display_name, app_role) SELECT ?, 'Generated', 'crew' FROM generate_series(1, ?::int)",
		f.Organization.ID, entryCount)
	f.Exec(t, `
		INSERT INTO time_entries (id, project_id, user_id, day, shift_id, clock_in, clock_out, source, status, updated_at)
		SELECT gen_random_uuid(), project_id, users.id, day, shifts.id, starts_at, ends_at, 'self', 'closed', ends_at
		FROM users, shifts WHERE org_id = ? AND display_name = 'Generated' AND shifts.id = ?`, f.Organization.ID, f.shift.ID)
}

func TestReviewTimeEntries_GivesEachEntryItsOwnOutcome(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	late := fixture.createEntry(t, fixture.CrewA, "11:00", "16:00")
	changed := fixture.createEntry(t, fixture.CrewB, "10:00", "16:00")
	open := fixture.createEntry(t, fixture.LeadA, "10:00", "")
	overlapping := fixture.createEntry(t, fixture.ManagerA, "10:00", "16:00")
	fixture.createEntry(t, fixture.ManagerA, "15:00", "17:00")
	otherFixture := newHoursFixture(t)
	foreign := otherFixture.createEntry(t, otherFixture.CrewA, "10:00", "16:00")

	outcomes := approveEntryVersions(t, fixture.Checker,
		api.EntryVersion{ID: late.ID, Version: 1}, api.EntryVersion{ID: changed.ID, Version: 2}, api.EntryVersion{ID: open.ID, Version: 1},
		api.EntryVersion{ID: overlapping.ID, Version: 1}, api.EntryVersion{ID: foreign.ID, Version: 1})

	assert.Equal(t, []api.ReviewOutcome{"approved", "changed", "open", "overlap", "not_found"}, outcomes)
	assert.Equal(t, []string{"Crew A"}, fixture.listNames(t, fixture.Checker, "&status=approved"))
}

func TestReviewTimeEntries_RejectingAndReopeningNeedAReason(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entries := []api.EntryVersion{{ID: fixture.createEntry(t, fixture.CrewA, "10:00", "16:00").ID, Version: 1}}

	for _, action := range []string{"reject", "reopen"} {
		response := fixture.Checker.Post(t, "/time-entries/review", testutil.JSON{"action": action, "entries": entries, "reason": " "})
		assert.Contains(t, *testutil.RequireError(t, response, http.StatusUnprocessableEntity, "validation_failed").Fields, "reason")
	}
}

func TestReviewTimeEntries_ApprovedEntryCannotBeRejectedWithoutReopening(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	fixture.reviewEntry(t, "approve", entry.ID)

	assert.Equal(t, api.ReviewOutcomeLocked, fixture.reviewEntry(t, "reject", entry.ID))
}

func TestReviewTimeEntries_ReopeningRestoresTheEarlierStatus(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	corrected := fixture.createEntry(t, fixture.CrewB, "10:00", "16:00")
	fixture.correctEntry(t, corrected.ID, testutil.JSON{"clock_out": parseHoursTime("16:10")})

	for expectedStatus, entryID := range map[string]uuid.UUID{
		"closed":    fixture.createEntry(t, fixture.CrewA, "10:00", "16:00").ID,
		"open":      fixture.createEntry(t, fixture.LeadA, "10:00", "").ID,
		"corrected": corrected.ID,
	} {
		fixture.reviewEntry(t, "reject", entryID)
		assert.Equal(t, api.ReviewOutcomeReopened, fixture.reviewEntry(t, "reopen", entryID))
		assert.Equal(t, expectedStatus, fixture.getStatus(t, entryID))
	}
}

func TestReviewTimeEntries_ReopeningNeverGivesAPersonTwoOpenEntries(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	rejected := fixture.createEntry(t, fixture.CrewA, "10:00", "")
	fixture.reviewEntry(t, "reject", rejected.ID)
	fixture.createEntry(t, fixture.CrewA, "11:00", "")

	assert.Equal(t, api.ReviewOutcomeAlreadyClockedIn, fixture.reviewEntry(t, "reopen", rejected.ID))
}

func TestHoursWrites_AreForbiddenToPlannersAndManagers(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	entry := fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")

	for _, viewer := range []*testutil.Client{fixture.Planner, fixture.ManagerA} {
		testutil.RequireStatus(t, viewer.Patch(t, "/time-entries/"+entry.ID.String(), testutil.JSON{}), http.StatusForbidden)
		for _, path := range []string{"/time-entries", "/time-entries/review", "/time-entries/approve-ready", "/clock-events/" + uuid.NewString() + "/dismiss"} {
			testutil.RequireStatus(t, viewer.Post(t, path, testutil.JSON{}), http.StatusForbidden)
		}
	}
}

func TestReviewTimeEntries_ConcurrentReviewsInOppositeOrderApproveEachEntryOnce(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.createReadyEntries(t, 40)
	var entries []api.EntryVersion
	for _, entry := range fixture.listEntries(t, fixture.Checker, "").Items {
		entries = append(entries, api.EntryVersion{ID: entry.ID, Version: entry.Version})
	}

	outcomesByRequest := make([][]api.ReviewOutcome, 6)
	var requests sync.WaitGroup
	for index := range outcomesByRequest {
		slices.Reverse(entries)
		orderedEntries := slices.Clone(entries)
		requests.Go(func() { outcomesByRequest[index] = approveEntryVersions(t, fixture.Checker, orderedEntries...) })
	}
	requests.Wait()

	approvals := slices.DeleteFunc(slices.Concat(outcomesByRequest...), func(outcome api.ReviewOutcome) bool { return outcome == "changed" })
	assert.Equal(t, slices.Repeat([]api.ReviewOutcome{"approved"}, 40), approvals)
}

func TestReviewTimeEntries_ConcurrentApprovalsNeverOverlap(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	for range 10 {
		person := fixture.createCrew(t, "")
		first := fixture.createEntry(t, person, "10:00", "16:00")
		second := fixture.createRecord(person, testutil.JSON{"clock_in": parseHoursTime("12:00"), "clock_out": parseHoursTime("17:30")})

		var firstOutcomes, secondOutcomes []api.ReviewOutcome
		var requests sync.WaitGroup
		requests.Go(func() {
			firstOutcomes = approveEntryVersions(t, fixture.Checker, api.EntryVersion{ID: first.ID, Version: 1})
		})
		requests.Go(func() {
			fixture.syncRecords(t, fixture.KioskA, second)
			secondOutcomes = approveEntryVersions(t, fixture.Admin, api.EntryVersion{ID: second["id"].(uuid.UUID), Version: 1})
		})
		requests.Wait()

		require.Subset(t, []api.ReviewOutcome{"approved", "overlap"}, firstOutcomes)
		require.Equal(t, []api.ReviewOutcome{"overlap"}, secondOutcomes)
	}
}

func TestApproveReady_ApprovesBeyondOnePageAndOneBatch(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.createReadyEntries(t, timesheet.ReviewBatchSize+1)

	approvedCount := fixture.approveReady(t, fixture.getSummary(t, fixture.Checker).Snapshot, nil)

	assert.Equal(t, timesheet.ReviewBatchSize+1, approvedCount)
	assert.Equal(t, approvedCount, fixture.getSummary(t, fixture.Checker).Sections["approved"].EntryCount)
}

func TestApproveReady_LeavesExceptionsExclusionsAndOtherCompanies(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	fixture.createEntry(t, fixture.createCrew(t, "Late"), "11:00", "16:00")
	fixture.createEntry(t, fixture.createCrew(t, "Working"), "10:00", "")
	fixture.createEntry(t, fixture.CrewB, "10:00", "16:00")
	excluded := fixture.createEntry(t, fixture.createCrew(t, "Excluded"), "10:00", "16:00")

	fixture.approveReady(t, fixture.getSummary(t, fixture.Checker).Snapshot,
		testutil.JSON{"company": fixture.CompanyA.ID, "excluded_ids": []uuid.UUID{excluded.ID}})

	assert.Equal(t, []string{"Crew A"}, fixture.listNames(t, fixture.Checker, "&status=approved"))
}

func TestApproveReady_SkipsWhatArrivedChangedOrBecameReadyAfterTheSnapshot(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")
	changed := fixture.createEntry(t, fixture.createCrew(t, "Changed"), "10:00", "16:00")
	doubled := fixture.createCrew(t, "Became ready")
	fixture.createEntry(t, doubled, "10:00", "16:00")
	duplicate := fixture.createEntry(t, doubled, "10:00", "16:00")
	snapshot := fixture.getSummary(t, fixture.Checker).Snapshot
	fixture.createEntry(t, fixture.createCrew(t, "Arrived"), "10:00", "16:00")
	fixture.correctEntry(t, changed.ID, testutil.JSON{"clock_out": parseHoursTime("16:20")})
	fixture.reviewEntry(t, "reject", duplicate.ID)

	fixture.approveReady(t, snapshot, nil)

	assert.Equal(t, []string{"Arrived", "Became ready", "Changed"}, fixture.listNames(t, fixture.Checker, "&section=ready"))
	assert.Equal(t, []string{"Crew A"}, fixture.listNames(t, fixture.Checker, "&status=approved"))
}

func TestApproveReady_MalformedSnapshotIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newHoursFixture(t)
	fixture.createEntry(t, fixture.CrewA, "10:00", "16:00")

	response := fixture.Checker.Post(t, "/time-entries/approve-ready", testutil.JSON{"project_id": fixture.Project.ID, "snapshot": "now"})

	testutil.RequireStatus(t, response, http.StatusUnprocessableEntity)
}
