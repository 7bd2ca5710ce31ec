package engine

import (
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

// Retrieval scores: an exact or strong match overrides another reading of the question, an accepted one is
// the reply, a related one shows that the question is on topic, and a nearby one is only suggested.
const (
	exactScore    = 0.95
	strongScore   = 0.8
	acceptedScore = 0.45
	relatedScore  = 0.35
	nearbyScore   = 0.2

	maxNearbyCount = 3
)

// grammarTermPattern matches the terms whose "meaning" or "examples" is a lesson, not a dictionary entry.
var grammarTermPattern = bangla.CompilePattern(
	`(noun|pronoun|verb|adjective|adverb|preposition|conjunction|interjection|article|tense|voice|narration|clause|gerund|participle)s?`,
	`(infinitive|modal|determiner|syllable|vowel|conditional|modifier|connector|prefix|suffix)s?|(present|past|future) (perfect|continuous|indefinite|simple)`,
)

var definitionRequestPattern = bangla.CompilePattern(`কাকে বলে|kake bole|(কত|কয়) প্রকার|koto prokar|^parts of speech`)

var howPattern = bangla.CompilePattern(`কীভাবে|কিভাবে|ki[vb]h?abe|^how (do|can|should) i`)

var tenseWords = []string{"perfect", "continuous", "indefinite", "future"}

// explanation is a written answer or a grammar topic's summary. topic may be nil.
type explanation struct {
	title string
	text  string
	topic *catalog.GrammarTopic
}

func (engine *Engine) indexExplanations(corpus Corpus) {
	engine.topicsByID = map[string]*catalog.GrammarTopic{}
	for index, topic := range corpus.GrammarTopics {
		engine.topicsByID[topic.ID] = &corpus.GrammarTopics[index]
	}
	var documents []retrieval.Document
	for _, written := range corpus.TeacherAnswers {
		engine.explanations = append(engine.explanations, explanation{written.Title, written.Text, engine.topicsByID[written.GrammarTopicID]})
		documents = append(documents, retrieval.Document{Phrasings: append([]string{written.Title}, written.Questions...), Body: written.Text})
	}
	for _, topic := range corpus.GrammarTopics {
		engine.explanations = append(engine.explanations, explanation{topic.TitleEn, topic.SummaryEn, engine.topicsByID[topic.ID]})
		documents = append(documents, retrieval.Document{Phrasings: append([]string{topic.TitleEn, topic.TitleBn}, topic.Keywords...), Body: topic.SummaryEn})
	}
	engine.explanationIndex = retrieval.New(engine.lexicon, documents)
}

// listExplanations returns the explanations that score minScore or more for text, the best first.
func (engine *Engine) listExplanations(text string, minScore float64) []*explanation {
	var explanations []*explanation
	for _, hit := range engine.explanationIndex.Search(text) {
		if hit.Score >= minScore {
			explanations = append(explanations, &engine.explanations[hit.Index])
		}
	}
	return explanations
}

func (engine *Engine) findExplanation(asked question, minScore float64) *explanation {
	if explanations := engine.listExplanations(asked.text, minScore); len(explanations) > 0 {
		return explanations[0]
	}
	return nil
}

// asksForExplanation reports whether a question that looks like a look-up has a better written answer.
func (engine *Engine) asksForExplanation(asked question) bool {
	if definitionRequestPattern.MatchString(asked.key) {
		return true
	}
	if howPattern.MatchString(asked.key) && engine.findExplanation(asked, strongScore) != nil {
		return true
	}
	text := asked.getSubject()
	if terms := asked.listTerms(); text == "" && terms != nil {
		return grammarTermPattern.MatchString(terms[0]) && engine.findExplanation(asked, acceptedScore) != nil
	}
	// The frame of "go-এর past tense" has a grammar term too, but its subject is the word.
	if text == "" || asked.aspect == aspectExamples || slices.Contains(tenseWords, asked.words[asked.end-1]) {
		text = asked.key
	}
	return grammarTermPattern.MatchString(text) && engine.findExplanation(asked, acceptedScore) != nil
}

func (engine *Engine) answerExplanation(asked question) (answer, bool) {
	minScore := acceptedScore
	isBareWord := len(asked.words) == 1 && !grammarTermPattern.MatchString(asked.key)
	if asked.isTranslationRequest() || isBareWord {
		minScore = strongScore
	}
	// "What is the weather?" is off topic, but "weather or climate" names a written answer.
	if offTopicPattern.MatchString(asked.key) && !asked.isAboutLearning() && !choicePattern.MatchString(asked.key) && !listPattern.MatchString(asked.getSubject()) {
		minScore = exactScore
	}
	best := engine.findExplanation(asked, minScore)
	if best == nil || isBareWord && len(engine.lexicon.FindEnglish(asked.key)) > 0 {
		return answer{}, false
	}
	found := answer{Reply: Reply{Type: TypeGrammar, Text: joinParagraphs("**"+best.title+"**", best.text)}}
	found.addTopic(best.topic)
	return found, true
}

// addTopic links to topic, if it is published, and makes the first such topic the answer's subject.
func (found *answer) addTopic(topic *catalog.GrammarTopic) {
	if topic == nil {
		return
	}
	if found.topic == nil {
		found.topic = topic
	}
	if link := (Link{Type: LinkGrammar, ID: topic.ID, Title: topic.TitleEn}); !slices.Contains(found.Links, link) {
		found.Links = append(found.Links, link)
	}
}

func (engine *Engine) answerUnknown(asked question) answer {
	found := answer{Reply: Reply{Type: TypeUnknown, Text: joinParagraphs(unknownText, suggestionText)}}
	var titles []string
	for _, nearby := range takeFirst(engine.listExplanations(asked.text, nearbyScore), maxNearbyCount) {
		titles = append(titles, "- "+nearby.title)
		found.addTopic(nearby.topic)
	}
	if titles != nil {
		found.Text = joinParagraphs(unknownText, nearbyText, strings.Join(titles, "\n"))
	}
	return answer{Reply: found.Reply}
}
