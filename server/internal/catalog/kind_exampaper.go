package catalog

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
)

const paperMarks = 100

var boardPatternIDs = []string{"ssc-1", "ssc-2", "hsc-1", "hsc-2"}

// examSkills are the boards' question types, by which the app groups practice and results.
var examSkills = []string{
	"reading-choices", "short-answers", "gaps-without-clues", "gaps-with-clues", "information-transfer",
	"flow-chart", "summary", "matching", "rearranging", "poem-questions", "story-questions",
	"substitution-table", "verb-forms", "changing-sentences", "tag-questions", "affixes", "prepositions",
	"connectors", "punctuation", "special-phrases", "completing-sentences", "narration", "modifiers",
	"synonyms-antonyms", "articles", "pronoun-reference", "story-completion", "dialogue", "paragraph",
	"letter", "application", "composition", "graph", "theme", "report", "cv",
}

func init() {
	register(Kind{
		Name:         "exam_paper",
		NewItem:      func() Item { return &ExamPaper{} },
		FilePattern:  "exam-papers/*.json",
		ParseFile:    parseObject,
		Collection:   "papers",
		IndexChunkID: "paper-index",
		IDField:      "number",
		Choices: map[string][]string{
			"pattern": boardPatternIDs, "skill": examSkills, "type": slices.Sorted(maps.Keys(questionValidators)),
			"category": modelAnswerCategories, "form": modelAnswerFormNames, "chartType": chartTypes,
		},
		CheckCatalog: func(content Catalog) []Problem {
			return append(findPatternMismatches(content), findUnknownPaperTopics(content)...)
		},
	})
}

// ExamPaper is a full board paper. It holds its own model answers, so that it is one download.
type ExamPaper struct {
	ID        string          `json:"id"`
	Pattern   string          `json:"pattern"`
	Number    int             `json:"number"`
	Passages  []Passage       `json:"passages"`
	Questions []PaperQuestion `json:"questions"`
	// PracticeQuestions are outside the paper's marks. They appear only in practice by skill.
	PracticeQuestions []PaperQuestion `json:"practiceQuestions"`
}

// Passage is a text that one or more questions of a paper refer to.
type Passage struct {
	ID      string `json:"id"`
	TitleEn string `json:"titleEn"`
	TextEn  string `json:"textEn"`
}

type paperSummary struct {
	ID        string            `json:"id"`
	Pattern   string            `json:"pattern"`
	Number    int               `json:"number"`
	Questions []questionSummary `json:"questions"`
}

type questionSummary struct {
	ID    string `json:"id"`
	Skill string `json:"skill"`
	Marks int    `json:"marks"`
}

// Locate implements Item.
func (paper ExamPaper) Locate() Location {
	sortOrder := 1000*slices.Index(boardPatternIDs, paper.Pattern) + paper.Number
	return Location{ID: paper.ID, ChunkID: "paper-" + paper.ID, SortOrder: sortOrder}
}

// Summarize implements Item.
func (paper ExamPaper) Summarize() Summary {
	var titles []string
	for _, passage := range paper.Passages {
		titles = append(titles, passage.TitleEn)
	}
	patternName := strings.ToUpper(paper.Pattern)
	title := fmt.Sprintf("%s, paper %d", patternName, paper.Number)
	return Summary{Title: title, Subtitle: strings.Join(titles, " · "), Category: patternName}
}

// DeriveFields implements Item. An item's id ends in the letter of its position, which its gap marker repeats.
func (paper *ExamPaper) DeriveFields(publishedID string) error {
	for _, questions := range [][]PaperQuestion{paper.Questions, paper.PracticeQuestions} {
		for index := range questions {
			questions[index].deriveFields()
		}
	}
	if publishedID != "" {
		paper.ID = publishedID
		return nil
	}
	if paper.Pattern == "" || paper.Number < 1 {
		return errors.New("needs a pattern and a number before the paper can be saved")
	}
	paper.ID = fmt.Sprintf("%s-%02d", paper.Pattern, paper.Number)
	return nil
}

// BuildIndexEntry implements IndexedItem.
func (paper ExamPaper) BuildIndexEntry() any {
	summary := paperSummary{ID: paper.ID, Pattern: paper.Pattern, Number: paper.Number}
	for _, question := range slices.Concat(paper.Questions, paper.PracticeQuestions) {
		summary.Questions = append(summary.Questions, questionSummary{question.ID, question.Skill, question.Marks})
	}
	return summary
}

// Validate returns the paper's problems.
func (paper ExamPaper) Validate() []Problem {
	c := newChecker()
	c.checkID(paper.ID)
	c.checkEnum("pattern", paper.Pattern, boardPatternIDs)
	c.checkRange("number", "number", paper.Number, 1, 999)
	var passageIDs, questionIDs []string
	for index, passage := range paper.Passages {
		passageChecker := c.enterElement("passages", index)
		passageChecker.checkID(passage.ID)
		passageChecker.checkEnglish("titleEn", passage.TitleEn)
		passageChecker.checkEnglish("textEn", passage.TextEn)
		passageIDs = append(passageIDs, passage.ID)
	}
	totalMarks := 0
	for index, question := range paper.Questions {
		c.enterElement("questions", index).checkQuestion(question, passageIDs)
		questionIDs = append(questionIDs, question.ID)
		totalMarks += question.Marks
	}
	for index, question := range paper.PracticeQuestions {
		c.enterElement("practiceQuestions", index).checkQuestion(question, passageIDs)
		questionIDs = append(questionIDs, question.ID)
	}
	c.checkDistinctTexts("passages", passageIDs)
	c.checkDistinctTexts("questions", questionIDs)
	c.checkTotalMarks("questions", totalMarks)
	return *c.problems
}

func findPatternMismatches(content Catalog) []Problem {
	slotsByPattern := map[string][]PatternSlot{}
	for _, pattern := range List[ExamPattern](content) {
		slotsByPattern[pattern.ID] = pattern.Slots
	}
	var problems []Problem
	for _, paper := range List[ExamPaper](content) {
		var slots []PatternSlot
		for _, question := range paper.Questions {
			slots = append(slots, question.PatternSlot)
		}
		if expectedSlots := slotsByPattern[paper.Pattern]; !slices.Equal(slots, expectedSlots) {
			message := fmt.Sprintf("labels, skills and marks are %v, expected %v as in the pattern", slots, expectedSlots)
			problems = append(problems, Problem{Source: paper.ID, Field: "questions", Message: message})
		}
	}
	return problems
}

func findUnknownPaperTopics(content Catalog) []Problem {
	var problems []Problem
	for _, paper := range List[ExamPaper](content) {
		var topicIDs []string
		for _, question := range slices.Concat(paper.Questions, paper.PracticeQuestions) {
			topicIDs = append(topicIDs, question.GrammarTopicID)
			for _, item := range question.Items {
				topicIDs = append(topicIDs, item.GrammarTopicID)
			}
		}
		problems = append(problems, findUnknownGrammarTopics(content, paper.ID, topicIDs)...)
	}
	return problems
}
