package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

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

	replayed := decode[api.Subscription](guest.sendPurchase("google", "token"), 200)

	assert.Equal(t, api.Subscription{Status: "active", ProductID: new(productID), ExpiresAt: &periodEnd}, replayed)
	play.update(func() { assert.Equal(t, []string{"token"}, play.acknowledgedTokens) })
}

func TestUnknownPlayTokenIsRefused(t *testing.T) {
	startServerWithPlay(t).createGuest().sendPurchase("google", "forged").assertError(400, "invalid_purchase")
}

func TestPendingPlayPurchaseGrantsNothing(t *testing.T) {
	play := startServerWithPlay(t)
	play.setPurchase("token", "PENDING", periodEnd)
	guest := play.createGuest()

	guest.sendPurchase("google", "token").assertError(409, "purchase_pending")

	assert.Equal(t, "none", guest.fetchStatus())
}

func TestPlayStateDecidesAccess(t *testing.T) {
	play := startServerWithPlay(t)
	for state, expectedStatus := range map[string]string{
		"ACTIVE": "active", "IN_GRACE_PERIOD": "active", "CANCELED": "active", "ON_HOLD": "grace", "PAUSED": "grace", "EXPIRED": "grace",
	} {
		play.setPurchase(state, state, periodEnd)

		assert.EqualValues(t, expectedStatus, decode[api.Subscription](play.createGuest().sendPurchase("google", state), 200).Status, state)
	}
}

func TestRestoringALapsedPlayPurchaseDoesNotRestartGrace(t *testing.T) {
	play := startServerWithPlay(t)
	play.setPurchase("token", "ON_HOLD", periodEnd)
	guest := play.createGuest()
	guest.sendPurchase("google", "token")
	play.clock.Advance(4 * calendar.Day)

	guest.sendPurchase("google", "token")

	assert.Equal(t, "expired", guest.fetchStatus())
}

func TestPlayOutageIsReportedAsUnavailable(t *testing.T) {
	play := startServerWithPlay(t)
	play.update(func() { play.isDown = true })

	play.createGuest().sendPurchase("google", "token").assertError(503, "store_unavailable")
}

func TestFailedAcknowledgementIsRetriedByTheJob(t *testing.T) {
	play := startServerWithPlay(t)
	play.update(func() { play.isAcknowledgeFailing = true })
	play.subscribeGuest()
	play.update(func() { play.isAcknowledgeFailing = false })

	play.runJob("purchases:refresh")

	play.update(func() { assert.Equal(t, []string{"token"}, play.acknowledgedTokens) })
}

func TestLostRenewalNotificationIsRepairedByTheJob(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.setPurchase("token", "ACTIVE", secondPeriodEnd)
	play.clock.Set(periodEnd.Add(time.Hour))

	play.runJob("purchases:refresh")

	assert.Equal(t, "active", guest.fetchStatus())
}

func TestPlayRenewalExtendsTheSubscription(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.setPurchase("token", "ACTIVE", secondPeriodEnd)

	play.notifyChange("token", playRenewed)

	assert.Equal(t, &secondPeriodEnd, fetch[api.Subscription](guest, "/subscription").ExpiresAt)
}

func TestPlayRevocationEndsBenefitsWithoutGrace(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.setPurchase("token", "EXPIRED", startInstant)

	play.notifyChange("token", playRevoked)

	assert.Equal(t, "expired", guest.fetchStatus())
}

func TestPlayRefundSurvivesAReplayAndALateNotification(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.notifyRefund("token", "order-2026-10-02")

	play.notifyChange("token", playPurchased)
	guest.sendPurchase("google", "token")

	assert.Equal(t, "expired", guest.fetchStatus())
}

func TestLateRefundDoesNotRevokeALaterPayment(t *testing.T) {
	play := startServerWithPlay(t)
	guest := play.subscribeGuest()
	play.setPurchase("token", "ACTIVE", secondPeriodEnd)

	play.notifyRefund("token", "order-2026-10-02")
	play.notifyChange("token", playRevoked)

	assert.Equal(t, "active", guest.fetchStatus())
}

func TestLinkedTokenIsRetiredAndItsOwnerKeepsTheSuccessor(t *testing.T) {
	play := startServerWithPlay(t)
	owner, other := play.subscribeGuest(), play.createGuest()
	play.setPurchase("upgrade", "ACTIVE", secondPeriodEnd)
	play.update(func() { play.purchases["upgrade"].LinkedPurchaseToken = "token" })

	play.notifyChange("upgrade", playPurchased)
	other.sendPurchase("google", "token")

	assert.Equal(t, []string{"active", "none"}, []string{owner.fetchStatus(), other.fetchStatus()})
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
		play.signPushToken(play.key, object{"aud": "https://other.test"}), play.signPushToken(play.key, object{"email": "other@moyna.test"}),
		play.signPushToken(play.key, object{"email_verified": false}), play.signPushToken(play.key, object{"exp": 1}),
	} {
		play.pushMessage(pushToken, object{"testNotification": object{}}).assertError(401, "unauthorized")
	}
}
