package subscription_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

var periodEnd = servertest.StartInstant.Add(30 * calendar.Day)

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
	server := servertest.Start(t)
	guest := server.CreateGuest()
	guest.ClaimPurchase("active", uuid.New())
	for offset, expectedStatus := range map[time.Duration]string{
		-time.Millisecond: "active", 0: "grace", 3*calendar.Day - time.Millisecond: "grace", 3 * calendar.Day: "expired",
	} {
		server.Clock.Set(periodEnd.Add(offset))

		assert.Equal(t, expectedStatus, guest.FetchStatus(), offset)
	}
}

func TestRestoringMovesAPurchase(t *testing.T) {
	server := servertest.Start(t)
	buyer, restorer, purchaseID := server.CreateGuest(), server.CreateGuest(), uuid.New()
	buyer.ClaimPurchase("active", purchaseID)

	restorer.ClaimPurchase("active", purchaseID)

	assert.Equal(t, "none", buyer.FetchStatus())
	assert.Equal(t, "active", restorer.FetchStatus())
}

func TestOldPurchaseDoesNotHideAnActiveOne(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	guest.ClaimPurchase("active", uuid.New())

	assert.Equal(t, api.SubscriptionStatusActive, guest.ClaimPurchase("expired", uuid.New()).Status)
}

func TestStoreWithoutCredentialsRefusesPurchases(t *testing.T) {
	server := servertest.Start(t)
	clear(server.Adapters.Stores)

	server.CreateGuest().SendPurchase("apple", "evidence").AssertError(503, "store_unavailable")
}

func claimKeepingOwner(c servertest.Client, state string, purchaseID uuid.UUID) servertest.Response {
	return c.Send("POST", "/subscription/purchases", servertest.Object{
		"store": "google", "productId": servertest.ProductID, "evidence": fmt.Sprintf("fake:%s:%s", state, purchaseID), "keepsOwner": true,
	})
}

func TestKeepsOwnerRefusesAnotherUsersActivePurchase(t *testing.T) {
	server := servertest.Start(t)
	buyer, purchaseID := server.SignIn(servertest.RinaEmail), uuid.New()
	buyer.ClaimPurchase("active", purchaseID)

	claimKeepingOwner(server.CreateGuest(), "active", purchaseID).AssertError(409, "purchase_owned")

	assert.Equal(t, "active", buyer.FetchStatus())
}

func TestKeepsOwnerIgnoresAnotherUsersExpiredPurchase(t *testing.T) {
	server := servertest.Start(t)
	purchaseID := uuid.New()
	server.CreateGuest().ClaimPurchase("expired", purchaseID)

	result := claimKeepingOwner(server.CreateGuest(), "expired", purchaseID)

	assert.Equal(t, api.SubscriptionStatusNone, servertest.Decode[api.Subscription](result, 200).Status)
}

func TestKeepsOwnerClaimsAnUnownedPurchase(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()

	claimKeepingOwner(guest, "active", uuid.New()).RequireStatus(200)

	assert.Equal(t, "active", guest.FetchStatus())
}
