package account_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
)

const (
	ownerIP    = "192.0.2.1"
	strangerIP = "198.51.100.1"
)

func requestCodeFrom(server *servertest.Server, ip, email string) servertest.Response {
	return server.ConnectAnonymously().Send("POST", "/auth/code", servertest.Object{"email": email}, "X-Forwarded-For", ip)
}

func verifyCodeFrom(server *servertest.Server, ip, code string) servertest.Response {
	body := servertest.Object{"email": servertest.RinaEmail, "code": code}
	return server.ConnectAnonymously().Send("POST", "/auth/verify", body, "X-Forwarded-For", ip)
}

func requestOwnersCode(server *servertest.Server) string {
	requestCodeFrom(server, ownerIP, servertest.RinaEmail).RequireStatus(204)
	return server.Inbox.ReadCode(servertest.RinaEmail)
}

func exhaustDailyCodes(server *servertest.Server, ip string) {
	for range 20 {
		requestCodeFrom(server, ip, servertest.RinaEmail).RequireStatus(204)
		server.Clock.Advance(3 * time.Minute)
	}
}

func TestStrangersRequestsDoNotLockOutTheOwner(t *testing.T) {
	server := servertest.Start(t)
	exhaustDailyCodes(server, strangerIP)
	requestCodeFrom(server, strangerIP, servertest.RinaEmail).AssertError(429, "rate_limited")

	verifyCodeFrom(server, ownerIP, requestOwnersCode(server)).RequireStatus(200)
}

func TestStrangersGuessesDoNotExhaustTheOwnersCode(t *testing.T) {
	server := servertest.Start(t)
	code := requestOwnersCode(server)
	for range 12 {
		verifyCodeFrom(server, strangerIP, "wrong").AssertError(400, "invalid_code")
	}

	verifyCodeFrom(server, ownerIP, code).RequireStatus(200)
}

func TestCodeWorksAfterThePhoneChangesNetwork(t *testing.T) {
	server := servertest.Start(t)

	verifyCodeFrom(server, "192.0.2.2", requestOwnersCode(server)).RequireStatus(200)
}

func TestOtherNetworksShareFiveTries(t *testing.T) {
	server := servertest.Start(t)
	code := requestOwnersCode(server)
	for index := range 5 {
		verifyCodeFrom(server, fmt.Sprint("203.0.113.", index), "wrong").AssertError(400, "invalid_code")
	}

	verifyCodeFrom(server, strangerIP, code).AssertError(400, "invalid_code")
}

func TestManyNetworksSendOneMailboxAHundredCodesADay(t *testing.T) {
	server := servertest.Start(t)
	for index := range 100 {
		requestCodeFrom(server, fmt.Sprint("203.0.113.", index), servertest.RinaEmail).RequireStatus(204)
	}

	requestCodeFrom(server, strangerIP, servertest.RinaEmail).AssertError(429, "rate_limited")
}

func TestSpellingsOfOneMailboxShareALimit(t *testing.T) {
	server := servertest.Start(t)
	for _, email := range []string{"rina+1@gmail.com", "rina+2@gmail.com", "r.ina@gmail.com", "rina@googlemail.com", "rina@gmail.com"} {
		requestCodeFrom(server, strangerIP, email).RequireStatus(204)
	}

	requestCodeFrom(server, strangerIP, "rina+3@gmail.com").AssertError(429, "rate_limited")
}

func TestTaggedAddressIsAnAccountOfItsOwn(t *testing.T) {
	server := servertest.Start(t)

	assert.NotEqual(t, server.SignIn("rina@example.com").User.ID, server.SignIn("rina+son@example.com").User.ID)
}
