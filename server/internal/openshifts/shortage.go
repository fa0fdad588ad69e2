package openshifts

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/schedule"
)

const maxCandidatesPerKind = 20

var errProposalOutdated = apperror.Conflict("proposal_outdated", "Things have changed since this was proposed. Look at the list again.")

type runningShift struct {
	api.ListedShift
	Required int
}

// postState is the running shifts of a post and their crew at one instant.
type postState struct {
	post   model.Post
	now    time.Time
	shifts []runningShift
	crew   []api.PostCrewMember
}

// GetShortage returns what a post lacks now, and the candidates for one of its running shifts.
func GetShortage(tx *gorm.DB, viewer *model.Viewer, postID uuid.UUID, shiftID *uuid.UUID, now time.Time) (api.Shortage, error) {
	state, err := loadPostState(tx, viewer, postID, now)
	shortage := state.describeShortage()
	if err != nil || len(shortage.Shifts) == 0 {
		return shortage, err
	}
	shortage.ShiftID = &shortage.Shifts[0].ShiftID
	if shiftID != nil && includesShift(shortage.Shifts, *shiftID) {
		shortage.ShiftID = shiftID
	}
	proposals, err := listProposals(tx, state, *shortage.ShiftID, schedule.SelectCrewMembers(tx, viewer, state.post.ProjectID))

	countByKind := map[api.ShortageCandidateKind]int{}
	for _, proposed := range proposals {
		if countByKind[proposed.Kind]++; countByKind[proposed.Kind] <= maxCandidatesPerKind {
			shortage.Candidates = append(shortage.Candidates, proposed.ShortageCandidate)
		}
	}
	return shortage, err
}

// FixShortage applies one proposal if it still holds, and returns the id of the project.
func FixShortage(tx *gorm.DB, viewer *model.Viewer, shiftID uuid.UUID, fix api.ShortageFix, now time.Time) (uuid.UUID, error) {
	shift, err := schedule.GetShift(tx, shiftID)
	if err != nil {
		return uuid.Nil, err
	}
	member := schedule.SelectCrewMembers(tx, viewer, shift.ProjectID).Where("user_id = ?", fix.UserID).Session(&gorm.Session{})
	if _, err := database.TakeOne[schedule.MemberRow](member, "person"); err != nil {
		return uuid.Nil, err
	}
	if shift.PostID == nil {
		return uuid.Nil, errProposalOutdated
	}
	if err := lockRunningShifts(tx, fix.UserID, shift.ProjectID, now); err != nil {
		return uuid.Nil, err
	}
	state, err := loadPostState(tx, viewer, *shift.PostID, now)
	if err != nil {
		return uuid.Nil, err
	}
	if !includesShift(state.describeShortage().Shifts, shiftID) {
		return uuid.Nil, errProposalOutdated
	}
	proposals, err := listProposals(tx, state, shiftID, member)
	if err != nil {
		return uuid.Nil, err
	}
	if len(proposals) == 0 || !proposals[0].matchesFix(fix) {
		return uuid.Nil, errProposalOutdated
	}
	if err := removeRunningAssignments(tx, fix.UserID, shift.ProjectID, now); err != nil {
		return uuid.Nil, err
	}
	return shift.ProjectID, assignProposal(tx, viewer, shiftID, proposals[0])
}

// lockRunningShifts includes the shifts of every post, because a move depends on the surplus of
// the post that the person leaves.
func lockRunningShifts(tx *gorm.DB, userID, projectID uuid.UUID, now time.Time) error {
	var shiftIDs []uuid.UUID
	if err := selectRunningShifts(tx, projectID, now).Pluck("id", &shiftIDs).Error; err != nil {
		return err
	}
	return lockPersonAndShifts(tx, userID, shiftIDs...)
}

func removeRunningAssignments(tx *gorm.DB, userID, projectID uuid.UUID, now time.Time) error {
	return tx.Exec("DELETE FROM assignments WHERE user_id = ? AND shift_id IN (?)",
		userID, selectRunningShifts(tx, projectID, now).Select("id")).Error
}

