package session

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"tentpole/internal/apperror"
)

const (
	maxLoginFailures   = 10
	loginFailureWindow = 15 * time.Minute
)

// The refusals of VerifyCredentials.
var (
	ErrWrongCredentials = apperror.New(http.StatusUnauthorized, "wrong_credentials",
		"Account not found or wrong password; contact your organization")
	ErrLoginThrottled = apperror.New(http.StatusTooManyRequests, "too_many_attempts",
		"Too many failed sign-ins (10 in 15 minutes). Wait a few minutes and try again.")
)

// Credentials is the account that an e-mail address signs in to.
type Credentials struct {
	UserID       uuid.UUID
	AuthSubject  string
	Active       bool
	PasswordHash string
}

// Login starts a session for an e-mail address and password.
func (s *Service) Login(ctx context.Context, email, password, clientAddress string) (Session, error) {
	credentials, err := s.VerifyCredentials(ctx, email, password, clientAddress)
	if err != nil {
		return Session{}, err
	}
	return s.Start(ctx, credentials.UserID, credentials.AuthSubject)
}

// VerifyCredentials checks a password. Failures are throttled for each pair of account and
// clientAddress, because a whole festival may share one address.
func (s *Service) VerifyCredentials(ctx context.Context, email, password, clientAddress string) (Credentials, error) {
	// Counting inside the slot keeps parallel attempts from passing the limit together.
	if err := hashSlots.Acquire(ctx, 1); err != nil {
		return Credentials{}, err
	}
	defer hashSlots.Release(1)

	pool := s.Pool.WithContext(ctx)
	email = strings.TrimSpace(email)
	throttleKey := HashToken(strings.ToLower(email) + " " + clientAddress)
	var failureCount int
	if err := pool.Raw("SELECT count_login_failures(?, ?)", throttleKey, s.Now()).Scan(&failureCount).Error; err != nil {
		return Credentials{}, err
	}
	if failureCount >= maxLoginFailures {
		return Credentials{}, ErrLoginThrottled
	}

	var credentials Credentials
	if err := pool.Raw("SELECT * FROM find_credentials(?)", email).Scan(&credentials).Error; err != nil {
		return Credentials{}, err
	}
	isKnown := credentials.UserID != uuid.Nil
	if !isKnown {
		credentials.PasswordHash = getDummyHash()
	}
	if !matchesHash(password, credentials.PasswordHash) || !isKnown {
		if err := pool.Exec("SELECT record_login_failure(?, ?, ?)", throttleKey, s.Now(), s.Now().Add(loginFailureWindow)).Error; err != nil {
			return Credentials{}, err
		}
		return Credentials{}, ErrWrongCredentials
	}
	if !credentials.Active {
		return Credentials{}, ErrDeactivated
	}
	return credentials, nil
}
