package testutil

import (
	"bytes"
	"crypto/rand"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tentpole/internal/model"
)

// PopulatedPassword is the password of everyone in a PopulatedFixture.
const PopulatedPassword = "populated password"

// PopulatedFixture is a Fixture in which every table has rows, of both companies where a row can
// belong to one. Isolation tests use it.
type PopulatedFixture struct {
	*Fixture
	Show model.Show
	// The Crew of both companies is assigned to each shift. MissedShift has no hours and is
	// finalized, CurrentShift is full, and FutureShift has free positions.
	MissedShift, WorkedShift, CurrentShift, FutureShift model.Shift
	// ShortShift is running with nobody assigned. Each Manager offers their position on OpenShift,
	// which crew can also claim. Each Crew has taken their Lead's offer on HandoverShift.
	ShortShift, OpenShift, HandoverShift model.Shift
	OpenShiftListingID                   uuid.UUID
	SiteMapKey                           string
	A, B                                 CompanyRecords
}

// CompanyRecords holds one company's people and their records.
type CompanyRecords struct {
	Company                    model.CrewCompany
	Manager, Lead, Kiosk, Crew *Client
	// Reserve is a crew member without shifts or hours.
	Reserve                            *Client
	MissedAssignment, FutureAssignment model.Assignment
	ClosedEntry, OpenEntry             model.TimeEntry
	// ClockEventID is a submission that awaits a checker.
	ClockEventID, DismissedClockEventID uuid.UUID
	CheckInID, UnavailablePeriodID      uuid.UUID
	OfferID, HandoverID                 uuid.UUID
	// ProposalID is the Manager's proposal to put Reserve on FutureShift.
	ProposalID, ProposedAssignmentID uuid.UUID
	PhotoKey                         string
}

// NewPopulatedFixture is safe to call from parallel tests.
func NewPopulatedFixture(t testing.TB) *PopulatedFixture {
	t.Helper()
	f := &PopulatedFixture{Fixture: NewFixture(t), OpenShiftListingID: uuid.New(), SiteMapKey: uuid.NewString()}
	f.Show = model.Show{
		ID: uuid.New(), ProjectID: f.Project.ID, Day: "2027-07-10", Name: "Finale", StartsAt: ParseLocalTime("2027-07-10 20:00"),
	}
	f.Insert(t, &f.Show)
	f.MissedShift = f.CreateShift(t, ShiftOptions{Start: "2027-07-07 18:00", End: "2027-07-07 23:00", Required: 2})
	f.WorkedShift = f.CreateShift(t, ShiftOptions{Start: "2027-07-08 18:00", End: "2027-07-08 23:00", Required: 2})
	f.CurrentShift = f.CreateShift(t, ShiftOptions{Required: 2})
	f.FutureShift = f.CreateShift(t, ShiftOptions{Start: "2027-07-10 18:00", End: "2027-07-10 23:00", Required: 6, ShowID: &f.Show.ID})
	f.ShortShift = f.CreateShift(t, ShiftOptions{Start: "2027-07-09 17:00", Required: 2})
	f.OpenShift = f.CreateShift(t, ShiftOptions{Start: "2027-07-11 18:00", End: "2027-07-11 23:00", Required: 3})
	f.HandoverShift = f.CreateShift(t, ShiftOptions{Start: "2027-07-12 18:00", End: "2027-07-12 23:00", Required: 2})

	f.A = f.populateCompany(t, CompanyRecords{Company: f.CompanyA, Manager: f.ManagerA, Lead: f.LeadA, Kiosk: f.KioskA, Crew: f.CrewA})
	f.B = f.populateCompany(t, CompanyRecords{
		Company: f.CompanyB, Manager: f.ManagerB, Crew: f.CrewB,
		Lead:  f.CreateUser(t, UserOptions{Name: "Lead B", Role: model.RoleLead, CompanyID: &f.CompanyB.ID}),
		Kiosk: f.CreateUser(t, UserOptions{Name: "Kiosk B", Role: model.RoleKiosk, CompanyID: &f.CompanyB.ID}),
	})
	f.CompanyA, f.CompanyB = f.A.Company, f.B.Company
	f.populateSharedTables(t)
	return f
}

// ListPeople returns the company's accounts.
func (records CompanyRecords) ListPeople() []*Client {
	return []*Client{records.Manager, records.Lead, records.Kiosk, records.Crew, records.Reserve}
}

// ListIdentifiers returns every value that identifies the company, one of its people or one of
// their records. No value occurs in another company or fixture.
func (records CompanyRecords) ListIdentifiers() []string {
	identifiers := uuid.UUIDs{
		records.Company.ID, records.MissedAssignment.ID, records.FutureAssignment.ID, records.ClosedEntry.ID,
		records.OpenEntry.ID, records.ClockEventID, records.DismissedClockEventID, records.CheckInID,
		records.UnavailablePeriodID, records.OfferID, records.HandoverID, records.ProposalID, records.ProposedAssignmentID,
	}.Strings()
	identifiers = append(identifiers, records.Company.Name, records.PhotoKey)
	for _, person := range records.ListPeople() {
		user := person.User
		identifiers = append(identifiers, user.ID.String(), user.DisplayName, *user.Email, *user.Phone, *user.BadgeCode, *user.EmployeeNumber)
	}
	return identifiers
}

