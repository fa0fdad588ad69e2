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

const memberBatchSize = 500

// fullRest is the time off after which one person is no better rested than another.
const fullRest = 48 * time.Hour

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
	var spare, free []memberRow
	for _, member := range members {
		if onSite, isOnSite := onSiteByUser[member.UserID]; !isOnSite {
			free = append(free, member)
		} else if onSite.isSpareFor(state.post.ID) {
			spare = append(spare, member)
		}
	}

	search := proposalSearch{
		project: shiftProject, staffing: staffing, absentees: listAbsentees(state, staffing),
		onSiteByUser: onSiteByUser, now: state.now,
	}
	spareProposals, err := search.rankMembers(tx, spare)
	if err != nil {
		return nil, err
	}
	freeProposals, err := search.rankMembers(tx, free)
	return append(spareProposals, freeProposals...), err
}

// proposalSearch holds what decides whether a person can fill a shortage on one shift.
type proposalSearch struct {
	project      model.Project
	staffing     api.Staffing
	absentees    []api.PostCrewMember
	onSiteByUser map[uuid.UUID]onSiteRow
	now          time.Time
}

// rankMembers returns proposals by descending score. It stops after the batch in which it has
// enough, because loading every person's shifts takes seconds at a large festival.
func (search proposalSearch) rankMembers(tx *gorm.DB, members []memberRow) ([]proposal, error) {
	var proposals []proposal
	for batch := range slices.Chunk(members, memberBatchSize) {
		userIDs := make(database.UUIDArray, len(batch))
		for index, member := range batch {
			userIDs[index] = member.UserID
		}
		commitmentsByUser, err := schedule.LoadCommitments(tx, search.project.ID, userIDs)
		if err != nil {
			return nil, err
		}
		for _, member := range batch {
			if proposed, canWork := search.proposeMember(member, commitmentsByUser[member.UserID]); canWork {
				proposals = append(proposals, proposed)
			}
		}
		if len(proposals) >= maxCandidatesPerKind {
			break
		}
	}
	slices.SortStableFunc(proposals, func(a, b proposal) int { return cmp.Compare(b.score, a.score) })
	return proposals, nil
}

func (search proposalSearch) proposeMember(member memberRow, person schedule.Commitments) (proposed proposal, canWork bool) {
	proposed = proposeFreePerson(member, person, search.now)
	if onSite, isOnSite := search.onSiteByUser[member.UserID]; isOnSite {
		proposed = proposeSparePerson(member, onSite)
		person.Booked = replaceRunningPeriods(person.Booked, schedule.Period{Start: onSite.ClockIn, End: search.now})
	}
	shift := search.staffing.Shift
	if len(listObstacles(person, search.project, shift.JobRoleID, schedule.Period{Start: search.now, End: shift.EndsAt})) > 0 {
		return proposed, false
	}
	proposed.Replaces, canWork = findPosition(search.staffing, search.absentees, member.CompanyID)
	return proposed, canWork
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
