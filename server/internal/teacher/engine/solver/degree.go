package solver

import (
	"fmt"
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

const (
	gradedWord = `((?:more |most )?\S+)`
)

// Each pattern ranks one subject in a group. Its groups are named subject, verb, adjective and group.
var rankingPatterns = []struct {
	pattern    *regexp.Regexp
	degree     Task
	isOneOfFew bool
}{
	{compileRanking(`SUBJECT VERB one of the ADJECTIVE GROUP`), Superlative, true},
	{compileRanking(`SUBJECT VERB the ADJECTIVE (?:of all (?:the )?)?GROUP`), Superlative, false},
	{compileRanking(`SUBJECT VERB ADJECTIVE than (?:most|many) other GROUP`), Comparative, true},
	{compileRanking(`SUBJECT VERB ADJECTIVE than (?:any|all) other GROUP`), Comparative, false},
	{compileRanking(`very few GROUP VERB (?:as|so) ADJECTIVE as SUBJECT`), Positive, true},
	{compileRanking(`no other GROUP VERB (?:as|so) ADJECTIVE as SUBJECT`), Positive, false},
}

var (
	comparisonRegexp = compileSentencePattern(`(.+?) (not )?(less )?` + gradedWord + ` than (.+)`)
	likenessRegexp   = compileSentencePattern(`(.+?) (not )?(?:as|so) (\S+) as (.+)`)
)

func compileRanking(template string) *regexp.Regexp {
	return compileSentencePattern(strings.NewReplacer(
		"SUBJECT", `(?P<subject>.+?)`, "VERB", `(?P<verb>am|is|are|was|were)`, "ADJECTIVE", `(?P<adjective>(?:more |most )?\S+)`, "GROUP", `(?P<group>.+?)`,
	).Replace(template))
}

// ranking says that subject is first in a group, or among the first few.
type ranking struct {
	subject          syntax.Phrase
	isPast           bool
	degrees          syntax.Degrees
	singular, plural string
	// scope is "in the class".
	scope      string
	isOneOfFew bool
}

func (solver *Solver) changeDegree(input sentence) Solution {
	for _, candidate := range rankingPatterns {
		parts := candidate.pattern.FindStringSubmatch(input.words.String())
		if parts == nil {
			continue
		}
		getPart := func(name string) string { return parts[candidate.pattern.SubexpIndex(name)] }
		rank, isParsed := solver.parseRanking(getPart, candidate.degree)
		rank.isOneOfFew = candidate.isOneOfFew
		if !isParsed || candidate.degree == input.Task {
			return Solution{}
		}
		if input.Task != Degree {
			return renderRanking(rank, input.Task)
		}
		var solutions []Solution
		for _, degree := range []Task{Positive, Comparative, Superlative} {
			if degree != candidate.degree {
				solutions = append(solutions, renderRanking(rank, degree))
			}
		}
		return createSolution(solutions[0].Answer, append(solutions[0].Steps, fmt.Sprintf("অন্য রূপটি: *%s*", solutions[1].Answer))...)
	}
	return solver.reverseComparison(input)
}

// findDegrees returns the degrees of text if it is in the given degree.
func (solver *Solver) findDegrees(text string, degree Task) (syntax.Degrees, bool) {
	words := solver.parser.Split(text)
	degrees, isGradable := words.At(len(words) - 1).GetDegrees()
	if len(words) == 2 {
		degrees.Comparative, degrees.Superlative = "more "+words[1].Key, "most "+words[1].Key
	}
	forms := map[Task]string{Positive: degrees.Positive, Comparative: degrees.Comparative, Superlative: degrees.Superlative}
	return degrees, isGradable && forms[degree] == words.GetKey()
}

func (solver *Solver) parseRanking(getPart func(name string) string, degree Task) (ranking, bool) {
	subject, isSubjectParsed := solver.parsePhrase(getPart("subject"))
	degrees, isGradable := solver.findDegrees(getPart("adjective"), degree)
	group := solver.parser.Split(getPart("group"))
	end := group.Index(syntax.Prepositions)
	if end < 0 {
		end = len(group)
	}
	members, isGroupParsed := syntax.ParsePhrase(group[:end])
	singular, plural := members.Head.GetNounForms()
	if !isSubjectParsed || !isGradable || !isGroupParsed || plural == "" || group.Has("i", "that", "ever", "two") || syntax.Determiners[group[0].Key] {
		return ranking{}, false
	}
	modifiers := group[:end-1].String()
	return ranking{
		subject: subject, isPast: strings.HasPrefix(getPart("verb"), "w"), degrees: degrees,
		singular: syntax.Join(modifiers, singular), plural: syntax.Join(modifiers, plural), scope: group[end:].String(),
	}, true
}

func renderCopula(subject syntax.Phrase, isPast bool) string {
	return syntax.Clause{Subject: subject, Verb: syntax.Be, IsPast: isPast}.ListVerbs()[0]
}

func renderRanking(rank ranking, degree Task) Solution {
	subject, verb := rank.subject.AsSubject(), renderCopula(rank.subject, rank.isPast)
	groupVerb := renderCopula(syntax.Phrase{IsPlural: rank.isOneOfFew}, rank.isPast)
	var parts []string
	var formula string
	switch {
	case degree == Positive && rank.isOneOfFew:
		parts, formula = []string{"very few", rank.plural, rank.scope, groupVerb, "as", rank.degrees.Positive, "as", subject}, "Very few + plural noun + verb + as … as"
	case degree == Positive:
		parts, formula = []string{"no other", rank.singular, rank.scope, groupVerb, "as", rank.degrees.Positive, "as", subject}, "No other + noun + verb + as … as"
	case degree == Comparative && rank.isOneOfFew:
		parts, formula = []string{subject, verb, rank.degrees.Comparative, "than most other", rank.plural, rank.scope}, "comparative + than most other + plural noun"
	case degree == Comparative:
		parts, formula = []string{subject, verb, rank.degrees.Comparative, "than any other", rank.singular, rank.scope}, "comparative + than any other + noun"
	case rank.isOneOfFew:
		parts, formula = []string{subject, verb, "one of the", rank.degrees.Superlative, rank.plural, rank.scope}, "one of the + superlative + plural noun"
	default:
		parts, formula = []string{subject, verb, "the", rank.degrees.Superlative, rank.singular, rank.scope}, "the + superlative + noun"
	}
	meaning := "সবার ওপরে"
	if rank.isOneOfFew {
		meaning = "ওপরের কয়েকটির একটি"
	}
	return createSolution(syntax.BuildSentence(".", parts...), describeDegrees(rank.degrees),
		fmt.Sprintf("বাক্যের অর্থ “%s”, তাই %s degree-র গঠন: **%s**।", meaning, degree, formula))
}

func describeDegrees(degrees syntax.Degrees) string {
	return fmt.Sprintf("তিনটি রূপ: **%s**, **%s**, **%s**।", degrees.Positive, degrees.Comparative, degrees.Superlative)
}

// reverseComparison converts between "A is taller than B" and "B is not as tall as A".
func (solver *Solver) reverseComparison(input sentence) Solution {
	source, target := Comparative, Positive
	parts := input.match(comparisonRegexp)
	if likeness := input.match(likenessRegexp); parts == nil && likeness != nil {
		source, target, parts = Positive, Comparative, []string{likeness[0], likeness[1], "", likeness[2], likeness[3]}
	}
	if parts == nil || input.Task != target && input.Task != Degree {
		return Solution{}
	}
	isLess := parts[2] != ""
	if isLess {
		source = Positive
	}
	clause, isParsed := solver.parseStatement(syntax.Join(parts[0], parts[1]))
	degrees, isGradable := solver.findDegrees(parts[3], source)
	otherWords := solver.parser.Split(parts[4])
	if last := len(otherWords) - 1; last > 0 && syntax.Auxiliaries[otherWords[last].Key] {
		otherWords = otherWords[:last]
	}
	other, isOtherParsed := syntax.ParsePhrase(otherWords)
	if !isParsed || !isGradable || !isOtherParsed || clause.Rest.Has("a", "an", "much", "far", "twice", "times") || otherWords.Has("any", "all", "of", "in") || clause.Verb == syntax.Be && len(clause.Rest) > 0 {
		return Solution{}
	}
	step := "দুই পক্ষ জায়গা বদলায়; not না থাকলে যোগ হয়, থাকলে বাদ যায়।"
	if isLess {
		step = "**less … than** মানে **not as … as**; দুই পক্ষ নিজের জায়গায় থাকে।"
	} else {
		clause.Subject, other = other, clause.Subject
	}
	comparison := syntax.Join("as", degrees.Positive, "as")
	if target == Comparative {
		comparison = degrees.Comparative + " than"
	}
	clause.IsNegative, clause.Rest = !clause.IsNegative, syntax.CreateWords(clause.Rest.String(), comparison, other.AsSubject())
	return createSolution(syntax.BuildSentence(".", clause.RenderStatement()), describeDegrees(degrees), step)
}
