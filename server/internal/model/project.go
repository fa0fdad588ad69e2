package model

import (
	"time"

	"github.com/google/uuid"

	"tentpole/internal/localtime"
)

// Project is one event, from setup to teardown.
type Project struct {
	ID                 uuid.UUID
	OrgID              uuid.UUID
	Name               string
	TimeZone           string
	StartDate          localtime.Date
	EndDate            localtime.Date
	DayEndTime         string
	MinimumRestMinutes int
	MapImageKey        *string
	IsPractice         bool
	PracticeOwnerID    *uuid.UUID
	// Zone is TimeZone, loaded by project.Get.
	Zone *time.Location `gorm:"-"`
}

// HasDay reports whether day lies within the project's dates.
func (p Project) HasDay(day localtime.Date) bool {
	return p.StartDate <= day && day <= p.EndDate
}

// ProjectDay gives a day its phase: setup, show or teardown.
type ProjectDay struct {
	ID        uuid.UUID
	ProjectID uuid.UUID
	Day       localtime.Date
	Phase     string
}

// CrewCompany is a supplier of people to one project.
type CrewCompany struct {
	ID         uuid.UUID
	ProjectID  uuid.UUID
	Name       string
	IsArchived bool
}

// JobRole is a kind of work, such as bartender.
type JobRole struct {
	ID         uuid.UUID
	ProjectID  uuid.UUID
	Name       string
	Color      string
	IsArchived bool
}

// Post is a location on site. MapX and MapY are fractions of the map image.
type Post struct {
	ID         uuid.UUID
	ProjectID  uuid.UUID
	Name       string
	Type       string
	MapX       *float64
	MapY       *float64
	IsArchived bool
}

// Show is a performance that shifts can be attached to.
type Show struct {
	ID        uuid.UUID
	ProjectID uuid.UUID
	Day       localtime.Date
	Name      string
	StartsAt  time.Time
}
