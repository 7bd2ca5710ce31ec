package editor

import (
	"context"
	"fmt"
	"time"

	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

// CampaignResult holds the stored dates of a campaign, and its totals. State is "unpublished",
// "scheduled", "running" or "ended".
type CampaignResult struct {
	CampaignID      string
	State           string
	StartsAt        *time.Time
	EndsAt          *time.Time
	ImpressionCount int
	ClickCount      int
	IsPublished     bool
}

// ListCampaignResults returns the result of each campaign that was ever published.
func (service *Service) ListCampaignResults(ctx context.Context) (results []CampaignResult, err error) {
	err = service.DB.WithContext(ctx).Model(&content.Item{}).
		Select(`id AS campaign_id, is_published, (body ->> 'startsAt')::timestamptz AS starts_at, (body ->> 'endsAt')::timestamptz AS ends_at,
			coalesce(sum(impression_count), 0) AS impression_count, coalesce(sum(click_count), 0) AS click_count`).
		Joins("LEFT JOIN ad_counts ON campaign_id = id").Where("kind = ?", catalog.KindAdCampaign).
		Group("kind, id").Order("id").Scan(&results).Error
	if err != nil {
		return nil, fmt.Errorf("read campaign results: %w", err)
	}
	for index := range results {
		results[index].State = results[index].getState(service.Clock())
	}
	return results, nil
}

func (result CampaignResult) getState(now time.Time) string {
	switch {
	case !result.IsPublished:
		return "unpublished"
	case result.StartsAt != nil && now.Before(*result.StartsAt):
		return "scheduled"
	case result.EndsAt != nil && !now.Before(*result.EndsAt):
		return "ended"
	}
	return "running"
}
