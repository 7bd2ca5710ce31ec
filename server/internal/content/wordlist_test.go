package content_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"moyna/server/dev/servertest"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

// startWithWordList publishes a list of the dictionary's two words, in reverse order.
func startWithWordList(t *testing.T) (*servertest.Server, []catalog.Word) {
	server := servertest.StartWithContent(t)
	words, err := content.ListPublished[catalog.Word](server.DB, catalog.KindWord)
	require.NoError(t, err)
	list := &catalog.WordList{ID: "a1-1", List: "a1", Part: 1, WordIDs: []string{words[1].ID, words[0].ID}}
	require.NoError(t, publishAsEditor(server, list))
	return server, words
}

func fetchListedWords(server *servertest.Server) []catalog.Word {
	return servertest.Fetch[[]catalog.Word](server.ConnectAnonymously(), server.FetchChunks()["wordlist-a1-1"].URL)
}

func TestWordListChunkHoldsItsEntriesInOrder(t *testing.T) {
	server, words := startWithWordList(t)

	assert.Equal(t, []catalog.Word{words[1], words[0]}, fetchListedWords(server))
}

func TestEditedWordChangesItsWordList(t *testing.T) {
	server, words := startWithWordList(t)
	words[1].MeaningBn = "নতুন অর্থ"

	require.NoError(t, publishAsEditor(server, &words[1]))

	assert.Equal(t, "নতুন অর্থ", fetchListedWords(server)[0].MeaningBn)
}

func TestUnpublishedWordLeavesItsWordList(t *testing.T) {
	server, words := startWithWordList(t)
	item, err := content.NewItem(&words[1])
	require.NoError(t, err)
	item.IsPublished = false

	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error { return server.Content.WriteItems(tx, []content.Item{item}) }))

	assert.Equal(t, []catalog.Word{words[0]}, fetchListedWords(server))
}
