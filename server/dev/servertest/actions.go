package servertest

import (
	"fmt"
	"maps"
	"testing"
	"testing/fstest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog/catalogtest"
)

// Values that tests share.
const (
	RinaEmail   = "rina@example.com"
	KarimEmail  = "karim@example.com"
	EditorEmail = "editor@example.com"
	ProductID   = "moyna_plus_monthly"
)

// StartWithContent is Start with catalogtest's directory published.
func StartWithContent(t *testing.T) *Server {
	server := Start(t)
	server.ImportContent(catalogtest.BuildDirectory())
	return server
}

// ImportWords publishes a dictionary of these headwords as the whole content.
func (server *Server) ImportWords(headwords ...string) {
	rows := make([]string, len(headwords))
	for index, headword := range headwords {
		rows[index] = catalogtest.BuildWordRow(headword, "")
	}
	server.ImportContent(fstest.MapFS{"dictionary/001.tsv": catalogtest.BuildDictionary(rows...)})
}

// SignInAsEditor returns a client for EditorEmail, which has the editor role.
func (server *Server) SignInAsEditor() Client {
	require.NoError(server.T, server.Accounts.GrantEditorRole(server.T.Context(), EditorEmail))
	return server.SignIn(EditorEmail)
}

// BuildAttempt returns a perfect lesson, worth 25 XP, with overrides applied.
func BuildAttempt(overrides Object) Object {
	attempt := Object{
		"id": uuid.NewString(), "type": "lesson", "lessonId": "unit-1-lesson-1",
		"correct": 10, "total": 10, "dailyGoalXp": 20, "completedAt": StartInstant,
	}
	maps.Copy(attempt, overrides)
	return attempt
}

// SubmitAttempts uploads one batch, which may be empty.
func (c Client) SubmitAttempts(attempts ...any) api.AttemptsResponse {
	c.Server.T.Helper()
	return Decode[api.AttemptsResponse](c.Send("POST", "/attempts", Object{"attempts": append([]any{}, attempts...)}), 200)
}

// EarnXP submits a failed unit test and a drill worth xp, which is at most 20.
func (c Client) EarnXP(xp int) {
	c.SubmitAttempts(BuildAttempt(Object{"correct": 0, "type": "unit_test", "lessonId": "unit-1-test"}), BuildAttempt(Object{
		"type": "mistakes_drill", "lessonId": nil, "correct": xp, "total": 20, "completedAt": c.Server.Clock.Now(),
	}))
}

// RequestWord asks for a word to be added to the dictionary.
func (c Client) RequestWord(word string) Response {
	return c.Send("POST", "/word-requests", Object{"word": word})
}

// AskTeacher sends a question without history.
func (c Client) AskTeacher(id uuid.UUID, question string) Response {
	return c.Send("POST", "/chat", Object{"id": id, "question": question, "history": []any{}})
}

// SendReport reports a target with the reason "wrong".
func (c Client) SendReport(id uuid.UUID, targetType, targetID string) Response {
	return c.Send("POST", "/reports", Object{"id": id, "targetType": targetType, "targetId": targetID, "reason": "wrong"})
}

// SendPurchase submits purchase evidence for ProductID.
func (c Client) SendPurchase(store, evidence string) Response {
	return c.Send("POST", "/subscription/purchases", Object{"store": store, "productId": ProductID, "evidence": evidence})
}

// ClaimPurchase claims a purchase of the stand-in store. state is "active", "grace" or "expired".
func (c Client) ClaimPurchase(state string, purchaseID uuid.UUID) api.Subscription {
	return Decode[api.Subscription](c.SendPurchase("google", fmt.Sprintf("fake:%s:%s", state, purchaseID)), 200)
}

// FetchStatus returns the subscription status.
func (c Client) FetchStatus() string {
	return string(Fetch[api.Subscription](c, "/subscription").Status)
}

// AddLearners signs in one learner per XP value, a second apart.
func (server *Server) AddLearners(xpValues ...int) []Client {
	learners := make([]Client, len(xpValues))
	for index, xp := range xpValues {
		server.Clock.Advance(time.Second)
		learners[index] = server.SignIn(fmt.Sprintf("learner-%d@example.com", server.Clock.Now().Unix()))
		learners[index].EarnXP(xp)
	}
	return learners
}

// SetDisplayName asks for a display name.
func (c Client) SetDisplayName(displayName string) Response {
	return c.Send("PATCH", "/account", Object{"displayName": displayName})
}
