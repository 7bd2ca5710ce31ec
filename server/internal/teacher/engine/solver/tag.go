package solver

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	tagGapRegexp  = regexp.MustCompile(`[\s,.!?_]*$`)
	negativeWords = syntax.NewSet(`not never seldom hardly scarcely rarely barely no nobody nothing none neither nowhere`)
	// A clause that starts with one of these is not the one that the tag repeats.
	dependentOpeners = syntax.NewSet(`if when though although as since because unless while after before until`)
	clauseBoundaries = syntax.NewSet(`that because if unless when while though although as whether where who whom which what why how to before after until`)
	opinionVerbs     = syntax.NewSet(`think believe suppose guess`)
)

var qualityVerbs = syntax.NewSet(`rise arise awake wake`)

func addTag(input sentence) Solution {
	words := input.words
	for len(words) > 0 && words[len(words)-1].Is(",", gapMark) {
		words = words[:len(words)-1]
	}
	tag, steps := findTag(words)
	if tag == "" {
		return Solution{}
	}
	statement := syntax.Capitalise(tagGapRegexp.ReplaceAllString(input.Sentence, ""))
	return createSolution(fmt.Sprintf("%s, %s?", statement, tag), steps...)
}

func findTag(words syntax.Words) (string, []string) {
	if words.StartsWith("let us") && len(words) > 2 {
		return "shall we", []string{"**Let's** বা **Let us** দিয়ে প্রস্তাব করলে tag হয় **shall we**।"}
	}
	if words.At(0).Is("please", "kindly") || words.At(0).Is("let") && len(words) > 2 {
		return "will you", []string{"অনুরোধ বা অনুমতি চাওয়ার বাক্যে subject you উহ্য থাকে, তাই tag হয় **will you**।"}
	}
	if last := words.At(len(words) - 1); len(words) == 2 && (syntax.Auxiliaries[last.Key] || last.Is("us")) {
		return "", nil
	}
	clause, isParsed := findMainClause(words)
	if !isParsed {
		if _, isCommand := syntax.ParseCommand(skipDependentClause(words)); isCommand {
			return "will you", []string{"এটি আদেশ বা উপদেশ (imperative), যার subject you উহ্য।", "Imperative বাক্যের tag হয় **will you**।"}
		}
		return "", nil
	}
	reference := findReference(clause)
	negativeWord := findNegativeWord(clause)
	if reference.Pronoun == "" || clause.IsTenseOpen || negativeWord == "" && words.Has("not", "never") && words.Has("and", "but") {
		return "", nil
	}
	tagClause := clause
	if reference.Pronoun != "there" && reference.Pronoun != "one" {
		tagClause.Subject = syntax.CreatePronoun(reference.Pronoun)
	}
	auxiliary, _ := tagClause.SplitAuxiliary()
	isIdiom := clause.Verb == syntax.Have && (clause.Rest.At(0).Is("better") || clause.IsNegative && !words.Has("do", "does", "did")) && clause.NeedsDo()
	if isIdiom {
		auxiliary = tagClause.ListVerbs()[0]
	}
	steps := []string{describeTagAuxiliary(clause, auxiliary, isIdiom), describeTagPronoun(clause.Subject, reference)}
	if negativeWord != "" {
		return auxiliary + " " + reference.Pronoun, append(steps, fmt.Sprintf("**%s** থাকায় বাক্যটি না-বোধক, তাই tag হ্যাঁ-বোধক।", negativeWord))
	}
	if auxiliary == "am" {
		steps = append(steps, "I am-এর না-বোধক tag হলো **aren't I**।")
	}
	return syntax.Contract(auxiliary) + " " + reference.Pronoun, append(steps, "বাক্যটি হ্যাঁ-বোধক, তাই tag না-বোধক।")
}

func skipDependentClause(words syntax.Words) syntax.Words {
	if comma := words.Index(syntax.NewSet(",")); comma > 0 && dependentOpeners[words[0].Key] {
		return words[comma+1:]
	}
	return words
}

func findMainClause(words syntax.Words) (syntax.Clause, bool) {
	words = skipDependentClause(words)
	if words.At(0).Is("how", "what") {
		return findExclamationClause(words)
	}
	// The tag of "He came, but she left" follows the last clause.
	for index := len(words) - 2; index > 1; index-- {
		if _, isFirstParsed := syntax.ParseStatement(words[:index]); isFirstParsed && words[index].Is("and", "but", "so") {
			if clause, isParsed := syntax.ParseStatement(words[index+1:]); isParsed {
				return clause, true
			}
		}
	}
	clause, isParsed := syntax.ParseStatement(words)
	if isParsed && clause.Subject.Pronoun == "I" && opinionVerbs[clause.Verb.Base] && !clause.Rest.At(0).Is("in", "about", "of") && len(clause.Rest) > 1 {
		opinion, isOpinionParsed := syntax.ParseStatement(trimWord(clause.Rest, "that"))
		opinion.IsNegative = opinion.IsNegative || clause.IsNegative
		return opinion, isOpinionParsed && !clause.IsPast
	}
	return clause, isParsed
}

