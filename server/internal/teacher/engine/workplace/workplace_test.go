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
	assertLines(t, map[string]string{"Wear no gloves": "", "Do not touch the camel": "", "Is the visa expired?": "", "The park is here": "", "Valid for 1.5 years": ""})
}

func TestTermHasItsSenseAtWork(t *testing.T) {
	actual, _ := workplace.ExplainTerm("Basic Salary")

	assert.Contains(t, actual, "মূল বেতন")
}

func TestOrderTakesTheVerbFormOfItsPattern(t *testing.T) {
	assertLines(t, map[string]string{
		"Please submit your timesheet by Friday": "শুক্রবারের মধ্যে টাইমশিট জমা দিন।",
		"Do not enter without a helmet":          "সেফটি হেলমেট ছাড়া ঢুকবেন না।",
		"You must come to work at 7am tomorrow":  "আপনাকে আগামীকাল সকাল ৭টায় কাজে আসতে হবে।",
	})
}

func TestContractLineTakesListedParts(t *testing.T) {
	assertLines(t, map[string]string{
		"Salary will be paid on the 5th of every month": "বেতন প্রতি মাসের ৫ তারিখে দেওয়া হবে।",
		"Your passport must be valid for six months":    "পাসপোর্টের মেয়াদ অন্তত ৬ মাস থাকতে হবে।",
	})
}

func TestDateIsNotReadAsAClockTime(t *testing.T) {
	assertLines(t, map[string]string{"Salary will be paid by the 10th": ""})
}
