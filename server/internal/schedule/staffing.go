package schedule

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

type candidateRow struct {
	UserID      uuid.UUID
	DisplayName string
	SearchName  string
	CompanyID   *uuid.UUID
}

var candidatesByName = database.Keyset[candidateRow]{
	Order:  "search_name, user_id",
	After:  "(search_name, user_id) > (?, ?)",
	GetKey: func(row candidateRow) []string { return []string{row.SearchName, row.UserID.String()} },
}

// GetStaffing returns a shift with the assignees in the viewer's scope.
func GetStaffing(tx *gorm.DB, shiftID uuid.UUID) (api.Staffing, error) {
	shift, err := GetShift(tx, shiftID)
	if err != nil {
		return api.Staffing{}, err
	}
	capacity, err := loadCapacity(tx, shift)
	if err != nil {
		return api.Staffing{}, err
	}
	assignments, err := findAssignments(tx, shiftID)
	if err != nil {
		return api.Staffing{}, err
	}
	userIDs := make(database.UUIDArray, len(assignments))
	for index, assignment := range assignments {
		userIDs[index] = assignment.UserID
	}
	workloads, err := loadWorkloads(tx, shift, userIDs)
	if err != nil {
		return api.Staffing{}, err
	}
	assignees := make([]api.StaffingAssignee, len(assignments))
	for index, assignment := range assignments {
		assignees[index] = api.StaffingAssignee{Assignment: assignment, Workload: workloads[index]}
	}
	return api.Staffing{Shift: shift, ReservedCount: capacity.ReservedCount, Assignees: assignees}, nil
}

// ListCandidates returns a page of the people in the viewer's scope who are not on the shift.
func ListCandidates(tx *gorm.DB, viewer *model.Viewer, shiftID uuid.UUID, params api.ListCandidatesParams) (api.CandidatePage, error) {
	shift, err := GetShift(tx, shiftID)
	if err != nil {
		return api.CandidatePage{}, err
	}
	page := database.PageRequest{Cursor: params.Cursor, Limit: params.Limit}
	rows, nextCursor, err := database.FindPage(selectCandidates(tx, viewer, shift, params), candidatesByName, page)
	if err != nil {
		return api.CandidatePage{}, err
	}
	userIDs := make(database.UUIDArray, len(rows))
	for index, row := range rows {
		userIDs[index] = row.UserID
	}
	workloads, err := loadWorkloads(tx, shift, userIDs)
	if err != nil {
		return api.CandidatePage{}, err
	}
	candidates := make([]api.Candidate, len(rows))
	for index, row := range rows {
		candidates[index] = api.Candidate{UserID: row.UserID, DisplayName: row.DisplayName, CompanyID: row.CompanyID, Workload: workloads[index]}
	}
	return api.CandidatePage{Items: candidates, NextCursor: nextCursor}, nil
}

func selectCandidates(tx *gorm.DB, viewer *model.Viewer, shift api.Shift, params api.ListCandidatesParams) *gorm.DB {
	query := tx.Table("project_members").Select("user_id, display_name, search_name, company_id").
		Where("project_id = ?", shift.ProjectID).Where(isAssignableSQL).
		Where("user_id NOT IN (SELECT user_id FROM assignments WHERE shift_id = ?)", shift.ID)
	if params.Company != nil {
		query = query.Where("company_id = ?", params.Company)
	}
	for _, word := range strings.Fields(getOrDefault(params.Search, "")) {
		query = query.Where("strpos(search_name, (SELECT normalize_search(?))) > 0", word)
	}
	return database.LimitToViewerCompany(query, viewer, shift.ProjectID, "company_id")
}

// loadWorkloads returns the workload of each of userIDs, by index.
func loadWorkloads(tx *gorm.DB, shift api.Shift, userIDs database.UUIDArray) ([]api.Workload, error) {
	shiftProject, err := project.Get(tx, shift.ProjectID)
	if err != nil {
		return nil, err
	}
	bookingsByUser, err := loadBookings(tx, shift.ProjectID, userIDs)
	if err != nil {
		return nil, err
	}
	workloads := make([]api.Workload, len(userIDs))
	for index, userID := range userIDs {
		workloads[index] = describeWorkload(shiftProject, shift.ID, getPeriod(shift), bookingsByUser[userID])
	}
	return workloads, nil
}
