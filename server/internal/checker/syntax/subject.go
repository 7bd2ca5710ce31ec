package syntax

import (
	"strings"

	"moyna/server/internal/checker/lexicon"
)

// Subject is a noun phrase with its modifiers, an -ing phrase, or several phrases joined by "and".
type Subject struct {
	Span
	// Head is the part that decides the agreement.
	Head      Span
	Agreement Agreement
	// VerbIndex is 0 if no verb follows.
	VerbIndex int
}

func (sentence *Sentence) findSubjects() {
	lastVerbIndex, subjectEnd := -1, 0
	for index := range sentence.Tokens {
		token := &sentence.Tokens[index]
		if token.Is("START") {
			lastVerbIndex = -1
		}
		if token.Is("who", "which", "that") && sentence.At(sentence.skip(index-1, -1, ",")).Is("HEAD", "those") {
			sentence.linkRelativeVerb(index)
		}
		if token.Is("and", "but", "or", "then") && lastVerbIndex >= 0 && index >= subjectEnd {
			sentence.linkCoordinatedVerb(index, lastVerbIndex)
		}
		if (index >= subjectEnd || token.Is("SUBJECT_PRONOUN") && !sentence.At(index-1).Is("and", "or", "nor")) &&
			sentence.canStartSubject(index, lastVerbIndex) {
			if subject := sentence.parseSubject(index); subject != nil {
				sentence.addSubject(subject, lastVerbIndex)
				if subject.VerbIndex > 0 {
					subjectEnd = max(subjectEnd, subject.End)
				}
			}
		}
		if token.Is("FINITE") || token.Is("BE", "MODAL") || token.Is("START") && token.Is("BASE_VERB") {
			lastVerbIndex = index
		}
	}
}

func (sentence *Sentence) canStartSubject(index, lastVerbIndex int) bool {
	token, previous := sentence.At(index), sentence.At(index-1)
	lead := sentence.At(sentence.skip(index-1, -1, "not"))
	switch {
	case token.Is("START"):
		return true
	case lead.Is("AUXILIARY") && !lead.Is("FINITE"), previous.Is("than", "nor", "@let"):
		return false
	case token.Is("SUBJECT_PRONOUN"):
		return !previous.Is("and", "or") || lastVerbIndex >= 0
	case previous.Is("and", "or"):
		// In "He bought rice and fish curry cost more", only a determiner or a pronoun shows a new subject.
		return lastVerbIndex >= 0 && token.Is("DETERMINER", "PRONOUN", "INDEFINITE", "people", "NAME") && !sentence.isInList(index-1)
	case previous.Is("as", "after", "before", "since", "until", "till"):
		return token.Is("it", "you") || previous.Is("as") && previous.Is("START")
	case previous.Is("SUBORDINATOR", "but", "so"), previous.Is("why", "how", "what") && token.Is("it", "you"):
		return true
	case previous.Is("that"):
		return token.Is("PHRASE_START", "most", "one") && (!sentence.At(index-2).Is("AUXILIARY") || sentence.At(index-2).Is("FINITE"))
	case previous.Is("@TAKES_CLAUSE") && previous.Is("VERB"):
		return !previous.Is("@hear", "@feel")
	case previous.Is(",") && lastVerbIndex >= 0:
		isFirstComma := !sentence.hasBetween(1, index-1, ",") || sentence.At(1).Is(",") && !sentence.hasBetween(2, index-1, ",")
		return token.Is("it", "you") || isFirstComma && (sentence.hasBetween(0, 3, "SUBORDINATOR") || token.Is("DETERMINER", "people"))
	case lastVerbIndex >= 0:
		// "When the flowers bloom my heart fills with joy" lacks its comma.
		// "I have a brother his name is Rafi" runs on.
		if token.Is("MY") && sentence.At(index+1).Is("name") && sentence.At(index+2).Is("BE") || token.Is("it") && previous.Is("NOUN", "NAME") && sentence.At(index+1).Is("is", "was", "has") {
			return true
		}
		return sentence.At(0).Is("when", "if") && token.Is("MY", "the", "people", "it", "you") && sentence.At(lastVerbIndex).Is("SUBORDINATE") &&
			!previous.Is("PREPOSITION", "DETERMINER") && !sentence.hasBetween(0, len(sentence.Tokens), ",") && !sentence.hasBetween(0, index, "@CAUSATIVE")
	default:
		return sentence.isIntroduction(index)
	}
}

