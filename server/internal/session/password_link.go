package session

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
)

const (
	maxResetRequests = 3
	// minResetInterval bounds the mail that one account receives, whatever addresses request it.
	minResetInterval = 5 * time.Minute
)

var (
	errLinkExpired = apperror.New(http.StatusGone, "link_expired", "This link has expired or was already used.")
	errResetLimit  = apperror.New(http.StatusTooManyRequests, "too_many_attempts",
		"Too many requests (3 in 15 minutes). Check your inbox and spam, or try again in a few minutes.")
)

// RequestPasswordReset queues a mail if the address has an active account. Its result, the
// throttle included, does not depend on whether it has.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	pool := s.Pool.WithContext(ctx)
	email = strings.TrimSpace(email)
	throttleKey := "reset:" + HashToken(strings.ToLower(email)+" "+clientAddress)
	var requestCount int
	if err := pool.Raw("SELECT count_login_failures(?, ?)", throttleKey, s.Now()).Scan(&requestCount).Error; err != nil {
		return err
	}
	if requestCount >= maxResetRequests {
		return errResetLimit
	}
	return pool.Exec("SELECT record_login_failure(?, ?, ?), queue_password_reset(?, ?, ?)",
		throttleKey, s.Now(), s.Now().Add(loginFailureWindow), email, s.Now(), minResetInterval).Error
}

// CheckPasswordLink returns the account of an unused link.
func (s *Service) CheckPasswordLink(ctx context.Context, token string) (api.PasswordLink, error) {
	var link api.PasswordLink
	result := s.Pool.WithContext(ctx).Raw("SELECT * FROM find_password_link(?, ?)", HashToken(token), s.Now()).Scan(&link)
	if result.Error == nil && result.RowsAffected == 0 {
		return link, errLinkExpired
	}
	return link, result.Error
}

// SetPasswordByLink uses up a link, stores the password and ends every session of its account.
func (s *Service) SetPasswordByLink(ctx context.Context, token, password string) error {
	// Checking first spends no bcrypt time on an unknown token.
	if _, err := s.CheckPasswordLink(ctx, token); err != nil {
		return err
	}
	passwordHash, err := HashPassword(ctx, password)
	if err != nil {
		return err
	}
	return s.Pool.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var userIDs []uuid.UUID
		if err := tx.Raw("SELECT consume_password_link(?, ?)", HashToken(token), s.Now()).Scan(&userIDs).Error; err != nil {
			return err
		}
		if len(userIDs) == 0 {
			return errLinkExpired
		}
		if _, err := database.SetRequestContext(tx, userIDs[0]); err != nil {
			return err
		}
		return ReplacePassword(tx, userIDs[0], passwordHash, uuid.Nil)
	})
}

// VerifyCurrentPassword checks a signed-in user's password under the sign-in throttle. A wrong one
// is a field error, because the app treats 401 as an expired session.
func (s *Service) VerifyCurrentPassword(ctx context.Context, email, password, clientAddress string) error {
	_, err := s.VerifyCredentials(ctx, email, password, clientAddress)
	if errors.Is(err, ErrWrongCredentials) {
		return apperror.InvalidField("current_password", "This isn't your current password.")
	}
	return err
}
