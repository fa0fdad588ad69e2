// Package jobs runs background work through asynq. PostgreSQL records what is pending, and Redis
// only distributes it among processes, so losing Redis delays work and loses none.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"tentpole/internal/config"
	"tentpole/internal/mail"
	"tentpole/internal/media"
)

const (
	deliverMailTask = "mail:deliver"
	deleteMediaTask = "media:delete_expired"

	concurrency       = 4
	mailInterval      = 2 * time.Second
	retentionInterval = 15 * time.Minute
	taskTimeout       = 2 * time.Minute
	shutdownTimeout   = 3 * time.Second
)

// Tasks holds the idempotent operations that the worker runs, and what they use.
type Tasks struct {
	// Pool is the application pool. Without a request context it reaches only the job functions.
	Pool      *gorm.DB
	Mail      mail.Sender
	Media     media.Storage
	PublicURL string
	Now       func() time.Time
}

// Worker enqueues due tasks and processes them.
type Worker struct {
	tasks     Tasks
	redis     asynq.RedisConnOpt
	queueName string
}

// NewWorker returns a worker whose queue is named after the database, so that servers on different
// databases can share a Redis.
func NewWorker(settings config.Server, tasks Tasks) (*Worker, error) {
	redisOptions, err := asynq.ParseRedisURI(settings.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a valid Redis address")
	}
	address, err := pgx.ParseConfig(settings.DatabaseURL)
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL address")
	}
	queueName := fmt.Sprintf("tentpole:%s:%d/%s", address.Host, address.Port, address.Database)
	return &Worker{tasks: tasks, redis: redisOptions, queueName: queueName}, nil
}

// Run works until ctx ends. It outlasts outages of Redis and PostgreSQL.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServer(w.redis, asynq.Config{
		Concurrency:     concurrency,
		Queues:          map[string]int{w.queueName: 1},
		ShutdownTimeout: shutdownTimeout,
		// asynq would log every poll during an outage; repeatUntilDone reports it once.
		LogLevel: asynq.FatalLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			slog.Error("task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(w.newHandler()); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()

	client := asynq.NewClient(w.redis)
	defer func() { _ = client.Close() }()
	var group sync.WaitGroup
	group.Go(func() {
		repeatUntilDone(ctx, deliverMailTask, mailInterval, func() error { return w.enqueueDueMails(ctx, client) })
	})
	group.Go(func() {
		repeatUntilDone(ctx, deleteMediaTask, retentionInterval, func() error {
			return w.enqueueTask(ctx, client, asynq.NewTask(deleteMediaTask, nil))
		})
	})
	group.Wait()
	return nil
}

func (w *Worker) newHandler() asynq.Handler {
	handler := asynq.NewServeMux()
	handler.HandleFunc(deliverMailTask, func(ctx context.Context, task *asynq.Task) error {
		userID, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return err
		}
		return w.tasks.DeliverMail(ctx, userID)
	})
	handler.HandleFunc(deleteMediaTask, func(ctx context.Context, _ *asynq.Task) error {
		return w.tasks.DeleteExpiredMedia(ctx)
	})
	return handler
}

func (w *Worker) enqueueDueMails(ctx context.Context, client *asynq.Client) error {
	userIDs, err := w.tasks.ListDueMails(ctx)
	if err != nil {
		return err
	}
	for _, userID := range userIDs {
		if err := w.enqueueTask(ctx, client, asynq.NewTask(deliverMailTask, []byte(userID.String()))); err != nil {
			return err
		}
	}
	return nil
}

// enqueueTask adds a task unless it is already waiting. asynq does not retry it: work that is
// still pending in PostgreSQL is enqueued again.
func (w *Worker) enqueueTask(ctx context.Context, client *asynq.Client, task *asynq.Task) error {
	_, err := client.EnqueueContext(ctx, task,
		asynq.Queue(w.queueName), asynq.Unique(taskTimeout), asynq.Timeout(taskTimeout), asynq.MaxRetry(0))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

// repeatUntilDone calls enqueue every interval, and logs only the first of consecutive failures.
func repeatUntilDone(ctx context.Context, taskType string, interval time.Duration, enqueue func() error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	isFailing := false
	for {
		err := enqueue()
		if err != nil && !isFailing && ctx.Err() == nil {
			slog.Warn("enqueue failed; retrying", "type", taskType, "error", err)
		}
		isFailing = err != nil
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
