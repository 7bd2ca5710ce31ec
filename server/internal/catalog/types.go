// Package catalog defines the authored content types, loads them from a content directory and
// validates them. The content check, the import and publishing all use this validator.
package catalog

import "encoding/json"

// Exercise types.
const (
	TypeMultipleChoice = "mcq"
	TypeTranslate      = "translate"
	TypeFill           = "fill"
	TypeListen         = "listen"
	TypeMatch          = "match"
)

// Unit is one of the course's 64 units.
type Unit struct {
	ID            int        `json:"id"`
	TitleEn       string     `json:"titleEn"`
	TitleBn       string     `json:"titleBn"`
	CEFR          string     `json:"cefr"`
	ExplanationBn string     `json:"explanationBn"`
	Lessons       []Lesson   `json:"lessons"`
	TestExercises []Exercise `json:"testExercises"`
}

// Lesson presents its new words and dialogue unscored, then runs its exercises.
type Lesson struct {
	ID        string         `json:"id"`
	Order     int            `json:"order"`
	Kind      string         `json:"kind"`
	TitleEn   string         `json:"titleEn"`
	TitleBn   string         `json:"titleBn"`
	NewWords  []NewWord      `json:"newWords"`
	Dialogue  []DialogueLine `json:"dialogue,omitempty"`
	Exercises []Exercise     `json:"exercises"`
}

// NewWord is a word or phrase that a lesson introduces.
type NewWord struct {
	TextEn          string `json:"textEn"`
	MeaningBn       string `json:"meaningBn"`
	PronunciationBn string `json:"pronunciationBn,omitempty"`
	Emoji           string `json:"emoji,omitempty"`
}

// DialogueLine is one turn of a lesson's dialogue.
type DialogueLine struct {
	Speaker string `json:"speaker"`
	TextEn  string `json:"textEn"`
	TextBn  string `json:"textBn"`
}

// Exercise is one scored question. docs/content.md gives each field's meaning per type.
type Exercise struct {
	ID            string   `json:"id"`
	Type          string   `json:"type"`
	PromptEn      string   `json:"promptEn"`
	PromptBn      string   `json:"promptBn"`
	Options       []string `json:"options"`
	Emojis        []string `json:"emojis,omitempty"`
	Answer        Answer   `json:"answer"`
	IsStrict      bool     `json:"isStrict,omitempty"`
	AudioURL      *string  `json:"audioUrl"`
	ExplanationBn string   `json:"explanationBn,omitempty"`
}

// Answer lists the accepted answers, or a match exercise's counterparts in option order.
type Answer []string

// UnmarshalJSON accepts a string or an array of strings.
func (answer *Answer) UnmarshalJSON(data []byte) error {
	var single string
	if json.Unmarshal(data, &single) == nil {
		*answer = Answer{single}
		return nil
	}
	return json.Unmarshal(data, (*[]string)(answer))
}

// Word is one dictionary row: a headword in one part of speech.
type Word struct {
	ID               string    `json:"id"`
	Headword         string    `json:"headword"`
	POS              string    `json:"pos"`
	CEFR             string    `json:"cefr"`
	IPA              string    `json:"ipa"`
	MeaningBn        string    `json:"meaningBn"`
	Examples         []Example `json:"examples"`
	InflectedForms   []string  `json:"inflectedForms"`
	AmericanSpelling string    `json:"americanSpelling,omitempty"`
	FrequencyBand    int       `json:"frequencyBand"`
	AudioURL         *string   `json:"audioUrl"`
}

// Example is an English sentence with its Bangla translation.
type Example struct {
	TextEn string `json:"textEn"`
	TextBn string `json:"textBn"`
}

// BuildWordID returns the stable id of a dictionary row. It is case-sensitive: March is not march.
func BuildWordID(headword, pos string) string {
	return headword + ":" + pos
}

// ModelAnswer is a model text for one exam writing title.
type ModelAnswer struct {
	ID       string    `json:"id"`
	Category string    `json:"category"`
	Title    string    `json:"title"`
	TitleBn  string    `json:"titleBn"`
	Exams    []string  `json:"exams"`
	BodyEn   string    `json:"bodyEn"`
	Envelope *Envelope `json:"envelope,omitempty"`
	CVEn     string    `json:"cvEn,omitempty"`
	NoteBn   string    `json:"noteBn"`
}

// Envelope holds a letter's two addresses, with a line break between address lines.
type Envelope struct {
	From string `json:"from"`
	To   string `json:"to"`
}

// GrammarTopic is a grammar explanation with its own exercises, which mock tests also draw on.
type GrammarTopic struct {
	ID            string     `json:"id"`
	Order         int        `json:"order"`
	TitleEn       string     `json:"titleEn"`
	TitleBn       string     `json:"titleBn"`
	Exams         []string   `json:"exams"`
	Keywords      []string   `json:"keywords"`
	SummaryEn     string     `json:"summaryEn"`
	ExplanationBn string     `json:"explanationBn"`
	Exercises     []Exercise `json:"exercises"`
}

// ListeningItem is a clip with four transcripts. AudioURL is relative to the content directory.
type ListeningItem struct {
	ID            string   `json:"id"`
	Contrast      string   `json:"contrast"`
	Level         int      `json:"level"`
	AudioURL      string   `json:"audioUrl"`
	Options       []string `json:"options"`
	AnswerIndex   int      `json:"answerIndex"`
	MeaningBn     string   `json:"meaningBn"`
	ExplanationBn string   `json:"explanationBn"`
}

// TongueTwister is a text that the learner reads aloud one line at a time.
type TongueTwister struct {
	ID    string   `json:"id"`
	Lines []string `json:"lines"`
	Level int      `json:"level"`
	Sound string   `json:"sound"`
	TipBn string   `json:"tipBn"`
}

// TeacherAnswer is the teacher's written reply to a common question.
type TeacherAnswer struct {
	ID             string   `json:"id"`
	Title          string   `json:"title"`
	Questions      []string `json:"questions"`
	Text           string   `json:"text"`
	GrammarTopicID string   `json:"grammarTopicId,omitempty"`
}
