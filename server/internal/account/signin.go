package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// GuestMerger moves one package's rows from a guest to an account, in the sign-in transaction.
// Rows that it leaves are deleted with the guest.
type GuestMerger func(tx *gorm.DB, guestID, accountID uuid.UUID) error

// CreateGuest starts a session for a new anonymous user.
func (service *Service) CreateGuest(ctx context.Context) (Credential, error) {
	var credential Credential
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		guest := User{ID: uuid.New(), CreatedAt: service.Clock()}
		if err := tx.Create(&guest).Error; err != nil {
			return fmt.Errorf("create guest: %w", err)
		}
		credential, err = service.CreateSession(tx, guest)
		return err
	})
	return credential, err
}

// SignIn redeems a code and creates the account if it is new. If caller is a guest, its records
// move to the account. caller may be nil.
func (service *Service) SignIn(ctx context.Context, attempt CodeAttempt, caller *Identity) (Credential, error) {
	var credential Credential
	err := service.redeemCode(ctx, attempt, func(tx *gorm.DB, email string) (err error) {
		user, err := service.findOrCreateUser(tx, email)
		if err != nil {
			return err
		}
		if caller != nil && caller.User.IsGuest() {
			if err := service.mergeGuest(tx, caller.User.ID, user.ID); err != nil {
				return fmt.Errorf("merge guest user_id=%s into user_id=%s: %w", caller.User.ID, user.ID, err)
			}
		}
		credential, err = service.CreateSession(tx, user)
		return err
	})
	return credential, err
}

func (service *Service) findOrCreateUser(tx *gorm.DB, email string) (User, error) {
	var user User
	newUser := User{ID: uuid.New(), Email: &email, CreatedAt: service.Clock()}
	if err := tx.Where("email = ?", email).Attrs(newUser).FirstOrCreate(&user).Error; err != nil {
		return User{}, fmt.Errorf("find or create user: %w", err)
	}
	return user, nil
}

func (service *Service) mergeGuest(tx *gorm.DB, guestID, accountID uuid.UUID) error {
	// The locks wait for both users' writes in flight, and keep new ones out.
	if err := tx.Clauses(clause.Locking{Strength: "UPDATE"}).Find(&User{ID: guestID}).Error; err != nil {
		return err
	}
	if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Find(&User{ID: accountID}).Error; err != nil {
		return err
	}
	for _, merge := range service.GuestMergers {
		if err := merge(tx, guestID, accountID); err != nil {
			return err
		}
	}
	return tx.Delete(&User{ID: guestID}).Error
}
