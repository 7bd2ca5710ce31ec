package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/request"
)

const (
	maxLessonLength   = 800
	maxCandidateCount = 40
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

// clarifySubject answers aspect about the last word, or explains the last subject in Bangla.
func (engine *Engine) clarifySubject(aspect request.Aspect, history []Message) (answer, bool) {
	switch previous := engine.findSubject(history); {
	case len(previous.words) > 0:
		return engine.describeWords(previous.words[0].Headword, previous.words, aspect), true
	case previous.reasons != "":
		return explainReasons(previous), true
	case previous.translation != "":
		return engine.explainTranslation(previous.translation)
	case previous.explanation != nil:
		return previous.explanation.simplify(), true
	default:
		return answer{}, false
	}
}

func (source *explanation) simplify() answer {
	result := createAnswer(TypeGrammar, formatTitle(source.title), simplerText, source.summaryBn,
		joinParagraphs(takeFirst(source.examples, maxExampleCount)...), askAgainText)
	if source.isTopic {
		result = createAnswer(TypeGrammar, formatTitle(source.title), extractProse(source.topic.ExplanationBn, maxLessonLength), openTopicText)
	}
	result.addTopic(source.topic)
	return result
}

// explainReasons puts the rule after the reasons of a solution or a correction.
func explainReasons(previous subject) answer {
	source := previous.explanation
	if source == nil {
		return createAnswer(TypeGrammar, reasonsText, previous.reasons)
	}
	result := createAnswer(TypeGrammar, formatTitle(source.title), reasonsText, previous.reasons, source.summaryBn, openTopicText)
	result.addTopic(source.topic)
	return result
}

func (engine *Engine) explainTranslation(english string) (answer, bool) {
	lines, _ := engine.listEnglishGlosses(bangla.SplitWords(truncateHistoryText(english)))
	return createAnswer(TypeTranslation, formatTranslation(english), wordByWordText, strings.Join(takeFirst(lines, maxGlossCount), "\n"), wordOrderText), lines != nil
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
	case previous.translation != "":
		return engine.addSimilarSentences(previous.translation, count, history)
	default:
		return answer{}, false
	}
	examples := selectUnseenExamples(candidates, count, history)
	result.Text = joinParagraphs(moreExamplesText+" "+formatTitle(title)+":", joinParagraphs(examples...))
	if examples == nil {
		result.Type, result.Text = TypeUnknown, fmt.Sprintf(noMoreExamplesText, title)
	}
	return result, true
}

func (engine *Engine) addSimilarSentences(english string, count int, history []Message) (answer, bool) {
	words := bangla.SplitWords(truncateHistoryText(english))
	if len(words) == 0 {
		return answer{}, false
	}
	examples := selectUnseenExamples(formatEachExample(engine.sentences.listSimilar(words, maxCandidateCount)), count, history)
	return createAnswer(TypeTranslation, similarExamplesText, joinParagraphs(examples...)), examples != nil
}

func (engine *Engine) translateLastSentence(history []Message) (answer, bool) {
	sentence := truncateHistoryText(findLastSentence(history))
	if sentence == "" {
		return answer{}, false
	}
	if result, isTranslated := engine.translateSentence(sentence); isTranslated {
		return result, true
	}
	return engine.glossWords(sentence, false)
}

// transformLastSentence applies the task of exercise to the last sentence. It declines an exercise
// that it cannot solve, with its rule, only if the message is clearly an instruction.
func (engine *Engine) transformLastSentence(reading request.Request, history []Message) (answer, bool) {
	exercise := reading.Exercise
	if exercise.Sentence = findLastSentence(history); exercise.Sentence == "" {
		return createAnswer(TypeUnknown, missingSentenceText), reading.IsInstruction && len(history) > 0
	}
	if result, isSolved := engine.solveExercise(exercise); isSolved || !reading.IsInstruction {
		return result, isSolved
	}
	return engine.declineExercise(exercise)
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
