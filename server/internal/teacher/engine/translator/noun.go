package translator

import (
	"strings"
)

// Article policies for a noun that Bangla leaves bare.
const (
	articleIndefinite = "a"
	articleDefinite   = "the"
	articleGeneric    = "generic"
	articleOwn        = "own"
	articleAny        = "any"
	articleComplement = "complement"
)

// ownerPlaceholder stands for the possessive of the sentence's subject.
const ownerPlaceholder = "@"

// nounClasses are the tags that say what a noun denotes, and that frames and adjectives select by.
var nounClasses = strings.Fields(`person animal thing place food drink meal medicine vehicle body money sum label subject game show
	abstract event month text device clothes openable water building weather task utility`)

type pronounForms struct{ object, possessive, standalone string }

var pronouns = map[string]pronounForms{
	"I": {"me", "my", "mine"}, "we": {"us", "our", "ours"}, "you": {"you", "your", "yours"}, "he": {"him", "his", "his"},
	"she": {"her", "her", "hers"}, "they": {"them", "their", "theirs"}, "who": {"who", "whose", "whose"}, "it": {"it", "its", "its"},
}

// nounStyle is what the rest of the clause decides about a noun.
type nounStyle struct {
	article string
	// isNonAssertive marks a negative or a question, which turns "some" into "any".
	isNonAssertive, isRequest, isHabitual, isSubject bool
	// hasOwner is true if a bare relative belongs to the subject: "He helps his mother".
	hasOwner bool
}

func formatPlural(noun phrase) string {
	switch {
	case noun.secondForm != "":
		return noun.secondForm
	case strings.HasSuffix(noun.english, "s") && noun.hasAny("plural") && !hasAnySuffix(noun.english, "ss", "bus"), noun.english == "children", noun.english == "police", strings.Contains(noun.english, " and "):
		return noun.english
	default:
		return addSuffixS(noun.english)
	}
}

func formatPossessive(noun phrase) string {
	if forms, isPronoun := pronouns[noun.english]; isPronoun {
		return forms.possessive
	}
	text := formatNoun(noun, nounStyle{article: articleDefinite})
	if isPluralNoun(noun, nounStyle{}) && strings.HasSuffix(text, "s") {
		return text + "'"
	}
	return text + "'s"
}

func isBare(noun phrase) bool {
	return noun.determiner == "" && !noun.hasAny("definite", "name", "spot", "pointer", "pronoun", "clock", "fixed")
}

func isPluralNoun(noun phrase, style nounStyle) bool {
	switch {
	case noun.hasAny("plural"):
		return true
	case noun.hasAny("mass"):
		return false
	case !isBare(noun):
		return noun.hasAny("many", "usuallyPlural") && noun.hasAny("possessed") && style.article != articleComplement
	case noun.hasAny("paired"), noun.hasAny("many") && style.article != articleComplement && !noun.hasAny("favourite"):
		return true
	default:
		isGeneric := style.article == articleGeneric || style.article == "" && style.isHabitual && noun.hasAny("thing", "show", "animal")
		return isGeneric && !noun.hasAny("the", "own", "kin", "zero", "device")
	}
}

// chooseArticle returns the determiner of a bare noun.
func chooseArticle(noun phrase, style nounStyle) string {
	isUncounted := noun.hasAny("mass") || isPluralNoun(noun, style)
	isIndefinite := style.article == articleAny || style.article == articleComplement
	switch {
	case noun.hasAny("superlative"):
		return "the"
	case noun.hasAny("kin") && !isIndefinite && style.article != articleIndefinite && style.hasOwner:
		return ownerPlaceholder
	case noun.hasAny("kin") && !isIndefinite && style.article != articleIndefinite:
		return "my"
	case noun.hasAny("own") && !isIndefinite && !style.isSubject && (noun.modifiers == "" || strings.HasPrefix(noun.modifiers, "own")), style.article == articleOwn:
		return ownerPlaceholder
	case noun.hasAny("meal"):
		return ""
	case style.article == articleDefinite, noun.hasAny("the") && !isIndefinite && style.article != articleIndefinite:
		return "the"
	case !isUncounted:
		return "a"
	case style.article == articleAny && style.isNonAssertive && !noun.hasAny("utility", "illness") && noun.english != "time":
		return "any"
	case style.isRequest && style.article != articleGeneric && noun.hasAny("food", "drink", "money"):
		return "some"
	default:
		return ""
	}
}

func formatNoun(noun phrase, style nounStyle) string {
	forms, isPronoun := pronouns[noun.english]
	switch {
	case isPronoun && !style.isSubject:
		return forms.object
	case strings.HasPrefix(noun.english, "some") && style.isNonAssertive:
		return "any" + strings.TrimPrefix(noun.english, "some")
	case noun.hasAny("name", "spot", "pointer", "pronoun", "clock", "fixed"):
		return noun.english
	case noun.hasAny("title") && isBare(noun) && !style.hasOwner && noun.modifiers == "" && style.article != articleAny && style.article != articleComplement &&
		(noun.english == "mother" || noun.english == "father"):
		return capitalise(noun.english)
	}
	head := noun.english
	if isPluralNoun(noun, style) {
		head = formatPlural(noun)
	}
	determiner := noun.determiner
	switch {
	case isBare(noun):
		determiner = chooseArticle(noun, style)
	case determiner == "" && noun.hasAny("kin") && !noun.hasAny("secondary") && noun.modifiers == "":
		determiner = chooseArticle(noun, nounStyle{hasOwner: style.hasOwner})
	case determiner == "" && style.article == articleOwn && noun.hasAny("own"):
		determiner = ownerPlaceholder
	case determiner == "":
		determiner = "the"
	case determiner == "some" && style.isNonAssertive && !style.isRequest:
		determiner = "any"
	case strings.HasPrefix(determiner, "too ") && style.isRequest:
		determiner = "plenty of"
	case strings.HasPrefix(determiner, "too ") && style.isNonAssertive:
		determiner = strings.TrimPrefix(determiner, "too ")
	}
	return joinWords(determiner, noun.modifiers, head)
}

// formatPlace returns the preposition and the noun of a location, or of a goal if isGoal is true.
func formatPlace(noun phrase, style nounStyle, isGoal bool) (preposition, text string) {
	preposition = noun.getValue("prep")
	switch {
	case noun.getValue("postposition") != "" && (!isGoal || !noun.hasAny("person")):
		preposition = noun.getValue("postposition")
	case isGoal && noun.hasAny("spot"):
		preposition = ""
	case isGoal:
		preposition = "to"
	case preposition == "" && !noun.hasAny("spot"):
		preposition = "in"
	}
	if isBare(noun) && noun.hasAny("zero") && noun.getValue("postposition") == "" {
		return preposition, noun.english
	}
	// A habitual location is one of its kind: "I work at a bank", but "I am at the bank".
	style.article = articleDefinite
	if noun.hasAny("own") {
		style.article = articleOwn
	}
	if style.isHabitual && !noun.hasAny("own") && !isGoal && noun.hasAny("place") && !noun.hasAny("the") && noun.getValue("postposition") == "" {
		style.article = articleIndefinite
	}
	return preposition, formatNoun(noun.withoutTags("many"), style)
}
