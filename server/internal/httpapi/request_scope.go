package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/model"
	"tentpole/internal/realtime"
	"tentpole/internal/session"
	"tentpole/internal/validation"
)

// multipartOverheadBytes leaves room for the boundaries and fields around a file of the maximum size.
const multipartOverheadBytes = 64 << 10

// requestScope is the state of one API request.
type requestScope struct {
	// tx is nil on public routes and with x-manual-transactions.
	tx *gorm.DB
	// viewer and claims are nil on public routes.
	viewer  *model.Viewer
	claims  *session.Claims
	now     time.Time
	echo    echo.Context
	rules   routeRules
	changes []realtime.Change
}

type requestScopeKey struct{}

func getScope(ctx context.Context) *requestScope {
	return ctx.Value(requestScopeKey{}).(*requestScope)
}

// notifyChange queues live messages, which are published only when the request commits.
func (scope *requestScope) notifyChange(projectID uuid.UUID, topics ...realtime.Topic) {
	for _, topic := range topics {
		scope.changes = append(scope.changes, realtime.Change{ProjectID: projectID, Topic: topic})
	}
}

// admitRequest verifies the access token and the body size before the body is read.
func (s *server) admitRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		rules, isOperation := s.routes[request.Method+" "+c.Path()]
		if !isOperation {
			return next(c)
		}

		scope := &requestScope{now: s.Now().UTC(), echo: c, rules: rules}
		if !rules.isPublic() {
			token := strings.TrimPrefix(request.Header.Get(echo.HeaderAuthorization), "Bearer ")
			var err error
			if scope.claims, err = s.sessions.ParseAccessToken(token); err != nil {
				return err
			}
		}

		maxBodyBytes := rules.MaxBodyMegabytes << 20
		if strings.HasPrefix(request.Header.Get(echo.HeaderContentType), echo.MIMEMultipartForm) {
			maxBodyBytes += multipartOverheadBytes
		}
		if request.ContentLength > maxBodyBytes {
			return &http.MaxBytesError{Limit: maxBodyBytes}
		}
		request.Body = http.MaxBytesReader(c.Response(), request.Body, maxBodyBytes)
		c.SetRequest(request.WithContext(context.WithValue(request.Context(), requestScopeKey{}, scope)))
		return next(c)
	}
}

// runOperation authorizes and validates a decoded request, and runs its handler in the request
// transaction. The response is written after the commit.
func (s *server) runOperation(handler api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c echo.Context, request any) (response any, err error) {
		ctx := c.Request().Context()
		scope := getScope(ctx)
		runHandler := func() (err error) {
			if err = validation.ValidateStruct(request); err == nil {
				response, err = handler(c, request)
			}
			return err
		}

		switch {
		case scope.rules.isPublic(), scope.rules.SkipsPrecheck:
			err = runHandler()
		case scope.rules.HasManualTransactions:
			if err = s.authorizeBeforeHandler(ctx); err == nil {
				err = runHandler()
			}
		default:
			err = s.runTransaction(ctx, func(tx *gorm.DB) error {
				scope.tx = tx
				return runHandler()
			})
		}
		if err != nil {
			return nil, err
		}
		for _, change := range scope.changes {
			s.Broker.Publish(change)
		}
		return response, nil
	}
}

// authorizeBeforeHandler checks a route with x-manual-transactions. A write skips the batch, so
// that a clock tap does not wait for hundreds of viewers.
func (s *server) authorizeBeforeHandler(ctx context.Context) error {
	scope := getScope(ctx)
	if scope.echo.Request().Method == http.MethodGet {
		return scope.authorizeViewer(s.readAuthenticator.Authenticate(ctx, scope.claims))
	}
	return scope.authorizeViewer(session.Authenticate(s.Pool.WithContext(ctx), scope.claims))
}

// runTransaction runs work in a transaction that is scoped to the request's user, after checking
// the route's permission. Handlers with x-manual-transactions call it themselves.
func (s *server) runTransaction(ctx context.Context, work func(tx *gorm.DB) error) error {
	scope := getScope(ctx)
	return s.Pool.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := scope.authorizeViewer(session.Authenticate(tx, scope.claims)); err != nil {
			return err
		}
		return work(tx)
	})
}

// authorizeViewer takes the result of an authentication, and checks the route's permission.
func (scope *requestScope) authorizeViewer(viewer *model.Viewer, err error) error {
	if err != nil {
		return err
	}
	scope.viewer = viewer
	if !scope.rules.allowsViewer(viewer) {
		return apperror.Forbidden()
	}
	return nil
}
