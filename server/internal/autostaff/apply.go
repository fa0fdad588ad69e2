package autostaff

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/schedule"
)

var errAlreadyApplied = apperror.Conflict("already_applied", "This proposal has already been applied.")

// pendingAssignment is a proposed assignment, with the result of its recheck as Obstacle.
type pendingAssignment struct {
	ID       uuid.UUID         `json:"id"`
	Obstacle schedule.Obstacle `json:"obstacle"`
	ShiftID  uuid.UUID         `json:"-"`
	UserID   uuid.UUID         `json:"-"`
	// IsShiftChanged is true for a shift that was edited or has started since the proposal.
	IsShiftChanged bool `json:"-"`
}

// ApplyProposal makes the proposed assignments that still break no rule, and records an obstacle
// for each of the others.
func ApplyProposal(tx *gorm.DB, viewer *model.Viewer, proposalID uuid.UUID, now time.Time) (api.StaffingProposal, error) {
	proposal, err := lockUnappliedProposal(tx, proposalID)
	if err != nil {
		return proposal, err
	}
	// Another write can book one of these people without sharing a shift, or even a project.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(get_schedule_lock_key())").Error; err != nil {
		return proposal, err
	}
	shiftIDs := tx.Table("proposed_assignments").Select("shift_id").Where("proposal_id = ? AND NOT is_removed", proposalID)
	if err := tx.Exec("SELECT count(*) FROM lock_shifts(ARRAY(?))", shiftIDs).Error; err != nil {
		return proposal, err
	}
	problem, err := loadProblem(tx, viewer, proposal.ProjectID, tx.Where("id IN (?)", shiftIDs))
	if err != nil {
		return proposal, err
	}
	assignments, err := loadPendingAssignments(tx, proposalID, now)
	if err != nil {
		return proposal, err
	}
	recheckAssignments(problem, assignments)

	if err := storeOutcomes(tx, proposal.ProjectID, assignments); err != nil {
		return proposal, err
	}
	if err := tx.Exec("UPDATE staffing_proposals SET applied_at = ? WHERE id = ?", now, proposalID).Error; err != nil {
		return proposal, err
	}
	return GetProposal(tx, proposalID)
}

func lockUnappliedProposal(tx *gorm.DB, proposalID uuid.UUID) (api.StaffingProposal, error) {
	proposal, err := takeProposal(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), proposalID)
	if err == nil && proposal.AppliedAt != nil {
		err = errAlreadyApplied
	}
	return proposal, err
}

func loadPendingAssignments(tx *gorm.DB, proposalID uuid.UUID, now time.Time) ([]pendingAssignment, error) {
	var assignments []pendingAssignment
	err := tx.Raw(`
		SELECT proposed.id, shift_id, user_id, version <> shift_version OR starts_at <= ? AS is_shift_changed
		FROM proposed_assignments proposed
		JOIN staffing_proposal_shifts USING (shift_id, proposal_id) JOIN shifts ON shifts.id = shift_id
		WHERE proposal_id = ? AND NOT is_removed ORDER BY proposed.sort_index`, now, proposalID).Scan(&assignments).Error
	return assignments, err
}

// recheckAssignments sets the Obstacle of each assignment, given those that passed before it.
func recheckAssignments(problem Problem, assignments []pendingAssignment) {
	r := createRoster(problem)
	shiftByID, personByID := map[uuid.UUID]*shiftState{}, map[uuid.UUID]*personState{}
	for _, shift := range r.shifts {
		shiftByID[shift.ID] = shift
	}
	for _, person := range r.people {
		personByID[person.ID] = person
	}
	for index := range assignments {
		assignment := &assignments[index]
		shift, person := shiftByID[assignment.ShiftID], personByID[assignment.UserID]
		switch {
		case assignment.IsShiftChanged:
			assignment.Obstacle = obstacleShiftChanged
		case shift == nil:
			assignment.Obstacle = obstacleShiftFull
		case person == nil:
			assignment.Obstacle = obstacleNotAssignable
		default:
			assignment.Obstacle = r.findObstacle(person, shift)
		}
		if assignment.Obstacle == schedule.NoObstacle {
			shift.addPerson(person)
		}
	}
}

func storeOutcomes(tx *gorm.DB, projectID uuid.UUID, assignments []pendingAssignment) error {
	var shiftIDs, userIDs database.UUIDArray
	skipped := []pendingAssignment{}
	for _, assignment := range assignments {
		if assignment.Obstacle == schedule.NoObstacle {
			shiftIDs, userIDs = append(shiftIDs, assignment.ShiftID), append(userIDs, assignment.UserID)
		} else {
			skipped = append(skipped, assignment)
		}
	}
	if err := schedule.InsertAssignments(tx, projectID, shiftIDs, userIDs); err != nil {
		return err
	}
	return execWithRows(tx, `
		UPDATE proposed_assignments SET obstacle = skipped.obstacle
		FROM json_to_recordset(?) AS skipped (id uuid, obstacle text) WHERE proposed_assignments.id = skipped.id`, skipped)
}
