package syntax

import "slices"

// ParseQuestion reads a yes/no question, or what follows a question word: "did he go".
func ParseQuestion(words Words) (Clause, bool) {
	if !Auxiliaries[words.At(0).Key] || len(words) > maxWordCount {
		return Clause{}, false
	}
	auxiliaryLength := 1
	if words.At(1).Is("not") {
		auxiliaryLength = 2
	}
	auxiliary, words := words[:auxiliaryLength], words[auxiliaryLength:]
	var candidates []Clause
	var verbs Words
	for index := 1; index <= len(words); index++ {
		subject, isSubject := ParsePhrase(words[:index])
		if index == 1 && words[0].Is("there") {
			subject, isSubject = parseSubject(words[:1])
		}
		if clause, isPredicate := parseInverted(subject, auxiliary, words[index:]); isSubject && isPredicate {
			candidates, verbs = append(candidates, clause), append(verbs, words.At(index))
		}
	}
	if clause, isSelected := selectClause(candidates, verbs); isSelected || len(candidates) == 0 {
		return clause, isSelected
	}
	return selectCopula(candidates)
}

// selectCopula divides "Is | the boy | a student", where no verb marks the end of the subject.
func selectCopula(candidates []Clause) (Clause, bool) {
	for _, clause := range candidates {
		next := clause.Rest.At(0)
		isWhole := clause.Subject.IsPersonalPronoun() || !clause.Subject.Head.IsFunctionWord() && !clause.Subject.Head.IsMainly("adjective")
		isComplementNext := next.IsFunctionWord() && !next.Is("of", "and") || next.IsMainly("adjective") || !next.IsNoun() || clause.Verb != Be
		if isWhole && isComplementNext && !next.Is("of") {
			return clause, beForms[clause.ListVerbs()[0]]
		}
	}
	return Clause{}, false
}

func parseInverted(subject Phrase, auxiliary, predicate Words) (Clause, bool) {
	if !auxiliary[0].Is("do", "does", "did") || len(auxiliary) > 1 || predicate.At(0).Is("not") {
		return ParsePredicate(subject, slices.Concat(auxiliary, predicate))
	}
	// With "not", ParsePredicate reads "do" as an auxiliary.
	clause, isParsed := ParsePredicate(subject, slices.Concat(auxiliary, Words{{Text: "not", Key: "not"}}, predicate))
	clause.IsNegative = false
	return clause, isParsed
}

// ParseCommand reads "Open the door", "Do not run" or "Never lie" as a clause whose subject is "you".
func ParseCommand(words Words) (Clause, bool) {
	clause := Clause{Subject: CreatePronoun("you")}
	if words.StartsWith("do not") {
		words = words[1:]
	} else if _, isStatement := ParseStatement(words); isStatement && !words.At(0).IsMainly("verb") {
		return Clause{}, false
	}
	if words = clause.readAdverbs(words); !words.At(0).IsBaseVerb() || words.At(0).IsFunctionWord() && !words.At(0).Is("do", "have") {
		return Clause{}, false
	}
	clause.readVerbs(words)
	isQuestion := words[0].Is("do", "have") && words.At(1).Is("i", "you", "we", "they")
	return clause, !isQuestion && !clause.hasStrayVerb()
}
