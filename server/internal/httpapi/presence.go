package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/presence"
	"tentpole/internal/realtime"
)

func (s *server) GetPresence(ctx context.Context, request api.GetPresenceRequestObject) (api.GetPresenceResponseObject, error) {
	projectID := request.Params.ProjectID
	result, err := sharePresenceRead(ctx, s, projectID, func(tx *gorm.DB) (api.Presence, error) {
		return presence.GetPresence(tx, projectID, s.Now())
	})
	return api.GetPresence200JSONResponse(result), err
}

func (s *server) GetHeadcount(ctx context.Context, request api.GetHeadcountRequestObject) (api.GetHeadcountResponseObject, error) {
	headcount, err := sharePresenceRead(ctx, s, request.Params.ProjectID, func(tx *gorm.DB) (api.Headcount, error) {
		return presence.GetHeadcount(tx, request.Params, s.Now())
	})
	return api.GetHeadcount200JSONResponse(headcount), err
}

func (s *server) GetRollCall(ctx context.Context, request api.GetRollCallRequestObject) (api.GetRollCallResponseObject, error) {
	projectID := request.Params.ProjectID
	rollCall, err := sharePresenceRead(ctx, s, projectID, func(tx *gorm.DB) (api.RollCall, error) {
		return presence.GetRollCall(tx, projectID)
	})
	return api.GetRollCall200JSONResponse(rollCall), err
}

func (s *server) ListPostCrew(ctx context.Context, request api.ListPostCrewRequestObject) (api.ListPostCrewResponseObject, error) {
	scope := getScope(ctx)
	page, err := presence.ListPostCrew(scope.tx, request.ID, scope.now, database.PageRequest{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return api.ListPostCrew200JSONResponse(page), err
}

func (s *server) GetCheckInList(ctx context.Context, request api.GetCheckInListRequestObject) (api.GetCheckInListResponseObject, error) {
	scope := getScope(ctx)
	list, err := presence.GetCheckInList(scope.tx, request.ID, request.Params.Day, scope.now)
	return api.GetCheckInList200JSONResponse(list), err
}

func (s *server) SetNoShow(ctx context.Context, request api.SetNoShowRequestObject) (api.SetNoShowResponseObject, error) {
	scope := getScope(ctx)
	// A kiosk has clock.others, but only clocks.
	if !scope.viewer.HasPermission("presence.view") {
		return nil, apperror.Forbidden()
	}
	projectID, err := presence.SetNoShow(scope.tx, request.ID, request.Body.IsNoShow)
	scope.notifyChange(projectID, realtime.TopicPresence, realtime.TopicSchedule)
	return api.SetNoShow204Response{}, err
}

// sharePresenceRead runs load once for all waiting viewers who request the same URL and see the
// same names. The route needs x-manual-transactions, so that they hold no connection meanwhile.
func sharePresenceRead[Result any](ctx context.Context, s *server, projectID uuid.UUID, load func(*gorm.DB) (Result, error)) (result Result, err error) {
	scope := getScope(ctx)
	scopeKey, err := presence.GetScopeKey(scope.viewer, projectID)
	if err != nil {
		return result, err
	}
	return realtime.ShareRead(&s.Broker.Reads, scopeKey+scope.echo.Request().URL.RequestURI(), func() (loaded Result, err error) {
		err = s.runTransaction(ctx, func(tx *gorm.DB) (err error) {
			loaded, err = load(tx)
			return err
		})
		return loaded, err
	})
}
