package engine_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/teacher/engine"
)

var loadShippedEngine = sync.OnceValues(func() (*engine.Engine, error) {
	corpus, err := loadCorpus()
	return engine.New(corpus, engine.Options{}), err
})

func answerQuestion(t *testing.T, question string) string {
	t.Helper()
	shipped, err := loadShippedEngine()
	require.NoError(t, err)
	reply, err := shipped.Answer(t.Context(), question, nil)
	require.NoError(t, err)
	return reply.Text
}

func assertReplies(t *testing.T, expectedByQuestion map[string]string) {
	t.Helper()
	for question, expected := range expectedByQuestion {
		assert.Contains(t, answerQuestion(t, question), expected, question)
	}
}

func TestInflectedFormDoesNotGetItsHeadwordsSound(t *testing.T) {
	assertReplies(t, map[string]string{
		"women kivabe uccharon korbo": "the sound of **woman** only",
		"read er past er uccharon ki": "the sound of **read** only",
	})
}

func TestHeteronymGetsEachSound(t *testing.T) {
	assertReplies(t, map[string]string{"live er uccharon": "verb /lɪv/, adjective /laɪv/"})
}

func TestWordWithoutRegularFormsGetsItsOwnRule(t *testing.T) {
	assertReplies(t, map[string]string{
		"dead er comparative":   "is not normally compared",
		"senior er comparative": "**senior to**",
		"can er past form":      "use **could**",
	})
}

func TestNumberWithASignIsNotReadAsAWholeNumber(t *testing.T) {
	for _, question := range []string{"10% english e ki bole", "-5 english e ki", "3/4 english e ki bole", "01712 english e ki"} {
		assert.Contains(t, answerQuestion(t, question), "only a whole number", question)
	}
}

func TestYearIsReadInHalves(t *testing.T) {
	assertReplies(t, map[string]string{
		"1971 english e kivabe porbo": "**nineteen seventy-one**",
		"1905 sal english e":          "**nineteen oh five**",
		"1900 in words":               "**nineteen hundred**",
	})
}

func TestPartOfSpeechInASentenceIsNotGuessed(t *testing.T) {
	assertReplies(t, map[string]string{`which part of speech is "book" in Book fair today`: "**noun**, **verb**. Its job in the sentence decides"})
}

func TestWorkInAnAuthorsNoteGetsItsAuthor(t *testing.T) {
	assertReplies(t, map[string]string{
		"Who wrote Hamlet?":             "*Hamlet* was written by (লেখক) **William Shakespeare**.",
		"Pride and Prejudice er writer": "**Jane Austen**",
		"Ulysses kar lekha":             "is by **James Joyce**",
	})
}

func TestSummaryOfAWorkIsItsNote(t *testing.T) {
	assertReplies(t, map[string]string{"Macbeth er summary": "Lady Macbeth"})
}

func TestQuestionAboutTwoTermsCoversBoth(t *testing.T) {
	assertReplies(t, map[string]string{"am pm mane ki": "**p.m.**", "resume ar cv er parthokko": "**CV or resume**"})
}

func TestCountIsNoPartOfTheTerm(t *testing.T) {
	assertReplies(t, map[string]string{"big er 5 ta synonym dao": "**large**", "good er koyekta antonym bolo": "**bad**"})
}

func TestPoemRequestGetsNoParagraphGuide(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "write a poem about rain"), "paragraph")
}

func TestUnansweredWordQuestionGetsNoHelplines(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "hot ar cold er opposite"), "999")
}

func TestRefusalIsNoTranslationOfItsLastWord(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "ধন্যবাদ এর ইংরেজি"), "no thank you")
}

func TestOrdinaryMessageGetsNoHelpline(t *testing.T) {
	for _, message := range []string{
		"I am fine, and you?", "I am a electrician. I work in Qatar.", "My legs are killing me mane ki", "pesticide mane ki",
		"bhul ache kina dekhen: One of my friend live in Malaysia.", "He is married with my cousin sister - right or wrong?",
		`"To be or not to be" kon natok er line`, "aj bangladesh er khela koytay", "x^2 - 5x + 6 = 0 solve koro",
	} {
		assert.NotContains(t, answerQuestion(t, message), "999", message)
	}
}

func TestUnansweredMessageWithATroubleCueOpensWithCare(t *testing.T) {
	assert.Regexp(t, `^If this is about you`, answerQuestion(t, "why is everything so heavy for me?"))
}

func TestRomanisedWordWithASilentLetterIsFound(t *testing.T) {
	assertReplies(t, map[string]string{"shoshur english ki": "**father-in-law**"})
}

func TestRequestToResizeATextIsDeclined(t *testing.T) {
	for _, message := range []string{"aro choto kore dao", "আরেকটু বড় করে দিন", "make it shorter"} {
		assert.Contains(t, answerQuestion(t, message), "cannot make a text shorter or longer", message)
	}
}
