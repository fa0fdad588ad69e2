package account

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"path"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/apperror"
	"tentpole/internal/media"
)

// LoadPersonalData returns the JSON of everything that is stored about a person.
func LoadPersonalData(tx *gorm.DB, userID uuid.UUID) ([]byte, error) {
	var dataJSON []byte
	if err := tx.Raw("SELECT export_personal_data(?)", userID).Row().Scan(&dataJSON); err != nil {
		return nil, err
	}
	if dataJSON == nil {
		return nil, apperror.NotFound(userRecordName)
	}
	var indented bytes.Buffer
	err := json.Indent(&indented, dataJSON, "", "  ")
	return indented.Bytes(), err
}

// ArchivePersonalData returns a ZIP file with the result of LoadPersonalData and the photos that it lists.
func ArchivePersonalData(ctx context.Context, storage media.Storage, dataJSON []byte) (*bytes.Buffer, error) {
	var data struct {
		Photos []struct {
			Key         string `json:"key"`
			ContentType string `json:"content_type"`
		} `json:"photos"`
	}
	if err := json.Unmarshal(dataJSON, &data); err != nil {
		return nil, err
	}

	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	if err := addFile(archive, "data.json", bytes.NewReader(dataJSON)); err != nil {
		return nil, err
	}
	for _, photo := range data.Photos {
		object, err := storage.Open(ctx, photo.Key)
		if errors.Is(err, media.ErrObjectNotFound) {
			continue
		}
		if err != nil {
			return nil, errors.Join(apperror.Unavailable("The clock photos can't be reached. Try again later."), err)
		}
		err = addFile(archive, "photos/"+photo.Key+"."+path.Base(photo.ContentType), object)
		if err := errors.Join(err, object.Close()); err != nil {
			return nil, err
		}
	}
	return &content, archive.Close()
}

func addFile(archive *zip.Writer, name string, content io.Reader) error {
	file, err := archive.Create(name)
	if err == nil {
		_, err = io.Copy(file, content)
	}
	return err
}
