// Package export writes hours for payroll as CSV or XLSX, previews an export and records it.
package export

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

const (
	// ownStaffKey stands for people without a company in the companies parameter.
	ownStaffKey  = "none"
	ownStaffName = "Own staff"
	// payableMinutesSQL is 0 for a rejected entry and NULL for an open one.
	payableMinutesSQL = "CASE entry.status WHEN 'rejected' THEN 0 ELSE entry.worked_minutes END"
)

// Filter holds the request parameters that choose entries. A nil field takes its default.
type Filter struct {
	ProjectID    uuid.UUID
	From, To     *localtime.Date
	Companies    *[]string
	ApprovedOnly *bool
}

// selection is a validated Filter with its defaults applied.
type selection struct {
	viewer         *model.Viewer
	project        model.Project
	from, to       localtime.Date
	isApprovedOnly bool
	// companyIDs is empty for every company. uuid.Nil selects the organizer's own staff.
	companyIDs database.UUIDArray
}

func resolveFilter(tx *gorm.DB, viewer *model.Viewer, filter Filter) (selection, error) {
	selected := selection{viewer: viewer, isApprovedOnly: filter.ApprovedOnly == nil || *filter.ApprovedOnly}
	var err error
	if selected.project, err = project.Get(tx, filter.ProjectID); err != nil {
		return selected, err
	}
	if selected.companyIDs, err = parseCompanyKeys(filter.Companies); err != nil {
		return selected, err
	}
	if filter.From != nil && filter.To != nil && *filter.To < *filter.From {
		return selected, apperror.InvalidField("to", "The last day can't be before the first day.")
	}

	// The default range reaches entries outside the project's dates, so that none goes unpaid.
	var entryDays struct{ First, Last *localtime.Date }
	err = selected.queryProjectEntries(tx).Select("min(entry.day) AS first, max(entry.day) AS last").Scan(&entryDays).Error
	lastDay := *cmp.Or(filter.To, entryDays.Last, &selected.project.EndDate)
	firstDay := min(selected.project.StartDate, *cmp.Or(entryDays.First, &lastDay), lastDay)
	selected.from = *cmp.Or(filter.From, &firstDay)
	selected.to = max(selected.from, lastDay)
	return selected, err
}

func parseCompanyKeys(keys *[]string) (database.UUIDArray, error) {
	if keys == nil {
		return nil, nil
	}
	var companyIDs database.UUIDArray
	for _, key := range *keys {
		companyID, err := uuid.Parse(key)
		switch {
		case err == nil, key == ownStaffKey:
			companyIDs = append(companyIDs, companyID)
		case key != "":
			return nil, apperror.InvalidField("companies", "Choose companies from the list.")
		}
	}
	return companyIDs, nil
}

func (s selection) queryProjectEntries(tx *gorm.DB) *gorm.DB {
	query := tx.Table("time_entries AS entry").Where("entry.project_id = ?", s.project.ID)
	return database.LimitToViewerCompany(query, s.viewer, s.project.ID, "entry.company_id")
}

// queryEntries selects the entries of the range and companies, whatever their status.
func (s selection) queryEntries(tx *gorm.DB) *gorm.DB {
	query := s.queryProjectEntries(tx).Where("entry.day BETWEEN ? AND ?", s.from, s.to)
	switch {
	case len(s.companyIDs) == 0:
		return query
	case slices.Contains(s.companyIDs, uuid.Nil):
		return query.Where("(entry.company_id = ANY(?) OR entry.company_id IS NULL)", s.companyIDs)
	default:
		return query.Where("entry.company_id = ANY(?)", s.companyIDs)
	}
}

// getRowCondition returns the SQL condition under which an entry of queryEntries is a row.
func (s selection) getRowCondition() string {
	if s.isApprovedOnly {
		return "entry.status = 'approved'"
	}
	return "true"
}

// getExporterCompanyID returns the company on whose behalf the viewer exports, or nil for the organizer.
func (s selection) getExporterCompanyID() *uuid.UUID {
	if s.viewer.SeesAllCompanies {
		return nil
	}
	return s.viewer.GetCompanyID(s.project.ID)
}
