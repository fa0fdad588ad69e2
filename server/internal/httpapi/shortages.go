package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/openshifts"
)

func (s *server) GetShortage(ctx context.Context, request api.GetShortageRequestObject) (api.GetShortageResponseObject, error) {
	scope := getScope(ctx)
	shortage, err := openshifts.GetShortage(scope.tx, scope.viewer, request.ID, request.Params.ShiftID, scope.now)
	return api.GetShortage200JSONResponse(shortage), err
}

func (s *server) FixShortage(ctx context.Context, request api.FixShortageRequestObject) (api.FixShortageResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := openshifts.FixShortage(scope.tx, scope.viewer, request.ID, *request.Body, scope.now)
	scope.notifyScheduleChange(projectID)
	return api.FixShortage204Response{}, err
}
