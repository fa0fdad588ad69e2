package testutil

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tentpole/bench/dataset"
	"tentpole/internal/model"
)

// NewDatasetFixture returns a fixture whose project is a generated festival of crewCount people,
// for benchmarks. CompanyB, ManagerB and CrewB are not set.
func NewDatasetFixture(t testing.TB, crewCount int) *Fixture {
	t.Helper()
	f := NewFixture(t)
	festival, err := dataset.Generate(t.Context(), f.OwnerPool, dataset.Options{CrewCount: crewCount, Seed: 1, Now: f.Now()})
	require.NoError(t, err)

	festival.Project.Zone = f.Project.Zone
	f.Project, f.CompanyA = festival.Project, festival.Company
	f.Organization = Load[model.Organization](t, f, f.Project.OrgID)
	f.CompanyB, f.ManagerB, f.CrewB = model.CrewCompany{}, nil, nil
	f.JobRole, f.Post = model.JobRole{}, model.Post{}
	require.NoError(t, f.OwnerPool.Take(&f.JobRole, "project_id = ? AND name = 'Bartender'", f.Project.ID).Error)
	require.NoError(t, f.OwnerPool.Take(&f.Post, "project_id = ? AND name = 'Bar 1'", f.Project.ID).Error)

	createClient := func(role string) *Client { return &Client{fixture: f, User: festival.UserByRole[role]} }
	f.Admin, f.Planner, f.Checker = createClient(model.RoleAdmin), createClient(model.RolePlanner), createClient(model.RoleHoursChecker)
	f.LeadA, f.KioskA = createClient(model.RoleLead), createClient(model.RoleKiosk)
	f.ManagerA, f.CrewA = createClient(model.RoleCompanyManager), createClient(model.RoleCrew)
	f.ManagerA.CompanyID, f.CrewA.CompanyID = &f.CompanyA.ID, &f.CompanyA.ID
	return f
}
