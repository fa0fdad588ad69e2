package schedule

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

// FinalizeShift finalizes a full shift in the viewer's name.
func FinalizeShift(tx *gorm.DB, viewer *model.Viewer, shiftID uuid.UUID) (api.Shift, error) {
	shift, err := LockShift(tx, shiftID)
	if err != nil {
		return shift, err
	}
	if !isFull(shift) {
		return shift, apperror.Conflict("shift_not_full",
			fmt.Sprintf("This shift has %d of %d people. Fill it before you finalize it.", shift.AssignedCount, shift.Required))
	}
	if err := markFinalized(tx, viewer, database.UUIDArray{shiftID}); err != nil {
		return shift, err
	}
	return GetShift(tx, shiftID)
}

// UnfinalizeShift returns a finalized shift to partial.
func UnfinalizeShift(tx *gorm.DB, shiftID uuid.UUID) (api.Shift, error) {
	if err := tx.Exec("UPDATE shifts SET finalized_by = NULL WHERE id = ?", shiftID).Error; err != nil {
		return api.Shift{}, err
	}
	return GetShift(tx, shiftID)
}

// FinalizeDay finalizes every full shift of a day, and lists the shifts that are not full.
func FinalizeDay(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, input api.FinalizeDayInput) (api.BulkResult, error) {
	result := api.BulkResult{Items: []api.BulkItem{}}
	if !viewer.HasProject(projectID) {
		return result, apperror.NotFound("project")
	}
	shifts, err := loadBulkShifts(tx, input.DryRun, "project_id = ? AND day = ? AND finalized_by IS NULL", projectID, input.Day)
	if err != nil {
		return result, err
	}
	var fullShiftIDs database.UUIDArray
	for _, shift := range shifts {
		outcome := api.BulkOutcomeNotFull
		if isFull(shift) {
			outcome, fullShiftIDs = api.BulkOutcomeApplied, append(fullShiftIDs, shift.ID)
		}
		result.Items = append(result.Items, createBulkItem(shift, outcome))
	}
	if getOrDefault(input.DryRun, false) {
		return result, nil
	}
	return result, markFinalized(tx, viewer, fullShiftIDs)
}

func markFinalized(tx *gorm.DB, viewer *model.Viewer, shiftIDs database.UUIDArray) error {
	return tx.Exec("UPDATE shifts SET finalized_by = ? WHERE id = ANY(?) AND finalized_by IS NULL", viewer.ID, shiftIDs).Error
}

func isFull(shift api.Shift) bool {
	return shift.AssignedCount >= shift.Required
}
