package schedule

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

// booking is a shift that a person is assigned to.
type booking struct {
	UserID    uuid.UUID
	ShiftID   uuid.UUID
	JobRoleID uuid.UUID
	PostID    *uuid.UUID
	StartsAt  time.Time
	EndsAt    time.Time
}

// loadBookings returns each person's shifts in the project that match query, in order of time.
func loadBookings(query *gorm.DB, projectID uuid.UUID, userIDs database.UUIDArray) (map[uuid.UUID][]booking, error) {
	var bookings []booking
	err := query.Table("assignments").Select("user_id, shift_id, job_role_id, post_id, starts_at, ends_at").
		Joins("JOIN shifts ON shifts.id = shift_id AND shifts.project_id = assignments.project_id").
		Where("assignments.project_id = ? AND user_id = ANY(?) AND NOT is_archived", projectID, userIDs).
		Order("starts_at").Scan(&bookings).Error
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
		workload.PlannedMinutes += countMinutes(booked.EndsAt.Sub(booked.StartsAt))
		if booked.ShiftID != shiftID {
			otherPeriods = append(otherPeriods, Period{booked.StartsAt, booked.EndsAt})
			noteOverlap(&workload, planned, booked)
			noteSameDayWork(&workload, planned, booked, shiftProject.Zone)
		}
	}
	minimumRest := time.Duration(shiftProject.MinimumRestMinutes) * time.Minute
	if rest, isShort := FindShortRest(planned, otherPeriods, minimumRest); isShort {
		workload.ShortRestMinutes = new(countMinutes(rest))
	}
	return workload
}

func noteOverlap(workload *api.Workload, planned Period, other booking) {
	overlap := GetOverlap(planned, Period{other.StartsAt, other.EndsAt})
	if overlap > 0 && (workload.Overlap == nil || countMinutes(overlap) > workload.Overlap.Minutes) {
		workload.Overlap = &api.WorkloadOverlap{
			Minutes: countMinutes(overlap), JobRoleID: other.JobRoleID, PostID: other.PostID,
			StartsAt: other.StartsAt, EndsAt: other.EndsAt,
		}
	}
}

// noteSameDayWork keeps the nearest shift on each side, given bookings in order of time.
func noteSameDayWork(workload *api.Workload, planned Period, other booking, zone *time.Location) {
	isSameDay := func(first, second time.Time) bool {
		return localtime.GetDate(first, zone) == localtime.GetDate(second, zone)
	}
	if !other.EndsAt.After(planned.Start) && isSameDay(other.EndsAt, planned.Start) {
		workload.WorksUntil = &other.EndsAt
	}
	if workload.WorksFrom == nil && !other.StartsAt.Before(planned.End) && isSameDay(other.StartsAt, planned.Start) {
		workload.WorksFrom = &other.StartsAt
	}
}

func getPeriod(shift api.Shift) Period {
	return Period{shift.StartsAt, shift.EndsAt}
}

func countMinutes(duration time.Duration) int {
	return int(duration.Round(time.Minute).Minutes())
}
