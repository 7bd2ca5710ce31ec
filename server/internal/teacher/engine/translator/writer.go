package translator

import (
	"regexp"
	"slices"
	"strings"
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

// isAboutWholeClass is true for "শিশুরা মিষ্টি পছন্দ করে". Unlike গুলো, রা does not make a noun definite.
func (writer *clauseWriter) isAboutWholeClass() bool {
	noun := writer.subjectNoun
	hasPronoun := slices.ContainsFunc(writer.listPhrases(), func(part phrase) bool { return part.hasAny("pronoun") })
	return noun.hasAny("suffixRa") && !hasPronoun && !noun.hasAny("kin") && noun.determiner == "" && writer.getBanglaTense() == "present" &&
		!writer.isVerbless() && !writer.isQuestion && !writer.hasAdjunct("time", "clock", "spot")
}

func (writer *clauseWriter) formatSubject() (string, agreement) {
	noun := writer.subjectNoun
	style := nounStyle{isSubject: true, article: articleDefinite, isNonAssertive: writer.isQuestion}
	isGeneral := writer.tense == presentSimple && writer.verb != "be" && noun.hasAny("animal") || noun.hasAny("many") && noun.hasAny("animal", "person")
	if isGeneral || writer.subjectSlot.article == articleGeneric {
		style.article = articleGeneric
	}
	if writer.isAboutWholeClass() {
		noun, style.article = noun.withoutTags("definite"), articleGeneric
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
	case text == "you", strings.HasSuffix(text, "flowers"), noun.kind == kindNoun && !noun.hasAny("spot") && isPluralNoun(noun, style):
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
	case subject == "there" && isNegated && !writer.isQuestion && (strings.HasPrefix(tail, "anything") || strings.HasPrefix(tail, "anyone")):
		tail, isNegated = strings.NewReplacer("anything", "nothing", "anyone", "nobody").Replace(tail), false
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
	if writer.subjectNoun.hasAny("also") && isNegated {
		tail += " either"
	} else if writer.subjectNoun.hasAny("also") {
		tail += " too"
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

// givenWageRegexp captures the verb, the recipient and the wage of "give me @ overtime pay".
var givenWageRegexp = regexp.MustCompile(`\b(give[sn]?|gave|giving) ((?:\w+ ){1,3})` + ownerPlaceholder + ` (bonus|overtime pay|(?:unpaid )?salary)`)

// assignWageOwner makes a wage that is given the recipient's, and not the subject's.
func assignWageOwner(english string) string {
	parts := givenWageRegexp.FindStringSubmatch(english)
	if parts == nil {
		return english
	}
	verb, recipient, wage, determiner := parts[1], strings.TrimSpace(parts[2]), parts[3], "the"
	for _, forms := range pronouns {
		if forms.object == recipient {
			determiner = forms.possessive
		}
	}
	return strings.Replace(english, parts[0], joinWords(verb, recipient, determiner, wage), 1)
}

func (writer *clauseWriter) finishClause(english string) string {
	pronoun := writer.getSubjectPronoun()
	if pronoun == "she" {
		english = strings.ReplaceAll(english, " his ", " her ")
	}
	english = assignWageOwner(english)
	possessive := pronouns[pronoun].possessive
	if possessive == "" || pronoun == "it" {
		possessive = "the"
	}
	english = strings.NewReplacer("really really", "really", ownerPlaceholder, possessive, "% grow", pronoun+" "+conjugatePresent("grow", getPronounAgreement(pronoun))).Replace(english)
	// Someone who has gone is still away, so the speaker and the listener have "been".
	if writer.tense == presentPerfect && (writer.hasWord("ever") || pronoun == "I" || pronoun == "we" || pronoun == "you") {
		english = strings.Replace(english, " gone ", " been ", 1)
	}
	if writer.isQuestion && (writer.hasWord("please") || writer.hasWord("softener") && writer.isRequest()) {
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
	if writer.verb == "can" && writer.inner != nil && writer.inner.hasAny("move") && writer.getBanglaTense() == "present" && !writer.style.isNonAssertive {
		tags = append(tags, "noteMay")
	}
	tags = slices.DeleteFunc(tags, func(tag string) bool { return noteTexts[tag] == "" })
	slices.Sort(tags)
	return slices.Compact(tags)
}
