package subscription

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// StoreName identifies an app store.
type StoreName string

// The supported stores.
const (
	Google StoreName = "google"
	Apple  StoreName = "apple"
)

// Receipt is a store's current statement about one subscription.
type Receipt struct {
	// Key identifies the subscription in its store across renewals.
	Key string
	// ReplacedKey identifies the subscription that this one supersedes, if any.
	ReplacedKey string
	// ExpiredKey identifies the expired subscription that the buyer renewed outside the app, if any.
	ExpiredKey string
	// BuyerID is the user id that the app gave the store, or uuid.Nil.
	BuyerID uuid.UUID
	// OrderID identifies the latest payment.
	OrderID   string
	ProductID string
	ExpiresAt time.Time
	// IsLapsed means that the store grants no access, whatever ExpiresAt says.
	IsLapsed       bool
	IsRevoked      bool
	IsAcknowledged bool
}

// ParseBuyerID returns the user id in a store's account field, or uuid.Nil if it holds none.
func ParseBuyerID(text string) uuid.UUID {
	buyerID, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return buyerID
}

// Notification says that a subscription changed. An empty Key means that there is nothing to do.
// Google reports refunds only here, and not in a Receipt.
type Notification struct {
	Key             string
	IsRevocation    bool
	RefundedOrderID string
}

// Store is an app store's server API. Its errors carry the codes InvalidPurchase, PurchasePending,
// Unauthorized or StoreUnavailable.
type Store interface {
	// VerifyEvidence returns the current state of the purchase that evidence from the app refers to.
	VerifyEvidence(ctx context.Context, productID, evidence string) (Receipt, error)
	FetchReceipt(ctx context.Context, key string) (Receipt, error)
	Acknowledge(ctx context.Context, receipt Receipt) error
	// ParseNotification authenticates a notification. authorization is its Authorization header.
	ParseNotification(ctx context.Context, authorization, payload string) (Notification, error)
}
