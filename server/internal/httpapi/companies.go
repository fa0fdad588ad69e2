package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/project"
	"tentpole/internal/realtime"
)

func (s *server) CreateCompany(ctx context.Context, request api.CreateCompanyRequestObject) (api.CreateCompanyResponseObject, error) {
	scope := getScope(ctx)
	created, err := project.CreateCompany(scope.tx, *request.Body)
	scope.notifyChange(created.ProjectID, realtime.TopicProject)
	return api.CreateCompany201JSONResponse(created), err
}

func (s *server) UpdateCompany(ctx context.Context, request api.UpdateCompanyRequestObject) (api.UpdateCompanyResponseObject, error) {
	scope := getScope(ctx)
	updated, err := project.UpdateCompany(scope.tx, request.ID, *request.Body)
	scope.notifyChange(updated.ProjectID, realtime.TopicProject)
	return api.UpdateCompany200JSONResponse(updated), err
}

func (s *server) RemoveCompany(ctx context.Context, request api.RemoveCompanyRequestObject) (api.RemoveCompanyResponseObject, error) {
	scope := getScope(ctx)
	removal, err := project.RemoveCompany(scope.tx, request.ID)
	scope.notifyChange(removal.ProjectID, realtime.TopicProject)
	return api.RemoveCompany200JSONResponse(removal), err
}
