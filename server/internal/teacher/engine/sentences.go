package engine

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

var (
	noteRegexp          = regexp.MustCompile(`\s*\(.*?\)`)
	contractionReplacer = strings.NewReplacer("can't", "cannot", "won't", "will not", "n't", " not", "'m", " am", "'re", " are", "'ll", " will", "'ve", " have", "what's", "what is", "it's", "it is")
	quotePairRegexp     = regexp.MustCompile(`(?m)^> ([^\p{Bengali}\n]+)\n> (\p{Bengali}[^a-zA-Z\n]+)$`)
)

// sentenceIndex holds every English sentence that the content translates.
type sentenceIndex struct {
	examples      []catalog.Example
	indexByKey    map[string]int
	indexesByWord map[string][]int32
}

// ListTranslatedSentences returns the English sentences and phrases of corpus that have a Bangla translation.
func ListTranslatedSentences(corpus Corpus) []catalog.Example {
	var examples []catalog.Example
	for _, unit := range corpus.Units {
		for _, lesson := range unit.Lessons {
			for _, word := range lesson.NewWords {
				examples = append(examples, catalog.Example{TextEn: word.TextEn, TextBn: word.MeaningBn})
			}
			for _, line := range lesson.Dialogue {
				examples = append(examples, catalog.Example{TextEn: line.TextEn, TextBn: line.TextBn})
			}
		}
		for _, exercise := range unit.ListExercises() {
			// With an English prompt, the Bangla is an instruction and not a translation.
			if exercise.Type == catalog.TypeTranslate && exercise.PromptEn == "" {
				examples = append(examples, catalog.Example{TextEn: exercise.Answer[0], TextBn: exercise.PromptBn})
			}
		}
		examples = append(examples, listQuotedExamples(unit.ExplanationBn)...)
	}
	for _, pack := range corpus.PhrasePacks {
		for _, phrase := range pack.Phrases {
			examples = append(examples, catalog.Example{TextEn: phrase.TextEn, TextBn: phrase.MeaningBn})
		}
	}
	for _, word := range corpus.Words {
		examples = append(examples, word.Examples...)
	}
	return examples
}

func listQuotedExamples(markdown string) []catalog.Example {
	var examples []catalog.Example
	for _, parts := range quotePairRegexp.FindAllStringSubmatch(strings.ReplaceAll(markdown, "*", ""), -1) {
		examples = append(examples, catalog.Example{TextEn: parts[1], TextBn: parts[2]})
	}
	return examples
}

func buildSentenceKey(text string) string {
	return contractionReplacer.Replace(bangla.BuildKey(noteRegexp.ReplaceAllString(text, "")))
}

func newSentenceIndex(corpus Corpus) *sentenceIndex {
	index := &sentenceIndex{
		examples: ListTranslatedSentences(corpus), indexByKey: map[string]int{}, indexesByWord: map[string][]int32{},
	}
	for exampleIndex, example := range index.examples {
		key := buildSentenceKey(example.TextEn)
		if _, isIndexed := index.indexByKey[key]; !isIndexed {
			index.indexByKey[key] = exampleIndex
		}
		if strings.HasSuffix(example.TextEn, ".") {
			for _, word := range bangla.SplitWords(example.TextEn) {
				index.indexesByWord[word] = append(index.indexesByWord[word], int32(exampleIndex))
			}
		}
	}
	return index
}

// findTranslation returns the Bangla of an English sentence.
func (index *sentenceIndex) findTranslation(text string) (catalog.Example, bool) {
	exampleIndex, isFound := index.indexByKey[buildSentenceKey(text)]
	if !isFound {
		return index.findNearlyIdentical(text)
	}
	return index.examples[exampleIndex], true
}

// listEssentialWords leaves out "the" and "please", which a Bangla translation may or may not show.
func listEssentialWords(text string) []string {
	return slices.DeleteFunc(strings.Fields(buildSentenceKey(text)), func(word string) bool { return word == "the" || word == "please" })
}

// findNearlyIdentical returns the statement that has the essential words of text, in their order.
func (index *sentenceIndex) findNearlyIdentical(text string) (catalog.Example, bool) {
	const minWordCount, maxComparedCount = 3, 200
	words := listEssentialWords(text)
	if len(words) < minWordCount {
		return catalog.Example{}, false
	}
	for _, exampleIndex := range takeFirst(index.indexesByWord[index.findRarestWord(words)], maxComparedCount) {
		if example := index.examples[exampleIndex]; slices.Equal(listEssentialWords(example.TextEn), words) {
			return example, true
		}
	}
	return catalog.Example{}, false
}

// listSimilar returns the statements that share at least half of their words with words, the nearest first.
// Each has the rarest of words.
func (index *sentenceIndex) listSimilar(words []string, count int) []catalog.Example {
	// maxComparedCount bounds the work where every word is common.
	const minSimilarity, maxComparedCount = 0.5, 1000
	similarities := map[int32]float64{}
	for _, exampleIndex := range takeFirst(index.indexesByWord[index.findRarestWord(words)], maxComparedCount) {
		exampleWords := bangla.SplitWords(index.examples[exampleIndex].TextEn)
		length := max(len(words), len(exampleWords))
		sharedCount := len(slices.DeleteFunc(exampleWords, func(word string) bool { return !slices.Contains(words, word) }))
		if similarity := float64(sharedCount) / float64(length); similarity >= minSimilarity {
			similarities[exampleIndex] = similarity
		}
	}
	var examples []catalog.Example
	for _, exampleIndex := range slices.SortedFunc(maps.Keys(similarities), func(first, second int32) int {
		return cmp.Or(cmp.Compare(similarities[second], similarities[first]), cmp.Compare(first, second))
	}) {
		examples = append(examples, index.examples[exampleIndex])
	}
	return takeFirst(slices.CompactFunc(examples, func(first, second catalog.Example) bool { return first.TextEn == second.TextEn }), count)
}

// findRarestWord returns the one of words that the fewest sentences have.
func (index *sentenceIndex) findRarestWord(words []string) string {
	return slices.MinFunc(words, func(first, second string) int {
		return cmp.Compare(len(index.indexesByWord[first]), len(index.indexesByWord[second]))
	})
}

// listExamples returns word's own examples, then the other sentences that contain one of its forms.
func (index *sentenceIndex) listExamples(word *catalog.Word) []catalog.Example {
	examples := slices.Clone(word.Examples)
	for _, form := range append([]string{word.Headword}, word.InflectedForms...) {
		key := bangla.BuildKey(form)
		firstWord, _, _ := strings.Cut(key, " ")
		for _, exampleIndex := range index.indexesByWord[firstWord] {
			example := index.examples[exampleIndex]
			if key == firstWord || strings.Contains(strings.ToLower(example.TextEn), key) {
				examples = append(examples, example)
			}
		}
	}
	return examples
}
