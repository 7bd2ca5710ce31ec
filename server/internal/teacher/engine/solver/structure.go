package solver

import (
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

// relation is how the dependent part of a sentence bears on its main part.
type relation int

const (
	concession relation = iota // Though he is poor, he is honest.
	cause                      // As he was ill, he stayed at home.
	condition                  // If you work, you will pass.
	sequence                   // When he saw the police, he ran.
	purpose                    // He works so that he can pass.
	excess                     // He is so weak that he cannot walk.
)

// structure is a sentence of two parts. For excess, dependent is the state and main is what it prevents.
type structure struct {
	relation        relation
	dependent, main syntax.Clause
}

// Each pattern has the groups "dependent" and "main".
var structurePatterns = []struct {
	pattern  *regexp.Regexp
	relation relation
	// form is the kind of sentence that the pattern reads.
	form Task
}{
	{compileStructure(`(?:though|although) DEPENDENT, (?:yet )?MAIN`), concession, Complex},
	{compileStructure(`MAIN,? (?:though|although) DEPENDENT`), concession, Complex},
	{compileStructure(`(?:as|since|because) DEPENDENT, MAIN`), cause, Complex},
	{compileStructure(`MAIN,? (?:because|as) DEPENDENT`), cause, Complex},
	{compileStructure(`(?:if|unless) DEPENDENT, MAIN`), condition, Complex},
	{compileStructure(`MAIN,? (?:if|unless) DEPENDENT`), condition, Complex},
	{compileStructure(`(?:when|after) DEPENDENT, MAIN`), sequence, Complex},
	{compileStructure(`MAIN,? (?:so that|in order that) DEPENDENT`), purpose, Complex},
	{compileStructure(`DEPENDENT,? (?:but|yet) MAIN`), concession, Compound},
	{compileStructure(`DEPENDENT(?:,? and so|,? and therefore|, so|,? therefore) MAIN`), cause, Compound},
	{compileStructure(`DEPENDENT,? (?:and|or|otherwise) MAIN`), sequence, Compound},
	{compileStructure(`(?:in spite of|despite) DEPENDENT, MAIN`), concession, Simple},
	{compileStructure(`MAIN (?:in spite of|despite) DEPENDENT`), concession, Simple},
	{compileStructure(`(?:because of|on account of|owing to|due to) DEPENDENT, MAIN`), cause, Simple},
	{compileStructure(`MAIN (?:because of|on account of|owing to|due to) DEPENDENT`), cause, Simple},
	{compileStructure(`(?:by|without) DEPENDENT, MAIN`), condition, Simple},
	{compileStructure(`(?P<dependent>being .+), MAIN`), cause, Simple},
	{compileStructure(`(?:after |on )?DEPENDENT, MAIN`), sequence, Simple},
	{compileStructure(`(?P<main>.+) (?:in order )?to (?P<dependent>.+)`), purpose, Simple},
}

var (
	tooToRegexp  = compileSentencePattern(`(.+) too (\S+)(?: for (\S+))? to (.+)`)
	soThatRegexp = compileSentencePattern(`(.+) (?:so (\S+) that|very (\S+?),? (?:and so|and|so)) (.+ (?:cannot|could not) .+)`)

	// "In spite of his poverty" means "though he is poor".
	adjectivesByNoun = syntax.NewMap(`poverty:poor illness:ill sickness:sick honesty:honest weakness:weak wealth:rich riches:rich laziness:lazy
		idleness:idle old_age:old sincerity:sincere carelessness:careless kindness:kind intelligence:intelligent blindness:blind`)
	purposeVerbs = syntax.NewSet(`go come work study read eat run walk save practise rise travel sit`)
)

func compileStructure(template string) *regexp.Regexp {
	return compileSentencePattern(strings.NewReplacer("DEPENDENT", `(?P<dependent>[^,]+?)`, "MAIN", `(?P<main>[^,]+?)`).Replace(template))
}

func (solver *Solver) changeStructure(input sentence) Solution {
	if parts, isParsed := solver.parseTooTo(input); isParsed && input.Task != Simple {
		return solver.renderStructure(parts, input.Task)
	}
	if parts, isParsed := solver.parseSoThat(input); isParsed {
		return solver.renderStructure(parts, input.Task)
	}
	for _, candidate := range structurePatterns {
		groups := candidate.pattern.FindStringSubmatch(input.words.String())
		if groups == nil || candidate.form == input.Task {
			continue
		}
		parts := structure{relation: candidate.relation}
		dependent := solver.parser.Split(groups[candidate.pattern.SubexpIndex("dependent")])
		main := solver.parser.Split(groups[candidate.pattern.SubexpIndex("main")])
		if solver.readParts(&parts, candidate.form, dependent, main, input.words) {
			return solver.renderStructure(parts, input.Task)
		}
	}
	return solver.changeRelativeClause(input)
}

func (solver *Solver) readParts(parts *structure, form Task, dependent, main, whole syntax.Words) bool {
	var isMainParsed, isDependentParsed bool
	parts.main, isMainParsed = syntax.ParseStatement(main)
	switch form {
	case Simple:
		parts.dependent, isDependentParsed = solver.expandPhrase(parts, dependent)
	case Compound:
		parts.dependent, isDependentParsed = syntax.ParseStatement(dependent)
		if command, isCommand := syntax.ParseCommand(dependent); isCommand && parts.relation == sequence {
			parts.relation, parts.dependent, isDependentParsed = condition, command, parts.main.Modal != ""
			parts.dependent.IsNegative = command.IsNegative != whole.Has("or", "otherwise")
			return isMainParsed && isDependentParsed
		}
		if shared, isShared := solver.parseSharedPredicate(parts.dependent, main); isShared && isDependentParsed {
			parts.main, isMainParsed = shared, true
		}
		if parts.relation == sequence && parts.dependent.Verb == syntax.Be {
			parts.relation, isMainParsed = cause, isMainParsed && parts.main.Verb != syntax.Be
		}
		isMainParsed = isMainParsed && !whole.Has("or", "otherwise") && (parts.relation != sequence || parts.dependent.IsPast && hasSameSubject(*parts))
	default:
		parts.dependent, isDependentParsed = syntax.ParseStatement(dependent)
	}
	if parts.relation == condition && whole.Has("unless", "without") {
		parts.dependent.IsNegative = !parts.dependent.IsNegative
	}
	isUnreal := parts.relation == condition && (parts.dependent.IsPast || parts.main.Modal == "would")
	isComplete := parts.dependent.Verb != syntax.Be || len(parts.dependent.Rest) > 0 && !parts.dependent.Rest.Has("sorry")
	return isMainParsed && isDependentParsed && isComplete && !isUnreal && !hasSecondClause(parts.dependent.Rest) && len(parts.main.Opening)+len(parts.dependent.Opening) == 0
}

// parseSharedPredicate reads the second half of "He is poor but honest" or "He came and sat down".
func (solver *Solver) parseSharedPredicate(first syntax.Clause, words syntax.Words) (syntax.Clause, bool) {
	second := first
	second.Subject = referTo(first.Subject)
	if first.Verb == syntax.Be && len(words) == 1 && words[0].CanBe("adjective") {
		second.Rest, second.IsNegative = words, false
		return second, true
	}
	clause, isParsed := syntax.ParsePredicate(first.Subject, words)
	clause.Subject = second.Subject
	return clause, isParsed && (clause.IsPast == first.IsPast || clause.Modal != "")
}

// referTo returns the pronoun for subject, or subject itself if that is unknown.
func referTo(subject syntax.Phrase) syntax.Phrase {
	if pronoun := subject.GetReference().Pronoun; pronounForms[pronoun] != nil {
		return syntax.CreatePronoun(pronoun)
	}
	return subject
}

// expandPhrase turns "being ill", "his poverty" or "(to) pass" into a clause with the main clause's subject and time.
func (solver *Solver) expandPhrase(parts *structure, words syntax.Words) (syntax.Clause, bool) {
	main := parts.main
	clause := syntax.Clause{Subject: referTo(main.Subject), IsPast: main.IsPast || main.Modal == "could"}
	if !clause.Subject.IsPersonalPronoun() {
		return clause, false
	}
	if parts.relation == purpose {
		command, isParsed := syntax.ParseCommand(words)
		command.Subject, command.Modal = clause.Subject, selectAbilityModal(clause.IsPast)
		return command, isParsed && purposeVerbs[main.Verb.Base] && !main.IsContinuous && !isPlaceAfterTo(words) && (len(words) > 1 || words[0].IsMainly("verb"))
	}
	if words.At(0).Is(pronounForms[clause.Subject.Pronoun][possessiveCase]) {
		words = words[1:]
		if adjective := adjectivesByNoun[words.GetKey()]; adjective != "" {
			words = solver.parser.Split("being " + adjective)
		}
	}
	if clause.IsNegative = words.At(0).Is("not"); clause.IsNegative {
		words = words[1:]
	}
	if words.At(0).Is("having") && words.At(1).IsParticiple() {
		clause.Verb, clause.Rest, clause.IsPerfect = words[1].GetVerb(), words[2:], parts.relation != sequence
		return clause, true
	}
	clause.Verb, clause.Rest = words.At(0).GetVerb(), words.From(1)
	return clause, words.At(0).IsGerund() && (parts.relation != sequence || clause.IsPast)
}

func selectAbilityModal(isPast bool) string {
	if isPast {
		return "could"
	}
	return "can"
}

// hasSameSubject reports whether one part's subject is a pronoun for the other's.
func hasSameSubject(parts structure) bool {
	first, second := parts.dependent.Subject, parts.main.Subject
	if !first.IsPersonalPronoun() {
		first, second = second, first
	}
	reference := second.GetReference()
	return first.IsPersonalPronoun() && (first.Pronoun == reference.Pronoun || first.Pronoun == "she" && reference.IsAssumed)
}

func (solver *Solver) parseTooTo(input sentence) (structure, bool) {
	groups := input.match(tooToRegexp)
	if groups == nil {
		return structure{}, false
	}
	state, isStateParsed := solver.parseStatement(groups[0])
	action, isActionParsed := syntax.ParseCommand(solver.parser.Split(groups[3]))
	state.Rest = syntax.CreateWords(state.Rest.String(), excessMark, groups[1])
	action.Subject, action.Modal, action.IsNegative = referTo(state.Subject), selectAbilityModal(state.IsPast), true
	// "The load is too heavy for me to carry" needs its object back: "carry it".
	if groups[2] != "" {
		isObjectMissing := len(action.Rest) == 0 && !syntax.IntransitiveVerbs[action.Verb.Base]
		action.Rest = syntax.CreateWords(action.Subject.AsObject())
		doer, isDoerParsed := solver.parsePhrase(groups[2])
		action.Subject, isActionParsed = doer, isActionParsed && isDoerParsed && isObjectMissing
	} else if !state.Subject.IsAnimate() && !action.IsPassive {
		return structure{}, false
	}
	return structure{excess, state, action}, isStateParsed && isActionParsed && action.Subject.IsPersonalPronoun() && !state.IsNegative
}

func (solver *Solver) parseSoThat(input sentence) (structure, bool) {
	groups := input.match(soThatRegexp)
	if groups == nil {
		return structure{}, false
	}
	state, isStateParsed := solver.parseStatement(groups[0])
	action, isActionParsed := solver.parseStatement(groups[3])
	state.Rest = syntax.CreateWords(state.Rest.String(), excessMark, groups[1]+groups[2])
	return structure{excess, state, action}, isStateParsed && isActionParsed
}
