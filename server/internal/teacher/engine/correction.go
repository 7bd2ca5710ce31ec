package engine

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"moyna/server/internal/checker"
	"moyna/server/internal/teacher/engine/solver"
)

const (
	correctedText       = "I corrected only the words in **bold**, and I cannot confirm the rest. There may be more mistakes (শুধু মোটা অংশ ঠিক করেছি; বাকিটা ঠিক কি না নিশ্চিত নই):"
	queriedText         = "Look again at the words in *italics*. There may be more mistakes (বাঁকা অক্ষরের অংশটি আবার দেখুন; আরও ভুল থাকতে পারে):"
	partlyCorrectedText = "This is your text, not fully corrected. My changes are in **bold**; look again at the words in *italics* before you copy it (মোটা অংশ বদলেছি; বাঁকা অংশটি নিজে আবার দেখুন; আরও ভুল থাকতে পারে):"
	severalChangesText  = "This is your text with my changes in **bold**. There may be more mistakes in articles, prepositions or word choice, so do not copy it yet: rewrite it and send it again (মোটা অংশ বদলেছি; article, preposition বা শব্দ বাছাইয়ে আরও ভুল থাকতে পারে। নিজে আবার লিখে পাঠান):"
	punctuatedText      = "I changed only capitals or punctuation. I found no other mistake, but I can miss some (শুধু বড় হাতের অক্ষর বা বিরামচিহ্ন ঠিক করেছি; অন্য ভুল থাকতে পারে):"
	doubtedText         = "This may still be wrong: I am not sure of %s, and I cannot correct it (এই অংশে ভুল থাকতে পারে, তবে ঠিক রূপটি আমি নিশ্চিত জানি না)."
	partialChangesText  = "So do not copy this yet. It is your text with my changes in **bold** (শুধু মোটা অংশ বদলেছি; পুরোটা ঠিক ধরে নেবেন না):"
	omittedText         = "Send one sentence at a time for the other reasons (বাকি কারণ জানতে একটি করে বাক্য পাঠান)."

	// maxCorrectionLength leaves room for omittedText within a reply's 1,200 code points.
	maxCorrectionLength = 1100
	// maxQuotationLength leaves room for the longest heading within maxCorrectionLength.
	maxQuotationLength   = 700
	finalMarks           = ".?!"
	minSentenceWordCount = 3
	maxTopicCount        = 3
)

var (
	markdownMarkRegexp = regexp.MustCompile("[\\\\*_~`<>\\[\\]#|&]")
	// unquotedQuestionRegexp matches a question that runs into its reporting clause: "where do you live said the man".
	unquotedQuestionRegexp = regexp.MustCompile(`(?i)^(what|where|when|why|how|who) (do|does|did|am|is|are|was|were|can|will) (\w+ )+said (the|my|his|her) (\w+ )?\w+$`)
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
	hasError := slices.ContainsFunc(findings, func(finding checker.Finding) bool {
		return !isMinor(finding) && (isSentence || finding.TopicID != "" && finding.Replacement != nil)
	})
	if !hasError {
		return answer{}, false
	}
	return engine.buildCorrection(text, findings), true
}

// reviewSentence answers a sentence that correctSentence declined, which may still have minor errors.
func (engine *Engine) reviewSentence(text string) (answer, bool) {
	text, findings := listFindings(text)
	// The checker would put the question mark after the reporting clause.
	if unquotedQuestionRegexp.MatchString(text) {
		exercise := solver.Exercise{Task: solver.Punctuation, Sentence: text}
		if result, isSolved := engine.solveExercise(exercise); isSolved {
			return result, true
		}
		return engine.declineExercise(exercise)
	}
	if len(findings) > 0 && !checker.HasVerb(text) {
		return answer{}, false
	}
	if len(findings) > 0 {
		return engine.buildCorrection(text, findings), true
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

func hasReplacement(finding checker.Finding) bool { return finding.Replacement != nil }

func isUncorrected(finding checker.Finding) bool { return finding.Replacement == nil }

// selectHeading says how far the quoted text can be trusted.
func selectHeading(text string, findings []checker.Finding) string {
	if !slices.ContainsFunc(findings, hasReplacement) {
		return queriedText
	}
	if slices.ContainsFunc(findings, isUncorrected) {
		return partlyCorrectedText
	}
	if doubt := describeDoubt(checker.Apply(text, findings)); doubt != "" {
		return doubt + " " + partialChangesText
	}
	switch majorCount := len(slices.DeleteFunc(slices.Clone(findings), isMinor)); {
	case majorCount > 1:
		return severalChangesText
	case majorCount == 1:
		return correctedText
	default:
		return punctuatedText
	}
}

// changesWords reports whether replacement differs from original in more than capitals and a final mark.
func changesWords(original, replacement string) bool {
	return !strings.EqualFold(strings.TrimRight(original, finalMarks), strings.TrimRight(replacement, finalMarks))
}

// buildQuotation marks each finding in text. Replaced words stay, struck through: an error often
// remains, so the quotation must not read as a sentence to copy.
// It ends with an ellipsis before the finding that would exceed maxQuotationLength.
func buildQuotation(text string, findings []checker.Finding) string {
	quotation, codePoints, offset := "> ", []rune(text), 0
	for _, finding := range findings {
		original := string(codePoints[finding.Start:finding.End])
		marked := "*" + escapeMarkdown(original) + "*"
		if hasReplacement(finding) {
			marked = "**" + escapeMarkdown(*finding.Replacement) + "**"
			if changesWords(original, *finding.Replacement) {
				marked = "~~" + escapeMarkdown(original) + "~~ " + marked
			}
		}
		quotation += escapeMarkdown(string(codePoints[offset:finding.Start]))
		if utf8.RuneCountInString(quotation+marked) > maxQuotationLength {
			return quotation + "…"
		}
		quotation += marked
		offset = finding.End
	}
	return quotation + escapeMarkdown(string(codePoints[offset:]))
}

func listExplanations(text string, findings []checker.Finding) []string {
	var explanations []string
	codePoints := []rune(text)
	for _, finding := range findings {
		original := escapeMarkdown(string(codePoints[finding.Start:finding.End]))
		change := "*" + original + "*"
		if hasReplacement(finding) {
			change = fmt.Sprintf("~~%s~~ → **%s**", original, escapeMarkdown(*finding.Replacement))
		}
		if explanation := fmt.Sprintf("- %s: %s", change, escapeMarkdown(finding.ReasonBn)); !slices.Contains(explanations, explanation) {
			explanations = append(explanations, explanation)
		}
	}
	return explanations
}

func (engine *Engine) buildCorrection(text string, findings []checker.Finding) answer {
	correction := createAnswer(TypeCorrection, selectHeading(text, findings), buildQuotation(text, findings))
	correction.Text += "\n"
	for _, explanation := range listExplanations(text, findings) {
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
