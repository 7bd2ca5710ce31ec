package engine_test

import (
	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine"
	"moyna/server/internal/teacher/engine/enginetest"
)

func createCorpus() engine.Corpus {
	return engine.Corpus{
		Words: enginetest.ListWords(),
		Units: []catalog.Unit{{Lessons: []catalog.Lesson{{Dialogue: []catalog.DialogueLine{
			{TextEn: "What is your name?", TextBn: "তোমার নাম কী?"},
			{TextEn: "An honest shopkeeper returned my change.", TextBn: "একজন সৎ দোকানদার আমার ভাংতি ফেরত দিলেন।"},
		}}}}},
		GrammarTopics: []catalog.GrammarTopic{
			{
				ID: "perfect-tenses", TitleEn: "Perfect Tenses", TitleBn: "পুরাঘটিত কাল", Keywords: []string{"present perfect"},
				SummaryEn:     "Use **have** with the past participle.",
				ExplanationBn: "### গঠন\nকাজটির ফল এখনো আছে।\n\n> She **has** left.\n> সে চলে গেছে।",
			},
			{ID: "subject-verb-agreement", TitleEn: "Subject-Verb Agreement", TitleBn: "কর্তা ও ক্রিয়ার মিল", SummaryEn: "Add -s.",
				Exercises: []catalog.Exercise{{
					ID: "agreement-1", Type: catalog.TypeFill, PromptEn: "She ___ rice.", Options: []string{"eats", "eat"}, Answer: catalog.Answer{"eats"},
				}}},
			{ID: "voice-statements", TitleEn: "Voice", TitleBn: "বাচ্য", Keywords: []string{"voice change"}, SummaryEn: "The object comes first.",
				Exercises: []catalog.Exercise{
					{ID: "voice-1", PromptEn: "We buy books.", Answer: catalog.Answer{"Books are bought by us."}},
					{ID: "voice-2", PromptEn: "The child likes rice.", Answer: catalog.Answer{"Rice is liked by the child."}},
				}},
		},
		ModelAnswers: []catalog.ModelAnswer{
			{ID: "paragraph-village", Category: "paragraph", Title: "My Village", TitleBn: "আমার গ্রাম", BodyEn: "It is small."},
			{ID: "composition-village", Category: "composition", Title: "My Village", TitleBn: "আমার গ্রাম", BodyEn: "It lies by a river."},
		},
		TeacherAnswers: []catalog.TeacherAnswer{{
			ID: "since-for", Title: "Since and for", GrammarTopicID: "perfect-tenses",
			Questions: []string{"since আর for এর পার্থক্য কী?", "When do I use since?"},
			Text:      "**Since** names a starting point (শুরুর সময়).",
			SummaryBn: "শুরুর সময়ের আগে since বসে।", Examples: []string{"It has rained since noon.", "I have been here since May.", "We have waited for an hour."},
		}, {
			ID: "interviews", Title: "Speaking to a panel", Questions: []string{"What do employers ask?"}, Keywords: []string{"interview"}, Text: "Prepare three answers.",
		}},
		BankTopics: []catalog.BankTopic{{
			ID: "authors", Area: "literature",
			Notes:     []catalog.RevisionNote{{ID: "more", TitleEn: "Thomas More", BodyBn: "তিনি লাতিনে লিখতেন।"}},
			Exercises: []catalog.Exercise{{PromptEn: `Who wrote "Utopia"?`, Answer: catalog.Answer{"Thomas More"}}},
		}},
		Conversations: []catalog.Conversation{
			{ID: "about-you", Level: 1, TitleEn: "About you", TitleBn: "পরিচয়", Keywords: []string{"introduction"}, Turns: []catalog.ConversationTurn{
				{
					QuestionEn: "What do you like?", QuestionBn: "কী ভালো লাগে?", SampleEn: "I like songs.", ReactionEn: "I see.",
					KeywordReactions: []catalog.KeywordReaction{{Keywords: []string{"rice"}, TextEn: "Rice is our main food."}},
				},
				{QuestionEn: "Where do you live?", QuestionBn: "কোথায় থাকেন?", SampleEn: "I live in Feni.", ReactionEn: "Thank you."},
			}},
			{ID: "interview", Level: 2, TitleEn: "An interview", TitleBn: "ইন্টারভিউ", Keywords: []string{"interview", "ইন্টারভিউ"}, Turns: []catalog.ConversationTurn{
				{QuestionEn: "Why do you want this job?", QuestionBn: "কেন এই চাকরি চান?", SampleEn: "I want to learn.", ReactionEn: "That is a good reason."},
				{QuestionEn: "Can you drive?", QuestionBn: "গাড়ি চালাতে পারেন?", SampleEn: "Yes, I can.", ReactionEn: "Driving is useful."},
			}},
		},
	}
}
