package appstore

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/base64"
	"fmt"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// Each input has a valid signature by a trusted certificate, which lacks only the App Store's chain.
func FuzzJWSWithoutAppStoreChainIsRefused(f *testing.F) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(f, err)
	template := &x509.Certificate{NotBefore: time.Unix(0, 0), NotAfter: time.Now().AddDate(1, 0, 0), IsCA: true, BasicConstraintsValid: true}
	der, err := x509.CreateCertificate(rand.Reader, template, template, key.Public(), key)
	require.NoError(f, err)
	root, err := x509.ParseCertificate(der)
	require.NoError(f, err)
	store := &Store{roots: x509.NewCertPool()}
	store.roots.AddCert(root)

	for _, header := range []string{
		fmt.Sprintf(`{"alg":"ES256","x5c":[%[1]q,%[1]q,%[1]q]}`, base64.StdEncoding.EncodeToString(der)),
		`{"alg":"ES256","x5c":[1,null,{}]}`, `{"alg":"ES256","x5c":"a"}`, `{"alg":"none"}`, `null`,
	} {
		f.Add([]byte(header), []byte(`{"signedDate":1788328800000,"data":{"signedTransactionInfo":"a.b.c"}}`))
		f.Add([]byte(header), []byte(`null`))
	}
	f.Fuzz(func(t *testing.T, header, claims []byte) {
		encode := base64.RawURLEncoding.EncodeToString
		signedText := encode(header) + "." + encode(claims)
		signature, err := jwt.SigningMethodES256.Sign(signedText, key)
		require.NoError(t, err)

		_, err = store.verifyJWS(signedText + "." + encode(signature))

		require.Error(t, err)
	})
}
