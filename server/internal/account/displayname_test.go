package account_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func TestDisplayNameIsEmptyUntilChosen(t *testing.T) {
	assert.Empty(t, servertest.Start(t).SignIn(servertest.RinaEmail).User.DisplayName)
}

func TestDisplayNameIsTrimmedAndKeepsJoiners(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)

	user := servertest.Decode[api.User](rina.Send("PATCH", "/account", servertest.Object{"displayName": " র\u200D্যাচেল "}), 200)

	assert.Equal(t, "র\u200D্যাচেল", user.DisplayName)
}

func TestInvalidDisplayNameIsRefused(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	for _, name := range []string{"R", strings.Repeat("ক", 31), "Ri\nna", "Ri\u202Ena", "\u200D\u200C"} {
		rina.Send("PATCH", "/account", servertest.Object{"displayName": name}).AssertError(400, "invalid_request")
	}
}

func signInWithResetName(server *servertest.Server) servertest.Client {
	rina := server.SignIn(servertest.RinaEmail)
	rina.SetDisplayName("Rude Name").RequireStatus(200)
	reset := api.NameReset{ID: rina.User.ID, DisplayName: "Rude Name"}
	server.SignInAsEditor().Send("POST", "/editor/learners/reset-name", reset).RequireStatus(204)
	return rina
}

func TestResetNameCannotBeSetAgain(t *testing.T) {
	rina := signInWithResetName(servertest.Start(t))
	for _, name := range []string{"Rude Name", "rude.name 2", "ＲudeName"} {
		assert.Equal(t, "name_blocked", servertest.Decode[api.ErrorResponse](rina.SetDisplayName(name), 400).Error.Reason, name)
	}
}

func TestAnotherNameCanBeSetAfterAReset(t *testing.T) {
	signInWithResetName(servertest.Start(t)).SetDisplayName("Rina").RequireStatus(200)
}

func TestResetNameIsAllowedAfterThirtyDays(t *testing.T) {
	server := servertest.Start(t)
	rina := signInWithResetName(server)

	server.Clock.Advance(30 * calendar.Day)

	rina.SetDisplayName("Rude Name").RequireStatus(200)
}
