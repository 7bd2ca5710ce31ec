package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// MoveUserRows reassigns sourceID's rows of model to targetID, except those whose keyColumn value
// targetID already has. keyColumn is SQL, never a client's text.
func MoveUserRows(tx *gorm.DB, model any, keyColumn string, sourceID, targetID uuid.UUID) error {
	existingKeys := tx.Model(model).Select(keyColumn).Where("user_id = ?", targetID)
	return tx.Model(model).Where("user_id = ? AND "+keyColumn+" NOT IN (?)", sourceID, existingKeys).
		Update("user_id", targetID).Error
}
