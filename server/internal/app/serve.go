// Package app assembles a serving process from its settings and external services.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"golang.org/x/sync/errgroup"

	"tentpole/internal/config"
	"tentpole/internal/database"
	"tentpole/internal/httpapi"
	"tentpole/internal/jobs"
	"tentpole/internal/mail"
	"tentpole/internal/media"
	"tentpole/internal/realtime"
)

const shutdownTimeout = 20 * time.Second

// Services are the external systems that an entry point passes in.
type Services struct {
	Media media.Storage
	Mail  mail.Sender
}

// Serve migrates the database and serves until ctx ends, then lets running requests finish.
func Serve(ctx context.Context, settings config.Server, services Services) error {
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	pool, err := database.OpenApplicationPool(settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer database.ClosePool(pool)

	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	// go-redis would log every refused connection. The broker and the worker report an outage once.
	redis.SetLogger(&logging.VoidLogger{})
	redisClient := redis.NewClient(redisOptions)
	defer func() { _ = redisClient.Close() }()

	broker := realtime.NewBroker(redisClient)
	handler, err := httpapi.NewHandler(httpapi.Dependencies{
		Settings: settings,
		Pool:     pool,
		Broker:   broker,
		Media:    services.Media,
		Now:      time.Now,
	})
	if err != nil {
		return err
	}

	worker, err := jobs.NewWorker(settings, jobs.Tasks{
		Pool: pool, Mail: services.Mail, Media: services.Media, PublicURL: settings.PublicURL, Now: time.Now,
	})
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		broker.Run(ctx)
		return nil
	})
	group.Go(func() error {
		broker.WatchSessions(ctx, pool, realtime.SessionCheckInterval)
		return nil
	})
	group.Go(func() error { return worker.Run(ctx) })
	group.Go(func() error { return serveHTTP(ctx, settings.ListenAddress, handler) })
	return group.Wait()
}

func serveHTTP(ctx context.Context, address string, handler http.Handler) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		// Photo uploads and exports cross slow festival networks.
		ReadTimeout:  3 * time.Minute,
		WriteTimeout: 10 * time.Minute,
		IdleTimeout:  2 * time.Minute,
	}
	slog.Info("listening", "address", listener.Addr().String())

	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}
