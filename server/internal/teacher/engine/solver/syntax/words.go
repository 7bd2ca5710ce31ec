package syntax

import (
	"slices"
	"strings"
	"unicode"
)

// Words is a run of words.
type Words []Word

// At returns the zero Word for an index out of range.
func (words Words) At(index int) Word {
	if index < 0 || index >= len(words) {
		return Word{}
	}
	return words[index]
}

// From returns the words from index on, or none if index is past the end.
func (words Words) From(index int) Words {
	return words[min(index, len(words)):]
}

// Index returns the index of the first word in set, or -1.
func (words Words) Index(set Set) int {
	return slices.IndexFunc(words, func(word Word) bool { return set[word.Key] })
}

// Has reports whether one of the words is one of keys.
func (words Words) Has(keys ...string) bool {
	return slices.ContainsFunc(words, func(word Word) bool { return word.Is(keys...) })
}

// StartsWith reports whether the words begin with the lower-case phrase.
func (words Words) StartsWith(phrase string) bool {
	return strings.HasPrefix(words.GetKey()+" ", phrase+" ")
}

// GetKey returns String in lower case.
func (words Words) GetKey() string {
	return strings.ToLower(words.String())
}

func (words Words) String() string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.Text
	}
	return Join(texts...)
}

// Join joins the parts that are not empty with single spaces.
func Join(parts ...string) string {
	text := strings.Join(strings.Fields(strings.Join(parts, " ")), " ") + " "
	return strings.TrimSpace(strings.NewReplacer(" ,", ",", "can not ", "cannot ").Replace(text))
}

// BuildSentence joins parts, capitalises the first and appends mark.
func BuildSentence(mark string, parts ...string) string {
	return Capitalise(strings.TrimSuffix(Join(parts...), ",")) + mark
}

// Capitalise returns text with its first letter in upper case.
func Capitalise(text string) string {
	letters := []rune(text)
	if len(letters) > 0 {
		letters[0] = unicode.ToUpper(letters[0])
	}
	return string(letters)
}
