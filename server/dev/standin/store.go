package standin

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/subscription"
)

var expiryOffsets = map[string]time.Duration{
	"active":  30 * calendar.Day,
	"grace":   -calendar.Day,
	"expired": -4 * calendar.Day,
}

// store accepts the evidence "fake:<active|grace|expired>:<uuid>". The uuid identifies the purchase.
type store struct {
	clock calendar.Clock
}

// NewStores returns a stand-in for both app stores.
func NewStores(clock calendar.Clock) map[subscription.StoreName]subscription.Store {
	return map[subscription.StoreName]subscription.Store{
		subscription.Google: store{clock},
		subscription.Apple:  store{clock},
	}
}

func (s store) VerifyEvidence(_ context.Context, productID, evidence string) (subscription.Receipt, error) {
	fields := strings.Split(evidence, ":")
	if len(fields) != 3 || fields[0] != "fake" || expiryOffsets[fields[1]] == 0 || uuid.Validate(fields[2]) != nil {
		return subscription.Receipt{}, apperror.New(apperror.InvalidPurchase, "evidence must be fake:<active|grace|expired>:<uuid>")
	}
	return subscription.Receipt{
		Key: fields[2], ProductID: productID, ExpiresAt: s.clock().Add(expiryOffsets[fields[1]]), IsAcknowledged: true,
	}, nil
}

func (store) FetchReceipt(context.Context, string) (subscription.Receipt, error) {
	return subscription.Receipt{}, apperror.New(apperror.InvalidPurchase, "the stand-in store keeps no purchases")
}

func (store) Acknowledge(context.Context, subscription.Receipt) error {
	return nil
}

func (store) ParseNotification(context.Context, string, string) (subscription.Notification, error) {
	return subscription.Notification{}, apperror.New(apperror.Unauthorized, "the stand-in store sends no notifications")
}
