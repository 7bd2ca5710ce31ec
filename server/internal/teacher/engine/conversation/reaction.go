package conversation

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

const (
	longerText   = "Try a whole sentence next time (পুরো বাক্যে বলার চেষ্টা করুন)."
	returnedText = "Thank you for asking, but I am a computer program, so your life is the interesting one!"

	// A reply of this many words is a sentence rather than a fragment.
	minSentenceWordCount = 3
)

var (
	// neutralTexts suit any answer. Consecutive turns use different ones.
	neutralTexts = []string{"I see.", "Thank you for telling me.", "All right."}

	returnedPattern = bangla.CompilePattern(`(and|what about|how about) you$`)
	yesNoRegexp     = regexp.MustCompile(`^(Am|Is|Are|Do|Does|Did|Have|Has|Can|Will|Would) [^.?]+\?$`)
	yesNoWords      = bangla.SplitWords("yes yeah no never sometimes sure")
	endingRegexp    = regexp.MustCompile(`(ing|ed|es|e|s)$`)
	// Sharing one of these with the question does not make an answer relevant.
	generalWords = bangla.SplitWords(`i me you my your we our he his she her they their it a an the this that there am is are was were be do does did
		have has had can could will would should in on at to of for with from by about and or but because so not very much many some any one
		what which who when where why how like want go get good best most favourite now today please`)
	negations = bangla.SplitWords("no not never don't dont didn't didnt doesn't haven't cannot can't nothing nobody")
)

// React returns the teacher's reaction to answer. The written reaction needs a sign that answer is on the topic.
func (position Position) React(answer string) string {
	turn, words := position.getTurn(), bangla.SplitWords(answer)
	reaction := neutralTexts[position.TurnIndex%len(neutralTexts)]
	if index := slices.IndexFunc(turn.KeywordReactions, func(candidate catalog.KeywordReaction) bool { return hasKeyword(words, candidate.Keywords) }); index >= 0 {
		reaction = turn.KeywordReactions[index].TextEn
	} else if answersQuestion(words, turn) {
		reaction = turn.ReactionEn
	}
	if returnedPattern.MatchString(strings.Join(words, " ")) {
		reaction += " " + returnedText
	}
	if len(words) < minSentenceWordCount {
		reaction += " " + longerText
	}
	return reaction
}

// answersQuestion reports whether words say yes or no to a yes/no question, or share a content word with the
// question or its sample. "I have no best friend" shares one, but rejects what an open question assumes.
func answersQuestion(words []string, turn catalog.ConversationTurn) bool {
	expectedWords := bangla.SplitWords(turn.QuestionEn + " " + turn.SampleEn)
	isYesNo := yesNoRegexp.MatchString(turn.QuestionEn)
	if isYesNo && len(words) > 0 && slices.Contains(yesNoWords, words[0]) {
		return true
	}
	if !isYesNo && isNegated(words) && !isNegated(expectedWords) {
		return false
	}
	expectedStems := listContentStems(expectedWords)
	return slices.ContainsFunc(listContentStems(words), func(stem string) bool { return slices.Contains(expectedStems, stem) })
}

func listContentStems(words []string) []string {
	var stems []string
	for _, word := range words {
		if !slices.Contains(generalWords, word) {
			stems = append(stems, endingRegexp.ReplaceAllString(word, ""))
		}
	}
	return stems
}

func isNegated(words []string) bool {
	return slices.ContainsFunc(words, func(word string) bool { return slices.Contains(negations, word) })
}

// hasKeyword ignores "cricket" in "I do not like cricket", and "no" anywhere but at the start.
func hasKeyword(words, keywords []string) bool {
	return slices.ContainsFunc(keywords, func(keyword string) bool {
		key := bangla.BuildKey(keyword)
		index := slices.Index(words, key)
		if key == "yes" || key == "no" {
			return index == 0
		}
		return index >= 0 && (!isNegated(words) || slices.Contains(negations, key))
	})
}
