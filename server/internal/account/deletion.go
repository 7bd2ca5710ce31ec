package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

// deletedSession tells a phone that its account was deleted. A missing user would not, since a
// restored backup also lacks the newest users.
type deletedSession struct {
	ID        uuid.UUID
	ExpiresAt time.Time
}

// Delete removes the user. Every table that refers to a user cascades, including sessions.
func (service *Service) Delete(ctx context.Context, user User) error {
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if !user.IsGuest() {
			if err := database.LockKey(tx, *user.Email); err != nil {
				return err
			}
			if err := tx.Delete(&signInCode{}, "email = ?", user.Email).Error; err != nil {
				return err
			}
		}
		if err := recordDeletedSessions(tx, user.ID); err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return fmt.Errorf("delete user_id=%s: %w", user.ID, err)
	}
	service.League.RemoveUser(ctx, user.ID)
	return nil
}

func recordDeletedSessions(tx *gorm.DB, userID uuid.UUID) error {
	var rows []deletedSession
	if err := tx.Model(&session{}).Where("user_id = ?", userID).Find(&rows).Error; err != nil || len(rows) == 0 {
		return err
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&rows).Error
}

// DeleteWithCode deletes the account of attempt.Email, if it has one, after checking a mailed code.
func (service *Service) DeleteWithCode(ctx context.Context, attempt CodeAttempt) error {
	var users []User
	err := service.redeemCode(ctx, attempt, func(tx *gorm.DB, email string) error {
		return tx.Find(&users, "email = ?", email).Error
	})
	if err != nil || len(users) == 0 {
		return err
	}
	return service.Delete(ctx, users[0])
}

// DeleteExpiredRecords removes old codes, expired sessions and blocks, and guests with no session or purchase.
func (service *Service) DeleteExpiredRecords(ctx context.Context) error {
	db, now := service.DB.WithContext(ctx), service.Clock()
	if err := db.Delete(&signInCode{}, "created_at <= ?", now.Add(-calendar.Day)).Error; err != nil {
		return fmt.Errorf("delete old sign-in codes: %w", err)
	}
	for _, model := range []any{&session{}, &deletedSession{}, &blockedName{}} {
		if err := db.Delete(model, "expires_at <= ?", now).Error; err != nil {
			return fmt.Errorf("delete expired rows of %T: %w", model, err)
		}
	}
	err := db.Delete(&User{}, `email IS NULL
		AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id)
		AND NOT EXISTS (SELECT FROM purchases WHERE user_id = users.id)`).Error
	if err != nil {
		return fmt.Errorf("delete abandoned guests: %w", err)
	}
	return nil
}
