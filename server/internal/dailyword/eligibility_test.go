package dailyword_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/catalog"
	"moyna/server/internal/dailyword"
)

func TestOnlyLevelsA2AndB1AreEligible(t *testing.T) {
	for level, isEligible := range map[string]bool{"A1": false, "A2": true, "B1": true, "B2": false} {
		assert.Equal(t, isEligible, dailyword.IsEligible(catalog.Word{Headword: "garden", POS: "noun", CEFR: level}), level)
	}
}

func TestAdultExampleMakesAWordIneligible(t *testing.T) {
	word := catalog.Word{Headword: "knife", POS: "noun", CEFR: "B1", Examples: []catalog.Example{{TextEn: "He was killed with a knife."}}}

	assert.False(t, dailyword.IsEligible(word))
}
