package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/presence"
	"tentpole/internal/realtime"
)

// encodedPresence is the JSON of an api.Presence, encoded once for all viewers of a scope.
type encodedPresence []byte

func (body encodedPresence) VisitGetPresenceResponse(writer http.ResponseWriter) error {
	writer.Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	writer.Header().Set(echo.HeaderContentLength, strconv.Itoa(len(body)))
	_, err := writer.Write(body)
	return err
}

func (s *server) GetPresence(ctx context.Context, request api.GetPresenceRequestObject) (api.GetPresenceResponseObject, error) {
	projectID := request.Params.ProjectID
	read, err := s.newProjectRead(ctx, projectID)
	if err != nil {
		return nil, err
	}
	return realtime.ShareRead(&s.Broker.Responses, read.getKey(read.scopeKey), func() (encodedPresence, error) {
		totals, err := shareRead(ctx, read, totalsAudience, func(tx *gorm.DB) ([]api.PostPresence, error) {
			return presence.ListTotals(tx, projectID, s.Now())
		})
		if err != nil {
			return nil, err
		}
		var names presence.NamesByPost
		err = runInSlot(ctx, s.slots.refetches, func() (err error) {
			names, err = loadInScope(ctx, read, func(tx *gorm.DB) (presence.NamesByPost, error) {
				return presence.GetNames(tx, projectID)
			})
			return err
		})
		if err != nil {
			return nil, err
		}
		return json.Marshal(presence.AddNames(totals, names))
	})
}

func (s *server) GetHeadcount(ctx context.Context, request api.GetHeadcountRequestObject) (api.GetHeadcountResponseObject, error) {
	read, err := s.newProjectRead(ctx, request.Params.ProjectID)
	if err != nil {
		return nil, err
	}
	audience := totalsAudience
	if request.Params.Company != nil {
		// Not every viewer may filter by that company.
		audience = read.scopeKey
	}
	headcount, err := shareRead(ctx, read, audience, func(tx *gorm.DB) (api.Headcount, error) {
		return presence.GetHeadcount(tx, request.Params, s.Now())
	})
	return api.GetHeadcount200JSONResponse(headcount), err
}

func (s *server) GetRollCall(ctx context.Context, request api.GetRollCallRequestObject) (api.GetRollCallResponseObject, error) {
	read, err := s.newProjectRead(ctx, request.Params.ProjectID)
	if err != nil {
		return nil, err
	}
	rollCall, err := shareRead(ctx, read, read.scopeKey, func(tx *gorm.DB) (api.RollCall, error) {
		return presence.GetRollCall(tx, read.projectID)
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
