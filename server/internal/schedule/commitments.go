package schedule

import (
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/database"
)

// Obstacle is a reason why a person should not work a shift.
type Obstacle string

// The results of FindObstacle.
const (
	NoObstacle           Obstacle = ""
	ObstacleMissingSkill Obstacle = "missing_skill"
	ObstacleUnavailable  Obstacle = "unavailable"
	ObstacleOverlap      Obstacle = "overlap"
	ObstacleShortRest    Obstacle = "short_rest"
)

// Commitments decides which shifts one person can work.
type Commitments struct {
	// JobRoleIDs is empty for a person who can do every role.
	JobRoleIDs  []uuid.UUID
	Unavailable []Period
	// Booked holds the person's shifts in this project and in their other real projects.
	Booked []Period
	// PlannedTime totals their shifts in this project.
	PlannedTime time.Duration
}

// FindObstacle returns the first rule that working jobRoleID during planned would break.
func (c *Commitments) FindObstacle(jobRoleID uuid.UUID, planned Period, minimumRest time.Duration) Obstacle {
	if !c.HasSkill(jobRoleID) {
		return ObstacleMissingSkill
	}
	return c.FindTimeObstacle(planned, minimumRest)
}

// HasSkill reports whether the person can do jobRoleID.
func (c *Commitments) HasSkill(jobRoleID uuid.UUID) bool {
	return hasSkill(c.JobRoleIDs, jobRoleID)
}

// FindTimeObstacle returns the first rule that working any role during planned would break.
func (c *Commitments) FindTimeObstacle(planned Period, minimumRest time.Duration) Obstacle {
	if slices.ContainsFunc(c.Unavailable, planned.Overlaps) {
		return ObstacleUnavailable
	}
	// Shifts further away than one rest window cannot change the result.
	window, nearby := planned.AddMargin(restWindow), make([]Period, 0, 8)
	for _, booked := range c.Booked {
		if !booked.Overlaps(window) {
			continue
		}
		if booked.Overlaps(planned) {
			return ObstacleOverlap
		}
		nearby = append(nearby, booked)
	}
	if _, isShort := FindShortRest(planned, nearby, minimumRest); isShort {
		return ObstacleShortRest
	}
	return NoObstacle
}

type bookedPeriod struct {
	Period
	userID      uuid.UUID
	isInProject bool
}

// LoadCommitments returns the commitments of those of userIDs who are in the viewer's scope.
func LoadCommitments(tx *gorm.DB, projectID uuid.UUID, userIDs database.UUIDArray) (map[uuid.UUID]Commitments, error) {
	skillsByUser, skillsErr := loadSkills(tx, projectID, userIDs)
	unavailableByUser, unavailableErr := loadUnavailablePeriods(tx, projectID, userIDs)
	bookings, bookingsErr := database.ScanRows(
		tx.Raw("SELECT user_id, starts_at, ends_at, is_in_project FROM list_booked_periods(?, ?)", projectID, userIDs),
		func(row *bookedPeriod) []any { return []any{&row.userID, &row.Start, &row.End, &row.isInProject} })

	commitmentsByUser := make(map[uuid.UUID]Commitments, len(userIDs))
	for _, userID := range userIDs {
		commitmentsByUser[userID] = Commitments{JobRoleIDs: skillsByUser[userID], Unavailable: unavailableByUser[userID]}
	}
	for _, booked := range bookings {
		commitments := commitmentsByUser[booked.userID]
		commitments.Booked = append(commitments.Booked, booked.Period)
		if booked.isInProject {
			commitments.PlannedTime += booked.End.Sub(booked.Start)
		}
		commitmentsByUser[booked.userID] = commitments
	}
	return commitmentsByUser, errors.Join(skillsErr, unavailableErr, bookingsErr)
}
