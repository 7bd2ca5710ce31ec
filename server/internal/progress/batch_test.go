package progress_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func sendBatch(learner servertest.Client, fields servertest.Object, attempts ...any) api.AttemptsResponse {
	fields["attempts"] = append([]any{}, attempts...)
	return servertest.Decode[api.AttemptsResponse](learner.Send("POST", "/attempts", fields), 200)
}

func TestCursorListsOnlyChangedTotals(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	cursor := rina.SubmitAttempts(servertest.BuildAttempt(servertest.Object{"completedAt": "2026-08-01T06:00:00Z"})).Cursor

	progress := sendBatch(rina, servertest.Object{"cursor": cursor}, servertest.BuildAttempt(servertest.Object{"lessonId": "second"})).Progress

	assert.Equal(t, []api.DailyTotal{{Date: "2026-09-02", XP: 25, DailyGoalXP: 20}}, progress.DailyTotals)
	assert.Equal(t, []api.BestResult{{LessonID: "second", Correct: 10, Total: 10, AttemptCount: 1}}, progress.BestResults)
	assert.Equal(t, 50, progress.TotalXP)
}

func TestWrongClockIsReportedAndCorrected(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	sentAt := servertest.StartInstant.Add(30 * calendar.Day)

	result := sendBatch(rina, servertest.Object{"sentAt": sentAt}, servertest.BuildAttempt(servertest.Object{"completedAt": sentAt.Add(-calendar.Day)}))

	assert.EqualValues(t, -2_592_000_000, result.ClockOffsetMs)
	assert.Equal(t, new(servertest.ParseInstant("2026-09-01T06:00:00Z")), result.Results[0].CorrectedAt)
	assert.Equal(t, "2026-09-01", result.Progress.DailyTotals[0].Date)
}

func TestStoredLastAttemptIsNotMissing(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	id := rina.SubmitAttempts(servertest.BuildAttempt(nil)).Results[0].ID

	assert.False(t, sendBatch(rina, servertest.Object{"lastAttemptId": id}).IsLastAttemptMissing)
}

func TestUnknownLastAttemptIsMissing(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)

	assert.True(t, sendBatch(rina, servertest.Object{"lastAttemptId": uuid.New()}).IsLastAttemptMissing)
}

func TestAttemptsOfOneUserAreBounded(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)
	rina.SubmitAttempts(servertest.BuildAttempt(nil))
	require.NoError(t, server.DB.Exec("UPDATE daily_totals SET attempt_count = 200000").Error)

	result := rina.SubmitAttempts(servertest.BuildAttempt(nil))

	assert.EqualValues(t, "rejected", result.Results[0].Status)
	assert.EqualValues(t, 1, server.CountRows("attempts"))
}
