package timeclock

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

const (
	maxTimeAhead         = 24 * time.Hour
	maxDeviceClockOffset = 2 * time.Minute
	maxUploadDelay       = time.Hour
	maxEarlyArrival      = 2 * time.Hour
	maxPairingDistance   = 24 * time.Hour
	repeatInterval       = time.Minute
)

// The values of clock_resolutions.resolution that the server itself writes.
const (
	resolutionPaired     = "paired"
	resolutionSuperseded = "superseded"
)

// situation is the input of a decision. Its methods are pure functions.
type situation struct {
	record record
	state  personState
	sender *model.Viewer
	now    time.Time
	// sentAt is the device's clock at the time of the request.
	sentAt time.Time
}

// decision is the outcome of a record, and the writes that follow from it.
type decision struct {
	outcome     api.ClockRecordOutcome
	needsReview bool
	// entryID is the entry that the record changed or was refused against.
	entryID *uuid.UUID

	changedEntry    *entryState
	newEntry        *entryState
	newCheckIn      *model.CheckIn
	undoneCheckInID *uuid.UUID
	assignment      *assignmentChange
	resolutions     []resolution
}

type assignmentChange struct {
	shiftID uuid.UUID
	state   string
}

type resolution struct {
	refusal refusalState
	value   string
}

// getPostID returns the record's post, or else the post of its shift.
func (s situation) getPostID() *uuid.UUID {
	if shift := s.state.findShift(s.record); shift != nil {
		return cmp.Or(s.state.PostID, shift.PostID)
	}
	return s.state.PostID
}

// getDay returns the day of the record's entry or shift, or else the date of its first time.
func (s situation) getDay() localtime.Date {
	if known := s.state.findEntry(s.record.ID); known != nil {
		return known.Day
	}
	if shift := s.state.findShift(s.record); shift != nil {
		return shift.Day
	}
	return localtime.GetDate(s.record.getFirstTime(), s.state.zone)
}

func (s situation) hasDeviceClockOffset() bool {
	return s.sentAt.Sub(s.now).Abs() > maxDeviceClockOffset
}

// createOpenEntry returns the entry that the record's clock-in begins.
func (s situation) createOpenEntry() *entryState {
	r := s.record
	entry := &entryState{
		ID: r.ID, ProjectID: r.ProjectID, Day: s.getDay(), PostID: s.getPostID(), ClockIn: *r.ClockIn,
		Source: string(r.Source), PhotoKey: r.PhotoKey, Status: model.EntryOpen,
		HasDeviceClockOffset: s.hasDeviceClockOffset(), UpdatedAt: r.UpdatedAt, FirstReceivedAt: s.now,
	}
	if shift := s.state.findShift(r); shift != nil {
		entry.ShiftID = &shift.ID
	}
	return entry
}

// closeEntry returns a copy of entry that ends at clockOut. A corrected entry keeps its status.
func (s situation) closeEntry(entry entryState, clockOut time.Time) *entryState {
	if entry.Status == model.EntryOpen {
		entry.Status = model.EntryClosed
	}
	if entry.ClockOut != nil && !entry.ClockOut.Equal(clockOut) {
		entry.HasReplacedClockOut = true
	}
	if entry.Source == model.SourceSelf && entry.FirstReceivedAt.Sub(clockOut) > maxUploadDelay {
		entry.HasLateUpload = true
	}
	if s.record.UpdatedAt.After(entry.UpdatedAt) {
		entry.UpdatedAt = s.record.UpdatedAt
	}
	entry.HasDeviceClockOffset = entry.HasDeviceClockOffset || s.hasDeviceClockOffset()
	entry.ClockOut = &clockOut
	return &entry
}

// markArrival returns the change that shows the person as checked in on the record's shift.
func (s situation) markArrival() *assignmentChange {
	shift := s.state.findShift(s.record)
	if shift == nil || shift.AssignmentState == nil || *shift.AssignmentState == model.AssignmentCheckedIn {
		return nil
	}
	return &assignmentChange{shiftID: shift.ID, state: model.AssignmentCheckedIn}
}

// listSuperseded returns resolutions for the waiting submissions that entry makes redundant: those
// whose times it holds, and the refused clock-in that the record repeats with ends_open_entry.
func (s situation) listSuperseded(entry entryState) []resolution {
	var resolutions []resolution
	for _, refusal := range s.state.Refusals {
		isCovered := (refusal.ClockIn == nil || isRepeat(refusal.ClockIn, &entry.ClockIn)) &&
			(refusal.ClockOut == nil || isRepeat(refusal.ClockOut, entry.ClockOut))
		isRetried := s.record.endsOpenEntry() && refusal.RecordID == entry.ID
		if refusal.IsPending && (isCovered || isRetried) {
			resolutions = append(resolutions, resolution{refusal: refusal, value: resolutionSuperseded})
		}
	}
	return resolutions
}
