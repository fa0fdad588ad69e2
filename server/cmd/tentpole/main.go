// Command tentpole runs and administers a Tentpole server.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"tentpole/internal/account"
	"tentpole/internal/app"
	"tentpole/internal/config"
	"tentpole/internal/database"
	"tentpole/internal/mail"
	"tentpole/internal/media"
)

const usage = `usage: tentpole <command>

  serve                 Apply pending migrations, then serve the API and the browser app.
  migrate               Apply pending migrations.
  create-organization   Create an organization and its first admin, with -name, -admin-name,
                        -admin-email, and the password in ADMIN_PASSWORD.
`

var commands = map[string]func(ctx context.Context, arguments []string) error{
	"serve":               serve,
	"migrate":             migrate,
	"create-organization": createOrganization,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "tentpole:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func serve(ctx context.Context, _ []string) error {
	settings, settingsError := config.ParseServer(env.ToMap(os.Environ()))
	storageSettings, storageError := env.ParseAs[media.S3Settings]()
	mailSender, mailError := env.ParseAs[mail.SMTPSender]()
	if err := errors.Join(settingsError, storageError, mailError); err != nil {
		return err
	}
	tuneGarbageCollector()
	return app.Serve(ctx, settings, app.Services{Media: media.NewS3Storage(storageSettings), Mail: mailSender})
}

// tuneGarbageCollector trades memory for speed. The live heap is a few megabytes, so with the
// default setting the collector runs every few requests. There is no memory limit, because under a
// backlog it makes the collector take half the CPU.
func tuneGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(200)
	}
}

func migrate(ctx context.Context, _ []string) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	return database.Migrate(ctx, settings.DatabaseURL)
}

func createOrganization(ctx context.Context, arguments []string) error {
	input := account.OrganizationInput{AdminPassword: os.Getenv("ADMIN_PASSWORD")}
	flags := flag.NewFlagSet("create-organization", flag.ExitOnError)
	flags.StringVar(&input.Name, "name", "", "name of the organization")
	flags.StringVar(&input.AdminName, "admin-name", "", "name of the first admin")
	flags.StringVar(&input.AdminEmail, "admin-email", "", "e-mail address of the first admin")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if input.AdminPassword == "" {
		return errors.New("ADMIN_PASSWORD is not set")
	}

	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	pool, err := database.OpenOwnerPool(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.ClosePool(pool)
	if _, err := account.CreateOrganization(ctx, pool, input); err != nil {
		return err
	}
	fmt.Printf("Created %s. Sign in as %s.\n", input.Name, input.AdminEmail)
	return nil
}
