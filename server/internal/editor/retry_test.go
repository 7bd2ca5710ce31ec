package editor_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
)

func buildWordEdit(item api.EditorItem, word catalog.Word) servertest.Object {
	return servertest.Object{"kind": "word", "id": item.ID, "revision": item.Revision, "body": word, "changeId": uuid.New()}
}

func sendTwice(editor servertest.Client, action string, request any) servertest.Response {
	editor.Send("POST", "/editor/item/"+action, request)
	return editor.Send("POST", "/editor/item/"+action, request)
}

func buildRetriedReference(item api.EditorItem) api.ItemReference {
	reference := buildReference(item)
	reference.ChangeID = new(uuid.New())
	return reference
}

func TestRetriedPublishIsRecordedOnce(t *testing.T) {
	editor := startEditor(t)

	result := sendTwice(editor, "publish", buildWordEdit(newWord, buildWord("zzyzx")))

	assert.Len(t, servertest.Decode[api.EditorItem](result, 200).Publications, 1)
}

func TestRetryMayCarryNewerText(t *testing.T) {
	editor, word := startEditor(t), buildWord("book")
	edit := buildWordEdit(editor.FetchItem("word", "book:noun"), word)
	editor.Send("POST", "/editor/item/publish", edit).RequireStatus(200)
	word.MeaningBn = "বই"
	edit["body"] = word

	editor.Send("POST", "/editor/item/publish", edit).RequireStatus(200)

	assert.Equal(t, "বই", editor.FetchMeanings()["book"])
}

func TestRetryAfterAnotherEditorsChangeIsAConflict(t *testing.T) {
	editor := startEditor(t)
	edit := buildWordEdit(editor.FetchItem("word", "book:noun"), buildWord("book"))
	editor.Send("POST", "/editor/item/publish", edit).RequireStatus(200)
	changeBookMeaning(editor, "save", "খাতা")

	editor.Send("POST", "/editor/item/publish", edit).AssertError(409, "conflict")
}

func TestRetriedRenameFindsTheRenamedDraft(t *testing.T) {
	editor := startEditor(t)
	edit := buildWordEdit(saveDraft(editor, newWord, buildWord("zzyzks")), buildWord("zzyzx"))

	assert.Equal(t, "zzyzx:noun", servertest.Decode[api.EditorItem](sendTwice(editor, "save", edit), 200).ID)
}

func TestRetriedUnpublishSucceeds(t *testing.T) {
	editor := startEditor(t)

	sendTwice(editor, "unpublish", buildRetriedReference(editor.FetchItem("word", "book:noun"))).RequireStatus(200)
}

func TestRetriedRevertIsRecordedOnce(t *testing.T) {
	editor := startEditor(t)
	item := changeBookMeaning(editor, "publish", "বই")

	result := sendTwice(editor, "revert", api.RevertRequest{Item: buildRetriedReference(item), PublicationID: item.Publications[0].ID})

	assert.Len(t, servertest.Decode[api.EditorItem](result, 200).Publications, 2)
}

func TestRetriedDiscardOfANewItemSucceeds(t *testing.T) {
	editor := startEditor(t)

	sendTwice(editor, "discard", buildRetriedReference(saveDraft(editor, newWord, buildWord("zzyzx")))).RequireStatus(204)
}
