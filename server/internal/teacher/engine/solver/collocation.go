package solver

import (
	_ "embed"
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

// collocationTable has a line for each preposition that depends on its noun: the words before the gap, the
// preposition, the words of which one follows it, and the meaning. "person" stands for any person.
//
//go:embed collocations.tsv
var collocationTable string

type collocation struct {
	head, preposition, meaning string
	nouns                      []string
}

var collocations = parseCollocations(collocationTable)

func parseCollocations(table string) []collocation {
	var result []collocation
	for line := range strings.Lines(table) {
		fields := strings.Split(strings.TrimSpace(line), "\t")
		result = append(result, collocation{head: fields[0], preposition: fields[1], nouns: strings.Fields(fields[2]), meaning: fields[3]})
	}
	return result
}

func selectCollocation(blank gap) filling {
	phrase, _, isPhrase := blank.getPhrase()
	noun := phrase.Head.GetLemma("noun")
	if !isPhrase {
		noun = blank.after.At(0).Key
	}
	for _, candidate := range collocations {
		hasNoun := slices.Contains(candidate.nouns, noun) || slices.Contains(candidate.nouns, phrase.Head.Key) ||
			isPhrase && phrase.IsPerson() && slices.Contains(candidate.nouns, "person")
		if hasNoun && endsWithHead(blank.before, candidate.head) {
			return filling{candidate.preposition, fmt.Sprintf("এখানে **%s %s** মানে “%s”। পরের শব্দটি বদলালে preposition-ও বদলাতে পারে।", candidate.head, candidate.preposition, candidate.meaning)}
		}
	}
	return filling{}
}

// endsWithHead accepts any form of a verb, and a pronoun after it where head ends with "someone".
func endsWithHead(before syntax.Words, head string) bool {
	head, hasObject := strings.CutSuffix(head, " someone")
	last := before.At(len(before) - 1)
	if hasObject && syntax.ObjectPronouns[last.Key] {
		last = before.At(len(before) - 2)
	} else if hasObject && !last.IsParticiple() {
		return false
	}
	return last.Key == head || last.GetVerb().Base == head
}
