package translator

import (
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

var (
	digitReplacer     = strings.NewReplacer(strings.Split("০,0,১,1,২,2,৩,3,৪,4,৫,5,৬,6,৭,7,৮,8,৯,9", ",")...)
	clauseBreakRegexp = regexp.MustCompile(`[।?!;:.|]\s*[\pL\d]|,.*,`)
)

// sentence is the learner's text as words.
type sentence struct {
	tokens []string
	// commaIndex is the number of words before the comma, or 0 without one.
	commaIndex                         int
	hasQuestionMark, hasSeveralClauses bool
}

func splitSentence(text string) sentence {
	text = digitReplacer.Replace(text)
	input := sentence{
		tokens: bangla.SplitWords(text), hasQuestionMark: strings.Contains(text, "?"), hasSeveralClauses: clauseBreakRegexp.MatchString(text),
	}
	if opening, _, hasComma := strings.Cut(text, ","); hasComma {
		input.commaIndex = len(bangla.SplitWords(opening))
	}
	return input
}

// allowsPhrase keeps a form of address at the start, and allows a comma only after such an opening.
func (input sentence) allowsPhrase(candidate phrase, start, end int) bool {
	if start < input.commaIndex {
		return start == 0 && end == input.commaIndex && (candidate.kind == kindVocative || candidate.kind == kindParticle)
	}
	return candidate.kind != kindVocative || start == 0 && candidate.english != "No" && candidate.english != "Yes"
}

// hasRepeatedWord is true if a word occurs more than twice. No clause does that, and it multiplies the readings.
func (input sentence) hasRepeatedWord() bool {
	const maxCount = 2
	counts := map[string]int{}
	for _, token := range input.tokens {
		if counts[token]++; counts[token] > maxCount {
			return true
		}
	}
	return false
}
