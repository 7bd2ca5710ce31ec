package editor_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

func buildWord(headword string) catalog.Word {
	return catalog.ParseWordCells(strings.Split(catalogtest.BuildWordRow(headword, ""), "\t"))
}

// sendEdit calls the action "save" or "publish". item is the version that the editor opened.
func sendEdit(c servertest.Client, action string, item api.EditorItem, body any) servertest.Response {
	return c.Send("POST", "/editor/item/"+action, servertest.Object{"kind": item.Kind, "id": item.ID, "revision": item.Revision, "body": body})
}

func saveDraft(c servertest.Client, item api.EditorItem, body any) api.EditorItem {
	return servertest.Decode[api.EditorItem](sendEdit(c, "save", item, body), 200)
}

func publishItem(c servertest.Client, item api.EditorItem, body any) api.EditorItem {
	return servertest.Decode[api.EditorItem](sendEdit(c, "publish", item, body), 200)
}

func buildReference(item api.EditorItem) api.ItemReference {
	return api.ItemReference{Kind: item.Kind, ID: item.ID, Revision: item.Revision}
}

func unpublishItem(c servertest.Client, item api.EditorItem) servertest.Response {
	return c.Send("POST", "/editor/item/unpublish", buildReference(item))
}

func revertLatestPublication(c servertest.Client, item api.EditorItem) servertest.Response {
	return c.Send("POST", "/editor/item/revert", api.RevertRequest{Item: buildReference(item), PublicationID: item.Publications[0].ID})
}

func changeBookMeaning(c servertest.Client, action, meaning string) api.EditorItem {
	item := c.FetchItem("word", "book:noun")
	var word catalog.Word
	require.NoError(c.Server.T, json.Unmarshal(item.Body, &word))
	word.MeaningBn = meaning
	return servertest.Decode[api.EditorItem](sendEdit(c, action, item, word), 200)
}

func listProblemFields(result servertest.Response) []string {
	var fields []string
	for _, problem := range *servertest.Decode[api.EditorErrorResponse](result, 422).Problems {
		fields = append(fields, problem.Field)
	}
	return fields
}

var newWord = api.EditorItem{Kind: api.ItemKindWord}

func startEditor(t *testing.T) servertest.Client {
	return servertest.StartWithContent(t).SignInAsEditor()
}
