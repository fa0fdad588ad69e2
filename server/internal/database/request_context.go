package database

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/model"
)

// ErrInactiveUser means that the user of a request context is unknown or deactivated.
var ErrInactiveUser = errors.New("request context user is unknown or deactivated")

// RunAsUser runs work in one transaction under the row policies of that user.
func RunAsUser(ctx context.Context, pool *gorm.DB, userID uuid.UUID, work func(*gorm.DB, *model.Viewer) error) error {
	return pool.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		viewer, err := SetRequestContext(tx, userID)
		if err != nil {
			return err
		}
		return work(tx, viewer)
	})
}

// SetRequestContext scopes the rest of tx to the user. Call it again after a write that changes
// the user's own scope, such as creating a project.
func SetRequestContext(tx *gorm.DB, userID uuid.UUID) (*model.Viewer, error) {
	var viewerJSON []byte
	if err := tx.Raw("SELECT set_request_context(?)", userID).Row().Scan(&viewerJSON); err != nil {
		return nil, err
	}
	if viewerJSON == nil {
		return nil, ErrInactiveUser
	}
	var viewer model.Viewer
	return &viewer, json.Unmarshal(viewerJSON, &viewer)
}

// LimitToViewerCompany repeats the row policy's company condition on companyColumn. The policy
// already hides other companies' rows, but its OR cannot use an index.
func LimitToViewerCompany(query *gorm.DB, viewer *model.Viewer, projectID uuid.UUID, companyColumn string) *gorm.DB {
	if viewer.SeesAllCompanies {
		return query
	}
	return query.Where(companyColumn+" = ?", viewer.GetCompanyID(projectID))
}
