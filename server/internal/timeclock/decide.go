package timeclock

import (
	"cmp"
	"slices"

	"tentpole/internal/api"
	"tentpole/internal/model"
)

// decide is the sync table of docs/clocking.md, for a record that is not a replay.
func (s situation) decide() decision {
	r, known := s.record, s.state.findEntry(s.record.ID)
	switch {
	case s.isInvalid():
		return s.refuseInvalid()
	case r.kind == api.ClockRecordKindCheckIn:
		return s.decideCheckIn()
	case r.kind == api.ClockRecordKindCheckInUndo:
		return s.decideCheckInUndo()
	case known != nil && known.isReviewed():
		return s.decideReviewedEntry(*known)
	case r.ClockIn == nil:
		return s.decideLoneClockOut()
	case known != nil:
		return s.decideKnownEntry(*known)
	case r.ClockOut == nil:
		return s.decideNewOpenEntry()
	default:
		return s.decideNewClosedEntry()
	}
}

func (s situation) isInvalid() bool {
	r := s.record
	return r.isMalformed || !s.state.IsAllowed || s.state.IsForeignID || !s.isSourceAllowed() ||
		s.endsBeforeStart() || r.getLastTime().Sub(s.now) > maxTimeAhead || r.UpdatedAt.Sub(s.now) > maxTimeAhead ||
		(r.PhotoKey != nil && !s.state.IsOwnPhoto)
}

func (s situation) endsBeforeStart() bool {
	r, known := s.record, s.state.findEntry(s.record.ID)
	if r.ClockIn == nil || r.ClockOut == nil {
		return false
	}
	return r.ClockOut.Before(*r.ClockIn) || (known != nil && !known.isReviewed() && r.ClockOut.Before(known.ClockIn))
}

func (s situation) isSourceAllowed() bool {
	clocksOthers := s.sender.HasPermission("clock.others")
	switch string(s.record.Source) {
	case model.SourceSelf:
		return s.record.kind == api.ClockRecordKindClock && s.record.UserID == s.sender.ID
	case model.SourceKiosk:
		return s.record.kind == api.ClockRecordKindClock && clocksOthers
	default:
		return clocksOthers && s.sender.AppRole != model.RoleKiosk
	}
}

// refuseInvalid passes a tap to the checker when a real person may have made it. That includes
// a tap whose person or sender changed company, role or project while the device was offline.
func (s situation) refuseInvalid() decision {
	refusal := decision{outcome: api.ClockRecordOutcomeInvalid}
	if s.record.isMalformed || s.record.kind == api.ClockRecordKindCheckInUndo || s.state.IsForeignID {
		return refusal
	}
	if known := s.state.findEntry(s.record.ID); known != nil {
		refusal.entryID, refusal.needsReview = &known.ID, s.changesClockOut(*known)
		return refusal
	}
	refusal.needsReview = (s.state.IsAllowed || s.state.MayHaveBeenAllowed) && !s.repeatsRefusedClockIn()
	return refusal
}

func (s situation) changesClockOut(entry entryState) bool {
	return s.record.ClockOut != nil && !isRepeat(s.record.ClockOut, entry.ClockOut)
}

func (s situation) repeatsRefusedClockIn() bool {
	return s.record.ClockOut == nil && slices.ContainsFunc(s.state.Refusals, func(refusal refusalState) bool {
		return refusal.RecordID == s.record.ID && refusal.ClockIn != nil
	})
}

// keepTimes leaves the times of entry as they are, and only adds a photo that it lacks.
func (s situation) keepTimes(entry entryState, outcome api.ClockRecordOutcome) decision {
	result := decision{outcome: outcome, entryID: &entry.ID, needsReview: s.changesClockOut(entry)}
	if entry.PhotoKey == nil && s.record.PhotoKey != nil {
		entry.PhotoKey = s.record.PhotoKey
		result.changedEntry = &entry
	}
	return result
}

func (s situation) decideReviewedEntry(entry entryState) decision {
	result := s.keepTimes(entry, api.ClockRecordOutcomeLocked)
	if clockOut := s.record.ClockOut; clockOut != nil && entry.isOpen() && !clockOut.Before(entry.ClockIn) {
		result.changedEntry = s.closeEntry(*cmp.Or(result.changedEntry, &entry), *clockOut)
		result.needsReview = false
	}
	return result
}

