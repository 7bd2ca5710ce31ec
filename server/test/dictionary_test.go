package test

import (
	"fmt"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
	"moyna/server/internal/catalog/catalogtest"
)

func (c client) requestWord(word string) response {
	return c.send("POST", "/word-requests", object{"word": word})
}

func (server *testServer) importWords(headwords ...string) {
	rows := make([]string, len(headwords))
	for index, headword := range headwords {
		rows[index] = catalogtest.BuildWordRow(headword, "")
	}
	server.importContent(fstest.MapFS{"dictionary/001.tsv": catalogtest.BuildDictionary(rows...)})
}

func buildHeadwords(count int) []string {
	headwords := make([]string, count)
	for index := range headwords {
		headwords[index] = fmt.Sprintf("word%c%c", 'a'+index/26, 'a'+index%26)
	}
	return headwords
}

func (server *testServer) fetchDailyWords() api.DailyWordList {
	return fetch[api.DailyWordList](server.connectAnonymously(), "/daily-words")
}

func TestDailyWordsAreEmptyWithoutADictionary(t *testing.T) {
	assert.Empty(t, startServer(t).fetchDailyWords())
}

func TestConcurrentReadersGetTheSameDailyWords(t *testing.T) {
	server := startServer(t)
	server.importWords(buildHeadwords(60)...)
	lists := make([]api.DailyWordList, 5)

	runConcurrently(len(lists), func(index int) { lists[index] = server.fetchDailyWords() })

	require.Len(t, lists[0], 30)
	assert.Equal(t, []string{"2026-09-02", "2026-10-01"}, []string{lists[0][0].Date, lists[0][29].Date})
	for _, list := range lists {
		assert.Equal(t, lists[0], list)
	}
}

func TestScheduledWordsStayWhenTheDateAdvances(t *testing.T) {
	server := startServer(t)
	server.importWords(buildHeadwords(60)...)
	server.runJob("daily-words:fill")
	require.EqualValues(t, 30, server.countRows("daily_words"))
	yesterdayList := server.fetchDailyWords()

	server.clock.Advance(calendar.Day)

	assert.Equal(t, yesterdayList[1:], server.fetchDailyWords()[:29])
}

func TestDailyWordDoesNotRepeatWithinAYear(t *testing.T) {
	server := startServer(t)
	server.importWords(buildHeadwords(400)...)
	headwords := map[string]bool{}

	for range 13 {
		for _, dailyWord := range server.fetchDailyWords() {
			headwords[dailyWord.Word.Headword] = true
		}
		server.clock.Advance(30 * calendar.Day)
	}

	assert.Len(t, headwords, 390)
}

func TestUnpublishedDailyWordIsReplacedByOneFitForChildren(t *testing.T) {
	server := startServer(t)
	server.importWords("river")
	server.fetchDailyWords()

	server.importWords("murder", "vodka", "garden")

	words := server.fetchDailyWords()
	require.Len(t, words, 30)
	for _, dailyWord := range words {
		assert.Equal(t, "garden", dailyWord.Word.Headword)
	}
}
