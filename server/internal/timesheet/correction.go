package timesheet

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/localtime"
	"tentpole/internal/model"
	"tentpole/internal/project"
)

const maxTimeAhead = 24 * time.Hour

// Correct changes the times of an undecided entry, and returns it with status corrected.
func Correct(request Request, entryID uuid.UUID, input api.EntryCorrection) (api.HoursEntry, error) {
	entry, err := lockEditableEntry(request, entryID, input.Version)
	if err != nil {
		return entry, err
	}
	clockIn, clockOut := *cmp.Or(input.ClockIn, &entry.ClockIn), cmp.Or(input.ClockOut, entry.ClockOut)
	if err := validateTimes(request, clockIn, clockOut); err != nil {
		return entry, err
	}
	if clockIn.Equal(entry.ClockIn) && isSameInstant(clockOut, entry.ClockOut) && input.ClockEventID == nil {
		return entry, apperror.Invalid("unchanged", "Change the clock-in or the clock-out first.")
	}

	reason := strings.TrimSpace(input.Reason)
	changes := map[string]any{"clock_in": clockIn, "clock_out": clockOut, "status": model.EntryCorrected, "corrected_reason": reason}
	if entry.ShiftID == nil {
		if changes["day"], err = getLocalDate(request, entry.ProjectID, clockIn); err != nil {
			return entry, err
		}
	}
	result := request.Tx.Table("time_entries").Where("id = ?", entryID).Updates(changes)
	if err := database.RequireAffectedRow(result, entryRecordName); err != nil {
		return entry, err
	}
	if err := applyEvent(request, input.ClockEventID, entry, reason); err != nil {
		return entry, err
	}
	return getEntry(request, entryID)
}

func lockEditableEntry(request Request, entryID uuid.UUID, expectedVersion int) (api.HoursEntry, error) {
	if err := lockPeopleOfEntries(request.Tx, database.UUIDArray{entryID}); err != nil {
		return api.HoursEntry{}, err
	}
	entry, err := getEntry(request, entryID)
	switch {
	case err != nil:
		return entry, err
	case entry.Version != expectedVersion:
		return entry, apperror.Conflict("changed", "This entry changed after you opened it. Check its times and try again.")
	case isLocked(string(entry.Status)):
		return entry, apperror.Conflict("locked", "This entry is "+string(entry.Status)+". Reopen it to change its times.")
	default:
		return entry, nil
	}
}

func validateTimes(request Request, clockIn time.Time, clockOut *time.Time) error {
	const futureMessage = "This time is more than a day in the future."
	latestTime := request.Now.Add(maxTimeAhead)
	switch {
	case clockIn.After(latestTime):
		return apperror.InvalidField("clock_in", futureMessage)
	case clockOut == nil:
		return nil
	case clockOut.After(latestTime):
		return apperror.InvalidField("clock_out", futureMessage)
	case clockOut.Before(clockIn):
		return apperror.InvalidField("clock_out", "The clock-out can't be before the clock-in.")
	default:
		return nil
	}
}

func isSameInstant(first, second *time.Time) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.Equal(*second)
}

func getLocalDate(request Request, projectID uuid.UUID, instant time.Time) (localtime.Date, error) {
	entryProject, err := project.Get(request.Tx, projectID)
	if err != nil {
		return "", err
	}
	return localtime.GetDate(instant, entryProject.Zone), nil
}
