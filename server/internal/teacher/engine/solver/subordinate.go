package solver

import (
	"regexp"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	timeLinks        = syntax.NewSet(`when while until till if unless`)
	ongoingVerbs     = syntax.NewSet(`cook read sleep watch write study play rain`)
	pastReportRegexp = regexp.MustCompile(`\b(said|told \w+|thought|knew) that$`)
)

// applySubordinateRule sets the tense that a reporting verb, "when" or "while" decides, and returns the rule, or "".
func applySubordinateRule(clause *syntax.Clause, opening, after syntax.Words) string {
	if pastReportRegexp.MatchString(opening.GetKey()) {
		return applyReportRule(clause, after)
	}
	link, otherWords, isDependent := findOtherClause(opening, after)
	other, isParsed := syntax.ParseStatement(otherWords)
	isPlainPast := other.GetTenseName() == "past indefinite" && !other.IsTenseOpen && other.Verb != syntax.Be
	switch {
	case !isParsed || clause.Verb.Base == "" || syntax.HasPastTime(after) && !isPlainPast:
		return ""
	// After "know" or "ask", "when" and "if" start a question, which can take "will".
	case isDependent && (other.Modal == "will" || other.Modal == "shall") && (len(opening) == 1 || !otherWords.Has("know", "ask", "tell", "see", "say")) && link != "while":
		return "ভবিষ্যৎ বোঝালেও **" + link + "**-এর অংশে will বসে না; present indefinite হয়।"
	case isPlainPast && !stateVerbs[clause.Verb.Base] && clause.Verb != syntax.Be && (isDependent && link == "while" || !isDependent && link == "when" && ongoingVerbs[clause.Verb.Base] && !otherWords.Has("young", "child")):
		clause.IsPast, clause.IsContinuous = true, true
		return "অতীতে একটি কাজ চলার সময় আরেকটি ঘটলে চলমান কাজটি past continuous হয়।"
	default:
		return ""
	}
}

// findOtherClause returns the clause that link joins to the gap's, and whether link introduces the gap's own.
func findOtherClause(opening, after syntax.Words) (link string, other syntax.Words, isDependent bool) {
	first, last := opening.At(0), opening.At(len(opening)-1)
	comma, linkIndex := after.Index(syntax.NewSet(",")), after.Index(timeLinks)
	switch {
	case len(opening) == 1 && timeLinks[first.Key] && comma >= 0:
		return first.Key, after[comma+1:], true
	case timeLinks[last.Key]:
		return last.Key, opening[:len(opening)-1], true
	case timeLinks[first.Key] && last.Is(","):
		return first.Key, opening[1 : len(opening)-1], false
	case len(opening) == 0 && linkIndex >= 0:
		return after[linkIndex].Key, after[linkIndex+1:], false
	default:
		return "", nil, false
	}
}

func applyReportRule(clause *syntax.Clause, after syntax.Words) string {
	switch {
	case clause.Subject.Head.Is("earth", "sun", "moon", "honesty") && !after.Has("hot", "day"), clause.Subject.Words.GetKey() == "man" && after.Has("mortal"):
		return "Reporting verb past হলেও চিরন্তন সত্য present indefinite-ই থাকে।"
	case after.Has("next", "following"):
		clause.Modal = "would"
		return "Reporting verb past, আর কাজটি তার পরের, তাই **would** বসে।"
	case after.Has("previous"):
		clause.IsPast, clause.IsPerfect = true, true
		return "Reporting verb past, আর কাজটি তারও আগের, তাই past perfect হয়।"
	default:
		clause.IsPast = true
		return selectReason((clause.Verb == syntax.Be || stateVerbs[clause.Verb.Base]) && !after.Has("since", "for"), "Principal clause past হলে subordinate clause-ও past হয়।")
	}
}
