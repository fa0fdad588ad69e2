package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

// assignee is a person on a shift, with the present state of their membership.
type assignee struct {
	ShiftID      uuid.UUID
	UserID       uuid.UUID
	DisplayName  string
	CompanyID    *uuid.UUID
	IsAssignable bool
}

// placement is a shift that a bulk change puts at the times of the result item at itemIndex.
type placement struct {
	itemIndex int
	shiftID   uuid.UUID
	assignees []assignee
}

func createBulkItem(shift api.Shift, outcome api.BulkOutcome) api.BulkItem {
	return api.BulkItem{
		ShiftID: shift.ID, Outcome: outcome, JobRoleID: shift.JobRoleID, PostID: shift.PostID,
		StartsAt: shift.StartsAt, EndsAt: shift.EndsAt, Required: shift.Required, AssignedCount: shift.AssignedCount,
		ConflictNames: []string{}, OmittedNames: []string{},
	}
}

func loadAssignees(tx *gorm.DB, shifts []api.Shift) (map[uuid.UUID][]assignee, error) {
	query := tx.Raw(`
		SELECT shift_id, user_id, member.display_name, member.company_id, `+isAssignableSQL+` AS is_assignable
		FROM assignments JOIN project_members member USING (user_id, project_id)
		WHERE shift_id = ANY(?) ORDER BY member.search_name, user_id`, listShiftIDs(shifts))
	assignees, err := database.ScanRows(query, func(person *assignee) []any {
		return []any{&person.ShiftID, &person.UserID, &person.DisplayName, &person.CompanyID, &person.IsAssignable}
	})
	assigneesByShift := map[uuid.UUID][]assignee{}
	for _, person := range assignees {
		assigneesByShift[person.ShiftID] = append(assigneesByShift[person.ShiftID], person)
	}
	return assigneesByShift, err
}

// markConflicts fills ConflictNames of items, judging each person's schedule as it is once every
// placement has been made.
func markConflicts(tx *gorm.DB, shiftProject model.Project, placements []placement, items []api.BulkItem) error {
	bookingsByUser, err := loadNearbyBookings(tx, shiftProject.ID, placements, items)
	if err != nil {
		return err
	}
	for _, placed := range placements {
		item := items[placed.itemIndex]
		for _, person := range placed.assignees {
			unmoved := slices.DeleteFunc(bookingsByUser[person.UserID], func(other booking) bool { return other.ShiftID == placed.shiftID })
			bookingsByUser[person.UserID] = append(unmoved, booking{ShiftID: placed.shiftID, StartsAt: item.StartsAt, EndsAt: item.EndsAt})
		}
	}
	for _, placed := range placements {
		item := &items[placed.itemIndex]
		for _, person := range placed.assignees {
			workload := describeWorkload(shiftProject, placed.shiftID, Period{item.StartsAt, item.EndsAt}, bookingsByUser[person.UserID])
			if workload.Overlap != nil || workload.OtherProjectOverlapMinutes > 0 || workload.ShortRestMinutes != nil {
				item.ConflictNames = append(item.ConflictNames, person.DisplayName)
			}
		}
	}
	return nil
}

// loadNearbyBookings loads the bookings that can conflict with placements: those within one rest
// window of them.
func loadNearbyBookings(tx *gorm.DB, projectID uuid.UUID, placements []placement, items []api.BulkItem) (map[uuid.UUID][]booking, error) {
	if len(placements) == 0 {
		return nil, nil
	}
	var userIDs database.UUIDArray
	var times []time.Time
	for _, placed := range placements {
		times = append(times, items[placed.itemIndex].StartsAt, items[placed.itemIndex].EndsAt)
		for _, person := range placed.assignees {
			userIDs = append(userIDs, person.UserID)
		}
	}
	window := Period{slices.MinFunc(times, time.Time.Compare), slices.MaxFunc(times, time.Time.Compare)}.AddMargin(restWindow)
	nearbyShifts := tx.Joins("JOIN shifts ON shifts.id = shift_id AND shifts.project_id = assignments.project_id").
		Where("ends_at > ? AND starts_at < ?", window.Start, window.End)
	return loadBookings(tx, nearbyShifts, projectID, userIDs, window)
}

func listShiftIDs(shifts []api.Shift) database.UUIDArray {
	shiftIDs := make(database.UUIDArray, len(shifts))
	for index, shift := range shifts {
		shiftIDs[index] = shift.ID
	}
	return shiftIDs
}
