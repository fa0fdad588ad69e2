package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tentpole/internal/testutil"
)

func fetchEntryDetailText(t *testing.T, viewer *testutil.Client, entryID uuid.UUID) string {
	t.Helper()
	response := viewer.Get(t, "/time-entries/"+entryID.String())
	testutil.RequireStatus(t, response, http.StatusOK)
	return string(response.Body)
}

func TestEntryHistory_NamesAnotherCompanysRefusedSenderOnlyToTheOrganizer(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	entry := f.CreateTimeEntry(t, f.CrewB, testutil.EntryOptions{ClockIn: "2027-07-09 10:00"})

	f.sendRecord(t, f.LeadA, f.createRecord(f.CrewB, "lead", "clock_out", parseClockTime("17:00")))

	assert.Contains(t, fetchEntryDetailText(t, f.Checker, entry.ID), "Lead A")
	assert.NotContains(t, fetchEntryDetailText(t, f.ManagerB, entry.ID), "Lead A")
}

func TestEntryHistory_HidesTheNewCompanysLeadWhoClosedTheEntry(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	entry := f.CreateTimeEntry(t, f.CrewB, testutil.EntryOptions{ClockIn: "2027-07-09 10:00"})
	f.Exec(t, "UPDATE project_members SET company_id = ? WHERE user_id = ?", f.CompanyA.ID, f.CrewB.User.ID)

	f.sendRecord(t, f.LeadA, f.createRecord(f.CrewB, "lead", "clock_out", parseClockTime("17:00")))

	assert.Contains(t, fetchEntryDetailText(t, f.ManagerB, entry.ID), "Another company")
	assert.NotContains(t, fetchEntryDetailText(t, f.ManagerB, entry.ID), "Lead A")
}

func TestEntryHistory_NamesTheManagersOwnLead(t *testing.T) {
	t.Parallel()
	f := newSyncFixture(t)
	entry := f.CreateTimeEntry(t, f.CrewA, testutil.EntryOptions{ClockIn: "2027-07-09 10:00"})

	f.sendRecord(t, f.LeadA, f.createRecord(f.CrewA, "lead", "clock_out", parseClockTime("17:00")))

	assert.Contains(t, fetchEntryDetailText(t, f.ManagerA, entry.ID), "Lead A")
}
