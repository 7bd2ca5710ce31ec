// Package retrieval ranks short documents against a question in Bangla, English or romanised Bangla.
package retrieval

import (
	"cmp"
	"math"
	"slices"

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
)

// Scores: an exact or strong match overrides another reading of the question, an accepted one is
// the reply, a related one shows that the question is on topic, and a nearby one is only suggested.
const (
	ExactScore    = 0.95
	StrongScore   = 0.8
	AcceptedScore = 0.5
	RelatedScore  = 0.35
	NearbyScore   = 0.3
)

// Document is one answer. Phrasings are its title, then the ways that learners ask for it.
type Document struct {
	Phrasings []string
	Body      string
}

// Hit is a document's index in the slice given to New, with a Score from 0 to 1.
type Hit struct {
	Index int
	Score float64
}

type indexedDocument struct {
	phrasings [][]string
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
		for term := range indexed.credits {
			index.documentCounts[term]++
		}
		for _, term := range index.analyser.listTerms(document.Body) {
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

// measureCoverage returns the share of the weight of terms that getCredit grants.
func (index *Index) measureCoverage(terms []string, getCredit func(term string) float64) float64 {
	var grantedWeight, totalWeight float64
	for _, term := range terms {
		weight := index.getWeight(term)
		grantedWeight += weight * getCredit(term)
		totalWeight += weight
	}
	if totalWeight == 0 {
		return 0
	}
	return grantedWeight / totalWeight
}

// compareTerms returns how much of the question the document covers, with full credit for the terms
// of phrasing, and how much of phrasing the question covers.
func (index *Index) compareTerms(document indexedDocument, phrasing, terms []string) (float64, float64) {
	questionCoverage := index.measureCoverage(terms, func(term string) float64 {
		if slices.Contains(phrasing, term) {
			return 1
		}
		return document.credits[term]
	})
	phrasingCoverage := index.measureCoverage(phrasing, func(term string) float64 {
		if slices.Contains(terms, term) {
			return 1
		}
		return 0
	})
	return questionCoverage, phrasingCoverage
}

// scoreDocument is highest when one phrasing has every term of the question and no others, and
// the question names the title.
func (index *Index) scoreDocument(document indexedDocument, terms []string) float64 {
	var bestScore float64
	for _, phrasing := range document.phrasings {
		questionCoverage, phrasingCoverage := index.compareTerms(document, phrasing, terms)
		bestScore = max(bestScore, questionCoverage*(1-phrasingShare+phrasingShare*phrasingCoverage))
	}
	title := document.phrasings[0]
	_, titleCoverage := index.compareTerms(document, title, terms)
	titleTermCount := len(slices.DeleteFunc(slices.Clone(title), func(term string) bool { return !slices.Contains(terms, term) }))
	// A wordy question that names two terms of the title, such as "there" and "their", is about it.
	if titleTermCount >= 2 {
		bestScore += (1 - bestScore) * namedTitleBonus * titleCoverage
	}
	return bestScore * (1 - titleShare + titleShare*titleCoverage)
}

// Search returns the documents whose phrasings share a term with question, the best first.
func (index *Index) Search(question string) []Hit {
	terms := index.analyser.listTerms(question)
	var hits []Hit
	for documentIndex, document := range index.documents {
		if slices.ContainsFunc(terms, func(term string) bool { return document.credits[term] > bodyCredit }) {
			hits = append(hits, Hit{documentIndex, index.scoreDocument(document, terms)})
		}
	}
	slices.SortStableFunc(hits, func(first, second Hit) int { return cmp.Compare(second.Score, first.Score) })
	return hits
}
