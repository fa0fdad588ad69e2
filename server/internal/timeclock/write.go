package timeclock

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tentpole/internal/model"
)

var errEntryChanged = errors.New("time entry changed between load and update")

// writeDecision runs one statement for each row that the decision changes, and stores the payload.
func writeDecision(tx *gorm.DB, s situation, d decision, deviceID string) error {
	// The open entry closes first, because a person can have only one.
	if d.changedEntry != nil {
		if err := updateEntry(tx, *d.changedEntry); err != nil {
			return err
		}
	}
	for _, row := range listNewRows(s, d, deviceID) {
		if err := tx.Create(row).Error; err != nil {
			return err
		}
	}
	if d.undoneCheckInID != nil {
		if err := tx.Exec("UPDATE check_ins SET is_undone = true WHERE id = ?", d.undoneCheckInID).Error; err != nil {
			return err
		}
	}
	if change := d.assignment; change != nil {
		err := tx.Exec("UPDATE assignments SET state = ? WHERE shift_id = ? AND user_id = ?", change.state, change.shiftID, s.record.UserID).Error
		if err != nil {
			return err
		}
	}
	// No lock covers a record without a person in scope, so its replay may run concurrently.
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(createSubmission(s, d, deviceID)).Error
}

func updateEntry(tx *gorm.DB, entry entryState) error {
	result := tx.Exec(`
		UPDATE time_entries SET clock_out = ?, post_id = ?, photo_key = ?, status = ?,
			corrected_reason = coalesce(?, corrected_reason), updated_at = ?, has_device_clock_offset = ?,
			has_late_upload = ?, has_replaced_clock_out = ?, has_forced_clock_out = ?
		WHERE id = ? AND version = ?`,
		entry.ClockOut, entry.PostID, entry.PhotoKey, entry.Status,
		entry.rejectionReason, entry.UpdatedAt, entry.HasDeviceClockOffset,
		entry.HasLateUpload, entry.HasReplacedClockOut, entry.HasForcedClockOut,
		entry.ID, entry.Version)
	if result.Error == nil && result.RowsAffected == 0 {
		return errEntryChanged
	}
	return result.Error
}

func listNewRows(s situation, d decision, deviceID string) []any {
	var rows []any
	if d.newEntry != nil {
		rows = append(rows, createTimeEntry(s, *d.newEntry, deviceID))
	}
	if d.newCheckIn != nil {
		rows = append(rows, d.newCheckIn)
	}
	for _, resolved := range d.resolutions {
		rows = append(rows, &model.ClockResolution{
			ID: uuid.New(), SubmissionID: resolved.refusal.ID, ProjectID: resolved.refusal.ProjectID,
			Resolution: resolved.value, TimeEntryID: d.entryID, ResolvedByName: s.sender.DisplayName, ResolvedAt: s.now,
		})
	}
	return rows
}

func createTimeEntry(s situation, entry entryState, deviceID string) *model.TimeEntry {
	row := &model.TimeEntry{
		ID: entry.ID, ProjectID: entry.ProjectID, UserID: s.record.UserID, CompanyID: s.state.CompanyID,
		Day: entry.Day, ShiftID: entry.ShiftID, PostID: entry.PostID, ClockIn: entry.ClockIn, ClockOut: entry.ClockOut,
		Source: entry.Source, DeviceID: deviceID, PhotoKey: entry.PhotoKey, Status: entry.Status,
		HasDeviceClockOffset: entry.HasDeviceClockOffset, HasLateUpload: entry.HasLateUpload, UpdatedAt: entry.UpdatedAt,
	}
	if shift := s.state.findShift(s.record); shift != nil {
		row.JobRoleID = &shift.JobRoleID
	}
	return row
}

func createSubmission(s situation, d decision, deviceID string) *model.ClockSubmission {
	r := s.record
	submission := &model.ClockSubmission{
		ID: uuid.New(), OrgID: s.sender.OrgID, SenderID: s.sender.ID, SenderName: s.sender.DisplayName,
		DeviceID: deviceID, ReceivedAt: s.now, Payload: r.payload, PayloadHash: r.hash,
		TimeEntryID: d.entryID, Outcome: string(d.outcome), NeedsReview: d.needsReview,
	}
	if r.isMalformed {
		return submission
	}
	submission.Kind, submission.Source = new(string(r.kind)), new(string(r.Source))
	submission.RecordID, submission.UserID = &r.ID, &r.UserID
	submission.ClockIn, submission.ClockOut = r.ClockIn, r.ClockOut
	if s.state.zone != nil {
		submission.ProjectID, submission.PostID, submission.Day = &r.ProjectID, s.getPostID(), new(s.getDay())
	}
	if shift := s.state.findShift(r); shift != nil {
		submission.ShiftID = &shift.ID
	}
	return submission
}
