package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

// createGuestRecords adds a row to each table that a guest can write.
func createGuestRecords(c servertest.Client) {
	c.RequestWord("zzyzx").RequireStatus(201)
	c.AskTeacher(uuid.New(), "Check: They are happy.").RequireStatus(200)
	c.SendReport(uuid.New(), "word", "book:noun").RequireStatus(204)
	c.ClaimPurchase("active", uuid.New())
}

func createAccountRecords(c servertest.Client) {
	c.Send("POST", "/writing/check", api.WritingCheckRequest{Text: "I like rice."}).RequireStatus(200)
	createGuestRecords(c)
	// A reservation exists only while its question is in progress.
	require.NoError(c.Server.T, c.Server.DB.Exec("INSERT INTO chat_reservations VALUES (?, ?, now())", c.User.ID, uuid.New()).Error)
	c.EarnXP(10)
	c.Send("POST", "/records", servertest.Object{"deviceId": uuid.New(), "cursor": 0}).RequireStatus(200)
	c.Send("PATCH", "/account", servertest.Object{"displayName": "Rude Name"}).RequireStatus(200)
	require.NoError(c.Server.T, c.Server.Accounts.ResetDisplayName(c.Server.T.Context(), c.User.ID, "Rude Name"))
	require.NoError(c.Server.T, c.Server.League.ExcludeUser(c.Server.T.Context(), c.User.ID))
	servertest.SyncRecords(c, api.SyncRequest{
		Mistakes: []api.Mistake{servertest.BuildMistake("e1", 1, servertest.StartInstant)}, Bookmarks: []api.Bookmark{servertest.BuildBookmark(false, servertest.StartInstant)},
		Badges: []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: servertest.StartInstant}}, Hearts: &api.Hearts{Count: 3, UpdatedAt: servertest.StartInstant},
	})
}

func TestGuestRecordsMoveToTheAccount(t *testing.T) {
	server := servertest.Start(t)
	server.SignIn(servertest.RinaEmail).RequestWord("zzyzx").RequireStatus(201)
	guest := server.CreateGuest()
	createGuestRecords(guest)

	rina := guest.SignIn(servertest.RinaEmail)

	assert.Len(t, servertest.Fetch[api.WordRequestList](rina, "/word-requests"), 1)
	history := servertest.Fetch[api.ChatHistory](rina, "/chat")
	assert.Len(t, history.Messages, 2)
	assert.Equal(t, 99, history.RemainingMessageCount)
	assert.EqualValues(t, 1, server.CountRows("reports"))
	assert.Empty(t, server.ListTablesContaining(guest.User.ID.String()))
}

func TestSwitchingAccountsMovesNothing(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	createGuestRecords(rina)

	karim := rina.SignIn(servertest.KarimEmail)

	assert.Empty(t, servertest.Fetch[api.WordRequestList](karim, "/word-requests"))
	assert.Len(t, servertest.Fetch[api.WordRequestList](rina, "/word-requests"), 1)
}

func TestDeletionLeavesNoRowThatRefersToTheUser(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)
	createAccountRecords(rina)
	var userTables []string
	require.NoError(t, server.DB.Raw(
		"SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'",
	).Scan(&userTables).Error)
	require.Subset(t, server.ListTablesContaining(rina.User.ID.String()), userTables, "createAccountRecords must fill every user table")

	rina.Send("DELETE", "/account", nil).RequireStatus(204)

	assert.Empty(t, server.ListTablesContaining(rina.User.ID.String()))
	assert.Empty(t, server.ListTablesContaining(servertest.RinaEmail))
}
