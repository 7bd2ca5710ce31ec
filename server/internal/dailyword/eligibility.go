package dailyword

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
)

// The app reads the same file for its random words and quizzes.
//
//go:embed adult_words.json
var adultWordsJSON []byte

var (
	eligibleLevels        = []string{"A2", "B1"}
	eligiblePartsOfSpeech = []string{"noun", "verb", "adjective", "adverb"}
	headwordPattern       = regexp.MustCompile(`^[a-z]{3,}$`)
	tokenPattern          = regexp.MustCompile(`[a-z]+`)
	adultWords            = buildAdultWordSet()
)

// buildAdultWordSet adds the regular inflections. Forms that are not real words do no harm.
func buildAdultWordSet() map[string]bool {
	var baseWords []string
	if err := json.Unmarshal(adultWordsJSON, &baseWords); err != nil {
		panic(fmt.Errorf("parse adult_words.json: %w", err))
	}
	words := map[string]bool{}
	for _, word := range baseWords {
		for _, suffix := range []string{"", "s", "es", "d", "ed", "ing"} {
			words[word+suffix] = true
		}
		words[strings.TrimSuffix(word, "e")+"ing"] = true
	}
	return words
}

// IsEligible reports whether word is an A2 or B1 content word whose entry is fit for children.
func IsEligible(word catalog.Word) bool {
	if !slices.Contains(eligibleLevels, word.CEFR) || !slices.Contains(eligiblePartsOfSpeech, word.POS) ||
		!headwordPattern.MatchString(word.Headword) {
		return false
	}
	text := word.Headword
	for _, example := range word.Examples {
		text += " " + strings.ToLower(example.TextEn)
	}
	return !slices.ContainsFunc(tokenPattern.FindAllString(text, -1), func(token string) bool { return adultWords[token] })
}
