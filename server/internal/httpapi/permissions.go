package httpapi

import (
	"context"

	"tentpole/internal/account"
	"tentpole/internal/api"
	"tentpole/internal/realtime"
)

func (s *server) ListPermissions(ctx context.Context, _ api.ListPermissionsRequestObject) (api.ListPermissionsResponseObject, error) {
	matrix, err := account.GetPermissions(getScope(ctx).tx)
	return api.ListPermissions200JSONResponse(matrix), err
}

func (s *server) SetPermissions(ctx context.Context, request api.SetPermissionsRequestObject) (api.SetPermissionsResponseObject, error) {
	scope := getScope(ctx)
	matrix, err := account.SetPermissions(scope.tx, scope.viewer, request.Body.Items)
	for _, projectID := range scope.viewer.ProjectIDs {
		scope.notifyChange(projectID, realtime.TopicProject)
	}
	return api.SetPermissions200JSONResponse(matrix), err
}
