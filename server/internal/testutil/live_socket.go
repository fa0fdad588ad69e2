package testutil

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tentpole/internal/api"
	"tentpole/internal/realtime"
)

const liveMessageTimeout = time.Minute

// LiveSocket is the client side of a live connection.
type LiveSocket struct{ *websocket.Conn }

// CreateLiveTicket returns a ticket for the fixture's project.
func (c *Client) CreateLiveTicket(t testing.TB) string {
	t.Helper()
	response := c.Post(t, "/live/tickets", JSON{"project_id": c.fixture.Project.ID})
	return Decode[api.LiveTicket](t, response, http.StatusCreated).Ticket
}

// DialLiveSocket returns the handshake's HTTP status, and the socket if that is 101.
func DialLiveSocket(t testing.TB, serverURL, ticket string, header http.Header) (LiveSocket, int) {
	t.Helper()
	address := strings.Replace(serverURL, "http", "ws", 1) + "/live?ticket=" + ticket
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), address, header)
	require.NotNil(t, response, "dial %s: %v", serverURL, err)
	require.NoError(t, response.Body.Close())
	if err == nil {
		t.Cleanup(func() { _ = connection.Close() })
	}
	return LiveSocket{connection}, response.StatusCode
}

// OpenLiveSocket connects to the server at serverURL, and waits until that server has Redis.
func (c *Client) OpenLiveSocket(t testing.TB, serverURL string) LiveSocket {
	t.Helper()
	socket, status := DialLiveSocket(t, serverURL, c.CreateLiveTicket(t), nil)
	require.Equal(t, http.StatusSwitchingProtocols, status)
	socket.WaitForDelayState(t, false)
	return socket
}

// WaitForTopic returns the first message that names topic.
func (s LiveSocket) WaitForTopic(t testing.TB, topic realtime.Topic) api.LiveMessage {
	t.Helper()
	return s.waitForMessage(t, func(message api.LiveMessage) bool { return slices.Contains(message.Topics, string(topic)) })
}

// WaitForDelayState returns the first message whose is_delayed has the expected value.
func (s LiveSocket) WaitForDelayState(t testing.TB, isDelayed bool) api.LiveMessage {
	t.Helper()
	return s.waitForMessage(t, func(message api.LiveMessage) bool { return message.IsDelayed == isDelayed })
}

// WaitForCloseCode discards messages until the server closes the socket.
func (s LiveSocket) WaitForCloseCode(t testing.TB) int {
	t.Helper()
	err := s.SetReadDeadline(time.Now().Add(liveMessageTimeout))
	for err == nil {
		_, _, err = s.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func (s LiveSocket) waitForMessage(t testing.TB, isExpected func(api.LiveMessage) bool) api.LiveMessage {
	t.Helper()
	require.NoError(t, s.SetReadDeadline(time.Now().Add(liveMessageTimeout)))
	for {
		var message api.LiveMessage
		require.NoError(t, s.ReadJSON(&message))
		if isExpected(message) {
			return message
		}
	}
}
