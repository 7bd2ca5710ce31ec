package engine_test

import "testing"

func TestQuestionOnThePriceOfThisThingIsTranslated(t *testing.T) {
	assertReplies(t, map[string]string{
		"এই শার্টের দাম কত?":  "How much is this shirt?",
		"ei boitar dam koto?": "How much is this book?",
	})
}
