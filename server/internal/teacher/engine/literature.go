package engine

import (
	"fmt"
	"regexp"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

const literatureArea = "literature"

var authorQuestionRegexp = regexp.MustCompile(`^(?:Who wrote (?:the \w+ )?"([^"]+)"\?|"([^"]+)" (?:was written|is an? \w+) by ___\.)$`)

// literatureIndex holds the question bank's replies, by the key of a work's or a note's whole title.
type literatureIndex struct {
	authorsByWork map[string]string
	notesByTitle  map[string]string
}

func newLiteratureIndex(topics []catalog.BankTopic) literatureIndex {
	index := literatureIndex{map[string]string{}, map[string]string{}}
	for _, topic := range topics {
		if topic.Area != literatureArea {
			continue
		}
		for _, note := range topic.Notes {
			index.notesByTitle[buildTitleKey(note.TitleEn)] = joinParagraphs(formatTitle(note.TitleEn), note.BodyBn)
		}
		for _, exercise := range topic.Exercises {
			if parts := authorQuestionRegexp.FindStringSubmatch(exercise.PromptEn); parts != nil && len(exercise.Answer) > 0 {
				work := parts[1] + parts[2]
				index.authorsByWork[buildTitleKey(work)] = fmt.Sprintf(authorText, work, exercise.Answer[0])
			}
		}
	}
	return index
}

func buildTitleKey(title string) string {
	return strings.TrimPrefix(strings.TrimPrefix(bangla.BuildKey(title), "the "), "a ")
}

func (index literatureIndex) findAuthor(work string) (answer, bool) {
	text, isFound := index.authorsByWork[buildTitleKey(work)]
	return createAnswer(TypeGrammar, text), isFound
}

func (index literatureIndex) findNote(title string) (answer, bool) {
	text, isFound := index.notesByTitle[buildTitleKey(title)]
	return createAnswer(TypeGrammar, text), isFound
}
