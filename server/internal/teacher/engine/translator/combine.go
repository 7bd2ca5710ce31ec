package translator

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

// A compound verb is read as its main verb only where no frame names the pair.
const auxiliaryCost = 0.3

var (
	auxiliaryLemmas = bangla.SplitWords("ফেলা নেওয়া দেওয়া")
	yearRegexp      = regexp.MustCompile(`^(19|20)\d\d$`)
)

// combinePhrases joins two adjacent phrases into one, if Bangla grammar allows it.
func combinePhrases(left, right phrase) (phrase, bool) {
	var combined phrase
	isValid := false
	switch {
	case left.kind == kindVerb:
		combined, isValid = extendVerb(left, right)
	case right.kind == kindPostposition && left.kind == kindNoun:
		combined, isValid = attachPostposition(left, right)
	case left.kind == kindDegree:
		combined, isValid = attachDegree(left, right)
	case left.kind == kindNumber && right.kind == kindNumber:
		combined, isValid = right.withoutTags("multiplier"), right.hasAny("multiplier") && !left.hasAny("counted", "multiplier")
		combined.english = joinWords(left.english, right.english)
	case left.kind == kindNumber && right.hasAny("calendarYear"):
		combined, isValid = right.withoutTags("calendarYear").withTags("month"), yearRegexp.MatchString(left.english)
		combined.english = left.english
	case left.english == "some more" && right.hasAny("counted") && right.kind == kindNoun:
		combined, isValid = right, right.modifiers == "" && !right.hasAny("wh") && right.hasAny("unit", "thing")
		combined.modifiers = "more"
		if right.determiner == "a" {
			combined.determiner = "one"
		}
	case left.kind == kindAdverb, left.kind == kindPeriodMarker, left.kind == kindHalfPast:
		combined, isValid = combineTime(left, right)
	case left.kind == kindNoun && right.kind == kindConjunct:
		combined, isValid = coordinateNouns(left, right)
	case right.kind == kindNoun:
		combined, isValid = modifyNoun(left, right)
	}
	if !isValid {
		return phrase{}, false
	}
	combined = combined.withTags(slices.Concat(left.listInheritedTags(), right.listInheritedTags())...)
	combined.cost = left.cost + right.cost
	if left.kind == kindVerb && right.kind == kindVerb {
		combined.cost += auxiliaryCost
	}
	return combined, true
}

func extendVerb(verb, next phrase) (phrase, bool) {
	if next.kind == kindParticle && next.english == "not" {
		isNegatable := verb.isFiniteVerb() && !verb.hasAny("negative", "tense=negativePerfect", "tense=presentPerfect", "tense=imperative")
		return verb.withTags("negative"), isNegatable && (verb.lemma != lemmaHas || verb.hasAny("tense=past"))
	}
	isAuxiliary := verb.hasAny("tense=participle") && next.kind == kindVerb && slices.Contains(auxiliaryLemmas, next.lemma) && !next.hasAny("compound")
	next.lemma = verb.lemma
	return next.withTags("compound"), isAuxiliary
}

func attachPostposition(noun, postposition phrase) (phrase, bool) {
	isGoverned := noun.grammaticalCase == caseGenitive || noun.grammaticalCase == caseBare && postposition.hasAny("afterBare") && !noun.hasAny("pronoun")
	if postposition.grammaticalCase == "by" {
		postposition.grammaticalCase, isGoverned = caseLocative, noun.grammaticalCase == caseLocative && noun.hasAny("vehicle")
	} else {
		noun = noun.withTags("postposition=" + postposition.english)
	}
	noun.grammaticalCase = postposition.grammaticalCase
	return noun, isGoverned
}

func attachDegree(degree, modified phrase) (phrase, bool) {
	isGradable := modified.kind == kindAdjective && !modified.hasAny("attributive") ||
		modified.hasAny("manner") && slices.Contains([]string{"well", "fast", "slowly", "quickly", "loudly", "carefully", "beautifully"}, modified.english)
	if !isGradable || modified.hasAny("wh", "graded") || degree.hasAny("weak") && modified.kind == kindAdverb {
		return phrase{}, false
	}
	modified.modifiers = degree.english
	if degree.english == "very" && slices.Contains([]string{"delicious", "excellent"}, modified.english) {
		modified.modifiers = "really"
	}
	return modified.withTags("graded"), true
}

