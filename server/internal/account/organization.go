// Package account manages organizations, users, memberships and permissions.
package account

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
	"tentpole/internal/session"
	"tentpole/internal/validation"
)

// OrganizationInput describes a new organization and its first admin.
type OrganizationInput struct {
	Name          string `json:"name" validate:"notblank,max=200"`
	AdminName     string `json:"admin_name" validate:"notblank,max=200"`
	AdminEmail    string `json:"admin_email" validate:"email,max=320"`
	AdminPassword string `json:"password"`
}

// CreateOrganization creates an organization and returns its first admin. It needs the owner
// pool, because no user exists yet whose request context could allow the write.
func CreateOrganization(ctx context.Context, ownerPool *gorm.DB, input OrganizationInput) (model.User, error) {
	if err := validation.ValidateStruct(input); err != nil {
		return model.User{}, err
	}
	passwordHash, err := session.HashPassword(ctx, input.AdminPassword)
	if err != nil {
		return model.User{}, err
	}

	organization := model.Organization{ID: uuid.New(), Name: strings.TrimSpace(input.Name)}
	admin := model.User{
		ID:          uuid.New(),
		OrgID:       organization.ID,
		DisplayName: strings.TrimSpace(input.AdminName),
		Email:       &input.AdminEmail,
		AppRole:     model.RoleAdmin,
		Active:      true,
	}
	err = ownerPool.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&organization).Error; err != nil {
			return err
		}
		if err := tx.Create(&admin).Error; err != nil {
			return err
		}
		return tx.Exec("INSERT INTO user_credentials (user_id, password_hash) VALUES (?, ?)", admin.ID, passwordHash).Error
	})
	if database.ViolatesConstraint(err, "users_email_key") {
		return model.User{}, apperror.InvalidField("admin_email", "An account with this e-mail address already exists.")
	}
	return admin, err
}

// GetOrganization returns the viewer's organization with its settings.
func GetOrganization(tx *gorm.DB, viewer *model.Viewer) (api.Organization, error) {
	return database.TakeOne[api.Organization](tx.Table("organizations").Where("id = ?", viewer.OrgID), "organization")
}

// UpdateOrganization changes the settings of the viewer's organization.
func UpdateOrganization(tx *gorm.DB, viewer *model.Viewer, changes api.OrganizationChanges) (api.Organization, error) {
	result := tx.Table("organizations").Where("id = ?", viewer.OrgID).Update("photo_retention_days", changes.PhotoRetentionDays)
	if err := database.RequireAffectedRow(result, "organization"); err != nil {
		return api.Organization{}, err
	}
	return GetOrganization(tx, viewer)
}
