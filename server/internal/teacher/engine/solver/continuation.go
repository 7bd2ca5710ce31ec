package solver

import (
	_ "embed"
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

// endingTable has a line for each ending that suits a first clause: the construction, a pattern of that clause's
// predicate, and the ending's subject ("=" for the same) and predicate. SUBJECT and OBJECT are the first clause's.
//
//go:embed endings.tsv
var endingTable string

type ending struct {
	construction, subject, predicate string
	pattern                          *regexp.Regexp
}

var endings = parseEndings(endingTable)

func parseEndings(table string) []ending {
	var result []ending
	for line := range strings.Lines(table) {
		fields := strings.Split(strings.TrimSpace(line), "\t")
		result = append(result, ending{fields[0], fields[2], fields[3], regexp.MustCompile(`^(?:` + fields[1] + `)$`)})
	}
	return result
}

const (
	oneAnswerStep = "এটি একটি সম্ভাব্য উত্তর; গঠন ঠিক রেখে অর্থপূর্ণ অন্য কথাও লেখা যায়।"
	highTimeRule  = "**It is high time**-এর পরে subject থাকলে verb-এর past form বসে।"
	formOnlyStep  = "এর অনেক উত্তর হয়, তাই শুধু গঠনটি দিলাম: বন্ধনীর জায়গায় অর্থ অনুযায়ী নিজের কথা বসান।"
)

var (
	conditionOpeningRegexp = compileSentencePattern(`(if|unless|had|were) ([^,]+),?`)
	contrastOpeningRegexp  = compileSentencePattern(`(though|although|as soon as|since|as) ([^,]+),?`)
	soonerOpeningRegexp    = compileSentencePattern(`(no sooner|scarcely|hardly) (had [^,]+?),?(?: than| when)?`)
	linkOpeningRegexp      = compileSentencePattern(`([^,]+?),? (lest|so that|in order that|as if|as though)`)
	excessOpeningRegexp    = compileSentencePattern(`([^,]+) (?:so (\w+) that|too (\w+)(?: to)?)`)

	fixedOpenings = []struct {
		pattern      *regexp.Regexp
		ending, rule string
	}{
		{compileSentencePattern(`it is (high )?time`), "we changed our bad habits", highTimeRule},
		{compileSentencePattern(`it is (high )?time (we|you)`), "started studying", highTimeRule},
		{compileSentencePattern(`i wish|would that`), "I were a bird", "অসম্ভব ইচ্ছা বোঝাতে **wish** ও **would that**-এর পরে past form বসে; be হলে were।"},
		{compileSentencePattern(`(\w+ years have passed|it is \w+ years) since`), "we last met", "**since**-এর আগে present বা present perfect থাকলে পরে past indefinite হয়।"},
	}
)

// continuation is the grammar that a sentence's opening requires of its ending.
type continuation struct {
	construction string
	first        syntax.Clause
	// form has the ending's tense and polarity.
	form       syntax.Clause
	link, rule string
}

// completeSentence gives one ending that suits the opening, or only its form if endingTable has none.
func (solver *Solver) completeSentence(input sentence) Solution {
	if input.words.At(len(input.words) - 1).Is(gapMark) {
		input.words = input.words[:len(input.words)-1]
	}
	opening := strings.TrimSuffix(input.words.String(), ",")
	for _, fixed := range fixedOpenings {
		if fixed.pattern.MatchString(opening) {
			return createSolution(syntax.BuildSentence(".", opening, fixed.ending), fixed.rule, oneAnswerStep)
		}
	}
	required, isParsed := solver.parseOpening(input)
	if !isParsed || input.words.Has(gapMark) {
		return Solution{}
	}
	clause, isFound := solver.findEnding(required)
	switch {
	case input.words.Has("too") && isFound && clause.Subject.Pronoun != "I":
		return createSolution(syntax.BuildSentence(".", strings.TrimSuffix(opening, " to"), "to", clause.Verb.Base, clause.Rest.String()), "**too + adjective**-এর পরে **to + verb** বসে।", oneAnswerStep)
	case input.words.Has("too"):
		return Solution{}
	case isFound:
		return createSolution(syntax.BuildSentence(".", opening, required.link, clause.RenderStatement()), required.rule, oneAnswerStep)
	case required.form.Modal == "":
		return Solution{}
	default:
		verb := "(verb-এর মূল রূপ …)"
		if required.form.IsPerfect {
			verb = "have (past participle …)"
		}
		return createSolution(syntax.BuildSentence(".", opening, required.link, "(subject)", required.form.Modal, verb), required.rule, formOnlyStep)
	}
}

func (solver *Solver) parseOpening(input sentence) (continuation, bool) {
	if parts := input.match(conditionOpeningRegexp); parts != nil {
		return solver.parseCondition(strings.ToLower(parts[0]), parts[1])
	}
	if parts := input.match(soonerOpeningRegexp); parts != nil {
		first, isParsed := syntax.ParseQuestion(solver.parser.Split(parts[1]))
		result := continuation{"sooner", first, syntax.Clause{IsPast: true}, "when", scarcelyRule}
		if strings.EqualFold(parts[0], "no sooner") {
			result.link, result.rule = "than", noSoonerRule
		}
		if input.words.Has(result.link) {
			result.link = ""
		}
		result.rule += " পরের অংশ past indefinite হয়।"
		return result, isParsed && !first.Rest.Has("than", "when")
	}
	if parts := input.match(contrastOpeningRegexp); parts != nil {
		first, isParsed := solver.parseStatement(parts[1])
		construction := syntax.NewMap(`though:though although:though as_soon_as:sooner since:since as:since`)[strings.ToLower(parts[0])]
		return continuation{construction, first, syntax.Clause{IsPast: first.IsPast}, ",", "**" + parts[0] + "**-এর অংশের পরে কমা দিয়ে একই tense-এ একটি পূর্ণ clause বসে; মাঝে but বা so বসে না।"}, isParsed && !first.IsNegative
	}
	if parts := input.match(linkOpeningRegexp); parts != nil {
		return solver.parseLinkedOpening(parts[0], strings.ToLower(parts[1]))
	}
	if parts := input.match(excessOpeningRegexp); parts != nil {
		first, isParsed := solver.parseStatement(syntax.Join(parts...))
		form := syntax.Clause{Modal: selectAbilityModal(first.IsPast), IsNegative: true}
		_, isFound := solver.findEnding(continuation{construction: "so", first: first})
		return continuation{"so", first, form, "", "**so + adjective + that**-এর পরে ফলটি বসে: present হলে cannot, past হলে could not।"}, isParsed && isFound
	}
	return continuation{}, false
}

func (solver *Solver) parseCondition(conjunction, text string) (continuation, bool) {
	parse := syntax.ParseStatement
	if syntax.Auxiliaries[conjunction] {
		parse, text = syntax.ParseQuestion, conjunction+" "+text
	}
	first, isParsed := parse(solver.parser.Split(text))
	if !isParsed {
		// "Were" is subjunctive in "If I were".
		first, isParsed = parse(solver.parser.Split(strings.Replace(text, "were ", "was ", 1)))
	}
	form := syntax.Clause{Modal: "will", IsNegative: first.IsNegative != (conjunction == "unless")}
	if first.IsPast || first.Modal == "could" {
		form.Modal, form.IsPerfect = "would", first.IsPerfect
	}
	rule := conditionalRule
	if conjunction == "unless" {
		rule = "**Unless** মানে if … not। " + rule
	}
	hasResult := first.Rest.Index(syntax.Modals) >= 0 || first.Rest.Has("i", "he", "she", "we", "they")
	return continuation{"if", first, form, ",", rule}, isParsed && !hasResult && !first.IsTenseOpen && (first.Modal == "" || first.Modal == "could")
}

func (solver *Solver) parseLinkedOpening(text, link string) (continuation, bool) {
	first, isParsed := solver.parseStatement(text)
	if !isParsed {
		first, isParsed = syntax.ParseCommand(solver.parser.Split(text))
	}
	result := continuation{first: first}
	switch link {
	case "lest":
		result.construction, result.form.Modal, result.rule = link, "should", "**lest**-এর পরে subject + should + verb বসে; not বসে না।"
	case "as if", "as though":
		result.construction, result.form, result.rule = "as if", syntax.Clause{IsPast: true, IsPerfect: first.IsPast}, asIfRule
	default:
		result.construction, result.form.Modal, result.rule = "so that", selectAbilityModal(first.IsPast), soThatRule
	}
	return result, isParsed && !first.IsNegative
}

func (solver *Solver) findEnding(required continuation) (syntax.Clause, bool) {
	first := required.first
	predicate := syntax.Join(first.Verb.Base, first.Rest.GetKey())
	for _, candidate := range endings {
		if candidate.construction != required.construction || !candidate.pattern.MatchString(predicate) || first.IsPassive || first.Adverbs.Has("never") {
			continue
		}
		subject := referTo(first.Subject)
		text := strings.NewReplacer("SUBJECT", subject.AsObject(), "OBJECT", first.Rest.String()).Replace(candidate.predicate)
		if candidate.subject != "=" {
			subject, _ = solver.parsePhrase(candidate.subject)
		}
		words := solver.parser.Split(text)
		clause := required.form
		clause.Subject, clause.Verb, clause.Rest = subject, words[0].GetVerb(), words[1:]
		if words[0].Is("be") {
			clause.Verb = syntax.Be
		}
		// "I would help me" and "If you knew, you would tell you" mean nothing.
		isReflexive := subject.IsPersonalPronoun() && !subject.Head.Is("it") && clause.Rest.Has(subject.AsObject())
		needsPerson := candidate.subject == "=" || candidate.subject == "the students" && predicate != "ring"
		return clause, !isReflexive && (!needsPerson || first.Subject.IsAnimate())
	}
	return syntax.Clause{}, false
}
