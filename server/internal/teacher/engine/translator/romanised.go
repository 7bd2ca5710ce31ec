package translator

import (
	"math"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	maxRomanisedCost  = 0.45
	doubledLetterCost = 0.1
	virama            = '\u09CD'
)

// Only these differences are allowed, so that an unknown word is not taken for a known one. Each key
// is the letter of a romanisation, then the letter typed for it.
var substitutionCosts = map[[2]byte]float64{
	{'O', 'o'}: 0, {'O', 'a'}: 0.2, {'o', 'u'}: 0.3, {'u', 'o'}: 0.3, {'O', 'u'}: 0.4, {'c', 's'}: 0.15, {'v', 'b'}: 0.3, {'y', 'i'}: 0.15,
	{'y', 'e'}: 0.25, {'i', 'y'}: 0.2, {'o', 'w'}: 0.1, {'w', 'o'}: 0.1, {'e', 'a'}: 0.35, {'a', 'e'}: 0.3,
}

type romanisedSpelling struct {
	romanisation             string
	hasGeminate, hasConjunct bool
	reading                  phrase
}

// buildConsonantKey keeps the letters that no allowed difference changes.
func buildConsonantKey(romanisation string) string {
	var key []byte
	for _, letter := range []byte(strings.ReplaceAll(romanisation, "ng", "n")) {
		switch letter {
		case 'c':
			letter = 's'
		case 'v':
			letter = 'b'
		}
		if !strings.ContainsRune("aeiouOhyw", rune(letter)) && (len(key) == 0 || key[len(key)-1] != letter) {
			key = append(key, letter)
		}
	}
	return string(key)
}

func getSubstitutionCost(target string, index int, typed byte) float64 {
	letter := target[index]
	cost, isAllowed := substitutionCosts[[2]byte{letter, typed}]
	switch {
	case letter == typed:
		return 0
	// ে is typed as a only inside a word (akhon), and া as e only in ্যা (betha).
	case !isAllowed, letter == 'e' && index > 1, letter == 'a' && (index == 0 || target[index-1] != 'y'):
		return math.Inf(1)
	default:
		return cost
	}
}

func followsConsonant(text string, index int) bool {
	return index > 0 && !strings.ContainsRune("aeiouO", rune(text[index-1]))
}

func getOmissionCost(target string, index int) float64 {
	switch letter := target[index]; {
	case letter == 'O' && index > 1:
		return 0
	case letter == 'y' && (followsConsonant(target, index) || strings.TrimSuffix(target[index+1:], "O") != ""), letter == 'w':
		return 0.05
	case letter == 'O', letter == 'h' && followsConsonant(target, index), letter == 'g' && index > 0 && target[index-1] == 'n':
		return 0.3
	default:
		return math.Inf(1)
	}
}

func getInsertionCost(typed string, index int) float64 {
	switch letter := typed[index]; {
	case (letter == 'y' || letter == 'w') && index < len(typed)-1:
		return 0.15
	case letter == 'h' && followsConsonant(typed, index):
		return 0.35
	default:
		return math.Inf(1)
	}
}

// measureRomanisedCost is the edit distance from a romanisation to the respelt typed word.
func measureRomanisedCost(target, typed string) float64 {
	costs := make([]float64, len(typed)+1)
	for column := range len(typed) {
		costs[column+1] = costs[column] + getInsertionCost(typed, column)
	}
	for row := range len(target) {
		omissionCost := getOmissionCost(target, row)
		diagonal := costs[0]
		costs[0] += omissionCost
		for column := range len(typed) {
			substituted := diagonal + getSubstitutionCost(target, row, typed[column])
			diagonal = costs[column+1]
			costs[column+1] = min(substituted, diagonal+omissionCost, costs[column]+getInsertionCost(typed, column))
		}
	}
	return costs[len(typed)]
}

// hasGeminate reports whether text doubles a consonant, which romanisations do not record.
func hasGeminate(text string) bool {
	letters := []rune(text)
	for index := 1; index < len(letters)-1; index++ {
		if letters[index] == virama && letters[index-1] == letters[index+1] {
			return true
		}
	}
	return false
}

func (words *lexicon) indexRomanisations(spellings []spelling) {
	var romanisations []string
	for index, candidate := range spellings {
		if !bangla.HasLetter(candidate.text) || candidate.text[0] < 0x80 {
			continue
		}
		if index == 0 || candidate.text != spellings[index-1].text {
			romanisations = bangla.ListRomanisations(candidate.text)
		}
		for _, romanisation := range romanisations {
			key := buildConsonantKey(romanisation)
			words.romanisedByKey[key] = append(words.romanisedByKey[key], romanisedSpelling{romanisation, hasGeminate(candidate.text), strings.ContainsRune(candidate.text, virama), candidate.reading})
		}
	}
}

// isUnclearContinuous is true for "korsi", which is as often the spoken করেছি as করছি.
func isUnclearContinuous(candidate romanisedSpelling, typed string) bool {
	endingIndex := strings.LastIndex(candidate.romanisation, "Oc")
	return strings.HasSuffix(candidate.reading.getValue("tense"), "Continuous") && endingIndex > 1 && !strings.Contains(typed[1:], "c")
}

func (words *lexicon) findRomanisedReadings(text string) []phrase {
	typed := bangla.RespellTyped(text)
	hasDoubledLetter := len(slices.Compact([]byte(text))) < len(text)
	var readings []phrase
	for _, candidate := range words.romanisedByKey[buildConsonantKey(typed)] {
		// "amar" is আমার, and only "ammar" is আম্মার.
		if candidate.hasGeminate && !hasDoubledLetter || isUnclearContinuous(candidate, typed) {
			continue
		}
		cost := measureRomanisedCost(candidate.romanisation, typed)
		if hasDoubledLetter && !candidate.hasConjunct {
			cost += doubledLetterCost
		}
		if cost <= maxRomanisedCost {
			candidate.reading.cost += cost
			readings = append(readings, candidate.reading)
		}
	}
	return readings
}
