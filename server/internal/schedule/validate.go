package schedule

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

// validateShift checks a new or edited shift. stored is the shift before the edit, or the zero
// value: a shift may keep a role, post or company that was archived later.
func validateShift(tx *gorm.DB, shiftProject model.Project, shift model.Shift, quotas []api.ShiftQuotaInput, stored api.Shift) error {
	if err := validateTimes(shift, shiftProject.Zone); err != nil {
		return err
	}
	if err := validateQuotaTotal(quotas, shift.Required); err != nil {
		return err
	}
	references := []struct {
		table, recordName string
		ids, storedIDs    []uuid.UUID
	}{
		{"job_roles", "role", []uuid.UUID{shift.JobRoleID}, []uuid.UUID{stored.JobRoleID}},
		{"posts", "post", listPresentID(shift.PostID), listPresentID(stored.PostID)},
		{"crew_companies", "company", listCompanyIDs(quotas), listCompanyIDs(listQuotaInputs(stored))},
	}
	for _, reference := range references {
		addedIDs := slices.DeleteFunc(reference.ids, func(id uuid.UUID) bool { return slices.Contains(reference.storedIDs, id) })
		if err := requireUnarchived(tx.Table(reference.table), shift.ProjectID, addedIDs, reference.recordName); err != nil {
			return err
		}
	}
	return nil
}

func validateTimes(shift model.Shift, zone *time.Location) error {
	length := shift.EndsAt.Sub(shift.StartsAt)
	switch {
	case length <= 0:
		return apperror.InvalidField("ends_at", "The end must be after the start.")
	case length > model.MaxShiftLength:
		return apperror.InvalidField("ends_at", fmt.Sprintf("A shift lasts at most 24 hours. This one would last %s.", formatLength(length)))
	case shift.Day != localtime.GetDate(shift.StartsAt, zone):
		return apperror.InvalidField("day", "The day must be the date on which the shift starts.")
	default:
		return nil
	}
}

func requireUnarchived(table *gorm.DB, projectID uuid.UUID, ids []uuid.UUID, recordName string) error {
	if len(ids) == 0 {
		return nil
	}
	var rowCount int64
	err := table.Where("project_id = ? AND id = ANY(?) AND NOT is_archived", projectID, database.UUIDArray(ids)).Count(&rowCount).Error
	if err == nil && int(rowCount) < len(ids) {
		return apperror.NotFound(recordName)
	}
	return err
}

func listPresentID(id *uuid.UUID) []uuid.UUID {
	if id == nil {
		return nil
	}
	return []uuid.UUID{*id}
}

func formatLength(length time.Duration) string {
	return fmt.Sprintf("%dh %02dm", int(length.Hours()), int(length.Minutes())%60)
}
