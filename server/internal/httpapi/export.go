package httpapi

import (
	"context"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/export"
	"tentpole/internal/realtime"
)

// exportBuildSlots bounds the connections and memory that exports take from clocking.
var exportBuildSlots = semaphore.NewWeighted(2)

// ExportHours writes its own response, because the export is recorded after the file is sent. The
// response is chunked and ends only then, so a client never holds a complete file without a record.
func (s *server) ExportHours(ctx context.Context, request api.ExportHoursRequestObject) (api.ExportHoursResponseObject, error) {
	scope := getScope(ctx)
	file, err := s.buildExportFile(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	response := scope.echo.Response()
	response.Header().Set(echo.HeaderContentType, file.ContentType)
	setAttachmentName(scope, file.Name)
	if _, err := file.WriteTo(response); err != nil {
		return nil, err
	}
	scope.notifyChange(request.Params.ProjectID, realtime.TopicHours)
	return nil, s.runTransaction(ctx, func(tx *gorm.DB) error { return file.Record(tx, scope.now) })
}

func (s *server) buildExportFile(ctx context.Context, params api.ExportHoursParams) (file *export.File, err error) {
	if err := exportBuildSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer exportBuildSlots.Release(1)

	filter := export.Filter{
		ProjectID: params.ProjectID, From: params.From, To: params.To,
		Companies: params.Companies, ApprovedOnly: params.ApprovedOnly,
	}
	format := export.Format{IsXLSX: params.Format != nil && *params.Format == api.ExportHoursParamsFormatXlsx, Delimiter: ','}
	if params.Delimiter != nil && *params.Delimiter == api.ExportHoursParamsDelimiterSemicolon {
		format.Delimiter = ';'
	}
	err = s.runTransaction(ctx, func(tx *gorm.DB) (err error) {
		file, err = export.BuildFile(tx, getScope(ctx).viewer, filter, format)
		return err
	})
	if err != nil && file != nil {
		file.Close()
	}
	return file, err
}

func (s *server) PreviewExport(ctx context.Context, request api.PreviewExportRequestObject) (api.PreviewExportResponseObject, error) {
	scope, params := getScope(ctx), request.Params
	filter := export.Filter{ProjectID: params.ProjectID, From: params.From, To: params.To, ApprovedOnly: params.ApprovedOnly}
	preview, err := export.GetPreview(scope.tx, scope.viewer, filter, scope.now)
	return api.PreviewExport200JSONResponse(preview), err
}

func (s *server) ListExportRows(ctx context.Context, request api.ListExportRowsRequestObject) (api.ListExportRowsResponseObject, error) {
	scope := getScope(ctx)
	rows, err := export.ListRows(scope.tx, scope.viewer, export.Filter{
		ProjectID: request.Params.ProjectID, From: request.Params.From, To: request.Params.To,
		Companies: request.Params.Companies, ApprovedOnly: request.Params.ApprovedOnly,
	})
	return api.ListExportRows200JSONResponse(rows), err
}
