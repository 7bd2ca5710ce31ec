package test

import (
	"fmt"
	"strings"
	"sync/atomic"
	"testing"
	"testing/fstest"
	"time"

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

func TestWordRequestIsNormalizedAndListedAsPending(t *testing.T) {
	guest := startServer(t).createGuest()

	guest.requestWord("  ZZYZX ").requireStatus(201)

	request := fetch[api.WordRequestList](guest, "/word-requests")[0]
	assert.Equal(t, []string{"zzyzx", "pending"}, []string{request.Word, string(request.Status)})
}

func TestExistingWordCreatesNoRequest(t *testing.T) {
	guest := startServerWithContent(t).createGuest()
	for _, spelling := range []string{" Colour ", "color"} {
		assert.Equal(t, "colour:noun", decode[api.ExistingWord](guest.requestWord(spelling), 200).WordID)
	}

	assert.Empty(t, fetch[api.WordRequestList](guest, "/word-requests"))
}

func TestInvalidWordIsRefused(t *testing.T) {
	guest := startServer(t).createGuest()
	for _, word := range []string{"  ", strings.Repeat("a", 41), "a\x00"} {
		guest.requestWord(word).assertError(400, "invalid_request")
	}
}

func TestConcurrentWordRequestsStopAtTen(t *testing.T) {
	guest := startServer(t).createGuest()
	var createdCount atomic.Int32

	runConcurrently(15, func(index int) {
		if guest.requestWord(fmt.Sprint("word", index)).status == 201 {
			createdCount.Add(1)
		}
	})

	assert.EqualValues(t, 10, createdCount.Load())
}

func TestWordRequestQuotaResetsAtDhakaMidnight(t *testing.T) {
	server := startServer(t)
	guest := server.createGuest()
	for _, word := range buildHeadwords(10) {
		guest.requestWord(word).requireStatus(201)
	}
	refusal := guest.requestWord("zzyzx")
	refusal.assertError(429, "quota_exceeded")
	assert.Equal(t, "43200", refusal.header.Get("Retry-After"))

	server.clock.Advance(12 * time.Hour)

	guest.requestWord("zzyzx").requireStatus(201)
}

func TestRepeatedWordRequestConsumesNoQuota(t *testing.T) {
	guest := startServer(t).createGuest()
	for range 11 {
		guest.requestWord("zzyzx").requireStatus(201)
	}

	assert.Len(t, fetch[api.WordRequestList](guest, "/word-requests"), 1)
}

func TestRequestIsMarkedAddedOnceItsWordIsPublished(t *testing.T) {
	server := startServer(t)
	guest := server.createGuest()
	guest.requestWord("zzyzx")
	server.importWords("zzyzx")

	server.runJob("word-requests:mark-added")

	assert.Equal(t, api.WordRequestStatusAdded, fetch[api.WordRequestList](guest, "/word-requests")[0].Status)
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
