package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func TestHistoryKeepsASavedReplyThatIsOlderThanTheLatest100(t *testing.T) {
	server := startServer(t)
	learner := server.signIn("rina@example.com")
	reply := decode[api.ChatResponse](learner.askTeacher(uuid.New(), "Saved"), 200).Reply
	bookmark := object{"targetType": "teacher_reply", "targetId": reply.ID, "isDeleted": false, "updatedAt": "2026-01-01T00:00:00Z"}
	learner.send("POST", "/sync", object{"cursor": 0, "mistakes": []object{}, "badges": []object{}, "bookmarks": []object{bookmark}}).requireStatus(200)
	for range 6 {
		learner.exhaustChatQuota()
		server.clock.Advance(calendar.Day)
	}

	messages := fetch[api.ChatHistory](learner, "/chat").Messages

	assert.Len(t, messages, 202)
	assert.Equal(t, "Saved", messages[0].Text)
}
