package account_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func submitDeletionForm(c servertest.Client, code string) servertest.Response {
	form := url.Values{"email": {servertest.RinaEmail}, "code": {code}}
	return c.Send("POST", "/delete-account", form.Encode(), "Content-Type", "application/x-www-form-urlencoded")
}

func TestDeletionRevokesEverySession(t *testing.T) {
	server := servertest.Start(t)
	phone, tablet := server.SignIn(servertest.RinaEmail), server.SignIn(servertest.RinaEmail)

	phone.Send("DELETE", "/account", nil).RequireStatus(204)

	tablet.Send("GET", "/account", nil).AssertError(401, "unauthorized")
}

func TestDeletionPageDeletesWithAMailedCode(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)
	submitDeletionForm(server.ConnectAnonymously(), "").RequireStatus(200)

	page := submitDeletionForm(server.ConnectAnonymously(), server.Inbox.ReadCode(servertest.RinaEmail)).RequireStatus(200)

	assert.Contains(t, string(page.Body), "no longer has a Moyna account")
	rina.Send("GET", "/account", nil).AssertError(401, "unauthorized")
}

func TestDeletionPageRefusesAWrongCode(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)

	page := submitDeletionForm(server.ConnectAnonymously(), "wrong").RequireStatus(400)

	assert.Contains(t, string(page.Body), "That code is wrong")
	rina.Send("GET", "/account", nil).RequireStatus(200)
}

func TestCleanUpRemovesOnlyAbandonedGuestsWithoutAPurchase(t *testing.T) {
	server := servertest.Start(t)
	server.CreateGuest()
	account, subscriber := server.SignIn(servertest.RinaEmail), server.CreateGuest()
	subscriber.ClaimPurchase("expired", uuid.New())
	server.Clock.Advance(181 * calendar.Day)
	activeGuest := server.CreateGuest()

	server.RunJob("records:clean-up")

	var userIDs []uuid.UUID
	require.NoError(t, server.DB.Table("users").Pluck("id", &userIDs).Error)
	assert.ElementsMatch(t, []uuid.UUID{account.User.ID, subscriber.User.ID, activeGuest.User.ID}, userIDs)
}

func TestCleanUpRemovesExpiredCodesSessionsAndQuotas(t *testing.T) {
	server := servertest.Start(t)
	server.SignIn(servertest.RinaEmail).RequestWord("zzyzx")
	server.Clock.Advance(181 * calendar.Day)

	server.RunJob("records:clean-up")

	for _, table := range []string{"sign_in_codes", "sessions", "quota_usages"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}

func fetchRefusalReason(c servertest.Client) string {
	return servertest.Decode[api.ErrorResponse](c.Send("GET", "/account", nil), 401).Error.Reason
}

func TestEveryPhoneIsToldOfTheDeletion(t *testing.T) {
	server := servertest.Start(t)
	phone, tablet := server.SignIn(servertest.RinaEmail), server.SignIn(servertest.RinaEmail)

	phone.Send("DELETE", "/account", nil).RequireStatus(204)

	assert.Equal(t, "account_deleted", fetchRefusalReason(phone))
	assert.Equal(t, "account_deleted", fetchRefusalReason(tablet))
}

func TestUserMissingFromARestoredBackupIsNotReportedAsDeleted(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)

	require.NoError(t, server.DB.Exec("DELETE FROM users").Error)

	assert.Empty(t, fetchRefusalReason(rina))
}
