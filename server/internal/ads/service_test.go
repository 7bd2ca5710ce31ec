package ads_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

func postEvents(server *servertest.Server, events ...api.AdEvent) {
	server.ConnectAnonymously().Send("POST", "/ads/events", servertest.Object{"events": events}).RequireStatus(204)
}

func readTotals(server *servertest.Server) (totals []api.AdEvent) {
	require.NoError(server.T, server.DB.Table("ad_counts").Find(&totals).Error)
	return totals
}

func TestAdEventsAreSummedForKnownCampaigns(t *testing.T) {
	server := servertest.StartWithContent(t)
	event := api.AdEvent{CampaignID: "book-fair", ImpressionCount: 3, ClickCount: 1}
	for range 2 {
		postEvents(server, event, event, api.AdEvent{CampaignID: "unknown", ImpressionCount: 1})
	}

	assert.Equal(t, []api.AdEvent{{CampaignID: "book-fair", ImpressionCount: 12, ClickCount: 4}}, readTotals(server))
}

func TestClickWithoutAnImpressionIsNotCounted(t *testing.T) {
	server := servertest.StartWithContent(t)

	postEvents(server, api.AdEvent{CampaignID: "book-fair", ImpressionCount: 2}, api.AdEvent{CampaignID: "book-fair", ClickCount: 1000})

	assert.Equal(t, []api.AdEvent{{CampaignID: "book-fair", ImpressionCount: 2}}, readTotals(server))
}

func TestBatchCountsAtMostAHundredImpressions(t *testing.T) {
	server := servertest.StartWithContent(t)
	event := api.AdEvent{CampaignID: "book-fair", ImpressionCount: 1000, ClickCount: 1000}

	postEvents(server, event, event)

	assert.Equal(t, []api.AdEvent{{CampaignID: "book-fair", ImpressionCount: 100, ClickCount: 100}}, readTotals(server))
}

func TestBatchPastTheRateLimitIsDroppedWithoutAnError(t *testing.T) {
	server := servertest.StartWithContent(t)
	server.Ads.Limiter.Limit = 1

	for range 2 {
		postEvents(server, api.AdEvent{CampaignID: "book-fair", ImpressionCount: 1})
	}

	assert.Equal(t, []api.AdEvent{{CampaignID: "book-fair", ImpressionCount: 1}}, readTotals(server))
}
