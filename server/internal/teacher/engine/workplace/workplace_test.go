package workplace_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/teacher/engine/workplace"
)

func assertLines(t *testing.T, expectedByText map[string]string) {
	t.Helper()
	for text, expected := range expectedByText {
		actual, isListed := workplace.TranslateLine(text)
		assert.Equal(t, expected, actual, text)
		assert.Equal(t, expected != "", isListed, text)
	}
}

func TestLineMatchesWithoutItsOptionalWords(t *testing.T) {
	assertLines(t, map[string]string{"Please wear your gloves!": "গ্লাভস (হাতমোজা) পরুন।", "Don't touch the machine": "মেশিনে হাত দেবেন না।"})
}

func TestNumbersOfALineAreKeptInOrder(t *testing.T) {
	assertLines(t, map[string]string{"8 hours a day, six days a week": "দিনে ৮ ঘণ্টা, সপ্তাহে ৬ দিন।"})
}

func TestSignOfSeveralLinesIsTranslatedWhole(t *testing.T) {
	assertLines(t, map[string]string{"Danger! Do not touch.": "বিপদ! হাত দেবেন না।"})
}

func TestLineWithAnyOtherWordIsDeclined(t *testing.T) {
	assertLines(t, map[string]string{"Do not wear gloves": "", "Do not touch the wire": "", "Is the visa expired?": "", "Valid for 1.5 years": ""})
}

func TestTermHasItsSenseAtWork(t *testing.T) {
	actual, _ := workplace.ExplainTerm("Basic Salary")

	assert.Contains(t, actual, "মূল বেতন")
}
