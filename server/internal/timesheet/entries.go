package timesheet

import (
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
)

const entryRecordName = "time entry"

// entryColumns selects an api.HoursEntry, given the current time. They are subqueries, not joins,
// so that PostgreSQL evaluates them only for the rows of the page.
const entryColumns = `entry.id, entry.project_id, entry.user_id, entry.display_name, entry.search_name,
	entry.company_id, entry.job_role_id, entry.shift_id, entry.post_id, entry.day, entry.clock_in,
	entry.clock_out, entry.worked_minutes, entry.source, entry.device_id, entry.photo_key, entry.status,
	entry.corrected_reason, entry.version,
	(SELECT starts_at FROM shifts WHERE id = entry.shift_id) AS planned_start,
	(SELECT ends_at FROM shifts WHERE id = entry.shift_id) AS planned_end,
	to_json(ARRAY(
		SELECT flag FROM time_entry_flags WHERE entry_id = entry.id AND applies_from <= ? ORDER BY flag
	)) AS flags`

type entryRow struct {
	api.HoursEntry
	SearchName   string
	SectionIndex int
}

var (
	byDayAndName = database.Keyset[entryRow]{
		Order:  "entry.day, entry.search_name, entry.id",
		After:  "(entry.day, entry.search_name, entry.id) > (?, ?, ?)",
		GetKey: func(row entryRow) []string { return []string{string(row.Day), row.SearchName, row.ID.String()} },
	}
	bySectionDayAndName = database.Keyset[entryRow]{
		Order: "section_index, entry.day, entry.search_name, entry.id",
		After: "(section_index, entry.day, entry.search_name, entry.id) > (?, ?, ?, ?)",
		GetKey: func(row entryRow) []string {
			return append([]string{strconv.Itoa(row.SectionIndex)}, byDayAndName.GetKey(row)...)
		},
	}
)

// queryVisibleEntries leaves out the viewer's own entries of other companies, which the row policy
// shows for My shifts.
func queryVisibleEntries(request Request) *gorm.DB {
	return request.Tx.Table("time_entries entry").Select(entryColumns, request.Now).Where("viewer_can_view_hours(entry)")
}

func getEntry(request Request, entryID uuid.UUID) (api.HoursEntry, error) {
	return database.TakeOne[api.HoursEntry](queryVisibleEntries(request).Where("entry.id = ?", entryID), entryRecordName)
}

// ListEntries returns a page of entries, of onlySection or of all sections in turn.
func ListEntries(request Request, filter Filter, onlySection *api.HoursSection, page database.PageRequest) (api.HoursEntryPage, error) {
	if err := requireProject(request, filter.ProjectID); err != nil {
		return api.HoursEntryPage{}, err
	}
	findPage := findSectionsPage
	if database.HasSearch(filter.Search) {
		findPage = findMatchesPage
	}
	rows, nextCursor, err := findPage(request, filter, onlySection, page)

	entries := make([]api.HoursEntry, len(rows))
	for index, row := range rows {
		row.Section = new(sections[row.SectionIndex])
		entries[index] = row.HoursEntry
	}
	return api.HoursEntryPage{Items: entries, NextCursor: nextCursor}, err
}

// findSectionsPage reads each section in the order of an index, and stops when the page is full.
func findSectionsPage(request Request, filter Filter, onlySection *api.HoursSection, page database.PageRequest) ([]entryRow, nullable.Nullable[string], error) {
	var queries []*gorm.DB
	for index, section := range sections {
		if onlySection == nil || section == *onlySection {
			columns := fmt.Sprintf("%s, %d AS section_index", entryColumns, index)
			queries = append(queries, filterSection(request, filter, section).Select(columns, request.Now))
		}
	}
	return database.FindSectionedPage(queries, byDayAndName, page)
}

// findMatchesPage reads the entries once. A search rarely fills a page, so findSectionsPage would
// read all of them for each section.
func findMatchesPage(request Request, filter Filter, onlySection *api.HoursSection, page database.PageRequest) ([]entryRow, nullable.Nullable[string], error) {
	query := classifyEntries(request, filter).Select(entryColumns+", section_index", request.Now)
	if onlySection != nil {
		query = query.Where("section_index = ?", slices.Index(sections, *onlySection))
	}
	return database.FindPage(query, bySectionDayAndName, page)
}
