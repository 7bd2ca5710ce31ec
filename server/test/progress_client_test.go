package test

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"moyna/server/internal/api"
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
