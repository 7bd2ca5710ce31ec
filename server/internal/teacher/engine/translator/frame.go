package translator

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

// These stand for the verbless sentence and for আছে, in place of a Bangla verb.
const (
	lemmaIs  = "is"
	lemmaHas = "has"
)

// A word that a frame names costs less than nothing, so an idiom beats its word-by-word reading.
const literalCost = -0.05

var (
	caseNames    = strings.Fields("bare gen obj loc with for from near using about than like beside as before")
	articleNames = []string{articleDefinite, articleGeneric}
)

// element is a slot of a frame's pattern, or a word that the pattern names.
type element struct {
	literals []string
	classes  []string
	cases    []string
	// Each constraint lists tags of which the phrase has one; "!tag" is one that it lacks.
	constraints [][]string
	article     string
	isOptional  bool
}

// frame translates one use of a verb.
type frame struct {
	tagList
	elements []element
	// subject is empty for the person or animal that agrees with the verb.
	subject, verb, predicate string
}

func parseElement(text string) element {
	text, isOptional := strings.CutSuffix(text, "?")
	if !strings.HasPrefix(text, "{") {
		return element{literals: strings.Split(strings.ReplaceAll(text, "_", ""), "|"), isOptional: isOptional}
	}
	classes, constraints, _ := strings.Cut(strings.Trim(text, "{}"), ":")
	slot := element{classes: strings.Split(classes, "|"), cases: []string{caseBare}, isOptional: isOptional}
	for constraint := range strings.FieldsSeq(strings.ReplaceAll(constraints, ",", " ")) {
		switch names := strings.Split(constraint, "|"); {
		case slices.Contains(caseNames, names[0]):
			slot.cases = names
		case slices.Contains(articleNames, constraint):
			slot.article = constraint
		default:
			slot.constraints = append(slot.constraints, names)
		}
	}
	return slot
}

func parseFrame(line string) (lemmas []string, parsed *frame) {
	pattern, template, tags := splitLine(line)
	parsed = &frame{tagList: tags}
	if subject, predicate, hasSubject := strings.Cut(template, ": "); hasSubject {
		parsed.subject, template = subject, predicate
	}
	parsed.verb, parsed.predicate, _ = strings.Cut(template, " ")
	fields := strings.Fields(pattern)
	for _, field := range fields[:len(fields)-1] {
		parsed.elements = append(parsed.elements, parseElement(field))
	}
	return strings.Split(fields[len(fields)-1], "|"), parsed
}

func (words *lexicon) loadFrames() {
	isLiteralAdded := map[string]bool{}
	for line := range readLines("frames.txt") {
		lemmas, parsed := parseFrame(line)
		for _, lemma := range lemmas {
			if words.framesByLemma[lemma] == nil && lemma != lemmaIs && lemma != lemmaHas {
				words.addVerb(lemma)
			}
			words.framesByLemma[lemma] = append(words.framesByLemma[lemma], parsed)
		}
		for _, item := range parsed.elements {
			for _, literal := range item.literals {
				for _, lemma := range lemmas {
					words.verbLiterals[[2]string{lemma, literal}] = true
				}
				if !isLiteralAdded[literal] {
					isLiteralAdded[literal] = true
					words.addSpelling(literal, phrase{kind: kindLiteral, lemma: literal, cost: literalCost})
					words.addEnglishSpellings(literal)
				}
			}
		}
	}
}

// addEnglishSpellings lets the English of a noun stand for it in an idiom: "doctor dekhabo".
func (words *lexicon) addEnglishSpellings(literal string) {
	for _, candidate := range words.spellingsByKey[spellingFolder.Replace(literal)] {
		if noun := candidate.reading; bangla.HasLetter(literal) && noun.kind == kindNoun && noun.grammaticalCase == caseBare && isBare(noun) {
			words.addSpelling(strings.ToLower(noun.english), phrase{kind: kindLiteral, lemma: literal, cost: literalCost + englishSpellingCost})
		}
	}
}

