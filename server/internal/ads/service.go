// Package ads counts impressions and clicks per campaign and Dhaka date. It stores nothing about the viewer.
package ads

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/catalog"
	"moyna/server/internal/ratelimit"
)

// maxImpressionCount bounds one batch, over all its campaigns. It is ten days of heavy offline use.
const maxImpressionCount = 100

// Service counts ad events.
type Service struct {
	DB      *gorm.DB
	Clock   calendar.Clock
	Limiter ratelimit.Limiter
}

// Event holds a campaign's impressions on one phone, and how many of those were clicked.
type Event struct {
	CampaignID      string
	ImpressionCount int
	ClickCount      int
}

type adCount struct {
	Event
	Date string
}

// RecordEvents adds the counts to today's totals, ignoring campaigns that were never published.
// Past the network's rate limit it drops the batch without an error, which would make apps back off.
func (service *Service) RecordEvents(ctx context.Context, network string, events []Event) error {
	if apperror.HasCode(service.Limiter.CountRequest(ctx, "ads:"+network), apperror.RateLimited) {
		return nil
	}
	totals := sumPlausibleEvents(events)
	db := service.DB.WithContext(ctx)
	var campaignIDs []string
	// One row order prevents a deadlock between concurrent batches.
	err := db.Table("content_items").Where("kind = ? AND id IN ?", catalog.KindAdCampaign, slices.Collect(maps.Keys(totals))).
		Order("id").Pluck("id", &campaignIDs).Error
	if err != nil {
		return fmt.Errorf("read ad campaigns: %w", err)
	}
	if len(campaignIDs) == 0 {
		return nil
	}
	rows := make([]adCount, len(campaignIDs))
	for index, campaignID := range campaignIDs {
		rows[index] = adCount{Event: totals[campaignID], Date: calendar.FormatDate(service.Clock())}
	}
	err = db.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "campaign_id"}, {Name: "date"}},
		DoUpdates: clause.Assignments(map[string]any{
			"impression_count": gorm.Expr("ad_counts.impression_count + excluded.impression_count"),
			"click_count":      gorm.Expr("ad_counts.click_count + excluded.click_count"),
		}),
	}).Create(&rows).Error
	if err != nil {
		return fmt.Errorf("add ad counts: %w", err)
	}
	return nil
}

// sumPlausibleEvents returns the totals by campaign id. Each counted impression allows one click.
func sumPlausibleEvents(events []Event) map[string]Event {
	totals := map[string]Event{}
	remainingCount := maxImpressionCount
	for _, event := range events {
		impressionCount := min(event.ImpressionCount, remainingCount)
		remainingCount -= impressionCount
		total := totals[event.CampaignID]
		totals[event.CampaignID] = Event{
			CampaignID:      event.CampaignID,
			ImpressionCount: total.ImpressionCount + impressionCount,
			ClickCount:      total.ClickCount + min(event.ClickCount, impressionCount),
		}
	}
	return totals
}
