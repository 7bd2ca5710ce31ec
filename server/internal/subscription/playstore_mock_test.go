package subscription_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/androidpublisher/v3"

	"moyna/server/dev/servertest"
	"moyna/server/internal/subscription/playstore"
)

const (
	packageName  = "test.moyna"
	pushAudience = "https://moyna.test/subscription/notifications/google"
	pushEmail    = "push@moyna.test"
)

// playMock plays Google's token, key and Play Developer endpoints.
type playMock struct {
	*servertest.Server
	key *rsa.PrivateKey

	mutex                sync.Mutex
	purchases            map[string]*androidpublisher.SubscriptionPurchaseV2
	acknowledgedTokens   []string
	isAcknowledgeFailing bool
	isDown               bool
}

func generateRSAKey(t *testing.T) *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

func startServerWithPlay(t *testing.T) *playMock {
	mock := &playMock{Server: servertest.Start(t), key: generateRSAKey(t), purchases: map[string]*androidpublisher.SubscriptionPurchaseV2{}}
	serviceAccount, err := json.Marshal(servertest.Object{
		"type": "service_account", "client_email": "server@moyna.test", "token_uri": "https://moyna.test/token",
		"private_key": string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(mock.key)})),
	})
	require.NoError(t, err)
	config := playstore.Config{PackageName: packageName, ServiceAccountJSON: string(serviceAccount), PushAudience: pushAudience, PushEmail: pushEmail}
	mock.Adapters.Stores["google"], err = playstore.New(t.Context(), config, &http.Client{Transport: handlerTransport{mock}})
	require.NoError(t, err)
	return mock
}

func writeJSON(writer http.ResponseWriter, value any) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(value)
}

func (mock *playMock) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	mock.mutex.Lock()
	defer mock.mutex.Unlock()
	const prefix = "/androidpublisher/v3/applications/" + packageName + "/purchases/"
	purchase := mock.purchases[strings.TrimPrefix(request.URL.Path, prefix+"subscriptionsv2/tokens/")]
	token, isAcknowledgement := strings.CutSuffix(
		strings.TrimPrefix(request.URL.Path, prefix+"subscriptions/"+servertest.ProductID+"/tokens/"), ":acknowledge")
	switch {
	case request.URL.Path == "/token":
		writeJSON(writer, servertest.Object{"access_token": "access-token", "token_type": "Bearer", "expires_in": 3600})
	case request.URL.Path == "/oauth2/v3/certs":
		modulus := base64.RawURLEncoding.EncodeToString(mock.key.N.Bytes())
		writeJSON(writer, servertest.Object{"keys": []servertest.Object{{"kid": "key-1", "alg": "RS256", "kty": "RSA", "e": "AQAB", "n": modulus}}})
	case request.Header.Get("Authorization") != "Bearer access-token":
		writer.WriteHeader(http.StatusUnauthorized)
	case mock.isDown || (isAcknowledgement && mock.isAcknowledgeFailing):
		writer.WriteHeader(http.StatusServiceUnavailable)
	case isAcknowledgement:
		mock.acknowledgedTokens = append(mock.acknowledgedTokens, token)
		mock.purchases[token].AcknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	case purchase != nil:
		writeJSON(writer, purchase)
	default:
		writer.WriteHeader(http.StatusBadRequest)
	}
}

// update changes the mock's fields under its lock.
func (mock *playMock) update(change func()) {
	mock.mutex.Lock()
	defer mock.mutex.Unlock()
	change()
}

// setPurchase names the latest order "order-<date of expiresAt>".
func (mock *playMock) setPurchase(token, state string, expiresAt time.Time) {
	mock.update(func() {
		if mock.purchases[token] == nil {
			mock.purchases[token] = &androidpublisher.SubscriptionPurchaseV2{AcknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING"}
		}
		mock.purchases[token].SubscriptionState = "SUBSCRIPTION_STATE_" + state
		mock.purchases[token].LineItems = []*androidpublisher.SubscriptionPurchaseLineItem{{
			ProductId: servertest.ProductID, ExpiryTime: expiresAt.Format(time.RFC3339), LatestSuccessfulOrderId: "order-" + expiresAt.Format(time.DateOnly),
		}}
	})
}

// subscribeGuest returns a guest who owns the active purchase "token".
func (mock *playMock) subscribeGuest() servertest.Client {
	mock.setPurchase("token", "ACTIVE", periodEnd)
	guest := mock.CreateGuest()
	guest.SendPurchase("google", "token").RequireStatus(200)
	return guest
}

func (mock *playMock) signPushToken(key *rsa.PrivateKey, overrides servertest.Object) string {
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": pushAudience, "email": pushEmail, "email_verified": true,
		"exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = "key-1"
	signedToken, err := token.SignedString(key)
	require.NoError(mock.T, err)
	return signedToken
}

func (mock *playMock) pushMessage(pushToken string, message servertest.Object) servertest.Response {
	message["packageName"] = packageName
	data, err := json.Marshal(message)
	require.NoError(mock.T, err)
	return servertest.Client{Server: mock.Server, Token: pushToken}.
		Send("POST", "/subscription/notifications/google", servertest.Object{"message": servertest.Object{"data": data}})
}

func (mock *playMock) notifyChange(token string, notificationType int) {
	message := servertest.Object{"subscriptionNotification": servertest.Object{"purchaseToken": token, "notificationType": notificationType}}
	mock.pushMessage(mock.signPushToken(mock.key, nil), message).RequireStatus(204)
}

func (mock *playMock) notifyRefund(token, orderID string) {
	message := servertest.Object{"voidedPurchaseNotification": servertest.Object{"purchaseToken": token, "orderId": orderID, "productType": 1}}
	mock.pushMessage(mock.signPushToken(mock.key, nil), message).RequireStatus(204)
}
