package schedule

import (
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

const (
	defaultCandidatePageSize = 100

	hasSkillSQL = `coalesce((
		SELECT bool_or(job_role_id = @role) FROM member_skills skill
		WHERE skill.project_id = @project AND skill.user_id = project_members.user_id), true)`
	isUnavailableSQL = `user_id IN (
		SELECT user_id FROM unavailable_periods WHERE project_id = @project AND starts_at < @end AND ends_at > @start)`
)

// candidateRanks holds one condition on project_members for each rank, best first.
var candidateRanks = []string{
	"NOT " + isUnavailableSQL + " AND " + hasSkillSQL,
	"NOT " + isUnavailableSQL + " AND NOT " + hasSkillSQL,
	isUnavailableSQL,
}

type memberRow struct {
	UserID      uuid.UUID
	DisplayName string
	SearchName  string
	CompanyID   *uuid.UUID
}

var membersByName = database.Keyset[memberRow]{
	Order:  "search_name, user_id",
	After:  "(search_name, user_id) > (?, ?)",
	GetKey: func(row memberRow) []string { return []string{row.SearchName, row.UserID.String()} },
}

// ListCandidates returns a page of the people in the viewer's scope who are not on the shift.
func ListCandidates(tx *gorm.DB, viewer *model.Viewer, shiftID uuid.UUID, params api.ListCandidatesParams) (api.CandidatePage, error) {
	shift, err := GetShift(tx, shiftID)
	if err != nil {
		return api.CandidatePage{}, err
	}
	query := selectAssignableMembers(tx, viewer, shift.ProjectID, params.Company, params.Search).
		Where("user_id NOT IN (SELECT user_id FROM assignments WHERE shift_id = ?)", shift.ID)
	rows, nextCursor, err := findRankedPage(query, shift, getOrDefault(params.Cursor, ""), getOrDefault(params.Limit, defaultCandidatePageSize))
	if err != nil {
		return api.CandidatePage{}, err
	}
	workloads, err := loadWorkloads(tx, shift, listUserIDs(rows))
	if err != nil {
		return api.CandidatePage{}, err
	}
	candidates := make([]api.Candidate, len(rows))
	for index, row := range rows {
		candidates[index] = api.Candidate{UserID: row.UserID, DisplayName: row.DisplayName, CompanyID: row.CompanyID, Workload: workloads[index]}
	}
	return api.CandidatePage{Items: candidates, NextCursor: nextCursor}, nil
}

// findRankedPage reads one rank after another along the name index. Sorting by a computed rank
// would evaluate every member for each page.
func findRankedPage(query *gorm.DB, shift api.Shift, cursor string, limit int) ([]memberRow, nullable.Nullable[string], error) {
	firstRank, nameCursor, err := parseRankedCursor(cursor)
	if err != nil {
		return nil, nil, err
	}
	values := map[string]any{"project": shift.ProjectID, "role": shift.JobRoleID, "start": shift.StartsAt, "end": shift.EndsAt}
	var rows []memberRow
	for rank := firstRank; rank < len(candidateRanks); rank++ {
		if len(rows) == limit {
			return rows, formatRankedCursor(rank, ""), nil
		}
		rankQuery := query.Session(&gorm.Session{}).Where(candidateRanks[rank], values)
		rankRows, nextCursor, err := database.FindPage(rankQuery, membersByName, database.PageRequest{Cursor: &nameCursor, Limit: new(limit - len(rows))})
		if err != nil {
			return nil, nil, err
		}
		rows, nameCursor = slices.Concat(rows, rankRows), ""
		if !nextCursor.IsNull() {
			return rows, formatRankedCursor(rank, nextCursor.MustGet()), nil
		}
	}
	return rows, nullable.NewNullNullable[string](), nil
}

func formatRankedCursor(rank int, nameCursor string) nullable.Nullable[string] {
	return nullable.NewNullableWithValue(strconv.Itoa(rank) + "." + nameCursor)
}

func parseRankedCursor(cursor string) (rank int, nameCursor string, err error) {
	if cursor == "" {
		return 0, "", nil
	}
	rankText, nameCursor, _ := strings.Cut(cursor, ".")
	if rank, err = strconv.Atoi(rankText); err != nil || rank < 0 {
		return 0, "", apperror.InvalidField("cursor", "This list has changed. Reload it.")
	}
	return rank, nameCursor, nil
}

func selectAssignableMembers(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, companyID *uuid.UUID, search *string) *gorm.DB {
	query := tx.Table("project_members").Select("user_id, display_name, search_name, company_id").
		Where("project_id = ?", projectID).Where(isAssignableSQL)
	if companyID != nil {
		query = query.Where("company_id = ?", companyID)
	}
	for _, word := range strings.Fields(getOrDefault(search, "")) {
		query = query.Where("strpos(search_name, (SELECT normalize_search(?))) > 0", word)
	}
	return database.LimitToViewerCompany(query, viewer, projectID, "company_id")
}

func listUserIDs(rows []memberRow) database.UUIDArray {
	userIDs := make(database.UUIDArray, len(rows))
	for index, row := range rows {
		userIDs[index] = row.UserID
	}
	return userIDs
}
