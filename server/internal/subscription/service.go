// Package subscription keeps each user's subscription from what the app stores report. Evidence and
// notifications only name a purchase, whose state is then fetched, so replays and reordering are harmless.
package subscription

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
)

const (
	refreshBatchSize = 1000
	// billingRetryPeriod is the longest that either store keeps trying to renew a lapsed subscription.
	billingRetryPeriod = 60 * calendar.Day
	refreshInterval    = 12 * time.Hour
)

// Service verifies purchases. Stores lacks the stores that have no credentials.
type Service struct {
	DB     *gorm.DB
	Clock  calendar.Clock
	Stores map[StoreName]Store
}

// Claim is a user's evidence of a purchase.
type Claim struct {
	UserID    uuid.UUID
	Store     StoreName
	ProductID string
	Evidence  string
	// IsTransferAllowed lets the claim take the purchase from another user.
	IsTransferAllowed bool
}

// ClaimPurchase verifies a purchase and assigns it to the user. Unless claim.IsTransferAllowed, another
// user's purchase stays with that user, and one that still has benefits fails with PurchaseOwned.
func (service *Service) ClaimPurchase(ctx context.Context, claim Claim) (Subscription, error) {
	store, err := service.getStore(claim.Store)
	if err != nil {
		return Subscription{}, err
	}
	observed := observation{storeName: claim.Store, fetchedAt: service.Clock()}
	if observed.Receipt, err = store.VerifyEvidence(ctx, claim.ProductID, claim.Evidence); err != nil {
		return Subscription{}, err
	}
	if err := service.saveAndAcknowledge(ctx, store, observed, claim); err != nil {
		return Subscription{}, err
	}
	return service.Get(ctx, claim.UserID)
}

// HandleNotification refreshes the purchase that an authentic notification names.
func (service *Service) HandleNotification(
	ctx context.Context, storeName StoreName, authorization, payload string,
) error {
	store, err := service.getStore(storeName)
	if err != nil {
		return err
	}
	notification, err := store.ParseNotification(ctx, authorization, payload)
	if err != nil || notification.Key == "" {
		return err
	}
	err = service.refreshPurchase(ctx, storeName, notification)
	if apperror.HasCode(err, apperror.InvalidPurchase) || apperror.HasCode(err, apperror.PurchasePending) {
		// The purchase grants nothing, and an error would only make the store redeliver.
		return nil
	}
	return err
}

// RefreshPurchases retries acknowledgements, and fetches lapsed purchases in case a notification was lost.
func (service *Service) RefreshPurchases(ctx context.Context) error {
	now := service.Clock()
	var rows []purchase
	err := service.DB.WithContext(ctx).
		Where("NOT is_replaced AND NOT is_revoked AND expires_at > ?", now.Add(-billingRetryPeriod)).
		Where("(NOT is_acknowledged AND expires_at > ?) OR (expires_at <= ? AND (fetched_at < expires_at OR fetched_at < ?))",
			now, now, now.Add(-refreshInterval)).
		Order("is_acknowledged, expires_at DESC").Limit(refreshBatchSize).Find(&rows).Error
	if err != nil {
		return fmt.Errorf("read purchases to refresh: %w", err)
	}
	for _, row := range rows {
		if err := service.refreshPurchase(ctx, row.Store, Notification{Key: row.Key}); err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "purchase not refreshed", "store", row.Store, "userId", row.UserID, "error", err)
		}
	}
	return ctx.Err()
}

func (service *Service) refreshPurchase(ctx context.Context, storeName StoreName, notification Notification) error {
	store, err := service.getStore(storeName)
	if err != nil {
		return err
	}
	observed := observation{storeName: storeName, fetchedAt: service.Clock()}
	if observed.Receipt, err = store.FetchReceipt(ctx, notification.Key); err != nil {
		return err
	}
	// A late notification must not revoke a subscription that has been paid for again.
	isStillRevoked := notification.IsRevocation && observed.IsLapsed
	isLatestOrderRefunded := notification.RefundedOrderID != "" && notification.RefundedOrderID == observed.OrderID
	observed.IsRevoked = observed.IsRevoked || isStillRevoked || isLatestOrderRefunded
	return service.saveAndAcknowledge(ctx, store, observed, Claim{})
}

// saveAndAcknowledge acknowledges only a stored purchase, so Google refunds one that reached nobody.
func (service *Service) saveAndAcknowledge(ctx context.Context, store Store, observed observation, claim Claim) error {
	isSaved, err := service.saveObservation(ctx, observed, claim)
	if err != nil || !isSaved || observed.IsAcknowledged {
		return err
	}
	if err := store.Acknowledge(ctx, observed.Receipt); err != nil {
		slog.WarnContext(ctx, "purchase not acknowledged; RefreshPurchases will retry", "store", observed.storeName, "error", err)
		return nil
	}
	return service.DB.WithContext(ctx).Model(&purchase{Store: observed.storeName, Key: observed.Key}).
		Update("is_acknowledged", true).Error
}

func (service *Service) getStore(name StoreName) (Store, error) {
	store, isConfigured := service.Stores[name]
	if !isConfigured {
		return nil, apperror.New(apperror.StoreUnavailable, "the server has no credentials for store %q", name)
	}
	return store, nil
}
