package translator_test

import (
	"slices"
	"strings"
	"testing"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/translator"
)

var examples = []catalog.Example{
	{TextEn: "The paddy has ripened.", TextBn: "ধান পেকে গেছে।"},
	{TextEn: "She has gone to the well.", TextBn: "সে কুয়ার ধারে গেছে।"},
	{TextEn: "The mangoes have ripened early.", TextBn: "আম আগেভাগে পেকে গেছে।"},
}

func assertTranslations(t *testing.T, expectedByText map[string]string) {
	t.Helper()
	subject := translator.New(examples)
	for text, expected := range expectedByText {
		if actual, _ := subject.Translate(text); actual.English != expected {
			t.Errorf("Translate(%q) = %q, expected %q", text, actual.English, expected)
		}
	}
}

func TestTenseAndPersonComeFromTheVerb(t *testing.T) {
	assertTranslations(t, map[string]string{
		"আমি ভাত খাই":               "I eat rice.",
		"রিনা ভাত খাচ্ছে":           "Rina is eating rice.",
		"বাসটা এইমাত্র চলে গেল":     "The bus has just left.",
		"তুমি আমাকে ভুল বুঝেছ":      "You have misunderstood me.",
		"ভাত খেয়েছি":               "I have eaten rice.",
		"আমরা গতকাল ক্রিকেট খেলেছি": "We played cricket yesterday.",
		"আমি এখনো ভাত খাইনি":        "I have not eaten rice yet.",
		"তারা ঢাকায় থাকত":          "They used to live in Dhaka.",
		"সকাল থেকে বৃষ্টি হচ্ছে":    "It has been raining since morning.",
	})
}

func TestAnExactlySpeltVerbIsNotReadAsAnother(t *testing.T) {
	if actual, isTranslated := translator.New(examples).Translate("tomar nam ki bolo"); isTranslated {
		t.Errorf("Translate = %q, expected a refusal", actual.English)
	}
}

func TestIdiomsOutrankTheirWords(t *testing.T) {
	assertTranslations(t, map[string]string{
		"ami vul bujhechi":   "I have misunderstood.",
		"ami rasta chini na": "I do not know the way.",
		"তুমি কি দুপুরে খেয়েছ": "Have you had lunch?",
	})
}

func TestQuestions(t *testing.T) {
	assertTranslations(t, map[string]string{
		"তুমি কি কখনো সিলেট গিয়েছ?": "Have you ever been to Sylhet?",
		"তুমি কার সাথে কথা বলছ":      "Who are you talking to?",
		"তুমি কেন আসোনি?":            "Why didn't you come?",
		"এই শার্টটার দাম কত?":        "How much is this shirt?",
		"তোমার কী হয়েছে":            "What happened to you?",
		"কে দরজা খুলল?":              "Who opened the door?",
	})
}

func TestRequests(t *testing.T) {
	assertTranslations(t, map[string]string{
		"দরজাটা বন্ধ করে দাও":      "Close the door.",
		"আমাকে এক গ্লাস পানি দিন":  "Please give me a glass of water.",
		"বাইরে যেও না":             "Do not go outside.",
		"দয়া করে একটু আস্তে বলুন": "Please speak slowly.",
		"চলো, বাড়ি যাই":           "Let's go home.",
		"মা, পানি দাও":             "Mother, give me some water.",
	})
}

func TestPatternsThatDifferFromEnglish(t *testing.T) {
	assertTranslations(t, map[string]string{
		"আমার দুই ছেলে আছে":        "I have two sons.",
		"আমার মাথা ব্যথা করছে":     "I have a headache.",
		"আমার ঠান্ডা লাগছে":        "I feel cold.",
		"আমি কখনো বিমানে উঠিনি":    "I have never been on a plane.",
		"ঘরে কোনো চাল নেই":         "There is no rice in the house.",
		"আমার কিছু ভালো লাগছে না":  "I do not feel like doing anything.",
		"আমি ওকে দেখতে পারি না":    "I cannot stand him.",
		"আমার বাবা রিকশা চালান":    "My father drives a rickshaw.",
		"আমাকে এখন যেতে হবে":       "I have to go now.",
		"আমি সাঁতার কাটতে পারি না": "I cannot swim.",
		"দাদি রোজ ওষুধ খান":        "My grandmother takes her medicine every day.",
		"আমার ৩ দিন ধরে জ্বর":      "I have had a fever for 3 days.",
	})
}

func TestArticles(t *testing.T) {
	assertTranslations(t, map[string]string{
		"আমি বই পড়ি":              "I read books.",
		"আমরা একই স্কুলে পড়ি":     "We study at the same school.",
		"আমি বই পড়ছি":             "I am reading a book.",
		"আমি বইটা পড়ছি":           "I am reading the book.",
		"আমার ভাই ইঞ্জিনিয়ার":     "My brother is an engineer.",
		"টেবিলের ওপর একটা কলম আছে": "There is a pen on the table.",
	})
}

