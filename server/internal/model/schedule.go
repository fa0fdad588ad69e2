package model

import (
	"time"

	"github.com/google/uuid"

	"tentpole/internal/localtime"
)

// MaxShiftLength repeats the check constraint of shifts.
const MaxShiftLength = 24 * time.Hour

// Shift is one line of the schedule. The database maintains AssignedCount and Status.
type Shift struct {
	ID            uuid.UUID
	ProjectID     uuid.UUID
	JobRoleID     uuid.UUID
	PostID        *uuid.UUID
	ShowID        *uuid.UUID
	Day           localtime.Date
	StartsAt      time.Time
	EndsAt        time.Time
	Required      int
	Note          string
	AssignedCount int `gorm:"->"`
	FinalizedBy   *uuid.UUID
	Status        string `gorm:"->"`
	IsArchived    bool
	Version       int `gorm:"<-:update"`
}

// ShiftQuota is the number of a shift's positions that are reserved for one company.
type ShiftQuota struct {
	ID        uuid.UUID
	ProjectID uuid.UUID
	ShiftID   uuid.UUID
	CompanyID uuid.UUID
	Quota     int
}

// TableName overrides GORM, which takes "quota" for a plural.
func (ShiftQuota) TableName() string { return "shift_quotas" }

// The values of assignments.state.
const (
	AssignmentAssigned  = "assigned"
	AssignmentComing    = "coming"
	AssignmentCheckedIn = "checked_in"
	AssignmentNoShow    = "no_show"
)

// Assignment puts one person on one shift.
type Assignment struct {
	ID          uuid.UUID
	ProjectID   uuid.UUID
	ShiftID     uuid.UUID
	UserID      uuid.UUID
	CompanyID   *uuid.UUID
	State       string
	DisplayName string `gorm:"->"`
}
