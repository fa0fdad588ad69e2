package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/realtime"
	"tentpole/internal/timesheet"
)

func (s *server) ListUnresolvedClockEvents(ctx context.Context, request api.ListUnresolvedClockEventsRequestObject) (api.ListUnresolvedClockEventsResponseObject, error) {
	params := request.Params
	filter := timesheet.Filter{ProjectID: params.ProjectID, Day: params.Day, CompanyID: params.Company, Search: params.Search}
	page, err := timesheet.ListEvents(createTimesheetRequest(ctx), filter, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return api.ListUnresolvedClockEvents200JSONResponse(page), err
}

func (s *server) GetUnresolvedClockEvent(ctx context.Context, request api.GetUnresolvedClockEventRequestObject) (api.GetUnresolvedClockEventResponseObject, error) {
	detail, err := timesheet.GetEventDetail(createTimesheetRequest(ctx), request.ID)
	return api.GetUnresolvedClockEvent200JSONResponse(detail), err
}

func (s *server) DismissClockEvent(ctx context.Context, request api.DismissClockEventRequestObject) (api.DismissClockEventResponseObject, error) {
	projectID, err := timesheet.DismissEvent(createTimesheetRequest(ctx), request.ID, request.Body.Reason)
	getScope(ctx).notifyChange(projectID, realtime.TopicHours)
	return api.DismissClockEvent204Response{}, err
}

func (s *server) ListUnclockedAssignments(ctx context.Context, request api.ListUnclockedAssignmentsRequestObject) (api.ListUnclockedAssignmentsResponseObject, error) {
	params := request.Params
	filter := timesheet.Filter{ProjectID: params.ProjectID, Day: params.Day, CompanyID: params.Company, Search: params.Search}
	page, err := timesheet.ListUnclockedAssignments(createTimesheetRequest(ctx), filter, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return api.ListUnclockedAssignments200JSONResponse(page), err
}

func (s *server) GetUnclockedAssignment(ctx context.Context, request api.GetUnclockedAssignmentRequestObject) (api.GetUnclockedAssignmentResponseObject, error) {
	assignment, err := timesheet.GetUnclockedAssignment(createTimesheetRequest(ctx), request.ID)
	return api.GetUnclockedAssignment200JSONResponse(assignment), err
}
