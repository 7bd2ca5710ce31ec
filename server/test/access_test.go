// Package test holds the tests that span packages. They drive the server through dev/servertest.
package test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func signToken(t *testing.T, claims jwt.Claims, method jwt.SigningMethod, key any) string {
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestEveryProtectedEndpointRefusesInvalidTokens(t *testing.T) {
	server := servertest.Start(t)
	expiredToken := server.SignIn(servertest.RinaEmail).Token
	server.Clock.Advance(181 * calendar.Day)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.SignIn(servertest.RinaEmail).Token, &claims)
	require.NoError(t, err)
	tokens := []string{
		"", "malformed", expiredToken,
		signToken(t, claims, jwt.SigningMethodHS256, []byte("another secret")),
		signToken(t, claims, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
	}

	endpointCount := 0
	for path, pathItem := range servertest.LoadContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil {
				continue
			}
			endpointCount++
			for _, token := range tokens {
				servertest.Client{Server: server, Token: token}.Send(method, path, nil).AssertError(401, "unauthorized")
			}
		}
	}
	assert.GreaterOrEqual(t, endpointCount, 16)
}

func TestGuestIsRefusedAtAccountEndpoints(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	for _, endpoint := range []string{"POST /attempts", "POST /sync", "GET /league/week", "GET /league/live", "PATCH /account"} {
		method, path, _ := strings.Cut(endpoint, " ")
		guest.Send(method, path, servertest.Object{}).AssertError(403, "account_required")
	}
}

func TestUserCannotReadAnotherUsersData(t *testing.T) {
	server := servertest.Start(t)
	createAccountRecords(server.SignIn(servertest.RinaEmail))
	karim := server.SignIn(servertest.KarimEmail)

	assert.Equal(t, servertest.KarimEmail, *servertest.Fetch[api.User](karim, "/account").Email)
	assert.Empty(t, servertest.Fetch[api.WordRequestList](karim, "/word-requests"))
	assert.Equal(t, api.ChatHistory{Messages: []api.ChatMessage{}, RemainingMessageCount: 20}, servertest.Fetch[api.ChatHistory](karim, "/chat"))
	assert.Equal(t, api.SubscriptionStatusNone, servertest.Fetch[api.Subscription](karim, "/subscription").Status)
	assert.Equal(t, api.Progress{DailyTotals: []api.DailyTotal{}, BestResults: []api.BestResult{}}, karim.SubmitAttempts().Progress)
	assert.Equal(t, api.SyncResponse{Mistakes: []api.Mistake{}, Bookmarks: []api.Bookmark{}, Badges: []api.UserBadge{}},
		servertest.SyncRecords(karim, api.SyncRequest{}))
	assert.NotContains(t, string(karim.Send("GET", "/league/week", nil).RequireStatus(200).Body), "@")
}

func TestUserCannotChangeAnotherUsersData(t *testing.T) {
	server := servertest.Start(t)
	rina, karim := server.SignIn(servertest.RinaEmail), server.SignIn(servertest.KarimEmail)
	createAccountRecords(rina)
	readState := func() []any {
		synced := servertest.SyncRecords(rina, api.SyncRequest{})
		return []any{
			servertest.Fetch[api.User](rina, "/account"), servertest.Fetch[api.WordRequestList](rina, "/word-requests"), servertest.Fetch[api.ChatHistory](rina, "/chat"),
			servertest.Fetch[api.Subscription](rina, "/subscription"), rina.SubmitAttempts(), synced.Mistakes, synced.Bookmarks, synced.Hearts,
		}
	}
	expectedState := readState()
	server.Clock.Advance(time.Minute)

	createAccountRecords(karim)
	servertest.SyncRecords(karim, api.SyncRequest{
		Mistakes:  []api.Mistake{servertest.BuildMistake("e1", 9, server.Clock.Now())},
		Bookmarks: []api.Bookmark{servertest.BuildBookmark(true, server.Clock.Now())},
	})
	karim.Send("PATCH", "/account", servertest.Object{"displayName": "Karim", "id": rina.User.ID}).RequireStatus(200)
	karim.Send("DELETE", "/account", nil).RequireStatus(204)

	assert.Equal(t, expectedState, readState())
}

func TestAnotherUsersAttemptIDEarnsNothing(t *testing.T) {
	server := servertest.Start(t)
	attempt := servertest.BuildAttempt(nil)
	server.SignIn(servertest.RinaEmail).SubmitAttempts(attempt)

	result := server.SignIn(servertest.KarimEmail).SubmitAttempts(attempt)

	assert.Equal(t, api.AttemptResultStatusDuplicate, result.Results[0].Status)
	assert.Zero(t, result.Progress.TotalXP)
}

func TestAnotherUsersQuestionIDRevealsNothing(t *testing.T) {
	server := servertest.Start(t)
	questionID := uuid.New()
	firstReply := servertest.Decode[api.ChatResponse](server.CreateGuest().AskTeacher(questionID, "What is a noun?"), 200).Reply

	secondReply := servertest.Decode[api.ChatResponse](server.CreateGuest().AskTeacher(questionID, "What is a verb?"), 200).Reply

	assert.NotEqual(t, firstReply.ID, secondReply.ID)
}

func TestOnlyTheRecipientCanReportAReply(t *testing.T) {
	server := servertest.Start(t)
	recipient := server.CreateGuest()
	replyID := servertest.Decode[api.ChatResponse](recipient.AskTeacher(uuid.New(), "What is a noun?"), 200).Reply.ID.String()

	server.CreateGuest().SendReport(uuid.New(), "teacher_reply", replyID).AssertError(404, "not_found")
	recipient.SendReport(uuid.New(), "teacher_reply", replyID).RequireStatus(204)
}
