package engine_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestQuestionWithoutItsAuxiliaryIsAnsweredAndNotCorrected(t *testing.T) {
	assertReplies(t, map[string]string{
		"how i ask my boss for salary":          "**Asking about your pay**",
		"what i write in email subject for job": "**An email that sends your CV**",
	})
}

func TestRemarkBeforeAQuestionOnLearningGetsAGuide(t *testing.T) {
	assertReplies(t, map[string]string{"i am housewife how i learn english at home": "**Where to start**"})
}

func TestSharedFunctionWordsSelectNoGuide(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "Please explain me the rule"), "I or me")
}

func TestNameInATitleIsNotReadAsBangla(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "why my spelling not improve"), "Byron")
}

func TestPhraseIsNotReducedToOneWord(t *testing.T) {
	assertReplies(t, map[string]string{"kind of mane ki": "কিছুটা", "at all mane": "মোটেও", "piece of mane ki": "only its words' meanings"})
}

func TestRequestWordsAreNoPartOfTheCheckedSentence(t *testing.T) {
	assertReplies(t, map[string]string{
		"Myself Rahim bola ki thik?":          "**I am** **Rahim.**",
		"He have a car bola jabe?":            "~~have~~ **has**",
		"I didn't saw him likhle ki vul hobe": "~~saw~~ **see**",
	})
}

func TestRomanisedWordKeepsItsConsonants(t *testing.T) {
	assertReplies(t, map[string]string{"ada english ki": "as **আদা**", "jor english ki": "**fever**"})
}

func TestFormThatIsAlsoAHeadwordNamesItsVerb(t *testing.T) {
	assertReplies(t, map[string]string{"saw kon verb er past": "of the verb **see**"})
}

func TestGlossOfAPhrasalVerbAlsoListsItsVerb(t *testing.T) {
	assertReplies(t, map[string]string{"translate into bangla: take after lunch daily": "- **take**: "})
}

func TestSalaryThatIsPaidIsNotThePayersOwn(t *testing.T) {
	assertReplies(t, map[string]string{"মালিক বেতন দেয় না": "does not pay the salary."})
}

func TestBroughtBeforeAPurchaseIsQueriedAndNotReplaced(t *testing.T) {
	assertReplies(t, map[string]string{"I brought a car last year.": "> I *brought* a car"})
}

func TestNoBeforeAVerbIsNotTakenForKnow(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "sir tomorrow i no come duty"), "**know**")
}

func TestIrregularAdjectiveGetsItsDegrees(t *testing.T) {
	assertReplies(t, map[string]string{"little er comparative": "**less** and **least**", "many er superlative": "**more** and **most**"})
}

func TestErrorInOwnSentenceOutranksAGuide(t *testing.T) {
	assertReplies(t, map[string]string{"I want to went abroad": "~~went~~ **go**"})
}

func TestQuestionOnWhatToDoIsNoLookup(t *testing.T) {
	assertReplies(t, map[string]string{"what i do for good pronunciation": "**Improving pronunciation**"})
}

func TestFormIsGivenForItsOwnPartOfSpeech(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "ready er comparative"), "readied")
	assert.NotContains(t, answerQuestion(t, "water er plural"), "watered")
}

func TestPronounIsNotCalledInvariable(t *testing.T) {
	assertReplies(t, map[string]string{"he er plural": "I will not guess"})
}

func TestQuestionOnHowToStudyIsNoLookup(t *testing.T) {
	assertReplies(t, map[string]string{"I forget the meaning of words": "**Remembering what you learn**"})
}

func TestAbbreviationIsNotReadAsBangla(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "cc bcc ki"), "boss")
}

func TestBanglaConditionIsNoPartOfAnExercise(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "tag question e I am hole ki hoy"), "I am hole")
}

func TestRequestToSpeakBanglaStartsNoConversation(t *testing.T) {
	assertReplies(t, map[string]string{"ami ki tomar sathe banglay kotha bolte pari": "বাংলায়ও লিখতে পারেন"})
}

func TestBanglaPhraseGetsNoGuide(t *testing.T) {
	assertReplies(t, map[string]string{"লবণ কম english": "I cannot translate"})
}

func TestOfferOfATextIsAccepted(t *testing.T) {
	assertReplies(t, map[string]string{"can you check my paragraph": "Yes, send it", "amar ekta sentence check kore diben": "Yes, send it"})
}

func TestRomanisedParticleIsNoMisspeltWord(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "did er sathe kon form"), "swathe")
}
