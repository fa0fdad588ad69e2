package timesheet

import (
	"cmp"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

var errNotInProject = apperror.New(http.StatusNotFound, "not_found",
	"This person isn't in the project. Ask an admin to add them, and try again.")

// AddEntry records hours that no device did. The entry is corrected, so it still needs approval.
func AddEntry(request Request, input api.ManualEntryInput) (api.HoursEntry, error) {
	entry, err := createManualEntry(request, input)
	if err != nil {
		return api.HoursEntry{}, err
	}
	if err := lockPerson(request.Tx, input.UserID); err != nil {
		return api.HoursEntry{}, err
	}
	if entry.ID, err = chooseEntryID(request, input.ClockEventID); err != nil {
		return api.HoursEntry{}, err
	}
	err = request.Tx.Create(&entry).Error
	if database.ViolatesConstraint(err, "time_entries_open_key") {
		err = apperror.InvalidField("clock_out", "This person is already clocked in. Enter a clock-out, or end the other entry first.")
	}
	if err != nil {
		return api.HoursEntry{}, err
	}
	added := api.HoursEntry{ID: entry.ID, ProjectID: entry.ProjectID, UserID: entry.UserID}
	if err := applyEvent(request, input.ClockEventID, added, *entry.CorrectedReason); err != nil {
		return api.HoursEntry{}, err
	}
	return getEntry(request, entry.ID)
}

func createManualEntry(request Request, input api.ManualEntryInput) (model.TimeEntry, error) {
	if err := validateTimes(request, input.ClockIn, input.ClockOut); err != nil {
		return model.TimeEntry{}, err
	}
	day, err := getLocalDate(request, input.ProjectID, input.ClockIn)
	if err != nil {
		return model.TimeEntry{}, err
	}
	member, err := getMember(request, input.ProjectID, input.UserID)
	if err != nil {
		return model.TimeEntry{}, err
	}

	entry := model.TimeEntry{
		ProjectID: input.ProjectID, UserID: input.UserID, CompanyID: member.CompanyID, Day: day, PostID: input.PostID,
		ClockIn: input.ClockIn, ClockOut: input.ClockOut, Source: model.SourceManual, Status: model.EntryCorrected,
		CorrectedReason: new(strings.TrimSpace(input.Reason)), UpdatedAt: request.Now,
	}
	shift, err := findShift(request, input)
	if shift.ID != uuid.Nil {
		entry.ShiftID, entry.JobRoleID, entry.Day = &shift.ID, &shift.JobRoleID, shift.Day
		entry.PostID = cmp.Or(input.PostID, shift.PostID)
	}
	return entry, err
}

func getMember(request Request, projectID, userID uuid.UUID) (model.ProjectMember, error) {
	var member model.ProjectMember
	result := request.Tx.Where("project_id = ? AND user_id = ? AND app_role <> ?", projectID, userID, model.RoleKiosk).Find(&member)
	if result.Error == nil && result.RowsAffected == 0 {
		return member, errNotInProject
	}
	return member, result.Error
}

// findShift returns input.ShiftID's shift, else the assigned shift that the times overlap most,
// else the zero shift.
func findShift(request Request, input api.ManualEntryInput) (model.Shift, error) {
	if input.ShiftID != nil {
		return database.TakeOne[model.Shift](request.Tx.Where("id = ? AND project_id = ?", *input.ShiftID, input.ProjectID), "shift")
	}
	end := cmp.Or(input.ClockOut, &request.Now)
	var shift model.Shift
	err := request.Tx.Raw(`
		SELECT shifts.* FROM assignments JOIN shifts ON shifts.id = shift_id
		WHERE user_id = ? AND assignments.project_id = ? AND NOT is_archived AND starts_at < ? AND ends_at > ?
		ORDER BY least(ends_at, ?) - greatest(starts_at, ?) DESC, starts_at LIMIT 1`,
		input.UserID, input.ProjectID, end, input.ClockIn, end, input.ClockIn).Scan(&shift).Error
	return shift, err
}

// chooseEntryID reuses the device's id of a refused clock-in, so that the device's later clock-out
// reaches this entry instead of creating a second one.
func chooseEntryID(request Request, eventID *uuid.UUID) (uuid.UUID, error) {
	if eventID == nil {
		return uuid.New(), nil
	}
	var recordIDs []uuid.UUID
	err := request.Tx.Table("unresolved_clock_events").
		Where("id = ? AND outcome = 'conflict' AND NOT EXISTS (SELECT FROM time_entries WHERE id = record_id)", *eventID).
		Pluck("record_id", &recordIDs).Error
	if len(recordIDs) == 0 {
		return uuid.New(), err
	}
	return recordIDs[0], err
}
