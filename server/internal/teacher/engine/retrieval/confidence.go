package retrieval

import "slices"

const (
	// minDirectScore is the lowest score at which a document that the question names is its answer.
	minDirectScore = 0.6
	// A document within tieMargin of the best is as likely to be the one meant.
	tieMargin     = 0.03
	minNamedShare = 0.5
)

// answersDirectly reports whether the document mentions the question's whole subject, and the question names
// the document's. The score alone shows neither: it also falls with each word that pads the question.
func (index *Index) answersDirectly(document indexedDocument, question query, score float64) bool {
	if !document.hasEveryTerm(question) || score < minDirectScore {
		return false
	}
	if score >= TitledScore {
		return true
	}
	missingCount, sharedCount := document.countTopicalTerms(question)
	return sharedCount >= missingCount && missingCount <= 1 && (sharedCount > 0 || document.hasTitleTerm(question)) && index.isNamed(document, question)
}

func (document indexedDocument) hasTitleTerm(question query) bool {
	return slices.ContainsFunc(document.phrasings[0], func(term string) bool { return !genericTerms[term] && slices.Contains(question.terms, term) })
}

// isTied reports whether the question fits the second of hits as well as the first, whose title it names only in part:
// "ielts exam" chooses neither "IELTS speaking" nor "IELTS writing".
func (index *Index) isTied(hits []Hit, question query) bool {
	return len(hits) > 1 && hits[0].Score < StrongScore && hits[0].Score-hits[1].Score < tieMargin &&
		slices.ContainsFunc(index.documents[hits[0].Index].phrasings[0], func(term string) bool { return question.isTopical(term) && !slices.Contains(question.terms, term) })
}

// countTopicalTerms counts the question's topical terms that the document lacks, and those that its phrasings have.
func (document indexedDocument) countTopicalTerms(question query) (missingCount, sharedCount int) {
	for _, term := range question.terms {
		switch {
		case !question.isTopical(term):
		case document.credits[term] == 0:
			missingCount++
		case document.credits[term] > bodyCredit:
			sharedCount++
		}
	}
	return missingCount, sharedCount
}

// isNamed reports whether the question has a keyword, half of the title, or most of another phrasing.
func (index *Index) isNamed(document indexedDocument, question query) bool {
	return index.measureKeywordWeight(document, question) > 0 || index.measurePhrasingCoverage(document.phrasings[0], question.terms) >= minNamedShare ||
		slices.ContainsFunc(document.phrasings, func(phrasing []string) bool {
			return index.measurePhrasingCoverage(phrasing, question.terms) >= minPhrasingCoverage
		})
}
