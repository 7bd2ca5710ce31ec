package translator

import (
	"slices"
	"strings"
)

// English puts adjuncts in this order after the predicate.
const (
	positionManner = iota
	positionCompany
	positionPlace
	positionDuration
	positionTime
	positionCount
)

var (
	skillVerbs    = strings.Fields("sing play cook speak swim draw dance write know sleep read teach drive understand work")
	durativeVerbs = strings.Fields("be have live play practise rain read rest run sit sleep stand stay study talk teach walk watch wait work")
	eventVerbs    = strings.Fields("be buy cook dance eat have make meet see sell sing sleep speak talk wear")
	sourceVerbs   = strings.Fields("bring buy call learn send take withdraw")
	voiceVerbs    = strings.Fields("speak talk say read laugh cry sing tell call")
)

// formatAdjuncts returns the text after the predicate. It fails if a phrase has no place in English.
func (writer *clauseWriter) formatAdjuncts() (string, bool) {
	var texts [positionCount][]string
	// Bangla goes from the widest circumstance to the narrowest, and English the other way.
	for _, adjunct := range slices.Backward(writer.adjuncts) {
		var position int
		var text string
		var isValid bool
		switch {
		case adjunct.kind == kindNoun:
			position, text, isValid = writer.formatNounAdjunct(adjunct)
		case adjunct.hasAny("manner"):
			text, isValid = writer.formatManner(adjunct)
		case adjunct.hasAny("perfectOnly") && writer.tense == usedTo:
			// "Used to" already says "before".
			isValid = true
		case adjunct.hasAny("time"):
			position, text = positionTime, writer.frontIfAsked(adjunct, adjunct.english)
			isValid = (adjunct.english != "later" || !writer.isVerbless()) && (!adjunct.hasAny("start") || writer.tense == future || writer.tense == imperative || writer.hasAny("need")) &&
				(!adjunct.hasAny("perfectOnly") || writer.tense == presentPerfect && writer.style.isNonAssertive ||
					writer.verb == "work" && (writer.tense == presentPerfect || writer.tense == pastSimple))
		case adjunct.kind == kindDegree:
			isValid = writer.isDegreeUsed
		default:
			isValid = adjunct.hasAny("frequency") || adjunct.kind == kindParticle && adjunct.english != "not" || adjunct.kind == kindVocative
		}
		if !isValid {
			return "", false
		}
		if text != "" {
			texts[position] = append(texts[position], text)
		}
	}
	return joinWords(slices.Concat(texts[:]...)...), len(texts[positionPlace]) <= 1 && len(texts[positionManner]) <= 2
}

func (writer *clauseWriter) formatManner(adverb phrase) (string, bool) {
	main := writer.getInnermost()
	verb := main.verb
	if verb == "can" {
		verb, _, _ = strings.Cut(main.predicate, " ")
	}
	english := adverb.english
	if adverb.hasAny("early") && main.hasAny("early") && (!writer.isImperative || !main.hasAny("move")) {
		english = "early"
	}
	isValid := (!adverb.hasAny("skill") || slices.Contains(skillVerbs, verb)) && (!adverb.hasAny("voice") || slices.Contains(voiceVerbs, verb)) &&
		(!adverb.hasAny("speed") || slices.Contains([]string{"drive", "run", "walk", "ride"}, verb)) &&
		(!adverb.hasAny("travel") || main.hasAny("move")) && (adverb.english == "why" || adverb.english == "at all" || (!writer.isVerbless() || writer.inner != nil) && verb != "be" || strings.HasPrefix(adverb.english, "because"))
	if english == "slowly" && slices.Contains(voiceVerbs, verb) {
		writer.notes = append(writer.notes, "noteSlowly")
	}
	return writer.frontIfAsked(adverb, joinWords(adverb.modifiers, english)), isValid
}

