package editor_test

import (
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog/catalogtest"
)

func TestDraftNeverReachesTheApp(t *testing.T) {
	editor := startEditor(t)

	changedChunks := editor.Server.ListChangedChunks(func() {
		changeBookMeaning(editor, "save", "বই")
		saveDraft(editor, newWord, buildWord("zzyzx"))
	})

	assert.Empty(t, changedChunks)
	assert.Equal(t, map[string]string{"book": "জিনিস", "colour": "জিনিস"}, editor.FetchMeanings())
	editor.Server.CreateGuest().RequestWord("zzyzx").RequireStatus(201)
}

func TestPublishingChangesOneChunkAndRecordsTheEditor(t *testing.T) {
	editor := startEditor(t)
	changeBookMeaning(editor, "save", "খাতা")
	var item api.EditorItem

	changedChunks := editor.Server.ListChangedChunks(func() { item = changeBookMeaning(editor, "publish", "বই") })

	assert.Equal(t, []string{"words-49"}, changedChunks)
	assert.False(t, item.HasDraft)
	assert.Equal(t, []api.Publication{
		{ID: 1, Action: "publish", EditorEmail: new(servertest.EditorEmail), HasPreviousVersion: true, CreatedAt: servertest.StartInstant},
	}, item.Publications)
}

func TestPublishingNamesEachInvalidField(t *testing.T) {
	word := buildWord("zzyzx")
	word.MeaningBn, word.Examples[0].TextEn = "thing", "No headword here."

	result := sendEdit(startEditor(t), "publish", newWord, word)

	assert.Equal(t, []string{"meaningBn", "examples.0.textEn"}, listProblemFields(result))
}

func TestExerciseRepeatedFromAnotherUnitIsRefused(t *testing.T) {
	editor, unit := startEditor(t), catalogtest.BuildUnit(1)
	unit.TestExercises[3] = catalogtest.BuildUnit(2).TestExercises[3]
	unit.TestExercises[3].ID = "copy"

	result := sendEdit(editor, "publish", editor.FetchItem("unit", "1"), unit)

	assert.Equal(t, []string{"testExercises.3"}, listProblemFields(result))
}

func TestTypedBanglaIsStoredAsNFC(t *testing.T) {
	editor := startEditor(t)

	changeBookMeaning(editor, "publish", " প\u09DCা ")

	assert.Equal(t, "প\u09A1\u09BCা", editor.FetchMeanings()["book"])
}

func TestUnitCannotBeUnpublished(t *testing.T) {
	editor := startEditor(t)
	unit := publishItem(editor, api.EditorItem{Kind: api.ItemKindUnit}, catalogtest.BuildUnit(3))

	unpublishItem(editor, unit).AssertError(400, "invalid_request")
	revertLatestPublication(editor, unit).AssertError(400, "invalid_request")
}

func TestUnitCannotLoseItsFullTest(t *testing.T) {
	editor, unit := startEditor(t), catalogtest.BuildUnit(1)
	unit.TestExercises = unit.TestExercises[:19]

	result := sendEdit(editor, "publish", editor.FetchItem("unit", "1"), unit)

	assert.Equal(t, []string{"testExercises"}, listProblemFields(result))
}

func TestOnlyOneOfConcurrentEditsIsSaved(t *testing.T) {
	editor := startEditor(t)
	item := editor.FetchItem("word", "book:noun")
	var conflictCount atomic.Int32

	servertest.RunConcurrently(5, func(int) {
		if sendEdit(editor, "save", item, buildWord("book")).Status == 409 {
			conflictCount.Add(1)
		}
	})

	assert.EqualValues(t, 4, conflictCount.Load())
}

func TestEditOfAnItemThatAnImportChangedIsAConflict(t *testing.T) {
	editor, unit := startEditor(t), catalogtest.BuildUnit(1)
	item := editor.FetchItem("unit", "1")
	unit.TitleEn = "Imported"
	editor.Server.ImportUnit(unit)

	sendEdit(editor, "publish", item, item.Body).AssertError(409, "conflict")
}

func TestNewItemDoesNotOverwriteAnExistingOne(t *testing.T) {
	assert.Equal(t, []string{"headword"}, listProblemFields(sendEdit(startEditor(t), "publish", newWord, buildWord("book"))))
}

func TestPublishedHeadwordCannotChange(t *testing.T) {
	editor := startEditor(t)

	result := sendEdit(editor, "save", editor.FetchItem("word", "book:noun"), buildWord("books"))

	assert.Equal(t, []string{"headword"}, listProblemFields(result))
}

func TestNeverPublishedDraftCanBeRenamed(t *testing.T) {
	editor := startEditor(t)

	saveDraft(editor, saveDraft(editor, newWord, buildWord("zzyzks")), buildWord("zzyzx"))

	drafts := servertest.Fetch[api.ItemPage](editor, "/editor/items?status=draft&"+servertest.FirstPage).Items
	require.Len(t, drafts, 1)
	assert.Equal(t, "zzyzx:noun", drafts[0].ID)
}

func TestDiscardingADraftShowsThePublishedItemAgain(t *testing.T) {
	editor := startEditor(t)
	publishedBody := editor.FetchItem("word", "book:noun").Body

	editor.Send("POST", "/editor/item/discard", buildReference(changeBookMeaning(editor, "save", "বই"))).RequireStatus(204)

	assert.Equal(t, publishedBody, editor.FetchItem("word", "book:noun").Body)
}

func TestImportKeepsWhatAnEditorChangedOrUnpublished(t *testing.T) {
	editor := startEditor(t)
	changeBookMeaning(editor, "publish", "বই")
	unpublishItem(editor, editor.FetchItem("word", "colour:noun")).RequireStatus(200)
	publishItem(editor, newWord, buildWord("zzyzx"))

	editor.Server.ImportContent(catalogtest.BuildDirectory())

	assert.Equal(t, map[string]string{"book": "বই", "zzyzx": "জিনিস"}, editor.FetchMeanings())
}

func TestNewModelAnswerIDStartsWithItsCategory(t *testing.T) {
	item := publishItem(startEditor(t), api.EditorItem{Kind: api.ItemKindModelAnswer}, catalogtest.BuildModelAnswer())

	assert.Equal(t, "paragraph-a-rainy-day", item.ID)
}
