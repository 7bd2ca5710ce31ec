package syntax

import "strings"

var negativeContractions = NewMap(`am:aren't can:can't will:won't shall:shan't`)

// Contract returns the negative contraction of auxiliary: "isn't", "won't".
func Contract(auxiliary string) string {
	if contraction := negativeContractions[auxiliary]; contraction != "" {
		return contraction
	}
	return auxiliary + "n't"
}

// conjugate returns the finite form of verb for the clause's subject and tense.
func (clause Clause) conjugate(verb Verb) string {
	isFirstPerson := clause.Subject.IsPersonalPronoun() && clause.Subject.Pronoun == "I"
	switch isPlural := clause.Subject.IsPlural; {
	case verb == Be && clause.IsPast && isPlural:
		return "were"
	case clause.IsPast:
		return verb.Past
	case verb == Be && isFirstPerson:
		return "am"
	case verb == Be && isPlural:
		return "are"
	case isPlural || isFirstPerson:
		return verb.Base
	default:
		return verb.ThirdPerson
	}
}

// ListVerbs returns the auxiliaries and the main verb, without "do": has, been, written.
func (clause Clause) ListVerbs() []string {
	var verbs []string
	inflect := clause.conjugate
	toParticiple := func(verb Verb) string { return verb.Participle }
	if clause.Modal != "" {
		verbs, inflect = []string{clause.Modal}, func(verb Verb) string { return verb.Base }
	}
	if clause.IsPerfect {
		verbs, inflect = append(verbs, inflect(Have)), toParticiple
	}
	if clause.IsContinuous {
		verbs, inflect = append(verbs, inflect(Be)), func(verb Verb) string { return verb.Gerund }
	}
	if clause.IsPassive {
		verbs, inflect = append(verbs, inflect(Be)), toParticiple
	}
	return append(verbs, inflect(clause.Verb))
}

// NeedsDo reports whether a question or a negative of the clause takes do, does or did.
func (clause Clause) NeedsDo() bool {
	return len(clause.ListVerbs()) == 1 && clause.Verb != Be
}

// SplitAuxiliary returns the first auxiliary, which may be a form of "do", and the words after it.
func (clause Clause) SplitAuxiliary() (auxiliary, remainder string) {
	verbs := clause.ListVerbs()
	if clause.NeedsDo() {
		verbs = []string{clause.conjugate(Do), clause.Verb.Base}
	}
	// An adverb of manner stays beside the main verb: "has been badly damaged".
	if last := len(verbs) - 1; last > 1 && clause.IsPassive && strings.HasSuffix(clause.Adverbs.GetKey(), "ly") {
		verbs[last], clause.Adverbs = Join(clause.Adverbs.String(), verbs[last]), nil
	}
	var infinitiveMarker string
	if clause.Modal == "ought" {
		infinitiveMarker = "to"
	}
	return verbs[0], Join(clause.Adverbs.String(), infinitiveMarker, Join(verbs[1:]...), clause.Rest.String())
}

func (clause Clause) getNegation() string {
	if clause.IsNegative {
		return "not"
	}
	return ""
}

// RenderPredicate returns the clause after its subject.
func (clause Clause) RenderPredicate() string {
	if clause.NeedsDo() && !clause.IsNegative {
		return Join(clause.Adverbs.String(), clause.ListVerbs()[0], clause.Rest.String())
	}
	auxiliary, remainder := clause.SplitAuxiliary()
	return Join(auxiliary, clause.getNegation(), remainder)
}

// RenderStatement returns the clause without a first capital or a final mark.
func (clause Clause) RenderStatement() string {
	return Join(clause.Opening.String(), clause.Subject.AsSubject(), clause.RenderPredicate())
}

// RenderQuestion puts the auxiliary before the subject, and contracts a negative one.
func (clause Clause) RenderQuestion() string {
	auxiliary, remainder := clause.SplitAuxiliary()
	switch {
	case clause.IsNegative && (auxiliary == "am" || auxiliary == "may"):
		remainder = Join("not", remainder)
	case clause.IsNegative:
		auxiliary = Contract(auxiliary)
	}
	return Join(clause.Opening.String(), auxiliary, clause.Subject.AsSubject(), remainder)
}

// RenderCommand returns the clause as an imperative.
func (clause Clause) RenderCommand() string {
	if clause.IsNegative {
		return Join("do", clause.RenderBareInfinitive())
	}
	return clause.RenderBareInfinitive()
}

// RenderBareInfinitive returns the predicate as it stands after a modal: "not be late".
func (clause Clause) RenderBareInfinitive() string {
	clause.Modal = "will"
	_, remainder := clause.SplitAuxiliary()
	return Join(clause.getNegation(), remainder)
}

// RenderGerund returns the predicate as an -ing phrase: "being poor", "not working hard".
func (clause Clause) RenderGerund() string {
	verbs := clause.Verb.Gerund
	switch {
	case clause.IsPerfect && clause.IsPassive:
		verbs = "having been " + clause.Verb.Participle
	case clause.IsPerfect:
		verbs = "having " + clause.Verb.Participle
	case clause.IsPassive:
		verbs = "being " + clause.Verb.Participle
	}
	return Join(clause.getNegation(), clause.Adverbs.String(), verbs, clause.Rest.String())
}

// GetTenseName returns the name that Bangladeshi textbooks use, or "" for a modal other than will or shall.
func (clause Clause) GetTenseName() string {
	name := "present"
	switch {
	case clause.Modal == "will" || clause.Modal == "shall":
		name = "future"
	case clause.Modal != "":
		return ""
	case clause.IsPast:
		name = "past"
	}
	if clause.IsPerfect {
		name += " perfect"
	}
	if clause.IsContinuous {
		name += " continuous"
	}
	if !clause.IsPerfect && !clause.IsContinuous {
		name += " indefinite"
	}
	return name
}

// CreateWords returns literal text as Words that can be rendered, but have no part of speech.
func CreateWords(parts ...string) Words {
	if text := Join(parts...); text != "" {
		return Words{{Text: text}}
	}
	return nil
}
