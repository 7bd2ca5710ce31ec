package engine

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	minSentenceWordCount = 2
	maxReasonCount       = 3

	checkWords     = `(?:grammatically )?(?:correct|right|wrong|ok|okay)(?: english)?(?: or (?:not|wrong|incorrect))?`
	sentenceWords  = `(?:this|my|the|it|that)(?: following)?(?: sentence| english| grammar| line)?`
	romanisedWords = `(?:ei|eta|eita|ata|sentence ?ta|sentence ?ti|bakko ?t[ai]|ki|thik|sothik|shothik|vul|bhul|naki|kothay|correct kore?\w*|check kore?\w*)`
)

var (
	checkRequestPattern = bangla.CompilePattern(
		`^(please |plz |can you |could you )*(correct|check|fix)`, `(correct|check|fix) (this|it|my|kor\w+|কর\S*|please)`, `correction`,
		`is (this|it|that|my|the) (\w+ )?`+checkWords, `^is .* (correct|grammatical)( english| or \w+)?$`, `(correct|right) or (not|wrong|incorrect)`,
		`(any|the|a|my) (mistakes?|errors?) (in|here)`, `find the (mistakes?|errors?)`, `wrong (with|in)`, `which (one |sentence )?is (correct|right)`, `can i say`,
		`ঠিক|সঠিক|শুদ্ধ|ভুল\S*|সংশোধন|চেক|কারেক্ট|thik|s?h?othik|vul|bhul|(ki|কি) (correct|right)`,
	)
	quotedRegexp     = regexp.MustCompile(`["“]([^"“”]+)["”]|(?:^|\s)'(.+?)'(?:[\s?.,]|$)`)
	englishRunRegexp = regexp.MustCompile(`[A-Za-z][A-Za-z0-9 ,.'?!:\-]*`)
	requestPrefixes  = regexp.MustCompile(`(?i)^(?:[^:]*\b(?:correct\w*|check|fix|mistakes?|errors?|wrong|right|thik|vul|sentence)\b[^:]*:|` +
		`(?:please |plz |can you |could you )*(?:correct|check|fix)(?: (?:this|my|the)(?: sentence| english| grammar)| this| it)?(?: please)?|` +
		`is ` + sentenceWords + ` ` + checkWords + `(?: to say)?|which (?:one |sentence )?is (?:correct|right)|can i say|` +
		`(?:what is|what's) wrong (?:with|in)(?: this sentence)?|find the (?:mistakes?|errors?)(?: in)?|(?:` + romanisedWords + `\b ?)+(?:ache|ase|kore dao|kore din|dao|din)?)[\s:,?.\-]*`)
	requestSuffixes = regexp.MustCompile(`(?i)[\s,\-]*\b(?:is ` + sentenceWords + ` ` + checkWords + `|is (?:correct|right|wrong)(?: or \w+)?|(?:correct|right) or \w+|` +
		`(?:please )?(?:correct|check|fix) (?:it|this|please)(?: sentence)?(?: please)?|(?:sentence )?` + romanisedWords + `\b.*|sentence)[\s?.]*$`)
	isCorrectRegexp   = regexp.MustCompile(`(?i)^is (.+ .+) (?:correct|grammatical)(?: english)?\??$`)
	alternativeRegexp = regexp.MustCompile(`(?i),? (?:or|naki|na) | / `)
	choicePattern     = bangla.CompilePattern(`which|কোনটা|কোনটি|konta|নাকি|naki`)
)

func listQuotations(text string) []string {
	var quotations []string
	for _, parts := range quotedRegexp.FindAllStringSubmatch(text, -1) {
		quotations = append(quotations, parts[1]+parts[2])
	}
	return quotations
}

// listSentences returns the English that a request asks to have checked: one text, or alternatives.
func listSentences(asked question) []string {
	sentences := listQuotations(asked.text)
	if sentences == nil {
		for _, run := range englishRunRegexp.FindAllString(asked.text, -1) {
			run = requestPrefixes.ReplaceAllString(strings.TrimSpace(run), "")
			run = isCorrectRegexp.ReplaceAllString(run, "$1")
			alternatives := []string{run}
			if choicePattern.MatchString(asked.key) {
				alternatives = alternativeRegexp.Split(strings.TrimRight(run, "?"), -1)
			}
			for _, alternative := range alternatives {
				sentences = append(sentences, strings.Trim(requestSuffixes.ReplaceAllString(alternative, ""), " ,:-"))
			}
		}
	}
	return slices.DeleteFunc(sentences, func(sentence string) bool {
		return bangla.HasLetter(sentence) || len(strings.Fields(sentence)) < minSentenceWordCount
	})
}

func (engine *Engine) answerCheckRequest(asked question) (answer, bool) {
	if !checkRequestPattern.MatchString(asked.key) {
		return answer{}, false
	}
	sentences := listSentences(asked)
	for _, sentence := range sentences {
		if found, hasError := engine.correctSentence(sentence); hasError {
			return found, true
		}
	}
	if len(sentences) == 0 || engine.findExplanation(asked, strongScore) != nil {
		return answer{}, false
	}
	return answer{Reply: Reply{Type: TypeNoErrorFound, Text: noErrorText}}, engine.checker.HasVerb(sentences[0])
}

// answerBareSentence treats English that asks nothing about the language as a sentence to check.
func (engine *Engine) answerBareSentence(asked question) (answer, bool) {
	if !asked.isEnglish || len(asked.words) < minSentenceWordCount {
		return answer{}, false
	}
	mayBeRequest := asked.isInterrogative() || !strings.HasSuffix(asked.text, ".")
	if mayBeRequest && asked.isAboutLearning() && engine.findExplanation(asked, acceptedScore) != nil {
		return answer{}, false
	}
	if asked.isInterrogative() && (asked.aspect != aspectNone || comparisonPattern.MatchString(asked.key)) && asked.isAboutLearning() {
		return answer{}, false
	}
	if found, hasError := engine.correctSentence(asked.text); hasError {
		return found, asked.isAboutLearning() || !asked.isInterrogative() || !strings.HasPrefix(asked.key, "how to") && engine.findExplanation(asked, exactScore) == nil
	}
	isStatement := !mayBeRequest && !asked.isAboutLearning() && engine.findExplanation(asked, strongScore) == nil && asked.aspect == aspectNone
	return answer{Reply: Reply{Type: TypeNoErrorFound, Text: noErrorText}}, isStatement && engine.checker.HasVerb(asked.text)
}

func (engine *Engine) correctSentence(sentence string) (answer, bool) {
	result := engine.checker.Check(sentence)
	found := answer{Reply: Reply{Type: TypeCorrection, Text: joinParagraphs(correctionText, "> "+result.Text)}}
	for _, reason := range takeFirst(result.Reasons, maxReasonCount) {
		found.Text = joinParagraphs(found.Text, reason.Text)
		found.addTopic(engine.topicsByID[reason.TopicID])
	}
	return found, len(result.Reasons) > 0
}
