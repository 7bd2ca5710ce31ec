package catalog

import "strings"

// KindConversation names the kind of a Conversation.
const KindConversation = "conversation"

func init() {
	register(Kind{
		Name:        KindConversation,
		NewItem:     func() Item { return &Conversation{} },
		FilePattern: "conversations/*.json",
		ParseFile:   parseArray,
		IDField:     "titleEn",
	})
}

// Conversation is a topic on which the teacher asks the learner questions.
type Conversation struct {
	ID      string `json:"id"`
	Level   int    `json:"level"`
	TitleEn string `json:"titleEn"`
	TitleBn string `json:"titleBn"`
	// Keywords choose the topic when a learner names one.
	Keywords []string           `json:"keywords"`
	Turns    []ConversationTurn `json:"turns"`
}

// ConversationTurn is one question. ReactionEn must suit any answer that matches no KeywordReaction.
type ConversationTurn struct {
	QuestionEn       string            `json:"questionEn"`
	QuestionBn       string            `json:"questionBn"`
	SampleEn         string            `json:"sampleEn"`
	ReactionEn       string            `json:"reactionEn"`
	KeywordReactions []KeywordReaction `json:"keywordReactions,omitempty"`
}

// KeywordReaction is the teacher's reaction to an answer that has one of Keywords.
type KeywordReaction struct {
	Keywords []string `json:"keywords"`
	TextEn   string   `json:"textEn"`
}

// Locate implements Item. Only the server reads a conversation, so it has no chunk.
func (conversation Conversation) Locate() Location {
	return Location{ID: conversation.ID, SortOrder: conversation.Level}
}

// Summarize implements Item.
func (conversation Conversation) Summarize() Summary {
	category := map[int]string{1: "Easy", 2: "Medium", 3: "Hard"}[conversation.Level]
	return Summary{Title: conversation.TitleEn, Subtitle: conversation.TitleBn, Category: category}
}

// DeriveFields implements Item.
func (conversation *Conversation) DeriveFields(publishedID string) (err error) {
	conversation.ID, err = deriveID(publishedID, "", conversation.TitleEn)
	return err
}

// Validate returns the conversation's problems.
func (conversation Conversation) Validate() []Problem {
	c := newChecker()
	c.checkID(conversation.ID)
	c.checkRange("level", "level", conversation.Level, 1, 3)
	c.checkConversationText("titleEn", conversation.TitleEn)
	c.checkBangla("titleBn", conversation.TitleBn)
	c.checkDistinctTexts("keywords", conversation.Keywords)
	c.checkRange("turns", "question count", len(conversation.Turns), 3, 10)
	var questions []string
	for index, turn := range conversation.Turns {
		c.enterElement("turns", index).checkConversationTurn(turn)
		questions = append(questions, turn.QuestionEn)
	}
	c.checkDistinctTexts("turns", questions)
	return *c.problems
}

func (c checker) checkConversationTurn(turn ConversationTurn) {
	c.checkConversationText("questionEn", turn.QuestionEn)
	c.checkBangla("questionBn", turn.QuestionBn)
	c.checkConversationText("sampleEn", turn.SampleEn)
	c.checkConversationText("reactionEn", turn.ReactionEn)
	for index, reaction := range turn.KeywordReactions {
		reactionChecker := c.enterElement("keywordReactions", index)
		reactionChecker.checkRange("keywords", "keyword count", len(reaction.Keywords), 1, 12)
		reactionChecker.checkDistinctTexts("keywords", reaction.Keywords)
		reactionChecker.checkConversationText("textEn", reaction.TextEn)
	}
}

// checkConversationText keeps a reply under its limit, and its question recognisable in the history.
func (c checker) checkConversationText(field, text string) {
	c.checkEnglish(field, text)
	c.checkRange(field, "byte count", len(text), 0, 160)
	if strings.ContainsAny(text, "*\n") {
		c.addProblem(field, "has an asterisk or a line break: %q", text)
	}
}
