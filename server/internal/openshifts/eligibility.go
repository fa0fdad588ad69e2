// Package openshifts fills positions outside the planner's own staffing: crew claim open shifts,
// colleagues hand shifts over, and managers fix a post's shortage.
//
// A write locks the person first and then the shifts, and decides only once it holds both.
package openshifts

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/schedule"
)

var obstacleMessages = map[api.ShiftObstacle]string{
	api.ShiftObstacleMissingSkill: "This role isn't among the person's skills.",
	api.ShiftObstacleUnavailable:  "This shift falls in a time marked as unavailable.",
	api.ShiftObstacleOverlap:      "This shift overlaps another shift.",
	api.ShiftObstacleShortRest:    "This shift leaves too little rest between shifts.",
	api.ShiftObstacleNoPosition:   "There is no place left for you on this shift.",
}

// listObstacles returns what keeps the person from working in a role during planned, if anything.
func listObstacles(person schedule.Commitments, shiftProject model.Project, jobRoleID uuid.UUID, planned schedule.Period) []api.ShiftObstacle {
	obstacle := person.FindObstacle(jobRoleID, planned, schedule.GetMinimumRest(shiftProject))
	if obstacle == schedule.NoObstacle {
		return []api.ShiftObstacle{}
	}
	return []api.ShiftObstacle{api.ShiftObstacle(obstacle)}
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
