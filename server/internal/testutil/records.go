package testutil

import (
	"cmp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

// Insert writes a model struct or slice, bypassing row policies.
func (f *Fixture) Insert(t testing.TB, record any) {
	t.Helper()
	require.NoError(t, f.OwnerPool.Create(record).Error)
}

// Exec runs a statement, bypassing row policies.
func (f *Fixture) Exec(t testing.TB, statement string, values ...any) {
	t.Helper()
	require.NoError(t, f.OwnerPool.Exec(statement, values...).Error)
}

// RunAs runs work directly in the database, as the application role in the client's context.
func (f *Fixture) RunAs(t testing.TB, client *Client, work func(tx *gorm.DB) error) error {
	t.Helper()
	return database.RunAsUser(t.Context(), f.ApplicationPool, client.User.ID,
		func(tx *gorm.DB, _ *model.Viewer) error { return work(tx) })
}

// Load returns the row with that id, bypassing row policies.
func Load[Row any](t testing.TB, f *Fixture, id uuid.UUID) Row {
	t.Helper()
	row, err := database.TakeOne[Row](f.OwnerPool.Where("id = ?", id), "row")
	require.NoError(t, err)
	return row
}

// CreateProject adds a project without members to the organization.
func (f *Fixture) CreateProject(t testing.TB, startDate, endDate localtime.Date) model.Project {
	t.Helper()
	zone := getProjectZone()
	project := model.Project{
		ID: uuid.New(), OrgID: f.Organization.ID, Name: "Harbour Lights 2027", TimeZone: zone.String(), Zone: zone,
		StartDate: startDate, EndDate: endDate, DayEndTime: "06:00", MinimumRestMinutes: 660,
	}
	f.Insert(t, &project)
	return project
}

// CreateCompany adds a crew company to the fixture's project.
func (f *Fixture) CreateCompany(t testing.TB, name string) model.CrewCompany {
	t.Helper()
	company := model.CrewCompany{ID: uuid.New(), ProjectID: f.Project.ID, Name: name}
	f.Insert(t, &company)
	return company
}

// CreateJobRole adds a job role to the fixture's project.
func (f *Fixture) CreateJobRole(t testing.TB, name string) model.JobRole {
	t.Helper()
	jobRole := model.JobRole{ID: uuid.New(), ProjectID: f.Project.ID, Name: name, Color: "#7E57C2"}
	f.Insert(t, &jobRole)
	return jobRole
}

// CreatePost adds a bar to the fixture's project.
func (f *Fixture) CreatePost(t testing.TB, name string) model.Post {
	t.Helper()
	post := model.Post{ID: uuid.New(), ProjectID: f.Project.ID, Name: name, Type: "bar"}
	f.Insert(t, &post)
	return post
}

// UserOptions describes a member of the fixture's project. Role defaults to crew.
type UserOptions struct {
	Name, Role, Password string
	BadgeCode            *string
	CompanyID            *uuid.UUID
	CanClockAllCompanies bool
}

// CreateUser adds a member to the fixture's project and returns a client signed in as them.
func (f *Fixture) CreateUser(t testing.TB, options UserOptions) *Client {
	t.Helper()
	user := model.User{
		ID: uuid.New(), OrgID: f.Organization.ID, DisplayName: cmp.Or(options.Name, "Crew member"),
		Email: new(uuid.NewString() + "@example.org"), AppRole: cmp.Or(options.Role, model.RoleCrew),
		BadgeCode: options.BadgeCode, Active: true,
	}
	f.Insert(t, &user)
	f.Insert(t, &model.ProjectMember{
		ID: uuid.New(), ProjectID: f.Project.ID, UserID: user.ID,
		CompanyID: options.CompanyID, CanClockAllCompanies: options.CanClockAllCompanies,
	})
	if options.Password != "" {
		hash, err := bcrypt.GenerateFromPassword([]byte(options.Password), bcrypt.MinCost)
		require.NoError(t, err)
		f.Exec(t, "INSERT INTO user_credentials (user_id, password_hash) VALUES (?, ?)", user.ID, string(hash))
	}
	return &Client{fixture: f, User: user, CompanyID: options.CompanyID}
}

// ShiftOptions describes a shift. Start and End are project times such as "2027-07-09 18:00". The
// default is one bartender at the fixture's post from 18:00 to 23:00 on 9 July.
type ShiftOptions struct {
	Start, End        string
	Required          int
	JobRoleID, PostID uuid.UUID
	ShowID            *uuid.UUID
	Note              string
	Assignees         []*Client
}

// CreateShift adds a shift, with its assignments, to the fixture's project.
func (f *Fixture) CreateShift(t testing.TB, options ShiftOptions) model.Shift {
	t.Helper()
	startsAt := ParseLocalTime(cmp.Or(options.Start, "2027-07-09 18:00"))
	shift := model.Shift{
		ID: uuid.New(), ProjectID: f.Project.ID, JobRoleID: cmp.Or(options.JobRoleID, f.JobRole.ID),
		PostID: new(cmp.Or(options.PostID, f.Post.ID)), ShowID: options.ShowID,
		Day: localtime.GetDate(startsAt, f.Project.Zone), StartsAt: startsAt,
		EndsAt:   ParseLocalTime(cmp.Or(options.End, "2027-07-09 23:00")),
		Required: cmp.Or(options.Required, max(1, len(options.Assignees))), Note: options.Note,
	}
	f.Insert(t, &shift)
	for _, assignee := range options.Assignees {
		f.CreateAssignment(t, shift, assignee)
	}
	return Load[model.Shift](t, f, shift.ID)
}

// CreateAssignment puts a person on a shift.
func (f *Fixture) CreateAssignment(t testing.TB, shift model.Shift, person *Client) model.Assignment {
	t.Helper()
	assignment := model.Assignment{
		ID: uuid.New(), ProjectID: shift.ProjectID, ShiftID: shift.ID,
		UserID: person.User.ID, CompanyID: person.CompanyID, State: model.AssignmentAssigned,
	}
	f.Insert(t, &assignment)
	return assignment
}

// BookInOtherProject puts a person on a shift of a new project, from start to end in project time.
func (f *Fixture) BookInOtherProject(t testing.TB, person *Client, start, end string) {
	t.Helper()
	project, jobRole, post := f.Project, f.JobRole, f.Post
	f.Project = f.CreateProject(t, project.StartDate, project.EndDate)
	f.JobRole, f.Post = f.CreateJobRole(t, "Steward"), f.CreatePost(t, "Gate")
	f.Insert(t, &model.ProjectMember{ID: uuid.New(), ProjectID: f.Project.ID, UserID: person.User.ID})
	f.CreateShift(t, ShiftOptions{Start: start, End: end, Assignees: []*Client{{User: person.User}}})
	f.Project, f.JobRole, f.Post = project, jobRole, post
}

// EntryOptions describes a time entry. ClockIn and ClockOut are project times; without ClockOut
// the entry is open. Status defaults to open or closed.
type EntryOptions struct {
	ClockIn, ClockOut, Status string
	Shift                     *model.Shift
	PostID                    *uuid.UUID
}

// CreateTimeEntry adds a time entry for a person to the fixture's project.
func (f *Fixture) CreateTimeEntry(t testing.TB, person *Client, options EntryOptions) model.TimeEntry {
	t.Helper()
	clockIn := ParseLocalTime(options.ClockIn)
	entry := model.TimeEntry{
		ID: uuid.New(), ProjectID: f.Project.ID, UserID: person.User.ID, CompanyID: person.CompanyID,
		Day: localtime.GetDate(clockIn, f.Project.Zone), PostID: options.PostID, ClockIn: clockIn,
		Source: model.SourceSelf, Status: cmp.Or(options.Status, model.EntryOpen), UpdatedAt: clockIn,
	}
	if options.ClockOut != "" {
		entry.ClockOut = new(ParseLocalTime(options.ClockOut))
		entry.Status, entry.UpdatedAt = cmp.Or(options.Status, model.EntryClosed), *entry.ClockOut
	}
	if shift := options.Shift; shift != nil {
		entry.ShiftID, entry.JobRoleID, entry.Day = &shift.ID, &shift.JobRoleID, shift.Day
		entry.PostID = cmp.Or(options.PostID, shift.PostID)
	}
	f.Insert(t, &entry)
	return Load[model.TimeEntry](t, f, entry.ID)
}
