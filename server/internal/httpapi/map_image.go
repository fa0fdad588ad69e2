package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/project"
	"tentpole/internal/realtime"
)

func (s *server) SetMapImage(ctx context.Context, request api.SetMapImageRequestObject) (api.SetMapImageResponseObject, error) {
	scope := getScope(ctx)
	scope.notifyChange(request.ID, realtime.TopicProject)
	return api.SetMapImage204Response{}, project.SetMapImage(scope.tx, request.ID, request.Body.Key)
}
