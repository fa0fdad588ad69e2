package httpapi

import (
	"context"

	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/session"
)

func (s *server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	scope := getScope(ctx)
	var email string
	err := s.runTransaction(ctx, func(tx *gorm.DB) error {
		return tx.Table("users").Select("email").Where("id = ?", scope.viewer.ID).Scan(&email).Error
	})
	if err != nil {
		return nil, err
	}
	if err := s.sessions.VerifyCurrentPassword(ctx, email, request.Body.CurrentPassword, scope.echo.RealIP()); err != nil {
		return nil, err
	}
	passwordHash, err := session.HashPassword(ctx, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.ChangePassword204Response{}, s.runTransaction(ctx, func(tx *gorm.DB) error {
		return session.ReplacePassword(tx, scope.viewer.ID, passwordHash, scope.claims.SessionID)
	})
}

func (s *server) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, s.sessions.RequestPasswordReset(ctx, request.Body.Email, getScope(ctx).echo.RealIP())
}

func (s *server) CheckPasswordLink(ctx context.Context, request api.CheckPasswordLinkRequestObject) (api.CheckPasswordLinkResponseObject, error) {
	link, err := s.sessions.CheckPasswordLink(ctx, request.Body.Token)
	return api.CheckPasswordLink200JSONResponse(link), err
}

func (s *server) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	return api.SetPassword204Response{}, s.sessions.SetPasswordByLink(ctx, request.Body.Token, request.Body.Password)
}
