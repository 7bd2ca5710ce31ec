package test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/api"
)

var (
	earlierInstant = startInstant.Add(-2 * time.Hour)
	laterInstant   = startInstant.Add(-time.Hour)
)

func buildMistake(exerciseID string, wrongCount int, updatedAt time.Time) api.Mistake {
	return api.Mistake{ExerciseID: exerciseID, ChunkID: "unit-1", WrongCount: wrongCount, DueAt: startInstant, UpdatedAt: updatedAt}
}

func buildBookmark(isDeleted bool, updatedAt time.Time) api.Bookmark {
	return api.Bookmark{TargetType: "word", TargetID: "book:noun", IsDeleted: isDeleted, UpdatedAt: updatedAt}
}

// buildDeviceState returns one record of each kind, with values that differ by level.
func buildDeviceState(level int, updatedAt time.Time) api.SyncRequest {
	return api.SyncRequest{
		Mistakes:  []api.Mistake{buildMistake("e1", level, updatedAt)},
		Bookmarks: []api.Bookmark{buildBookmark(level == 2, updatedAt)},
		Hearts:    &api.Hearts{Count: level, RefillAt: &startInstant, RewardDate: new("2026-09-02"), UpdatedAt: updatedAt},
		Settings:  &api.Settings{UILanguage: "bn", Theme: "dark", DailyGoalXP: 10 * level, UpdatedAt: updatedAt},
	}
}

func (c client) sendSync(request api.SyncRequest) response {
	request.Mistakes = append([]api.Mistake{}, request.Mistakes...)
	request.Bookmarks = append([]api.Bookmark{}, request.Bookmarks...)
	request.Badges = append([]api.UserBadge{}, request.Badges...)
	return c.send("POST", "/sync", request)
}

func (c client) sync(request api.SyncRequest) api.SyncResponse {
	c.server.t.Helper()
	return decode[api.SyncResponse](c.sendSync(request), 200)
}

func TestLaterRecordsWinInEitherOrder(t *testing.T) {
	server := startServer(t)
	earlier, later := buildDeviceState(1, earlierInstant), buildDeviceState(2, laterInstant)
	for email, requests := range map[string][]api.SyncRequest{rinaEmail: {earlier, later}, karimEmail: {later, earlier}} {
		for _, request := range requests {
			server.signIn(email).sync(request)
		}

		restored := server.signIn(email).sync(api.SyncRequest{})

		assert.Equal(t, later, api.SyncRequest{
			Mistakes: restored.Mistakes, Bookmarks: restored.Bookmarks, Hearts: restored.Hearts, Settings: restored.Settings,
		})
	}
}

func TestCursorReturnsOnlyLaterChanges(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	cursor := rina.sync(buildDeviceState(1, earlierInstant)).Cursor
	rina.sync(api.SyncRequest{Mistakes: []api.Mistake{buildMistake("e2", 1, laterInstant)}})

	result := rina.sync(api.SyncRequest{Cursor: cursor})

	assert.Equal(t, []api.Mistake{buildMistake("e2", 1, laterInstant)}, result.Mistakes)
	assert.Empty(t, result.Bookmarks)
}

func TestLosingRecordReturnsItsWinner(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	winner, loser := buildDeviceState(2, laterInstant), buildDeviceState(1, earlierInstant)
	loser.Cursor = rina.sync(winner).Cursor

	result := rina.sync(loser)

	assert.Equal(t, winner.Mistakes, result.Mistakes)
	assert.Equal(t, winner.Bookmarks, result.Bookmarks)
}

func TestCursorAheadOfTheServerReturnsEverything(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	rina.sync(buildDeviceState(1, earlierInstant))

	assert.Len(t, rina.sync(api.SyncRequest{Cursor: 99}).Mistakes, 1)
}

func TestFutureUpdateTimeIsClamped(t *testing.T) {
	result := startServer(t).signIn(rinaEmail).sync(buildDeviceState(1, startInstant.AddDate(1, 0, 0)))

	assert.Equal(t, []time.Time{startInstant, startInstant, startInstant, startInstant},
		[]time.Time{result.Mistakes[0].UpdatedAt, result.Bookmarks[0].UpdatedAt, result.Hearts.UpdatedAt, result.Settings.UpdatedAt})
}

func TestRepeatedKeyInOneRequestKeepsTheLaterRecord(t *testing.T) {
	mistakes := []api.Mistake{buildMistake("e1", 1, earlierInstant), buildMistake("e1", 2, laterInstant)}

	assert.Equal(t, mistakes[1:], startServer(t).signIn(rinaEmail).sync(api.SyncRequest{Mistakes: mistakes}).Mistakes)
}

func TestBadgeKeepsItsEarliestTime(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	for _, earnedAt := range []time.Time{laterInstant, earlierInstant, startInstant} {
		rina.sync(api.SyncRequest{Badges: []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: earnedAt}}})
	}

	assert.Equal(t, []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: earlierInstant}}, rina.sync(api.SyncRequest{}).Badges)
}

func TestStoredLongestStreakNeverFalls(t *testing.T) {
	server := startServer(t)
	rina := server.signIn(rinaEmail)
	rina.sync(api.SyncRequest{Streak: &api.Streak{StreakDays: 9, LongestStreak: 9}})

	rina.sync(api.SyncRequest{Streak: &api.Streak{StreakDays: 1, LongestStreak: 1}})

	var streak string
	assert.NoError(t, server.DB.Raw("SELECT streak FROM progress").Scan(&streak).Error)
	assert.JSONEq(t, `{"streakDays": 1, "longestStreak": 9, "streakFreezes": 0, "lastActiveDate": null}`, streak)
}

func TestSyncAcceptsAtMost500Records(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	var request api.SyncRequest
	for index := range 500 {
		request.Mistakes = append(request.Mistakes, buildMistake(fmt.Sprint("e", index), 1, startInstant))
	}
	assert.Len(t, rina.sync(request).Mistakes, 500)

	request.Bookmarks = []api.Bookmark{buildBookmark(false, startInstant)}

	rina.sendSync(request).assertError(400, "invalid_request")
}
