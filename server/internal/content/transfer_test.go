package content_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog/catalogtest"
	"moyna/server/internal/content"
)

func TestManifestSinceTheCurrentVersionListsNoChunk(t *testing.T) {
	client := servertest.StartWithContent(t).ConnectAnonymously()
	manifest := servertest.Fetch[api.Manifest](client, "/content/manifest")

	update := servertest.Fetch[api.Manifest](client, "/content/manifest?since="+*manifest.Version)

	assert.Equal(t, api.Manifest{
		FormatVersion: 1, ContentVersion: manifest.ContentVersion, Version: manifest.Version, Chunks: []api.ManifestChunk{},
	}, update)
}

func TestManifestSinceAnEarlierVersionNamesEveryChunk(t *testing.T) {
	server := servertest.Start(t)
	client := server.ConnectAnonymously()
	emptyManifest := servertest.Fetch[api.Manifest](client, "/content/manifest")
	server.ImportContent(catalogtest.BuildDirectory())

	update := servertest.Fetch[api.Manifest](client, "/content/manifest?since="+*emptyManifest.Version)

	assert.Len(t, *update.ChunkIds, len(servertest.Fetch[api.Manifest](client, "/content/manifest").Chunks))
}

func TestChunksSinceAVersionAreThoseOfTheChangedBucket(t *testing.T) {
	var manifest content.Manifest
	for index := range 320 {
		manifest.Chunks = append(manifest.Chunks, content.ManifestChunk{ID: fmt.Sprint("unit-", index), Hash: "old"})
	}
	earlierVersion := manifest.BuildVersion()
	manifest.Chunks[7].Hash = "new"

	chunks := manifest.ListChunksSince(earlierVersion)

	assert.Contains(t, chunks, manifest.Chunks[7])
	assert.Less(t, len(chunks), 20)
}

func TestChunkPartsAreValidTextAndJoinToTheChunk(t *testing.T) {
	server := servertest.StartWithContent(t)
	body := `["` + strings.Repeat("বই", 20_000) + `"]`
	require.NoError(t, content.ReplaceChunk(server.DB, "twisters", "twisters", []byte(body), servertest.ParseInstant("2027-01-01T00:00:00Z")))
	hash := fmt.Sprintf("%x", sha256.Sum256([]byte(body)))

	var parts []string
	for partIndex := range 4 {
		path := fmt.Sprintf("/content/twisters?chunk=twisters&hash=%s&part=%d", hash, partIndex)
		parts = append(parts, string(server.ConnectAnonymously().Send(http.MethodGet, path, nil).RequireStatus(http.StatusOK).Body))
	}

	assert.Equal(t, body, strings.Join(parts, ""))
	assert.False(t, slices.ContainsFunc(parts, func(part string) bool { return !utf8.ValidString(part) }))
}

func TestDailyWordsOmitTheKnownDays(t *testing.T) {
	client := servertest.StartWithContent(t).ConnectAnonymously()
	days := servertest.Fetch[[]api.DailyWord](client, "/daily-words")
	var knownVersions []string
	for _, day := range days[:29] {
		knownVersions = append(knownVersions, *day.Version)
	}

	assert.Equal(t, days[29:], servertest.Fetch[[]api.DailyWord](client, "/daily-words?known="+strings.Join(knownVersions, ".")))
}
