package timesheet

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
)

const (
	entryRecordName = "time entry"
	isUndecided     = "entry.status IN ('open', 'closed', 'corrected')"
)

// sections is the order of the list. Each entry is in exactly one.
var sections = []api.HoursSection{
	api.HoursSectionException, api.HoursSectionReady, api.HoursSectionWorking,
	api.HoursSectionApproved, api.HoursSectionRejected,
}

type entryRow struct {
	api.HoursEntry
	SearchName string
}

var byDayAndName = database.Keyset[entryRow]{
	Order:  "entry.day, entry.search_name, entry.id",
	After:  "(entry.day, entry.search_name, entry.id) > (?, ?, ?)",
	GetKey: func(row entryRow) []string { return []string{string(row.Day), row.SearchName, row.ID.String()} },
}

// filterSection names statuses as literals, because the partial indexes cannot match a parameter.
// NOT IN and IS TRUE make PostgreSQL hash the flagged ids once. As a join they can become a nested
// loop over entries and flags, because row policies make the planner underestimate both.
func filterSection(request Request, filter Filter, section api.HoursSection) *gorm.DB {
	query := filterEntries(request, filter)
	flaggedIDs := request.Tx.Table("time_entry_flags").Select("entry_id").
		Where("project_id = ? AND applies_from <= ?", filter.ProjectID, request.Now)
	if filter.Day != nil {
		flaggedIDs = flaggedIDs.Where("day = ?", *filter.Day)
	}
	switch section {
	case api.HoursSectionException:
		return query.Where(isUndecided).Where("(entry.id IN (?)) IS TRUE", flaggedIDs)
	case api.HoursSectionReady:
		return query.Where(isUndecided).Where("entry.clock_out IS NOT NULL AND entry.id NOT IN (?)", flaggedIDs)
	case api.HoursSectionWorking:
		return query.Where(isUndecided).Where("entry.clock_out IS NULL AND entry.id NOT IN (?)", flaggedIDs)
	case api.HoursSectionApproved:
		return query.Where("entry.status = 'approved'")
	default:
		return query.Where("entry.status = 'rejected'")
	}
}

// selectEntries adds the columns of api.HoursEntry. They are subqueries, not joins, so that
// PostgreSQL evaluates them only for the rows of the page.
func selectEntries(request Request, query *gorm.DB) *gorm.DB {
	return query.Select(`entry.id, entry.project_id, entry.user_id, entry.display_name, entry.search_name,
		entry.company_id, entry.job_role_id, entry.shift_id, entry.post_id, entry.day, entry.clock_in,
		entry.clock_out, entry.worked_minutes, entry.source, entry.device_id, entry.photo_key, entry.status,
		entry.corrected_reason, entry.version,
		(SELECT starts_at FROM shifts WHERE id = entry.shift_id) AS planned_start,
		(SELECT ends_at FROM shifts WHERE id = entry.shift_id) AS planned_end,
		to_json(ARRAY(
			SELECT flag FROM time_entry_flags WHERE entry_id = entry.id AND applies_from <= ? ORDER BY flag
		)) AS flags`, request.Now)
}

// queryVisibleEntries leaves out the viewer's own entries of other companies, which the row policy
// shows for My shifts.
func queryVisibleEntries(request Request) *gorm.DB {
	return selectEntries(request, request.Tx.Table("time_entries entry")).Where("viewer_can_view_hours(entry)")
}

func getEntry(request Request, entryID uuid.UUID) (api.HoursEntry, error) {
	return database.TakeOne[api.HoursEntry](queryVisibleEntries(request).Where("entry.id = ?", entryID), entryRecordName)
}

// ListEntries returns a page of entries, of onlySection or of all sections in turn. Its cursor is
// "<section>.<cursor within the section>".
func ListEntries(request Request, filter Filter, onlySection *api.HoursSection, page database.PageRequest) (api.HoursEntryPage, error) {
	result := api.HoursEntryPage{Items: []api.HoursEntry{}, NextCursor: nullable.NewNullNullable[string]()}
	if err := requireProject(request, filter.ProjectID); err != nil {
		return result, err
	}
	remainingSections, sectionCursor, err := parseCursor(page.Cursor, onlySection)
	if err != nil {
		return result, err
	}
	pageSize := page.GetLimit()

	for _, section := range remainingSections {
		freeCount := pageSize - len(result.Items)
		query := selectEntries(request, filterSection(request, filter, section))
		rows, nextCursor, err := database.FindPage(query, byDayAndName, database.PageRequest{Cursor: &sectionCursor, Limit: new(max(freeCount, 1))})
		if err != nil {
			return result, err
		}
		if freeCount == 0 && len(rows) > 0 {
			result.NextCursor.Set(string(section) + ".")
			break
		}
		for _, row := range rows {
			row.Section = &section
			result.Items = append(result.Items, row.HoursEntry)
		}
		if !nextCursor.IsNull() {
			result.NextCursor.Set(string(section) + "." + nextCursor.MustGet())
			break
		}
		sectionCursor = ""
	}
	return result, nil
}

func parseCursor(cursor *string, onlySection *api.HoursSection) (remainingSections []api.HoursSection, sectionCursor string, err error) {
	remainingSections = sections
	if onlySection != nil {
		remainingSections = []api.HoursSection{*onlySection}
	}
	if cursor == nil || *cursor == "" {
		return remainingSections, "", nil
	}
	sectionName, sectionCursor, _ := strings.Cut(*cursor, ".")
	index := slices.Index(remainingSections, api.HoursSection(sectionName))
	if index < 0 {
		return nil, "", apperror.InvalidField("cursor", "This list has changed. Reload it.")
	}
	return remainingSections[index:], sectionCursor, nil
}
