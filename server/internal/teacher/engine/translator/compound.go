package translator

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	maxPartCount         = 3
	maxCompoundWordCount = 20
	minClauseWordCount   = 2
)

var (
	// A part ends at a mark, but not at the comma after a form of address.
	markedPartRegexp = regexp.MustCompile(`(?:^[^\s,]+,)?[^।?!;.,|]+[।?!;.,|]*`)
	conditionRegexp  = regexp.MustCompile(`(le|লে)( na| না)?$`)
	// connectors holds the English that joins a clause to the one before it.
	connectors = map[string]string{
		"কারণ": " because ", "karon": " because ", "কিন্তু": ", but ", "kintu": ", but ", "but": ", but ", "তাই": ", so ", "tai": ", so ",
		"এবং": " and ", "ebong": " and ", "আর": " and ", "ar": " and ",
	}
	// A courtesy is a clause of one word, which needs no mark before it.
	courtesies = map[string]string{
		"sorry": "I am sorry.", "দুঃখিত": "I am sorry.", "সরি": "I am sorry.", "ধন্যবাদ": "Thank you.", "dhonnobad": "Thank you.",
	}
	// A clause after one of these verbs may be its object: "আমি জানি সে কোথায় থাকে".
	reportingVerbRegexp = regexp.MustCompile(`\b(know|knew|known|sa(y|ys|id)|tell|tells|told|think|thought|see|saw|seen|heard?|underst(an|oo)d|ask(ed)?|remember|forgot(ten)?)\b`)
	// Without a mark or a connector, only a clause about the speaker or a request follows another.
	independentOpeningRegexp = regexp.MustCompile(`^(I|My|We|Please|Can|Thank) `)
	requestOpeningRegexp     = regexp.MustCompile(`^(Will|Can) (you|I) `)
	// সে is "he" only until another clause shows that it is a woman.
	womanRegexp = regexp.MustCompile(`(?i)\b(she|mother|grandmother|sister|wife|daughter|aunt|girl|woman|housewife)\b`)
	// These words end a clause that has no verb.
	predicateLiterals = bangla.SplitWords("দরকার প্রয়োজন শেষ বাকি খারাপ ব্যথা")
	// These words belong to the verb before them.
	postverbalWords = bangla.SplitWords("না নাই নি কি na nai ni ki")
	// A lower-case letter replaces the capital of these words after a connector. Any other word may be a name.
	commonOpeningRegexp = regexp.MustCompile(`^(My|We|Our|You|Your|He|His|She|Her|They|Their|It|The|There|This|That|These|Those|A|An|Please|Do|Nobody|Everyone) `)
)

// compoundParser translates the clauses of one text, which share a limit on their work.
type compoundParser struct {
	*Translator
	remainingSegmentationCount int
}

// translateText translates text as one clause, or else as the parts that its punctuation marks.
func (parser *compoundParser) translateText(text string) (Translation, bool) {
	input := splitSentence(text)
	if translation, isTranslated := parser.translateClause(input); isTranslated || len(input.tokens) > maxCompoundWordCount {
		return translation, isTranslated
	}
	parts := markedPartRegexp.FindAllString(strings.TrimSpace(text), -1)
	if len(parts) == 1 {
		return parser.translatePair(input)
	}
	if len(parts) == 0 || len(parts) > maxPartCount {
		return Translation{}, false
	}
	return parser.translateParts(parts)
}

func (parser *compoundParser) translateParts(parts []string) (Translation, bool) {
	var whole Translation
	for index, part := range parts {
		part, isFollowedByComma := strings.CutSuffix(part, ",")
		input, connector := splitSentence(part), ""
		if index > 0 {
			input, connector = cutConnector(input)
		}
		if connector == " and " && !strings.HasSuffix(parts[index-1], ",") {
			return Translation{}, false
		}
		next, isTranslated := parser.translateClauseOrCourtesy(input)
		if !isTranslated {
			next, isTranslated = parser.translatePair(input)
		}
		if !isTranslated || isFollowedByComma && (mayTakeClause(next.English) || mayBeIndirectQuestion(next.English) || mayBeCondition(input.tokens)) {
			return Translation{}, false
		}
		if whole, isTranslated = joinTranslations(whole, connector, next); !isTranslated {
			return Translation{}, false
		}
	}
	return whole, true
}

