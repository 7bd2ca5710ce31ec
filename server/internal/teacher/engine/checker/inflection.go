package checker

import (
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/lexicon"
)

var (
	partsOfSpeechByOperation = map[string]string{
		"base": "verb", "third-person": "verb", "past": "verb", "participle": "verb", "ing": "verb",
		"plural": "noun", "comparative": "adjective", "superlative": "adjective",
	}
	objectPronouns     = map[string]string{"i": "me", "he": "him", "she": "her", "we": "us", "they": "them"}
	subjectPronouns    = map[string]string{"me": "I", "him": "he", "her": "she", "us": "we", "them": "they"}
	possessivePronouns = map[string]string{
		"i": "my", "me": "my", "you": "your", "he": "his", "him": "his", "she": "her", "we": "our", "us": "our",
		"they": "their", "them": "their",
	}
	pastModals = map[string]string{"can": "could", "will": "would", "shall": "would", "may": "might"}
)

// applyOperation returns the spelling of word after a replacement's operation, or "" if it has none.
func (checker *Checker) applyOperation(operation string, word token, subject agreement) string {
	switch operation {
	case "agree":
		return inflectToAgree(word, subject)
	case "present":
		return inflectToAgree(checker.createToken(findForm(word, "verb", lexicon.Base)), subject)
	case "do":
		return inflectLike(checker.createToken("do"), word, token{})
	case "singular":
		return findForm(word, "noun", lexicon.Base)
	case "positive":
		return findForm(word, "adjective", lexicon.Base)
	case "adverb":
		return checker.findAdverb(word)
	case "unsuffixed":
		return strings.TrimSuffix(word.lower, "s")
	case "aged":
		return word.text + "-year-old"
	case "owner":
		return word.text + "'s"
	case "capital":
		return capitalise(word.text)
	case "object":
		return objectPronouns[word.lower]
	case "subject":
		return subjectPronouns[word.lower]
	case "possessive":
		return possessivePronouns[word.lower]
	case "pronoun":
		return findPronoun(word, subject)
	}
	partOfSpeech, isInflection := partsOfSpeechByOperation[operation]
	if !isInflection {
		panic("unknown replacement operation=" + operation)
	}
	if operation == "past" && word.hasAny("$modal") {
		return pastModals[word.lower]
	}
	if operation == "past" && word.hasAny("@be") {
		return inflectToAgree(checker.createToken("was"), subject)
	}
	return findForm(word, partOfSpeech, lexicon.Form(operation))
}

// findForm prefers the easiest entry, so that "found" inflects as find and "saw" as see.
func findForm(word token, partOfSpeech string, form lexicon.Form) string {
	if word.hasAny("$beForm") {
		return map[lexicon.Form]string{lexicon.Base: "be", lexicon.Participle: "been", lexicon.Gerund: "being"}[form]
	}
	entries := slices.DeleteFunc(slices.Clone(word.entries), func(entry *catalog.Word) bool {
		return entry.POS != partOfSpeech
	})
	if len(entries) == 0 {
		return ""
	}
	easiest := slices.MinFunc(entries, func(first, second *catalog.Word) int {
		return strings.Compare(first.CEFR, second.CEFR)
	})
	return lexicon.MapForms(easiest)[form]
}

// inflectToAgree keeps the verb's tense.
func inflectToAgree(verb token, subject agreement) string {
	switch {
	case subject == agreementUnknown:
		return ""
	case verb.hasAny("was", "were"):
		return map[bool]string{true: "were", false: "was"}[subject == agreementPlural]
	case verb.hasAny("$beForm"):
		return map[agreement]string{agreementFirstPerson: "am", agreementSingular: "is", agreementPlural: "are"}[subject]
	case verb.hasAny(tagPast, "$modal"):
		return verb.lower
	case subject == agreementSingular:
		return findForm(verb, "verb", lexicon.ThirdPerson)
	default:
		return findForm(verb, "verb", lexicon.Base)
	}
}

// inflectLike gives verb the inflection of model, which follows previous in the sentence.
func inflectLike(verb, model, previous token) string {
	form := lexicon.Base
	switch {
	case model.hasAny(tagGerund):
		form = lexicon.Gerund
	case model.hasAny(tagParticiple) && (previous.hasAny("$have", "$be") || !model.hasAny(tagPast, tagBase)):
		form = lexicon.Participle
	case model.hasAny(tagPast) && !previous.hasAny("to", "$modal", "not"):
		form = lexicon.Past
	case model.hasAny(tagThirdPerson):
		form = lexicon.ThirdPerson
	}
	return findForm(verb, "verb", form)
}

func (checker *Checker) findAdverb(adjective token) string {
	if adjective.hasAny("good") {
		return "well"
	}
	spelling := adjective.lower
	for _, adverb := range []string{
		spelling + "ly", strings.TrimSuffix(spelling, "y") + "ily", strings.TrimSuffix(spelling, "e") + "y",
	} {
		if checker.createToken(adverb).hasAny(tagAdverb) {
			return adverb
		}
	}
	return ""
}

// findPronoun returns the pronoun that stands for a subject's last word in a question tag.
func findPronoun(head token, subject agreement) string {
	switch {
	case head.hasAny("$pronoun", "there"):
		return head.text
	case subject == agreementPlural, head.hasAny("$indefinitePerson"):
		return "they"
	case head.hasAny("$female"):
		return "she"
	case head.hasAny("$male"):
		return "he"
	case head.hasAny(tagName, "$person"):
		return ""
	default:
		return "it"
	}
}
