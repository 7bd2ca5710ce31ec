package editor_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog/catalogtest"
)

func importSpreadsheet(c servertest.Client, file []byte) {
	sendSpreadsheet(c, file, previewSpreadsheet(c, file).Hash).RequireStatus(200)
}

func TestLinkToAnUnknownHeadwordIsRefused(t *testing.T) {
	word := buildWord("pen")
	word.Synonyms, word.Antonyms = []string{"book"}, []string{"eraser"}

	result := sendEdit(startEditor(t), "publish", newWord, word)

	assert.Equal(t, []string{"antonyms"}, listProblemFields(result))
}

func TestSpreadsheetRowMayLinkToANewRow(t *testing.T) {
	c := startEditor(t)

	importSpreadsheet(c, catalogtest.BuildLinkedDictionary(
		catalogtest.BuildLinkedWordRow("book", "volume", "", ""), catalogtest.BuildLinkedWordRow("volume", "book", "", ""),
	).Data)

	assert.Equal(t, []string{"volume"}, fetchBook(c).Synonyms)
}

func TestSpreadsheetNamesTheColumnOfAnUnknownLink(t *testing.T) {
	file := catalogtest.BuildLinkedDictionary(catalogtest.BuildLinkedWordRow("book", "", "", "booklet")).Data

	preview := previewSpreadsheet(startEditor(t), file)

	expected := apperror.FieldProblem{Field: "related_words", Message: `"booklet" is not a headword of the dictionary`}
	assert.Equal(t, []apperror.FieldProblem{expected}, preview.Rows[0].Problems)
}

func TestSpreadsheetWithoutTheLinkColumnsKeepsTheLinks(t *testing.T) {
	c := startEditor(t)
	importSpreadsheet(c, catalogtest.BuildLinkedDictionary(catalogtest.BuildLinkedWordRow("book", "colour", "", "")).Data)

	importSpreadsheet(c, catalogtest.BuildDictionary(changedBookRow).Data)

	book := fetchBook(c)
	assert.Equal(t, "বই", book.MeaningBn)
	assert.Equal(t, []string{"colour"}, book.Synonyms)
}