// isInList reports whether the "and" at index may join a noun to one that a later verb also belongs to.
func (sentence *Sentence) isInList(index int) bool {
	start := index - 1
	for start > 0 && !sentence.At(start).Is("PHRASE_START") {
		start--
	}
	return sentence.At(index-1).Is("HEAD") && sentence.At(start-1).Is("WH", "SUBORDINATOR", "that", ",", "AUXILIARY") && !sentence.At(start-1).Is("FINITE")
}

// isIntroduction reports whether the tokens before end are adverbials, such as "Every day" or "In winter,".
func (sentence *Sentence) isIntroduction(end int) bool {
	for index := 0; index < end; {
		token := sentence.At(index)
		switch {
		case token.Is("PREPOSITION", "as") && sentence.At(index+1).PhraseEnd > 0:
			index = sentence.At(index + 1).PhraseEnd
		case token.Is("PREPOSITION") && sentence.At(index+1).Is("YEAR", "that", "this", "first", "last", "CLOCK", "NUMBER", "all"):
			index += 2
		case token.PhraseEnd > 0 && sentence.At(token.PhraseEnd-1).Is("@TIME_NOUN") &&
			(token.Is("every", "last", "next", "one", "this", "that", "these") || sentence.At(token.PhraseEnd).Is("ago", "later")):
			index = token.PhraseEnd
		case token.Is("ADVERB", "LINKING_ADVERB", "COORDINATOR", "therefore", "thus", "then", "now", "today", "yesterday", "tomorrow", "ago", "here", "there", "yes", "no", ",", "first") &&
			!token.Is("PHRASE_START"):
			index++
		default:
			return sentence.At(0).Is("PREPOSITION", "ING_VERB") && sentence.At(end-1).Is(",") && !sentence.hasBetween(0, end-1, ",")
		}
		if index > end {
			return false
		}
	}
	return !sentence.At(end - 1).Is("PREPOSITION")
}

func (sentence *Sentence) parseSubject(start int) *Subject {
	token := sentence.At(start)
	subject := &Subject{Span: Span{start, token.PhraseEnd}, Head: Span{start, token.PhraseEnd}}
	innerEnd := sentence.At(start + 2).PhraseEnd
	switch {
	case token.Is("OBJECT_ONLY", "REFLEXIVE"):
		return nil
	case token.PhraseEnd > 0:
		subject.Agreement = sentence.getAgreement(start, token.PhraseEnd)
	case sentence.At(start+1).Is("of") && innerEnd > 0 && token.Is("one", "each", "both", "many", "several", "most", "some", "all"):
		subject.End, subject.Head, subject.Agreement = innerEnd, Span{start, innerEnd}, sentence.getPartAgreement(start, innerEnd)
	case token.Is("this", "that") && (token.Is("START") || sentence.At(start-1).Is("COORDINATOR", "because")):
		subject.End, subject.Head.End, subject.Agreement = start+1, start+1, Singular
	case token.Is("these", "those"):
		subject.End, subject.Head.End, subject.Agreement = start+1, start+1, Plural
	case token.Is("ING_VERB") && !sentence.At(start-1).Is("SUBORDINATOR") || sentence.At(start-1).Is("because") && token.Is("ING_VERB"):
		subject.End = max(start+1, sentence.At(start+1).PhraseEnd)
		subject.Head, subject.Agreement = subject.Span, Singular
		if sentence.At(subject.End-1).Is("PLURAL_NOUN", "NAME") && !token.Is("ACTIVITY") && !sentence.At(start+1).Is("DETERMINER") {
			subject.Agreement = UnknownAgreement
		}
	default:
		return nil
	}
	if !token.Is("PRONOUN") || sentence.At(start+1).Is("and") {
		sentence.extendSubject(subject)
	}
	return subject
}

