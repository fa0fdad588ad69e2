package realtime

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/session"
)

const ticketLifetime = 30 * time.Second

// SessionCheckInterval is the longest that a socket outlives its user's access.
const SessionCheckInterval = 5 * time.Second

var errInvalidTicket = apperror.New(http.StatusUnauthorized, "invalid_ticket", "The live connection has expired.")

// Subscription is what a redeemed ticket grants.
type Subscription struct {
	SessionID uuid.UUID
	ProjectID uuid.UUID
	AppRole   string
}

func (s Subscription) isCrew() bool { return s.AppRole == model.RoleCrew }

func (s Subscription) listChanges() []Change {
	var changes []Change
	for _, topic := range allTopics {
		if topic != TopicPresence || !s.isCrew() {
			changes = append(changes, Change{ProjectID: s.ProjectID, Topic: topic})
		}
	}
	return changes
}

// CreateTicket returns a single-use secret for the viewer of tx. Browsers cannot set headers on a
// WebSocket, and an access token must not appear in a URL.
func CreateTicket(tx *gorm.DB, sessionID, projectID uuid.UUID, now time.Time) (string, error) {
	ticket := rand.Text()
	var isCreated bool
	err := tx.Raw("SELECT create_live_ticket(?, ?, ?, ?, ?)",
		session.HashToken(ticket), sessionID, projectID, now, now.Add(ticketLifetime)).Scan(&isCreated).Error
	if err == nil && !isCreated {
		return "", apperror.NotFound("project")
	}
	return ticket, err
}

// RedeemTicket uses a ticket up, or returns a 401 refusal.
func RedeemTicket(pool *gorm.DB, ticket string, now time.Time) (Subscription, error) {
	var subscription Subscription
	result := pool.Raw("SELECT * FROM redeem_live_ticket(?, ?)", session.HashToken(ticket), now).Scan(&subscription)
	if result.Error == nil && result.RowsAffected == 0 {
		return subscription, errInvalidTicket
	}
	return subscription, result.Error
}

// WatchSessions closes, once every interval until ctx ends, the sockets of users who signed out,
// were deactivated or left the project. It asks PostgreSQL, so it works while Redis is down.
func (b *Broker) WatchSessions(ctx context.Context, pool *gorm.DB, interval time.Duration) {
	for sleep(ctx, interval); ctx.Err() == nil; sleep(ctx, interval) {
		if err := closeRevokedSockets(pool.WithContext(ctx), b.sockets.listSockets()); err != nil {
			slog.Warn("check sessions of live connections", "error", err)
		}
	}
}

func closeRevokedSockets(pool *gorm.DB, sockets []*socket) error {
	if len(sockets) == 0 {
		return nil
	}
	var sessionIDs, projectIDs database.UUIDArray
	for _, open := range sockets {
		sessionIDs = append(sessionIDs, open.subscription.SessionID)
		projectIDs = append(projectIDs, open.subscription.ProjectID)
	}
	var ordinals []int
	err := pool.Raw("SELECT * FROM list_revoked_subscriptions(?, ?)", sessionIDs, projectIDs).Scan(&ordinals).Error
	for _, ordinal := range ordinals {
		sockets[ordinal-1].stop(errRevoked)
	}
	return err
}