func combineTime(left, right phrase) (phrase, bool) {
	switch {
	case left.kind == kindHalfPast && right.hasAny("clock"):
		right.english = "half past " + strings.TrimSuffix(right.english, " o'clock")
		return right, !strings.Contains(right.english, " half ")
	case left.hasAny("clockPart") && right.hasAny("clock"):
		right.english = joinWords(strings.TrimSuffix(right.english, " o'clock"), left.english)
		return right, true
	case left.english == "next" && left.kind == kindPeriodMarker && right.hasAny("period") && right.grammaticalCase == "within":
		return createEntry(kindAdverb, "by next "+right.english, tagList{"time"}), right.determiner == ""
	case left.kind == kindPeriodMarker && right.hasAny("period") && right.determiner == "":
		isAdverbial := right.grammaticalCase == caseBare || right.grammaticalCase == caseLocative
		return createEntry(kindAdverb, joinWords(left.english, right.english), tagList{"time"}), isAdverbial
	case left.hasAny("day") && right.hasAny("dayPart") && !strings.Contains(left.english, "the day"):
		part := right.english[strings.LastIndex(right.english, " ")+1:]
		day := strings.NewReplacer("today", "this", "every day", "every").Replace(left.english)
		english := strings.NewReplacer("this night", "tonight", "yesterday night", "last night").Replace(day + " " + part)
		return createEntry(kindAdverb, english, tagList{"time", "datedPart"}), true
	default:
		return phrase{}, false
	}
}

// coordinateNouns joins two bare nouns of one class: "রুটি আর ডিম".
func coordinateNouns(left, conjunct phrase) (phrase, bool) {
	isAlike := slices.ContainsFunc([]string{"food", "subject", "game", "kin"}, func(class string) bool { return left.hasAny(class) && conjunct.hasAny(class) }) ||
		left.hasAny("food", "drink") && conjunct.hasAny("food", "drink") || left.hasAny("counted") && conjunct.hasAny("counted") && left.hasAny("thing") && conjunct.hasAny("thing")
	if !isAlike || left.grammaticalCase != caseBare || left.hasAny("kin") && !left.hasAny("counted") || left.hasAny("unpossessed") {
		return phrase{}, false
	}
	generic := nounStyle{article: articleGeneric}
	conjunct.kind = kindNoun
	conjunct.english = joinWords(formatNoun(left, generic), "and", formatNoun(conjunct, generic))
	conjunct.determiner, conjunct.modifiers = "", ""
	return conjunct.withTags("plural", "fixed"), true
}

func modifyNoun(left, noun phrase) (phrase, bool) {
	isCased := noun.grammaticalCase == caseBare || noun.grammaticalCase == caseGenitive || noun.grammaticalCase == caseObjective || noun.grammaticalCase == caseLocative
	if left.kind == kindConjunction {
		noun.kind = kindConjunct
		return noun, isCased
	}
	if !isCased || noun.hasAny("name", "spot", "pointer", "pronoun", "clock", "fixed") || noun.determiner != "" {
		return phrase{}, false
	}
	switch left.kind {
	case kindAdjective:
		return attachAdjective(left, noun)
	case kindNumber:
		return attachNumber(left, noun)
	case kindDeterminer:
		return attachDeterminer(left, noun)
	case kindNoun:
		if left.hasAny("measure") && left.determiner != "" && left.grammaticalCase == caseBare {
			noun.determiner = formatNoun(left, nounStyle{}) + " of"
			return pluraliseIfCountable(noun).withTags("quantified"), noun.hasAny("food", "drink", "clothes") && !noun.hasAny("definite")
		}
		if left.hasAny("span") && left.hasAny("counted") && left.grammaticalCase == caseGenitive && noun.hasAny("bySpan") {
			noun.determiner = formatPossessive(left)
			return noun.withTags("quantified"), !noun.hasAny("definite", "plural")
		}
		if left.hasAny("subject") && noun.hasAny("bySubject") && noun.modifiers == "" && (left.grammaticalCase == caseBare || left.grammaticalCase == caseGenitive) {
			noun.modifiers = left.english
			return noun.withoutTags("zero"), true
		}
		if left.hasAny("place") && left.hasAny("name") && left.grammaticalCase == caseGenitive && noun.hasAny("public", "route") {
			noun.english, noun.secondForm = noun.english+" to "+left.english, formatPlural(noun)+" to "+left.english
			return noun, true
		}
		return attachPossessor(left, noun)
	default:
		return phrase{}, false
	}
}

