// Package account manages users, sign-in codes and sessions.
package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

// CodeSender delivers a sign-in code.
type CodeSender interface {
	SendCode(ctx context.Context, email, code string) error
}

// League is told of the account changes that alter the ranking.
type League interface {
	RemoveUser(ctx context.Context, userID uuid.UUID)
	AnnounceChange(ctx context.Context)
}

// Service manages accounts. Secret signs tokens and keys the code hashes.
type Service struct {
	DB           *gorm.DB
	Clock        calendar.Clock
	Secret       []byte
	CodeSender   CodeSender
	League       League
	GuestMergers []GuestMerger
}

// User is an account, or a guest if Email is nil.
type User struct {
	ID          uuid.UUID
	Email       *string
	DisplayName string
	IsEditor    bool
	CreatedAt   time.Time
}

// IsGuest reports whether the user has not signed in.
func (user User) IsGuest() bool {
	return user.Email == nil
}

// ConvertToAPI returns the user as its owner sees it.
func (user User) ConvertToAPI() api.User {
	return api.User{
		ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, IsGuest: user.IsGuest(), CreatedAt: user.CreatedAt,
	}
}

// SetDisplayName validates and stores the name that the league shows.
func (service *Service) SetDisplayName(ctx context.Context, user User, displayName string) (User, error) {
	displayName, err := normalizeDisplayName(displayName)
	if err != nil {
		return User{}, err
	}
	if err := service.DB.WithContext(ctx).Model(&user).Update("display_name", displayName).Error; err != nil {
		return User{}, fmt.Errorf("update display name of user_id=%s: %w", user.ID, err)
	}
	service.League.AnnounceChange(ctx)
	return user, nil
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
		return tx.Delete(&user).Error
	})
	if err != nil {
		return fmt.Errorf("delete user_id=%s: %w", user.ID, err)
	}
	service.League.RemoveUser(ctx, user.ID)
	return nil
}

// DeleteWithCode deletes the account of email, if it has one, after checking a mailed code.
func (service *Service) DeleteWithCode(ctx context.Context, email, code string) error {
	var users []User
	err := service.redeemCode(ctx, email, code, func(tx *gorm.DB, email string) error {
		return tx.Find(&users, "email = ?", email).Error
	})
	if err != nil || len(users) == 0 {
		return err
	}
	return service.Delete(ctx, users[0])
}

// DeleteExpiredRecords removes old codes, expired sessions, and guests with no session or purchase.
func (service *Service) DeleteExpiredRecords(ctx context.Context) error {
	db, now := service.DB.WithContext(ctx), service.Clock()
	if err := db.Delete(&signInCode{}, "created_at <= ?", now.Add(-calendar.Day)).Error; err != nil {
		return fmt.Errorf("delete old sign-in codes: %w", err)
	}
	if err := db.Delete(&session{}, "expires_at <= ?", now).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	err := db.Delete(&User{}, `email IS NULL
		AND NOT EXISTS (SELECT FROM sessions WHERE user_id = users.id)
		AND NOT EXISTS (SELECT FROM purchases WHERE user_id = users.id)`).Error
	if err != nil {
		return fmt.Errorf("delete abandoned guests: %w", err)
	}
	return nil
}
