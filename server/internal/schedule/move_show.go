package schedule

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

// MoveShow moves a show to input.StartsAt, and its shifts by the same elapsed time. It also
// returns the show's project id.
func MoveShow(tx *gorm.DB, showID uuid.UUID, input api.MoveShowInput) (api.BulkResult, uuid.UUID, error) {
	show, err := database.TakeOne[model.Show](tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", showID), "show")
	if err != nil {
		return api.BulkResult{}, uuid.Nil, err
	}
	showProject, err := project.Get(tx, show.ProjectID)
	if err != nil {
		return api.BulkResult{}, uuid.Nil, err
	}
	shifts, err := loadBulkShifts(tx, input.DryRun, "show_id = ?", showID)
	if err != nil {
		return api.BulkResult{}, uuid.Nil, err
	}
	delay := input.StartsAt.Sub(show.StartsAt)
	result, err := previewMove(tx, showProject, shifts, delay)
	if err != nil || delay == 0 || getOrDefault(input.DryRun, false) {
		return result, show.ProjectID, err
	}
	return result, show.ProjectID, applyMove(tx, showProject, show, shifts, delay)
}

func previewMove(tx *gorm.DB, showProject model.Project, shifts []api.Shift, delay time.Duration) (api.BulkResult, error) {
	assigneesByShift, err := loadAssignees(tx, shifts)
	if err != nil {
		return api.BulkResult{}, err
	}
	items := make([]api.BulkItem, len(shifts))
	placements := make([]placement, len(shifts))
	for index, shift := range shifts {
		shift.StartsAt, shift.EndsAt = shift.StartsAt.Add(delay), shift.EndsAt.Add(delay)
		items[index] = createBulkItem(shift, api.BulkOutcomeApplied)
		placements[index] = placement{itemIndex: index, shiftID: shift.ID, assignees: assigneesByShift[shift.ID]}
	}
	return api.BulkResult{Items: items}, markConflicts(tx, showProject, placements, items)
}

func applyMove(tx *gorm.DB, showProject model.Project, show model.Show, shifts []api.Shift, delay time.Duration) error {
	startsAt := show.StartsAt.Add(delay)
	err := tx.Model(&show).Updates(model.Show{StartsAt: startsAt, Day: localtime.GetDate(startsAt, showProject.Zone)}).Error
	if err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE shifts
		SET starts_at = starts_at + delay, ends_at = ends_at + delay,
			day = ((starts_at + delay) AT TIME ZONE ?)::date, version = version + 1
		FROM make_interval(secs => ?) AS delay
		WHERE id = ANY(?)`, showProject.TimeZone, delay.Seconds(), listShiftIDs(shifts)).Error
}
