package checker

import (
	"slices"
	"strings"
)

// agreement is the verb form that a subject takes.
type agreement int

const (
	agreementUnknown agreement = iota
	agreementFirstPerson
	agreementSingular
	agreementPlural
)

// phrase is a noun phrase that ends before the token at index end.
type phrase struct {
	end       int
	agreement agreement
}

const maxModifierCount = 4

func getPronounAgreement(word token) (agreement, bool) {
	switch {
	case word.hasAny("i"):
		return agreementFirstPerson, true
	case word.hasAny("he", "she", "it", "$indefinite", "this", "that"):
		return agreementSingular, true
	case word.hasAny("we", "they", "you", "these", "those"):
		return agreementPlural, true
	default:
		return agreementUnknown, false
	}
}

func getNounAgreement(word token) agreement {
	switch {
	case word.hasAny("$singularNoun"):
		return agreementSingular
	case word.hasAny("$collective"), word.hasAny(tagNoun) && word.hasAny(tagPlural):
		return agreementUnknown
	case word.hasAny(tagName) && (strings.HasSuffix(word.lower, "s") || strings.HasSuffix(word.lower, "men")):
		return agreementUnknown
	case word.hasAny(tagNoun) && strings.HasSuffix(word.lower, "s") && !word.hasAny("COUNTABLE", "$mass"):
		return agreementUnknown
	case word.hasAny(tagPlural):
		return agreementPlural
	default:
		return agreementSingular
	}
}

// parseSimplePhrases returns each noun phrase without a following modifier that begins at start,
// the longest first.
func parseSimplePhrases(tokens []token, start int) []phrase {
	var phrases []phrase
	if subjectAgreement, isPronoun := getPronounAgreement(tokens[start]); isPronoun {
		phrases = append(phrases, phrase{start + 1, subjectAgreement})
	}
	index := start
	if tokens[index].hasAny("all", "both") && getToken(tokens, index+1).hasAny("$determiner") {
		index++
	}
	hasDeterminer := tokens[index].hasAny("$determiner", "POSSESSIVE")
	if hasDeterminer {
		index++
	}
	isCounted := false
	for lastIndex := min(index+maxModifierCount, len(tokens)-1); index <= lastIndex; index++ {
		word := tokens[index]
		isDetermined := hasDeterminer || index > start
		isBareHead := !word.hasAny(tagBase, tagGerund, tagAdverb, tagAdjective) || word.hasAny(tagName, "$person", "$mass") && !word.hasAny(tagGerund)
		if word.hasAny(tagNoun, tagPlural, tagName) && (isDetermined || isBareHead) {
			headAgreement := getNounAgreement(word)
			isAmount := isCounted && (headAgreement == agreementSingular || word.hasAny("@$measure"))
			mayBeAdjective := word.hasAny(tagAdjective) && !word.hasAny(tagNoun+sureMark, "$person")
			mayBeVerb := word.hasAny(tagThirdPerson, "need") && getToken(tokens[start:], index-start-1).hasAny(tagNoun, tagName)
			if isAmount || mayBeAdjective || mayBeVerb || tokens[start].hasAny(tagGerund) {
				headAgreement = agreementUnknown
			}
			phrases = append(phrases, phrase{index + 1, headAgreement})
		}
		isCounted = isCounted || word.hasAny(tagNumber)
		isModifier := word.hasAny(tagAdjective, "JJR", "JJS", tagName, tagNumber, "$ordinal", "POSSESSIVE") ||
			word.hasAny(tagNoun) && !word.hasAny("$person") && (isDetermined || isBareHead)
		if !isModifier {
			break
		}
	}
	slices.Reverse(phrases)
	return phrases
}

// parseSubjects extends parseSimplePhrases with "one of ...", "... and ..." and one prepositional phrase.
func parseSubjects(tokens []token, start int) []phrase {
	var subjects []phrase
	extendSubject := func(innerStart int, subjectAgreement agreement) {
		if getToken(tokens, innerStart).hasAny("them", "us") {
			subjects = append(subjects, phrase{innerStart + 1, subjectAgreement})
		}
		for _, inner := range parseSimplePhrases(tokens, min(innerStart, len(tokens)-1)) {
			subjects = append(subjects, phrase{inner.end, subjectAgreement})
		}
	}
	if tokens[start].hasAny("one", "each", "neither", "either") && getToken(tokens, start+1).hasAny("of") {
		extendSubject(start+2, agreementSingular)
	}
	if tokens[start].hasAny("both", "many", "several") && getToken(tokens, start+1).hasAny("of") {
		extendSubject(start+2, agreementPlural)
	}
	if tokens[start].hasAny("most", "some", "all") && getToken(tokens, start+1).hasAny("of") {
		subjects = append(subjects, parseSimplePhrases(tokens, min(start+2, len(tokens)-1))...)
	}
	for _, head := range parseSimplePhrases(tokens, start) {
		noun, next := tokens[head.end-1], getToken(tokens, head.end)
		switch {
		case next.hasAny("and") && noun.hasAny(tagName, "@$person", "$pronoun") && !tokens[start].hasAny("every", "each", "the", "no"):
			extendSubject(head.end+1, agreementPlural)
		case next.hasAny("as") && getToken(tokens, head.end+1).hasAny("well"):
			extendSubject(head.end+3, head.agreement)
		case next.hasAny("along", "together") && getToken(tokens, head.end+1).hasAny("with"):
			extendSubject(head.end+2, head.agreement)
		case next.hasAny("of") && noun.hasAny("@$quantity") && (!noun.hasAny("number") || !tokens[start].hasAny("the")):
			for _, inner := range parseSimplePhrases(tokens, min(head.end+1, len(tokens)-1)) {
				if !noun.hasAny("lot", "lots", "plenty") {
					inner.agreement = agreementUnknown
				}
				subjects = append(subjects, inner)
			}
		case next.hasAny("and") && tokens[start].hasAny("every", "each"):
			extendSubject(head.end+1, agreementSingular)
		case next.hasAny("of", "in", "at", "on", "from", "near", "with") && !noun.hasAny("$pronoun"):
			extendSubject(head.end+1, head.agreement)
		}
		subjects = append(subjects, head)
	}
	return subjects
}
