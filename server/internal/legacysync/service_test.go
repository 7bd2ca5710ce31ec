package legacysync_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

var (
	earlierInstant = servertest.StartInstant.Add(-2 * time.Hour)
	laterInstant   = servertest.StartInstant.Add(-time.Hour)
)

func buildMistake(exerciseID string, wrongCount int, updatedAt time.Time) api.Mistake {
	return api.Mistake{ExerciseID: exerciseID, ChunkID: "unit-1", WrongCount: wrongCount, DueAt: servertest.StartInstant, UpdatedAt: updatedAt}
}

func buildBookmark(isDeleted bool, updatedAt time.Time) api.Bookmark {
	return api.Bookmark{TargetType: "word", TargetID: "book:noun", IsDeleted: isDeleted, UpdatedAt: updatedAt}
}

// buildDeviceState returns one record of each kind, with values that differ by level.
func buildDeviceState(level int, updatedAt time.Time) api.SyncRequest {
	return api.SyncRequest{
		Mistakes:  []api.Mistake{buildMistake("e1", level, updatedAt)},
		Bookmarks: []api.Bookmark{buildBookmark(level == 2, updatedAt)},
		Hearts:    &api.Hearts{Count: level, RefillAt: &servertest.StartInstant, RewardDate: new("2026-09-02"), UpdatedAt: updatedAt},
		Settings:  &api.Settings{UILanguage: "bn", Theme: "dark", DailyGoalXP: 10 * level, UpdatedAt: updatedAt},
	}
}

func sendSync(c servertest.Client, request api.SyncRequest) servertest.Response {
	request.Mistakes = append([]api.Mistake{}, request.Mistakes...)
	request.Bookmarks = append([]api.Bookmark{}, request.Bookmarks...)
	request.Badges = append([]api.UserBadge{}, request.Badges...)
	return c.Send("POST", "/sync", request)
}

func syncRecords(c servertest.Client, request api.SyncRequest) api.SyncResponse {
	c.Server.T.Helper()
	return servertest.Decode[api.SyncResponse](sendSync(c, request), 200)
}

func TestLaterRecordsWinInEitherOrder(t *testing.T) {
	server := servertest.Start(t)
	earlier, later := buildDeviceState(1, earlierInstant), buildDeviceState(2, laterInstant)
	for email, requests := range map[string][]api.SyncRequest{servertest.RinaEmail: {earlier, later}, servertest.KarimEmail: {later, earlier}} {
		for _, request := range requests {
			syncRecords(server.SignIn(email), request)
		}

		restored := syncRecords(server.SignIn(email), api.SyncRequest{})

		assert.Equal(t, later, api.SyncRequest{
			Mistakes: restored.Mistakes, Bookmarks: restored.Bookmarks, Hearts: restored.Hearts, Settings: restored.Settings,
		})
	}
}

func TestCursorReturnsOnlyLaterChanges(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	cursor := syncRecords(rina, buildDeviceState(1, earlierInstant)).Cursor
	syncRecords(rina, api.SyncRequest{Mistakes: []api.Mistake{buildMistake("e2", 1, laterInstant)}})

	result := syncRecords(rina, api.SyncRequest{Cursor: cursor})

	assert.Equal(t, []api.Mistake{buildMistake("e2", 1, laterInstant)}, result.Mistakes)
	assert.Empty(t, result.Bookmarks)
}

func TestLosingRecordReturnsItsWinner(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	winner, loser := buildDeviceState(2, laterInstant), buildDeviceState(1, earlierInstant)
	loser.Cursor = syncRecords(rina, winner).Cursor

	result := syncRecords(rina, loser)

	assert.Equal(t, winner.Mistakes, result.Mistakes)
	assert.Equal(t, winner.Bookmarks, result.Bookmarks)
}

func TestCursorAheadOfTheServerReturnsEverything(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	syncRecords(rina, buildDeviceState(1, earlierInstant))

	assert.Len(t, syncRecords(rina, api.SyncRequest{Cursor: 99}).Mistakes, 1)
}

func TestFutureUpdateTimeIsClamped(t *testing.T) {
	result := syncRecords(servertest.Start(t).SignIn(servertest.RinaEmail), buildDeviceState(1, servertest.StartInstant.AddDate(1, 0, 0)))

	assert.Equal(t, servertest.StartInstant, result.Mistakes[0].UpdatedAt)
	assert.Equal(t, servertest.StartInstant, result.Bookmarks[0].UpdatedAt)
	assert.Equal(t, servertest.StartInstant, result.Hearts.UpdatedAt)
	assert.Equal(t, servertest.StartInstant, result.Settings.UpdatedAt)
}

func TestRepeatedKeyInOneRequestKeepsTheLaterRecord(t *testing.T) {
	mistakes := []api.Mistake{buildMistake("e1", 1, earlierInstant), buildMistake("e1", 2, laterInstant)}

	assert.Equal(t, mistakes[1:], syncRecords(servertest.Start(t).SignIn(servertest.RinaEmail), api.SyncRequest{Mistakes: mistakes}).Mistakes)
}

func TestBadgeKeepsItsEarliestTime(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	for _, earnedAt := range []time.Time{laterInstant, earlierInstant, servertest.StartInstant} {
		syncRecords(rina, api.SyncRequest{Badges: []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: earnedAt}}})
	}

	assert.Equal(t, []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: earlierInstant}}, syncRecords(rina, api.SyncRequest{}).Badges)
}

func TestStoredLongestStreakNeverFalls(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)
	syncRecords(rina, api.SyncRequest{Streak: &api.Streak{StreakDays: 9, LongestStreak: 9}})

	syncRecords(rina, api.SyncRequest{Streak: &api.Streak{StreakDays: 1, LongestStreak: 1}})

	var streak string
	assert.NoError(t, server.DB.Raw("SELECT value FROM synced_records WHERE collection = 'streak'").Scan(&streak).Error)
	assert.JSONEq(t, `{"streakDays": 1, "longestStreak": 9, "streakFreezes": 0, "lastActiveDate": null}`, streak)
}

func TestSyncAcceptsAtMost500Records(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	var request api.SyncRequest
	for index := range 500 {
		request.Mistakes = append(request.Mistakes, buildMistake(fmt.Sprint("e", index), 1, servertest.StartInstant))
	}
	assert.Len(t, syncRecords(rina, request).Mistakes, 500)

	request.Bookmarks = []api.Bookmark{buildBookmark(false, servertest.StartInstant)}

	sendSync(rina, request).AssertError(400, "invalid_request")
}
