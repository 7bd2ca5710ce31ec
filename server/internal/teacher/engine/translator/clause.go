package translator

import (
	"slices"
	"strconv"
	"strings"
)

// A subject that the sentence states is likelier than one that it leaves out.
const omittedSubjectCost = 1.5

var (
	grammaticalPersons = []string{"first", "familiar", "intimate", "third", "honorific"}
	animalVerbs        = strings.Fields("be can catch come cross die drink eat enter fall fly go like live love play run sit sleep stand swim walk")
)

// predicate is a frame with its slots filled. inner is the predicate of its non-finite verb.
type predicate struct {
	*frame
	slots []filledSlot
	inner *predicate
}

// clause is one way to account for every phrase of a sentence.
type clause struct {
	predicate
	finiteVerb phrase
	// subjectNoun has no kind where the frame states it in English, as in "it" and "there".
	subjectNoun phrase
	subjectSlot element
	adjuncts    []phrase
	// hasQuestionMark is what the learner typed. isQuestion also follows from a question word.
	hasQuestionMark, isQuestion  bool
	isImperative, isSubjectTyped bool
}

func (current *predicate) getInnermost() *predicate {
	if current.inner != nil {
		return current.inner
	}
	return current
}

func (current *clause) getBanglaTense() string {
	return current.finiteVerb.getValue("tense")
}

// isVerbless is true where Bangla has no verb, or only আছে.
func (current *clause) isVerbless() bool {
	return current.finiteVerb.lemma == lemmaIs || current.finiteVerb.lemma == lemmaHas
}

func (current *clause) isNegative() bool {
	return current.finiteVerb.hasAny("negative", "tense=negativePerfect")
}

// isRequest is true for an order, and for "will you" and "can you".
func (current *clause) isRequest() bool {
	isAsked := current.isQuestion && current.subjectNoun.hasAny("second") && (current.verb == "can" || current.getBanglaTense() == "future")
	return (current.isImperative || isAsked) && !current.isNegative()
}

func (current *clause) hasAdjunct(tags ...string) bool {
	return slices.ContainsFunc(current.adjuncts, func(adjunct phrase) bool { return adjunct.hasAny(tags...) })
}

func (current *clause) hasWord(english string) bool {
	return slices.ContainsFunc(current.adjuncts, func(adjunct phrase) bool { return adjunct.english == english })
}

func allowsTense(pattern *frame, tense string) bool {
	tenses := pattern.getValue("tense")
	return tenses == "" || slices.Contains(strings.Split(tenses, ","), tense)
}

func agreesWith(noun, verb phrase) bool {
	if !verb.hasAny(grammaticalPersons...) {
		return true
	}
	if noun.hasAny("pronoun") {
		return slices.ContainsFunc(grammaticalPersons, func(person string) bool { return noun.hasAny(person) && verb.hasAny(person) })
	}
	return verb.hasAny("third") || verb.hasAny("honorific") && noun.hasAny("person")
}

func createPronoun(english string, tags ...string) phrase {
	return createEntry(kindNoun, english, append(tagList{"person", "pronoun"}, tags...))
}

// listClauses returns each clause that accounts for phrases, in the order of the frames.
func (words *lexicon) listClauses(verb phrase, phrases []phrase, hasQuestionMark bool) []*clause {
	var clauses []*clause
	subjectIndex := slices.IndexFunc(phrases, func(noun phrase) bool {
		return noun.kind == kindNoun && noun.grammaticalCase == caseBare && noun.hasAny("person", "animal") && agreesWith(noun, verb) &&
			(noun.hasAny("second") || !verb.hasAny("tense=imperative", "tense=futureImperative"))
	})
	withoutSubject := phrases
	if subjectIndex >= 0 {
		withoutSubject = slices.Delete(slices.Clone(phrases), subjectIndex, subjectIndex+1)
	}
	for _, pattern := range words.framesByLemma[verb.lemma] {
		candidates := phrases
		if pattern.subject == "" {
			candidates = withoutSubject
		}
		slots, rest, isBound := bindFrame(pattern, candidates)
		if !isBound {
			continue
		}
		current := clause{finiteVerb: verb, hasQuestionMark: hasQuestionMark}
		if pattern.subject == "" && subjectIndex >= 0 {
			current.subjectNoun, current.isSubjectTyped = phrases[subjectIndex], true
		}
		current.predicate, current.adjuncts = predicate{frame: pattern, slots: slots}, rest
		for _, completed := range words.bindInnerVerb(current) {
			if completed.resolveMood() && completed.resolveSubject() && completed.satisfiesFlags() {
				clauses = append(clauses, completed)
			}
		}
	}
	return clauses
}

