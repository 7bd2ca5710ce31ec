// Package appstore verifies subscriptions with the App Store Server API.
package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"

	"github.com/golang-jwt/jwt/v5"

	"moyna/server/internal/apperror"
	"moyna/server/internal/subscription"
)

// Config holds the App Store settings. Sandbox purchases are free, and App Review makes them.
type Config struct {
	BundleID           string `env:"APP_STORE_BUNDLE_ID,notEmpty"`
	IssuerID           string `env:"APP_STORE_ISSUER_ID,notEmpty"`
	KeyID              string `env:"APP_STORE_KEY_ID,notEmpty"`
	PrivateKeyPEM      string `env:"APP_STORE_PRIVATE_KEY_FILE,file,notEmpty"`
	RootCertificatePEM string `env:"APP_STORE_ROOT_CERTIFICATE_FILE,file,notEmpty"`
	IsSandboxAllowed   bool   `env:"APP_STORE_ALLOW_SANDBOX" envDefault:"true"`
}

// Store implements subscription.Store. A key is "<environment>:<original transaction id>".
type Store struct {
	config     Config
	httpClient *http.Client
	privateKey *ecdsa.PrivateKey
	roots      *x509.CertPool
	baseURLs   map[string]string
}

// New returns a store that sends every request through httpClient.
func New(config Config, httpClient *http.Client) (*Store, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKeyPEM))
	if err != nil {
		return nil, fmt.Errorf("APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	roots := x509.NewCertPool()
	if !roots.AppendCertsFromPEM([]byte(config.RootCertificatePEM)) {
		return nil, errors.New("APP_STORE_ROOT_CERTIFICATE_FILE has no PEM certificate")
	}
	baseURLs := map[string]string{"Production": "https://api.storekit.apple.com"}
	if config.IsSandboxAllowed {
		baseURLs["Sandbox"] = "https://api.storekit-sandbox.apple.com"
	}
	return &Store{config: config, httpClient: httpClient, privateKey: privateKey, roots: roots, baseURLs: baseURLs}, nil
}

// VerifyEvidence treats evidence as a signed transaction. The product comes from Apple, not from the app.
func (store *Store) VerifyEvidence(ctx context.Context, _, evidence string) (subscription.Receipt, error) {
	transaction, err := store.verifyJWS(evidence)
	if err != nil {
		return subscription.Receipt{}, apperror.New(apperror.InvalidPurchase, "evidence is not signed by the App Store").WithCause(err)
	}
	key := store.buildKey(transaction)
	if key == "" {
		return subscription.Receipt{}, apperror.New(apperror.InvalidPurchase,
			"bundleId %q in environment %q is not accepted", transaction.BundleID, transaction.Environment)
	}
	return store.FetchReceipt(ctx, key)
}

// Acknowledge does nothing, because the app finishes App Store transactions itself.
func (*Store) Acknowledge(context.Context, subscription.Receipt) error {
	return nil
}

// ParseNotification verifies a version 2 signedPayload.
func (store *Store) ParseNotification(_ context.Context, _, payload string) (subscription.Notification, error) {
	claims, err := store.verifyJWS(payload)
	if err == nil && claims.Data.SignedTransactionInfo != "" {
		claims, err = store.verifyJWS(claims.Data.SignedTransactionInfo)
	}
	if err != nil {
		return subscription.Notification{}, apperror.New(apperror.Unauthorized, "signedPayload is not signed by the App Store").WithCause(err)
	}
	return subscription.Notification{Key: store.buildKey(claims)}, nil
}

// buildKey returns "" for a transaction of another app or of an environment that is not allowed.
func (store *Store) buildKey(transaction signedClaims) string {
	if transaction.BundleID != store.config.BundleID || store.baseURLs[transaction.Environment] == "" {
		return ""
	}
	return transaction.Environment + ":" + transaction.OriginalTransactionID
}
