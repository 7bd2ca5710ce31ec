package solver

import (
	"fmt"
	"slices"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	// These verbs take another preposition than "by". Those of thingPrepositions do so only before a thing.
	agentPrepositions = syntax.NewMap(`know:to please:with satisfy:with contain:in`)
	thingPrepositions = syntax.NewMap(`surprise:at astonish:at shock:at alarm:at annoy:at vex:at fill:with cover:with interest:in`)
	unnamedAgents     = syntax.NewSet(`someone somebody one`)
	negativeAgents    = syntax.NewMap(`nobody:anybody no_one:anyone none:anyone nothing:anything`)
	infinitiveVerbs   = syntax.NewSet(`make see hear`)
	senseVerbs        = syntax.NewSet(`taste smell feel`)
	beliefVerbs       = syntax.NewSet(`say believe think hope expect know`)
	// "He wants me to go" and "I like reading" have no passive of the usual form.
	wishVerbs = syntax.NewSet(`want like love hate wish prefer`)
)

func (solver *Solver) makePassive(input sentence) Solution {
	words := input.words
	if input.isQuestion() {
		return makePassiveQuestion(words)
	}
	if solution := makePassiveCommand(words); solution.Answer != "" {
		return solution
	}
	clause, isParsed := syntax.ParseStatement(words)
	if !isParsed {
		return Solution{}
	}
	if beliefVerbs[clause.Verb.Base] && clause.Rest.At(0).Is("that") && len(clause.Rest) > 3 && clause.Subject.Head.Is("people", "they") {
		clause.Subject, clause.IsPassive = syntax.CreatePronoun("it"), true
		return createSolution(syntax.BuildSentence(".", clause.RenderStatement()),
			"Object একটি পুরো that-clause, তাই passive শুরু হয় **It** দিয়ে; clause-টি বদলায় না।", "অনির্দিষ্ট কর্তা (people, they) বাদ যায়।")
	}
	if senseVerbs[clause.Verb.Base] && len(clause.Rest) == 1 && clause.Rest[0].CanBe("adjective") {
		return makeQuasiPassive(clause)
	}
	passive, steps, isConverted := convertToPassive(clause)
	if !isConverted {
		return Solution{}
	}
	return createSolution(syntax.BuildSentence(".", passive.RenderStatement()), steps...)
}

// makeQuasiPassive converts "Honey tastes sweet". "He feels ill" has no passive.
func makeQuasiPassive(clause syntax.Clause) Solution {
	if clause.Subject.IsAnimate() || len(clause.ListVerbs()) > 1 {
		return Solution{}
	}
	participle := clause.Verb.Participle
	clause.Verb = syntax.Be
	return createSolution(syntax.BuildSentence(".", clause.RenderStatement(), "when", participle),
		"এটি quasi-passive: verb-এর পরের শব্দটি object নয়, adjective।",
		fmt.Sprintf("গঠন: subject + be-verb + adjective + **when %s**।", participle))
}

func convertToPassive(active syntax.Clause) (syntax.Clause, []string, bool) {
	verb, rest := active.Verb, active.Rest
	isSemiModal := rest.At(0).Is("to") && rest.At(1).IsBaseVerb() &&
		(verb == syntax.Have || verb.Base == "go" && active.IsContinuous || verb.Base == "use" && active.IsPast)
	if isSemiModal {
		verb, rest = rest[1].GetVerb(), rest[2:]
	}
	parts, isSplit := splitObject(verb, rest)
	if !isSplit || active.IsPassive || active.IsTenseOpen || !canBePassive(active, isSemiModal) || !isRemainderSupported(verb, parts) {
		return syntax.Clause{}, nil, false
	}
	passive := active
	passive.Subject = parts.object
	passive.Adverbs = slices.DeleteFunc(slices.Clone(active.Adverbs), func(word syntax.Word) bool { return word.Is("all", "both") })
	if passive.Modal == "shall" && parts.object.Pronoun != "I" && parts.object.Pronoun != "we" {
		passive.Modal = "will"
	}
	agent, agentStep := buildAgent(active.Subject, verb)
	passive.IsNegative = active.IsNegative || negativeAgents[active.Subject.Words.GetKey()] != ""
	before, after := splitAtAgent(parts.remainder)
	if infinitiveVerbs[verb.Base] && isBareInfinitive(parts.remainder) {
		before, after = slices.Concat(syntax.CreateWords("to"), parts.remainder), nil
	}
	passive.Rest = syntax.CreateWords(parts.particle.String(), before.String(), agent, after.String())
	passive.IsPassive = !isSemiModal
	verbs := syntax.Join(passive.ListVerbs()...)
	if isSemiModal {
		passive.Rest = syntax.CreateWords("to be", verb.Participle, passive.Rest.String())
		verbs = syntax.Join(verbs, "to be", verb.Participle)
	}
	return passive, []string{describeNewSubject(parts.object), describeVerbChange(active, verbs, verb), agentStep}, true
}

