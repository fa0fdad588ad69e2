package project

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/apperror"
	"tentpole/internal/model"
)

// A copy's id derives from the new project and the original's id, so each statement finds the
// copies that earlier ones made. A join that finds none drops what was archived or left out.
const (
	copyCompaniesStatement = `
		INSERT INTO crew_companies (id, project_id, name)
		SELECT uuid_generate_v5(@target_id, id::text), @target_id, name
		FROM crew_companies WHERE project_id = @source_id AND NOT is_archived`
	copyJobRolesStatement = `
		INSERT INTO job_roles (id, project_id, name, color)
		SELECT uuid_generate_v5(@target_id, id::text), @target_id, name, color
		FROM job_roles WHERE project_id = @source_id AND NOT is_archived`
	copyPostsStatement = `
		INSERT INTO posts (id, project_id, name, type, map_x, map_y)
		SELECT uuid_generate_v5(@target_id, id::text), @target_id, name, type, map_x, map_y
		FROM posts WHERE project_id = @source_id AND NOT is_archived`
	copyShowsStatement = `
		INSERT INTO shows (id, project_id, name, day, starts_at)
		SELECT uuid_generate_v5(@target_id, shows.id::text), @target_id, name, moved.day, moved.starts_at
		FROM ` + movedRows + ` JOIN shows ON shows.id = moved.id
		WHERE moved.day <= @end_date`
	copyShiftsStatement = `
		INSERT INTO shifts (id, project_id, job_role_id, post_id, show_id, day, starts_at, ends_at, required, note)
		SELECT uuid_generate_v5(@target_id, shifts.id::text), @target_id, job_roles.id, posts.id, shows.id,
			moved.day, moved.starts_at, moved.ends_at, required, note
		FROM ` + movedRows + ` JOIN shifts ON shifts.id = moved.id
		JOIN job_roles ON job_roles.id = uuid_generate_v5(@target_id, job_role_id::text)
		LEFT JOIN posts ON posts.id = uuid_generate_v5(@target_id, post_id::text)
		LEFT JOIN shows ON shows.id = uuid_generate_v5(@target_id, show_id::text)
		WHERE moved.day <= @end_date AND NOT shifts.is_archived`
	copyQuotasStatement = `
		INSERT INTO shift_quotas (project_id, shift_id, company_id, quota)
		SELECT @target_id, shifts.id, crew_companies.id, quota FROM shift_quotas
		JOIN shifts ON shifts.id = uuid_generate_v5(@target_id, shift_id::text)
		JOIN crew_companies ON crew_companies.id = uuid_generate_v5(@target_id, company_id::text)
		WHERE shift_quotas.project_id = @source_id`
)

// copyProject fills an empty project with the plan of another, first day to first day. People,
// assignments and hours are not copied.
func copyProject(tx *gorm.DB, viewer *model.Viewer, sourceID, targetID uuid.UUID) error {
	if !viewer.HasPermission("schedule.edit") {
		return apperror.Forbidden()
	}
	source, err := Get(tx, sourceID)
	if err != nil {
		return err
	}
	if source.IsPractice {
		return apperror.InvalidField("source_project_id", "A real project can't start from the practice festival.")
	}
	target, err := Get(tx, targetID)
	if err != nil {
		return err
	}
	move := scheduleMove{sourceZone: source.Zone, targetZone: target.Zone, dayOffset: source.StartDate.CountDaysUntil(target.StartDate)}
	if err := copyRecords(tx, source, target, move); err != nil {
		return err
	}
	if err := tx.Model(&target).Update("map_image_key", source.MapImageKey).Error; err != nil {
		return err
	}
	return transferDays(tx, sourceID, target, move.dayOffset)
}

func copyRecords(tx *gorm.DB, source, target model.Project, move scheduleMove) error {
	movedShows, err := move.encodeMovedTimes(selectShowTimes(tx, source.ID))
	if err != nil {
		return err
	}
	movedShifts, err := move.encodeMovedTimes(selectShiftTimes(tx, source.ID))
	if err != nil {
		return err
	}
	steps := []struct{ statement, moved string }{
		{statement: copyCompaniesStatement},
		{statement: copyJobRolesStatement},
		{statement: copyPostsStatement},
		{statement: copyShowsStatement, moved: movedShows},
		{statement: copyShiftsStatement, moved: movedShifts},
		{statement: copyQuotasStatement},
	}
	for _, step := range steps {
		parameters := map[string]any{"source_id": source.ID, "target_id": target.ID, "end_date": target.EndDate, "moved": step.moved}
		if err := tx.Exec(step.statement, parameters).Error; err != nil {
			return err
		}
	}
	return nil
}
