package checker

import (
	"slices"
	"strings"
)

// element is one space-separated part of a pattern: a token test, or a symbol such as "[" or "<np>".
type element struct {
	symbol string
	tests  []labelTest
	// The prefix "!" or "~" asserts that the next or the previous token fails the tests.
	prefix byte
	// The quantifier "?" matches zero or one token, and "*" any number.
	quantifier byte
}

// labelTest passes if a token has any of labels, or with isNegated, none.
type labelTest struct {
	labels    []string
	isNegated bool
}

type span struct{ start, end int }

// match holds the span of each element between "[" and "]", and the first subject's agreement.
type match struct {
	edited     span
	captures   []span
	agreement  agreement
	isInBounds bool
}

func parsePattern(text string) []element {
	var elements []element
	for field := range strings.FieldsSeq(text) {
		if strings.ContainsAny(field[:1], "[]^<") {
			elements = append(elements, element{symbol: field})
			continue
		}
		var parsed element
		if field[0] == '!' || field[0] == '~' {
			parsed.prefix, field = field[0], field[1:]
		}
		if last := field[len(field)-1]; last == '?' || last == '*' {
			parsed.quantifier, field = last, field[:len(field)-1]
		}
		for group := range strings.SplitSeq(field, "&") {
			labels, isNegated := strings.CutPrefix(group, "-")
			parsed.tests = append(parsed.tests, labelTest{strings.Split(labels, "|"), isNegated})
		}
		elements = append(elements, parsed)
	}
	return elements
}

func (part element) accepts(word token) bool {
	for _, test := range part.tests {
		if word.hasAny(test.labels...) == test.isNegated {
			return false
		}
	}
	return word.labels != nil
}

func listEndsIf(isMatched bool, end int) []phrase {
	if !isMatched {
		return nil
	}
	return []phrase{{end: end}}
}

// listEnds returns each way for the element to match at index, the preferred one first.
func (part element) listEnds(tokens []token, index int) []phrase {
	switch {
	case part.symbol != "":
		return listSymbolEnds(part.symbol, tokens, index)
	case part.prefix == '!':
		return listEndsIf(!part.accepts(getToken(tokens, index)), index)
	case part.prefix == '~':
		return listEndsIf(!part.accepts(getToken(tokens, index-1)), index)
	case part.quantifier == 0:
		ends := listEndsIf(part.accepts(getToken(tokens, index)), index+1)
		if ends != nil && tokens[index].hasAny("$pronoun") {
			ends[0].agreement, _ = getPronounAgreement(tokens[index])
		}
		return ends
	}
	ends := []phrase{{end: index}}
	for end := index; part.accepts(getToken(tokens, end)) && (part.quantifier == '*' || end == index); end++ {
		ends = append(ends, phrase{end: end + 1})
	}
	slices.Reverse(ends)
	return ends
}

func listSymbolEnds(symbol string, tokens []token, index int) []phrase {
	if symbol == "[" || symbol == "]" {
		return []phrase{{end: index}}
	}
	if index >= len(tokens) {
		return nil
	}
	switch symbol {
	case "^":
		return listEndsIf(tokens[index].hasAny(tagClauseStart), index)
	case "^^":
		return listEndsIf(index == 0, index)
	case "<np>":
		return parseSimplePhrases(tokens, index)
	case "<subject>":
		return parseSubjects(tokens, index)
	case "<singular>", "<plural>":
		return slices.DeleteFunc(parseSubjects(tokens, index), func(subject phrase) bool {
			return subject.agreement == agreementUnknown || (subject.agreement == agreementPlural) != (symbol == "<plural>")
		})
	case "<words>":
		return listVerblessEnds(tokens, index)
	case "<no-verb>":
		return listEndsIf(!hasVerbInClause(tokens, index), index)
	default:
		panic("unknown pattern symbol=" + symbol)
	}
}

func isClauseBoundary(word token) bool {
	return word.hasAny(tagStop, "$subordinator", "$wh", "$nominative", "that") && !word.hasAny("$preposition")
}

// listVerblessEnds matches any words of the same clause that are not finite verbs, fewest first.
func listVerblessEnds(tokens []token, index int) []phrase {
	ends := []phrase{{end: index}}
	for ; !isClauseBoundary(tokens[index]) && !isFiniteVerb(tokens[index]); index++ {
		ends = append(ends, phrase{end: index + 1})
	}
	return ends
}

// hasVerbInClause reports whether a word from index to the end of its clause may be a finite verb.
func hasVerbInClause(tokens []token, index int) bool {
	for ; !isClauseBoundary(tokens[index]); index++ {
		word, previous := tokens[index], getToken(tokens, index-1)
		isInNounPhrase := previous.hasAny("$determiner", "$preposition", "POSSESSIVE", tagNumber, tagAdjective+sureMark)
		mayBeVerb := word.hasAny(tagPast, tagBase+sureMark, tagThirdPerson+sureMark, tagUnknown) ||
			word.hasAny(tagThirdPerson, tagBase) && previous.hasAny(tagNoun+sureMark, tagPlural+sureMark, tagName)
		if word.hasAny("$aux") || mayBeVerb && !isInNounPhrase && !word.hasAny("FINISHED") {
			return true
		}
	}
	return false
}

func matchPattern(pattern []element, tokens []token, start int) (match, bool) {
	return matchElements(pattern, tokens, start, match{})
}

func containsPattern(pattern []element, tokens []token) bool {
	for start := range tokens {
		if _, isFound := matchPattern(pattern, tokens, start); isFound {
			return true
		}
	}
	return false
}

func matchElements(pattern []element, tokens []token, index int, state match) (match, bool) {
	if len(pattern) == 0 {
		return state, true
	}
	part := pattern[0]
	for _, candidate := range part.listEnds(tokens, index) {
		next := state
		switch {
		case part.symbol == "[":
			next.edited.start, next.isInBounds = index, true
		case part.symbol == "]":
			next.edited.end, next.isInBounds = index, false
		case state.isInBounds && part.prefix == 0:
			next.captures = append(slices.Clip(state.captures), span{index, candidate.end})
		}
		if state.agreement == agreementUnknown {
			next.agreement = candidate.agreement
		}
		if found, isFound := matchElements(pattern[1:], tokens, candidate.end, next); isFound {
			return found, true
		}
	}
	return match{}, false
}
