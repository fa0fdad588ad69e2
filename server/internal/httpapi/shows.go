package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/project"
	"tentpole/internal/realtime"
)

func (s *server) CreateShow(ctx context.Context, request api.CreateShowRequestObject) (api.CreateShowResponseObject, error) {
	scope := getScope(ctx)
	created, err := project.CreateShow(scope.tx, *request.Body)
	scope.notifyChange(created.ProjectID, realtime.TopicProject)
	return api.CreateShow201JSONResponse(created), err
}

func (s *server) UpdateShow(ctx context.Context, request api.UpdateShowRequestObject) (api.UpdateShowResponseObject, error) {
	scope := getScope(ctx)
	updated, err := project.UpdateShow(scope.tx, request.ID, *request.Body)
	scope.notifyChange(updated.ProjectID, realtime.TopicProject)
	return api.UpdateShow200JSONResponse(updated), err
}

func (s *server) DeleteShow(ctx context.Context, request api.DeleteShowRequestObject) (api.DeleteShowResponseObject, error) {
	scope := getScope(ctx)
	deleted, err := project.DeleteShow(scope.tx, request.ID)
	scope.notifyChange(deleted.ProjectID, realtime.TopicProject, realtime.TopicSchedule)
	return api.DeleteShow204Response{}, err
}
