package account

import (
	"context"

	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/database"
)

// GrantEditorRole makes the account of email an editor, and creates it if it is new.
func (service *Service) GrantEditorRole(ctx context.Context, email string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, email); err != nil {
			return err
		}
		user, err := service.findOrCreateUser(tx, email)
		if err != nil {
			return err
		}
		return tx.Model(&user).Update("is_editor", true).Error
	})
}

// RevokeEditorRole takes effect on the editor's next request.
func (service *Service) RevokeEditorRole(ctx context.Context, email string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	result := service.DB.WithContext(ctx).Model(&User{}).Where("email = ? AND is_editor", email).Update("is_editor", false)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(apperror.NotFound, "email %q is not an editor", email)
	}
	return result.Error
}
