package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/autostaff"
	"tentpole/internal/database"
)

func (s *server) CreateStaffingProposal(ctx context.Context, request api.CreateStaffingProposalRequestObject) (api.CreateStaffingProposalResponseObject, error) {
	scope := getScope(ctx)
	proposal, err := autostaff.CreateProposal(scope.tx, scope.viewer, *request.Body, scope.now)
	return api.CreateStaffingProposal201JSONResponse(proposal), err
}

func (s *server) GetStaffingProposal(ctx context.Context, request api.GetStaffingProposalRequestObject) (api.GetStaffingProposalResponseObject, error) {
	proposal, err := autostaff.GetProposal(getScope(ctx).tx, request.ID)
	return api.GetStaffingProposal200JSONResponse(proposal), err
}

func (s *server) ListProposedAssignments(ctx context.Context, request api.ListProposedAssignmentsRequestObject) (api.ListProposedAssignmentsResponseObject, error) {
	page, err := autostaff.ListAssignments(getScope(ctx).tx, request.ID, database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListProposedAssignments200JSONResponse(page), err
}

func (s *server) ListProposalVacancies(ctx context.Context, request api.ListProposalVacanciesRequestObject) (api.ListProposalVacanciesResponseObject, error) {
	page, err := autostaff.ListVacancies(getScope(ctx).tx, request.ID, database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListProposalVacancies200JSONResponse(page), err
}

func (s *server) UpdateProposedAssignment(ctx context.Context, request api.UpdateProposedAssignmentRequestObject) (api.UpdateProposedAssignmentResponseObject, error) {
	return api.UpdateProposedAssignment204Response{}, autostaff.SetAssignmentRemoved(getScope(ctx).tx, request.ID, request.Body.IsRemoved)
}

func (s *server) ApplyStaffingProposal(ctx context.Context, request api.ApplyStaffingProposalRequestObject) (api.ApplyStaffingProposalResponseObject, error) {
	scope := getScope(ctx)
	proposal, err := autostaff.ApplyProposal(scope.tx, scope.viewer, request.ID, scope.now)
	scope.notifyScheduleChange(proposal.ProjectID)
	return api.ApplyStaffingProposal200JSONResponse(proposal), err
}
