package syntax

// Subject is a noun phrase with its modifiers, an -ing phrase, or several phrases joined by "and".
type Subject struct {
	Span
	// Head is the part that decides the agreement.
	Head      Span
	Agreement Agreement
	// VerbIndex is 0 if no verb follows.
	VerbIndex int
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
	case token.Is("no") && sentence.At(start+1).Is("one"):
		subject.End, subject.Head.End, subject.Agreement = start+2, start+2, Singular
	case token.Is("these", "those"), token.Is("some", "many", "both") && sentence.At(start+1).Is("BE") &&
		!sentence.At(start+1).Is("is"):
		subject.End, subject.Head.End, subject.Agreement = start+1, start+1, Plural
	case token.Is("ING_VERB") && !sentence.At(start-1).Is("SUBORDINATOR") ||
		sentence.At(start-1).Is("because") && token.Is("ING_VERB"):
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
		case token.Is("and", "or") && nextEnd > 0, token.Is(",") && nextEnd > 0 && sentence.At(nextEnd).Is("and", ",") &&
			sentence.isList(index):
			// "Bread and butter" and "my friend and teacher" may be one thing.
			isPlural := token.Is("and") && isHead && !sentence.At(subject.Start).Is("every", "each", "no", "ING_VERB") &&
				(head.Is("NAME", "PRONOUN", "PLURAL_NOUN") || sentence.At(index+1).Is("DETERMINER", "PRONOUN") ||
					head.Is("FEMALE", "MALE"))
			subject.End, subject.Agreement = nextEnd, UnknownAgreement
			if isPlural || token.Is("and") && isHead && sentence.hasBetween(subject.Start, index, ",") {
				subject.Agreement = Plural
			}
			if isHead {
				subject.Head.End = nextEnd
			}
		case token.Is("of") && head.Is("@QUANTITY") && nextEnd > 0 && (!head.Is("number") || !sentence.At(subject.Start).Is("the")):
			subject.End, subject.Head.End, subject.Agreement = nextEnd, nextEnd, UnknownAgreement
			if head.Is("lot", "lots", "plenty", "hundreds", "thousands", "millions", "lakhs") &&
				!sentence.At(nextEnd-1).Is("COUNT_NOUN") {
				subject.Agreement = sentence.getAgreement(index+1, nextEnd)
			}
		case token.Is("PREPOSITION") && !token.Is("SUBORDINATOR") && nextEnd > 0 && !sentence.At(index+1).Is("SUBJECT_PRONOUN"):
			subject.End = nextEnd
		case token.Is("as") && sentence.At(index+1).Is("well") && sentence.At(index+3).PhraseEnd > 0:
			subject.End = sentence.At(index + 3).PhraseEnd
		case token.Is("who", "which", "that", "whom", "SUBJECT_PRONOUN") && !head.Is("@TIME_NOUN") &&
			!sentence.At(subject.Start).Is("ING_VERB") && !isVocative(head, token):
			subject.End = sentence.findRelativeEnd(index)
			return
		default:
			return
		}
	}
}

// isVocative is true for "Sir" in "Sir I want leave", where the pronoun starts no relative clause.
func isVocative(head, next *Token) bool {
	return head.Is("START") && head.Is("sir", "madam", "PERSON", "NAME") && next.Is("SUBJECT_PRONOUN")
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
	for index++; index < len(sentence.Tokens) &&
		!sentence.At(index).Is("PUNCTUATION", "COORDINATOR", "WH", "that", "SUBJECT_PRONOUN", "because", "if"); index++ {
		if sentence.mayHaveTense(index) && (!isCausative || sentence.At(index).Is("AUXILIARY")) {
			return index
		}
	}
	return start
}

// GetPhraseAgreement returns the agreement of the subject or noun phrase that starts at index.
func (sentence *Sentence) GetPhraseAgreement(index int) Agreement {
	if subject := sentence.parseSubject(index); subject != nil {
		return subject.Agreement
	}
	return UnknownAgreement
}
