package httpserver_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
)

func TestAddressLimitAllowsACarrierAndThenRefuses(t *testing.T) {
	server := servertest.Start(t)
	for range 5000 {
		require.NoError(t, server.AddressLimiter.CountRequest(t.Context(), "createGuest:127.0.0.1"))
	}
	server.CreateGuest()
	for range 15_000 - 1 {
		require.NoError(t, server.AddressLimiter.CountRequest(t.Context(), "createGuest:127.0.0.1"))
	}

	server.ConnectAnonymously().Send("POST", "/auth/guest", nil).AssertError(429, "rate_limited")
}

// exhaustGuestLimit uses up the hour's guest creations of network.
func exhaustGuestLimit(server *servertest.Server, network string) {
	key := fmt.Sprintf("rate:createGuest:%s:%d", network, servertest.StartInstant.Unix())
	require.NoError(server.T, server.Redis.Set(server.T.Context(), server.Redis.BuildKey(key), 20_000, time.Hour).Err())
}

func createGuestThroughProxy(server *servertest.Server, forwardedFor string) servertest.Response {
	return server.ConnectAnonymously().Send("POST", "/auth/guest", nil, "X-Forwarded-For", forwardedFor)
}

func TestClientsBehindALoopbackProxyHaveSeparateLimits(t *testing.T) {
	server := servertest.Start(t)
	exhaustGuestLimit(server, "192.0.2.1")

	createGuestThroughProxy(server, "192.0.2.1").AssertError(429, "rate_limited")
	createGuestThroughProxy(server, "192.0.2.2").RequireStatus(200)
}

func TestClientCannotChooseItsAddressThroughPrivateProxies(t *testing.T) {
	server := servertest.Start(t)
	exhaustGuestLimit(server, "192.0.2.1")

	createGuestThroughProxy(server, "192.0.2.2, 192.0.2.1, 10.0.0.5").AssertError(429, "rate_limited")
}

func TestIPv6AddressesOfOneSubscriberShareALimit(t *testing.T) {
	server := servertest.Start(t)
	exhaustGuestLimit(server, "2001:db8::/56")

	createGuestThroughProxy(server, "2001:db8:0:ff::1").AssertError(429, "rate_limited")
}

func TestListedProxiesReplaceTheDefault(t *testing.T) {
	server := servertest.Start(t)
	server.Config.HTTP.TrustedProxies = []string{"198.51.100.1"}
	exhaustGuestLimit(server, "127.0.0.1")

	createGuestThroughProxy(server.StartReplica(), "192.0.2.2").AssertError(429, "rate_limited")
}
