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
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/database"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeTryCount = 5
)

// signInCode is kept for a day after its use, because the rate limits count it. The network that
// requested it has tries of its own, so that a stranger's guesses cannot exhaust them.
type signInCode struct {
	ID                       uuid.UUID
	Email                    string
	Mailbox                  string
	NetworkHash              []byte
	CodeHash                 []byte
	RemainingTryCount        int
	RemainingForeignTryCount int
	CreatedAt                time.Time
}

// CodeAttempt is a code as a client typed it. Network identifies where the request came from.
type CodeAttempt struct {
	Email   string
	Code    string
	Network string
}

// RequestCode mails a new code. It never reads users, so it cannot reveal whether email has an account.
func (service *Service) RequestCode(ctx context.Context, email, network string) error {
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
		ID: uuid.New(), Email: email, Mailbox: getMailbox(email), CreatedAt: service.Clock(),
		NetworkHash: service.hashNetwork(email, network), CodeHash: service.hashCode(email, code),
		RemainingTryCount: maxCodeTryCount, RemainingForeignTryCount: maxCodeTryCount,
	}
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, row.Mailbox); err != nil {
			return err
		}
		if err := checkCodeRateLimits(tx, row); err != nil {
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
			Delete(&row, "remaining_try_count = ? AND remaining_foreign_try_count = ?", maxCodeTryCount, maxCodeTryCount).Error
		return apperror.New(apperror.Unavailable, "the code could not be mailed").
			WithCause(errors.Join(sendError, deleteError))
	}
	return nil
}

// redeemCode calls onValid in the transaction that invalidates the address's codes.
func (service *Service) redeemCode(ctx context.Context, attempt CodeAttempt, onValid func(tx *gorm.DB, email string) error) error {
	email, err := normalizeEmail(attempt.Email)
	if err != nil {
		return err
	}
	codeHash, networkHash := service.hashCode(email, normalizeCode(attempt.Code)), service.hashNetwork(email, attempt.Network)
	isValid := false
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, email); err != nil {
			return err
		}
		unexpiredCodes := tx.Model(&signInCode{}).
			Where("email = ? AND created_at > ?", email, service.Clock().Add(-codeLifetime)).Session(&gorm.Session{})
		var rows []signInCode
		if err := unexpiredCodes.Find(&rows).Error; err != nil {
			return err
		}
		isValid = slices.ContainsFunc(rows, func(row signInCode) bool {
			return row.getRemainingTryCount(networkHash) > 0 && hmac.Equal(row.CodeHash, codeHash)
		})
		if !isValid {
			return consumeTry(unexpiredCodes, networkHash)
		}
		if err := unexpiredCodes.Updates(map[string]any{"remaining_try_count": 0, "remaining_foreign_try_count": 0}).Error; err != nil {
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

func (row signInCode) getRemainingTryCount(networkHash []byte) int {
	if hmac.Equal(row.NetworkHash, networkHash) {
		return row.RemainingTryCount
	}
	return row.RemainingForeignTryCount
}

// consumeTry charges a wrong guess to every one of codes.
func consumeTry(codes *gorm.DB, networkHash []byte) error {
	err := codes.Where("network_hash = ? AND remaining_try_count > 0", networkHash).
		Update("remaining_try_count", gorm.Expr("remaining_try_count - 1")).Error
	if err != nil {
		return err
	}
	return codes.Where("network_hash <> ? AND remaining_foreign_try_count > 0", networkHash).
		Update("remaining_foreign_try_count", gorm.Expr("remaining_foreign_try_count - 1")).Error
}

func (service *Service) hashCode(email, code string) []byte {
	return service.computeMAC("sign-in code", email, code)
}

// hashNetwork includes the mailbox, so that the stored hashes link no two mailboxes.
func (service *Service) hashNetwork(email, network string) []byte {
	return service.computeMAC("sign-in network", getMailbox(email), network)
}

func (service *Service) computeMAC(fields ...string) []byte {
	mac := hmac.New(sha256.New, service.Secret)
	mac.Write([]byte(strings.Join(fields, "\n")))
	return mac.Sum(nil)
}