// getPartAgreement handles "one of the boys" and "most of the water".
func (sentence *Sentence) getPartAgreement(start, end int) Agreement {
	switch token, head := sentence.At(start), sentence.At(end-1); {
	case token.Is("one", "each"):
		return Singular
	case token.Is("both", "many", "several") || head.Is("us", "them"):
		return Plural
	case head.Is("HAS_PLURAL"):
		return UnknownAgreement
	default:
		return sentence.getAgreement(start+2, end)
	}
}

func (sentence *Sentence) extendSubject(subject *Subject) {
	for {
		index := subject.End
		token, head, nextEnd := sentence.At(index), sentence.At(index-1), sentence.At(index+1).PhraseEnd
		isHead := subject.End == subject.Head.End
		switch {
		case token.Is("and", "or") && nextEnd > 0, token.Is(",") && nextEnd > 0 && sentence.At(nextEnd).Is("and", ",") && sentence.isList(index):
			// "Bread and butter" and "my friend and teacher" may be one thing.
			isPlural := token.Is("and") && isHead && !sentence.At(subject.Start).Is("every", "each", "no", "ING_VERB") &&
				(head.Is("NAME", "PRONOUN", "PLURAL_NOUN") || sentence.At(index+1).Is("DETERMINER", "PRONOUN") || head.Is("FEMALE", "MALE"))
			subject.End, subject.Agreement = nextEnd, UnknownAgreement
			if isPlural {
				subject.Head.End, subject.Agreement = nextEnd, Plural
			}
		case token.Is("of") && head.Is("@QUANTITY") && nextEnd > 0 && (!head.Is("number") || !sentence.At(subject.Start).Is("the")):
			subject.End, subject.Head.End, subject.Agreement = nextEnd, nextEnd, UnknownAgreement
			if head.Is("lot", "lots", "plenty") && !sentence.At(nextEnd-1).Is("COUNT_NOUN") {
				subject.Agreement = sentence.getAgreement(index+1, nextEnd)
			}
		case token.Is("PREPOSITION") && !token.Is("SUBORDINATOR") && nextEnd > 0 && !sentence.At(index+1).Is("SUBJECT_PRONOUN"):
			subject.End = nextEnd
		case token.Is("as") && sentence.At(index+1).Is("well") && sentence.At(index+3).PhraseEnd > 0:
			subject.End = sentence.At(index + 3).PhraseEnd
		case token.Is("who", "which", "that", "whom", "SUBJECT_PRONOUN") && !head.Is("@TIME_NOUN") && !sentence.At(subject.Start).Is("ING_VERB"):
			subject.End = sentence.findRelativeEnd(index)
			return
		default:
			return
		}
	}
}

// isList reports whether the comma at index continues to an "and" through noun phrases alone.
func (sentence *Sentence) isList(index int) bool {
	for sentence.At(index).Is(",") && sentence.At(index+1).PhraseEnd > 0 {
		index = sentence.At(index + 1).PhraseEnd
	}
	return sentence.At(index).Is("and")
}

