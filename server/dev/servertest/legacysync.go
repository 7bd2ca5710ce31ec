package servertest

import (
	"time"

	"moyna/server/internal/api"
)

// BuildMistake returns a mistake in unit 1 that is due at StartInstant.
func BuildMistake(exerciseID string, wrongCount int, updatedAt time.Time) api.Mistake {
	return api.Mistake{ExerciseID: exerciseID, ChunkID: "unit-1", WrongCount: wrongCount, DueAt: StartInstant, UpdatedAt: updatedAt}
}

// BuildBookmark returns a bookmark of the word "book".
func BuildBookmark(isDeleted bool, updatedAt time.Time) api.Bookmark {
	return api.Bookmark{TargetType: "word", TargetID: "book:noun", IsDeleted: isDeleted, UpdatedAt: updatedAt}
}

// BuildDeviceState returns one record of each kind, with values that differ by level.
func BuildDeviceState(level int, updatedAt time.Time) api.SyncRequest {
	return api.SyncRequest{
		Mistakes:  []api.Mistake{BuildMistake("e1", level, updatedAt)},
		Bookmarks: []api.Bookmark{BuildBookmark(level == 2, updatedAt)},
		Hearts:    &api.Hearts{Count: level, RefillAt: &StartInstant, RewardDate: new("2026-09-02"), UpdatedAt: updatedAt},
		Settings:  &api.Settings{UILanguage: "bn", Theme: "dark", DailyGoalXP: 10 * level, UpdatedAt: updatedAt},
	}
}

// SendSync posts request to /sync, with empty lists in place of nil ones.
func SendSync(c Client, request api.SyncRequest) Response {
	request.Mistakes = append([]api.Mistake{}, request.Mistakes...)
	request.Bookmarks = append([]api.Bookmark{}, request.Bookmarks...)
	request.Badges = append([]api.UserBadge{}, request.Badges...)
	return c.Send("POST", "/sync", request)
}

// SyncRecords is SendSync for a request that must succeed.
func SyncRecords(c Client, request api.SyncRequest) api.SyncResponse {
	c.Server.T.Helper()
	return Decode[api.SyncResponse](SendSync(c, request), 200)
}