func canBePassive(active syntax.Clause, isSemiModal bool) bool {
	isLongForm := active.IsContinuous && (active.IsPerfect || active.Modal != "") && !isSemiModal
	subject := active.Subject.Words
	isSubjectNegative := subject.At(0).Is("no", "none", "neither", "there") && negativeAgents[subject.GetKey()] == ""
	return !isLongForm && !isSubjectNegative && !subject.Has("who", "which", "whom")
}

func isBareInfinitive(words syntax.Words) bool {
	first := words.At(0)
	return first.IsBaseVerb() && !first.IsFunctionWord() && (first.IsMainly("verb") || syntax.IntransitiveVerbs[first.Key] || first.Is("do"))
}

// isRemainderSupported accepts an adverbial, a second object, a complement or an infinitive after the object.
func isRemainderSupported(verb syntax.Verb, parts predicate) bool {
	remainder := parts.remainder
	switch {
	case len(remainder) == 0:
		return true
	case hasSecondVerb(remainder), parts.object.Head.Is("all"), verb.Base == "let", wishVerbs[verb.Base] && remainder[0].Is("to"):
		return false
	case remainder[0].Is("that"):
		return parts.object.IsPerson()
	case twoObjectVerbs[verb.Base] || complementVerbs[verb.Base] || infinitiveVerbs[verb.Base]:
		return true
	default:
		return startsAdverbial(remainder, 0) || remainder[0].Is("of") || remainder[0].IsGerund()
	}
}

func buildAgent(subject syntax.Phrase, verb syntax.Verb) (agent, step string) {
	key := subject.Words.GetKey()
	if unnamedAgents[key] {
		return "", fmt.Sprintf("কর্তা (**%s**) অনির্দিষ্ট, তাই by-অংশ বাদ যায়।", key)
	}
	preposition := agentPrepositions[verb.Base]
	if thingPrepositions[verb.Base] != "" && !subject.IsAnimate() {
		preposition = thingPrepositions[verb.Base]
	}
	doer := subject.AsObject()
	if negativeAgents[key] != "" {
		doer = negativeAgents[key]
	}
	if preposition != "" {
		return preposition + " " + doer, fmt.Sprintf("**%s**-এর পরে by নয়, **%s** বসে: **%[2]s %s**।", verb.Participle, preposition, doer)
	}
	return "by " + doer, fmt.Sprintf("আগের subject **by**-এর পরে যায়: **by %s**।", doer)
}

func describeNewSubject(object syntax.Phrase) string {
	if object.AsSubject() != object.Words.String() {
		return fmt.Sprintf("Object **%s** সামনে এসে subject **%s** হয়।", object.Words, object.AsSubject())
	}
	return fmt.Sprintf("Object **%s** সামনে এসে subject হয়।", object.Words)
}

func describeVerbChange(active syntax.Clause, verbs string, verb syntax.Verb) string {
	reason := "Modal **" + active.Modal + "** থাকায়"
	if tense := active.GetTenseName(); tense != "" {
		reason = "Tense হলো " + tense + ", তাই"
	}
	return fmt.Sprintf("%s verb হয় **%s** (%s-এর past participle **%s**)।", reason, verbs, verb.Base, verb.Participle)
}

func makePassiveQuestion(words syntax.Words) Solution {
	if words.At(0).Is("who") {
		if clause, isParsed := syntax.ParsePredicate(syntax.CreatePronoun("he"), words[1:]); isParsed {
			return makePassiveWhoQuestion(clause)
		}
	}
	auxiliaryIndex := words.Index(syntax.Auxiliaries)
	if auxiliaryIndex < 0 || auxiliaryIndex > 0 && !syntax.QuestionWords[words[0].Key] {
		return Solution{}
	}
	opening := words[:auxiliaryIndex]
	clause, isParsed := syntax.ParseQuestion(words[auxiliaryIndex:])
	switch {
	case !isParsed:
		return Solution{}
	case len(opening) == 0 || len(opening) == 1 && opening[0].Is("why", "when", "where", "how"):
		passive, steps, isConverted := convertToPassive(clause)
		if !isConverted {
			return Solution{}
		}
		return createSolution(syntax.BuildSentence("?", opening.String(), passive.RenderQuestion()),
			append(steps, "প্রশ্ন বলে auxiliary verb নতুন subject-এর আগে বসে।")...)
	default:
		return makePassiveObjectQuestion(opening, clause)
	}
}

