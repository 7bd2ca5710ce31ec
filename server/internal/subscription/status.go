package subscription

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

const gracePeriod = 3 * calendar.Day

// Get returns the status of the user's longest-lasting purchase.
func (service *Service) Get(ctx context.Context, userID uuid.UUID) (api.Subscription, error) {
	var rows []purchase
	err := service.DB.WithContext(ctx).Order("is_revoked, expires_at DESC").Limit(1).
		Find(&rows, "user_id = ? AND NOT is_replaced", userID).Error
	if err != nil {
		return api.Subscription{}, fmt.Errorf("read purchases of user_id=%s: %w", userID, err)
	}
	if len(rows) == 0 {
		return api.Subscription{Status: api.SubscriptionStatusNone}, nil
	}
	row := rows[0]
	return api.Subscription{
		Status: row.deriveStatus(service.Clock()), ProductID: &row.ProductID, ExpiresAt: &row.ExpiresAt, IsRevoked: row.IsRevoked,
	}, nil
}

// HasBenefits reports whether the user's subscription is active or in grace.
func (service *Service) HasBenefits(ctx context.Context, userID uuid.UUID) (bool, error) {
	current, err := service.Get(ctx, userID)
	return current.Status == api.SubscriptionStatusActive || current.Status == api.SubscriptionStatusGrace, err
}

func (row purchase) deriveStatus(now time.Time) api.SubscriptionStatus {
	switch {
	case row.IsRevoked || !now.Before(row.ExpiresAt.Add(gracePeriod)):
		return api.SubscriptionStatusExpired
	case now.Before(row.ExpiresAt):
		return api.SubscriptionStatusActive
	default:
		return api.SubscriptionStatusGrace
	}
}
