// Package quota counts each user's daily allowances per Dhaka date.
package quota

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
)

// Quota is a named daily allowance.
type Quota struct {
	Name       string
	DailyLimit int
}

type quotaUsage struct {
	UserID    uuid.UUID
	Name      string
	Date      string
	UsedCount int
}

// GetRemainingCount returns how many uses the user has left today.
func (quota Quota) GetRemainingCount(db *gorm.DB, userID uuid.UUID, now time.Time) (int, error) {
	var usedCount int
	err := db.Model(&quotaUsage{}).Select("used_count").
		Where("user_id = ? AND name = ? AND date = ?", userID, quota.Name, calendar.FormatDate(now)).
		Scan(&usedCount).Error
	if err != nil {
		return 0, fmt.Errorf("read quota name=%s: %w", quota.Name, err)
	}
	return max(quota.DailyLimit-usedCount, 0), nil
}

// Consume counts one use. tx is the transaction that stores the request, so a failure consumes none.
func (quota Quota) Consume(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	result := tx.Exec(`
		INSERT INTO quota_usages (user_id, name, date, used_count) VALUES (?, ?, ?, 1)
		ON CONFLICT (user_id, name, date) DO UPDATE SET used_count = quota_usages.used_count + 1
		WHERE quota_usages.used_count < ?`,
		userID, quota.Name, calendar.FormatDate(now), quota.DailyLimit)
	if result.Error != nil {
		return fmt.Errorf("consume quota name=%s: %w", quota.Name, result.Error)
	}
	if result.RowsAffected == 0 {
		return quota.BuildExceededError(now)
	}
	return nil
}

// BuildExceededError returns the error for an exhausted quota, to be retried at Dhaka midnight.
func (quota Quota) BuildExceededError(now time.Time) error {
	return apperror.New(apperror.QuotaExceeded, "the daily %s limit of %d is reached", quota.Name, quota.DailyLimit).
		WithRetryAfter(calendar.GetDayStart(now).Add(calendar.Day).Sub(now))
}

// DeletePastUsages removes the counts of dates before today.
func DeletePastUsages(db *gorm.DB, now time.Time) error {
	return db.Delete(&quotaUsage{}, "date < ?", calendar.FormatDate(now)).Error
}

// MergeGuest adds the guest's counts to the account's, so that signing in renews no allowance.
func MergeGuest(tx *gorm.DB, guestID, accountID uuid.UUID) error {
	return tx.Exec(`
		INSERT INTO quota_usages (user_id, name, date, used_count)
		SELECT ?, name, date, used_count FROM quota_usages WHERE user_id = ?
		ON CONFLICT (user_id, name, date) DO UPDATE SET used_count = quota_usages.used_count + excluded.used_count`,
		accountID, guestID).Error
}
