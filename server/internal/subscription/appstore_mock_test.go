package subscription_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/pem"
	"maps"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/subscription/appstore"
)

const (
	bundleID      = "test.moyna"
	transactionID = "2000000001"
)

var (
	appleLeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appleIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID         = asn1.ObjectIdentifier{1, 2, 3}
)

type certificate struct {
	*x509.Certificate
	key    *ecdsa.PrivateKey
	issuer *certificate
}

func generateECKey(t *testing.T) *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

// issueCertificate returns a self-signed certificate if issuer is nil.
func issueCertificate(t *testing.T, issuer *certificate, oid asn1.ObjectIdentifier) *certificate {
	issued := &certificate{key: generateECKey(t), issuer: issuer, Certificate: &x509.Certificate{
		Subject: pkix.Name{CommonName: rand.Text()}, NotBefore: servertest.StartInstant.AddDate(-1, 0, 0), NotAfter: servertest.StartInstant.AddDate(1, 0, 0),
		IsCA: !oid.Equal(appleLeafOID), BasicConstraintsValid: true, ExtraExtensions: []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}}
	if issuer == nil {
		issuer = issued
	}
	der, err := x509.CreateCertificate(rand.Reader, issued.Certificate, issuer.Certificate, issued.key.Public(), issuer.key)
	require.NoError(t, err)
	issued.Certificate, err = x509.ParseCertificate(der)
	require.NoError(t, err)
	return issued
}

func issueSigner(t *testing.T, root *certificate, intermediateOID, leafOID asn1.ObjectIdentifier) *certificate {
	return issueCertificate(t, issueCertificate(t, root, intermediateOID), leafOID)
}

// signTransaction returns the JWS of a paid transaction, with overrides applied.
func (leaf *certificate) signTransaction(t *testing.T, overrides servertest.Object) string {
	claims := jwt.MapClaims{
		"bundleId": bundleID, "environment": "Production", "originalTransactionId": transactionID, "productId": servertest.ProductID,
		"expiresDate": periodEnd.UnixMilli(), "signedDate": servertest.StartInstant.UnixMilli(),
	}
	maps.Copy(claims, overrides)
	return leaf.signClaims(t, claims)
}

func (leaf *certificate) signClaims(t *testing.T, claims jwt.MapClaims) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = [][]byte{leaf.Raw, leaf.issuer.Raw, leaf.issuer.issuer.Raw}
	jws, err := token.SignedString(leaf.key)
	require.NoError(t, err)
	return jws
}

// appleMock plays the App Store Server API for one subscription.
type appleMock struct {
	*servertest.Server
	root, signer    *certificate
	apiKey          *ecdsa.PrivateKey
	lastTransaction atomic.Pointer[servertest.Object]
}

func startServerWithApple(t *testing.T) *appleMock {
	mock := &appleMock{Server: servertest.Start(t), root: issueCertificate(t, nil, unrelatedOID), apiKey: generateECKey(t)}
	mock.signer = issueSigner(t, mock.root, appleIntermediateOID, appleLeafOID)
	mock.setStatus(appleActive, nil)
	keyDER, err := x509.MarshalPKCS8PrivateKey(mock.apiKey)
	require.NoError(t, err)
	mock.Adapters.Stores["apple"], err = appstore.New(appstore.Config{
		BundleID: bundleID, IssuerID: "issuer", KeyID: "key-1",
		PrivateKeyPEM:      string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})),
		RootCertificatePEM: string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: mock.root.Raw})),
	}, &http.Client{Transport: handlerTransport{mock}})
	require.NoError(t, err)
	return mock
}

func (mock *appleMock) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return mock.apiKey.Public(), nil },
		jwt.WithAudience("appstoreconnect-v1"), jwt.WithIssuer("issuer"), jwt.WithExpirationRequired())
	switch {
	case err != nil || token.Header["kid"] != "key-1" || claims["bid"] != bundleID:
		writer.WriteHeader(http.StatusUnauthorized)
	case request.URL.Path != "/inApps/v1/subscriptions/"+transactionID:
		writer.WriteHeader(http.StatusNotFound)
	default:
		writeJSON(writer, servertest.Object{"data": []servertest.Object{{"lastTransactions": []*servertest.Object{mock.lastTransaction.Load()}}}})
	}
}

// setStatus applies overrides to both the transaction and the renewal info.
func (mock *appleMock) setStatus(status int, overrides servertest.Object) {
	jws := mock.signer.signTransaction(mock.T, overrides)
	mock.lastTransaction.Store(&servertest.Object{
		"originalTransactionId": transactionID, "status": status, "signedTransactionInfo": jws, "signedRenewalInfo": jws,
	})
}

func (mock *appleMock) subscribeGuest() servertest.Client {
	guest := mock.CreateGuest()
	guest.SendPurchase("apple", mock.signer.signTransaction(mock.T, nil)).RequireStatus(200)
	return guest
}

func (mock *appleMock) sendNotification(signer *certificate, notificationType string) servertest.Response {
	payload := signer.signClaims(mock.T, jwt.MapClaims{
		"notificationType": notificationType, "signedDate": servertest.StartInstant.UnixMilli(),
		"data": servertest.Object{"signedTransactionInfo": mock.signer.signTransaction(mock.T, nil)},
	})
	return mock.ConnectAnonymously().Send("POST", "/subscription/notifications/apple", servertest.Object{"signedPayload": payload})
}
