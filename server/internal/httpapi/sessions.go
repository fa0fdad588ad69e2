package httpapi

import (
	"context"
	"net/http"
	"strings"

	"tentpole/internal/api"
	"tentpole/internal/session"
)

const refreshCookieName = "tentpole_refresh"

func (s *server) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	scope, input := getScope(ctx), request.Body
	started, err := s.sessions.Login(ctx, input.Email, input.Password, scope.echo.RealIP())
	if err != nil {
		return nil, err
	}
	usesCookie := input.UseCookie != nil && *input.UseCookie
	return api.Login200JSONResponse(s.deliverSession(scope, started, usesCookie)), nil
}

func (s *server) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	scope := getScope(ctx)
	refreshed, err := s.sessions.Refresh(ctx, getRefreshToken(scope, request.Body))
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse(s.deliverSession(scope, refreshed, request.Body.RefreshToken == nil)), nil
}

func (s *server) Logout(ctx context.Context, request api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	scope := getScope(ctx)
	s.setRefreshCookie(scope, "", -1)
	return api.Logout204Response{}, s.sessions.End(ctx, getRefreshToken(scope, request.Body))
}

func (s *server) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	scope := getScope(ctx)
	user, err := session.GetCurrentUser(scope.tx, scope.viewer)
	return api.GetCurrentUser200JSONResponse(user), err
}

func getRefreshToken(scope *requestScope, input *api.RefreshTokenInput) string {
	if input.RefreshToken != nil {
		return *input.RefreshToken
	}
	if cookie, err := scope.echo.Cookie(refreshCookieName); err == nil {
		return cookie.Value
	}
	return ""
}

func (s *server) deliverSession(scope *requestScope, current session.Session, usesCookie bool) api.Session {
	response := api.Session{AccessToken: current.Tokens.Access, User: current.User}
	if usesCookie {
		s.setRefreshCookie(scope, current.Tokens.Refresh, int(session.RefreshTokenLifetime.Seconds()))
	} else {
		response.RefreshToken = &current.Tokens.Refresh
	}
	return response
}

func (s *server) setRefreshCookie(scope *requestScope, token string, maxAgeSeconds int) {
	scope.echo.SetCookie(&http.Cookie{
		Name:     refreshCookieName,
		Value:    token,
		Path:     "/auth",
		MaxAge:   maxAgeSeconds,
		HttpOnly: true,
		Secure:   strings.HasPrefix(s.Settings.PublicURL, "https://"),
		SameSite: http.SameSiteStrictMode,
	})
}
