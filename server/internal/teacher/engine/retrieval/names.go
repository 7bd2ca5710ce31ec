package retrieval

import (
	"cmp"
	"slices"
)

const (
	minNameCoverage      = 0.45
	minShortenedCoverage = 0.55
	minDirectCoverage    = 0.7
	// laterNamePenalty only breaks ties, in favour of the document that has the name as its title.
	laterNamePenalty = 0.0001
	// nameOnlyScore is the score of a whole name in a text that is otherwise about something else.
	nameOnlyScore = 0.3
	// A proverb can be all function words, and minProverbTermCount of them identify it.
	minProverbTermCount = 4
)

// SearchNames ranks documents whose phrasings are names, such as the titles of essays, the best first. Unlike
// Search, it asks chiefly how much of a name text has, since a request quotes the name among other words.
// A hit's HasEveryTerm counts weak terms too, because one may be a name that no document has.
func (index *Index) SearchNames(text string) []Hit {
	question := index.analyseQuestion(text)
	var hits []Hit
	for documentIndex, document := range index.documents {
		missingCount, _ := document.countTopicalTerms(question)
		hit := Hit{Index: documentIndex, HasEveryTerm: missingCount == 0}
		for nameIndex := range document.phrasings {
			score, isDirect := index.scoreName(document, nameIndex, question)
			hit.Score, hit.IsDirect = max(hit.Score, score), hit.IsDirect || isDirect
		}
		if hit.Score > 0 {
			hits = append(hits, hit)
		}
	}
	slices.SortStableFunc(hits, func(first, second Hit) int { return cmp.Compare(second.Score, first.Score) })
	return hits
}

func (index *Index) scoreName(document indexedDocument, nameIndex int, question query) (score float64, isDirect bool) {
	name := document.phrasings[nameIndex]
	var sharedCount, contentCount int
	for _, term := range name {
		if slices.Contains(question.terms, term) {
			sharedCount++
			if !functionWords[term] {
				contentCount++
			}
		}
	}
	if contentCount == 0 && sharedCount < minProverbTermCount {
		return 0, false
	}
	nameCoverage, questionCoverage := index.measurePhrasingCoverage(name, question.terms), index.measureQuestionCoverage(document, name, question)
	if nameCoverage < minNameCoverage {
		return 0, false
	}
	isMutual := nameCoverage >= minDirectCoverage && questionCoverage >= minDirectCoverage
	isPaddedName := nameCoverage >= ExactScore && questionCoverage >= minNameCoverage && (contentCount > 1 || document.hasEveryTerm(question))
	isShortenedTitle := nameIndex == 0 && contentCount > 1 && nameCoverage >= minShortenedCoverage && questionCoverage >= ExactScore
	score = nameCoverage * (nameOnlyScore + (1-nameOnlyScore)*questionCoverage)
	return score - laterNamePenalty*float64(nameIndex), isMutual || isPaddedName || isShortenedTitle
}

// HasTopic reports whether text has a term that could name a document.
func (index *Index) HasTopic(text string) bool {
	return slices.ContainsFunc(index.analyseQuestion(text).terms, func(term string) bool {
		return !functionWords[term] && !genericTerms[term] && !isNumber(term)
	})
}
