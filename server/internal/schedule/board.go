package schedule

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

const peopleColumn = `(
	SELECT coalesce(json_agg(display_name ORDER BY search_name), '[]') FROM assignments WHERE shift_id = shifts.id
) AS people`

// The subqueries on assignments and shift_quotas are filtered by their row policies, so neither
// condition reveals anything about another company.
const (
	companyCondition = `(
		shifts.id IN (SELECT shift_id FROM assignments WHERE company_id = @company)
		OR shifts.id IN (SELECT shift_id FROM shift_quotas WHERE company_id = @company AND quota > 0))`
	searchCondition = `(
		job_role_id IN (SELECT id FROM job_roles WHERE project_id = @project AND strpos(normalize_search(name), normalize_search(@search)) > 0)
		OR post_id IN (SELECT id FROM posts WHERE project_id = @project AND strpos(normalize_search(name), normalize_search(@search)) > 0)
		OR show_id IN (SELECT id FROM shows WHERE project_id = @project AND strpos(normalize_search(name), normalize_search(@search)) > 0)
		OR strpos(search_note, (SELECT normalize_search(@search))) > 0
		OR shifts.id IN (
			SELECT shift_id FROM assignments WHERE project_id = @project AND user_id = ANY (ARRAY(
				SELECT user_id FROM project_members
				WHERE project_id = @project AND strpos(search_name, (SELECT normalize_search(@search))) > 0
			))
		))`
)

// shiftRow adds the columns that the grid order sorts by.
type shiftRow struct {
	api.Shift
	RoleName string
	// LineNumber counts the shifts of one role on one day, in order of time.
	LineNumber int
}

var (
	timeOrder = database.Keyset[shiftRow]{
		Order: "day, starts_at, id",
		After: "(day, starts_at, id) > (?, ?, ?)",
		GetKey: func(row shiftRow) []string {
			return []string{string(row.Day), row.StartsAt.Format(time.RFC3339Nano), row.ID.String()}
		},
	}
	gridOrder = database.Keyset[shiftRow]{
		Order: "role_name, job_role_id, line_number, day",
		After: "(role_name, job_role_id, line_number, day) > (?, ?, ?, ?)",
		GetKey: func(row shiftRow) []string {
			return []string{row.RoleName, row.JobRoleID.String(), strconv.Itoa(row.LineNumber), string(row.Day)}
		},
	}
)

// GetBoard totals the matching shifts for each role and day.
func GetBoard(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, params api.GetBoardParams) (api.Board, error) {
	board := api.Board{Cells: []api.BoardCell{}}
	if !viewer.HasProject(projectID) {
		return board, apperror.NotFound("project")
	}
	err := filterShifts(tx, projectID, params).Select(`job_role_id, day,
		sum(required) AS required, sum(assigned_count) AS assigned_count,
		sum(greatest(0, required - assigned_count)) AS unfilled_count,
		count(*) FILTER (WHERE status = 'open') AS open_count,
		count(*) FILTER (WHERE status = 'partial') AS partial_count,
		count(*) FILTER (WHERE status = 'finalized') AS finalized_count`).
		Group("day, job_role_id").Order("day, job_role_id").Find(&board.Cells).Error
	return board, err
}

// ListShifts returns a page of the matching shifts.
func ListShifts(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, params api.ListShiftsParams) (api.ShiftPage, error) {
	if !viewer.HasProject(projectID) {
		return api.ShiftPage{}, apperror.NotFound("project")
	}
	filters := api.GetBoardParams{Company: params.Company, Role: params.Role, Status: params.Status, Search: params.Search}
	query, keyset := filterDays(filterShifts(tx, projectID, filters), params), timeOrder
	isGrid := getOrDefault(params.Sort, api.ListShiftsParamsSortTime) == api.ListShiftsParamsSortGrid
	withPeople := getOrDefault(params.WithPeople, false)
	columns := shiftColumns
	if isGrid {
		query, keyset, columns = addGridColumns(tx, projectID, query), gridOrder, columns+", role_name, line_number"
	}
	if withPeople {
		columns += ", " + peopleColumn
	}
	listFields := func(row *shiftRow) []any {
		fields := listShiftFields(&row.Shift)
		if isGrid {
			fields = append(fields, &row.RoleName, &row.LineNumber)
		}
		if withPeople {
			fields = append(fields, database.DecodeJSON(&row.People))
		}
		return fields
	}

	page := database.PageRequest{Cursor: params.Cursor, Limit: params.Limit}
	rows, nextCursor, err := database.ScanPage(query.Select(columns), keyset, page, listFields)
	shifts := make([]api.Shift, len(rows))
	for index, row := range rows {
		shifts[index] = row.Shift
	}
	return api.ShiftPage{Items: shifts, NextCursor: nextCursor}, err
}

func filterShifts(tx *gorm.DB, projectID uuid.UUID, filters api.GetBoardParams) *gorm.DB {
	query := tx.Table("shifts").Where("project_id = ? AND NOT is_archived", projectID)
	if filters.Role != nil {
		query = query.Where("job_role_id = ?", filters.Role)
	}
	if filters.Status != nil {
		query = query.Where("status = ?", string(*filters.Status))
	}
	if filters.Company != nil {
		query = query.Where(companyCondition, map[string]any{"company": *filters.Company})
	}
	if search := strings.TrimSpace(getOrDefault(filters.Search, "")); search != "" {
		query = query.Where(searchCondition, map[string]any{"project": projectID, "search": search})
	}
	return query
}

func filterDays(query *gorm.DB, params api.ListShiftsParams) *gorm.DB {
	if params.Day != nil {
		query = query.Where("day = ?", *params.Day)
	}
	if params.From != nil {
		query = query.Where("day >= ?", *params.From)
	}
	if params.To != nil {
		query = query.Where("day <= ?", *params.To)
	}
	return query
}

func addGridColumns(tx *gorm.DB, projectID uuid.UUID, filtered *gorm.DB) *gorm.DB {
	// MATERIALIZED normalizes each role's name once instead of once a shift.
	return tx.Table(`(
		WITH roles AS MATERIALIZED (
			SELECT id AS job_role_id, normalize_search(name) AS role_name FROM job_roles WHERE project_id = ?
		)
		SELECT *, row_number() OVER (PARTITION BY job_role_id, day ORDER BY starts_at, id) AS line_number
		FROM (?) AS filtered JOIN roles USING (job_role_id)
	) AS shifts`, projectID, filtered)
}
