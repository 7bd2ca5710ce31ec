package catalog

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const (
	itemLetters         = "abcdefghijklmnopqrstuvwxyz"
	typePunctuation     = "punctuation"
	typeChoices         = "choices"
	sentenceColumnCount = 3
)

var itemMarkerPattern = regexp.MustCompile(`\{([a-z])\}`)

// questionValidators holds the checks that are particular to each input type.
var questionValidators = map[string]func(c checker, question PaperQuestion){
	typeChoices:     checkChoicesQuestion,
	"gaps":          checkGapsQuestion,
	"table":         checkTableQuestion,
	"sentences":     checkSentencesQuestion,
	"columns":       checkColumnsQuestion,
	"rearrange":     checkRearrangeQuestion,
	typePunctuation: checkPunctuationQuestion,
	"flow-chart":    checkFlowChartQuestion,
	"short-answers": checkShortAnswersQuestion,
	"writing":       checkWritingQuestion,
}

// PaperQuestion is one numbered question. docs/exams.md gives each field's meaning per type.
type PaperQuestion struct {
	ID string `json:"id"`
	PatternSlot
	Type            string      `json:"type"`
	InstructionEn   string      `json:"instructionEn"`
	PassageID       string      `json:"passageId,omitempty"`
	TextEn          string      `json:"textEn,omitempty"`
	WordBox         []string    `json:"wordBox,omitempty"`
	Headings        []string    `json:"headings,omitempty"`
	Rows            [][]string  `json:"rows,omitempty"`
	Columns         [][]string  `json:"columns,omitempty"`
	Orders          []string    `json:"orders,omitempty"`
	AnswerCount     int         `json:"answerCount,omitempty"`
	IsOpen          bool        `json:"isOpen,omitempty"`
	GrammarTopicID  string      `json:"grammarTopicId,omitempty"`
	Category        string      `json:"category,omitempty"`
	Form            string      `json:"form,omitempty"`
	Chart           *Chart      `json:"chart,omitempty"`
	TargetWordCount int         `json:"targetWordCount,omitempty"`
	Items           []PaperItem `json:"items"`
}

// PaperItem is one lettered part of a question. The app marks it against Answers, or the learner
// marks it against ModelEn and KeyPoints.
type PaperItem struct {
	ID             string   `json:"id"`
	PromptEn       string   `json:"promptEn,omitempty"`
	HintEn         string   `json:"hintEn,omitempty"`
	Options        []string `json:"options,omitempty"`
	Answers        []string `json:"answers,omitempty"`
	ExplanationBn  string   `json:"explanationBn,omitempty"`
	ModelEn        string   `json:"modelEn,omitempty"`
	KeyPoints      []string `json:"keyPoints,omitempty"`
	GrammarTopicID string   `json:"grammarTopicId,omitempty"`
}

func (question *PaperQuestion) deriveFields() {
	if question.Chart.isBlank() {
		question.Chart = nil
	}
	for index := range question.Items[:min(len(question.Items), len(itemLetters))] {
		question.Items[index].ID = question.buildItemID(index)
	}
}

func (question PaperQuestion) buildItemID(index int) string {
	return question.ID + "-" + itemLetters[index:index+1]
}

// countScoredItems leaves out optional punctuation, whose word may also stay as it is shown.
func (question PaperQuestion) countScoredItems() int {
	scoredCount := 0
	for _, item := range question.Items {
		if question.Type != typePunctuation || !slices.Contains(item.Answers, item.PromptEn) {
			scoredCount++
		}
	}
	return cmp.Or(question.AnswerCount, scoredCount)
}

func (c checker) checkQuestion(question PaperQuestion, passageIDs []string) {
	c.checkID(question.ID)
	c.checkSlot(question.PatternSlot)
	c.checkEnglish("instructionEn", question.InstructionEn)
	c.checkOptionalText("textEn", question.TextEn)
	c.checkDistinctTexts("wordBox", question.WordBox)
	if question.PassageID != "" {
		c.checkEnum("passageId", question.PassageID, passageIDs)
	}
	c.checkEnum("type", question.Type, slices.Sorted(maps.Keys(questionValidators)))
	c.checkRange("items", "item count", len(question.Items), 1, len(itemLetters))
	validate, isKnown := questionValidators[question.Type]
	if !isKnown || len(question.Items) == 0 || len(question.Items) > len(itemLetters) {
		return
	}
	c.checkRange("answerCount", "answer count", question.AnswerCount, 0, len(question.Items))
	if scoredCount := question.countScoredItems(); scoredCount <= 0 || 2*question.Marks%scoredCount != 0 {
		c.addProblem("marks", "%d marks over %d scored items is not a multiple of half a mark", question.Marks, scoredCount)
	}
	for index, item := range question.Items {
		if expectedID := question.buildItemID(index); item.ID != expectedID {
			c.enterElement("items", index).addProblem("id", "is %q, expected %q", item.ID, expectedID)
		}
	}
	validate(c, question)
}

// checkItems calls each of checks with each item and its checker.
func (c checker) checkItems(question PaperQuestion, checks ...func(c checker, item PaperItem)) {
	for index, item := range question.Items {
		for _, check := range checks {
			check(c.enterElement("items", index), item)
		}
	}
}

func checkItemPrompt(c checker, item PaperItem) {
	c.checkEnglish("promptEn", item.PromptEn)
}

func checkItemExplanation(c checker, item PaperItem) {
	c.checkBangla("explanationBn", item.ExplanationBn)
}

func checkItemKey(c checker, item PaperItem) {
	c.checkRange("answers", "answer count", len(item.Answers), 1, 40)
	c.checkDistinctTexts("answers", item.Answers)
	checkItemExplanation(c, item)
}

