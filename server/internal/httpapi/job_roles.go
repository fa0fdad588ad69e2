package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/project"
	"tentpole/internal/realtime"
)

func (s *server) CreateJobRole(ctx context.Context, request api.CreateJobRoleRequestObject) (api.CreateJobRoleResponseObject, error) {
	scope := getScope(ctx)
	created, err := project.CreateJobRole(scope.tx, *request.Body)
	scope.notifyChange(created.ProjectID, realtime.TopicProject)
	return api.CreateJobRole201JSONResponse(created), err
}

func (s *server) UpdateJobRole(ctx context.Context, request api.UpdateJobRoleRequestObject) (api.UpdateJobRoleResponseObject, error) {
	scope := getScope(ctx)
	updated, err := project.UpdateJobRole(scope.tx, request.ID, *request.Body)
	scope.notifyChange(updated.ProjectID, realtime.TopicProject)
	return api.UpdateJobRole200JSONResponse(updated), err
}

func (s *server) RemoveJobRole(ctx context.Context, request api.RemoveJobRoleRequestObject) (api.RemoveJobRoleResponseObject, error) {
	scope := getScope(ctx)
	removal, err := project.RemoveJobRole(scope.tx, request.ID)
	scope.notifyChange(removal.ProjectID, realtime.TopicProject)
	return api.RemoveJobRole200JSONResponse(removal), err
}
