package engine

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

const (
	quizText        = "Try this one. Write the letter of your answer (সঠিক উত্তরের অক্ষরটি লিখুন)."
	rightAnswerText = "Right (ঠিক হয়েছে)! The answer is **%s**."
	wrongAnswerText = "Not quite (হয়নি). The answer is **%s**."
	nextQuizText    = "Write *next* for another question (আরেকটির জন্য next লিখুন)."
	optionLetters   = "abcdef"
)

// quizQuestion is a grammar exercise with one right option.
type quizQuestion struct {
	exercise catalog.Exercise
	topic    *catalog.GrammarTopic
}

func (engine *Engine) indexQuizQuestions(topics []catalog.GrammarTopic) {
	engine.quizQuestionsByText = map[string]quizQuestion{}
	for _, topic := range topics {
		for _, exercise := range topic.Exercises {
			isChoice := exercise.Type == catalog.TypeFill || exercise.Type == catalog.TypeMultipleChoice
			if isChoice && len(exercise.Options) > 1 && len(exercise.Options) <= len(optionLetters) && exercise.PromptEn != "" {
				question := quizQuestion{exercise, engine.topicsByID[topic.ID]}
				engine.quizQuestionsByText[question.format()] = question
			}
		}
	}
}

// listOptions sorts them, because the content may always list the answer first.
func (question quizQuestion) listOptions() []string {
	return slices.Sorted(slices.Values(question.exercise.Options))
}

func (question quizQuestion) format() string {
	var options []string
	for index, option := range question.listOptions() {
		options = append(options, fmt.Sprintf("- %c) %s", optionLetters[index], option))
	}
	return joinParagraphs(formatTopicTitle(question.topic), quizText, question.exercise.PromptEn+"\n"+question.exercise.PromptBn, strings.Join(options, "\n"))
}

func getLastReply(history []Message) string {
	if len(history) == 0 {
		return ""
	}
	return history[len(history)-1].Text
}

func (engine *Engine) hasQuiz(history []Message) bool {
	_, isOpen := engine.quizQuestionsByText[getLastReply(history)]
	return isOpen || strings.HasSuffix(getLastReply(history), nextQuizText)
}

// askQuizQuestion prefers the topic that the message names, then that of the last reply.
func (engine *Engine) askQuizQuestion(current turn) (answer, bool) {
	source := engine.findSubject(current.history).explanation
	if named := engine.listExplanations(current, retrieval.AcceptedScore); named != nil && named[0].topic != nil {
		source = named[0]
	}
	shownText := joinHistory(current.history)
	var texts []string
	for text, question := range engine.quizQuestionsByText {
		if (source == nil || source.topic == nil || source.topic == question.topic) && !strings.Contains(shownText, question.exercise.PromptEn) {
			texts = append(texts, text)
		}
	}
	if texts == nil {
		return answer{}, false
	}
	return createAnswer(TypeGrammar, texts[rand.IntN(len(texts))]), true
}

// markQuizAnswer accepts an option's letter or its text.
func (engine *Engine) markQuizAnswer(key string, history []Message) (answer, bool) {
	question, isOpen := engine.quizQuestionsByText[getLastReply(history)]
	options := question.listOptions()
	index := slices.IndexFunc(options, func(option string) bool { return bangla.BuildKey(option) == key })
	if len(key) == 1 && strings.Contains(optionLetters[:len(options)], key) {
		index = strings.Index(optionLetters, key)
	}
	if !isOpen || index < 0 {
		return answer{}, false
	}
	verdict := fmt.Sprintf(wrongAnswerText, question.exercise.Answer[0])
	if slices.Contains(question.exercise.Answer, options[index]) {
		verdict = fmt.Sprintf(rightAnswerText, options[index])
	}
	result := createAnswer(TypeGrammar, formatTopicTitle(question.topic), verdict, question.exercise.ExplanationBn, nextQuizText)
	result.addTopic(question.topic)
	return result, true
}
