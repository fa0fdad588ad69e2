package httpapi

import (
	"context"

	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/realtime"
	"tentpole/internal/timeclock"
)

func (s *server) SyncTimeEntries(ctx context.Context, request api.SyncTimeEntriesRequestObject) (api.SyncTimeEntriesResponseObject, error) {
	scope := getScope(ctx)
	batch := timeclock.NewBatch(*request.Body, scope.now)
	for _, indexes := range batch.ListChunks() {
		if err := s.runTransaction(ctx, func(tx *gorm.DB) error { return batch.ApplyChunk(tx, scope.viewer, indexes) }); err != nil {
			return nil, err
		}
	}
	if projectID := batch.FindDeviceProject(scope.viewer); projectID != nil {
		if err := s.runTransaction(ctx, func(tx *gorm.DB) error { return batch.SaveDevice(tx, scope.viewer, *projectID) }); err != nil {
			return nil, err
		}
	}

	for projectID := range batch.ProjectIDs {
		scope.notifyChange(projectID, realtime.TopicPresence, realtime.TopicHours)
	}
	if batch.HasOnlyConflicts() {
		return api.SyncTimeEntries409JSONResponse{Results: batch.Results}, nil
	}
	return api.SyncTimeEntries200JSONResponse{Results: batch.Results}, nil
}
