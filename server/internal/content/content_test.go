package content_test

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

	"moyna/server/dev/servertest"
	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
	"moyna/server/internal/content"
)

func publishAsEditor(server *servertest.Server, value catalog.Item) error {
	item, err := content.NewItem(value)
	require.NoError(server.T, err)
	item.IsEditorChanged = true
	return server.DB.Transaction(func(tx *gorm.DB) error { return server.Content.WriteItems(tx, []content.Item{item}) })
}

func TestEveryChunkMatchesItsHashAndSchema(t *testing.T) {
	server := servertest.StartWithContent(t)
	schemaNames := map[string]string{
		"outline": "OutlineChunk", "unit-1": "UnitChunk", "unit-2": "UnitChunk", "words-49": "WordChunk", "words-14": "WordChunk",
		"models-paragraph": "ModelAnswerChunk", "grammar-index": "GrammarIndexChunk", "grammar-articles": "GrammarChunk",
		"listening": "ListeningChunk", "twisters": "TongueTwisterChunk", "ads": "AdChunk",
	}
	chunks := server.FetchChunks()
	require.ElementsMatch(t, slices.Collect(maps.Keys(schemaNames)), slices.Collect(maps.Keys(chunks)))

	for id, chunk := range chunks {
		result := server.ConnectAnonymously().Send("GET", chunk.URL, nil).RequireStatus(200)
		assert.Equal(t, chunk.Hash, fmt.Sprintf("%x", sha256.Sum256(result.Body)), id)
		result.CheckSchema(servertest.LoadContract().Components.Schemas[schemaNames[id]].Value)
	}
}

func TestChunkIsPrecompressedAndImmutable(t *testing.T) {
	server := servertest.StartWithContent(t)
	chunk := server.FetchChunks()["unit-1"]

	result := server.ConnectAnonymously().Send("GET", chunk.URL, nil, "Accept-Encoding", "br, gzip")

	assert.Equal(t, "gzip", result.Header.Get("Content-Encoding"))
	assert.Len(t, result.Body, chunk.ByteCount)
	assert.Contains(t, result.Header.Get("Cache-Control"), "immutable")
}

func TestChunkIsDecompressedForAClientWithoutGzip(t *testing.T) {
	result := servertest.StartWithContent(t).ConnectAnonymously().Send("GET", "/content/units?chunk=unit-2", nil, "Accept-Encoding", "identity")

	assert.Equal(t, 2, servertest.Decode[[]catalog.Unit](result, 200)[0].ID)
}

func TestWholeCollectionFollowsTheContent(t *testing.T) {
	server := servertest.StartWithContent(t)
	require.Len(t, servertest.Fetch[[]catalog.Unit](server.ConnectAnonymously(), "/content/units"), 2)

	require.NoError(t, publishAsEditor(server, new(catalogtest.BuildUnit(10))))

	assert.Equal(t, 10, servertest.Fetch[[]catalog.Unit](server.ConnectAnonymously(), "/content/units")[2].ID)
}

func TestUnchangedManifestIs304(t *testing.T) {
	anonymous := servertest.StartWithContent(t).ConnectAnonymously()
	etag := anonymous.Send("GET", "/content/manifest", nil).Header.Get("ETag")

	anonymous.Send("GET", "/content/manifest", nil, "If-None-Match", etag).RequireStatus(304)
}

func TestUnknownContentIs404(t *testing.T) {
	anonymous := servertest.StartWithContent(t).ConnectAnonymously()
	for _, path := range []string{
		"/content/teacher", "/content/units?chunk=unit-9", "/content/words?chunk=unit-1",
		"/content/units?chunk=unit-1&hash=" + strings.Repeat("0", 64), "/media/a.mp3", "/media/" + strings.Repeat("0", 64) + ".mp3",
	} {
		anonymous.Send("GET", path, nil).AssertError(404, "not_found")
	}
}

func TestRepeatImportChangesNothing(t *testing.T) {
	assert.Zero(t, servertest.StartWithContent(t).ImportContent(catalogtest.BuildDirectory()))
}

