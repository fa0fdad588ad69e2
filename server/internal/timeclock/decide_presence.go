package timeclock

import (
	"slices"

	"tentpole/internal/api"
	"tentpole/internal/model"
)

const undoneCheckInReason = "The lead undid the check-in."

func (s situation) decideCheckIn() decision {
	r, open := s.record, s.state.findOpenEntry()
	closed := s.state.findClosedEntryAt(*r.ClockIn)
	switch {
	case !s.isAtSenderPost():
		return s.refuseInvalid()
	case s.state.findCheckIn(r.ID) != nil || s.state.findEntry(r.ID) != nil:
		return decision{outcome: api.ClockRecordOutcomeStale}
	case closed != nil:
		// The person was paid at that time, and has clocked out since.
		return decision{outcome: api.ClockRecordOutcomeStale, entryID: &closed.ID}
	case open != nil && open.ProjectID == r.ProjectID && open.ClockIn.Sub(*r.ClockIn) <= maxDeviceClockOffset:
		return s.addCheckIn(decision{outcome: api.ClockRecordOutcomeApplied, entryID: &open.ID, assignment: s.markArrival()})
	default:
		return s.addCheckIn(s.decideNewOpenEntry())
	}
}

// isAtSenderPost reports whether the sender may check people in at the record's post. A lead
// without posts works at all of them.
func (s situation) isAtSenderPost() bool {
	postID := s.getPostID()
	return postID == nil || len(s.state.SenderPostIDs) == 0 || slices.Contains(s.state.SenderPostIDs, *postID)
}

func (s situation) addCheckIn(result decision) decision {
	r, postID := s.record, s.getPostID()
	if result.outcome != api.ClockRecordOutcomeApplied || postID == nil {
		return result
	}
	result.newCheckIn = &model.CheckIn{
		ID: r.ID, ProjectID: r.ProjectID, UserID: r.UserID, TimeEntryID: *result.entryID,
		PostID: *postID, CheckedInAt: *r.ClockIn,
	}
	if shift := s.state.findShift(r); shift != nil {
		result.newCheckIn.ShiftID, result.newCheckIn.PreviousAssignmentState = &shift.ID, shift.AssignmentState
	}
	return result
}

func (s situation) decideCheckInUndo() decision {
	checkIn := s.state.findCheckIn(s.record.ID)
	if checkIn == nil || checkIn.IsUndone {
		return decision{outcome: api.ClockRecordOutcomeStale, resolutions: s.listWithdrawnCheckIns()}
	}

	result := decision{outcome: api.ClockRecordOutcomeApplied, entryID: &checkIn.TimeEntryID, undoneCheckInID: &checkIn.ID}
	if opened := s.state.findEntry(checkIn.ID); opened != nil {
		if opened.Status != model.EntryOpen || s.hasOtherCheckIn() {
			// A clock-out, a checker or another lead has confirmed that the person was there.
			return result
		}
		entry := *opened
		entry.Status, entry.rejectionReason = model.EntryRejected, new(undoneCheckInReason)
		result.changedEntry = &entry
	}
	if checkIn.ShiftID != nil && checkIn.PreviousAssignmentState != nil {
		result.assignment = &assignmentChange{shiftID: *checkIn.ShiftID, state: *checkIn.PreviousAssignmentState}
	}
	return result
}

func (s situation) hasOtherCheckIn() bool {
	return slices.ContainsFunc(s.state.CheckIns, func(checkIn checkInState) bool {
		return checkIn.ID != s.record.ID && !checkIn.IsUndone
	})
}

// listWithdrawnCheckIns takes a refused check-in out of Hours review when the lead undoes it.
func (s situation) listWithdrawnCheckIns() []resolution {
	var resolutions []resolution
	for _, refusal := range s.state.Refusals {
		if refusal.IsPending && refusal.RecordID == s.record.ID && refusal.Kind == api.ClockRecordKindCheckIn {
			resolutions = append(resolutions, resolution{refusal: refusal, value: resolutionSuperseded})
		}
	}
	return resolutions
}
