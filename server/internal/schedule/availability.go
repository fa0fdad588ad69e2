package schedule

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

const maxUnavailablePeriodCount = 400

const unavailablePeriodColumns = `id, project_id, starts_at, ends_at, (
	SELECT count(*) FROM assignments JOIN shifts ON shifts.id = shift_id
	WHERE assignments.user_id = unavailable_periods.user_id AND assignments.project_id = unavailable_periods.project_id
		AND shifts.starts_at < unavailable_periods.ends_at AND shifts.ends_at > unavailable_periods.starts_at
) AS assigned_shift_count`

// ListUnavailablePeriods returns the viewer's periods that end after now.
func ListUnavailablePeriods(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, now time.Time) ([]api.UnavailablePeriod, error) {
	if !viewer.HasProject(projectID) {
		return nil, apperror.NotFound("project")
	}
	periods := []api.UnavailablePeriod{}
	err := selectOwnPeriods(tx, viewer).Where("project_id = ? AND ends_at > ?", projectID, now).Order("starts_at").Find(&periods).Error
	return periods, err
}

// CreateUnavailablePeriod stores a period for the viewer, merged with those that it overlaps or touches.
func CreateUnavailablePeriod(tx *gorm.DB, viewer *model.Viewer, input api.UnavailablePeriodInput, now time.Time) (api.UnavailablePeriod, error) {
	existing, err := ListUnavailablePeriods(tx, viewer, input.ProjectID, now)
	if err != nil {
		return api.UnavailablePeriod{}, err
	}
	if err := validateUnavailablePeriod(input, len(existing), now); err != nil {
		return api.UnavailablePeriod{}, err
	}
	periodID := uuid.New()
	err = tx.Exec(`
		WITH merged AS (
			DELETE FROM unavailable_periods
			WHERE project_id = @project AND user_id = @user AND starts_at <= @end AND ends_at >= @start
			RETURNING starts_at, ends_at
		)
		INSERT INTO unavailable_periods (id, project_id, user_id, starts_at, ends_at)
		SELECT @id, @project, @user, least(min(starts_at), @start), greatest(max(ends_at), @end) FROM merged`,
		map[string]any{"id": periodID, "project": input.ProjectID, "user": viewer.ID, "start": input.StartsAt, "end": input.EndsAt}).Error
	if database.ViolatesForeignKey(err) {
		return api.UnavailablePeriod{}, apperror.Invalid("not_a_member", "You aren't on this project's crew list, so nobody can plan you for it.")
	}
	if err != nil {
		return api.UnavailablePeriod{}, err
	}
	return getOwnPeriod(tx, viewer, periodID)
}

// DeleteUnavailablePeriod removes one of the viewer's periods, and returns it.
func DeleteUnavailablePeriod(tx *gorm.DB, viewer *model.Viewer, periodID uuid.UUID) (api.UnavailablePeriod, error) {
	period, err := getOwnPeriod(tx, viewer, periodID)
	if err != nil {
		return period, err
	}
	return period, tx.Exec("DELETE FROM unavailable_periods WHERE id = ?", periodID).Error
}

func validateUnavailablePeriod(input api.UnavailablePeriodInput, existingCount int, now time.Time) error {
	switch {
	case input.EndsAt.Sub(input.StartsAt) < time.Minute:
		return apperror.InvalidField("ends_at", "The end must be after the start.")
	case !input.EndsAt.After(now):
		return apperror.InvalidField("ends_at", "This time has already passed.")
	case existingCount >= maxUnavailablePeriodCount:
		return apperror.Invalid("too_many_periods", fmt.Sprintf("You can mark at most %d times in one project.", maxUnavailablePeriodCount))
	default:
		return nil
	}
}

func getOwnPeriod(tx *gorm.DB, viewer *model.Viewer, periodID uuid.UUID) (api.UnavailablePeriod, error) {
	return database.TakeOne[api.UnavailablePeriod](selectOwnPeriods(tx, viewer).Where("id = ?", periodID), "time off")
}

func selectOwnPeriods(tx *gorm.DB, viewer *model.Viewer) *gorm.DB {
	return tx.Table("unavailable_periods").Select(unavailablePeriodColumns).Where("user_id = ?", viewer.ID)
}

func loadUnavailablePeriods(tx *gorm.DB, projectID uuid.UUID, userIDs database.UUIDArray) (map[uuid.UUID][]Period, error) {
	var rows []struct {
		UserID           uuid.UUID
		StartsAt, EndsAt time.Time
	}
	err := tx.Table("unavailable_periods").Select("user_id, starts_at, ends_at").
		Where("project_id = ? AND user_id = ANY(?)", projectID, userIDs).Order("starts_at").Scan(&rows).Error
	periodsByUser := map[uuid.UUID][]Period{}
	for _, row := range rows {
		periodsByUser[row.UserID] = append(periodsByUser[row.UserID], Period{row.StartsAt, row.EndsAt})
	}
	return periodsByUser, err
}