// translatePair translates two clauses with no mark between them. A Bangla clause ends with its
// predicate, so the earliest boundary is the right one.
func (parser *compoundParser) translatePair(input sentence) (Translation, bool) {
	if input.hasSeveralClauses {
		return Translation{}, false
	}
	for boundary := input.commaIndex + minClauseWordCount; boundary <= min(maxWordCount, len(input.tokens)-1); boundary++ {
		rest, connector := cutConnector(sentence{tokens: input.tokens[boundary:], hasQuestionMark: input.hasQuestionMark})
		// "ভাত খাবে না রুটি খাবে?" offers a choice, and negates nothing.
		if slices.Contains(postverbalWords, input.tokens[boundary]) || input.hasQuestionMark && slices.Contains(postverbalWords, input.tokens[boundary-1]) {
			continue
		}
		if !parser.mayEndClause(input.tokens[boundary-1]) && !parser.startsWithPronoun(rest) {
			continue
		}
		first, isTranslated := parser.translateClause(sentence{tokens: input.tokens[:boundary], commaIndex: input.commaIndex})
		if !isTranslated || mayBeCondition(input.tokens[:boundary]) || mayBeIndirectQuestion(first.English) {
			continue
		}
		second, isTranslated := parser.translateClauseOrCourtesy(rest)
		if isTranslated && (connector != "" || !mayTakeClause(first.English) && independentOpeningRegexp.MatchString(second.English)) {
			return joinTranslations(first, connector, second)
		}
	}
	return Translation{}, false
}

func (parser *compoundParser) translateClauseOrCourtesy(input sentence) (Translation, bool) {
	if english, isCourtesy := courtesies[strings.Join(input.tokens, " ")]; isCourtesy {
		return Translation{English: english}, true
	}
	return parser.translateClause(input)
}

// mayEndClause is false for a noun that may belong to the next word: "আমি একজন নারী ডাক্তার দেখাব".
func (parser *compoundParser) mayEndClause(token string) bool {
	return slices.Contains(postverbalWords, token) || slices.ContainsFunc(parser.words.readSpan([]string{token}), func(reading phrase) bool {
		isPredicateLiteral := reading.kind == kindLiteral && slices.Contains(predicateLiterals, reading.lemma)
		return reading.isFiniteVerb() || reading.hasAny("passing", "illness") || isPredicateLiteral
	})
}

func (parser *compoundParser) startsWithPronoun(input sentence) bool {
	return len(input.tokens) > 0 && slices.ContainsFunc(parser.words.findReadings(input.tokens[0]), func(reading phrase) bool {
		return reading.hasAny("pronoun") && (reading.grammaticalCase == caseBare || reading.hasAny("first"))
	})
}

// mayBeIndirectQuestion is true for any question but a request: "তাঁর বয়স কত, আমি জানি না".
func mayBeIndirectQuestion(english string) bool {
	return strings.HasSuffix(english, "?") && !requestOpeningRegexp.MatchString(english)
}

// mayBeCondition is true for "তুমি গেলে", which before another clause is "if you go" and not "you went".
func mayBeCondition(tokens []string) bool {
	return conditionRegexp.MatchString(strings.Join(tokens, " "))
}

// mayTakeClause is true for "I know", and false for "I did not understand".
func mayTakeClause(english string) bool {
	return reportingVerbRegexp.MatchString(english) && !strings.Contains(english, "not understand")
}

// cutConnector returns input without its opening connector, and that connector's English.
func cutConnector(input sentence) (rest sentence, connector string) {
	if len(input.tokens) > 0 && connectors[input.tokens[0]] != "" {
		connector, input.tokens, input.commaIndex = connectors[input.tokens[0]], input.tokens[1:], 0
	}
	return input, connector
}

// joinTranslations fails where a connector would join a question, আর may mean "any more", or "he" may be wrong.
func joinTranslations(first Translation, connector string, second Translation) (Translation, bool) {
	hasQuestion := strings.Contains(first.English+second.English, "?")
	if connector != "" && (hasQuestion || connector == " and " && strings.Contains(second.English, "not ")) {
		return Translation{}, false
	}
	if slices.Contains(second.NotesBn, noteTexts["noteGender"]) && womanRegexp.MatchString(first.English) {
		return Translation{}, false
	}
	joined := Translation{English: joinEnglish(first.English, connector, second.English), NotesBn: first.NotesBn}
	switch {
	case first.Alternative != "" && second.Alternative != "":
		return Translation{}, false
	case first.Alternative != "":
		joined.Alternative = joinEnglish(first.Alternative, connector, second.English)
	case second.Alternative != "":
		joined.Alternative = joinEnglish(first.English, connector, second.Alternative)
	}
	for _, note := range second.NotesBn {
		if !slices.Contains(joined.NotesBn, note) {
			joined.NotesBn = append(joined.NotesBn, note)
		}
	}
	return joined, true
}

func joinEnglish(first, connector, second string) string {
	if connector == "" {
		return joinWords(first, second)
	}
	if commonOpeningRegexp.MatchString(second) {
		second = strings.ToLower(second[:1]) + second[1:]
	}
	return strings.TrimRight(first, ".!") + connector + second
}
