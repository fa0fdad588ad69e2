package openshifts

import (
	"slices"

	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/schedule"
)

// replacementOrder lists the statuses of absent assignees, starting with the first to be replaced.
var replacementOrder = []api.PostCrewMemberStatus{
	api.PostCrewMemberStatusNoShow, api.PostCrewMemberStatusComing, api.PostCrewMemberStatusClockedOut,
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
	capacity := schedule.NewCapacity(staffing.Shift, staffing.ReservedCount)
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
