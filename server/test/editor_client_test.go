package test

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/url"
	"strings"

	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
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

func buildWord(headword string) catalog.Word {
	return catalog.ParseWordCells(strings.Split(catalogtest.BuildWordRow(headword, ""), "\t"))
}

func (c client) fetchItem(kind, id string) api.EditorItem {
	return fetch[api.EditorItem](c, "/editor/item?"+url.Values{"kind": {kind}, "id": {id}}.Encode())
}

// sendEdit calls the action "save" or "publish". item is the version that the editor opened.
func (c client) sendEdit(action string, item api.EditorItem, body any) response {
	return c.send("POST", "/editor/item/"+action, object{"kind": item.Kind, "id": item.ID, "revision": item.Revision, "body": body})
}

func (c client) saveDraft(item api.EditorItem, body any) api.EditorItem {
	return decode[api.EditorItem](c.sendEdit("save", item, body), 200)
}

func (c client) publishItem(item api.EditorItem, body any) api.EditorItem {
	return decode[api.EditorItem](c.sendEdit("publish", item, body), 200)
}

func buildReference(item api.EditorItem) api.ItemReference {
	return api.ItemReference{Kind: item.Kind, ID: item.ID, Revision: item.Revision}
}

func (c client) unpublishItem(item api.EditorItem) response {
	return c.send("POST", "/editor/item/unpublish", buildReference(item))
}

func (c client) revertLatestPublication(item api.EditorItem) response {
	return c.send("POST", "/editor/item/revert", api.RevertRequest{Item: buildReference(item), PublicationID: item.Publications[0].ID})
}

func (c client) changeBookMeaning(action, meaning string) api.EditorItem {
	item := c.fetchItem("word", "book:noun")
	var word catalog.Word
	require.NoError(c.server.t, json.Unmarshal(item.Body, &word))
	word.MeaningBn = meaning
	return decode[api.EditorItem](c.sendEdit(action, item, word), 200)
}

// fetchMeanings returns what the app downloads, by headword.
func (c client) fetchMeanings() map[string]string {
	meanings := map[string]string{}
	for _, word := range fetch[[]api.Word](c, "/content/words") {
		meanings[word.Headword] = word.MeaningBn
	}
	return meanings
}

func (result response) listProblemFields() []string {
	var fields []string
	for _, problem := range *decode[api.EditorErrorResponse](result, 422).Problems {
		fields = append(fields, problem.Field)
	}
	return fields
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
