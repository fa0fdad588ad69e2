package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/audit"
)

func (s *server) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	scope := getScope(ctx)
	page, err := audit.List(scope.tx, scope.viewer, request.Params)
	return api.ListAuditEntries200JSONResponse(page), err
}

func (s *server) ListAuditPeople(ctx context.Context, request api.ListAuditPeopleRequestObject) (api.ListAuditPeopleResponseObject, error) {
	scope := getScope(ctx)
	people, err := audit.ListPeople(scope.tx, scope.viewer, request.Params)
	return api.ListAuditPeople200JSONResponse(people), err
}
