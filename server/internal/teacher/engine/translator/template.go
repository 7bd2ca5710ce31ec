package translator

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

var (
	optionalPartRegexp = regexp.MustCompile(`\[[^\]]*\]`)
	referenceRegexp    = regexp.MustCompile(`\{(\d) ?([^}]*)\}`)
	habitRegexp        = regexp.MustCompile(`\(([^/)]*)/([^)]*)\)`)
	degreeRegexp       = regexp.MustCompile(`<([^>/]*)/?([^>]*)>`)
)

// fillDegree replaces "<strong/weak>" with the word for the clause's degree adverb, if it has one.
func (writer *clauseWriter) fillDegree(marker string) string {
	index := slices.IndexFunc(writer.adjuncts, func(adjunct phrase) bool { return adjunct.kind == kindDegree })
	if index < 0 {
		return ""
	}
	degree, choices := writer.adjuncts[index], degreeRegexp.FindStringSubmatch(marker)
	text := choices[1]
	switch {
	case text == "":
		text = degree.english
	case degree.hasAny("weak"):
		text = choices[2]
	}
	writer.isDegreeUsed = text != ""
	return text
}

// chooseHabitForms replaces "(a photo/photos)" with its second part for a habit, and else its first.
func (writer *clauseWriter) chooseHabitForms(template string) string {
	if writer.style.isHabitual {
		return habitRegexp.ReplaceAllString(template, "$2")
	}
	return habitRegexp.ReplaceAllString(template, "$1")
}

func (writer *clauseWriter) formatAdjective(adjective phrase, option string) string {
	isComparison := option == "comparative"
	if writer.subjectNoun.kind != "" && writer.subject != "" && !canDescribe(adjective, writer.subjectNoun) ||
		adjective.hasAny("comparativeOnly") && !isComparison || isComparison && adjective.hasAny("graded", "predicative") ||
		isComparison && adjective.secondForm == "" && len(adjective.english) < 6 {
		writer.isWrong = true
	}
	switch {
	case !isComparison:
		return writer.frontIfAsked(adjective, joinWords(adjective.modifiers, adjective.english))
	case adjective.secondForm != "":
		return adjective.secondForm
	default:
		return "more " + adjective.english
	}
}

func (writer *clauseWriter) formatNounSlot(slot filledSlot, option string) string {
	noun, style := slot.phrase, writer.style
	// "I have to help me" means that the pronoun was not this verb's object.
	if subject := writer.getSubjectPronoun(); noun.english == subject && (subject == "I" || subject == "you") {
		writer.isWrong = true
	}
	// A bare মেয়েকে is the subject's daughter, not some girl.
	if noun.hasAny("unpossessed") && isBare(noun) && noun.grammaticalCase != caseBare {
		writer.isWrong = true
	}
	style.article = slot.article
	// Nobody dislikes food as such, so a bare খাবার is "the food".
	if style.article == articleGeneric && (noun.english == "food" && isBare(noun) && noun.modifiers == "" || !slices.Contains([]string{"present", "pastHabitual"}, writer.getBanglaTense())) {
		style.article = articleDefinite
	}
	switch {
	case slot.classes[0] == "to", slot.classes[0] == "at", option == "at":
		preposition, text := formatPlace(noun, style, slot.classes[0] == "to")
		return writer.joinPreposition(noun, preposition, text)
	case option == "possessive":
		return formatPossessive(noun)
	case option == "mine" && noun.hasAny("pronoun"):
		return writer.frontIfAsked(noun, pronouns[noun.english].standalone)
	case option == "mine":
		return formatPossessive(noun)
	case option == articleComplement && writer.subjectNoun.hasAny("plural") && !noun.hasAny("mass", "counted", "name", "pronoun"):
		noun, style.article = noun.withTags("plural"), option
	case noun.grammaticalCase == "from" && isBare(noun) && noun.hasAny("zero"):
		return noun.english
	case degreeRegexp.MatchString(option):
		noun.modifiers = degreeRegexp.ReplaceAllStringFunc(option, writer.fillDegree)
	case option != "":
		style.article = option
	case slot.grammaticalCase != caseBare && style.article == "":
		style.article = articleDefinite
	}
	return writer.frontIfAsked(noun, formatNoun(noun, style))
}

func (writer *clauseWriter) fillTemplate(current *predicate) string {
	getSlot := func(reference string) (filledSlot, string) {
		parts := referenceRegexp.FindStringSubmatch(reference)
		slotNumber, _ := strconv.Atoi(parts[1])
		return current.slots[slotNumber-1], parts[2]
	}
	text := optionalPartRegexp.ReplaceAllStringFunc(writer.chooseHabitForms(current.predicate), func(part string) string {
		if slot, _ := getSlot(part); slot.kind == "" {
			return ""
		}
		return strings.Trim(part, "[]")
	})
	text = referenceRegexp.ReplaceAllStringFunc(text, func(reference string) string {
		switch slot, option := getSlot(reference); slot.kind {
		case kindNoun:
			return writer.formatNounSlot(slot, option)
		case kindAdjective:
			return writer.formatAdjective(slot.phrase, option)
		case kindVerb:
			return joinWords(current.inner.verb, writer.fillTemplate(current.inner))
		default:
			return slot.english
		}
	})
	return degreeRegexp.ReplaceAllStringFunc(text, writer.fillDegree)
}
