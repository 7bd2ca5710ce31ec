package catalog

import (
	"maps"
	"slices"
	"strings"
)

// KindModelAnswer names the kind of a ModelAnswer.
const KindModelAnswer = "model_answer"

var modelAnswerWordRanges = map[string]struct{ minimum, maximum int }{
	"paragraph":   {150, 250},
	"composition": {250, 300},
	"dialogue":    {150, 200},
	"application": {120, 180},
	"letter":      {120, 180},
	"report":      {150, 200},
	"story":       {150, 220},
}

var modelAnswerCategories = slices.Sorted(maps.Keys(modelAnswerWordRanges))

func init() {
	register(Kind{
		Name:        KindModelAnswer,
		NewItem:     func() Item { return &ModelAnswer{} },
		FilePattern: "model-answers/*.json",
		ParseFile:   parseArray,
		Collection:  "models",
		IDField:     "title",
		Choices:     map[string][]string{"category": modelAnswerCategories, "exams": examNames},
	})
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

// Locate implements Item.
func (answer ModelAnswer) Locate() Location {
	return Location{ID: answer.ID, ChunkID: "models-" + answer.Category}
}

// Summarize implements Item.
func (answer ModelAnswer) Summarize() Summary {
	return Summary{Title: answer.Title, Subtitle: answer.TitleBn, Category: answer.Category}
}

// DeriveFields implements Item.
func (answer *ModelAnswer) DeriveFields(publishedID string) (err error) {
	if answer.Envelope != nil && *answer.Envelope == (Envelope{}) {
		answer.Envelope = nil
	}
	answer.ID, err = deriveID(publishedID, answer.Category+"-", answer.Title)
	return err
}

// Validate returns the model answer's problems.
func (answer ModelAnswer) Validate() []Problem {
	c := newChecker()
	c.checkID(answer.ID)
	c.checkEnum("category", answer.Category, modelAnswerCategories)
	// The app finds a bookmarked answer's chunk from its id.
	if !strings.HasPrefix(answer.ID, answer.Category+"-") {
		c.addProblem("category", "id %q must start with the category %q and a hyphen", answer.ID, answer.Category)
	}
	c.checkEnglish("title", answer.Title)
	c.checkBangla("titleBn", answer.TitleBn)
	c.checkExams(answer.Exams)
	c.checkEnglish("bodyEn", answer.BodyEn)
	c.checkOptionalText("cvEn", answer.CVEn)
	c.checkBangla("noteBn", answer.NoteBn)
	if wordRange, isKnown := modelAnswerWordRanges[answer.Category]; isKnown {
		c.checkRange("bodyEn", "word count", countWords(answer.BodyEn), wordRange.minimum, wordRange.maximum)
	}
	if answer.Envelope != nil {
		c.checkEnglish("envelope.from", answer.Envelope.From)
		c.checkEnglish("envelope.to", answer.Envelope.To)
	}
	return *c.problems
}
