package playstore

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"slices"
	"strings"

	"moyna/server/internal/apperror"
	"moyna/server/internal/subscription"
)

const (
	notificationTypeRevoked = 12
	productTypeSubscription = 1
)

var googleIssuers = []string{"https://accounts.google.com", "accounts.google.com"}

type developerNotification struct {
	PackageName              string
	SubscriptionNotification *struct {
		NotificationType int
		PurchaseToken    string
	}
	VoidedPurchaseNotification *struct {
		PurchaseToken string
		OrderID       string
		ProductType   int
	}
}

// ParseNotification checks Pub/Sub's OIDC token. payload is the message's base64 data.
func (store *Store) ParseNotification(ctx context.Context, authorization, payload string) (subscription.Notification, error) {
	token, err := store.validator.Validate(ctx, strings.TrimPrefix(authorization, "Bearer "), store.config.PushAudience)
	if err != nil || !slices.Contains(googleIssuers, token.Issuer) ||
		token.Claims["email"] != store.config.PushEmail || token.Claims["email_verified"] != true {
		return subscription.Notification{}, apperror.New(apperror.Unauthorized, "the Pub/Sub token is missing or invalid")
	}
	var message developerNotification
	data, err := base64.StdEncoding.DecodeString(payload)
	if err != nil || json.Unmarshal(data, &message) != nil {
		return subscription.Notification{}, apperror.New(apperror.InvalidRequest, "message.data is not base64-encoded JSON")
	}
	change, refund := message.SubscriptionNotification, message.VoidedPurchaseNotification
	switch {
	case message.PackageName != store.config.PackageName:
		return subscription.Notification{}, nil
	case change != nil:
		return subscription.Notification{Key: change.PurchaseToken, IsRevocation: change.NotificationType == notificationTypeRevoked}, nil
	case refund != nil && refund.ProductType == productTypeSubscription:
		return subscription.Notification{Key: refund.PurchaseToken, RefundedOrderID: refund.OrderID}, nil
	default:
		return subscription.Notification{}, nil
	}
}
