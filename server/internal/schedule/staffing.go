package schedule

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/project"
)

// GetStaffing returns a shift with the assignees in the viewer's scope.
func GetStaffing(tx *gorm.DB, shiftID uuid.UUID) (api.Staffing, error) {
	shift, err := GetShift(tx, shiftID)
	if err != nil {
		return api.Staffing{}, err
	}
	capacity, err := loadCapacity(tx, shift)
	if err != nil {
		return api.Staffing{}, err
	}
	assignments, err := findAssignments(tx, shiftID)
	if err != nil {
		return api.Staffing{}, err
	}
	userIDs := make(database.UUIDArray, len(assignments))
	for index, assignment := range assignments {
		userIDs[index] = assignment.UserID
	}
	workloads, err := loadWorkloads(tx, shift, userIDs)
	if err != nil {
		return api.Staffing{}, err
	}
	assignees := make([]api.StaffingAssignee, len(assignments))
	for index, assignment := range assignments {
		assignees[index] = api.StaffingAssignee{Assignment: assignment, Workload: workloads[index]}
	}
	return api.Staffing{Shift: shift, ReservedCount: capacity.ReservedCount, Assignees: assignees}, nil
}

// loadWorkloads returns the workload of each of userIDs, by index.
func loadWorkloads(tx *gorm.DB, shift api.Shift, userIDs database.UUIDArray) ([]api.Workload, error) {
	shiftProject, err := project.Get(tx, shift.ProjectID)
	if err != nil {
		return nil, err
	}
	// OFFSET 0 keeps it a lookup by id; the policy's cost makes the planner prefer reading every shift.
	eachShift := tx.Joins("CROSS JOIN LATERAL (SELECT * FROM shifts WHERE id = shift_id OFFSET 0) AS shifts")
	bookingsByUser, err := loadBookings(tx, eachShift, shift.ProjectID, userIDs, getPeriod(shift).AddMargin(restWindow))
	if err != nil {
		return nil, err
	}
	skillsByUser, err := loadSkills(tx, shift.ProjectID, userIDs)
	if err != nil {
		return nil, err
	}
	unavailableByUser, err := loadUnavailablePeriods(tx, shift.ProjectID, userIDs)
	if err != nil {
		return nil, err
	}
	workloads := make([]api.Workload, len(userIDs))
	for index, userID := range userIDs {
		workloads[index] = describeWorkload(shiftProject, shift.ID, getPeriod(shift), bookingsByUser[userID])
		workloads[index].LacksSkill = !hasSkill(skillsByUser[userID], shift.JobRoleID)
		workloads[index].Unavailable = findUnavailability(unavailableByUser[userID], getPeriod(shift))
	}
	return workloads, nil
}

func findUnavailability(periods []Period, planned Period) *api.WorkloadUnavailability {
	index := slices.IndexFunc(periods, planned.Overlaps)
	if index < 0 {
		return nil
	}
	return &api.WorkloadUnavailability{StartsAt: periods[index].Start, EndsAt: periods[index].End}
}
