package progress_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/calendar"
)

// buildPractice returns attempts of 200 XP each.
func buildPractice(attemptCount int, completedAt time.Time) (attempts []any) {
	for range attemptCount {
		attempts = append(attempts, servertest.BuildAttempt(servertest.Object{
			"type": "practice", "lessonId": nil, "correct": 200, "total": 200, "completedAt": completedAt,
		}))
	}
	return attempts
}

func TestXPBeyond1000InADayAddsOnlyToTheTotal(t *testing.T) {
	progress := servertest.Start(t).SignIn(servertest.RinaEmail).SubmitAttempts(buildPractice(6, servertest.StartInstant)...).Progress

	assert.Equal(t, 1200, progress.TotalXP)
	assert.Equal(t, 1000, progress.WeeklyXP)
}

func TestXPBeyond7000InAWeekAddsOnlyToTheTotal(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	for dayIndex := range 9 {
		rina.SubmitAttempts(buildPractice(5, servertest.StartInstant.Add(-time.Duration(dayIndex)*calendar.Day))...)
	}

	progress := rina.SubmitAttempts().Progress

	assert.Equal(t, 9000, progress.TotalXP)
	assert.Equal(t, 7000, progress.WeeklyXP)
}

func TestLessonThatWasNeverPublishedAddsOnlyToTheTotal(t *testing.T) {
	progress := servertest.StartWithContent(t).SignIn(servertest.RinaEmail).SubmitAttempts(
		servertest.BuildAttempt(servertest.Object{"lessonId": "no-such-lesson"}),
		servertest.BuildAttempt(servertest.Object{"type": "unit_test", "lessonId": "unit-64-test"}),
	).Progress

	assert.Equal(t, 45, progress.TotalXP)
	assert.Equal(t, 0, progress.WeeklyXP)
}

func TestLessonAndTestThatWereUnpublishedStillEarnLeagueXP(t *testing.T) {
	server := servertest.StartWithContent(t)
	require.NoError(t, server.DB.Exec("UPDATE content_items SET is_published = false").Error)

	progress := server.SignIn(servertest.RinaEmail).SubmitAttempts(
		servertest.BuildAttempt(nil), servertest.BuildAttempt(servertest.Object{"type": "unit_test", "lessonId": "unit-1-test"}),
	).Progress

	assert.Equal(t, 45, progress.WeeklyXP)
}
