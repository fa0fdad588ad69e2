package httpapi

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/realtime"
	"tentpole/internal/timesheet"
)

func createTimesheetRequest(ctx context.Context) timesheet.Request {
	scope := getScope(ctx)
	return timesheet.Request{Tx: scope.tx, Viewer: scope.viewer, Now: scope.now}
}

// runTimesheetTransaction is for routes that commit in batches of timesheet.ReviewBatchSize.
func (s *server) runTimesheetTransaction(ctx context.Context, work func(timesheet.Request) error) error {
	return s.runTransaction(ctx, func(tx *gorm.DB) error {
		request := createTimesheetRequest(ctx)
		request.Tx = tx
		return work(request)
	})
}

func (s *server) ListTimeEntries(ctx context.Context, request api.ListTimeEntriesRequestObject) (api.ListTimeEntriesResponseObject, error) {
	params := request.Params
	filter := timesheet.Filter{ProjectID: params.ProjectID, Day: params.Day, CompanyID: params.Company, Status: params.Status, Search: params.Search}
	page, err := timesheet.ListEntries(createTimesheetRequest(ctx), filter, params.Section, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return api.ListTimeEntries200JSONResponse(page), err
}

func (s *server) SummarizeTimeEntries(ctx context.Context, request api.SummarizeTimeEntriesRequestObject) (api.SummarizeTimeEntriesResponseObject, error) {
	params := request.Params
	filter := timesheet.Filter{ProjectID: params.ProjectID, Day: params.Day, CompanyID: params.Company, Status: params.Status, Search: params.Search}
	summary, err := timesheet.GetSummary(createTimesheetRequest(ctx), filter)
	return api.SummarizeTimeEntries200JSONResponse(summary), err
}

func (s *server) ListPendingDays(ctx context.Context, request api.ListPendingDaysRequestObject) (api.ListPendingDaysResponseObject, error) {
	days, err := timesheet.ListPendingDays(createTimesheetRequest(ctx), request.Params.ProjectID)
	return api.ListPendingDays200JSONResponse(days), err
}

func (s *server) GetTimeEntry(ctx context.Context, request api.GetTimeEntryRequestObject) (api.GetTimeEntryResponseObject, error) {
	detail, err := timesheet.GetDetail(createTimesheetRequest(ctx), request.ID)
	return api.GetTimeEntry200JSONResponse(detail), err
}

func (s *server) AddTimeEntry(ctx context.Context, request api.AddTimeEntryRequestObject) (api.AddTimeEntryResponseObject, error) {
	entry, err := timesheet.AddEntry(createTimesheetRequest(ctx), *request.Body)
	getScope(ctx).notifyChange(entry.ProjectID, realtime.TopicHours, realtime.TopicPresence)
	return api.AddTimeEntry201JSONResponse(entry), err
}

func (s *server) CorrectTimeEntry(ctx context.Context, request api.CorrectTimeEntryRequestObject) (api.CorrectTimeEntryResponseObject, error) {
	entry, err := timesheet.Correct(createTimesheetRequest(ctx), request.ID, *request.Body)
	getScope(ctx).notifyChange(entry.ProjectID, realtime.TopicHours, realtime.TopicPresence)
	return api.CorrectTimeEntry200JSONResponse(entry), err
}

func (s *server) ReviewTimeEntries(ctx context.Context, request api.ReviewTimeEntriesRequestObject) (api.ReviewTimeEntriesResponseObject, error) {
	var response api.ReviewTimeEntries200JSONResponse
	changedProjectIDs := map[uuid.UUID]bool{}
	batch := *request.Body
	for batch.Entries = range slices.Chunk(request.Body.Entries, timesheet.ReviewBatchSize) {
		err := s.runTimesheetTransaction(ctx, func(batchRequest timesheet.Request) error {
			results, projectIDs, err := timesheet.Review(batchRequest, batch)
			response.Results = append(response.Results, results...)
			for _, projectID := range projectIDs {
				changedProjectIDs[projectID] = true
			}
			return err
		})
		if err != nil {
			return nil, err
		}
	}
	for projectID := range changedProjectIDs {
		getScope(ctx).notifyChange(projectID, realtime.TopicHours, realtime.TopicPresence)
	}
	return response, nil
}

func (s *server) ApproveReadyTimeEntries(ctx context.Context, request api.ApproveReadyTimeEntriesRequestObject) (api.ApproveReadyTimeEntriesResponseObject, error) {
	var entryIDs []uuid.UUID
	err := s.runTimesheetTransaction(ctx, func(findRequest timesheet.Request) (err error) {
		entryIDs, err = timesheet.FindReadyEntries(findRequest, *request.Body)
		return err
	})
	if err != nil {
		return nil, err
	}

	var response api.ApproveReadyTimeEntries200JSONResponse
	for batchIDs := range slices.Chunk(entryIDs, timesheet.ReviewBatchSize) {
		err := s.runTimesheetTransaction(ctx, func(batchRequest timesheet.Request) error {
			approvedCount, err := timesheet.ApproveReadyEntries(batchRequest, batchIDs, request.Body.Snapshot)
			response.ApprovedCount += approvedCount
			return err
		})
		if err != nil {
			return nil, err
		}
	}
	getScope(ctx).notifyChange(request.Body.ProjectID, realtime.TopicHours)
	return response, nil
}
