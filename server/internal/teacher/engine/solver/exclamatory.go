package solver

import (
	"fmt"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	wishRegexp          = compileSentencePattern(`I wish (?:that )?(I .+)`)
	exclaimedWishRegexp = compileSentencePattern(`(?:if only|would that|if) (I (?:were|had|could) [^,]+)`)
	invertedWishRegexp  = compileSentencePattern(`(had|were|could) I (.+)`)
	matterRegexp        = compileSentencePattern(`it is a matter of (?:great )?(joy|sorrow|regret|grief) that (.+)`)
	interjections       = syntax.NewMap(`joy:Hurrah sorrow:Alas regret:Alas grief:Alas`)
	intensifiers        = syntax.NewSet(`very extremely really`)
	exclamationOpeners  = syntax.NewSet(`how what`)
)

func (solver *Solver) makeExclamatory(input sentence) Solution {
	if parts := input.match(wishRegexp); parts != nil {
		return createSolution("If only "+parts[0]+"!", "অপূর্ণ ইচ্ছা বোঝাতে **I wish**-এর বদলে **If only** বসে, আর শেষে বিস্ময়চিহ্ন।")
	}
	if parts := input.match(matterRegexp); parts != nil {
		interjection := interjections[strings.ToLower(parts[0])]
		return createSolution(interjection+"! "+syntax.BuildSentence(".", parts[1]), fmt.Sprintf("**It is a matter of %s that**-এর বদলে **%s!** বসে।", parts[0], interjection))
	}
	clause, isParsed := syntax.ParseStatement(input.words)
	rest := clause.Rest
	if !isParsed || clause.IsNegative || len(rest) < 2 || rest.Has("and", "but", "that") {
		return Solution{}
	}
	opening, remainder := solver.buildExclamationOpening(clause)
	if opening == "" {
		return Solution{}
	}
	clause.Rest = remainder
	step := "Adjective বা adverb-এর আগে **How** বসিয়ে শুরুতে আনা হয়: **%s**।"
	if strings.HasPrefix(opening, "what") {
		step = "Noun থাকায় **What** দিয়ে শুরু হয়: **%s**।"
	}
	return createSolution(syntax.BuildSentence("!", opening, clause.RenderStatement()), fmt.Sprintf(step, opening), "**very** বাদ যায়; তারপর subject ও verb, আর শেষে বিস্ময়চিহ্ন।")
}

// buildExclamationOpening returns "how nice" or "what a nice bird", and the words that stay after the verb.
func (solver *Solver) buildExclamationOpening(clause syntax.Clause) (string, syntax.Words) {
	rest := clause.Rest
	if rest.StartsWith("a great") && len(rest) == 3 && rest[2].Is("fool", "coward", "liar", "miser") {
		return syntax.Join("what a", rest[2].Text), nil
	}
	index := rest.Index(intensifiers)
	if index < 0 || index == len(rest)-1 {
		return "", nil
	}
	end := index + 1 + measureObject(syntax.Verb{}, rest[index+1:])
	_, isPhrase := syntax.ParsePhrase(rest[index+1 : end])
	switch {
	case index == 1 && rest[0].Is("a", "an") && isPhrase && solver.selectArticle(rest[2].Text) != "":
		return syntax.Join("what", solver.selectArticle(rest[2].Text), rest[2:end].String()), rest[end:]
	case index == 0 && isPhrase && end > 2:
		return syntax.Join("what", rest[1:end].String()), rest[end:]
	case rest[:index].Has("a", "an") && index == 1, len(rest) > index+2 && !startsAdverbial(rest, index+2) && !rest[index+2].Is("of"):
		return "", nil
	default:
		return "how " + rest[index+1].Text, append(rest[:index:index], rest[index+2:]...)
	}
}

// convertExclamation returns the statement that an exclamation stands for.
func (solver *Solver) convertExclamation(input sentence) Solution {
	words := input.words
	if feeling := feelings[words.At(0).Key]; feeling != "" && len(words) > 2 {
		statement := solver.parser.SplitSentence(trimWord(words[1:], ",").String())
		return createSolution(syntax.BuildSentence(".", "it is a matter of", feeling, "that", statement.String()),
			fmt.Sprintf("**%s!**-এর বদলে **It is a matter of %s that** বসে।", syntax.Capitalise(words[0].Key), feeling))
	}
	const wishStep = "অপূর্ণ ইচ্ছার বাক্য বিবৃতিতে **I wish** দিয়ে শুরু হয়।"
	if parts := input.match(exclaimedWishRegexp); parts != nil {
		return createSolution(syntax.BuildSentence(".", "I wish", parts[0]), wishStep)
	}
	if parts := input.match(invertedWishRegexp); parts != nil && strings.HasSuffix(input.Sentence, "!") {
		return createSolution(syntax.BuildSentence(".", "I wish I", parts[0], parts[1]), wishStep)
	}
	clause, isParsed := findExclamationClause(words)
	start := len(words) - len(solver.parser.Split(clause.RenderStatement()))
	if !exclamationOpeners[words.At(0).Key] || !isParsed || start < 2 || words[:start].Index(syntax.Auxiliaries) >= 0 {
		return Solution{}
	}
	focus := words[1:start]
	complement := syntax.Join("very", focus.String())
	switch {
	case words[0].Is("how") && len(focus) > 1:
		return Solution{}
	case words[0].Is("what") && focus[0].Is("a", "an") && len(focus) == 2:
		complement = syntax.Join("a great", focus[1].Text)
	case words[0].Is("what") && focus[0].Is("a", "an"):
		complement = syntax.Join("a very", focus[1:].String())
	case words[0].Is("what") && len(focus) == 1:
		return Solution{}
	}
	remainder := clause.Rest.String()
	clause.Rest = syntax.CreateWords(complement, remainder)
	if words[0].Is("how") && clause.Verb != syntax.Be && focus[0].CanBe("adverb") {
		clause.Rest = syntax.CreateWords(remainder, complement)
	}
	return createSolution(syntax.BuildSentence(".", clause.RenderStatement()), "Subject ও verb শুরুতে আসে।",
		fmt.Sprintf("**%s** বাদ দিয়ে জোর বোঝানো হয় এভাবে: **%s**।", syntax.Capitalise(words[0].Key), complement))
}
