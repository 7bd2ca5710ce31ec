package translator

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	maxClauseCount       = 3
	maxCompoundWordCount = 20
	minClauseWordCount   = 2
)

var (
	markedClauseRegexp = regexp.MustCompile(`[^।?!;.,|]+[।?!;.,|]*`)
	// connectors holds the English that joins a clause to the one before it.
	connectors = map[string]string{
		"কারণ": " because ", "karon": " because ", "কিন্তু": ", but ", "kintu": ", but ", "but": ", but ", "তাই": ", so ", "tai": ", so ",
		"এবং": " and ", "ebong": " and ", "আর": " and ", "ar": " and ",
	}
	// A clause after one of these verbs may be its object: "আমি জানি সে কোথায় থাকে".
	reportingVerbRegexp = regexp.MustCompile(`\b(know|knew|known|sa(y|ys|id)|tell|tells|told|think|thought|see|saw|seen|heard?|underst(an|oo)d|ask(ed)?|remember|forgot(ten)?)\b`)
	// Without a mark or a connector, only a clause about the speaker or a request follows another.
	independentOpeningRegexp = regexp.MustCompile(`^(I|My|We|Please|Can) `)
	// These words belong to the verb before them.
	postverbalWords = bangla.SplitWords("না নাই নি কি na nai ni ki")
	// A lower-case letter replaces the capital of these words after a connector. Any other word may be a name.
	commonOpeningRegexp = regexp.MustCompile(`^(My|We|Our|You|Your|He|His|She|Her|They|Their|It|The|There|This|That|A|An|Please|Do|Nobody|Everyone) `)
)

// compoundParser translates the clauses of one text, which share a limit on their work.
type compoundParser struct {
	*Translator
	remainingSegmentationCount int
}

// translateText translates text as one clause, or else as the clauses that its punctuation marks.
func (parser *compoundParser) translateText(text string) (Translation, bool) {
	input := splitSentence(text)
	if translation, isTranslated := parser.translateClause(input); isTranslated || len(input.tokens) > maxCompoundWordCount {
		return translation, isTranslated
	}
	parts := markedClauseRegexp.FindAllString(strings.TrimSpace(text), -1)
	if len(parts) == 1 {
		return parser.translatePair(input)
	}
	if len(parts) > maxClauseCount {
		return Translation{}, false
	}
	var whole Translation
	for index, part := range parts {
		clause, connector := splitSentence(part), ""
		if index > 0 {
			clause, connector = cutConnector(clause)
			if connector == "" && strings.HasSuffix(parts[index-1], ",") && mayTakeClause(whole.English) {
				return Translation{}, false
			}
		}
		next, isTranslated := parser.translateClause(clause)
		if isTranslated {
			whole, isTranslated = joinTranslations(whole, connector, next)
		}
		if !isTranslated {
			return Translation{}, false
		}
	}
	return whole, len(parts) > 0
}

// translatePair translates two clauses with no mark between them. A Bangla clause ends with its
// predicate, so the earliest boundary is the right one.
func (parser *compoundParser) translatePair(input sentence) (Translation, bool) {
	for boundary := minClauseWordCount; boundary <= min(maxWordCount, len(input.tokens)-minClauseWordCount); boundary++ {
		rest, connector := cutConnector(sentence{tokens: input.tokens[boundary:], hasQuestionMark: input.hasQuestionMark})
		// "ভাত খাবে না রুটি খাবে?" offers a choice, and negates nothing.
		if slices.Contains(postverbalWords, input.tokens[boundary]) || input.hasQuestionMark && slices.Contains(postverbalWords, input.tokens[boundary-1]) {
			continue
		}
		first, isTranslated := parser.translateClause(sentence{tokens: input.tokens[:boundary]})
		if !isTranslated {
			continue
		}
		second, isTranslated := parser.translateClause(rest)
		if isTranslated && (connector != "" || !mayTakeClause(first.English) && independentOpeningRegexp.MatchString(second.English)) {
			return joinTranslations(first, connector, second)
		}
	}
	return Translation{}, false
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

// joinTranslations fails where a connector would join a question, or "আর" may mean "any more".
func joinTranslations(first Translation, connector string, second Translation) (Translation, bool) {
	hasQuestion := strings.Contains(first.English+second.English, "?")
	if connector != "" && (hasQuestion || connector == " and " && strings.Contains(second.English, "not ")) {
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
