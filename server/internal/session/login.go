package session

import (
	"context"
	"hash/crc32"
	"net/http"
	"strings"
	"sync"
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
	pool := s.Pool.WithContext(ctx)
	email = strings.TrimSpace(email)
	throttleKey := HashToken(strings.ToLower(email) + " " + clientAddress)
	defer lockThrottleKey(throttleKey)()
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
	isMatch, err := matchesHash(ctx, password, credentials.PasswordHash)
	if err != nil {
		return Credentials{}, err
	}
	if !isMatch || !isKnown {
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

var throttleLocks [1024]sync.Mutex

// lockThrottleKey runs the attempts of one key in turn, so that parallel ones cannot pass the
// limit together.
func lockThrottleKey(throttleKey string) (unlock func()) {
	lock := &throttleLocks[crc32.ChecksumIEEE([]byte(throttleKey))%uint32(len(throttleLocks))]
	lock.Lock()
	return lock.Unlock
}
