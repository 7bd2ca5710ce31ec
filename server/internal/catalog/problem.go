package catalog

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Problem is one validation failure. Field is a dotted path inside the item, such as
// "lessons.0.exercises.2.answer". Source and Row are those of the item's Entry.
type Problem struct {
	Source  string
	Row     string
	Field   string
	Message string
}

func (problem Problem) String() string {
	parts := []string{problem.Source, problem.Row, problem.Field, problem.Message}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ": ")
}

var (
	cefrLevels   = []string{"A1", "A2", "B1", "B2", "C1", "C2"}
	examNames    = []string{"ssc", "hsc", "job"}
	slugPattern  = regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)
	otherScripts = []*unicode.RangeTable{
		unicode.Devanagari, unicode.Gurmukhi, unicode.Gujarati, unicode.Oriya, unicode.Tamil,
		unicode.Telugu, unicode.Kannada, unicode.Malayalam, unicode.Sinhala,
	}
)

// checker collects the problems of one item under a field path prefix.
type checker struct {
	prefix   string
	problems *[]Problem
}

func newChecker() checker {
	return checker{problems: &[]Problem{}}
}

func (c checker) enterElement(field string, index int) checker {
	return checker{prefix: fmt.Sprintf("%s%s.%d.", c.prefix, field, index), problems: c.problems}
}

func (c checker) addProblem(field, format string, arguments ...any) {
	problem := Problem{Field: c.prefix + field, Message: fmt.Sprintf(format, arguments...)}
	*c.problems = append(*c.problems, problem)
}

func (c checker) checkOptionalText(field, text string) {
	if !norm.NFC.IsNormalString(text) {
		c.addProblem(field, "text is not NFC: %q", text)
	}
	for _, character := range text {
		// U+09F0 and U+09F1 are Assamese letters that Unicode places in the Bengali block.
		if unicode.In(character, otherScripts...) || character == '\u09F0' || character == '\u09F1' {
			c.addProblem(field, "contains %q (%U), a letter of another Indic script", character, character)
			return
		}
	}
}

func (c checker) checkText(field, text string) {
	if strings.TrimSpace(text) == "" {
		c.addProblem(field, "is empty")
	}
	c.checkOptionalText(field, text)
}

func (c checker) checkBangla(field, text string) {
	c.checkText(field, text)
	if strings.TrimSpace(text) != "" && !hasBangla(text) {
		c.addProblem(field, "has no Bangla: %q", text)
	}
}

func (c checker) checkEnglish(field, text string) {
	c.checkText(field, text)
	if hasBangla(text) {
		c.addProblem(field, "has Bangla in an English field: %q", text)
	}
}

func (c checker) checkID(id string) {
	if !slugPattern.MatchString(id) {
		c.addProblem("id", "%q must be lower-case letters and digits joined by hyphens", id)
	}
}

func (c checker) checkEnum(field, value string, allowedValues []string) {
	if !slices.Contains(allowedValues, value) {
		c.addProblem(field, "%q is not one of %s", value, strings.Join(allowedValues, ", "))
	}
}

func (c checker) checkRange(field, quantityName string, value, minimum, maximum int) {
	if value < minimum || value > maximum {
		c.addProblem(field, "%s is %d, expected %d to %d", quantityName, value, minimum, maximum)
	}
}

func (c checker) checkDistinctTexts(field string, texts []string) {
	for index, text := range texts {
		c.checkText(field, text)
		if text != "" && slices.Contains(texts[:index], text) {
			c.addProblem(field, "has the duplicate %q", text)
		}
	}
}

func (c checker) checkExams(exams []string) {
	c.checkRange("exams", "exam count", len(exams), 1, len(examNames))
	for _, exam := range exams {
		c.checkEnum("exams", exam, examNames)
	}
}

func hasBangla(text string) bool {
	return strings.ContainsFunc(text, func(character rune) bool {
		return unicode.Is(unicode.Bengali, character)
	})
}

// findBangla returns the first text that has Bangla, or "".
func findBangla(texts []string) string {
	return getElement(texts, slices.IndexFunc(texts, hasBangla))
}

// splitTokens returns the lower-case runs of letters and digits in text.
func splitTokens(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit)
	})
}

// countWords ignores Markdown syntax, which has no letters or digits.
func countWords(text string) int {
	wordCount := 0
	for field := range strings.FieldsSeq(text) {
		if len(splitTokens(field)) > 0 {
			wordCount++
		}
	}
	return wordCount
}
