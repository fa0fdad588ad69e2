// Package schedule manages shifts, their quotas and assignments, and the planning board.
//
// Every write first locks its shifts with lock_shifts, so counts and quotas are checked against
// rows that cannot change until the commit. That also keeps each person in their company until then.
package schedule

import (
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

var errVersionConflict = apperror.Conflict("version_conflict",
	"Someone else changed this shift while you were editing it.")

// CreateShift adds a shift, and a copy of it on each of input.RepeatDays.
func CreateShift(tx *gorm.DB, input api.ShiftInput) (api.Shift, error) {
	shiftProject, err := project.Get(tx, input.ProjectID)
	if err != nil {
		return api.Shift{}, err
	}
	shift := model.Shift{
		ID: uuid.New(), ProjectID: input.ProjectID, JobRoleID: input.JobRoleID,
		PostID: mergeID(nil, input.PostID), ShowID: mergeID(nil, input.ShowID),
		Day: input.Day, StartsAt: input.StartsAt, EndsAt: input.EndsAt,
		Required: input.Required, Note: strings.TrimSpace(getOrDefault(input.Note, "")),
	}
	quotas := getOrDefault(input.Quotas, nil)
	if err := validateShift(tx, shiftProject, shift, quotas, api.Shift{}); err != nil {
		return api.Shift{}, err
	}
	repeats, err := planRepeats(shift, getOrDefault(input.RepeatDays, nil), shiftProject.Zone)
	if err != nil {
		return api.Shift{}, err
	}

	if err := tx.Create(&shift).Error; err != nil {
		return api.Shift{}, err
	}
	if err := replaceQuotas(tx, shift, quotas); err != nil {
		return api.Shift{}, err
	}
	if err := insertCopies(tx, repeats); err != nil {
		return api.Shift{}, err
	}
	return GetShift(tx, shift.ID)
}

// UpdateShift applies changes, unless the shift has changed since changes.Version.
func UpdateShift(tx *gorm.DB, shiftID uuid.UUID, changes api.ShiftChanges) (api.Shift, error) {
	stored, err := LockShift(tx, shiftID)
	if err != nil {
		return stored, err
	}
	if stored.Version != changes.Version {
		return stored, errVersionConflict
	}
	shiftProject, err := project.Get(tx, stored.ProjectID)
	if err != nil {
		return stored, err
	}
	shift := mergeChanges(stored, changes, shiftProject)
	quotas := getOrDefault(changes.Quotas, listQuotaInputs(stored))
	if err := validateShift(tx, shiftProject, shift, quotas, stored); err != nil {
		return stored, err
	}
	if err := validateQuotasAgainstAssignees(tx, shift, quotas, stored); err != nil {
		return stored, err
	}

	if err := tx.Select("*").Updates(&shift).Error; err != nil {
		return stored, err
	}
	if err := replaceQuotas(tx, shift, quotas); err != nil {
		return stored, err
	}
	return GetShift(tx, shiftID)
}

// DeleteShift removes a shift and its assignments. A shift that has hours is archived instead.
// It returns the shift as it was.
func DeleteShift(tx *gorm.DB, shiftID uuid.UUID) (shift api.Shift, isArchived bool, err error) {
	if shift, err = LockShift(tx, shiftID); err != nil {
		return shift, false, err
	}
	// The foreign keys decide, because the viewer may be unable to read the time entries.
	err = tx.Transaction(func(savepoint *gorm.DB) error {
		return savepoint.Exec("DELETE FROM shifts WHERE id = ?", shiftID).Error
	})
	if !database.ViolatesForeignKey(err) {
		return shift, false, err
	}
	if err := tx.Exec("DELETE FROM assignments WHERE shift_id = ?", shiftID).Error; err != nil {
		return shift, false, err
	}
	return shift, true, tx.Exec("UPDATE shifts SET is_archived = true, version = version + 1 WHERE id = ?", shiftID).Error
}

func mergeChanges(stored api.Shift, changes api.ShiftChanges, shiftProject model.Project) model.Shift {
	startsAt := getOrDefault(changes.StartsAt, stored.StartsAt)
	shift := model.Shift{
		ID: stored.ID, ProjectID: stored.ProjectID, Version: stored.Version + 1,
		JobRoleID: getOrDefault(changes.JobRoleID, stored.JobRoleID),
		PostID:    mergeID(stored.PostID, changes.PostID),
		ShowID:    mergeID(stored.ShowID, changes.ShowID),
		Day:       getOrDefault(changes.Day, localtime.GetDate(startsAt, shiftProject.Zone)),
		StartsAt:  startsAt,
		EndsAt:    getOrDefault(changes.EndsAt, stored.EndsAt),
		Required:  getOrDefault(changes.Required, stored.Required),
		Note:      strings.TrimSpace(getOrDefault(changes.Note, stored.Note)),
	}
	if stored.AssignedCount >= shift.Required {
		shift.FinalizedBy = stored.FinalizedBy
	}
	return shift
}

func mergeID(storedID *uuid.UUID, change nullable.Nullable[uuid.UUID]) *uuid.UUID {
	switch {
	case !change.IsSpecified():
		return storedID
	case change.IsNull():
		return nil
	default:
		return new(change.MustGet())
	}
}

func getOrDefault[Value any](pointer *Value, defaultValue Value) Value {
	if pointer == nil {
		return defaultValue
	}
	return *pointer
}
