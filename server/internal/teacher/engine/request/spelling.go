package request

import (
	"regexp"
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
)

const (
	minCorrectedTermLength = 6
	twoEditTermLength      = 9
)

var (
	// requestTerms name what a learner wants, and are often misspelt.
	requestTerms = strings.Fields(`paragraph dialogue application composition grammar sentence preposition article meaning english synonym antonym
		pronunciation translate translation example difference between narration passive interrogative exclamatory affirmative negative
		adjective adverb pronoun conjunction continuous perfect indefinite conditional vocabulary interview conversation comparative
		superlative transformation participle modifier connector punctuation literature question routine opposite`)
	requestVariants = map[string]string{
		"mani": "mane", "maney": "mane", "mne": "mane", "eng": "english", "inglish": "english", "englis": "english",
		"tens": "tense", "tence": "tense", "rulse": "rules", "diff": "difference", "para": "paragraph",
	}
	latinWordRegexp = regexp.MustCompile(`[A-Za-z]+`)

	spellingPattern = bangla.CompilePattern(`spell\w*|banan\w*|বানান\S*`)
	spellingWords   = bangla.SplitWords(`which one choose select find identify correctly right wrong or naki na konta konti কোনটা কোনটি নাকি না thik ache ase আছে ঠিক শুদ্ধ ভুল vul sothik shothik spelt spelled double b c d`)
)

// CorrectTerms repairs the words of a request, such as "pragraph". It leaves a sentence that may be meant for checking.
func CorrectTerms(dictionary *lexicon.Lexicon, text string) string {
	key := bangla.BuildKey(text)
	if checkRequestPattern.MatchString(key) || spellingPattern.MatchString(key) || wordChoicePattern.MatchString(key) || ownSentencePattern.MatchString(key) && !romanisedPattern.MatchString(key) {
		return text
	}
	return latinWordRegexp.ReplaceAllStringFunc(text, func(word string) string {
		lower := strings.ToLower(word)
		if dictionary.FindEnglish(lower) != nil {
			return word
		}
		if variant := requestVariants[lower]; variant != "" {
			return variant
		}
		for _, term := range requestTerms {
			maxDistance := 1
			if len(term) >= twoEditTermLength {
				maxDistance = 2
			}
			isNear := len(lower) >= minCorrectedTermLength && lower[0] == term[0] && max(len(lower)-len(term), len(term)-len(lower)) <= maxDistance
			if isNear && edlib.OSADamerauLevenshteinDistance(lower, term) <= maxDistance {
				return term
			}
		}
		return word
	})
}

var wordChoicePattern = bangla.CompilePattern(`^\w+ (naki|na|or) \w+$`)

var ownSentencePattern = bangla.CompilePattern(`^(i|he|she|we|they)`, `^my( \w+){1,2} (is|are|was|were|ha(s|ve|d))`)

// recogniseSpelling reads a choice between two spellings, and a question about one quoted word.
func recogniseSpelling(msg message) []Request {
	// In "improve diye sentence banan", banan means "make" and not "spelling".
	if msg.aspect == AspectExamples || !spellingPattern.MatchString(msg.key) && !checkRequestPattern.MatchString(msg.key) {
		return nil
	}
	terms := slices.DeleteFunc(slices.Clone(msg.words), func(word string) bool {
		return slices.Contains(frameWords, word) || slices.Contains(spellingWords, word)
	})
	const maxOptionCount = 4
	if len(terms) == 0 || len(terms) > maxOptionCount || bangla.HasLetter(strings.Join(terms, "")) || slices.ContainsFunc(terms, romanisedPattern.MatchString) {
		return nil
	}
	if len(terms) == 1 && len(msg.words) > len(terms) && (spellingPattern.MatchString(msg.key) || listQuotations(msg.text) != nil && !strings.Contains(listQuotations(msg.text)[0], " ")) {
		return []Request{{Kind: Spelling, Terms: terms}}
	}
	if areSpellingVariants(terms) {
		return []Request{{Kind: Spelling, Terms: terms}}
	}
	return nil
}

func areSpellingVariants(terms []string) bool {
	const maxOptionDistance = 3
	return len(terms) > 1 && !slices.ContainsFunc(terms[1:], func(term string) bool {
		return len(term) < minCorrectedTermLength-1 || edlib.OSADamerauLevenshteinDistance(term, terms[0]) > maxOptionDistance
	})
}
