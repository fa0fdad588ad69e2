package openshifts

import (
	"cmp"
	"maps"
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

// sparePerson is a row of list_spare_people.
type sparePerson struct {
	userID                 uuid.UUID
	postID                 *uuid.UUID
	clockIn                time.Time
	stayingCount, required int
}

// listProposals returns those of members who can work the rest of the shift, spare people first.
func listProposals(tx *gorm.DB, state postState, shiftID uuid.UUID, members *gorm.DB) ([]proposal, error) {
	shiftProject, err := project.Get(tx, state.post.ProjectID)
	if err != nil {
		return nil, err
	}
	staffing, err := schedule.GetStaffing(tx, shiftID)
	if err != nil {
		return nil, err
	}
	spareByUser, err := loadSparePeople(tx, state)
	if err != nil {
		return nil, err
	}
	search := proposalSearch{
		project: shiftProject, staffing: staffing, absentees: listAbsentees(state, staffing),
		spareByUser: spareByUser, now: state.now,
	}

	spareIDs := database.UUIDArray(slices.Collect(maps.Keys(spareByUser)))
	spare, err := search.rankMembers(tx, members.Where("user_id IN (SELECT unnest(?::uuid[]))", spareIDs))
	if err != nil {
		return nil, err
	}
	free, err := search.rankMembers(tx, members.Where("user_id NOT IN (SELECT * FROM list_clocked_in_user_ids(?))", shiftProject.ID))
	return append(spare, free...), err
}

// proposalSearch holds what decides whether a person can fill a shortage on one shift.
type proposalSearch struct {
	project     model.Project
	staffing    api.Staffing
	absentees   []api.PostCrewMember
	spareByUser map[uuid.UUID]sparePerson
	now         time.Time
}

// rankMembers returns proposals by descending score. It stops after the batch in which it has
// enough, because loading every person's shifts takes seconds at a large festival.
func (search proposalSearch) rankMembers(tx, members *gorm.DB) ([]proposal, error) {
	var proposals []proposal
	page := database.PageRequest{Limit: new(memberBatchSize)}
	for len(proposals) < maxCandidatesPerKind {
		batch, nextCursor, err := database.FindPage(members.Session(&gorm.Session{}), schedule.MembersByName, page)
		if err != nil {
			return nil, err
		}
		commitmentsByUser, err := schedule.LoadCommitments(tx, search.project.ID, schedule.ListUserIDs(batch))
		if err != nil {
			return nil, err
		}
		for _, member := range batch {
			if proposed, canWork := search.proposeMember(member, commitmentsByUser[member.UserID]); canWork {
				proposals = append(proposals, proposed)
			}
		}
		if nextCursor.IsNull() {
			break
		}
		page.Cursor = new(nextCursor.MustGet())
	}
	slices.SortStableFunc(proposals, func(a, b proposal) int { return cmp.Compare(b.score, a.score) })
	return proposals, nil
}

func (search proposalSearch) proposeMember(member schedule.MemberRow, person schedule.Commitments) (proposed proposal, canWork bool) {
	proposed = proposeFreePerson(member, person, search.now)
	if spare, isSpare := search.spareByUser[member.UserID]; isSpare {
		proposed = proposeSparePerson(member, spare)
		person.Booked = replaceRunningPeriods(person.Booked, schedule.Period{Start: spare.clockIn, End: search.now})
	}
	shift := search.staffing.Shift
	if len(listObstacles(person, search.project, shift.JobRoleID, schedule.Period{Start: search.now, End: shift.EndsAt})) > 0 {
		return proposed, false
	}
	proposed.Replaces, canWork = findPosition(search.staffing, search.absentees, member.CompanyID)
	return proposed, canWork
}

func loadSparePeople(tx *gorm.DB, state postState) (map[uuid.UUID]sparePerson, error) {
	query := tx.Raw("SELECT user_id, post_id, clock_in, staying_count, required FROM list_spare_people(?, ?, ?)",
		state.post.ProjectID, state.post.ID, state.now)
	people, err := database.ScanRows(query, func(spare *sparePerson) []any {
		return []any{&spare.userID, &spare.postID, &spare.clockIn, &spare.stayingCount, &spare.required}
	})
	spareByUser := make(map[uuid.UUID]sparePerson, len(people))
	for _, spare := range people {
		spareByUser[spare.userID] = spare
	}
	return spareByUser, err
}

func proposeFreePerson(member schedule.MemberRow, person schedule.Commitments, now time.Time) proposal {
	proposed := createProposal(member, api.ShortageCandidateKindFree)
	proposed.score = int(fullRest.Minutes())
	for _, booked := range person.Booked {
		if minutes := int(now.Sub(booked.End).Minutes()); !booked.End.After(now) && minutes < proposed.score {
			proposed.score, proposed.RestedMinutes = minutes, &minutes
		}
	}
	return proposed
}

func proposeSparePerson(member schedule.MemberRow, spare sparePerson) proposal {
	proposed := createProposal(member, api.ShortageCandidateKindSpare)
	proposed.score = spare.stayingCount - spare.required
	if spare.postID != nil {
		proposed.CurrentPost = &api.SurplusPost{PostID: *spare.postID, PresentCount: spare.stayingCount, Required: spare.required}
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

func createProposal(member schedule.MemberRow, kind api.ShortageCandidateKind) proposal {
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
