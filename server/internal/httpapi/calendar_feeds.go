package httpapi

import (
	"context"
	"strings"

	"tentpole/internal/api"
	"tentpole/internal/calendar"
)

func (s *server) GetCalendarFeedStatus(ctx context.Context, _ api.GetCalendarFeedStatusRequestObject) (api.GetCalendarFeedStatusResponseObject, error) {
	scope := getScope(ctx)
	status, err := calendar.GetStatus(scope.tx, scope.viewer)
	return api.GetCalendarFeedStatus200JSONResponse(status), err
}

func (s *server) CreateCalendarFeed(ctx context.Context, _ api.CreateCalendarFeedRequestObject) (api.CreateCalendarFeedResponseObject, error) {
	scope := getScope(ctx)
	address, err := calendar.CreateAddress(scope.tx, scope.viewer, s.Settings.PublicURL, scope.now)
	return api.CreateCalendarFeed201JSONResponse(address), err
}

func (s *server) RevokeCalendarFeed(ctx context.Context, _ api.RevokeCalendarFeedRequestObject) (api.RevokeCalendarFeedResponseObject, error) {
	scope := getScope(ctx)
	return api.RevokeCalendarFeed204Response{}, calendar.RevokeAddress(scope.tx, scope.viewer)
}

func (s *server) GetCalendarFeed(ctx context.Context, request api.GetCalendarFeedRequestObject) (api.GetCalendarFeedResponseObject, error) {
	feed, err := calendar.RenderFeed(s.Pool.WithContext(ctx), request.Token, getScope(ctx).now)
	return api.GetCalendarFeed200TextCalendarCharsetUTF8Response{Body: strings.NewReader(feed), ContentLength: int64(len(feed))}, err
}
