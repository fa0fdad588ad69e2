package account

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"

	"github.com/google/uuid"

	"tentpole/internal/database"
	"tentpole/internal/model"
)

// GenerateMissingBadgeCodes gives a code to each active member without one, and returns their number.
func (e Editor) GenerateMissingBadgeCodes(projectID uuid.UUID, companyID *uuid.UUID) (int, error) {
	members, err := e.selectActiveMembers(projectID, companyID)
	if err != nil {
		return 0, err
	}
	var userIDs []uuid.UUID
	if err := members.Where("badge_code IS NULL AND app_role <> ?", model.RoleKiosk).Pluck("id", &userIDs).Error; err != nil {
		return 0, err
	}
	codes, err := e.generateUnusedBadgeCodes(len(userIDs))
	if err != nil {
		return 0, err
	}
	result := e.Tx.Exec(`UPDATE users SET badge_code = code
		FROM unnest(CAST(? AS uuid[]), string_to_array(?, ',')) AS generated (user_id, code)
		WHERE id = user_id AND badge_code IS NULL`, database.UUIDArray(userIDs), strings.Join(codes, ","))
	return int(result.RowsAffected), convertDuplicateError(result.Error)
}

// generateUnusedBadgeCodes skips collisions, which become likely among tens of thousands of codes.
func (e Editor) generateUnusedBadgeCodes(count int) ([]string, error) {
	var storedCodes []string
	err := e.Tx.Table("users").Where("org_id = ? AND badge_code IS NOT NULL", e.Viewer.OrgID).Pluck("badge_code", &storedCodes).Error
	isUsed := map[string]bool{}
	for _, code := range storedCodes {
		isUsed[code] = true
	}
	var codes []string
	for len(codes) < count {
		if code := generateBadgeCode(); !isUsed[code] {
			isUsed[code] = true
			codes = append(codes, code)
		}
	}
	return codes, err
}

// generateBadgeCode returns ten random digits: typeable on a keypad, and too many to guess. The
// first is never 0, so that a spreadsheet keeps the code intact.
func generateBadgeCode() string {
	const lowestCode, codeCount = 1_000_000_000, 9_000_000_000
	// rand.Int fails only when its reader does, which rand.Reader never does.
	offset, _ := rand.Int(rand.Reader, big.NewInt(codeCount))
	return fmt.Sprint(lowestCode + offset.Int64())
}
