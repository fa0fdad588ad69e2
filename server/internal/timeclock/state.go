package timeclock

import (
	"encoding/json"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
)

// personState is what the database holds about one record and its person, as the SQL function
// load_clock_state returns it. The fields from CompanyID on are set only with IsAllowed.
type personState struct {
	IsAllowed bool `json:"is_allowed"`
	// MayHaveBeenAllowed is set without IsAllowed when the sender and the person belong or belonged
	// to the project, and the record is the sender's own or they can or could clock others.
	MayHaveBeenAllowed bool `json:"may_have_been_allowed"`
	// TimeZone is empty for a project that the sender never belonged to.
	TimeZone     string                 `json:"time_zone"`
	StoredResult *api.ClockRecordResult `json:"stored_result"`

	CompanyID   *uuid.UUID `json:"company_id"`
	IsForeignID bool       `json:"is_foreign_id"`
	IsOwnPhoto  bool       `json:"is_own_photo"`
	// PostID is the record's post, or nil when that was deleted.
	PostID        *uuid.UUID  `json:"post_id"`
	SenderPostIDs []uuid.UUID `json:"sender_post_ids"`
	// Entries holds the record's entry, the open one and those near the record, by clock-in.
	Entries []entryState `json:"entries"`
	// Shifts holds the record's shift and the person's shifts near the record, by start.
	Shifts []shiftState `json:"shifts"`
	// Refusals holds the person's refused and unmatched submissions, by clock-out.
	Refusals []refusalState `json:"refusals"`
	// CheckIns holds the record's check-in, and those of the entry that it opened.
	CheckIns []checkInState `json:"check_ins"`

	zone *time.Location
}

type entryState struct {
	ID                   uuid.UUID      `json:"id"`
	ProjectID            uuid.UUID      `json:"project_id"`
	Day                  localtime.Date `json:"day"`
	ShiftID              *uuid.UUID     `json:"shift_id"`
	PostID               *uuid.UUID     `json:"post_id"`
	ClockIn              time.Time      `json:"clock_in"`
	ClockOut             *time.Time     `json:"clock_out"`
	Source               string         `json:"source"`
	PhotoKey             *string        `json:"photo_key"`
	Status               string         `json:"status"`
	HasDeviceClockOffset bool           `json:"has_device_clock_offset"`
	HasLateUpload        bool           `json:"has_late_upload"`
	HasReplacedClockOut  bool           `json:"has_replaced_clock_out"`
	HasForcedClockOut    bool           `json:"has_forced_clock_out"`
	Version              int            `json:"version"`
	UpdatedAt            time.Time      `json:"updated_at"`
	// FirstReceivedAt is zero for an entry that no device sent.
	FirstReceivedAt time.Time `json:"first_received_at"`

	rejectionReason *string
}

type shiftState struct {
	ID        uuid.UUID      `json:"id"`
	JobRoleID uuid.UUID      `json:"job_role_id"`
	PostID    *uuid.UUID     `json:"post_id"`
	Day       localtime.Date `json:"day"`
	StartsAt  time.Time      `json:"starts_at"`
	EndsAt    time.Time      `json:"ends_at"`
	// AssignmentState is nil when the person is not on the shift.
	AssignmentState *string `json:"assignment_state"`
}

type refusalState struct {
	ID        uuid.UUID              `json:"id"`
	RecordID  uuid.UUID              `json:"record_id"`
	ProjectID uuid.UUID              `json:"project_id"`
	Kind      api.ClockRecordKind    `json:"kind"`
	Outcome   api.ClockRecordOutcome `json:"outcome"`
	ClockIn   *time.Time             `json:"clock_in"`
	ClockOut  *time.Time             `json:"clock_out"`
	// IsPending is set while the submission awaits a resolution.
	IsPending bool `json:"is_pending"`
}

