package engine_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAuthorIsFoundForAnyWordingOfTheQuestion(t *testing.T) {
	assertDirectReplies(t, map[string]string{
		"sir Vanity Fair uponnash ta kar lekha": "**Thackeray**",
		"Silas Marner এর রচয়িতা কে":            "**George Eliot**",
		"The Jew of Malta is written by whom?":  "**Christopher Marlowe**",
	})
}

func TestQuotationIsPlaced(t *testing.T) {
	assertDirectReplies(t, map[string]string{
		"miles to go before i sleep kon kobitar line":        "**Stopping by Woods on a Snowy Evening**",
		"who said cowards die many times before their death": "**Julius Caesar**",
		`"To be or not to be" কোন নাটকের উক্তি?`:             "Hamlet",
		"child is the father of man kar ukti":                "**Wordsworth**",
	})
}

func TestFactOfTheQuestionBankIsStatedInFull(t *testing.T) {
	assertDirectReplies(t, map[string]string{
		"father of english poetry ke": "father of English poetry? **Geoffrey Chaucer**",
		"Caliban চরিত্রটি কোন নাটকের": "Caliban is a character in **The Tempest**",
		"George Eliot er asol nam ki": "**Mary Ann Evans**",
	})
}

func TestQuestionOnAnAuthorsWorksGetsTheNote(t *testing.T) {
	assertDirectReplies(t, map[string]string{"Jane Austen er lekha novel er nam bolen": "Pride and Prejudice"})
}

func TestUnlistedQuotationIsNotAttributed(t *testing.T) {
	assertReplies(t, map[string]string{"justice delayed is justice denied kar ukti": "I have no note on that"})
}

func TestFactIsNotGivenForAQuestionThatItOnlyResembles(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "who is the father of bangla poetry"), "Who is called the father")
}

func TestOrdinaryWordIsNotReadAsACharacter(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "friday kobe"), "Robinson Crusoe")
}

func TestTitleIsNotTakenForALongerOne(t *testing.T) {
	assertDirectReplies(t, map[string]string{"Daffodils kar lekha": "**William Wordsworth**", "who wrote To Daffodils": "**Herrick**"})
}
