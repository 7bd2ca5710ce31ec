package test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

const productID = "moyna_plus_monthly"

var periodEnd = startInstant.Add(30 * calendar.Day)

func (c client) sendPurchase(store, evidence string) response {
	return c.send("POST", "/subscription/purchases", object{"store": store, "productId": productID, "evidence": evidence})
}

func (c client) claimPurchase(state string, purchaseID uuid.UUID) api.Subscription {
	return decode[api.Subscription](c.sendPurchase("google", fmt.Sprintf("fake:%s:%s", state, purchaseID)), 200)
}

func (c client) fetchStatus() string {
	return string(fetch[api.Subscription](c, "/subscription").Status)
}

// handlerTransport answers every request in-process, so a store client never reaches the network.
type handlerTransport struct {
	http.Handler
}

func (transport handlerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	request = request.Clone(request.Context())
	if request.Body == nil {
		request.Body = io.NopCloser(http.NoBody)
	}
	recorder := httptest.NewRecorder()
	transport.ServeHTTP(recorder, request)
	return recorder.Result(), nil
}

func TestSubscriptionPassesThroughThreeDaysOfGrace(t *testing.T) {
	server := startServer(t)
	guest := server.createGuest()
	guest.claimPurchase("active", uuid.New())
	for offset, expectedStatus := range map[time.Duration]string{
		-time.Millisecond: "active", 0: "grace", 3*calendar.Day - time.Millisecond: "grace", 3 * calendar.Day: "expired",
	} {
		server.clock.Set(periodEnd.Add(offset))

		assert.Equal(t, expectedStatus, guest.fetchStatus(), offset)
	}
}

func TestRestoringMovesAPurchase(t *testing.T) {
	server := startServer(t)
	buyer, restorer, purchaseID := server.createGuest(), server.createGuest(), uuid.New()
	buyer.claimPurchase("active", purchaseID)

	restorer.claimPurchase("active", purchaseID)

	assert.Equal(t, []string{"none", "active"}, []string{buyer.fetchStatus(), restorer.fetchStatus()})
}

func TestOldPurchaseDoesNotHideAnActiveOne(t *testing.T) {
	guest := startServer(t).createGuest()
	guest.claimPurchase("active", uuid.New())

	assert.Equal(t, api.SubscriptionStatusActive, guest.claimPurchase("expired", uuid.New()).Status)
}

func TestStoreWithoutCredentialsRefusesPurchases(t *testing.T) {
	server := startServer(t)
	clear(server.adapters.Stores)

	server.createGuest().sendPurchase("apple", "evidence").assertError(503, "store_unavailable")
}
