package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/realtime"
	"tentpole/internal/schedule"
)

func (s *server) ListShifts(ctx context.Context, request api.ListShiftsRequestObject) (api.ListShiftsResponseObject, error) {
	scope := getScope(ctx)
	page, err := schedule.ListShifts(scope.tx, scope.viewer, request.ID, request.Params)
	return api.ListShifts200JSONResponse(page), err
}

func (s *server) GetBoard(ctx context.Context, request api.GetBoardRequestObject) (api.GetBoardResponseObject, error) {
	scope := getScope(ctx)
	board, err := schedule.GetBoard(scope.tx, scope.viewer, request.ID, request.Params)
	return api.GetBoard200JSONResponse(board), err
}

func (s *server) GetShift(ctx context.Context, request api.GetShiftRequestObject) (api.GetShiftResponseObject, error) {
	shift, err := schedule.GetShift(getScope(ctx).tx, request.ID)
	return api.GetShift200JSONResponse(shift), err
}

func (s *server) CreateShift(ctx context.Context, request api.CreateShiftRequestObject) (api.CreateShiftResponseObject, error) {
	scope := getScope(ctx)
	shift, err := schedule.CreateShift(scope.tx, *request.Body)
	scope.notifyScheduleChange(shift.ProjectID)
	return api.CreateShift201JSONResponse(shift), err
}

func (s *server) UpdateShift(ctx context.Context, request api.UpdateShiftRequestObject) (api.UpdateShiftResponseObject, error) {
	scope := getScope(ctx)
	shift, err := schedule.UpdateShift(scope.tx, request.ID, *request.Body)
	scope.notifyScheduleChange(shift.ProjectID)
	return api.UpdateShift200JSONResponse(shift), err
}

func (s *server) DeleteShift(ctx context.Context, request api.DeleteShiftRequestObject) (api.DeleteShiftResponseObject, error) {
	scope := getScope(ctx)
	shift, isArchived, err := schedule.DeleteShift(scope.tx, request.ID)
	scope.notifyScheduleChange(shift.ProjectID)
	return api.DeleteShift200JSONResponse{IsArchived: isArchived}, err
}

func (s *server) FinalizeShift(ctx context.Context, request api.FinalizeShiftRequestObject) (api.FinalizeShiftResponseObject, error) {
	scope := getScope(ctx)
	shift, err := schedule.FinalizeShift(scope.tx, scope.viewer, request.ID)
	scope.notifyScheduleChange(shift.ProjectID)
	return api.FinalizeShift200JSONResponse(shift), err
}

func (s *server) UnfinalizeShift(ctx context.Context, request api.UnfinalizeShiftRequestObject) (api.UnfinalizeShiftResponseObject, error) {
	scope := getScope(ctx)
	shift, err := schedule.UnfinalizeShift(scope.tx, request.ID)
	scope.notifyScheduleChange(shift.ProjectID)
	return api.UnfinalizeShift200JSONResponse(shift), err
}

// notifyScheduleChange includes presence, whose required counts and expected crew come from shifts.
func (scope *requestScope) notifyScheduleChange(projectID uuid.UUID) {
	scope.notifyChange(projectID, realtime.TopicSchedule, realtime.TopicPresence)
}
