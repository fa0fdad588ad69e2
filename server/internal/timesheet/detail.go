package timesheet

import (
	"slices"

	"github.com/google/uuid"

	"tentpole/internal/api"
)

// GetDetail returns an entry with its history, the entries that it overlaps, and a suggested
// clock-out for a viewer who may correct it.
func GetDetail(request Request, entryID uuid.UUID) (api.HoursEntryDetail, error) {
	entry, err := getEntry(request, entryID)
	if err != nil {
		return api.HoursEntryDetail{}, err
	}
	changes, events, err := loadHistory(request, entryID)
	if err != nil {
		return api.HoursEntryDetail{}, err
	}
	detail := api.HoursEntryDetail{Entry: entry, Clocked: getClockedTimes(entry, changes), History: mergeHistory(changes, events)}
	if detail.OverlappingEntries, err = listOverlappingEntries(request, entry); err != nil {
		return detail, err
	}
	if request.Viewer.HasPermission("hours.correct") {
		detail.Suggestion, err = suggestClockOut(request, entry)
	}
	return detail, err
}

func listOverlappingEntries(request Request, entry api.HoursEntry) ([]api.HoursEntry, error) {
	entries := []api.HoursEntry{}
	if !slices.Contains(entry.Flags, api.HoursFlagOverlap) {
		return entries, nil
	}
	err := queryVisibleEntries(request).
		Where("user_id = ? AND project_id = ? AND id <> ? AND status <> 'rejected'", entry.UserID, entry.ProjectID, entry.ID).
		Where("tstzrange(clock_in, clock_out) && tstzrange(?, ?)", entry.ClockIn, entry.ClockOut).
		Order("clock_in").Scan(&entries).Error
	return entries, err
}
