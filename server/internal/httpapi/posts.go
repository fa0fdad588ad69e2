package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/project"
	"tentpole/internal/realtime"
)

func (s *server) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	scope := getScope(ctx)
	created, err := project.CreatePost(scope.tx, *request.Body)
	scope.notifyChange(created.ProjectID, realtime.TopicProject)
	return api.CreatePost201JSONResponse(created), err
}

func (s *server) UpdatePost(ctx context.Context, request api.UpdatePostRequestObject) (api.UpdatePostResponseObject, error) {
	scope := getScope(ctx)
	updated, err := project.UpdatePost(scope.tx, request.ID, *request.Body)
	scope.notifyChange(updated.ProjectID, realtime.TopicProject, realtime.TopicPresence)
	return api.UpdatePost200JSONResponse(updated), err
}

func (s *server) RemovePost(ctx context.Context, request api.RemovePostRequestObject) (api.RemovePostResponseObject, error) {
	scope := getScope(ctx)
	removal, err := project.RemovePost(scope.tx, request.ID)
	scope.notifyChange(removal.ProjectID, realtime.TopicProject)
	return api.RemovePost200JSONResponse(removal), err
}
