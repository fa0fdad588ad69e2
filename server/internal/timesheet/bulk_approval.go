package timesheet

import (
	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/database"
)

// FindReadyEntries returns the ids of the entries that input selects. ApproveReadyEntries decides
// for each whether it is still as the checker saw it.
func FindReadyEntries(request Request, input api.BulkApprovalInput) ([]uuid.UUID, error) {
	if err := requireProject(request, input.ProjectID); err != nil {
		return nil, err
	}
	filter := Filter{ProjectID: input.ProjectID, Day: input.Day, CompanyID: input.Company, Status: input.Status, Search: input.Search}
	query := filterSection(request, filter, api.HoursSectionReady)
	if input.ExcludedIds != nil {
		query = query.Where("entry.id <> ALL(?)", database.UUIDArray(*input.ExcludedIds))
	}
	var entryIDs []uuid.UUID
	err := query.Order("entry.user_id").Pluck("entry.id", &entryIDs).Error
	return entryIDs, err
}

// ApproveReadyEntries approves those of at most ReviewBatchSize entryIDs that have no flag and have
// not changed since snapshot, and returns their count.
func ApproveReadyEntries(request Request, entryIDs database.UUIDArray, snapshot string) (int, error) {
	if err := lockPeopleOfEntries(request.Tx, entryIDs); err != nil {
		return 0, err
	}
	// A transaction id that is not visible now either comes from a dump of another cluster.
	result := request.Tx.Exec(`
		UPDATE time_entries entry SET status = 'approved'
		WHERE entry.id = ANY(?) AND entry.status IN ('closed', 'corrected')
			AND NOT EXISTS (SELECT FROM time_entry_flags WHERE entry_id = entry.id)
			AND NOT EXISTS (
				SELECT FROM time_entry_changes WHERE entry_id = entry.id
					AND NOT pg_visible_in_snapshot(transaction_id, ?::text::pg_snapshot)
					AND pg_visible_in_snapshot(transaction_id, pg_current_snapshot()))`, entryIDs, snapshot)
	return int(result.RowsAffected), result.Error
}
