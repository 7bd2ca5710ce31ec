package checker

import (
	_ "embed"
	"slices"
	"strings"

	"moyna/server/internal/checker/lexicon"
)

const (
	// confusionLogMargin is how much likelier the other word must be between the same neighbours.
	confusionLogMargin = 2.0
	// The typed word must also be at odds with its neighbours, and the other word at home with them.
	maxTypedAssociation = -0.3
	minOtherAssociation = 0.5

	minUsualClassShare = 0.5
	// A typed word counts as common unless the other word is ten times as frequent.
	maxCommonWordLogGap = 1.0

	// A word's usual preposition follows it in at least two fifths of its uses.
	minPrepositionLogShare    = -0.4
	maxPrepositionAssociation = -0.25
)

//go:embed confusions.txt
var confusionsText string

var alternativesByWord, meaningsByWord = parseConfusions()

func parseConfusions() (map[string][]string, map[string]string) {
	alternatives, meanings := map[string][]string{}, map[string]string{}
	for line := range strings.Lines(confusionsText) {
		if strings.HasPrefix(line, "#") {
			continue
		}
		var words []string
		for entry := range strings.SplitSeq(strings.TrimSpace(line), " | ") {
			word, meaning, _ := strings.Cut(entry, " ")
			words, meanings[word] = append(words, word), meaning
		}
		for index, word := range words {
			alternatives[word] = slices.Concat(alternatives[word], words[:index], words[index+1:])
		}
	}
	return alternatives, meanings
}

// findConfusedWord returns the word of confusions.txt that fits much better than the typed one, or "".
func (f *fixer) findConfusedWord(word string) string {
	english, index := lexicon.Get(), f.getSpan().Start
	typed, previous, next := f.sentence.At(index).Word, f.sentence.At(index-1).Word, f.sentence.At(index+1).Word
	if index == 0 {
		previous = english.Find(lexicon.Boundary)
	}
	getFit := func(candidate *lexicon.Word) float64 {
		return english.GetAssociation(previous, candidate) + english.GetAssociation(candidate, next)
	}
	best, minMargin := "", confusionLogMargin
	for _, alternative := range alternativesByWord[word] {
		other := english.Find(alternative)
		margin := english.ScoreSequence(previous, next, other) - english.ScoreSequence(previous, next, typed)
		if margin >= minMargin && getFit(typed) <= maxTypedAssociation && getFit(other) >= minOtherAssociation {
			best, minMargin = alternative, margin
		}
	}
	return best
}

// findCertainConfusedWord returns "" for two common words of one class. Both are then grammatical,
// and only the writer knows whether "brought" or "bought" is meant.
func (f *fixer) findCertainConfusedWord(word string) string {
	alternative := f.findConfusedWord(word)
	if alternative == "" {
		return ""
	}
	typed, other := lexicon.Get().Find(word), lexicon.Get().Find(alternative)
	isSameClass := slices.ContainsFunc([]lexicon.Class{lexicon.Noun, lexicon.Verb, lexicon.Adjective}, func(class lexicon.Class) bool {
		return min(typed.GetShare(class), other.GetShare(class)) >= minUsualClassShare
	})
	if isSameClass && other.GetLogProbability()-typed.GetLogProbability() < maxCommonWordLogGap {
		return ""
	}
	return alternative
}

// findUsualPreposition returns the preposition that follows the previous word far more often than
// the typed one does, or "".
func (f *fixer) findUsualPreposition(string) string {
	english, index := lexicon.Get(), f.getSpan().Start
	head, typed := f.sentence.At(index-1).Word, f.sentence.At(index).Word
	if head == nil || english.GetAssociation(head, typed) > maxPrepositionAssociation {
		return ""
	}
	usual, usualLogShare := "", minPrepositionLogShare
	for _, preposition := range []string{"of", "to", "in", "on", "at", "for", "with", "from", "about"} {
		word := english.Find(preposition)
		if logShare := english.GetAssociation(head, word) + word.GetLogProbability(); logShare >= usualLogShare {
			usual, usualLogShare = preposition, logShare
		}
	}
	return usual
}
