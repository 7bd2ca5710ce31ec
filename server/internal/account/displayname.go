package account

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

const nameBlockDuration = 30 * calendar.Day

// blockedName is a name that an editor reset, which its user may not take again yet.
type blockedName struct {
	UserID    uuid.UUID
	NameKey   string
	ExpiresAt time.Time
}

// SetDisplayName validates and stores the name that the league shows.
func (service *Service) SetDisplayName(ctx context.Context, user User, displayName string) (User, error) {
	displayName, err := normalizeDisplayName(displayName)
	if err != nil {
		return User{}, err
	}
	err = database.RunUserTransaction(ctx, service.DB, user.ID, func(tx *gorm.DB) error {
		result := tx.Find(&blockedName{}, "user_id = ? AND name_key = ? AND expires_at > ?", user.ID, buildNameKey(displayName), service.Clock())
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected > 0 {
			return apperror.New(apperror.InvalidRequest, "an editor has removed this displayName").WithReason(apperror.NameBlocked)
		}
		return tx.Model(&user).Update("display_name", displayName).Error
	})
	if err != nil {
		return User{}, fmt.Errorf("update display name of user_id=%s: %w", user.ID, err)
	}
	service.League.AnnounceChange(ctx)
	return user, nil
}

// ResetDisplayName empties the name, which the league shows as an unnamed learner, and blocks it
// for that user. It fails with Conflict if the user's name is no longer displayName.
func (service *Service) ResetDisplayName(ctx context.Context, userID uuid.UUID, displayName string) error {
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Model(&User{}).Where("id = ? AND display_name = ?", userID, displayName).Update("display_name", "")
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.New(apperror.Conflict, "the learner's name is no longer %q", displayName)
		}
		return tx.Clauses(clause.OnConflict{
			Columns:   []clause.Column{{Name: "user_id"}, {Name: "name_key"}},
			DoUpdates: clause.AssignmentColumns([]string{"expires_at"}),
		}).Create(&blockedName{userID, buildNameKey(displayName), service.Clock().Add(nameBlockDuration)}).Error
	})
	if err != nil {
		return fmt.Errorf("reset display name of user_id=%s: %w", userID, err)
	}
	service.League.AnnounceChange(ctx)
	return nil
}

// buildNameKey ignores case, spacing, punctuation and digits, unless the name has nothing else.
func buildNameKey(displayName string) string {
	letters := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Mark) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(displayName))
	return cmp.Or(letters, displayName)
}
