package project

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/localtime"
)

var showTable = recordTable[api.Show]{tableName: "shows", recordName: "show"}

// CreateShow adds a show to a project.
func CreateShow(tx *gorm.DB, input api.ShowInput) (api.Show, error) {
	day, err := getShowDay(tx, input.ProjectID, input.StartsAt)
	if err != nil {
		return api.Show{}, err
	}
	return showTable.insertRow(tx, api.Show{
		ID: uuid.New(), ProjectID: input.ProjectID, Name: strings.TrimSpace(input.Name), Day: day, StartsAt: input.StartsAt.UTC(),
	})
}

// UpdateShow changes a show and leaves its shifts as they are.
func UpdateShow(tx *gorm.DB, showID uuid.UUID, changes api.ShowChanges) (api.Show, error) {
	show, err := showTable.getRow(tx, showID)
	if err != nil {
		return show, err
	}
	values := columnValues{}
	setIfPresent(values, "name", trimName(changes.Name))
	if changes.StartsAt != nil {
		values["starts_at"] = *changes.StartsAt
		if values["day"], err = getShowDay(tx, show.ProjectID, *changes.StartsAt); err != nil {
			return show, err
		}
	}
	return showTable.updateRow(tx, showID, values)
}

// DeleteShow deletes a show and returns it. Its shifts stay, without a show.
func DeleteShow(tx *gorm.DB, showID uuid.UUID) (api.Show, error) {
	show, err := showTable.getRow(tx, showID)
	if err != nil {
		return show, err
	}
	return show, showTable.selectByID(tx, showID).Delete(&api.Show{}).Error
}

func getShowDay(tx *gorm.DB, projectID uuid.UUID, startsAt time.Time) (localtime.Date, error) {
	project, err := Get(tx, projectID)
	if err != nil {
		return "", err
	}
	day := localtime.GetDate(startsAt, project.Zone)
	if !project.HasDay(day) {
		return "", apperror.InvalidField("starts_at", "Choose a day within the project's dates.")
	}
	return day, nil
}
