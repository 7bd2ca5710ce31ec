// Package retrieval ranks short documents against a question in Bangla, English or romanised Bangla.
package retrieval

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
)

// A question's term earns full credit in the phrasing under comparison, and less elsewhere.
const (
	otherPhrasingCredit = 0.8
	bodyCredit          = 0.35
	phrasingShare       = 0.35
	titleShare          = 0.15
	namedTitleBonus     = 0.35
	functionWordFactor  = 0.45
	unknownTermFactor   = 0.55
	weakTermFactor      = 0.45
	contextTermFactor   = 0.15
	minPhrasingCoverage = 0.65
	partialMatchFactor  = 0.7
	missingTermFactor   = 0.85
	keywordBaseScore    = 0.2

	maxShortQuestionTermCount = 3
	maxQuestionWordCount      = 32
)

// Scores: an exact or strong match overrides another reading of the question, an accepted one is
// the reply, a related one shows that the question is on topic, and a nearby one is only suggested.
const (
	ExactScore = 0.95
	// A question reaches TitledScore only if it names part of the title.
	TitledScore   = 0.87
	StrongScore   = 0.8
	AcceptedScore = 0.56
	// A document that has every term of the question is offered from NearestScore, as the nearest guide.
	NearestScore = 0.42
	RelatedScore = 0.35
	NearbyScore  = 0.3
)

// Document is one answer. Phrasings are its title, then the ways that learners ask for it.
type Document struct {
	Phrasings []string
	// Keywords are the phrases that FindByKeyword looks for.
	Keywords []string
	// Summary has the words that a question may add to a phrasing and still ask for this document.
	Summary string
	Body    string
}

// Hit is a document's index in the slice given to New, with a Score from 0 to 1.
type Hit struct {
	Index int
	Score float64
	// HasEveryTerm is set if the document mentions each term that names the question's topic.
	HasEveryTerm bool
	// IsDirect is set if the document answers the question, and is not only the nearest one.
	IsDirect bool
}

type indexedDocument struct {
	phrasings [][]string
	keywords  [][]string
	credits   map[string]float64
}

// Index is immutable after New.
type Index struct {
	analyser       analyser
	documents      []indexedDocument
	documentCounts map[string]int
}

// New indexes documents. words supplies lemmas and tells English from romanised Bangla.
func New(words *lexicon.Lexicon, documents []Document) *Index {
	index := &Index{analyser: newAnalyser(words, documents), documentCounts: map[string]int{}}
	for _, document := range documents {
		indexed := indexedDocument{credits: map[string]float64{}}
		for _, phrasing := range document.Phrasings {
			terms := index.analyser.listTerms(phrasing)
			indexed.phrasings = append(indexed.phrasings, terms)
			for _, term := range terms {
				indexed.credits[term] = otherPhrasingCredit
			}
		}
		for _, keyword := range document.Keywords {
			indexed.keywords = append(indexed.keywords, index.analyser.listTerms(keyword))
		}
		for term := range indexed.credits {
			index.documentCounts[term]++
		}
		for _, term := range index.analyser.listTerms(document.Summary) {
			indexed.credits[term] = otherPhrasingCredit
		}
		for _, term := range slices.Concat(index.analyser.listTerms(document.Body), slices.Concat(indexed.keywords...)) {
			indexed.credits[term] = max(indexed.credits[term], bodyCredit)
		}
		index.documents = append(index.documents, indexed)
	}
	return index
}

// getWeight is the term's inverse document frequency.
func (index *Index) getWeight(term string) float64 {
	documentCount := index.documentCounts[term]
	weight := math.Log(1 + float64(len(index.documents))/float64(max(documentCount, 1)))
	if functionWords[term] || genericTerms[term] {
		weight *= functionWordFactor
	}
	if documentCount == 0 {
		weight *= unknownTermFactor
	}
	return weight
}

// measureQuestionCoverage returns the share of the question's weight that the document covers, with
// full credit for the terms of phrasing.
func (index *Index) measureQuestionCoverage(document indexedDocument, phrasing []string, question query) float64 {
	var grantedWeight, totalWeight float64
	for _, term := range question.terms {
		weight, credit := index.getWeight(term), document.credits[term]
		if slices.Contains(phrasing, term) {
			credit = 1
		}
		if credit < otherPhrasingCredit {
			weight *= question.getMissingFactor(term)
		}
		grantedWeight += weight * credit
		totalWeight += weight
	}
	return grantedWeight / totalWeight
}

// getMissingFactor scales the weight of a term that no phrasing of a document has.
func (question query) getMissingFactor(term string) float64 {
	switch {
	case question.contextTerms[term]:
		return contextTermFactor
	case question.weakTerms[term]:
		return weakTermFactor
	default:
		return 1
	}
}

// isTopical is false for a term that any question may have.
func (question query) isTopical(term string) bool {
	return !question.contextTerms[term] && !functionWords[term] && !genericTerms[term]
}

// measurePhrasingCoverage returns the share of phrasing's weight that terms cover.
func (index *Index) measurePhrasingCoverage(phrasing, terms []string) float64 {
	var grantedWeight, totalWeight float64
	for _, term := range phrasing {
		totalWeight += index.getWeight(term)
		if slices.Contains(terms, term) {
			grantedWeight += index.getWeight(term)
		}
	}
	if totalWeight == 0 {
		return 0
	}
	return grantedWeight / totalWeight
}