// findExclamationClause returns "the bird is" from "How nice the bird is".
func findExclamationClause(words syntax.Words) (syntax.Clause, bool) {
	for index := 2; index < len(words)-1; index++ {
		if word := words[index]; word.IsFunctionWord() && !word.Is("a", "an", "of") || word.IsName() {
			return syntax.ParseStatement(words[index:])
		}
	}
	return syntax.Clause{}, false
}

func trimWord(words syntax.Words, key string) syntax.Words {
	if words.At(0).Is(key) {
		return words[1:]
	}
	return words
}

// findReference takes the sex of a person from a possessive where the subject does not show it.
func findReference(clause syntax.Clause) syntax.Reference {
	// In "The mother rose in her", the subject is a quality of the person.
	if clause.Subject.Words.At(0).Is("the") && qualityVerbs[clause.Verb.Base] && len(clause.Rest) == 2 && clause.Rest[0].Is("in") && clause.Rest[1].Is("him", "her", "me", "you") {
		return syntax.Reference{Pronoun: "it"}
	}
	reference := clause.Subject.GetReference()
	if reference.Pronoun != "" && !reference.IsAssumed {
		return reference
	}
	switch {
	case clause.Rest.Has("her", "herself") && !clause.Rest.At(len(clause.Rest)-1).Is("her"):
		return syntax.Reference{Pronoun: "she"}
	case clause.Rest.Has("his", "himself"):
		return syntax.Reference{Pronoun: "he"}
	default:
		return reference
	}
}

// findNegativeWord returns the word that makes the main clause negative, or "".
func findNegativeWord(clause syntax.Clause) string {
	if clause.IsNegative {
		return "not"
	}
	for _, words := range []syntax.Words{clause.Subject.Words, clause.Adverbs, clause.Rest} {
		if boundary := words.Index(clauseBoundaries); boundary >= 0 {
			words = words[:boundary]
		}
		for index, word := range words {
			previous, next := words.At(index-1), words.At(index+1)
			isQuantity := !syntax.Determiners[previous.Key] && !previous.IsPossessive() && !previous.IsMainly("adjective") &&
				(word.Is("few") || word.Is("little") && !next.IsCountableNoun() && !next.IsPluralNoun() && !next.IsName())
			if negativeWords[word.Key] && !next.Is("only") && !previous.Is("than") || isQuantity {
				return word.Key
			}
		}
	}
	return ""
}

func describeTagAuxiliary(clause syntax.Clause, auxiliary string, isIdiom bool) string {
	ownAuxiliary, _ := clause.SplitAuxiliary()
	switch {
	case clause.Verb.Base == "read" && auxiliary == "do" && !clause.IsNegative:
		return "Verb **read**-কে present ধরে **do** নেওয়া হলো; past বোঝালে **did** হবে।"
	case clause.NeedsDo() && !clause.IsNegative && !isIdiom:
		return fmt.Sprintf("Auxiliary verb নেই, আর **%s** হলো %s tense; তাই tag-এ **%s** লাগে।", clause.ListVerbs()[0], clause.GetTenseName(), auxiliary)
	case ownAuxiliary != auxiliary && !isIdiom:
		return fmt.Sprintf("বাক্যের **%s** tag-এর pronoun অনুযায়ী **%s** হয়।", ownAuxiliary, auxiliary)
	default:
		return fmt.Sprintf("বাক্যের **%s** tag-এ আবার বসে।", auxiliary)
	}
}

func describeTagPronoun(subject syntax.Phrase, reference syntax.Reference) string {
	switch {
	case slices.Contains([]string{subject.Words.GetKey(), subject.Words.String()}, reference.Pronoun):
		return fmt.Sprintf("Subject **%s** যেমন আছে তেমনই থাকে।", reference.Pronoun)
	case reference.IsAssumed:
		return fmt.Sprintf("**%s**-এর বদলে **%s** ধরা হলো; পুরুষ হলে he, নারী হলে she।", subject.Words, reference.Pronoun)
	default:
		return fmt.Sprintf("**%s**-এর বদলে pronoun **%s** বসে।", strings.TrimSpace(subject.Words.String()), reference.Pronoun)
	}
}
