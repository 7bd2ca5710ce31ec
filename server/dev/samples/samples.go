// Package samples reads the correct English in the content directory, from which the checker's
// tables are counted and its false alarms are measured.
package samples

import (
	"fmt"
	"os"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
)

// Content holds the dictionary and the English texts.
type Content struct {
	Words []catalog.Word
	// Sentences come from the dictionary's examples and the course.
	Sentences []string
	// Essays are the model answers.
	Essays []string
}

// Load reads the content directory.
func Load(directory string) (Content, error) {
	items, problems := catalog.Load(os.DirFS(directory))
	if len(problems) > 0 {
		return Content{}, fmt.Errorf("content=%s has %d problems, the first: %s", directory, len(problems), problems[0])
	}
	content := Content{Words: catalog.List[catalog.Word](items)}
	for _, word := range content.Words {
		for _, example := range word.Examples {
			content.Sentences = append(content.Sentences, example.TextEn)
		}
	}
	for _, unit := range catalog.List[catalog.Unit](items) {
		content.Sentences = append(content.Sentences, listCourseSentences(unit)...)
	}
	slices.Sort(content.Sentences)
	content.Sentences = slices.DeleteFunc(slices.Compact(content.Sentences), func(sentence string) bool {
		return !strings.ContainsAny(sentence, ".?!")
	})
	for _, modelAnswer := range catalog.List[catalog.ModelAnswer](items) {
		content.Essays = append(content.Essays, modelAnswer.BodyEn)
	}
	return content, nil
}

func listCourseSentences(unit catalog.Unit) []string {
	var sentences []string
	for _, lesson := range unit.Lessons {
		for _, line := range lesson.Dialogue {
			sentences = append(sentences, line.TextEn)
		}
	}
	for _, exercise := range unit.ListExercises() {
		if exercise.Type == catalog.TypeTranslate && exercise.PromptEn == "" {
			sentences = append(sentences, exercise.Answer[0])
		}
	}
	return sentences
}
