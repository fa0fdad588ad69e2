// Package timesheet reviews time entries: exceptions, corrections, approval and history. The flags
// themselves are defined by the SQL view computed_entry_flags.
package timesheet

import (
	"strings"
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
	if filter.Search != nil {
		for word := range strings.FieldsSeq(*filter.Search) {
			// The subquery normalizes word once; a prepared statement would do so for each row.
			query = query.Where("strpos("+tableAlias+".search_name, (SELECT normalize_search(?))) > 0", word)
		}
	}
	return query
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
