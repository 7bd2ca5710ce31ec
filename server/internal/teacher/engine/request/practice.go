package request

import (
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

var (
	quizPattern = bangla.CompilePattern(
		`(quiz|mcq|কুইজ)\S*`, `test me`, `(give|set|need|want)( \w+){0,4} (exercises?|practice questions?)`, `give me a test$`, `(practice|অনুশীলন)\S* (\S+ ){0,3}(question|proshno|প্রশ্ন)`,
		`(exercise|test|porikkha|পরীক্ষা) (dao|den|din|daw|nao|nen|nin|naw|দাও|দিন|নাও|নিন)`,
	)
	quizWordPattern   = regexp.MustCompile(`\b(quiz|mcq|test|me|on|give|set|some|an?|exercises?|practice|questions?|proshno|next|another|more)\b`)
	nextQuizPattern   = bangla.CompilePattern(`^(next|another|more|again|aro|arekta|porer ?ta|আরও|আরো|আরেকটা|আরেকটি|পরেরটা)( \S+)?$`)
	quizAnswerPattern = regexp.MustCompile(`^(?:(?:ans|answer|uttor|উত্তর)(?: is)? )?(\S+(?: \S+){0,11}?)(?: hobe| হবে)?$`)

	literaturePattern = bangla.CompilePattern(
		`who (wrote|said|(is|was) the (author|writer|poet))`, `(author|writer|poet) of`, `written by`, `novel(s|ist)?|poems?|poets?|dramatist|playwright|literature|literary|tragedy`,
		`kar (lekha|ukti|rochona|line)|ke bole(ch|s)en|ke likh?e\w+|lekhok|(writer|author) (ke|কে)|natok\w*|villain|kobi|kobita\w*|uponnas\w*|কার (লেখা|উক্তি|রচনা)|কে লিখেছেন|(লেখক|কবি|উপন্যাস|সাহিত্য)\S*`,
	)
	wordClassRegexp = regexp.MustCompile(`^(?:what is )?(?:the )?(noun|verb|adjective|adverb)(?: form)? (?:of|from|for) ([a-z]+)$|` +
		`^([a-z]+) (?:er |ar |r |এর |theke |থেকে |শব্দের |word er )?(noun|verb|adjective|adverb)(?: form| রূপ)?(?: (?:ki|kii|hobe|bolo|bolen|dao|কী|কি|হবে|বলুন))*$`)
)

// recogniseQuiz reads a request for a practice question, and the answer to one.
func recogniseQuiz(msg message) []Request {
	switch {
	case quizPattern.MatchString(msg.key) && !msg.isTranslationRequest() && !howPattern.MatchString(msg.key), msg.context.HasQuiz && nextQuizPattern.MatchString(msg.key):
		return []Request{{Kind: QuizQuestion, Text: quizWordPattern.ReplaceAllString(msg.key, "")}}
	case msg.context.HasQuiz && quizAnswerPattern.MatchString(msg.key):
		return []Request{{Kind: QuizAnswer, Text: quizAnswerPattern.FindStringSubmatch(msg.key)[1]}}
	default:
		return nil
	}
}

// recogniseLiterature admits that there is no note, so that a near miss is not offered as the answer.
func recogniseLiterature(msg message) []Request {
	isQuestion := msg.isInterrogative() || !msg.isEnglish
	if !literaturePattern.MatchString(msg.key) || !isQuestion || msg.isTranslationRequest() || howPattern.MatchString(msg.key) {
		return nil
	}
	return []Request{explain(retrieval.AcceptedScore), {Kind: LiteratureMention, Text: msg.key}, {Kind: NearestGuide, Text: msg.text}, {Kind: UnknownLiterature}}
}

// recogniseWordClass reads "beautiful er noun ki" and "What is the adjective of success?".
func recogniseWordClass(msg message) []Request {
	parts := wordClassRegexp.FindStringSubmatch(msg.key)
	if parts == nil {
		return nil
	}
	word := parts[2] + parts[3]
	// "Proper noun" and "modal verb" name a kind, and ask for no form.
	if parts[3] != "" && msg.words[1] == parts[4] && !strings.Contains(msg.key, "form") {
		return nil
	}
	return []Request{{Kind: RelatedForm, Text: word, Category: parts[1] + parts[4]}}
}
