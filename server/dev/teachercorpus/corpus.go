// Package teachercorpus loads a content directory for the teacher's development commands.
package teachercorpus

import (
	"fmt"
	"os"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine"
)

func listItems[Item any](sourcedItems []catalog.Sourced[Item]) []Item {
	var items []Item
	for _, sourced := range sourcedItems {
		items = append(items, sourced.Item)
	}
	return items
}

// Load fails if the content has a problem.
func Load(directory string) (engine.Corpus, error) {
	content, problems := catalog.Load(os.DirFS(directory))
	if len(problems) > 0 {
		return engine.Corpus{}, fmt.Errorf("content=%s has %d problems, the first: %s", directory, len(problems), problems[0])
	}
	return engine.Corpus{
		Words:          listItems(content.Words),
		Units:          listItems(content.Units),
		GrammarTopics:  listItems(content.GrammarTopics),
		ModelAnswers:   listItems(content.ModelAnswers),
		TeacherAnswers: listItems(content.TeacherAnswers),
	}, nil
}
