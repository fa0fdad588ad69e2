package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/myshifts"
	"tentpole/internal/realtime"
)

func (s *server) GetMyShifts(ctx context.Context, request api.GetMyShiftsRequestObject) (api.GetMyShiftsResponseObject, error) {
	scope := getScope(ctx)
	result, err := myshifts.Get(scope.tx, scope.viewer, request.Params.ProjectID)
	return api.GetMyShifts200JSONResponse(result), err
}

func (s *server) SetMyShiftConfirmation(ctx context.Context, request api.SetMyShiftConfirmationRequestObject) (api.SetMyShiftConfirmationResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := myshifts.SetConfirmation(scope.tx, scope.viewer, request.ID, request.Body.IsComing, scope.now)
	// The schedule topic would make every crew phone refetch for each confirmation.
	scope.notifyChange(projectID, realtime.TopicPresence)
	return api.SetMyShiftConfirmation204Response{}, err
}
