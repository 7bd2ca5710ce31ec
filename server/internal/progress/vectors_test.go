package progress_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
	"moyna/server/internal/progress"
)

// vectors are shared with the app's tests, since both sides implement these rules.
type vectors struct {
	XP []struct {
		Type               api.AttemptType
		Correct, Total, XP int
	}
	Calendar []struct {
		Instant      time.Time
		Date, WeekID string
	}
}

func loadVectors(t *testing.T) (loaded vectors) {
	data, err := os.ReadFile("../../testdata/progress-vectors.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(data, &loaded))
	require.NotEmpty(t, loaded.XP)
	require.NotEmpty(t, loaded.Calendar)
	return loaded
}

func TestXPMatchesTheVectors(t *testing.T) {
	for _, vector := range loadVectors(t).XP {
		assert.Equal(t, vector.XP, progress.CalculateXP(vector.Type, vector.Correct, vector.Total), vector)
	}
}

func TestCalendarMatchesTheVectors(t *testing.T) {
	for _, vector := range loadVectors(t).Calendar {
		assert.Equal(t, vector.Date, calendar.FormatDate(vector.Instant))
		assert.Equal(t, vector.WeekID, calendar.GetWeek(vector.Instant).ID)
	}
}
