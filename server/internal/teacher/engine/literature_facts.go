package engine

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/retrieval"
)

const (
	// quotedWordCount consecutive words identify a quotation.
	quotedWordCount = 3
	minRunCount     = 3
	// genreWords may be added to any fact's question: "Shylock kon natoker choritro".
	genreWords = "poet poem drama play novel period"
	// noteWords name what every note tells about its author, work or period.
	noteWords = genreWords + " start born die publish tragedy comedy"
)

var (
	// optionPromptRegexp matches a prompt that has several true answers, and so means nothing without its options.
	optionPromptRegexp = regexp.MustCompile(`NOT|Which of these|^Which (pair|list)|^Which \w+ is by|^Who (was|belongs to) (an?|one|the second) |^Which novelist published`)
	quotationRegexp    = regexp.MustCompile(`["“]([^"”]+)["”]`)
)

// quotation is the words of a quoted line, with the index of the reply that places it.
type quotation struct {
	key        string
	replyIndex int
}

// factIndex answers from the literature exercises and notes. Each reply states its fact in full, so that a
// learner sees which question it answers.
type factIndex struct {
	words      *lexicon.Lexicon
	replies    []string
	names      *retrieval.Index
	quotations []quotation
}

func newFactIndex(topics []catalog.BankTopic, words *lexicon.Lexicon) factIndex {
	index := factIndex{words: words}
	var documents []retrieval.Document
	add := func(reply, quotingText string, document retrieval.Document) {
		for _, parts := range quotationRegexp.FindAllStringSubmatch(quotingText, -1) {
			index.quotations = append(index.quotations, quotation{strings.Join(listQuotedWords(parts[1]), " "), len(index.replies)})
		}
		index.replies, documents = append(index.replies, reply), append(documents, document)
	}
	topics = slices.DeleteFunc(slices.Clone(topics), func(topic catalog.BankTopic) bool { return topic.Area != literatureArea })
	for _, topic := range topics {
		for _, note := range topic.Notes {
			add(formatNote(note), note.BodyBn, retrieval.Document{Phrasings: listNoteNames(note, topic.ID, words), Summary: noteWords, Body: note.BodyBn})
		}
	}
	noteQuotations := index.quotations
	index.quotations = nil
	for _, topic := range topics {
		for _, exercise := range topic.Exercises {
			// findAuthor answers these, and only for a whole title.
			isAuthorQuestion := topic.ID == authorsTopicID && authorQuestionRegexp.MatchString(exercise.PromptEn)
			if len(exercise.Answer) == 0 || optionPromptRegexp.MatchString(exercise.PromptEn) || isAuthorQuestion {
				continue
			}
			// The other topics quote titles, and examples of a term whose author they do not give.
			var quotingText string
			if topic.ID == charactersTopicID {
				quotingText = strings.Replace(exercise.PromptEn, gapMark, exercise.Answer[0], 1)
			}
			names := []string{request.RemoveLiteratureFrame(exercise.PromptEn)}
			if topic.ID == charactersTopicID && strings.HasPrefix(exercise.PromptEn, "Who is ") {
				names = append(names, exercise.Answer[0])
			}
			add(formatFact(exercise), quotingText, retrieval.Document{Phrasings: names, Summary: genreWords + " " + exercise.Answer[0]})
		}
	}
	index.quotations = append(index.quotations, noteQuotations...)
	index.names = retrieval.New(words, documents)
	return index
}

// listNoteNames returns the note's title, an author's surname, and the works and characters that it has in bold.
func listNoteNames(note catalog.RevisionNote, topicID string, words *lexicon.Lexicon) []string {
	names := []string{request.RemoveLiteratureFrame(note.TitleEn)}
	if surname := strings.ToLower(note.TitleEn[strings.LastIndex(note.TitleEn, " ")+1:]); topicID == authorsTopicID && !isOrdinaryPhrase(surname, words) {
		names = append(names, surname)
	}
	for _, parts := range boldNameRegexp.FindAllStringSubmatch(note.BodyBn, -1) {
		if name := request.RemoveLiteratureFrame(parts[1]); topicID != termsTopicID && !isOrdinaryPhrase(name, words) {
			names = append(names, name)
		}
	}
	return names
}

func formatFact(exercise catalog.Exercise) string {
	boldAnswer := formatTitle(exercise.Answer[0])
	statement := exercise.PromptEn + " " + boldAnswer
	if strings.Contains(exercise.PromptEn, gapMark) {
		statement = strings.Replace(exercise.PromptEn, gapMark, boldAnswer, 1)
	}
	return joinParagraphs("> "+statement, exercise.ExplanationBn)
}

// findFact answers only a question whose every word the fact or the note accounts for.
func (index factIndex) findFact(question string) (answer, bool) {
	subject := request.RemoveLiteratureFrame(question)
	// "Friday kobe" is not about Robinson Crusoe.
	if index.words.FindEnglish(subject) != nil && !request.MentionsLiterature(question) {
		return answer{}, false
	}
	for _, hit := range index.names.SearchNames(subject) {
		if hit.IsDirect && hit.HasEveryTerm {
			return createAnswer(TypeGrammar, index.replies[hit.Index]), true
		}
	}
	return answer{}, false
}

// listQuotedWords leaves out the articles, which learners misremember.
func listQuotedWords(text string) []string {
	return slices.DeleteFunc(bangla.SplitWords(text), func(word string) bool { return word == "the" || word == "a" || word == "an" })
}

// findQuotation returns the reply whose quotation shares the most runs of quotedWordCount words with key.
func (index factIndex) findQuotation(key string) (answer, bool) {
	words := listQuotedWords(key)
	bestIndex, bestCount := 0, 0
	for _, candidate := range index.quotations {
		count, paddedKey := 0, " "+candidate.key+" "
		for start := 0; start+quotedWordCount <= len(words); start++ {
			if strings.Contains(paddedKey, " "+strings.Join(words[start:start+quotedWordCount], " ")+" ") {
				count++
			}
		}
		// The runs must be several, or span most of the quotation, or "is the father of" would select a line.
		if isSpanned := 3*(count+quotedWordCount-1) >= 2*(strings.Count(paddedKey, " ")-1); (isSpanned || count >= minRunCount) && count > bestCount {
			bestIndex, bestCount = candidate.replyIndex, count
		}
	}
	if bestCount == 0 {
		return answer{}, false
	}
	return createAnswer(TypeGrammar, index.replies[bestIndex]), true
}
