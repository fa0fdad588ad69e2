package schedule

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tentpole/internal/api"
	"tentpole/internal/apperror"
	"tentpole/internal/database"
	"tentpole/internal/model"
)

func validateQuotaTotal(quotas []api.ShiftQuotaInput, required int) error {
	total := 0
	for _, quota := range quotas {
		total += quota.Quota
	}
	if total > required {
		return apperror.InvalidField("quotas", fmt.Sprintf("The quotas add up to %d, but the shift requires %d.", total, required))
	}
	return nil
}

// validateQuotasAgainstAssignees refuses an edit that would put the people who are already
// assigned past a quota or into reserved positions.
func validateQuotasAgainstAssignees(tx *gorm.DB, shift model.Shift, quotas []api.ShiftQuotaInput, stored api.Shift) error {
	if shift.Required == stored.Required && hasSameQuotas(quotas, listQuotaInputs(stored)) {
		return nil
	}
	var assignments []model.Assignment
	if err := tx.Where("shift_id = ?", shift.ID).Find(&assignments).Error; err != nil {
		return err
	}
	companyIDs := make([]*uuid.UUID, len(assignments))
	for index, assignment := range assignments {
		companyIDs[index] = assignment.CompanyID
	}

	switch outcome, quota := CheckCapacity(createEmptyCapacity(shift.Required, quotas), companyIDs); outcome {
	case ExceedsQuota:
		companyName, err := getCompanyName(tx, quota.CompanyID)
		if err != nil {
			return err
		}
		return apperror.InvalidField("quotas", fmt.Sprintf(
			"%s has more people assigned than a quota of %d allows. Remove them first.", companyName, quota.Quota))
	case TakesReservedPosition:
		return apperror.InvalidField("quotas",
			"People from outside these quotas already fill some of the places. Lower a quota, require more people or remove them first.")
	default:
		return nil
	}
}

// createEmptyCapacity returns the capacity of a shift that nobody is assigned to.
func createEmptyCapacity(required int, quotas []api.ShiftQuotaInput) Capacity {
	capacity := Capacity{Required: required}
	for _, quota := range quotas {
		capacity.ReservedCount += quota.Quota
		capacity.Quotas = append(capacity.Quotas, api.ShiftQuota{CompanyID: quota.CompanyID, Quota: quota.Quota})
	}
	return capacity
}

func loadCapacity(tx *gorm.DB, shift api.Shift) (Capacity, error) {
	var reservedCount int
	err := tx.Raw("SELECT count_reserved_positions(?)", shift.ID).Scan(&reservedCount).Error
	return NewCapacity(shift, reservedCount), err
}

// replaceQuotas keeps the rows of unchanged quotas, so that the audit log shows only real changes.
func replaceQuotas(tx *gorm.DB, shift model.Shift, quotas []api.ShiftQuotaInput) error {
	err := tx.Exec("DELETE FROM shift_quotas WHERE shift_id = ? AND company_id <> ALL(?)",
		shift.ID, database.UUIDArray(listCompanyIDs(quotas))).Error
	if err != nil || len(quotas) == 0 {
		return err
	}
	quotasJSON, err := json.Marshal(quotas)
	if err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO shift_quotas (project_id, shift_id, company_id, quota)
		SELECT ?, ?, company_id, quota FROM json_to_recordset(?) AS input (company_id uuid, quota integer)
		ON CONFLICT (shift_id, company_id) DO UPDATE SET quota = excluded.quota`,
		shift.ProjectID, shift.ID, string(quotasJSON)).Error
}

func getCompanyName(tx *gorm.DB, companyID uuid.UUID) (string, error) {
	company, err := database.TakeOne[model.CrewCompany](tx.Where("id = ?", companyID), "company")
	return company.Name, err
}

func hasSameQuotas(first, second []api.ShiftQuotaInput) bool {
	return len(first) == len(second) &&
		!slices.ContainsFunc(first, func(quota api.ShiftQuotaInput) bool { return !slices.Contains(second, quota) })
}

func listQuotaInputs(shift api.Shift) []api.ShiftQuotaInput {
	quotas := make([]api.ShiftQuotaInput, len(shift.Quotas))
	for index, quota := range shift.Quotas {
		quotas[index] = api.ShiftQuotaInput{CompanyID: quota.CompanyID, Quota: quota.Quota}
	}
	return quotas
}

func listCompanyIDs(quotas []api.ShiftQuotaInput) []uuid.UUID {
	companyIDs := make([]uuid.UUID, len(quotas))
	for index, quota := range quotas {
		companyIDs[index] = quota.CompanyID
	}
	return companyIDs
}
