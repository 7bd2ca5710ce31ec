package request

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

var (
	numberWords  = bangla.SplitWords(`number songkha sonkha সংখ্যা সংখ্যাটি সংখ্যাটা kothay কথায় read taka টাকা sal সাল year`)
	digitsRegexp = regexp.MustCompile(`^\d+$`)
	// A leading zero marks a phone number or a code, which is read digit by digit.
	numberRegexp = regexp.MustCompile(`^(0|[1-9]\d{0,8})$`)
	// numberSignRegexp matches the signs that splitting into words drops.
	numberSignRegexp = regexp.MustCompile(`[%$£€°]|(^|\s)[-−+.]\d`)
	digitReplacer    = strings.NewReplacer("০", "0", "১", "1", "২", "2", "৩", "3", "৪", "4", "৫", "5", "৬", "6", "৭", "7", "৮", "8", "৯", "9", ",", "")
	inWordsPattern   = bangla.CompilePattern(`in words?|kothay|কথায়`)

	prepositions               = bangla.SplitWords(`about after at by for from in into of on to with`)
	prepositionQuestionWords   = bangla.SplitWords(`preposition appropriate ing which comes used or naki na por pore পর পরে sathe সাথে সঙ্গে bose bosbe boshe বসে বসবে নাকি না thik ঠিক sothik konta right keno কেন bola jabe`)
	agreementPattern           = bangla.CompilePattern(agreementQuestion)
	followingWordPattern       = bangla.CompilePattern(`(er|এর) (pore?|পরে?)`)
	prepositionQuestionPattern = bangla.CompilePattern(`preposition|pore?|পরে?|sathe|na|naki|নাকি|or|thik|ঠিক|bola`)
)

// recogniseNumber reads "1250 english e kivabe bole".
func recogniseNumber(msg message) []Request {
	terms := slices.DeleteFunc(bangla.SplitWords(digitReplacer.Replace(msg.text)), func(word string) bool {
		return !numberRegexp.MatchString(word) && (slices.Contains(frameWords, word) || slices.Contains(numberWords, word))
	})
	isAsked := toEnglishPattern.MatchString(msg.key) || spellingPattern.MatchString(msg.key) || inWordsPattern.MatchString(msg.key)
	// "3 ta english sentence dao" counts sentences.
	if !isAsked || len(terms) == 0 || countedPattern.MatchString(msg.key) || slices.ContainsFunc(terms, func(term string) bool { return !digitsRegexp.MatchString(term) }) {
		return nil
	}
	if len(terms) != 1 || !numberRegexp.MatchString(terms[0]) || numberSignRegexp.MatchString(digitReplacer.Replace(msg.text)) {
		return []Request{{Kind: UnsupportedNumber}}
	}
	number, err := strconv.Atoi(terms[0])
	if err != nil {
		return nil
	}
	if currencyPattern.MatchString(msg.key) {
		return []Request{{Kind: Number, Count: number, Text: " taka"}}
	}
	return []Request{{Kind: Number, Count: number}}
}

var (
	currencyPattern = bangla.CompilePattern(`taka|টাকা`)
	meridiemPattern = bangla.CompilePattern(`a ?m (\S+ )?p ?m`)
	clockRegexp     = regexp.MustCompile(`^\d{1,2}:\d\d\b`)
	dateRegexp      = regexp.MustCompile(`^\d{1,2}(st|nd|rd|th)? (jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*( \d{4})? (english|kivabe|kibhabe|ke|in english)`)
)

// recogniseClockTime reads a question on how to say a time or a date.
func recogniseClockTime(msg message) []Request {
	switch {
	case clockRegexp.MatchString(digitReplacer.Replace(msg.text)):
		return []Request{{Kind: Explanation, Text: "telling the time", MinScore: retrieval.StrongScore}}
	case meridiemPattern.MatchString(msg.key) && msg.end-msg.start <= maxComparedTermCount:
		return []Request{{Kind: Comparison, Terms: []string{"a.m.", "p.m."}}}
	case dateRegexp.MatchString(msg.key):
		return []Request{{Kind: Explanation, Text: "saying dates and years", MinScore: retrieval.StrongScore}}
	default:
		return nil
	}
}

