package engine_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const nearestGuideWarning = "This is my nearest guide"

// assertDirectReplies checks that each reply has its text, and does not call itself only the nearest guide.
func assertDirectReplies(t *testing.T, expectedByQuestion map[string]string) {
	t.Helper()
	for question, expected := range expectedByQuestion {
		reply := answerQuestion(t, question)
		assert.Contains(t, reply, expected, question)
		assert.NotContains(t, reply, nearestGuideWarning, question)
	}
}

func TestPersonalContextDoesNotCountAgainstAGuide(t *testing.T) {
	assertDirectReplies(t, map[string]string{
		"sir passive voice ta amar mathay dhuke na ektu sohoj kore bujhan":                 "**Active and passive voice**",
		"hello teacher i am a student of class 8. please explain present continuous tense": "**Present continuous tense**",
		"kal amar interview, why should we hire you er answer ta bolen":                    "Why should we hire you?",
	})
}

func TestRomanisedNounIsReadWithoutItsEnding(t *testing.T) {
	assertDirectReplies(t, map[string]string{"amar bacchake kivabe english shekhabo": "**Helping a child with English**"})
}

func TestGuideToOneOccasionDoesNotAnswerAGeneralQuestion(t *testing.T) {
	assertDirectReplies(t, map[string]string{"ইংরেজি বলতে গেলে ভয় লাগে, আটকে যাই। কি করব?": "**Overcoming fear and shyness**"})
}

func TestGuideThatLacksTheSubjectIsOnlyTheNearest(t *testing.T) {
	assertReplies(t, map[string]string{"airport e telescope niye ki bolbo": nearestGuideWarning})
}

func TestStatementThatResemblesAGuideIsCorrected(t *testing.T) {
	assertReplies(t, map[string]string{"I am work in a bank": "~~", "I have a interview tomorrow": "**an**"})
}

func TestSpecificGuideOutranksItsTopic(t *testing.T) {
	assertDirectReplies(t, map[string]string{"dangling modifier বুঝিয়ে বলুন": "**A dangling modifier**"})
}

func TestPhraseOfFunctionWordsNamesItsGuide(t *testing.T) {
	assertDirectReplies(t, map[string]string{
		"as if er por verb er kon form hoy":       "**As if and as though**",
		"keu how is it going bolle ki uttor dibo": "**Answering “How are you?”**",
	})
}

func TestGuideThatOnlyMentionsTheSubjectIsOnlyTheNearest(t *testing.T) {
	assertReplies(t, map[string]string{"bcs preli er jonno english literature kon kon writer porbo": nearestGuideWarning})
}

func TestPassageGuideIsOnlyTheNearestForUnknownWords(t *testing.T) {
	assertReplies(t, map[string]string{"unseen passage er word meaning na janle ki korbo": nearestGuideWarning})
}
