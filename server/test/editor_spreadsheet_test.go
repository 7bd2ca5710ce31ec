package test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog/catalogtest"
	"moyna/server/internal/editor"
)

var changedBookRow = strings.Replace(catalogtest.BuildWordRow("book", ""), "জিনিস", "বই", 1)

func (c client) sendSpreadsheet(file []byte, previewHash string) response {
	return c.uploadFile("/editor/dictionary/import", file, "previewHash", previewHash)
}

func (c client) previewSpreadsheet(file []byte) editor.ImportPreview {
	return decode[editor.ImportPreview](c.sendSpreadsheet(file, ""), 200)
}

func TestExportImportsWithoutChanges(t *testing.T) {
	c := startEditor(t)
	c.changeBookMeaning("publish", `=বই, "খাতা"; পুস্তক`)
	for _, format := range []string{"csv", "xlsx"} {
		preview := c.previewSpreadsheet(c.send("GET", "/editor/dictionary/export?format="+format, nil).requireStatus(200).body)

		assert.Equal(t, 2, preview.UnchangedCount, format)
	}
}

func TestPreviewListsChangesAndAppliesNone(t *testing.T) {
	c := startEditor(t)

	preview := c.previewSpreadsheet(catalogtest.BuildDictionary(changedBookRow).Data)

	require.Len(t, preview.Rows[0].Changes, 1)
	change := preview.Rows[0].Changes[0]
	assert.Equal(t, []string{"meaning_bn", "জিনিস", "বই"}, []string{change.Column, change.Before, change.After})
	assert.Equal(t, "জিনিস", c.fetchMeanings()["book"])
}

func TestPreviewedChangesArePublished(t *testing.T) {
	c, file := startEditor(t), catalogtest.BuildDictionary(changedBookRow, catalogtest.BuildWordRow("zzyzx", "")).Data

	c.sendSpreadsheet(file, c.previewSpreadsheet(file).Hash).requireStatus(200)

	assert.Equal(t, map[string]string{"book": "বই", "colour": "জিনিস", "zzyzx": "জিনিস"}, c.fetchMeanings())
}

func TestOneInvalidRowStopsTheImport(t *testing.T) {
	c := startEditor(t)
	file := catalogtest.BuildDictionary(changedBookRow, strings.Replace(catalogtest.BuildWordRow("zzyzx", ""), "জিনিস", "", 1)).Data
	preview := c.previewSpreadsheet(file)

	c.sendSpreadsheet(file, preview.Hash).assertError(400, "invalid_request")

	assert.Equal(t, 3, preview.Rows[0].RowNumber)
	assert.Equal(t, []apperror.FieldProblem{{Field: "meaning_bn", Message: "is empty"}}, preview.Rows[0].Problems)
	assert.Equal(t, "জিনিস", c.fetchMeanings()["book"])
}

func TestEditAfterThePreviewIsAConflict(t *testing.T) {
	c, file := startEditor(t), catalogtest.BuildDictionary(changedBookRow).Data
	preview := c.previewSpreadsheet(file)
	c.changeBookMeaning("publish", "খাতা")

	c.sendSpreadsheet(file, preview.Hash).assertError(409, "conflict")
}

func TestSpreadsheetNeitherReplacesADraftNorRevivesAnEntry(t *testing.T) {
	c := startEditor(t)
	c.changeBookMeaning("save", "খাতা")
	c.unpublishItem(c.fetchItem("word", "colour:noun")).requireStatus(200)

	preview := c.previewSpreadsheet(catalogtest.BuildDictionary(changedBookRow, catalogtest.BuildWordRow("colour", "color")).Data)

	assert.Equal(t, 2, preview.InvalidCount)
}

func TestRepeatedRowIsAnError(t *testing.T) {
	preview := startEditor(t).previewSpreadsheet(catalogtest.BuildDictionary(catalogtest.BuildWordRow("book", ""), changedBookRow).Data)

	assert.Equal(t, "row 2 has the same headword and part of speech", preview.Rows[0].Problems[0].Message)
}