func isGoal(noun phrase) bool {
	return noun.grammaticalCase == caseLocative && noun.hasAny("place", "event", "spot") && !noun.hasAny("static") ||
		noun.grammaticalCase == caseBare && noun.hasAny("goal") && noun.determiner == "" ||
		noun.grammaticalCase == "near" && noun.hasAny("person")
}

func isLocation(noun phrase) bool {
	return noun.grammaticalCase == caseLocative && noun.hasAny("place", "event", "spot", "container", "vehicle") ||
		noun.grammaticalCase == "beside" && noun.hasAny("place", "thing", "vehicle") ||
		noun.grammaticalCase == "beside" && noun.hasAny("person") && !noun.hasAny("postposition=on", "postposition=near", "postposition=inside")
}

func satisfiesTag(candidate phrase, tag string) bool {
	switch {
	case tag == "definite":
		return candidate.isDefinite() || candidate.hasAny("person", "the") && isBare(candidate)
	case tag == "indefinite":
		return !candidate.hasAny("definite", "pronoun", "pointer", "name") || candidate.hasAny("vague")
	case strings.HasPrefix(tag, "!"):
		return !candidate.hasAny(tag[1:])
	default:
		return candidate.hasAny(tag)
	}
}

func (slot element) acceptsNoun(noun phrase) bool {
	switch {
	case noun.hasAny("unit") && noun.determiner == "", noun.hasAny("needsDeterminer") && isBare(noun):
		return false
	case slot.classes[0] == "to":
		return isGoal(noun)
	case slot.classes[0] == "at":
		return isLocation(noun)
	case !slices.Contains(slot.cases, noun.grammaticalCase):
		return false
	case slot.classes[0] == "any":
		return noun.hasAny(nounClasses...) && !noun.hasAny("unit") || noun.hasAny("money")
	default:
		isAnyObject := noun.hasAny("pointer", "vague") && slices.ContainsFunc(slot.classes, func(class string) bool {
			return slices.Contains([]string{"food", "text", "show", "game"}, class)
		})
		return noun.hasAny(slot.classes...) || isAnyObject
	}
}

func (slot element) accepts(candidate phrase) bool {
	if slot.literals != nil {
		return candidate.kind == kindLiteral && slices.Contains(slot.literals, candidate.lemma)
	}
	var isOfClass bool
	switch candidate.kind {
	case kindNoun:
		isOfClass = slot.acceptsNoun(candidate)
	case kindAdjective, kindNumber:
		isOfClass = slot.classes[0] == candidate.kind && !candidate.hasAny("attributive", "counted")
	case kindVerb:
		isOfClass = slot.classes[0] == candidate.getValue("tense")
	}
	return isOfClass && !slices.ContainsFunc(slot.constraints, func(tags []string) bool {
		return !slices.ContainsFunc(tags, func(tag string) bool { return satisfiesTag(candidate, tag) })
	})
}

// filledSlot is a slot with its phrase. An optional slot that stays empty has a phrase of no kind.
type filledSlot struct {
	element
	phrase
}

// bindFrame gives each element the first phrase that it accepts, and returns the phrases left over.
func bindFrame(pattern *frame, phrases []phrase) (slots []filledSlot, rest []phrase, isBound bool) {
	// The last element is usually a literal, which rules a frame out at the least cost.
	for _, item := range slices.Backward(pattern.elements) {
		if !item.isOptional && !slices.ContainsFunc(phrases, item.accepts) {
			return nil, nil, false
		}
	}
	rest = slices.Clone(phrases)
	previousIndex := 0
	for _, item := range pattern.elements {
		index := slices.IndexFunc(rest, item.accepts)
		if index < 0 && !item.isOptional || index >= 0 && index < previousIndex && pattern.hasAny("ordered") {
			return nil, nil, false
		}
		slot := filledSlot{element: item}
		if index >= 0 {
			slot.phrase, previousIndex = rest[index], index
			rest = slices.Delete(rest, index, index+1)
		}
		if item.literals == nil {
			slots = append(slots, slot)
		}
	}
	return slots, rest, hasFilledSlot(slots) || !pattern.hasAny("needsSlot")
}

func hasFilledSlot(slots []filledSlot) bool {
	return slices.ContainsFunc(slots, func(slot filledSlot) bool { return slot.kind != "" })
}
