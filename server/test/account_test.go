package test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
)

// createGuestRecords adds a row to each table that a guest can write.
func (c client) createGuestRecords() {
	c.requestWord("zzyzx").requireStatus(201)
	c.askTeacher(uuid.New(), "Check: They are happy.").requireStatus(200)
	c.sendReport(uuid.New(), "word", "book:noun").requireStatus(204)
	c.claimPurchase("active", uuid.New())
}

func (c client) createAccountRecords() {
	c.checkWriting("I like rice.").requireStatus(200)
	c.createGuestRecords()
	// A reservation exists only while its question is in progress.
	require.NoError(c.server.t, c.server.DB.Exec("INSERT INTO chat_reservations VALUES (?, ?, now())", c.user.ID, uuid.New()).Error)
	c.earnXP(10)
	c.send("POST", "/records", object{"deviceId": uuid.New(), "cursor": 0}).requireStatus(200)
	c.send("PATCH", "/account", object{"displayName": "Rude Name"}).requireStatus(200)
	require.NoError(c.server.t, c.server.Accounts.ResetDisplayName(c.server.t.Context(), c.user.ID, "Rude Name"))
	require.NoError(c.server.t, c.server.League.ExcludeUser(c.server.t.Context(), c.user.ID))
	c.sync(api.SyncRequest{
		Mistakes: []api.Mistake{buildMistake("e1", 1, startInstant)}, Bookmarks: []api.Bookmark{buildBookmark(false, startInstant)},
		Badges: []api.UserBadge{{BadgeID: "first-lesson", EarnedAt: startInstant}}, Hearts: &api.Hearts{Count: 3, UpdatedAt: startInstant},
	})
}

// listTablesContaining searches the text of every row of every table.
func (server *testServer) listTablesContaining(text string) []string {
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(server.t, err)
	var matchingTables []string
	for _, table := range tables {
		var hasMatch bool
		query := fmt.Sprintf("SELECT EXISTS (SELECT FROM %q AS item WHERE strpos(item::text, ?) > 0)", table)
		require.NoError(server.t, server.DB.Raw(query, text).Scan(&hasMatch).Error)
		if hasMatch {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestGuestRecordsMoveToTheAccount(t *testing.T) {
	server := startServer(t)
	server.signIn(rinaEmail).requestWord("zzyzx").requireStatus(201)
	guest := server.createGuest()
	guest.createGuestRecords()

	rina := guest.signIn(rinaEmail)

	assert.Len(t, fetch[api.WordRequestList](rina, "/word-requests"), 1)
	history := fetch[api.ChatHistory](rina, "/chat")
	assert.Len(t, history.Messages, 2)
	assert.Equal(t, 99, history.RemainingMessageCount)
	assert.EqualValues(t, 1, server.countRows("reports"))
	assert.Empty(t, server.listTablesContaining(guest.user.ID.String()))
}

func TestSwitchingAccountsMovesNothing(t *testing.T) {
	rina := startServer(t).signIn(rinaEmail)
	rina.createGuestRecords()

	karim := rina.signIn(karimEmail)

	assert.Empty(t, fetch[api.WordRequestList](karim, "/word-requests"))
	assert.Len(t, fetch[api.WordRequestList](rina, "/word-requests"), 1)
}

func TestDeletionLeavesNoRowThatRefersToTheUser(t *testing.T) {
	server := startServer(t)
	rina := server.signIn(rinaEmail)
	rina.createAccountRecords()
	var userTables []string
	require.NoError(t, server.DB.Raw(
		"SELECT table_name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'user_id'",
	).Scan(&userTables).Error)
	require.Subset(t, server.listTablesContaining(rina.user.ID.String()), userTables, "createAccountRecords must fill every user table")

	rina.send("DELETE", "/account", nil).requireStatus(204)

	assert.Empty(t, server.listTablesContaining(rina.user.ID.String()))
	assert.Empty(t, server.listTablesContaining(rinaEmail))
}
