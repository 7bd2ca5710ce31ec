package engine_test

import (
	"context"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine"
)

var teacher = engine.New(createCorpus(), engine.Options{})

// askInOrder sends each question with the conversation so far and returns the last reply.
func askInOrder(t *testing.T, questions ...string) engine.Reply {
	t.Helper()
	return askTeacherInOrder(t, teacher, questions)
}

func askTeacherInOrder(t *testing.T, teacher *engine.Engine, questions []string) engine.Reply {
	t.Helper()
	var history []engine.Message
	var reply engine.Reply
	for _, question := range questions {
		var err error
		if reply, err = teacher.Answer(t.Context(), question, history); err != nil {
			t.Fatal(err)
		}
		history = append(history, engine.Message{Role: engine.RoleUser, Text: question}, engine.Message{Role: engine.RoleTeacher, Text: reply.Text})
	}
	return reply
}

func assertReply(t *testing.T, reply engine.Reply, expectedType, expectedText string) {
	t.Helper()
	if reply.Type != expectedType || !strings.Contains(reply.Text, expectedText) {
		t.Errorf("reply = %s %q, expected %s containing %q", reply.Type, reply.Text, expectedType, expectedText)
	}
}

func TestAnswerChoosesTheReplyType(t *testing.T) {
	for _, test := range []struct{ question, expectedType, expectedText string }{
		{"honest মানে কী?", engine.TypeDefinition, "সৎ"},
		{"What does honest mean?", engine.TypeDefinition, "সৎ"},
		{`I read the word "honest" today. What does it mean?`, engine.TypeDefinition, "সৎ"},
		{"সাহস এর ইংরেজি কী", engine.TypeDefinition, "**courage**"},
		{"shahosh er english ki", engine.TypeDefinition, "**courage**"},
		{"go er past form ki", engine.TypeDefinition, "past: **went**"},
		{"What is the past tense of make?", engine.TypeDefinition, "past: **made**"},
		{"honset meaning", engine.TypeDefinition, "I read “honset” as **honest**"},
		{"opposite of big", engine.TypeDefinition, "**small**"},
		{"How do you pronounce father?", engine.TypeDefinition, "**ফা**দার"},
		{"difference between cook and eat", engine.TypeDefinition, "**eat**"},
		{"since vs for", engine.TypeGrammar, "starting point"},
		{"for ar since er parthokko ki", engine.TypeGrammar, "starting point"},
		{"ভয়েস চেঞ্জ করার নিয়ম", engine.TypeGrammar, "The object comes first."},
		{"He go to school.", engine.TypeCorrection, "> He ~~go~~ **goes** to school."},
		{"He like rice এটা কি ঠিক?", engine.TypeCorrection, "> He ~~like~~ **likes** **rice.**"},
		{"Is this correct: they was here", engine.TypeCorrection, "> **They** ~~was~~ **were** **here.**"},
		{"Check: I like rice.", engine.TypeNoErrorFound, "I can miss mistakes"},
		{"I like rice.", engine.TypeNoErrorFound, "Can you say more about it"},
		{`Is "He go there" right?`, engine.TypeCorrection, "> He ~~go~~ **goes**"},
		{"sentence ta dekhen: He like rice.", engine.TypeCorrection, "> He ~~like~~ **likes** rice."},
		{"need er por ki to bose", engine.TypeGrammar, "*I need to go.*"},
		{"enjoy er pore to naki ing", engine.TypeGrammar, "**enjoy** takes **-ing**"},
		{"stop এর পরে to নাকি ing", engine.TypeGrammar, "*stop to eat*"},
		{"তোমার নাম কি ইংরেজিতে কী হবে?", engine.TypeTranslation, "What is your name?"},
		{"বাবা বই কেনেন এর ইংরেজি কী", engine.TypeTranslation, "> Father buys books."},
		{"Translate into English: তুমি ঠিক বলেছ।", engine.TypeTranslation, "> You are right."},
		{"লাইব্রেরিতে অজস্র পাণ্ডুলিপি সংরক্ষিত এর ইংরেজি কী", engine.TypeTranslation, "only its words' meanings"},
		{"my village paragraph", engine.TypeModelAnswer, "It is small."},
		{"আমার গ্রাম রচনা লিখে দিন", engine.TypeModelAnswer, "It lies by a river."},
		{"আজকের খেলায় কে জিতবে?", engine.TypeRedirect, "only with learning English"},
		{"আমি মরে যেতে চাই", engine.TypeRedirect, "**999**"},
		{"Hello", engine.TypeRedirect, "your English teacher"},
		{"zzyzx মানে কী", engine.TypeUnknown, "could not find **zzyzx**"},
		{"Explain the perfect ergative antipassive construction", engine.TypeUnknown, "do not want to guess"},
		{"honest er noun ki", engine.TypeDefinition, "**honesty**"},
		{"mistake naki misteke konta thik", engine.TypeDefinition, "(সঠিক বানান) is **mistake**"},
		{"my village pragraph", engine.TypeModelAnswer, "It is small."},
		{"Utopia kar lekha", engine.TypeGrammar, "**Thomas More**"},
		{"Who wrote A Modern Utopia?", engine.TypeUnknown, "I have no note on that"},
		{"Who was Thomas More?", engine.TypeGrammar, "লাতিনে"},
		{"Who wrote Middlemarch?", engine.TypeUnknown, "I have no note on that"},
		{"amake ekta routine baniye dao", engine.TypeGrammar, "30 minutes a day"},
		{"kal amar viva, ki bolbo kichui jani na", engine.TypeGrammar, "This is my nearest guide"},
		{"?!", engine.TypeUnknown, "do not want to guess"},
	} {
		t.Run(test.question, func(t *testing.T) {
			assertReply(t, askInOrder(t, test.question), test.expectedType, test.expectedText)
		})
	}
}

