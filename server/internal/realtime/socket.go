package realtime

import (
	"context"
	"errors"
	"math/rand/v2"
	"time"

	"github.com/gorilla/websocket"

	"tentpole/internal/api"
	"tentpole/internal/model"
)

const (
	heartbeatInterval = 25 * time.Second
	pongTimeout       = 60 * time.Second
	writeTimeout      = 10 * time.Second
	closeTimeout      = time.Second
	maxInboundBytes   = 128

	staffMessageInterval = 400 * time.Millisecond
	// staffIntervalPerSocket limits staff refetches to about 830 a second for each process, so that
	// viewers leave room for clocking.
	staffIntervalPerSocket = 1200 * time.Microsecond
	// A kiosk reloads its whole roster, and already knows its own taps.
	kioskMessageInterval = 15 * time.Second
	// crewSpreadPerSocket limits crew refetches to about 100 a second for each process.
	crewSpreadPerSocket = 20 * time.Millisecond
)

var (
	errShuttingDown = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "server is shutting down"}
	errRevoked      = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "access has ended"}
)

// socket is one live connection. Only its own ServeSocket call writes to it.
type socket struct {
	connection   *websocket.Conn
	subscription Subscription
	registry     *registry
	unsent       *coalescingQueue[Topic]
	stop         context.CancelCauseFunc
}

// ServeSocket sends live messages until the client leaves, its access ends or the broker stops.
// It closes connection.
func (b *Broker) ServeSocket(ctx context.Context, connection *websocket.Conn, subscription Subscription) {
	ctx, stop := context.WithCancelCause(ctx)
	defer stop(nil)
	served := &socket{
		connection: connection, subscription: subscription, registry: b.sockets,
		unsent: newCoalescingQueue[Topic](), stop: stop,
	}
	if !b.sockets.addSocket(served) {
		served.closeConnection(errShuttingDown)
		return
	}
	defer b.sockets.removeSocket(served)

	go func() {
		served.readPongs()
		stop(nil)
	}()
	served.closeConnection(served.writeMessages(ctx))
}

// readPongs returns when the client closes the connection or stops answering pings.
func (s *socket) readPongs() {
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetReadLimit(maxInboundBytes)
	s.connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = s.connection.ReadMessage()
	}
}

func (s *socket) writeMessages(ctx context.Context) error {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	var lastChangeAt time.Time
	// Exactly one of the two is nil: a socket waits for a change, or for the time to announce it.
	changed := s.unsent.ready
	var sendTimer <-chan time.Time

	err := s.writeTopics(nil)
	for err == nil {
		select {
		case <-ctx.Done():
			err = context.Cause(ctx)
		case <-heartbeat.C:
			err = s.writeHeartbeat()
		case <-changed:
			delay := getSendDelay(s.subscription.AppRole, time.Since(lastChangeAt), s.registry.getPeerCount(s).Load())
			changed, sendTimer = nil, time.After(delay)
		case <-sendTimer:
			changed, sendTimer, lastChangeAt = s.unsent.ready, nil, time.Now()
			err = s.writeTopics(s.unsent.takeAll())
		}
	}
	return err
}

// getSendDelay returns how long a change waits for others to join it. Staff hear of the first
// change at once. Crew phones are spread at random over a period that grows with their number.
func getSendDelay(appRole string, sinceLastChange time.Duration, peerCount int64) time.Duration {
	switch appRole {
	case model.RoleCrew:
		return staffMessageInterval + rand.N(time.Duration(peerCount)*crewSpreadPerSocket+1)
	case model.RoleKiosk:
		return max(0, kioskMessageInterval-sinceLastChange)
	default:
		return max(0, max(staffMessageInterval, time.Duration(peerCount)*staffIntervalPerSocket)-sinceLastChange)
	}
}

// writeHeartbeat also sends an empty message, because JavaScript clients cannot observe pings.
func (s *socket) writeHeartbeat() error {
	if err := s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.writeTopics(nil)
}

func (s *socket) writeTopics(topics []Topic) error {
	message := api.LiveMessage{ProjectID: s.subscription.ProjectID, Topics: []string{}, IsDelayed: s.registry.isDelayed.Load()}
	for _, topic := range topics {
		message.Topics = append(message.Topics, string(topic))
	}
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(message)
}

func (s *socket) closeConnection(cause error) {
	if reason, hasCode := errors.AsType[*websocket.CloseError](cause); hasCode {
		frame := websocket.FormatCloseMessage(reason.Code, reason.Text)
		_ = s.connection.WriteControl(websocket.CloseMessage, frame, time.Now().Add(closeTimeout))
	}
	_ = s.connection.Close()
}