func (writer *clauseWriter) formatNounAdjunct(noun phrase) (position int, text string, isValid bool) {
	if noun.hasAny("unit") && noun.determiner == "" || noun.hasAny("needsDeterminer") && isBare(noun) {
		return 0, "", false
	}
	main := writer.getInnermost()
	isCopula := writer.isVerbless() && writer.inner == nil
	grammaticalCase := noun.grammaticalCase
	switch {
	case noun.hasAny("span", "clock", "weekday", "month"), grammaticalCase == "before", grammaticalCase == "after":
		return writer.formatTimeNoun(noun)
	case noun.hasAny("vehicle") && grammaticalCase == caseLocative && main.hasAny("move"):
		return positionManner, "by " + noun.english, isBare(noun) && noun.modifiers == ""
	case isLocation(noun):
		if noun.hasAny("event") && !slices.Contains(eventVerbs, main.verb) {
			return 0, "", false
		}
		hasPlace := slices.ContainsFunc(main.slots, func(slot filledSlot) bool { return slot.kind != "" && slot.classes[0] == "at" })
		preposition, place := formatPlace(noun, writer.style, false)
		return positionPlace, writer.joinPreposition(noun, preposition, place), !main.hasAny("move") && !hasPlace && (!isCopula || writer.verb == "have" || writer.subject == "it" || writer.subject == "there")
	case noun.hasAny("person") && (grammaticalCase == "with" || grammaticalCase == "for"):
		text = writer.joinPreposition(noun, noun.getValue("postposition"), formatNoun(noun, writer.style))
		return positionCompany, text, writer.subject == "" && !isCopula && (!main.hasAny("state") || main.verb == "live")
	case grammaticalCase == "as" && noun.hasAny("job"):
		return positionManner, "as " + formatNoun(noun, nounStyle{article: articleComplement}), slices.Contains([]string{"work", "join", "come", "go"}, main.verb)
	case grammaticalCase == "from" && noun.hasAny("place", "spot", "person"):
		style := writer.style
		style.article = articleDefinite
		return positionCompany, writer.joinPreposition(noun, "from", formatNoun(noun, style)), slices.Contains(sourceVerbs, main.verb) && !main.hasAny("move", "early")
	case grammaticalCase == "using" && noun.hasAny("thing", "body", "drink") && !noun.hasAny("container", "openable", "vague", "clothes"):
		style := writer.style
		style.isHabitual, style.isRequest = false, false
		return positionCompany, writer.joinPreposition(noun, "with", formatNoun(noun, style)), slices.Contains([]string{"wash", "write", "eat", "clean", "wipe", "draw"}, main.verb)
	default:
		return 0, "", false
	}
}

func (writer *clauseWriter) formatTimeNoun(noun phrase) (position int, text string, isValid bool) {
	text = formatNoun(noun, nounStyle{article: articleDefinite})
	if isBare(noun) && noun.hasAny("zero") {
		text = noun.english
	}
	grammaticalCase := noun.grammaticalCase
	isPlain := grammaticalCase == caseBare || grammaticalCase == caseLocative
	switch {
	case noun.hasAny("span") && noun.hasAny("wh"):
		return positionDuration, writer.frontIfAsked(noun, text), grammaticalCase == caseBare || grammaticalCase == "during"
	case noun.hasAny("span") && (grammaticalCase == caseBare || grammaticalCase == "during"):
		return positionDuration, "for " + text, slices.Contains(durativeVerbs, writer.getInnermost().verb) || writer.isNegative() || grammaticalCase == "during"
	case noun.hasAny("span") && grammaticalCase == "before":
		return positionTime, text + " ago", true
	case noun.hasAny("span") && grammaticalCase == "for":
		return positionDuration, "for " + text, writer.getInnermost().hasAny("move") || writer.hasAny("state")
	case noun.hasAny("span"):
		return positionTime, "in " + text, (grammaticalCase == "after" || grammaticalCase == "within") && noun.hasAny("counted")
	case grammaticalCase == "before", grammaticalCase == "after", grammaticalCase == "until":
		return positionTime, joinWords(noun.getValue("postposition"), text), noun.hasAny("clock", "weekday", "event", "meal", "zero")
	case grammaticalCase == "from" && isStartOfDuration(noun):
		return positionDuration, "since " + text, writer.tense == presentPerfect || writer.tense == presentPerfectContinuous
	case grammaticalCase == "from":
		hasEnd := writer.hasAdjunct("postposition=until")
		return positionDuration, "from " + text, hasEnd || writer.tense == future
	case noun.hasAny("clock", "weekday") && grammaticalCase == "within":
		return positionTime, "by " + text, true
	case noun.hasAny("clock"):
		return positionTime, "at " + text, grammaticalCase == caseLocative || grammaticalCase == "moment"
	case noun.hasAny("weekday"):
		return positionTime, "on " + text, isPlain
	default:
		return positionTime, "in " + text, grammaticalCase == caseLocative
	}
}
