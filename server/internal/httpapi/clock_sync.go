package httpapi

import (
	"context"

	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/realtime"
	"tentpole/internal/timeclock"
)

// minBacklogLength separates an offline queue from the taps of people who are waiting at a gate.
const minBacklogLength = 5

func (s *server) SyncTimeEntries(ctx context.Context, request api.SyncTimeEntriesRequestObject) (api.SyncTimeEntriesResponseObject, error) {
	scope := getScope(ctx)
	batch := timeclock.NewBatch(*request.Body, scope.now)
	err := batch.Apply(func(work func(*gorm.DB, *model.Viewer) error) error {
		commitWork := func() error {
			return s.runTransaction(ctx, func(tx *gorm.DB) error { return work(tx, scope.viewer) })
		}
		if len(batch.Results) >= minBacklogLength {
			return runInSlot(ctx, s.slots.backlogs, commitWork)
		}
		return commitWork()
	})
	if err != nil {
		return nil, err
	}

	for projectID := range batch.ProjectIDs {
		scope.notifyChange(projectID, realtime.TopicPresence, realtime.TopicHours)
	}
	if batch.HasOnlyConflicts() {
		return api.SyncTimeEntries409JSONResponse{Results: batch.Results}, nil
	}
	return api.SyncTimeEntries200JSONResponse{Results: batch.Results}, nil
}
