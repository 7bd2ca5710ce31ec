package catalog

var speakingQuestionGroups = []string{"interview", "everyday"}

func init() {
	register(Kind{
		Name:         "speaking_question",
		NewItem:      func() Item { return &SpeakingQuestion{} },
		FilePattern:  "speaking-questions/*.json",
		ParseFile:    parseArray,
		Collection:   "speaking-questions",
		IDField:      "questionEn",
		Choices:      map[string][]string{"group": speakingQuestionGroups},
		CheckCatalog: findMissingClips[*SpeakingQuestion],
	})
}

// SpeakingQuestion is a question that the learner answers freely, against a timer.
type SpeakingQuestion struct {
	ID              string          `json:"id"`
	Group           string          `json:"group"`
	Order           int             `json:"order"`
	QuestionEn      string          `json:"questionEn"`
	QuestionBn      string          `json:"questionBn"`
	DurationSeconds int             `json:"durationSeconds"`
	Points          []SpeakingPoint `json:"points"`
	SampleEn        string          `json:"sampleEn"`
	SampleBn        string          `json:"sampleBn"`
	Recordings
}

// SpeakingPoint is something for an answer to cover, with the words that can begin it.
type SpeakingPoint struct {
	TextBn    string `json:"textBn"`
	StarterEn string `json:"starterEn"`
}

// Locate implements Item.
func (question *SpeakingQuestion) Locate() Location {
	return Location{ID: question.ID, ChunkID: "speaking-questions", SortOrder: question.Order}
}

// Summarize implements Item.
func (question *SpeakingQuestion) Summarize() Summary {
	return Summary{Title: question.QuestionEn, Subtitle: question.QuestionBn, Category: question.Group}
}

// DeriveFields implements Item.
func (question *SpeakingQuestion) DeriveFields(publishedID string) (err error) {
	question.removeUnusedClips([]string{question.QuestionEn, question.SampleEn})
	question.ID, err = deriveID(publishedID, "", question.QuestionEn)
	return err
}

// Validate returns the question's problems.
func (question *SpeakingQuestion) Validate() []Problem {
	c := newChecker()
	c.checkID(question.ID)
	c.checkEnum("group", question.Group, speakingQuestionGroups)
	c.checkRange("order", "order", question.Order, 1, 1000)
	c.checkEnglish("questionEn", question.QuestionEn)
	c.checkBangla("questionBn", question.QuestionBn)
	c.checkRange("durationSeconds", "durationSeconds", question.DurationSeconds, 20, 120)
	c.checkRange("points", "point count", len(question.Points), 3, 5)
	for index, point := range question.Points {
		pointChecker := c.enterElement("points", index)
		pointChecker.checkBangla("textBn", point.TextBn)
		pointChecker.checkEnglish("starterEn", point.StarterEn)
	}
	c.checkEnglish("sampleEn", question.SampleEn)
	// A learner says at most about 100 words a minute, and the sample must fit the timer.
	c.checkRange("sampleEn", "word count", countWords(question.SampleEn), 20, question.DurationSeconds*100/60)
	c.checkBangla("sampleBn", question.SampleBn)
	c.checkClips(question.Clips)
	return *c.problems
}

func (question *SpeakingQuestion) listSpokenTexts() []string {
	return []string{question.QuestionEn}
}

func (question *SpeakingQuestion) listLimitedValues() []limitedValue {
	return []limitedValue{{name: "speaking question", text: question.QuestionEn, limit: 1, field: "questionEn"}}
}
