package teacher_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func TestHistoryKeepsASavedReplyThatIsOlderThanTheLatest100(t *testing.T) {
	server := servertest.Start(t)
	learner := server.SignIn("rina@example.com")
	reply := servertest.Decode[api.ChatResponse](learner.AskTeacher(uuid.New(), "Saved"), 200).Reply
	bookmark := servertest.Object{"targetType": "teacher_reply", "targetId": reply.ID, "isDeleted": false, "updatedAt": "2026-01-01T00:00:00Z"}
	learner.Send("POST", "/sync", servertest.Object{"cursor": 0, "mistakes": []servertest.Object{}, "badges": []servertest.Object{}, "bookmarks": []servertest.Object{bookmark}}).RequireStatus(200)
	for range 6 {
		exhaustChatQuota(learner)
		server.Clock.Advance(calendar.Day)
	}

	messages := servertest.Fetch[api.ChatHistory](learner, "/chat").Messages

	assert.Len(t, messages, 202)
	assert.Equal(t, "Saved", messages[0].Text)
}