func TestAHabitHasAPluralObject(t *testing.T) {
	assertTranslations(t, map[string]string{
		"আমি ছবি তুলতে ভালোবাসি": "I love to take photos.",
		"মানুষ ভুল করে":          "People make mistakes.",
		"আমি ছবি তুলছি":          "I am taking a photo.",
	})
}

func TestAWholeClassHasNoArticle(t *testing.T) {
	assertTranslations(t, map[string]string{
		"শিশুরা মিষ্টি পছন্দ করে": "Children like sweets.",
		"পাখিরা আকাশে ওড়ে":       "Birds fly in the sky.",
		"শিশুরা খেলছে":            "The children are playing.",
	})
}

func TestSleepingAtAnHourIsGoingToBed(t *testing.T) {
	assertTranslations(t, map[string]string{
		"আমি রাতে দেরিতে ঘুমাই": "I go to bed late at night.",
		"তুমি কখন ঘুমাও":        "When do you go to bed?",
		"আমি দুপুরে ঘুমাই":      "I sleep in the afternoon.",
	})
}

func TestKiAsksYesOrNoAboutAnAbility(t *testing.T) {
	assertTranslations(t, map[string]string{
		"tumi ki ranna korte paro": "Can you cook?",
		"তুমি কী রান্না করতে পারো": "What can you cook?",
	})
}

func TestALocationOrDegreeMayFollowTheVerb(t *testing.T) {
	assertTranslations(t, map[string]string{
		"আমি যাব বাজারে":        "I will go to the market.",
		"আমার খিদে পেয়েছে খুব": "I am very hungry.",
	})
}

func TestRomanisedSentences(t *testing.T) {
	assertTranslations(t, map[string]string{
		"ami kal school e jabo":        "I will go to school tomorrow.",
		"amar deri hoye gese":          "I am late.",
		"ami bhat khabona":             "I will not eat rice.",
		"ma amake skule niye jan":      "Mother takes me to school.",
		"nana amake golpo bollen":      "My grandfather told me a story.",
		"tumi kon class e poro":        "Which class are you in?",
		"ammar jor hoyeche":            "Mother has a fever.",
		"ami bus er jonno wait korchi": "I am waiting for the bus.",
	})
}

func TestUncertainSentencesAreRefused(t *testing.T) {
	assertTranslations(t, map[string]string{
		"আমি ঘুষ খাই":               "",
		"আমি গতকাল স্কুলে যাব":      "",
		"আমি ভাত খায়":              "",
		"আমি ভাত খাই। তুমি চা খাও।": "",
		"ei ghore prochur alo ase":  "",
		"dine dubar joyar ase":      "",
		"আমি আসি":                   "",
		"ভাত খাও না":                "",
		"?!":                        "",
		strings.Repeat("ki ", 2000): "",
	})
}

func TestTheContentsTranslationComesFirst(t *testing.T) {
	assertTranslations(t, map[string]string{
		"ধান পেকে গেছে":   "The paddy has ripened.",
		"dhan peke geche": "The paddy has ripened.",
	})
}

func TestAStatementDoesNotAnswerAQuestion(t *testing.T) {
	assertTranslations(t, map[string]string{"ধান পেকে গেছে?": ""})
}

func TestAnOpenWordGetsANote(t *testing.T) {
	for text, expected := range map[string]string{"সে ভাত খায়": "she, her", "সে কুয়ার ধারে গেছে": "she, her", "আমি কাল আসব": "**কাল**", "রিনা আসতে পারে": "**may**", "ঘরে কেউ নেই": "**house**"} {
		if actual, _ := translator.New(examples).Translate(text); len(actual.NotesBn) != 1 || !strings.Contains(actual.NotesBn[0], expected) {
			t.Errorf("notes of %q = %q, expected one with %q", text, actual.NotesBn, expected)
		}
	}
}

func TestBothReadingsOfKiAreGiven(t *testing.T) {
	if actual, _ := translator.New(nil).Translate("tumi ki khabe?"); actual.Alternative != "Will you eat?" {
		t.Errorf("translation = %+v", actual)
	}
}

func TestGlossesLeaveOutAmbiguousWords(t *testing.T) {
	expected := []translator.Gloss{{Word: "হাসপাতালে", English: "hospital"}}
	if actual := translator.New(nil).ListGlosses("কাল হাসপাতালে গণ্ডগোল পড়ে"); !slices.Equal(actual, expected) {
		t.Errorf("glosses = %v, expected %v", actual, expected)
	}
}

func TestSimilarExamplesShareTheRarestWords(t *testing.T) {
	if actual := translator.New(examples).ListSimilarExamples("লিচু আগেভাগে পেকে গেছে", 1); !slices.Equal(actual, examples[2:]) {
		t.Errorf("examples = %v, expected %v", actual, examples[2:])
	}
}

func BenchmarkTranslateAmbiguousSentence(b *testing.B) {
	subject := translator.New(nil)
	for b.Loop() {
		subject.Translate("ami ki kal bari ar basay bhalo kore pore ase")
	}
}

func TestSentencesOfAMigrantWorker(t *testing.T) {
	assertTranslations(t, map[string]string{
		"ami deshe jete chai":       "I want to go home.",
		"amar visa sesh hoye geche": "My visa has expired.",
	})
}
