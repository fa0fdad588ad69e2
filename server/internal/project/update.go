package project

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

const (
	moveShowsStatement = `
		UPDATE shows SET day = moved.day, starts_at = moved.starts_at
		FROM ` + movedRows + ` WHERE shows.id = moved.id`
	moveShiftsStatement = `
		UPDATE shifts SET day = moved.day, starts_at = moved.starts_at, ends_at = moved.ends_at, version = version + 1
		FROM ` + movedRows + ` WHERE shifts.id = moved.id`
	usedDaysQuery = `
		SELECT min(day) AS first_day, max(day) AS last_day FROM (
			SELECT day FROM shifts WHERE project_id = @project_id
			UNION ALL SELECT day FROM shows WHERE project_id = @project_id
		) AS used`
)

// dayRange is nil at both ends when no day is in use.
type dayRange struct {
	FirstDay, LastDay *localtime.Date
}

// hoursSummary is the result of the SQL function summarize_project_hours.
type hoursSummary struct {
	Days        dayRange `gorm:"embedded"`
	HasApproved bool
}

// Update changes a project, and adapts its schedule to new dates or a new time zone.
func Update(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, changes api.ProjectChanges) (api.Project, error) {
	// FOR UPDATE also waits for transactions that are adding shifts or hours to the project.
	if err := tx.Exec("SELECT FROM projects WHERE id = ? FOR UPDATE", projectID).Error; err != nil {
		return api.Project{}, err
	}
	previous, err := Get(tx, projectID)
	if err != nil {
		return api.Project{}, err
	}
	updated, err := applyChanges(previous, changes)
	if err != nil {
		return api.Project{}, err
	}
	if updated.TimeZone != previous.TimeZone || updated.StartDate != previous.StartDate || updated.EndDate != previous.EndDate {
		movesSchedule := changes.MovesSchedule != nil && *changes.MovesSchedule
		if err := adaptSchedule(tx, viewer, previous, updated, movesSchedule); err != nil {
			return api.Project{}, err
		}
	}
	err = tx.Select("name", "time_zone", "start_date", "end_date", "day_end_time", "minimum_rest_minutes").Updates(&updated).Error
	if err != nil {
		return api.Project{}, err
	}
	return GetResponse(tx, projectID)
}

func applyChanges(project model.Project, changes api.ProjectChanges) (_ model.Project, err error) {
	project.Name = *cmp.Or(trimName(changes.Name), &project.Name)
	project.TimeZone = *cmp.Or(changes.TimeZone, &project.TimeZone)
	project.StartDate = *cmp.Or(changes.StartDate, &project.StartDate)
	project.EndDate = *cmp.Or(changes.EndDate, &project.EndDate)
	project.DayEndTime = *cmp.Or(changes.DayEndTime, &project.DayEndTime)
	project.MinimumRestMinutes = *cmp.Or(changes.MinimumRestMinutes, &project.MinimumRestMinutes)
	if project.Zone, err = localtime.LoadZone(project.TimeZone); err != nil {
		return project, err
	}
	return project, validateDates(project.StartDate, project.EndDate)
}

func adaptSchedule(tx *gorm.DB, viewer *model.Viewer, previous, updated model.Project, movesSchedule bool) error {
	move := scheduleMove{sourceZone: previous.Zone, targetZone: updated.Zone}
	if movesSchedule {
		move.dayOffset = previous.StartDate.CountDaysUntil(updated.StartDate)
	}
	changesZone := updated.TimeZone != previous.TimeZone
	if err := checkHours(tx, updated, changesZone, move.dayOffset != 0); err != nil {
		return err
	}
	if changesZone || move.dayOffset != 0 {
		if !viewer.HasPermission("schedule.edit") {
			return apperror.Forbidden()
		}
		if err := moveSchedule(tx, updated.ID, move); err != nil {
			return err
		}
	}
	var usedDays dayRange
	if err := tx.Raw(usedDaysQuery, map[string]any{"project_id": updated.ID}).Scan(&usedDays).Error; err != nil {
		return err
	}
	if err := requireDaysWithin(updated, usedDays, "shifts or shows"); err != nil {
		return err
	}
	return transferDays(tx, previous.ID, updated, move.dayOffset)
}

func checkHours(tx *gorm.DB, updated model.Project, changesZone, movesDays bool) error {
	var hours hoursSummary
	if err := tx.Raw("SELECT * FROM summarize_project_hours(?)", updated.ID).Scan(&hours).Error; err != nil {
		return err
	}
	if changesZone && hours.HasApproved {
		return apperror.InvalidField("time_zone", "Hours have been approved in the current time zone, so it can't change.")
	}
	if movesDays && hours.Days.FirstDay != nil {
		return apperror.InvalidField("start_date", "People have already clocked hours, so the schedule can't move.")
	}
	return requireDaysWithin(updated, hours.Days, "clocked hours")
}

func requireDaysWithin(project model.Project, days dayRange, recordsName string) error {
	refuseDay := func(field string, day localtime.Date) error {
		dayText := day.UTCMidnight().Format("2 January 2006")
		return apperror.InvalidField(field, fmt.Sprintf("%s has %s, so the project must include it.", dayText, recordsName))
	}
	switch {
	case days.FirstDay == nil:
		return nil
	case *days.FirstDay < project.StartDate:
		return refuseDay("start_date", *days.FirstDay)
	case *days.LastDay > project.EndDate:
		return refuseDay("end_date", *days.LastDay)
	default:
		return nil
	}
}

func moveSchedule(tx *gorm.DB, projectID uuid.UUID, move scheduleMove) error {
	if err := tx.Exec("SELECT FROM lock_shifts(ARRAY(SELECT id FROM shifts WHERE project_id = ?))", projectID).Error; err != nil {
		return err
	}
	movedShows, err := move.encodeMovedTimes(selectShowTimes(tx, projectID))
	if err != nil {
		return err
	}
	movedShifts, err := move.encodeMovedTimes(selectShiftTimes(tx, projectID))
	if err != nil {
		return err
	}
	if err := tx.Exec(moveShowsStatement, map[string]any{"moved": movedShows}).Error; err != nil {
		return err
	}
	return tx.Exec(moveShiftsStatement, map[string]any{"moved": movedShifts}).Error
}
