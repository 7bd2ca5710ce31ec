package teacher

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/database"
)

// MergeGuest moves the guest's conversation.
func MergeGuest(tx *gorm.DB, guestID, accountID uuid.UUID) error {
	return database.MoveUserRows(tx, &Exchange{}, "id", guestID, accountID)
}
