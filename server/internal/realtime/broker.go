// Package realtime tells connected apps which data changed, through Redis.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// Topic names a kind of data that screens refetch.
type Topic string

// The topics of live messages.
const (
	// TopicProject covers the project's settings, days, companies, roles, posts, shows and members.
	TopicProject Topic = "project"
	// TopicSchedule covers shifts and assignments.
	TopicSchedule Topic = "schedule"
	// TopicPresence covers who is clocked in or checked in.
	TopicPresence Topic = "presence"
	// TopicHours covers time entries and refused clock events.
	TopicHours Topic = "hours"
)

const (
	redisChannel  = "tentpole:changes"
	queueCapacity = 4096
)

// Change is a live message. It names no record, so it reveals nothing outside a viewer's scope.
type Change struct {
	ProjectID uuid.UUID `json:"project_id"`
	Topic     Topic     `json:"topic"`
}

// Broker passes changes between server processes.
type Broker struct {
	redis *redis.Client
	queue chan Change
}

// NewBroker returns a broker that delivers while Run is running.
func NewBroker(redisClient *redis.Client) *Broker {
	return &Broker{redis: redisClient, queue: make(chan Change, queueCapacity)}
}

// Publish queues a committed change. It never blocks, so no request waits for Redis.
func (b *Broker) Publish(change Change) {
	select {
	case b.queue <- change:
	default:
	}
}

// Run delivers queued changes until ctx ends.
func (b *Broker) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case change := <-b.queue:
			message, _ := json.Marshal(change)
			if err := b.redis.Publish(ctx, redisChannel, message).Err(); err != nil {
				slog.Warn("publish live change", "error", err)
			}
		}
	}
}