func assignProposal(tx *gorm.DB, viewer *model.Viewer, shiftID uuid.UUID, proposed proposal) (err error) {
	if proposed.Replaces != nil {
		_, _, err = schedule.ReplaceAssignment(tx, proposed.Replaces.AssignmentID, proposed.UserID)
	} else {
		_, _, err = schedule.Assign(tx, viewer, api.AssignmentInput{ShiftID: shiftID, UserIds: []uuid.UUID{proposed.UserID}})
	}
	if err != nil {
		return err
	}
	// A person who is coming counts as expected, so the next proposal does not replace them.
	return tx.Exec("UPDATE assignments SET state = ? WHERE shift_id = ? AND user_id = ?", model.AssignmentComing, shiftID, proposed.UserID).Error
}

func selectRunningShifts(tx *gorm.DB, projectID uuid.UUID, now time.Time) *gorm.DB {
	return tx.Table("shifts").Where("project_id = ? AND starts_at <= ? AND ends_at > ? AND NOT is_archived", projectID, now, now)
}

func loadPostState(tx *gorm.DB, viewer *model.Viewer, postID uuid.UUID, now time.Time) (state postState, err error) {
	if !viewer.HasPermission("presence.view") {
		return state, apperror.Forbidden()
	}
	state.now = now
	if state.post, err = database.TakeOne[model.Post](tx.Where("id = ?", postID), "post"); err != nil {
		return state, err
	}
	err = selectRunningShifts(tx, state.post.ProjectID, now).Select("*, id AS shift_id").
		Where("post_id = ?", postID).Order("starts_at, id").Scan(&state.shifts).Error
	if err != nil {
		return state, err
	}
	shiftIDs := make(database.UUIDArray, len(state.shifts))
	for index, shift := range state.shifts {
		shiftIDs[index] = shift.ShiftID
	}
	err = tx.Raw("SELECT * FROM list_post_crew(?, ?, ?, ?, true) ORDER BY search_name, assignment_id",
		state.post.ProjectID, postID, shiftIDs, now).Scan(&state.crew).Error
	return state, err
}

// describeShortage lists the shifts that lack the most people first, and none when the post is not short.
func (state postState) describeShortage() api.Shortage {
	shortage := api.Shortage{Shifts: []api.ListedShift{}, Candidates: []api.ShortageCandidate{}}
	missingByShift := map[uuid.UUID]int{}
	for _, shift := range state.shifts {
		shortage.Required += shift.Required
		missingByShift[shift.ShiftID] = shift.Required
	}
	for _, member := range state.crew {
		switch {
		case member.Status == api.PostCrewMemberStatusPresent:
			shortage.PresentCount++
		case isExpected(member):
			shortage.ExpectedCount++
		default:
			continue
		}
		if member.ShiftID != nil {
			missingByShift[*member.ShiftID]--
		}
	}
	for _, shift := range state.shifts {
		if missingByShift[shift.ShiftID] > 0 && shortage.PresentCount+shortage.ExpectedCount < shortage.Required {
			shortage.Shifts = append(shortage.Shifts, shift.ListedShift)
		}
	}
	slices.SortStableFunc(shortage.Shifts, func(a, b api.ListedShift) int {
		return cmp.Compare(missingByShift[b.ShiftID], missingByShift[a.ShiftID])
	})
	return shortage
}

// isExpected is true for a person who has confirmed and not arrived, until a lead marks them as a no-show.
func isExpected(member api.PostCrewMember) bool {
	return member.Status == api.PostCrewMemberStatusComing && member.IsConfirmed
}

func includesShift(shifts []api.ListedShift, shiftID uuid.UUID) bool {
	return slices.ContainsFunc(shifts, func(shift api.ListedShift) bool { return shift.ShiftID == shiftID })
}