// bindInnerVerb gives the non-finite verb of "যেতে চাই" its own frame, from the phrases left over.
func (words *lexicon) bindInnerVerb(outer clause) []*clause {
	verbIndex := slices.IndexFunc(outer.slots, func(slot filledSlot) bool { return slot.kind == kindVerb })
	if verbIndex < 0 {
		return []*clause{&outer}
	}
	var clauses []*clause
	for _, pattern := range words.framesByLemma[outer.slots[verbIndex].lemma] {
		if pattern.subject != "" || pattern.verb == "can" || pattern.verb == "want" || !allowsTense(pattern, "infinitive") {
			continue
		}
		slots, rest, isBound := bindFrame(pattern, outer.adjuncts)
		if isBound && !slices.ContainsFunc(slots, func(slot filledSlot) bool { return slot.kind == kindVerb }) {
			completed := outer
			completed.inner, completed.adjuncts = &predicate{frame: pattern, slots: slots}, rest
			clauses = append(clauses, &completed)
		}
	}
	return clauses
}

func (current *clause) listPhrases() []phrase {
	phrases := append([]phrase{current.subjectNoun}, current.adjuncts...)
	for level := &current.predicate; level != nil; level = level.inner {
		for _, slot := range level.slots {
			phrases = append(phrases, slot.phrase)
		}
	}
	return phrases
}

// resolveMood decides between statement, question and request. "করো" is both a present and an
// imperative form, so each of its readings is kept only where the other is unlikely.
func (current *clause) resolveMood() bool {
	questionWordCount := 0
	for _, part := range current.listPhrases() {
		if part.hasAny("wh") || part.english == "yes-no" {
			questionWordCount++
		}
	}
	if current.getValue("wh") != "" || current.subject == "what" {
		questionWordCount++
	}
	current.isQuestion = current.hasQuestionMark || questionWordCount > 0
	if questionWordCount > 1 {
		return false
	}

	verb, tense := current.finiteVerb, current.getBanglaTense()
	isAddressed := verb.hasAny("familiar", "intimate", "honorific") && (!current.isSubjectTyped || current.subjectNoun.hasAny("second"))
	isPolite := current.hasWord("please") || current.hasWord("softener")
	switch {
	case current.isQuestion || !isAddressed || current.subject != "" || current.isVerbless():
		return tense != "imperative" && tense != "futureImperative"
	case tense == "imperative":
		current.isImperative = true
		return !current.isSubjectTyped || !current.hasAny("state") && (isPolite || current.hasAdjunct("now", "spot") || current.hasAny("move") || verb.hasAny("honorific"))
	case tense == "futureImperative":
		current.isImperative = true
	case tense == "future":
		current.isImperative = !current.isSubjectTyped && (verb.hasAny("honorific") || isPolite)
	case tense == "present" && !current.isSubjectTyped:
		// "করো না" is also typed for "কোরো না". A verb such as খাওয়া has its own prohibition, and "খাও না" urges.
		hasOwnProhibition := strings.HasSuffix(verb.lemma, "ওয়া") || verb.lemma == "আসা"
		current.isImperative = current.isNegative() && verb.hasAny("familiar") && !current.hasAny("state") && !hasOwnProhibition
	case tense == "present":
		return current.hasAny("state") || current.hasAdjunct("habit", "skill") || current.isNegative()
	}
	return true
}

