package crewimport

import (
	"cmp"
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"tentpole/internal/account"
	"tentpole/internal/api"
	"tentpole/internal/model"
)

// write is one person to save. stored is nil for a new one.
type write struct {
	stored *person
	next   person
}

// plan holds the outcome of every row, and the writes that would produce it.
type plan struct {
	list             *List
	directory        *directory
	defaultCompanyID uuid.UUID
	// rowByIdentity holds the row that first used each key of listIdentities.
	rowByIdentity map[identity]int

	rows         []api.ImportRow
	writes       []write
	newCompanies []company
}

// identity is a value that only one row may have.
type identity struct {
	field, value string
}

func newPlan(list *List, existing *directory, defaultCompanyID uuid.UUID) *plan {
	p := &plan{list: list, directory: existing, defaultCompanyID: defaultCompanyID, rowByIdentity: map[identity]int{}}
	for _, record := range list.records {
		row := p.describeRecord(record)
		rowFault := record.fault
		if rowFault == nil {
			rowFault = p.addRecord(record, &row)
		}
		if rowFault != nil {
			row.Outcome = api.ImportRowOutcomeError
			row.Error = &api.ImportError{Column: list.header.getHeading(rowFault.field), Message: rowFault.message}
		}
		p.rows = append(p.rows, row)
	}
	return p
}

func (p *plan) describeRecord(r record) api.ImportRow {
	row := api.ImportRow{
		RowNumber: r.rowNumber, DisplayName: r.name, Email: toOptional(r.email), Company: toOptional(r.company),
		AppRole: toOptional(api.AppRole(r.role)), BadgeCode: toOptional(r.badgeCode), Phone: toOptional(r.phone),
		EmployeeNumber: toOptional(r.employeeNumber),
	}
	hasAccents := strings.ContainsFunc(r.name, func(character rune) bool { return character > unicode.MaxASCII })
	row.NeedsNameCheck = toOptional(hasAccents && !p.list.isEncodingSure)
	return row
}

// addRecord plans the write of a record and completes its row, or returns why it is left out.
func (p *plan) addRecord(r record, row *api.ImportRow) *fault {
	employer, isNewCompany := p.resolveCompany(r.company)
	stored, matchFault := p.directory.findPerson(r, employer.ID)
	if matchFault != nil {
		return matchFault
	}
	planned := write{stored: stored, next: mergeRecord(stored, r, employer.ID)}
	if employer.IsArchived && (stored == nil || stored.CompanyID != employer.ID) {
		return &fault{fieldCompany, employer.Name + " is archived. Restore it first, or name another company."}
	}
	if rowFault := cmp.Or(planned.validateNewAccount(), p.claimIdentities(r, planned)); rowFault != nil {
		return rowFault
	}
	if isNewCompany {
		p.directory.addCompany(employer)
		p.newCompanies = append(p.newCompanies, employer)
	}

	row.Company, row.AppRole = toOptional(p.directory.companyByID[planned.next.CompanyID].Name), new(api.AppRole(planned.next.AppRole))
	if warnings := planned.listWarnings(r); warnings != nil {
		row.Warnings = &warnings
	}
	if stored == nil {
		row.Outcome = api.ImportRowOutcomeNew
	} else if changes := p.listChanges(planned); changes != nil {
		row.Outcome, row.Changes = api.ImportRowOutcomeUpdated, &changes
	} else {
		row.Outcome = api.ImportRowOutcomeUnchanged
		return nil
	}
	p.writes = append(p.writes, planned)
	return nil
}

func (p *plan) resolveCompany(name string) (resolved company, isNew bool) {
	if name == "" {
		return p.directory.companyByID[p.defaultCompanyID], false
	}
	if known, isKnown := p.directory.companyByName[getNameKey(name)]; isKnown {
		return known, false
	}
	return company{ID: uuid.New(), Name: name}, true
}