func canDescribe(adjective, noun phrase) bool {
	if noun.hasAny("pointer") {
		return adjective.hasAny("thing", "food", "text", "pointer")
	}
	return slices.ContainsFunc(nounClasses, func(class string) bool { return adjective.hasAny(class) && noun.hasAny(class) })
}

func attachAdjective(adjective, noun phrase) (phrase, bool) {
	isAttributive := !adjective.hasAny("predicative", "comparativeOnly", "passing") && adjective.modifiers != "so" && adjective.modifiers != "a little"
	isValid := isAttributive && canDescribe(adjective, noun) && !noun.hasAny("unit") && (!noun.hasAny("kin") || adjective.english != "young")
	noun.modifiers = joinWords(adjective.modifiers, adjective.english, noun.modifiers)
	if adjective.hasAny("definite") {
		return noun.withoutTags("zero").withTags("the", "superlative"), isValid
	}
	if adjective.english == "own" {
		return noun.withoutTags("zero").withTags("own"), isValid
	}
	return noun.withoutTags("the", "zero"), isValid
}

func pluraliseIfCountable(noun phrase) phrase {
	if noun.hasAny("mass") {
		return noun
	}
	return noun.withTags("plural")
}

func attachNumber(number, noun phrase) (phrase, bool) {
	isCountable := (!noun.hasAny("mass") || noun.hasAny("countable")) && !noun.hasAny("definite", "plural") &&
		(noun.hasAny("person") || !number.hasAny("personOnly"))
	// A unit takes no classifier, so দশটা মিনিট is not confused with a time of day.
	isValid := isCountable && (noun.hasAny("unit") != number.hasAny("counted") || noun.hasAny("kin"))
	noun = noun.withoutTags("many").withTags("counted", "quantified")
	switch {
	case number.english != "one":
		noun.determiner = number.english
		return noun.withTags("plural"), isValid && !number.hasAny("multiplier")
	case noun.hasAny("kin", "money") && noun.modifiers == "" && noun.english != "friend":
		noun.determiner = "one"
	default:
		noun.determiner = "a"
	}
	return noun, isValid
}

func attachDeterminer(determiner, noun phrase) (phrase, bool) {
	isMass := noun.hasAny("mass")
	canCountUnit := determiner.hasAny("countOnly") || determiner.english == "how much" && noun.hasAny("span")
	if determiner.hasAny("massOnly") && !isMass || determiner.hasAny("countOnly", "singular") && isMass ||
		noun.hasAny("unit") && !canCountUnit ||
		noun.hasAny("definite") && !determiner.hasAny("definite") && determiner.english != "which" || noun.hasAny("illness") {
		return phrase{}, false
	}
	noun = noun.withoutTags("many")
	if determiner.hasAny("quantity") {
		noun = pluraliseIfCountable(noun).withTags("quantified")
	}
	if determiner.hasAny("countOnly") {
		noun = noun.withTags("counted")
	}
	if determiner.hasAny("definite") {
		noun = noun.withTags("definite")
	}
	noun.determiner = determiner.english
	if noun.hasAny("plural") && determiner.secondForm != "" {
		noun.determiner = determiner.secondForm
	}
	return noun, true
}

func attachPossessor(possessor, noun phrase) (phrase, bool) {
	if possessor.grammaticalCase != caseGenitive || noun.hasAny("unit", "illness", "unpossessed") || possessor.hasAny("unit", "spot", "clock", "vague") {
		return phrase{}, false
	}
	noun = noun.withTags("definite", "possessed")
	if possessor.hasAny("person", "animal") {
		noun.determiner = formatPossessive(possessor)
		if noun.determiner == "his" && noun.hasAny("femaleOwner") {
			noun.determiner = "her"
		}
		if !noun.hasAny("food") {
			noun = noun.withoutTags("many")
		}
		return noun, true
	}
	style := nounStyle{article: articleDefinite}
	if possessor.hasAny("food", "drink") {
		style.article = articleGeneric
	}
	isRelational, preposition := noun.hasAny("relational"), cmp.Or(noun.getValue("of"), "of")
	if possessor.hasAny("place") && !possessor.hasAny("name") && noun.hasAny("device") && noun.hasAny("the") {
		isRelational, preposition = true, cmp.Or(possessor.getValue("prep"), "in")
	}
	noun.english = joinWords(formatNoun(noun, nounStyle{article: articleDefinite}), preposition, formatNoun(possessor, style))
	noun.modifiers = ""
	return noun.withTags("fixed"), isRelational
}
