package subscription_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"google.golang.org/api/androidpublisher/v3"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

const (
	playRenewed   = 2
	playPurchased = 4
	playRevoked   = 12
)

var secondPeriodEnd = periodEnd.Add(30 * calendar.Day)

func TestPlayPurchaseIsStoredAndAcknowledgedOnce(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()

	replayed := servertest.Decode[api.Subscription](guest.SendPurchase("google", "token"), 200)

	assert.Equal(t, api.Subscription{Status: "active", ProductID: new(servertest.ProductID), ExpiresAt: &periodEnd}, replayed)
	play.update(func() { assert.Equal(t, []string{"token"}, play.acknowledgedTokens) })
}

func TestUnknownPlayTokenIsRefused(t *testing.T) {
	startServerWithPlay(t).CreateGuest().SendPurchase("google", "forged").AssertError(400, "invalid_purchase")
}

func TestPendingPlayPurchaseGrantsNothing(t *testing.T) {
	play := startServerWithPlay(t)
	play.setPurchase("token", "PENDING", periodEnd)
	guest := play.CreateGuest()

	guest.SendPurchase("google", "token").AssertError(409, "purchase_pending")

	assert.Equal(t, "none", guest.FetchStatus())
}

func TestPlayStateDecidesAccess(t *testing.T) {
	play := startServerWithPlay(t)
	for state, expectedStatus := range map[string]string{
		"ACTIVE": "active", "IN_GRACE_PERIOD": "active", "CANCELED": "active", "ON_HOLD": "grace", "PAUSED": "grace", "EXPIRED": "grace",
	} {
		play.setPurchase(state, state, periodEnd)

		assert.EqualValues(t, expectedStatus, servertest.Decode[api.Subscription](play.CreateGuest().SendPurchase("google", state), 200).Status, state)
	}
}

func TestRestoringALapsedPlayPurchaseDoesNotRestartGrace(t *testing.T) {
	play := startServerWithPlay(t)
	play.setPurchase("token", "ON_HOLD", periodEnd)
	guest := play.CreateGuest()
	guest.SendPurchase("google", "token")
	play.Clock.Advance(4 * calendar.Day)

	guest.SendPurchase("google", "token")

	assert.Equal(t, "expired", guest.FetchStatus())
}

func TestPlayOutageIsReportedAsUnavailable(t *testing.T) {
	play := startServerWithPlay(t)
	play.update(func() { play.isDown = true })

	play.CreateGuest().SendPurchase("google", "token").AssertError(503, "store_unavailable")
}

func TestFailedAcknowledgementIsRetriedByTheJob(t *testing.T) {
	play := startServerWithPlay(t)
	play.update(func() { play.isAcknowledgeFailing = true })
	play.subscribeGuest()
	play.update(func() { play.isAcknowledgeFailing = false })

	play.RunJob("purchases:refresh")

	play.update(func() { assert.Equal(t, []string{"token"}, play.acknowledgedTokens) })
}

func TestLostRenewalNotificationIsRepairedByTheJob(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.setPurchase("token", "ACTIVE", secondPeriodEnd)
	play.Clock.Set(periodEnd.Add(time.Hour))

	play.RunJob("purchases:refresh")

	assert.Equal(t, "active", guest.FetchStatus())
}

func TestPlayRenewalExtendsTheSubscription(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.setPurchase("token", "ACTIVE", secondPeriodEnd)

	play.notifyChange("token", playRenewed)

	assert.Equal(t, &secondPeriodEnd, servertest.Fetch[api.Subscription](guest, "/subscription").ExpiresAt)
}

func TestPlayRevocationEndsBenefitsWithoutGrace(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.setPurchase("token", "EXPIRED", servertest.StartInstant)

	play.notifyChange("token", playRevoked)

	assert.Equal(t, "expired", guest.FetchStatus())
}

