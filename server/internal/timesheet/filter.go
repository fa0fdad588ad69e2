// Package timesheet reviews time entries: exceptions, corrections, approval and history. The flags
// themselves are defined by the SQL view computed_entry_flags.
package timesheet

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

// Request is the transaction, viewer and time of one API request.
type Request struct {
	Tx     *gorm.DB
	Viewer *model.Viewer
	Now    time.Time
}

// Filter narrows a list within the viewer's scope. Status applies to time entries only.
type Filter struct {
	ProjectID uuid.UUID
	Day       *localtime.Date
	CompanyID *uuid.UUID
	Status    *api.HoursEntryStatus
	Search    *string
}

func requireProject(request Request, projectID uuid.UUID) error {
	if !request.Viewer.HasProject(projectID) {
		return apperror.NotFound("project")
	}
	return nil
}

// filterPeople applies the viewer's scope, filter.CompanyID and filter.Search to the company_id
// and search_name columns of tableAlias.
func filterPeople(query *gorm.DB, viewer *model.Viewer, filter Filter, tableAlias string) *gorm.DB {
	query = database.LimitToViewerCompany(query, viewer, filter.ProjectID, tableAlias+".company_id")
	if filter.CompanyID != nil {
		query = query.Where(tableAlias+".company_id = ?", *filter.CompanyID)
	}
	return database.MatchWords(query, tableAlias+".search_name", filter.Search)
}

func filterEntries(request Request, filter Filter) *gorm.DB {
	query := request.Tx.Table("time_entries entry").Where("entry.project_id = ?", filter.ProjectID)
	if filter.Day != nil {
		query = query.Where("entry.day = ?", *filter.Day)
	}
	if filter.Status != nil {
		query = query.Where("entry.status = ?", *filter.Status)
	}
	return filterPeople(query, request.Viewer, filter, "entry")
}
