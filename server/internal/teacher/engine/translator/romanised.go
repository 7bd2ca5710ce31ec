package translator

import (
	"math"
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	maxRomanisedCost = 0.35
	// A difference of this cost changes a sound, so it can spell another word.
	soundChangeCost = 0.3
	virama          = '\u09CD'
)

var (
	// Only these differences are allowed, so that an unknown word is not taken for a known one. Each
	// key is the letter of a romanisation, then the letter typed for it.
	substitutionCosts = map[[2]byte]float64{
		{'O', 'o'}: 0, {'o', 'u'}: 0.3, {'u', 'o'}: 0.3, {'c', 's'}: 0.15, {'v', 'b'}: 0.3, {'y', 'i'}: 0.15,
		{'y', 'e'}: 0.25, {'i', 'y'}: 0.2, {'o', 'w'}: 0.1, {'w', 'o'}: 0.1, {'e', 'a'}: 0.35, {'a', 'e'}: 0.3,
	}
	doubledConsonantRegexp = regexp.MustCompile(`bb|cc|chch|dd|gg|jj|kk|ll|mm|nn|pp|rr|ss|shsh|tt`)
	// Speech drops the vowel between these pairs, which are then typed as a doubled letter: বললেন, হাঁটতে.
	vowelDropper = strings.NewReplacer("lOl", "l", "tOt", "t", "nOn", "n", "bOb", "b", "kOk", "k")
)

// romanisedSpelling is a romanisation, in which no letter is doubled, and its reading.
type romanisedSpelling struct {
	romanisation string
	// needsDoubling tells "ammar", আম্মার, from "amar", আমার. Any conjunct allows it: "porikkha".
	needsDoubling, allowsDoubling bool
	reading                       *phrase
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

// isSubstitutionPossible limits a substitution to where people make it: "tumar", "akhon", "betha", "vay".
func isSubstitutionPossible(target string, index int, typed byte) bool {
	switch letter := target[index]; {
	case letter == 'u', letter == 'o' && typed == 'u':
		return index == 1 && len(target) > 4
	case letter == 'e':
		return index <= 1 && len(target) > 3
	case letter == 'a':
		return index > 0 && target[index-1] == 'y'
	case letter == 'i':
		return index > 0 && target[index-1] == 'a'
	default:
		return true
	}
}

func getSubstitutionCost(target string, index int, typed byte) float64 {
	if target[index] == typed {
		return 0
	}
	if cost, isListed := substitutionCosts[[2]byte{target[index], typed}]; isListed && isSubstitutionPossible(target, index, typed) {
		return cost
	}
	return math.Inf(1)
}

func followsConsonant(text string, index int) bool {
	return index > 0 && !strings.ContainsRune("aeiouO", rune(text[index-1]))
}

func getOmissionCost(target string, index int) float64 {
	switch letter := target[index]; {
	case letter == 'O' && index > 1:
		return 0
	case letter == 'y' && index > 0 && (followsConsonant(target, index) || strings.TrimSuffix(target[index+1:], "O") != ""), letter == 'w':
		return 0.05
	case letter == 'h' && index > 1 && followsConsonant(target, index), letter == 'g' && index > 0 && target[index-1] == 'n':
		return 0.3
	default:
		return math.Inf(1)
	}
}

func getInsertionCost(typed string, index int) float64 {
	if (typed[index] == 'y' || typed[index] == 'w') && index > 0 && index < len(typed)-1 {
		return 0.15
	}
	return math.Inf(1)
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
		if strings.ContainsFunc(candidate.text, func(letter rune) bool { return !bangla.IsLetter(letter) }) {
			continue
		}
		if index == 0 || candidate.text != spellings[index-1].text {
			romanisations = bangla.ListRomanisations(candidate.text)
		}
		for _, romanisation := range romanisations {
			key := buildConsonantKey(romanisation)
			hasConjunct := strings.ContainsAny(candidate.text, string(virama)+"ঃং")
			words.romanisedByKey[key] = append(words.romanisedByKey[key], romanisedSpelling{romanisation, hasGeminate(candidate.text), hasConjunct, &spellings[index].reading})
			if shortened := vowelDropper.Replace(romanisation); shortened != romanisation {
				words.romanisedByKey[key] = append(words.romanisedByKey[key], romanisedSpelling{shortened, true, true, &spellings[index].reading})
			}
		}
	}
}

// hasStrayFinalVowel is true for "kalo" as কাল, since a noun or adverb rarely sounds its last vowel.
func hasStrayFinalVowel(candidate romanisedSpelling, typed string) bool {
	isSilent := (candidate.reading.kind == kindNoun || candidate.reading.kind == kindAdverb) && !candidate.allowsDoubling &&
		strings.HasSuffix(candidate.romanisation, "O") && !strings.HasSuffix(candidate.romanisation, "tO")
	return isSilent && strings.HasSuffix(typed, "o")
}

// isUnclearContinuous is true for "korsi", which is as often the spoken করেছি as করছি.
func isUnclearContinuous(candidate romanisedSpelling, typed string) bool {
	endingIndex := strings.LastIndex(candidate.romanisation, "Oc")
	return strings.HasSuffix(candidate.reading.getValue("tense"), "Continuous") && endingIndex > 1 && !strings.Contains(typed[1:], "c")
}

// splitUnclearContinuous returns the perfect reading of verb, then its continuous one at a higher cost.
func splitUnclearContinuous(verb phrase) []phrase {
	tense := verb.getValue("tense")
	perfect := verb.withoutTags("tense=" + tense).withTags("tense=" + strings.Replace(tense, "Continuous", "Perfect", 1))
	continuous := verb.withTags("unclear")
	continuous.cost += secondaryCost
	return []phrase{perfect, continuous}
}

func (words *lexicon) findRomanisedReadings(text string) []phrase {
	// "sorry" would otherwise be read as সূর্য.
	if courtesies[text] != "" {
		return nil
	}
	typed := bangla.RespellTyped(text)
	isDoubled := doubledConsonantRegexp.MatchString(text)
	var readings, changedReadings []phrase
	hasExactVerb := false
	for _, candidate := range words.romanisedByKey[buildConsonantKey(typed)] {
		isDoublingWrong := candidate.needsDoubling && !isDoubled || isDoubled && !candidate.allowsDoubling
		if isDoublingWrong || hasStrayFinalVowel(candidate, typed) {
			continue
		}
		cost := measureRomanisedCost(candidate.romanisation, typed)
		if cost > maxRomanisedCost {
			continue
		}
		reading := *candidate.reading
		reading.cost += cost
		variants := []phrase{reading}
		if isUnclearContinuous(candidate, typed) {
			variants = splitUnclearContinuous(reading)
		}
		isVerb := reading.kind == kindVerb
		hasExactVerb = hasExactVerb || isVerb && cost == 0
		if isVerb && cost >= soundChangeCost {
			changedReadings = append(changedReadings, variants...)
		} else {
			readings = append(readings, variants...)
		}
	}
	// "bolo" is বলো, and not ভোলো, even where only ভোলো would complete a sentence.
	if hasExactVerb {
		return readings
	}
	return append(readings, changedReadings...)
}
