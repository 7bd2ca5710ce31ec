// Package workplace gives the Bangla of the English that workers meet: signs, orders, contract lines
// and the terms of pay slips and official papers. It knows only the wordings in its data files.
package workplace

import (
	"regexp"
	"strings"
	"sync"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	maxWordCount = 18
	// The data files name these classes in their headings.
	classText    = "text"
	classCommand = "command"
	classTerm    = "term"
)

var (
	// A fraction, a time or a grouped number would be read as two numbers.
	separatedNumberRegexp = regexp.MustCompile(`\d[.,:/]\d`)
	// "Is the visa expired?" has the key words of a statement, and "The park is here" those of a command.
	questionRegexp  = regexp.MustCompile(`^(is|are) `)
	statementRegexp = regexp.MustCompile(`^(a|an|the|your) | (is|are) `)

	getGrammar = sync.OnceValue(func() grammar { return loadGrammar("lines.txt", "patterns.txt", "terms.txt") })
)

func translateAs(class, text string) (string, bool) {
	words := listKeyWords(text)
	if len(words) == 0 || len(words) > maxWordCount || separatedNumberRegexp.MatchString(text) {
		return "", false
	}
	textBn, isFound := newMatcher(getGrammar()).matchClass(class, words)
	return strings.Join(strings.Fields(textBn), " "), isFound
}

// TranslateLine returns the Bangla of a whole sign, order or contract line.
func TranslateLine(text string) (string, bool) {
	key := bangla.BuildKey(text)
	if questionRegexp.MatchString(key) {
		return "", false
	}
	if textBn, isFound := translateAs(classText, text); isFound || statementRegexp.MatchString(key) {
		return textBn, isFound
	}
	return translateAs(classCommand, text)
}

// ExplainTerm returns what a word or phrase means at work, which may not be its only sense.
func ExplainTerm(text string) (string, bool) {
	return translateAs(classTerm, text)
}
