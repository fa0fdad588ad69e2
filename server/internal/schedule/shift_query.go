package schedule

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
)

// shiftColumns matches listShiftFields.
const shiftColumns = `id, project_id, job_role_id, post_id, show_id, day, starts_at, ends_at, required, note,
	assigned_count, finalized_by, status, version, (
	SELECT coalesce(json_agg(json_build_object(
		'company_id', company_id, 'quota', quota, 'assigned_count', (
			SELECT count(*) FROM assignments
			WHERE shift_id = shifts.id AND company_id = shift_quotas.company_id
		)
	) ORDER BY quota DESC, company_id), '[]')
	FROM shift_quotas WHERE shift_id = shifts.id
) AS quotas`

func listShiftFields(shift *api.Shift) []any {
	return []any{
		&shift.ID, &shift.ProjectID, &shift.JobRoleID, &shift.PostID, &shift.ShowID, &shift.Day, &shift.StartsAt, &shift.EndsAt,
		&shift.Required, &shift.Note, &shift.AssignedCount, &shift.FinalizedBy, &shift.Status, &shift.Version,
		database.DecodeJSON(&shift.Quotas),
	}
}

// GetShift returns an unarchived shift with the quotas in the viewer's scope.
func GetShift(tx *gorm.DB, shiftID uuid.UUID) (api.Shift, error) {
	return database.TakeOne[api.Shift](selectShifts(tx).Where("id = ?", shiftID), "shift")
}

func selectShifts(tx *gorm.DB) *gorm.DB {
	return tx.Table("shifts").Select(shiftColumns).Where("NOT is_archived")
}

// LockShift returns the shift as it is once the lock is held.
func LockShift(tx *gorm.DB, shiftID uuid.UUID) (api.Shift, error) {
	if err := tx.Exec("SELECT lock_shifts(?)", database.UUIDArray{shiftID}).Error; err != nil {
		return api.Shift{}, err
	}
	return GetShift(tx, shiftID)
}

// loadBulkShifts returns the shifts that meet condition, in order of time, and locks them unless
// the change is a dry run. The rest of tx uses custom plans, because it passes thousands of ids.
func loadBulkShifts(tx *gorm.DB, isDryRun *bool, condition string, values ...any) ([]api.Shift, error) {
	if err := database.UseCustomPlans(tx); err != nil {
		return nil, err
	}
	query := selectShifts(tx).Where(condition, values...).Order("starts_at, id")
	if !getOrDefault(isDryRun, false) {
		var lockedIDs []uuid.UUID
		matchingIDs := tx.Table("shifts").Select("id").Where(condition, values...)
		if err := tx.Raw("SELECT lock_shifts(ARRAY(?))", matchingIDs).Scan(&lockedIDs).Error; err != nil {
			return nil, err
		}
		// query keeps condition, because a shift may have stopped matching while its lock was awaited.
		query = query.Where("id = ANY(?)", database.UUIDArray(lockedIDs))
	}
	return database.ScanRows(query, listShiftFields)
}
