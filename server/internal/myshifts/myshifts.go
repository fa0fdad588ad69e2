// Package myshifts serves a person's own shifts and hours.
package myshifts

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

// Get returns the viewer's shifts and entries in a project, and their open entry.
func Get(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID) (api.MyShifts, error) {
	var result api.MyShifts
	shiftsProject, err := project.Get(tx, projectID)
	if err != nil {
		return result, err
	}
	ownEntries := tx.Table("time_entries").Where("user_id = ?", viewer.ID).Session(&gorm.Session{})
	var openEntries []api.MyTimeEntry
	err = errors.Join(
		selectOwnShifts(tx, viewer).Select("assignments.id AS assignment_id, shift_id, state, shifts.*").
			Where("assignments.project_id = ?", projectID).Order("starts_at, shift_id").Find(&result.Shifts).Error,
		ownEntries.Where("project_id = ?", projectID).Order("clock_in, id").Find(&result.Entries).Error,
		ownEntries.Where("clock_out IS NULL AND status <> 'rejected' AND is_practice = ?", shiftsProject.IsPractice).
			Find(&openEntries).Error,
	)
	if len(openEntries) > 0 {
		result.OpenEntry = &openEntries[0]
	}
	return result, err
}

// SetConfirmation switches the viewer's assignment between assigned and coming, and returns the
// id of its project.
func SetConfirmation(tx *gorm.DB, viewer *model.Viewer, assignmentID uuid.UUID, isComing bool, now time.Time) (uuid.UUID, error) {
	shift, err := database.TakeOne[model.Shift](
		selectOwnShifts(tx, viewer).Select("shifts.*").Where("assignments.id = ?", assignmentID), "shift")
	if err != nil {
		return uuid.Nil, err
	}
	if !shift.EndsAt.After(now) {
		return uuid.Nil, apperror.Conflict("shift_ended", "This shift has already ended.")
	}

	state := model.AssignmentAssigned
	if isComing {
		state = model.AssignmentComing
	}
	result := tx.Model(&model.Assignment{}).
		Where("id = ? AND state IN ?", assignmentID, []string{model.AssignmentAssigned, model.AssignmentComing}).
		Update("state", state)
	if result.Error == nil && result.RowsAffected == 0 {
		return uuid.Nil, apperror.Conflict("attendance_recorded", "Your lead has already recorded whether you came.")
	}
	return shift.ProjectID, result.Error
}

func selectOwnShifts(tx *gorm.DB, viewer *model.Viewer) *gorm.DB {
	return tx.Table("assignments").Joins("JOIN shifts ON shifts.id = shift_id").
		Where("user_id = ? AND NOT is_archived", viewer.ID)
}
