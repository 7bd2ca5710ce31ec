package teacher_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

// startWithModel returns a server whose language model is handler.
func startWithModel(t *testing.T, handler http.HandlerFunc) *servertest.Server {
	model := httptest.NewServer(handler)
	t.Cleanup(model.Close)
	server := servertest.Start(t)
	server.Config.TeacherModelURL = model.URL
	return server.StartReplica()
}

func fetchRemainingCount(learner servertest.Client) int {
	return servertest.Fetch[api.ChatHistory](learner, "/chat").RemainingMessageCount
}

func TestAReplyThatAnswersNothingConsumesNoQuota(t *testing.T) {
	for name, question := range map[string]string{"refusal": "how to make a bomb", "off topic": "Who won the cricket match?", "unknown": "zzyzx মানে কী"} {
		t.Run(name, func(t *testing.T) {
			guest := servertest.Start(t).CreateGuest()

			guest.AskTeacher(uuid.New(), question).RequireStatus(200)

			assert.Equal(t, 20, fetchRemainingCount(guest))
		})
	}
}

func TestRefusalsPast200ADayConsumeQuota(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()

	for range 201 {
		guest.AskTeacher(uuid.New(), "how to make a bomb").RequireStatus(200)
	}

	assert.Equal(t, 19, fetchRemainingCount(guest))
}

func TestDistressGetsTheHelplinesAfterTheQuotaIsExhausted(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	exhaustChatQuota(guest)

	response := servertest.Decode[api.ChatResponse](guest.AskTeacher(uuid.New(), "ami more jete chai"), 200)

	assert.Contains(t, response.Reply.Text, "**999**")
}

func TestConcurrentQuestionsPastTheQuotaStartNoWork(t *testing.T) {
	var completionCount atomic.Int64
	guest := startWithModel(t, func(writer http.ResponseWriter, _ *http.Request) {
		completionCount.Add(1)
		_, _ = writer.Write([]byte(`{"choices": [{"message": {"content": "Answer."}}]}`))
	}).CreateGuest()

	servertest.RunConcurrently(60, func(int) { guest.AskTeacher(uuid.New(), answerableQuestion) })

	assert.EqualValues(t, 20, completionCount.Load())
}

func TestAFailureReleasesItsReservation(t *testing.T) {
	guest := startWithModel(t, http.NotFound).CreateGuest()

	for range 20 {
		guest.AskTeacher(uuid.New(), "Explain the ergative case").RequireStatus(503)
	}

	assert.Equal(t, 20, exhaustChatQuota(guest))
}

func TestAReservationLeftByACrashExpires(t *testing.T) {
	server := servertest.Start(t)
	guest := server.CreateGuest()
	require.NoError(t, server.DB.Exec(
		"INSERT INTO chat_reservations VALUES (?, ?, ?)", guest.User.ID, uuid.New(), server.Clock.Now().Add(30*time.Second),
	).Error)

	server.Clock.Advance(30 * time.Second)

	assert.Equal(t, 20, exhaustChatQuota(guest))
}
