package database

import (
	"strings"

	"gorm.io/gorm"
)

// HasSearch reports whether the search parameter of a list is present and not blank.
func HasSearch(search *string) bool {
	return search != nil && strings.TrimSpace(*search) != ""
}

// MatchWords limits query to rows whose normalized column contains every word of search.
func MatchWords(query *gorm.DB, column string, search *string) *gorm.DB {
	if search == nil {
		return query
	}
	for word := range strings.FieldsSeq(*search) {
		// The subquery normalizes word once; a prepared statement would do so for each row.
		query = query.Where("strpos("+column+", (SELECT normalize_search(?))) > 0", word)
	}
	return query
}

// SortMatches finds all matches, and returns them as a sorted subquery named alias. The planner
// expects a third of all rows to match a search, so it would read them in the order of an index,
// which for few matches takes five times as long. Each OFFSET 0 keeps it from merging two steps.
func SortMatches(tx, matches *gorm.DB, order, alias string) *gorm.DB {
	sorted := tx.Table("(? OFFSET 0) AS "+alias, matches).Select("*").Order(order)
	return tx.Table("(? OFFSET 0) AS "+alias, sorted)
}
