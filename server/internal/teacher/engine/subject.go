package engine

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/checker"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/solver"
)

var (
	// A reply names its subject as a dictionary entry's heading, or in its first bold text.
	entryHeadingRegexp = regexp.MustCompile(`(?m)^\*\*([^*\n]+)\*\* /`)
	replyTitleRegexp   = regexp.MustCompile(`^[^*]*\*\*([^*\n]+)\*\*`)
	quotedLineRegexp   = regexp.MustCompile(`(?m)^> (.+)$`)
	listItemRegexp     = regexp.MustCompile(`(?m)^- .+$`)
	// These two match the marks of buildQuotation and selectAlternative.
	replacementRegexp         = regexp.MustCompile(`~~([^~]*)~~ \*\*([^*]*)\*\*`)
	rejectedAlternativeRegexp = regexp.MustCompile(`(?m)^- ~~([^~]+)~~:`)
	markRemover               = strings.NewReplacer("*", "", `\`, "")

	// completeHeadings open a correction that the learner may copy, and partialHeadings any other.
	completeHeadings = []string{correctedText, punctuatedText, choiceText}
	partialHeadings  = []string{severalChangesText, queriedText, partlyCorrectedText, partialChangesText}
)

// subject is what a reply was about: dictionary entries, an explanation or a translated sentence.
type subject struct {
	words       []*catalog.Word
	explanation *explanation
	// reasons are the Markdown of a solution's steps or a correction's reasons.
	reasons string
	// translation is the English sentence.
	translation string
}

func findSubmatch(pattern *regexp.Regexp, text string) string {
	if parts := pattern.FindStringSubmatch(text); parts != nil {
		return parts[1]
	}
	return ""
}

func containsAny(text string, parts []string) bool {
	return slices.ContainsFunc(parts, func(part string) bool { return strings.Contains(text, part) })
}

// findSubject reads the subject from the latest reply that has one, so that no question is answered twice.
func (engine *Engine) findSubject(history []Message) subject {
	for _, message := range slices.Backward(history) {
		if message.Role == RoleTeacher && !isFixedText(message.Text) {
			return engine.readSubject(message.Text)
		}
	}
	return subject{}
}

// findLastHeadword returns "" if the last subject was no word.
func (engine *Engine) findLastHeadword(history []Message) string {
	if words := engine.findSubject(history).words; len(words) > 0 {
		return words[0].Headword
	}
	return ""
}

func (engine *Engine) readSubject(reply string) subject {
	title := findSubmatch(replyTitleRegexp, reply)
	titled, headword := engine.findExplanation(title), findSubmatch(entryHeadingRegexp, reply)
	switch {
	case containsAny(reply, completeHeadings) || containsAny(reply, partialHeadings):
		return subject{explanation: engine.findCorrectionTopic(reply), reasons: extractReasons(reply)}
	case containsAny(reply, []string{solutionText, possibleOrderText}):
		return subject{explanation: titled, reasons: extractReasons(reply)}
	case strings.Contains(reply, translationText):
		return subject{translation: extractEnglish(reply)}
	case titled != nil:
		return subject{explanation: titled}
	case headword != "":
		return subject{words: engine.lexicon.FindEnglish(headword)}
	// The title of a model answer or a literature note is no word to define: "Hamlet" is not "hamlet".
	case strings.HasPrefix(reply, moreExamplesText), strings.HasPrefix(reply, "**") && !engine.literature.hasNote(title):
		return subject{words: engine.lexicon.FindEnglish(title)}
	default:
		return subject{}
	}
}

// findExplanation returns nil if none has this title.
func (engine *Engine) findExplanation(title string) *explanation {
	if index := slices.IndexFunc(engine.explanations, func(candidate explanation) bool { return candidate.title == title }); index >= 0 {
		return &engine.explanations[index]
	}
	return nil
}

// findCorrectionTopic checks the corrected text again, since the history has no links. It prefers
// a change of words to one of capitals, and returns nil if no finding has a topic.
func (engine *Engine) findCorrectionTopic(reply string) *explanation {
	original := findSubmatch(rejectedAlternativeRegexp, reply)
	if original == "" {
		original = replacementRegexp.ReplaceAllString(findSubmatch(quotedLineRegexp, reply), "$1")
	}
	_, findings := listFindings(truncateHistoryText(markRemover.Replace(original)))
	index := slices.IndexFunc(findings, func(finding checker.Finding) bool {
		return !isMinor(finding) && engine.topicsByID[finding.TopicID] != nil
	})
	if index < 0 {
		return nil
	}
	return engine.findExplanation(engine.topicsByID[findings[index].TopicID].TitleEn)
}

// extractReasons returns the quoted line of reply and the list below it.
func extractReasons(reply string) string {
	return joinParagraphs(quotedLineRegexp.FindString(reply), strings.Join(listItemRegexp.FindAllString(reply, -1), "\n"))
}

// extractEnglish returns the English of a translation in either direction.
func extractEnglish(reply string) string {
	if quotation := findSubmatch(quotedLineRegexp, reply); !bangla.HasLetter(quotation) {
		return quotation
	}
	return reply[strings.LastIndex(reply, "\n")+1:]
}

// findLastSentence returns the English sentence that a bare instruction, such as "ebar negative koro",
// refers to. It returns "" if the last subject was no sentence, or one that probably keeps an error.
func findLastSentence(history []Message) string {
	for index := len(history) - 1; index > 0; index-- {
		reply, message := history[index].Text, truncateHistoryText(history[index-1].Text)
		switch {
		case history[index].Role != RoleTeacher, isFixedText(reply), containsAny(reply, []string{reasonsText, moreExamplesText}):
			continue
		case containsAny(reply, completeHeadings):
			return markRemover.Replace(replacementRegexp.ReplaceAllString(findSubmatch(quotedLineRegexp, reply), "$2"))
		case strings.Contains(reply, translationText):
			return extractEnglish(reply)
		case !containsAny(reply, []string{solutionText, possibleOrderText, unsolvedText, noErrorText, statementText}):
			return ""
		}
		sentence := request.ExtractSentence(message)
		if solver.HasGap(sentence) {
			return findSubmatch(quotedLineRegexp, reply)
		}
		if sentence != "" {
			return sentence
		}
	}
	return ""
}
