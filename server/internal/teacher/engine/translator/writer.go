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
	degreeRegexp       = regexp.MustCompile(`<([^>/]*)/?([^>]*)>`)
)

// clauseWriter builds the English of one clause.
type clauseWriter struct {
	*clause
	tense englishTense
	style nounStyle
	// questionPhrase is the phrase that a question moves to the front.
	questionPhrase        string
	notes                 []string
	isDegreeUsed, isWrong bool
}

func (writer *clauseWriter) frontIfAsked(part phrase, text string) string {
	if !part.hasAny("wh") {
		return text
	}
	writer.questionPhrase = text
	return ""
}

// joinPreposition leaves the preposition in place when its noun moves: "Who are you waiting for?".
func (writer *clauseWriter) joinPreposition(noun phrase, preposition, text string) string {
	return joinWords(preposition, writer.frontIfAsked(noun, text))
}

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
	if style.article == articleGeneric && !slices.Contains([]string{"present", "pastHabitual"}, writer.getBanglaTense()) {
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
	text := optionalPartRegexp.ReplaceAllStringFunc(current.predicate, func(part string) string {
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

// getSubjectPronoun returns the pronoun that could replace the subject.
func (writer *clauseWriter) getSubjectPronoun() string {
	noun := writer.subjectNoun
	switch _, isPronoun := pronouns[noun.english]; {
	case writer.hasWord("let's"):
		return "we"
	case noun.kind == "":
		return writer.subject
	case isPronoun && !noun.hasAny("wh"):
		return noun.english
	case noun.hasAny("female") && !noun.hasAny("plural"):
		return "she"
	case noun.hasAny("person") && !noun.hasAny("plural", "pronoun"):
		return "he"
	default:
		return "they"
	}
}

func (writer *clauseWriter) formatSubject() (string, agreement) {
	noun := writer.subjectNoun
	style := nounStyle{isSubject: true, article: articleDefinite, isNonAssertive: writer.isQuestion}
	isGeneral := writer.tense == presentSimple && writer.verb != "be" && noun.hasAny("animal") || noun.hasAny("many") && noun.hasAny("animal", "person")
	if isGeneral || writer.subjectSlot.article == articleGeneric {
		style.article = articleGeneric
	}
	text := formatNoun(noun, style)
	if noun.kind == "" {
		text = writer.subject
		// After "there", the verb agrees with the noun that follows it.
		if text == "there" && len(writer.slots) > 0 {
			noun, style = writer.slots[len(writer.slots)-1].phrase, nounStyle{article: articleAny}
		}
	}
	switch {
	case text == "I":
		return text, agreementFirst
	case text == "you", text == "flowers", noun.kind == kindNoun && !noun.hasAny("spot") && isPluralNoun(noun, style):
		return text, agreementPlural
	default:
		return text, agreementSingular
	}
}

// placeFrequency returns the adverb before the verb and the one at the end, and whether the verb
// still needs "not".
func (writer *clauseWriter) placeFrequency() (middle, end string, isNegated bool) {
	isNegated = writer.isNegative()
	adverbs := slices.DeleteFunc(slices.Clone(writer.adjuncts), func(adjunct phrase) bool { return !adjunct.hasAny("frequency") })
	switch {
	case len(adverbs) > 1:
		writer.isWrong = true
	case len(adverbs) == 0:
	case adverbs[0].english == "ever" && isNegated:
		return "never", "", false
	case adverbs[0].english == "ever":
		writer.isWrong, middle = writer.isWrong || !writer.isQuestion, "ever"
	case adverbs[0].english == "still" && isNegated:
		end = "yet"
	case adverbs[0].english == "any more":
		writer.isWrong, end = writer.isWrong || !isNegated, "any more"
	default:
		middle = adverbs[0].english
		writer.isWrong = writer.isWrong || isNegated && !writer.hasAdjunct("habit") || middle == "just" && writer.tense != presentPerfect
	}
	return middle, end, isNegated
}

func (writer *clauseWriter) formatRequest(middle, tail string, isNegated bool) string {
	opening := ""
	if writer.hasWord("please") || writer.hasWord("softener") || writer.finiteVerb.hasAny("honorific") {
		opening = "please"
	}
	if isNegated {
		opening += " do not"
	}
	return joinWords(opening, middle, writer.verb, tail)
}

func (writer *clauseWriter) formatSentence(middle, tail string, isNegated bool) string {
	subject, subjectAgreement := writer.formatSubject()
	isSubjectAsked := writer.subjectNoun.hasAny("wh") || subject == "what"
	switch {
	case subject == "someone" && isNegated:
		subject, isNegated = "nobody", false
	case subject == "there" && isNegated && !writer.isQuestion && strings.HasPrefix(tail, "anything"):
		tail, isNegated = strings.Replace(tail, "any", "no", 1), false
	case subject == "there" && isNegated && !writer.isQuestion && !strings.HasPrefix(tail, "enough"):
		tail, isNegated = "no "+strings.TrimPrefix(strings.TrimPrefix(tail, "any "), "a "), false
		writer.isWrong = writer.isWrong || slices.ContainsFunc(writer.slots, func(slot filledSlot) bool { return slot.hasAny("quantified", "vague") && slot.determiner != "any" })
	case writer.subjectNoun.hasAny("all"):
		middle = joinWords("all", middle)
		writer.isWrong = writer.isWrong || isNegated
	}
	isInverted := writer.isQuestion && !isSubjectAsked
	auxiliary, verbs := buildVerbGroup(writer.verb, writer.tense, subjectAgreement, isNegated || isInverted)
	if isNegated {
		auxiliary = negateAuxiliary(auxiliary, writer.isQuestion)
	}
	if writer.subjectNoun.hasAny("also") {
		tail += map[bool]string{false: " too", true: " either"}[isNegated]
	}
	if isInverted {
		return joinWords(writer.questionPhrase, auxiliary, subject, middle, verbs, tail)
	}
	return joinWords(subject, auxiliary, middle, verbs, tail)
}

// checkParticles rejects "please" and "let's" in a sentence that asks for nothing.
func (writer *clauseWriter) checkParticles() bool {
	isRequest := writer.isImperative || writer.isRequest()
	isProposal := writer.finiteVerb.hasAny("first") && writer.tense == presentSimple && !writer.isQuestion && !writer.isNegative() &&
		(!writer.isSubjectTyped || writer.subjectNoun.english == "we")
	isSoftened := writer.hasWord("softener") && (isProposal || writer.hasAny("need") || writer.verb == "want" || writer.verb == "can" && writer.isQuestion || writer.tense == future)
	return (isRequest || !writer.hasWord("please")) && (isRequest || isSoftened || !writer.hasWord("softener")) && (isProposal || !writer.hasWord("let's"))
}

// writeClause returns the English of current, and the tags of the notes that explain its choices.
func writeClause(current *clause) (english string, notes []string, isValid bool) {
	// The sentence itself shows that সে is a woman: "She is my sister".
	isWoman := (current.verb == "be" || current.verb == "wear") && slices.ContainsFunc(current.slots, func(slot filledSlot) bool {
		return slot.hasAny("female") && slot.grammaticalCase == caseBare
	})
	if isWoman && current.subjectNoun.english == "he" {
		current.subjectNoun.english = "she"
	}
	tense, isValid := current.chooseTense()
	writer := &clauseWriter{clause: current, tense: tense, questionPhrase: strings.ReplaceAll(current.getValue("wh"), "_", " ")}
	isAction := !current.hasAny("state", "result") && current.verb != "be" || current.verb == "live" || current.verb == "study"
	writer.style = nounStyle{
		isNonAssertive: current.isNegative() || current.isQuestion,
		isRequest:      !current.isNegative() && (current.isImperative || current.isQuestion && (tense == future || current.verb == "can" && !current.hasQuestionWord()) || current.inner == nil && (current.verb == "want" || current.verb == "need")),
		hasOwner:       current.subjectNoun.hasAny("pronoun", "name") && current.subjectNoun.hasAny("person") && !current.subjectNoun.hasAny("wh"),
		isHabitual:     (tense == presentSimple && isAction || tense == usedTo || current.hasAny("habit")) && !current.hasWord("let's"),
	}
	predicateText := writer.fillTemplate(&current.predicate)
	adjunctText, areAdjunctsValid := writer.formatAdjuncts()
	middle, end, isNegated := writer.placeFrequency()
	tail := joinWords(predicateText, adjunctText, end)
	switch {
	case current.hasWord("let's"):
		english = joinWords("let's", current.verb, tail)
	case current.isImperative:
		english = writer.formatRequest(middle, tail, isNegated)
	default:
		english = writer.formatSentence(middle, tail, isNegated)
	}
	if !isValid || !areAdjunctsValid || writer.isWrong || !writer.checkParticles() {
		return "", nil, false
	}
	return writer.finishClause(english), writer.listNotes(), true
}

func (writer *clauseWriter) finishClause(english string) string {
	pronoun := writer.getSubjectPronoun()
	if pronoun == "she" {
		english = strings.ReplaceAll(english, " his ", " her ")
	}
	possessive := pronouns[pronoun].possessive
	if possessive == "" || pronoun == "it" {
		possessive = "the"
	}
	english = strings.NewReplacer("really really", "really", ownerPlaceholder, possessive, "% grow", pronoun+" "+conjugatePresent("grow", getPronounAgreement(pronoun))).Replace(english)
	// Someone who has gone is still away, so the speaker and the listener have "been".
	if writer.tense == presentPerfect && (writer.hasWord("ever") || pronoun == "I" || pronoun == "we" || pronoun == "you") {
		english = strings.Replace(english, " gone ", " been ", 1)
	}
	if writer.isQuestion && writer.hasWord("please") {
		english += ", please"
	}
	english = finishSentence(english, writer.isQuestion)
	if len(writer.adjuncts) > 0 && writer.adjuncts[0].kind == kindVocative {
		if !strings.HasPrefix(english, "I ") && (writer.isQuestion || !writer.subjectNoun.hasAny("name")) {
			english = strings.ToLower(english[:1]) + english[1:]
		}
		english = writer.adjuncts[0].english + ", " + english
	}
	return english
}

func getPronounAgreement(pronoun string) agreement {
	if pronoun == "he" || pronoun == "she" {
		return agreementSingular
	}
	return agreementPlural
}

func (writer *clauseWriter) listNotes() []string {
	tags := slices.Concat(writer.notes, writer.tagList)
	for _, part := range writer.listPhrases() {
		tags = append(tags, part.tagList...)
	}
	if !writer.isSubjectTyped && writer.subjectNoun.english == "I" && !writer.hasWord("let's") {
		tags = append(tags, "noteSubject")
	}
	tags = slices.DeleteFunc(tags, func(tag string) bool { return noteTexts[tag] == "" })
	slices.Sort(tags)
	return slices.Compact(tags)
}