// findRelativeEnd returns the index of the main verb after the relative clause at start, or start
// if it is unclear.
func (sentence *Sentence) findRelativeEnd(start int) int {
	index := start
	for !sentence.At(index).Is("PUNCTUATION") && !sentence.mayHaveTense(index) {
		index++
	}
	for sentence.At(index).Is("AUXILIARY") && sentence.At(sentence.skip(index+1, 1, "not", "FREQUENCY")).Is("VERB") &&
		!sentence.At(index+1).Is("BE", "has") {
		index = sentence.skip(index+1, 1, "not", "FREQUENCY")
	}
	isCausative := sentence.At(index).Is("@CAUSATIVE", "@TAKES_CLAUSE")
	for index++; index < len(sentence.Tokens) && !sentence.At(index).Is("PUNCTUATION", "COORDINATOR", "WH", "that", "SUBJECT_PRONOUN", "because", "if"); index++ {
		if sentence.mayHaveTense(index) && (!isCausative || sentence.At(index).Is("AUXILIARY")) {
			return index
		}
	}
	return start
}

func (sentence *Sentence) addSubject(subject *Subject, lastVerbIndex int) {
	first, lead := &sentence.Tokens[subject.Start], sentence.At(subject.Start-1)
	first.Subject, first.labels["SUBJECT_START"] = subject, true
	verbIndex := sentence.skip(subject.End, 1, "FREQUENCY", "ADVERB", "all", "both", "REFLEXIVE", "then", "now")
	verb := sentence.At(verbIndex)
	if !verb.Is("MODAL", "BE", "BASE_VERB", "S_VERB", "PAST_VERB") || verb.Is("be", "FINITE") {
		isVerbless := first.Is("START") || lastVerbIndex < 0
		for index := range sentence.Tokens {
			isVerbless = isVerbless && !sentence.mayHaveTense(index)
		}
		first.setLabel("VERBLESS", isVerbless)
		return
	}
	subject.VerbIndex = verbIndex
	sentence.linkVerb(verbIndex, subject)
	verb.setLabel("SUBORDINATE", lead.Is("SUBORDINATOR", "WH", "that", "@TAKES_CLAUSE") || lead.Is("HEAD") && !sentence.isIntroduction(subject.Start))
	first.setLabel("RUN_ON", sentence.isRunOn(subject.Start, lastVerbIndex))
}

// isRunOn reports whether the pronoun at index starts a second main clause.
func (sentence *Sentence) isRunOn(index, lastVerbIndex int) bool {
	lastVerb, lead := sentence.At(lastVerbIndex), sentence.At(index-1)
	if !lastVerb.Is("FINITE") || lastVerb.Is("SUBORDINATE") || !sentence.At(index).Is("PRONOUN", "MY") && !lead.Is(",") || index <= lastVerbIndex+1 {
		return false
	}
	if sentence.hasBetween(0, index, "WH", "whatever", "whenever", "wherever", "that", "if", "because", "although", "though", "while", "as", "so", "such", "than", "SUPERLATIVE", `"`, "“", "only") ||
		sentence.hasBetween(lastVerbIndex, index, "@TAKES_CLAUSE", "@REPORTING_VERB", "@promise", "@find", "@see", "@show", "sure", "glad", "afraid", "sorry", "COORDINATOR") {
		return false
	}
	if sentence.At(0).Is("once", "ING_VERB", "however", "every", "whenever", "whatever", "with", "PARTICIPLE") && !sentence.hasBetween(0, lastVerbIndex, ",") && !sentence.At(0).Is("SUBJECT_START") ||
		sentence.At(0).Is("ING_VERB") || sentence.hasBetween(0, lastVerb.Subject.Start, "SUBORDINATOR", "time") {
		return false
	}
	if lead.Is(",") {
		// "I drew a fish, she praised it, and I smiled" is a list of clauses.
		return !sentence.hasBetween(index, len(sentence.Tokens), ",") && (sentence.At(index).Is("PRONOUN") || !sentence.hasBetween(index, len(sentence.Tokens), "and")) &&
			!sentence.hasBetween(lastVerbIndex, index, "not") && !sentence.hasBetween(lastVerbIndex, index-1, "PUNCTUATION") && !sentence.hasBetween(index, len(sentence.Tokens), "?") &&
			!sentence.At(sentence.At(index).Subject.VerbIndex+1).Is("PUNCTUATION")
	}
	// After a common noun, the pronoun may begin a relative clause: "the book I read".
	verbIndex := sentence.At(index).Subject.VerbIndex
	isComplete := sentence.At(verbIndex).Is("BE") && sentence.At(verbIndex+1).Is("ARTICLE", "DEGREE", "MY", "NUMBER", "NAME") ||
		sentence.At(verbIndex).Is("MAIN_VERB") && sentence.At(verbIndex+1).Is("ARTICLE", "MY", "OBJECT_ONLY", "it")
	return lead.Is("NAME", "OBJECT_ONLY", "old", "much", "ADJECTIVE", "there", "it") && !lead.Is("LANGUAGE") || lead.Is("NOUN") && isComplete && !lead.Is("@TIME_NOUN", "way", "reason", "moment", "place")
}

