package checker

import (
	"slices"
	"strconv"
	"strings"
)

// applyReplacement returns tokens with the matched span replaced. It returns false if the
// dictionary lacks a form that the replacement needs.
func (checker *Checker) applyReplacement(applied rule, tokens []token, found match) ([]token, bool) {
	var inserted []token
	for _, item := range applied.replacement {
		words, isComplete := checker.expandItem(item, tokens, found)
		if !isComplete {
			return nil, false
		}
		inserted = append(inserted, words...)
	}
	if inserted != nil && getToken(tokens, found.edited.start-1).hasAny(`"`, "“") {
		inserted[0].isAttached = tokens[found.edited.start].isAttached
	}
	edited := slices.Concat(tokens[:found.edited.start], inserted, tokens[found.edited.end:])
	for index, word := range edited {
		if word.lower == "a/an" {
			edited[index] = newToken(chooseArticle(getToken(edited, index+1)))
		}
	}
	return edited, len(edited) > 1
}

// expandItem evaluates "source:operation:...", where source is a word or a capture's number.
func (checker *Checker) expandItem(item string, tokens []token, found match) ([]token, bool) {
	getCapture := func(number int) []token {
		captured := found.captures[number-1]
		return slices.Clone(tokens[captured.start:captured.end])
	}
	operations := strings.Split(item, ":")
	words := []token{checker.createToken(operations[0])}
	if number, err := strconv.Atoi(operations[0]); err == nil {
		words = getCapture(number)
	}
	if len(words) == 0 {
		return nil, true
	}
	last := &words[len(words)-1]
	for _, operation := range operations[1:] {
		var text string
		if number, err := strconv.Atoi(operation); err == nil {
			text = inflectLike(*last, getCapture(number)[0], getToken(tokens, found.edited.start-1))
		} else {
			text = checker.applyOperation(operation, *last, found.agreement)
		}
		if text == "" {
			return nil, false
		}
		if operation == "pronoun" {
			return []token{checker.createToken(text)}, true
		}
		if text != last.lower {
			*last = checker.createToken(text)
		}
	}
	return words, true
}

func (checker *Checker) createToken(text string) token {
	word := newToken(text)
	word.isAttached = isPunctuation(text)
	checker.labelToken(&word, false)
	return word
}

func chooseArticle(next token) string {
	if next.hasAny("VOWEL") || !next.hasAny("CONSONANT") && strings.IndexAny(next.lower, "aeiou") == 0 {
		return "an"
	}
	return "a"
}
