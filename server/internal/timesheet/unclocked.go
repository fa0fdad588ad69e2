package timesheet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
)

const unclockedColumns = "assignment.*, shift.job_role_id, shift.post_id, shift.day, shift.starts_at, shift.ends_at"

// isClocked leaves out the entry of an undone check-in, which is rejected.
const isClocked = "NOT (entry.status = 'rejected' AND entry.source = 'lead')"

// isUnclocked accepts an entry of any shift that covers part of this one: a person who works two
// shifts in a row clocks once. OFFSET 0 keeps it a lookup by person; as a join it reads every entry.
const isUnclocked = `NOT EXISTS (
	SELECT FROM time_entries entry
	WHERE entry.user_id = unclocked.user_id AND entry.project_id = unclocked.project_id AND ` + isClocked + `
		AND (entry.shift_id = unclocked.shift_id
			OR (entry.clock_in < unclocked.ends_at AND coalesce(entry.clock_out, entry.clock_in) > unclocked.starts_at))
	OFFSET 0)`

type unclockedRow struct {
	api.UnclockedAssignment
	SearchName string
	TotalCount int
}

var unclockedByDayAndName = database.Keyset[unclockedRow]{
	Order:  "day, search_name, id",
	After:  "(day, search_name, id) > (?, ?, ?)",
	GetKey: func(row unclockedRow) []string { return []string{string(row.Day), row.SearchName, row.ID.String()} },
}

func queryEndedAssignments(request Request) *gorm.DB {
	return request.Tx.Table("assignments assignment").Select(unclockedColumns).
		Joins("JOIN shifts shift ON shift.id = assignment.shift_id").
		Where("shift.ends_at <= ? AND NOT shift.is_archived", request.Now)
}

// ListUnclockedAssignments returns a page of the assignments of ended shifts that have no hours.
func ListUnclockedAssignments(request Request, filter Filter, page database.PageRequest) (api.UnclockedAssignmentPage, error) {
	if err := requireProject(request, filter.ProjectID); err != nil {
		return api.UnclockedAssignmentPage{}, err
	}
	// A set difference removes nearly all assignments in one pass, so that the rest of the query
	// runs for few rows. OFFSET 0 keeps the planner from joining all assignments again.
	assigned := filterPeople(queryEndedAssignments(request), request.Viewer, filter, "assignment").
		Select("shift_id, user_id").Where("shift.project_id = ?", filter.ProjectID)
	if filter.Day != nil {
		assigned = assigned.Where("shift.day = ?", *filter.Day)
	}
	clocked := filterEntries(request, filter).Select("shift_id, user_id").Where(isClocked)
	assignment := queryEndedAssignments(request).Where("shift_id = candidate.shift_id AND user_id = candidate.user_id")

	query := request.Tx.Table("(? EXCEPT ?) AS candidate, LATERAL (? OFFSET 0) AS unclocked", assigned, clocked, assignment).
		Select("unclocked.*, count(*) OVER () AS total_count").Where(isUnclocked)
	rows, nextCursor, err := database.FindPage(query, unclockedByDayAndName, page)
	result := api.UnclockedAssignmentPage{Items: make([]api.UnclockedAssignment, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Items[index], result.TotalCount = row.UnclockedAssignment, row.TotalCount
	}
	return result, err
}

// GetUnclockedAssignment returns one item of ListUnclockedAssignments, or a 404 refusal.
func GetUnclockedAssignment(request Request, assignmentID uuid.UUID) (api.UnclockedAssignment, error) {
	assignment := queryEndedAssignments(request).Where("assignment.id = ?", assignmentID)
	return database.TakeOne[api.UnclockedAssignment](request.Tx.Table("(?) AS unclocked", assignment).Where(isUnclocked), "assignment")
}
