package session

import (
	"crypto/sha256"
	"encoding/hex"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// RefreshTokenLifetime outlasts a festival, so a kiosk that was offline throughout can still sync.
const RefreshTokenLifetime = 60 * 24 * time.Hour

const (
	accessTokenLifetime = 15 * time.Minute
	accessAudience      = "access"
	refreshAudience     = "refresh"
)

// Claims identifies a session. Subject is the user's auth_subject.
type Claims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// Tokens is the pair that a sign-in or a refresh returns.
type Tokens struct {
	Access  string
	Refresh string
}

// ParseAccessToken verifies the token's signature, audience and expiry.
func (s *Service) ParseAccessToken(token string) (*Claims, error) {
	return s.parseToken(token, accessAudience)
}

func (s *Service) parseToken(token, audience string) (*Claims, error) {
	var claims Claims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return nil, ErrSessionExpired
	}
	return &claims, nil
}

func (s *Service) signTokens(subject string, sessionID uuid.UUID) (Tokens, error) {
	access, err := s.signToken(subject, sessionID, accessAudience, accessTokenLifetime)
	if err != nil {
		return Tokens{}, err
	}
	refresh, err := s.signToken(subject, sessionID, refreshAudience, RefreshTokenLifetime)
	return Tokens{Access: access, Refresh: refresh}, err
}

func (s *Service) signToken(subject string, sessionID uuid.UUID, audience string, lifetime time.Duration) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, Claims{
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        uuid.NewString(),
			Subject:   subject,
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(s.Now().Add(lifetime)),
		},
		SessionID: sessionID,
	}).SignedString(s.Secret)
}

// HashToken returns the form in which a secret token is stored.
func HashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}
