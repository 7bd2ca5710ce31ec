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

func TestLaterRecordsWinInEitherOrder(t *testing.T) {
	server := servertest.Start(t)
	earlier, later := servertest.BuildDeviceState(1, earlierInstant), servertest.BuildDeviceState(2, laterInstant)
	for email, requests := range map[string][]api.SyncRequest{servertest.RinaEmail: {earlier, later}, servertest.KarimEmail: {later, earlier}} {
		for _, request := range requests {
			servertest.SyncRecords(server.SignIn(email), request)
		}

		restored := servertest.SyncRecords(server.SignIn(email), api.SyncRequest{})

		assert.Equal(t, later, api.SyncRequest{
			Mistakes: restored.Mistakes, Bookmarks: restored.Bookmarks, Hearts: restored.Hearts, Settings: restored.Settings,
		})
	}
}

func TestCursorReturnsOnlyLaterChanges(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	cursor := servertest.SyncRecords(rina, servertest.BuildDeviceState(1, earlierInstant)).Cursor
	servertest.SyncRecords(rina, api.SyncRequest{Mistakes: []api.Mistake{servertest.BuildMistake("e2", 1, laterInstant)}})

	result := servertest.SyncRecords(rina, api.SyncRequest{Cursor: cursor})

	assert.Equal(t, []api.Mistake{servertest.BuildMistake("e2", 1, laterInstant)}, result.Mistakes)
	assert.Empty(t, result.Bookmarks)
}

func TestLosingRecordReturnsItsWinner(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	winner, loser := servertest.BuildDeviceState(2, laterInstant), servertest.BuildDeviceState(1, earlierInstant)
	loser.Cursor = servertest.SyncRecords(rina, winner).Cursor

	result := servertest.SyncRecords(rina, loser)

	assert.Equal(t, winner.Mistakes, result.Mistakes)
	assert.Equal(t, winner.Bookmarks, result.Bookmarks)
}

func TestCursorAheadOfTheServerReturnsEverything(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	servertest.SyncRecords(rina, servertest.BuildDeviceState(1, earlierInstant))

	assert.Len(t, servertest.SyncRecords(rina, api.SyncRequest{Cursor: 99}).Mistakes, 1)
}

func TestFutureUpdateTimeIsClamped(t *testing.T) {
	result := servertest.SyncRecords(servertest.Start(t).SignIn(servertest.RinaEmail), servertest.BuildDeviceState(1, servertest.StartInstant.AddDate(1, 0, 0)))

	assert.Equal(t, servertest.StartInstant, result.Mistakes[0].UpdatedAt)
	assert.Equal(t, servertest.StartInstant, result.Bookmarks[0].UpdatedAt)
	assert.Equal(t, servertest.StartInstant, result.Hearts.UpdatedAt)
	assert.Equal(t, servertest.StartInstant, result.Settings.UpdatedAt)
}

func TestRepeatedKeyInOneRequestKeepsTheLaterRecord(t *testing.T) {
	mistakes := []api.Mistake{servertest.BuildMistake("e1", 1, earlierInstant), servertest.BuildMistake("e1", 2, laterInstant)}

	assert.Equal(t, mistakes[1:], servertest.SyncRecords(servertest.Start(t).SignIn(servertest.RinaEmail), api.SyncRequest{Mistakes: mistakes}).Mistakes)
}

func TestBadgeKeepsItsEarliestTime(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	for _, earnedAt := range []time.Time{laterInstant, earlierInstant, servertest.StartInstant} {
		servertest.SyncRecords(rina, api.SyncRequest{Badges: []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: earnedAt}}})
	}

	assert.Equal(t, []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: earlierInstant}}, servertest.SyncRecords(rina, api.SyncRequest{}).Badges)
}

func TestStoredLongestStreakNeverFalls(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)
	servertest.SyncRecords(rina, api.SyncRequest{Streak: &api.Streak{StreakDays: 9, LongestStreak: 9}})

	servertest.SyncRecords(rina, api.SyncRequest{Streak: &api.Streak{StreakDays: 1, LongestStreak: 1}})

	var streak string
	assert.NoError(t, server.DB.Raw("SELECT value FROM synced_records WHERE collection = 'streak'").Scan(&streak).Error)
	assert.JSONEq(t, `{"streakDays": 1, "longestStreak": 9, "streakFreezes": 0, "lastActiveDate": null}`, streak)
}

func TestSyncAcceptsAtMost500Records(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	var request api.SyncRequest
	for index := range 500 {
		request.Mistakes = append(request.Mistakes, servertest.BuildMistake(fmt.Sprint("e", index), 1, servertest.StartInstant))
	}
	assert.Len(t, servertest.SyncRecords(rina, request).Mistakes, 500)

	request.Bookmarks = []api.Bookmark{servertest.BuildBookmark(false, servertest.StartInstant)}

	servertest.SendSync(rina, request).AssertError(400, "invalid_request")
}
