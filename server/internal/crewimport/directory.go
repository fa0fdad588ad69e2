package crewimport

import (
	"encoding/json"
	"errors"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

var punctuationConverter = strings.NewReplacer("’", "'", "‘", "'", "´", "'", "–", "-")

// person is a user with their membership of the import's project. Absent values are empty.
type person struct {
	ID             uuid.UUID `json:"id"`
	DisplayName    string    `json:"display_name"`
	Email          string    `json:"email,omitempty"`
	Phone          string    `json:"phone,omitempty"`
	EmployeeNumber string    `json:"employee_number,omitempty"`
	BadgeCode      string    `json:"badge_code,omitempty"`
	AppRole        string    `json:"app_role"`
	Active         bool      `json:"-"`
	IsMember       bool      `json:"-"`
	// CompanyID is uuid.Nil for the organizer's own staff.
	CompanyID uuid.UUID `json:"-"`
}

type company struct {
	ID         uuid.UUID
	Name       string
	IsArchived bool
}

// directory indexes what the organization already has.
type directory struct {
	byEmail, byBadgeCode map[string]*person
	// badgeOnlyByName holds the project's members without an e-mail address, by getNameKey.
	badgeOnlyByName map[string][]*person
	isForeignEmail  map[string]bool
	companyByID     map[uuid.UUID]company
	companyByName   map[string]company
}

func loadDirectory(tx *gorm.DB, orgID, projectID uuid.UUID, records []record) (*directory, error) {
	emails := make([]string, len(records))
	for index, record := range records {
		emails[index] = record.email
	}
	emailsJSON, err := json.Marshal(emails)
	var people []*person
	var companies []company
	var foreignEmails []string
	err = errors.Join(err,
		tx.Raw(`SELECT users.id, users.display_name, email, phone, employee_number, badge_code, users.app_role,
				users.active, member.id IS NOT NULL AS is_member, company_id
			FROM users LEFT JOIN project_members member ON user_id = users.id AND project_id = ?
			WHERE users.org_id = ? AND practice_project_id IS NULL`, projectID, orgID).Scan(&people).Error,
		tx.Table("crew_companies").Where("project_id = ?", projectID).Order("is_archived DESC").Scan(&companies).Error,
		tx.Raw("SELECT list_foreign_emails(ARRAY(SELECT json_array_elements_text(?)))", string(emailsJSON)).Scan(&foreignEmails).Error,
	)
	return newDirectory(people, companies, foreignEmails), err
}

func newDirectory(people []*person, companies []company, foreignEmails []string) *directory {
	d := &directory{
		byEmail: map[string]*person{}, byBadgeCode: map[string]*person{}, badgeOnlyByName: map[string][]*person{},
		isForeignEmail: map[string]bool{}, companyByID: map[uuid.UUID]company{}, companyByName: map[string]company{},
	}
	for _, person := range people {
		if person.BadgeCode != "" {
			d.byBadgeCode[person.BadgeCode] = person
		}
		if person.Email != "" {
			d.byEmail[strings.ToLower(person.Email)] = person
		} else if person.IsMember {
			key := getNameKey(person.DisplayName)
			d.badgeOnlyByName[key] = append(d.badgeOnlyByName[key], person)
		}
	}
	for _, company := range companies {
		d.addCompany(company)
	}
	for _, email := range foreignEmails {
		d.isForeignEmail[email] = true
	}
	return d
}

func (d *directory) addCompany(added company) {
	d.companyByID[added.ID] = added
	d.companyByName[getNameKey(added.Name)] = added
}

// findPerson returns the existing person whom a record describes, or nil. A badge code identifies
// someone only together with their name, because two suppliers may use the same code.
func (d *directory) findPerson(r record, companyID uuid.UUID) (*person, *fault) {
	found := d.byEmail[r.email]
	if holder := d.byBadgeCode[r.badgeCode]; holder != nil && holder != found {
		hasOtherEmail := r.email != "" && holder.Email != ""
		if found != nil || hasOtherEmail || getNameKey(holder.DisplayName) != getNameKey(r.name) {
			return nil, &fault{fieldBadgeCode, "Badge code " + r.badgeCode + " already belongs to " + holder.DisplayName + "."}
		}
		return holder, nil
	}
	if found != nil {
		return found, nil
	}
	if d.isForeignEmail[r.email] {
		return nil, &fault{fieldEmail, "This e-mail address has an account with another organization."}
	}
	return d.findBadgeOnlyPerson(r, companyID)
}

// findBadgeOnlyPerson matches by name and company, unless a number tells the two apart.
func (d *directory) findBadgeOnlyPerson(r record, companyID uuid.UUID) (*person, *fault) {
	var candidates []*person
	for _, namesake := range d.badgeOnlyByName[getNameKey(r.name)] {
		if companyID != uuid.Nil && namesake.CompanyID != companyID {
			continue
		}
		if r.employeeNumber != "" && r.employeeNumber == namesake.EmployeeNumber {
			return namesake, nil
		}
		if !areDifferent(r.employeeNumber, namesake.EmployeeNumber) && !areDifferent(r.badgeCode, namesake.BadgeCode) {
			candidates = append(candidates, namesake)
		}
	}
	switch len(candidates) {
	case 0:
		return nil, nil
	case 1:
		return candidates[0], nil
	default:
		return nil, &fault{fieldName, "Several people have this name. Add the badge code or employee number."}
	}
}

func areDifferent(first, second string) bool {
	return first != "" && second != "" && first != second
}

// getNameKey ignores case, spacing, and the punctuation that word processors substitute.
func getNameKey(name string) string {
	return punctuationConverter.Replace(strings.ToLower(cleanCell(name)))
}
