package session

import (
	"context"
	"runtime"
	"sync"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"tentpole/internal/apperror"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72 // The limit of bcrypt.
)

// hashSlots bounds concurrent bcrypt work to half the cores, so that a sign-in rush cannot starve
// clocking.
var hashSlots = semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2)))

// getDummyHash is compared for an unknown e-mail, so that response time does not reveal accounts.
var getDummyHash = sync.OnceValue(func() string {
	hash, _ := bcrypt.GenerateFromPassword([]byte("dummy"), bcrypt.DefaultCost)
	return string(hash)
})

// HashPassword checks the length rules, refusing under the field name "password", and returns the
// bcrypt hash.
func HashPassword(ctx context.Context, password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.InvalidField("password", "Use a password of at least 8 characters.")
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.InvalidField("password", "Use a password of at most 72 characters; accented ones count double.")
	}
	if err := hashSlots.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer hashSlots.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

// ReplacePassword is StorePassword for an existing user: it also ends their sessions other than
// keptSessionID, and records the change for the audit log.
func ReplacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	err := tx.Exec("SELECT delete_user_sessions(?, ?), record_password_change(?)", userID, keptSessionID, userID).Error
	if err != nil {
		return err
	}
	return StorePassword(tx, userID, passwordHash)
}

// StorePassword stores a hash. The viewer of tx must be that user or an admin of their organization.
func StorePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string) error {
	var isStored bool
	err := tx.Raw("SELECT set_password_hash(?, ?)", userID, passwordHash).Scan(&isStored).Error
	if err == nil && !isStored {
		return apperror.NotFound("account")
	}
	return err
}

func matchesHash(ctx context.Context, password, hash string) (bool, error) {
	if err := hashSlots.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer hashSlots.Release(1)
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= maxPasswordBytes, nil
}
