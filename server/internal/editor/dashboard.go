package editor

import (
	"context"
	"fmt"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

const chartedDayCount = 30

// GetDashboard counts the open work. A learner is active on a date with a synced attempt.
func (service *Service) GetDashboard(ctx context.Context) (api.Dashboard, error) {
	db := service.DB.WithContext(ctx)
	var dashboard api.Dashboard
	err := db.Raw(`SELECT
		(SELECT count(DISTINCT word) FROM word_requests WHERE status = 'pending'),
		(SELECT count(DISTINCT (target_type, target_id)) FROM reports WHERE resolved_at IS NULL),
		(SELECT count(body) FROM content_drafts)`).
		Row().Scan(&dashboard.PendingWordCount, &dashboard.OpenReportCount, &dashboard.DraftCount)
	if err != nil {
		return api.Dashboard{}, fmt.Errorf("count open work: %w", err)
	}
	err = db.Raw(`
		SELECT date, (SELECT count(*) FROM daily_totals WHERE daily_totals.date = dates.date) AS learner_count
		FROM (SELECT to_char(?::date - age, 'YYYY-MM-DD') AS date FROM generate_series(0, ?::integer) AS age) AS dates
		ORDER BY date`, calendar.FormatDate(service.Clock()), chartedDayCount-1).Scan(&dashboard.ActiveLearners).Error
	if err != nil {
		return api.Dashboard{}, fmt.Errorf("count active learners: %w", err)
	}
	return dashboard, nil
}
