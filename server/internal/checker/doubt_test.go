package checker

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/checker/syntax"
)

func TestEachDoubtPatternMatchesItsExample(t *testing.T) {
	for _, tested := range getDoubtRules() {
		for _, testedCase := range tested.cases {
			sentence := syntax.Analyse(testedCase.example, syntax.Passage{})
			assert.NotEmpty(t, tested.listMatches(&testedCase, sentence), "rule=%s example=%q", tested.id, testedCase.example)
		}
	}
}

func TestDoubtNearMissesRaiseNoDoubt(t *testing.T) {
	for _, tested := range getDoubtRules() {
		assert.NotEmpty(t, tested.nearMisses, "rule=%s", tested.id)
		for _, nearMiss := range tested.nearMisses {
			assert.Empty(t, ListDoubts(nearMiss), "rule=%s text=%q", tested.id, nearMiss)
		}
	}
}

func TestListDoubtsQuotesOnePhrasePerSentence(t *testing.T) {
	assert.Equal(t, []string{"for go", "will must"}, ListDoubts("I asked for go home. It is late. I will must come."))
}
