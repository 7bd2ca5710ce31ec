package engine

import (
	"context"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/checker"
	"moyna/server/internal/teacher/engine/lexicon"
	"moyna/server/internal/teacher/engine/model"
	"moyna/server/internal/teacher/engine/retrieval"
	"moyna/server/internal/teacher/engine/safety"
)

// Engine is immutable after New and safe for concurrent use.
type Engine struct {
	lexicon          *lexicon.Lexicon
	checker          *checker.Checker
	sentences        *sentenceIndex
	topicsByID       map[string]*catalog.GrammarTopic
	explanations     []explanation
	explanationIndex *retrieval.Index
	modelAnswers     []catalog.ModelAnswer
	modelAnswerIndex *retrieval.Index
	model            *model.Client
}

// answer is a reply with the entries or topic that it is about, which a follow-up refers to.
type answer struct {
	Reply
	words []*catalog.Word
	topic *catalog.GrammarTopic
}

// New indexes corpus.
func New(corpus Corpus, options Options) *Engine {
	words := lexicon.New(corpus.Words)
	engine := &Engine{lexicon: words, checker: checker.New(words), sentences: newSentenceIndex(corpus)}
	engine.indexExplanations(corpus)
	engine.indexModelAnswers(corpus.ModelAnswers)
	if options.ModelURL != "" {
		engine.model = model.NewClient(options.ModelURL, options.ModelName)
	}
	return engine
}

// Answer replies to text. history is ordered oldest first and excludes text. It fails only when
// the language model fails and the rules have no answer either.
func (engine *Engine) Answer(ctx context.Context, text string, history []Message) (Reply, error) {
	if category := safety.Classify(text); category != safety.Safe {
		return Reply{Type: TypeRedirect, Text: safetyTexts[category]}, nil
	}
	history = history[max(0, len(history)-maxHistoryLength):]
	reply := engine.answerWithRules(engine.parseQuestion(text), history).Reply
	if engine.model == nil || reply.Type == TypeRedirect {
		return reply, nil
	}
	return engine.answerWithModel(ctx, text, history, reply)
}

// answerWithRules tries the explicit kinds of request before it infers what bare text asks for.
func (engine *Engine) answerWithRules(asked question, history []Message) answer {
	if found, isFound := engine.answerFollowUp(asked, history); isFound {
		return found
	}
	for _, answerQuestion := range []func(question) (answer, bool){
		answerSmallTalk,
		engine.answerCheckRequest,
		engine.answerWritingRequest,
		engine.answerLookup,
		engine.answerEmbeddedLookup,
		engine.answerBareSentence,
		engine.answerExplanation,
		engine.answerComparison,
		engine.answerUnlistedLookup,
		engine.answerBareText,
	} {
		if found, isFound := answerQuestion(asked); isFound {
			return found
		}
	}
	return engine.answerUnknown(asked)
}