var countedPattern = bangla.CompilePattern(`\S*\d ?t[ai]|\S*[০-৯] ?ট[াি]`, `[\d০-৯]+ (english |ইংরেজি )?(words?|sentences?|examples?|idioms?|verbs?|শব্দ|বাক্য)`)

var (
	governingVerbRegexp = regexp.MustCompile(bangla.Normalize(`^([a-z]+) (?:er|এর) (?:pore?|পরে?) `))
	complementPattern   = bangla.CompilePattern(`to|ing|verb\w*|gerund|infinitive`)
)

// recogniseComplement reads "need er por ki to bose".
func recogniseComplement(msg message) []Request {
	verb := findSubmatch(governingVerbRegexp, msg.key)
	if verb == "" || !complementPattern.MatchString(msg.key) {
		return nil
	}
	return []Request{{Kind: Complement, Text: verb}}
}

// recognisePreposition reads "afraid er pore kon preposition bose" and "married to naki married with".
func recognisePreposition(msg message) []Request {
	terms := slices.Compact(slices.DeleteFunc(slices.Clone(msg.words), func(word string) bool {
		return slices.Contains(frameWords, word) || slices.Contains(prepositions, word) || slices.Contains(prepositionQuestionWords, word)
	}))
	if len(terms) != 1 || !prepositionQuestionPattern.MatchString(msg.key) || agreementPattern.MatchString(msg.key) || msg.aspect == AspectMeaning || msg.aspect == AspectForms {
		return nil
	}
	requests := []Request{{Kind: Preposition, Text: terms[0]}}
	if followingWordPattern.MatchString(msg.key) && !grammarTermPattern.MatchString(terms[0]) {
		// The entry's examples show what follows the word, and a nearby answer would not.
		requests = append(requests, explain(retrieval.StrongScore), Request{Kind: Explanation, Text: terms[0], MinScore: retrieval.TitledScore},
			Request{Kind: Lookup, Text: terms[0], Aspect: AspectExamples})
	}
	return requests
}

var (
	expressionPattern = bangla.CompilePattern(`full (form|meaning)|stands? for|purno ?rup|পূর্ণ ?রূপ|ফুল ফর্ম|proverb|probad\w*|প্রবাদ\S*`)
	expressionWords   = bangla.SplitWords(`full stand stands purno rup purnorup পূর্ণ পূর্ণরূপ ফুল proverb probad probader প্রবাদের`)
)

// recogniseExpression reads "full form of CV" and "অভাবে স্বভাব নষ্ট english proverb".
func recogniseExpression(msg message) []Request {
	if !expressionPattern.MatchString(msg.key) {
		return nil
	}
	isTerm := func(word string) bool {
		return !slices.Contains(frameWords, word) && !slices.Contains(expressionWords, word)
	}
	start, end := slices.IndexFunc(msg.words, isTerm), len(msg.words)
	if start < 0 {
		return nil
	}
	for !isTerm(msg.words[end-1]) {
		end--
	}
	return []Request{{Kind: Expression, Text: strings.Join(msg.words[start:end], " ")}}
}

var usagePattern = bangla.CompilePattern(
	`differ\w+|vs|versus|or|use[sd]?|using|usage|when|where|which|why|rules?|mean\w*|same|confus\w+|correct|right|wrong|examples?|explain|what is|say`,
	`naki|na|kokhon|kothay|keno|kon(ta)?|bos\w+|hobe|hoy|b[ae]bohar|niy?om|parth?okk?y?o|mane|ortho|thik|sothik|bujh?\w+|gul[ai]\w+|udah[oa]ron|diye|ki$`,
	`নাকি|না|কখন|কোথায়|কেন|কোন\S*|বস\S+|হবে|হয়|(ব্যবহার|নিয়ম|পার্থক্য|তফা|মানে|অর্থ|উদাহরণ|বুঝ|বোঝ|গুলি)\S*|ঠিক|সঠিক|দিয়ে|(কী|কি)$`,
)

// AsksAboutUsage reports whether text may ask how a word is used, rather than merely contain it.
func AsksAboutUsage(text string) bool {
	const maxTopicWordCount = 4
	return len(bangla.SplitWords(text)) <= maxTopicWordCount || usagePattern.MatchString(bangla.BuildKey(text))
}
