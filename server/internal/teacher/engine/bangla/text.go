// Package bangla normalizes, stems and romanises Bangla text for matching.
package bangla

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var encodingReplacer = strings.NewReplacer(
	"ত্\u200D", "ৎ", "অা", "আ", "\u200B", "", "\u200C", "", "\u200D", "", "\uFEFF", "", "’", "'", "‘", "'",
)

// A Bangla ending is often typed against an English word: "honestএর".
var scriptChangeRegexp = regexp.MustCompile(`([a-z])(\p{Bengali})`)

// Normalize gives text that looks the same one encoding. It keeps Latin text and punctuation.
func Normalize(text string) string {
	return norm.NFC.String(encodingReplacer.Replace(text))
}

// IsLetter reports whether character is in the Bengali script.
func IsLetter(character rune) bool {
	return unicode.Is(unicode.Bengali, character)
}

// HasLetter reports whether text contains the Bengali script.
func HasLetter(text string) bool {
	return strings.ContainsFunc(text, IsLetter)
}

// SplitWords returns the normalized, lower-case words of text, in either script.
func SplitWords(text string) []string {
	var words []string
	if text = strings.ToLower(Normalize(text)); HasLetter(text) {
		text = scriptChangeRegexp.ReplaceAllString(text, "$1 $2")
	}
	for field := range strings.FieldsFuncSeq(text, isSeparator) {
		if word := strings.Trim(field, "'"); word != "" {
			words = append(words, word)
		}
	}
	return words
}

// BuildKey returns the words of text joined by single spaces.
func BuildKey(text string) string {
	return strings.Join(SplitWords(text), " ")
}

func isSeparator(character rune) bool {
	return character != '\'' && !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit)
}
