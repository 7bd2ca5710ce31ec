package subscription

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/apperror"
	"moyna/server/internal/database"
)

type purchase struct {
	Store          StoreName `gorm:"primaryKey"`
	Key            string    `gorm:"primaryKey"`
	UserID         uuid.UUID
	ProductID      string
	ExpiresAt      time.Time
	IsRevoked      bool
	IsReplaced     bool
	IsAcknowledged bool
	FetchedAt      time.Time
}

// observation is a receipt with the time at which its request to the store began.
type observation struct {
	Receipt
	storeName StoreName
	fetchedAt time.Time
}

// saveObservation stores the receipt for the claim's user, or for its owner if claim is the zero
// value. It returns false if nobody owns the purchase.
func (service *Service) saveObservation(ctx context.Context, observed observation, claim Claim) (bool, error) {
	row := purchase{Store: observed.storeName, Key: observed.Key}
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "purchase "+observed.Key); err != nil {
			return err
		}
		if err := tx.Find(&row).Error; err != nil {
			return err
		}
		if observed.ReplacedKey != "" {
			replaced := purchase{Store: observed.storeName, Key: observed.ReplacedKey}
			if err := tx.Model(&replaced).Clauses(clause.Returning{}).Update("is_replaced", true).Error; err != nil {
				return err
			}
			row.UserID = cmp.Or(row.UserID, replaced.UserID)
		}
		row.applyObservation(observed)
		if err := row.assignOwner(tx, observed, claim); err != nil || row.UserID == uuid.Nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{
			Columns: []clause.Column{{Name: "store"}, {Name: "key"}},
			DoUpdates: clause.AssignmentColumns(
				[]string{"user_id", "product_id", "expires_at", "is_revoked", "is_acknowledged", "fetched_at"}),
		}).Create(&row).Error
	})
	if err != nil {
		return false, fmt.Errorf("save purchase of store=%s: %w", observed.storeName, err)
	}
	return row.UserID != uuid.Nil, nil
}

func (row *purchase) assignOwner(tx *gorm.DB, observed observation, claim Claim) (err error) {
	if row.UserID == uuid.Nil {
		if row.UserID, err = findBuyer(tx, observed); err != nil {
			return err
		}
	}
	switch {
	case claim.IsTransferAllowed || row.UserID == uuid.Nil:
		row.UserID = claim.UserID
	case claim.UserID != uuid.Nil && claim.UserID != row.UserID && row.deriveStatus(observed.fetchedAt).hasBenefits():
		return apperror.New(apperror.PurchaseOwned, "the purchase belongs to another user")
	}
	return nil
}

// findBuyer returns the user of a purchase that no app has claimed, or uuid.Nil. The expired purchase's
// owner comes first, since a sign-in or a restore may have moved it since the store saw BuyerID.
func findBuyer(tx *gorm.DB, observed observation) (uuid.UUID, error) {
	var expired purchase
	err := tx.Find(&expired, "store = ? AND key = ?", observed.storeName, observed.ExpiredKey).Error
	if err != nil || expired.UserID != uuid.Nil {
		return expired.UserID, err
	}
	var buyer struct{ ID uuid.UUID }
	err = tx.Table("users").Select("id").Where("id = ?", observed.BuyerID).Scan(&buyer).Error
	return buyer.ID, err
}

func (row *purchase) applyObservation(observed observation) {
	if observed.IsLapsed && observed.ExpiresAt.After(observed.fetchedAt) {
		// The lapse keeps the time at which it was first seen, so that a refetch does not restart the grace.
		observed.ExpiresAt = observed.fetchedAt
		if !row.ExpiresAt.IsZero() && row.ExpiresAt.Before(observed.fetchedAt) {
			observed.ExpiresAt = row.ExpiresAt
		}
	}
	// A refund holds until a later payment extends the subscription.
	if observed.fetchedAt.Before(row.FetchedAt) {
		row.IsRevoked = row.IsRevoked || (observed.IsRevoked && !row.ExpiresAt.After(observed.ExpiresAt))
		return
	}
	row.IsRevoked = observed.IsRevoked || (row.IsRevoked && !observed.ExpiresAt.After(row.ExpiresAt))
	row.ProductID, row.ExpiresAt = observed.ProductID, observed.ExpiresAt
	row.IsAcknowledged, row.FetchedAt = observed.IsAcknowledged, observed.fetchedAt
}

// MergeGuest moves the guest's purchases.
func MergeGuest(tx *gorm.DB, guestID, accountID uuid.UUID) error {
	return tx.Model(&purchase{}).Where("user_id = ?", guestID).Update("user_id", accountID).Error
}
