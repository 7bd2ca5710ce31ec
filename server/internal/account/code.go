package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeTryCount = 5
)

var codeRateLimits = []struct {
	codeCount int
	window    time.Duration
}{
	{20, calendar.Day},
	{5, codeLifetime},
}

// signInCode is kept for a day after its use, because the rate limits count it.
type signInCode struct {
	ID                uuid.UUID
	Email             string
	CodeHash          []byte
	RemainingTryCount int
	CreatedAt         time.Time
}

// RequestCode mails a new code. It never reads users, so it cannot reveal whether email has an account.
func (service *Service) RequestCode(ctx context.Context, email string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := signInCode{
		ID: uuid.New(), Email: email, CodeHash: service.hashCode(email, code),
		RemainingTryCount: maxCodeTryCount, CreatedAt: service.Clock(),
	}
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, email); err != nil {
			return err
		}
		if err := checkCodeRateLimits(tx, email, row.CreatedAt); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return err
	}
	if sendError := service.CodeSender.SendCode(ctx, email, code); sendError != nil {
		// An undelivered code stops counting toward the limits, unless a try was made against it.
		deleteError := service.DB.WithContext(context.WithoutCancel(ctx)).
			Delete(&row, "remaining_try_count = ?", maxCodeTryCount).Error
		return apperror.New(apperror.Unavailable, "the code could not be mailed").
			WithCause(errors.Join(sendError, deleteError))
	}
	return nil
}

func checkCodeRateLimits(tx *gorm.DB, email string, now time.Time) error {
	var creationTimes []time.Time
	err := tx.Model(&signInCode{}).Where("email = ?", email).Order("created_at DESC").
		Pluck("created_at", &creationTimes).Error
	if err != nil {
		return fmt.Errorf("read sign-in codes: %w", err)
	}
	for _, limit := range codeRateLimits {
		if len(creationTimes) < limit.codeCount {
			continue
		}
		if delay := creationTimes[limit.codeCount-1].Add(limit.window).Sub(now); delay > 0 {
			return apperror.New(apperror.RateLimited, "email has reached its limit of %d codes in %s",
				limit.codeCount, limit.window).WithRetryAfter(delay)
		}
	}
	return nil
}

// redeemCode calls onValid in the transaction that invalidates the address's codes.
// A wrong code costs one try of every valid code.
func (service *Service) redeemCode(
	ctx context.Context, email, code string, onValid func(tx *gorm.DB, email string) error,
) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	codeHash := service.hashCode(email, normalizeCode(code))
	isValid := false
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, email); err != nil {
			return err
		}
		validCodes := tx.Model(&signInCode{}).
			Where("email = ? AND remaining_try_count > 0 AND created_at > ?", email, service.Clock().Add(-codeLifetime)).
			Session(&gorm.Session{})
		var rows []signInCode
		if err := validCodes.Find(&rows).Error; err != nil {
			return err
		}
		isValid = slices.ContainsFunc(rows, func(row signInCode) bool { return hmac.Equal(row.CodeHash, codeHash) })
		if !isValid {
			return validCodes.Update("remaining_try_count", gorm.Expr("remaining_try_count - 1")).Error
		}
		if err := validCodes.Update("remaining_try_count", 0).Error; err != nil {
			return err
		}
		return onValid(tx, email)
	})
	if err != nil {
		return fmt.Errorf("redeem sign-in code: %w", err)
	}
	if !isValid {
		return apperror.New(apperror.InvalidCode, "code is wrong, expired or used")
	}
	return nil
}

func (service *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, service.Secret)
	mac.Write([]byte("sign-in code\n" + email + "\n" + code))
	return mac.Sum(nil)
}
