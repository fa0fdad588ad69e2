package export

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tentpole/internal/api"
)

type sum struct {
	rowCount, minutes int
}

func (s *sum) addRow(row api.ExportRow) {
	s.rowCount++
	if row.Minutes != nil {
		s.minutes += *row.Minutes
	}
}

type companyTotal struct {
	sum
	name string
}

type personTotal struct {
	sum
	userID  uuid.UUID
	name    string
	company *companyTotal
}

// totals sums the rows of a file. A person who worked for two companies has a total for each.
type totals struct {
	sum
	people      []personTotal
	companyByID map[uuid.UUID]*companyTotal
}

func newTotals() *totals {
	return &totals{companyByID: map[uuid.UUID]*companyTotal{}}
}

// addRow expects the rows of one person to be consecutive.
func (t *totals) addRow(row api.ExportRow) {
	companyID := *cmp.Or(row.CompanyID, &uuid.Nil)
	company := t.companyByID[companyID]
	if company == nil {
		company = &companyTotal{name: row.Company}
		t.companyByID[companyID] = company
	}
	t.sum.addRow(row)
	company.addRow(row)
	t.findOrAddPerson(row, company).addRow(row)
}

func (t *totals) findOrAddPerson(row api.ExportRow, company *companyTotal) *personTotal {
	for index := len(t.people) - 1; index >= 0 && t.people[index].userID == row.UserID; index-- {
		if t.people[index].company == company {
			return &t.people[index]
		}
	}
	t.people = append(t.people, personTotal{userID: row.UserID, name: row.Name, company: company})
	return &t.people[len(t.people)-1]
}

func (t *totals) listCompanies() []companyTotal {
	companies := make([]companyTotal, 0, len(t.companyByID))
	for _, company := range t.companyByID {
		companies = append(companies, *company)
	}
	slices.SortFunc(companies, func(first, second companyTotal) int {
		return strings.Compare(strings.ToLower(first.name), strings.ToLower(second.name))
	})
	return companies
}
