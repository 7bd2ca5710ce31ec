package editor_test

import (
	"encoding/json"
	"slices"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

// importBook imports a dictionary whose entry "book" has americanSpelling, which stands for a new field.
func importBook(editor servertest.Client, americanSpelling string) {
	editor.Server.ImportContent(fstest.MapFS{"dictionary/001.tsv": catalogtest.BuildDictionary(catalogtest.BuildWordRow("book", americanSpelling))})
}

func decodeBody[Value any](t *testing.T, body json.RawMessage) (value Value) {
	require.NoError(t, json.Unmarshal(body, &value))
	return value
}

func fetchBook(editor servertest.Client) catalog.Word {
	return decodeBody[catalog.Word](editor.Server.T, editor.FetchItem("word", "book:noun").Body)
}

func TestImportAddsANewFieldToAnEditedItem(t *testing.T) {
	editor := startEditor(t)
	changeBookMeaning(editor, "publish", "বই")

	importBook(editor, "buk")

	assert.Equal(t, "buk", fetchBook(editor).AmericanSpelling)
	assert.Equal(t, "বই", fetchBook(editor).MeaningBn)
}

func TestImportAddsANewFieldToADraft(t *testing.T) {
	editor := startEditor(t)
	changeBookMeaning(editor, "save", "বই")

	importBook(editor, "buk")

	assert.Equal(t, "buk", fetchBook(editor).AmericanSpelling)
	assert.Equal(t, "বই", fetchBook(editor).MeaningBn)
}

func TestRevertKeepsAFieldThatALaterImportAdded(t *testing.T) {
	editor := startEditor(t)
	changeBookMeaning(editor, "publish", "বই")
	importBook(editor, "buk")

	revertLatestPublication(editor, editor.FetchItem("word", "book:noun")).RequireStatus(200)

	assert.Equal(t, "buk", fetchBook(editor).AmericanSpelling)
}

func TestImportDoesNotRestoreAFieldThatAnEditorCleared(t *testing.T) {
	editor := startEditor(t)
	changeBookMeaning(editor, "publish", "বই")
	importBook(editor, "buk")
	publishItem(editor, editor.FetchItem("word", "book:noun"), buildWord("book"))

	importBook(editor, "bok")

	assert.Empty(t, fetchBook(editor).AmericanSpelling)
}

func TestImportAddsANestedFieldToTheExerciseThatAnEditorMoved(t *testing.T) {
	editor, edited, imported := startEditor(t), catalogtest.BuildUnit(1), catalogtest.BuildUnit(1)
	slices.Reverse(edited.TestExercises)
	publishItem(editor, editor.FetchItem("unit", "1"), edited)
	imported.TestExercises[0].Emojis = []string{"🍵", "🍚"}

	editor.Server.ImportUnit(imported)

	assert.Equal(t, []string{"🍵", "🍚"}, decodeBody[catalog.Unit](t, editor.FetchItem("unit", "1").Body).TestExercises[19].Emojis)
}

func TestImportAddsNoFieldThatContradictsTheEdit(t *testing.T) {
	editor, edited, imported := startEditor(t), catalogtest.BuildUnit(1), catalogtest.BuildUnit(1)
	edited.TestExercises[0].Options = []string{"tea", "rice", "fish"}
	publishItem(editor, editor.FetchItem("unit", "1"), edited)
	imported.TestExercises[0].Emojis = []string{"🍵", "🍚"}

	editor.Server.ImportUnit(imported)

	assert.Empty(t, decodeBody[catalog.Unit](t, editor.FetchItem("unit", "1").Body).TestExercises[0].Emojis)
}

func TestImportDoesNotGiveATypedExerciseItsOptionsBack(t *testing.T) {
	editor, edited, imported := startEditor(t), catalogtest.BuildUnit(1), catalogtest.BuildUnit(1)
	edited.TestExercises[1].Options = nil
	publishItem(editor, editor.FetchItem("unit", "1"), edited)
	imported.TitleEn = "Imported"

	editor.Server.ImportUnit(imported)

	assert.Empty(t, decodeBody[catalog.Unit](t, editor.FetchItem("unit", "1").Body).TestExercises[1].Options)
}
