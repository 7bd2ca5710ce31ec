// Package request recognises what a learner's message asks for, in English, Bangla, romanised Bangla
// or a mix. It writes no reply.
package request

import (
	"slices"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/retrieval"
	"moyna/server/internal/teacher/engine/solver"
)

// Kind names what a Request asks for.
type Kind int

// The kinds, with the fields of Request that each one uses.
const (
	SmallTalk            Kind = iota // Text, a SmallTalk constant
	ConversationStart                // Text, Level
	ConversationAnswer               // Text, and Name if the learner gives one
	ConversationHelp                 // Text, an answer in Bangla or ""
	ConversationQuestion             // Text, a question to the teacher; declined where the turn asks for one
	Introduction                     // Text, Name
	MoreExamples                     // Count
	Clarification                    // Aspect
	Reason                           // none; declined unless the last reply gave reasons
	SentenceMeaning                  // none; declined unless the last subject was a sentence
	MissingSubject                   // none
	NothingToAdd                     // none
	Transformation                   // Exercise, whose sentence is the last one, and IsInstruction
	Solution                         // Exercise; declined unless certain
	WorkedExample                    // Exercise
	UnsupportedTask                  // Text, the instruction
	Correction                       // Text; declined without an error
	Choice                           // Terms, two versions of a phrase; declined unless one has an error
	UndecidedChoice                  // none
	NoErrorFound                     // Text; declined without a verb
	Statement                        // Text, a remark that asks for no check
	ModelAnswer                      // Text, the topic, and Category, Form, MinScore
	WritingGuide                     // Text, the topic, and Category, Form
	Explanation                      // MinScore, and Text to search for instead of the message
	NearestGuide                     // Text
	Lookup                           // Text, Aspect
	Inflection                       // Text, and Category, the part of speech whose forms are asked for
	RomanisedLookup                  // Text
	MisspeltLookup                   // Text, Aspect
	UnlistedWord                     // Text
	Spelling                         // Terms, one word or its rival spellings
	RelatedForm                      // Text, or "" for the last word, and Category, a part of speech
	QuizQuestion                     // Text, which may name a topic
	QuizAnswer                       // Text
	Author                           // Text, a question that names only a work
	Quotation                        // Text, a question that may quote a line
	LiteratureFact                   // Text
	LiteratureNote                   // Text, the whole title of a note
	LiteratureMention                // Text, a question that may name an author, a work or a character
	UnknownLiterature                // none
	Comparison                       // Terms
	Translation                      // Text; declined unless certain
	Gloss                            // Text, IsBangla
	WorkplaceEnglish                 // Text; declined unless it is a listed sign, order or term
	Untranslated                     // none
	Expression                       // Text, an abbreviation or a proverb
	Preposition                      // Text, the word that governs it
	Complement                       // Text, the verb that governs it
	Number                           // Count, and Text, its unit
	UnsupportedNumber                // none
	PartOfSpeech                     // Text, a word of a given sentence
	Plan                             // none
	OffTopic                         // MinScore; declined if a written answer reaches it
)

// Request is one reading of a message.
type Request struct {
	Kind     Kind
	Text     string
	Terms    []string
	Aspect   Aspect
	Category string
	// Form is a Form constant, or "".
	Form     string
	Count    int
	Level    int
	Name     string
	Exercise solver.Exercise
	// IsBangla is set where Text is known to be Bangla, in whichever script.
	IsBangla bool
	// IsInstruction is set for "ebar negative koro", and not for "negative", which may name a topic.
	IsInstruction bool
	// IsUnrequested is set where the message asks for no guide, so that a guide is only the nearest one.
	IsUnrequested bool
	// MinScore is the retrieval score that an answer needs.
	MinScore float64
}

// Context is what came before a message.
type Context struct {
	// PreviousMessage is the learner's, not the teacher's.
	PreviousMessage string
	// IsInConversation is set while one of the teacher's questions awaits an answer.
	IsInConversation bool
	// HasQuiz is set after a quiz question or its verdict.
	HasQuiz bool
}

