package catalog

import (
	"maps"
	"slices"
	"strings"
	"unicode/utf8"
)

var modelAnswerWordRanges = map[string]struct{ minimum, maximum int }{
	"paragraph":   {150, 250},
	"composition": {250, 300},
	"dialogue":    {150, 200},
	"application": {120, 180},
	"letter":      {120, 180},
	"report":      {150, 200},
	"story":       {150, 220},
}

var soundContrasts = []string{
	"f-p", "v-b", "s-sh", "vowel-length", "z-j", "clusters", "th-vowels", "w-stress",
}

// Validate returns the model answer's problems.
func (answer ModelAnswer) Validate() []Problem {
	c := newChecker()
	c.checkID(answer.ID)
	c.checkEnum("category", answer.Category, slices.Sorted(maps.Keys(modelAnswerWordRanges)))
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

// Validate returns the listening item's problems.
func (item ListeningItem) Validate() []Problem {
	c := newChecker()
	c.checkID(item.ID)
	c.checkEnum("contrast", item.Contrast, soundContrasts)
	c.checkRange("level", "level", item.Level, 1, 3)
	c.checkText("audioUrl", item.AudioURL)
	c.checkRange("options", "option count", len(item.Options), 4, 4)
	c.checkDistinctTexts("options", item.Options)
	c.checkRange("answerIndex", "answerIndex", item.AnswerIndex, 0, 3)
	c.checkBangla("meaningBn", item.MeaningBn)
	c.checkBangla("explanationBn", item.ExplanationBn)
	return *c.problems
}

// Validate returns the tongue twister's problems.
func (twister TongueTwister) Validate() []Problem {
	c := newChecker()
	c.checkID(twister.ID)
	c.checkRange("lines", "line count", len(twister.Lines), 2, 8)
	for _, line := range twister.Lines {
		c.checkEnglish("lines", line)
	}
	c.checkRange("level", "level", twister.Level, 1, 3)
	c.checkEnglish("sound", twister.Sound)
	c.checkBangla("tipBn", twister.TipBn)
	return *c.problems
}

// Validate returns the teacher answer's problems.
func (answer TeacherAnswer) Validate() []Problem {
	c := newChecker()
	c.checkID(answer.ID)
	c.checkText("title", answer.Title)
	c.checkRange("questions", "question count", len(answer.Questions), 2, 12)
	c.checkDistinctTexts("questions", answer.Questions)
	c.checkBangla("text", answer.Text)
	c.checkRange("text", "character count", utf8.RuneCountInString(answer.Text), 80, 1200)
	return *c.problems
}
