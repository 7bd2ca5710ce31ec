package servertest

import (
	"bytes"
	"maps"
	"mime/multipart"
	"net/url"
	"slices"

	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

// FirstPage is the query of a list's first page.
const FirstPage = "offset=0&limit=25"

// ImportSamples publishes the first item of each kind in the project's content directory.
func (server *Server) ImportSamples() {
	directory, samples := catalogtest.LoadSamples(server.T)
	_, err := server.Content.Import(server.T.Context(), directory, samples)
	require.NoError(server.T, err)
}

// ImportUnit imports catalogtest's directory with unit as its unit 1.
func (server *Server) ImportUnit(unit catalog.Unit) {
	directory := catalogtest.BuildDirectory()
	directory["units/01.json"] = catalogtest.EncodeFile(unit)
	server.ImportContent(directory)
}

// FetchChunks returns the manifest's chunks by id.
func (server *Server) FetchChunks() map[string]api.ManifestChunk {
	chunks := map[string]api.ManifestChunk{}
	for _, chunk := range Fetch[api.Manifest](server.ConnectAnonymously(), "/content/manifest").Chunks {
		chunks[chunk.ID] = chunk
	}
	return chunks
}

// ListChangedChunks returns the ids of the chunks that change adds or replaces.
func (server *Server) ListChangedChunks(change func()) []string {
	before := server.FetchChunks()
	change()
	after := server.FetchChunks()
	maps.DeleteFunc(after, func(id string, chunk api.ManifestChunk) bool { return before[id] == chunk })
	return slices.Sorted(maps.Keys(after))
}

// FetchMeanings returns what the app downloads, by headword.
func (c Client) FetchMeanings() map[string]string {
	meanings := map[string]string{}
	for _, word := range Fetch[[]catalog.Word](c, "/content/words") {
		meanings[word.Headword] = word.MeaningBn
	}
	return meanings
}

// FetchItem returns an item as an editor sees it.
func (c Client) FetchItem(kind, id string) api.EditorItem {
	return Fetch[api.EditorItem](c, "/editor/item?"+url.Values{"kind": {kind}, "id": {id}}.Encode())
}

// FetchReportGroups returns the first page of open reports.
func (c Client) FetchReportGroups() []api.ReportGroup {
	return Fetch[api.ReportGroupPage](c, "/editor/reports?"+FirstPage).Items
}

// UploadFile posts a form with file and one other field. headers alternate names and values.
func (c Client) UploadFile(path string, file []byte, fieldName, fieldValue string, headers ...string) Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(c.Server.T, writer.WriteField(fieldName, fieldValue))
	part, err := writer.CreateFormFile("file", "upload.mp3")
	require.NoError(c.Server.T, err)
	_, err = part.Write(file)
	require.NoError(c.Server.T, err)
	require.NoError(c.Server.T, writer.Close())
	return c.Send("POST", path, body.String(), append(headers, "Content-Type", writer.FormDataContentType())...)
}
