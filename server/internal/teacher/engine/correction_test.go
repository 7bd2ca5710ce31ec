package engine

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func getCorrectionText(text string) string {
	correction, _ := (&Engine{}).correctSentence(text)
	return correction.Text
}

func TestCorrectionWithOneChangeKeepsTheReplacedWord(t *testing.T) {
	assert.Contains(t, getCorrectionText("he go to school"), "\n> **He** ~~go~~ **goes** to **school.**\n")
}

func TestCorrectionWithSeveralChangesSaysNotToCopyIt(t *testing.T) {
	assert.Contains(t, getCorrectionText("He go to school and she have two book."), "do not copy it yet")
}

func TestCorrectionWithADoubtKeepsTheReplacedWords(t *testing.T) {
	assert.Contains(t, getCorrectionText("They were made this bridge and he go there."), "~~go~~ **")
}

func TestCorrectionWithSeveralChangesKeepsTheReplacedWords(t *testing.T) {
	assert.Contains(t, getCorrectionText("i am read in class nine. My father are a farmar"),
		"\n> **I** ~~am read~~ **am** in class nine. My father ~~are~~ **is** a ~~farmar~~ **farmer.**\n")
}

func TestCorrectionExplainsAChangeInBangla(t *testing.T) {
	assert.Contains(t, getCorrectionText("He go to school."),
		"\n- ~~go~~ → **goes**: কর্তা “he” third person singular, অর্থাৎ I ও you ছাড়া অন্য একজন বা একটি। তাই “go” নয়, “goes” হবে।")
}

func TestCorrectionSaysThatThereMayBeMoreMistakes(t *testing.T) {
	assert.Contains(t, getCorrectionText("He go to school."), "There may be more mistakes")
}

func TestCorrectionLeavesAnUncertainErrorUnchanged(t *testing.T) {
	assert.Contains(t, getCorrectionText("They are eat rice."), "\n> They *are eat* rice.\n")
}

func TestCorrectionKeepsMarkdownCharactersAsText(t *testing.T) {
	assert.Contains(t, getCorrectionText("He go to <b>_school_ #1."), `to \<b\>\_school\_ \#1.`)
}

func TestCorrectionWithManyReasonsFitsInAReply(t *testing.T) {
	text := getCorrectionText(strings.Repeat("My frend have two book. She dont likes a apple. Yesterday we goes to dhaka. ", 6))

	assert.LessOrEqual(t, utf8.RuneCountInString(text), 1200)
	assert.Contains(t, text, "Send one sentence at a time")
}

func TestMissingFullStopAloneIsNotWorthACorrection(t *testing.T) {
	_, hasError := (&Engine{}).correctSentence("They are happy")

	assert.False(t, hasError)
}

func TestReviewShowsMinorErrors(t *testing.T) {
	review, _ := (&Engine{}).reviewSentence("they are happy")

	assert.Contains(t, review.Text, "> **They** are **happy.**")
}

func TestCorrectionDoesNotConfirmTheUnchangedWords(t *testing.T) {
	assert.Contains(t, getCorrectionText("He go to school."), "I cannot confirm the rest")
}

func TestCorrectionNamesADoubtfulPhraseThatItLeaves(t *testing.T) {
	assert.Contains(t, getCorrectionText("He go there because they were made this bridge."), "I am not sure of “were made this”")
}

func TestReviewNamesADoubtfulPhraseInsteadOfFindingNoError(t *testing.T) {
	review, _ := (&Engine{}).reviewSentence("They were made this bridge.")

	assert.Contains(t, review.Text, "I am not sure of “were made this”")
}

func TestChoiceIsDeclinedWhereTheOtherAlternativeIsDoubtful(t *testing.T) {
	_, isAnswered := (&Engine{}).selectAlternative([]string{"I has fever", "I was fever"})

	assert.False(t, isAnswered)
}
