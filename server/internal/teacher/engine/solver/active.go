package solver

import (
	"fmt"
	"slices"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	requestRegexp    = compileSentencePattern(`you are (requested|advised|told|ordered) (?:(not) )?to (.+)`)
	commandOpenings  = syntax.NewMap(`requested:please not:do_not`)
	passiveLetRegexp = compileSentencePattern(`let (not )?(.+?) (not |never )?be (\S+)(.*?)(?: by (.+))?`)
	nonAgentsAfterBy = syntax.NewSet(`hand post mistake chance accident bus train air boat force heart then tomorrow now machine email`)
	indefiniteAgents = syntax.NewMap(`anybody:nobody anyone:no_one`)
)

func (solver *Solver) makeActive(input sentence) Solution {
	if parts := input.match(requestRegexp); parts != nil {
		opening := syntax.Join(commandOpenings[parts[0]], commandOpenings[parts[1]])
		return createSolution(syntax.BuildSentence(".", opening, parts[2]),
			fmt.Sprintf("**You are %s to** বাদ দিলে সরাসরি আদেশ বা অনুরোধটি পাওয়া যায়।", parts[0]))
	}
	if parts := input.match(passiveLetRegexp); parts != nil {
		return solver.makeActiveCommand(parts)
	}
	if input.isQuestion() || input.words.StartsWith("by whom") {
		return makeActiveQuestion(input.words)
	}
	clause, isParsed := syntax.ParseStatement(input.words)
	active, steps, isConverted := convertToActive(clause)
	if !isParsed || !isConverted {
		return Solution{}
	}
	return createSolution(syntax.BuildSentence(".", active.RenderStatement()), steps...)
}

func (solver *Solver) makeActiveCommand(parts []string) Solution {
	negation, object, participle, remainder, agent := syntax.Join(parts[0], parts[2]), parts[1], solver.parser.Split(parts[3]).At(0), parts[4], parts[5]
	if !participle.IsParticiple() || agent != "" && negation != "" {
		return Solution{}
	}
	var opening string
	switch {
	case agent != "" && agent != "you":
		opening = "let " + agent
	case negation == "not":
		opening = "do not"
	default:
		opening = negation
	}
	verb := participle.GetVerb()
	before, after := splitAtParticle(verb, object, solver.parser.Split(remainder))
	return createSolution(syntax.BuildSentence(".", opening, verb.Base, before, object, after),
		fmt.Sprintf("**be %s** বদলে verb-এর মূল রূপ **%s** হয়।", participle.Key, verb.Base), fmt.Sprintf("**%s** object হয়ে verb-এর পরে বসে।", object))
}

// splitAtParticle returns the words that go before and after object: "look after him", but "turn it off".
func splitAtParticle(verb syntax.Verb, object string, words syntax.Words) (before, after string) {
	for length := min(2, len(words)); length > 0; length-- {
		phrasalVerb := verb.Base + " " + words[:length].GetKey()
		isParticle := length == 1 && particles[words[0].Key] || particleVerbs[phrasalVerb]
		isStranded := prepositionalVerbs[phrasalVerb] && (len(words) == length || startsAdverbial(words[length:], 0))
		if isStranded || isParticle && !syntax.ObjectPronouns[object] {
			return words[:length].String(), words[length:].String()
		}
	}
	return "", words.String()
}

// splitAgent removes "by …" from the words after a passive verb.
func splitAgent(verb syntax.Verb, words syntax.Words) (agent syntax.Phrase, remainder syntax.Words, isFound bool) {
	start := slices.IndexFunc(words, func(word syntax.Word) bool { return word.Is("by") })
	if first := words.At(0).Key; start < 0 && first != "" && (agentPrepositions[verb.Base] == first || thingPrepositions[verb.Base] == first) {
		start = 0
	}
	if start < 0 {
		return syntax.Phrase{}, nil, false
	}
	end := start + 1 + measureObject(syntax.Verb{}, words[start+1:])
	agent, isParsed := syntax.ParsePhrase(words[start+1 : end])
	first := agent.Words.At(0)
	isMeansOrTime := nonAgentsAfterBy[first.Key] || timeNouns[agent.Head.Key] || first.IsGerund() && !first.CanBe("noun") || agent.Head.IsNumber()
	return agent, slices.Concat(words[:start], words[end:]), isParsed && !isMeansOrTime && !words[end:].Has("who", "which")
}

func convertToActive(passive syntax.Clause) (syntax.Clause, []string, bool) {
	agent, remainder, isFound := splitAgent(passive.Verb, passive.Rest)
	isNegativeSubject := passive.Subject.Words.At(0).Is("no", "nobody", "none")
	if !passive.IsPassive || !isFound || hasSecondVerb(remainder) || isNegativeSubject || passive.Verb.Base == "bear" {
		return syntax.Clause{}, nil, false
	}
	active := passive
	active.Subject, active.IsPassive = agent, false
	if subject := indefiniteAgents[agent.Head.Key]; subject != "" && passive.IsNegative {
		active.Subject.Words, active.IsNegative = syntax.CreateWords(subject), false
	}
	if active.Modal == "shall" && agent.Pronoun != "I" && agent.Pronoun != "we" {
		active.Modal = "will"
	}
	if infinitiveVerbs[passive.Verb.Base] && remainder.At(0).Is("to") && remainder.At(1).IsBaseVerb() {
		remainder = remainder[1:]
	}
	object := passive.Subject.AsObject()
	before, after := splitAtParticle(passive.Verb, object, remainder)
	active.Rest = syntax.CreateWords(before, object, after)
	// "A book was given me by him" has its second object after the verb.
	if syntax.ObjectPronouns[remainder.At(0).Key] && twoObjectVerbs[passive.Verb.Base] && !passive.Subject.IsPerson() {
		active.Rest = syntax.CreateWords(remainder[0].Text, object, remainder[1:].String())
	}
	return active, []string{
		fmt.Sprintf("কাজটি যে করে, সে subject হয়: **%s**।", active.Subject.AsSubject()),
		fmt.Sprintf("Tense একই রেখে **%s** বদলে **%s** হয়।", syntax.Join(passive.ListVerbs()...), syntax.Join(active.ListVerbs()...)),
		fmt.Sprintf("আগের subject এখন object: **%s**।", object),
	}, true
}

func makeActiveQuestion(words syntax.Words) Solution {
	if words.StartsWith("by whom") {
		clause, isParsed := syntax.ParseQuestion(words[2:])
		clause.Rest = slices.Concat(clause.Rest, syntax.Words{{Text: "by", Key: "by"}}, syntax.CreatePronoun("him").Words)
		active, steps, isConverted := convertToActive(clause)
		if !isParsed || !isConverted {
			return Solution{}
		}
		return createSolution(syntax.BuildSentence("?", "who", active.RenderPredicate()), "**By whom** বদলে subject **Who** হয়।", steps[1], steps[2])
	}
	var opening string
	if words.At(0).Is("why", "when", "where", "how") {
		opening, words = words[0].Key, words[1:]
	}
	clause, isParsed := syntax.ParseQuestion(words)
	if words.At(0).Is("what", "who") {
		clause, isParsed = syntax.ParsePredicate(syntax.Phrase{}, words[1:])
		opening = map[string]string{"what": "what", "who": "whom"}[words[0].Key]
	}
	active, steps, isConverted := convertToActive(clause)
	if !isParsed || !isConverted {
		return Solution{}
	}
	return createSolution(syntax.BuildSentence("?", opening, active.RenderQuestion()), steps[0], steps[1], "প্রশ্ন বলে auxiliary verb subject-এর আগে বসে।")
}
