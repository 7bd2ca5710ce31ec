// Package playstore verifies subscriptions with the Google Play Developer API.
package playstore

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
	"google.golang.org/api/androidpublisher/v3"
	"google.golang.org/api/googleapi"
	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"moyna/server/internal/apperror"
	"moyna/server/internal/subscription"
)

var (
	entitledStates = []string{"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}
	lapsedStates   = []string{"SUBSCRIPTION_STATE_ON_HOLD", "SUBSCRIPTION_STATE_PAUSED", "SUBSCRIPTION_STATE_EXPIRED"}
	// Google answers with one of these for a malformed, unknown or long-expired token.
	invalidTokenStatuses = []int{http.StatusBadRequest, http.StatusNotFound, http.StatusGone}
)

// Config holds the Google Play settings.
type Config struct {
	PackageName        string `env:"GOOGLE_PLAY_PACKAGE_NAME,notEmpty"`
	ServiceAccountJSON string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,file,notEmpty"`
	PushAudience       string `env:"GOOGLE_PLAY_PUSH_AUDIENCE,notEmpty"`
	PushEmail          string `env:"GOOGLE_PLAY_PUSH_EMAIL,notEmpty"`
}

// Store implements subscription.Store.
type Store struct {
	config    Config
	purchases *androidpublisher.PurchasesService
	validator *idtoken.Validator
}

// New returns a store that sends every request through httpClient.
func New(ctx context.Context, config Config, httpClient *http.Client) (*Store, error) {
	credentials, err := google.JWTConfigFromJSON([]byte(config.ServiceAccountJSON), androidpublisher.AndroidpublisherScope)
	if err != nil {
		return nil, fmt.Errorf("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	authorizedClient := credentials.Client(context.WithValue(context.WithoutCancel(ctx), oauth2.HTTPClient, httpClient))
	publisher, err := androidpublisher.NewService(ctx, option.WithHTTPClient(authorizedClient))
	if err != nil {
		return nil, fmt.Errorf("create Google Play client: %w", err)
	}
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create Pub/Sub token validator: %w", err)
	}
	return &Store{config: config, purchases: publisher.Purchases, validator: validator}, nil
}

// VerifyEvidence treats evidence as a purchase token. The product comes from Google, not from the app.
func (store *Store) VerifyEvidence(ctx context.Context, _, evidence string) (subscription.Receipt, error) {
	return store.FetchReceipt(ctx, evidence)
}

// FetchReceipt calls purchases.subscriptionsv2.get.
func (store *Store) FetchReceipt(ctx context.Context, purchaseToken string) (subscription.Receipt, error) {
	purchase, err := store.purchases.Subscriptionsv2.Get(store.config.PackageName, purchaseToken).Context(ctx).Do()
	if err != nil {
		return subscription.Receipt{}, convertError(err)
	}
	state := purchase.SubscriptionState
	if state == "SUBSCRIPTION_STATE_PENDING" {
		return subscription.Receipt{}, apperror.New(apperror.PurchasePending, "the payment is not complete")
	}
	isLapsed := slices.Contains(lapsedStates, state)
	receipt := subscription.Receipt{
		Key:            purchaseToken,
		ReplacedKey:    purchase.LinkedPurchaseToken,
		IsAcknowledged: purchase.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
	}
	receipt.BuyerID = getBuyerID(purchase.ExternalAccountIdentifiers)
	if resubscription := purchase.OutOfAppPurchaseContext; resubscription != nil {
		receipt.ExpiredKey = resubscription.ExpiredPurchaseToken
		receipt.BuyerID = cmp.Or(receipt.BuyerID, getBuyerID(resubscription.ExpiredExternalAccountIdentifiers))
	}
	for _, item := range purchase.LineItems {
		// An item that has not started has no expiry time.
		if expiresAt, err := time.Parse(time.RFC3339, item.ExpiryTime); err == nil && expiresAt.After(receipt.ExpiresAt) {
			receipt.ProductID, receipt.OrderID = item.ProductId, item.LatestSuccessfulOrderId
			receipt.ExpiresAt = expiresAt.UTC().Truncate(time.Millisecond)
		}
	}
	if receipt.ProductID == "" || (!isLapsed && !slices.Contains(entitledStates, state)) {
		return subscription.Receipt{}, apperror.New(apperror.InvalidPurchase, "the purchase has state %q and no paid period", state)
	}
	receipt.IsLapsed = isLapsed
	return receipt, nil
}

// Acknowledge calls purchases.subscriptions.acknowledge. Google refunds a purchase after three days without it.
func (store *Store) Acknowledge(ctx context.Context, receipt subscription.Receipt) error {
	err := store.purchases.Subscriptions.Acknowledge(store.config.PackageName, receipt.ProductID, receipt.Key,
		&androidpublisher.SubscriptionPurchasesAcknowledgeRequest{}).Context(ctx).Do()
	if err != nil {
		return convertError(err)
	}
	return nil
}

func getBuyerID(identifiers *androidpublisher.ExternalAccountIdentifiers) uuid.UUID {
	if identifiers == nil {
		return uuid.Nil
	}
	return subscription.ParseBuyerID(identifiers.ObfuscatedExternalAccountId)
}

func convertError(err error) error {
	if apiError, isAPIError := errors.AsType[*googleapi.Error](err); isAPIError && slices.Contains(invalidTokenStatuses, apiError.Code) {
		return apperror.New(apperror.InvalidPurchase, "Google Play does not know the purchase token")
	}
	// The URL holds the purchase token, which must stay out of the log.
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err
	}
	return apperror.New(apperror.StoreUnavailable, "Google Play is unavailable").WithCause(err)
}
