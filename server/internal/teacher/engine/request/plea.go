package request

import (
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

var (
	// laterQuestionRegexp finds a question or a request that follows a remark, with or without a mark between them.
	laterQuestionRegexp = regexp.MustCompile(`(?i)\w[.!] +(?:(?:so|now|sir|please|plz),? )*(?:what|which|how|why|where|when|is|are|can|should|do|does|will|tell|give|suggest|help) [^.!]*$|` +
		`\w,? (?:what|which|how) (?:\w+ ){0,2}(?:(?:should|can|do) i|this app) |` +
		`^(?:sir )?i am .* (?:how i (?:can )?(?:learn|improve|speak)|i want (?:to )?learn english)`)
	// runOnQuestionPattern is a question on what to say or do, which broken English joins to its remark: "… how i tell him".
	runOnQuestionPattern = bangla.CompilePattern(`\S+ \S+ (what|how)( (i|we|to|can|should|will)){0,2} (say|tell|ask|explain|do|write|reply|answer|speak|talk|improve|learn|use)`, `\S+ \S+ \S+ how to \w+`)
	// reportedQuestionPattern is a question word that the sentence's own verb governs: "I do not know what to say".
	reportedQuestionPattern = bangla.CompilePattern(`(kn[oe]w\w*|learn\w*|underst\w+|forg[eo]t\w*|remember\w*|sure|wonder\w*|decide\w*|ask\w*|(explain|show|teach|see)\w*|taught|idea|out|on|and|said|says?|tells?|told|love|like|me|us|you|him|her|them|about|is|was|of) (what|how)`)
	// studyPleaPattern asks for help with English itself.
	studyPleaPattern = bangla.CompilePattern(`english .*((please|plz|pls) help( me)?|help me( please| plz)?)$`, `need english for`, `i (am )?want (to )?know about`,
		`(not|no|don'?t) know how (to )?use (\w+ )?(tense|verb|article|preposition)s?`)
)

// HasLaterQuestion is true for "I am a driver. which words do I need", which wants an answer and no correction.
// A final full stop marks a practice sentence instead.
func HasLaterQuestion(text string) bool {
	if laterQuestionRegexp.MatchString(text) {
		return true
	}
	key := bangla.BuildKey(text)
	isRunOn := runOnQuestionPattern.MatchString(key) && !reportedQuestionPattern.MatchString(key)
	return !strings.HasSuffix(text, ".") && (isRunOn || studyPleaPattern.MatchString(key))
}

var (
	// everydayOpeningPattern starts what a learner says to another person.
	everydayOpeningPattern = bangla.CompilePattern(`^(please )?(give|show|tell|bring|make|pass) me`, `^what time`)
	// lessonRequestPattern shows that such an opening asks the teacher for something.
	lessonRequestPattern = bangla.CompilePattern(`about|how|what (to|is)|why|when|where|or|and|some|list|names?|examples?|tips?|advice|routine|\d+`)
)

// IsEverydaySentence is true for "give me water please", whose words name no topic of grammar.
func IsEverydaySentence(text string) bool {
	key := bangla.BuildKey(text)
	return everydayOpeningPattern.MatchString(key) && !lessonRequestPattern.MatchString(key) && !grammarTermPattern.MatchString(key) && !MentionsLearning(text)
}
