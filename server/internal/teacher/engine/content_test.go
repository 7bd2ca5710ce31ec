package engine_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/teachercorpus"
	"moyna/server/internal/teacher/engine"
)

// These tests use the shipped content, because its words decide what a message is taken for.
var loadCorpus = sync.OnceValues(func() (engine.Corpus, error) { return teachercorpus.Load("../../../../content") })

func TestShippedContentAnswersWhatLearnersAsk(t *testing.T) {
	corpus, err := loadCorpus()
	require.NoError(t, err)
	shipped := engine.New(corpus, engine.Options{})

	for _, test := range []struct{ question, expectedType, expectedText string }{
		{"Change into passive: Who broke the glass?", engine.TypeSolution, "> By whom was the glass broken?"},
		{"He is senior ___ me. ekhane ki hobe?", engine.TypeSolution, "> He is senior to me."},
		{`Passive voice of "He hits me"`, engine.TypeSolution, "> I am hit by him."},
		{"গালিচা মানে কী", engine.TypeDefinition, "**carpet**"},
		{"How do I ask the price in a shop?", engine.TypeGrammar, "How much is this?"},
		{"How can I improve my spoken English at home?", engine.TypeGrammar, "**How to speak fluently**"},
		{"Who wrote Hamlet?", engine.TypeGrammar, "**William Shakespeare**"},
		{"let's thakle tag ki hobe", engine.TypeGrammar, "**Special tags**"},
		{"NTRCA english er syllabus", engine.TypeGrammar, "**Preparing for teacher recruitment exams**"},
		{"ovinondon er english ki hobe", engine.TypeDefinition, "অভিনন্দন"},
	} {
		t.Run(test.question, func(t *testing.T) {
			reply, _ := shipped.Answer(t.Context(), test.question, nil)

			assertReply(t, reply, test.expectedType, test.expectedText)
		})
	}
}

func TestEveryShippedAnswerHasABanglaSummary(t *testing.T) {
	corpus, err := loadCorpus()
	require.NoError(t, err)

	for _, written := range corpus.TeacherAnswers {
		assert.NotEmpty(t, written.SummaryBn, written.ID)
	}
}
