package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
	"moyna/server/internal/teacher/engine/solver"
)

const (
	minSentenceWordCount = 2
	maxQuotationCount    = 4

	checkWords     = `(?:grammatically )?(?:correct|right|wrong|ok|okay)(?: english)?(?: or (?:not|wrong|incorrect))?`
	sentenceWords  = `(?:this|my|the|it|that)(?: following)?(?: sentence| english| grammar| line)?`
	romanisedWords = `(?:bola|bolle|likhle|lekha|ei|eta|eita|ata|sentence ?ta|sentence ?ti|bakko ?t[ai]|ki|thik|sothik|shothik|vul|bhul|naki|kothay|keno|correct kore?\w*|check kore?\w*)`
)

var (
	checkRequestPattern = bangla.CompilePattern(
		`^(please |plz |can you |could you )*(correct|check|fix)`, `(grammar|sentence) check`, `^spelling check \S+ \S+`, `^tell me if (it|this) is (correct|right)`, `^why is .* wrong$`, `is wrong why$`, `(sentence|bakko|line|lekha) ?t[ai] (ektu )?dekh\w+`, `\S+ \S+ naki \S+ \S+`, `(correct|check|fix) (this|it|my|kor\w+|কর\S*|please)`, `correction`,
		`is (this|it|that|my|the) (\w+ )?`+checkWords, `^is .* (correct|grammatical)( english| or \w+)?$`, `(correct|right) or (not|wrong|incorrect)`,
		`(any|the|a|my) (mistakes?|errors?) (in|here)`, `find the (mistakes?|errors?)`, `wrong (with|in)`, `which (one |sentence )?is (correct|right)`, `can i say`,
		`ঠিক|সঠিক|শুদ্ধ|ভুল\S*|সংশোধন|চেক|কারেক্ট|thik|s?h?othik|vul|bhul|(ki|কি) (correct|right)|(bola|lekha) (ki )?(jabe|jay)$`,
	)
	quotedRegexp     = regexp.MustCompile(`["“]([^"“”]+)["”]|(?:^|\s)'(.+?)'(?:[\s?.,]|$)`)
	englishRunRegexp = regexp.MustCompile(`[A-Za-z][A-Za-z0-9 ,.'?!:\-]*`)
	requestPrefixes  = regexp.MustCompile(`(?i)^(?:[^?]*\b(?:thik|sothik|vul|ki correct)\b[^?]*\? +\b|[^:]*\b(?:correct\w*|check|fix|mistakes?|errors?|wrong|right|thik|vul|sentence|dekh\w+)\b[^:]*:|` +
		`(?:please |plz |can you |could you )*(?:correct|check|fix)(?: (?:this|my|the)(?: sentence| english| grammar)| this| it)?(?: please)?|` +
		`is ` + sentenceWords + ` ` + checkWords + `(?: to say)?|which (?:one |sentence )?is (?:correct|right)|can i say|` +
		`(?:what is|what's) wrong (?:with|in)(?: this sentence)?|find the (?:mistakes?|errors?)(?: in)?|(?:` + romanisedWords + `\b ?)+(?:ache|ase|kore dao|kore din|dao|din)?)[\s:,?.\-]*`)
	requestSuffixes = regexp.MustCompile(`(?i)[\s,\-]*\b(?:is ` + sentenceWords + ` ` + checkWords + `|is (?:correct|right|wrong)(?: or \w+)?|(?:correct|right) or \w+|` +
		`(?:please )?(?:correct|check|fix) (?:it|this|please)(?: sentence)?(?: please)?|(?:sentence )?` + romanisedWords + `\b.*|sentence)[\s?.]*$`)
	verdictSuffixRegexp = regexp.MustCompile(`(?i)([.?!])\s*(?:correct|right)\s*\??$|\s(?:is (?:it |this |that )?)?(?:grammatically )?(?:correct|ok) ?\?$`)
	quotedCheckRegexp   = regexp.MustCompile(`(?i)^is ["“].+["”] ` + checkWords + `\??$`)
	canSayRegexp        = regexp.MustCompile(`["”] (ki )?(bolte pari|bola jay|bola jabe)`)
	isCorrectRegexp     = regexp.MustCompile(`(?i)^is (.+ .+) (?:correct|grammatical)(?: english)?\??$`)
	alternativeRegexp   = regexp.MustCompile(`(?i),? (?:or|naki|na) | / `)
	sentenceWordPattern = bangla.CompilePattern(`i|me|my|you|your|he|him|his|she|her|it|we|our|they|their|this|that|the|an?|am|is|are|was|were|ha(s|ve|d)|do(es)?|did|to|not|\w+n't`)
	// With a word about learning, these start a request and not a sentence to check.
	requestOpeningPattern = bangla.CompilePattern(`^((sir|please|plz) )?((can|could|should|will) (i|you)|is it possible|test|give|teach|tell|help|show|suggest|explain)`)
	bracketedVerbRegexp   = regexp.MustCompile(`\w \((not )?[a-z]+\) \w`)
	// termQuestionPattern asks about a term, which needs no article: "what is joining date".
	termQuestionPattern = bangla.CompilePattern(`^what is \w+( \w+)?$`)
	helpWordPattern     = bangla.CompilePattern(`how|what|help`)
	needPattern         = bangla.CompilePattern(`need|want|how|what|help`)
	// wishPattern shows that a remark about learning asks for advice.
	wishPattern = bangla.CompilePattern(`(want|need|how) to (learn|improve|speak)|(don'?t|do not|can'?t|cannot) (know|understand|speak|remember)|weak|help`)
	// unaskedCheckPattern is a subject or a verb that a learner's own sentence has, and the name of a topic lacks.
	unaskedCheckPattern = bangla.CompilePattern(`i|you|he|she|it|we|they|my|our|his|her|this|there|am|is|are|was|were|ha(s|ve|d)|\w+ed`)
	// occasionPattern asks when a phrase is suitable, which the checker cannot tell.
	occasionPattern = bangla.CompilePattern(`(to|i) say \w+( \w+)? (when|while|to (my|a|the))`)
	choicePattern   = bangla.CompilePattern(`which|কোনটা|কোনটি|konta|নাকি|naki`)
)

