package translator_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/teacher/engine/translator"
)

func TestConnectorJoinsTwoClauses(t *testing.T) {
	assertTranslations(t, map[string]string{
		"ami ajke kaje aste parbo na karon amar jor": "I cannot come to work today because I have a fever.",
		"আমি অসুস্থ, তাই আজ কাজে আসতে পারব না":       "I am ill, so I cannot come to work today.",
		"আমার বাবা একজন কৃষক এবং আমার মা গৃহিণী":     "My father is a farmer and my mother is a housewife.",
	})
}

func TestClausesWithoutAConnectorBecomeSentences(t *testing.T) {
	assertTranslations(t, map[string]string{
		"ami oshustho aj duty korte parbo na": "I am ill. I cannot work today.",
		"স্যার, আমার শরীর ভালো না, আজ আসতে পারব না": "Sir, I am not well. I cannot come today.",
		"amar deri hoye gese sorry": "I am late. I am sorry.",
	})
}

func TestDependentClausesAreRefused(t *testing.T) {
	assertTranslations(t, map[string]string{
		"tumi gele ami jabo":          "",
		"তুমি এলে, আমি যাব":           "",
		"তাঁর বয়স কত, আমি জানি না":   "",
		"se bollo ami jabo na":        "",
		"আমি জানি না, সে কোথায় থাকে": "",
		"তুমি ভাত খাবে না রুটি খাবে?": "",
	})
}

func TestNounIsNotSplitFromTheNextWord(t *testing.T) {
	assertTranslations(t, map[string]string{"আমি একজন নারী ডাক্তার দেখাতে চাই": "", "ষোলো নম্বর বাসে উঠুন": ""})
}

func TestWomanOfAnEarlierClauseIsNotCalledHe(t *testing.T) {
	assertTranslations(t, map[string]string{"আমার মা একজন নার্স। তিনি রাতে কাজ করেন।": ""})
}

func TestOneUnknownClauseRefusesTheWholeText(t *testing.T) {
	assertTranslations(t, map[string]string{"আমি অসুস্থ। আমার টাইফয়েড হয়েছে।": ""})
}

func TestUnclearSpokenTenseGetsBothReadings(t *testing.T) {
	actual, _ := translator.New(nil).Translate("ami kaj sesh korsi")

	assert.Equal(t, "I have finished the work.", actual.English)
	assert.Equal(t, "I am finishing the work.", actual.Alternative)
}
