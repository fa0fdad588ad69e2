// Package testutil gives tests a migrated PostgreSQL database, an organization and API clients.
package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"gorm.io/gorm"

	"tentpole/internal/database"
)

const (
	defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"
	defaultRedisURL    = "redis://127.0.0.1:6379"
	poolSize           = 12
	// The owner is no superuser, because a superuser hides missing grants.
	ownerRole = "tentpole_test_owner"
)

// createOwnerSQL takes a lock because the test binaries of several packages run it at once.
const createOwnerSQL = `DO $$ BEGIN
	PERFORM pg_advisory_xact_lock(1);
	IF to_regrole('` + ownerRole + `') IS NULL THEN
		CREATE ROLE ` + ownerRole + ` LOGIN CREATEROLE PASSWORD '` + ownerRole + `';
	END IF;
	-- From PostgreSQL 16, CREATEROLE cannot grant a role that another role created.
	IF current_setting('server_version_num')::int >= 160000 AND to_regrole('tentpole_app') IS NOT NULL THEN
		GRANT tentpole_app TO ` + ownerRole + `;
	END IF;
END $$`

// Database is a migrated database that tests own.
type Database struct {
	URL string
	// OwnerPool bypasses row policies; tests use it to arrange and inspect data.
	OwnerPool       *gorm.DB
	ApplicationPool *gorm.DB
}

// sharedDatabase serves every test of one package. Organizations keep the tests apart.
var sharedDatabase *Database

// RunWithDatabase is the body of a package's TestMain. Without PostgreSQL the tests fail.
func RunWithDatabase(m *testing.M) {
	captureLogs()
	databaseURL, dropDatabase, err := CreateEmptyDatabase()
	if err == nil {
		sharedDatabase, err = openDatabase(databaseURL)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "create test database:", err)
		os.Exit(1)
	}
	exitCode := m.Run()
	dropDatabase()
	if exitCode != 0 {
		printCapturedLogs()
	}
	os.Exit(exitCode)
}

// CreateEmptyDatabase creates an unmigrated database on the cluster of DATABASE_URL.
func CreateEmptyDatabase() (databaseURL string, dropDatabase func(), err error) {
	clusterURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
	cluster, err := database.OpenOwnerPool(clusterURL)
	if err != nil {
		return "", nil, err
	}
	name := "tentpole_test_" + strings.ToLower(rand.Text())
	for _, statement := range []string{createOwnerSQL, "CREATE DATABASE " + name + " OWNER " + ownerRole} {
		if err := cluster.Exec(statement).Error; err != nil {
			return "", nil, err
		}
	}

	address, err := url.Parse(clusterURL)
	if err != nil {
		return "", nil, err
	}
	address.User, address.Path = url.UserPassword(ownerRole, ownerRole), name
	return address.String(), func() {
		cluster.Exec("DROP DATABASE " + name + " WITH (FORCE)")
		database.ClosePool(cluster)
	}, nil
}

// GetRedisURL returns the address of the Redis server that tests use.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL)
}

func openDatabase(databaseURL string) (*Database, error) {
	if err := database.Migrate(context.Background(), databaseURL); err != nil {
		return nil, err
	}
	ownerPool, err := database.OpenOwnerPool(databaseURL)
	if err != nil {
		return nil, err
	}
	applicationPool, err := database.OpenApplicationPool(databaseURL, poolSize)
	return &Database{URL: databaseURL, OwnerPool: ownerPool, ApplicationPool: applicationPool}, err
}
