package progress

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

const (
	maxLeagueAttemptAge = 14 * calendar.Day
	maxLeagueXPPerDay   = 5000
	// maxBestResultCount is far above the course's size. It bounds the totals, since lesson ids are not looked up.
	maxBestResultCount = 2000
)

type dailyTotal struct {
	api.DailyTotal
	UserID uuid.UUID
}

type bestResult struct {
	api.BestResult
	UserID uuid.UUID
}

// userTotals holds a user's totals by date and by lesson id, and the ones that need saving.
type userTotals struct {
	days           map[string]*dailyTotal
	results        map[string]*bestResult
	changedDays    map[string]*dailyTotal
	changedResults map[string]*bestResult
}

func loadTotals(tx *gorm.DB, userID uuid.UUID) (userTotals, error) {
	var days []*dailyTotal
	if err := tx.Find(&days, "user_id = ?", userID).Error; err != nil {
		return userTotals{}, fmt.Errorf("read daily totals: %w", err)
	}
	var results []*bestResult
	if err := tx.Find(&results, "user_id = ?", userID).Error; err != nil {
		return userTotals{}, fmt.Errorf("read best results: %w", err)
	}
	totals := userTotals{
		days: map[string]*dailyTotal{}, results: map[string]*bestResult{},
		changedDays: map[string]*dailyTotal{}, changedResults: map[string]*bestResult{},
	}
	for _, day := range days {
		totals.days[day.Date] = day
	}
	for _, result := range results {
		totals.results[result.LessonID] = result
	}
	return totals, nil
}

// addAttempt returns the part of the attempt's XP that counts in the league.
func (totals userTotals) addAttempt(row attempt, now time.Time) int {
	if row.Type == api.AttemptTypeLesson || row.Type == api.AttemptTypeUnitTest {
		totals.addResult(row)
	}
	date := calendar.FormatDate(row.CompletedAt)
	day := totals.days[date]
	if day == nil {
		day = &dailyTotal{UserID: row.UserID, DailyTotal: api.DailyTotal{Date: date, DailyGoalXP: row.DailyGoalXP}}
	}
	remainingLeagueXP := max(maxLeagueXPPerDay-day.XP, 0)
	day.XP += row.XPEarned
	day.DailyGoalXP = min(day.DailyGoalXP, row.DailyGoalXP)
	totals.days[date], totals.changedDays[date] = day, day

	if now.Sub(row.CompletedAt) > maxLeagueAttemptAge {
		return 0
	}
	return min(row.XPEarned, remainingLeagueXP)
}

func (totals userTotals) addResult(row attempt) {
	result := totals.results[*row.LessonID]
	if result == nil {
		if len(totals.results) >= maxBestResultCount {
			return
		}
		result = &bestResult{UserID: row.UserID, BestResult: api.BestResult{LessonID: *row.LessonID}}
	}
	// Cross-multiplying compares the two accuracies without rounding.
	if result.AttemptCount == 0 || row.Correct*result.Total > result.Correct*row.Total {
		result.Correct, result.Total = row.Correct, row.Total
	}
	result.AttemptCount++
	totals.results[result.LessonID], totals.changedResults[result.LessonID] = result, result
}

func (totals userTotals) saveChanges(tx *gorm.DB) error {
	if err := upsertTotals(tx, totals.changedDays, "date", "xp", "daily_goal_xp"); err != nil {
		return err
	}
	return upsertTotals(tx, totals.changedResults, "lesson_id", "correct", "total", "attempt_count")
}

func upsertTotals[Row any](tx *gorm.DB, rows map[string]*Row, keyColumn string, valueColumns ...string) error {
	if len(rows) == 0 {
		return nil
	}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: keyColumn}},
		DoUpdates: clause.AssignmentColumns(valueColumns),
	}).Create(slices.Collect(maps.Values(rows))).Error
	if err != nil {
		return fmt.Errorf("write totals by %s: %w", keyColumn, err)
	}
	return nil
}

func (totals userTotals) convertToAPI(weeklyXP int) api.Progress {
	progress := api.Progress{WeeklyXP: weeklyXP, DailyTotals: []api.DailyTotal{}, BestResults: []api.BestResult{}}
	for _, date := range slices.Sorted(maps.Keys(totals.days)) {
		progress.TotalXP += totals.days[date].XP
		progress.DailyTotals = append(progress.DailyTotals, totals.days[date].DailyTotal)
	}
	for _, lessonID := range slices.Sorted(maps.Keys(totals.results)) {
		progress.BestResults = append(progress.BestResults, totals.results[lessonID].BestResult)
	}
	return progress
}
