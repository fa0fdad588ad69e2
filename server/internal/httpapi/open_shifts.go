package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/openshifts"
	"tentpole/internal/realtime"
)

func (s *server) GetShiftClaiming(ctx context.Context, request api.GetShiftClaimingRequestObject) (api.GetShiftClaimingResponseObject, error) {
	scope := getScope(ctx)
	claiming, err := openshifts.GetClaiming(scope.tx, request.ID)
	return api.GetShiftClaiming200JSONResponse(claiming), err
}

func (s *server) SetShiftClaiming(ctx context.Context, request api.SetShiftClaimingRequestObject) (api.SetShiftClaimingResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := openshifts.SetClaiming(scope.tx, request.ID, request.Body.IsOpen, scope.now)
	scope.notifyChange(projectID, realtime.TopicSchedule)
	return api.SetShiftClaiming204Response{}, err
}

func (s *server) ListOpenShifts(ctx context.Context, request api.ListOpenShiftsRequestObject) (api.ListOpenShiftsResponseObject, error) {
	scope := getScope(ctx)
	page, err := openshifts.List(scope.tx, scope.viewer, request.Params, scope.now)
	return api.ListOpenShifts200JSONResponse(page), err
}

func (s *server) ClaimOpenShift(ctx context.Context, request api.ClaimOpenShiftRequestObject) (api.ClaimOpenShiftResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := openshifts.Claim(scope.tx, scope.viewer, request.ID, scope.now)
	scope.notifyScheduleChange(projectID)
	return api.ClaimOpenShift204Response{}, err
}

func (s *server) ListOwnShiftOffers(ctx context.Context, request api.ListOwnShiftOffersRequestObject) (api.ListOwnShiftOffersResponseObject, error) {
	scope := getScope(ctx)
	offers, err := openshifts.ListOwnOffers(scope.tx, scope.viewer, request.Params.ProjectID)
	return api.ListOwnShiftOffers200JSONResponse(offers), err
}

func (s *server) OfferShift(ctx context.Context, request api.OfferShiftRequestObject) (api.OfferShiftResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := openshifts.Offer(scope.tx, scope.viewer, request.ID, scope.now)
	scope.notifyChange(projectID, realtime.TopicSchedule)
	return api.OfferShift204Response{}, err
}

func (s *server) WithdrawShiftOffer(ctx context.Context, request api.WithdrawShiftOfferRequestObject) (api.WithdrawShiftOfferResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := openshifts.WithdrawOffer(scope.tx, scope.viewer, request.ID)
	scope.notifyChange(projectID, realtime.TopicSchedule)
	return api.WithdrawShiftOffer204Response{}, err
}

func (s *server) TakeShiftOffer(ctx context.Context, request api.TakeShiftOfferRequestObject) (api.TakeShiftOfferResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := openshifts.TakeOffer(scope.tx, scope.viewer, request.ID, scope.now)
	scope.notifyChange(projectID, realtime.TopicSchedule)
	return api.TakeShiftOffer204Response{}, err
}

func (s *server) ListHandovers(ctx context.Context, request api.ListHandoversRequestObject) (api.ListHandoversResponseObject, error) {
	scope := getScope(ctx)
	page, err := openshifts.ListHandovers(scope.tx, scope.viewer, request.Params, scope.now)
	return api.ListHandovers200JSONResponse(page), err
}

func (s *server) WithdrawHandover(ctx context.Context, request api.WithdrawHandoverRequestObject) (api.WithdrawHandoverResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := openshifts.WithdrawHandover(scope.tx, scope.viewer, request.ID)
	scope.notifyChange(projectID, realtime.TopicSchedule)
	return api.WithdrawHandover204Response{}, err
}

func (s *server) ApproveHandover(ctx context.Context, request api.ApproveHandoverRequestObject) (api.ApproveHandoverResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := openshifts.ApproveHandover(scope.tx, scope.viewer, request.ID, scope.now)
	scope.notifyScheduleChange(projectID)
	return api.ApproveHandover204Response{}, err
}

func (s *server) DeclineHandover(ctx context.Context, request api.DeclineHandoverRequestObject) (api.DeclineHandoverResponseObject, error) {
	scope := getScope(ctx)
	projectID, err := openshifts.DeclineHandover(scope.tx, scope.viewer, request.ID)
	scope.notifyChange(projectID, realtime.TopicSchedule)
	return api.DeclineHandover204Response{}, err
}
