package bangla

import (
	"regexp"
	"regexp/syntax"
	"slices"
	"strings"
)

// Pattern is a regular expression that matches whole words of a BuildKey result.
//
// A message meets hundreds of patterns, and package regexp tries each alternative at each word. So a
// Pattern first looks for the literal text that any match must contain, which costs far less.
type Pattern struct {
	regexp *regexp.Regexp
	// Every match contains one of requiredLiterals.
	requiredLiterals []string
}

// CompilePattern compiles alternatives, which are regular expressions, and panics if one is invalid.
// Go's \b knows only ASCII letters, so the match includes the spaces around it.
func CompilePattern(alternatives ...string) *Pattern {
	expression := Normalize(strings.Join(alternatives, "|"))
	compiled := regexp.MustCompile(`(?:^| )(?:` + expression + `)(?: |$)`)
	tree, err := syntax.Parse(expression, syntax.Perl)
	if err != nil {
		panic(err)
	}
	literals := listRequiredLiterals(tree)
	slices.Sort(literals)
	return &Pattern{compiled, slices.Clone(slices.Compact(literals))}
}

// listRequiredLiterals returns texts of which every match of node contains one. The empty string
// stands for a match that requires none.
func listRequiredLiterals(node *syntax.Regexp) []string {
	switch {
	case node.Op == syntax.OpLiteral && node.Flags&syntax.FoldCase == 0:
		return []string{string(node.Rune)}
	case node.Op == syntax.OpCapture, node.Op == syntax.OpPlus:
		return listRequiredLiterals(node.Sub[0])
	case node.Op == syntax.OpAlternate:
		var literals []string
		for _, alternative := range node.Sub {
			literals = append(literals, listRequiredLiterals(alternative)...)
		}
		return literals
	case node.Op == syntax.OpConcat:
		return listSequenceLiterals(node.Sub)
	default:
		return []string{""}
	}
}

// listSequenceLiterals takes the literals of the part whose shortest one is the longest, and so the rarest.
func listSequenceLiterals(parts []*syntax.Regexp) []string {
	best := []string{""}
	for _, part := range parts {
		if literals := listRequiredLiterals(part); measureShortest(literals) > measureShortest(best) {
			best = literals
		}
	}
	return best
}

func measureShortest(literals []string) int {
	return len(slices.MinFunc(literals, func(first, second string) int { return len(first) - len(second) }))
}

func (pattern *Pattern) mayMatch(key string) bool {
	return slices.ContainsFunc(pattern.requiredLiterals, func(literal string) bool { return strings.Contains(key, literal) })
}

// MatchString reports whether key has a match.
func (pattern *Pattern) MatchString(key string) bool {
	return pattern.mayMatch(key) && pattern.regexp.MatchString(key)
}

// FindString returns the first match in key, or "".
func (pattern *Pattern) FindString(key string) string {
	return pattern.regexp.FindString(key)
}

// FindStringIndex returns the byte offsets of the first match in key, or nil.
func (pattern *Pattern) FindStringIndex(key string) []int {
	return pattern.regexp.FindStringIndex(key)
}

// ReplaceAllString replaces each match in key, as regexp.Regexp.ReplaceAllString does.
func (pattern *Pattern) ReplaceAllString(key, replacement string) string {
	if !pattern.mayMatch(key) {
		return key
	}
	return pattern.regexp.ReplaceAllString(key, replacement)
}
