package test

import (
	"crypto/sha256"
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
	"moyna/server/internal/content"
)

func startServerWithContent(t *testing.T) *testServer {
	server := startServer(t)
	server.importContent(catalogtest.BuildDirectory())
	return server
}

func (server *testServer) fetchChunks() map[string]api.ManifestChunk {
	chunks := map[string]api.ManifestChunk{}
	for _, chunk := range fetch[api.Manifest](server.connectAnonymously(), "/content/manifest").Chunks {
		chunks[chunk.ID] = chunk
	}
	return chunks
}

func (server *testServer) listChangedChunks(change func()) []string {
	before := server.fetchChunks()
	change()
	after := server.fetchChunks()
	maps.DeleteFunc(after, func(id string, chunk api.ManifestChunk) bool { return before[id] == chunk })
	return slices.Sorted(maps.Keys(after))
}

func (server *testServer) importUnit(unit catalog.Unit) {
	directory := catalogtest.BuildDirectory()
	directory["units/01.json"] = catalogtest.EncodeFile(unit)
	server.importContent(directory)
}

func (server *testServer) publishAsEditor(value catalog.Item) error {
	item, err := content.NewItem(value)
	require.NoError(server.t, err)
	item.IsEditorChanged = true
	return server.DB.Transaction(func(tx *gorm.DB) error { return server.Content.WriteItems(tx, []content.Item{item}) })
}

func TestEveryChunkMatchesItsHashAndSchema(t *testing.T) {
	server := startServerWithContent(t)
	schemaNames := map[string]string{
		"outline": "OutlineChunk", "unit-1": "UnitChunk", "unit-2": "UnitChunk", "words-49": "WordChunk", "words-14": "WordChunk",
		"models-paragraph": "ModelAnswerChunk", "grammar-index": "GrammarIndexChunk", "grammar-articles": "GrammarChunk",
		"listening": "ListeningChunk", "twisters": "TongueTwisterChunk", "ads": "AdChunk",
	}
	chunks := server.fetchChunks()
	require.ElementsMatch(t, slices.Collect(maps.Keys(schemaNames)), slices.Collect(maps.Keys(chunks)))

	for id, chunk := range chunks {
		result := server.connectAnonymously().send("GET", chunk.URL, nil).requireStatus(200)
		assert.Equal(t, chunk.Hash, fmt.Sprintf("%x", sha256.Sum256(result.body)), id)
		result.checkSchema(loadContract().Components.Schemas[schemaNames[id]].Value)
	}
}

func TestChunkIsPrecompressedAndImmutable(t *testing.T) {
	server := startServerWithContent(t)
	chunk := server.fetchChunks()["unit-1"]

	result := server.connectAnonymously().send("GET", chunk.URL, nil, "Accept-Encoding", "br, gzip")

	assert.Equal(t, "gzip", result.header.Get("Content-Encoding"))
	assert.Len(t, result.body, chunk.ByteCount)
	assert.Contains(t, result.header.Get("Cache-Control"), "immutable")
}

func TestChunkIsDecompressedForAClientWithoutGzip(t *testing.T) {
	result := startServerWithContent(t).connectAnonymously().send("GET", "/content/units?chunk=unit-2", nil, "Accept-Encoding", "identity")

	assert.Equal(t, 2, decode[[]catalog.Unit](result, 200)[0].ID)
}

func TestWholeCollectionFollowsTheContent(t *testing.T) {
	server := startServerWithContent(t)
	require.Len(t, fetch[[]catalog.Unit](server.connectAnonymously(), "/content/units"), 2)

	require.NoError(t, server.publishAsEditor(new(catalogtest.BuildUnit(10))))

	assert.Equal(t, 10, fetch[[]catalog.Unit](server.connectAnonymously(), "/content/units")[2].ID)
}

func TestUnchangedManifestIs304(t *testing.T) {
	anonymous := startServerWithContent(t).connectAnonymously()
	etag := anonymous.send("GET", "/content/manifest", nil).header.Get("ETag")

	anonymous.send("GET", "/content/manifest", nil, "If-None-Match", etag).requireStatus(304)
}

