package timesheet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/database"
)

func lockPerson(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("SELECT lock_person(?)", userID).Error
}

// lockPeopleOfEntries locks in user id order, so that concurrent requests cannot deadlock.
func lockPeopleOfEntries(tx *gorm.DB, entryIDs database.UUIDArray) error {
	return tx.Exec(`
		SELECT lock_person(user_id)
		FROM (SELECT DISTINCT user_id FROM time_entries WHERE id = ANY(?) ORDER BY user_id) AS people`, entryIDs).Error
}
