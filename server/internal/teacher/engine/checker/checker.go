// Package checker corrects the errors that Bangla speakers typically make in English sentences.
// The rules are patterns in rules/*.txt; docs/teacher.md describes their syntax.
package checker

import (
	"slices"

	"moyna/server/internal/teacher/engine/lexicon"
)

// maxEditCount bounds the work for one text, even if two rules undo each other.
const maxEditCount = 12

// Reason explains one kind of error. TopicID is the id of the grammar topic that teaches it.
type Reason struct {
	TopicID string
	Text    string
}

// Result is the corrected text, with no Reasons if no rule matched.
type Result struct {
	Text    string
	Reasons []Reason
}

// Checker is safe for concurrent use.
type Checker struct {
	lexicon *lexicon.Lexicon
}

// New returns a checker that takes parts of speech and inflections from words.
func New(words *lexicon.Lexicon) *Checker {
	return &Checker{lexicon: words}
}

// Check applies the first matching rule to each sentence of text until none matches.
func (checker *Checker) Check(text string) Result {
	var result Result
	editCount := 0
	for _, sentence := range splitSentences(text) {
		tokens := checker.analyse(sentence)
		for ; editCount < maxEditCount; editCount++ {
			editedSentence, reason, isEdited := checker.applyFirstRule(tokens)
			if !isEdited {
				break
			}
			tokens = checker.analyse(editedSentence)
			if !slices.Contains(result.Reasons, reason) {
				result.Reasons = append(result.Reasons, reason)
			}
		}
		if result.Text != "" {
			result.Text += " "
		}
		result.Text += renderSentence(tokens)
	}
	return result
}

// HasVerb reports whether a word of text can be a verb, so that text may be a sentence.
func (checker *Checker) HasVerb(text string) bool {
	return slices.ContainsFunc(checker.analyse(text), func(word token) bool {
		return word.hasAny(tagBase, tagThirdPerson, tagPast, tagParticiple, tagGerund, "$aux")
	})
}

func (checker *Checker) applyFirstRule(tokens []token) (string, Reason, bool) {
	original := renderSentence(tokens)
	for _, rule := range rules {
		for start := range tokens {
			found, isFound := matchPattern(rule.pattern, tokens, start)
			if !isFound || !rule.isAllowed(tokens) {
				continue
			}
			edited, isComplete := checker.applyReplacement(rule, tokens, found)
			if isComplete && renderSentence(edited) != original {
				return renderSentence(edited), rule.reason, true
			}
		}
	}
	return "", Reason{}, false
}