func checkItemModel(c checker, item PaperItem) {
	c.checkEnglish("modelEn", item.ModelEn)
	c.checkRange("keyPoints", "key point count", len(item.KeyPoints), 1, 8)
	c.checkDistinctTexts("keyPoints", item.KeyPoints)
}

func (c checker) checkItemMarkers(field, text string, itemCount int) {
	letters := ""
	for _, match := range itemMarkerPattern.FindAllStringSubmatch(text, -1) {
		letters += match[1]
	}
	if letters != itemLetters[:itemCount] {
		c.addProblem(field, "has the gaps %q, expected {a} to {%c} once each and in order", letters, itemLetters[itemCount-1])
	}
}

func (c checker) checkHasPassage(question PaperQuestion) {
	if question.PassageID == "" {
		c.addProblem("passageId", "is empty, but the type %q needs a passage", question.Type)
	}
}

func checkChoicesQuestion(c checker, question PaperQuestion) {
	c.checkHasPassage(question)
	c.checkItems(question, checkItemPrompt, checkItemKey, func(c checker, item PaperItem) {
		c.checkRange("options", "option count", len(item.Options), len(item.Answers)+1, maxOptionCount)
		c.checkDistinctTexts("options", item.Options)
		for _, answer := range item.Answers {
			c.checkEnum("answers", answer, item.Options)
		}
	})
}

func checkGapsQuestion(c checker, question PaperQuestion) {
	c.checkItemMarkers("textEn", question.TextEn, len(question.Items))
	c.checkItems(question, checkItemKey)
}

func checkTableQuestion(c checker, question PaperQuestion) {
	c.checkHasPassage(question)
	c.checkDistinctTexts("headings", question.Headings)
	for index, row := range question.Rows {
		if len(row) != len(question.Headings) {
			c.addProblem("rows", "cell count of row %d is %d, expected %d", index+1, len(row), len(question.Headings))
		}
	}
	c.checkItemMarkers("rows", strings.Join(slices.Concat(question.Rows...), " "), len(question.Items))
	c.checkItems(question, checkItemKey)
}

func checkSentencesQuestion(c checker, question PaperQuestion) {
	c.checkItems(question, checkItemPrompt, checkItemKey, func(c checker, item PaperItem) {
		c.checkRange("promptEn", "count of "+gapMarker, strings.Count(item.PromptEn, gapMarker), 0, 1)
	})
}

func checkColumnsQuestion(c checker, question PaperQuestion) {
	if len(question.Columns) != sentenceColumnCount {
		c.addProblem("columns", "column count is %d, expected %d", len(question.Columns), sentenceColumnCount)
		return
	}
	for _, column := range question.Columns {
		c.checkDistinctTexts("columns", column)
	}
	c.checkItems(question, checkItemKey, func(c checker, item PaperItem) {
		for _, answer := range item.Answers {
			if !canJoinColumns(question.Columns, answer) {
				c.addProblem("answers", "the columns cannot produce %q", answer)
			}
		}
	})
}

// canJoinColumns reports whether sentence is one part of each column, joined by spaces.
func canJoinColumns(columns [][]string, sentence string) bool {
	if len(columns) == 1 {
		return slices.Contains(columns[0], sentence)
	}
	return slices.ContainsFunc(columns[0], func(part string) bool {
		remainder, hasPart := strings.CutPrefix(sentence, part+" ")
		return hasPart && canJoinColumns(columns[1:], remainder)
	})
}

func checkRearrangeQuestion(c checker, question PaperQuestion) {
	c.checkItems(question, checkItemPrompt, checkItemExplanation)
	c.checkRange("orders", "order count", len(question.Orders), 1, 12)
	expectedLetters := strings.Split(itemLetters[:len(question.Items)], "")
	for _, order := range question.Orders {
		if !slices.Equal(slices.Sorted(strings.SplitSeq(order, " ")), expectedLetters) {
			c.addProblem("orders", "%q must have each of the letters %q once", order, strings.Join(expectedLetters, " "))
		}
	}
}

func checkPunctuationQuestion(c checker, question PaperQuestion) {
	c.checkItemMarkers("textEn", question.TextEn, len(question.Items))
	c.checkItems(question, checkItemPrompt, checkItemKey, func(c checker, item PaperItem) {
		for _, answer := range item.Answers {
			if !strings.EqualFold(removePunctuation(answer), removePunctuation(item.PromptEn)) {
				c.addProblem("answers", "%q differs from %q in more than capitals and punctuation", answer, item.PromptEn)
			}
		}
	})
}

func removePunctuation(word string) string {
	return strings.Join(strings.FieldsFunc(word, unicode.IsPunct), "")
}

func checkFlowChartQuestion(c checker, question PaperQuestion) {
	c.checkHasPassage(question)
	c.checkEnglish("textEn", question.TextEn)
	c.checkItems(question, checkItemModel)
}

func checkShortAnswersQuestion(c checker, question PaperQuestion) {
	c.checkHasPassage(question)
	c.checkItems(question, checkItemPrompt, checkItemModel)
}

func checkWritingQuestion(c checker, question PaperQuestion) {
	c.checkEnum("category", question.Category, modelAnswerCategories)
	if question.Form != "" {
		c.checkEnum("form", question.Form, modelAnswerFormNames)
	}
	c.checkRange("targetWordCount", "target word count", question.TargetWordCount, 20, 400)
	if question.Chart != nil {
		c.checkChart(*question.Chart)
	}
	c.checkRange("items", "item count", len(question.Items), 1, 1)
	c.checkItems(question, checkItemModel)
}
