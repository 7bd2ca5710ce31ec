package syntax

import "strings"

// Agreement is the verb form that a subject takes.
type Agreement int

// A subject of UnknownAgreement accepts any form.
const (
	UnknownAgreement Agreement = iota
	FirstPerson
	Singular
	Plural
)

// findPhrases marks each noun phrase, up to its head.
func (sentence *Sentence) findPhrases() {
	for index := 0; index < len(sentence.Tokens); {
		end := sentence.findPhraseEnd(index)
		if end == index {
			index++
			continue
		}
		first, head := &sentence.Tokens[index], &sentence.Tokens[end-1]
		first.PhraseEnd = end
		first.labels["PHRASE_START"], head.labels["HEAD"] = true, true
		isDetermined := sentence.hasBetween(index, end, "DETERMINER", "POSSESSIVE", "NUMBER", "ORDINAL", "YEAR", "one", "NAME",
			"DEFINITE_ADJECTIVE", "SUPERLATIVE", "most", "UNKNOWN")
		isContinued := sentence.At(index-1).Is("DETERMINER", "POSSESSIVE", "WH", "either", "neither", "ADJECTIVE", "-", "/", "1") ||
			sentence.At(index-1).Is("PARTICIPLE", "ING_VERB", "BASE_VERB") &&
				sentence.At(index-2).Is("DETERMINER", "ADVERB", "one", ",", "ADJECTIVE") && !sentence.At(index-2).Is("FREQUENCY") ||
			sentence.At(end).Is("NUMBER", "one", "1", "-", "/", ":")
		first.setLabel("NEEDS_DETERMINER", head.Is("COUNT_NOUN") && !isDetermined && !isContinued)
		index = end
	}
}

// findPhraseEnd returns start if no noun phrase begins there.
func (sentence *Sentence) findPhraseEnd(start int) int {
	if sentence.At(start).Is("PRONOUN", "OBJECT_ONLY", "INDEFINITE", "REFLEXIVE") {
		return start + 1
	}
	index := start
	if sentence.At(index).Is("all", "both", "such", "half") && sentence.At(index+1).Is("DETERMINER") ||
		sentence.At(index).Is("a") && sentence.At(index+1).Is("few") {
		index++
	}
	// "That" more often opens a clause than a plural phrase.
	if sentence.At(index).Is("DETERMINER", "one", "such") && (!sentence.At(index).Is("that") || sentence.isDeterminerThat(index)) {
		index++
	}
	end := start
	for ; sentence.isModifier(index, start, end > start); index++ {
		if sentence.At(index).Is("NOUN", "NAME") {
			end = index + 1
		}
		if sentence.At(index).Is("PLURAL_NOUN") && !sentence.At(index).Is("@sport", "@game", "@garment", "@sale", "@art") {
			break
		}
	}
	return end
}

func (sentence *Sentence) isDeterminerThat(index int) bool {
	return (sentence.At(index).Is("START") || sentence.At(index-1).Is("PREPOSITION")) || sentence.At(index+1).Is("TIME_NOUN")
}

func (sentence *Sentence) isModifier(index, start int, hasNoun bool) bool {
	token, previous, next := sentence.At(index), sentence.At(index-1), sentence.At(index+1)
	switch {
	case hasNoun && previous.Is("POSSESSIVE", "ADJECTIVE"):
		return token.Is("NOUN", "NAME", "ADJECTIVE")
	case hasNoun:
		// "Every morning people walk" and "In fact people walk" have two phrases.
		endsTime := previous.Is("TIME_NOUN") && sentence.At(start).Is("every", "last", "next", "one", "this", "that")
		endsIdiom := sentence.At(start-1).Is("START") && sentence.At(start-1).Is("in", "for", "as", "on") &&
			previous.Is("conclusion", "addition", "fact", "example", "instance", "result", "opinion", "hand", "SEASON", "DAY_PART", "PLACE_NAME") && token.Is("PLURAL_NOUN")
		return token.Is("NOUN", "NAME", "POSSESSIVE") && !endsTime && !endsIdiom && !token.Is("last", "next", "home", "o'clock") ||
			previous.Is("half") || previous.Is("NAME") && token.Is("ADJECTIVE") && next.Is("NOUN") &&
			previous.Is("LANGUAGE", "bangladeshi")
	case token.Is("NOUN", "NAME", "ADJECTIVE", "NUMBER", "ORDINAL", "POSSESSIVE"), token.Is("one") && previous.Is("TENS"):
		return true
	case token.Is("ADVERB") && index > start && strings.HasSuffix(token.Key, "ly") && next.Is("NOUN", "PARTICIPLE"):
		return true
	case token.Is("very", "most", "more", "ADVERB"):
		return next.Is("ADJECTIVE") && (index > start || token.Is("very", "really")) || token.Is("most", "more") && next.Is("NOUN")
	case token.Is("and", ","):
		return index > start && previous.Is("ADJECTIVE") && next.Is("ADJECTIVE")
	default:
		return token.Is("PARTICIPLE", "ING_VERB") && index > start && next.Is("NOUN", "ADJECTIVE") &&
			previous.Is("ARTICLE", "MY", "ADJECTIVE", "many", "some")
	}
}

// getAgreement returns that of the noun phrase from start up to end.
func (sentence *Sentence) getAgreement(start, end int) Agreement {
	head := sentence.At(end - 1)
	isCounted := sentence.hasBetween(start, end, "NUMBER", "many", "several", "few", "these", "those", "both")
	switch {
	case head.Is("i"):
		return FirstPerson
	case head.Is("he", "she", "it", "INDEFINITE", "SINGULAR_ONLY"):
		return Singular
	case head.Is("we", "you", "they", "those"):
		return Plural
	case head.Is("rich", "poor") && end-start == 2 && sentence.At(start).Is("the"):
		return Plural
	case head.Is("COLLECTIVE") && sentence.At(start).Is("each", "every"), head.Is("number") && sentence.At(start).Is("the"):
		return Singular
	case head.Is("COLLECTIVE"), head.Is("PLURAL_NOUN") && strings.HasSuffix(sentence.At(start).Key, "ing") &&
		end-start > 1, isCounted && (!head.Is("PLURAL_NOUN") || head.Is("@MEASURE")):
		return UnknownAgreement
	case head.Is("NAME"):
		// A name such as "the Sundarbans" or "Pakistan" (the team) may be plural.
		if strings.HasSuffix(head.Key, "s") || strings.HasSuffix(head.Key, "men") || head.Is("people", "children") ||
			head.Is("COUNTRY") && sentence.At(end).Is("were", "play", "face", "need") ||
			sentence.At(start).Is("the") && (strings.HasSuffix(head.Key, "sh") || strings.HasSuffix(head.Key, "ch") ||
				strings.HasSuffix(head.Key, "ese")) ||
			end-start > 1 && sentence.At(start).Is("DETERMINER") && !sentence.At(start).Is("the", "MY") {
			return UnknownAgreement
		}
		return Singular
	case head.Is("PLURAL_NOUN"):
		return Plural
	case head.Is("SINGULAR_NOUN"):
		return Singular
	default:
		return UnknownAgreement
	}
}
