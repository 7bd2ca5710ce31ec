package translator_test

import "testing"

func TestSentencesAboutLeaveAndPay(t *testing.T) {
	assertTranslations(t, map[string]string{
		"amar ekdin chuti dorkar": "I need a day off.",
		"আমি দেশে টাকা পাঠাতে চাই":          "I want to send money home.",
		"আমার বেতন এখনো দেয়নি":             "I have not been paid yet.",
		"ami tin mas dhore beton pacchi na": "I have not got my salary for three months.",
		"amar visar meyad sesh":             "My visa has expired.",
		"আমার মালিক আমাকে বেতন দেয় না":     "My employer does not pay me.",
	})
}

func TestSentencesAboutTradesAndExperience(t *testing.T) {
	assertTranslations(t, map[string]string{
		"ami welding er kaj pari": "I know how to do welding.",
		"আমি একজন ড্রাইভার হিসেবে কাজ করি": "I work as a driver.",
		"amar 5 bochorer oviggota ache": "I have 5 years' experience.",
		"আমি হিসাববিজ্ঞানে অনার্স করেছি": "I have completed my honours degree in accounting.",
	})
}

func TestYearsAndSpansOfTime(t *testing.T) {
	assertTranslations(t, map[string]string{
		"আমি ২০২২ সালে পাস করেছি":          "I passed in 2022.",
		"আমি ২০১৯ সাল থেকে এখানে কাজ করছি": "I have been working here since 2019.",
		"আমার আসতে ১০ মিনিট দেরি হবে":      "I will be 10 minutes late.",
		"আমার আরও দুই দিন সময় লাগবে":      "I need two more days.",
	})
}

func TestFormOfAddressNeedsNoCommaBeforeAnotherSubject(t *testing.T) {
	assertTranslations(t, map[string]string{
		"sir ami kal aste parbo na": "Sir, I cannot come tomorrow.",
		"স্যার আমাদের ইংরেজি পড়ান": "The teacher teaches us English.",
	})
}

func TestEnglishNounStandsInAnIdiom(t *testing.T) {
	assertTranslations(t, map[string]string{"ami doctor dekhabo": "I will see a doctor."})
}

func TestAbbreviationTakesTheArticleOfItsSound(t *testing.T) {
	assertTranslations(t, map[string]string{"আমি আগে একটি এনজিওতে কাজ করতাম": "I used to work at an NGO."})
}

func TestNegativePresentOverDaysOrMonthsIsPerfect(t *testing.T) {
	assertTranslations(t, map[string]string{
		"চার মাস বেতন পাই না":   "I have not got my salary for four months.",
		"আমি আট ঘণ্টা ঘুমাই না": "I do not sleep for eight hours.",
	})
}

func TestSorryIsNotReadAsABanglaWord(t *testing.T) {
	assertTranslations(t, map[string]string{"sorry vul kore pathaisi": ""})
}

func TestAdverbThatMayMeanEarlierIsDeclined(t *testing.T) {
	assertTranslations(t, map[string]string{"office theke aj agei ber hote chai": ""})
}

func TestEnglishWordDateMeansTheDayInAQuestionOnIt(t *testing.T) {
	assertTranslations(t, map[string]string{"ajker date koto": "What is today's date?"})
}

func TestGivenWageBelongsToItsRecipient(t *testing.T) {
	assertTranslations(t, map[string]string{
		"overtime er taka kobe diben": "When will you give me my overtime pay?",
		"bonus kobe diben":            "When will you give me my bonus?",
		"ami tomake bonus dibo":       "I will give you your bonus.",
	})
}
