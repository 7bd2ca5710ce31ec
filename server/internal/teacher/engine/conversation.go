package engine

import (
	"fmt"
	"slices"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"moyna/server/internal/teacher/engine/conversation"
	"moyna/server/internal/teacher/engine/request"
)

const (
	// introductionKeyword names the topic that follows a learner's introduction.
	introductionKeyword = "introduction"
	// A conversation survives this many replies about something else, such as a word's meaning.
	maxInterruptionCount      = 1
	maxGentleCorrectionLength = 600
)

// findPosition returns the question that awaits an answer, after at most maxSkippedCount other replies.
func (engine *Engine) findPosition(history []Message, maxSkippedCount int) (conversation.Position, bool) {
	for _, message := range slices.Backward(history) {
		if message.Role != RoleTeacher {
			continue
		}
		if position, isFound := engine.guide.FindPosition(message.Text); isFound {
			return position, true
		}
		if maxSkippedCount--; maxSkippedCount < 0 {
			break
		}
	}
	return conversation.Position{}, false
}

// findOpenQuestion is findPosition for a conversation that has not ended.
func (engine *Engine) findOpenQuestion(history []Message) (conversation.Position, bool) {
	if !entryHeadingRegexp.MatchString(getLastReply(history)) {
		return engine.findPosition(history, 0)
	}
	return engine.findPosition(history, maxInterruptionCount)
}

func (engine *Engine) startConversation(reading request.Request, history []Message) (answer, bool) {
	level, lastLevel := reading.Level, request.EasyLevel
	if position, isFound := engine.findPosition(history, len(history)); isFound {
		lastLevel = position.Topic.Level
	}
	switch level {
	case request.SameLevel:
		level = lastLevel
	case request.HarderLevel:
		level = min(lastLevel+1, request.HardLevel)
	}
	topic := engine.guide.FindTopic(reading.Text)
	if topic == nil {
		topic = engine.guide.SelectTopic(level, joinHistory(history))
	}
	if topic == nil {
		return answer{}, false
	}
	return createAnswer(TypeConversation, conversation.FormatOpening(topic), conversation.Position{Topic: topic}.FormatQuestion()), true
}

func formatGreeting(name string) string {
	if name == "" {
		return "Nice to meet you!"
	}
	return fmt.Sprintf("Nice to meet you, %s!", cases.Title(language.English).String(name))
}

func (engine *Engine) greetLearner(reading request.Request) (answer, bool) {
	result := createAnswer(TypeConversation, formatGreeting(reading.Name)+" "+introductionText, engine.correctGently(reading.Text))
	if topic := engine.guide.FindTopic(introductionKeyword); topic != nil {
		result.Text = joinParagraphs(result.Text, conversation.Position{Topic: topic}.FormatQuestion())
	}
	return result, true
}

func (engine *Engine) continueConversation(reading request.Request, history []Message) (answer, bool) {
	position, isFound := engine.findOpenQuestion(history)
	if !isFound {
		return answer{}, false
	}
	reaction := position.React(reading.Text)
	if reading.Name != "" {
		reaction = formatGreeting(reading.Name)
	}
	return createAnswer(TypeConversation, reaction, engine.correctGently(reading.Text), position.FormatNextQuestion()), true
}

// deflectQuestion asks the open question again, unless that question told the learner to ask one.
func (engine *Engine) deflectQuestion(reading request.Request, history []Message) (answer, bool) {
	position, isFound := engine.findOpenQuestion(history)
	if !isFound || position.ExpectsQuestion() {
		return answer{}, false
	}
	return createAnswer(TypeConversation, questionBackText, engine.correctGently(reading.Text), position.FormatQuestion()), true
}

// helpConversation translates an answer that was given in Bangla, or shows a sample, and asks again.
func (engine *Engine) helpConversation(text string, history []Message) (answer, bool) {
	position, isFound := engine.findOpenQuestion(history)
	if !isFound {
		return answer{}, false
	}
	help := position.FormatSample()
	if translation, isTranslated := engine.translateSentence(text); text != "" && isTranslated {
		help = translation.Text
	}
	return createAnswer(TypeConversation, help, tryAgainText, position.FormatQuestion()), true
}

// correctGently returns "" for an answer without errors. It leaves room for the reaction and the next question.
func (engine *Engine) correctGently(text string) string {
	correction, hasError := engine.correctSentence(text)
	switch {
	case !hasError:
		return ""
	case utf8.RuneCountInString(correction.Text) > maxGentleCorrectionLength:
		return longCorrectionText
	default:
		return gentleCorrectionText + " " + correction.Text
	}
}
