// Package session signs users in, and issues, verifies and rotates their tokens.
package session

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

// The refusals on which the app refreshes its tokens or signs the user out.
var (
	ErrSessionExpired = apperror.New(http.StatusUnauthorized, "session_expired", "Your session has ended. Sign in again.")
	ErrDeactivated    = apperror.New(http.StatusForbidden, "account_deactivated", "Your account has been deactivated. Contact your organization.")
)

// Service runs the session operations, which precede the request transaction.
type Service struct {
	Pool   *gorm.DB
	Secret []byte
	Now    func() time.Time
}

// Session is the result of a sign-in or a refresh.
type Session struct {
	Tokens Tokens
	User   api.CurrentUser
}

// authentication is a result of the SQL function authenticate_session.
type authentication struct {
	isDeactivated bool
	viewerJSON    []byte
}

func (a *authentication) listFields() []any { return []any{&a.isDeactivated, &a.viewerJSON} }

func (a *authentication) getViewer() (*model.Viewer, error) {
	if a.isDeactivated {
		return nil, ErrDeactivated
	}
	if a.viewerJSON == nil {
		return nil, ErrSessionExpired
	}
	var viewer model.Viewer
	return &viewer, json.Unmarshal(a.viewerJSON, &viewer)
}

// Authenticate checks that the session of claims still exists, and scopes tx to its user.
func Authenticate(tx *gorm.DB, claims *Claims) (*model.Viewer, error) {
	var result authentication
	row := tx.Raw("SELECT * FROM authenticate_session(?, ?)", claims.Subject, claims.SessionID).Row()
	if err := row.Scan(result.listFields()...); err != nil {
		return nil, err
	}
	return result.getViewer()
}

// Start creates a session for a user whose identity the caller has verified.
func (s *Service) Start(ctx context.Context, userID uuid.UUID, authSubject string) (Session, error) {
	sessionID := uuid.New()
	tokens, err := s.signTokens(authSubject, sessionID)
	if err != nil {
		return Session{}, err
	}
	session := Session{Tokens: tokens}
	err = database.RunAsUser(ctx, s.Pool, userID, func(tx *gorm.DB, viewer *model.Viewer) error {
		if session.User, err = GetCurrentUser(tx, viewer); err != nil {
			return err
		}
		return tx.Exec("SELECT create_session(?, ?, ?, ?)",
			sessionID, HashToken(tokens.Refresh), s.Now(), s.Now().Add(RefreshTokenLifetime)).Error
	})
	return session, err
}

// Refresh exchanges a refresh token for a new pair. Reuse of a superseded token ends the session.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (Session, error) {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return Session{}, err
	}
	tokens, err := s.signTokens(claims.Subject, claims.SessionID)
	if err != nil {
		return Session{}, err
	}

	session := Session{Tokens: tokens}
	var isRotated bool
	err = s.Pool.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		viewer, err := Authenticate(tx, claims)
		if err != nil {
			return err
		}
		if session.User, err = GetCurrentUser(tx, viewer); err != nil {
			return err
		}
		return tx.Raw("SELECT rotate_refresh_token(?, ?, ?, ?)", claims.SessionID, HashToken(refreshToken),
			HashToken(tokens.Refresh), s.Now().Add(RefreshTokenLifetime)).Scan(&isRotated).Error
	})
	// The refusal follows the commit, which ends the session.
	if err == nil && !isRotated {
		return Session{}, ErrSessionExpired
	}
	return session, err
}

// End deletes the session of a refresh token. An invalid token has no session to delete.
func (s *Service) End(ctx context.Context, refreshToken string) error {
	if claims, err := s.parseToken(refreshToken, refreshAudience); err == nil {
		return s.Pool.WithContext(ctx).Exec("SELECT delete_session(?)", claims.SessionID).Error
	}
	return nil
}

// EndAll deletes every session of a user. The viewer of tx must be that user or their admin.
func EndAll(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("SELECT delete_user_sessions(?, NULL)", userID).Error
}

// GetCurrentUser returns the viewer's own account with their permissions.
func GetCurrentUser(tx *gorm.DB, viewer *model.Viewer) (api.CurrentUser, error) {
	user, err := database.TakeOne[api.CurrentUser](tx.Table("users").
		Select("users.id, org_id, organizations.name AS organization_name, display_name, email, badge_code, app_role").
		Joins("JOIN organizations ON organizations.id = org_id").
		Where("users.id = ?", viewer.ID), "account")
	user.Permissions = viewer.Permissions
	return user, err
}