func (f *PopulatedFixture) populateCompany(t testing.TB, records CompanyRecords) CompanyRecords {
	t.Helper()
	records.Reserve = f.CreateUser(t, UserOptions{Name: "Reserve", CompanyID: &records.Company.ID})
	f.assignUniqueIdentifiers(t, &records)

	records.MissedAssignment = f.CreateAssignment(t, f.MissedShift, records.Crew)
	f.CreateAssignment(t, f.WorkedShift, records.Crew)
	f.CreateAssignment(t, f.CurrentShift, records.Crew)
	records.FutureAssignment = f.CreateAssignment(t, f.FutureShift, records.Crew)
	f.CreateAssignment(t, f.OpenShift, records.Manager)
	f.CreateAssignment(t, f.HandoverShift, records.Lead)
	records.ClosedEntry = f.CreateTimeEntry(t, records.Crew, EntryOptions{ClockIn: "2027-07-08 18:00", ClockOut: "2027-07-08 23:00", Shift: &f.WorkedShift})
	records.OpenEntry = f.CreateTimeEntry(t, records.Crew, EntryOptions{ClockIn: "2027-07-09 17:55", Shift: &f.CurrentShift})
	records.ClockEventID = f.createUnmatchedClockEvent(t, records)
	records.DismissedClockEventID = f.createUnmatchedClockEvent(t, records)
	records.CheckInID, records.UnavailablePeriodID, records.PhotoKey = uuid.New(), uuid.New(), uuid.NewString()
	records.OfferID, records.HandoverID, records.ProposalID, records.ProposedAssignmentID = uuid.New(), uuid.New(), uuid.New(), uuid.New()
	require.NoError(t, f.Media.Put(t.Context(), records.PhotoKey, bytes.NewReader([]byte("photo"))))

	f.runStatements(t, companyStatements, map[string]any{
		"company": records.Company.ID, "company_name": records.Company.Name,
		"crew": records.Crew.User.ID, "lead": records.Lead.User.ID, "kiosk": records.Kiosk.User.ID,
		"reserve": records.Reserve.User.ID, "manager_name": records.Manager.User.DisplayName,
		"closed_entry": records.ClosedEntry.ID, "open_entry": records.OpenEntry.ID, "check_in": records.CheckInID,
		"dismissed_clock_event": records.DismissedClockEventID, "photo": records.PhotoKey,
		"unavailable_period": records.UnavailablePeriodID, "practice_project": uuid.New(),
		"manager": records.Manager.User.ID, "proposal": records.ProposalID, "proposed_assignment": records.ProposedAssignmentID,
		"offer": records.OfferID, "taken_offer": uuid.New(), "handover": records.HandoverID,
	})
	return records
}

func (f *PopulatedFixture) assignUniqueIdentifiers(t testing.TB, records *CompanyRecords) {
	t.Helper()
	records.Company.Name += " " + rand.Text()
	f.Exec(t, "UPDATE crew_companies SET name = ? WHERE id = ?", records.Company.Name, records.Company.ID)
	for _, person := range records.ListPeople() {
		user := &person.User
		user.DisplayName += " " + rand.Text()
		user.Phone, user.BadgeCode, user.EmployeeNumber = new(rand.Text()), new(rand.Text()), new(rand.Text())
		require.NoError(t, f.OwnerPool.Updates(user).Error)
	}
}

func (f *PopulatedFixture) createUnmatchedClockEvent(t testing.TB, records CompanyRecords) uuid.UUID {
	t.Helper()
	submission := model.ClockSubmission{
		ID: uuid.New(), OrgID: f.Organization.ID, SenderID: records.Lead.User.ID, SenderName: records.Lead.User.DisplayName,
		DeviceID: "gate", ReceivedAt: f.Now(), Payload: "{}", PayloadHash: rand.Text(), Kind: new("clock"), RecordID: new(uuid.New()),
		ProjectID: &f.Project.ID, UserID: &records.Crew.User.ID, Source: new(model.SourceLead),
		ClockOut: &f.MissedShift.EndsAt, Day: &f.MissedShift.Day, Outcome: "unmatched", NeedsReview: true,
	}
	f.Insert(t, &submission)
	return submission.ID
}

func (f *PopulatedFixture) populateSharedTables(t testing.TB) {
	t.Helper()
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(PopulatedPassword), bcrypt.MinCost)
	require.NoError(t, err)
	require.NoError(t, f.Media.Put(t.Context(), f.SiteMapKey, bytes.NewReader([]byte("site map"))))
	f.runStatements(t, sharedStatements, map[string]any{
		"password_hash": string(passwordHash), "planner": f.Planner.User.ID, "site_map": f.SiteMapKey, "deleted_media": uuid.NewString(),
		"open_shift_listing": f.OpenShiftListingID,
	})
}

// runStatements binds parameters, and the ids of the records that both companies share, by name.
func (f *PopulatedFixture) runStatements(t testing.TB, statements []string, parameters map[string]any) {
	t.Helper()
	sharedParameters := map[string]any{
		"org": f.Organization.ID, "project": f.Project.ID, "job_role": f.JobRole.ID, "post": f.Post.ID, "now": f.Now(),
		"missed_shift": f.MissedShift.ID, "current_shift": f.CurrentShift.ID, "future_shift": f.FutureShift.ID,
		"open_shift": f.OpenShift.ID, "handover_shift": f.HandoverShift.ID,
	}
	for _, statement := range statements {
		f.Exec(t, statement, sharedParameters, parameters)
	}
}

// GrantAllPermissions gives each role every permission that an admin can give it.
func (f *PopulatedFixture) GrantAllPermissions(t testing.TB) {
	t.Helper()
	f.Exec(t, `INSERT INTO role_permissions (org_id, app_role, permission, allowed)
		SELECT ?, app_role, permission, true FROM permission_rules WHERE NOT allowed_by_default`, f.Organization.ID)
}