type checkInState struct {
	ID                      uuid.UUID  `json:"id"`
	TimeEntryID             uuid.UUID  `json:"time_entry_id"`
	ShiftID                 *uuid.UUID `json:"shift_id"`
	IsUndone                bool       `json:"is_undone"`
	PreviousAssignmentState *string    `json:"previous_assignment_state"`
}

// loadState makes the record's person the clock subject of tx, which also locks the person.
func loadState(tx *gorm.DB, r record) (personState, error) {
	var state personState
	var stateJSON []byte
	err := tx.Raw("SELECT load_clock_state(?, ?, ?, ?, ?, ?, ?, ?, ?)",
		r.hash, r.ProjectID, r.UserID, r.ID, r.ShiftID, r.PostID, r.PhotoKey,
		r.getFirstTime().Add(-repeatInterval), r.getLastTime().Add(maxPairingDistance),
	).Row().Scan(&stateJSON)
	if err == nil {
		err = json.Unmarshal(stateJSON, &state)
	}
	if err == nil && state.TimeZone != "" {
		state.zone, err = localtime.LoadZone(state.TimeZone)
	}
	return state, err
}

func findFirst[Item any](items []Item, matches func(Item) bool) *Item {
	if index := slices.IndexFunc(items, matches); index >= 0 {
		return &items[index]
	}
	return nil
}

func (e entryState) isOpen() bool {
	return e.ClockOut == nil && e.Status != model.EntryRejected
}

func (e entryState) isReviewed() bool {
	return e.Status != model.EntryOpen && e.Status != model.EntryClosed
}

func (s personState) findEntry(id uuid.UUID) *entryState {
	return findFirst(s.Entries, func(entry entryState) bool { return entry.ID == id })
}

func (s personState) findOpenEntry() *entryState {
	return findFirst(s.Entries, entryState.isOpen)
}

func (s personState) findClosedEntryAt(instant time.Time) *entryState {
	return findFirst(s.Entries, func(entry entryState) bool {
		return entry.ClockOut != nil && isWithin(instant, entry.ClockIn, *entry.ClockOut)
	})
}

func (s personState) findCheckIn(id uuid.UUID) *checkInState {
	return findFirst(s.CheckIns, func(checkIn checkInState) bool { return checkIn.ID == id })
}

// findShift returns the record's shift; else the person's running shift that began last; else
// their next one within maxEarlyArrival; else nil.
func (s personState) findShift(r record) *shiftState {
	instant := r.getFirstTime()
	var running, next *shiftState
	for _, shift := range s.Shifts {
		switch {
		case r.ShiftID != nil && shift.ID == *r.ShiftID:
			return &shift
		case isWithin(instant, shift.StartsAt, shift.EndsAt):
			running = &shift
		case next == nil && shift.StartsAt.After(instant) && shift.StartsAt.Sub(instant) <= maxEarlyArrival:
			next = &shift
		}
	}
	if running != nil {
		return running
	}
	return next
}

// findUnmatchedClockOut returns the earliest waiting clock-out that belongs to a clock-in at
// clockIn: no other entry of the person begins between the two.
func (s personState) findUnmatchedClockOut(clockIn time.Time) *refusalState {
	unmatched := findFirst(s.Refusals, func(refusal refusalState) bool {
		return refusal.IsPending && refusal.Outcome == api.ClockRecordOutcomeUnmatched &&
			isWithin(*refusal.ClockOut, clockIn, clockIn.Add(maxPairingDistance))
	})
	if unmatched == nil || slices.ContainsFunc(s.Entries, func(entry entryState) bool {
		return isWithin(entry.ClockIn, clockIn, *unmatched.ClockOut)
	}) {
		return nil
	}
	return unmatched
}

// isWithin reports whether instant lies in the half-open period from start to end.
func isWithin(instant, start, end time.Time) bool {
	return !instant.Before(start) && instant.Before(end)
}

// isRepeat reports whether both times exist and are close enough to be the same tap made twice.
func isRepeat(first, second *time.Time) bool {
	return first != nil && second != nil && first.Sub(*second).Abs() < repeatInterval
}
