package syntax

func (sentence *Sentence) findSubjects() {
	hasTensedVerb := false
	for index := range sentence.Tokens {
		hasTensedVerb = hasTensedVerb || sentence.mayHaveTense(index)
	}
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
				sentence.addSubject(subject, lastVerbIndex, hasTensedVerb)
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
	case previous.Is("that") && sentence.At(index-2).Is("@CAUSATIVE", "PREPOSITION"), previous.Is("that") &&
		sentence.At(index-2).Is("START") && sentence.At(index-2).Is("BASE_VERB"):
		return token.Is("PRONOUN", "DETERMINER")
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
		if token.Is("MY") && sentence.At(index+1).Is("name") && sentence.At(index+2).Is("BE") ||
			token.Is("it") && previous.Is("NOUN", "NAME") && sentence.At(index+1).Is("is", "was", "has") {
			return true
		}
		return sentence.At(0).Is("when", "if") && token.Is("MY", "the", "people", "it", "you") &&
			sentence.At(lastVerbIndex).Is("SUBORDINATE") &&
			!previous.Is("PREPOSITION", "DETERMINER") && !sentence.hasBetween(0, len(sentence.Tokens), ",") &&
			!sentence.hasBetween(0, index, "@CAUSATIVE")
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
	return sentence.At(index-1).Is("HEAD") && sentence.At(start-1).Is("WH", "SUBORDINATOR", "that", ",", "AUXILIARY") &&
		!sentence.At(start-1).Is("FINITE")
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

func (sentence *Sentence) addSubject(subject *Subject, lastVerbIndex int, hasTensedVerb bool) {
	first, lead := &sentence.Tokens[subject.Start], sentence.At(subject.Start-1)
	first.Subject, first.labels["SUBJECT_START"] = subject, true
	verbIndex := sentence.skip(subject.End, 1, "FREQUENCY", "ADVERB", "all", "both", "REFLEXIVE", "then", "now")
	if sentence.At(verbIndex).Is("not") && sentence.At(verbIndex+1).Is("only") {
		verbIndex += 2
	}
	verb := sentence.At(verbIndex)
	if !verb.Is("MODAL", "BE", "BASE_VERB", "S_VERB", "PAST_VERB") || verb.Is("be", "FINITE") {
		first.setLabel("VERBLESS", (first.Is("START") || lastVerbIndex < 0) && !hasTensedVerb)
		return
	}
	subject.VerbIndex = verbIndex
	sentence.linkVerb(verbIndex, subject)
	verb.setLabel("SUBORDINATE", lead.Is("SUBORDINATOR", "WH", "that", "@TAKES_CLAUSE") ||
		lead.Is("HEAD") && !sentence.isIntroduction(subject.Start))
	first.setLabel("RUN_ON", sentence.isRunOn(subject.Start, lastVerbIndex))
}

// isRunOn reports whether the subject at index starts a second main clause, with no connector before it.
func (sentence *Sentence) isRunOn(index, lastVerbIndex int) bool {
	lastVerb := sentence.At(lastVerbIndex)
	if !lastVerb.Is("FINITE") || lastVerb.Is("SUBORDINATE") || index <= lastVerbIndex+1 ||
		sentence.mayDependOnAnother(lastVerb.Subject.Start, index) {
		return false
	}
	if sentence.At(index - 1).Is(",") {
		return sentence.isCommaSplice(index, lastVerbIndex)
	}
	takesClause := sentence.hasBetween(lastVerbIndex, index, "@TAKES_CLAUSE", "@REPORTING_VERB", "@promise", "@find", "@see", "@show", "FEELING", "COORDINATOR", "however")
	isComparison := sentence.At(index).Is("PRONOUN") &&
		sentence.hasBetween(lastVerbIndex, index, "SUPERLATIVE", "most", "all", "only", "first")
	if takesClause || isComparison || !sentence.At(index).Is("PRONOUN", "MY") {
		return false
	}
	// After a common noun, the pronoun may begin a relative clause: "the book I read".
	lead := sentence.At(index - 1)
	if lead.Is("NOUN", "LANGUAGE") {
		return sentence.isComplete(sentence.At(index).Subject.VerbIndex) &&
			!lead.Is("@TIME_NOUN", "way", "reason", "moment", "place", "fact", "idea")
	}
	return lead.Is("NAME", "OBJECT_ONLY", "much", "ADJECTIVE", "there", "it", "hard", "well", "home")
}

// mayDependOnAnother reports whether the words up to end, whose main subject starts at subjectStart,
// may need the clause that follows.
func (sentence *Sentence) mayDependOnAnother(subjectStart, end int) bool {
	opensWithCondition := sentence.At(0).Is("once", "however", "every", "whatever", "with", "PARTICIPLE") &&
		!sentence.At(0).Is("SUBJECT_START") && !sentence.hasBetween(0, subjectStart, ",")
	return opensWithCondition || sentence.At(0).Is("ING_VERB") || sentence.hasBetween(0, subjectStart, "SUBORDINATOR", "time") ||
		sentence.hasBetween(0, end, "WH", "whatever", "whenever", "wherever", "that", "if", "because", "although", "though", "while", "as", "such", "than", `"`, "“") ||
		sentence.At(end-1).Is("COORDINATOR") || sentence.hasBetween(subjectStart, end, "so")
}

// isCommaSplice excludes lists of clauses, question tags, and comments such as "I think".
func (sentence *Sentence) isCommaSplice(index, lastVerbIndex int) bool {
	count := len(sentence.Tokens)
	mayBeListItem := !sentence.At(index).Is("PRONOUN") && sentence.hasBetween(index, count, "and")
	isComment := sentence.At(sentence.At(index).Subject.VerbIndex+1).Is("PUNCTUATION") ||
		sentence.At(index-2).Is("@TAKES_CLAUSE", "@REPORTING_VERB", "FEELING", "OBJECT_PRONOUN") && index-lastVerbIndex <= 3
	return !mayBeListItem && !isComment && !sentence.hasBetween(lastVerbIndex, index-1, "PUNCTUATION", "only") &&
		!sentence.hasBetween(index, count, ",", "?")
}

// isComplete reports whether the verb at verbIndex has its own object or complement, or needs none.
func (sentence *Sentence) isComplete(verbIndex int) bool {
	if sentence.At(verbIndex).Is("MODAL", "DO") {
		verbIndex = sentence.skip(verbIndex+1, 1, "not", "FREQUENCY")
	}
	verb, next := sentence.At(verbIndex), sentence.At(verbIndex+1)
	if sentence.At(len(sentence.Tokens) - 2).Is("PREPOSITION") {
		return false
	}
	if verb.Is("BE") {
		return next.Is("ARTICLE", "DEGREE", "MY", "NUMBER", "NAME", "ADJECTIVE")
	}
	hasObject := next.Is("PHRASE_START") && !next.Is("every", "last", "next", "this", "that", "all", "most") &&
		!verb.Is("@give", "@tell", "@send", "@show", "@teach", "@buy", "@call")
	hasObject = hasObject || next.Is("OBJECT_ONLY") && sentence.At(verbIndex+2).Is("ARTICLE")
	return verb.Is("MAIN_VERB") && hasObject ||
		verb.Is("@INTRANSITIVE", "@live", "@work") && next.Is("PREPOSITION") && sentence.At(verbIndex+2).Is("PHRASE_START")
}