func listQuotations(text string) []string {
	var quotations []string
	for _, parts := range quotedRegexp.FindAllStringSubmatch(text, maxQuotationCount) {
		quotations = append(quotations, parts[1]+parts[2])
	}
	return quotations
}

// listSentences returns the English that a request asks to have checked: one text, or alternatives.
func listSentences(msg message) []string {
	sentences := listQuotations(msg.text)
	if sentences == nil {
		for _, run := range englishRunRegexp.FindAllString(msg.text, -1) {
			run = requestPrefixes.ReplaceAllString(strings.TrimSpace(run), "")
			run = verdictSuffixRegexp.ReplaceAllString(run, "$1")
			run = isCorrectRegexp.ReplaceAllString(run, "$1")
			alternatives := []string{run}
			if choicePattern.MatchString(msg.key) {
				alternatives = alternativeRegexp.Split(strings.TrimRight(run, "?"), -1)
			}
			for _, alternative := range alternatives {
				sentences = append(sentences, strings.Trim(requestSuffixes.ReplaceAllString(alternative, ""), " ,:-"))
			}
		}
	}
	return slices.DeleteFunc(sentences, func(sentence string) bool {
		return isBanglaText(sentence) || len(strings.Fields(sentence)) < minSentenceWordCount
	})
}

// banglaParticlePattern has romanised words that could also be typing errors in an English sentence.
var banglaParticlePattern = bangla.CompilePattern(`e|te|r|ar|sh?ob|(sh?ob)?sh?omoy|kono|besh?i|khali|prai|bar ?bar|gele|bolte|porte`)

// isBanglaText is true for either script, and for "rearrange e sob somoy", which has no English function word.
func isBanglaText(text string) bool {
	key := bangla.BuildKey(text)
	return bangla.HasLetter(text) || romanisedPattern.MatchString(key) || banglaParticlePattern.MatchString(key) && !sentenceWordPattern.MatchString(key)
}

