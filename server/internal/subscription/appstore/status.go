package appstore

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"moyna/server/internal/apperror"
	"moyna/server/internal/subscription"
)

const (
	statusActive  = 1
	statusGrace   = 4
	statusRevoked = 5

	requestTokenLifetime = 5 * time.Minute
	maxResponseByteCount = 1 << 20
)

type statusResponse struct {
	Data []struct {
		LastTransactions []lastTransaction
	}
}

type lastTransaction struct {
	OriginalTransactionID string
	Status                int
	SignedTransactionInfo string
	SignedRenewalInfo     string
}

// FetchReceipt calls Get All Subscription Statuses.
func (store *Store) FetchReceipt(ctx context.Context, key string) (subscription.Receipt, error) {
	environment, transactionID, _ := strings.Cut(key, ":")
	if store.baseURLs[environment] == "" {
		return subscription.Receipt{}, apperror.New(apperror.InvalidPurchase, "environment %q is not accepted", environment)
	}
	statuses, err := store.fetchStatuses(ctx, store.baseURLs[environment]+"/inApps/v1/subscriptions/"+url.PathEscape(transactionID))
	if err != nil {
		return subscription.Receipt{}, wrapUnavailable(err)
	}
	for _, group := range statuses.Data {
		for _, last := range group.LastTransactions {
			if last.OriginalTransactionID == transactionID {
				return store.convertToReceipt(key, last)
			}
		}
	}
	return subscription.Receipt{}, apperror.New(apperror.InvalidPurchase, "the App Store has no subscription for the transaction")
}

// fetchStatuses returns an empty response for an unknown transaction.
func (store *Store) fetchStatuses(ctx context.Context, requestURL string) (statusResponse, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": store.config.IssuerID, "bid": store.config.BundleID, "aud": "appstoreconnect-v1",
		"iat": time.Now().Unix(), "exp": time.Now().Add(requestTokenLifetime).Unix(),
	})
	token.Header["kid"] = store.config.KeyID
	signedToken, err := token.SignedString(store.privateKey)
	if err != nil {
		return statusResponse{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return statusResponse{}, err
	}
	request.Header.Set("Authorization", "Bearer "+signedToken)
	response, err := store.httpClient.Do(request)
	if err != nil {
		return statusResponse{}, err
	}
	defer func() { _ = response.Body.Close() }()

	var statuses statusResponse
	switch response.StatusCode {
	case http.StatusOK:
		err = json.NewDecoder(io.LimitReader(response.Body, maxResponseByteCount)).Decode(&statuses)
	case http.StatusBadRequest, http.StatusNotFound:
	default:
		err = fmt.Errorf("response status is %d", response.StatusCode)
	}
	return statuses, err
}

func (store *Store) convertToReceipt(key string, last lastTransaction) (subscription.Receipt, error) {
	transaction, err := store.verifyJWS(last.SignedTransactionInfo)
	if err != nil {
		return subscription.Receipt{}, wrapUnavailable(err)
	}
	expiresDate := transaction.ExpiresDate
	if last.Status == statusGrace {
		renewal, err := store.verifyJWS(last.SignedRenewalInfo)
		if err != nil {
			return subscription.Receipt{}, wrapUnavailable(err)
		}
		expiresDate = max(expiresDate, renewal.GracePeriodExpiresDate)
	}
	return subscription.Receipt{
		Key: key, ProductID: transaction.ProductID, ExpiresAt: time.UnixMilli(expiresDate).UTC(), IsAcknowledged: true,
		BuyerID:   subscription.ParseBuyerID(transaction.AppAccountToken),
		IsLapsed:  last.Status != statusActive && last.Status != statusGrace,
		IsRevoked: last.Status == statusRevoked || transaction.RevocationDate != 0,
	}, nil
}

func wrapUnavailable(cause error) error {
	return apperror.New(apperror.StoreUnavailable, "the App Store is unavailable").WithCause(cause)
}
