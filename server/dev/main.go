// Command dev runs the server for development: it creates and seeds its database, stores media on
// disk and prints mail. The production binary does not link it.
package main

import (
	"context"
	"fmt"
	"maps"
	"net/url"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"

	"tentpole/internal/app"
	"tentpole/internal/config"
	"tentpole/internal/database"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":    "postgres://postgres@127.0.0.1:5432/tentpole_dev",
	"REDIS_URL":       "redis://127.0.0.1:6379",
	"TOKEN_SECRET":    "development-secret-development-secret",
	"PUBLIC_URL":      "http://localhost:8080",
	"ALLOWED_ORIGINS": "http://localhost:8081,http://127.0.0.1:8081",
	"MEDIA_DIRECTORY": ".dev-media",
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "tentpole dev:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	settings, err := config.ParseServer(environment)
	if err != nil {
		return err
	}
	if err := createMissingDatabase(settings.DatabaseURL); err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	if err := seedOnce(ctx, settings.DatabaseURL); err != nil {
		return fmt.Errorf("seed demo festival: %w", err)
	}
	return app.Serve(ctx, settings, app.Services{
		Media: diskStorage{directory: environment["MEDIA_DIRECTORY"]},
		Mail:  mailLogger{settings: settings},
	})
}

func createMissingDatabase(databaseURL string) error {
	address, err := url.Parse(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := strings.TrimPrefix(address.Path, "/")
	address.Path = "postgres"
	cluster, err := database.OpenOwnerPool(address.String())
	if err != nil {
		return err
	}
	defer database.ClosePool(cluster)

	var exists bool
	err = cluster.Raw("SELECT EXISTS (SELECT FROM pg_database WHERE datname = ?)", name).Scan(&exists).Error
	if err != nil || exists {
		return err
	}
	return cluster.Exec("CREATE DATABASE " + pgx.Identifier{name}.Sanitize()).Error
}
