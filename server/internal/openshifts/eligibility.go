// Package openshifts fills positions outside the planner's own staffing: crew claim open shifts,
// colleagues hand shifts over, and managers fix a post's shortage.
//
// A write locks the person first and then the shifts, and decides only once it holds both.
package openshifts

import (
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/schedule"
)

// restLookaround is how far before and after a shift other work can affect its rest.
const restLookaround = 48 * time.Hour

var obstacleMessages = map[api.ShiftObstacle]string{
	api.ShiftObstacleMissingSkill: "This role isn't among the person's skills.",
	api.ShiftObstacleUnavailable:  "This shift falls in a time marked as unavailable.",
	api.ShiftObstacleOverlap:      "This shift overlaps another shift.",
	api.ShiftObstacleShortRest:    "This shift leaves too little rest between shifts.",
	api.ShiftObstacleNoPosition:   "There is no place left for you on this shift.",
}

// booking is a person's assignment with the times of its shift.
type booking struct {
	schedule.Period
	AssignmentID, UserID uuid.UUID
}

// constraints is what limits the shifts that one person can take.
type constraints struct {
	skillIDs    []uuid.UUID
	unavailable []schedule.Period
	bookings    []booking
}

// loadConstraints returns the constraints of userIDs that bear on shifts within span.
func loadConstraints(tx *gorm.DB, projectID uuid.UUID, userIDs database.UUIDArray, span schedule.Period) (map[uuid.UUID]constraints, error) {
	var skills []struct{ UserID, JobRoleID uuid.UUID }
	var unavailable, bookings []booking
	const periodColumns = `user_id, starts_at AS start, ends_at AS "end"`
	selectNearby := func(table string) *gorm.DB {
		return tx.Table(table).Where(table+".project_id = ? AND user_id = ANY(?)", projectID, userIDs).
			Where("starts_at < ? AND ends_at > ?", span.End.Add(restLookaround), span.Start.Add(-restLookaround))
	}
	err := errors.Join(
		tx.Table("member_skills").Select("user_id, job_role_id").
			Where("project_id = ? AND user_id = ANY(?)", projectID, userIDs).Scan(&skills).Error,
		selectNearby("unavailable_periods").Select(periodColumns).Scan(&unavailable).Error,
		selectNearby("assignments").Select("assignments.id AS assignment_id, "+periodColumns).
			Joins("JOIN shifts ON shifts.id = shift_id AND NOT is_archived").Scan(&bookings).Error,
	)

	byUser := map[uuid.UUID]constraints{}
	for _, skill := range skills {
		person := byUser[skill.UserID]
		person.skillIDs = append(person.skillIDs, skill.JobRoleID)
		byUser[skill.UserID] = person
	}
	for _, period := range unavailable {
		person := byUser[period.UserID]
		person.unavailable = append(person.unavailable, period.Period)
		byUser[period.UserID] = person
	}
	for _, booked := range bookings {
		person := byUser[booked.UserID]
		person.bookings = append(person.bookings, booked)
		byUser[booked.UserID] = person
	}
	return byUser, err
}

// listObstacles returns why the person cannot work in a role during planned.
func (person constraints) listObstacles(shiftProject model.Project, jobRoleID uuid.UUID, planned schedule.Period) []api.ShiftObstacle {
	overlapsPlanned := func(period schedule.Period) bool { return schedule.GetOverlap(planned, period) > 0 }
	booked := make([]schedule.Period, len(person.bookings))
	for index, other := range person.bookings {
		booked[index] = other.Period
	}

	obstacles := []api.ShiftObstacle{}
	if len(person.skillIDs) > 0 && !slices.Contains(person.skillIDs, jobRoleID) {
		obstacles = append(obstacles, api.ShiftObstacleMissingSkill)
	}
	if slices.ContainsFunc(person.unavailable, overlapsPlanned) {
		obstacles = append(obstacles, api.ShiftObstacleUnavailable)
	}
	minimumRest := time.Duration(shiftProject.MinimumRestMinutes) * time.Minute
	if slices.ContainsFunc(booked, overlapsPlanned) {
		obstacles = append(obstacles, api.ShiftObstacleOverlap)
	} else if _, isShort := schedule.FindShortRest(planned, booked, minimumRest); isShort {
		obstacles = append(obstacles, api.ShiftObstacleShortRest)
	}
	return obstacles
}

// refuseObstacles returns a 409 refusal for the first obstacle, or nil without any.
func refuseObstacles(obstacles []api.ShiftObstacle) error {
	if len(obstacles) == 0 {
		return nil
	}
	return apperror.Conflict(string(obstacles[0]), obstacleMessages[obstacles[0]])
}

// lockPersonAndShifts makes two overlapping shifts that one person takes at once wait for each other.
func lockPersonAndShifts(tx *gorm.DB, userID uuid.UUID, shiftIDs ...uuid.UUID) error {
	if err := tx.Exec("SELECT lock_person(?)", userID).Error; err != nil {
		return err
	}
	return tx.Exec("SELECT lock_shifts(?)", database.UUIDArray(shiftIDs)).Error
}

func getPeriod(shift api.ListedShift) schedule.Period {
	return schedule.Period{Start: shift.StartsAt, End: shift.EndsAt}
}

// getSpan returns the period that covers shifts, which are sorted by start and last at most a day.
func getSpan(first, last api.ListedShift) schedule.Period {
	return schedule.Period{Start: first.StartsAt, End: last.StartsAt.Add(24 * time.Hour)}
}
