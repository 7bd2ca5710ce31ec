package httpserver

import (
	"context"
	"net/netip"

	"github.com/gofiber/fiber/v3"
)

// ipv6PrefixLength covers the addresses that one subscriber is commonly given.
const ipv6PrefixLength = 56

type clientNetworkKey struct{}

// buildTrustProxyConfig trusts loopback and private addresses unless trustedProxies lists others.
func buildTrustProxyConfig(trustedProxies []string) fiber.TrustProxyConfig {
	if len(trustedProxies) == 0 {
		return fiber.TrustProxyConfig{Loopback: true, Private: true}
	}
	return fiber.TrustProxyConfig{Proxies: trustedProxies}
}

// formatNetwork returns the unit that rate limits count: an IPv4 address or an IPv6 prefix.
func formatNetwork(ip string) string {
	address, err := netip.ParseAddr(ip)
	if err != nil {
		return ip
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
}

func getClientNetwork(ctx context.Context) string {
	network, _ := ctx.Value(clientNetworkKey{}).(string)
	return network
}
