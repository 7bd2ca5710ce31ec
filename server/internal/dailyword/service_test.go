package dailyword_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func buildHeadwords(count int) []string {
	headwords := make([]string, count)
	for index := range headwords {
		headwords[index] = fmt.Sprintf("word%c%c", 'a'+index/26, 'a'+index%26)
	}
	return headwords
}

func fetchDailyWords(server *servertest.Server) api.DailyWordList {
	return servertest.Fetch[api.DailyWordList](server.ConnectAnonymously(), "/daily-words")
}

func TestDailyWordsAreEmptyWithoutADictionary(t *testing.T) {
	assert.Empty(t, fetchDailyWords(servertest.Start(t)))
}

func TestConcurrentReadersGetTheSameDailyWords(t *testing.T) {
	server := servertest.Start(t)
	server.ImportWords(buildHeadwords(60)...)
	lists := make([]api.DailyWordList, 5)

	servertest.RunConcurrently(len(lists), func(index int) { lists[index] = fetchDailyWords(server) })

	require.Len(t, lists[0], 30)
	assert.Equal(t, []string{"2026-09-02", "2026-10-01"}, []string{lists[0][0].Date, lists[0][29].Date})
	for _, list := range lists {
		assert.Equal(t, lists[0], list)
	}
}

func TestScheduledWordsStayWhenTheDateAdvances(t *testing.T) {
	server := servertest.Start(t)
	server.ImportWords(buildHeadwords(60)...)
	server.RunJob("daily-words:fill")
	require.EqualValues(t, 30, server.CountRows("daily_words"))
	yesterdayList := fetchDailyWords(server)

	server.Clock.Advance(calendar.Day)

	assert.Equal(t, yesterdayList[1:], fetchDailyWords(server)[:29])
}

func TestDailyWordDoesNotRepeatWithinAYear(t *testing.T) {
	server := servertest.Start(t)
	server.ImportWords(buildHeadwords(400)...)
	headwords := map[string]bool{}

	for range 13 {
		for _, dailyWord := range fetchDailyWords(server) {
			headwords[dailyWord.Word.Headword] = true
		}
		server.Clock.Advance(30 * calendar.Day)
	}

	assert.Len(t, headwords, 390)
}

func TestUnpublishedDailyWordIsReplacedByOneFitForChildren(t *testing.T) {
	server := servertest.Start(t)
	server.ImportWords("river")
	fetchDailyWords(server)

	server.ImportWords("murder", "vodka", "garden")

	words := fetchDailyWords(server)
	require.Len(t, words, 30)
	for _, dailyWord := range words {
		assert.Equal(t, "garden", dailyWord.Word.Headword)
	}
}
