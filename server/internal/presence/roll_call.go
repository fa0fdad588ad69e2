package presence

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/database"
)

// rollCallRow is empty for a person whom the viewer may not see by name.
type rollCallRow struct {
	group rollCallGroupKey
	user  api.PresentUser
}

type rollCallGroupKey struct {
	postID, companyID uuid.NullUUID
}

// GetRollCall returns everybody who is clocked in, grouped by post and company.
func GetRollCall(tx *gorm.DB, projectID uuid.UUID) (api.RollCall, error) {
	query := tx.Raw(`
		SELECT post_id, company_id, user_id, coalesce(display_name, '') FROM list_roll_call(?)
		ORDER BY post_id, company_id, search_name COLLATE "C", user_id`, projectID)
	rows, err := database.ScanRows(query, func(row *rollCallRow) []any {
		return []any{&row.group.postID, &row.group.companyID, &row.user.UserID, &row.user.DisplayName}
	})

	rollCall := api.RollCall{TotalCount: len(rows), Groups: []api.RollCallGroup{}}
	var lastKey rollCallGroupKey
	for _, row := range rows {
		if row.user.UserID == uuid.Nil {
			continue
		}
		if len(rollCall.Groups) == 0 || row.group != lastKey {
			lastKey = row.group
			rollCall.Groups = append(rollCall.Groups,
				api.RollCallGroup{PostID: getOptionalID(lastKey.postID), CompanyID: getOptionalID(lastKey.companyID)})
		}
		group := &rollCall.Groups[len(rollCall.Groups)-1]
		group.Users = append(group.Users, row.user)
	}
	return rollCall, err
}

func getOptionalID(id uuid.NullUUID) *uuid.UUID {
	if !id.Valid {
		return nil
	}
	return new(id.UUID)
}
