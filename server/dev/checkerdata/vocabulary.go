package main

import (
	_ "embed"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/checker/lexicon"
)

// An ESDB reading that the dictionary lacks is kept only if the content uses it often enough, both in
// number and as one in so many uses of the word.
const (
	minExtraReadingCount = 3
	extraReadingRatio    = 5
)

//go:embed local_words.txt
var localWords string

var vowelSoundRegexp = regexp.MustCompile(`^[/ˈˌ]*[ɑæʌəɔɛɜɪiʊueoa]`)

type lexeme struct {
	class lexicon.Class
	// forms holds the variants of each form in lexicon.FormsByClass.
	forms [][]string
}

type lexemeKey struct {
	lemma string
	class lexicon.Class
}

type word struct {
	spelling string
	size     int
	traits   map[lexicon.Trait]bool
}

// vocabulary merges the dictionary, the local words, ESDB and the content's other words, in that priority.
type vocabulary struct {
	wordsByKey   map[string]*word
	lexemes      []*lexeme
	lexemesByKey map[lexemeKey]*lexeme
}

func buildVocabulary(dictionary []catalog.Word, esdb []esdbEntry, counts *usage) *vocabulary {
	result := &vocabulary{wordsByKey: map[string]*word{}, lexemesByKey: map[lexemeKey]*lexeme{}}
	result.addWord(lexicon.Boundary, commonSize, false)
	isInDictionary := map[string]bool{}
	for _, entry := range dictionary {
		if spellingRegexp.MatchString(entry.Headword) {
			for _, spelling := range append([]string{entry.Headword}, entry.InflectedForms...) {
				isInDictionary[strings.ToLower(spelling)] = true
			}
			result.addDictionaryEntry(entry)
		}
	}
	for line := range strings.Lines(localWords) {
		spellings, _, _ := strings.Cut(line, "#")
		for spelling := range strings.FieldsSeq(spellings) {
			result.addWord(spelling, commonSize, true).traits[lexicon.Familiar] = true
		}
	}
	slices.SortStableFunc(esdb, func(first, second esdbEntry) int { return first.size - second.size })
	for _, entry := range esdb {
		result.addESDBEntry(entry, isInDictionary[entry.lemma], counts)
	}
	for key := range counts.wordCounts {
		spelling := counts.spellings[key]
		if spellingRegexp.MatchString(spelling) && (result.wordsByKey[key] == nil || spelling == key) {
			result.addWord(spelling, commonSize, false)
		}
		if known := result.wordsByKey[key]; known != nil && spelling != "" {
			known.traits[lexicon.Familiar] = true
		}
	}
	for _, noun := range result.lexemes {
		if noun.class == lexicon.Noun && len(noun.forms) > 1 && len(noun.forms[1]) > 0 {
			result.wordsByKey[noun.forms[0][0]].traits[lexicon.Countable] = counts.isCountable(noun.forms[0][0], noun.forms[1][0])
		}
	}
	for _, verb := range result.lexemes {
		if verb.class == lexicon.Verb {
			counts.correctVerbCounts(verb)
		}
	}
	return result
}

// addWord keeps a lower-case spelling over a capitalised one unless it is rarer, so that "may" needs
// no capital and "English" does.
func (v *vocabulary) addWord(spelling string, size int, isSuggestible bool) *word {
	key := strings.ToLower(spelling)
	known := v.wordsByKey[key]
	if known == nil {
		known = &word{spelling: spelling, size: size, traits: map[lexicon.Trait]bool{}}
		v.wordsByKey[key] = known
	}
	if spelling == key && size <= known.size {
		known.spelling = spelling
	}
	known.traits[lexicon.Suggestible] = known.traits[lexicon.Suggestible] || isSuggestible
	return known
}

func (v *vocabulary) addDictionaryEntry(entry catalog.Word) {
	soundTrait := lexicon.ConsonantSound
	if vowelSoundRegexp.MatchString(entry.IPA) {
		soundTrait = lexicon.VowelSound
	}
	var forms [][]string
	for _, spelling := range append([]string{entry.Headword}, entry.InflectedForms...) {
		known := v.addWord(spelling, commonSize, true)
		known.traits[lexicon.Familiar] = true
		known.traits[soundTrait] = known.traits[soundTrait] || spelling[0] == entry.Headword[0]
		forms = append(forms, []string{strings.ToLower(spelling)})
	}
	if entry.POS == "determiner" {
		// Those that classes.txt does not list as function words, such as "last", behave as adjectives.
		entry.POS = lexicon.ClassNames[lexicon.Adjective]
	}
	if class := slices.Index(lexicon.ClassNames[:], entry.POS); class >= 0 {
		v.addLexeme(lexeme{lexicon.Class(class), forms[:min(len(forms), len(lexicon.FormsByClass[class]))]})
	}
}

func (v *vocabulary) addESDBEntry(entry esdbEntry, isInDictionary bool, counts *usage) {
	isName := entry.lemma != strings.ToLower(entry.lemma)
	isSuggestible := !entry.isOffensive && !entry.isAmerican && (entry.size <= commonSize || entry.size <= standardSize && !isName)
	if isName && entry.size > standardSize {
		return
	}
	for _, spelling := range append(slices.Concat(entry.forms...), entry.lemma) {
		// Variants of a listed word, such as "traveled", are accepted but not suggested.
		isVariant := slices.ContainsFunc(entry.forms, func(variants []string) bool { return slices.Index(variants, spelling) > 0 })
		known := v.addWord(spelling, entry.size, isSuggestible && !isVariant)
		known.traits[lexicon.Familiar] = known.traits[lexicon.Familiar] ||
			!isName && (entry.size <= commonSize || entry.size <= standardSize && entry.isAmerican)
	}
	if isName || entry.size > standardSize {
		return
	}
	for _, candidate := range entry.listLexemes() {
		useCount := 0
		for _, spelling := range slices.Concat(candidate.forms...) {
			useCount += counts.classCounts[spelling][candidate.class]
		}
		isListed := v.lexemesByKey[lexemeKey{entry.lemma, candidate.class}] != nil
		if !isInDictionary || isListed || useCount >= max(minExtraReadingCount, counts.wordCounts[entry.lemma]/extraReadingRatio) {
			v.addLexeme(candidate)
		}
	}
}

// addLexeme adds only variant spellings to a lexeme that is already listed.
func (v *vocabulary) addLexeme(candidate lexeme) {
	key := lexemeKey{candidate.forms[0][0], candidate.class}
	known := v.lexemesByKey[key]
	if known == nil {
		v.lexemesByKey[key] = &candidate
		v.lexemes = append(v.lexemes, &candidate)
		return
	}
	for index := range min(len(known.forms), len(candidate.forms)) {
		for _, variant := range candidate.forms[index] {
			if !slices.Contains(known.forms[index], variant) {
				known.forms[index] = append(slices.Clone(known.forms[index]), variant)
			}
		}
	}
}
