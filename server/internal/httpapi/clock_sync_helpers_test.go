package httpapi_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/testutil"
)

// syncFixture builds and sends clock records. Times are "15:04" on 9 July, or "2006-01-02 15:04".
type syncFixture struct {
	*testutil.Fixture
}

func newSyncFixture(t testing.TB) syncFixture {
	return syncFixture{testutil.NewFixture(t)}
}

func parseClockTime(value string) time.Time {
	if len(value) == len("15:04") {
		value = "2027-07-09 " + value
	}
	return testutil.ParseLocalTime(value)
}

func extendClockRecord(record, overrides testutil.JSON) testutil.JSON {
	extended := maps.Clone(record)
	maps.Copy(extended, overrides)
	return extended
}

func (f syncFixture) createRecord(person *testutil.Client, source, timeField string, instant time.Time) testutil.JSON {
	return testutil.JSON{
		"id": uuid.New(), "project_id": f.Project.ID, "user_id": person.User.ID, "source": source,
		timeField: instant, "updated_at": instant,
	}
}

// createClockIn returns a record of CrewA's own phone.
func (f syncFixture) createClockIn(clockIn string) testutil.JSON {
	return f.createRecord(f.CrewA, "self", "clock_in", parseClockTime(clockIn))
}

// createLoneClockOut returns a record of a kiosk that did not see CrewA's clock-in.
func (f syncFixture) createLoneClockOut(clockOut string) testutil.JSON {
	return f.createRecord(f.CrewA, "kiosk", "clock_out", parseClockTime(clockOut))
}

// createCheckIn returns a lead's check-in of CrewA at the fixture's post.
func (f syncFixture) createCheckIn(checkedInAt string) testutil.JSON {
	record := f.createRecord(f.CrewA, "lead", "clock_in", parseClockTime(checkedInAt))
	return extendClockRecord(record, testutil.JSON{"kind": "check_in", "post_id": f.Post.ID})
}

// createEntryRecord returns the clock-in record of an entry that CrewA already has.
func (f syncFixture) createEntryRecord(entry model.TimeEntry) testutil.JSON {
	return extendClockRecord(f.createRecord(f.CrewA, "self", "clock_in", entry.ClockIn), testutil.JSON{"id": entry.ID})
}

func addClockOut(record testutil.JSON, clockOut string) testutil.JSON {
	instant := parseClockTime(clockOut)
	return extendClockRecord(record, testutil.JSON{"clock_out": instant, "updated_at": instant})
}

func (f syncFixture) postRecords(t testing.TB, sender *testutil.Client, sentAt time.Time, records ...any) testutil.Response {
	t.Helper()
	return sender.Post(t, "/time-entries/sync", testutil.JSON{"device_id": "device", "sent_at": sentAt, "entries": records})
}

// sendRecords syncs from a device with a correct clock, and accepts both 200 and 409.
func (f syncFixture) sendRecords(t testing.TB, sender *testutil.Client, records ...any) []api.ClockRecordResult {
	t.Helper()
	return decodeSyncResults(t, f.postRecords(t, sender, f.Now(), records...))
}

func (f syncFixture) sendRecord(t testing.TB, sender *testutil.Client, record testutil.JSON) api.ClockRecordResult {
	t.Helper()
	return f.sendRecords(t, sender, record)[0]
}

func decodeSyncResults(t testing.TB, response testutil.Response) []api.ClockRecordResult {
	t.Helper()
	require.Contains(t, []int{http.StatusOK, http.StatusConflict}, response.Status, "response body: %s", response.Body)
	return testutil.Decode[api.ClockSyncOutput](t, response, response.Status).Results
}

func listSyncOutcomes(results []api.ClockRecordResult) []string {
	outcomes := make([]string, len(results))
	for index, result := range results {
		outcomes[index] = string(result.Outcome)
	}
	return outcomes
}

func (f syncFixture) loadEntry(t testing.TB, record testutil.JSON) model.TimeEntry {
	t.Helper()
	return testutil.Load[model.TimeEntry](t, f.Fixture, record["id"].(uuid.UUID))
}

func (f syncFixture) listEntries(t testing.TB, person *testutil.Client) []model.TimeEntry {
	t.Helper()
	var entries []model.TimeEntry
	require.NoError(t, f.OwnerPool.Where("user_id = ?", person.User.ID).Order("clock_in, id").Find(&entries).Error)
	return entries
}

func (f syncFixture) listSubmissions(t testing.TB, condition string, values ...any) []model.ClockSubmission {
	t.Helper()
	var submissions []model.ClockSubmission
	require.NoError(t, f.OwnerPool.Where("org_id = ?", f.Organization.ID).Where(condition, values...).Find(&submissions).Error)
	return submissions
}

func (f syncFixture) listPendingReviews(t testing.TB) []model.ClockSubmission {
	t.Helper()
	return f.listSubmissions(t, "needs_review AND id NOT IN (SELECT submission_id FROM clock_resolutions)")
}
