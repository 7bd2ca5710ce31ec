package engine

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/solver"
)

func TestWorkedExamplesOmitAnAnswerThatNamesTheMissingWord(t *testing.T) {
	topic := &catalog.GrammarTopic{Exercises: []catalog.Exercise{
		{Type: "mcq", PromptEn: "The ___ of the crowd woke the baby.", Answer: catalog.Answer{"Noun"}},
		{Type: "mcq", PromptEn: "The old tree gives us shade.", Answer: catalog.Answer{"The old tree"}},
	}}
	assert.Empty(t, listWorkedExamples(topic))
}

func TestWorkedExampleSharesAnUncommonWord(t *testing.T) {
	topic := &catalog.GrammarTopic{Exercises: []catalog.Exercise{{Type: catalog.TypeFill, PromptEn: "He is afraid ___ the dog.", Answer: catalog.Answer{"of"}}}}
	for sentence, expected := range map[string]bool{"Are you afraid ___ go?": true, "He is ___ the roof.": false} {
		_, isFound := findWorkedExample(topic, solver.Exercise{Task: solver.Gap, Sentence: sentence})
		assert.Equal(t, expected, isFound, sentence)
	}
}