// mergeRecord returns the person after the import. An empty cell erases nothing, and an existing
// account keeps its role.
func mergeRecord(stored *person, r record, companyID uuid.UUID) person {
	next := person{ID: uuid.New(), AppRole: cmp.Or(r.role, model.RoleCrew), Active: true}
	if stored != nil {
		next = *stored
	}
	next.DisplayName, next.IsMember = r.name, true
	next.Email = cmp.Or(next.Email, r.email)
	next.BadgeCode = cmp.Or(r.badgeCode, next.BadgeCode)
	next.Phone = cmp.Or(r.phone, next.Phone)
	next.EmployeeNumber = cmp.Or(r.employeeNumber, next.EmployeeNumber)
	next.CompanyID = cmp.Or(companyID, next.CompanyID)
	return next
}

func (w write) validateNewAccount() *fault {
	switch {
	case w.stored != nil:
		return nil
	case w.next.AppRole == model.RoleAdmin:
		return &fault{fieldRole, "An import can't create an admin. Add this person by hand."}
	case account.ValidateSignIn(model.User{Email: toOptional(w.next.Email), AppRole: w.next.AppRole}, false) != nil:
		return &fault{fieldEmail, "This role signs in, so it needs an e-mail address."}
	default:
		return nil
	}
}

// claimIdentities refuses a record that repeats the person, e-mail address or badge code of an earlier row.
func (p *plan) claimIdentities(r record, planned write) *fault {
	identities := listIdentities(r, planned)
	for _, key := range identities {
		if rowNumber, isClaimed := p.rowByIdentity[key]; isClaimed {
			description := map[string]string{
				fieldEmail:     "This e-mail address is also in row %d.",
				fieldBadgeCode: "This badge code is also in row %d.",
				fieldName:      "This is the same person as in row %d. If not, give each an e-mail address or employee number.",
			}[key.field]
			return &fault{key.field, fmt.Sprintf(description, rowNumber)}
		}
	}
	for _, key := range identities {
		p.rowByIdentity[key] = r.rowNumber
	}
	return nil
}

func listIdentities(r record, planned write) []identity {
	var identities []identity
	if r.email != "" {
		identities = append(identities, identity{fieldEmail, r.email})
	}
	if r.badgeCode != "" {
		identities = append(identities, identity{fieldBadgeCode, r.badgeCode})
	}
	if identities == nil {
		identities = append(identities, identity{fieldName, getNameKey(r.name) + planned.next.CompanyID.String() + r.employeeNumber})
	}
	return append(identities, identity{fieldName, planned.next.ID.String()})
}

func (p *plan) listChanges(planned write) []api.ImportChange {
	stored, next, companies := planned.stored, planned.next, p.directory.companyByID
	var changes []api.ImportChange
	if !stored.IsMember {
		changes = append(changes, api.ImportChange{Field: api.ImportChangeFieldProject})
	}
	for _, change := range []api.ImportChange{
		{Field: fieldName, From: stored.DisplayName, To: next.DisplayName},
		{Field: fieldEmail, From: stored.Email, To: next.Email},
		{Field: fieldCompany, From: companies[stored.CompanyID].Name, To: companies[next.CompanyID].Name},
		{Field: fieldBadgeCode, From: stored.BadgeCode, To: next.BadgeCode},
		{Field: fieldPhone, From: stored.Phone, To: next.Phone},
		{Field: fieldEmployeeNumber, From: stored.EmployeeNumber, To: next.EmployeeNumber},
	} {
		if change.From != change.To {
			changes = append(changes, change)
		}
	}
	return changes
}

func (w write) listWarnings(r record) []string {
	role := formatRole(w.next.AppRole)
	var warnings []string
	if r.role != "" && r.role != w.next.AppRole {
		warnings = append(warnings, fmt.Sprintf("The file says %s, but the role stays %s. An import never changes a role.", formatRole(r.role), role))
	}
	if w.stored == nil && (w.next.AppRole == model.RolePlanner || w.next.AppRole == model.RoleHoursChecker) {
		warnings = append(warnings, "As "+role+", this person sees every company's people and hours.")
	}
	if !w.next.Active {
		warnings = append(warnings, "This account stays deactivated.")
	}
	if w.isCompanyMove() {
		warnings = append(warnings, "Moving company takes this person off their upcoming shifts.")
	}
	return warnings
}

func (w write) isCompanyMove() bool {
	return w.stored != nil && w.stored.IsMember && w.stored.CompanyID != w.next.CompanyID
}

func formatRole(role string) string {
	return strings.ReplaceAll(role, "_", " ")
}

func toOptional[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