// scorePhrasing demands more of a match that rests on part of a phrasing, or on weak terms alone.
func (index *Index) scorePhrasing(document indexedDocument, phrasing []string, question query) float64 {
	questionCoverage, phrasingCoverage := index.measureQuestionCoverage(document, phrasing, question), index.measurePhrasingCoverage(phrasing, question.terms)
	score := questionCoverage * (1 - phrasingShare + phrasingShare*phrasingCoverage)
	hasStrongMatch := slices.ContainsFunc(phrasing, func(term string) bool { return slices.Contains(question.terms, term) && !question.weakTerms[term] })
	isQuestionCovered, isPhrasingCovered := questionCoverage >= otherPhrasingCredit, phrasingCoverage >= minPhrasingCoverage
	if isQuestionCovered && isPhrasingCovered || hasStrongMatch && (isQuestionCovered || isPhrasingCovered) {
		return score
	}
	return score * partialMatchFactor
}

// scoreDocument is highest when one phrasing has every term of the question and no others, and
// the question names the title.
func (index *Index) scoreDocument(document indexedDocument, question query) float64 {
	var bestScore float64
	for _, phrasing := range document.phrasings {
		if slices.ContainsFunc(phrasing, func(term string) bool { return slices.Contains(question.terms, term) }) {
			bestScore = max(bestScore, index.scorePhrasing(document, phrasing, question))
		}
	}
	title := document.phrasings[0]
	titleCoverage := index.measurePhrasingCoverage(title, question.terms)
	titleTermCount := len(slices.DeleteFunc(slices.Clone(title), func(term string) bool { return !slices.Contains(question.terms, term) }))
	// A wordy question that names two terms of the title, such as "there" and "their", is about it.
	if titleTermCount >= 2 {
		bestScore += (1 - bestScore) * namedTitleBonus * titleCoverage
	}
	// "A resignation letter" is not answered by a document on letters that never mentions resigning.
	if len(question.terms) <= maxShortQuestionTermCount && !document.hasEveryTerm(question) {
		bestScore *= missingTermFactor
	}
	// Fear of speaking is not answered by a guide to fear in an interview.
	if slices.ContainsFunc(title, func(term string) bool { return settingTerms[term] && !slices.Contains(question.terms, term) }) {
		bestScore *= missingTermFactor
	}
	return bestScore * (1 - titleShare + titleShare*titleCoverage)
}

func (document indexedDocument) hasEveryTerm(question query) bool {
	return !slices.ContainsFunc(question.terms, func(term string) bool {
		return document.credits[term] == 0 && !question.weakTerms[term] && question.isTopical(term)
	})
}

// matchesByChance reports whether the document shares only function words with the question, and
// its title lacks one of them: "explain me the rule" is not answered by "I or me".
func (document indexedDocument) matchesByChance(question query) bool {
	sharesContentTerm := slices.ContainsFunc(question.terms, func(term string) bool { return !functionWords[term] && document.credits[term] > bodyCredit })
	return !sharesContentTerm && slices.ContainsFunc(question.terms, func(term string) bool {
		return functionWords[term] && !questionWords[term] && !slices.Contains(document.phrasings[0], term)
	})
}

// analyseQuestion reads only the first words of text, which bounds the work for one question.
func (index *Index) analyseQuestion(text string) query {
	words := bangla.SplitWords(text)
	return index.analyser.analyse(strings.Join(words[:min(len(words), maxQuestionWordCount)], " "))
}

// Search returns the documents whose phrasings share a term with text, the best first.
func (index *Index) Search(text string) []Hit {
	question := index.analyseQuestion(text)
	// Every word of a statement counts, so that "I have a interview tomorrow" is corrected and gets no guide.
	if isStatement(text) {
		question.contextTerms = nil
	}
	var hits []Hit
	for documentIndex, document := range index.documents {
		if !slices.ContainsFunc(question.terms, func(term string) bool { return document.credits[term] > bodyCredit }) {
			continue
		}
		if score := index.scoreDocument(document, question); score >= StrongScore || !document.matchesByChance(question) {
			hits = append(hits, Hit{documentIndex, score, document.hasEveryTerm(question), index.answersDirectly(document, question, score)})
		}
	}
	slices.SortStableFunc(hits, func(first, second Hit) int { return cmp.Compare(second.Score, first.Score) })
	if index.isSecondMoreSpecific(hits, question) {
		hits[0], hits[1] = hits[1], hits[0]
	}
	if index.isTied(hits, question) {
		hits[0].IsDirect = false
	}
	return hits
}

// FindByKeyword returns the best of the documents that have a keyword whose every term text has.
func (index *Index) FindByKeyword(text string) (Hit, bool) {
	question := index.analyseQuestion(text)
	var best Hit
	var bestRank float64
	for documentIndex, document := range index.documents {
		keywordWeight := index.measureKeywordWeight(document, question)
		if keywordWeight == 0 {
			continue
		}
		score := index.scoreDocument(document, question)
		if rank := keywordWeight * (keywordBaseScore + score); rank > bestRank {
			best, bestRank = Hit{documentIndex, score, document.hasEveryTerm(question), index.answersDirectly(document, question, score)}, rank
		}
	}
	return best, bestRank > 0
}

// measureKeywordWeight returns the weight of the document's weightiest keyword that the question has whole.
func (index *Index) measureKeywordWeight(document indexedDocument, question query) float64 {
	var bestWeight float64
	for _, keyword := range document.keywords {
		if slices.ContainsFunc(keyword, func(term string) bool { return !slices.Contains(question.terms, term) }) {
			continue
		}
		var weight float64
		for _, term := range keyword {
			weight += index.getWeight(term)
		}
		bestWeight = max(bestWeight, weight)
	}
	return bestWeight
}
