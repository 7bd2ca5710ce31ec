package catalog

import (
	"maps"
	"regexp"
	"slices"
	"strings"
)

// KindModelAnswer names the kind of a ModelAnswer.
const KindModelAnswer = "model_answer"

type wordRange struct{ minimum, maximum int }

var modelAnswerWordRanges = map[string]wordRange{
	"paragraph":   {150, 250},
	"composition": {250, 300},
	"dialogue":    {150, 200},
	"application": {120, 180},
	"letter":      {120, 180},
	"report":      {150, 200},
	"story":       {150, 220},
}

// Installed apps accept no new category, so a further type of writing is a form of a category.
var modelAnswerForms = map[string]struct {
	category string
	words    wordRange
}{
	"cause-effect": {"paragraph", wordRange{150, 250}},
	"comparison":   {"paragraph", wordRange{150, 250}},
	"graph":        {"paragraph", wordRange{120, 180}},
	"summary":      {"paragraph", wordRange{40, 100}},
	"theme":        {"paragraph", wordRange{30, 70}},
	"email":        {"letter", wordRange{80, 180}},
	"complaint":    {"application", wordRange{120, 180}},
	"cv":           {"application", wordRange{100, 180}},
}

var (
	modelAnswerCategories = slices.Sorted(maps.Keys(modelAnswerWordRanges))
	modelAnswerFormNames  = slices.Sorted(maps.Keys(modelAnswerForms))
	blankLinePattern      = regexp.MustCompile(`\n{2,}`)
)

func init() {
	register(Kind{
		Name:        KindModelAnswer,
		NewItem:     func() Item { return &ModelAnswer{} },
		FilePattern: "model-answers/*.json",
		ParseFile:   parseArray,
		Collection:  "models",
		IDField:     "title",
		Choices: map[string][]string{
			"category": modelAnswerCategories, "form": modelAnswerFormNames, "exams": examNames, "chartType": chartTypes,
		},
	})
}

// ModelAnswer is a model text for one exam writing title.
type ModelAnswer struct {
	ID       string       `json:"id"`
	Category string       `json:"category"`
	Form     string       `json:"form,omitempty"`
	Title    string       `json:"title"`
	TitleBn  string       `json:"titleBn"`
	Exams    []string     `json:"exams"`
	BodyEn   string       `json:"bodyEn"`
	BodyBn   string       `json:"bodyBn,omitempty"`
	Envelope *Envelope    `json:"envelope,omitempty"`
	CVEn     string       `json:"cvEn,omitempty"`
	NoteBn   string       `json:"noteBn"`
	Task     *WritingTask `json:"task,omitempty"`
}

// Envelope holds a letter's two addresses, with a line break between address lines.
type Envelope struct {
	From string `json:"from"`
	To   string `json:"to"`
}

// Locate gives each form a chunk of its own, which keeps its category's chunk under the size limit.
func (answer ModelAnswer) Locate() Location {
	return Location{ID: answer.ID, ChunkID: "models-" + answer.joinCategoryAndForm()}
}

func (answer ModelAnswer) joinCategoryAndForm() string {
	return strings.TrimSuffix(answer.Category+"-"+answer.Form, "-")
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
	answer.Task = removeBlankTaskParts(answer.Task)
	answer.ID, err = deriveID(publishedID, answer.joinCategoryAndForm()+"-", answer.Title)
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
	c.checkAnswerForm(answer)
	if answer.Envelope != nil {
		c.checkEnglish("envelope.from", answer.Envelope.From)
		c.checkEnglish("envelope.to", answer.Envelope.To)
	}
	if answer.BodyBn != "" {
		c.checkTranslation(answer.BodyEn, answer.BodyBn)
	}
	if answer.Task != nil {
		c.checkAnswerTask(answer)
	}
	return *c.problems
}

func (c checker) checkAnswerForm(answer ModelAnswer) {
	words, isKnown := modelAnswerWordRanges[answer.Category]
	if answer.Form != "" {
		c.checkEnum("form", answer.Form, modelAnswerFormNames)
	}
	if form, hasForm := modelAnswerForms[answer.Form]; hasForm {
		words = form.words
		if prefix := answer.joinCategoryAndForm() + "-"; !strings.HasPrefix(answer.ID, prefix) {
			c.addProblem("form", "id %q must start with %q", answer.ID, prefix)
		}
		if form.category != answer.Category {
			c.addProblem("form", "%q belongs to the category %q, not %q", answer.Form, form.category, answer.Category)
		}
	}
	if isKnown {
		c.checkRange("bodyEn", "word count", countWords(answer.BodyEn), words.minimum, words.maximum)
	}
	if answer.Form == "cv" && answer.CVEn == "" {
		c.addProblem("cvEn", "is empty, but the form is cv")
	}
}

// The app shows each line of bodyBn under the line of bodyEn at the same position.
func (c checker) checkTranslation(bodyEn, bodyBn string) {
	c.checkBangla("bodyBn", bodyBn)
	englishBlocks, banglaBlocks := splitBlocks(bodyEn), splitBlocks(bodyBn)
	if len(banglaBlocks) != len(englishBlocks) {
		c.addProblem("bodyBn", "block count is %d, expected %d as in bodyEn", len(banglaBlocks), len(englishBlocks))
		return
	}
	for index, block := range banglaBlocks {
		lineCount, expectedCount := strings.Count(block, "\n")+1, strings.Count(englishBlocks[index], "\n")+1
		if lineCount != expectedCount {
			c.addProblem("bodyBn", "line count of block %d is %d, expected %d as in bodyEn", index+1, lineCount, expectedCount)
		}
	}
}

func (c checker) checkAnswerTask(answer ModelAnswer) {
	task := *answer.Task
	c.checkWritingTask("task", task)
	wordCount := countWords(answer.BodyEn)
	c.checkRange("task.targetWordCount", "target", task.TargetWordCount, wordCount*2/3, wordCount*11/10)
	if answer.Form == "graph" && task.Chart == nil {
		c.addProblem("task.chart", "is missing, but the form is graph")
	}
	needsSource := answer.Category == "story" || answer.Form == "summary" || answer.Form == "theme"
	if needsSource && task.SourceEn == "" {
		c.addProblem("task.sourceEn", "is empty, but a story, a summary or a theme needs its given text")
	}
}

func splitBlocks(text string) []string {
	return blankLinePattern.Split(strings.TrimSpace(text), -1)
}