func (current *clause) resolveSubject() bool {
	verb := current.finiteVerb
	switch {
	case strings.HasPrefix(current.subject, "{"):
		slotNumber, _ := strconv.Atoi(strings.Trim(current.subject, "{}"))
		slot := current.slots[slotNumber-1]
		current.subjectNoun, current.subjectSlot, current.isSubjectTyped = slot.phrase, slot.element, slot.kind != ""
		if slot.grammaticalCase == caseBare {
			return agreesWith(slot.phrase, verb)
		}
		if slot.kind == "" && current.isQuestion {
			current.subjectNoun = createPronoun("you", "second")
		} else if slot.kind == "" {
			current.subjectNoun = createPronoun("I")
		}
		return agreesWith(phrase{}, verb)
	case current.subject != "":
		return agreesWith(phrase{}, verb)
	case current.isSubjectTyped:
		return true
	case verb.hasAny("first"):
		current.subjectNoun = createPronoun("I")
		return true
	default:
		current.subjectNoun = createPronoun("you", "second")
		return current.isImperative || current.isQuestion && verb.hasAny("familiar", "intimate", "honorific")
	}
}

func (current *clause) satisfiesFlags() bool {
	tense := current.getBanglaTense()
	if current.isImperative {
		tense = "imperative"
	}
	isAboutListener := current.subjectNoun.hasAny("second") && !current.isQuestion
	innermost := current.getInnermost()
	violations := []bool{
		!allowsTense(current.frame, tense),
		current.hasAny("positive") && current.isNegative(),
		innermost.hasAny("negative") && !current.isNegative(),
		current.hasAny("question") && !current.isQuestion,
		// "খিদে পায়" says what happens now and then, not what is the case.
		current.hasAny("result") && current.verb == "be" && tense == "present" && !current.isVerbless(),
		// "সবাই আসবেন" is more often an invitation than a prediction.
		current.subjectNoun.english == "everyone" && tense == "future" && current.finiteVerb.hasAny("honorific"),
		// "আমি আসি" takes leave, and states no habit.
		current.hasAny("move") && !current.hasAny("state") && tense == "present" && current.finiteVerb.hasAny("first") &&
			!current.isNegative() && len(current.adjuncts) == 0 && !hasFilledSlot(current.slots),
		innermost.hasAny("request") && !current.isRequest(),
		current.hasAny("statement") && current.isQuestion,
		innermost.hasAny("needsAdjunct") && !current.hasAdjunct("time", "place", "spot", "manner", "clock", "span", "weekday", "month"),
		innermost.hasAny("needsDuration") && !current.hasAdjunct("span"),
		innermost.hasAny("needsHour") && !current.hasAdjunct("clock", "early", "hour"),
		innermost.hasAny("needsEver") && !current.hasWord("ever"),
		innermost.hasAny("needsManner") && !current.hasAdjunct("voice") && !current.hasWord("slowly"),
		// Nobody tells the listener what the listener likes or where the listener is.
		isAboutListener && (current.hasAny("private") || current.finiteVerb.lemma == lemmaHas && current.verb == "be"),
		current.isImperative && slices.Contains([]string{"can", "know", "like", "want", "understand"}, current.verb),
		current.subject == "" && current.subjectNoun.hasAny("animal") && !slices.Contains(animalVerbs, innermost.verb),
		current.finiteVerb.hasAny("compound") && (current.hasAny("move") || slices.Contains([]string{"reach", "arrive", "get", "can"}, current.verb)),
		!current.isNegative() && !current.isQuestion && slices.ContainsFunc(current.listPhrases(), func(part phrase) bool { return part.hasAny("negativeOnly") }),
	}
	return !slices.Contains(violations, true)
}

func (current *clause) calculateCost() float64 {
	isOmitted := current.subjectNoun.kind != "" && !current.isSubjectTyped && !current.isImperative
	if isOmitted || current.subject == "I" || current.subject == "you" {
		return omittedSubjectCost
	}
	return 0
}
