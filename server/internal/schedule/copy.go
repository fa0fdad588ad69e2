package schedule

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

// shiftCopy is a shift to create from the role, post, required count, note and quotas of another.
type shiftCopy struct {
	ID       uuid.UUID      `json:"id"`
	SourceID uuid.UUID      `json:"source_id"`
	Day      localtime.Date `json:"day"`
	StartsAt time.Time      `json:"starts_at"`
	EndsAt   time.Time      `json:"ends_at"`
}

// planCopy keeps the local times of source on day. Of a time that occurs twice it takes the first.
func planCopy(sourceID uuid.UUID, source Period, day localtime.Date, zone *time.Location) (shiftCopy, api.BulkOutcome) {
	dayOffset := localtime.GetDate(source.Start, zone).CountDaysUntil(day)
	findInstants := func(instant time.Time) []time.Time {
		return localtime.FindInstants(localtime.GetDate(instant, zone).AddDays(dayOffset), localtime.GetTimeOfDay(instant, zone), zone)
	}
	starts, ends := findInstants(source.Start), findInstants(source.End)
	if len(starts) == 0 || len(ends) == 0 {
		return shiftCopy{}, api.BulkOutcomeNonexistentTime
	}
	if length := ends[0].Sub(starts[0]); length <= 0 || length > model.MaxShiftLength {
		return shiftCopy{}, api.BulkOutcomeInvalidLength
	}
	return shiftCopy{ID: uuid.New(), SourceID: sourceID, Day: day, StartsAt: starts[0], EndsAt: ends[0]}, api.BulkOutcomeApplied
}

func planRepeats(shift model.Shift, days []localtime.Date, zone *time.Location) ([]shiftCopy, error) {
	var repeats []shiftCopy
	for _, day := range days {
		if day == shift.Day {
			continue
		}
		repeat, outcome := planCopy(shift.ID, Period{shift.StartsAt, shift.EndsAt}, day, zone)
		if outcome != api.BulkOutcomeApplied {
			return nil, refuseRepeat(day, outcome)
		}
		repeats = append(repeats, repeat)
	}
	return repeats, nil
}

func refuseRepeat(day localtime.Date, outcome api.BulkOutcome) error {
	reason := "the clock change would make it longer than 24 hours or end it before it starts"
	if outcome == api.BulkOutcomeNonexistentTime {
		reason = "the clocks go forward, so its start or end time doesn't exist"
	}
	return apperror.InvalidField("repeat_days",
		fmt.Sprintf("The shift can't repeat on %s: %s.", day.UTCMidnight().Format("2 January"), reason))
}

func insertCopies(tx *gorm.DB, copies []shiftCopy) error {
	if len(copies) == 0 {
		return nil
	}
	copiesJSON, err := json.Marshal(copies)
	if err != nil {
		return err
	}
	err = tx.Exec(`
		INSERT INTO shifts (id, project_id, job_role_id, post_id, day, starts_at, ends_at, required, note)
		SELECT copy.id, project_id, job_role_id, post_id, copy.day, copy.starts_at, copy.ends_at, required, note
		FROM json_to_recordset(?) AS copy (id uuid, source_id uuid, day date, starts_at timestamptz, ends_at timestamptz)
		JOIN shifts ON shifts.id = copy.source_id`, string(copiesJSON)).Error
	if err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO shift_quotas (project_id, shift_id, company_id, quota)
		SELECT project_id, copy.id, company_id, quota
		FROM json_to_recordset(?) AS copy (id uuid, source_id uuid)
		JOIN shift_quotas ON shift_id = copy.source_id`, string(copiesJSON)).Error
}
