package httpapi

import (
	"context"

	"tentpole/internal/api"
	"tentpole/internal/database"
	"tentpole/internal/device"
)

func (s *server) ListDevices(ctx context.Context, request api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	params := request.Params
	page, err := device.List(getScope(ctx).tx, params.ProjectID, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return api.ListDevices200JSONResponse(page), err
}
