package timesheet

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tentpole/internal/api"
)

const isUndecided = "entry.status IN ('open', 'closed', 'corrected')"

// sections is the order of the list. Each entry is in exactly one.
var sections = []api.HoursSection{
	api.HoursSectionException, api.HoursSectionReady, api.HoursSectionWorking,
	api.HoursSectionApproved, api.HoursSectionRejected,
}

// createSectionCondition names statuses as literals, because the partial indexes cannot match a
// parameter. NOT IN and IS TRUE make PostgreSQL hash the flagged ids once. As a join they can become
// a nested loop over entries and flags, because row policies make the planner underestimate both.
func createSectionCondition(request Request, filter Filter, section api.HoursSection) clause.Expr {
	flaggedIDs := request.Tx.Table("time_entry_flags").Select("entry_id").
		Where("project_id = ? AND applies_from <= ?", filter.ProjectID, request.Now)
	if filter.Day != nil {
		flaggedIDs = flaggedIDs.Where("day = ?", *filter.Day)
	}
	switch section {
	case api.HoursSectionException:
		return gorm.Expr(isUndecided+" AND (entry.id IN (?)) IS TRUE", flaggedIDs)
	case api.HoursSectionReady:
		return gorm.Expr(isUndecided+" AND entry.clock_out IS NOT NULL AND entry.id NOT IN (?)", flaggedIDs)
	case api.HoursSectionWorking:
		return gorm.Expr(isUndecided+" AND entry.clock_out IS NULL AND entry.id NOT IN (?)", flaggedIDs)
	case api.HoursSectionApproved:
		return gorm.Expr("entry.status = 'approved'")
	default:
		return gorm.Expr("entry.status = 'rejected'")
	}
}

// filterSection selects the matching entries of one section.
func filterSection(request Request, filter Filter, section api.HoursSection) *gorm.DB {
	return filterEntries(request, filter).Where(createSectionCondition(request, filter, section))
}

// classifyEntries selects the matching entries in one pass, each with its section_index in sections.
func classifyEntries(request Request, filter Filter) *gorm.DB {
	var branches string
	var conditions []any
	for index, section := range sections {
		branches += fmt.Sprintf("WHEN ? THEN %d ", index)
		conditions = append(conditions, createSectionCondition(request, filter, section))
	}
	classified := filterEntries(request, filter).Select("entry.*, CASE "+branches+"END AS section_index", conditions...)
	return request.Tx.Table("(?) AS entry", classified)
}
