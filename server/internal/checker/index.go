package checker

import (
	"slices"
	"strings"
	"sync"

	"moyna/server/internal/checker/syntax"
)

// getCaseIDsByLabel indexes each case by the labels of one group that its pattern requires, so that
// a sentence meets only the few cases that can match it.
var getCaseIDsByLabel = sync.OnceValue(func() map[string][]int {
	idsByLabel := map[string][]int{}
	for _, indexed := range getRules() {
		for _, indexedCase := range indexed.cases {
			for _, label := range indexedCase.pattern.chooseRarestGroup() {
				idsByLabel[label] = append(idsByLabel[label], indexedCase.id)
			}
		}
	}
	return idsByLabel
})

// findCandidates reports, by id, whether each case may match sentence.
func findCandidates(sentence *syntax.Sentence) []bool {
	lastCases := getRules()[len(getRules())-1].cases
	idsByLabel, isCandidate := getCaseIDsByLabel(), make([]bool, lastCases[len(lastCases)-1].id+1)
	for label := range sentence.AllLabels() {
		for _, id := range idsByLabel[label] {
			isCandidate[id] = true
		}
	}
	return isCandidate
}

// commonLabels occur in most sentences.
var commonLabels = strings.Fields("WORD START PUNCTUATION TERMINATOR FINITE BE VERB PRONOUN SUBJECT_PRONOUN NOUN HEAD " +
	"LOWER_CASE CAPITALISED ATTACHED DETACHED SUBJECT_START PHRASE_START FUNCTION_WORD AUXILIARY . is a the to in")

// chooseRarestGroup takes single words to be rarer than classes of words.
func (p *pattern) chooseRarestGroup() []string {
	var groups [][]string
	for _, part := range p.elements {
		if part.minCount > 0 {
			groups = append(groups, part.labelGroups...)
		}
	}
	return slices.MinFunc(groups, func(first, second []string) int { return estimateFrequency(first) - estimateFrequency(second) })
}

func estimateFrequency(labels []string) int {
	const wordWeight, classWeight, commonWeight = 1, 20, 400
	frequency := 0
	for _, label := range labels {
		switch {
		case slices.Contains(commonLabels, label):
			frequency += commonWeight
		case label != strings.ToLower(label):
			frequency += classWeight
		default:
			frequency += wordWeight
		}
	}
	return frequency
}
