package translator

import (
	"cmp"
	"maps"
	"math"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

const (
	maxExampleWordCount = 9
	// A similar sentence shares at least this much of the two sentences' weight.
	minSimilarity = 0.3
	// A romanised word matches a word of an example at no more than this cost.
	maxExampleWordCost = 0.2
)

var (
	bracketedNoteRegexp = regexp.MustCompile(`\s*\(.*?\)`)
	// These spellings vary freely, so a sentence is found whichever the learner types.
	variantReplacer = strings.NewReplacer(strings.Split(bangla.Normalize("ভালো,ভাল,কোনো,কোন,সাথে,সঙ্গে,টা ,টি ,বো ,ব ,ছো ,ছ "), ",")...)
)

type indexedExample struct {
	catalog.Example
	tokens     []string
	isQuestion bool
}

// exampleIndex finds the content's translated sentences by their Bangla words.
type exampleIndex struct {
	examples       []indexedExample
	indexesByWord  map[string][]int
	wordsBySound   map[string][]romanisedWord
	indexesByWhole map[string][]int
}

type romanisedWord struct{ romanisation, word string }

func buildSentenceKey(tokens []string) string {
	return variantReplacer.Replace(strings.Join(tokens, " ") + " ")
}

func newExampleIndex(examples []catalog.Example) *exampleIndex {
	index := &exampleIndex{indexesByWord: map[string][]int{}, wordsBySound: map[string][]romanisedWord{}, indexesByWhole: map[string][]int{}}
	for _, example := range examples {
		input := splitSentence(bracketedNoteRegexp.ReplaceAllString(example.TextBn, ""))
		if len(input.tokens) < 2 || len(input.tokens) > maxExampleWordCount {
			continue
		}
		key := buildSentenceKey(input.tokens)
		index.indexesByWhole[key] = append(index.indexesByWhole[key], len(index.examples))
		for _, word := range slices.Compact(slices.Sorted(slices.Values(input.tokens))) {
			index.indexesByWord[word] = append(index.indexesByWord[word], len(index.examples))
		}
		index.examples = append(index.examples, indexedExample{example, input.tokens, input.hasQuestionMark})
	}
	for word := range index.indexesByWord {
		for _, romanisation := range bangla.ListRomanisations(word) {
			key := buildConsonantKey(romanisation)
			index.wordsBySound[key] = append(index.wordsBySound[key], romanisedWord{romanisation, word})
		}
	}
	return index
}

// listSpellings returns the examples' words that token may be.
func (index *exampleIndex) listSpellings(token string) []string {
	if bangla.HasLetter(token) {
		return []string{token}
	}
	typed := bangla.RespellTyped(token)
	var words []string
	for _, candidate := range index.wordsBySound[buildConsonantKey(typed)] {
		if measureRomanisedCost(candidate.romanisation, typed) <= maxExampleWordCost {
			words = append(words, candidate.word)
		}
	}
	slices.Sort(words)
	return slices.Compact(words)
}

// listRomanisedMatches returns the examples whose every word is a spelling of the token in its place.
func (index *exampleIndex) listRomanisedMatches(tokens []string) []int {
	spellings := make([][]string, len(tokens))
	for position, token := range tokens {
		spellings[position] = index.listSpellings(token)
	}
	var matches []int
	for _, word := range spellings[0] {
		for _, exampleIndex := range index.indexesByWord[word] {
			if slices.EqualFunc(spellings, index.examples[exampleIndex].tokens, slices.Contains[[]string]) {
				matches = append(matches, exampleIndex)
			}
		}
	}
	slices.Sort(matches)
	return matches
}

// findExact skips a statement when the learner typed a question mark. Without one it accepts a
// question only if the words ask by themselves, as "তুমি যাবে" does not.
func (index *exampleIndex) findExact(input sentence) (catalog.Example, bool) {
	if len(input.tokens) < 2 || len(input.tokens) > maxExampleWordCount {
		return catalog.Example{}, false
	}
	matches := index.indexesByWhole[buildSentenceKey(input.tokens)]
	if matches == nil {
		matches = index.listRomanisedMatches(input.tokens)
	}
	for _, exampleIndex := range matches {
		example := index.examples[exampleIndex]
		if example.isQuestion == input.hasQuestionMark || example.isQuestion && questionWordRegexp.MatchString(strings.Join(example.tokens, " ")) {
			return example.Example, true
		}
	}
	return catalog.Example{}, false
}

var questionWordRegexp = bangla.CompilePattern(`কি|কী|কে|কেন|কেমন|কোথা\S*|কখন|কবে|কত\S*|কয়\S*|কোন|কার|কীভাবে`)

// getWeight is higher for a rarer word.
func (index *exampleIndex) getWeight(word string) float64 {
	return math.Log(1 + float64(len(index.examples))/float64(1+len(index.indexesByWord[word])))
}

func (index *exampleIndex) listSimilar(input sentence, count int) []catalog.Example {
	sharedWeights := map[int]float64{}
	inputWeight := 0.0
	for _, token := range input.tokens[:min(len(input.tokens), maxWordCount)] {
		// Of the words that a romanised token may be, the most frequent is the likeliest.
		word := slices.MinFunc(append(index.listSpellings(token), ""), func(first, second string) int {
			return cmp.Compare(index.getWeight(first), index.getWeight(second))
		})
		inputWeight += index.getWeight(word)
		for _, exampleIndex := range index.indexesByWord[word] {
			sharedWeights[exampleIndex] += index.getWeight(word)
		}
	}
	similarities := map[int]float64{}
	for exampleIndex, sharedWeight := range sharedWeights {
		if sharedWeight < minSimilarity*inputWeight {
			continue
		}
		unionWeight := inputWeight - sharedWeight
		for _, word := range index.examples[exampleIndex].tokens {
			unionWeight += index.getWeight(word)
		}
		if sharedWeight >= minSimilarity*unionWeight {
			similarities[exampleIndex] = sharedWeight / unionWeight
		}
	}
	var similar []catalog.Example
	for _, exampleIndex := range slices.SortedFunc(maps.Keys(similarities), func(first, second int) int {
		return cmp.Or(cmp.Compare(similarities[second], similarities[first]), cmp.Compare(first, second))
	}) {
		example := index.examples[exampleIndex].Example
		isRepeat := slices.ContainsFunc(similar, func(other catalog.Example) bool { return other.TextBn == example.TextBn })
		if !isRepeat && len(similar) < count {
			similar = append(similar, example)
		}
	}
	return similar
}
