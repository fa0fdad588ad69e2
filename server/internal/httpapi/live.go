package httpapi

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/realtime"
)

// Live messages are short, and a process holds thousands of sockets.
const socketBufferBytes = 512

func (s *server) CreateLiveTicket(ctx context.Context, request api.CreateLiveTicketRequestObject) (api.CreateLiveTicketResponseObject, error) {
	scope := getScope(ctx)
	ticket, err := realtime.CreateTicket(scope.tx, scope.claims.SessionID, request.Body.ProjectID, scope.now)
	return api.CreateLiveTicket201JSONResponse{Ticket: ticket}, err
}

// OpenLiveConnection returns no response object, because the upgrade takes over the connection.
func (s *server) OpenLiveConnection(ctx context.Context, request api.OpenLiveConnectionRequestObject) (api.OpenLiveConnectionResponseObject, error) {
	scope := getScope(ctx)
	httpRequest := scope.echo.Request()
	if !websocket.IsWebSocketUpgrade(httpRequest) {
		return nil, apperror.Invalid("malformed_request", "This address accepts only WebSocket connections.")
	}
	if !s.isAllowedOrigin(httpRequest) {
		return nil, apperror.Forbidden()
	}
	subscription, err := realtime.RedeemTicket(s.Pool.WithContext(ctx), request.Params.Ticket, scope.now)
	if err != nil {
		return nil, err
	}

	upgrader := websocket.Upgrader{ReadBufferSize: socketBufferBytes, WriteBufferSize: socketBufferBytes, CheckOrigin: s.isAllowedOrigin}
	// A failed upgrade has already answered the client.
	if connection, err := upgrader.Upgrade(scope.echo.Response(), httpRequest, nil); err == nil {
		scope.echo.Response().Status = http.StatusSwitchingProtocols
		s.Broker.ServeSocket(ctx, connection, subscription)
	}
	return nil, nil
}

// isAllowedOrigin accepts phones, which send no origin or the server's own, and the browser app.
func (s *server) isAllowedOrigin(request *http.Request) bool {
	origin := request.Header.Get(echo.HeaderOrigin)
	if origin == "" || origin == s.Settings.PublicURL || slices.Contains(s.Settings.AllowedOrigins, origin) {
		return true
	}
	address, err := url.Parse(origin)
	return err == nil && strings.EqualFold(address.Host, request.Host)
}
