package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/realtime"
	"tentpole/internal/schedule"
)

func (s *server) CopyDay(ctx context.Context, request api.CopyDayRequestObject) (api.CopyDayResponseObject, error) {
	scope := getScope(ctx)
	result, err := schedule.CopyDay(scope.tx, scope.viewer, request.ID, *request.Body)
	scope.notifyBulkChange(request.ID, request.Body.DryRun)
	return api.CopyDay200JSONResponse(result), err
}

func (s *server) FinalizeDay(ctx context.Context, request api.FinalizeDayRequestObject) (api.FinalizeDayResponseObject, error) {
	scope := getScope(ctx)
	result, err := schedule.FinalizeDay(scope.tx, scope.viewer, request.ID, *request.Body)
	scope.notifyBulkChange(request.ID, request.Body.DryRun)
	return api.FinalizeDay200JSONResponse(result), err
}

func (s *server) MoveShow(ctx context.Context, request api.MoveShowRequestObject) (api.MoveShowResponseObject, error) {
	scope := getScope(ctx)
	result, projectID, err := schedule.MoveShow(scope.tx, request.ID, *request.Body)
	scope.notifyBulkChange(projectID, request.Body.DryRun, realtime.TopicProject)
	return api.MoveShow200JSONResponse(result), err
}

func (scope *requestScope) notifyBulkChange(projectID uuid.UUID, isDryRun *bool, extraTopics ...realtime.Topic) {
	if isDryRun == nil || !*isDryRun {
		scope.notifyScheduleChange(projectID)
		scope.notifyChange(projectID, extraTopics...)
	}
}
