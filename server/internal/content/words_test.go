package content_test

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
	"moyna/server/internal/content"
)

func buildWord(headword string) catalog.Word {
	return catalog.ParseWordCells(strings.Split(catalogtest.BuildWordRow(headword, ""), "\t"))
}

func buildWords(count int) []catalog.Word {
	words := make([]catalog.Word, count)
	for index := range words {
		words[index] = buildWord(fmt.Sprintf("word%04d", index))
	}
	return words
}

// buildLargeWords returns 30 entries of 30 KB that are all in the bucket words-0.
func buildLargeWords() []catalog.Word {
	words := slices.DeleteFunc(buildWords(6000), func(word catalog.Word) bool { return word.Locate().ChunkID != "words-0" })[:30]
	for index := range words {
		words[index].MeaningBn = strings.Repeat("ক", 10_000)
	}
	return words
}

func writeWords(server *servertest.Server, isPublished bool, words ...catalog.Word) {
	items := make([]content.Item, len(words))
	for index := range words {
		item, err := content.NewItem(&words[index])
		require.NoError(server.T, err)
		item.IsPublished = isPublished
		items[index] = item
	}
	require.NoError(server.T, server.DB.Transaction(func(tx *gorm.DB) error { return server.Content.WriteItems(tx, items) }))
}

func fetchChunkIDsByWordID(server *servertest.Server) map[string]string {
	chunkIDs := map[string]string{}
	for id, chunk := range server.FetchChunks() {
		for _, word := range servertest.Fetch[[]catalog.Word](server.ConnectAnonymously(), chunk.URL) {
			require.NotContains(server.T, chunkIDs, word.ID)
			chunkIDs[word.ID] = id
		}
	}
	return chunkIDs
}

func fetchContentVersion(server *servertest.Server) int {
	return *servertest.Fetch[api.Manifest](server.ConnectAnonymously(), "/content/manifest").ContentVersion
}

func fetchPatch(server *servertest.Server, sinceVersion int, afterID string) api.WordPatch {
	path := fmt.Sprintf("/word-patch?since=%d&after=%s", sinceVersion, url.QueryEscape(afterID))
	return servertest.Fetch[api.WordPatch](server.ConnectAnonymously(), path)
}

func TestOversizedBucketIsSplitWithoutLosingAWord(t *testing.T) {
	server := servertest.Start(t)

	writeWords(server, true, buildLargeWords()...)

	assert.GreaterOrEqual(t, len(server.FetchChunks()), 4)
	assert.Len(t, fetchChunkIDsByWordID(server), 30)
}

func TestEditInASplitBucketChangesOneChunk(t *testing.T) {
	server, words := servertest.Start(t), buildLargeWords()
	writeWords(server, true, words...)
	words[0].CEFR = "B2"

	assert.Len(t, server.ListChangedChunks(func() { writeWords(server, true, words[0]) }), 1)
}

func TestShrunkenBucketIsOneChunkAgain(t *testing.T) {
	server, words := servertest.Start(t), buildLargeWords()
	writeWords(server, true, words...)

	writeWords(server, false, words[5:]...)

	assert.Equal(t, []string{"words-0"}, slices.Collect(maps.Keys(server.FetchChunks())))
}

func TestPatchNamesTheChunkOfEachWordInASplitBucket(t *testing.T) {
	server := servertest.Start(t)
	writeWords(server, true, buildLargeWords()...)

	chunkIDs := map[string]string{}
	for _, change := range fetchPatch(server, 0, "").Changes {
		chunkIDs[change.ID] = *change.ChunkID
	}

	assert.Equal(t, fetchChunkIDsByWordID(server), chunkIDs)
}

func TestPatchHasOnlyTheWordsWrittenSinceTheVersion(t *testing.T) {
	server := servertest.StartWithContent(t)
	version := fetchContentVersion(server)
	writeWords(server, true, buildWord("pen"))

	changes := fetchPatch(server, version, "").Changes

	require.Len(t, changes, 1)
	assert.Contains(t, *changes[0].Body, `"headword":"pen"`)
}

func TestPatchHasOnlyTheIDOfAnUnpublishedWord(t *testing.T) {
	server := servertest.StartWithContent(t)
	version := fetchContentVersion(server)

	writeWords(server, false, buildWord("book"))

	assert.Equal(t, []api.WordChange{{ID: "book:noun"}}, fetchPatch(server, version, "").Changes)
}

func TestPatchComesInPages(t *testing.T) {
	server := servertest.Start(t)
	writeWords(server, true, buildWords(101)...)

	firstPage := fetchPatch(server, 0, "")
	secondPage := fetchPatch(server, 0, firstPage.Changes[99].ID)

	assert.True(t, firstPage.HasMore)
	assert.False(t, secondPage.HasMore)
	assert.Equal(t, "word0100:noun", secondPage.Changes[0].ID)
}

func TestPatchOfTooManyWordsIsEmpty(t *testing.T) {
	server := servertest.Start(t)

	writeWords(server, true, buildWords(1501)...)

	assert.Equal(t, api.WordPatch{Changes: []api.WordChange{}}, fetchPatch(server, 0, ""))
}

func TestLookupFindsPublishedEntriesByAnySpelling(t *testing.T) {
	server, mouse := servertest.StartWithContent(t), buildWord("mouse")
	mouse.InflectedForms = []string{"mice"}
	writeWords(server, true, mouse)
	writeWords(server, false, buildWord("book"))

	for spelling, expectedIDs := range map[string][]string{
		"Mouse": {"mouse:noun"}, "mice": {"mouse:noun"}, "color": {"colour:noun"}, "mic": nil, "book": nil, `"]`: nil,
	} {
		var ids []string
		for _, word := range servertest.Fetch[[]catalog.Word](server.ConnectAnonymously(), "/words?spelling="+url.QueryEscape(spelling)) {
			ids = append(ids, word.ID)
		}
		assert.Equal(t, expectedIDs, ids, spelling)
	}
}

func TestLookupRefusesTextThatCannotBeStored(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()
	for _, path := range []string{"/words?spelling=a%00", "/phrases?spelling=a%00", "/word-patch?since=0&after=%00", "/word-patch?since=0&after=%ff"} {
		anonymous.Send("GET", path, nil).AssertError(400, "invalid_request")
	}
}
