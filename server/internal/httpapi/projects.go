package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/project"
	"tentpole/internal/realtime"
)

func (s *server) ListProjects(ctx context.Context, request api.ListProjectsRequestObject) (api.ListProjectsResponseObject, error) {
	scope := getScope(ctx)
	page, err := project.List(scope.tx, scope.viewer, database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListProjects200JSONResponse(page), err
}

func (s *server) GetProject(ctx context.Context, request api.GetProjectRequestObject) (api.GetProjectResponseObject, error) {
	scope := getScope(ctx)
	detail, err := project.GetDetail(scope.tx, scope.viewer, request.ID)
	return api.GetProject200JSONResponse(detail), err
}

func (s *server) CreateProject(ctx context.Context, request api.CreateProjectRequestObject) (api.CreateProjectResponseObject, error) {
	scope := getScope(ctx)
	created, err := project.Create(scope.tx, scope.viewer, *request.Body)
	return api.CreateProject201JSONResponse(created), err
}

func (s *server) UpdateProject(ctx context.Context, request api.UpdateProjectRequestObject) (api.UpdateProjectResponseObject, error) {
	scope := getScope(ctx)
	updated, err := project.Update(scope.tx, scope.viewer, request.ID, *request.Body)
	scope.notifyChange(request.ID, realtime.TopicProject, realtime.TopicSchedule, realtime.TopicPresence, realtime.TopicHours)
	return api.UpdateProject200JSONResponse(updated), err
}

func (s *server) ReplaceProjectDays(ctx context.Context, request api.ReplaceProjectDaysRequestObject) (api.ReplaceProjectDaysResponseObject, error) {
	scope := getScope(ctx)
	scope.notifyChange(request.ID, realtime.TopicProject)
	return api.ReplaceProjectDays204Response{}, project.ReplaceDays(scope.tx, request.ID, request.Body.Days)
}
