package solver

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

// Only pairs with nothing between them keep a sentence's meaning, or that the boards accept as doing so.
const opposites = `honest:dishonest happy:unhappy possible:impossible mortal:immortal present:absent good:bad rich:poor true:false right:wrong
	kind:unkind wise:unwise easy:difficult strong:weak alive:dead literate:illiterate regular:irregular punctual:late polite:impolite
	obedient:disobedient attentive:inattentive useful:useless careful:careless sincere:insincere innocent:guilty safe:unsafe
	necessary:unnecessary important:unimportant able:unable known:unknown common:uncommon healthy:unhealthy lucky:unlucky
	fortunate:unfortunate clean:dirty industrious:lazy active:inactive beautiful:ugly legal:illegal popular:unpopular grateful:ungrateful
	certain:uncertain correct:incorrect comfortable:uncomfortable harmful:harmless cheap:expensive fair:unfair pleasant:unpleasant
	responsible:irresponsible friendly:unfriendly patient:impatient visible:invisible willing:unwilling aware:unaware well:ill
	successful:unsuccessful satisfied:dissatisfied faithful:unfaithful truthful:untruthful intelligent:dull brave:cowardly fertile:barren
	educated:uneducated loyal:disloyal helpful:unhelpful perfect:imperfect complete:incomplete big:small tall:short clever:foolish`

const oppositeVerbs = `remember:forget like:dislike love:hate obey:disobey agree:disagree accept:reject believe:disbelieve trust:distrust`

var (
	oppositeAdjectives  = buildOpposites(opposites)
	oppositeVerbsByBase = buildOpposites(oppositeVerbs)

	onlyFirstRegexp = compileSentencePattern(`only (.+)`)
	aloneRegexp     = compileSentencePattern(`(\S+) alone (.+)`)
	onlyRegexp      = compileSentencePattern(`(.+) only (.+)`)
	mustRegexp      = compileSentencePattern(`(.+) (?:must|have to|has to) (.+)`)
	everyRegexp     = compileSentencePattern(`(?:every ?(one|body)|every (\S+)) (.+)`)
	asSoonAsRegexp  = compileSentencePattern(`as soon as (.+), (.+)`)
	bothRegexp      = compileSentencePattern(`(.*?) ?\bboth (.+?) and (.+)`)
	equalityRegexp  = compileSentencePattern(`(.+ (?:am|is|are|was|were)) as (\S+) as (.+)`)
	indefiniteForms = syntax.NewMap(`some:any something:anything somebody:anybody someone:anyone already:yet`)
)

func buildOpposites(pairs string) map[string]string {
	result := syntax.NewMap(pairs)
	for first, second := range syntax.NewMap(pairs) {
		result[second] = first
	}
	return result
}

func (solver *Solver) makeNegative(input sentence) Solution {
	if input.words.Index(negativeWords) >= 0 || input.isQuestion() {
		return Solution{}
	}
	if solution := selectFirst(solver.negateOnly(input), solver.negateByFormula(input), solver.negateSoonAs(input)); solution.Answer != "" {
		return solution
	}
	if parts, isJoined := solver.parseTooTo(input); isJoined {
		return solver.renderStructure(parts, Complex)
	}
	if input.words.Has("than", "most", "best") || input.words.Has("the") && strings.Contains(input.words.GetKey(), "est ") {
		input.Task = Positive
		return solver.changeDegree(input)
	}
	clause, isParsed := syntax.ParseStatement(input.words)
	if command, isCommand := syntax.ParseCommand(input.words); !isParsed && isCommand && !input.KeepsMeaning && len(command.Adverbs) == 0 {
		command.IsNegative = true
		return createSolution(syntax.BuildSentence(".", command.RenderCommand()), "আদেশ না-বোধক করতে শুরুতে **Do not** বসে।")
	}
	if !isParsed || clause.IsTenseOpen || input.words.Has("only", "too", "everybody", "everyone", "all") {
		return Solution{}
	}
	plain := negatePlainly(clause)
	if solution := solver.negateWithOpposite(clause); solution.Answer != "" {
		if !input.KeepsMeaning && plain.Answer != "" {
			solution.Steps = append(solution.Steps, fmt.Sprintf("অর্থ উল্টে দিতে চাইলে শুধু not বসান: *%s*", plain.Answer))
		}
		return solution
	}
	if input.KeepsMeaning {
		return Solution{}
	}
	return plain
}

