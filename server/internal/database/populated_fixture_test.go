package database_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/testutil"
)

var (
	// sharedTables have rows that belong to an organization or a project, but to no company.
	sharedTables = []string{"organizations", "role_permissions", "project_days", "job_roles", "posts", "shows", "shifts", "open_shifts"}
	// globalTables have rows that belong to no organization.
	globalTables = []string{"permission_rules", "login_failures", "media_deletions"}
)

// listTablesWithoutRow returns those of tables in which no row contains one of values. Without
// values, any row counts.
func listTablesWithoutRow(t *testing.T, fixture *testutil.PopulatedFixture, tables []string, values ...string) []string {
	t.Helper()
	return slices.DeleteFunc(slices.Clone(tables), func(table string) bool {
		var rowCount int64
		require.NoError(t, fixture.OwnerPool.Table(table+" AS record").Where("record::text ~ ?", strings.Join(values, "|")).Count(&rowCount).Error)
		return rowCount > 0
	})
}

// An empty table would pass every test of the row policies. Add its rows in populated_statements.go.
func TestPopulatedFixture_LeavesNoTableEmpty(t *testing.T) {
	fixture := testutil.NewPopulatedFixture(t)
	companyTables := slices.DeleteFunc(listTables(t, fixture.Fixture, "relkind <> 'v'"), func(table string) bool {
		return slices.Contains(sharedTables, table) || slices.Contains(globalTables, table)
	})

	assert.Empty(t, listTablesWithoutRow(t, fixture, companyTables, fixture.A.ListIdentifiers()...), "company A")
	assert.Empty(t, listTablesWithoutRow(t, fixture, companyTables, fixture.B.ListIdentifiers()...), "company B")
	assert.Empty(t, listTablesWithoutRow(t, fixture, sharedTables, fixture.Organization.ID.String(), fixture.Project.ID.String()))
	assert.Empty(t, listTablesWithoutRow(t, fixture, globalTables))
}
