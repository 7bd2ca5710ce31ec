package test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func signToken(t *testing.T, claims jwt.Claims, method jwt.SigningMethod, key any) string {
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestEveryProtectedEndpointRefusesInvalidTokens(t *testing.T) {
	server := startServer(t)
	expiredToken := server.signIn(rinaEmail).token
	server.clock.Advance(181 * calendar.Day)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.signIn(rinaEmail).token, &claims)
	require.NoError(t, err)
	tokens := []string{
		"", "malformed", expiredToken,
		signToken(t, claims, jwt.SigningMethodHS256, []byte("another secret")),
		signToken(t, claims, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
	}

	endpointCount := 0
	for path, pathItem := range loadContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil {
				continue
			}
			endpointCount++
			for _, token := range tokens {
				client{server: server, token: token}.send(method, path, nil).assertError(401, "unauthorized")
			}
		}
	}
	assert.GreaterOrEqual(t, endpointCount, 16)
}

func TestGuestIsRefusedAtAccountEndpoints(t *testing.T) {
	guest := startServer(t).createGuest()
	for _, endpoint := range []string{"POST /attempts", "POST /sync", "GET /league/week", "GET /league/live", "PATCH /account"} {
		method, path, _ := strings.Cut(endpoint, " ")
		guest.send(method, path, object{}).assertError(403, "account_required")
	}
}

func TestUserCannotReadAnotherUsersData(t *testing.T) {
	server := startServer(t)
	server.signIn(rinaEmail).createAccountRecords()
	karim := server.signIn(karimEmail)

	assert.Equal(t, karimEmail, *fetch[api.User](karim, "/account").Email)
	assert.Empty(t, fetch[api.WordRequestList](karim, "/word-requests"))
	assert.Equal(t, api.ChatHistory{Messages: []api.ChatMessage{}, RemainingMessageCount: 20}, fetch[api.ChatHistory](karim, "/chat"))
	assert.Equal(t, api.SubscriptionStatusNone, fetch[api.Subscription](karim, "/subscription").Status)
	assert.Equal(t, api.Progress{DailyTotals: []api.DailyTotal{}, BestResults: []api.BestResult{}}, karim.submitAttempts().Progress)
	assert.Equal(t, api.SyncResponse{Mistakes: []api.Mistake{}, Bookmarks: []api.Bookmark{}, Badges: []api.UserBadge{}},
		karim.sync(api.SyncRequest{}))
	assert.NotContains(t, string(karim.send("GET", "/league/week", nil).requireStatus(200).body), "@")
}

func TestUserCannotChangeAnotherUsersData(t *testing.T) {
	server := startServer(t)
	rina, karim := server.signIn(rinaEmail), server.signIn(karimEmail)
	rina.createAccountRecords()
	readState := func() []any {
		synced := rina.sync(api.SyncRequest{})
		return []any{
			fetch[api.User](rina, "/account"), fetch[api.WordRequestList](rina, "/word-requests"), fetch[api.ChatHistory](rina, "/chat"),
			fetch[api.Subscription](rina, "/subscription"), rina.submitAttempts(), synced.Mistakes, synced.Bookmarks, synced.Hearts,
		}
	}
	expectedState := readState()
	server.clock.Advance(time.Minute)

	karim.createAccountRecords()
	karim.sync(api.SyncRequest{
		Mistakes:  []api.Mistake{buildMistake("e1", 9, server.clock.Now())},
		Bookmarks: []api.Bookmark{buildBookmark(true, server.clock.Now())},
	})
	karim.send("PATCH", "/account", object{"displayName": "Karim", "id": rina.user.ID}).requireStatus(200)
	karim.send("DELETE", "/account", nil).requireStatus(204)

	assert.Equal(t, expectedState, readState())
}

func TestAnotherUsersAttemptIDEarnsNothing(t *testing.T) {
	server := startServer(t)
	attempt := buildAttempt(nil)
	server.signIn(rinaEmail).submitAttempts(attempt)

	result := server.signIn(karimEmail).submitAttempts(attempt)

	assert.Equal(t, api.AttemptResultStatusDuplicate, result.Results[0].Status)
	assert.Zero(t, result.Progress.TotalXP)
}

func TestAnotherUsersQuestionIDRevealsNothing(t *testing.T) {
	server := startServer(t)
	questionID := uuid.New()
	firstReply := decode[api.ChatResponse](server.createGuest().askTeacher(questionID, "What is a noun?"), 200).Reply

	secondReply := decode[api.ChatResponse](server.createGuest().askTeacher(questionID, "What is a verb?"), 200).Reply

	assert.NotEqual(t, firstReply.ID, secondReply.ID)
}

func TestOnlyTheRecipientCanReportAReply(t *testing.T) {
	server := startServer(t)
	recipient := server.createGuest()
	replyID := decode[api.ChatResponse](recipient.askTeacher(uuid.New(), "What is a noun?"), 200).Reply.ID.String()

	server.createGuest().sendReport(uuid.New(), "teacher_reply", replyID).assertError(404, "not_found")
	recipient.sendReport(uuid.New(), "teacher_reply", replyID).requireStatus(204)
}
