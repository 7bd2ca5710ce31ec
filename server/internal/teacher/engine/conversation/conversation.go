// Package conversation leads a learner through the questions of a written topic. It stores nothing:
// the last question in the chat's history is the position.
package conversation

import (
	"fmt"
	"math/rand/v2"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

const (
	openingText = "Let's talk about **%s** (%s). Answer in English. Write *help* for a sample answer, or *stop* to finish (ইংরেজিতে উত্তর দিন)."
	sampleText  = "You could answer like this, with your own details (নিজের কথা বসিয়ে এভাবে বলতে পারেন):\n\n> %s"
	closingText = "That was my last question on this topic. Well done (খুব ভালো চর্চা হলো)! Write *another topic* or *harder topic* to go on."
)

// Every question is written in bold, with its Bangla below, at the end of a reply.
var questionRegexp = regexp.MustCompile(`\*\*([^*\n]+)\*\*\n([^\n]+)$`)

// Position is the question that awaits an answer.
type Position struct {
	Topic     *catalog.Conversation
	TurnIndex int
}

// Guide is immutable after New.
type Guide struct {
	topics              []catalog.Conversation
	positionsByQuestion map[string]Position
}

// New indexes topics.
func New(topics []catalog.Conversation) *Guide {
	guide := &Guide{topics: topics, positionsByQuestion: map[string]Position{}}
	for topicIndex := range topics {
		for turnIndex := range topics[topicIndex].Turns {
			position := Position{&topics[topicIndex], turnIndex}
			guide.positionsByQuestion[position.FormatQuestion()] = position
		}
	}
	return guide
}

// FindPosition returns the question that reply ends with, if it is still published.
func (guide *Guide) FindPosition(reply string) (Position, bool) {
	position, isFound := guide.positionsByQuestion[questionRegexp.FindString(reply)]
	return position, isFound
}

// FindTopic returns the topic that has the most keywords in text, or nil.
func (guide *Guide) FindTopic(text string) *catalog.Conversation {
	var words []string
	for _, word := range bangla.SplitWords(text) {
		words = append(words, bangla.ListStems(word)...)
	}
	var best *catalog.Conversation
	bestCount := 0
	for index, topic := range guide.topics {
		count := len(slices.DeleteFunc(slices.Clone(topic.Keywords), func(keyword string) bool { return !slices.Contains(words, bangla.BuildKey(keyword)) }))
		if count > bestCount {
			best, bestCount = &guide.topics[index], count
		}
	}
	return best
}

// SelectTopic returns a random topic of level that shownText has no question of, or any if it has them all.
// It returns nil if the level has no topic.
func (guide *Guide) SelectTopic(level int, shownText string) *catalog.Conversation {
	var selected *catalog.Conversation
	for _, index := range rand.Perm(len(guide.topics)) {
		topic := &guide.topics[index]
		if topic.Level != level {
			continue
		}
		selected = topic
		if !slices.ContainsFunc(topic.Turns, func(turn catalog.ConversationTurn) bool { return strings.Contains(shownText, turn.QuestionEn) }) {
			break
		}
	}
	return selected
}

// FormatOpening names the topic and says how to take part.
func FormatOpening(topic *catalog.Conversation) string {
	return fmt.Sprintf(openingText, topic.TitleEn, topic.TitleBn)
}

func (position Position) getTurn() catalog.ConversationTurn {
	return position.Topic.Turns[position.TurnIndex]
}

// FormatQuestion returns the question in both languages. It must end the reply.
func (position Position) FormatQuestion() string {
	return fmt.Sprintf("**%s**\n%s", position.getTurn().QuestionEn, position.getTurn().QuestionBn)
}

// FormatSample shows one way to answer the question.
func (position Position) FormatSample() string {
	return fmt.Sprintf(sampleText, position.getTurn().SampleEn)
}

// FormatNextQuestion returns the closing words after the last question.
func (position Position) FormatNextQuestion() string {
	if position.TurnIndex++; position.TurnIndex == len(position.Topic.Turns) {
		return closingText
	}
	return position.FormatQuestion()
}

// ExpectsQuestion reports whether the turn is a role play in which the learner asks something.
func (position Position) ExpectsQuestion() bool {
	return strings.Contains(position.getTurn().SampleEn, "?")
}
