package engine

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/retrieval"
)

const (
	maxNearbyCount = 3
	keywordMargin  = 0.1
)

var (
	wordPairRegexp = regexp.MustCompile(`^(\S+ ){1,3}or \S+$`)
	// comparisonTitleRegexp matches a title that names several things.
	comparisonTitleRegexp = regexp.MustCompile(` (or|and) `)
	examinationRegexp     = regexp.MustCompile(`\b(ssc|hsc|bcs|ielts)\b`)
)

// explanation is a written answer or a grammar topic's summary. topic may be nil.
type explanation struct {
	title     string
	text      string
	summaryBn string
	// examples are Markdown, and are kept for a learner who asks for more.
	examples []string
	topic    *catalog.GrammarTopic
	isTopic  bool
}

func convertWrittenAnswer(written catalog.TeacherAnswer, topic *catalog.GrammarTopic) explanation {
	result := explanation{title: written.Title, text: written.Text, summaryBn: written.SummaryBn, topic: topic}
	for _, example := range written.Examples {
		result.examples = append(result.examples, "> "+example)
	}
	return result
}

// convertTopic takes the opening of a topic's Bangla lesson as its summary.
func convertTopic(topic *catalog.GrammarTopic) explanation {
	result := explanation{title: topic.TitleEn, text: topic.SummaryEn, summaryBn: extractProse(topic.ExplanationBn, 0), topic: topic, isTopic: true}
	for _, exercise := range listWorkedExamples(topic) {
		result.examples = append(result.examples, formatWorkedExample(exercise))
	}
	result.examples = append(result.examples, formatEachExample(listQuotedExamples(topic.ExplanationBn))...)
	return result
}

func (engine *Engine) indexExplanations(corpus Corpus) {
	engine.topicsByID = map[string]*catalog.GrammarTopic{}
	for index, topic := range corpus.GrammarTopics {
		engine.topicsByID[topic.ID] = &corpus.GrammarTopics[index]
	}
	var documents []retrieval.Document
	for _, written := range corpus.TeacherAnswers {
		engine.explanations = append(engine.explanations, convertWrittenAnswer(written, engine.topicsByID[written.GrammarTopicID]))
		documents = append(documents, retrieval.Document{Phrasings: append([]string{written.Title}, written.Questions...), Keywords: written.Keywords, Body: written.Text})
	}
	for _, topic := range corpus.GrammarTopics {
		engine.explanations = append(engine.explanations, convertTopic(engine.topicsByID[topic.ID]))
		documents = append(documents, retrieval.Document{Phrasings: append([]string{topic.TitleEn, topic.TitleBn}, topic.Keywords...), Body: topic.SummaryEn})
	}
	engine.explanationIndex = retrieval.New(engine.lexicon, documents)
}

// searchExplanations leaves out a guide to another examination than the one named, and a loose match with a
// pair of confusable words, such as "Practice or practise", for a message that only contains one of them.
func (engine *Engine) searchExplanations(text string) []retrieval.Hit {
	examinations := examinationRegexp.FindAllString(strings.ToLower(text), -1)
	hits := slices.DeleteFunc(engine.explanationIndex.Search(text), func(hit retrieval.Hit) bool {
		titled := examinationRegexp.FindAllString(strings.ToLower(engine.explanations[hit.Index].title), -1)
		return examinations != nil && len(titled) == 1 && !slices.Contains(examinations, titled[0])
	})
	if len(hits) > 0 && hits[0].Score < retrieval.TitledScore && !namesBothWords(text, engine.explanations[hits[0].Index].title) {
		hits[0].IsDirect = false
	}
	if request.AsksAboutUsage(text) {
		return hits
	}
	return slices.DeleteFunc(hits, func(hit retrieval.Hit) bool {
		return hit.Score < retrieval.TitledScore && wordPairRegexp.MatchString(engine.explanations[hit.Index].title)
	})
}

// namesBothWords is false if title compares words, as "Know or meet" does, and text has only one of them.
func namesBothWords(text, title string) bool {
	words := bangla.SplitWords(text)
	namedWords := slices.DeleteFunc(bangla.SplitWords(title), func(word string) bool { return word == "or" || !slices.Contains(words, word) })
	return !wordPairRegexp.MatchString(title) || len(namedWords) > 1
}

// listExplanations returns the explanations that score minScore or more, the best first.
func (engine *Engine) listExplanations(current turn, minScore float64) []*explanation {
	var explanations []*explanation
	for _, hit := range current.hits {
		if hit.Score >= minScore {
			explanations = append(explanations, &engine.explanations[hit.Index])
		}
	}
	return explanations
}

// answerExplanation says so when its guide is only the nearest one.
func (engine *Engine) answerExplanation(current turn, reading request.Request) (answer, bool) {
	if len(current.hits) == 0 || current.hits[0].Score < reading.MinScore {
		return answer{}, false
	}
	best, introduction := current.hits[0], ""
	if !best.IsDirect || reading.IsUnrequested || current.isComparison && !comparisonTitleRegexp.MatchString(engine.explanations[best.Index].title) {
		introduction = nearestGuideText
	}
	return engine.explanations[best.Index].createAnswer(introduction), true
}

// answerByKeyword gives way to a guide that has more of the message: a lost bag at the airport is not about the airport.
func (engine *Engine) answerByKeyword(reading request.Request) (answer, bool) {
	hit, isFound := engine.explanationIndex.FindByKeyword(reading.Text)
	if !isFound {
		return answer{}, false
	}
	if hits := engine.searchExplanations(reading.Text); len(hits) > 0 && hits[0].Score >= max(retrieval.NearestScore, hit.Score+keywordMargin) {
		hit = hits[0]
	}
	return engine.answerExplanation(turn{hits: []retrieval.Hit{hit}, isComparison: request.IsComparison(reading.Text)}, reading)
}

func (source *explanation) createAnswer(introduction string) answer {
	result := createAnswer(TypeGrammar, introduction, formatTitle(source.title), source.summaryBn, source.text)
	result.addTopic(source.topic)
	return result
}

func formatTitle(title string) string {
	return "**" + title + "**"
}

// addTopic links to topic, if it is published.
func (result *answer) addTopic(topic *catalog.GrammarTopic) {
	if topic == nil {
		return
	}
	if link := (Link{Type: LinkGrammar, ID: topic.ID, Title: topic.TitleEn}); !slices.Contains(result.Links, link) {
		result.Links = append(result.Links, link)
	}
}

func (engine *Engine) answerUnknown(current turn) answer {
	if current.isInquiry && len(current.hits) > 0 && current.hits[0].HasEveryTerm && current.hits[0].Score >= retrieval.NearestScore {
		return engine.explanations[current.hits[0].Index].createAnswer(nearestGuideText)
	}
	result := createAnswer(TypeUnknown, unknownText, suggestionText)
	var titles []string
	for _, nearby := range takeFirst(engine.listExplanations(current, retrieval.NearbyScore), maxNearbyCount) {
		titles = append(titles, "- "+nearby.title)
		result.addTopic(nearby.topic)
	}
	if titles != nil {
		result.Text = joinParagraphs(unknownText, nearbyText, strings.Join(titles, "\n"))
	}
	return result
}

func createPlanAnswer() answer {
	result := createAnswer(TypeGrammar, planText)
	result.Links = []Link{{Type: LinkPlan, ID: "today", Title: planLinkTitle}}
	return result
}
