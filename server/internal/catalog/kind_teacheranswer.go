package catalog

import "unicode/utf8"

// KindTeacherAnswer names the kind of a TeacherAnswer.
const KindTeacherAnswer = "teacher_answer"

const maxReplyLength = 1200

func init() {
	register(Kind{
		Name:        KindTeacherAnswer,
		NewItem:     func() Item { return &TeacherAnswer{} },
		FilePattern: "teacher/*.json",
		ParseFile:   parseArray,
		IDField:     "title",
	})
}

// TeacherAnswer is the teacher's written reply to a common question.
type TeacherAnswer struct {
	ID        string   `json:"id"`
	Title     string   `json:"title"`
	Questions []string `json:"questions"`
	// Keywords make this the reply to a question that has every word of one of them and no closer answer.
	Keywords []string `json:"keywords,omitempty"`
	Text     string   `json:"text"`
	// SummaryBn opens the reply. An answer stored before it existed has none.
	SummaryBn string `json:"summaryBn,omitempty"`
	// Examples are given when a learner asks for more.
	Examples       []string `json:"examples,omitempty"`
	GrammarTopicID string   `json:"grammarTopicId,omitempty"`
}

// Locate implements Item. Only the server reads an answer, so it has no chunk.
func (answer TeacherAnswer) Locate() Location {
	return Location{ID: answer.ID}
}

// Summarize implements Item.
func (answer TeacherAnswer) Summarize() Summary {
	return Summary{Title: answer.Title, Subtitle: findBangla(answer.Questions), Category: answer.GrammarTopicID}
}

// DeriveFields implements Item.
func (answer *TeacherAnswer) DeriveFields(publishedID string) (err error) {
	answer.ID, err = deriveID(publishedID, "", answer.Title)
	return err
}

// Validate returns the teacher answer's problems.
func (answer TeacherAnswer) Validate() []Problem {
	c := newChecker()
	c.checkID(answer.ID)
	c.checkText("title", answer.Title)
	c.checkRange("questions", "question count", len(answer.Questions), 2, 12)
	c.checkDistinctTexts("questions", answer.Questions)
	c.checkDistinctTexts("keywords", answer.Keywords)
	c.checkRange("text", "character count", utf8.RuneCountInString(answer.Text), 80, maxReplyLength)
	if answer.SummaryBn == "" {
		c.checkBangla("text", answer.Text)
	} else {
		c.checkText("text", answer.Text)
		c.checkBangla("summaryBn", answer.SummaryBn)
		replyLength := utf8.RuneCountInString("**" + answer.Title + "**\n\n" + answer.SummaryBn + "\n\n" + answer.Text)
		c.checkRange("summaryBn", "character count with the title and the reply", replyLength, 0, maxReplyLength)
	}
	c.checkRange("examples", "example count", len(answer.Examples), 0, 10)
	c.checkDistinctTexts("examples", answer.Examples)
	return *c.problems
}
