// Package account manages users, sign-in codes and sessions.
package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/calendar"
)

// SignedInUserCountSQL is an aggregate that counts the accounts among a group's user_id values.
// Guests cost nothing to create, so editors' queues rank by this first.
const SignedInUserCountSQL = `count(DISTINCT user_id) FILTER (
	WHERE EXISTS (SELECT FROM users AS author WHERE author.id = user_id AND author.email IS NOT NULL))`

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
