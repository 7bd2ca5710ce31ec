package test

import (
	"fmt"
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

// buildAttempt returns a perfect lesson, worth 25 XP, with overrides applied.
func buildAttempt(overrides object) object {
	attempt := object{
		"id": uuid.NewString(), "type": "lesson", "lessonId": "unit-1-lesson-1",
		"correct": 10, "total": 10, "dailyGoalXp": 20, "completedAt": startInstant,
	}
	maps.Copy(attempt, overrides)
	return attempt
}

func (c client) submitAttempts(attempts ...any) api.AttemptsResponse {
	c.server.t.Helper()
	return decode[api.AttemptsResponse](c.send("POST", "/attempts", object{"attempts": append([]any{}, attempts...)}), 200)
}

// earnXP submits a drill worth xp, which is at most 20.
func (c client) earnXP(xp int) {
	c.submitAttempts(buildAttempt(object{"correct": 0, "type": "unit_test", "lessonId": "unit-1-test"}), buildAttempt(object{
		"type": "mistakes_drill", "lessonId": nil, "correct": xp, "total": 20, "completedAt": c.server.clock.Now(),
	}))
}

func TestServerRecomputesClaimedXP(t *testing.T) {
	result := startServer(t).signIn(rinaEmail).submitAttempts(buildAttempt(object{"xpEarned": 2300}))

	assert.Equal(t, 25, result.Results[0].XPEarned)
	assert.Equal(t, 25, result.Progress.TotalXP)
}

func TestConcurrentCopiesOfABatchCountOnce(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	first, second := buildAttempt(nil), buildAttempt(nil)

	runConcurrently(20, func(int) { rina.submitAttempts(first, second) })

	progress := rina.submitAttempts().Progress
	assert.Equal(t, []int{50, 50}, []int{progress.TotalXP, progress.WeeklyXP})
}

func TestRepeatedIDInOneBatchCountsOnce(t *testing.T) {
	attempt := buildAttempt(nil)

	result := startServer(t).signIn(rinaEmail).submitAttempts(attempt, attempt)

	assert.EqualValues(t, "accepted", result.Results[0].Status)
	assert.EqualValues(t, "duplicate", result.Results[1].Status)
	assert.Equal(t, 25, result.Progress.TotalXP)
}

func TestInvalidAttemptIsRejectedAlone(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	for _, invalid := range []any{
		buildAttempt(object{"correct": 11}), buildAttempt(object{"correct": -1}), buildAttempt(object{"correct": nil}),
		buildAttempt(object{"correct": "ten"}), buildAttempt(object{"total": 0, "correct": 0}), buildAttempt(object{"total": 1e30}),
		buildAttempt(object{"id": "1"}), buildAttempt(object{"type": "exam"}), buildAttempt(object{"dailyGoalXp": 1}),
		buildAttempt(object{"lessonId": nil}), buildAttempt(object{"lessonId": "a\x00"}), buildAttempt(object{"lessonId": "unit-1-test"}),
		buildAttempt(object{"type": "unit_test", "lessonId": "unit-65-test"}), buildAttempt(object{"type": "mistakes_drill"}),
		buildAttempt(object{"completedAt": "yesterday"}), buildAttempt(object{"completedAt": nil}), object{}, nil, "text",
	} {
		results := rina.submitAttempts(invalid, buildAttempt(nil)).Results

		assert.EqualValues(t, "rejected", results[0].Status, invalid)
		assert.EqualValues(t, "accepted", results[1].Status, invalid)
	}
}

func TestRejectionEchoesTheID(t *testing.T) {
	result := startServer(t).signIn(rinaEmail).submitAttempts(buildAttempt(object{"id": "not-a-uuid"}))

	assert.Equal(t, "not-a-uuid", result.Results[0].ID)
}

func TestBatchOver100IsRefused(t *testing.T) {
	startServer(t).signIn(rinaEmail).send("POST", "/attempts", object{"attempts": make([]any, 101)}).assertError(400, "invalid_request")
}

func TestDailyTotalsSplitAtDhakaMidnightAndKeepTheLowestGoal(t *testing.T) {
	result := startServer(t).signIn(rinaEmail).submitAttempts(
		buildAttempt(object{"completedAt": "2026-09-01T17:59:00Z", "dailyGoalXp": 50}),
		buildAttempt(object{"completedAt": "2026-09-01T18:01:00Z", "dailyGoalXp": 10}),
		buildAttempt(object{"completedAt": "2026-09-01T13:00:00-07:00", "dailyGoalXp": 30}),
	)

	assert.Equal(t, []api.DailyTotal{{Date: "2026-09-01", XP: 25, DailyGoalXP: 50}, {Date: "2026-09-02", XP: 50, DailyGoalXP: 10}},
		result.Progress.DailyTotals)
}

func TestBestResultKeepsTheHighestAccuracy(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	rina.submitAttempts(buildAttempt(object{"correct": 5}))
	rina.submitAttempts(buildAttempt(object{"correct": 9}))

	result := rina.submitAttempts(buildAttempt(object{"correct": 10, "total": 15}))

	assert.Equal(t, []api.BestResult{{LessonID: "unit-1-lesson-1", Correct: 9, Total: 10, AttemptCount: 3}}, result.Progress.BestResults)
}

func TestFutureCompletionIsClampedToToday(t *testing.T) {
	result := startServer(t).signIn(rinaEmail).submitAttempts(buildAttempt(object{"completedAt": "9999-12-31T23:59:59-12:00"}))

	assert.Equal(t, "2026-09-02", result.Progress.DailyTotals[0].Date)
}

func TestSundayLessonSyncedOnMondayCountsInTheNewWeek(t *testing.T) {
	server := startServer(t)
	server.clock.Set(parseInstant("2026-09-06T18:00:00Z"))
	rina := server.signIn(rinaEmail)

	result := rina.submitAttempts(buildAttempt(object{"completedAt": "2026-09-06T10:00:00Z"}))

	assert.Equal(t, "2026-09-06", result.Progress.DailyTotals[0].Date)
	week := fetch[api.LeagueWeek](rina, "/league/week")
	assert.Equal(t, []any{"2026-W37", 25}, []any{week.WeekID, week.CurrentUser.WeeklyXP})
}

func TestXPOlderThan14DaysAddsOnlyToTheTotal(t *testing.T) {
	progress := startServer(t).signIn(rinaEmail).submitAttempts(
		buildAttempt(object{"completedAt": startInstant.Add(-14 * calendar.Day)}),
		buildAttempt(object{"completedAt": startInstant.Add(-14*calendar.Day - time.Second)}),
		buildAttempt(object{"completedAt": "1970-01-01T00:00:00Z"}),
	).Progress

	assert.Equal(t, []int{75, 25}, []int{progress.TotalXP, progress.WeeklyXP})
}

func TestXPBeyond5000InADayAddsOnlyToTheTotal(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	for range 3 {
		attempts := make([]any, 100)
		for index := range attempts {
			attempts[index] = buildAttempt(object{"correct": 9})
		}
		rina.submitAttempts(attempts...)
	}

	progress := rina.submitAttempts().Progress

	assert.Equal(t, []int{5700, 5000}, []int{progress.TotalXP, progress.WeeklyXP})
}

func TestBestResultsAreBounded(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	for batchIndex := range 21 {
		attempts := make([]any, 100)
		for index := range attempts {
			attempts[index] = buildAttempt(object{"lessonId": fmt.Sprintf("lesson-%d-%d", batchIndex, index)})
		}
		rina.submitAttempts(attempts...)
	}

	assert.Len(t, rina.submitAttempts().Progress.BestResults, 2000)
}

func TestAttemptFromAClockResetTo1970KeepsItsXP(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)

	// Midnight in Dhaka on that date precedes the Unix epoch.
	result := rina.submitAttempts(
		buildAttempt(object{"completedAt": "1970-01-01T00:00:00.000Z"}), buildAttempt(object{"completedAt": "1970-01-01T00:00:00+06:00"}))

	assert.EqualValues(t, "accepted", result.Results[0].Status)
	assert.EqualValues(t, "accepted", result.Results[1].Status)
	assert.Equal(t, 50, rina.submitAttempts().Progress.TotalXP)
}
