package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	redisChannel       = "tentpole:changes"
	redisPingInterval  = 3 * time.Second
	redisRetryInterval = 3 * time.Second
	// minPublishInterval merges the changes of a busy gate into few Redis messages.
	minPublishInterval = 25 * time.Millisecond
)

// relay exchanges changes with the other server processes.
type relay struct {
	redis     *redis.Client
	sockets   *registry
	processID uuid.UUID
	unsent    *coalescingQueue[Change]
}

type relayMessage struct {
	ProcessID uuid.UUID `json:"process_id"`
	Changes   []Change  `json:"changes"`
}

func newRelay(redisClient *redis.Client, sockets *registry) *relay {
	return &relay{redis: redisClient, sockets: sockets, processID: uuid.New(), unsent: newCoalescingQueue[Change]()}
}

func (r *relay) runPublisher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-r.unsent.ready:
		}
		changes := r.unsent.takeAll()
		message, _ := json.Marshal(relayMessage{ProcessID: r.processID, Changes: changes})
		if err := r.redis.Publish(ctx, redisChannel, message).Err(); err != nil {
			r.unsent.add(changes...)
			sleep(ctx, redisRetryInterval)
		}
		sleep(ctx, minPublishInterval)
	}
}

// runSubscriber makes every socket refetch after each failed attempt, because changes on other
// processes go unnoticed meanwhile. Screens therefore stay current throughout a Redis outage.
func (r *relay) runSubscriber(ctx context.Context) {
	for isFirstAttempt := true; ; isFirstAttempt = false {
		err := r.receiveMessages(ctx)
		if ctx.Err() != nil {
			return
		}
		// One line for each outage.
		if isFirstAttempt || !r.sockets.isDelayed.Load() {
			slog.Warn("subscribe to live changes at REDIS_URL", "error", err)
		}
		r.sockets.resynchronize(true)
		sleep(ctx, redisRetryInterval)
	}
}

func (r *relay) receiveMessages(ctx context.Context) error {
	subscription := r.redis.Subscribe(ctx, redisChannel)
	defer func() { _ = subscription.Close() }()
	defer context.AfterFunc(ctx, func() { _ = subscription.Close() })()

	for {
		received, err := receiveOrPing(ctx, subscription)
		if err != nil {
			return err
		}
		switch received := received.(type) {
		case *redis.Subscription:
			r.sockets.resynchronize(false)
		case *redis.Message:
			r.deliverMessage(received.Payload)
		}
	}
}

// receiveOrPing detects a connection that was dropped without being closed.
func receiveOrPing(ctx context.Context, subscription *redis.PubSub) (any, error) {
	received, err := subscription.ReceiveTimeout(ctx, redisPingInterval)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return received, err
	}
	if err := subscription.Ping(ctx); err != nil {
		return nil, err
	}
	return subscription.ReceiveTimeout(ctx, redisPingInterval)
}

func (r *relay) deliverMessage(payload string) {
	var message relayMessage
	if json.Unmarshal([]byte(payload), &message) != nil || message.ProcessID == r.processID {
		return
	}
	for _, change := range message.Changes {
		r.sockets.deliverChange(change)
	}
}

func sleep(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
