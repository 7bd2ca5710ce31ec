package writing_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func checkWriting(c servertest.Client, text string) servertest.Response {
	return c.Send("POST", "/writing/check", api.WritingCheckRequest{Text: text})
}

func exhaustWritingQuota(c servertest.Client) {
	for index := range 200 {
		checkWriting(c, fmt.Sprintf("Draft %d.", index)).RequireStatus(200)
	}
}

func TestWritingFindingOffsetsCountCodePoints(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()

	result := servertest.Decode[api.WritingCheckResponse](checkWriting(guest, "😀 Now i know."), 200)

	assert.Equal(t, []api.WritingFinding{{
		Start: 6, End: 7, Replacement: new("I"), RuleID: "capital-i", TopicID: new("punctuation"),
		ReasonBn: "‘আমি’ অর্থে I সব সময় বড় হাতের অক্ষরে লিখতে হয়।",
	}}, result.Findings)
}

func TestWritingCheckAccepts4000CodePoints(t *testing.T) {
	checkWriting(servertest.Start(t).CreateGuest(), strings.Repeat("😀", 4000)).RequireStatus(200)
}

func TestWritingCheckRefusesLongerText(t *testing.T) {
	checkWriting(servertest.Start(t).CreateGuest(), strings.Repeat("a", 4001)).AssertError(400, "invalid_request")
}

func TestUserHas200WritingChecksADay(t *testing.T) {
	server := servertest.Start(t)
	guest := server.CreateGuest()
	exhaustWritingQuota(guest)
	checkWriting(guest, "One more.").AssertError(429, "quota_exceeded")

	server.Clock.Advance(calendar.Day)

	assert.Equal(t, 199, servertest.Decode[api.WritingCheckResponse](checkWriting(guest, "One more."), 200).RemainingCheckCount)
}

func TestConcurrentRetriesOfAWritingCheckConsumeOneCheck(t *testing.T) {
	guest := servertest.Start(t).CreateGuest()
	results := make([]api.WritingCheckResponse, 6)

	servertest.RunConcurrently(len(results), func(index int) {
		results[index] = servertest.Decode[api.WritingCheckResponse](checkWriting(guest, "I like rice."), 200)
	})

	for _, result := range results {
		require.Equal(t, 199, result.RemainingCheckCount)
	}
}
