// Package spelling ranks the words that a misspelling may stand for, by the likelihood of the slip
// and by how well each word fits between its neighbours.
package spelling

import (
	"cmp"
	"math"
	"math/bits"
	"slices"
	"strings"
	"sync"

	"moyna/server/internal/checker/lexicon"
)

const (
	// The number of searches is bounded by the text's length. Later misspellings get no suggestion.
	baseSearchCount     = 6
	bytesPerSearch      = 50
	maxLengthDifference = 3
	maxLetterDifference = 3
	maxCost             = 7.0
	// Short words have many distant neighbours, none of them likely.
	baseCost         = 3.0
	costPerLetter    = 0.5
	missingSpaceCost = 3.2
	// nameCost applies to a name that is suggested for a word typed without a capital.
	nameCost = 1.5
	// contextWeight discounts the neighbours, which in a learner's text may be wrong themselves.
	contextWeight = 0.8
)

// Suggestion is a word, or two words that were typed as one.
type Suggestion struct {
	Text string
	// Cost measures the difference from the typed word; see the costs in distance.go.
	Cost float64
	// Score is log10 of the suggestion's likelihood.
	Score float64
	// Probability is the suggestion's share of the likelihood of all suggestions.
	Probability float64

	words []*lexicon.Word
}

// bucket holds the suggestible words that have one length and one first letter. The letter sets have
// a slice of their own because a search reads them all, and little else.
type bucket struct {
	letterSets []uint32
	keys       []string
	words      []*lexicon.Word
}

var getBucketsByLength = sync.OnceValue(func() (bucketsByLength [maxWordLength + 1]map[byte]*bucket) {
	for length := range bucketsByLength {
		bucketsByLength[length] = map[byte]*bucket{}
	}
	words := lexicon.Get().Words
	for index := range words {
		key := strings.ToLower(words[index].Spelling)
		if !words[index].Has(lexicon.Suggestible) || len(key) > maxWordLength {
			continue
		}
		target := cmp.Or(bucketsByLength[len(key)][key[0]], &bucket{})
		target.letterSets = append(target.letterSets, buildLetterSet(key))
		target.keys, target.words = append(target.keys, key), append(target.words, &words[index])
		bucketsByLength[len(key)][key[0]] = target
	}
	return bucketsByLength
})

func buildLetterSet(key string) (letters uint32) {
	for _, letter := range []byte(key) {
		if letter >= 'a' && letter <= 'z' {
			letters |= 1 << (letter - 'a')
		}
	}
	return letters
}

// Speller serves one text, and is not safe for concurrent use.
type Speller struct {
	maxSearchCount  int
	candidatesByKey map[string][]Suggestion
}

// NewSpeller returns a speller for text.
func NewSpeller(text string) *Speller {
	return &Speller{maxSearchCount: baseSearchCount + len(text)/bytesPerSearch, candidatesByKey: map[string][]Suggestion{}}
}

// ListSuggestions returns other spellings for typed, the likeliest first. previous and next may be nil.
func (speller *Speller) ListSuggestions(typed string, previous, next *lexicon.Word) []Suggestion {
	key := strings.ToLower(typed)
	suggestions := slices.Clone(speller.listCandidates(key))
	total := 0.0
	for index := range suggestions {
		suggestion := &suggestions[index]
		if typed == key && suggestion.Text != strings.ToLower(suggestion.Text) {
			suggestion.Cost += nameCost
		}
		suggestion.Score = ScoreInContext(previous, next, suggestion.words...) - suggestion.Cost
		total += math.Pow(10, suggestion.Score)
	}
	for index := range suggestions {
		suggestions[index].Probability = math.Pow(10, suggestions[index].Score) / total
	}
	slices.SortFunc(suggestions, func(first, second Suggestion) int {
		return cmp.Or(cmp.Compare(second.Score, first.Score), cmp.Compare(first.Text, second.Text))
	})
	return suggestions
}

// ScoreInContext returns a score that is comparable with Suggestion.Score.
func ScoreInContext(previous, next *lexicon.Word, words ...*lexicon.Word) float64 {
	english := lexicon.Get()
	return contextWeight*english.ScoreSequence(previous, next, words...) + (1-contextWeight)*english.ScoreSequence(nil, nil, words...)
}

func (speller *Speller) listCandidates(key string) []Suggestion {
	candidates, isSearched := speller.candidatesByKey[key]
	if isSearched || len(speller.candidatesByKey) >= speller.maxSearchCount || len(key) > maxWordLength {
		return candidates
	}
	speller.candidatesByKey[key] = append(listSimilarWords(key), listSplits(key)...)
	return speller.candidatesByKey[key]
}

func listSimilarWords(key string) []Suggestion {
	var candidates []Suggestion
	bucketsByLength, letters, distance := getBucketsByLength(), buildLetterSet(key), newMeasure(key)
	costLimit := min(maxCost, baseCost+costPerLetter*float64(len(key)))
	lengthDifference := min(maxLengthDifference, 1+len(key)/4)
	for length := max(1, len(key)-lengthDifference); length <= min(maxWordLength, len(key)+lengthDifference); length++ {
		for firstLetter, entries := range bucketsByLength[length] {
			// A first letter is rarely wrong unless it sounds alike.
			letterLimit := maxLetterDifference
			if substitutionCosts[key[0]][firstLetter] == substitutionCost {
				letterLimit = 1
			}
			for index, letterSet := range entries.letterSets {
				if bits.OnesCount32(letters^letterSet) > letterLimit || entries.keys[index] == key {
					continue
				}
				if cost := distance.calculateCost(entries.keys[index], costLimit); cost <= costLimit {
					word := entries.words[index]
					candidates = append(candidates, Suggestion{Text: word.Spelling, Cost: cost, words: []*lexicon.Word{word}})
				}
			}
		}
	}
	return candidates
}

// listSplits finds "a lot" in "alot". Only words that often occur together qualify.
func listSplits(key string) []Suggestion {
	var candidates []Suggestion
	english := lexicon.Get()
	for offset := 1; offset < len(key)-1; offset++ {
		first, second := english.Find(key[:offset]), english.Find(key[offset:])
		if first.Has(lexicon.Suggestible) && second.Has(lexicon.Suggestible) && english.GetAssociation(first, second) > 0 {
			candidates = append(candidates, Suggestion{
				Text: first.Spelling + " " + second.Spelling, Cost: missingSpaceCost, words: []*lexicon.Word{first, second},
			})
		}
	}
	return candidates
}
