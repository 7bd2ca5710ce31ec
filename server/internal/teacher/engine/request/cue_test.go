package request

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/solver"
)

func TestParseExerciseReadsOptionsAfterTheSentence(t *testing.T) {
	for _, text := range []string{
		"He died ___ cholera. of/from", "He died ___ cholera. of naki from", "He died ___ cholera. of/from konta hobe",
		"He died ___ cholera. ক) of খ) from", "He died ___ cholera. Options: of, from", "He died ___ cholera. A. of B. from",
	} {
		assert.Equal(t, "He died ___ cholera. (of/from)", parseExercise(bangla.Normalize(text)).Sentence, text)
	}
}

func TestParseExerciseReadsTheCue(t *testing.T) {
	for text, expected := range map[string]solver.Exercise{
		"He is so weak that he cannot walk. use too to": {Task: solver.Connective, Cue: "too to", Sentence: "He is so weak that he cannot walk."},
		"where diye question banao: I live here":        {Task: solver.WhQuestion, Cue: "where", Sentence: "I live here"},
		"He is too weak to walk. so that diye koro":     {Task: solver.Connective, Cue: "so that", Sentence: "He is too weak to walk."},
		"He runs fast. এখানে fast কোন parts of speech":  {Task: solver.WordClass, Cue: "fast", Sentence: "He runs fast"},
		"is / he / ill সাজিয়ে লিখুন":                   {Task: solver.Arrangement, Sentence: "is / he / ill"},
	} {
		assert.Equal(t, expected, parseExercise(bangla.Normalize(text)), text)
	}
}

func TestTextBeforeAColonIsNoPartOfAGapSentence(t *testing.T) {
	assert.Equal(t, "He is ___ hero.", parseExercise("Find the correct one: He is ___ hero.").Sentence)
}

func TestUseAsAVerbIsNoInstruction(t *testing.T) {
	assert.Empty(t, parseExercise("I use though a lot").Task)
}

func TestArrangeAsAVerbIsNoInstruction(t *testing.T) {
	assert.Empty(t, parseExercise("Please arrange the meeting: Monday is fine").Task)
}
