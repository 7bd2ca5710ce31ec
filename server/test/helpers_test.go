package test

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"moyna/server/internal/api"
)

const (
	rinaEmail  = "rina@example.com"
	karimEmail = "karim@example.com"
	productID  = "moyna_plus_monthly"
)

// addLearners signs in one learner per XP value, a second apart.
func (server *testServer) addLearners(xpValues ...int) []client {
	learners := make([]client, len(xpValues))
	for index, xp := range xpValues {
		server.clock.Advance(time.Second)
		learners[index] = server.signIn(fmt.Sprintf("learner-%d@example.com", server.clock.Now().Unix()))
		learners[index].earnXP(xp)
	}
	return learners
}
func (c client) sendPurchase(store, evidence string) response {
	return c.send("POST", "/subscription/purchases", object{"store": store, "productId": productID, "evidence": evidence})
}
func (c client) claimPurchase(state string, purchaseID uuid.UUID) api.Subscription {
	return decode[api.Subscription](c.sendPurchase("google", fmt.Sprintf("fake:%s:%s", state, purchaseID)), 200)
}
func (c client) fetchStatus() string {
	return string(fetch[api.Subscription](c, "/subscription").Status)
}
