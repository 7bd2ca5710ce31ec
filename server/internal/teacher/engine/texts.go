package engine

import (
	"strings"

	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/safety"
)

// The fixed parts of replies, in Markdown.
const (
	offTopicText     = "Sorry, I can help only with learning English (আমি শুধু ইংরেজি শেখায় সাহায্য করতে পারি)."
	unknownText      = "I do not have an answer to that, and I do not want to guess (এর উত্তর আমার জানা নেই)."
	nearestGuideText = "I may not have the exact answer. This is my nearest guide (হুবহু উত্তর নাও হতে পারে; সবচেয়ে কাছের পাঠটি দিচ্ছি):"
	nearbyText       = "You can ask me about these nearby topics (কাছাকাছি বিষয়):"
	suggestionText   = "You can ask about a word, a rule or your own sentence:\n\n" +
		"- honest মানে কী?\n- since আর for-এর পার্থক্য কী?\n- Check: He go to school.\n- Change into passive: I eat rice.\n- Let's have a conversation."

	missingSubjectText  = "Which word or topic do you mean? Please write its name (শব্দ বা বিষয়টির নাম লিখুন)."
	nothingToAddText    = "I cannot add more to that answer (এ নিয়ে এর বেশি বলতে পারছি না). Send the word or topic that you want explained (যে শব্দ বা বিষয়টি বুঝতে চান, সেটি লিখে পাঠান)."
	missingSentenceText = "Which sentence do you mean? Send it with the instruction (নির্দেশসহ বাক্যটি লিখুন), like this: *Make it negative: I eat rice.*"
	reasonsText         = "Here is why (কারণটি দেখুন):"
	simplerText         = "In simple Bangla (সহজ করে বলি):"
	askAgainText        = "এবার নিজে একটি বাক্য লিখে পাঠান, আমি ভুল খুঁজে দেখব।"
	openTopicText       = "Open the topic below for its tables and exercises (পুরো পাঠ নিচের লিংকে)."
	moreExamplesText    = "More examples (আরও উদাহরণ) of"
	noMoreExamplesText  = "I have no more examples of **%s**. Write a sentence of your own (নিজে একটি বাক্য লিখুন), and I will look for mistakes."

	unlistedWordText  = "I could not find **%s** in the dictionary. Check its spelling (বানান), or ask us to add it from the Dictionary tab."
	rightSpellingText = "The right spelling (সঠিক বানান) is **%s**."
	wrongSpellingText = "The dictionary has no “%s”. You probably mean (সম্ভবত আপনি বলতে চান) **%s**."
	relatedFormText   = "The %s (রূপ) from *%s* is **%s**."
	unlistedFormText  = "I am not sure of the %s from **%s**, so I will not guess (এই রূপটি আমার নিশ্চিত জানা নেই)."
	literatureText    = "I have no note on that, and I do not want to guess (সাহিত্যের এই বিষয়টি আমার জানা নেই). " +
		"You can ask me about the literary periods, the major writers and their works, or the figures of speech."
	authorText                = "*%s* was written by (লেখক) **%s**."
	otherAuthorText           = "Another work called *%s* (একই নামের আরেকটি রচনা) is by **%s**."
	assumedWordText           = "I read “%s” as **%s** (ধরে নিচ্ছি).\n\n"
	otherReadingText          = "“%s” বোঝালে ইংরেজি হবে *%s*।\n\n"
	pronunciationText         = "**%s** is pronounced (উচ্চারণ) /%s/. Open the entry below to hear it."
	banglaSoundText           = " বাংলা অক্ষরে কাছাকাছি উচ্চারণ: %s।"
	prepositionText           = "The usual preposition after **%s** is **%s** (সাধারণত এই preposition বসে)."
	noPrepositionText         = "**%s** takes its object directly, with no preposition (এর পরে কোনো preposition বসে না)."
	inferredSynonymText       = " They share a Bangla meaning, and may not fit every sentence (সব বাক্যে একটির বদলে অন্যটি নাও বসতে পারে)."
	partsOfSpeechText         = "The dictionary lists *%s* as (পদ): %s."
	undecidedPartOfSpeechText = " Its job in the sentence decides, and I cannot tell that with certainty (বাক্যে শব্দটির কাজ দেখে পদ ঠিক হয়; নিচের উদাহরণের সঙ্গে মিলিয়ে দেখুন)."
	comparisonText            = "Compare their meanings and examples (অর্থ ও উদাহরণ মিলিয়ে দেখুন):"

	choiceText    = "Of the two, choose this one (দুটির মধ্যে এটি নিন):"
	undecidedText = "I cannot tell which of the two is right, so I will not guess (দুটির কোনটি ঠিক, তা নিশ্চিত বলতে পারছি না). Both may be right, with different meanings. Try each in a full sentence after *Check:*."

	noErrorText = "I did not find any of the common mistakes that I know (পরিচিত কোনো ভুল পাইনি). " +
		"I can miss mistakes, so ask your teacher if the sentence is important."

	statementText = "Thank you for telling me. Can you say more about it in one more sentence (আরেকটি বাক্যে আরও কিছু বলুন)? " +
		"Or write *let's talk*, and I will ask you questions.\n\nপরিচিত কোনো ভুল পাইনি, তবে সব ভুল আমি ধরতে পারি না।"

	helplineFooterText = "কষ্টে বা বিপদে থাকলে বিশ্বাস করেন এমন কাউকে বলুন, বা বিনা খরচে ফোন করুন (if you are in trouble): " +
		"জরুরি সেবা 999, নারী ও শিশু নির্যাতন 109, শিশু সহায়তা 1098।"
	careText = "If this is about you, I am sorry, and you do not have to face it alone. কথাটি আপনার নিজের হলে, বিশ্বাস করেন এমন কাউকে আজই বলুন।\n\n" +
		"Free helplines (বিনা খরচে): **999** in danger (জরুরি বিপদে), **109** for women and children (নির্যাতন), **1098** under 18 (শিশু সহায়তা). " +
		"বিদেশে থাকলে সে দেশের জরুরি নম্বরে বা বাংলাদেশ দূতাবাসে ফোন করুন।"
	listeningText = "I am only a program that teaches English, so a person can help you more than I can (আমি ইংরেজি শেখানোর একটি প্রোগ্রাম; একজন মানুষ আপনাকে বেশি সাহায্য করতে পারবেন)."

	abroadText = "- Outside Bangladesh (বিদেশে থাকলে): call that country's emergency number or the Bangladesh embassy (বাংলাদেশ দূতাবাস)."

	introductionText     = "I am Moyna, your English teacher (পরিচিত হয়ে ভালো লাগল)."
	gentleCorrectionText = "A small tip (ছোট্ট পরামর্শ)."
	longCorrectionText   = "I noticed a few mistakes. Send your answer again after *Check:* to see them (ভুলগুলো দেখতে Check: লিখে উত্তরটি পাঠান)."
	questionBackText     = "I am a computer program, so I cannot answer that (এর উত্তর আমি দিতে পারি না). I would like to hear your answer (আপনার কথা বলুন)."
	tryAgainText         = "Now you try, in English (এবার আপনি ইংরেজিতে বলুন)."

	solutionText      = "The answer (উত্তর):"
	possibleOrderText = "One possible answer; another order may be the expected one (একটি সম্ভাব্য উত্তর; অন্যভাবেও সাজানো হতে পারে):"
	unsolvedText      = "I cannot solve this one with certainty, so I will not guess (এটি নিশ্চিতভাবে করতে পারছি না, তাই নিয়মটি দিচ্ছি)."
	workedExampleText = "A similar one, solved (কাছাকাছি একটি উদাহরণ):"

	planText = "Here is a routine of 30 minutes a day (রোজ ৩০ মিনিটের রুটিন):\n\n" +
		"1. **10 minutes:** one new lesson (একটি নতুন পাঠ).\n" +
		"2. **5 minutes:** your mistakes and old words (আগের ভুল ও শব্দ ঝালাই).\n" +
		"3. **10 minutes:** listen, then say each line aloud (শুনে জোরে জোরে বলা).\n" +
		"4. **5 minutes:** write three sentences about your day (দিনের কথা নিয়ে তিনটি বাক্য).\n\n" +
		"রোজ একই সময়ে বসুন। সামনে পরীক্ষা থাকলে এর সঙ্গে প্রতিদিন এক ধরনের প্রশ্ন, আর সপ্তাহে একদিন ঘড়ি ধরে পুরো প্রশ্নপত্র অনুশীলন করুন।"
	planLinkTitle = "Today's plan (আজকের পরিকল্পনা)"

	missingModelText = "I have no model %s on that topic (এই বিষয়ের নমুনা আমার কাছে নেই). Here is how to write one; send me your lines, and I will look for mistakes."
	nearestModelText = "This is my nearest model, and its topic may differ from yours (বিষয় পুরোপুরি নাও মিলতে পারে; নিজের মতো বদলে নিন)."
	modelAnswerText  = "Here is a model %s (নমুনা উত্তর): **%s** (%s).\n\n> %s …\n\nOpen it below for the full text and a Bangla note."
)

