package openshifts

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/project"
	"tentpole/internal/schedule"
)

// fullRest is the time off after which one person is no better rested than another.
const fullRest = 48 * time.Hour

// replacementOrder lists the statuses of absent assignees, starting with the first to be replaced.
var replacementOrder = []api.PostCrewMemberStatus{
	api.PostCrewMemberStatusNoShow, api.PostCrewMemberStatusComing, api.PostCrewMemberStatusClockedOut,
}

type proposal struct {
	api.ShortageCandidate
	// score orders the candidates of one kind: the surplus of their post, or their minutes of rest.
	score int
}

type memberRow struct {
	UserID      uuid.UUID
	DisplayName string
	CompanyID   *uuid.UUID
}

// onSiteRow is a row of list_people_on_site.
type onSiteRow struct {
	UserID                 uuid.UUID
	PostID                 *uuid.UUID
	ClockIn                time.Time
	IsDueElsewhere         bool
	StayingCount, Required int
}

func selectMembers(tx *gorm.DB, viewer *model.Viewer, projectID uuid.UUID) *gorm.DB {
	query := tx.Table("project_members").Select("user_id, display_name, company_id").
		Where("project_id = ? AND active AND app_role IN ?", projectID, []string{model.RoleCrew, model.RoleLead})
	return database.LimitToViewerCompany(query, viewer, projectID, "company_id")
}

// listProposals returns those of memberQuery who can work the rest of the shift, spare people first.
func listProposals(tx *gorm.DB, state postState, shiftID uuid.UUID, memberQuery *gorm.DB) ([]proposal, error) {
	shiftProject, err := project.Get(tx, state.post.ProjectID)
	if err != nil {
		return nil, err
	}
	staffing, err := schedule.GetStaffing(tx, shiftID)
	if err != nil {
		return nil, err
	}
	onSiteByUser, err := loadPeopleOnSite(tx, shiftProject.ID, state.now)
	if err != nil {
		return nil, err
	}
	var members []memberRow
	if err := memberQuery.Order("search_name, user_id").Scan(&members).Error; err != nil {
		return nil, err
	}
	userIDs := make(database.UUIDArray, len(members))
	for index, member := range members {
		userIDs[index] = member.UserID
	}
	remainder := schedule.Period{Start: state.now, End: staffing.Shift.EndsAt}
	commitmentsByUser, err := schedule.LoadCommitments(tx, shiftProject.ID, userIDs)

	absentees := listAbsentees(state, staffing)
	var proposals []proposal
	for _, member := range members {
		person := commitmentsByUser[member.UserID]
		proposed := proposeFreePerson(member, person, state.now)
		if onSite, isOnSite := onSiteByUser[member.UserID]; isOnSite {
			if !onSite.isSpareFor(state.post.ID) {
				continue
			}
			proposed = proposeSparePerson(member, onSite)
			person.Booked = replaceRunningPeriods(person.Booked, schedule.Period{Start: onSite.ClockIn, End: state.now})
		}
		if len(listObstacles(person, shiftProject, staffing.Shift.JobRoleID, remainder)) > 0 {
			continue
		}
		var hasPosition bool
		if proposed.Replaces, hasPosition = findPosition(staffing, absentees, member.CompanyID); hasPosition {
			proposals = append(proposals, proposed)
		}
	}
	// "spare" sorts after "free".
	slices.SortStableFunc(proposals, func(a, b proposal) int {
		return cmp.Or(cmp.Compare(b.Kind, a.Kind), cmp.Compare(b.score, a.score))
	})
	return proposals, err
}

func loadPeopleOnSite(tx *gorm.DB, projectID uuid.UUID, now time.Time) (map[uuid.UUID]onSiteRow, error) {
	var rows []onSiteRow
	err := tx.Raw("SELECT * FROM list_people_on_site(?, ?)", projectID, now).Scan(&rows).Error
	byUser := make(map[uuid.UUID]onSiteRow, len(rows))
	for _, row := range rows {
		byUser[row.UserID] = row
	}
	return byUser, err
}

func (row onSiteRow) isSpareFor(postID uuid.UUID) bool {
	return !row.IsDueElsewhere && (row.PostID == nil || (*row.PostID != postID && row.StayingCount > row.Required))
}

