package retrieval

import "slices"

const (
	// minDirectScore is the lowest score at which a document that the question names is its answer.
	minDirectScore = 0.58
	// A question that has no term of the title needs minUntitledScore.
	minUntitledScore = 0.74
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
	if missingCount > 1 || missingCount == 1 && sharedCount <= 1 {
		return false
	}
	if score < StrongScore && document.hasPassingMention(question) {
		return false
	}
	if !document.hasTitleTerm(question) && (sharedCount == 0 || score < minUntitledScore) {
		return false
	}
	return index.isNamed(document, question)
}

// hasPassingMention reports whether one of the question's topical terms is only in the document's body.
func (document indexedDocument) hasPassingMention(question query) bool {
	return slices.ContainsFunc(question.terms, func(term string) bool {
		isKeyword := slices.ContainsFunc(document.keywords, func(keyword []string) bool { return slices.Contains(keyword, term) })
		return question.isTopical(term) && !question.weakTerms[term] && document.credits[term] == bodyCredit && !isKeyword
	})
}

func (document indexedDocument) hasTitleTerm(question query) bool {
	return slices.ContainsFunc(document.phrasings[0], func(term string) bool { return !genericTerms[term] && slices.Contains(question.terms, term) })
}

// isTied reports whether the question fits the second of hits as well as the first, whose title it names only in part:
// "ielts exam" chooses neither "IELTS speaking" nor "IELTS writing".
func (index *Index) isTied(hits []Hit, question query) bool {
	if len(hits) < 2 || hits[0].Score-hits[1].Score >= tieMargin {
		return false
	}
	best := index.documents[hits[0].Index]
	if !best.hasTitleTerm(question) {
		return hits[0].Score == hits[1].Score || hits[0].Score < StrongScore
	}
	return hits[0].Score < StrongScore && slices.ContainsFunc(best.phrasings[0], func(term string) bool { return question.isTopical(term) && !slices.Contains(question.terms, term) })
}

// isSecondMoreSpecific reports whether the second of hits ties with the first, and its title has every term of the
// question while the first's lacks one: "dangling modifier" asks for "A dangling modifier", and not for "Modifiers".
func (index *Index) isSecondMoreSpecific(hits []Hit, question query) bool {
	if len(hits) < 2 || hits[1].Score < ExactScore || hits[0].Score-hits[1].Score >= tieMargin {
		return false
	}
	hasWholeQuestion := func(hit Hit) bool {
		return index.measurePhrasingCoverage(question.terms, index.documents[hit.Index].phrasings[0]) == 1
	}
	return hasWholeQuestion(hits[1]) && !hasWholeQuestion(hits[0])
}

// countTopicalTerms counts the question's topical terms that the document lacks, and those that its phrasings have.
// A function word or a context term counts as shared only in the title.
func (document indexedDocument) countTopicalTerms(question query) (missingCount, sharedCount int) {
	for _, term := range question.terms {
		switch {
		case !genericTerms[term] && slices.Contains(document.phrasings[0], term):
			sharedCount++
		case !question.isTopical(term):
		case document.credits[term] == 0:
			missingCount++
		case document.credits[term] > bodyCredit:
			sharedCount++
		}
	}
	return missingCount, sharedCount
}

// isNamed reports whether the question has only terms of the title, half of the title, a keyword, or most of another phrasing.
func (index *Index) isNamed(document indexedDocument, question query) bool {
	return index.measurePhrasingCoverage(question.terms, document.phrasings[0]) == 1 ||
		index.measureKeywordWeight(document, question) > 0 || index.measurePhrasingCoverage(document.phrasings[0], question.terms) >= minNamedShare ||
		slices.ContainsFunc(document.phrasings, func(phrasing []string) bool {
			return index.measurePhrasingCoverage(phrasing, question.terms) >= minPhrasingCoverage
		})
}
