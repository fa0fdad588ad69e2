package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/account"
	"tentpole/internal/api"
	"tentpole/internal/realtime"
	"tentpole/internal/session"
)

func (s *server) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	scope := getScope(ctx)
	page, err := account.ListUsers(scope.tx, scope.viewer, request.Params)
	return api.ListUsers200JSONResponse(page), err
}

func (s *server) GetUser(ctx context.Context, request api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	scope := getScope(ctx)
	user, err := account.GetUser(scope.tx, request.ID, scope.now)
	return api.GetUser200JSONResponse(user), err
}

func (s *server) CreateUser(ctx context.Context, request api.CreateUserRequestObject) (api.CreateUserResponseObject, error) {
	user, err := s.saveUser(ctx, request.Body.Password, func(editor account.Editor, passwordHash string) (uuid.UUID, error) {
		return editor.CreateUser(*request.Body, passwordHash)
	})
	return api.CreateUser201JSONResponse(user), err
}

func (s *server) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := s.saveUser(ctx, request.Body.Password, func(editor account.Editor, passwordHash string) (uuid.UUID, error) {
		return request.ID, editor.UpdateUser(request.ID, *request.Body, passwordHash)
	})
	return api.UpdateUser200JSONResponse(user), err
}

func (s *server) DeleteMembership(ctx context.Context, request api.DeleteMembershipRequestObject) (api.DeleteMembershipResponseObject, error) {
	scope := getScope(ctx)
	scope.notifyChange(request.ProjectID, realtime.TopicProject, realtime.TopicSchedule)
	return api.DeleteMembership204Response{}, newAccountEditor(scope, scope.tx).DeleteMembership(request.ID, request.ProjectID)
}

func (s *server) DeleteUserSessions(ctx context.Context, request api.DeleteUserSessionsRequestObject) (api.DeleteUserSessionsResponseObject, error) {
	scope := getScope(ctx)
	return api.DeleteUserSessions204Response{}, newAccountEditor(scope, scope.tx).EndSessions(request.ID)
}

// saveUser hashes the password before the transaction opens. A sign-in holds a hash slot while it
// waits for a connection, so waiting for a slot on a connection could deadlock.
func (s *server) saveUser(ctx context.Context, password *string, save func(account.Editor, string) (uuid.UUID, error)) (user api.UserDetail, err error) {
	var passwordHash string
	if password != nil && *password != "" {
		if passwordHash, err = session.HashPassword(ctx, *password); err != nil {
			return user, err
		}
	}
	scope := getScope(ctx)
	err = s.runTransaction(ctx, func(tx *gorm.DB) error {
		userID, err := save(newAccountEditor(scope, tx), passwordHash)
		if err != nil {
			return err
		}
		user, err = account.GetUser(tx, userID, scope.now)
		return err
	})
	for _, membership := range user.Memberships {
		scope.notifyChange(membership.ProjectID, realtime.TopicProject, realtime.TopicSchedule)
	}
	return user, err
}

func newAccountEditor(scope *requestScope, tx *gorm.DB) account.Editor {
	return account.Editor{Tx: tx, Viewer: scope.viewer, SessionID: scope.claims.SessionID, Now: scope.now}
}
