package subscription_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

const (
	appleActive  = 1
	appleExpired = 2
	appleGrace   = 4
	appleRevoked = 5
)

func TestApplePurchaseIsStored(t *testing.T) {
	current := servertest.Fetch[api.Subscription](startServerWithApple(t).subscribeGuest(), "/subscription")

	assert.Equal(t, api.Subscription{Status: "active", ProductID: new(servertest.ProductID), ExpiresAt: &periodEnd}, current)
}

func TestInvalidAppleEvidenceIsRefused(t *testing.T) {
	apple := startServerWithApple(t)
	guest := apple.CreateGuest()
	wrongKeySigner := *apple.signer
	wrongKeySigner.key = generateECKey(t)
	otherRoot := issueCertificate(t, nil, unrelatedOID)

	for name, evidence := range map[string]string{
		"not a JWS":                "forged",
		"key outside the chain":    wrongKeySigner.signTransaction(t, nil),
		"another root":             issueSigner(t, otherRoot, appleIntermediateOID, appleLeafOID).signTransaction(t, nil),
		"leaf without OID":         issueSigner(t, apple.root, appleIntermediateOID, unrelatedOID).signTransaction(t, nil),
		"intermediate without OID": issueSigner(t, apple.root, unrelatedOID, appleLeafOID).signTransaction(t, nil),
		"expired certificate":      apple.signer.signTransaction(t, servertest.Object{"signedDate": servertest.StartInstant.AddDate(2, 0, 0).UnixMilli()}),
		"another app":              apple.signer.signTransaction(t, servertest.Object{"bundleId": "test.other"}),
		"sandbox":                  apple.signer.signTransaction(t, servertest.Object{"environment": "Sandbox"}),
		"unknown transaction":      apple.signer.signTransaction(t, servertest.Object{"originalTransactionId": "1"}),
	} {
		assert.Equal(t, "invalid_purchase", servertest.Decode[api.ErrorResponse](guest.SendPurchase("apple", evidence), 400).Error.Code, name)
	}
}

func TestReplayedAppleEvidenceGetsTheCurrentState(t *testing.T) {
	apple := startServerWithApple(t)
	apple.setStatus(appleExpired, servertest.Object{"expiresDate": servertest.StartInstant.Add(-10 * calendar.Day).UnixMilli()})

	assert.Equal(t, "expired", apple.subscribeGuest().FetchStatus())
}

func TestAppleBillingGraceKeepsAccess(t *testing.T) {
	apple := startServerWithApple(t)
	apple.setStatus(appleGrace, servertest.Object{
		"expiresDate": servertest.StartInstant.Add(-10 * calendar.Day).UnixMilli(), "gracePeriodExpiresDate": periodEnd.UnixMilli(),
	})

	assert.Equal(t, "active", apple.subscribeGuest().FetchStatus())
}

func TestAppleRefundHoldsAgainstALateRenewalNotification(t *testing.T) {
	apple := startServerWithApple(t)
	guest := apple.subscribeGuest()
	apple.setStatus(appleRevoked, servertest.Object{"revocationDate": servertest.StartInstant.UnixMilli()})

	for _, notificationType := range []string{"REFUND", "DID_RENEW"} {
		apple.sendNotification(apple.signer, notificationType).RequireStatus(204)

		assert.Equal(t, "expired", guest.FetchStatus(), notificationType)
	}
}

func TestAppleResubscriptionEndsARevocation(t *testing.T) {
	apple := startServerWithApple(t)
	apple.setStatus(appleRevoked, nil)
	guest := apple.subscribeGuest()
	apple.setStatus(appleActive, servertest.Object{"expiresDate": secondPeriodEnd.UnixMilli()})

	apple.sendNotification(apple.signer, "SUBSCRIBED").RequireStatus(204)

	assert.Equal(t, "active", guest.FetchStatus())
}

func TestForgedAppleNotificationIsRefused(t *testing.T) {
	apple := startServerWithApple(t)
	forger := issueSigner(t, issueCertificate(t, nil, unrelatedOID), appleIntermediateOID, appleLeafOID)

	apple.sendNotification(forger, "REFUND").AssertError(401, "unauthorized")
}