func proposeFreePerson(member memberRow, person schedule.Commitments, now time.Time) proposal {
	proposed := createProposal(member, api.ShortageCandidateKindFree)
	proposed.score = int(fullRest.Minutes())
	for _, booked := range person.Booked {
		if minutes := int(now.Sub(booked.End).Minutes()); !booked.End.After(now) && minutes < proposed.score {
			proposed.score, proposed.RestedMinutes = minutes, &minutes
		}
	}
	return proposed
}

func proposeSparePerson(member memberRow, onSite onSiteRow) proposal {
	proposed := createProposal(member, api.ShortageCandidateKindSpare)
	proposed.score = onSite.StayingCount - onSite.Required
	if onSite.PostID != nil {
		proposed.CurrentPost = &api.SurplusPost{PostID: *onSite.PostID, PresentCount: onSite.StayingCount, Required: onSite.Required}
	}
	return proposed
}

// replaceRunningPeriods returns booked as it is after a move, which ends the running shifts at worked.End.
func replaceRunningPeriods(booked []schedule.Period, worked schedule.Period) []schedule.Period {
	isRunning := func(period schedule.Period) bool {
		return !period.Start.After(worked.End) && period.End.After(worked.End)
	}
	return append(slices.DeleteFunc(booked, isRunning), worked)
}

func createProposal(member memberRow, kind api.ShortageCandidateKind) proposal {
	return proposal{ShortageCandidate: api.ShortageCandidate{
		UserID: member.UserID, DisplayName: member.DisplayName, CompanyID: member.CompanyID, Kind: kind,
	}}
}

func (proposed proposal) matchesFix(fix api.ShortageFix) bool {
	if proposed.Replaces == nil || fix.ReplacedAssignmentID == nil {
		return proposed.Kind == fix.Kind && proposed.Replaces == nil
	}
	return proposed.Kind == fix.Kind && proposed.Replaces.AssignmentID == *fix.ReplacedAssignmentID
}

// listAbsentees returns the assignees that the viewer may replace, in replacementOrder.
func listAbsentees(state postState, staffing api.Staffing) []api.PostCrewMember {
	isInScope := map[uuid.UUID]bool{}
	for _, assignee := range staffing.Assignees {
		isInScope[assignee.Assignment.ID] = true
	}
	var absentees []api.PostCrewMember
	for _, status := range replacementOrder {
		for _, member := range state.crew {
			if member.Status == status && !isExpected(member) && member.AssignmentID != nil && isInScope[*member.AssignmentID] {
				absentees = append(absentees, member)
			}
		}
	}
	return absentees
}

// findPosition reports whether a person of the company fits on the shift, and whom they replace
// when there is no vacancy for that company.
func findPosition(staffing api.Staffing, absentees []api.PostCrewMember, companyID *uuid.UUID) (*api.AbsentAssignee, bool) {
	shift := staffing.Shift
	capacity := schedule.Capacity{
		Required: shift.Required, AssignedCount: shift.AssignedCount, ReservedCount: staffing.ReservedCount, Quotas: shift.Quotas,
	}
	if outcome, _ := schedule.CheckCapacity(capacity, []*uuid.UUID{companyID}); outcome == schedule.Fits {
		return nil, true
	}
	for _, absentee := range absentees {
		outcome, _ := schedule.CheckCapacity(releasePosition(capacity, absentee.CompanyID), []*uuid.UUID{companyID})
		if outcome == schedule.Fits || outcome == schedule.ExceedsRequired {
			return &api.AbsentAssignee{
				AssignmentID: *absentee.AssignmentID, DisplayName: absentee.DisplayName, Status: api.AbsentAssigneeStatus(absentee.Status),
			}, true
		}
	}
	return nil, false
}

// releasePosition returns capacity without one assignee of the company.
func releasePosition(capacity schedule.Capacity, companyID *uuid.UUID) schedule.Capacity {
	capacity.AssignedCount--
	capacity.Quotas = slices.Clone(capacity.Quotas)
	for index, quota := range capacity.Quotas {
		if companyID != nil && quota.CompanyID == *companyID {
			capacity.Quotas[index].AssignedCount--
			capacity.ReservedCount++
		}
	}
	return capacity
}
