package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tentpole/internal/database"
	"tentpole/internal/testutil"
)

func TestMigrate_TwoProcessesOnAnEmptyDatabaseBothSucceed(t *testing.T) {
	databaseURL, dropDatabase, err := testutil.CreateEmptyDatabase()
	require.NoError(t, err)
	t.Cleanup(dropDatabase)

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return database.Migrate(t.Context(), databaseURL) })
	}

	assert.NoError(t, group.Wait())
}

func TestOpenOwnerPool_MalformedAddressNamesTheSettingAndHidesThePassword(t *testing.T) {
	_, err := database.OpenOwnerPool("postgres://user:secret@127.0.0.1:port/name")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "secret")
}
