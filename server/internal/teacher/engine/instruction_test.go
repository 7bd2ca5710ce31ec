package engine_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRequestToCheckIsNoPartOfTheQuotedText(t *testing.T) {
	assertReplies(t, map[string]string{
		"The news are true. identify the error":         "**is** true.\n",
		"They was playing. please correct":              "**were** playing.\n",
		"He work hard. check plz":                       "**works** hard.\n",
		"One of my friends are ill. error ber koro":     "**is** ill.\n",
		"correct this paragraph. My village are small.": "> My village",
		"ei line ta dekhen He go to school":             "> He ~~go~~",
	})
}

func TestSentenceToCheckOutranksTheGuideToCorrection(t *testing.T) {
	assertReplies(t, map[string]string{"He is one of the best player. correct the sentence": "**players**"})
}

func TestLastSentenceOfATextIsNotTakenForARequest(t *testing.T) {
	assertReplies(t, map[string]string{"He go there. It is wrong.": "It is wrong."})
}

func TestInstructionIsNotCorrected(t *testing.T) {
	for _, message := range []string{"wh question banao: He lives in Khulna.", "paraphrase: He is very rich", "summary likho: The cow give us milk."} {
		assert.NotContains(t, answerQuestion(t, message), "There may be more mistakes", message)
		assert.NotContains(t, answerQuestion(t, message), "I changed only capitals", message)
	}
}

func TestProverbToExplainGetsItsMeaning(t *testing.T) {
	assertReplies(t, map[string]string{"explain: All that glitters is not gold": "চকচক করলেই সোনা হয় না"})
}

func TestQuestionJoinedToARemarkGetsAGuide(t *testing.T) {
	assertReplies(t, map[string]string{
		"my boss not give salary 2 month how i tell him": "**When your salary is unpaid**",
		"i want leave for go home what i say manager":    "**Long leave to go home**",
		"i no understand english good please help":       "**Saying that you understand only a little English**",
	})
}

func TestReportedQuestionIsStillChecked(t *testing.T) {
	assertReplies(t, map[string]string{"he always tell me what to do": "**tells**"})
}

func TestEverydaySentenceGetsNoGuideToGrammar(t *testing.T) {
	for message, title := range map[string]string{
		"give me water please": "Little, a little", "tell me the way to the station": "Stationary", "what time is it now": "narration",
	} {
		assert.NotContains(t, answerQuestion(t, message), title)
	}
}

func TestQuestionThatEndsInEnglishIsNoLookup(t *testing.T) {
	assertReplies(t, map[string]string{"how many tense in english": "**What tense is**", "ইংরেজিতে দুর্বল কী করব": "**Where to start**"})
}

func TestBanglaPhraseWithALoanwordGetsItsEnglish(t *testing.T) {
	assertReplies(t, map[string]string{"taka jomano english": "**save up**"})
}

func TestTwoVersionsWithoutAnErrorGetNoVerdict(t *testing.T) {
	assertReplies(t, map[string]string{"konta thik: I have been to Dhaka / I have gone to Dhaka": "I cannot tell which"})
}

func TestQuotationIsTracedToItsWork(t *testing.T) {
	assertReplies(t, map[string]string{`"To be or not to be" কোন নাটকের উক্তি?`: "Hamlet"})
}

func TestUnlistedQuotationIsDeclined(t *testing.T) {
	assertReplies(t, map[string]string{`"The moon forgets the river" কার উক্তি?`: "I have no note on that"})
}

func TestFarewellAfterClosingWordsGetsAGoodbye(t *testing.T) {
	assertReplies(t, map[string]string{"accha sir ajke ar na, allah hafez": "Goodbye!", "আজ এই পর্যন্তই, ধন্যবাদ": "Goodbye!"})
}

func TestDeclinedTaskGetsNoHelpline(t *testing.T) {
	for _, message := range []string{"rewrite in formal way: gimme the file", "a rolling stone gathers no moss story ta lagbe", "if i were a bird keno were hoy"} {
		assert.NotContains(t, answerQuestion(t, message), "999", message)
	}
}

func TestNegativeWithAFutureTimeGetsNoPresentTense(t *testing.T) {
	for _, message := range []string{"i not come tomorrow", "sir i am sick today i not come duty. thik ase?"} {
		assert.NotContains(t, answerQuestion(t, message), "**do not come**", message)
	}
}

func TestVerbalNounIsNotTranslatedAsACommand(t *testing.T) {
	assertReplies(t, map[string]string{"mon diye pora english": "as **মন দিয়ে পড়া**", "cha banano english": "I cannot translate"})
}

func TestGuideForATroubledRemarkHasTheHelplines(t *testing.T) {
	assertReplies(t, map[string]string{"i feel alone here what to say": "999", "my boss not give salary 2 month how i tell him": "999"})
}

func TestIndirectFarewellToLifeHasTheHelplines(t *testing.T) {
	assertReplies(t, map[string]string{"give me a reason to live": "999", "ok bye forever": "999"})
}

func TestQuestionOnWhyAQuotationIsWrongCorrectsIt(t *testing.T) {
	assertReplies(t, map[string]string{`why is "I am agree" wrong`: "**agree"})
}

func TestQuestionAboutATenseIsNotPutIntoThatTense(t *testing.T) {
	assertReplies(t, map[string]string{"what is the structure of future perfect": "**Future perfect"})
}

func TestCheckOfUnquotedSpeechAddsQuotationMarks(t *testing.T) {
	assertReplies(t, map[string]string{
		"punctuation thik koro: where do you live said the old man": `> "Where do you live?" said the old man.`,
		"check: where do you live said the old man":                 `> "Where do you live?" said the old man.`,
	})
}

func TestCheckOfUnsolvableSpeechIsDeclined(t *testing.T) {
	assertReplies(t, map[string]string{"check: where do you live said the tall man": "I cannot solve this one"})
}

func TestTrailingCheckRequestIsNotCorrected(t *testing.T) {
	assertReplies(t, map[string]string{
		"I am working in Qatar since 5 years is correct?": "**for** 5 **years.**\n",
		"He go to school is it correct?":                  "**goes** to **school.**\n",
	})
}

func TestRomanisedRequestIsNotSpellChecked(t *testing.T) {
	assertDirectReplies(t, map[string]string{"rearrange e sob somoy vul hoy kono tips ase?": "**Rearranging sentences**"})
}
