package project

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
)

var jobRoleTable = recordTable[api.JobRole]{tableName: "job_roles", recordName: "role"}

// CreateJobRole adds a job role to a project.
func CreateJobRole(tx *gorm.DB, input api.JobRoleInput) (api.JobRole, error) {
	return jobRoleTable.insertRow(tx, api.JobRole{
		ID: uuid.New(), ProjectID: input.ProjectID, Name: strings.TrimSpace(input.Name), Color: input.Color,
	})
}

// UpdateJobRole changes, archives or restores a job role.
func UpdateJobRole(tx *gorm.DB, jobRoleID uuid.UUID, changes api.JobRoleChanges) (api.JobRole, error) {
	values := columnValues{}
	setIfPresent(values, "name", trimName(changes.Name))
	setIfPresent(values, "color", changes.Color)
	setIfPresent(values, "is_archived", changes.IsArchived)
	return jobRoleTable.updateRow(tx, jobRoleID, values)
}

// RemoveJobRole deletes a job role, or archives one that has shifts or hours.
func RemoveJobRole(tx *gorm.DB, jobRoleID uuid.UUID) (api.SetupRemoval, error) {
	return jobRoleTable.deleteOrArchiveRow(tx, jobRoleID)
}
