package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const chainLength = 3

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedClaims has the fields that the server reads from transactions, renewal infos and notifications.
// Dates are Unix milliseconds.
type signedClaims struct {
	jwt.RegisteredClaims
	SignedDate             int64  `json:"signedDate"`
	BundleID               string `json:"bundleId"`
	Environment            string `json:"environment"`
	OriginalTransactionID  string `json:"originalTransactionId"`
	AppAccountToken        string `json:"appAccountToken"`
	ProductID              string `json:"productId"`
	ExpiresDate            int64  `json:"expiresDate"`
	RevocationDate         int64  `json:"revocationDate"`
	GracePeriodExpiresDate int64  `json:"gracePeriodExpiresDate"`
	Data                   struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	} `json:"data"`
}

// verifyJWS checks the ES256 signature, and that its key is an App Store key under the pinned root.
func (store *Store) verifyJWS(jws string) (signedClaims, error) {
	var claims signedClaims
	_, err := jwt.ParseWithClaims(jws, &claims, func(token *jwt.Token) (any, error) {
		// A restored transaction may be older than its certificate's expiry.
		leaf, err := store.verifyChain(token.Header["x5c"], time.UnixMilli(claims.SignedDate))
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	return claims, err
}

func (store *Store) verifyChain(header any, signedAt time.Time) (*x509.Certificate, error) {
	encodedChain, _ := header.([]any)
	if len(encodedChain) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(encodedChain), chainLength)
	}
	leaf, err := parseCertificate(encodedChain[0])
	if err != nil {
		return nil, err
	}
	intermediate, err := parseCertificate(encodedChain[1])
	if err != nil {
		return nil, err
	}
	options := x509.VerifyOptions{
		Roots: store.roots, Intermediates: x509.NewCertPool(), CurrentTime: signedAt,
		KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(options)
	if err != nil {
		return nil, err
	}
	if len(chains[0]) != chainLength || !hasExtension(leaf, leafOID) || !hasExtension(intermediate, intermediateOID) {
		return nil, errors.New("x5c is not an App Store signing chain")
	}
	return leaf, nil
}

func parseCertificate(value any) (*x509.Certificate, error) {
	encoded, _ := value.(string)
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, fmt.Errorf("decode x5c certificate: %w", err)
	}
	return x509.ParseCertificate(der)
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(oid) })
}
