// Package teachercorpus loads a content directory for the teacher's development commands.
package teachercorpus

import (
	"fmt"
	"os"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine"
)

// Load fails if the content has a problem.
func Load(directory string) (engine.Corpus, error) {
	content, problems := catalog.Load(os.DirFS(directory))
	if len(problems) > 0 {
		return engine.Corpus{}, fmt.Errorf("content=%s has %d problems, the first: %s", directory, len(problems), problems[0])
	}
	return engine.Corpus{
		Words:          catalog.List[catalog.Word](content),
		Units:          catalog.List[catalog.Unit](content),
		GrammarTopics:  catalog.List[catalog.GrammarTopic](content),
		ModelAnswers:   catalog.List[catalog.ModelAnswer](content),
		Conversations:  catalog.List[catalog.Conversation](content),
		PhrasePacks:    catalog.List[catalog.PhrasePack](content),
		TeacherAnswers: catalog.List[catalog.TeacherAnswer](content),
		BankTopics:     catalog.List[catalog.BankTopic](content),
	}, nil
}