func TestEditingAnExerciseChangesOneChunk(t *testing.T) {
	server := servertest.StartWithContent(t)
	unit := catalogtest.BuildUnit(1)
	unit.TestExercises[0].PromptEn = "Pick one"

	assert.Equal(t, []string{"unit-1"}, server.ListChangedChunks(func() { server.ImportUnit(unit) }))
}

func TestRenamingAUnitAlsoChangesTheOutline(t *testing.T) {
	server := servertest.StartWithContent(t)
	unit := catalogtest.BuildUnit(1)
	unit.TitleEn = "Saying hello"

	assert.Equal(t, []string{"outline", "unit-1"}, server.ListChangedChunks(func() { server.ImportUnit(unit) }))
}

func TestReplacedChunkStaysAvailableByHash(t *testing.T) {
	server := servertest.StartWithContent(t)
	oldURL := server.FetchChunks()["unit-1"].URL
	unit := catalogtest.BuildUnit(1)
	unit.TitleEn = "Saying hello"

	server.ImportUnit(unit)

	assert.Equal(t, "Greetings", servertest.Fetch[[]catalog.Unit](server.ConnectAnonymously(), oldURL)[0].TitleEn)
}

func TestImportKeepsAnEditorsChange(t *testing.T) {
	server := servertest.StartWithContent(t)
	unit := catalogtest.BuildUnit(1)
	unit.TitleEn = "Edited"
	require.NoError(t, publishAsEditor(server, &unit))

	server.ImportContent(catalogtest.BuildDirectory())

	assert.Equal(t, "Edited", servertest.Fetch[[]catalog.Unit](server.ConnectAnonymously(), "/content/units")[0].TitleEn)
}

func TestImportUnpublishesARemovedItem(t *testing.T) {
	server := servertest.StartWithContent(t)
	directory := catalogtest.BuildDirectory()
	delete(directory, "units/02.json")

	server.ImportContent(directory)

	assert.NotContains(t, server.FetchChunks(), "unit-2")
}

func TestOversizedChunkIsRefused(t *testing.T) {
	answer := catalogtest.BuildModelAnswer()
	answer.NoteBn = strings.Repeat("ক", 90_000)

	assert.ErrorContains(t, publishAsEditor(servertest.Start(t), &answer), `chunk "models-paragraph" would have`)
}

func TestClipTravelsFromImportThroughS3(t *testing.T) {
	anonymous := servertest.StartWithContent(t).ConnectAnonymously()
	item := servertest.Fetch[[]catalog.ListeningItem](anonymous, "/content/listening")[0]

	result := anonymous.Send("GET", item.AudioURL, nil).RequireStatus(200)

	assert.Equal(t, catalogtest.Clip, string(result.Body))
	assert.Equal(t, "audio/mpeg", result.Header.Get("Content-Type"))
	assert.Equal(t, 14, item.AudioByteCount)
}

func TestClipSupportsRanges(t *testing.T) {
	anonymous := servertest.StartWithContent(t).ConnectAnonymously()
	clipURL := servertest.Fetch[[]catalog.ListeningItem](anonymous, "/content/listening")[0].AudioURL

	result := anonymous.Send("GET", clipURL, nil, "Range", "bytes=4-6").RequireStatus(206)

	assert.Equal(t, "012", string(result.Body))
	assert.Equal(t, "bytes 4-6/14", result.Header.Get("Content-Range"))
	anonymous.Send("GET", clipURL, nil, "Range", "bytes=99-").AssertError(416, "invalid_range")
}

func TestAdImageIsServedFromS3(t *testing.T) {
	anonymous := servertest.StartWithContent(t).ConnectAnonymously()
	campaign := servertest.Fetch[[]catalog.AdCampaign](anonymous, "/content/ads")[0]

	assert.Equal(t, "PNG", string(anonymous.Send("GET", *campaign.ImageURL, nil).Body))
}
