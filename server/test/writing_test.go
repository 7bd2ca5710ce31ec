package test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

func (c client) checkWriting(text string) response {
	return c.send("POST", "/writing/check", api.WritingCheckRequest{Text: text})
}

func (c client) exhaustWritingQuota() {
	for index := range 200 {
		c.checkWriting(fmt.Sprintf("Draft %d.", index)).requireStatus(200)
	}
}

func TestWritingFindingOffsetsCountCodePoints(t *testing.T) {
	guest := startServer(t).createGuest()

	result := decode[api.WritingCheckResponse](guest.checkWriting("😀 Now i know."), 200)

	assert.Equal(t, []api.WritingFinding{{
		Start: 6, End: 7, Replacement: new("I"), RuleID: "capital-i", TopicID: new("punctuation"),
		ReasonBn: "‘আমি’ অর্থে I সব সময় বড় হাতের অক্ষরে লিখতে হয়।",
	}}, result.Findings)
}

func TestWritingCheckAccepts4000CodePoints(t *testing.T) {
	startServer(t).createGuest().checkWriting(strings.Repeat("😀", 4000)).requireStatus(200)
}

func TestWritingCheckRefusesLongerText(t *testing.T) {
	startServer(t).createGuest().checkWriting(strings.Repeat("a", 4001)).assertError(400, "invalid_request")
}

func TestUserHas200WritingChecksADay(t *testing.T) {
	server := startServer(t)
	guest := server.createGuest()
	guest.exhaustWritingQuota()
	guest.checkWriting("One more.").assertError(429, "quota_exceeded")

	server.clock.Advance(calendar.Day)

	assert.Equal(t, 199, decode[api.WritingCheckResponse](guest.checkWriting("One more."), 200).RemainingCheckCount)
}

func TestConcurrentRetriesOfAWritingCheckConsumeOneCheck(t *testing.T) {
	guest := startServer(t).createGuest()
	results := make([]api.WritingCheckResponse, 6)

	runConcurrently(len(results), func(index int) {
		results[index] = decode[api.WritingCheckResponse](guest.checkWriting("I like rice."), 200)
	})

	for _, result := range results {
		require.Equal(t, 199, result.RemainingCheckCount)
	}
}
