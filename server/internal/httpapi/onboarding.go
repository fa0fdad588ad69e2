package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/realtime"
)

func (s *server) GetOnboarding(ctx context.Context, request api.GetOnboardingRequestObject) (api.GetOnboardingResponseObject, error) {
	scope := getScope(ctx)
	onboarding, err := newAccountEditor(scope, scope.tx).GetOnboarding(request.Params.ProjectID, request.Params.Company)
	return api.GetOnboarding200JSONResponse(onboarding), err
}

func (s *server) CreateInvitations(ctx context.Context, request api.CreateInvitationsRequestObject) (api.CreateInvitationsResponseObject, error) {
	scope := getScope(ctx)
	count, err := newAccountEditor(scope, scope.tx).InviteMembers(*request.Body)
	return api.CreateInvitations200JSONResponse{Count: count}, err
}

func (s *server) CreateBadgeCodes(ctx context.Context, request api.CreateBadgeCodesRequestObject) (api.CreateBadgeCodesResponseObject, error) {
	scope := getScope(ctx)
	count, err := newAccountEditor(scope, scope.tx).GenerateMissingBadgeCodes(request.Body.ProjectID, request.Body.CompanyID)
	scope.notifyChange(request.Body.ProjectID, realtime.TopicProject)
	return api.CreateBadgeCodes200JSONResponse{Count: count}, err
}

func (s *server) SendPasswordLink(ctx context.Context, request api.SendPasswordLinkRequestObject) (api.SendPasswordLinkResponseObject, error) {
	scope := getScope(ctx)
	return api.SendPasswordLink204Response{}, newAccountEditor(scope, scope.tx).SendPasswordLink(request.ID)
}
