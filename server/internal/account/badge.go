package account

import (
	"crypto/rand"
	"fmt"
	"math/big"
)

// generateBadgeCode returns ten random digits: typeable on a keypad, and too many to guess. The
// first is never 0, so that a spreadsheet keeps the code intact.
func generateBadgeCode() string {
	const lowestCode, codeCount = 1_000_000_000, 9_000_000_000
	// rand.Int fails only when its reader does, which rand.Reader never does.
	offset, _ := rand.Int(rand.Reader, big.NewInt(codeCount))
	return fmt.Sprint(lowestCode + offset.Int64())
}
