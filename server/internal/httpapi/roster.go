package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/roster"
)

func (s *server) ListRosterPeople(ctx context.Context, request api.ListRosterPeopleRequestObject) (api.ListRosterPeopleResponseObject, error) {
	scope := getScope(ctx)
	page, err := roster.ListPeople(scope.tx, newRosterRequest(scope, request.Params))
	return api.ListRosterPeople200JSONResponse(page), err
}

func (s *server) ListRosterShifts(ctx context.Context, request api.ListRosterShiftsRequestObject) (api.ListRosterShiftsResponseObject, error) {
	scope := getScope(ctx)
	page, err := roster.ListShifts(scope.tx, newRosterRequest(scope, api.ListRosterPeopleParams(request.Params)))
	return api.ListRosterShifts200JSONResponse(page), err
}

func (s *server) ListRosterOpenEntries(ctx context.Context, request api.ListRosterOpenEntriesRequestObject) (api.ListRosterOpenEntriesResponseObject, error) {
	scope := getScope(ctx)
	page, err := roster.ListOpenEntries(scope.tx, newRosterRequest(scope, api.ListRosterPeopleParams(request.Params)))
	return api.ListRosterOpenEntries200JSONResponse(page), err
}

func newRosterRequest(scope *requestScope, params api.ListRosterPeopleParams) roster.Request {
	return roster.Request{
		ProjectID: params.ProjectID,
		Page:      database.PageRequest{Cursor: params.Cursor, Limit: params.Limit},
		Now:       scope.now,
	}
}
