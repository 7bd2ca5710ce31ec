package request

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/retrieval"
)

const minEmbeddedSentenceLength = 4

// romanisedHomographs are English words that are far more often Bangla in a mixed message.
var romanisedHomographs = bangla.SplitWords("sale pore bolo dine mane den pet hole ache ace tar age bole nam sob mot eta e r k o a ki jay tin char din dam mash mane kore tail")

// listEnglishRuns returns the runs of dictionary words in a message that is not English.
func listEnglishRuns(dictionary *lexicon.Lexicon, words []string) []string {
	var runs, run []string
	for _, word := range append(slices.Clone(words), "") {
		isEnglish := dictionary.FindEnglish(word) != nil && !romanisedPattern.MatchString(word) && (!slices.Contains(romanisedHomographs, word) || word == "a" && run != nil)
		if isEnglish {
			run = append(run, word)
			continue
		}
		if slices.ContainsFunc(run, func(word string) bool {
			return !slices.Contains(frameWords, word) || grammarTermPattern.MatchString(word)
		}) {
			runs = append(runs, strings.Join(run, " "))
		}
		run = nil
	}
	return runs
}

// recogniseMixedText reads the English inside a Bangla or romanised message that nothing else explains:
// a phrase to define, a sentence to check, or the name of a topic.
func recogniseMixedText(msg message) []Request {
	runs := msg.englishRuns
	if len(runs) == 0 || toEnglishPattern.MatchString(msg.key) && msg.isTranslationRequest() {
		return nil
	}
	last := runs[len(runs)-1]
	var requests []Request
	if msg.isTranslationRequest() || comparisonPattern.MatchString(msg.key) {
		if len(runs) > 1 && len(runs) <= maxComparedTermCount && listLinkPattern.MatchString(msg.key) {
			requests = append(requests, Request{Kind: Comparison, Terms: runs})
		}
		if msg.isTranslationRequest() && (len(runs) == 1 || strings.Contains(last, " ")) {
			requests = append(requests, Request{Kind: Lookup, Text: last, Aspect: AspectMeaning})
		}
		return requests
	}
	if _, sentence, hasColon := strings.Cut(msg.text, ":"); hasColon && !bangla.HasLetter(sentence) && !romanisedPattern.MatchString(bangla.BuildKey(sentence)) &&
		len(strings.Fields(sentence)) >= minEmbeddedSentenceLength {
		requests = append(requests, Request{Kind: Correction, Text: strings.TrimSpace(sentence)})
	}
	if msg.isAboutLearning() {
		requests = append(requests, Request{Kind: Explanation, Text: strings.Join(runs, " "), MinScore: retrieval.TitledScore})
	}
	return requests
}

var listLinkPattern = bangla.CompilePattern(`and|ar|r|o|আর|ও|এবং`)
