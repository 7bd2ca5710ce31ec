package engine

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/safety"
)

// impersonalReplyTypes answer a message's wording and not what it says.
var impersonalReplyTypes = []string{TypeCorrection, TypeNoErrorFound, TypeTranslation, TypeUnknown}

// addHelpline returns reply's text, with the emergency number if message may be distress that
// safety.Classify missed: it has a worrying word, or it is no question about English and was not understood.
func addHelpline(reply Reply, message string) string {
	isNotUnderstood := strings.HasPrefix(reply.Text, unknownText) || strings.HasPrefix(reply.Text, noTranslationText)
	switch {
	case slices.Contains(impersonalReplyTypes, reply.Type) && safety.IsWorrying(message):
		return joinParagraphs(worryText, reply.Text)
	case isNotUnderstood && len(strings.Fields(message)) >= minSentenceWordCount && !request.MentionsLearning(message):
		return joinParagraphs(reply.Text, worryText)
	default:
		return reply.Text
	}
}
