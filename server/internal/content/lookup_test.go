package content_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

const circleSVG = `<svg viewBox="0 0 32 32"><circle r="9"/></svg>`

func fetchPhrases(server *servertest.Server, spelling string) []api.PhraseSummary {
	return servertest.Fetch[[]api.PhraseSummary](server.ConnectAnonymously(), "/phrases?spelling="+url.QueryEscape(spelling))
}

func listPhraseHeadwords(server *servertest.Server, spelling string) (headwords []string) {
	for _, phrase := range fetchPhrases(server, spelling) {
		headwords = append(headwords, phrase.Headword)
	}
	return headwords
}

func TestPhraseIsFoundByEachOfItsWholeWords(t *testing.T) {
	server := servertest.Start(t)
	writeWords(server, true, buildWord("money"), buildWord("money laundering"), buildWord("half-mast"), buildWord("bull's eye"))

	for spelling, expectedHeadwords := range map[string][]string{
		"Money": {"money laundering"}, "laundering": {"money laundering"}, "mast": {"half-mast"}, "bull's": {"bull's eye"},
		"launder": nil, "one": nil, "%": nil,
	} {
		assert.Equal(t, expectedHeadwords, listPhraseHeadwords(server, spelling), spelling)
	}
}

func TestPhraseHasOnlyTheFormsThatContainTheSpelling(t *testing.T) {
	server, phrase := servertest.Start(t), buildWord("give up")
	phrase.InflectedForms = []string{"gives up", "gave up", "given up"}
	writeWords(server, true, phrase)

	phrases := fetchPhrases(server, "gave")

	require.Len(t, phrases, 1)
	assert.Equal(t, []string{"gave up"}, phrases[0].InflectedForms)
}

func TestCommonWordGivesItsEightyMostBasicPhrases(t *testing.T) {
	server, phrases := servertest.Start(t), make([]catalog.Word, 100)
	for index := range phrases {
		phrases[index] = buildWord(fmt.Sprintf("verb%02d up", index))
		phrases[index].CEFR = "B2"
	}
	phrases[99].CEFR = "A1"
	writeWords(server, true, phrases...)

	headwords := listPhraseHeadwords(server, "up")

	require.Len(t, headwords, 80)
	assert.Equal(t, "verb99 up", headwords[0])
}

func TestUnpublishedPhraseIsNoLongerFound(t *testing.T) {
	server := servertest.Start(t)
	writeWords(server, true, buildWord("give up"))
	require.Len(t, fetchPhrases(server, "give"), 1)

	writeWords(server, false, buildWord("give up"))

	assert.Empty(t, fetchPhrases(server, "give"))
}

func startWithPictures(t *testing.T) *servertest.Server {
	server := servertest.Start(t)
	item, err := content.NewItem(&catalog.PictureSet{ID: 3, Words: []catalog.WordPicture{
		{TextEn: "bat", SVG: circleSVG}, {TextEn: "ball", WordID: "ball:noun", SVG: circleSVG},
	}})
	require.NoError(t, err)
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error { return server.Content.WriteItems(tx, []content.Item{item}) }))
	return server
}

func TestPictureIndexListsTheLinkedEntries(t *testing.T) {
	summaries := servertest.Fetch[[]map[string]any](startWithPictures(t).ConnectAnonymously(), "/content/picture-index")

	assert.Equal(t, []map[string]any{{"id": 3.0, "wordIds": []any{"ball:noun"}}}, summaries)
}

func TestEntryPictureIsServedAlone(t *testing.T) {
	picture := servertest.Fetch[api.EntryPicture](startWithPictures(t).ConnectAnonymously(), "/entry-picture?unitId=3&wordId=ball:noun")

	assert.Equal(t, circleSVG, picture.Svg)
}

func TestEntryWithoutALinkedPictureHasNone(t *testing.T) {
	anonymous := startWithPictures(t).ConnectAnonymously()
	for _, query := range []string{"unitId=3&wordId=ball:verb", "unitId=3&wordId=bat:noun", "unitId=4&wordId=ball:noun"} {
		anonymous.Send("GET", "/entry-picture?"+query, nil).AssertError(404, "not_found")
	}
}