func TestUnknownContentIs404(t *testing.T) {
	anonymous := startServerWithContent(t).connectAnonymously()
	for _, path := range []string{
		"/content/teacher", "/content/units?chunk=unit-9", "/content/words?chunk=unit-1",
		"/content/units?chunk=unit-1&hash=" + strings.Repeat("0", 64), "/media/a.mp3", "/media/" + strings.Repeat("0", 64) + ".mp3",
	} {
		anonymous.send("GET", path, nil).assertError(404, "not_found")
	}
}

func TestRepeatImportChangesNothing(t *testing.T) {
	assert.Zero(t, startServerWithContent(t).importContent(catalogtest.BuildDirectory()))
}

func TestEditingAnExerciseChangesOneChunk(t *testing.T) {
	server := startServerWithContent(t)
	unit := catalogtest.BuildUnit(1)
	unit.TestExercises[0].PromptEn = "Pick one"

	assert.Equal(t, []string{"unit-1"}, server.listChangedChunks(func() { server.importUnit(unit) }))
}

func TestRenamingAUnitAlsoChangesTheOutline(t *testing.T) {
	server := startServerWithContent(t)
	unit := catalogtest.BuildUnit(1)
	unit.TitleEn = "Saying hello"

	assert.Equal(t, []string{"outline", "unit-1"}, server.listChangedChunks(func() { server.importUnit(unit) }))
}

func TestReplacedChunkStaysAvailableByHash(t *testing.T) {
	server := startServerWithContent(t)
	oldURL := server.fetchChunks()["unit-1"].URL
	unit := catalogtest.BuildUnit(1)
	unit.TitleEn = "Saying hello"

	server.importUnit(unit)

	assert.Equal(t, "Greetings", fetch[[]catalog.Unit](server.connectAnonymously(), oldURL)[0].TitleEn)
}

func TestImportKeepsAnEditorsChange(t *testing.T) {
	server := startServerWithContent(t)
	unit := catalogtest.BuildUnit(1)
	unit.TitleEn = "Edited"
	require.NoError(t, server.publishAsEditor(&unit))

	server.importContent(catalogtest.BuildDirectory())

	assert.Equal(t, "Edited", fetch[[]catalog.Unit](server.connectAnonymously(), "/content/units")[0].TitleEn)
}

func TestImportUnpublishesARemovedItem(t *testing.T) {
	server := startServerWithContent(t)
	directory := catalogtest.BuildDirectory()
	delete(directory, "units/02.json")

	server.importContent(directory)

	assert.NotContains(t, server.fetchChunks(), "unit-2")
}

func TestOversizedChunkIsRefused(t *testing.T) {
	answer := catalogtest.BuildModelAnswer()
	answer.NoteBn = strings.Repeat("ক", 90_000)

	assert.ErrorContains(t, startServer(t).publishAsEditor(&answer), `chunk "models-paragraph" would have`)
}

func TestClipTravelsFromImportThroughS3(t *testing.T) {
	anonymous := startServerWithContent(t).connectAnonymously()
	item := fetch[[]catalog.ListeningItem](anonymous, "/content/listening")[0]

	result := anonymous.send("GET", item.AudioURL, nil).requireStatus(200)

	assert.Equal(t, catalogtest.Clip, string(result.body))
	assert.Equal(t, "audio/mpeg", result.header.Get("Content-Type"))
	assert.Equal(t, 14, item.AudioByteCount)
}

func TestClipSupportsRanges(t *testing.T) {
	anonymous := startServerWithContent(t).connectAnonymously()
	clipURL := fetch[[]catalog.ListeningItem](anonymous, "/content/listening")[0].AudioURL

	result := anonymous.send("GET", clipURL, nil, "Range", "bytes=4-6").requireStatus(206)

	assert.Equal(t, "012", string(result.body))
	assert.Equal(t, "bytes 4-6/14", result.header.Get("Content-Range"))
	anonymous.send("GET", clipURL, nil, "Range", "bytes=99-").assertError(416, "invalid_range")
}

func TestAdImageIsServedFromS3(t *testing.T) {
	anonymous := startServerWithContent(t).connectAnonymously()
	campaign := fetch[[]catalog.AdCampaign](anonymous, "/content/ads")[0]

	assert.Equal(t, "PNG", string(anonymous.send("GET", *campaign.ImageURL, nil).body))
}
