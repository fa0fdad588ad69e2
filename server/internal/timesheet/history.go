package timesheet

import (
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/model"
)

type fieldChange[Value any] struct{ From, To Value }

// entryChange is an audit entry of a time entry. A field that did not change is nil.
type entryChange struct {
	At        time.Time
	ActorName string
	Action    string
	Diff      struct {
		ClockIn  *fieldChange[*time.Time] `json:"clock_in"`
		ClockOut *fieldChange[*time.Time] `json:"clock_out"`
		Status   *fieldChange[string]     `json:"status"`
		Reason   *fieldChange[*string]    `json:"corrected_reason"`
	} `gorm:"serializer:json"`
}

// entryEvent is a row of list_entry_clock_events.
type entryEvent struct {
	ID                         uuid.UUID
	ReceivedAt, ResolvedAt     time.Time
	SenderName, ResolvedByName string
	Kind, Outcome              string
	Source                     *string
	ClockIn, ClockOut          *time.Time
	NeedsReview                bool
	Resolution, Reason         string
}

func loadHistory(request Request, entryID uuid.UUID) (changes []entryChange, events []entryEvent, err error) {
	err = errors.Join(
		request.Tx.Raw("SELECT * FROM list_entry_changes(?) ORDER BY at", entryID).Scan(&changes).Error,
		request.Tx.Raw("SELECT * FROM list_entry_clock_events(?) ORDER BY received_at, coalesce(clock_out, clock_in)", entryID).Scan(&events).Error,
	)
	return changes, events, err
}

// getClockedTimes undoes every change from the first correction on.
func getClockedTimes(entry api.HoursEntry, changes []entryChange) *api.ClockedTimes {
	if entry.Source == model.SourceManual {
		return nil
	}
	clocked := &api.ClockedTimes{ClockIn: entry.ClockIn, ClockOut: entry.ClockOut}
	firstIndex := slices.IndexFunc(changes, func(change entryChange) bool {
		return change.Action == "update" && change.Diff.Status != nil && change.Diff.Status.To == model.EntryCorrected
	})
	if firstIndex < 0 {
		return clocked
	}
	for _, change := range slices.Backward(changes[firstIndex:]) {
		if change.Diff.ClockIn != nil {
			clocked.ClockIn = change.Diff.ClockIn.From.UTC()
		}
		if change.Diff.ClockOut != nil {
			clocked.ClockOut = change.Diff.ClockOut.From
		}
	}
	return clocked
}

func mergeHistory(changes []entryChange, events []entryEvent) []api.EntryHistoryItem {
	history := append(convertEvents(events), convertChanges(changes, events)...)
	slices.SortStableFunc(history, func(first, second api.EntryHistoryItem) int { return first.At.Compare(second.At) })
	return history
}

// convertEvents lists each tapped time once, although later payloads of a record repeat it.
func convertEvents(events []entryEvent) []api.EntryHistoryItem {
	items := []api.EntryHistoryItem{}
	for _, event := range events {
		eventItems := splitEvent(event)
		for index, item := range eventItems {
			isReviewed := event.NeedsReview && index == len(eventItems)-1
			if isReviewed && event.Resolution == "" {
				item.UnresolvedEventID = &event.ID
			}
			if isReviewed || !containsClockEvent(items, item) {
				items = append(items, item)
			}
		}
		if event.Resolution == resolutionApplied || event.Resolution == resolutionDismissed {
			items = append(items, api.EntryHistoryItem{
				Kind: api.EntryHistoryKind(event.Resolution), At: event.ResolvedAt, ActorName: event.ResolvedByName, Reason: &event.Reason,
			})
		}
	}
	return items
}

// splitEvent returns an item for each time in a payload: an offline device sends both at once.
func splitEvent(event entryEvent) []api.EntryHistoryItem {
	clockIn := api.EntryHistoryItem{At: event.ReceivedAt, ActorName: event.SenderName, Source: event.Source, Outcome: &event.Outcome}
	clockOut := clockIn
	clockIn.Kind, clockIn.ClockIn = api.EntryHistoryKindClockIn, event.ClockIn
	clockOut.Kind, clockOut.ClockOut = api.EntryHistoryKindClockOut, event.ClockOut

	switch kind := api.EntryHistoryKind(event.Kind); {
	case kind == api.EntryHistoryKindCheckIn || kind == api.EntryHistoryKindCheckInUndo:
		clockIn.Kind = kind
		return []api.EntryHistoryItem{clockIn}
	case event.ClockOut == nil:
		return []api.EntryHistoryItem{clockIn}
	case event.ClockIn == nil:
		return []api.EntryHistoryItem{clockOut}
	default:
		return []api.EntryHistoryItem{clockIn, clockOut}
	}
}

