package calendar

import (
	"strings"
	"time"
	"unicode"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/apperror"
	"tentpole/internal/session"
)

const (
	calendarName    = "Tentpole shifts"
	refreshInterval = "PT1H"
)

type feedShift struct {
	ID                                    uuid.UUID
	Version                               int
	StartsAt, EndsAt                      time.Time
	ProjectName, RoleName, PostName, Note string
}

// RenderFeed returns the iCalendar text of the token's owner. It reads under that person's row policies.
func RenderFeed(pool *gorm.DB, token string, now time.Time) (string, error) {
	var shifts []feedShift
	err := pool.Transaction(func(tx *gorm.DB) error {
		var isAuthenticated bool
		if err := tx.Raw("SELECT authenticate_calendar_feed(?)", session.HashToken(token)).Scan(&isAuthenticated).Error; err != nil {
			return err
		}
		if !isAuthenticated {
			return apperror.NotFound("calendar")
		}
		return tx.Raw(`
			SELECT shifts.id, shifts.version, starts_at, ends_at, note, projects.name AS project_name,
				job_roles.name AS role_name, coalesce(posts.name, '') AS post_name
			FROM assignments
			JOIN shifts ON shifts.id = shift_id
			JOIN projects ON projects.id = shifts.project_id
			JOIN job_roles ON job_roles.id = shifts.job_role_id
			LEFT JOIN posts ON posts.id = shifts.post_id
			WHERE user_id = (SELECT viewer_id()) AND NOT shifts.is_archived AND NOT is_practice
			ORDER BY starts_at, shifts.id`).Scan(&shifts).Error
	})
	if err != nil {
		return "", err
	}

	feed := ics.NewCalendarFor("Tentpole")
	feed.SetMethod(ics.MethodPublish)
	feed.SetXWRCalName(calendarName)
	feed.SetXPublishedTTL(refreshInterval)
	for _, shift := range shifts {
		addEvent(feed, shift, now)
	}
	return feed.Serialize(ics.WithNewLineWindows), nil
}

func addEvent(feed *ics.Calendar, shift feedShift, now time.Time) {
	event := feed.AddEvent(shift.ID.String() + "@tentpole")
	event.SetDtStampTime(now)
	event.SetSequence(shift.Version)
	event.SetStartAt(shift.StartsAt)
	event.SetEndAt(shift.EndsAt)
	event.SetSummary(removeControlCharacters(shift.RoleName + " · " + shift.ProjectName))
	if shift.PostName != "" {
		event.SetLocation(removeControlCharacters(shift.PostName))
	}
	if shift.Note != "" {
		event.SetDescription(removeControlCharacters(shift.Note))
	}
}

// removeControlCharacters drops what an iCalendar TEXT value cannot hold. The library escapes only "\n".
func removeControlCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, text)
}