func makePassiveWhoQuestion(clause syntax.Clause) Solution {
	clause.Subject = syntax.Phrase{Words: syntax.Words{{Text: "someone", Key: "someone"}}}
	passive, steps, isConverted := convertToPassive(clause)
	if !isConverted {
		return Solution{}
	}
	opening := "By whom"
	if preposition := agentPrepositions[clause.Verb.Base]; preposition != "" {
		opening = syntax.Capitalise(preposition) + " whom"
	}
	return createSolution(syntax.BuildSentence("?", opening, passive.RenderQuestion()),
		fmt.Sprintf("**Who** বদলে **%s** হয়।", opening), steps[0], steps[1], "প্রশ্ন বলে auxiliary verb নতুন subject-এর আগে বসে।")
}

// makePassiveObjectQuestion converts "What does he want?", whose question word is the object.
func makePassiveObjectQuestion(opening syntax.Words, clause syntax.Clause) Solution {
	last := opening[len(opening)-1]
	isObject := len(opening) == 1 && last.Is("what", "whom", "who", "which") || len(opening) > 1 && last.IsNoun() && !last.Is("time", "times", "long")
	rest := clause.Rest
	hasParticle := len(rest) == 1 && prepositionalVerbs[clause.Verb.Base+" "+rest[0].Key]
	if !isObject || len(rest) > 0 && !startsAdverbial(rest, 0) || rest.At(0).Is("to") && rest.At(1).IsBaseVerb() {
		return Solution{}
	}
	pronoun := "it"
	if last.IsPluralNoun() {
		pronoun = "them"
	}
	clause.Rest = slices.Concat(syntax.CreatePronoun(pronoun).Words, rest)
	if hasParticle {
		clause.Rest = slices.Concat(rest, syntax.CreatePronoun(pronoun).Words)
	}
	passive, steps, isConverted := convertToPassive(clause)
	if !isConverted {
		return Solution{}
	}
	subject := opening.String()
	if last.Is("whom") {
		subject = "who"
	}
	return createSolution(syntax.BuildSentence("?", subject, passive.RenderPredicate()),
		fmt.Sprintf("প্রশ্নের শব্দটিই এখানে object, তাই **%s** subject হয়।", subject), steps[1], steps[2])
}

func makePassiveCommand(words syntax.Words) Solution {
	if words.At(0).Is("please", "kindly") || words.At(len(words)-1).Is("please") {
		command, isCommand := syntax.ParseCommand(removePlease(words))
		if !isCommand {
			return Solution{}
		}
		return createSolution(syntax.BuildSentence(".", "you are requested", renderInfinitive(command)),
			"অনুরোধের **please** বাদ দিয়ে শুরুতে **You are requested** বসে।", "তারপর **to** দিয়ে বাকি বাক্যটি বসে।")
	}
	var agent string
	if words.At(0).Is("let") {
		length := 2
		if syntax.Determiners[words.At(1).Key] || words.At(1).IsPossessive() && !words.At(2).IsMainly("verb") && !words.At(2).Is("do") {
			length = 3
		}
		agent, words = "by "+words[1:min(length, len(words))].String(), words.From(length)
	}
	command, isCommand := syntax.ParseCommand(words)
	parts, isSplit := splitObject(command.Verb, command.Rest)
	if !isCommand || !isSplit || command.IsPassive || !isRemainderSupported(command.Verb, parts) {
		return Solution{}
	}
	opening := "Let"
	if command.IsNegative {
		opening = "Let not"
	}
	return createSolution(
		syntax.BuildSentence(".", opening, parts.object.AsObject(), command.Adverbs.String(), "be", command.Verb.Participle, parts.particle.String(), parts.remainder.String(), agent),
		fmt.Sprintf("আদেশের passive হয় **%s + object + be + past participle**।", opening),
		fmt.Sprintf("এখানে object **%s**, আর %s-এর past participle **%s**।", parts.object.Words, command.Verb.Base, command.Verb.Participle))
}

func removePlease(words syntax.Words) syntax.Words {
	words = trimWord(trimWord(trimWord(words, "please"), "kindly"), ",")
	for _, key := range []string{"please", ","} {
		if words.At(len(words) - 1).Is(key) {
			words = words[:len(words)-1]
		}
	}
	return words
}

// renderInfinitive returns "to go" or "not to go".
func renderInfinitive(command syntax.Clause) string {
	if command.IsNegative {
		command.IsNegative = false
		return syntax.Join("not to", command.RenderBareInfinitive())
	}
	if command.Adverbs.At(0).Is("never", "always") {
		adverb := command.Adverbs[0].Key
		command.Adverbs = command.Adverbs[1:]
		return syntax.Join(adverb, "to", command.RenderBareInfinitive())
	}
	return syntax.Join("to", command.RenderBareInfinitive())
}
