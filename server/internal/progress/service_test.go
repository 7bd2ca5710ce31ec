package progress_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func TestServerRecomputesClaimedXP(t *testing.T) {
	result := servertest.Start(t).SignIn(servertest.RinaEmail).SubmitAttempts(servertest.BuildAttempt(servertest.Object{"xpEarned": 2300}))

	assert.Equal(t, 25, result.Results[0].XPEarned)
	assert.Equal(t, 25, result.Progress.TotalXP)
}

func TestConcurrentCopiesOfABatchCountOnce(t *testing.T) {
	rina := servertest.StartWithContent(t).SignIn(servertest.RinaEmail)
	first, second := servertest.BuildAttempt(nil), servertest.BuildAttempt(nil)

	servertest.RunConcurrently(20, func(int) { rina.SubmitAttempts(first, second) })

	progress := rina.SubmitAttempts().Progress
	assert.Equal(t, 50, progress.TotalXP)
	assert.Equal(t, 50, progress.WeeklyXP)
}

func TestRepeatedIDInOneBatchCountsOnce(t *testing.T) {
	attempt := servertest.BuildAttempt(nil)

	result := servertest.Start(t).SignIn(servertest.RinaEmail).SubmitAttempts(attempt, attempt)

	assert.EqualValues(t, "accepted", result.Results[0].Status)
	assert.EqualValues(t, "duplicate", result.Results[1].Status)
	assert.Equal(t, 25, result.Progress.TotalXP)
}

func TestInvalidAttemptIsRejectedAlone(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	for _, invalid := range []any{
		servertest.BuildAttempt(servertest.Object{"correct": 11}), servertest.BuildAttempt(servertest.Object{"correct": -1}), servertest.BuildAttempt(servertest.Object{"correct": nil}),
		servertest.BuildAttempt(servertest.Object{"correct": "ten"}), servertest.BuildAttempt(servertest.Object{"total": 0, "correct": 0}), servertest.BuildAttempt(servertest.Object{"total": 1e30}),
		servertest.BuildAttempt(servertest.Object{"id": "1"}), servertest.BuildAttempt(servertest.Object{"type": "exam"}), servertest.BuildAttempt(servertest.Object{"dailyGoalXp": 1}),
		servertest.BuildAttempt(servertest.Object{"lessonId": nil}), servertest.BuildAttempt(servertest.Object{"lessonId": "a\x00"}), servertest.BuildAttempt(servertest.Object{"lessonId": "unit-1-test"}),
		servertest.BuildAttempt(servertest.Object{"type": "unit_test", "lessonId": "unit-65-test"}), servertest.BuildAttempt(servertest.Object{"type": "mistakes_drill"}),
		servertest.BuildAttempt(servertest.Object{"type": "practice", "total": 201}), servertest.BuildAttempt(servertest.Object{"type": "practice", "correct": 0, "total": nil}),
		servertest.BuildAttempt(servertest.Object{"completedAt": "yesterday"}), servertest.BuildAttempt(servertest.Object{"completedAt": nil}), servertest.Object{}, nil, "text",
	} {
		results := rina.SubmitAttempts(invalid, servertest.BuildAttempt(nil)).Results

		assert.EqualValues(t, "rejected", results[0].Status, invalid)
		assert.EqualValues(t, "accepted", results[1].Status, invalid)
	}
}

func TestRejectionEchoesTheID(t *testing.T) {
	result := servertest.Start(t).SignIn(servertest.RinaEmail).SubmitAttempts(servertest.BuildAttempt(servertest.Object{"id": "not-a-uuid"}))

	assert.Equal(t, "not-a-uuid", result.Results[0].ID)
}

func TestBatchOver100IsRefused(t *testing.T) {
	servertest.Start(t).SignIn(servertest.RinaEmail).Send("POST", "/attempts", servertest.Object{"attempts": make([]any, 101)}).AssertError(400, "invalid_request")
}

