// Package database opens PostgreSQL pools, runs migrations and scopes transactions to a user.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	applicationRole      = "tentpole_app"
	ownerConnectionCount = 4
	connectTimeout       = 5 * time.Second
)

// OpenApplicationPool opens the request pool. Its connections run as a role that owns nothing,
// so a query without a request context finds no rows.
func OpenApplicationPool(databaseURL string, connectionCount int) (*gorm.DB, error) {
	// JIT compilation of row policies takes longer than the queries that it would speed up.
	return openPool(databaseURL, connectionCount, map[string]string{"role": applicationRole, "jit": "off"})
}

// OpenOwnerPool opens a pool that bypasses row policies, for migrations and operator commands.
func OpenOwnerPool(databaseURL string) (*gorm.DB, error) {
	return openPool(databaseURL, ownerConnectionCount, nil)
}

// ClosePool closes every connection of pool.
func ClosePool(pool *gorm.DB) {
	if connections, err := pool.DB(); err == nil {
		_ = connections.Close()
	}
}

func openPool(databaseURL string, connectionCount int, parameters map[string]string) (*gorm.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL address")
	}
	config.ConnectTimeout = connectTimeout
	config.RuntimeParams["timezone"] = "UTC"
	for name, value := range parameters {
		config.RuntimeParams[name] = value
	}

	connections := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimesAsUTC))
	connections.SetMaxOpenConns(connectionCount)
	connections.SetMaxIdleConns(connectionCount)
	pool, err := gorm.Open(postgres.New(postgres.Config{Conn: connections}), &gorm.Config{
		// Callers return every error, and the HTTP error handler logs it without parameters.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return pool, nil
}

func scanTimesAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