// recognisers has the explicit kinds of request before those that are inferred from bare text.
var recognisers = []func(message) []Request{
	recogniseQuiz,
	recogniseQuotation,
	recogniseQuotationSource,
	recogniseTenseQuestion,
	recogniseExercise,
	recogniseInvitation,
	recogniseConversationTurn,
	recogniseSmallTalk,
	recogniseIntroduction,
	recogniseSpokenSentence,
	recogniseQuotedEnglish,
	recognisePhrase,
	recogniseReference,
	recogniseFollowUp,
	recogniseSeparateCheck,
	recogniseSentenceTask,
	recogniseTitle,
	recogniseWordClass,
	recognisePartOfSpeech,
	recogniseChoice,
	recogniseClockTime,
	recogniseNumber,
	recogniseComplement,
	recognisePreposition,
	recogniseExpression,
	recogniseSpelling,
	recogniseCheck,
	recogniseBanglaSentence,
	recogniseBanglaPhrase,
	recognisePlan,
	recogniseWriting,
	recogniseGrammarTerm,
	recogniseRecitation,
	recogniseLookup,
	recogniseEmbeddedLookup,
	recogniseEnglishToBangla,
	recogniseOtherTask,
	recogniseLiterature,
	recogniseBareSentence,
	recogniseExplanation,
	recogniseMention,
	recogniseComparison,
	recogniseMixedText,
	recogniseAdvice,
	recogniseUnlistedLookup,
	recogniseBareText,
}

// Recognise returns the readings of text, the likeliest first. The caller answers the first one
// that its content can. dictionary tells English from romanised Bangla.
func Recognise(dictionary *lexicon.Lexicon, text string, context Context) []Request {
	msg := parseMessage(dictionary, text)
	msg.context = context
	var requests []Request
	for _, recognise := range recognisers {
		requests = slices.Concat(requests, removeRepeatedTranslations(recognise(msg), requests))
	}
	return msg.adjustReadings(requests)
}

func explain(minScore float64) Request {
	return Request{Kind: Explanation, MinScore: minScore}
}

func recogniseExplanation(msg message) []Request {
	isChoice := choicePattern.MatchString(msg.key) || listPattern.MatchString(msg.getSubject())
	switch {
	case len(msg.words) == 1 && !grammarTermPattern.MatchString(msg.key):
		return []Request{{Kind: Lookup, Text: msg.key, Aspect: AspectMeaning}, explain(retrieval.StrongScore)}
	case msg.aspect == AspectNone && msg.end-msg.start == 1 && whatIsPattern.MatchString(msg.key) && !grammarTermPattern.MatchString(msg.key) &&
		!bangla.HasLetter(msg.getSubject()) && !offTopicPattern.MatchString(msg.key):
		return []Request{explain(retrieval.TitledScore), {Kind: Lookup, Text: msg.getSubject(), Aspect: AspectMeaning}, explain(retrieval.AcceptedScore)}
	// "What is the weather?" is off topic, but "weather or climate" names a written answer.
	case offTopicPattern.MatchString(msg.key) && !msg.isAboutLearning() && !isChoice:
		return []Request{explain(retrieval.ExactScore)}
	// "dherosh er english ki" wants one word, and an unknown word can sound like any topic.
	case msg.isTranslationRequest() && msg.end-msg.start == 1 && !msg.isEnglish && toEnglishPattern.MatchString(msg.key) && !situationPattern.MatchString(msg.key):
		return nil
	// The meanings of the two words answer "would ar could er parthokko" better than a guide to one of them.
	case comparisonPattern.MatchString(msg.key) && !grammarTermPattern.MatchString(msg.key) && recogniseComparison(msg) != nil:
		return slices.Concat([]Request{explain(retrieval.StrongScore)}, recogniseComparison(msg), []Request{explain(msg.getMinScore())})
	// In "modifier ki? hsc er jonno", the examination is not the topic.
	case (grammarTermPattern.MatchString(msg.key) || writingFormPattern.MatchString(msg.key)) && examinationRegexp.MatchString(msg.key):
		return []Request{explain(retrieval.ExactScore), {Kind: Explanation, Text: examinationRegexp.ReplaceAllString(msg.key, ""), MinScore: retrieval.AcceptedScore}, explain(msg.getMinScore())}
	case msg.isTranslationRequest() && !situationPattern.MatchString(msg.key) && subjectPattern.MatchString(bangla.BuildKey(msg.sentenceToTranslate)):
		return nil
	case msg.isTranslationRequest() && !situationPattern.MatchString(msg.key):
		return []Request{explain(retrieval.StrongScore)}
	// "আমার মাথা ব্যথা করছে" is a sentence to translate before it is a topic.
	case !msg.isEnglish && !msg.isAboutLearning() && !studyQuestionPattern.MatchString(msg.key):
		return []Request{explain(retrieval.ExactScore), {Kind: Translation, Text: msg.text}, explain(msg.getMinScore())}
	default:
		return []Request{explain(msg.getMinScore())}
	}
}
