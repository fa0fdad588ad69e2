package httpapi

import (
	"context"

	"tentpole/internal/account"
	"tentpole/internal/api"
)

func (s *server) GetOrganization(ctx context.Context, _ api.GetOrganizationRequestObject) (api.GetOrganizationResponseObject, error) {
	scope := getScope(ctx)
	organization, err := account.GetOrganization(scope.tx, scope.viewer)
	return api.GetOrganization200JSONResponse(organization), err
}

func (s *server) UpdateOrganization(ctx context.Context, request api.UpdateOrganizationRequestObject) (api.UpdateOrganizationResponseObject, error) {
	scope := getScope(ctx)
	organization, err := account.UpdateOrganization(scope.tx, scope.viewer, *request.Body)
	return api.UpdateOrganization200JSONResponse(organization), err
}
