package request

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/solver"
)

func TestParseExerciseSeparatesTheInstructionFromTheSentence(t *testing.T) {
	for text, expected := range map[string]solver.Exercise{
		"Change into passive: Who broke the glass?": {Task: solver.Passive, Sentence: "Who broke the glass?"},
		`Passive voice of "He hits me"`:             {Task: solver.Passive, Sentence: "He hits me"},
		"i eat rice passive ki hobe":                {Task: solver.Passive, Sentence: "i eat rice"},
		"active to passive: I eat rice":             {Task: solver.Passive, Sentence: "I eat rice"},
		"He is honest এর tag question কী হবে?":      {Task: solver.Tag, Sentence: "He is honest"},
		"He is honest, ___?":                        {Task: solver.Tag, Sentence: "He is honest, ___?"},
		"Man is mortal. (Negative)":                 {Task: solver.Negative, Sentence: "Man is mortal.", KeepsMeaning: true},
		"I go. simple past tense e koro":            {Task: solver.ChangeTense, Sentence: "I go.", Tense: "past indefinite"},
		"He is senior ___ me. ekhane ki hobe?":      {Task: solver.Gap, Sentence: "He is senior ___ me."},
		"He is senior ___ me. a) than b) to":        {Task: solver.Gap, Sentence: "He is senior ___ me. (than/to)"},
		"Add a tag: He gave me the change":          {Task: solver.Tag, Sentence: "He gave me the change"},
		`He said, "I am ill." indirect koro`:        {Task: solver.Indirect, Sentence: `He said, "I am ill."`},
		"Life is not simple":                        {Sentence: "Life is not simple"},
	} {
		assert.Equal(t, expected, parseExercise(bangla.Normalize(text)), text)
	}
}
