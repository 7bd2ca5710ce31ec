package main

import (
	"os"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"moyna/server/internal/checker"
)

var markedErrorRegexp = regexp.MustCompile(`\{([^>{}]*)>([^{}]*)\}`)

// markedError is a span of the learner's text, in code points, with its accepted corrections.
type markedError struct {
	start, end  int
	corrections []string
}

func parseParagraph(marked string) (text string, markedErrors []markedError) {
	offset := 0
	for _, parts := range markedErrorRegexp.FindAllStringSubmatchIndex(marked, -1) {
		text += marked[offset:parts[0]]
		start := utf8.RuneCountInString(text)
		text += marked[parts[2]:parts[3]]
		markedErrors = append(markedErrors, markedError{start, utf8.RuneCountInString(text), strings.Split(marked[parts[4]:parts[5]], "/")})
		offset = parts[1]
	}
	return text + marked[offset:], markedErrors
}

// isCoveredBy lets a finding on either neighbour cover a missing word.
func (marked markedError) isCoveredBy(finding checker.Finding) bool {
	if marked.start == marked.end {
		return finding.Start <= marked.start+1 && marked.end <= finding.End+1
	}
	return finding.Start < marked.end && marked.start < finding.End
}

// listSteps returns the corrections, and each word of them alone where they match the error word
// for word: "does not likes" is a right step from "do not likes" to "does not like".
func (marked markedError) listSteps(text string) []string {
	steps, words := slices.Clone(marked.corrections), strings.Fields(string([]rune(text)[marked.start:marked.end]))
	for _, correction := range marked.corrections {
		if correctedWords := strings.Fields(correction); len(correctedWords) == len(words) {
			for index := range words {
				steps = append(steps, strings.Join(slices.Concat(words[:index], correctedWords[index:index+1], words[index+1:]), " "))
			}
		}
	}
	return steps
}

// listCorrectedTexts returns text with each combination of the errors' corrections, or none.
func listCorrectedTexts(text string, markedErrors []markedError) []string {
	texts := []string{text}
	for _, marked := range slices.Backward(markedErrors) {
		for _, partial := range slices.Clone(texts) {
			for _, correction := range marked.listSteps(text) {
				texts = append(texts, checker.Apply(partial, []checker.Finding{{Start: marked.start, End: marked.end, Replacement: &correction}}))
			}
		}
	}
	return texts
}

func isReplacementRight(text string, finding checker.Finding, markedErrors []markedError) bool {
	nearbyErrors := slices.DeleteFunc(slices.Clone(markedErrors), func(marked markedError) bool {
		return marked.end < finding.Start-1 || marked.start > finding.End+1
	})
	words := strings.Fields(checker.Apply(text, []checker.Finding{finding}))
	return slices.ContainsFunc(listCorrectedTexts(text, nearbyErrors), func(corrected string) bool {
		return slices.Equal(strings.Fields(corrected), words)
	})
}

func evaluateParagraphs(path string) error {
	data, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var errorCount, foundCount, replacementCount, rightCount, queryCount, rightQueryCount int
	for paragraph := range strings.SplitSeq(strings.TrimSpace(string(data)), "\n\n") {
		text, markedErrors := parseParagraph(paragraph)
		findings := listFindings(text)
		errorCount += len(markedErrors)
		for _, marked := range markedErrors {
			if slices.ContainsFunc(findings, marked.isCoveredBy) {
				foundCount++
			} else {
				printFinding("MISSED", text, checker.Finding{Start: marked.start, End: marked.end, Replacement: &marked.corrections[0]})
			}
		}
		for _, finding := range findings {
			switch {
			case finding.Replacement != nil && isReplacementRight(text, finding, markedErrors):
				replacementCount, rightCount = replacementCount+1, rightCount+1
			case finding.Replacement != nil:
				replacementCount++
				printFinding("WRONG", text, finding)
			case slices.ContainsFunc(markedErrors, func(marked markedError) bool { return marked.isCoveredBy(finding) }):
				queryCount, rightQueryCount = queryCount+1, rightQueryCount+1
			default:
				queryCount++
				printFinding("ALARM", text, finding)
			}
		}
	}
	printShare("Errors found (target 70% or more)", foundCount, errorCount)
	printShare("Replacements right (target 97% or more)", rightCount, replacementCount)
	printShare("Findings without a replacement that mark an error", rightQueryCount, queryCount)
	return nil
}
