package engine

import (
	"context"
	"fmt"
	"slices"

	"moyna/server/internal/catalog"
	"moyna/server/internal/checker"
	"moyna/server/internal/teacher/engine/conversation"
	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/model"
	"moyna/server/internal/teacher/engine/request"
	"moyna/server/internal/teacher/engine/retrieval"
	"moyna/server/internal/teacher/engine/safety"
	"moyna/server/internal/teacher/engine/solver"
	"moyna/server/internal/teacher/engine/translator"
)

// Engine is immutable after New and safe for concurrent use.
type Engine struct {
	lexicon             *lexicon.Lexicon
	solver              *solver.Solver
	guide               *conversation.Guide
	translator          *translator.Translator
	sentences           *sentenceIndex
	glossary            glossary
	literature          literatureIndex
	topicsByID          map[string]*catalog.GrammarTopic
	explanations        []explanation
	explanationIndex    *retrieval.Index
	modelAnswers        []catalog.ModelAnswer
	modelAnswerIndex    *retrieval.Index
	model               *model.Client
	quizQuestionsByText map[string]quizQuestion
}

// answer is a reply under construction.
type answer struct {
	Reply
}

func createAnswer(replyType string, paragraphs ...string) answer {
	return answer{Reply: Reply{Type: replyType, Text: joinParagraphs(paragraphs...)}}
}

// turn is one message with what every reading of it shares.
type turn struct {
	history []Message
	// hits rank the explanations against the message, the best first.
	hits []retrieval.Hit
	// isInquiry is false for a remark, which a loosely matching guide would not answer.
	isInquiry bool
	// isComparison is set where the message asks how things differ, which a guide to one of them does not answer.
	isComparison bool
}

// New indexes corpus.
func New(corpus Corpus, options Options) *Engine {
	words := lexicon.New(corpus.Words)
	engine := &Engine{lexicon: words, solver: solver.New(words), guide: conversation.New(corpus.Conversations), sentences: newSentenceIndex(corpus)}
	engine.translator = translator.New(engine.sentences.examples)
	engine.glossary = newGlossary(corpus.TeacherAnswers)
	engine.literature = newLiteratureIndex(corpus.BankTopics, words)
	engine.indexExplanations(corpus)
	engine.indexQuizQuestions(corpus.GrammarTopics)
	// Otherwise the first question would wait for the checker's data.
	checker.Load()
	engine.indexModelAnswers(corpus.ModelAnswers)
	if options.ModelURL != "" {
		engine.model = model.NewClient(options.ModelURL, options.ModelName)
	}
	return engine
}

// finalReplyTypes are never rewritten by the language model.
var finalReplyTypes = []string{TypeRedirect, TypeSolution, TypeConversation}

// Answer replies to text. history is ordered oldest first and excludes text. It fails when ctx
// ends, and when the language model fails and the rules have no answer either.
func (engine *Engine) Answer(ctx context.Context, text string, history []Message) (Reply, error) {
	if category := safety.Classify(text); category != safety.Safe {
		return Reply{Type: TypeRedirect, Text: safetyTexts[category]}, nil
	}
	correctedText := request.CorrectTerms(engine.lexicon, text)
	current := turn{history: history[max(0, len(history)-maxHistoryLength):], hits: engine.searchExplanations(correctedText)}
	current.isInquiry = request.MentionsLearning(text) || request.IsQuestion(text) || request.IsOrder(text)
	current.isComparison = request.IsComparison(text)
	if request.IsEverydaySentence(text) {
		current.hits = slices.DeleteFunc(current.hits, engine.isChanceHit)
	}
	reply, err := engine.answerWithRules(ctx, request.Recognise(engine.lexicon, correctedText, engine.readContext(current.history)), current)
	if err == nil && engine.model != nil && !slices.Contains(finalReplyTypes, reply.Type) {
		reply, err = engine.answerWithModel(ctx, text, current, reply)
	}
	if err != nil {
		return Reply{}, err
	}
	return addHelplines(reply, text), nil
}

// isChanceHit reports whether hit is a guide to grammar or word choice, which an everyday sentence
// resembles only by chance.
func (engine *Engine) isChanceHit(hit retrieval.Hit) bool {
	guide := engine.explanations[hit.Index]
	return wordPairRegexp.MatchString(guide.title) || guide.topic != nil && hit.Score < retrieval.StrongScore
}

// answerWithRules answers the first reading that the content can.
func (engine *Engine) answerWithRules(ctx context.Context, readings []request.Request, current turn) (Reply, error) {
	for _, reading := range readings {
		if err := ctx.Err(); err != nil {
			return Reply{}, fmt.Errorf("answer request kind=%d: %w", reading.Kind, err)
		}
		if result, isAnswered := engine.answerRequest(reading, current); isAnswered {
			return result.Reply, nil
		}
	}
	return engine.answerUnknown(current).Reply, nil
}

