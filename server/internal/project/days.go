package project

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/model"
)

// Only rows that differ are written, so the audit log shows the days that changed.
const replaceDaysStatement = `
	WITH requested AS (SELECT * FROM jsonb_to_recordset(@days) AS requested (day date, phase text)),
	cleared AS (DELETE FROM project_days WHERE project_id = @project_id AND day NOT IN (SELECT day FROM requested))
	INSERT INTO project_days (project_id, day, phase) SELECT @project_id, day, phase FROM requested
	ON CONFLICT (project_id, day) DO UPDATE SET phase = excluded.phase WHERE project_days.phase <> excluded.phase`

// ReplaceDays sets the phase of each of days, and clears that of the project's other days.
func ReplaceDays(tx *gorm.DB, projectID uuid.UUID, days []api.ProjectDay) error {
	project, err := Get(tx, projectID)
	if err != nil {
		return err
	}
	for _, day := range days {
		if !project.HasDay(day.Day) {
			return apperror.InvalidField("days", "The project's dates have changed. Reopen this screen.")
		}
	}
	return storeDays(tx, projectID, days)
}

// transferDays gives target the phases of the source project's days, dayOffset days later.
func transferDays(tx *gorm.DB, sourceID uuid.UUID, target model.Project, dayOffset int) error {
	var sourceDays []api.ProjectDay
	if err := tx.Table("project_days").Where("project_id = ?", sourceID).Find(&sourceDays).Error; err != nil {
		return err
	}
	days := []api.ProjectDay{}
	for _, day := range sourceDays {
		if day.Day = day.Day.AddDays(dayOffset); target.HasDay(day.Day) {
			days = append(days, day)
		}
	}
	return storeDays(tx, target.ID, days)
}

func storeDays(tx *gorm.DB, projectID uuid.UUID, days []api.ProjectDay) error {
	daysJSON, err := json.Marshal(days)
	if err != nil {
		return err
	}
	return tx.Exec(replaceDaysStatement, map[string]any{"project_id": projectID, "days": string(daysJSON)}).Error
}
