// Package ads counts impressions and clicks per campaign and Dhaka date. It stores nothing about the viewer.
package ads

import (
	"context"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
	"moyna/server/internal/content"
)

// Service counts ad events.
type Service struct {
	DB    *gorm.DB
	Clock calendar.Clock
}

// RecordEvents adds the counts to today's totals, ignoring campaigns that were never published.
func (service *Service) RecordEvents(ctx context.Context, events []api.AdEvent) error {
	eventsJSON, err := json.Marshal(events)
	if err != nil {
		return err
	}
	// One row order prevents a deadlock between concurrent batches.
	err = service.DB.WithContext(ctx).Exec(`
		INSERT INTO ad_counts (campaign_id, date, impression_count, click_count)
		SELECT id, ?, sum("impressionCount"), sum("clickCount")
		FROM jsonb_to_recordset(?::jsonb) AS events ("campaignId" text, "impressionCount" integer, "clickCount" integer)
		JOIN content_items ON kind = ? AND id = "campaignId"
		GROUP BY id ORDER BY id
		ON CONFLICT (campaign_id, date) DO UPDATE SET
			impression_count = ad_counts.impression_count + excluded.impression_count,
			click_count = ad_counts.click_count + excluded.click_count`,
		calendar.FormatDate(service.Clock()), string(eventsJSON), content.KindAdCampaign).Error
	if err != nil {
		return fmt.Errorf("add ad counts: %w", err)
	}
	return nil
}
