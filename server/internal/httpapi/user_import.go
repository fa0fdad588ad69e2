package httpapi

import (
	"cmp"
	"context"
	"io"
	"log/slog"
	"mime/multipart"
	"net/url"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/crewimport"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/realtime"
)

// importProgressTimeout bounds the wait for a second connection while the import holds one.
const importProgressTimeout = 500 * time.Millisecond

func (s *server) ImportUsers(ctx context.Context, request api.ImportUsersRequestObject) (api.ImportUsersResponseObject, error) {
	form, err := readUploadForm(request.Body, crewimport.ErrFileTooLarge)
	if err != nil {
		return nil, err
	}
	defer func() { _ = form.RemoveAll() }()

	options, err := parseImportOptions(form.Value)
	if err != nil {
		return nil, err
	}
	releaseSlot, err := acquireImportSlot(ctx)
	if err != nil {
		return nil, err
	}
	defer releaseSlot()
	list, err := readImportFile(form.File["file"])
	if err != nil {
		return nil, err
	}

	scope := getScope(ctx)
	options.ReportProgress = func(progress api.ImportProgress) { s.saveImportProgress(ctx, progress) }
	if !options.IsDryRun {
		scope.notifyChange(options.ProjectID, realtime.TopicProject, realtime.TopicSchedule)
	}
	var result api.ImportResult
	err = s.runTransaction(ctx, func(tx *gorm.DB) (err error) {
		result, err = crewimport.Import(newAccountEditor(scope, tx), list, options)
		return err
	})
	return api.ImportUsers200JSONResponse(result), err
}

func (s *server) GetImportProgress(ctx context.Context, _ api.GetImportProgressRequestObject) (api.GetImportProgressResponseObject, error) {
	progress, err := crewimport.GetProgress(getScope(ctx).tx)
	return api.GetImportProgress200JSONResponse(progress), err
}

func (s *server) GetImportTemplate(ctx context.Context, _ api.GetImportTemplateRequestObject) (api.GetImportTemplateResponseObject, error) {
	workbook, err := crewimport.CreateTemplate()
	if err != nil {
		return nil, err
	}
	setAttachmentName(getScope(ctx), "crew-list.xlsx")
	return api.GetImportTemplate200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, nil
}

func parseImportOptions(fields url.Values) (options crewimport.Options, err error) {
	if options.ProjectID, err = uuid.Parse(fields.Get("project_id")); err != nil {
		return options, apperror.InvalidField("project_id", "Choose the project that these people join.")
	}
	if options.DefaultCompanyID, err = uuid.Parse(cmp.Or(fields.Get("company_id"), uuid.Nil.String())); err != nil {
		return options, apperror.InvalidField("company_id", "Choose one of the project's companies.")
	}
	if options.IsDryRun, err = strconv.ParseBool(cmp.Or(fields.Get("dry_run"), "false")); err != nil {
		return options, apperror.InvalidField("dry_run", "Use true or false.")
	}
	return options, nil
}

func readImportFile(headers []*multipart.FileHeader) (*crewimport.List, error) {
	if len(headers) != 1 {
		return nil, apperror.InvalidField("file", "Send one CSV or Excel file.")
	}
	file, err := headers[0].Open()
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()
	content := make([]byte, headers[0].Size)
	if _, err := io.ReadFull(file, content); err != nil {
		return nil, err
	}
	return crewimport.ReadFile(content)
}

// saveImportProgress commits on its own connection. A failure leaves the import unaffected.
func (s *server) saveImportProgress(ctx context.Context, progress api.ImportProgress) {
	userID := getScope(ctx).viewer.ID
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), importProgressTimeout)
	defer cancel()
	err := database.RunAsUser(ctx, s.Pool, userID, func(tx *gorm.DB, _ *model.Viewer) error {
		return crewimport.SaveProgress(tx, progress)
	})
	if err != nil {
		slog.Warn("save import progress", "error", err)
	}
}
