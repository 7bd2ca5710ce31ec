package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func (c client) askTeacher(id uuid.UUID, question string) response {
	return c.send("POST", "/chat", api.ChatRequest{ID: id, Question: question, History: []api.ChatTurn{}})
}

func (c client) sendReport(id uuid.UUID, targetType, targetID string) response {
	return c.send("POST", "/reports", object{"id": id, "targetType": targetType, "targetId": targetID, "reason": "wrong"})
}

func (c client) exhaustChatQuota() (acceptedCount int) {
	for c.askTeacher(uuid.New(), "What is a noun?").status == 200 {
		acceptedCount++
		require.LessOrEqual(c.server.t, acceptedCount, 100)
	}
	return acceptedCount
}

func TestFreeUserHas20MessagesADay(t *testing.T) {
	server := startServer(t)
	guest := server.createGuest()
	assert.Equal(t, 20, guest.exhaustChatQuota())
	guest.askTeacher(uuid.New(), "One more").assertError(429, "quota_exceeded")

	server.clock.Advance(calendar.Day)

	assert.Equal(t, 20, fetch[api.ChatHistory](guest, "/chat").RemainingMessageCount)
}

func TestSubscriberInGraceHas100MessagesADay(t *testing.T) {
	guest := startServer(t).createGuest()
	guest.claimPurchase("grace", uuid.New())

	assert.Equal(t, 100, guest.exhaustChatQuota())
}

func TestConcurrentRetriesShareOneReplyAndOneMessage(t *testing.T) {
	guest := startServer(t).createGuest()
	questionID := uuid.New()
	replies := make([]api.ChatResponse, 6)

	runConcurrently(len(replies), func(index int) {
		replies[index] = decode[api.ChatResponse](guest.askTeacher(questionID, "What is a noun?"), 200)
	})

	for _, reply := range replies {
		assert.Equal(t, api.ChatResponse{Reply: replies[0].Reply, RemainingMessageCount: 19}, reply)
	}
}

func TestStoredReplyIsReturnedAfterTheQuotaIsExhausted(t *testing.T) {
	guest := startServer(t).createGuest()
	questionID := uuid.New()
	guest.askTeacher(questionID, "What is a noun?")
	guest.exhaustChatQuota()

	guest.askTeacher(questionID, "What is a noun?").requireStatus(200)
}

func TestBlankQuestionConsumesNoQuota(t *testing.T) {
	guest := startServer(t).createGuest()

	guest.askTeacher(uuid.New(), " \n ").assertError(400, "invalid_request")

	assert.Equal(t, 20, fetch[api.ChatHistory](guest, "/chat").RemainingMessageCount)
}

func TestHistoryListsMessagesOldestFirst(t *testing.T) {
	guest := startServer(t).createGuest()
	firstReply := decode[api.ChatResponse](guest.askTeacher(uuid.New(), "First"), 200).Reply
	guest.askTeacher(uuid.New(), "Second")

	messages := fetch[api.ChatHistory](guest, "/chat").Messages

	require.Len(t, messages, 4)
	assert.Equal(t, []string{"First", firstReply.Text, "Second"}, []string{messages[0].Text, messages[1].Text, messages[2].Text})
}

func TestTeacherLearnsNewlyPublishedContent(t *testing.T) {
	server := startServer(t)
	guest := server.createGuest()
	require.Empty(t, decode[api.ChatResponse](guest.askTeacher(uuid.New(), "What does lantern mean?"), 200).Reply.Links)

	server.importWords("lantern")

	var links []api.ChatLink
	for deadline := time.Now().Add(time.Minute); len(links) == 0 && time.Now().Before(deadline); time.Sleep(200 * time.Millisecond) {
		links = decode[api.ChatResponse](server.createGuest().askTeacher(uuid.New(), "What does lantern mean?"), 200).Reply.Links
	}
	require.NotEmpty(t, links)
	assert.Equal(t, "lantern:noun", links[0].ID)
}

func TestTeacherAnswersWhileItsNewContentCannotBeRead(t *testing.T) {
	server := startServer(t)
	guest := server.createGuest()
	guest.askTeacher(uuid.New(), "What is a noun?").requireStatus(200)
	server.importWords("lantern")

	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE content_items").Error)

	guest.askTeacher(uuid.New(), "What is a verb?").requireStatus(200)
}

func TestRepeatedReportIsStoredOnce(t *testing.T) {
	server := startServer(t)
	guest, reportID := server.createGuest(), uuid.New()
	for range 2 {
		guest.sendReport(reportID, "exercise", "unit-1-lesson-1-1").requireStatus(204)
	}

	assert.EqualValues(t, 1, server.countRows("reports"))
}
