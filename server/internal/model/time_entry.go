package model

import (
	"time"

	"github.com/google/uuid"

	"tentpole/internal/localtime"
)

// The values of time_entries.status.
const (
	EntryOpen      = "open"
	EntryClosed    = "closed"
	EntryCorrected = "corrected"
	EntryApproved  = "approved"
	EntryRejected  = "rejected"
)

// The values of time_entries.source.
const (
	SourceSelf   = "self"
	SourceKiosk  = "kiosk"
	SourceLead   = "lead"
	SourceManual = "manual"
)

// TimeEntry is one period of work, from a clock-in to a clock-out.
type TimeEntry struct {
	ID                   uuid.UUID
	ProjectID            uuid.UUID
	IsPractice           bool `gorm:"->"`
	UserID               uuid.UUID
	DisplayName          string `gorm:"->"`
	CompanyID            *uuid.UUID
	JobRoleID            *uuid.UUID
	Day                  localtime.Date
	ShiftID              *uuid.UUID
	PostID               *uuid.UUID
	ClockIn              time.Time
	ClockOut             *time.Time
	WorkedMinutes        *int `gorm:"->"`
	Source               string
	DeviceID             string
	PhotoKey             *string
	Status               string
	CorrectedReason      *string
	HasDeviceClockOffset bool
	HasLateUpload        bool
	HasReplacedClockOut  bool
	HasForcedClockOut    bool
	Version              int `gorm:"->"`
	// UpdatedAt is the device's time, which GORM must not overwrite.
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// ClockSubmission is one payload that a device sent, with its outcome.
type ClockSubmission struct {
	ID          uuid.UUID
	OrgID       uuid.UUID
	SenderID    uuid.UUID
	SenderName  string
	DeviceID    string
	ReceivedAt  time.Time
	Payload     string
	PayloadHash string
	Kind        *string
	RecordID    *uuid.UUID
	ProjectID   *uuid.UUID
	UserID      *uuid.UUID
	ShiftID     *uuid.UUID
	PostID      *uuid.UUID
	Source      *string
	ClockIn     *time.Time
	ClockOut    *time.Time
	Day         *localtime.Date
	TimeEntryID *uuid.UUID
	Outcome     string
	NeedsReview bool
}

// ClockResolution settles a submission that needed review.
type ClockResolution struct {
	ID             uuid.UUID
	SubmissionID   uuid.UUID
	ProjectID      uuid.UUID
	Resolution     string
	TimeEntryID    *uuid.UUID
	Reason         string
	ResolvedByName string
	ResolvedAt     time.Time
}

// CheckIn is a lead's confirmation that a person is at a post.
type CheckIn struct {
	ID                      uuid.UUID
	ProjectID               uuid.UUID
	UserID                  uuid.UUID
	TimeEntryID             uuid.UUID
	PostID                  uuid.UUID
	ShiftID                 *uuid.UUID
	CheckedInAt             time.Time
	IsUndone                bool
	PreviousAssignmentState *string
}
