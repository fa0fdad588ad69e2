package project

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
)

var companyTable = recordTable[api.Company]{tableName: "crew_companies", recordName: "company"}

// CreateCompany adds a crew company to a project.
func CreateCompany(tx *gorm.DB, input api.CompanyInput) (api.Company, error) {
	return companyTable.insertRow(tx, api.Company{ID: uuid.New(), ProjectID: input.ProjectID, Name: strings.TrimSpace(input.Name)})
}

// UpdateCompany renames, archives or restores a crew company.
func UpdateCompany(tx *gorm.DB, companyID uuid.UUID, changes api.CompanyChanges) (api.Company, error) {
	values := columnValues{}
	setIfPresent(values, "name", trimName(changes.Name))
	setIfPresent(values, "is_archived", changes.IsArchived)
	return companyTable.updateRow(tx, companyID, values)
}

// RemoveCompany deletes a crew company, or archives one that has people, quotas or hours.
func RemoveCompany(tx *gorm.DB, companyID uuid.UUID) (api.SetupRemoval, error) {
	return companyTable.deleteOrArchiveRow(tx, companyID)
}
