package test

import (
	"bytes"
	"mime/multipart"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog/catalogtest"
)

const (
	editorEmail = "editor@example.com"
	firstPage   = "offset=0&limit=25"
)

func (server *testServer) signInAsEditor() client {
	require.NoError(server.t, server.Accounts.GrantEditorRole(server.t.Context(), editorEmail))
	return server.signIn(editorEmail)
}

func (c client) fetchItem(kind, id string) api.EditorItem {
	return fetch[api.EditorItem](c, "/editor/item?"+url.Values{"kind": {kind}, "id": {id}}.Encode())
}

// fetchMeanings returns what the app downloads, by headword.
func (c client) fetchMeanings() map[string]string {
	meanings := map[string]string{}
	for _, word := range fetch[[]api.Word](c, "/content/words") {
		meanings[word.Headword] = word.MeaningBn
	}
	return meanings
}

func (c client) uploadFile(path string, file []byte, fieldName, fieldValue string) response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(c.server.t, writer.WriteField(fieldName, fieldValue))
	part, err := writer.CreateFormFile("file", "upload.mp3")
	require.NoError(c.server.t, err)
	_, err = part.Write(file)
	require.NoError(c.server.t, err)
	require.NoError(c.server.t, writer.Close())
	return c.send("POST", path, body.String(), "Content-Type", writer.FormDataContentType())
}

func (c client) fetchReportGroups() []api.ReportGroup {
	return fetch[api.ReportGroupPage](c, "/editor/reports?"+firstPage).Items
}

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

func (c client) requestWord(word string) response {
	return c.send("POST", "/word-requests", object{"word": word})
}
