// Package calendar publishes a person's shifts at a private iCalendar address.
package calendar

import (
	"crypto/rand"
	"time"

	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/model"
	"tentpole/internal/session"
)

// GetStatus tells whether the viewer has an address, and since when.
func GetStatus(tx *gorm.DB, viewer *model.Viewer) (api.CalendarFeedStatus, error) {
	var status api.CalendarFeedStatus
	err := tx.Table("calendar_feeds").Where("user_id = ?", viewer.ID).Find(&status).Error
	return status, err
}

// CreateAddress replaces the viewer's address. Only the hash of its token is stored.
func CreateAddress(tx *gorm.DB, viewer *model.Viewer, publicURL string, now time.Time) (api.CalendarFeedAddress, error) {
	token := rand.Text()
	err := tx.Exec(`
		INSERT INTO calendar_feeds (user_id, token_hash, created_at) VALUES (?, ?, ?)
		ON CONFLICT (user_id) DO UPDATE SET token_hash = excluded.token_hash, created_at = excluded.created_at`,
		viewer.ID, session.HashToken(token), now).Error
	return api.CalendarFeedAddress{URL: publicURL + "/calendar-feeds/" + token + "/shifts.ics"}, err
}

// RevokeAddress deletes the viewer's address, if there is one.
func RevokeAddress(tx *gorm.DB, viewer *model.Viewer) error {
	return tx.Exec("DELETE FROM calendar_feeds WHERE user_id = ?", viewer.ID).Error
}
