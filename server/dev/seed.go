package main

import (
	"context"
	_ "embed"
	"encoding/json"
	"os"

	"gorm.io/gorm"

	"tentpole/internal/database"
	"tentpole/internal/session"
)

// accountsPath is relative to server/, where "go -C server run ./dev" runs.
const accountsPath = "../dev/accounts.json"

//go:embed seed.sql
var seedSQL string

type testAccount struct {
	Email    string `json:"email"`
	Password string `json:"password"`
}

// seedOnce creates the demo festival in a database that has no organization.
func seedOnce(ctx context.Context, databaseURL string) error {
	pool, err := database.OpenOwnerPool(databaseURL)
	if err != nil {
		return err
	}
	defer database.ClosePool(pool)

	return pool.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("LOCK TABLE organizations").Error; err != nil {
			return err
		}
		var organizationCount int64
		if err := tx.Table("organizations").Count(&organizationCount).Error; err != nil || organizationCount > 0 {
			return err
		}
		if _, err := tx.Statement.ConnPool.ExecContext(ctx, seedSQL); err != nil {
			return err
		}
		return setTestPasswords(ctx, tx)
	})
}

func setTestPasswords(ctx context.Context, tx *gorm.DB) error {
	content, err := os.ReadFile(accountsPath)
	if err != nil {
		return err
	}
	var accounts []testAccount
	if err := json.Unmarshal(content, &accounts); err != nil {
		return err
	}
	for _, account := range accounts {
		hash, err := session.HashPassword(ctx, account.Password)
		if err != nil {
			return err
		}
		result := tx.Exec("INSERT INTO user_credentials (user_id, password_hash) SELECT id, ? FROM users WHERE email = ?", hash, account.Email)
		if err := database.RequireAffectedRow(result, "user "+account.Email); err != nil {
			return err
		}
	}
	return nil
}
