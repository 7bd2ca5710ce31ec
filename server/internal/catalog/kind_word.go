package catalog

import (
	"errors"
	"fmt"
	"hash/crc32"
	"slices"
	"strings"
	"unicode"
)

const (
	// KindWord names the kind of a Word.
	KindWord = "word"

	wordBucketCount       = 64
	maxSentenceFrameCount = 10
)

// PartsOfSpeech lists the values of Word.POS.
var PartsOfSpeech = []string{
	"noun", "verb", "adjective", "adverb", "pronoun", "preposition", "conjunction", "determiner",
	"interjection", "numeral", "modal", "phrasal verb", "idiom", "phrase",
}

// An example replaces these parts of a phrase with real words, as in "make up her mind".
var placeholderRemover = strings.NewReplacer(
	" someone's", "", " one's", "", " oneself", "", " someone", "", " something", "",
)

func init() {
	register(Kind{
		Name:         KindWord,
		NewItem:      func() Item { return &Word{} },
		FilePattern:  "dictionary/*.tsv",
		ParseFile:    parseDictionary,
		Collection:   "words",
		IDField:      "headword",
		Choices:      map[string][]string{"pos": PartsOfSpeech, "cefr": cefrLevels},
		CheckCatalog: findUnknownHeadwords,
	})
}

// Word is one dictionary row: a headword in one part of speech. Synonyms, Antonyms and RelatedWords,
// its family, hold headwords.
type Word struct {
	ID               string    `json:"id"`
	Headword         string    `json:"headword"`
	POS              string    `json:"pos"`
	CEFR             string    `json:"cefr"`
	IPA              string    `json:"ipa"`
	MeaningBn        string    `json:"meaningBn"`
	Examples         []Example `json:"examples"`
	InflectedForms   []string  `json:"inflectedForms"`
	AmericanSpelling string    `json:"americanSpelling,omitempty"`
	Synonyms         []string  `json:"synonyms,omitempty"`
	Antonyms         []string  `json:"antonyms,omitempty"`
	RelatedWords     []string  `json:"relatedWords,omitempty"`
	FrequencyBand    int       `json:"frequencyBand"`
	AudioURL         *string   `json:"audioUrl" media:"audio"`
}

// Example is an English sentence with its Bangla translation.
type Example struct {
	TextEn string `json:"textEn"`
	TextBn string `json:"textBn"`
}

// BuildWordID returns the stable id of a dictionary row. It is case-sensitive: March is not march.
func BuildWordID(headword, pos string) string {
	return headword + ":" + pos
}

// Locate implements Item. Its ChunkID names a bucket, which is served as one or more chunks.
func (word Word) Locate() Location {
	bucketIndex := crc32.ChecksumIEEE([]byte(strings.ToLower(word.Headword))) % wordBucketCount
	return Location{ID: word.ID, ChunkID: fmt.Sprintf("words-%d", bucketIndex)}
}

// Summarize implements Item. The examples would match most searches, so they are not searched.
func (word Word) Summarize() Summary {
	searchedTexts := append([]string{word.Headword, word.AmericanSpelling, word.MeaningBn}, word.InflectedForms...)
	return Summary{Title: word.Headword, Subtitle: word.MeaningBn, Category: word.POS, SearchedTexts: searchedTexts}
}

// DeriveFields implements Item.
func (word *Word) DeriveFields(string) error {
	if word.Headword == "" {
		return errors.New("is empty")
	}
	word.ID = BuildWordID(word.Headword, word.POS)
	return nil
}

func (word Word) listLimitedValues() []limitedValue {
	var values []limitedValue
	for _, example := range word.Examples {
		values = append(values, limitedValue{name: "example", text: strings.Join(splitTokens(example.TextEn), " "), limit: 1, field: "examples"})
		if frame, hasHeadword := buildSentenceFrame(word, example.TextEn); hasHeadword {
			values = append(values, limitedValue{name: "sentence frame", text: frame, limit: maxSentenceFrameCount, field: "examples"})
		}
	}
	return values
}

// Validate returns the dictionary row's problems.
func (word Word) Validate() []Problem {
	c := newChecker()
	c.checkEnglish("headword", word.Headword)
	c.checkEnum("pos", word.POS, PartsOfSpeech)
	c.checkEnum("cefr", word.CEFR, cefrLevels)
	c.checkEnglish("ipa", word.IPA)
	c.checkBangla("meaningBn", word.MeaningBn)
	for _, form := range word.InflectedForms {
		c.checkEnglish("inflectedForms", form)
	}
	c.checkOptionalText("americanSpelling", word.AmericanSpelling)
	c.checkLinks(word)

	for index, cell := range FormatWordCells(word) {
		if strings.ContainsFunc(cell, unicode.IsControl) {
			c.addProblem(DictionaryFields[index], "contains a line break, a tab or another control character")
		}
	}

	minimumExampleCount := 1
	if slices.Contains([]string{"A1", "A2", "B1"}, word.CEFR) {
		minimumExampleCount = 2
	}
	c.checkRange("examples", "example count", len(word.Examples), minimumExampleCount, 2)
	for index, example := range word.Examples {
		exampleChecker := c.enterElement("examples", index)
		exampleChecker.checkEnglish("textEn", example.TextEn)
		exampleChecker.checkBangla("textBn", example.TextBn)
		if _, hasHeadword := buildSentenceFrame(word, example.TextEn); !hasHeadword {
			exampleChecker.addProblem("textEn", "%q lacks %q and its inflected forms", example.TextEn, word.Headword)
		}
	}
	return *c.problems
}

// buildSentenceFrame replaces the word, in any of its forms, with underscores. The tokens of a
// phrase may be apart, as in "turn the fan off". It returns false if the sentence lacks the word.
func buildSentenceFrame(word Word, sentence string) (string, bool) {
	for _, form := range append([]string{word.Headword}, word.InflectedForms...) {
		pendingTokens := splitTokens(placeholderRemover.Replace(form))
		frameTokens := splitTokens(sentence)
		for index, token := range frameTokens {
			if len(pendingTokens) > 0 && token == pendingTokens[0] {
				frameTokens[index] = "_"
				pendingTokens = pendingTokens[1:]
			}
		}
		if len(pendingTokens) == 0 {
			return strings.Join(frameTokens, " "), true
		}
	}
	return "", false
}

// ListRepetitionTokens returns a lower-case ASCII token for each example. Any word that repeats the
// example or its sentence frame contains that token, which is empty if there is none.
func (word Word) ListRepetitionTokens() []string {
	tokens := make([]string, len(word.Examples))
	for index, example := range word.Examples {
		frame, _ := buildSentenceFrame(word, example.TextEn)
		for token := range strings.FieldsSeq(frame) {
			if len(token) > len(tokens[index]) && slugPattern.MatchString(token) {
				tokens[index] = token
			}
		}
	}
	return tokens
}
