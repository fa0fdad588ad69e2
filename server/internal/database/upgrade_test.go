package database_test

import (
	"os"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tentpole/internal/database"
	"tentpole/internal/testutil"
	"tentpole/migrations"
)

// firstReleaseVersion is the last migration of release 1.0.0.
const firstReleaseVersion = 100

type releasedDatabase struct {
	url    string
	pool   *gorm.DB
	tables []string
}

func createFirstReleaseDatabase(t *testing.T) releasedDatabase {
	databaseURL, dropDatabase, err := testutil.CreateEmptyDatabase()
	require.NoError(t, err)
	t.Cleanup(dropDatabase)
	pool, err := database.OpenOwnerPool(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { database.ClosePool(pool) })
	connections, err := pool.DB()
	require.NoError(t, err)

	provider, err := goose.NewProvider(goose.DialectPostgres, connections, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), firstReleaseVersion)
	require.NoError(t, err)

	released := releasedDatabase{url: databaseURL, pool: pool}
	require.NoError(t, pool.Table("pg_tables").Where("schemaname = 'public'").Pluck("tablename", &released.tables).Error)
	dump, err := os.ReadFile("testdata/release_1.0.0.sql")
	require.NoError(t, err)
	// The dump already holds the rows that the triggers would write.
	released.alterTables(t, "DISABLE TRIGGER USER")
	_, err = connections.ExecContext(t.Context(), string(dump))
	require.NoError(t, err)
	released.alterTables(t, "ENABLE TRIGGER USER")
	return released
}

func (d releasedDatabase) alterTables(t *testing.T, action string) {
	for _, table := range d.tables {
		require.NoError(t, d.pool.Exec("ALTER TABLE "+table+" "+action).Error)
	}
}

func (d releasedDatabase) listRows(t *testing.T, table string) (rows []string) {
	require.NoError(t, d.pool.Table(table+" AS record").Pluck("to_jsonb(record)::text", &rows).Error)
	return rows
}

func TestMigrate_KeepsEveryValueOfTheFirstRelease(t *testing.T) {
	released := createFirstReleaseDatabase(t)
	expectedRowsByTable := map[string][]string{}
	for _, table := range released.tables {
		expectedRowsByTable[table] = released.listRows(t, table)
		require.NotEmpty(t, expectedRowsByTable[table], table)
	}

	require.NoError(t, database.Migrate(t.Context(), released.url))

	for table, expectedRows := range expectedRowsByTable {
		for _, expectedRow := range expectedRows {
			var matchCount int64
			require.NoError(t, released.pool.Table(table+" AS record").Where("to_jsonb(record) @> ?::jsonb", expectedRow).Count(&matchCount).Error)
			assert.NotZero(t, matchCount, "%s lost %s", table, expectedRow)
		}
	}
}

func TestMigrate_PeopleClockedInUnderTheFirstReleaseStayPresent(t *testing.T) {
	released := createFirstReleaseDatabase(t)

	require.NoError(t, database.Migrate(t.Context(), released.url))

	expectedRows := released.listRows(t, "computed_present_people")
	require.NotEmpty(t, expectedRows)
	assert.ElementsMatch(t, expectedRows, released.listRows(t, "present_people"))
}
