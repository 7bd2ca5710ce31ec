package workplace

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryRuleHasTheSameSlotsInBothLanguages(t *testing.T) {
	for _, class := range getGrammar() {
		for _, candidate := range class.rules {
			var expected, actual []string
			for _, element := range candidate.elements {
				if isSlot(element) {
					expected = append(expected, strings.Trim(element, "{}?"))
				}
			}
			for _, reference := range referenceRegexp.FindAllString(candidate.textBn, -1) {
				className, _, _ := strings.Cut(strings.Trim(reference, "{}"), ":")
				assert.True(t, className == numberSlot || getGrammar()[className] != nil, "class %q is not defined", className)
				actual = append(actual, className)
			}
			assert.ElementsMatch(t, expected, actual, candidate.textBn)
		}
	}
}

func TestEveryDeedEndsWithAVerbOfTheConjugationTable(t *testing.T) {
	deeds := getGrammar()["deed"]
	var texts []string
	for _, textBn := range deeds.banglaByKey {
		texts = append(texts, textBn)
	}
	for _, candidate := range deeds.rules {
		texts = append(texts, candidate.textBn)
	}
	for _, textBn := range texts {
		for _, form := range []string{"imperative", "future", "infinitive"} {
			assert.NotPanics(t, func() { inflectLastWord(textBn, form) }, textBn)
		}
	}
}
