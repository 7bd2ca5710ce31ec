package test

import (
	"time"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

var earlierInstant = servertest.StartInstant.Add(-2 * time.Hour)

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

func sync(c servertest.Client, request api.SyncRequest) api.SyncResponse {
	c.Server.T.Helper()
	return servertest.Decode[api.SyncResponse](sendSync(c, request), 200)
}
