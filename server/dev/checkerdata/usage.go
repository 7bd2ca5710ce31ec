package main

import (
	"slices"
	"strings"

	"github.com/jdkato/prose/v3/tag"

	"moyna/server/internal/checker/lexicon"
	"moyna/server/internal/checker/syntax"
)

const (
	minCountableUseCount  = 2
	maxCountableBareShare = 0.07
)

// usage counts how the content uses each word, by its key.
type usage struct {
	tokenCount  int
	wordCounts  map[string]int
	pairCounts  map[[2]string]int
	classCounts map[string][lexicon.ClassCount]int
	// indefiniteCounts and bareCounts cover singular nouns after "a", and without a counting determiner.
	indefiniteCounts, bareCounts map[string]int
	// spellings maps a key to its spelling, in lower case if it ever has that. It omits quoted words,
	// which may be misspelt on purpose.
	spellings map[string]string
}

func countUsage(texts []string) (*usage, error) {
	tagger, err := tag.New()
	if err != nil {
		return nil, err
	}
	counts := &usage{
		wordCounts: map[string]int{}, pairCounts: map[[2]string]int{}, classCounts: map[string][lexicon.ClassCount]int{},
		indefiniteCounts: map[string]int{}, bareCounts: map[string]int{}, spellings: map[string]string{},
	}
	for _, text := range texts {
		for _, span := range syntax.SplitSentences(text) {
			tokens := syntax.Tokenise(text[span.Start:span.End])
			counts.addSentence(tokens, tagger.Tag(syntax.ListTaggerWords(tokens)))
		}
	}
	return counts, nil
}

func (counts *usage) addSentence(tokens []syntax.Token, tags []tag.Token) {
	previousKey := lexicon.Boundary
	for index, token := range tokens {
		key := strings.TrimSuffix(token.Key, "'s")
		if syntax.IsPunctuation(key) {
			key = lexicon.Boundary
		}
		isQuoted := index > 0 && strings.ContainsAny(tokens[index-1].Key, `"“'‘-`)
		if !isQuoted && counts.spellings[key] != key {
			counts.spellings[key] = strings.TrimSuffix(token.Text, "'s")
		}
		counts.tokenCount++
		counts.wordCounts[key]++
		counts.pairCounts[[2]string{previousKey, key}]++
		previousKey = key

		if class, isOpen := syntax.GetTagClass(tags[index].Tag); isOpen {
			classCounts := counts.classCounts[key]
			classCounts[class]++
			counts.classCounts[key] = classCounts
		}
		isHead := index+1 < len(tags) && !strings.HasPrefix(tags[index+1].Tag, "NN")
		if tags[index].Tag == "NN" && isHead {
			counts.addSingularNoun(tokens, tags, index)
		}
	}
}

func (counts *usage) addSingularNoun(tokens []syntax.Token, tags []tag.Token, index int) {
	key := tokens[index].Key
	for index--; index >= 0; index-- {
		switch modifier, modifierTag := tokens[index].Key, tags[index].Tag; {
		case modifier == "a" || modifier == "an" || modifier == "every" || modifier == "each":
			counts.indefiniteCounts[key]++
			return
		case slices.Contains([]string{"some", "much", "enough", "more", "less"}, modifier):
			counts.bareCounts[key]++
			return
		case slices.Contains([]string{"DT", "PRP$", "CD", "CC", ",", "WDT", "WP", "WP$"}, modifierTag),
			modifier == "by", strings.Contains(modifier, "'"):
			return
		case !strings.HasPrefix(modifierTag, "JJ") && !strings.HasPrefix(modifierTag, "NN") && modifierTag != "RB" &&
			modifierTag != "VBN":
			counts.bareCounts[key]++
			return
		}
	}
	counts.bareCounts[key]++
}

func (counts *usage) isCountable(singular, plural string) bool {
	pluralCount := counts.classCounts[plural][lexicon.Noun]
	useCount := counts.classCounts[singular][lexicon.Noun] + pluralCount
	return singular != plural && useCount >= minCountableUseCount && counts.indefiniteCounts[singular]+pluralCount > 0 &&
		float64(counts.bareCounts[singular]) <= maxCountableBareShare*float64(useCount)
}

// correctVerbCounts offsets the tagger's habit of reading "rises" as a noun: a verb's spelling is
// taken to be a verb at least as often as the verb's other forms suggest.
func (counts *usage) correctVerbCounts(verb *lexeme) {
	spellings := slices.Compact(slices.Sorted(slices.Values(slices.Concat(verb.forms...))))
	total := 0
	for _, spelling := range spellings {
		total += counts.classCounts[spelling][lexicon.Verb]
	}
	for _, spelling := range spellings {
		if classCounts, isUsed := counts.classCounts[spelling]; isUsed {
			expectedCount := (total - classCounts[lexicon.Verb]) / (len(lexicon.FormsByClass[lexicon.Verb]) - 1)
			classCounts[lexicon.Verb] = max(classCounts[lexicon.Verb], min(expectedCount, counts.wordCounts[spelling]))
			counts.classCounts[spelling] = classCounts
		}
	}
}
