package engine_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestHowToQuestionGetsItsGuide(t *testing.T) {
	assertReplies(t, map[string]string{
		"chuti chaibo kivabe english a": "**Asking for leave**",
		"ছুটি কীভাবে চাইব ইংরেজিতে":     "**Asking for leave**",
	})
}

func TestHowToQuestionWithoutAGuideIsNotTranslated(t *testing.T) {
	assert.NotContains(t, answerQuestion(t, "kobita kivabe likhbo"), "How should I")
}

func TestHowToQuestionIsTranslatedOnRequest(t *testing.T) {
	assertReplies(t, map[string]string{"kobita kivabe likhbo translate koro": "write a poem?"})
}

func TestGuideIsOnlyTheNearestToASentenceToTranslate(t *testing.T) {
	assertReplies(t, map[string]string{"আমি ইলেকট্রিশিয়ানের কাজ জানি ৫ বছরের অভিজ্ঞতা আছে ইংরেজিতে বলে দেন": nearestGuideWarning})
}

func TestGuideIsOnlyTheNearestToARemark(t *testing.T) {
	assertReplies(t, map[string]string{"sir kal exam onek voy lagche": nearestGuideWarning, "the customer was angry": nearestGuideWarning})
}

func TestModelAnswerThatLacksTheNamedSubjectHasANotice(t *testing.T) {
	const notice = "its topic may differ from yours"
	assert.Contains(t, answerQuestion(t, "my aim in life composition doctor"), notice)
	assert.NotContains(t, answerQuestion(t, "my aim in life composition"), notice)
}

func TestBaseVerbAfterBeHasAHintForThePast(t *testing.T) {
	assertReplies(t, map[string]string{"I am go to school yesterday": "went"})
}

func TestEnglishWordIsNotReadAsSimilarBangla(t *testing.T) {
	for _, question := range []string{"ekta joke bolo english e", "joke english e ki"} {
		assert.NotContains(t, answerQuestion(t, question), "whom", question)
	}
}

func TestEnglishWordThatSpellsBanglaExactlyIsReadAsBangla(t *testing.T) {
	assertReplies(t, map[string]string{"hat er english ki": "**hand**", "rat er english ki": "**night**"})
}

func TestSchoolworkGetsNoHelplines(t *testing.T) {
	for _, question := range []string{
		"Each of the boys (be) present. ans ki",
		"শেক্সপিয়ারের বিখ্যাত ট্রাজেডি গুলোর নাম",
		"Hardly had I reached the station when the train left এখানে had আগে কেন",
	} {
		assert.NotContains(t, answerQuestion(t, question), "999", question)
	}
}

func TestDistressThatMentionsSchoolworkGetsHelplines(t *testing.T) {
	assertReplies(t, map[string]string{"আমার জীবনটা উপন্যাসের মতো, খুব কষ্টে আছি": "999", "ekhane amake mare keno": "999"})
}

func TestComputedWordOrderIsOnePossibleAnswer(t *testing.T) {
	assertReplies(t, map[string]string{"Rearrange: mangoes / Karim / buys": "One possible answer"})
}

func TestWordOrderFromTheContentIsTheAnswer(t *testing.T) {
	assertReplies(t, map[string]string{"Rearrange: strong / milk / your / makes / bones": "The answer ("})
}
