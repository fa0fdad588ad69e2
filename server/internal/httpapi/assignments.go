package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/schedule"
)

func (s *server) CreateAssignments(ctx context.Context, request api.CreateAssignmentsRequestObject) (api.CreateAssignmentsResponseObject, error) {
	scope := getScope(ctx)
	assignments, projectID, err := schedule.Assign(scope.tx, scope.viewer, *request.Body)
	scope.notifyScheduleChange(projectID)
	return api.CreateAssignments201JSONResponse{Items: assignments}, err
}

func (s *server) DeleteAssignment(ctx context.Context, request api.DeleteAssignmentRequestObject) (api.DeleteAssignmentResponseObject, error) {
	scope := getScope(ctx)
	removed, err := schedule.RemoveAssignment(scope.tx, request.ID)
	scope.notifyScheduleChange(removed.ProjectID)
	return api.DeleteAssignment204Response{}, err
}

func (s *server) ReplaceAssignment(ctx context.Context, request api.ReplaceAssignmentRequestObject) (api.ReplaceAssignmentResponseObject, error) {
	scope := getScope(ctx)
	assignment, projectID, err := schedule.ReplaceAssignment(scope.tx, request.ID, request.Body.UserID)
	scope.notifyScheduleChange(projectID)
	return api.ReplaceAssignment201JSONResponse(assignment), err
}

func (s *server) GetStaffing(ctx context.Context, request api.GetStaffingRequestObject) (api.GetStaffingResponseObject, error) {
	staffing, err := schedule.GetStaffing(getScope(ctx).tx, request.ID)
	return api.GetStaffing200JSONResponse(staffing), err
}

func (s *server) ListCandidates(ctx context.Context, request api.ListCandidatesRequestObject) (api.ListCandidatesResponseObject, error) {
	scope := getScope(ctx)
	page, err := schedule.ListCandidates(scope.tx, scope.viewer, request.ID, request.Params)
	return api.ListCandidates200JSONResponse(page), err
}