func TestPlayRefundSurvivesAReplayAndALateNotification(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.notifyRefund("token", "order-2026-10-02")

	play.notifyChange("token", playPurchased)
	guest.SendPurchase("google", "token")

	assert.Equal(t, "expired", guest.FetchStatus())
}

func TestLateRefundDoesNotRevokeALaterPayment(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.setPurchase("token", "ACTIVE", secondPeriodEnd)

	play.notifyRefund("token", "order-2026-10-02")
	play.notifyChange("token", playRevoked)

	assert.Equal(t, "active", guest.FetchStatus())
}

func TestLinkedTokenIsRetiredAndItsOwnerKeepsTheSuccessor(t *testing.T) {
	play := startServerWithPlay(t)
	owner, other := play.subscribeGuest(), play.CreateGuest()
	play.setPurchase("upgrade", "ACTIVE", secondPeriodEnd)
	play.update(func() { play.purchases["upgrade"].LinkedPurchaseToken = "token" })

	play.notifyChange("upgrade", playPurchased)
	other.SendPurchase("google", "token")

	assert.Equal(t, "active", owner.FetchStatus())
	assert.Equal(t, "none", other.FetchStatus())
}

func TestUnclaimedPlayPurchaseIsNotAcknowledged(t *testing.T) {
	play := startServerWithPlay(t)
	play.setPurchase("token", "ACTIVE", periodEnd)

	play.notifyChange("token", playPurchased)

	play.update(func() { assert.Empty(t, play.acknowledgedTokens) })
}

func TestPlayNotificationNeedsThePushAccountsToken(t *testing.T) {
	play := startServerWithPlay(t)
	for _, pushToken := range []string{
		"", "a.b.c", play.signPushToken(generateRSAKey(t), nil),
		play.signPushToken(play.key, servertest.Object{"aud": "https://other.test"}), play.signPushToken(play.key, servertest.Object{"email": "other@moyna.test"}),
		play.signPushToken(play.key, servertest.Object{"email_verified": false}), play.signPushToken(play.key, servertest.Object{"exp": 1}),
	} {
		play.pushMessage(pushToken, servertest.Object{"testNotification": servertest.Object{}}).AssertError(401, "unauthorized")
	}
}

func TestResubscriptionInThePlayStoreIsAcknowledgedForItsBuyer(t *testing.T) {
	t.Parallel()
	type playPurchase = androidpublisher.SubscriptionPurchaseV2
	type identifiers = androidpublisher.ExternalAccountIdentifiers
	for name, identifyBuyer := range map[string]func(purchase *playPurchase, buyerID string){
		"expired token": func(purchase *playPurchase, _ string) {
			purchase.OutOfAppPurchaseContext = &androidpublisher.OutOfAppPurchaseContext{ExpiredPurchaseToken: "token"}
		},
		"expired account id": func(purchase *playPurchase, buyerID string) {
			purchase.OutOfAppPurchaseContext = &androidpublisher.OutOfAppPurchaseContext{
				ExpiredExternalAccountIdentifiers: &identifiers{ObfuscatedExternalAccountId: buyerID},
			}
		},
		"account id": func(purchase *playPurchase, buyerID string) {
			purchase.ExternalAccountIdentifiers = &identifiers{ObfuscatedExternalAccountId: buyerID}
		},
	} {
		t.Run(name, func(t *testing.T) {
			play := startServerWithPlay(t)
			buyer := play.subscribeGuest()
			play.Clock.Set(periodEnd.Add(10 * calendar.Day))
			play.setPurchase("resubscription", "ACTIVE", secondPeriodEnd)
			play.update(func() { identifyBuyer(play.purchases["resubscription"], buyer.User.ID.String()) })

			play.notifyChange("resubscription", playPurchased)

			assert.Equal(t, "active", buyer.FetchStatus())
			play.update(func() { assert.Equal(t, []string{"token", "resubscription"}, play.acknowledgedTokens) })
		})
	}
}
