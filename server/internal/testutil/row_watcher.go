package testutil

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tentpole/internal/database"
)

// tableQueriesSQL returns one query a table, which selects the rows of the organizations @orgs as
// text. Two tables are left out: the server stores every clock payload, also one that it refuses,
// and flags the entry that a refused payload concerns.
const tableQueriesSQL = `SELECT DISTINCT ON (table_name)
		format('SELECT %L || record::text FROM %I record WHERE %I = ANY (%s)', table_name, table_name, column_name, ids)
	FROM information_schema.columns JOIN (VALUES
		(1, 'project_id', 'ARRAY(SELECT id FROM projects WHERE org_id = ANY (@orgs))'),
		(2, 'org_id', '@orgs'),
		(3, 'user_id', 'ARRAY(SELECT id FROM users WHERE org_id = ANY (@orgs))')
	) AS scope (priority, name, ids) ON name = column_name
	JOIN pg_tables ON tablename = table_name AND schemaname = table_schema
	WHERE table_schema = 'public' AND table_name NOT IN ('clock_submissions', 'time_entry_flags')
	ORDER BY table_name, priority`

const organizationsQuery = "SELECT 'organizations' || record::text FROM organizations record WHERE id = ANY (@orgs)"

// RowWatcher finds the rows that contain one of its identifiers, so that a test can compare them
// before and after a write.
type RowWatcher struct {
	pool        *gorm.DB
	identifiers []string
	orgIDs      database.UUIDArray
	query       string
}

// NewRowWatcher watches the organizations of fixtures.
func NewRowWatcher(t testing.TB, identifiers []string, fixtures ...*PopulatedFixture) RowWatcher {
	t.Helper()
	watcher := RowWatcher{pool: sharedDatabase.OwnerPool, identifiers: identifiers}
	for _, f := range fixtures {
		watcher.orgIDs = append(watcher.orgIDs, f.Organization.ID)
	}
	var queries []string
	require.NoError(t, watcher.pool.Raw(tableQueriesSQL).Scan(&queries).Error)
	watcher.query = strings.Join(append(queries, organizationsQuery), " UNION ALL ")
	return watcher
}

// FindIdentifiers returns the watcher's identifiers that text contains.
func (watcher RowWatcher) FindIdentifiers(text string) []string {
	return slices.DeleteFunc(slices.Clone(watcher.identifiers), func(identifier string) bool { return !strings.Contains(text, identifier) })
}

// ListRows returns the watched rows as sorted text, each after its table's name.
func (watcher RowWatcher) ListRows(t testing.TB) []string {
	t.Helper()
	var rows []string
	require.NoError(t, watcher.pool.Raw(watcher.query, map[string]any{"orgs": watcher.orgIDs}).Scan(&rows).Error)
	rows = slices.DeleteFunc(rows, func(row string) bool { return len(watcher.FindIdentifiers(row)) == 0 })
	slices.Sort(rows)
	return rows
}
