package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/apperror"
	"tentpole/internal/presence"
	"tentpole/internal/realtime"
)

// totalsAudience stands for every viewer of a project.
const totalsAudience = "totals"

// projectRead is a request whose result other viewers may share. Its route needs
// x-manual-transactions, so that waiting holds no connection.
type projectRead struct {
	server    *server
	projectID uuid.UUID
	uri       string
	// scopeKey is the viewer's scope when the request began.
	scopeKey string
}

func (s *server) newProjectRead(ctx context.Context, projectID uuid.UUID) (projectRead, error) {
	scope := getScope(ctx)
	if !scope.viewer.HasProject(projectID) {
		return projectRead{}, apperror.NotFound("project")
	}
	return projectRead{
		server: s, projectID: projectID, uri: scope.echo.Request().URL.RequestURI(),
		scopeKey: presence.GetScopeKey(scope.viewer, projectID),
	}, nil
}

func (r projectRead) getKey(audience string) string {
	return r.projectID.String() + audience + r.uri
}

// readPerScope shares load among the viewers of this URL who see the same names.
func readPerScope[Result any](ctx context.Context, s *server, projectID uuid.UUID, load func(*gorm.DB) (Result, error)) (result Result, err error) {
	read, err := s.newProjectRead(ctx, projectID)
	if err != nil {
		return result, err
	}
	return realtime.ShareRead(&s.Broker.Reads, read.getKey(read.scopeKey), func() (Result, error) { return loadInScope(ctx, read, load) })
}

// readPerProject shares load among all viewers of this URL, so its result must hold only totals.
func readPerProject[Result any](ctx context.Context, s *server, projectID uuid.UUID, load func(*gorm.DB) (Result, error)) (result Result, err error) {
	read, err := s.newProjectRead(ctx, projectID)
	if err != nil {
		return result, err
	}
	return realtime.ShareRead(&s.Broker.Reads, read.getKey(totalsAudience), func() (Result, error) { return loadInScope(ctx, read, load) })
}

// loadInScope runs load in a transaction. That loads the viewer again: if their scope changed
// while they waited, the others must not get their result.
func loadInScope[Result any](ctx context.Context, read projectRead, load func(*gorm.DB) (Result, error)) (result Result, err error) {
	err = read.server.runTransaction(ctx, func(tx *gorm.DB) (err error) {
		viewer := getScope(ctx).viewer
		if !viewer.HasProject(read.projectID) || presence.GetScopeKey(viewer, read.projectID) != read.scopeKey {
			return errUnavailable
		}
		result, err = load(tx)
		return err
	})
	return result, err
}
