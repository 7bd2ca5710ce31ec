package checker

import (
	"slices"
	"strings"

	"moyna/server/internal/checker/syntax"
)

// The elements that match several tokens.
const (
	subjectSymbol = "<subject>"
	phraseSymbol  = "<phrase>"
	gapSymbol     = "..."
)

// questionMarkName stands for "?", which the notation itself uses.
const questionMarkName = "QUESTION_MARK"

// maxRepeatCount bounds "*" and "...", and with it the work at each token.
const maxRepeatCount = 12

// element is one space-separated part of a pattern.
type element struct {
	// name makes the matched text available to the rule's reason.
	name   string
	symbol string
	// A token, or the first token of a symbol, must have one label of each group.
	labelGroups        [][]string
	minCount, maxCount int
}

// pattern is a sequence of elements, of which those in brackets are replaced.
type pattern struct {
	elements []element
	brackets syntax.Span
}

// match holds the token index at which each element starts, and then the index after the last.
type match []int

func parsePattern(text string) pattern {
	var parsed pattern
	for field := range strings.FieldsSeq(text) {
		field, opens := strings.CutPrefix(field, "[")
		field, closes := strings.CutSuffix(field, "]")
		if opens {
			parsed.brackets.Start = len(parsed.elements)
		}
		if field != "" {
			parsed.elements = append(parsed.elements, parseElement(field))
		}
		if closes {
			parsed.brackets.End = len(parsed.elements)
		}
	}
	return parsed
}

func parseElement(field string) element {
	parsed := element{minCount: 1, maxCount: 1}
	if name, rest, isNamed := strings.Cut(field, "="); isNamed {
		parsed.name, field = name, rest
	}
	if symbol, rest, _ := strings.Cut(field, "&"); symbol == subjectSymbol || symbol == phraseSymbol || symbol == gapSymbol {
		if parsed.symbol, field = symbol, rest; rest == "" {
			return parsed
		}
	}
	if rest, isOptional := strings.CutSuffix(field, "?"); isOptional {
		parsed.minCount, field = 0, rest
	}
	if rest, isRepeated := strings.CutSuffix(field, "*"); isRepeated {
		parsed.minCount, parsed.maxCount, field = 0, maxRepeatCount, rest
	}
	for group := range strings.SplitSeq(strings.ReplaceAll(field, questionMarkName, "?"), "&") {
		parsed.labelGroups = append(parsed.labelGroups, strings.Split(group, "|"))
	}
	return parsed
}

func (part *element) accepts(token *syntax.Token) bool {
	for _, labels := range part.labelGroups {
		if !token.Is(labels...) {
			return false
		}
	}
	return true
}

// mayMatch rejects most patterns at once, by a required label that no token of the sentence has.
func (p *pattern) mayMatch(sentence *syntax.Sentence) bool {
	for index := range p.elements {
		part := &p.elements[index]
		if part.minCount > 0 && slices.ContainsFunc(part.labelGroups, func(labels []string) bool { return !sentence.Has(labels...) }) {
			return false
		}
	}
	return true
}

// listMatches returns the preferred match at each token where there is one.
func (p *pattern) listMatches(sentence *syntax.Sentence) []match {
	if !p.mayMatch(sentence) {
		return nil
	}
	var matches []match
	boundaries := make(match, len(p.elements)+1)
	for start := range sentence.Tokens {
		if boundaries[0] = start; p.matchFrom(sentence, boundaries, 0) {
			matches = append(matches, slices.Clone(boundaries))
		}
	}
	return matches
}

// matchFrom matches the elements from elementIndex on. A repeat takes as many tokens as it can, and
// a gap as few.
func (p *pattern) matchFrom(sentence *syntax.Sentence, boundaries match, elementIndex int) bool {
	if elementIndex == len(p.elements) {
		return true
	}
	part, start := &p.elements[elementIndex], boundaries[elementIndex]
	continueAt := func(end int) bool {
		boundaries[elementIndex+1] = end
		return p.matchFrom(sentence, boundaries, elementIndex+1)
	}
	token := sentence.At(start)
	switch part.symbol {
	case subjectSymbol:
		return token.Is("SUBJECT_START") && part.accepts(token) && continueAt(token.Subject.End)
	case phraseSymbol:
		return token.PhraseEnd > 0 && part.accepts(token) && continueAt(token.PhraseEnd)
	case gapSymbol:
		for end := start; end <= start+maxRepeatCount; end++ {
			if continueAt(end) {
				return true
			}
			if !sentence.At(end).Is("WORD") || sentence.At(end).Is("FINITE") {
				break
			}
		}
		return false
	}
	count := 0
	for count < part.maxCount && part.accepts(sentence.At(start+count)) {
		count++
	}
	for ; count >= part.minCount; count-- {
		if continueAt(start + count) {
			return true
		}
	}
	return false
}

func (boundaries match) getSpan(elements syntax.Span) syntax.Span {
	return syntax.Span{Start: boundaries[elements.Start], End: boundaries[elements.End]}
}

func (boundaries match) getElementSpan(index int) syntax.Span {
	return syntax.Span{Start: boundaries[index], End: boundaries[index+1]}
}

func (boundaries match) overlaps(other match) bool {
	return boundaries[0] < other[len(other)-1] && other[0] < boundaries[len(boundaries)-1]
}
