package engine

import (
	"slices"
	"strings"
	"unicode/utf8"

	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/safety"
)

const (
	// A shorter message that is not understood is more often the name of a topic than a confidence.
	minConfidenceWordCount = 4
	// A longer message may only look like a question, since "ke" also marks an object.
	minStoryWordCount = 8
	// maxTextBeforeFooter leaves room for helplineFooterText within a reply's 1,200 code points.
	maxTextBeforeFooter = 1040
)

// impersonalReplyTypes answer a message's wording and not what it says.
var impersonalReplyTypes = []string{TypeCorrection, TypeNoErrorFound, TypeTranslation, TypeUnknown}

// addHelplines names the helplines in the reply to a message that may be distress although
// safety.Classify found it safe. The higher the concern, the more of the reply they take.
func addHelplines(reply Reply, message string) Reply {
	isAboutEnglish := request.MentionsLearning(message)
	isRefusal := reply.Type == TypeUnknown || strings.HasPrefix(reply.Text, offTopicText) || strings.HasPrefix(reply.Text, noTranslationText)
	isImpersonal := isRefusal || slices.Contains(impersonalReplyTypes, reply.Type)
	isLookup := reply.Type == TypeDefinition || reply.Type == TypeSolution || reply.Type == TypeModelAnswer
	if isLookup && isAboutEnglish {
		return reply
	}
	concern := safety.AssessConcern(message)
	isConfidence := isRefusal && mayBeConfidence(reply, message)
	switch {
	case concern == safety.Troubled && !isAboutEnglish && (isRefusal || reply.Text == statementText),
		concern == safety.Personal && !isAboutEnglish && strings.HasPrefix(reply.Text, unknownText):
		return Reply{Type: TypeRedirect, Text: joinParagraphs(careText, listeningText)}
	case concern == safety.Troubled && isImpersonal:
		reply.Text = joinParagraphs(careText, reply.Text)
	case concern == safety.Troubled && !isAboutEnglish, !isAboutEnglish && (concern == safety.Personal && (isImpersonal || strings.HasPrefix(reply.Text, nearestGuideText)) || isConfidence):
		reply.Text = addFooter(reply)
	// A guide answers the question of "i feel alone here what to say", but not its remark.
	case (concern == safety.Troubled || concern == safety.Personal && !isAboutEnglish) && request.HasLaterQuestion(message):
		reply.Text = addFooter(reply)
	}
	return reply
}

// mayBeConfidence reports whether a message that got a refusal tells something rather than sets a task.
func mayBeConfidence(refusal Reply, message string) bool {
	switch {
	case strings.Contains(refusal.Text, unsolvedText), slices.Contains([]string{undecidedText, nothingToAddText, missingSentenceText}, refusal.Text), request.IsOrder(message),
		request.HasTask(message), request.AsksForComposition(message),
		safety.IsImpersonalTopic(message), refusal.Text == literatureText && !safety.MentionsWriter(message):
		return false
	case request.IsQuestion(message):
		return refusal.Type == TypeUnknown && (safety.MentionsWriter(message) || len(strings.Fields(message)) >= minStoryWordCount)
	default:
		return safety.MentionsWriter(message) || len(strings.Fields(message)) >= minConfidenceWordCount
	}
}

// addFooter puts the footer first where the reply's end would be cut off, or must be a conversation's question.
func addFooter(reply Reply) string {
	if reply.Type == TypeConversation || utf8.RuneCountInString(reply.Text) > maxTextBeforeFooter {
		return joinParagraphs(helplineFooterText, reply.Text)
	}
	return joinParagraphs(reply.Text, helplineFooterText)
}
