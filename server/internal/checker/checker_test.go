package checker_test

import (
	"context"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/checker"
)

func check(t *testing.T, text string) []checker.Finding {
	findings, err := checker.Check(t.Context(), text)
	require.NoError(t, err)
	return findings
}

func TestCorrectsTextAsLearnersTypeIt(t *testing.T) {
	for name, test := range map[string]struct{ text, expected string }{
		"several kinds":         {"i am read in class nine. My father are a farmar", "I am in class nine. My father is a farmer."},
		"errors that interact":  {"One of my friend live here.", "One of my friends lives here."},
		"tense across clauses":  {"Yesterday I go to the market and bought a fish.", "Yesterday I went to the market and bought a fish."},
		"no final mark":         {"I am looking a job", "I am looking for a job."},
		"form of address":       {"Sir I want leave for two days.", "Sir I want leave for two days."},
		"past form after have":  {"Last week I have went to the fair.", "Last week I went to the fair."},
		"contraction":           {"He don't like rice.", "He doesn't like rice."},
		"curly apostrophe":      {"He don’t like rice.", "He doesn’t like rice."},
		"no-break space":        {"He\u00a0go to school.", "He\u00a0goes to school."},
		"Windows line breaks":   {"My Village\r\n\r\nIt are small.\r\n", "My Village\r\n\r\nIt is small.\r\n"},
		"wrapped line":          {"My brother and I\nlikes rice.", "My brother and I\nlike rice."},
		"Bangla beside English": {"আমি লিখেছি: He go home.", "আমি লিখেছি: He goes home."},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, checker.Apply(test.text, check(t, test.text)))
		})
	}
}

func TestFindsNothingInCorrectText(t *testing.T) {
	for _, text := range []string{
		"", " ", "?", `"`, "আমি ভাত খাই।", "Does he go?", "He's gone.", "Let him come.", "If I were you, I would go.",
		"Md. Rafiqul Islam lives in Netrokona.", "We ate khichuri at 1 p.m. and left.", "Write to rina@example.com today.",
		"Dear Sir,\nI am well.\n\nYours faithfully,\nMitu", "The colour is gray, and the color is grey.",
	} {
		assert.Empty(t, check(t, text), "text=%q", text)
	}
}

func TestSpellingFollowsTheContext(t *testing.T) {
	for text, expected := range map[string]string{
		"We plant tres.":   "We plant trees.",
		"He tres to help.": "He tries to help.",
	} {
		assert.Equal(t, expected, checker.Apply(text, check(t, text)))
	}
}

func TestErrorsInTheSameWordShareOneFinding(t *testing.T) {
	findings := check(t, "My father is farmar.")

	require.Len(t, findings, 1)
	assert.Equal(t, "a farmer", *findings[0].Replacement)
	assert.Equal(t, "“farmar” বানানটি ঠিক নয়। ঠিক বানান “farmer”। “farmer” গোনা যায় এবং এখানে একটি (বা একজন), তাই এর আগে a বা an লাগে।", findings[0].ReasonBn)
}

func TestAgreementHasNoReplacementWhereTheTenseIsUnclear(t *testing.T) {
	findings := check(t, "My uncle bought a shop. He sell rice.")

	require.Len(t, findings, 1)
	assert.Nil(t, findings[0].Replacement)
}

func TestOnePastSentenceDoesNotPutALaterFactInThePast(t *testing.T) {
	text := "Dengue is dangerous. Last year many people died. The patient feel pain. We should be careful."

	assert.Equal(t, text, checker.Apply(text, check(t, text)))
}

func TestAHabitInAStoryDoesNotPutTheRestInThePresent(t *testing.T) {
	findings := check(t, "Once a farmer had three sons. They always quarrel. The farmer become worried.")

	require.Len(t, findings, 1)
	assert.Nil(t, findings[0].Replacement)
}

func TestSpellingNeverDropsANegativePrefix(t *testing.T) {
	assert.Equal(t, "It was unmeaningful.", checker.Apply("It was unmeaningful.", check(t, "It was unmeaningful.")))
}

func TestSpellingLeavesABrandWithAnInnerCapital(t *testing.T) {
	assert.Empty(t, check(t, "The iPods are costly."))
}

func TestVeryLongSentenceGetsNoStopOrCapitalInside(t *testing.T) {
	assert.Empty(t, check(t, "We sang"+strings.Repeat(" and we danced", 60)+"."))
}

func TestCheckStopsWhenItsContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := checker.Check(ctx, "He go.")

	assert.ErrorIs(t, err, context.Canceled)
}

func FuzzFindingsAreOrderedSpansOfTheText(f *testing.F) {
	for _, seed := range []string{"i is. ", "He don't goes ,and the the a apple", "😀 Why you don’t come", "n't 's 'm", ", of a .i"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		previousEnd := 0
		for _, finding := range check(t, text) {
			require.GreaterOrEqual(t, finding.Start, previousEnd)
			require.Greater(t, finding.End, finding.Start)
			require.NotEmpty(t, finding.ReasonBn)
			previousEnd = finding.End
		}
		require.LessOrEqual(t, previousEnd, utf8.RuneCountInString(text))
	})
}

// BenchmarkWorstCases times the costliest texts known, at the chat's limit and at the endpoint's.
func BenchmarkWorstCases(b *testing.B) {
	checker.Load()
	var misspellings strings.Builder
	for index := range 500 {
		misspellings.WriteString("se" + string([]byte{"rtnlsdcm"[index%8], "aeio"[index/8%4], "rtnlsdcm"[index/32%8]}) + "es ")
	}
	for name, unit := range map[string]string{
		"short sentences": "I is. ",
		"no punctuation":  "if he go and i is to the a ",
		"many rules":      "i dont goes to school in friday with a apple and two book ,he are more taller then me ",
		"commas":          "a,",
		"nouns":           "boy of ",
		"misspellings":    misspellings.String(),
	} {
		for limitName, length := range map[string]int{"500": 500, "4000": 4000} {
			text := strings.Repeat(unit, length/len(unit)+1)[:length]
			b.Run(name+"/"+limitName, func(b *testing.B) {
				for b.Loop() {
					_, _ = checker.Check(b.Context(), text)
				}
			})
		}
	}
}
