package model

import "github.com/google/uuid"

// Organization is a festival or agency: the owner of users and projects.
type Organization struct {
	ID   uuid.UUID
	Name string
}

// User is an account, or a badge-only crew member when Email is nil.
type User struct {
	ID                uuid.UUID
	AuthSubject       string `gorm:"->"`
	OrgID             uuid.UUID
	DisplayName       string
	Email             *string
	Phone             *string
	EmployeeNumber    *string
	AppRole           string
	BadgeCode         *string
	Active            bool
	PracticeProjectID *uuid.UUID
}

// RolePermission overrides the default of one permission for one role in an organization.
type RolePermission struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	AppRole    string
	Permission string
	Allowed    bool
}

// ProjectMember links a user to a project and to their company in it.
type ProjectMember struct {
	ID                   uuid.UUID
	ProjectID            uuid.UUID
	UserID               uuid.UUID
	CompanyID            *uuid.UUID
	CanClockAllCompanies bool
	DisplayName          string `gorm:"->"`
	Active               bool   `gorm:"->"`
	AppRole              string `gorm:"->"`
}

// MemberPost is a post at which a lead or kiosk works.
type MemberPost struct {
	ID        uuid.UUID
	ProjectID uuid.UUID
	UserID    uuid.UUID
	PostID    uuid.UUID
}
