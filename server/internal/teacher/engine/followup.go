package engine

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/request"
)

var (
	// A reply names its subject as a dictionary entry's heading, or in the first bold text of its first line.
	entryHeadingRegexp = regexp.MustCompile(`(?m)^\*\*([^*\n]+)\*\* /`)
	replyTitleRegexp   = regexp.MustCompile(`^[^*\n]*\*\*([^*\n]+)\*\*`)
)

func (engine *Engine) readContext(history []Message) request.Context {
	var context request.Context
	for _, message := range history {
		if message.Role == RoleUser {
			context.PreviousMessage = message.Text
		}
	}
	return context
}

// subject is what a reply was about: dictionary entries or an explanation.
type subject struct {
	words       []*catalog.Word
	explanation *explanation
}

// findSubject reads the subject from the latest reply that has one, so that no question is answered twice.
func (engine *Engine) findSubject(history []Message) subject {
	for _, message := range slices.Backward(history) {
		if message.Role != RoleTeacher || isFixedText(message.Text) {
			continue
		}
		title := findSubmatch(replyTitleRegexp, message.Text)
		index := slices.IndexFunc(engine.explanations, func(candidate explanation) bool { return candidate.title == title })
		if index >= 0 {
			return subject{explanation: &engine.explanations[index]}
		}
		if headword := findSubmatch(entryHeadingRegexp, message.Text); headword != "" {
			title = headword
		}
		return subject{words: engine.lexicon.FindEnglish(title)}
	}
	return subject{}
}

func findSubmatch(pattern *regexp.Regexp, text string) string {
	if parts := pattern.FindStringSubmatch(text); parts != nil {
		return parts[1]
	}
	return ""
}

// clarifySubject answers aspect about the last word, or gives the last topic in Bangla.
func (engine *Engine) clarifySubject(aspect request.Aspect, history []Message) (answer, bool) {
	previous := engine.findSubject(history)
	switch {
	case len(previous.words) > 0:
		return engine.describeWords(previous.words[0].Headword, previous.words, aspect), true
	case previous.explanation == nil || previous.explanation.topic == nil:
		return answer{}, false
	default:
		topic := previous.explanation.topic
		result := createAnswer(TypeGrammar, formatTitle(previous.explanation.title), extractProse(topic.ExplanationBn), openTopicText)
		result.addTopic(topic)
		return result, true
	}
}

// addExamples gives up to count examples of the last subject that the conversation has not shown yet.
func (engine *Engine) addExamples(count int, history []Message) (answer, bool) {
	var result answer
	var title string
	var candidates []catalog.Example
	switch previous := engine.findSubject(history); {
	case len(previous.words) > 0:
		word := previous.words[0]
		result.Type, result.Links = TypeDefinition, []Link{createWordLink(word)}
		title, candidates = word.Headword, engine.sentences.listExamples(word)
	case previous.explanation != nil && previous.explanation.topic != nil:
		result.Type = TypeGrammar
		result.addTopic(previous.explanation.topic)
		title, candidates = previous.explanation.title, listQuotedExamples(previous.explanation.topic.ExplanationBn)
	default:
		return answer{}, false
	}
	examples := selectUnseenExamples(candidates, count, history)
	result.Text = joinParagraphs(fmt.Sprintf(moreExamplesText, title), formatExamples(examples))
	if examples == nil {
		result.Type, result.Text = TypeUnknown, fmt.Sprintf(noMoreExamplesText, title)
	}
	return result, true
}

func selectUnseenExamples(candidates []catalog.Example, count int, history []Message) []catalog.Example {
	var shownText string
	for _, message := range history {
		shownText += strings.ReplaceAll(message.Text, "*", "")
	}
	var examples []catalog.Example
	for _, candidate := range candidates {
		if len(examples) < count && !strings.Contains(shownText, candidate.TextEn) {
			examples = append(examples, candidate)
			shownText += candidate.TextEn
		}
	}
	return examples
}

// extractProse returns the first paragraphs of markdown that are not headings or tables.
func extractProse(markdown string) string {
	const maxProseLength = 800
	var prose string
	for paragraph := range strings.SplitSeq(markdown, "\n\n") {
		lines := slices.DeleteFunc(strings.Split(paragraph, "\n"), func(line string) bool {
			return strings.HasPrefix(line, "#") || strings.HasPrefix(line, "|")
		})
		extended := joinParagraphs(prose, strings.Join(lines, "\n"))
		if prose != "" && len([]rune(extended)) > maxProseLength {
			break
		}
		prose = extended
	}
	return prose
}