func containsClockEvent(items []api.EntryHistoryItem, item api.EntryHistoryItem) bool {
	return slices.ContainsFunc(items, func(other api.EntryHistoryItem) bool {
		return other.Kind == item.Kind && isSameInstant(other.ClockIn, item.ClockIn) && isSameInstant(other.ClockOut, item.ClockOut)
	})
}

// convertChanges leaves out the changes that one of events made, because that event is listed.
func convertChanges(changes []entryChange, events []entryEvent) []api.EntryHistoryItem {
	var items []api.EntryHistoryItem
	var status string
	// A diff omits a reason that equals the previous one.
	var reason *string
	for _, change := range changes {
		previousStatus := status
		if change.Diff.Status != nil {
			previousStatus, status = change.Diff.Status.From, change.Diff.Status.To
		}
		if change.Diff.Reason != nil {
			reason = change.Diff.Reason.To
		}

		item := createChangeItem(change)
		item.Kind = getReviewKind(change, previousStatus, status)
		isByDevice := item.Kind == "" || (status == previousStatus && closesOpenEntry(item, events))
		switch {
		case isByDevice:
			items = append(items, listUnrecordedTimes(item, events)...)
		case item.Kind == api.EntryHistoryKindApproved:
			items = append(items, item)
		default:
			item.Reason = reason
			items = append(items, item)
		}
	}
	return items
}

func createChangeItem(change entryChange) api.EntryHistoryItem {
	item := api.EntryHistoryItem{At: change.At, ActorName: change.ActorName}
	if clockIn := change.Diff.ClockIn; clockIn != nil {
		item.PreviousClockIn, item.ClockIn = clockIn.From, clockIn.To
	}
	if clockOut := change.Diff.ClockOut; clockOut != nil {
		item.PreviousClockOut, item.ClockOut = clockOut.From, clockOut.To
	}
	return item
}

// getReviewKind returns "" for a change that no checker made.
func getReviewKind(change entryChange, previousStatus, status string) api.EntryHistoryKind {
	hasNewTimes := change.Diff.ClockIn != nil || change.Diff.ClockOut != nil
	switch {
	case change.Action == "create" && status == model.EntryCorrected:
		return api.EntryHistoryKindAdded
	case change.Action == "create", status == previousStatus && !hasNewTimes:
		return ""
	case status == model.EntryApproved:
		return api.EntryHistoryKindApproved
	case status == model.EntryRejected:
		return api.EntryHistoryKindRejected
	case isLocked(previousStatus):
		return api.EntryHistoryKindReopened
	case status == model.EntryCorrected:
		return api.EntryHistoryKindCorrected
	default:
		return ""
	}
}

// closesOpenEntry recognizes a device's clock-out on a corrected entry, which keeps its status.
func closesOpenEntry(item api.EntryHistoryItem, events []entryEvent) bool {
	return item.ClockIn == nil && item.PreviousClockOut == nil && slices.ContainsFunc(events, func(event entryEvent) bool {
		return !event.NeedsReview && isSameInstant(event.ClockOut, item.ClockOut)
	})
}

// listUnrecordedTimes returns the times of a change that no event of this entry carries, such as a
// clock-out that another record caused.
func listUnrecordedTimes(change api.EntryHistoryItem, events []entryEvent) []api.EntryHistoryItem {
	isRecorded := func(instant *time.Time) bool {
		return instant == nil || slices.ContainsFunc(events, func(event entryEvent) bool {
			return isSameInstant(event.ClockIn, instant) || isSameInstant(event.ClockOut, instant)
		})
	}
	var items []api.EntryHistoryItem
	if !isRecorded(change.ClockIn) {
		items = append(items, api.EntryHistoryItem{Kind: api.EntryHistoryKindClockIn, At: change.At, ActorName: change.ActorName, ClockIn: change.ClockIn})
	}
	if !isRecorded(change.ClockOut) {
		items = append(items, api.EntryHistoryItem{Kind: api.EntryHistoryKindClockOut, At: change.At, ActorName: change.ActorName, ClockOut: change.ClockOut})
	}
	return items
}
