package crewimport

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/model"
	"tentpole/internal/validation"
)

const importableRoles = "Crew, Lead, Company manager, Planner, Hours checker, Kiosk"

var (
	roleByLabel = map[string]string{
		"crew": model.RoleCrew, "crewmember": model.RoleCrew,
		"lead": model.RoleLead, "barlead": model.RoleLead, "postlead": model.RoleLead,
		"companymanager": model.RoleCompanyManager, "planner": model.RolePlanner,
		"hourschecker": model.RoleHoursChecker, "kiosk": model.RoleKiosk, "admin": model.RoleAdmin,
	}
	// blankMarkers are what people and spreadsheets put in a cell without a value.
	blankMarkers = []string{"-", "--", "–", "—", "?", "n/a", "#n/a", "none", "null"}

	scientificNumberPattern = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
	wholeDecimalPattern     = regexp.MustCompile(`^(\d+)[.,]00?$`)
	totalLabelPattern       = regexp.MustCompile(`(?i)^((grand |sub)?total|totaal|gesamt|summe)\b`)
	textFormulaPattern      = regexp.MustCompile(`^="(.*)"$`)
)

// record holds the values of one row. An empty value means that the row does not give it.
type record struct {
	rowNumber                                                    int
	name, email, company, role, badgeCode, phone, employeeNumber string
	fault                                                        *fault
}

// fault is the reason for which a row is left out.
type fault struct {
	field, message string
}

// cleanCell collapses white space, and drops invisible characters that pasted text brings along.
func cleanCell(cell string) string {
	visible := strings.Map(func(character rune) rune {
		// Joiners are invisible too, but some scripts need them.
		isFormatMark := unicode.Is(unicode.Cf, character) && !unicode.Is(unicode.Join_Control, character)
		if isFormatMark || (character < ' ' && !unicode.IsSpace(character)) {
			return -1
		}
		return character
	}, cell)
	return norm.NFC.String(strings.Join(strings.Fields(visible), " "))
}

// cleanCode undoes what spreadsheets add to a numeric code: '00417, ="00417" and 417.0.
func cleanCode(value string) string {
	value = textFormulaPattern.ReplaceAllString(strings.TrimPrefix(value, "'"), "$1")
	return wholeDecimalPattern.ReplaceAllString(value, "$1")
}

func (h header) parseRecord(source row) record {
	getValue := func(field string) string {
		index := h.columnIndexes[field]
		if !h.hasField(field) || index >= len(source.cells) || slices.Contains(blankMarkers, strings.ToLower(source.cells[index])) {
			return ""
		}
		return source.cells[index]
	}
	parsed := record{
		rowNumber: source.number, name: h.joinName(getValue), company: getValue(fieldCompany),
		email: strings.TrimPrefix(strings.ToLower(getValue(fieldEmail)), "mailto:"),
		role:  roleByLabel[keepLetters(getValue(fieldRole))], badgeCode: cleanCode(getValue(fieldBadgeCode)),
		phone: cleanCode(getValue(fieldPhone)), employeeNumber: cleanCode(getValue(fieldEmployeeNumber)),
	}
	switch roleLabel := getValue(fieldRole); {
	case len(source.cells) > len(h.headings):
		parsed.fault = &fault{fieldName, "This row has more cells than there are headings. Check for a stray comma or semicolon."}
	case totalLabelPattern.MatchString(parsed.name) && parsed.email == "":
		parsed.fault = &fault{fieldName, "This row is a total, not a person."}
	case parsed.name != "" && keepLetters(parsed.name) == "":
		parsed.fault = &fault{fieldName, "This name has no letters, like a dividing line."}
	case roleLabel != "" && parsed.role == "":
		parsed.fault = &fault{fieldRole, fmt.Sprintf(`"%s" isn't a role in the app. Use one of: %s.`, roleLabel, importableRoles)}
	default:
		parsed.fault = parsed.validate()
	}
	return parsed
}

// rejectCaptions marks rows that hold only a name in a list that otherwise names companies: these
// are captions and notes, which must not become people.
func rejectCaptions(records []record) {
	if !slices.ContainsFunc(records, func(r record) bool { return r.company != "" }) {
		return
	}
	for index, r := range records {
		if r == (record{rowNumber: r.rowNumber, name: r.name}) {
			records[index].fault = &fault{fieldCompany, "This row has only a name, like a heading or a note. For a person, add their company."}
		}
	}
}

// joinName prefers the name column, which beside "First name" alone holds the last name.
func (h header) joinName(getValue func(field string) string) string {
	firstName, lastName := getValue(fieldFirstName), getValue(fieldLastName)
	if name := getValue(fieldName); name != "" {
		if h.hasField(fieldLastName) || strings.Contains(name, firstName) {
			return name
		}
		lastName = name
	}
	return strings.Join(strings.Fields(firstName+" "+getValue(fieldNamePrefix)+" "+lastName), " ")
}

func (r record) validate() *fault {
	if strings.ContainsAny(r.name, "?\uFFFD") {
		return &fault{fieldName, "A letter of this name was lost when the file was saved. Retype it, and save as CSV UTF-8 or Excel."}
	}
	codes := map[string]string{fieldBadgeCode: r.badgeCode, fieldPhone: r.phone, fieldEmployeeNumber: r.employeeNumber}
	fieldErrors := listFieldErrors(api.UserInput{
		DisplayName: r.name, AppRole: api.AppRoleCrew, Email: &r.email,
		BadgeCode: &r.badgeCode, Phone: &r.phone, EmployeeNumber: &r.employeeNumber,
	})
	for _, field := range templateFields {
		if scientificNumberPattern.MatchString(codes[field]) {
			return &fault{field, fmt.Sprintf("The spreadsheet shortened this number to %s. Format the column as text and enter it again.", codes[field])}
		}
		if message, isInvalid := fieldErrors[field]; isInvalid {
			return &fault{field, message}
		}
	}
	if message, isInvalid := listFieldErrors(api.CompanyChanges{Name: &r.company})["name"]; isInvalid && r.company != "" {
		return &fault{fieldCompany, message}
	}
	return nil
}

// listFieldErrors applies the rules of the route that takes input.
func listFieldErrors(input any) map[string]string {
	if refusal, isRefusal := errors.AsType[*apperror.Error](validation.ValidateStruct(input)); isRefusal {
		return refusal.Fields
	}
	return nil
}
