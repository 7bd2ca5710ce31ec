// Package writing checks learners' own texts, within a daily quota.
package writing

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/checker"
	"moyna/server/internal/database"
	"moyna/server/internal/quota"
)

// DailyCheckLimit is the number of checks that a user has per Dhaka day.
const DailyCheckLimit = 200

var checkQuota = quota.Quota{Name: "writing check", DailyLimit: DailyCheckLimit}

// Service checks texts.
type Service struct {
	DB    *gorm.DB
	Clock calendar.Clock
}

// Result is the outcome of one check.
type Result struct {
	Findings            []checker.Finding
	RemainingCheckCount int
}

type latestWritingCheck struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	TextDigest []byte
}

// Check reserves quota and then checks text. Both share one transaction, so a failed check consumes
// none, and the user's row lock limits each user to one running check.
func (service *Service) Check(ctx context.Context, userID uuid.UUID, text string) (Result, error) {
	var result Result
	err := database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) (err error) {
		if err = service.reserveCheck(tx, userID, text); err != nil {
			return err
		}
		if result.Findings, err = checker.Check(ctx, text); err != nil {
			return apperror.New(apperror.Unavailable, "the check did not finish").WithCause(err)
		}
		result.RemainingCheckCount, err = checkQuota.GetRemainingCount(tx, userID, service.Clock())
		return err
	})
	return result, err
}

// reserveCheck consumes no quota for the user's latest text, which a client resends after a lost response.
func (service *Service) reserveCheck(tx *gorm.DB, userID uuid.UUID, text string) error {
	var latest latestWritingCheck
	if err := tx.Where("user_id = ?", userID).Find(&latest).Error; err != nil {
		return fmt.Errorf("read the latest writing check of user_id=%s: %w", userID, err)
	}
	digest := sha256.Sum256([]byte(text))
	if bytes.Equal(latest.TextDigest, digest[:]) {
		return nil
	}
	if err := checkQuota.Consume(tx, userID, service.Clock()); err != nil {
		return err
	}
	return tx.Save(&latestWritingCheck{UserID: userID, TextDigest: digest[:]}).Error
}
