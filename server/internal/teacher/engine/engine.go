package engine

import "context"

// Engine is immutable after New and safe for concurrent use.
type Engine struct{}

// New indexes corpus.
func New(_ Corpus, _ Options) *Engine {
	return &Engine{}
}

// Answer replies to question. history is ordered oldest first and excludes question.
func (engine *Engine) Answer(_ context.Context, _ string, _ []Message) (Reply, error) {
	return Reply{Type: TypeUnknown, Text: "I do not have an answer for that yet."}, nil
}
