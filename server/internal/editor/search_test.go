package editor_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

func searchIDs(editor servertest.Client, kind, text string) (ids []string) {
	path := "/editor/items?" + url.Values{"kind": {kind}, "q": {text}}.Encode() + "&" + servertest.FirstPage
	for _, item := range servertest.Fetch[api.ItemPage](editor, path).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestSearchMatchesHeadwordsAndMeaningsButNotExamples(t *testing.T) {
	editor := startEditor(t)
	for query, expectedCount := range map[string]int{"BOO": 1, "জিনিস": 2, "room": 0, "%25": 0} {
		assert.Equal(t, expectedCount, servertest.Fetch[api.ItemPage](editor, "/editor/items?kind=word&q="+query+"&"+servertest.FirstPage).TotalCount, query)
	}
}

func TestSearchRanksAnAmericanSpellingAboveLongerWords(t *testing.T) {
	editor := startEditor(t)
	publishItem(editor, newWord, buildWord("coloration"))

	assert.Equal(t, []string{"colour:noun", "coloration:noun"}, searchIDs(editor, "word", "Color"))
}

func TestSearchReadsTheDraft(t *testing.T) {
	editor := startEditor(t)

	changeBookMeaning(editor, "save", "পুস্তক")

	assert.Equal(t, []string{"book:noun"}, searchIDs(editor, "word", "পুস্তক"))
}
