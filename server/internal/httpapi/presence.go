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
	names, err := readPerScope(ctx, s, projectID, func(tx *gorm.DB) (presence.NamesByPost, error) {
		return presence.GetNames(tx, projectID)
	})
	if err != nil {
		return nil, err
	}
	totals, err := readPerProject(ctx, s, projectID, func(tx *gorm.DB) ([]api.PostPresence, error) {
		return presence.ListTotals(tx, projectID, s.Now())
	})
	return api.GetPresence200JSONResponse(presence.AddNames(totals, names)), err
}

func (s *server) GetHeadcount(ctx context.Context, request api.GetHeadcountRequestObject) (api.GetHeadcountResponseObject, error) {
	shareRead := readPerProject[api.Headcount]
	if request.Params.Company != nil {
		// Not every viewer may filter by that company.
		shareRead = readPerScope[api.Headcount]
	}
	headcount, err := shareRead(ctx, s, request.Params.ProjectID, func(tx *gorm.DB) (api.Headcount, error) {
		return presence.GetHeadcount(tx, request.Params, s.Now())
	})
	return api.GetHeadcount200JSONResponse(headcount), err
}

func (s *server) GetRollCall(ctx context.Context, request api.GetRollCallRequestObject) (api.GetRollCallResponseObject, error) {
	projectID := request.Params.ProjectID
	rollCall, err := readPerScope(ctx, s, projectID, func(tx *gorm.DB) (api.RollCall, error) {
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

// readPerScope shares load among the viewers of this URL who see the same names.
func readPerScope[Result any](ctx context.Context, s *server, projectID uuid.UUID, load func(*gorm.DB) (Result, error)) (Result, error) {
	return shareProjectRead(ctx, s, projectID, presence.GetScopeKey(getScope(ctx).viewer, projectID), load)
}

// readPerProject shares load among all viewers of this URL, so its result must hold only totals.
func readPerProject[Result any](ctx context.Context, s *server, projectID uuid.UUID, load func(*gorm.DB) (Result, error)) (Result, error) {
	return shareProjectRead(ctx, s, projectID, "totals", load)
}

// shareProjectRead needs a route with x-manual-transactions, so that waiting holds no connection.
func shareProjectRead[Result any](ctx context.Context, s *server, projectID uuid.UUID, audience string, load func(*gorm.DB) (Result, error)) (result Result, err error) {
	scope := getScope(ctx)
	if !scope.viewer.HasProject(projectID) {
		return result, apperror.NotFound("project")
	}
	scopeKey := presence.GetScopeKey(scope.viewer, projectID)
	key := projectID.String() + audience + scope.echo.Request().URL.RequestURI()
	return realtime.ShareRead(&s.Broker.Reads, key, func() (loaded Result, err error) {
		err = s.runTransaction(ctx, func(tx *gorm.DB) (err error) {
			// The viewer was loaded again. If their scope changed while waiting, the others must not get it.
			if !scope.viewer.HasProject(projectID) || presence.GetScopeKey(scope.viewer, projectID) != scopeKey {
				return errUnavailable
			}
			loaded, err = load(tx)
			return err
		})
		return loaded, err
	})
}