func negatePlainly(clause syntax.Clause) Solution {
	if len(clause.Adverbs) > 0 || clause.Subject.Words.Has("some", "someone", "somebody", "something") || clause.Rest.Has("and", "but", "already") {
		return Solution{}
	}
	clause.IsNegative, clause.Rest = true, replaceWords(clause.Rest, indefiniteForms)
	auxiliary, _ := clause.SplitAuxiliary()
	step := fmt.Sprintf("**%s**-এর পরে **not** বসে।", auxiliary)
	if clause.NeedsDo() {
		step = fmt.Sprintf("Auxiliary verb নেই, তাই **%s not** বসে, আর verb মূল রূপে ফেরে: **%s**।", auxiliary, clause.Verb.Base)
	}
	return createSolution(syntax.BuildSentence(".", clause.RenderStatement()), step,
		"এতে অর্থ উল্টে যায়। পরীক্ষায় অর্থ ঠিক রাখতে বললে not-এর সঙ্গে একটি বিপরীত শব্দও লাগবে।")
}

func replaceWords(words syntax.Words, replacements map[string]string) syntax.Words {
	words = slices.Clone(words)
	for index, word := range words {
		if replacement := replacements[word.Key]; replacement != "" {
			words[index] = syntax.Word{Text: replacement, Key: replacement}
		}
	}
	return words
}

// swapOpposite replaces the one word of clause that has an opposite, and returns the pair.
func (solver *Solver) swapOpposite(clause syntax.Clause) (swapped syntax.Clause, original, opposite string) {
	if opposite := oppositeVerbsByBase[clause.Verb.Base]; opposite != "" && !clause.Rest.At(0).Is("to") && !clause.Rest.Has("very", "much") {
		original, clause.Verb = clause.Verb.Base, solver.findVerb(opposite)
		return clause, original, clause.Verb.Base
	}
	rest := clause.Rest
	switch phrase := clause.Verb.Base + " " + rest.GetKey(); phrase {
	case "speak the truth", "tell the truth":
		clause.Verb, clause.Rest = solver.findVerb("tell"), syntax.CreateWords("a lie")
		return clause, phrase, "tell a lie"
	case "tell a lie", "tell lies":
		clause.Verb, clause.Rest = solver.findVerb("speak"), syntax.CreateWords("the truth")
		return clause, phrase, "speak the truth"
	}
	index := slices.IndexFunc(rest, func(word syntax.Word) bool { return oppositeAdjectives[word.Key] != "" })
	if clause.Verb != syntax.Be || index < 0 || rest.Has("and", "but") {
		return clause, "", ""
	}
	original, opposite = rest[index].Key, oppositeAdjectives[rest[index].Key]
	before := trimWord(rest[:index], "very").GetKey()
	switch {
	case before == "a" || before == "an" || before == "a very":
		before = solver.selectArticle(opposite)
	case before != "" || rest.At(index+1).Is("in", "at", "from", "to", "for") && (original == "present" || original == "absent"):
		return clause, "", ""
	}
	clause.Rest = syntax.CreateWords(before, opposite, rest[index+1:].String())
	return clause, original, opposite
}

func (solver *Solver) negateWithOpposite(clause syntax.Clause) Solution {
	hasAlways := clause.Adverbs.Has("always") || clause.Rest.At(0).Is("always")
	clause.Rest = trimWord(clause.Rest, "always")
	negated, original, opposite := solver.swapOpposite(clause)
	if opposite == "" || len(clause.Adverbs) > 0 && !hasAlways {
		return Solution{}
	}
	step := "অর্থ ঠিক রাখতে **not** বসে।"
	if hasAlways {
		negated.Adverbs, step = syntax.CreateWords("never"), "অর্থ ঠিক রাখতে **always** বদলে **never** হয়।"
	}
	negated.IsNegative = !hasAlways
	return createSolution(syntax.BuildSentence(".", negated.RenderStatement()), step, fmt.Sprintf("**%s**-এর জায়গায় তার বিপরীত শব্দ **%s** বসে।", original, opposite))
}

