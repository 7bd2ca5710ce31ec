package engine

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/request"
)

const (
	maxLessonLength   = 800
	maxCandidateCount = 40
)

var (
	// A reply names its subject as a dictionary entry's heading, or in its first bold text.
	entryHeadingRegexp = regexp.MustCompile(`(?m)^\*\*([^*\n]+)\*\* /`)
	replyTitleRegexp   = regexp.MustCompile(`^[^*]*\*\*([^*\n]+)\*\*`)
)

func (engine *Engine) readContext(history []Message) request.Context {
	context := request.Context{HasQuiz: engine.hasQuiz(history)}
	_, context.IsInConversation = engine.findOpenQuestion(history)
	for _, message := range history {
		if message.Role == RoleUser {
			context.PreviousMessage = truncateHistoryText(message.Text)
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

// clarifySubject answers aspect about the last word, or explains the last subject in Bangla.
func (engine *Engine) clarifySubject(aspect request.Aspect, history []Message) (answer, bool) {
	previous := engine.findSubject(history)
	if len(previous.words) > 0 {
		return engine.describeWords(previous.words[0].Headword, previous.words, aspect), true
	}
	if previous.explanation == nil {
		return answer{}, false
	}
	current := previous.explanation
	result := createAnswer(TypeGrammar, formatTitle(current.title), simplerText, current.summaryBn,
		joinParagraphs(takeFirst(current.examples, maxExampleCount)...), askAgainText)
	if current.isTopic {
		result = createAnswer(TypeGrammar, formatTitle(current.title), extractProse(current.topic.ExplanationBn, maxLessonLength), openTopicText)
	}
	result.addTopic(current.topic)
	return result, true
}

// addExamples gives up to count examples of the last subject that the conversation has not shown yet.
func (engine *Engine) addExamples(count int, history []Message) (answer, bool) {
	var result answer
	var title string
	var candidates []string
	switch previous := engine.findSubject(history); {
	case len(previous.words) > 0:
		word := previous.words[0]
		result.Type, result.Links, title = TypeDefinition, []Link{createWordLink(word)}, word.Headword
		candidates = formatEachExample(takeFirst(engine.sentences.listExamples(word), maxCandidateCount))
	case previous.explanation != nil:
		result.Type, title, candidates = TypeGrammar, previous.explanation.title, previous.explanation.examples
		result.addTopic(previous.explanation.topic)
	default:
		return answer{}, false
	}
	examples := selectUnseenExamples(candidates, count, history)
	result.Text = joinParagraphs(fmt.Sprintf(moreExamplesText, title), joinParagraphs(examples...))
	if examples == nil {
		result.Type, result.Text = TypeUnknown, fmt.Sprintf(noMoreExamplesText, title)
	}
	return result, true
}

func joinHistory(history []Message) string {
	var texts []string
	for _, message := range history {
		texts = append(texts, message.Text)
	}
	return strings.Join(texts, "\n")
}

// selectUnseenExamples compares the first line of each candidate, which is its English.
func selectUnseenExamples(candidates []string, count int, history []Message) []string {
	shownText := strings.ReplaceAll(joinHistory(history), "*", "")
	var examples []string
	for _, candidate := range candidates {
		english, _, _ := strings.Cut(strings.TrimLeft(strings.ReplaceAll(candidate, "*", ""), ">- "), "\n")
		if len(examples) < count && !strings.Contains(shownText, english) {
			examples = append(examples, candidate)
			shownText += english
		}
	}
	return examples
}

// extractProse returns the first paragraphs of markdown that are not headings or tables.
func extractProse(markdown string, maxLength int) string {
	var prose string
	for paragraph := range strings.SplitSeq(markdown, "\n\n") {
		lines := slices.DeleteFunc(strings.Split(paragraph, "\n"), func(line string) bool {
			return strings.HasPrefix(line, "#") || strings.HasPrefix(line, "|")
		})
		extended := joinParagraphs(prose, strings.Join(lines, "\n"))
		if prose != "" && len([]rune(extended)) > maxLength {
			break
		}
		prose = extended
	}
	return prose
}
