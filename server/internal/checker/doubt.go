package checker

import (
	_ "embed"
	"sync"

	"moyna/server/internal/checker/syntax"
)

//go:embed doubts.txt
var doubtsText string

var getDoubtRules = sync.OnceValue(func() []*rule { return parseRules(doubtsText) })

// ListDoubts returns the phrases of a corrected text that may still be wrong, at most one per sentence.
// A doubt is weaker than a finding: it has no reason, and the phrase may be correct.
func ListDoubts(text string) []string {
	var phrases []string
	sentences, _ := syntax.AnalyseText(text)
	for _, sentence := range sentences {
		if phrase := findDoubtfulPhrase(sentence); phrase != "" {
			phrases = append(phrases, phrase)
		}
	}
	return phrases
}

func findDoubtfulPhrase(sentence *syntax.Sentence) string {
	for _, doubtRule := range getDoubtRules() {
		for _, doubtCase := range doubtRule.cases {
			if matches := doubtRule.listMatches(&doubtCase, sentence); len(matches) > 0 {
				return sentence.GetText(matches[0].getSpan(doubtCase.pattern.brackets))
			}
		}
	}
	return ""
}
