package solver

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	sentencePairRegexp = regexp.MustCompile(`^([^.]+)\. +((?:He|She|It|We|They|You|he|she|it|we|they|you|I|i) [^.]+)\.?$`)
	// The cue tells how two sentences are related.
	linksByCue = syntax.NewMap(`too_to:and_so so_that:and_so because_of:and_so though:but in_spite_of:but`)
)

// joinSentences returns two sentences to join as one compound sentence, and any other exercise's text unchanged.
func joinSentences(exercise Exercise) string {
	parts, link := sentencePairRegexp.FindStringSubmatch(exercise.Sentence), linksByCue[exercise.Cue]
	if exercise.Task != Connective || parts == nil || link == "" {
		return exercise.Sentence
	}
	return syntax.Join(parts[1], link, strings.ToLower(parts[2][:1])+parts[2][1:])
}

// applyConnective returns the first transformation whose answer has every word of the cue.
func (solver *Solver) applyConnective(input sentence) Solution {
	input.KeepsMeaning = true
	for _, input.Task = range []Task{Complex, Simple, Compound, Negative, Affirmative} {
		solution := solver.solveTask(input)
		words := solver.parser.Split(solution.Answer)
		if !slices.ContainsFunc(strings.Fields(input.Cue), func(word string) bool { return !words.Has(word) }) {
			return solution
		}
	}
	return Solution{}
}

var (
	coordinators = syntax.NewSet(`and but or yet so`)
	// These start a clause or a phrase.
	clausePrepositions = syntax.NewSet(`before after since until till`)
)

// nameStructure counts the clauses on either side of the sentence's one conjunction.
func nameStructure(input sentence) Solution {
	words := input.words
	isLink := func(word syntax.Word) bool {
		return coordinators[word.Key] || syntax.Subordinators[word.Key] || clausePrepositions[word.Key]
	}
	index := slices.IndexFunc(words, isLink)
	if index < 0 {
		clause, isParsed := syntax.ParseStatement(words)
		_, hasClause := syntax.ParseStatement(clause.Rest)
		if !isParsed || hasClause || clause.Rest.Has("i", "he", "she", "we", "they", ",") || clause.Rest.Index(syntax.Auxiliaries) >= 0 {
			return Solution{}
		}
		return createSolution("Simple sentence", "একটিই subject (**"+clause.Subject.Words.String()+"**) ও একটিই finite verb আছে।")
	}
	if words.From(index).StartsWith("so that") || words[index].Is("so") && words.At(index+2).Is("that") {
		index += words.From(index).Index(syntax.NewSet("that"))
	}
	first, second := words[:index], words[index+1:]
	if comma := words.Index(syntax.NewSet(",")); index == 0 && comma > 0 {
		first, second = words[comma+1:], words[1:comma]
	} else if first.At(index-1).Is(",", "so") {
		first = first[:index-1]
	}
	_, isFirstParsed := syntax.ParseStatement(first)
	_, isSecondParsed := syntax.ParseStatement(second)
	switch link := words[index].Key; {
	case !isFirstParsed || !isSecondParsed || slices.ContainsFunc(second, isLink) || index == 0 && slices.ContainsFunc(first, isLink):
		return Solution{}
	case coordinators[link]:
		return createSolution("Compound sentence", "দুটি স্বাধীন clause **"+link+"** দিয়ে যুক্ত হয়েছে।")
	default:
		return createSolution("Complex sentence", "**"+link+"** দিয়ে শুরু হওয়া অংশটি subordinate clause; অন্যটি principal clause।")
	}
}
