package httpapi

import (
	"context"

	"gorm.io/gorm"

	"tentpole/internal/account"
	"tentpole/internal/api"
)

func (s *server) ExportPersonalData(ctx context.Context, request api.ExportPersonalDataRequestObject) (api.ExportPersonalDataResponseObject, error) {
	var dataJSON []byte
	err := s.runTransaction(ctx, func(tx *gorm.DB) (err error) {
		dataJSON, err = account.LoadPersonalData(tx, request.ID)
		return err
	})
	if err != nil {
		return nil, err
	}
	archive, err := account.ArchivePersonalData(ctx, s.Media, dataJSON)
	if err != nil {
		return nil, err
	}
	setAttachmentName(getScope(ctx), "personal-data-"+request.ID.String()+".zip")
	return api.ExportPersonalData200ApplicationZipResponse{Body: archive, ContentLength: int64(archive.Len())}, nil
}