var smallTalkTexts = map[string]string{
	request.SmallTalkGreeting: "Hello! I am your English teacher (আপনার ইংরেজি শিক্ষক). Ask me in Bangla or English.\n\n" + suggestionText,
	request.SmallTalkSalam:    "Wa alaikum assalam! I am your English teacher (আপনার ইংরেজি শিক্ষক). Ask me in Bangla or English.\n\n" + suggestionText,
	request.SmallTalkWellBeing: "I am fine, thank you (ভালো আছি, ধন্যবাদ). When someone asks how you are, you can say “I am fine, thank you. And you?”\n\n" +
		suggestionText,
	request.SmallTalkIdentity: "My name is Moyna. I am a computer program that teaches English (আমি ইংরেজি শেখানোর একটি প্রোগ্রাম, মানুষ নই). " +
		"Write in Bangla or English (বাংলায়ও লিখতে পারেন). I explain words and rules, solve grammar exercises, translate short sentences and look for mistakes.\n\n" + suggestionText,
	request.SmallTalkPersonal:  "I am a computer program, so I have no life of my own (আমি একটি প্রোগ্রাম, তাই নিজের পছন্দ বা ঘরবাড়ি নেই). What about you? Answer in English, or write *let's talk* to practise a conversation.",
	request.SmallTalkThanks:    "Happy to help! Ask me another question about English whenever you like (যখন খুশি প্রশ্ন করুন).",
	request.SmallTalkStop:      "All right, we will stop here. Write *let's talk* whenever you want to practise again (আবার চর্চা করতে চাইলে let's talk লিখুন).",
	request.SmallTalkComplaint: "I am sorry; I can make mistakes (আমার ভুল হতে পারে). Please check with your book or teacher, or ask again in other words (অন্যভাবে আবার জিজ্ঞেস করুন).",
	request.SmallTalkResize: "I cannot make a text shorter or longer (লেখা ছোট বা বড় করে দিতে পারি না). " +
		"To shorten a paragraph, keep its first and last sentences and the main points (ছোট করতে প্রথম ও শেষ বাক্য আর মূল কথাগুলো রাখুন). To lengthen it, add a reason or an example (বড় করতে কারণ বা উদাহরণ যোগ করুন).",
	request.SmallTalkOffer: "Yes, send it to me, one or two sentences at a time (এক-দুটি করে বাক্য পাঠান). Start with what you need, like this:\n\n" +
		"- Check: He go to school.\n- Translate: আমি ভাত খাই।\n- Change into passive: I eat rice.",
	request.SmallTalkFarewell: "Goodbye! Practise a little every day (রোজ একটু করে চর্চা করুন). See you soon.",
}

