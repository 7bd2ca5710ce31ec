package teacher_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

// The checker answers this without any published content.
const answerableQuestion = "Check: They are happy."

func exhaustChatQuota(c servertest.Client) (acceptedCount int) {
	for c.AskTeacher(uuid.New(), answerableQuestion).Status == 200 {
		acceptedCount++
		require.LessOrEqual(c.Server.T, acceptedCount, 100)
	}
	return acceptedCount
}

func TestFreeUserHas20MessagesADay(t *testing.T) {
	server := servertest.Start(t)
	guest := server.CreateGuest()
	assert.Equal(t, 20, exhaustChatQuota(guest))
	guest.AskTeacher(uuid.New(), "One more").AssertError(429, "quota_exceeded")

	server.Clock.Advance(calendar.Day)

	assert.Equal(t, 20, servertest.Fetch[api.ChatHistory](guest, "/chat").RemainingMessageCount)
}

func TestSubscriberInGraceHas100MessagesADay(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	guest.ClaimPurchase("grace", uuid.New())

	assert.Equal(t, 100, exhaustChatQuota(guest))
}

func TestConcurrentRetriesShareOneReplyAndOneMessage(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	questionID := uuid.New()
	replies := make([]api.ChatResponse, 6)

	servertest.RunConcurrently(len(replies), func(index int) {
		replies[index] = servertest.Decode[api.ChatResponse](guest.AskTeacher(questionID, answerableQuestion), 200)
	})

	for _, reply := range replies {
		assert.Equal(t, api.ChatResponse{Reply: replies[0].Reply, RemainingMessageCount: 19}, reply)
	}
}

func TestStoredReplyIsReturnedAfterTheQuotaIsExhausted(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	questionID := uuid.New()
	guest.AskTeacher(questionID, answerableQuestion)
	exhaustChatQuota(guest)

	guest.AskTeacher(questionID, answerableQuestion).RequireStatus(200)
}

func TestBlankQuestionConsumesNoQuota(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()

	guest.AskTeacher(uuid.New(), " \n ").AssertError(400, "invalid_request")

	assert.Equal(t, 20, servertest.Fetch[api.ChatHistory](guest, "/chat").RemainingMessageCount)
}

func TestHistoryListsMessagesOldestFirst(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	firstReply := servertest.Decode[api.ChatResponse](guest.AskTeacher(uuid.New(), "First"), 200).Reply
	guest.AskTeacher(uuid.New(), "Second")

	messages := servertest.Fetch[api.ChatHistory](guest, "/chat").Messages

	require.Len(t, messages, 4)
	assert.Equal(t, []string{"First", firstReply.Text, "Second"}, []string{messages[0].Text, messages[1].Text, messages[2].Text})
}

func TestTeacherLearnsNewlyPublishedContent(t *testing.T) {
	server := servertest.Start(t)
	guest := server.CreateGuest()
	require.Empty(t, servertest.Decode[api.ChatResponse](guest.AskTeacher(uuid.New(), "What does lantern mean?"), 200).Reply.Links)

	server.ImportWords("lantern")

	var links []api.ChatLink
	for deadline := time.Now().Add(time.Minute); len(links) == 0 && time.Now().Before(deadline); time.Sleep(200 * time.Millisecond) {
		links = servertest.Decode[api.ChatResponse](server.CreateGuest().AskTeacher(uuid.New(), "What does lantern mean?"), 200).Reply.Links
	}
	require.NotEmpty(t, links)
	assert.Equal(t, "lantern:noun", links[0].ID)
}

func TestTeacherAnswersWhileItsNewContentCannotBeRead(t *testing.T) {
	server := servertest.Start(t)
	guest := server.CreateGuest()
	guest.AskTeacher(uuid.New(), answerableQuestion).RequireStatus(200)
	server.ImportWords("lantern")

	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE content_items").Error)

	guest.AskTeacher(uuid.New(), "What is a verb?").RequireStatus(200)
}

func TestRepeatedReportIsStoredOnce(t *testing.T) {
	server := servertest.Start(t)
	guest, reportID := server.CreateGuest(), uuid.New()
	for range 2 {
		guest.SendReport(reportID, "exercise", "unit-1-lesson-1-1").RequireStatus(204)
	}

	assert.EqualValues(t, 1, server.CountRows("reports"))
}

func TestAPlanLinkIsNotAmongTheLinksThatEveryClientMustKnow(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()

	reply := servertest.Decode[api.ChatResponse](guest.AskTeacher(uuid.New(), "english shekhar ekta routine dao"), 200).Reply

	assert.Empty(t, reply.Links)
	assert.Equal(t, &[]api.ChatExtraLink{{Type: "plan", ID: "today", Title: "Today's plan (আজকের পরিকল্পনা)"}}, reply.ExtraLinks)
}
