package engine

import (
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/request"
)

const (
	literatureArea = "literature"
	// authorsTopicID is the topic whose notes are each titled with an author, and list that author's works.
	authorsTopicID    = "authors-and-works"
	charactersTopicID = "characters-and-quotations"
	termsTopicID      = "literary-terms"
	gapMark           = "___"
)

var authorQuestionRegexp = regexp.MustCompile(`^(?:Who wrote (?:the \w+ )?"([^"]+)"\?|"([^"]+)" (?:was written|is an? \w+) by ___\.)$`)

var boldNameRegexp = regexp.MustCompile(`\*\*([A-Z][^*]+)\*\*`)

// workListRegexp matches the bold titles that open a list item, or that follow its label.
var workListRegexp = regexp.MustCompile(`(?m)^- (?:[^*\n]*: )?(?:\*\*[^*]+\*\*(?:, | ও )?)+`)

// mention is the key of a name that a note explains.
type mention struct{ name, note string }

// literatureIndex holds the question bank's replies, by the key of a work's or a note's whole title.
type literatureIndex struct {
	authorsByWork map[string]string
	notesByTitle  map[string]string
	// mentions has the notes' titles before the names in their bodies.
	mentions []mention
	facts    factIndex
}

func newLiteratureIndex(topics []catalog.BankTopic, words *lexicon.Lexicon) literatureIndex {
	index := literatureIndex{authorsByWork: map[string]string{}, notesByTitle: map[string]string{}, facts: newFactIndex(topics, words)}
	var titles, names []mention
	for _, topic := range topics {
		if topic.Area != literatureArea {
			continue
		}
		for _, note := range topic.Notes {
			title, text := buildTitleKey(note.TitleEn), formatNote(note)
			index.notesByTitle[title] = text
			surname := title[strings.LastIndex(title, " ")+1:]
			titles = append(titles, mention{title, text}, mention{surname, text})
			for _, parts := range boldNameRegexp.FindAllStringSubmatch(note.BodyBn, -1) {
				names = append(names, mention{buildTitleKey(parts[1]), text})
			}
		}
		for _, exercise := range topic.Exercises {
			if parts := authorQuestionRegexp.FindStringSubmatch(exercise.PromptEn); parts != nil && len(exercise.Answer) > 0 {
				work := parts[1] + parts[2]
				index.authorsByWork[request.BuildWorkKey(work)] = fmt.Sprintf(authorText, work, exercise.Answer[0])
			}
		}
	}
	maps.Copy(index.authorsByWork, mapListedWorks(topics))
	index.mentions = slices.DeleteFunc(slices.Concat(titles, names), func(candidate mention) bool { return isOrdinaryPhrase(candidate.name, words) })
	return index
}

func formatNote(note catalog.RevisionNote) string {
	return joinParagraphs(formatTitle(note.TitleEn), note.BodyBn)
}

// mapListedWorks returns a reply for each work in the authors' notes. A title such as "Ulysses" has several authors.
func mapListedWorks(topics []catalog.BankTopic) map[string]string {
	index := slices.IndexFunc(topics, func(topic catalog.BankTopic) bool { return topic.ID == authorsTopicID })
	if index < 0 {
		return nil
	}
	repliesByWork := map[string]string{}
	for _, note := range topics[index].Notes {
		workLists := strings.Join(workListRegexp.FindAllString(note.BodyBn, -1), "\n")
		for _, parts := range boldNameRegexp.FindAllStringSubmatch(workLists, -1) {
			key, text := request.BuildWorkKey(parts[1]), authorText
			if repliesByWork[key] != "" {
				text = otherAuthorText
			}
			repliesByWork[key] = joinParagraphs(repliesByWork[key], fmt.Sprintf(text, parts[1], note.TitleEn))
		}
	}
	return repliesByWork
}

// isOrdinaryPhrase is true for a name such as "Frost" or "Hard Times", which a question may contain by chance.
func isOrdinaryPhrase(name string, words *lexicon.Lexicon) bool {
	const maxWordCount = 2
	nameWords := strings.Fields(name)
	return len(nameWords) <= maxWordCount && !slices.ContainsFunc(nameWords, func(word string) bool { return words.FindEnglish(word) == nil })
}

func buildTitleKey(title string) string {
	return strings.TrimPrefix(strings.TrimPrefix(bangla.BuildKey(title), "the "), "a ")
}

func (index literatureIndex) findAuthor(question string) (answer, bool) {
	key := request.BuildWorkKey(question)
	text, isFound := index.authorsByWork[key]
	return createAnswer(TypeGrammar, text), isFound && key != ""
}

func (index literatureIndex) hasNote(title string) bool {
	return index.notesByTitle[buildTitleKey(title)] != ""
}

func (index literatureIndex) findNote(title string) (answer, bool) {
	text, isFound := index.notesByTitle[buildTitleKey(title)]
	return createAnswer(TypeGrammar, text), isFound
}

// findMentionedNote offers the note on a name in key as the nearest guide, since it has not understood the question.
func (index literatureIndex) findMentionedNote(key string) (answer, bool) {
	for _, candidate := range index.mentions {
		if strings.Contains(" "+key+" ", " "+candidate.name+" ") {
			return createAnswer(TypeGrammar, nearestGuideText, candidate.note), true
		}
	}
	return answer{}, false
}
