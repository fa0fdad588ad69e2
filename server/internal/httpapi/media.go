package httpapi

import (
	"cmp"
	"context"
	"errors"
	"mime/multipart"
	"net/url"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/media"
	"tentpole/internal/model"
)

var errStorageUnavailable = apperror.Unavailable("Image storage can't be reached. Try again later.")

func (s *server) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	form, err := readUploadForm(request.Body, media.ErrTooManyBytes)
	if err != nil {
		return nil, err
	}
	defer func() { _ = form.RemoveAll() }()

	object, err := createMediaObject(getScope(ctx), form)
	if err != nil {
		return nil, err
	}
	if object.ContentType, err = s.storeImage(ctx, object.Key, form.File["file"][0]); err != nil {
		return nil, err
	}
	if err := s.runTransaction(ctx, func(tx *gorm.DB) error { return tx.Create(&object).Error }); err != nil {
		return nil, errors.Join(err, s.Media.Delete(context.WithoutCancel(ctx), object.Key))
	}
	return api.UploadMedia201JSONResponse{Key: object.Key}, nil
}

func createMediaObject(scope *requestScope, form *multipart.Form) (model.MediaObject, error) {
	fields := url.Values(form.Value)
	projectID, err := uuid.Parse(fields.Get("project_id"))
	if err != nil {
		return model.MediaObject{}, apperror.InvalidField("project_id", "Name the project of the image.")
	}
	if len(form.File["file"]) != 1 {
		return model.MediaObject{}, apperror.InvalidField("file", "Send one image.")
	}
	object := model.MediaObject{
		Key: uuid.NewString(), ProjectID: projectID, UploaderID: scope.viewer.ID, CreatedAt: scope.now,
		Purpose: cmp.Or(fields.Get("purpose"), model.PurposeClockPhoto), ByteCount: form.File["file"][0].Size,
	}
	return object, media.AuthorizeUpload(scope.viewer, projectID, object.Purpose)
}

func (s *server) storeImage(ctx context.Context, key string, header *multipart.FileHeader) (contentType string, err error) {
	file, err := header.Open()
	if err != nil {
		return "", err
	}
	defer func() { _ = file.Close() }()
	if contentType, err = media.InspectImage(file, header.Size); err != nil {
		return "", err
	}
	if err := s.Media.Put(ctx, key, file); err != nil {
		return "", errors.Join(errStorageUnavailable, err)
	}
	return contentType, nil
}

func (s *server) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	var object model.MediaObject
	err := s.runTransaction(ctx, func(tx *gorm.DB) (err error) {
		object, err = media.GetObject(tx, request.Key)
		return err
	})
	if err != nil {
		return nil, err
	}

	content, err := s.Media.Open(ctx, object.Key)
	if errors.Is(err, media.ErrObjectNotFound) {
		return nil, apperror.NotFound("image")
	}
	if err != nil {
		return nil, errors.Join(errStorageUnavailable, err)
	}
	if object.Purpose == model.PurposeSiteMap {
		// A key never gets other content, and a cached map opens offline. Photos of people stay uncached.
		getScope(ctx).echo.Response().Header().Set(echo.HeaderCacheControl, "private, max-age=31536000, immutable")
	}
	return api.GetMedia200ImageResponse{Body: content, ContentType: object.ContentType, ContentLength: object.ByteCount}, nil
}