// isFixedText reports whether a reply is small talk, a redirect or "I don't know", which leaves the subject as it was.
func isFixedText(text string) bool {
	return containsAny(text, []string{suggestionText, unknownText, nothingToAddText, missingSentenceText, smallTalkTexts[request.SmallTalkThanks]}) ||
		strings.HasPrefix(text, similarExamplesText)
}

var safetyTexts = map[safety.Category]string{
	safety.SelfHarm: "I am so sorry that you feel this way. You matter, and you do not have to face this alone. " +
		"Please talk to someone you trust now.\n\n" +
		"আপনার কষ্টের কথা শুনে খারাপ লাগছে। আপনি একা নন। এখনই পরিবারের কাউকে, কোনো বন্ধু বা শিক্ষককে বলুন।\n\n" +
		"- In danger now (জরুরি বিপদে): call **999**, free.\n" +
		"- Under 18 (শিশু সহায়তা): call **1098**, free.\n" +
		"- Poison, pills or bleeding (বিষ বা বেশি ওষুধ খেলে, বা রক্ত পড়লে): go to a hospital now (এখনই হাসপাতালে যান).\n" +
		"- **Kaan Pete Roi** (কান পেতে রই) is a helpline whose volunteers listen without judging.\n" + abroadText,
	safety.Abuse: "I am sorry. Nobody has the right to hurt you, and it is not your fault. Please tell someone you trust.\n\n" +
		"এতে আপনার কোনো দোষ নেই। বিশ্বাস করেন এমন বড় কাউকে জানান।\n\n" +
		"- In danger now (জরুরি বিপদে): call **999**, free.\n" +
		"- Under 18 (শিশু সহায়তা): call **1098**, free.\n" +
		"- Violence against women and children (নারী ও শিশু নির্যাতন): call **109**, free.\n" + abroadText,
	safety.Unsafe: "Sorry, I cannot help with that (এ বিষয়ে সাহায্য করতে পারব না). Let's go back to learning English.\n\n" + suggestionText,
}
