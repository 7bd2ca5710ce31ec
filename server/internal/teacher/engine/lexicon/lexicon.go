// Package lexicon indexes the dictionary by English spelling and by Bangla meaning.
package lexicon

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

var (
	noteRegexp      = regexp.MustCompile(`\(.*?\)`)
	separatorRegexp = regexp.MustCompile(`[,;/]`)
)

// Lexicon is immutable after New. Every list of words has the most common first.
type Lexicon struct {
	wordsByHeadword map[string][]*catalog.Word
	wordsByForm     map[string][]*catalog.Word
	wordsByMeaning  map[string][]*catalog.Word
	meaningsBySound map[string][]string
	headwords       []string
}

// New indexes words.
func New(words []catalog.Word) *Lexicon {
	words = slices.Clone(words)
	slices.SortStableFunc(words, func(first, second catalog.Word) int {
		return cmp.Or(cmp.Compare(first.FrequencyBand, second.FrequencyBand), cmp.Compare(first.CEFR, second.CEFR))
	})
	lexicon := &Lexicon{
		wordsByHeadword: map[string][]*catalog.Word{},
		wordsByForm:     map[string][]*catalog.Word{},
		wordsByMeaning:  map[string][]*catalog.Word{},
		meaningsBySound: map[string][]string{},
	}
	for index := range words {
		lexicon.addSpellings(&words[index])
	}
	// An entry whose first meaning is a Bangla word translates it better than one that lists it later.
	for index := range words {
		lexicon.addMeaning(&words[index], ListMeanings(&words[index])[0])
	}
	for index := range words {
		for _, meaning := range ListMeanings(&words[index])[1:] {
			lexicon.addMeaning(&words[index], meaning)
		}
	}
	return lexicon
}

func addWord(wordsByKey map[string][]*catalog.Word, key string, word *catalog.Word) {
	if key != "" && !slices.Contains(wordsByKey[key], word) {
		wordsByKey[key] = append(wordsByKey[key], word)
	}
}

func (lexicon *Lexicon) addSpellings(word *catalog.Word) {
	key := bangla.BuildKey(word.Headword)
	if lexicon.wordsByHeadword[key] == nil {
		lexicon.headwords = append(lexicon.headwords, key)
	}
	addWord(lexicon.wordsByHeadword, key, word)
	addWord(lexicon.wordsByHeadword, bangla.BuildKey(word.AmericanSpelling), word)
	for _, form := range word.InflectedForms {
		addWord(lexicon.wordsByForm, bangla.BuildKey(form), word)
	}
}

func (lexicon *Lexicon) addMeaning(word *catalog.Word, meaning string) {
	if lexicon.wordsByMeaning[meaning] == nil && meaning != "" {
		key := bangla.BuildConsonantKey(meaning)
		lexicon.meaningsBySound[key] = append(lexicon.meaningsBySound[key], meaning)
	}
	addWord(lexicon.wordsByMeaning, meaning, word)
}

// ListMeanings returns the key of each of word's Bangla meanings, without bracketed notes.
func ListMeanings(word *catalog.Word) []string {
	text := noteRegexp.ReplaceAllString(word.MeaningBn, "")
	// The comma of the phrase "না, ধন্যবাদ" separates no meanings.
	if remainder, isRefusal := strings.CutPrefix(text, "না, "); isRefusal && word.POS == "phrase" {
		text = "না " + remainder
	}
	meanings := separatorRegexp.Split(text, -1)
	for index, meaning := range meanings {
		meanings[index] = bangla.BuildKey(meaning)
	}
	return meanings
}

// FindEnglish returns the entries that have text as their headword, then those that inflect to it.
func (lexicon *Lexicon) FindEnglish(text string) []*catalog.Word {
	key := bangla.BuildKey(text)
	words := slices.Clone(lexicon.wordsByHeadword[key])
	for _, word := range lexicon.wordsByForm[key] {
		if !slices.Contains(words, word) {
			words = append(words, word)
		}
	}
	return words
}

// FindBangla returns the entries that mean text or its stem, and the form that matched.
func (lexicon *Lexicon) FindBangla(text string) ([]*catalog.Word, string) {
	for _, stem := range bangla.ListStems(bangla.BuildKey(text)) {
		if words := lexicon.wordsByMeaning[stem]; words != nil {
			return words, stem
		}
	}
	return nil, ""
}
