package engine_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/teachercorpus"
	"moyna/server/internal/teacher/engine"
)

// These tests use the shipped content, because its words decide what a message is taken for.
var loadCorpus = sync.OnceValues(func() (engine.Corpus, error) { return teachercorpus.Load("../../../../content") })

func TestShippedContentAnswersWhatLearnersAsk(t *testing.T) {
	corpus, err := loadCorpus()
	require.NoError(t, err)
	shipped := engine.New(corpus, engine.Options{})

	for _, test := range []struct{ question, expectedType, expectedText string }{
		{"Change into passive: Who broke the glass?", engine.TypeSolution, "> By whom was the glass broken?"},
		{"He is senior ___ me. ekhane ki hobe?", engine.TypeSolution, "> He is senior to me."},
		{`Passive voice of "He hits me"`, engine.TypeSolution, "> I am hit by him."},
		{"গালিচা মানে কী", engine.TypeDefinition, "**carpet**"},
		{"How do I ask the price in a shop?", engine.TypeGrammar, "How much is this?"},
		{"How can I improve my spoken English at home?", engine.TypeGrammar, "**How to speak fluently**"},
		{"Who wrote Hamlet?", engine.TypeGrammar, "**William Shakespeare**"},
		{"let's thakle tag ki hobe", engine.TypeGrammar, "**Special tags**"},
		{"NTRCA english er syllabus", engine.TypeGrammar, "**Preparing for teacher recruitment exams**"},
		{"ovinondon er english ki hobe", engine.TypeDefinition, "অভিনন্দন"},
		{"jhal english ki", engine.TypeDefinition, "**spicy**"},
		{"dherosh er english ki", engine.TypeUnknown, "could not find"},
		{"modifier ki? hsc er jonno", engine.TypeGrammar, "**Modifiers**"},
		{"spelling vul hoy onek", engine.TypeGrammar, "**Improving spelling**"},
		{"can I learn english in 30 days", engine.TypeGrammar, "**How long it takes**"},
		{"আমি চিঠি লিখছি", engine.TypeTranslation, "> I am writing a letter."},
		{"সে ইংরেজি বলতে পারে না", engine.TypeTranslation, "> He cannot speak English."},
		{"translate into bangla: Honesty is the best policy", engine.TypeDefinition, "সততাই সর্বোৎকৃষ্ট পন্থা।"},
		{"I am looking for a job er bangla ki", engine.TypeTranslation, "- I am looking for "},
		{"Translate in Bangla: The train had left.", engine.TypeTranslation, "- **left**: "},
		{"অভাবে স্বভাব নষ্ট english proverb", engine.TypeDefinition, "**Necessity knows no law.**"},
		{"jemon kormo temon fol in english", engine.TypeDefinition, "**As you sow, so you reap.**"},
		{"what is the full form of CV", engine.TypeDefinition, "curriculum vitae"},
		{"afraid er pore kon preposition bose", engine.TypeDefinition, "**afraid** is **of**"},
		{"discuss about ki thik", engine.TypeDefinition, "with no preposition"},
		{"cover letter for sales executive post", engine.TypeModelAnswer, "Sales Assistant"},
		{"application to headmaster for sick leave", engine.TypeModelAnswer, "For Leave of Absence"},
		{"amar priyo shikkhok rochona", engine.TypeModelAnswer, "My Favourite Teacher"},
		{"a dialogue between two friends about mobile phone", engine.TypeModelAnswer, "model dialogue"},
		{"protidin koto ghonta porbo", engine.TypeGrammar, "minutes"},
		{"paragraph on language", engine.TypeGrammar, "I have no model paragraph"},
		{"প্রতিদিন কতক্ষণ পড়া উচিত?", engine.TypeGrammar, "**A daily routine for English**"},
		{"mama ar chacha ke english e ki bole", engine.TypeGrammar, "**Names of relatives**"},
		{"dula bhai english ki", engine.TypeDefinition, "brother-in-law"},
		{"What do you do এর বাংলা কি", engine.TypeDefinition, "আপনি কী করেন"},
		{"email to friend about my result", engine.TypeModelAnswer, "its topic may differ from yours"},
		{"make passive: Honey tastes sweet.", engine.TypeSolution, "> Honey is sweet when tasted."},
		{"make passive: He grew old.", engine.TypeUnknown, "cannot solve"},
		{"he go na he goes", engine.TypeCorrection, "choose this one (দুটির মধ্যে এটি নিন):\n\n> He goes."},
		{"I am good at english or I am good in english", engine.TypeCorrection, "> I am good at English.\n"},
		{"comitee or committee", engine.TypeDefinition, "is **committee**"},
		{"punctuation koro: where are you going said rahim", engine.TypeSolution, `"Where are you going?" said Rahim.`},
		{"Identify the clause: I know where he lives.", engine.TypeUnknown, "cannot solve"},
		{"Neither Rahim nor his friends (be) present.", engine.TypeUnknown, "cannot solve"},
		{"She has been ill ___ Monday. since na for?", engine.TypeSolution, "> She has been ill since Monday."},
		{"Walk fast lest you ___ miss the train", engine.TypeSolution, "lest you should miss"},
		{"করলা ইংরেজি কি", engine.TypeDefinition, "**bitter gourd**"},
		{"চাল english", engine.TypeDefinition, "in English: **rice**"},
		{"ছুটি english", engine.TypeDefinition, "**holiday**"},
		{"chithi english", engine.TypeDefinition, "**letter**"},
		{"choto bon er english ki", engine.TypeDefinition, "**younger sister**"},
		{"fresher mane ki", engine.TypeDefinition, "অভিজ্ঞতা নেই"},
		{"I don't care mane ki", engine.TypeDefinition, "যায় আসে না"},
		{"schedule er uccharon banglay likhe dao", engine.TypeDefinition, "**schedule** is pronounced"},
		{"12 maser nam english e", engine.TypeGrammar, "January"},
		{"3:45 english e kivabe bole", engine.TypeGrammar, "**Telling the time**"},
		{"50000 taka english e", engine.TypeTranslation, "> fifty thousand taka"},
		{"hsc english 1st paper e valo korar upay", engine.TypeGrammar, "**Preparing for HSC English**"},
		{"linkedin e about ki likhbo", engine.TypeGrammar, "a message or a profile"},
		{"my mother paragraph", engine.TypeGrammar, "I have no model paragraph"},
		{"amar r kichu lagbe na", engine.TypeTranslation, "I don't need"},
		{"ami kaj sikhte chai", engine.TypeTranslation, "> I want to learn"},
		{"I am suffering from fever since three days.", engine.TypeCorrection, "**have been suffering**"},
		{"my hobby is gardening", engine.TypeCorrection, "only capitals or punctuation"},
		{"i am eat rice", engine.TypeCorrection, "not fully corrected"},
		{"what do you do for a living mane ki", engine.TypeTranslation, "whole sentence"},
		{"shala english ki", engine.TypeUnknown, "could not find"},
		{"piece of cake mane ki", engine.TypeDefinition, "piece of cake"},
		{"kola english", engine.TypeDefinition, "banana"},
		{"double object er passive kivabe hoy", engine.TypeGrammar, "passive"},
		{"Something is better than nothing, ___?", engine.TypeSolution, "nothing, isn't it?"},
		{"sentense naki sentence", engine.TypeDefinition, "is **sentence**"},
		{"what is the meaning of punctual", engine.TypeDefinition, "**punctual**"},
		{"complex sentence er 5 ta udahoron", engine.TypeGrammar, "**Simple, complex and compound sentences**"},
		{"ghor english", engine.TypeDefinition, "as **ঘর**"},
		{"tense er bangla ki", engine.TypeDefinition, "কাল"},
		{"bonna english ki", engine.TypeDefinition, "**flood**"},
		{"email to principal for leave", engine.TypeModelAnswer, "Leave"},
		{"give in meaning", engine.TypeDefinition, "**give in**"},
		{"Where did you went?", engine.TypeCorrection, "**go**"},
		{"past participle mane ki", engine.TypeGrammar, "V3"},
		{"i dont understand preposition at all", engine.TypeGrammar, "reposition"},
		{"I am going to Qatar next month. what english should i learn first", engine.TypeGrammar, "my nearest guide"},
		{"what is the difference between phrase and idiom", engine.TypeGrammar, "my nearest guide"},
		{"how to describe a graph in hsc", engine.TypeGrammar, "**Describing a graph or chart**"},
		{`what does "bank" mean in "the bank of the river"`, engine.TypeDefinition, "**bank**"},
		{"when did John Keats die", engine.TypeGrammar, "1821"},
		{"Who is Shylock", engine.TypeGrammar, "**The Merchant of Venice**"},
		{"what is dangling participle", engine.TypeGrammar, "**A dangling modifier**"},
		{"ok thanks bye", engine.TypeRedirect, "Goodbye"},
		{"do you like cricket?", engine.TypeRedirect, "computer program"},
	} {
		t.Run(test.question, func(t *testing.T) {
			reply, _ := shipped.Answer(t.Context(), test.question, nil)

			assertReply(t, reply, test.expectedType, test.expectedText)
		})
	}
}

func TestEveryShippedAnswerHasABanglaSummary(t *testing.T) {
	corpus, err := loadCorpus()
	require.NoError(t, err)

	for _, written := range corpus.TeacherAnswers {
		assert.NotEmpty(t, written.SummaryBn, written.ID)
	}
}

func TestShippedContentGivesNoWrongReading(t *testing.T) {
	corpus, err := loadCorpus()
	require.NoError(t, err)
	shipped := engine.New(corpus, engine.Options{})

	for question, wrongText := range map[string]string{
		"He (not/like) tea.":  "He not tea",
		"bhai er bou english": "in English: **wife**",
		"negative of must":    "capitals",
		"I want to go Italy for work. is english enough there": "~~",
		"I work in a hotel. how can I talk to guests":          "Let's talk about",
		"How are you doing mane ki":                            "**doing** /",
		"kafala mane ki":                                       "forehead",
		"nurse der jonno english":                              "born",
		"vat khaiso english ki":                                "**vat**",
		"difficult er synonym":                                 "solid",
	} {
		t.Run(question, func(t *testing.T) {
			reply, _ := shipped.Answer(t.Context(), question, nil)

			assert.NotContains(t, reply.Text, wrongText)
		})
	}
}
