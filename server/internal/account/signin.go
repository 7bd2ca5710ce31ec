package account

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/api"
)

// A row that the account already has is left with the guest, and is deleted with it.
var guestMergeStatements = []string{
	`SELECT FROM users WHERE id = @guest FOR UPDATE`,
	`SELECT FROM users WHERE id = @account FOR NO KEY UPDATE`,
	`UPDATE word_requests SET user_id = @account
	 WHERE user_id = @guest AND word NOT IN (SELECT word FROM word_requests WHERE user_id = @account)`,
	`UPDATE chat_exchanges SET user_id = @account
	 WHERE user_id = @guest AND id NOT IN (SELECT id FROM chat_exchanges WHERE user_id = @account)`,
	`UPDATE reports SET user_id = @account
	 WHERE user_id = @guest AND id NOT IN (SELECT id FROM reports WHERE user_id = @account)`,
	`UPDATE purchases SET user_id = @account WHERE user_id = @guest`,
	`INSERT INTO quota_usages (user_id, name, date, used_count)
	 SELECT @account, name, date, used_count FROM quota_usages WHERE user_id = @guest
	 ON CONFLICT (user_id, name, date) DO UPDATE SET used_count = quota_usages.used_count + excluded.used_count`,
	`DELETE FROM users WHERE id = @guest`,
}

// CreateGuest starts a session for a new anonymous user.
func (service *Service) CreateGuest(ctx context.Context) (api.Session, error) {
	var response api.Session
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		guest := User{ID: uuid.New(), CreatedAt: service.Clock()}
		if err := tx.Create(&guest).Error; err != nil {
			return fmt.Errorf("create guest: %w", err)
		}
		response, err = service.CreateSession(tx, guest)
		return err
	})
	return response, err
}

// SignIn redeems a code and creates the account if it is new. If caller is a guest, its records
// move to the account. caller may be nil.
func (service *Service) SignIn(ctx context.Context, email, code string, caller *Identity) (api.Session, error) {
	var response api.Session
	err := service.redeemCode(ctx, email, code, func(tx *gorm.DB, email string) (err error) {
		user, err := service.findOrCreateUser(tx, email)
		if err != nil {
			return err
		}
		if caller != nil && caller.User.IsGuest() {
			if err := mergeGuest(tx, caller.User.ID, user.ID); err != nil {
				return err
			}
		}
		response, err = service.CreateSession(tx, user)
		return err
	})
	return response, err
}

func (service *Service) findOrCreateUser(tx *gorm.DB, email string) (User, error) {
	var user User
	newUser := User{ID: uuid.New(), Email: &email, CreatedAt: service.Clock()}
	if err := tx.Where("email = ?", email).Attrs(newUser).FirstOrCreate(&user).Error; err != nil {
		return User{}, fmt.Errorf("find or create user: %w", err)
	}
	return user, nil
}

func mergeGuest(tx *gorm.DB, guestID, accountID uuid.UUID) error {
	for _, statement := range guestMergeStatements {
		if err := tx.Exec(statement, sql.Named("guest", guestID), sql.Named("account", accountID)).Error; err != nil {
			return fmt.Errorf("merge guest user_id=%s into user_id=%s: %w", guestID, accountID, err)
		}
	}
	return nil
}
