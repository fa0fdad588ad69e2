package account

import (
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/model"
)

// GetPermissions returns every pair of role and permission. A pair without a rule is locked off.
func GetPermissions(tx *gorm.DB) (api.PermissionMatrix, error) {
	matrix := api.PermissionMatrix{NextCursor: nullable.NewNullNullable[string]()}
	err := tx.Raw(`
		SELECT app_role, permission, coalesce(is_locked, true) AS is_locked,
			coalesce(allowed_by_default, false) AS allowed_by_default,
			coalesce(is_locked OR coalesce(allowed, allowed_by_default), false) AS allowed
		FROM (SELECT DISTINCT app_role FROM permission_rules) AS roles
		CROSS JOIN (SELECT DISTINCT permission FROM permission_rules) AS permissions
		LEFT JOIN permission_rules USING (app_role, permission)
		LEFT JOIN role_permissions USING (app_role, permission)
		ORDER BY app_role, permission`).Scan(&matrix.Items).Error
	return matrix, err
}

// SetPermissions stores the changes that differ from the current matrix, and returns the new one.
func SetPermissions(tx *gorm.DB, viewer *model.Viewer, changes []api.PermissionChange) (api.PermissionMatrix, error) {
	matrix, err := GetPermissions(tx)
	if err != nil {
		return matrix, err
	}
	allowedByIndex := map[int]bool{}
	for _, change := range changes {
		index := slices.IndexFunc(matrix.Items, func(pair api.RolePermission) bool {
			return pair.AppRole == change.AppRole && pair.Permission == change.Permission
		})
		if index < 0 {
			return matrix, apperror.InvalidField("permission", "This permission doesn't exist.")
		}
		allowedByIndex[index] = change.Allowed
	}

	var overrides []model.RolePermission
	for index, pair := range matrix.Items {
		allowed, isListed := allowedByIndex[index]
		if !isListed || allowed == pair.Allowed {
			continue
		}
		if pair.IsLocked {
			return matrix, apperror.Invalid("permission_locked", "This permission is fixed for this role and can't be changed.")
		}
		matrix.Items[index].Allowed = allowed
		overrides = append(overrides, model.RolePermission{
			ID: uuid.New(), OrgID: viewer.OrgID, AppRole: string(pair.AppRole), Permission: pair.Permission, Allowed: allowed,
		})
	}
	return matrix, saveOverrides(tx, overrides)
}

func saveOverrides(tx *gorm.DB, overrides []model.RolePermission) error {
	if len(overrides) == 0 {
		return nil
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "org_id"}, {Name: "app_role"}, {Name: "permission"}},
		DoUpdates: clause.AssignmentColumns([]string{"allowed"}),
	}).Create(&overrides).Error
}
