package progress

import (
	"encoding/json"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/calendar"
)

type (
	dayVector    struct{ XP, DailyGoalXP int }
	resultVector struct{ Correct, Total int }
)

// vectors are shared with the app's tests, since both sides implement these rules.
type vectors struct {
	XP []struct {
		Type               attemptType
		Correct, Total, XP int
	}
	Calendar []struct {
		Instant      time.Time
		Date, WeekID string
	}
	Totals []struct {
		Name     string
		Attempts []attempt
		Days     map[string]dayVector
		Results  map[string]resultVector
	}
}

func loadVectors(t *testing.T) (loaded vectors) {
	data, err := os.ReadFile("../../testdata/progress-vectors.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(data, &loaded))
	require.NotEmpty(t, loaded.XP)
	require.NotEmpty(t, loaded.Calendar)
	require.NotEmpty(t, loaded.Totals)
	return loaded
}

func TestXPMatchesTheVectors(t *testing.T) {
	for _, vector := range loadVectors(t).XP {
		assert.Equal(t, vector.XP, attempt{Type: vector.Type, Correct: vector.Correct, Total: vector.Total}.calculateXP(), vector)
	}
}

func TestCalendarMatchesTheVectors(t *testing.T) {
	for _, vector := range loadVectors(t).Calendar {
		assert.Equal(t, vector.Date, calendar.FormatDate(vector.Instant))
		assert.Equal(t, vector.WeekID, calendar.GetWeek(vector.Instant).ID)
	}
}

func summarizeAttempts(attempts []attempt) (map[string]dayVector, map[string]resultVector) {
	totals := newTotals(uuid.Nil)
	for _, row := range attempts {
		totals.addAttempt(row, row.CompletedAt)
	}
	days, results := map[string]dayVector{}, map[string]resultVector{}
	for date, day := range totals.days {
		days[date] = dayVector{day.XP, day.DailyGoalXP}
	}
	for lessonID, result := range totals.results {
		results[lessonID] = resultVector{result.Correct, result.Total}
	}
	return days, results
}

func TestTotalsMatchTheVectorsInEitherOrder(t *testing.T) {
	for _, vector := range loadVectors(t).Totals {
		for range 2 {
			days, results := summarizeAttempts(vector.Attempts)

			assert.Equal(t, vector.Days, days, vector.Name)
			assert.Equal(t, vector.Results, results, vector.Name)
			slices.Reverse(vector.Attempts)
		}
	}
}
