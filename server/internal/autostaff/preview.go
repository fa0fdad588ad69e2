package autostaff

import (
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
)

const (
	proposalRecordName = "proposal"

	shiftJSON = `(
		SELECT json_build_object('id', id, 'job_role_id', job_role_id, 'post_id', post_id,
			'day', day, 'starts_at', starts_at, 'ends_at', ends_at)
		FROM shifts WHERE shifts.id = listed.shift_id
	) AS shift`
	proposedMinutesSQL = `(
		SELECT coalesce(extract(epoch FROM sum(ends_at - starts_at)) / 60, 0)::integer
		FROM proposed_assignments other JOIN shifts ON shifts.id = other.shift_id
		WHERE other.user_id = listed.user_id AND other.proposal_id = listed.proposal_id AND NOT other.is_removed
	) AS proposed_minutes`
	removedCountSQL = `(
		SELECT count(*) FROM proposed_assignments
		WHERE shift_id = listed.shift_id AND proposal_id = listed.proposal_id AND is_removed
	)`
)

// sortedRow is a list item with its keyset column.
type sortedRow[Item any] struct {
	Item      Item `gorm:"embedded"`
	SortIndex int
}

// GetProposal returns the totals of one of the viewer's proposals.
func GetProposal(tx *gorm.DB, proposalID uuid.UUID) (api.StaffingProposal, error) {
	query := tx.Table("staffing_proposals").Where("id = ?", proposalID).
		Select(`staffing_proposals.*, totals.*, removed_count + (
			SELECT coalesce(sum(unfilled_count), 0) FROM staffing_proposal_shifts WHERE proposal_id = staffing_proposals.id
		) AS empty_count`).
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) FILTER (WHERE NOT is_removed AND obstacle IS NULL) AS assignment_count,
				count(DISTINCT user_id) FILTER (WHERE NOT is_removed AND obstacle IS NULL) AS person_count,
				count(*) FILTER (WHERE is_removed) AS removed_count, count(obstacle) AS skipped_count
			FROM proposed_assignments WHERE proposal_id = staffing_proposals.id
		) AS totals`)
	return database.TakeOne[api.StaffingProposal](query, proposalRecordName)
}

// ListAssignments returns a page of a proposal's assignments; once it is applied, of the skipped ones.
func ListAssignments(tx *gorm.DB, proposalID uuid.UUID, page database.PageRequest) (api.ProposedAssignmentPage, error) {
	proposal, err := takeProposal(tx, proposalID)
	if err != nil {
		return api.ProposedAssignmentPage{}, err
	}
	// The join hides a person who has left the viewer's scope since.
	query := tx.Table("proposed_assignments AS listed").Where("proposal_id = ?", proposalID).
		Select("listed.*, display_name, company_id, " + shiftJSON + ", " + proposedMinutesSQL).
		Joins("JOIN project_members USING (user_id, project_id)")
	if proposal.AppliedAt != nil {
		query = query.Where("obstacle IS NOT NULL")
	}
	rows, nextCursor, err := database.FindPage(query, createKeyset[api.ProposedAssignment](), page)
	return api.ProposedAssignmentPage{Items: listItems(rows), NextCursor: nextCursor}, err
}

// ListVacancies returns a page of the shifts that a proposal leaves short.
func ListVacancies(tx *gorm.DB, proposalID uuid.UUID, page database.PageRequest) (api.ProposalVacancyPage, error) {
	if _, err := takeProposal(tx, proposalID); err != nil {
		return api.ProposalVacancyPage{}, err
	}
	query := tx.Table("staffing_proposal_shifts AS listed").
		Select("listed.*, "+shiftJSON+", "+removedCountSQL+" AS removed_count").
		Where("proposal_id = ? AND (unfilled_count > 0 OR "+removedCountSQL+" > 0)", proposalID)
	rows, nextCursor, err := database.FindPage(query, createKeyset[api.ProposalVacancy](), page)
	return api.ProposalVacancyPage{Items: listItems(rows), NextCursor: nextCursor}, err
}

// SetAssignmentRemoved removes one assignment from its proposal, or restores it.
func SetAssignmentRemoved(tx *gorm.DB, assignmentID uuid.UUID, isRemoved bool) error {
	assignment, err := database.TakeOne[struct{ ProposalID uuid.UUID }](
		tx.Table("proposed_assignments").Where("id = ?", assignmentID), proposalRecordName)
	if err != nil {
		return err
	}
	if _, err := lockUnappliedProposal(tx, assignment.ProposalID); err != nil {
		return err
	}
	return tx.Exec("UPDATE proposed_assignments SET is_removed = ? WHERE id = ?", isRemoved, assignmentID).Error
}

// takeProposal returns a proposal without its totals.
func takeProposal(query *gorm.DB, proposalID uuid.UUID) (api.StaffingProposal, error) {
	return database.TakeOne[api.StaffingProposal](query.Table("staffing_proposals").Where("id = ?", proposalID), proposalRecordName)
}

func createKeyset[Item any]() database.Keyset[sortedRow[Item]] {
	return database.Keyset[sortedRow[Item]]{
		Order:  "sort_index",
		After:  "sort_index > ?",
		GetKey: func(row sortedRow[Item]) []string { return []string{strconv.Itoa(row.SortIndex)} },
	}
}

func listItems[Item any](rows []sortedRow[Item]) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = row.Item
	}
	return items
}
