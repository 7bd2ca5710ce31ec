package editor_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog/catalogtest"
)

func TestRevertRestoresThePreviousVersionAndKeepsTheDraft(t *testing.T) {
	editor := startEditor(t)
	changeBookMeaning(editor, "publish", "বই")
	item := changeBookMeaning(editor, "save", "খাতা")

	item = servertest.Decode[api.EditorItem](revertLatestPublication(editor, item), 200)

	assert.Equal(t, "জিনিস", editor.FetchMeanings()["book"])
	assert.Contains(t, string(item.Body), "খাতা")
}

func TestRevertingAFirstPublicationUnpublishes(t *testing.T) {
	editor := startEditor(t)

	revertLatestPublication(editor, publishItem(editor, newWord, buildWord("zzyzx"))).RequireStatus(200)

	assert.NotContains(t, editor.FetchMeanings(), "zzyzx")
}

func TestRevertRemovesTheRevertedChangeFromTheDraft(t *testing.T) {
	editor, unit := startEditor(t), catalogtest.BuildUnit(1)
	unit.TestExercises[0].PromptEn = "A bad prompt"
	item := publishItem(editor, editor.FetchItem("unit", "1"), unit)
	unit.TestExercises[1].PromptEn = "A good prompt"
	item = saveDraft(editor, item, unit)

	item = servertest.Decode[api.EditorItem](revertLatestPublication(editor, item), 200)

	assert.NotContains(t, string(item.Body), "A bad prompt")
	assert.Contains(t, string(item.Body), "A good prompt")
}

func TestDraftComesWithThePublishedBody(t *testing.T) {
	item := changeBookMeaning(startEditor(t), "save", "খাতা")

	assert.Contains(t, string(item.PublishedBody), "জিনিস")
}
