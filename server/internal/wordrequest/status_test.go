package wordrequest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/wordrequest"
)

func fetchRequest(c servertest.Client) api.WordRequest {
	return servertest.Fetch[api.WordRequestList](c, "/word-requests")[0]
}

func createRequester(server *servertest.Server, word string) servertest.Client {
	guest := server.CreateGuest()
	guest.RequestWord(word).RequireStatus(201)
	return guest
}

func TestAddedRequestNamesItsEntryAtOnce(t *testing.T) {
	server := servertest.Start(t)
	guest := createRequester(server, "zzyzx")

	server.ImportWords("zzyzx")

	assert.Equal(t, "zzyzx:noun", fetchRequest(guest).WordID)
}

func TestRequestIsPendingAgainOnceItsWordIsUnpublished(t *testing.T) {
	server := servertest.Start(t)
	guest := createRequester(server, "zzyzx")
	server.ImportWords("zzyzx")
	server.RunJob("word-requests:mark-added")

	server.ImportWords("river")

	assert.Equal(t, api.WordRequestStatusPending, fetchRequest(guest).Status)
}

func TestUnpublishedWordReturnsToTheEditorsQueue(t *testing.T) {
	server := servertest.Start(t)
	createRequester(server, "zzyzx")
	server.ImportWords("zzyzx")
	server.RunJob("word-requests:mark-added")
	server.ImportWords("river")

	server.RunJob("word-requests:mark-added")

	queue := servertest.Fetch[api.RequestedWordPage](server.SignInAsEditor(), "/editor/word-requests?status=pending&offset=0&limit=25")
	assert.Equal(t, 1, queue.TotalCount)
}

func TestAskingAgainReopensARejectedRequest(t *testing.T) {
	server := servertest.Start(t)
	guest := createRequester(server, "zzyzx")
	server.SignInAsEditor().Send("POST", "/editor/word-requests/reject", servertest.Object{"word": "zzyzx"}).RequireStatus(204)

	guest.RequestWord("zzyzx").RequireStatus(201)

	assert.Equal(t, api.WordRequestStatusPending, fetchRequest(guest).Status)
}

func TestAskingAgainStoresTheNewNote(t *testing.T) {
	guest := createRequester(servertest.Start(t), "zzyzx")

	guest.Send("POST", "/word-requests", servertest.Object{"word": "zzyzx", "note": "From my textbook"}).RequireStatus(201)

	assert.Equal(t, "From my textbook", fetchRequest(guest).Note)
}

func TestAskingAgainForALinkedWordReturnsItsEntry(t *testing.T) {
	server := servertest.Start(t)
	server.ImportWords("dox")
	guest := createRequester(server, "doxxed")

	require.NoError(t, wordrequest.LinkEntry(server.DB, "doxxed", "dox:noun"))

	assert.Equal(t, "dox:noun", servertest.Decode[api.ExistingWord](guest.RequestWord("doxxed"), 200).WordID)
}

func TestMarkAddedReadsNoEntryForAMissingWord(t *testing.T) {
	server := servertest.Start(t)
	createRequester(server, "zzyzx")
	require.NoError(t, server.DB.Exec(`
		INSERT INTO content_items (kind, id, chunk_id, sort_order, body, body_hash, is_published, is_editor_changed)
		SELECT 'word', 'word' || number, '', 0, json_build_object('headword', 'word' || number), '', true, false
		FROM generate_series(1, 20000) AS number`).Error)
	require.NoError(t, server.DB.Exec("ANALYZE").Error)
	tx := server.DB.Begin()
	defer tx.Rollback()
	countReadRows := func() (rowCount int) {
		require.NoError(t, tx.Raw(`SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables
			WHERE relname = 'content_items'`).Scan(&rowCount).Error)
		return rowCount
	}
	previousRowCount := countReadRows()

	require.NoError(t, wordrequest.MarkAdded(tx))

	assert.Equal(t, 0, countReadRows()-previousRowCount)
}
