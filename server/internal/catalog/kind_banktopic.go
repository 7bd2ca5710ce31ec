package catalog

// KindBankTopic names the kind of a BankTopic.
const KindBankTopic = "bank_topic"

var bankAreas = []string{"language", "literature"}

func init() {
	register(Kind{
		Name:         KindBankTopic,
		NewItem:      func() Item { return &BankTopic{} },
		FilePattern:  "question-bank/*.json",
		ParseFile:    parseObject,
		Collection:   "bank",
		IndexChunkID: "bank-index",
		IDField:      "titleEn",
		Choices:      map[string][]string{"area": bankAreas},
		CheckCatalog: func(content Catalog) (problems []Problem) {
			for _, topic := range List[BankTopic](content) {
				problems = append(problems, findUnknownGrammarTopics(content, topic.ID, []string{topic.GrammarTopicID})...)
			}
			return problems
		},
	})
}

// BankTopic holds the job exams' questions on one topic, and its revision notes.
type BankTopic struct {
	ID             string         `json:"id"`
	Order          int            `json:"order"`
	Area           string         `json:"area"`
	TitleEn        string         `json:"titleEn"`
	TitleBn        string         `json:"titleBn"`
	Notes          []RevisionNote `json:"notes"`
	GrammarTopicID string         `json:"grammarTopicId,omitempty"`
	Exercises      []Exercise     `json:"exercises"`
}

// RevisionNote is a short text in Markdown, as on a literary period, an author or a group of terms.
type RevisionNote struct {
	ID      string `json:"id"`
	TitleEn string `json:"titleEn"`
	TitleBn string `json:"titleBn"`
	BodyBn  string `json:"bodyBn"`
}

type bankTopicSummary struct {
	ID            string `json:"id"`
	Area          string `json:"area"`
	TitleEn       string `json:"titleEn"`
	TitleBn       string `json:"titleBn"`
	ExerciseCount int    `json:"exerciseCount"`
	NoteCount     int    `json:"noteCount"`
}

// Locate implements Item.
func (topic BankTopic) Locate() Location {
	return Location{ID: topic.ID, ChunkID: "bank-" + topic.ID, SortOrder: topic.Order}
}

// Summarize implements Item.
func (topic BankTopic) Summarize() Summary {
	return Summary{Title: topic.TitleEn, Subtitle: topic.TitleBn, Category: topic.Area}
}

// DeriveFields implements Item.
func (topic *BankTopic) DeriveFields(publishedID string) (err error) {
	topic.ID, err = deriveID(publishedID, "", topic.TitleEn)
	return err
}

// BuildIndexEntry implements IndexedItem.
func (topic BankTopic) BuildIndexEntry() any {
	return bankTopicSummary{topic.ID, topic.Area, topic.TitleEn, topic.TitleBn, len(topic.Exercises), len(topic.Notes)}
}

// Validate returns the topic's problems.
func (topic BankTopic) Validate() []Problem {
	c := newChecker()
	c.checkID(topic.ID)
	c.checkRange("order", "order", topic.Order, 1, 1000)
	c.checkEnum("area", topic.Area, bankAreas)
	c.checkEnglish("titleEn", topic.TitleEn)
	c.checkBangla("titleBn", topic.TitleBn)
	for index, note := range topic.Notes {
		noteChecker := c.enterElement("notes", index)
		noteChecker.checkID(note.ID)
		noteChecker.checkEnglish("titleEn", note.TitleEn)
		noteChecker.checkBangla("titleBn", note.TitleBn)
		noteChecker.checkBangla("bodyBn", note.BodyBn)
	}
	c.checkRange("exercises", "exercise count", len(topic.Exercises), 10, 400)
	c.checkMultipleChoiceExercises("exercises", topic.Exercises)
	return *c.problems
}
