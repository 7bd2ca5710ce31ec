// Package lexicon holds the checker's English words: spellings, inflections and frequencies.
// dev/checkerdata generates the tables in data/.
package lexicon

import (
	"bufio"
	"compress/gzip"
	"embed"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"sync"
)

// Class is an open word class.
type Class int

// The order is that of the usage columns in words.tsv.
const (
	Noun Class = iota
	Verb
	Adjective
	Adverb
	ClassCount
)

// ClassNames gives each class's name in lexemes.tsv and in the dictionary.
var ClassNames = [ClassCount]string{"noun", "verb", "adjective", "adverb"}

// Form is an inflection. Its value is also its label in the rules.
type Form string

// The inflections.
const (
	Singular       Form = "SINGULAR_NOUN"
	Plural         Form = "PLURAL_NOUN"
	Base           Form = "BASE_VERB"
	ThirdPerson    Form = "S_VERB"
	Past           Form = "PAST_VERB"
	Participle     Form = "PARTICIPLE"
	Gerund         Form = "ING_VERB"
	Positive       Form = "PLAIN_ADJECTIVE"
	Comparative    Form = "COMPARATIVE"
	Superlative    Form = "SUPERLATIVE"
	PositiveAdverb Form = "PLAIN_ADVERB"
)

// FormsByClass gives the meaning of each spelling column in lexemes.tsv.
var FormsByClass = [ClassCount][]Form{
	{Singular, Plural},
	{Base, ThirdPerson, Past, Participle, Gerund},
	{Positive, Comparative, Superlative},
	{PositiveAdverb, Comparative, Superlative},
}

// Trait is a letter in the traits column of words.tsv.
type Trait = rune

// The traits.
const (
	// Familiar words are common, or occur in Moyna's content.
	Familiar Trait = 'f'
	// Suggestible words may be offered as corrections: common, inoffensive and not only American.
	Suggestible Trait = 's'
	// Countable nouns are almost never singular without a determiner.
	Countable      Trait = 'n'
	VowelSound     Trait = 'v'
	ConsonantSound Trait = 'c'
)

// Lexeme is a word with its inflections.
type Lexeme struct {
	Class Class
	// spellings follows FormsByClass. A slash separates variants, the preferred one first.
	spellings []string
}

// Reading is one way to understand a spelling.
type Reading struct {
	Lexeme *Lexeme
	Form   Form
}

// Word is a spelling. It has a capital only if the word always needs one.
type Word struct {
	Spelling string
	// Readings has the most common lexeme first.
	Readings []Reading

	id             uint32
	logProbability float32
	traits         string
	usageCounts    [ClassCount]uint16
}

// Lexicon is immutable and safe for concurrent use.
type Lexicon struct {
	Words []Word

	wordsByKey           map[string]*Word
	pairLogProbabilities map[[2]uint32]float32
}

//go:embed data/*.tsv.gz
var dataFiles embed.FS

// Get returns the lexicon, which the first call loads. The tables are part of the binary, so a
// malformed one panics in every test.
var Get = sync.OnceValue(func() *Lexicon {
	lexicon := &Lexicon{wordsByKey: map[string]*Word{}, pairLogProbabilities: map[[2]uint32]float32{}}
	readTable("words", lexicon.addWord)
	for index := range lexicon.Words {
		lexicon.wordsByKey[strings.ToLower(lexicon.Words[index].Spelling)] = &lexicon.Words[index]
	}
	readTable("lexemes", lexicon.addLexeme)
	readTable("pairs", lexicon.addPair)
	return lexicon
})

// Find returns the word whose lower-case spelling is key, or nil.
func (lexicon *Lexicon) Find(key string) *Word {
	return lexicon.wordsByKey[key]
}

// Has reports whether the word has trait. A nil word has none.
func (word *Word) Has(trait Trait) bool {
	return word != nil && strings.ContainsRune(word.traits, trait)
}

// FindLexeme returns the word's most common lexeme of class, or nil.
func (word *Word) FindLexeme(class Class) *Lexeme {
	if word == nil {
		return nil
	}
	for _, reading := range word.Readings {
		if reading.Lexeme.Class == class {
			return reading.Lexeme
		}
	}
	return nil
}

// GetShare returns the fraction of the word's uses that are in class.
func (word *Word) GetShare(class Class) float64 {
	if word.FindLexeme(class) == nil {
		return 0
	}
	total := 0.0
	for other := range ClassCount {
		if word.FindLexeme(other) != nil {
			total += float64(word.usageCounts[other]) + 1
		}
	}
	return (float64(word.usageCounts[class]) + 1) / total
}

// GetLemma returns the uninflected spelling.
func (lexeme *Lexeme) GetLemma() string {
	return lexeme.spellings[0]
}

// Inflect returns the preferred spelling of form, or "" if the lexeme is nil or lacks that form.
func (lexeme *Lexeme) Inflect(form Form) string {
	if lexeme == nil {
		return ""
	}
	index := slices.Index(FormsByClass[lexeme.Class], form)
	if index < 0 || index >= len(lexeme.spellings) {
		return ""
	}
	spelling, _, _ := strings.Cut(lexeme.spellings[index], "/")
	return spelling
}

func (lexicon *Lexicon) addWord(cells []string) {
	word := Word{
		Spelling: cells[0], id: uint32(len(lexicon.Words)), logProbability: parseLogProbability(cells[1]), traits: cells[2],
	}
	for class, cell := range cells[3:] {
		word.usageCounts[class] = uint16(parseInteger(cell))
	}
	lexicon.Words = append(lexicon.Words, word)
}

func (lexicon *Lexicon) addLexeme(cells []string) {
	lexeme := &Lexeme{Class: Class(slices.Index(ClassNames[:], cells[0])), spellings: cells[1:]}
	for index, variants := range lexeme.spellings {
		for spelling := range strings.SplitSeq(variants, "/") {
			if word := lexicon.Find(spelling); word != nil {
				word.Readings = append(word.Readings, Reading{lexeme, FormsByClass[lexeme.Class][index]})
			}
		}
	}
}

func (lexicon *Lexicon) addPair(cells []string) {
	key := [2]uint32{lexicon.Find(cells[0]).id, lexicon.Find(cells[1]).id}
	lexicon.pairLogProbabilities[key] = parseLogProbability(cells[2])
}

// parseLogProbability reads -10 × log10(probability).
func parseLogProbability(cell string) float32 {
	return float32(parseInteger(cell)) / -10
}

func parseInteger(cell string) int {
	value, err := strconv.Atoi(cell)
	if err != nil {
		panic(err)
	}
	return value
}

func readTable(name string, addRow func(cells []string)) {
	file, err := dataFiles.Open("data/" + name + ".tsv.gz")
	if err != nil {
		panic(err)
	}
	reader, err := gzip.NewReader(file)
	if err != nil {
		panic(fmt.Errorf("open table=%s: %w", name, err))
	}
	scanner := bufio.NewScanner(reader)
	for scanner.Scan() {
		addRow(strings.Split(scanner.Text(), "\t"))
	}
	if err := scanner.Err(); err != nil {
		panic(fmt.Errorf("read table=%s: %w", name, err))
	}
}
