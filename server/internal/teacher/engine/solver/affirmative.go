package solver

import (
	"fmt"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	noSoonerRegexp   = compileSentencePattern(`no sooner had (.+?),? than (.+)`)
	thereIsNoRegexp  = compileSentencePattern(`there (?:is|was) no (\S+) but (.+)`)
	cannotHelpRegexp = compileSentencePattern(`(.+) cannot (?:but|help) (\S+)(.*)`)
	noneButRegexp    = compileSentencePattern(`(.*?) ?\b(none but|nothing but|not more than|not less than) (.+)`)
	notOnlyRegexp    = compileSentencePattern(`(.+) not only (.+?),? but also (.+)`)
)

func (solver *Solver) makeAffirmative(input sentence) Solution {
	if input.isQuestion() {
		return solver.makeAssertive(input)
	}
	if solution := solver.affirmByFormula(input); solution.Answer != "" {
		return solution
	}
	if parts, isJoined := solver.parseSoThat(input); isJoined {
		return solver.renderStructure(parts, Simple)
	}
	clause, isParsed := syntax.ParseStatement(input.words)
	hasNever := clause.Adverbs.Has("never") || clause.Rest.At(0).Is("never")
	if !isParsed || clause.IsNegative == hasNever {
		return Solution{}
	}
	clause.Rest, clause.IsNegative, clause.Adverbs = trimWord(clause.Rest, "never"), false, nil
	step := "**not** বাদ যায়।"
	if hasNever {
		clause.Adverbs, step = syntax.CreateWords("always"), "**never** বদলে **always** হয়।"
	}
	affirmed, original, opposite := solver.swapOpposite(clause)
	if opposite == "" {
		return Solution{}
	}
	return createSolution(syntax.BuildSentence(".", affirmed.RenderStatement()), step,
		fmt.Sprintf("অর্থ ঠিক রাখতে **%s**-এর জায়গায় তার বিপরীত **%s** বসে।", original, opposite))
}

func (solver *Solver) affirmByFormula(input sentence) Solution {
	if parts := input.match(noneButRegexp); parts != nil {
		replacement := "only"
		if parts[1] == "not less than" {
			replacement = "at least"
		}
		return createSolution(syntax.BuildSentence(".", parts[0], replacement, parts[2]), fmt.Sprintf("**%s**-এর বদলে **%s** বসে।", parts[1], replacement))
	}
	if parts := input.match(cannotHelpRegexp); parts != nil {
		if verb := solver.parser.Split(parts[1]).At(0); verb.IsGerund() || verb.IsBaseVerb() && input.words.Has("but") {
			return createSolution(syntax.BuildSentence(".", parts[0], "must", verb.GetVerb().Base, parts[2]),
				"**cannot but** বা **cannot help**-এর বদলে **must** বসে, তারপর verb-এর মূল রূপ।")
		}
	}
	if parts := input.match(thereIsNoRegexp); parts != nil {
		subject := "every " + parts[0]
		if parts[0] == "one" {
			subject = "everyone"
		}
		return createSolution(syntax.BuildSentence(".", subject, parts[1]), "**There is no + noun + but**-এর বদলে **Every + noun** বসে।")
	}
	if parts := input.match(notOnlyRegexp); parts != nil {
		return createSolution(syntax.BuildSentence(".", parts[0], "both", parts[1], "and", parts[2]), "**not only … but also**-এর বদলে **both … and** বসে।")
	}
	if parts := input.match(noSoonerRegexp); parts != nil {
		if clause, isParsed := syntax.ParseQuestion(solver.parser.Split("had " + parts[0])); isParsed {
			clause.IsPerfect = false
			return createSolution(syntax.BuildSentence(".", "as soon as", clause.RenderStatement()+",", parts[1]),
				"**No sooner had**-এর বদলে **As soon as** বসে, আর verb হয় past tense।", "**than**-এর জায়গায় কমা বসে।")
		}
	}
	return Solution{}
}
