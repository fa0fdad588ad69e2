package testutil

import (
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"tentpole/internal/config"
	"tentpole/internal/httpapi"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
	"tentpole/internal/realtime"
)

// Fixture is a new organization with one project in Europe/Amsterdam, 5–14 July 2027, and a
// client for each role. Its server's clock starts at 9 July 2027 18:00 project time.
type Fixture struct {
	*Database
	Dependencies httpapi.Dependencies
	ServerURL    string
	Media        *MemoryStorage

	Organization       model.Organization
	Project            model.Project
	CompanyA, CompanyB model.CrewCompany
	JobRole            model.JobRole
	Post               model.Post

	Anonymous, Admin, Planner, Checker *Client
	ManagerA, LeadA, KioskA, CrewA     *Client
	ManagerB, CrewB                    *Client

	now atomic.Pointer[time.Time]
}

// NewFixture is safe to call from parallel tests.
func NewFixture(t testing.TB) *Fixture {
	t.Helper()
	require.NotNil(t, sharedDatabase, "TestMain must call testutil.RunWithDatabase")
	f := &Fixture{Database: sharedDatabase, Media: NewMemoryStorage()}
	f.SetNow(ParseLocalTime("2027-07-09 18:00"))
	f.Dependencies = httpapi.Dependencies{
		Settings: config.Server{TokenSecret: strings.Repeat("s", 32), PublicURL: "https://tentpole.example"},
		Pool:     f.ApplicationPool,
		Broker:   StartBroker(t, GetRedisURL()),
		Media:    f.Media,
		Now:      f.Now,
	}
	f.ServerURL = StartServer(t, f.Dependencies)

	f.Organization = model.Organization{ID: uuid.New(), Name: "Harbour Events"}
	f.Insert(t, &f.Organization)
	f.Project = f.CreateProject(t, "2027-07-05", "2027-07-14")
	f.CompanyA = f.CreateCompany(t, "Tapline Crew")
	f.CompanyB = f.CreateCompany(t, "Quayside Staff")
	f.JobRole = f.CreateJobRole(t, "Bartender")
	f.Post = f.CreatePost(t, "Harbour Bar")

	f.Anonymous = &Client{fixture: f}
	f.Admin = f.CreateUser(t, UserOptions{Name: "Ada Admin", Role: model.RoleAdmin})
	f.Planner = f.CreateUser(t, UserOptions{Name: "Pia Planner", Role: model.RolePlanner})
	f.Checker = f.CreateUser(t, UserOptions{Name: "Chris Checker", Role: model.RoleHoursChecker})
	f.ManagerA = f.CreateUser(t, UserOptions{Name: "Manager A", Role: model.RoleCompanyManager, CompanyID: &f.CompanyA.ID})
	f.LeadA = f.CreateUser(t, UserOptions{Name: "Lead A", Role: model.RoleLead, CompanyID: &f.CompanyA.ID})
	f.KioskA = f.CreateUser(t, UserOptions{Name: "Kiosk A", Role: model.RoleKiosk, CompanyID: &f.CompanyA.ID})
	f.CrewA = f.CreateUser(t, UserOptions{Name: "Crew A", CompanyID: &f.CompanyA.ID})
	f.ManagerB = f.CreateUser(t, UserOptions{Name: "Manager B", Role: model.RoleCompanyManager, CompanyID: &f.CompanyB.ID})
	f.CrewB = f.CreateUser(t, UserOptions{Name: "Crew B", CompanyID: &f.CompanyB.ID})
	return f
}

// Now returns the time on the server's clock, which moves only through SetNow.
func (f *Fixture) Now() time.Time { return *f.now.Load() }

// SetNow sets the server's clock.
func (f *Fixture) SetNow(now time.Time) { f.now.Store(&now) }

// StartServer serves the API on loopback until the test ends, and returns its URL.
func StartServer(t testing.TB, dependencies httpapi.Dependencies) string {
	t.Helper()
	handler, err := httpapi.NewHandler(dependencies)
	require.NoError(t, err)
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

// StartBroker runs a live update broker until the test ends.
func StartBroker(t testing.TB, redisURL string) *realtime.Broker {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	redisClient := redis.NewClient(options)
	t.Cleanup(func() { _ = redisClient.Close() })
	broker := realtime.NewBroker(redisClient)
	go broker.Run(t.Context())
	return broker
}

// ParseLocalTime parses "2006-01-02 15:04" in Europe/Amsterdam and returns it in UTC.
func ParseLocalTime(value string) time.Time {
	instant, err := time.ParseInLocation("2006-01-02 15:04", value, getProjectZone())
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}

func getProjectZone() *time.Location {
	zone, err := localtime.LoadZone("Europe/Amsterdam")
	if err != nil {
		panic(err)
	}
	return zone
}
