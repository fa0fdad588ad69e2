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

// shareRead shares load among the viewers of this URL who have the same audience: read.scopeKey for
// a result with names, or totalsAudience for one that holds only totals.
func shareRead[Result any](ctx context.Context, read projectRead, audience string, load func(*gorm.DB) (Result, error)) (Result, error) {
	return realtime.ShareRead(&read.server.Broker.Reads, read.getKey(audience), func() (Result, error) { return loadInScope(ctx, read, load) })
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
