package crewimport

import (
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// The fields of a row. Those that POST /users has carry its names, so that its refusals map to columns.
const (
	fieldName           = "display_name"
	fieldFirstName      = "first_name"
	fieldNamePrefix     = "name_prefix"
	fieldLastName       = "last_name"
	fieldEmail          = "email"
	fieldCompany        = "company"
	fieldRole           = "app_role"
	fieldBadgeCode      = "badge_code"
	fieldPhone          = "phone"
	fieldEmployeeNumber = "employee_number"
)

var templateFields = []string{fieldName, fieldEmail, fieldCompany, fieldRole, fieldBadgeCode, fieldPhone, fieldEmployeeNumber}

// headingsByField lists the accepted headings; the first is the template's.
var headingsByField = map[string][]string{
	fieldName:       {"Name", "Full name", "Display name", "Crew member", "Employee name", "Naam"},
	fieldFirstName:  {"First name", "Given name", "Voornaam", "Vorname"},
	fieldNamePrefix: {"Middle name", "Tussenvoegsel"},
	fieldLastName:   {"Last name", "Surname", "Family name", "Achternaam", "Nachname"},
	fieldEmail:      {"E-mail", "E-mail address", "Mail", "E-mailadres", "E-Mail-Adresse"},
	fieldCompany:    {"Company", "Company name", "Crew company", "Supplier", "Agency", "Bedrijf", "Firma"},
	fieldRole:       {"Role", "App role", "Rol", "Rolle"},
	fieldBadgeCode:  {"Badge code", "Badge", "Badge number", "Badge no", "Badge nr", "Badge ID", "Badgenummer"},
	fieldPhone: {"Phone", "Phone number", "Phone no", "Mobile", "Mobile number", "Mobile phone", "Telephone", "Tel",
		"Telefoon", "Telefoonnummer", "Mobiel", "Telefon"},
	fieldEmployeeNumber: {"Employee number", "Employee no", "Employee nr", "Employee ID", "Staff number", "Payroll number",
		"Personeelsnummer", "Personalnummer"},
}

var fieldByHeading = func() map[string]string {
	fields := map[string]string{}
	for field, headings := range headingsByField {
		for _, heading := range headings {
			fields[keepLetters(heading)] = field
		}
	}
	return fields
}()

// header tells which column holds which field.
type header struct {
	headings       []string
	columnIndexes  map[string]int
	ignoredColumns []string
	// duplicate describes two columns that hold the same field, or is empty.
	duplicate string
}

// findHeader returns the best header among rows and its index, or -1 when no row names a name column.
func findHeader(rows []row) (best header, bestIndex int) {
	bestIndex = -1
	for index, row := range rows {
		candidate := parseHeader(row.cells)
		hasName := candidate.hasField(fieldName) || candidate.hasField(fieldFirstName) || candidate.hasField(fieldLastName)
		if hasName && len(candidate.columnIndexes) > len(best.columnIndexes) {
			best, bestIndex = candidate, index
		}
	}
	return best, bestIndex
}

func parseHeader(cells []string) header {
	parsed := header{headings: cells, columnIndexes: map[string]int{}, ignoredColumns: []string{}}
	for index, heading := range cells {
		// A remark such as "(optional)" is no part of the heading.
		withoutRemark, _, _ := strings.Cut(heading, "(")
		field, isKnown := fieldByHeading[keepLetters(withoutRemark)]
		switch {
		case heading == "":
		case !isKnown, field == fieldPhone && parsed.hasField(field):
			parsed.ignoredColumns = append(parsed.ignoredColumns, heading)
		case parsed.hasField(field):
			parsed.duplicate = fmt.Sprintf(`The columns "%s" and "%s" mean the same.`, parsed.getHeading(field), heading)
		default:
			parsed.columnIndexes[field] = index
		}
	}
	return parsed
}

func (h header) hasField(field string) bool {
	_, isPresent := h.columnIndexes[field]
	return isPresent
}

// getHeading returns the field's heading in the file, or in the template when the file lacks it.
func (h header) getHeading(field string) string {
	if h.hasField(field) {
		return h.headings[h.columnIndexes[field]]
	}
	return headingsByField[field][0]
}

// keepLetters makes "Employee no." equal to "employee_no", and "Company Manager" to "company_manager".
func keepLetters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(text))
}
