package catalog

import "fmt"

var chartTypes = []string{"bar", "line", "pie"}

// WritingTask is what the app's editor shows to a learner who writes an answer.
type WritingTask struct {
	PromptEn string `json:"promptEn"`
	PromptBn string `json:"promptBn"`
	// SourceEn is the text that the question gives: a story's opening, a passage or a poem.
	SourceEn        string        `json:"sourceEn,omitempty"`
	Chart           *Chart        `json:"chart,omitempty"`
	TargetWordCount int           `json:"targetWordCount"`
	Questions       []WritingHint `json:"questions"`
	Phrases         []WritingHint `json:"phrases"`
}

// WritingHint is a guiding question or a useful phrase.
type WritingHint struct {
	TextEn    string `json:"textEn"`
	MeaningBn string `json:"meaningBn"`
}

// Chart is one series of values, which the app draws.
type Chart struct {
	ChartType string       `json:"chartType"`
	Title     string       `json:"title"`
	Unit      string       `json:"unit"`
	Points    []ChartPoint `json:"points"`
}

// ChartPoint is one bar, point or slice.
type ChartPoint struct {
	Label string  `json:"label"`
	Value float64 `json:"value"`
}

func (chart *Chart) isBlank() bool {
	return chart == nil || chart.Title == "" && len(chart.Points) == 0
}

// removeBlankTaskParts drops the empty objects that the console's form sends for untouched inputs.
func removeBlankTaskParts(task *WritingTask) *WritingTask {
	if task == nil {
		return nil
	}
	if task.Chart.isBlank() {
		task.Chart = nil
	}
	hasText := task.PromptEn+task.PromptBn+task.SourceEn != ""
	if !hasText && task.Chart == nil && len(task.Questions)+len(task.Phrases) == 0 {
		return nil
	}
	return task
}

func (c checker) checkWritingTask(field string, task WritingTask) {
	c.prefix = fmt.Sprintf("%s%s.", c.prefix, field)
	c.checkEnglish("promptEn", task.PromptEn)
	c.checkBangla("promptBn", task.PromptBn)
	if task.SourceEn != "" {
		c.checkEnglish("sourceEn", task.SourceEn)
	}
	c.checkWritingHints("questions", task.Questions, 3, 6)
	c.checkWritingHints("phrases", task.Phrases, 4, 8)
	if task.Chart != nil {
		c.checkChart(*task.Chart)
	}
}

func (c checker) checkWritingHints(field string, hints []WritingHint, minimumCount, maximumCount int) {
	c.checkRange(field, "count", len(hints), minimumCount, maximumCount)
	isSeen := map[string]bool{}
	for index, hint := range hints {
		hintChecker := c.enterElement(field, index)
		hintChecker.checkEnglish("textEn", hint.TextEn)
		hintChecker.checkBangla("meaningBn", hint.MeaningBn)
		if isSeen[hint.TextEn] {
			hintChecker.addProblem("textEn", "repeats %q", hint.TextEn)
		}
		isSeen[hint.TextEn] = true
	}
}

func (c checker) checkChart(chart Chart) {
	c.checkEnum("chart.chartType", chart.ChartType, chartTypes)
	c.checkEnglish("chart.title", chart.Title)
	c.checkEnglish("chart.unit", chart.Unit)
	c.checkRange("chart.points", "point count", len(chart.Points), 3, 7)
	total := 0.0
	for index, point := range chart.Points {
		pointChecker := c.enterElement("chart.points", index)
		pointChecker.checkEnglish("label", point.Label)
		if point.Value <= 0 {
			pointChecker.addProblem("value", "is %g, expected more than 0", point.Value)
		}
		total += point.Value
	}
	if chart.ChartType == "pie" && (total < 99.95 || total > 100.05) {
		c.addProblem("chart.points", "a pie's values add up to %g, expected 100", total)
	}
}
