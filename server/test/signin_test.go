package test

import (
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

const (
	rinaEmail  = "rina@example.com"
	karimEmail = "karim@example.com"
)

func TestSignInNormalizesEmailAndBanglaDigits(t *testing.T) {
	anonymous := startServer(t).connectAnonymously()
	code := anonymous.requestCode(rinaEmail)
	banglaCode := strings.Map(func(digit rune) rune { return digit - '0' + '০' }, code[:3]) + " " + code[3:]

	session := decode[api.Session](anonymous.verifyCode(" Rina@Example.COM ", banglaCode), 200)

	assert.Equal(t, rinaEmail, *session.User.Email)
}

func TestSecondSignInFindsTheSameAccount(t *testing.T) {
	server := startServer(t)

	assert.Equal(t, server.signIn(rinaEmail).user.ID, server.signIn(rinaEmail).user.ID)
}

func TestInvalidEmailIsRefused(t *testing.T) {
	anonymous := startServer(t).connectAnonymously()
	for _, email := range []string{"", "rina", "rina@localhost", "Rina <rina@example.com>", "a@b.com\r\nBcc: c@d.com", "রিনা@example.com"} {
		anonymous.send("POST", "/auth/code", object{"email": email}).assertError(400, "invalid_request")
	}
}

func TestCodeIsRedeemedOnceUnderConcurrency(t *testing.T) {
	anonymous := startServer(t).connectAnonymously()
	code := anonymous.requestCode(rinaEmail)
	var successCount atomic.Int32

	runConcurrently(8, func(int) {
		if anonymous.verifyCode(rinaEmail, code).status == 200 {
			successCount.Add(1)
		}
	})

	assert.EqualValues(t, 1, successCount.Load())
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startServer(t)
	code := server.connectAnonymously().requestCode(rinaEmail)
	server.clock.Advance(10 * time.Minute)

	server.connectAnonymously().verifyCode(rinaEmail, code).assertError(400, "invalid_code")
}

func TestCodeAllowsExactlyFiveTries(t *testing.T) {
	anonymous := startServer(t).connectAnonymously()
	for wrongTryCount, expectedStatus := range map[int]int{4: 200, 5: 400} {
		code := anonymous.requestCode(rinaEmail)
		for range wrongTryCount {
			anonymous.verifyCode(rinaEmail, "wrong").assertError(400, "invalid_code")
		}
		anonymous.verifyCode(rinaEmail, code).requireStatus(expectedStatus)
	}
}

func TestCodeDoesNotSignInAnotherAddress(t *testing.T) {
	anonymous := startServer(t).connectAnonymously()

	anonymous.verifyCode(karimEmail, anonymous.requestCode(rinaEmail)).assertError(400, "invalid_code")
}

func TestAskingAgainKeepsTheFirstCodeValid(t *testing.T) {
	anonymous := startServer(t).connectAnonymously()
	firstCode := anonymous.requestCode(rinaEmail)
	anonymous.requestCode(rinaEmail)

	anonymous.verifyCode(rinaEmail, firstCode).requireStatus(200)
}

func TestCodeIsStoredHashed(t *testing.T) {
	server := startServer(t)
	code := server.connectAnonymously().requestCode(rinaEmail)

	var storedHash string
	require.NoError(t, server.DB.Raw("SELECT encode(code_hash, 'escape') FROM sign_in_codes").Scan(&storedHash).Error)
	assert.NotContains(t, storedHash, code)
}

func TestSixthCodeInTenMinutesIsRateLimited(t *testing.T) {
	anonymous := startServer(t).connectAnonymously()
	for range 5 {
		anonymous.requestCode(rinaEmail)
	}

	result := anonymous.send("POST", "/auth/code", object{"email": rinaEmail})

	result.assertError(429, "rate_limited")
	assert.Equal(t, "600", result.header.Get("Retry-After"))
}

func TestUndeliveredCodeDoesNotCount(t *testing.T) {
	server := startServer(t)
	server.inbox.setFailing(true)

	server.connectAnonymously().send("POST", "/auth/code", object{"email": rinaEmail}).assertError(503, "unavailable")

	assert.Zero(t, server.countRows("sign_in_codes"))
}

func TestAddressLimitAllowsACarrierAndThenRefuses(t *testing.T) {
	server := startServer(t)
	for range 5000 {
		require.NoError(t, server.AddressLimiter.CountRequest(t.Context(), "createGuest:127.0.0.1"))
	}
	server.createGuest()
	for range 15_000 - 1 {
		require.NoError(t, server.AddressLimiter.CountRequest(t.Context(), "createGuest:127.0.0.1"))
	}

	server.connectAnonymously().send("POST", "/auth/guest", nil).assertError(429, "rate_limited")
}

func TestRefreshKeepsAnActiveLearnerSignedIn(t *testing.T) {
	server := startServer(t)
	rina := server.signIn(rinaEmail)
	for range 3 {
		server.clock.Advance(170 * calendar.Day)
		rina = rina.adoptSession(rina.send("POST", "/auth/refresh", nil))
	}

	assert.Equal(t, rinaEmail, *fetch[api.User](rina, "/account").Email)
}

func TestOldTokenStaysValidAfterRefresh(t *testing.T) {
	server := startServer(t)
	rina := server.signIn(rinaEmail)
	server.clock.Advance(calendar.Day)
	rina.send("POST", "/auth/refresh", nil).requireStatus(200)

	rina.send("GET", "/account", nil).requireStatus(200)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.signIn(rinaEmail), server.signIn(rinaEmail)

	phone.send("POST", "/auth/sign-out", nil).requireStatus(204)

	phone.send("GET", "/account", nil).assertError(401, "unauthorized")
	tablet.send("GET", "/account", nil).requireStatus(200)
}

func TestSignInIgnoresAnInvalidBearerToken(t *testing.T) {
	rina := client{server: startServer(t), token: "expired"}.signIn(rinaEmail)

	assert.False(t, rina.user.IsGuest)
}
