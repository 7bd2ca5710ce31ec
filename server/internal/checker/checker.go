// Package checker finds errors in learners' English. docs/checker.md describes it.
package checker

import (
	"context"
	"slices"
	"strings"
	"unicode/utf8"

	"moyna/server/internal/checker/lexicon"
	"moyna/server/internal/checker/spelling"
	"moyna/server/internal/checker/syntax"
)

// maxRevisionCount bounds how often one sentence is corrected and analysed again.
const maxRevisionCount = 10

// Finding is one error, or several in the same words. Start and End count code points, and the span
// is never empty.
type Finding struct {
	Start, End int
	// Replacement is nil where no correction is certain.
	Replacement *string
	RuleID      string
	ReasonBn    string
	// TopicID names the grammar topic that teaches the point. It is empty for spelling.
	TopicID string
}

// Check returns the findings in text order, without overlaps. It fails only when ctx ends.
func Check(ctx context.Context, text string) ([]Finding, error) {
	sentences, spans := syntax.AnalyseText(text)
	var findings []Finding
	speller := spelling.NewSpeller(text)
	byteOffset, codePointOffset := 0, 0
	countCodePoints := func(end int) int {
		codePointOffset += utf8.RuneCountInString(text[byteOffset:end])
		byteOffset = end
		return codePointOffset
	}
	for index, sentence := range sentences {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		for _, sentenceEdit := range checkSentence(sentence, speller) {
			finding := Finding{RuleID: sentenceEdit.rule.id, ReasonBn: sentenceEdit.reason, TopicID: sentenceEdit.rule.topicID}
			finding.Start = countCodePoints(spans[index].Start + sentenceEdit.Start)
			finding.End = countCodePoints(spans[index].Start + sentenceEdit.End)
			if sentenceEdit.isCertain && !sentenceEdit.isWithheld {
				finding.Replacement = &sentenceEdit.replacement
			}
			findings = append(findings, finding)
		}
	}
	return findings, nil
}

// Load reads the tables and rules, which the first check would otherwise wait for.
func Load() {
	checkSentence(syntax.Analyse("Speling.", syntax.Passage{}), spelling.NewSpeller(""))
}

// Apply returns text with each finding's replacement, if it has one.
func Apply(text string, findings []Finding) string {
	var builder strings.Builder
	codePoints, offset := []rune(text), 0
	for _, finding := range findings {
		if finding.Replacement != nil {
			builder.WriteString(string(codePoints[offset:finding.Start]) + *finding.Replacement)
			offset = finding.End
		}
	}
	return builder.String() + string(codePoints[offset:])
}

// HasVerb reports whether a word of text is a verb, so that text may be a sentence.
func HasVerb(text string) bool {
	return slices.ContainsFunc(syntax.SplitSentences(text), func(span syntax.Span) bool {
		return syntax.Analyse(text[span.Start:span.End], syntax.Passage{}).Has("VERB", "MODAL")
	})
}

// IsWord reports whether word is a common enough English spelling to be suggested for another.
func IsWord(word string) bool {
	return syntax.LabelWord(word).Word.Has(lexicon.Suggestible)
}

// checkSentence applies each rule once, to the sentence as the earlier rules have corrected it.
func checkSentence(sentence *syntax.Sentence, speller *spelling.Speller) []edit {
	revised, revisionCount := revision{original: sentence.Text}, 0
	isCandidate := findCandidates(sentence)
	for _, current := range getRules() {
		edits := current.listEdits(sentence, isCandidate, speller)
		if len(edits) == 0 {
			continue
		}
		// Going backwards keeps the offsets of the remaining edits valid.
		for _, next := range slices.Backward(edits) {
			revised.add(next)
		}
		if text := revised.buildText(); text != sentence.Text {
			if revisionCount++; revisionCount == maxRevisionCount {
				break
			}
			sentence = syntax.Analyse(text, sentence.Passage)
			isCandidate = findCandidates(sentence)
		}
	}
	return slices.DeleteFunc(revised.edits, func(recordedEdit edit) bool {
		return recordedEdit.isCertain && recordedEdit.replacement == revised.original[recordedEdit.Start:recordedEdit.End]
	})
}

// listEdits returns edits in text order. Of two that overlap, the earlier case's wins.
func (r *rule) listEdits(sentence *syntax.Sentence, isCandidate []bool, speller *spelling.Speller) []edit {
	var edits []edit
	for index := range r.cases {
		if !isCandidate[r.cases[index].id] {
			continue
		}
		for _, caseMatch := range r.listMatches(&r.cases[index], sentence) {
			next, isBuilt := (&fixer{rule: r, ruleCase: &r.cases[index], sentence: sentence, match: caseMatch, speller: speller}).buildEdit()
			if isBuilt && !slices.ContainsFunc(edits, func(other edit) bool {
				return other.Start < next.End &&
					next.Start < other.End
			}) {
				edits = append(edits, next)
			}
		}
	}
	slices.SortFunc(edits, func(first, second edit) int { return first.Start - second.Start })
	return edits
}

// listMatches returns the matches of one of the rule's cases that no exception overlaps.
func (r *rule) listMatches(matchedCase *ruleCase, sentence *syntax.Sentence) []match {
	matches := matchedCase.pattern.listMatches(sentence)
	for index := 0; index < len(r.exceptions) && len(matches) > 0; index++ {
		exceptions := r.exceptions[index].listMatches(sentence)
		matches = slices.DeleteFunc(matches, func(caseMatch match) bool { return slices.ContainsFunc(exceptions, caseMatch.overlaps) })
	}
	return matches
}
