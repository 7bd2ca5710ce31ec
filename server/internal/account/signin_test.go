package account_test

import (
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func TestSignInNormalizesEmailAndBanglaDigits(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()
	code := anonymous.RequestCode(servertest.RinaEmail)
	banglaCode := strings.Map(func(digit rune) rune { return digit - '0' + '০' }, code[:3]) + " " + code[3:]

	session := servertest.Decode[api.Session](anonymous.VerifyCode(" Rina@Example.COM ", banglaCode), 200)

	assert.Equal(t, servertest.RinaEmail, *session.User.Email)
}

func TestSecondSignInFindsTheSameAccount(t *testing.T) {
	server := servertest.Start(t)

	assert.Equal(t, server.SignIn(servertest.RinaEmail).User.ID, server.SignIn(servertest.RinaEmail).User.ID)
}

func TestInvalidEmailIsRefused(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()
	for _, email := range []string{"", "rina", "rina@localhost", "Rina <rina@example.com>", "a@b.com\r\nBcc: c@d.com", "রিনা@example.com"} {
		anonymous.Send("POST", "/auth/code", servertest.Object{"email": email}).AssertError(400, "invalid_request")
	}
}

func TestCodeIsRedeemedOnceUnderConcurrency(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()
	code := anonymous.RequestCode(servertest.RinaEmail)
	var successCount atomic.Int32

	servertest.RunConcurrently(8, func(int) {
		if anonymous.VerifyCode(servertest.RinaEmail, code).Status == 200 {
			successCount.Add(1)
		}
	})

	assert.EqualValues(t, 1, successCount.Load())
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := servertest.Start(t)
	code := server.ConnectAnonymously().RequestCode(servertest.RinaEmail)
	server.Clock.Advance(10 * time.Minute)

	server.ConnectAnonymously().VerifyCode(servertest.RinaEmail, code).AssertError(400, "invalid_code")
}

func TestCodeAllowsExactlyFiveTries(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()
	for wrongTryCount, expectedStatus := range map[int]int{4: 200, 5: 400} {
		code := anonymous.RequestCode(servertest.RinaEmail)
		for range wrongTryCount {
			anonymous.VerifyCode(servertest.RinaEmail, "wrong").AssertError(400, "invalid_code")
		}
		anonymous.VerifyCode(servertest.RinaEmail, code).RequireStatus(expectedStatus)
	}
}

func TestCodeDoesNotSignInAnotherAddress(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()

	anonymous.VerifyCode(servertest.KarimEmail, anonymous.RequestCode(servertest.RinaEmail)).AssertError(400, "invalid_code")
}

func TestAskingAgainKeepsTheFirstCodeValid(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()
	firstCode := anonymous.RequestCode(servertest.RinaEmail)
	anonymous.RequestCode(servertest.RinaEmail)

	anonymous.VerifyCode(servertest.RinaEmail, firstCode).RequireStatus(200)
}

func TestCodeIsStoredHashed(t *testing.T) {
	server := servertest.Start(t)
	code := server.ConnectAnonymously().RequestCode(servertest.RinaEmail)

	var storedHash string
	require.NoError(t, server.DB.Raw("SELECT encode(code_hash, 'escape') FROM sign_in_codes").Scan(&storedHash).Error)
	assert.NotContains(t, storedHash, code)
}

func TestSixthCodeInTenMinutesIsRateLimited(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()
	for range 5 {
		anonymous.RequestCode(servertest.RinaEmail)
	}

	result := anonymous.Send("POST", "/auth/code", servertest.Object{"email": servertest.RinaEmail})

	result.AssertError(429, "rate_limited")
	assert.Equal(t, "600", result.Header.Get("Retry-After"))
}

func TestUndeliveredCodeDoesNotCount(t *testing.T) {
	server := servertest.Start(t)
	server.Inbox.SetFailing(true)

	server.ConnectAnonymously().Send("POST", "/auth/code", servertest.Object{"email": servertest.RinaEmail}).AssertError(503, "unavailable")

	assert.Zero(t, server.CountRows("sign_in_codes"))
}

func TestRefreshKeepsAnActiveLearnerSignedIn(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)
	for range 3 {
		server.Clock.Advance(170 * calendar.Day)
		rina = rina.AdoptSession(rina.Send("POST", "/auth/refresh", nil))
	}

	assert.Equal(t, servertest.RinaEmail, *servertest.Fetch[api.User](rina, "/account").Email)
}

func TestOldTokenStaysValidAfterRefresh(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)
	server.Clock.Advance(calendar.Day)
	rina.Send("POST", "/auth/refresh", nil).RequireStatus(200)

	rina.Send("GET", "/account", nil).RequireStatus(200)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	server := servertest.Start(t)
	phone, tablet := server.SignIn(servertest.RinaEmail), server.SignIn(servertest.RinaEmail)

	phone.Send("POST", "/auth/sign-out", nil).RequireStatus(204)

	phone.Send("GET", "/account", nil).AssertError(401, "unauthorized")
	tablet.Send("GET", "/account", nil).RequireStatus(200)
}

func TestSignInIgnoresAnInvalidBearerToken(t *testing.T) {
	rina := servertest.Client{Server: servertest.Start(t), Token: "expired"}.SignIn(servertest.RinaEmail)

	assert.False(t, rina.User.IsGuest)
}
