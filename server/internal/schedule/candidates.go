package schedule

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

const (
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

// ListCandidates returns a page of the people in the viewer's scope who are not on the shift.
func ListCandidates(tx *gorm.DB, viewer *model.Viewer, shiftID uuid.UUID, params api.ListCandidatesParams) (api.CandidatePage, error) {
	shift, err := GetShift(tx, shiftID)
	if err != nil {
		return api.CandidatePage{}, err
	}
	query := filterMembers(tx, viewer, shift.ProjectID, params.Company, params.Search).
		Where("user_id NOT IN (SELECT user_id FROM assignments WHERE shift_id = ?)", shift.ID)
	rows, nextCursor, err := findRankedPage(query, shift, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return api.CandidatePage{}, err
	}
	workloads, err := loadWorkloads(tx, shift, ListUserIDs(rows))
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
func findRankedPage(query *gorm.DB, shift api.Shift, page database.PageRequest) ([]MemberRow, nullable.Nullable[string], error) {
	values := map[string]any{"project": shift.ProjectID, "role": shift.JobRoleID, "start": shift.StartsAt, "end": shift.EndsAt}
	rankQueries := make([]*gorm.DB, len(candidateRanks))
	for rank, condition := range candidateRanks {
		rankQueries[rank] = query.Session(&gorm.Session{}).Where(condition, values)
	}
	return database.FindSectionedPage(rankQueries, MembersByName, page)
}