func TestDailyTotalsSplitAtDhakaMidnightAndKeepTheLowestGoal(t *testing.T) {
	result := servertest.Start(t).SignIn(servertest.RinaEmail).SubmitAttempts(
		servertest.BuildAttempt(servertest.Object{"completedAt": "2026-09-01T17:59:00Z", "dailyGoalXp": 50}),
		servertest.BuildAttempt(servertest.Object{"completedAt": "2026-09-01T18:01:00Z", "dailyGoalXp": 10}),
		servertest.BuildAttempt(servertest.Object{"completedAt": "2026-09-01T13:00:00-07:00", "dailyGoalXp": 30}),
	)

	assert.Equal(t, []api.DailyTotal{{Date: "2026-09-01", XP: 25, DailyGoalXP: 50}, {Date: "2026-09-02", XP: 50, DailyGoalXP: 10}},
		result.Progress.DailyTotals)
}

func TestBestResultKeepsTheHighestAccuracy(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	rina.SubmitAttempts(servertest.BuildAttempt(servertest.Object{"correct": 5}))
	rina.SubmitAttempts(servertest.BuildAttempt(servertest.Object{"correct": 9}))

	result := rina.SubmitAttempts(servertest.BuildAttempt(servertest.Object{"correct": 10, "total": 15}))

	assert.Equal(t, []api.BestResult{{LessonID: "unit-1-lesson-1", Correct: 9, Total: 10, AttemptCount: 3}}, result.Progress.BestResults)
}

func TestFutureCompletionIsClampedToToday(t *testing.T) {
	result := servertest.Start(t).SignIn(servertest.RinaEmail).SubmitAttempts(servertest.BuildAttempt(servertest.Object{"completedAt": "9999-12-31T23:59:59-12:00"}))

	assert.Equal(t, "2026-09-02", result.Progress.DailyTotals[0].Date)
}

func TestSundayLessonSyncedOnMondayCountsInTheNewWeek(t *testing.T) {
	server := servertest.StartWithContent(t)
	server.Clock.Set(servertest.ParseInstant("2026-09-06T18:00:00Z"))
	rina := server.SignIn(servertest.RinaEmail)

	result := rina.SubmitAttempts(servertest.BuildAttempt(servertest.Object{"completedAt": "2026-09-06T10:00:00Z"}))

	assert.Equal(t, "2026-09-06", result.Progress.DailyTotals[0].Date)
	week := servertest.Fetch[api.LeagueWeek](rina, "/league/week")
	assert.Equal(t, "2026-W37", week.WeekID)
	assert.Equal(t, 25, week.CurrentUser.WeeklyXP)
}

func TestXPOlderThan14DaysAddsOnlyToTheTotal(t *testing.T) {
	progress := servertest.StartWithContent(t).SignIn(servertest.RinaEmail).SubmitAttempts(
		servertest.BuildAttempt(servertest.Object{"completedAt": servertest.StartInstant.Add(-14 * calendar.Day)}),
		servertest.BuildAttempt(servertest.Object{"completedAt": servertest.StartInstant.Add(-14*calendar.Day - time.Second)}),
		servertest.BuildAttempt(servertest.Object{"completedAt": "1970-01-01T00:00:00Z"}),
	).Progress

	assert.Equal(t, 75, progress.TotalXP)
	assert.Equal(t, 25, progress.WeeklyXP)
}

func TestBestResultsAreBounded(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	for batchIndex := range 21 {
		attempts := make([]any, 100)
		for index := range attempts {
			attempts[index] = servertest.BuildAttempt(servertest.Object{"lessonId": fmt.Sprintf("lesson-%d-%d", batchIndex, index)})
		}
		rina.SubmitAttempts(attempts...)
	}

	assert.Len(t, rina.SubmitAttempts().Progress.BestResults, 2000)
}

func TestAttemptFromAClockResetTo1970KeepsItsXP(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)

	// Midnight in Dhaka on that date precedes the Unix epoch.
	result := rina.SubmitAttempts(
		servertest.BuildAttempt(servertest.Object{"completedAt": "1970-01-01T00:00:00.000Z"}), servertest.BuildAttempt(servertest.Object{"completedAt": "1970-01-01T00:00:00+06:00"}))

	assert.EqualValues(t, "accepted", result.Results[0].Status)
	assert.EqualValues(t, "accepted", result.Results[1].Status)
	assert.Equal(t, 50, rina.SubmitAttempts().Progress.TotalXP)
}
