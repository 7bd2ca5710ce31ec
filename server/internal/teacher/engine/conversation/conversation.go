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
	openingText  = "Let's talk about **%s** (%s). Answer in English. Write *help* for a sample answer, or *stop* to finish (ইংরেজিতে উত্তর দিন)."
	sampleText   = "You could answer like this, with your own details (নিজের কথা বসিয়ে এভাবে বলতে পারেন):\n\n> %s"
	longerText   = "Try a whole sentence next time (পুরো বাক্যে বলার চেষ্টা করুন)."
	returnedText = "Thank you for asking, but I am a computer program, so your life is the interesting one!"
	neutralText  = "Thank you for telling me."
	closingText  = "That was my last question on this topic. Well done (খুব ভালো চর্চা হলো)! Write *another topic* or *harder topic* to go on."

	// A reply of this many words is a sentence rather than a fragment.
	minSentenceWordCount = 3
)

var (
	// Every question is written in bold, with its Bangla below, at the end of a reply.
	questionRegexp  = regexp.MustCompile(`\*\*([^*\n]+)\*\*\n([^\n]+)$`)
	returnedPattern = bangla.CompilePattern(`(and|what about|how about) you$`)
	yesNoRegexp     = regexp.MustCompile(`^(Am|Is|Are|Do|Does|Did|Have|Has|Can|Will|Would) [^.?]+\?$`)
	yesNoWords      = bangla.SplitWords("yes yeah no not never sometimes sure course little")
	// Sharing one of these with the question does not make an answer relevant.
	functionWords = bangla.SplitWords("i you my your a an the am is are in on at to of and it")
	negations     = bangla.SplitWords("no not never don't dont cannot can't nothing nobody")
)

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

// React returns the teacher's reaction to answer.
func (position Position) React(answer string) string {
	turn, words := position.getTurn(), bangla.SplitWords(answer)
	reaction := turn.ReactionEn
	if index := slices.IndexFunc(turn.KeywordReactions, func(candidate catalog.KeywordReaction) bool { return hasKeyword(words, candidate.Keywords) }); index >= 0 {
		reaction = turn.KeywordReactions[index].TextEn
	} else if ignoresQuestion(words, turn) {
		reaction = neutralText
	}
	if returnedPattern.MatchString(strings.Join(words, " ")) {
		reaction += " " + returnedText
	}
	if len(words) < minSentenceWordCount {
		reaction += " " + longerText
	}
	return reaction
}

// ignoresQuestion reports whether words answer a yes/no question with something else. Any words may answer an open one.
func ignoresQuestion(words []string, turn catalog.ConversationTurn) bool {
	expectedWords := slices.Concat(yesNoWords, bangla.SplitWords(turn.QuestionEn), bangla.SplitWords(turn.SampleEn))
	return yesNoRegexp.MatchString(turn.QuestionEn) && !slices.ContainsFunc(words, func(word string) bool {
		return slices.Contains(expectedWords, word) && !slices.Contains(functionWords, word)
	})
}

// hasKeyword ignores "cricket" in "I do not like cricket", and "no" anywhere but at the start.
func hasKeyword(words, keywords []string) bool {
	isNegated := slices.ContainsFunc(words, func(word string) bool { return slices.Contains(negations, word) })
	return slices.ContainsFunc(keywords, func(keyword string) bool {
		key := bangla.BuildKey(keyword)
		index := slices.Index(words, key)
		if key == "yes" || key == "no" {
			return index == 0
		}
		return index >= 0 && (!isNegated || slices.Contains(negations, key))
	})
}
