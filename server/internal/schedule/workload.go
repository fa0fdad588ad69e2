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

// booking is a shift that a person is assigned to. One in another project has no ids but UserID.
type booking struct {
	UserID           uuid.UUID
	ShiftID          uuid.UUID
	JobRoleID        uuid.UUID
	PostID           *uuid.UUID
	StartsAt         time.Time
	EndsAt           time.Time
	IsInOtherProject bool
}

// loadBookings returns each person's shifts in order of time: those in the project that pass
// shiftJoin, and those in their other projects that overlap window.
func loadBookings(tx, shiftJoin *gorm.DB, projectID uuid.UUID, userIDs database.UUIDArray, window Period) (map[uuid.UUID][]booking, error) {
	query := shiftJoin.Table("assignments").Select("user_id, shift_id, job_role_id, post_id, starts_at, ends_at").
		Where("assignments.project_id = ? AND user_id = ANY(?) AND NOT is_archived", projectID, userIDs)
	bookings, err := database.ScanRows(query, func(booked *booking) []any {
		return []any{&booked.UserID, &booked.ShiftID, &booked.JobRoleID, &booked.PostID, &booked.StartsAt, &booked.EndsAt}
	})
	if err != nil {
		return nil, err
	}
	var otherBookings []booking
	err = tx.Raw("SELECT *, true AS is_in_other_project FROM list_other_project_periods(?, ?, tstzrange(?, ?))",
		projectID, userIDs, window.Start, window.End).Scan(&otherBookings).Error
	bookings = append(bookings, otherBookings...)
	slices.SortFunc(bookings, func(first, second booking) int { return first.StartsAt.Compare(second.StartsAt) })

	bookingsByUser := map[uuid.UUID][]booking{}
	for _, booked := range bookings {
		bookingsByUser[booked.UserID] = append(bookingsByUser[booked.UserID], booked)
	}
	return bookingsByUser, err
}

// describeWorkload relates one person's bookings to the shift with shiftID at planned.
func describeWorkload(shiftProject model.Project, shiftID uuid.UUID, planned Period, bookings []booking) api.Workload {
	var workload api.Workload
	var otherPeriods []Period
	for _, booked := range bookings {
		if !booked.IsInOtherProject {
			workload.PlannedMinutes += countMinutes(booked.EndsAt.Sub(booked.StartsAt))
		}
		if booked.ShiftID != shiftID {
			otherPeriods = append(otherPeriods, Period{booked.StartsAt, booked.EndsAt})
			noteOverlap(&workload, planned, booked)
			noteSameDayWork(&workload, planned, booked, shiftProject.Zone)
		}
	}
	if rest, isShort := FindShortRest(planned, otherPeriods, GetMinimumRest(shiftProject)); isShort {
		workload.ShortRestMinutes = new(countMinutes(rest))
	}
	return workload
}

func noteOverlap(workload *api.Workload, planned Period, other booking) {
	overlap := GetOverlap(planned, Period{other.StartsAt, other.EndsAt})
	if other.IsInOtherProject {
		workload.OtherProjectOverlapMinutes = max(workload.OtherProjectOverlapMinutes, countMinutes(overlap))
	} else if overlap > 0 && (workload.Overlap == nil || countMinutes(overlap) > workload.Overlap.Minutes) {
		workload.Overlap = &api.WorkloadOverlap{
			Minutes: countMinutes(overlap), JobRoleID: other.JobRoleID, PostID: other.PostID,
			StartsAt: other.StartsAt, EndsAt: other.EndsAt,
		}
	}
}

// noteSameDayWork keeps the nearest shift on each side, given bookings in order of time.
func noteSameDayWork(workload *api.Workload, planned Period, other booking, zone *time.Location) {
	isSameDay := func(first, second time.Time) bool {
		first, second = first.In(zone), second.In(zone)
		return first.YearDay() == second.YearDay() && first.Year() == second.Year()
	}
	if !other.EndsAt.After(planned.Start) && isSameDay(other.EndsAt, planned.Start) {
		workload.WorksUntil = new(other.EndsAt)
	}
	if workload.WorksFrom == nil && !other.StartsAt.Before(planned.End) && isSameDay(other.StartsAt, planned.Start) {
		workload.WorksFrom = new(other.StartsAt)
	}
}

// GetMinimumRest returns the rest that the project expects within 24 hours.
func GetMinimumRest(shiftProject model.Project) time.Duration {
	return time.Duration(shiftProject.MinimumRestMinutes) * time.Minute
}

func getPeriod(shift api.Shift) Period {
	return Period{shift.StartsAt, shift.EndsAt}
}

func countMinutes(duration time.Duration) int {
	return int(duration.Round(time.Minute).Minutes())
}
