package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/checker"
)

// selectAlternative names the one of two alternatives in which the checker replaces nothing.
func (engine *Engine) selectAlternative(alternatives []string) (answer, bool) {
	var accepted, reasons []string
	result := createAnswer(TypeCorrection)
	for _, alternative := range alternatives {
		_, findings := listFindings(alternative)
		index := slices.IndexFunc(findings, func(finding checker.Finding) bool { return finding.Replacement != nil && !isMinor(finding) })
		if index < 0 {
			accepted = append(accepted, alternative)
			continue
		}
		reasons = append(reasons, fmt.Sprintf("- ~~%s~~: %s", escapeMarkdown(alternative), escapeMarkdown(findings[index].ReasonBn)))
		result.addTopic(engine.topicsByID[findings[index].TopicID])
	}
	if len(accepted) != 1 {
		return answer{}, false
	}
	text, findings := listFindings(accepted[0])
	// An error in one alternative does not make the other right.
	if checker.ListDoubts(text) != nil {
		return answer{}, false
	}
	result.Text = joinParagraphs(choiceText, "> "+escapeMarkdown(checker.Apply(text, findings)), strings.Join(reasons, "\n"))
	return result, true
}