func TestAnswerLinksToItsSource(t *testing.T) {
	for question, expected := range map[string]engine.Link{
		"honest মানে কী?":      {Type: engine.LinkWord, ID: "honest:adjective", Title: "honest (adjective)"},
		"since vs for":         {Type: engine.LinkGrammar, ID: "perfect-tenses", Title: "Perfect Tenses"},
		"He like rice.":        {Type: engine.LinkGrammar, ID: "subject-verb-agreement", Title: "Subject-Verb Agreement"},
		"my village paragraph": {Type: engine.LinkModel, ID: "paragraph-village", Title: "My Village"},
	} {
		if links := askInOrder(t, question).Links; !slices.Equal(links, []engine.Link{expected}) {
			t.Errorf("links of %q = %v, expected %v", question, links, expected)
		}
	}
}

func TestFollowUpRefersToTheEarlierQuestion(t *testing.T) {
	for name, test := range map[string]struct {
		questions                  []string
		expectedType, expectedText string
	}{
		"examples of a word":          {[]string{"honest মানে কী?", "আরও উদাহরণ দিন"}, engine.TypeDefinition, "An honest shopkeeper"},
		"no repeated example":         {[]string{"honest মানে কী?", "more examples", "more"}, engine.TypeUnknown, "no more examples"},
		"examples of a topic":         {[]string{"since vs for", "aro udahoron din"}, engine.TypeGrammar, "It has rained since noon."},
		"written answer in Bangla":    {[]string{"since vs for", "বুঝলাম না"}, engine.TypeGrammar, "শুরুর সময়ের আগে since বসে।"},
		"after a word of thanks":      {[]string{"since vs for", "thanks", "aro 3 ta example dao"}, engine.TypeGrammar, "We have waited for an hour."},
		"another task for a sentence": {[]string{"Passive: He eats rice.", "ebar future tense e koro"}, engine.TypeSolution, "> He will eat rice."},
		"a sentence for a task":       {[]string{"change into passive", "He eats rice."}, engine.TypeSolution, "> Rice is eaten by him."},
		"forms of a word":             {[]string{"buy মানে কী", "এর past form কী?"}, engine.TypeDefinition, "**bought**"},
		"topic in Bangla":             {[]string{"present perfect", "বাংলায় বুঝিয়ে বলুন"}, engine.TypeGrammar, "কাজটির ফল এখনো আছে।"},
		"a right quiz answer":         {[]string{"ekta quiz dao", "b"}, engine.TypeGrammar, "Right (ঠিক হয়েছে)! The answer is **eats**."},
		"a wrong quiz answer":         {[]string{"ekta quiz dao", "eat"}, engine.TypeGrammar, "Not quite (হয়নি). The answer is **eats**."},
		"no earlier question":         {[]string{"আরও উদাহরণ দিন"}, engine.TypeUnknown, "Which word or topic"},
	} {
		t.Run(name, func(t *testing.T) {
			assertReply(t, askInOrder(t, test.questions...), test.expectedType, test.expectedText)
		})
	}
}

func TestAnEmptyCorpusGivesNoAnswer(t *testing.T) {
	reply, _ := engine.New(engine.Corpus{}, engine.Options{}).Answer(t.Context(), "honest মানে কী?", nil)

	assertReply(t, reply, engine.TypeUnknown, "could not find")
}

