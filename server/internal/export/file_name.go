package export

import (
	"fmt"
	"regexp"
	"strings"

	"gorm.io/gorm"
)

const maxProjectSlugLength = 60

var nonSlugPattern = regexp.MustCompile(`[^a-z0-9]+`)

// getFileStem returns "harbour-lights-hours-2027-07-05-to-2027-07-09". It is ASCII, so that it is
// valid in Content-Disposition and on every file system.
func (s selection) getFileStem(tx *gorm.DB) (string, error) {
	var foldedName string
	if err := tx.Raw("SELECT normalize_search(?)", s.project.Name).Scan(&foldedName).Error; err != nil {
		return "", err
	}
	slug := nonSlugPattern.ReplaceAllString(foldedName, "-")
	slug = strings.Trim(slug[:min(len(slug), maxProjectSlugLength)], "-")
	stem := strings.TrimPrefix(fmt.Sprintf("%s-hours-%s", slug, s.from), "-")
	if s.to == s.from {
		return stem, nil
	}
	return fmt.Sprintf("%s-to-%s", stem, s.to), nil
}
