// Package enginetest supplies a small dictionary to the tests of the engine and its subpackages.
package enginetest

import (
	_ "embed"
	"strings"

	"moyna/server/internal/catalog"
)

//go:embed words.tsv
var rows string

// ListWords returns the fixture's dictionary rows, the most common first.
func ListWords() []catalog.Word {
	var words []catalog.Word
	for row := range strings.Lines(rows) {
		word := catalog.ParseWordCells(strings.Split(strings.TrimSuffix(row, "\n"), "\t"))
		word.FrequencyBand = len(words)
		words = append(words, word)
	}
	return words
}