func (sentence *Sentence) linkVerb(index int, subject *Subject) {
	verb, head := &sentence.Tokens[index], sentence.At(subject.Head.End-1)
	verb.Subject, verb.labels["FINITE"] = subject, true
	verb.setLabel("SINGULAR_SUBJECT", subject.Agreement == Singular)
	verb.setLabel("PLURAL_SUBJECT", subject.Agreement == Plural)
	verb.setLabel("PERSONAL_SUBJECT", head.Is("SUBJECT_PRONOUN", "you", "@PERSON", "people", "everyone", "everybody") || head.Is("NAME") && !head.Is("PLACE_NAME", "LANGUAGE"))
	verb.setLabel("DISTANT_SUBJECT", subject.End > subject.Head.End)
	verb.setLabel("ING_SUBJECT", sentence.At(subject.Start).Is("ING_VERB"))
	if verb.Is("BE", "PRESENT_VERB") && !sentence.mayBeNoun(index) {
		expected := Conjugate(verb.Lexeme, subject.Agreement, verb.Is("was", "were"))
		verb.setLabel("DISAGREES", expected != "" && expected != verb.Key)
	}
}

// mayBeNoun reports whether the verb at index may end a compound instead: "Cigarette smoke harms us".
func (sentence *Sentence) mayBeNoun(index int) bool {
	verb, next := sentence.At(index), sentence.At(index+1)
	if verb.Is("AUXILIARY") || verb.Word.FindLexeme(lexicon.Noun) == nil && !verb.Is("CAN_BE_ADJECTIVE") || !sentence.At(index-1).Is("NOUN", "NAME", "this", "that") {
		return false
	}
	hasPersonBefore := sentence.At(index-1).Is("@PERSON", "people")
	nextMayBeVerb := next.Is("AUXILIARY") || !hasPersonBefore && next.Word.GetShare(lexicon.Verb) >= minShare && strings.HasSuffix(next.Key, "s")
	for end := index + 1; !sentence.At(end).Is("PUNCTUATION", "COORDINATOR", "SUBORDINATOR", "WH", "that", "PRONOUN") && !hasPersonBefore; end++ {
		nextMayBeVerb = nextMayBeVerb || sentence.mayHaveTense(end)
	}
	return nextMayBeVerb || next.Is("PUNCTUATION") && !verb.Is("OFTEN_VERB")
}

// linkRelativeVerb handles "the boys who plays". After "of" or another preposition, the verb may
// belong to an earlier noun.
func (sentence *Sentence) linkRelativeVerb(index int) {
	verbIndex, end := sentence.skip(index+1, 1, "FREQUENCY"), sentence.skip(index-1, -1, ",")+1
	if !sentence.mayHaveTense(verbIndex) {
		return
	}
	start := end - 1
	for start > 0 && !sentence.At(start).Is("PHRASE_START", "those") {
		start--
	}
	subject := &Subject{Span: Span{start, end}, Head: Span{start, end}, Agreement: sentence.getAgreement(start, end), VerbIndex: verbIndex}
	isAmbiguous := sentence.At(start-1).Is("PREPOSITION", "and", "or", ",") && (!sentence.At(start-1).Is("PREPOSITION") || sentence.At(start-2).Is("HEAD", "one", "some", "many"))
	if isAmbiguous || sentence.At(index).Is("which") && (end < index || subject.Agreement == Plural && !sentence.At(verbIndex).Is("BE")) ||
		sentence.At(end-1).Is("PRONOUN", "OBJECT_ONLY") || sentence.hasBetween(max(0, start-2), start, "@REPORTING_VERB") {
		subject.Agreement = UnknownAgreement
	}
	sentence.linkVerb(verbIndex, subject)
	sentence.Tokens[verbIndex].labels["SUBORDINATE"] = true
}

