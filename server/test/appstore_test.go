package test

import (
	"testing"

	"github.com/stretchr/testify/assert"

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
	current := fetch[api.Subscription](startServerWithApple(t).subscribeGuest(), "/subscription")

	assert.Equal(t, api.Subscription{Status: "active", ProductID: new(productID), ExpiresAt: &periodEnd}, current)
}

func TestInvalidAppleEvidenceIsRefused(t *testing.T) {
	apple := startServerWithApple(t)
	guest := apple.createGuest()
	wrongKeySigner := *apple.signer
	wrongKeySigner.key = generateECKey(t)
	otherRoot := issueCertificate(t, nil, unrelatedOID)

	for name, evidence := range map[string]string{
		"not a JWS":                "forged",
		"key outside the chain":    wrongKeySigner.signTransaction(t, nil),
		"another root":             issueSigner(t, otherRoot, appleIntermediateOID, appleLeafOID).signTransaction(t, nil),
		"leaf without OID":         issueSigner(t, apple.root, appleIntermediateOID, unrelatedOID).signTransaction(t, nil),
		"intermediate without OID": issueSigner(t, apple.root, unrelatedOID, appleLeafOID).signTransaction(t, nil),
		"expired certificate":      apple.signer.signTransaction(t, object{"signedDate": startInstant.AddDate(2, 0, 0).UnixMilli()}),
		"another app":              apple.signer.signTransaction(t, object{"bundleId": "test.other"}),
		"sandbox":                  apple.signer.signTransaction(t, object{"environment": "Sandbox"}),
		"unknown transaction":      apple.signer.signTransaction(t, object{"originalTransactionId": "1"}),
	} {
		assert.Equal(t, "invalid_purchase", decode[api.ErrorResponse](guest.sendPurchase("apple", evidence), 400).Error.Code, name)
	}
}

func TestReplayedAppleEvidenceGetsTheCurrentState(t *testing.T) {
	apple := startServerWithApple(t)
	apple.setStatus(appleExpired, object{"expiresDate": startInstant.Add(-10 * calendar.Day).UnixMilli()})

	assert.Equal(t, "expired", apple.subscribeGuest().fetchStatus())
}

func TestAppleBillingGraceKeepsAccess(t *testing.T) {
	apple := startServerWithApple(t)
	apple.setStatus(appleGrace, object{
		"expiresDate": startInstant.Add(-10 * calendar.Day).UnixMilli(), "gracePeriodExpiresDate": periodEnd.UnixMilli(),
	})

	assert.Equal(t, "active", apple.subscribeGuest().fetchStatus())
}

func TestAppleRefundHoldsAgainstALateRenewalNotification(t *testing.T) {
	apple := startServerWithApple(t)
	guest := apple.subscribeGuest()
	apple.setStatus(appleRevoked, object{"revocationDate": startInstant.UnixMilli()})

	for _, notificationType := range []string{"REFUND", "DID_RENEW"} {
		apple.sendNotification(apple.signer, notificationType).requireStatus(204)

		assert.Equal(t, "expired", guest.fetchStatus(), notificationType)
	}
}

func TestAppleResubscriptionEndsARevocation(t *testing.T) {
	apple := startServerWithApple(t)
	apple.setStatus(appleRevoked, nil)
	guest := apple.subscribeGuest()
	apple.setStatus(appleActive, object{"expiresDate": secondPeriodEnd.UnixMilli()})

	apple.sendNotification(apple.signer, "SUBSCRIBED").requireStatus(204)

	assert.Equal(t, "active", guest.fetchStatus())
}

func TestForgedAppleNotificationIsRefused(t *testing.T) {
	apple := startServerWithApple(t)
	forger := issueSigner(t, issueCertificate(t, nil, unrelatedOID), appleIntermediateOID, appleLeafOID)

	apple.sendNotification(forger, "REFUND").assertError(401, "unauthorized")
}
