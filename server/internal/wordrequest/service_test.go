package wordrequest_test

import (
	"fmt"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

func TestWordRequestIsNormalizedAndListedAsPending(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()

	guest.RequestWord("  ZZYZX ").RequireStatus(201)

	request := servertest.Fetch[api.WordRequestList](guest, "/word-requests")[0]
	assert.Equal(t, "zzyzx", request.Word)
	assert.Equal(t, api.WordRequestStatusPending, request.Status)
}

func TestExistingWordCreatesNoRequest(t *testing.T) {
	guest := servertest.StartWithContent(t).CreateGuest()
	for _, spelling := range []string{" Colour ", "color"} {
		assert.Equal(t, "colour:noun", servertest.Decode[api.ExistingWord](guest.RequestWord(spelling), 200).WordID)
	}

	assert.Empty(t, servertest.Fetch[api.WordRequestList](guest, "/word-requests"))
}

func TestInvalidWordIsRefused(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	for _, word := range []string{"  ", strings.Repeat("a", 41), "a\x00"} {
		guest.RequestWord(word).AssertError(400, "invalid_request")
	}
}

func TestConcurrentWordRequestsStopAtTen(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	var createdCount atomic.Int32

	servertest.RunConcurrently(15, func(index int) {
		if guest.RequestWord(fmt.Sprint("word", index)).Status == 201 {
			createdCount.Add(1)
		}
	})

	assert.EqualValues(t, 10, createdCount.Load())
}

func TestWordRequestQuotaResetsAtDhakaMidnight(t *testing.T) {
	server := servertest.Start(t)
	guest := server.CreateGuest()
	for index := range 10 {
		guest.RequestWord(fmt.Sprint("word", index)).RequireStatus(201)
	}
	refusal := guest.RequestWord("zzyzx")
	refusal.AssertError(429, "quota_exceeded")
	assert.Equal(t, "43200", refusal.Header.Get("Retry-After"))

	server.Clock.Advance(12 * time.Hour)

	guest.RequestWord("zzyzx").RequireStatus(201)
}

func TestRepeatedWordRequestConsumesNoQuota(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	for range 11 {
		guest.RequestWord("zzyzx").RequireStatus(201)
	}

	assert.Len(t, servertest.Fetch[api.WordRequestList](guest, "/word-requests"), 1)
}

func TestRequestIsMarkedAddedOnceItsWordIsPublished(t *testing.T) {
	server := servertest.Start(t)
	guest := server.CreateGuest()
	guest.RequestWord("zzyzx")
	server.ImportWords("zzyzx")

	server.RunJob("word-requests:mark-added")

	assert.Equal(t, api.WordRequestStatusAdded, servertest.Fetch[api.WordRequestList](guest, "/word-requests")[0].Status)
}

func TestNewGuestsDoNotTopTheEditorsQueue(t *testing.T) {
	server := servertest.Start(t)
	server.SignIn(servertest.RinaEmail).RequestWord("selfie").RequireStatus(201)
	for range 5 {
		server.CreateGuest().RequestWord("zzyzx").RequireStatus(201)
	}

	queue := servertest.Fetch[api.RequestedWordPage](server.SignInAsEditor(), "/editor/word-requests?status=pending&offset=0&limit=25")

	assert.Equal(t, "selfie", queue.Items[0].Word)
}
