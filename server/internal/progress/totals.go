package progress

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/calendar"
)

const (
	maxLeagueAttemptAge = 14 * calendar.Day
	maxLeagueXPPerDay   = 1000
	// maxBestResultCount is far above the course's size. It bounds the totals, since any lesson id is accepted.
	maxBestResultCount = 2000
	// maxAttemptCount allows 50 attempts a day for over ten years.
	maxAttemptCount = 200_000
)

// DailyTotal sums the attempts of one Dhaka date. DailyGoalXP is the lowest goal among them.
type DailyTotal struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	Date         string    `gorm:"primaryKey"`
	XP           int
	DailyGoalXP  int
	AttemptCount int
	Version      int64
}

// BestResult is the most accurate attempt at a lesson or unit test.
type BestResult struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	LessonID     string    `gorm:"primaryKey"`
	Correct      int
	Total        int
	AttemptCount int
	Version      int64
}

// Totals holds the days and results that changed after a request's cursor.
type Totals struct {
	Cursor      int64
	TotalXP     int
	DailyTotals []*DailyTotal
	BestResults []*BestResult
}

// userTotals holds all of a user's totals, by date and by lesson id.
type userTotals struct {
	userID        uuid.UUID
	days          map[string]*DailyTotal
	results       map[string]*BestResult
	attemptCount  int
	storedVersion int64
}

func newTotals(userID uuid.UUID) *userTotals {
	return &userTotals{userID: userID, days: map[string]*DailyTotal{}, results: map[string]*BestResult{}}
}

func loadTotals(tx *gorm.DB, userID uuid.UUID) (*userTotals, error) {
	var days []*DailyTotal
	if err := tx.Find(&days, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("read daily totals: %w", err)
	}
	var results []*BestResult
	if err := tx.Find(&results, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("read best results: %w", err)
	}
	totals := newTotals(userID)
	for _, day := range days {
		totals.days[day.Date] = day
		totals.attemptCount += day.AttemptCount
		totals.storedVersion = max(totals.storedVersion, day.Version)
	}
	for _, result := range results {
		totals.results[result.LessonID] = result
	}
	return totals, nil
}

// addAttempt returns the part of the attempt's XP that is recent enough and within the day's league cap.
func (totals *userTotals) addAttempt(row attempt, now time.Time) int {
	// A version follows the clock, so that a cursor issued before a database restore precedes every later change.
	version := max(now.UnixMilli(), totals.storedVersion+1)
	if row.isInCourse() {
		totals.addResult(row, version)
	}
	date := calendar.FormatDate(row.CompletedAt)
	day := totals.days[date]
	if day == nil {
		day = &DailyTotal{UserID: totals.userID, Date: date, DailyGoalXP: row.DailyGoalXP}
		totals.days[date] = day
	}
	remainingLeagueXP := max(maxLeagueXPPerDay-day.XP, 0)
	day.XP += row.calculateXP()
	day.DailyGoalXP = min(day.DailyGoalXP, row.DailyGoalXP)
	day.AttemptCount++
	day.Version = version

	if now.Sub(row.CompletedAt) > maxLeagueAttemptAge {
		return 0
	}
	return min(row.calculateXP(), remainingLeagueXP)
}

func (totals *userTotals) addResult(row attempt, version int64) {
	result := totals.results[*row.LessonID]
	if result == nil {
		if len(totals.results) >= maxBestResultCount {
			return
		}
		result = &BestResult{UserID: totals.userID, LessonID: *row.LessonID}
		totals.results[result.LessonID] = result
	}
	// Cross-multiplying compares the accuracies without rounding. The longer attempt wins a tie.
	advantage := row.Correct*result.Total - result.Correct*row.Total
	if advantage > 0 || (advantage == 0 && row.Total > result.Total) {
		result.Correct, result.Total = row.Correct, row.Total
	}
	result.AttemptCount++
	result.Version = version
}

func (totals *userTotals) listChanges(cursor int64) Totals {
	var changes Totals
	for _, date := range slices.Sorted(maps.Keys(totals.days)) {
		day := totals.days[date]
		changes.TotalXP += day.XP
		changes.Cursor = max(changes.Cursor, day.Version)
		if day.Version > cursor {
			changes.DailyTotals = append(changes.DailyTotals, day)
		}
	}
	for _, lessonID := range slices.Sorted(maps.Keys(totals.results)) {
		if result := totals.results[lessonID]; result.Version > cursor {
			changes.BestResults = append(changes.BestResults, result)
		}
	}
	return changes
}

func (totals *userTotals) saveChanges(tx *gorm.DB) error {
	changes := totals.listChanges(totals.storedVersion)
	if err := upsertRows(tx, changes.DailyTotals); err != nil {
		return err
	}
	return upsertRows(tx, changes.BestResults)
}

func upsertRows[Row any](tx *gorm.DB, rows []*Row) error {
	if len(rows) == 0 {
		return nil
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(rows).Error; err != nil {
		return fmt.Errorf("write %T: %w", rows, err)
	}
	return nil
}
