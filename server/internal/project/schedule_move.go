package project

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

// movedRows is the SQL source of the rows that scheduleMove.encodeMovedTimes returns.
const movedRows = `jsonb_to_recordset(@moved) AS moved (id uuid, day date, starts_at timestamptz, ends_at timestamptz)`

// scheduleMove takes shifts and shows to other dates or another zone, at the same wall times.
type scheduleMove struct {
	sourceZone, targetZone *time.Location
	dayOffset              int
}

// scheduledTimes holds the times of a shift, or of a show when EndsAt is nil.
type scheduledTimes struct {
	ID       uuid.UUID      `json:"id"`
	Day      localtime.Date `json:"day"`
	StartsAt time.Time      `json:"starts_at"`
	EndsAt   *time.Time     `json:"ends_at"`
}

// encodeMovedTimes reads the rows of query and returns their new times as one JSON parameter.
func (move scheduleMove) encodeMovedTimes(query *gorm.DB) (string, error) {
	rows := []scheduledTimes{}
	if err := query.Find(&rows).Error; err != nil {
		return "", err
	}
	for index, row := range rows {
		rows[index] = move.moveTimes(row)
	}
	rowsJSON, err := json.Marshal(rows)
	return string(rowsJSON), err
}

func (move scheduleMove) moveTimes(times scheduledTimes) scheduledTimes {
	moved := scheduledTimes{ID: times.ID, StartsAt: move.moveInstant(times.StartsAt)}
	moved.Day = localtime.GetDate(moved.StartsAt, move.targetZone)
	if times.EndsAt == nil {
		return moved
	}
	length := move.moveInstant(*times.EndsAt).Sub(moved.StartsAt)
	// A clock change can leave the wall times empty or over the limit; the length is kept then.
	if length <= 0 || length > model.MaxShiftLength {
		length = times.EndsAt.Sub(times.StartsAt)
	}
	moved.EndsAt = new(moved.StartsAt.Add(length))
	return moved
}

func (move scheduleMove) moveInstant(instant time.Time) time.Time {
	date := localtime.GetDate(instant, move.sourceZone).AddDays(move.dayOffset)
	return localtime.ResolveWallTime(date, localtime.GetTimeOfDay(instant, move.sourceZone), move.targetZone)
}

func selectShowTimes(tx *gorm.DB, projectID uuid.UUID) *gorm.DB {
	return tx.Table("shows").Select("id, starts_at").Where("project_id = ?", projectID)
}

func selectShiftTimes(tx *gorm.DB, projectID uuid.UUID) *gorm.DB {
	return tx.Table("shifts").Select("id, starts_at, ends_at").Where("project_id = ?", projectID)
}
