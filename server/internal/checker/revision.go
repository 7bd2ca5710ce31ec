package checker

import (
	"slices"
	"strings"

	"moyna/server/internal/checker/syntax"
)

const punctuationTopicID = "punctuation"

// edit replaces a byte range of a sentence.
type edit struct {
	syntax.Span
	replacement string
	isCertain   bool
	// isDoubted marks words that an uncertain rule has flagged. Later rules leave them alone.
	isDoubted bool
	// isWithheld marks a certain edit whose result another rule doubts. Its finding has no replacement.
	isWithheld bool
	rule       *rule
	reason     string
}

// revision holds a sentence's edits, so that each rule sees the corrections of the rules before it
// while the findings still point into the original.
type revision struct {
	original string
	// edits are ordered, do not overlap, and have offsets into original.
	edits []edit
}

// getLengthChange is 0 for an uncertain edit, which leaves the text as it is.
func (e edit) getLengthChange() int {
	if !e.isCertain {
		return 0
	}
	return len(e.replacement) - (e.End - e.Start)
}

func (r *revision) buildText() string {
	var builder strings.Builder
	offset := 0
	for _, applied := range r.edits {
		if applied.isCertain {
			builder.WriteString(r.original[offset:applied.Start] + applied.replacement)
			offset = applied.End
		}
	}
	return builder.String() + r.original[offset:]
}

// add records next, whose offsets are into the revised text, and merges it with the edits that it
// overlaps. An uncertain edit only adds its reason to a certain one.
func (r *revision) add(next edit) {
	next.isDoubted = !next.isCertain
	first, shift := 0, 0
	for ; first < len(r.edits) && r.edits[first].End+shift+r.edits[first].getLengthChange() <= next.Start; first++ {
		shift += r.edits[first].getLengthChange()
	}
	covered, startShift, last := next.Span, shift, first
	var reasons []string
	for ; last < len(r.edits) && r.edits[last].Start+shift < next.End; last++ {
		earlier := r.edits[last]
		if earlier.isDoubted {
			return
		}
		if !next.isCertain {
			r.edits[last].isDoubted, r.edits[last].reason = true, earlier.reason+" "+next.reason
			// A spelling stays right whatever the grammar, but a word form in doubt may not.
			r.edits[last].isWithheld = earlier.rule.topicID != "" && earlier.rule.topicID != punctuationTopicID
			return
		}
		covered.Start = min(covered.Start, earlier.Start+shift)
		shift += earlier.getLengthChange()
		covered.End = max(covered.End, earlier.End+shift)
		reasons = append(reasons, earlier.reason)
	}
	text := r.buildText()
	next.replacement = text[covered.Start:next.Start] + next.replacement + text[next.End:covered.End]
	next.Span = syntax.Span{Start: covered.Start - startShift, End: covered.End - shift}
	next.reason = strings.Join(slices.Compact(append(reasons, next.reason)), " ")
	// A merged finding is named after its grammar error, if it has one.
	if last > first && (next.rule.topicID == "" || next.rule.topicID == punctuationTopicID) {
		next.rule = r.edits[first].rule
	}
	r.edits = slices.Replace(r.edits, first, last, next)
}