func (s situation) decideLoneClockOut() decision {
	clockOut := s.record.ClockOut
	if open := s.state.findOpenEntry(); open != nil && !open.ClockIn.After(*clockOut) {
		entry := s.closeEntry(*open, *clockOut)
		entry.PhotoKey = cmp.Or(entry.PhotoKey, s.record.PhotoKey)
		return decision{outcome: api.ClockRecordOutcomeApplied, entryID: &open.ID, changedEntry: entry, resolutions: s.listSuperseded(*entry)}
	}
	isRepeated := slices.ContainsFunc(s.state.Entries, func(entry entryState) bool { return isRepeat(clockOut, entry.ClockOut) }) ||
		slices.ContainsFunc(s.state.Refusals, func(refusal refusalState) bool {
			return refusal.IsPending && isRepeat(clockOut, refusal.ClockOut)
		})
	return decision{outcome: api.ClockRecordOutcomeUnmatched, needsReview: !isRepeated}
}

func (s situation) decideKnownEntry(entry entryState) decision {
	r := s.record
	isNewer := r.UpdatedAt.After(entry.UpdatedAt)
	// Device clocks differ, so a clock-out closes an open entry whatever its updated_at.
	closesOpenEntry := r.ClockOut != nil && entry.isOpen()
	if !isNewer && !closesOpenEntry {
		return s.keepTimes(entry, api.ClockRecordOutcomeStale)
	}

	if isNewer {
		entry.UpdatedAt = r.UpdatedAt
		entry.PhotoKey = cmp.Or(r.PhotoKey, entry.PhotoKey)
	}
	if isNewer && entry.ProjectID == r.ProjectID {
		entry.PostID = cmp.Or(s.state.PostID, entry.PostID)
	}
	if r.ClockOut != nil {
		entry = *s.closeEntry(entry, *r.ClockOut)
	}
	return decision{outcome: api.ClockRecordOutcomeApplied, entryID: &entry.ID, changedEntry: &entry, resolutions: s.listSuperseded(entry)}
}

func (s situation) decideNewOpenEntry() decision {
	r, open := s.record, s.state.findOpenEntry()
	if closed := s.state.findClosedEntryAt(*r.ClockIn); closed != nil {
		return s.refuseClockIn(closed)
	}
	if s.repeatsRefusedClockIn() && !r.endsOpenEntry() {
		return s.refuseClockIn(open)
	}

	result := s.acceptNewEntry(s.createOpenEntry())
	unmatched := s.state.findUnmatchedClockOut(*r.ClockIn)
	switch {
	case open != nil && !open.ClockIn.After(*r.ClockIn):
		if !r.endsOpenEntry() || isRepeat(r.ClockIn, &open.ClockIn) {
			return s.refuseClockIn(open)
		}
		result.changedEntry = s.closeEntry(*open, *r.ClockIn)
		result.changedEntry.HasForcedClockOut = true
	case unmatched != nil && (r.nextClockOut == nil || unmatched.ClockOut.Before(*r.nextClockOut)):
		result.newEntry = s.closeEntry(*result.newEntry, *unmatched.ClockOut)
		result.resolutions = append(result.resolutions, resolution{refusal: *unmatched, value: resolutionPaired})
	case open != nil:
		return s.refuseClockIn(open)
	}
	return result
}

// refuseClockIn answers a double clock-in. blocker is nil when its cause no longer exists.
func (s situation) refuseClockIn(blocker *entryState) decision {
	refusal := decision{outcome: api.ClockRecordOutcomeConflict, needsReview: !s.repeatsRefusedClockIn()}
	if blocker != nil {
		refusal.entryID = &blocker.ID
		refusal.needsReview = refusal.needsReview && !isRepeat(s.record.ClockIn, &blocker.ClockIn)
	}
	return refusal
}

func (s situation) decideNewClosedEntry() decision {
	r := s.record
	result := s.acceptNewEntry(s.closeEntry(*s.createOpenEntry(), *r.ClockOut))
	if open := s.state.findOpenEntry(); open != nil && isWithin(open.ClockIn, *r.ClockIn, *r.ClockOut) {
		result.changedEntry = s.closeEntry(*open, *r.ClockOut)
	}
	return result
}

func (s situation) acceptNewEntry(entry *entryState) decision {
	return decision{
		outcome: api.ClockRecordOutcomeApplied, entryID: &entry.ID, newEntry: entry,
		assignment: s.markArrival(), resolutions: s.listSuperseded(*entry),
	}
}
