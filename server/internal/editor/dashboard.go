package editor

import (
	"context"
	"errors"
	"fmt"

	"moyna/server/internal/calendar"
	"moyna/server/internal/content"
)

const chartedDayCount = 30

// Dashboard holds the open work, and the active learners of each recent date, oldest first.
type Dashboard struct {
	PendingWordCount int
	OpenReportCount  int
	DraftCount       int
	ActiveLearners   []DailyCount
}

// DailyCount is the number of learners with a synced attempt on a Dhaka date.
type DailyCount struct {
	Date         string
	LearnerCount int
}

// GetDashboard counts the open work and the active learners.
func (service *Service) GetDashboard(ctx context.Context) (dashboard Dashboard, err error) {
	db := service.DB.WithContext(ctx)
	dates := make([]string, chartedDayCount)
	for index := range dates {
		dates[index] = calendar.FormatDate(service.Clock().AddDate(0, 0, index+1-chartedDayCount))
	}
	var counts []DailyCount
	err = errors.Join(
		db.Table("word_requests").Select("count(DISTINCT word)").Where("status = 'pending'").Scan(&dashboard.PendingWordCount).Error,
		selectReports(db, false).Select("count(DISTINCT (target_type, target_id))").Scan(&dashboard.OpenReportCount).Error,
		db.Model(&content.Draft{}).Select("count(body)").Scan(&dashboard.DraftCount).Error,
		db.Table("daily_totals").Select("date, count(*) AS learner_count").Where("date IN ?", dates).Group("date").Scan(&counts).Error,
	)
	if err != nil {
		return Dashboard{}, fmt.Errorf("read dashboard counts: %w", err)
	}
	learnerCounts := map[string]int{}
	for _, count := range counts {
		learnerCounts[count.Date] = count.LearnerCount
	}
	for _, date := range dates {
		dashboard.ActiveLearners = append(dashboard.ActiveLearners, DailyCount{date, learnerCounts[date]})
	}
	return dashboard, nil
}
