package checker

import (
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/checker/spelling"
	"moyna/server/internal/checker/syntax"
)

var markedErrorRegexp = regexp.MustCompile(`\{([^>]*)>([^}]*)\}`)

func listFindings(t *testing.T, text string) []Finding {
	findings, err := Check(t.Context(), text)
	require.NoError(t, err)
	return findings
}

// matchesAlone reports whether one case of a rule finds an error in text, without the other rules.
func matchesAlone(tested *rule, testedCase ruleCase, text string) bool {
	alone := *tested
	alone.cases = []ruleCase{testedCase}
	sentences, _ := syntax.AnalyseText(text)
	return slices.ContainsFunc(sentences, func(sentence *syntax.Sentence) bool {
		return len(alone.listEdits(sentence, findCandidates(sentence), spelling.NewSpeller(text))) > 0
	})
}

func TestEachPatternMatchesItsExample(t *testing.T) {
	for _, tested := range getRules() {
		for _, testedCase := range tested.cases {
			wrong := markedErrorRegexp.ReplaceAllString(testedCase.example, "$1")
			assert.True(t, matchesAlone(tested, testedCase, wrong), "rule=%s example=%q", tested.id, wrong)
		}
	}
}

func TestEachExampleIsCorrected(t *testing.T) {
	for _, tested := range getRules() {
		for _, testedCase := range tested.cases {
			wrong := markedErrorRegexp.ReplaceAllString(testedCase.example, "$1")
			expected := markedErrorRegexp.ReplaceAllString(testedCase.example, "$2")
			if slices.Equal(testedCase.fix, []string{uncertainFix}) {
				expected = wrong
			}
			assert.Equal(t, expected, Apply(wrong, listFindings(t, wrong)), "rule=%s", tested.id)
		}
	}
}

func TestCorrectedExamplesHaveNoFinding(t *testing.T) {
	for _, tested := range getRules() {
		for _, testedCase := range tested.cases {
			right := markedErrorRegexp.ReplaceAllString(testedCase.example, "$2")
			assert.Empty(t, listFindings(t, right), "rule=%s text=%q", tested.id, right)
		}
	}
}

func TestNearMissesHaveNoFinding(t *testing.T) {
	for _, tested := range getRules() {
		assert.NotEmpty(t, tested.nearMisses, "rule=%s", tested.id)
		for _, nearMiss := range tested.nearMisses {
			assert.Empty(t, listFindings(t, nearMiss), "rule=%s text=%q", tested.id, nearMiss)
		}
	}
}

func TestRuleIDsAreUnique(t *testing.T) {
	isUsed := map[string]bool{}
	for _, tested := range getRules() {
		assert.False(t, isUsed[tested.id], "rule=%s", tested.id)
		isUsed[tested.id] = true
	}
}

func TestReasonsAreInBangla(t *testing.T) {
	for _, tested := range getRules() {
		assert.Regexp(t, `\p{Bengali}`, tested.reason, "rule=%s", tested.id)
	}
}

func TestTopicsExist(t *testing.T) {
	for _, tested := range getRules() {
		if tested.topicID != "" {
			assert.FileExists(t, "../../../content/grammar/"+tested.topicID+".json", "rule=%s", tested.id)
		}
	}
}

func TestPatternsUseOnlyDefinedLabels(t *testing.T) {
	definedNames := syntax.ListLabelNames()
	for _, tested := range slices.Concat(getRules(), getDoubtRules()) {
		patterns := slices.Clone(tested.exceptions)
		for _, testedCase := range tested.cases {
			patterns = append(patterns, testedCase.pattern)
		}
		for _, parsed := range patterns {
			for _, part := range parsed.elements {
				for _, label := range slices.Concat(part.labelGroups...) {
					name := strings.TrimPrefix(label, "@")
					assert.True(t, name == strings.ToLower(name) || slices.Contains(definedNames, name), "rule=%s label=%s", tested.id, label)
				}
			}
		}
	}
}
