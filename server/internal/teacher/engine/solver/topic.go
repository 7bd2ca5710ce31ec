package solver

import "strings"

// GetTopicID returns the id of the grammar topic that teaches the exercise.
func (exercise Exercise) GetTopicID() string {
	isStatement := !strings.Contains(exercise.Sentence, "?") && !strings.Contains(strings.ToLower(exercise.Sentence), "please")
	switch exercise.Task {
	case Tag:
		return "tag-questions"
	case Passive, Active, Voice:
		if isStatement {
			return "voice-statements"
		}
		return "voice-questions-and-commands"
	case Indirect, Direct, Narration:
		if isStatement {
			return "narration-statements"
		}
		return "narration-questions-and-commands"
	case Negative, Affirmative, Interrogative:
		return "affirmative-negative-interrogative"
	case Question:
		return "questions"
	case Assertive, Exclamatory, Imperative:
		return "exclamatory-and-imperative"
	case Positive, Comparative, Superlative, Degree:
		return "degrees-of-comparison"
	case Simple, Complex, Compound:
		return "simple-complex-compound"
	case Article:
		return "articles"
	case Preposition:
		return "appropriate-prepositions"
	case Continuation:
		return "completing-sentences"
	case Punctuation:
		return "punctuation"
	case Gap:
		return "cloze"
	default:
		return "right-form-of-verbs"
	}
}
