package syntax

import (
	"strings"

	"moyna/server/internal/checker/lexicon"
)

func (sentence *Sentence) linkVerb(index int, subject *Subject) {
	verb, head := &sentence.Tokens[index], sentence.At(subject.Head.End-1)
	verb.Subject, verb.labels["FINITE"] = subject, true
	verb.setLabel("SINGULAR_SUBJECT", subject.Agreement == Singular)
	verb.setLabel("PLURAL_SUBJECT", subject.Agreement == Plural)
	verb.setLabel("PERSONAL_SUBJECT", head.Is("SUBJECT_PRONOUN", "you", "@PERSON", "people", "everyone", "everybody", "nobody", "one") || head.Is("NAME") && !head.Is("PLACE_NAME", "LANGUAGE"))
	verb.setLabel("DISTANT_SUBJECT", subject.End > subject.Head.End)
	verb.setLabel("ING_SUBJECT", sentence.At(subject.Start).Is("ING_VERB"))
	if verb.Is("BE", "PRESENT_VERB") && !sentence.mayBeNoun(index) {
		expected := Conjugate(verb.Lexeme, subject.Agreement, verb.Is("was", "were"))
		verb.setLabel("DISAGREES", expected != "" && expected != verb.Key)
		verb.setLabel("DOUBTFUL_SUBJECT", verb.Is("DISAGREES") && sentence.mayLackPlural(subject, index))
	}
}

// mayLackPlural reports whether a plural verb may be right and its singular subject wrong: "Hunter
// kill tigers", "The student are happy".
func (sentence *Sentence) mayLackPlural(subject *Subject, verbIndex int) bool {
	first, head, verb := sentence.At(subject.Head.Start), sentence.At(subject.Head.End-1), sentence.At(verbIndex)
	if !head.Is("HAS_PLURAL") || first.Is("ING_VERB", "one", "each") {
		return false
	}
	isBare := first.Is("NOUN", "ADJECTIVE") && !head.Is("MASS_NOUN") &&
		!sentence.hasBetween(subject.Head.Start, subject.Head.End, "POSSESSIVE")
	hasSingularComplement := sentence.At(sentence.skip(verbIndex+1, 1, "not", "FREQUENCY")).Is("a", "an", "NAME", "the", "MY")
	mayBeSeveral := first.Is("the", "our", "their", "his", "her", "my") && verb.Is("are", "were") && !hasSingularComplement &&
		!head.Is("father", "mother", "grandfather", "grandmother", "village", "country", "name", "water", "food", "weather", "school", "hair", "air") && !verb.Is("DISTANT_SUBJECT")
	return isBare || mayBeSeveral || first.Is("some", "all", "most", "many", "these", "those")
}

// mayBeNoun reports whether the verb at index may end a compound instead: "Cigarette smoke harms us".
func (sentence *Sentence) mayBeNoun(index int) bool {
	verb, next := sentence.At(index), sentence.At(index+1)
	if verb.Is("AUXILIARY") || verb.Word.FindLexeme(lexicon.Noun) == nil && !verb.Is("CAN_BE_ADJECTIVE") ||
		!sentence.At(index-1).Is("NOUN", "NAME", "this", "that") {
		return false
	}
	hasPersonBefore := sentence.At(index-1).Is("@PERSON", "people")
	nextMayBeVerb := next.Is("AUXILIARY") ||
		!hasPersonBefore && next.Word.GetShare(lexicon.Verb) >= minShare && strings.HasSuffix(next.Key, "s")
	for end := index + 1; !sentence.At(end).Is("PUNCTUATION", "COORDINATOR", "SUBORDINATOR", "WH", "that", "PRONOUN") &&
		!hasPersonBefore; end++ {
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
	isAmbiguous := sentence.At(start-1).Is("PREPOSITION", "and", "or", ",") &&
		(!sentence.At(start-1).Is("PREPOSITION") || sentence.At(start-2).Is("HEAD", "one", "some", "many"))
	if isAmbiguous || sentence.At(index).Is("which") &&
		(end < index || subject.Agreement == Plural && !sentence.At(verbIndex).Is("BE")) ||
		sentence.At(index).Is("which") && sentence.At(verbIndex).Is("is") || sentence.At(end-1).Is("PRONOUN", "OBJECT_ONLY") ||
		sentence.hasBetween(max(0, start-2), start, "@REPORTING_VERB") {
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
	isStrayAdjective := verb.Is("ADJECTIVE", "ADVERB") && verb.Is("OFTEN_VERB") && lastVerb.Is("MAIN_VERB") &&
		!sentence.At(index-1).Is("ADJECTIVE") && !sentence.At(verbIndex+1).Is("NOUN")
	if isStrayAdjective || verb.Is("NOUN", "ADJECTIVE") && verb.Word.GetShare(lexicon.Verb) >= minShare &&
		sentence.At(verbIndex+1).Is("ARTICLE", "MY", "OBJECT_ONLY") {
		verb.setClass(lexicon.Verb)
	}
	if !lastVerb.Is("FINITE") || lastVerb.Is("MODAL") && !verb.Is("AUXILIARY") || !sentence.mayHaveTense(verbIndex) ||
		verb.Is("FINITE", "be") {
		return
	}
	hasObject := sentence.At(verbIndex+1).Is("PHRASE_START", "her")
	isNounPair := verb.Is("CAN_BE_NOUN", "CAN_BE_ADJECTIVE") && sentence.At(index-1).Is("NOUN", "ADJECTIVE", ",") &&
		!hasObject && !verb.Is("MOSTLY_VERB") && !sentence.At(verbIndex+1).Is("ORDINAL") ||
		sentence.At(verbIndex+1).Is("BE", "MODAL", "ONLY_PAST")
	hasOtherVerb := verb.Is("BASE_VERB", "PARTICIPLE") &&
		sentence.hasBetween(lastVerbIndex+1, index, "BASE_VERB", "PARTICIPLE", "not") ||
		sentence.hasBetween(lastVerbIndex+1, index, "PUNCTUATION") && verb.Is("BASE_VERB") && lastVerb.Is("AUXILIARY")
	if isNounPair || hasOtherVerb || lastVerb.Is("SUBORDINATE") &&
		(lastVerb.Subject.Start > 1 || lastVerb.Subject.VerbIndex != lastVerbIndex) || lastVerb.Is("DISTANT_SUBJECT") {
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
