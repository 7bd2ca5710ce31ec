package progress

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func FuzzParsedAttemptIsWithinLimits(f *testing.F) {
	const prefix = `{"id":"00000000-0000-4000-8000-000000000001","correct":15,"total":15,"dailyGoalXp":20,`
	f.Add([]byte(prefix + `"type":"lesson","lessonId":"unit-1-lesson-1","completedAt":"1970-01-01T00:00:00+06:00"}`))
	f.Add([]byte(prefix + `"type":"unit_test","lessonId":"unit-64-test","completedAt":"9999-12-31T23:59:59Z"}`))
	f.Add([]byte(prefix + `"type":"mistakes_drill","lessonId":null,"completedAt":"2026-09-01T00:00:00Z"}`))
	now := time.Date(2026, time.September, 2, 6, 0, 0, 0, time.UTC)
	f.Fuzz(func(t *testing.T, item []byte) {
		for _, row := range parseBatch(Batch{Items: []json.RawMessage{item}, SentAt: &now}, now).attempts {
			require.WithinRange(t, row.CompletedAt, time.Unix(0, 0), now)
			require.GreaterOrEqual(t, row.calculateXP(), 0)
			require.LessOrEqual(t, row.calculateXP(), 200)
		}
	})
}
