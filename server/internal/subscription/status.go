package subscription

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"moyna/server/internal/calendar"
)

const gracePeriod = 3 * calendar.Day

// Status is the state of a subscription.
type Status string

// StatusActive and StatusGrace carry the benefits.
const (
	StatusNone    Status = "none"
	StatusActive  Status = "active"
	StatusGrace   Status = "grace"
	StatusExpired Status = "expired"
)

func (status Status) hasBenefits() bool {
	return status == StatusActive || status == StatusGrace
}

// Subscription is a user's entitlement. ProductID and ExpiresAt are nil for StatusNone.
type Subscription struct {
	Status    Status
	ProductID *string
	ExpiresAt *time.Time
	IsRevoked bool
}

// Get returns the status of the user's longest-lasting purchase.
func (service *Service) Get(ctx context.Context, userID uuid.UUID) (Subscription, error) {
	var rows []purchase
	err := service.DB.WithContext(ctx).Order("is_revoked, expires_at DESC").Limit(1).
		Find(&rows, "user_id = ? AND NOT is_replaced", userID).Error
	if err != nil {
		return Subscription{}, fmt.Errorf("read purchases of user_id=%s: %w", userID, err)
	}
	if len(rows) == 0 {
		return Subscription{Status: StatusNone}, nil
	}
	row := rows[0]
	return Subscription{
		Status: row.deriveStatus(service.Clock()), ProductID: &row.ProductID, ExpiresAt: &row.ExpiresAt, IsRevoked: row.IsRevoked,
	}, nil
}

// HasBenefits reports whether the user's subscription is active or in grace.
func (service *Service) HasBenefits(ctx context.Context, userID uuid.UUID) (bool, error) {
	current, err := service.Get(ctx, userID)
	return current.Status.hasBenefits(), err
}

func (row purchase) deriveStatus(now time.Time) Status {
	switch {
	case row.IsRevoked || !now.Before(row.ExpiresAt.Add(gracePeriod)):
		return StatusExpired
	case now.Before(row.ExpiresAt):
		return StatusActive
	default:
		return StatusGrace
	}
}
