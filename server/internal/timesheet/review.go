package timesheet

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

// ReviewBatchSize is the number of entries that one transaction reviews. Each person takes a slot
// of PostgreSQL's shared lock table, and their clock events wait until the transaction ends.
const ReviewBatchSize = 250

// reopenedStatus restores "corrected" so that a device still cannot replace a checker's times.
const reopenedStatus = `CASE
	WHEN EXISTS (SELECT FROM list_entry_changes(id) WHERE diff -> 'status' ->> 'to' = 'corrected') THEN 'corrected'
	WHEN clock_out IS NULL THEN 'open'
	ELSE 'closed' END`

var successByAction = map[api.ReviewAction]api.ReviewOutcome{
	api.ReviewActionApprove: api.ReviewOutcomeApproved,
	api.ReviewActionReject:  api.ReviewOutcomeRejected,
	api.ReviewActionReopen:  api.ReviewOutcomeReopened,
}

type reviewedEntry struct {
	ID, ProjectID, UserID uuid.UUID
	Version               int
	Status                string
	IsOpen                bool
	HasOtherOpenEntry     bool
	Flags                 []api.HoursFlag `gorm:"serializer:json"`
}

// Review applies input.Action to at most ReviewBatchSize entries. It returns a result for each,
// and the projects whose entries changed.
func Review(request Request, input api.ReviewInput) (results []api.ReviewResult, projectIDs []uuid.UUID, err error) {
	changes, err := createReviewChanges(input)
	if err != nil {
		return nil, nil, err
	}
	entryByID, err := lockReviewedEntries(request, input.Entries)
	if err != nil {
		return nil, nil, err
	}

	var changedIDs database.UUIDArray
	hasReopenedOpenEntry := map[uuid.UUID]bool{}
	for _, requested := range input.Entries {
		entry := entryByID[requested.ID]
		entry.HasOtherOpenEntry = entry.HasOtherOpenEntry || hasReopenedOpenEntry[entry.UserID]
		result := api.ReviewResult{ID: requested.ID, Outcome: decideOutcome(input.Action, entry, requested.Version)}
		if result.Outcome == successByAction[input.Action] {
			result.Version = new(entry.Version + 1)
			changedIDs = append(changedIDs, entry.ID)
			projectIDs = append(projectIDs, entry.ProjectID)
		}
		if result.Outcome == api.ReviewOutcomeReopened && entry.IsOpen {
			hasReopenedOpenEntry[entry.UserID] = true
		}
		results = append(results, result)
	}
	return results, projectIDs, request.Tx.Table("time_entries").Where("id = ANY(?)", changedIDs).Updates(changes).Error
}

func createReviewChanges(input api.ReviewInput) (map[string]any, error) {
	if input.Action == api.ReviewActionApprove {
		return map[string]any{"status": model.EntryApproved}, nil
	}
	if input.Reason == nil || strings.TrimSpace(*input.Reason) == "" {
		return nil, apperror.InvalidField("reason", "Enter a reason.")
	}
	changes := map[string]any{"status": model.EntryRejected, "corrected_reason": strings.TrimSpace(*input.Reason)}
	if input.Action == api.ReviewActionReopen {
		changes["status"] = gorm.Expr(reopenedStatus)
	}
	return changes, nil
}

// lockReviewedEntries reads the entries after locking their people, so versions and flags are final.
func lockReviewedEntries(request Request, requested []api.EntryVersion) (map[uuid.UUID]reviewedEntry, error) {
	entryIDs := make(database.UUIDArray, len(requested))
	for index, entry := range requested {
		entryIDs[index] = entry.ID
	}
	if err := lockPeopleOfEntries(request.Tx, entryIDs); err != nil {
		return nil, err
	}

	var entries []reviewedEntry
	err := request.Tx.Raw(`
		SELECT id, project_id, user_id, version, status, clock_out IS NULL AS is_open,
			clock_out IS NULL AND has_other_open_entry(id) AS has_other_open_entry,
			to_json(ARRAY(SELECT flag FROM time_entry_flags WHERE entry_id = entry.id)) AS flags
		FROM time_entries entry WHERE id = ANY(?) AND viewer_can_view_hours(entry)`, entryIDs).Scan(&entries).Error
	entryByID := make(map[uuid.UUID]reviewedEntry, len(entries))
	for _, entry := range entries {
		entryByID[entry.ID] = entry
	}
	return entryByID, err
}

func isLocked(status string) bool {
	return status == model.EntryApproved || status == model.EntryRejected
}

// decideOutcome takes the zero entry for an id that the viewer cannot see.
func decideOutcome(action api.ReviewAction, entry reviewedEntry, expectedVersion int) api.ReviewOutcome {
	switch {
	case entry.ID == uuid.Nil:
		return api.ReviewOutcomeNotFound
	case entry.Version != expectedVersion:
		return api.ReviewOutcomeChanged
	case action == api.ReviewActionReopen:
		return decideReopening(entry)
	case isLocked(entry.Status):
		return api.ReviewOutcomeLocked
	case action == api.ReviewActionReject:
		return api.ReviewOutcomeRejected
	default:
		return decideApproval(entry)
	}
}

func decideReopening(entry reviewedEntry) api.ReviewOutcome {
	switch {
	case !isLocked(entry.Status):
		return api.ReviewOutcomeNotLocked
	case entry.IsOpen && entry.HasOtherOpenEntry:
		return api.ReviewOutcomeAlreadyClockedIn
	default:
		return api.ReviewOutcomeReopened
	}
}

func decideApproval(entry reviewedEntry) api.ReviewOutcome {
	switch {
	case entry.IsOpen:
		return api.ReviewOutcomeOpen
	case slices.Contains(entry.Flags, api.HoursFlagOverlap):
		return api.ReviewOutcomeOverlap
	case slices.Contains(entry.Flags, api.HoursFlagClockEventInside):
		return api.ReviewOutcomeClockEventInside
	default:
		return api.ReviewOutcomeApproved
	}
}
