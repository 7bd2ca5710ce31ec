// Package checker finds errors in learners' English. docs/checker.md describes it.
package checker

import (
	"context"
	"regexp"
	"unicode/utf8"
)

// Finding is one error. Start and End count code points, and the span is never empty.
type Finding struct {
	Start, End int
	// Replacement is nil where no correction is certain.
	Replacement *string
	RuleID      string
	ReasonBn    string
	// TopicID names the grammar topic that teaches the point. It is empty for spelling.
	TopicID string
}

var lowerCaseIRegexp = regexp.MustCompile(`\bi\b`)

// Check returns the findings in text order, without overlaps. It fails only when ctx ends.
func Check(ctx context.Context, text string) ([]Finding, error) {
	var findings []Finding
	for _, span := range lowerCaseIRegexp.FindAllStringIndex(text, -1) {
		start := utf8.RuneCountInString(text[:span[0]])
		findings = append(findings, Finding{
			Start: start, End: start + 1, Replacement: new("I"), RuleID: "capital-i", TopicID: "punctuation",
			ReasonBn: "‘আমি’ অর্থে I সব সময় বড় হাতের অক্ষরে লিখতে হয়।",
		})
	}
	return findings, ctx.Err()
}
