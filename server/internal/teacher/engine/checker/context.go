package checker

import "slices"

const tagClauseStart = "CLAUSE"

// getToken returns a token without labels for an index outside tokens.
func getToken(tokens []token, index int) token {
	if index < 0 || index >= len(tokens) {
		return token{}
	}
	return tokens[index]
}

// labelContext adds the tags that depend on neighbouring words.
func labelContext(tokens []token) {
	for index := range tokens {
		word := &tokens[index]
		if word.contraction == "'s" && slices.ContainsFunc(tokens[index+1:min(index+3, len(tokens))], isParticiple) {
			// "He's gone" may be "has" or "is", so no rule should treat it as either.
			word.labels = map[string]bool{"$aux": true, "$function": true, "CONTRACTED": true}
		}
		word.labels["FINISHED"] = isPastTime(tokens, index)
		word.labels[tagClauseStart] = isClauseStart(tokens, index)
	}
}

func isParticiple(word token) bool {
	return word.hasAny(tagParticiple)
}

// isFiniteVerb reports whether word is very likely a verb with tense.
func isFiniteVerb(word token) bool {
	return word.hasAny("$aux", tagPast+sureMark, tagThirdPerson+sureMark)
}

// isPastTime reports whether a finished time, such as "last week" or "ago", begins at index.
func isPastTime(tokens []token, index int) bool {
	word, previous, next := tokens[index], getToken(tokens, index-1), getToken(tokens, index+1)
	if previous.hasAny("$preposition", "$determiner", "than", "as", "like") {
		return false
	}
	return word.hasAny("yesterday", "ago") ||
		word.hasAny("last") && next.hasAny("$period", "$day", "$month", "$season", "night", "eid") ||
		word.hasAny("in") && pastYearRegexp.MatchString(next.lower)
}

// isClauseStart reports whether the subject of a statement can begin at index.
func isClauseStart(tokens []token, index int) bool {
	word, previous := tokens[index], getToken(tokens, index-1)
	switch {
	case index == 0 || previous.hasAny(".", "!", "?", "“") || previous.lower == `"` && word.isAttached:
		return true
	case previous.hasAny("and", "or", "nor"):
		return word.hasAny("$nominative") && slices.ContainsFunc(tokens[:index], isFiniteVerb) &&
			!getToken(tokens, index-2).hasAny(tagName, "$person", "$pronoun")
	case word.hasAny("$nominative"):
		return !previous.hasAny("$aux", "not", "than", "as", "$preposition") || previous.hasAny("$subordinator")
	case previous.hasAny(","):
		return word.hasAny("it", "you") || isIntroduction(tokens[:index-1])
	case previous.hasAny("$subordinator"):
		return !previous.hasAny("$preposition") || word.hasAny("it", "you")
	default:
		return isTimeAdverbial(tokens[:index])
	}
}

// isIntroduction reports whether tokens, which precede a comma, open a sentence before its subject.
func isIntroduction(tokens []token) bool {
	hasComma := slices.ContainsFunc(tokens, func(word token) bool { return word.hasAny(",") })
	return !hasComma && (getToken(tokens, 0).hasAny("$subordinator", "$preposition", "yes", "no") || isTimeAdverbial(tokens))
}

func isTimeAdverbial(tokens []token) bool {
	switch len(tokens) {
	case 1:
		return tokens[0].hasAny("yesterday", "today", "tomorrow", "now", "nowadays", "sometimes", "then", "usually")
	case 2:
		return tokens[0].hasAny("every", "last", "next") && tokens[1].hasAny("$period", "$day", "$dayPart", "$season")
	default:
		return false
	}
}
