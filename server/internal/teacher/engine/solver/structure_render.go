package solver

import (
	"fmt"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

// excessMark stands where too, so or very goes.
const excessMark = "<degree>"

var formRules = map[Task]string{
	Simple:   "Simple sentence-এ finite verb থাকে একটি, তাই অন্য অংশটি phrase হয়ে যায়।",
	Complex:  "Complex sentence-এ একটি principal clause আর একটি subordinate clause থাকে।",
	Compound: "Compound sentence-এ দুটি স্বাধীন clause and, but বা or দিয়ে জোড়া থাকে।",
}

var relationNames = map[relation]string{
	concession: "বৈপরীত্য", cause: "কারণ", condition: "শর্ত", sequence: "পরপর ঘটা দুটি কাজ", purpose: "উদ্দেশ্য", excess: "এত বেশি যে কাজটি করা যায় না, এমন ভাব",
}

func (solver *Solver) renderStructure(parts structure, form Task) Solution {
	// The subject is named in whichever part comes first.
	isSameSubject := hasSameSubject(parts)
	named, pronoun := parts.dependent.Subject, parts.main.Subject
	if named.IsPersonalPronoun() {
		named, pronoun = pronoun, named
	}
	if isSameSubject {
		parts.dependent.Subject, parts.main.Subject = named, pronoun
		if parts.relation == purpose && form != Compound || form == Simple && parts.relation != excess {
			parts.dependent.Subject, parts.main.Subject = pronoun, named
		}
	}
	var text, link string
	switch {
	case parts.relation == excess:
		text, link = renderExcess(parts, form, isSameSubject)
	case form == Complex:
		text, link = renderComplex(parts)
	case form == Compound:
		text, link = solver.renderCompound(parts, isSameSubject)
	default:
		text, link = renderSimple(parts, isSameSubject)
	}
	if text == "" {
		return Solution{}
	}
	return createSolution(syntax.BuildSentence(".", text), formRules[form], fmt.Sprintf("এখানে %s বোঝাচ্ছে, তাই **%s** বসে।", relationNames[parts.relation], link))
}

func renderExcess(parts structure, form Task, isSameSubject bool) (text, link string) {
	renderState := func(degree string) string {
		return strings.Replace(parts.dependent.RenderStatement(), excessMark, degree, 1)
	}
	action := parts.main
	switch form {
	case Complex:
		return syntax.Join(renderState("so"), "that", action.RenderStatement()), "so … that + cannot/could not"
	case Compound:
		return syntax.Join(renderState("very"), "and so", action.RenderStatement()), "very … and so"
	}
	var doer string
	if !isSameSubject {
		doer = "for " + action.Subject.AsObject()
		if last := len(action.Rest) - 1; action.Rest.At(last).Is(referTo(parts.dependent.Subject).AsObject()) {
			action.Rest = action.Rest[:last]
		}
	}
	action.IsNegative = false
	return syntax.Join(renderState("too"), doer, "to", action.RenderBareInfinitive()), "too … to"
}

func renderComplex(parts structure) (text, link string) {
	dependent, main := parts.dependent.RenderStatement(), parts.main.RenderStatement()
	if parts.relation == purpose {
		return syntax.Join(main, "so that", dependent), "so that"
	}
	link = map[relation]string{concession: "though", cause: "as", condition: "if", sequence: "when"}[parts.relation]
	return syntax.Join(link, dependent+",", main), link
}

func (solver *Solver) renderCompound(parts structure, isSameSubject bool) (text, link string) {
	dependent, main := parts.dependent, parts.main
	switch parts.relation {
	case concession:
		return syntax.Join(dependent.RenderStatement()+", but", main.RenderStatement()), "but"
	case cause:
		return syntax.Join(dependent.RenderStatement(), "and so", main.RenderStatement()), "and so"
	case condition:
		if dependent.Subject.Pronoun != "you" || dependent.Modal != "" || stateVerbs[dependent.Verb.Base] && dependent.Verb != syntax.Be || main.Modal == "" {
			return "", ""
		}
		link = "and"
		if dependent.IsNegative {
			link, dependent.IsNegative = "or", false
		}
		return syntax.Join(dependent.RenderCommand(), link, main.RenderStatement()), "imperative + " + link
	case purpose:
		if !isSameSubject || dependent.IsNegative {
			return "", ""
		}
		wish := syntax.Clause{Subject: dependent.Subject, IsPast: main.IsPast, Verb: solver.findVerb("want"), Rest: syntax.CreateWords(renderInfinitive(dependent))}
		return syntax.Join(wish.RenderStatement(), "and so", main.RenderStatement()), "want to … and so"
	default:
		if isSameSubject {
			return syntax.Join(dependent.RenderStatement(), "and", main.RenderPredicate()), "and"
		}
		return syntax.Join(dependent.RenderStatement(), "and", main.RenderStatement()), "and"
	}
}

func renderSimple(parts structure, isSameSubject bool) (text, link string) {
	dependent, main := parts.dependent, parts.main.RenderStatement()
	if dependent.Modal != "" && parts.relation != purpose {
		return "", ""
	}
	if !isSameSubject {
		// "The weather being fine, we went out."
		if parts.relation != cause || dependent.Verb != syntax.Be || dependent.Subject.IsPersonalPronoun() || dependent.IsNegative {
			return "", ""
		}
		return syntax.Join(dependent.Subject.AsSubject(), dependent.RenderGerund()+",", main), "subject + being"
	}
	switch {
	case parts.relation == purpose && !dependent.IsNegative:
		return syntax.Join(main, renderInfinitive(dependent)), "to + verb"
	case parts.relation == purpose:
		return syntax.Join(main, "in order", renderInfinitive(dependent)), "in order not to + verb"
	case parts.relation == concession:
		link = "in spite of"
	case parts.relation == condition && stateVerbs[dependent.Verb.Base]:
		return "", ""
	case parts.relation == condition && dependent.IsNegative:
		link, dependent.IsNegative = "without", false
	case parts.relation == condition:
		link = "by"
	case parts.relation == cause && dependent.Verb != syntax.Be:
		link = "because of"
	case parts.relation == sequence && (dependent.Verb == syntax.Be || dependent.IsContinuous):
		return "", ""
	}
	return syntax.Join(link, dependent.RenderGerund()+",", main), strings.TrimPrefix(link+" + verb-ing", " + ")
}

var (
	relativeClauseRegexp = compileSentencePattern(`(.*?) ?\b(a|an|the) (\S+) (?:who|which|that) (?:is|was|are|were) (\S+)( .+)?`)
	attributeRegexp      = compileSentencePattern(`(.*?) ?\b(an?) (\S+) (\S+)( .+)?`)
)

// changeRelativeClause converts between "an honest man" and "a man who is honest".
func (solver *Solver) changeRelativeClause(input sentence) Solution {
	if parts := input.match(relativeClauseRegexp); parts != nil && input.Task == Simple {
		article, adjective, next := parts[1], solver.parser.Split(parts[3]).At(0), solver.parser.Split(parts[4]).At(0)
		if article != "the" {
			article = solver.selectArticle(adjective.Text)
		}
		if article == "" || !adjective.IsMainly("adjective") || syntax.Prepositions[next.Key] || next.Is("and") || next.CanBe("adjective") && parts[0] != "" {
			return Solution{}
		}
		return createSolution(syntax.BuildSentence(".", parts[0], article, adjective.Text, parts[2], parts[4]), formRules[Simple],
			fmt.Sprintf("Relative clause-টি বাদ দিয়ে **%s** বসে noun-এর আগে।", adjective.Text))
	}
	parts := input.match(attributeRegexp)
	clause, isParsed := syntax.ParseStatement(input.words)
	if parts == nil || input.Task != Complex || !isParsed || hasSecondClause(clause.Rest) || parts[0] != "" && parts[4] != "" {
		return Solution{}
	}
	adjective, article := solver.parser.Split(parts[2]).At(0), solver.selectArticle(parts[3])
	noun, isNoun := solver.parsePhrase(parts[3])
	if !isNoun || article == "" || !adjective.IsMainly("adjective") || parts[0] == "" && len(clause.Subject.Words) != 3 {
		return Solution{}
	}
	relativePronoun := "which"
	if noun.IsPerson() {
		relativePronoun = "who"
	}
	relativeClause := syntax.Join(relativePronoun, renderCopula(noun, clause.IsPast), adjective.Text)
	return createSolution(syntax.BuildSentence(".", parts[0], article, parts[3], relativeClause, parts[4]), formRules[Complex],
		fmt.Sprintf("Adjective-টি একটি relative clause হয়ে noun-এর পরে বসে: **%s**।", relativeClause))
}
