package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/catalog/catalogtest"
)

func loadWithLinks(synonyms, antonyms, relatedWords string) string {
	row := catalogtest.BuildLinkedWordRow("pen", synonyms, antonyms, relatedWords)
	return loadWithFile("dictionary/002.tsv", catalogtest.BuildLinkedDictionary(row))
}

func TestLinksMayNameHeadwordsOfOtherFiles(t *testing.T) {
	assert.Equal(t, "[]", loadWithLinks("book", "colour", "book, colour"))
}

func TestLinkProblemsNameTheRowAndTheField(t *testing.T) {
	cases := map[string][3]string{
		`row 2: synonyms: "quill" is not a headword`:    {"quill", "", ""},
		`row 2: antonyms: "color" is not a headword`:    {"", "color", ""},
		`row 2: relatedWords: "pens" is not a headword`: {"", "", "pens"},
		`row 2: synonyms: "pen" is the entry's own`:     {"pen", "", ""},
		`row 2: antonyms: "book" is also a synonym`:     {"book", "book", ""},
		`row 2: synonyms: has the duplicate "book"`:     {"book,book", "", ""},
	}
	for expected, cells := range cases {
		assert.Contains(t, loadWithLinks(cells[0], cells[1], cells[2]), expected)
	}
}
