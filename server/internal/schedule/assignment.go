package schedule

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

var (
	errShiftFull               = apperror.Conflict("shift_full", "This shift doesn't have that many places left. Ask a planner to add more.")
	errOverstaffingUnconfirmed = apperror.Conflict("overstaffing_unconfirmed", "This puts more people on the shift than it requires.")
	errPositionsReserved       = apperror.Conflict("positions_reserved", "The remaining places are reserved for companies with a quota.")
)

// Assign puts all of input.UserIds on a shift, or none of them. It also returns the project id.
func Assign(tx *gorm.DB, viewer *model.Viewer, input api.AssignmentInput) ([]api.Assignment, uuid.UUID, error) {
	shouldFinalize := getOrDefault(input.Finalize, false)
	if shouldFinalize && !viewer.HasPermission("schedule.finalize") {
		return nil, uuid.Nil, apperror.Forbidden()
	}
	shift, err := LockShift(tx, input.ShiftID)
	if err != nil {
		return nil, uuid.Nil, err
	}
	assignments, err := addAssignees(tx, shift, input.UserIds, getOverstaffingRefusal(viewer, input))
	if err == nil && shouldFinalize {
		_, err = FinalizeShift(tx, viewer, shift.ID)
	}
	return assignments, shift.ProjectID, err
}

// RemoveAssignment takes a person off a shift, and returns the removed assignment.
func RemoveAssignment(tx *gorm.DB, assignmentID uuid.UUID) (model.Assignment, error) {
	assignment, err := database.TakeOne[model.Assignment](tx.Where("id = ?", assignmentID), "assignment")
	if err != nil {
		return assignment, err
	}
	if _, err := LockShift(tx, assignment.ShiftID); err != nil {
		return assignment, err
	}
	return assignment, database.RequireAffectedRow(tx.Delete(&assignment), "assignment")
}

// ReplaceAssignment gives an assignee's position to userID. It also returns the project id.
func ReplaceAssignment(tx *gorm.DB, assignmentID, userID uuid.UUID) (api.Assignment, uuid.UUID, error) {
	removed, err := RemoveAssignment(tx, assignmentID)
	if err != nil {
		return api.Assignment{}, uuid.Nil, err
	}
	shift, err := GetShift(tx, removed.ShiftID)
	if err != nil {
		return api.Assignment{}, uuid.Nil, err
	}
	// The count does not grow, so anyone may replace a person on an overstaffed shift.
	assignments, err := addAssignees(tx, shift, []uuid.UUID{userID}, nil)
	if err != nil {
		return api.Assignment{}, uuid.Nil, err
	}
	return assignments[0], shift.ProjectID, nil
}

// getOverstaffingRefusal returns the answer to staffing above required, or nil when it is allowed.
func getOverstaffingRefusal(viewer *model.Viewer, input api.AssignmentInput) error {
	switch {
	case viewer.AppRole != model.RolePlanner && viewer.AppRole != model.RoleAdmin:
		return errShiftFull
	case getOrDefault(input.RefuseOverstaffing, false):
		return errOverstaffingUnconfirmed
	default:
		return nil
	}
}

// addAssignees expects shift to be locked.
func addAssignees(tx *gorm.DB, shift api.Shift, userIDs database.UUIDArray, overstaffingRefusal error) ([]api.Assignment, error) {
	companyIDs, err := loadMemberCompanyIDs(tx, shift.ProjectID, userIDs)
	if err != nil {
		return nil, err
	}
	existing, err := findAssignments(tx.Where("user_id = ANY(?)", userIDs), shift.ID)
	if err != nil {
		return nil, err
	}
	if len(existing) > 0 {
		return nil, apperror.Conflict("already_assigned", existing[0].DisplayName+" is already on this shift.")
	}
	if err := requireCapacity(tx, shift, companyIDs, overstaffingRefusal); err != nil {
		return nil, err
	}
	if err := InsertAssignments(tx, shift.ProjectID, slices.Repeat([]uuid.UUID{shift.ID}, len(userIDs)), userIDs); err != nil {
		return nil, err
	}
	return findAssignments(tx.Where("user_id = ANY(?)", userIDs), shift.ID)
}

// loadMemberCompanyIDs returns the company of each person, or a 404 refusal when one of them is
// outside the viewer's scope or cannot be assigned.
func loadMemberCompanyIDs(tx *gorm.DB, projectID uuid.UUID, userIDs database.UUIDArray) ([]*uuid.UUID, error) {
	var members []model.ProjectMember
	if err := tx.Where("project_id = ? AND user_id = ANY(?)", projectID, userIDs).Where(isAssignableSQL).Find(&members).Error; err != nil {
		return nil, err
	}
	if len(members) < len(userIDs) {
		return nil, apperror.NotFound("person")
	}
	companyIDs := make([]*uuid.UUID, len(members))
	for index, member := range members {
		companyIDs[index] = member.CompanyID
	}
	return companyIDs, nil
}

func requireCapacity(tx *gorm.DB, shift api.Shift, companyIDs []*uuid.UUID, overstaffingRefusal error) error {
	capacity, err := loadCapacity(tx, shift)
	if err != nil {
		return err
	}
	switch outcome, quota := CheckCapacity(capacity, companyIDs); outcome {
	case ExceedsQuota:
		companyName, err := getCompanyName(tx, quota.CompanyID)
		if err != nil {
			return err
		}
		return apperror.Conflict("quota_exceeded", fmt.Sprintf(
			"%s has a quota of %d on this shift, with %d assigned already.", companyName, quota.Quota, quota.AssignedCount))
	case TakesReservedPosition:
		return errPositionsReserved
	case ExceedsRequired:
		return overstaffingRefusal
	default:
		return nil
	}
}

// InsertAssignments pairs shiftIDs and userIDs by index. The caller locks the shifts and checks
// their capacity.
func InsertAssignments(tx *gorm.DB, projectID uuid.UUID, shiftIDs, userIDs database.UUIDArray) error {
	return tx.Exec(`
		INSERT INTO assignments (project_id, shift_id, user_id, company_id)
		SELECT project_id, shift_id, user_id, company_id
		FROM unnest(?::uuid[], ?::uuid[]) AS pair (shift_id, user_id)
		JOIN project_members USING (user_id) WHERE project_id = ?`, shiftIDs, userIDs, projectID).Error
}

func findAssignments(query *gorm.DB, shiftID uuid.UUID) ([]api.Assignment, error) {
	var assignments []api.Assignment
	err := query.Table("assignments").Where("shift_id = ?", shiftID).Order("search_name, id").Find(&assignments).Error
	return assignments, err
}