func (engine *Engine) answerRequest(reading request.Request, current turn) (answer, bool) {
	switch reading.Kind {
	case request.SmallTalk:
		return createAnswer(TypeRedirect, smallTalkTexts[reading.Text]), true
	case request.ConversationStart:
		return engine.startConversation(reading, current.history)
	case request.ConversationAnswer:
		return engine.continueConversation(reading, current.history)
	case request.ConversationHelp:
		return engine.helpConversation(reading.Text, current.history)
	case request.ConversationQuestion:
		return engine.deflectQuestion(reading, current.history)
	case request.Introduction:
		return engine.greetLearner(reading)
	case request.MoreExamples:
		return engine.addExamples(reading.Count, current.history)
	case request.Clarification:
		return engine.clarifySubject(reading.Aspect, current.history)
	case request.Reason:
		previous := engine.findSubject(current.history)
		return explainReasons(previous), previous.reasons != ""
	case request.SentenceMeaning:
		return engine.translateLastSentence(current.history)
	case request.MissingSubject:
		return createAnswer(TypeUnknown, missingSubjectText), true
	case request.NothingToAdd:
		return createAnswer(TypeUnknown, nothingToAddText), true
	case request.Transformation:
		return engine.transformLastSentence(reading, current.history)
	case request.Solution:
		return engine.solveExercise(reading.Exercise)
	case request.WorkedExample:
		return engine.declineExercise(reading.Exercise)
	case request.UnsupportedTask:
		return engine.declineTask(reading.Text), true
	case request.Correction:
		return engine.correctSentence(reading.Text)
	case request.Choice:
		return engine.selectAlternative(reading.Terms)
	case request.UndecidedChoice:
		return createAnswer(TypeUnknown, undecidedText), true
	case request.NoErrorFound:
		return engine.reviewSentence(reading.Text)
	case request.Statement:
		return engine.acknowledgeStatement(reading.Text)
	case request.ModelAnswer:
		return engine.findModelAnswer(reading)
	case request.WritingGuide:
		return engine.guideWriting(reading)
	case request.Explanation:
		if reading.Text != "" {
			current.hits = engine.explanationIndex.Search(reading.Text)
		}
		return engine.answerExplanation(current, reading)
	case request.NearestGuide:
		return engine.answerByKeyword(reading)
	case request.Lookup:
		return engine.defineTerm(reading.Text, reading.Aspect)
	case request.Inflection:
		return engine.describeInflection(reading.Text, reading.Category)
	case request.RomanisedLookup:
		return engine.defineRomanised(reading.Text)
	case request.MisspeltLookup:
		return engine.defineMisspelt(reading.Text, reading.Aspect)
	case request.UnlistedWord:
		return createAnswer(TypeUnknown, fmt.Sprintf(unlistedWordText, reading.Text)), true
	case request.Spelling:
		return engine.checkSpelling(reading.Terms)
	case request.RelatedForm:
		if reading.Text == "" {
			reading.Text = engine.findLastHeadword(current.history)
		}
		return engine.describeRelatedForm(reading.Text, reading.Category)
	case request.QuizQuestion:
		return engine.askQuizQuestion(turn{history: current.history, hits: engine.explanationIndex.Search(reading.Text)})
	case request.QuizAnswer:
		return engine.markQuizAnswer(reading.Text, current.history)
	case request.Author:
		return engine.literature.findAuthor(reading.Text)
	case request.Quotation:
		return engine.literature.facts.findQuotation(reading.Text)
	case request.LiteratureFact:
		return engine.literature.facts.findFact(reading.Text)
	case request.LiteratureNote:
		return engine.literature.findNote(reading.Text)
	case request.LiteratureMention:
		return engine.literature.findMentionedNote(reading.Text)
	case request.UnknownLiterature:
		return createAnswer(TypeUnknown, literatureText), true
	case request.Comparison:
		return engine.compareWords(reading.Terms)
	case request.Translation:
		return engine.translateSentence(reading.Text)
	case request.Gloss:
		return engine.glossWords(reading.Text, reading.IsBangla)
	case request.WorkplaceEnglish:
		return engine.explainWorkplaceEnglish(reading.Text)
	case request.Untranslated:
		return createAnswer(TypeUnknown, noTranslationText, shorterSentenceText), true
	case request.Expression:
		return engine.defineExpression(reading.Text)
	case request.Preposition:
		return engine.describePreposition(reading.Text)
	case request.Complement:
		return describeComplement(reading.Text)
	case request.Number:
		return describeNumber(reading.Count, reading.Text), true
	case request.UnsupportedNumber:
		return createAnswer(TypeUnknown, unsupportedNumberText), true
	case request.PartOfSpeech:
		return engine.listPartsOfSpeech(reading.Text)
	case request.Plan:
		return createPlanAnswer(), true
	case request.OffTopic:
		return createAnswer(TypeRedirect, offTopicText, suggestionText), engine.listExplanations(current, reading.MinScore) == nil
	default:
		panic(fmt.Sprintf("request kind=%d has no answer", reading.Kind))
	}
}
