package catalog

import (
	"fmt"
	"strings"
)

// KindGrammarTopic names the kind of a GrammarTopic.
const KindGrammarTopic = "grammar_topic"

func init() {
	register(Kind{
		Name:         KindGrammarTopic,
		NewItem:      func() Item { return &GrammarTopic{} },
		FilePattern:  "grammar/*.json",
		ParseFile:    parseObject,
		Collection:   "grammar",
		IndexChunkID: "grammar-index",
		IDField:      "titleEn",
		Choices:      map[string][]string{"exams": examNames},
	})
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

type grammarSummary struct {
	ID            string   `json:"id"`
	Order         int      `json:"order"`
	TitleEn       string   `json:"titleEn"`
	TitleBn       string   `json:"titleBn"`
	Exams         []string `json:"exams"`
	ExerciseCount int      `json:"exerciseCount"`
}

// Locate implements Item.
func (topic GrammarTopic) Locate() Location {
	return Location{ID: topic.ID, ChunkID: "grammar-" + topic.ID, SortOrder: topic.Order}
}

// Summarize implements Item.
func (topic GrammarTopic) Summarize() Summary {
	return Summary{Title: topic.TitleEn, Subtitle: topic.TitleBn, Category: strings.ToUpper(strings.Join(topic.Exams, ", "))}
}

// DeriveFields implements Item.
func (topic *GrammarTopic) DeriveFields(publishedID string) (err error) {
	topic.ID, err = deriveID(publishedID, "", topic.TitleEn)
	return err
}

// BuildIndexEntry implements IndexedItem.
func (topic GrammarTopic) BuildIndexEntry() any {
	return grammarSummary{topic.ID, topic.Order, topic.TitleEn, topic.TitleBn, topic.Exams, len(topic.Exercises)}
}

// Validate returns the grammar topic's problems.
func (topic GrammarTopic) Validate() []Problem {
	c := newChecker()
	c.checkID(topic.ID)
	c.checkRange("order", "order", topic.Order, 1, 1000)
	c.checkEnglish("titleEn", topic.TitleEn)
	c.checkBangla("titleBn", topic.TitleBn)
	c.checkExams(topic.Exams)
	c.checkDistinctTexts("keywords", topic.Keywords)
	c.checkText("summaryEn", topic.SummaryEn)
	c.checkBangla("explanationBn", topic.ExplanationBn)
	c.checkRange("exercises", "exercise count", len(topic.Exercises), 25, 120)
	c.checkExercises("exercises", topic.Exercises)
	return *c.problems
}

// findUnknownGrammarTopics returns a problem for each of topicIDs that is set and names no topic.
func findUnknownGrammarTopics(content Catalog, source string, topicIDs []string) []Problem {
	isKnown := map[string]bool{"": true}
	for _, topic := range List[GrammarTopic](content) {
		isKnown[topic.ID] = true
	}
	var problems []Problem
	for _, topicID := range topicIDs {
		if !isKnown[topicID] {
			problems = append(problems, Problem{Source: source, Field: "grammarTopicId", Message: fmt.Sprintf("%q is not a grammar topic", topicID)})
		}
	}
	return problems
}
