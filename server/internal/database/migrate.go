package database

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"tentpole/migrations"
)

// Migrate applies the pending migrations. Concurrent callers wait for each other.
func Migrate(ctx context.Context, databaseURL string) error {
	pool, err := OpenOwnerPool(databaseURL)
	if err != nil {
		return err
	}
	defer ClosePool(pool)
	connections, err := pool.DB()
	if err != nil {
		return err
	}

	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, connections, migrations.Files,
		goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