// linkCoordinatedVerb handles "He gets up and wash his face". It requires that no other verb could
// be the first of the pair.
func (sentence *Sentence) linkCoordinatedVerb(index, lastVerbIndex int) {
	verbIndex, lastVerb := sentence.skip(index+1, 1, "FREQUENCY", "ADVERB", "then"), sentence.At(lastVerbIndex)
	verb := sentence.At(verbIndex)
	if verb.Is("NOUN", "ADJECTIVE") && verb.Word.GetShare(lexicon.Verb) >= minShare && sentence.At(verbIndex+1).Is("ARTICLE", "MY", "OBJECT_ONLY") {
		verb.setClass(lexicon.Verb)
	}
	if !lastVerb.Is("FINITE") || lastVerb.Is("MODAL") && !verb.Is("AUXILIARY") || !sentence.mayHaveTense(verbIndex) || verb.Is("FINITE", "be") {
		return
	}
	hasObject := sentence.At(verbIndex+1).Is("PHRASE_START", "her")
	isNounPair := verb.Is("CAN_BE_NOUN", "CAN_BE_ADJECTIVE") && sentence.At(index-1).Is("NOUN", "ADJECTIVE", ",") && !hasObject && !verb.Is("MOSTLY_VERB") ||
		sentence.At(verbIndex+1).Is("BE", "MODAL", "ONLY_PAST")
	hasOtherVerb := verb.Is("BASE_VERB", "PARTICIPLE") && sentence.hasBetween(lastVerbIndex+1, index, "BASE_VERB", "PARTICIPLE", "not") ||
		sentence.hasBetween(lastVerbIndex+1, index, "PUNCTUATION") && verb.Is("BASE_VERB") && lastVerb.Is("AUXILIARY")
	if isNounPair || hasOtherVerb || lastVerb.Is("SUBORDINATE") && (lastVerb.Subject.Start > 1 || lastVerb.Subject.VerbIndex != lastVerbIndex) || lastVerb.Is("DISTANT_SUBJECT") {
		return
	}
	sentence.linkVerb(verbIndex, lastVerb.Subject)
	verb.labels["COORDINATED"] = true
}

// Conjugate returns the verb's present or past form for a subject, or "" if the agreement is needed
// and unknown.
func Conjugate(verb *lexicon.Lexeme, agreement Agreement, isPast bool) string {
	isBe := verb.Inflect(lexicon.Base) == "be"
	switch {
	case isPast && !isBe:
		return verb.Inflect(lexicon.Past)
	case agreement == UnknownAgreement:
		return ""
	case isBe && isPast:
		return map[Agreement]string{FirstPerson: "was", Singular: "was", Plural: "were"}[agreement]
	case isBe:
		return map[Agreement]string{FirstPerson: "am", Singular: "is", Plural: "are"}[agreement]
	case agreement == Singular:
		return verb.Inflect(lexicon.ThirdPerson)
	default:
		return verb.Inflect(lexicon.Base)
	}
}

// GetPhraseAgreement returns the agreement of the subject or noun phrase that starts at index.
func (sentence *Sentence) GetPhraseAgreement(index int) Agreement {
	if subject := sentence.parseSubject(index); subject != nil {
		return subject.Agreement
	}
	return UnknownAgreement
}
