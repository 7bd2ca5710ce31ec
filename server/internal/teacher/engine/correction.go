package engine

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"moyna/server/internal/checker"
)

const (
	correctedText       = "I corrected only the words in **bold**, and I cannot confirm the rest. There may be more mistakes (শুধু মোটা অংশ ঠিক করেছি; বাকিটা ঠিক কি না নিশ্চিত নই):"
	queriedText         = "Look again at the words in *italics*. There may be more mistakes (বাঁকা অক্ষরের অংশটি আবার দেখুন; আরও ভুল থাকতে পারে):"
	partlyCorrectedText = "This is not fully corrected. My changes are in **bold**; look again at the words in *italics* (মোটা অংশ বদলেছি; বাঁকা অংশটি নিজে আবার দেখুন; আরও ভুল থাকতে পারে):"
	punctuatedText      = "I changed only capitals or punctuation. I found no other mistake, but I can miss some (শুধু বড় হাতের অক্ষর বা যতিচিহ্ন ঠিক করেছি; অন্য ভুল থাকতে পারে):"
	doubtedText         = "This may still be wrong: I am not sure of %s, and I cannot correct it (এই অংশে ভুল থাকতে পারে, তবে ঠিক রূপটি আমি নিশ্চিত জানি না)."
	partialChangesText  = "So this is only a partial correction, in **bold** (শুধু মোটা অংশ ঠিক করেছি):"
	omittedText         = "Send one sentence at a time for the other reasons (বাকি কারণ জানতে একটি করে বাক্য পাঠান)."

	// maxCorrectionLength leaves room for omittedText within a reply's 1,200 code points.
	maxCorrectionLength  = 1100
	minSentenceWordCount = 3
	maxTopicCount        = 3
)

var (
	markdownMarkRegexp = regexp.MustCompile("[\\\\*_~`<>\\[\\]#|&]")
	// Chat messages often lack these without being meant for correction.
	minorRuleIDs = []string{"capital-start", "capital-i", "capital-name", "capital-in-name", "full-stop", "question-mark", "unknown-word", "doubtful-spelling"}
)

func isMinor(finding checker.Finding) bool {
	return slices.Contains(minorRuleIDs, finding.RuleID)
}

// correctSentence reports whether text has an error that is worth a reply of its own.
func (engine *Engine) correctSentence(text string) (answer, bool) {
	text, findings := listFindings(text)
	// In a phrase such as "honset meaning", a misspelling is for the dictionary to resolve.
	isSentence := len(strings.Fields(text)) >= minSentenceWordCount && checker.HasVerb(text)
	return engine.buildCorrection(text, findings), slices.ContainsFunc(findings, func(finding checker.Finding) bool {
		return !isMinor(finding) && (isSentence || finding.TopicID != "" && finding.Replacement != nil)
	})
}

// reviewSentence answers a sentence that correctSentence declined, which may still have minor errors.
func (engine *Engine) reviewSentence(text string) (answer, bool) {
	text, findings := listFindings(text)
	if len(findings) > 0 {
		return engine.buildCorrection(text, findings), checker.HasVerb(text)
	}
	if doubt := describeDoubt(text); doubt != "" {
		return createAnswer(TypeCorrection, doubt), true
	}
	return createAnswer(TypeNoErrorFound, noErrorText), checker.HasVerb(text)
}

// describeDoubt names the first phrase of corrected that may still be wrong, or returns "".
func describeDoubt(corrected string) string {
	phrases := checker.ListDoubts(corrected)
	if phrases == nil {
		return ""
	}
	return fmt.Sprintf(doubtedText, "“"+escapeMarkdown(phrases[0])+"”")
}

// acknowledgeStatement is reviewSentence for a remark that the learner did not ask to have checked.
func (engine *Engine) acknowledgeStatement(text string) (answer, bool) {
	result, isAnswered := engine.reviewSentence(text)
	if result.Type == TypeNoErrorFound {
		result.Text = statementText
	}
	return result, isAnswered
}

// listFindings joins text into one line for quoting. A message is too short to need a deadline, and
// without one the check cannot fail.
func listFindings(text string) (string, []checker.Finding) {
	text = strings.Join(strings.Fields(text), " ")
	findings, _ := checker.Check(context.Background(), text)
	return text, findings
}

// selectHeading says how far the quoted text can be trusted: a part in italics is still uncorrected.
func selectHeading(text string, findings []checker.Finding) string {
	hasReplacement := slices.ContainsFunc(findings, func(finding checker.Finding) bool { return finding.Replacement != nil })
	switch {
	case !hasReplacement:
		return queriedText
	case slices.ContainsFunc(findings, func(finding checker.Finding) bool { return finding.Replacement == nil }):
		return partlyCorrectedText
	}
	if doubt := describeDoubt(checker.Apply(text, findings)); doubt != "" {
		return doubt + " " + partialChangesText
	}
	if slices.ContainsFunc(findings, func(finding checker.Finding) bool { return !isMinor(finding) }) {
		return correctedText
	}
	return punctuatedText
}

func (engine *Engine) buildCorrection(text string, findings []checker.Finding) answer {
	var quotation strings.Builder
	var explanations []string
	codePoints, offset := []rune(text), 0
	for _, finding := range findings {
		original := escapeMarkdown(string(codePoints[finding.Start:finding.End]))
		marked := "*" + original + "*"
		change := marked
		if finding.Replacement != nil {
			marked = "**" + escapeMarkdown(*finding.Replacement) + "**"
			change = fmt.Sprintf("~~%s~~ → %s", original, marked)
		}
		quotation.WriteString(escapeMarkdown(string(codePoints[offset:finding.Start])) + marked)
		offset = finding.End
		if explanation := fmt.Sprintf("- %s: %s", change, escapeMarkdown(finding.ReasonBn)); !slices.Contains(explanations, explanation) {
			explanations = append(explanations, explanation)
		}
	}
	correction := createAnswer(TypeCorrection, selectHeading(text, findings), "> "+quotation.String()+escapeMarkdown(string(codePoints[offset:])))
	correction.Text += "\n"
	for _, explanation := range explanations {
		if utf8.RuneCountInString(correction.Text+explanation) > maxCorrectionLength {
			correction.Text = joinParagraphs(strings.TrimSpace(correction.Text), omittedText)
			break
		}
		correction.Text += "\n" + explanation
	}
	for _, finding := range findings {
		if len(correction.Links) < maxTopicCount {
			correction.addTopic(engine.topicsByID[finding.TopicID])
		}
	}
	return correction
}

func escapeMarkdown(text string) string {
	return markdownMarkRegexp.ReplaceAllString(text, `\$0`)
}
