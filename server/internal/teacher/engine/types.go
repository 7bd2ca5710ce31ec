// Package engine answers a learner's question from the published content, with retrieval and rules,
// and optionally with a language model that the operator hosts.
package engine

import "moyna/server/internal/catalog"

// Reply types.
const (
	TypeDefinition   = "definition"
	TypeGrammar      = "grammar"
	TypeCorrection   = "correction"
	TypeNoErrorFound = "no_error_found"
	TypeTranslation  = "translation"
	TypeModelAnswer  = "model_answer"
	TypeSolution     = "solution"
	TypeConversation = "conversation"
	TypeRedirect     = "redirect"
	TypeUnknown      = "unknown"
	TypeGenerated    = "generated"
)

// Link types.
const (
	LinkWord    = "word"
	LinkGrammar = "grammar"
	LinkModel   = "model"
	LinkPlan    = "plan"
)

// Message roles.
const (
	RoleUser    = "user"
	RoleTeacher = "teacher"
)

// Corpus is the published content that replies draw on.
type Corpus struct {
	Words          []catalog.Word
	Units          []catalog.Unit
	GrammarTopics  []catalog.GrammarTopic
	ModelAnswers   []catalog.ModelAnswer
	Conversations  []catalog.Conversation
	PhrasePacks    []catalog.PhrasePack
	TeacherAnswers []catalog.TeacherAnswer
	BankTopics     []catalog.BankTopic
}

// Options configures the language model. An empty ModelURL disables it.
type Options struct {
	ModelURL  string
	ModelName string
}

// Message is one earlier turn of the conversation.
type Message struct {
	Role string
	Text string
}

// Reply is the teacher's answer. Text is Markdown.
type Reply struct {
	Type  string
	Text  string
	Links []Link
}

// IsAnswer is false for small talk, a refusal and "I do not know", which cost the learner no message.
func (reply Reply) IsAnswer() bool {
	return reply.Type != TypeRedirect && reply.Type != TypeUnknown
}

// Link points to the dictionary entry, grammar topic or model answer that a reply draws on, or to a screen.
type Link struct {
	Type  string `json:"type"`
	ID    string `json:"id"`
	Title string `json:"title"`
}