// recogniseCheck reads "Is this correct: …". A written answer, such as "elder or older", outranks finding no error.
func recogniseCheck(msg message) []Request {
	// ঠিক and ভুল ask for a check, except inside a sentence to translate.
	if bangla.HasLetter(msg.sentenceToTranslate) {
		return nil
	}
	if occasionPattern.MatchString(msg.key) {
		return nil
	}
	if !checkRequestPattern.MatchString(msg.key) && !verdictSuffixRegexp.MatchString(msg.text) && !quotedCheckRegexp.MatchString(msg.text) &&
		!canSayRegexp.MatchString(msg.text) {
		return nil
	}
	sentences := listSentences(msg)
	if len(sentences) == 0 {
		return nil
	}
	var requests []Request
	for _, sentence := range sentences[:min(len(sentences), maxQuotationCount)] {
		requests = append(requests, Request{Kind: Correction, Text: sentence})
	}
	// Finding no error in the first of two versions would seem to choose it.
	if len(sentences) > 1 && choicePattern.MatchString(msg.key) {
		return append(requests, explain(retrieval.StrongScore), Request{Kind: UndecidedChoice})
	}
	return append(requests, explain(retrieval.StrongScore), Request{Kind: NoErrorFound, Text: sentences[0]})
}

// recogniseBareSentence treats English that asks nothing about the language as a sentence to check.
func recogniseBareSentence(msg message) []Request {
	if msg.isEnglish && bracketedVerbRegexp.MatchString(msg.text) {
		exercise := solver.Exercise{Task: solver.Gap, Sentence: msg.text}
		return []Request{{Kind: Solution, Exercise: exercise}, {Kind: WorkedExample, Exercise: exercise}}
	}
	// A string of nouns, such as "taka poysa english", is not a sentence.
	isSentence := sentenceWordPattern.MatchString(msg.key) || strings.HasSuffix(msg.text, ".")
	isRequest := msg.isAboutLearning() && requestOpeningPattern.MatchString(msg.key) && !strings.HasSuffix(msg.text, ".")
	if !msg.isEnglish || len(msg.words) < minSentenceWordCount || !isSentence || isRequest || msg.hasLaterQuestion {
		return nil
	}
	correction := Request{Kind: Correction, Text: msg.text}
	isStatement := strings.HasSuffix(msg.text, ".") && !msg.isInterrogative()
	switch {
	case isStatement && !msg.isAboutLearning() && msg.aspect == AspectNone:
		return []Request{correction, explain(retrieval.StrongScore), {Kind: Statement, Text: msg.text}}
	case isStatement:
		return []Request{explain(retrieval.StrongScore), correction, {Kind: Statement, Text: msg.text}}
	case IsEverydaySentence(msg.text):
		return []Request{correction, {Kind: Translation, Text: msg.text}, explain(retrieval.AcceptedScore)}
	case msg.isAboutLearning() && msg.isInterrogative() || howPattern.MatchString(msg.key):
		return nil
	case wishPattern.MatchString(msg.key) && grammarTermPattern.MatchString(msg.key):
		return []Request{explain(retrieval.AcceptedScore), {Kind: Explanation, Text: grammarTermPattern.FindString(msg.key), MinScore: retrieval.AcceptedScore}}
	case msg.isAboutLearning() && wishPattern.MatchString(msg.key):
		return []Request{explain(retrieval.AcceptedScore), {Kind: NearestGuide, Text: msg.text}, correction}
	// "I have a interview tomorrow" has a word about learning, but asks for nothing.
	case msg.isAboutLearning() && ownSentencePattern.MatchString(msg.key) && !needPattern.MatchString(msg.key) && !skillPattern.MatchString(msg.key):
		return []Request{correction, explain(retrieval.AcceptedScore)}
	case msg.isAboutLearning():
		return []Request{explain(retrieval.AcceptedScore), correction}
	case factPattern.MatchString(msg.key) && offTopicPattern.MatchString(msg.key), termQuestionPattern.MatchString(msg.key):
		return nil
	case ownSentencePattern.MatchString(msg.key) && !msg.isInterrogative() && !needPattern.MatchString(msg.key):
		return []Request{correction, explain(retrieval.StrongScore), {Kind: Statement, Text: msg.text}}
	// The error in "I want to went abroad" outranks a guide to going abroad.
	case ownSentencePattern.MatchString(msg.key) && !msg.isInterrogative() && !helpWordPattern.MatchString(msg.key):
		return []Request{correction, explain(retrieval.StrongScore)}
	default:
		return []Request{explain(retrieval.StrongScore), correction}
	}
}

// skillPattern makes a learner's remark a request for advice: "i am feel shy to speak english".
var skillPattern = bangla.CompilePattern(`english|grammar|speak\w*|pronunciation|spelling|vocabulary|tenses?|words?|ielts|confus\w+|nervous|afraid`)