func (solver *Solver) negateOnly(input sentence) Solution {
	const step = "**only** বা **alone**-এর বদলে ব্যক্তির আগে **none but**, বস্তুর আগে **nothing but**, আর সংখ্যার আগে **not more than** বসে।"
	var before, after string
	if parts := input.match(aloneRegexp); parts != nil {
		after = syntax.Join(parts...)
	} else if parts := input.match(onlyFirstRegexp); parts != nil {
		after = parts[0]
	} else if parts := input.match(onlyRegexp); parts != nil {
		before, after = parts[0], parts[1]
	} else {
		return Solution{}
	}
	words := solver.parser.Split(after)
	focus, isParsed := syntax.ParsePhrase(words[:measureObject(syntax.Verb{}, words)])
	if before == "" {
		clause, isClause := syntax.ParseStatement(words)
		focus, isParsed = clause.Subject, isClause
	}
	isCopula := solver.parser.Split(before).Has("am", "is", "are", "was", "were")
	formula := "nothing but"
	switch {
	case words.At(0).IsNumber() && !strings.HasSuffix(before, "the"):
		formula = "not more than"
	case !isParsed || strings.HasSuffix(before, " the") || strings.HasSuffix(before, " my") || words.At(0).IsMainly("verb") || words.At(0).Is("a") && words.At(1).Is("few"):
		return Solution{}
	case focus.IsPerson() && !isCopula:
		formula = "none but"
	}
	return createSolution(syntax.BuildSentence(".", before, formula, after), step)
}

func (solver *Solver) negateByFormula(input sentence) Solution {
	clause, isParsed := syntax.ParseStatement(input.words)
	if parts := input.match(mustRegexp); parts != nil && isParsed && !clause.IsPerfect && (clause.Modal == "must" || clause.Modal == "" && clause.Verb == syntax.Have) {
		return createSolution(syntax.BuildSentence(".", parts[0], "cannot but", parts[1]), "অর্থ ঠিক রাখতে **must**-এর বদলে **cannot but** বসে।", "পরের verb মূল রূপেই থাকে।")
	}
	if parts := input.match(everyRegexp); parts != nil && isParsed && len(clause.Subject.Words) <= 2 && len(clause.Opening) == 0 {
		opening := "there is no"
		if clause.IsPast {
			opening = "there was no"
		}
		noun := parts[1]
		if noun == "" {
			noun = "one"
		}
		return createSolution(syntax.BuildSentence(".", opening, noun, "but", parts[2]), "**Every + noun**-এর বদলে **There is no + noun + but** বসে; বাকি অংশ বদলায় না।")
	}
	if parts := input.match(equalityRegexp); parts != nil {
		return createSolution(syntax.BuildSentence(".", parts[0], "not less", parts[1], "than", parts[2]), "**as … as**-এর বদলে **not less … than** বসে।")
	}
	parts := input.match(bothRegexp)
	if parts == nil {
		return Solution{}
	}
	const step = "**both … and**-এর বদলে **not only … but also** বসে।"
	if parts[0] != "" {
		return createSolution(syntax.BuildSentence(".", parts[0], "not only", parts[1], "but also", parts[2]), step)
	}
	both, isBothParsed := solver.parseStatement(parts[1] + " and " + parts[2])
	last, isLastParsed := syntax.ParsePhrase(both.Subject.Words.From(len(solver.parser.Split(parts[1])) + 1))
	if both.Subject = last; !isBothParsed || !isLastParsed || both.Rest.At(len(both.Rest)-1).IsPluralNoun() && both.Verb == syntax.Be {
		return Solution{}
	}
	return createSolution(syntax.BuildSentence(".", "not only", parts[1], "but also", both.RenderStatement()), step, "Verb মেলে **but also**-এর পরের subject-এর সঙ্গে।")
}

func (solver *Solver) negateSoonAs(input sentence) Solution {
	parts := input.match(asSoonAsRegexp)
	if parts == nil {
		return Solution{}
	}
	clause, isParsed := solver.parseStatement(parts[0])
	if !isParsed || !clause.IsPast {
		return Solution{}
	}
	clause.IsPerfect = true
	return createSolution(syntax.BuildSentence(".", "no sooner", clause.RenderQuestion(), "than", parts[1]),
		"**As soon as**-এর বদলে **No sooner had** বসে, আর verb হয় past participle।", "কমার জায়গায় **than** বসে।")
}
