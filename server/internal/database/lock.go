package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
)

// LockKey takes an advisory lock on key until the transaction ends.
func LockKey(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}

// RunUserTransaction calls write while holding the user's row lock, which serializes the user's
// devices with each other and with account deletion.
func RunUserTransaction(ctx context.Context, db *gorm.DB, userID uuid.UUID, write func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID)
		if result.Error != nil {
			return fmt.Errorf("lock user_id=%s: %w", userID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.New(apperror.Unauthorized, "the user no longer exists")
		}
		return write(tx)
	})
}
