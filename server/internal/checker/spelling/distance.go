package spelling

import (
	"math"
	"strings"
)

// Costs are -log10 of how likely a slip is, so they add to the lexicon's scores.
const (
	doublingCost      = 1.2
	vowelCost         = 1.8
	vowelGapCost      = 1.9
	soundAlikeCost    = 2.0
	transpositionCost = 2.0
	omissionCost      = 2.6
	extraLetterCost   = 3.2
	substitutionCost  = 3.8
	firstLetterCost   = 1.5
)

const (
	vowels = "aeiouy"
	// Bangla speakers also merge j with z, b with v, and p with f.
	soundAlikePairs = "cs ck cq kq sz jz gj gz bv pf fv dt mn uw ow xs xc"
	maxWordLength   = 24
)

// respellings are ways to write one sound with several letters, as typed and as intended.
var respellings = [][2]string{
	{"f", "ph"}, {"f", "gh"}, {"sh", "ti"}, {"sh", "ci"}, {"sh", "s"}, {"s", "sh"}, {"sh", "ss"}, {"sh", "ch"},
	{"ch", "t"}, {"k", "ch"}, {"k", "ck"}, {"ks", "x"}, {"x", "cc"}, {"x", "ct"}, {"ite", "ight"}, {"t", "ght"},
	{"t", "th"}, {"w", "wh"}, {"n", "kn"}, {"r", "wr"}, {"s", "sc"}, {"j", "dg"}, {"g", "dg"}, {"kw", "qu"},
	{"si", "ti"}, {"ti", "si"}, {"ci", "ti"}, {"ti", "ci"}, {"g", "gue"}, {"t", "ct"}, {"t", "pt"}, {"ss", "t"}, {"ss", "c"}, {"el", "le"}, {"al", "le"}, {"ol", "le"}, {"se", "ce"}, {"s", "ce"},
}

var substitutionCosts = buildSubstitutionCosts()

func buildSubstitutionCosts() (costs [256][256]float32) {
	for typed := range costs {
		for intended := range costs {
			switch {
			case typed == intended:
			case isVowel(byte(typed)) && isVowel(byte(intended)):
				costs[typed][intended] = vowelCost
			default:
				costs[typed][intended] = substitutionCost
			}
		}
	}
	for pair := range strings.FieldsSeq(soundAlikePairs) {
		costs[pair[0]][pair[1]], costs[pair[1]][pair[0]] = soundAlikeCost, soundAlikeCost
	}
	return costs
}

func isVowel(letter byte) bool {
	return strings.IndexByte(vowels, letter) >= 0
}

// getGapCost returns the cost of word[index] having no counterpart in the other spelling.
func getGapCost(word string, index int, consonantCost float32) float32 {
	switch {
	case index > 0 && word[index] == word[index-1], word[index] == '\'':
		return doublingCost
	case isVowel(word[index]):
		return vowelGapCost
	default:
		return consonantCost
	}
}

// measure compares one typed word with many candidates, by a Damerau-Levenshtein distance whose
// costs favour the slips of someone who spells by ear.
type measure struct {
	typed string
	// respellingsByEnd lists the respellings whose typed side ends at each offset of typed.
	respellingsByEnd [maxWordLength + 1][][2]string
	costs            [maxWordLength + 1][maxWordLength + 1]float32
}

func newMeasure(typed string) *measure {
	result := &measure{typed: typed}
	for end := range len(typed) + 1 {
		for _, respelling := range respellings {
			if strings.HasSuffix(typed[:end], respelling[0]) {
				result.respellingsByEnd[end] = append(result.respellingsByEnd[end], respelling)
			}
		}
	}
	return result
}

// calculateCost may return any value above limit for a cost that exceeds it.
func (m *measure) calculateCost(intended string, limit float64) float64 {
	typed, costs := m.typed, &m.costs
	var omissionCosts [maxWordLength + 1]float32
	for column := 1; column <= len(intended); column++ {
		omissionCosts[column] = getGapCost(intended, column-1, omissionCost)
		costs[0][column] = costs[0][column-1] + omissionCosts[column]
	}
	var previousRowMinimum float32
	for row := 1; row <= len(typed); row++ {
		extraCost := getGapCost(typed, row-1, extraLetterCost)
		costs[row][0] = costs[row-1][0] + extraCost
		rowMinimum := costs[row][0]
		for column := 1; column <= len(intended); column++ {
			cost := min(
				costs[row-1][column-1]+substitutionCosts[typed[row-1]][intended[column-1]],
				costs[row-1][column]+extraCost,
				costs[row][column-1]+omissionCosts[column],
			)
			if row > 1 && column > 1 && typed[row-1] == intended[column-2] && typed[row-2] == intended[column-1] {
				cost = min(cost, costs[row-2][column-2]+transpositionCost)
			}
			for _, respelling := range m.respellingsByEnd[row] {
				if strings.HasSuffix(intended[:column], respelling[1]) {
					cost = min(cost, costs[row-len(respelling[0])][column-len(respelling[1])]+soundAlikeCost)
				}
			}
			costs[row][column], rowMinimum = cost, min(rowMinimum, cost)
		}
		// A transposition or a respelling can skip a row, at a cost of its own.
		if float64(min(rowMinimum, previousRowMinimum+soundAlikeCost)) > limit {
			return math.Inf(1)
		}
		previousRowMinimum = rowMinimum
	}
	cost := float64(costs[len(typed)][len(intended)])
	if substitutionCosts[typed[0]][intended[0]] == substitutionCost {
		cost += firstLetterCost
	}
	return cost
}
