package autostaff

import (
	"encoding/json"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/project"
	"tentpole/internal/schedule"
)

type proposalShiftRow struct {
	ShiftID        uuid.UUID                 `json:"shift_id"`
	SortIndex      int                       `json:"sort_index"`
	ShiftVersion   int                       `json:"shift_version"`
	UnfilledCount  int                       `json:"unfilled_count"`
	ObstacleCounts map[schedule.Obstacle]int `json:"obstacle_counts"`
}

type proposedAssignmentRow struct {
	ShiftID         uuid.UUID `json:"shift_id"`
	UserID          uuid.UUID `json:"user_id"`
	SortIndex       int       `json:"sort_index"`
	ExistingMinutes int       `json:"existing_minutes"`
	HasMarkedSkill  bool      `json:"has_marked_skill"`
	FillsQuota      bool      `json:"fills_quota"`
}

// CreateProposal plans the shifts that start after now, and stores the result in place of the
// viewer's previous proposal in the project.
func CreateProposal(tx *gorm.DB, viewer *model.Viewer, input api.StaffingProposalInput, now time.Time) (api.StaffingProposal, error) {
	shiftQuery := tx.Where("project_id = ? AND starts_at > ?", input.ProjectID, now)
	if input.Day != nil {
		shiftQuery = shiftQuery.Where("day = ?", *input.Day)
	}
	problem, err := loadProblem(tx, viewer, input.ProjectID, shiftQuery)
	if err != nil {
		return api.StaffingProposal{}, err
	}
	plans := Plan(problem)

	proposalID := uuid.New()
	if err := tx.Exec("DELETE FROM staffing_proposals WHERE project_id = ? AND created_by = ?", input.ProjectID, viewer.ID).Error; err != nil {
		return api.StaffingProposal{}, err
	}
	err = tx.Exec("INSERT INTO staffing_proposals (id, project_id, created_by, day) VALUES (?, ?, ?, ?)", proposalID, input.ProjectID, viewer.ID, input.Day).Error
	if err != nil {
		return api.StaffingProposal{}, err
	}
	if err := insertShifts(tx, proposalID, problem, plans); err != nil {
		return api.StaffingProposal{}, err
	}
	if err := insertProposedAssignments(tx, proposalID, input.ProjectID, problem, plans); err != nil {
		return api.StaffingProposal{}, err
	}
	return GetProposal(tx, proposalID)
}

// loadProblem loads the vacant shifts of shiftQuery, and the active crew and leads in the viewer's scope.
func loadProblem(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, shiftQuery *gorm.DB) (Problem, error) {
	shiftProject, err := project.Get(tx, projectID)
	if err != nil {
		return Problem{}, err
	}
	problem := Problem{MinimumRest: schedule.GetMinimumRest(shiftProject)}
	if problem.Shifts, err = schedule.FindVacantShifts(shiftQuery); err != nil {
		return problem, err
	}
	var members []schedule.MemberRow
	// Ids are random, so ties between equal hours do not favour the start of the alphabet.
	if err := schedule.SelectCrewMembers(tx, viewer, projectID).Order("user_id").Scan(&members).Error; err != nil {
		return problem, err
	}
	commitmentsByUser, err := schedule.LoadCommitments(tx, projectID, schedule.ListUserIDs(members))
	for _, member := range members {
		problem.People = append(problem.People, Person{ID: member.UserID, CompanyID: member.CompanyID, Commitments: commitmentsByUser[member.UserID]})
	}
	return problem, err
}

func insertShifts(tx *gorm.DB, proposalID uuid.UUID, problem Problem, plans []ShiftPlan) error {
	rows := make([]proposalShiftRow, len(plans))
	for index, plan := range plans {
		shift := problem.Shifts[index]
		rows[index] = proposalShiftRow{shift.ID, index, shift.Version, plan.UnfilledCount, plan.ObstacleCounts}
	}
	// The join leaves out a shift that was deleted during planning.
	return execWithRows(tx, `
		INSERT INTO staffing_proposal_shifts (proposal_id, shift_id, sort_index, shift_version, unfilled_count, obstacle_counts)
		SELECT ?, shift_id, sort_index, shift_version, unfilled_count, obstacle_counts
		FROM json_populate_recordset(NULL::staffing_proposal_shifts, ?) JOIN shifts ON shifts.id = shift_id`, rows, proposalID)
}

func insertProposedAssignments(tx *gorm.DB, proposalID, projectID uuid.UUID, problem Problem, plans []ShiftPlan) error {
	personByID := map[uuid.UUID]Person{}
	for _, person := range problem.People {
		personByID[person.ID] = person
	}
	rows := []proposedAssignmentRow{}
	for index, plan := range plans {
		shift := problem.Shifts[index]
		for _, userID := range plan.UserIDs {
			person := personByID[userID]
			rows = append(rows, proposedAssignmentRow{
				ShiftID: shift.ID, UserID: userID, SortIndex: len(rows), ExistingMinutes: int(person.PlannedTime.Minutes()),
				HasMarkedSkill: len(person.JobRoleIDs) > 0, FillsQuota: hasQuota(shift, person.CompanyID),
			})
		}
	}
	return execWithRows(tx, `
		INSERT INTO proposed_assignments (
			proposal_id, project_id, shift_id, user_id, sort_index, existing_minutes, has_marked_skill, fills_quota)
		SELECT ?, ?, shift_id, user_id, sort_index, existing_minutes, has_marked_skill, fills_quota
		FROM json_populate_recordset(NULL::proposed_assignments, ?) JOIN shifts ON shifts.id = shift_id`, rows, proposalID, projectID)
}

func hasQuota(shift schedule.VacantShift, companyID *uuid.UUID) bool {
	return companyID != nil &&
		slices.ContainsFunc(shift.Capacity.Quotas, func(quota api.ShiftQuota) bool { return quota.CompanyID == *companyID })
}

// execWithRows binds values, and then rows as JSON to the last placeholder of statement.
func execWithRows(tx *gorm.DB, statement string, rows any, values ...any) error {
	rowsJSON, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return tx.Exec(statement, append(values, string(rowsJSON))...).Error
}
