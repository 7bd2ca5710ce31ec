package catalog

import (
	"slices"
	"strings"
	"unicode"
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
