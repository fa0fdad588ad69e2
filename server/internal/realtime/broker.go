// Package realtime tells connected apps which data changed, and lets the refetches that follow
// share their database reads.
package realtime

import (
	"context"
	"sync"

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

var allTopics = []Topic{TopicProject, TopicSchedule, TopicPresence, TopicHours}

// Change is a live message. It names no record, so it reveals nothing outside a viewer's scope.
type Change struct {
	ProjectID uuid.UUID `json:"project_id"`
	Topic     Topic     `json:"topic"`
}

// Broker passes changes to the sockets of this process, and through Redis to those of others.
type Broker struct {
	// Reads merges the identical refetches that one change causes.
	Reads ReadGroup
	// Responses merges work that builds on a result of Reads, which already paces it.
	Responses ReadGroup

	sockets *registry
	relay   *relay
}

// NewBroker returns a broker that exchanges changes with other processes while Run is running.
func NewBroker(redisClient *redis.Client) *Broker {
	sockets := newRegistry()
	return &Broker{Reads: ReadGroup{pauseFactor: queryPauseFactor}, sockets: sockets, relay: newRelay(redisClient, sockets)}
}

// Publish announces a committed change. It waits neither for Redis nor for a socket.
func (b *Broker) Publish(change Change) {
	b.sockets.deliverChange(change)
	b.relay.unsent.add(change)
}

// Run relays changes until ctx ends, and then closes every socket.
func (b *Broker) Run(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { b.relay.runPublisher(ctx) })
	workers.Go(func() { b.relay.runSubscriber(ctx) })
	<-ctx.Done()
	b.sockets.closeAll()
	workers.Wait()
}