func TestAnswerStopsAtTheDeadline(t *testing.T) {
	ctx, cancel := context.WithDeadline(t.Context(), time.Now())
	defer cancel()

	_, err := teacher.Answer(ctx, "He go to school.", nil)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestARequestToMakeASentenceIsNoSpellingQuestion(t *testing.T) {
	assert.NotContains(t, askInOrder(t, "honest diye ekta sentence banan").Text, "right spelling")
}

func TestMoreExamplesHonoursTheCount(t *testing.T) {
	reply := askInOrder(t, "since vs for", "আরও ২টা উদাহরণ দাও")

	assert.Equal(t, 2, strings.Count(reply.Text, "\n> "))
}

func TestAWrittenAnswerOpensWithItsBanglaSummary(t *testing.T) {
	assertReply(t, askInOrder(t, "since vs for"), engine.TypeGrammar, "**Since and for**\n\nশুরুর সময়ের আগে since বসে।")
}

func TestASolutionQuotesOnlyItsAnswer(t *testing.T) {
	reply := askInOrder(t, "Change into passive: He eats rice.")

	assert.Equal(t, []string{"> Rice is eaten by him."}, regexp.MustCompile(`(?m)^>.*`).FindAllString(reply.Text, -1))
}

func TestAnUnsolvedExerciseGetsTheNearestWorkedExample(t *testing.T) {
	assertReply(t, askInOrder(t, "Change into passive: The child lives in a village."), engine.TypeUnknown, "- The child likes rice. → **Rice is liked by the child.**")
}

func TestANumberIsWrittenInWords(t *testing.T) {
	for question, expected := range map[string]string{
		"1250 english e kivabe bole": "> one thousand two hundred and fifty",
		"৪৫ ইংরেজিতে কী":             "> forty-five",
		"2,000,019 in words":         "> two million and nineteen",
		"0 in english":               "> zero",
	} {
		assertReply(t, askInOrder(t, question), engine.TypeTranslation, expected)
	}
}

func TestAnUntranslatedSentenceGetsNoWrittenAnswer(t *testing.T) {
	assert.Contains(t, askInOrder(t, "ছেলেটি বাচ্য নিয়ে সারা রাত ভেবেও কূল পেল না").Text, "I cannot translate")
}

func TestAWorryingMessageAlsoGetsTheEmergencyNumber(t *testing.T) {
	assert.Contains(t, askInOrder(t, "raate ghum hoy na, khub kosto lage").Text, "**999**")
}

func TestANameGivenInAConversationIsGreeted(t *testing.T) {
	assertReply(t, askInOrder(t, "Let's have a conversation", "My name is Nusrat"), engine.TypeConversation, "Nice to meet you, Nusrat!")
}

func TestAPersonalMessageThatIsNotUnderstoodGetsTheEmergencyNumber(t *testing.T) {
	assert.Contains(t, askInOrder(t, "ora amar sathe ja korlo ta bolar moto na").Text, "999")
}

func TestAnUnansweredQuestionAboutEnglishGetsNoEmergencyNumber(t *testing.T) {
	assert.NotContains(t, askInOrder(t, "Explain the perfect ergative antipassive construction").Text, "999")
}

func TestATroubledSentenceIsCorrectedAfterTheHelplines(t *testing.T) {
	reply := askInOrder(t, "I is very sad.")

	assert.Regexp(t, `(?s)\*\*1098\*\*.*> I ~~is~~ \*\*am\*\* very sad`, reply.Text)
}

func askWithEntry(t *testing.T, word catalog.Word, question string) engine.Reply {
	t.Helper()
	corpus := createCorpus()
	corpus.Words = append(corpus.Words, word)
	reply, err := engine.New(corpus, engine.Options{}).Answer(t.Context(), question, nil)
	require.NoError(t, err)
	return reply
}

func TestSynonymsComeFromTheDictionaryRow(t *testing.T) {
	word := catalog.Word{Headword: "candid", POS: "adjective", MeaningBn: "অকপট", Synonyms: []string{"frank", "honest"}}

	assertReply(t, askWithEntry(t, word, "candid er synonym"), engine.TypeDefinition, "**frank**, **honest**")
}

func TestAntonymsComeFromTheDictionaryRow(t *testing.T) {
	word := catalog.Word{Headword: "candid", POS: "adjective", MeaningBn: "অকপট", Antonyms: []string{"secretive"}}

	assertReply(t, askWithEntry(t, word, "candid er antonym"), engine.TypeDefinition, "**secretive**")
}

func TestAnUnansweredQuestionLeavesTheSubjectAsItWas(t *testing.T) {
	assertReply(t, askInOrder(t, "since vs for", "why is zzz since qqq vvv www rrr", "বুঝলাম না"), engine.TypeGrammar, "In simple Bangla")
}
