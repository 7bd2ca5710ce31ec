package checker

import (
	"embed"
	"fmt"
	"io/fs"
	"slices"
	"strings"
)

//go:embed classes.txt rules/*.txt
var ruleFiles embed.FS

// The files are part of the binary, so a malformed one panics at start-up and in every test.
var (
	classesByWord = parseClasses()
	rules         = parseRules()
)

type rule struct {
	pattern     []element
	replacement []string
	conditions  []condition
	reason      Reason
}

// condition requires that its pattern occurs somewhere in the sentence, or that it occurs nowhere.
type condition struct {
	pattern    []element
	isRequired bool
}

func (candidate rule) isAllowed(tokens []token) bool {
	return !slices.ContainsFunc(candidate.conditions, func(guard condition) bool {
		return containsPattern(guard.pattern, tokens) != guard.isRequired
	})
}

// readLines skips blank lines and comments, and joins an indented line to the one before it.
func readLines(fileName string) []string {
	data, err := ruleFiles.ReadFile(fileName)
	if err != nil {
		panic(err)
	}
	lines := strings.Split(strings.ReplaceAll(string(data), "\n  ", " "), "\n")
	return slices.DeleteFunc(lines, func(line string) bool { return line == "" || line[0] == '#' })
}

func parseClasses() map[string][]string {
	wordsByClass, classes := map[string][]string{}, map[string][]string{}
	for _, line := range readLines("classes.txt") {
		class, members, _ := strings.Cut(line, " = ")
		for member := range strings.FieldsSeq(members) {
			words := []string{member}
			if member[0] == '$' {
				words = wordsByClass[member]
			}
			if words == nil {
				panic(fmt.Sprintf("class=%s uses member=%s before its definition", class, member))
			}
			wordsByClass[class] = append(wordsByClass[class], words...)
			for _, word := range words {
				classes[word] = append(classes[word], class)
			}
		}
	}
	return classes
}

func parseRules() []rule {
	// Glob fails only on a malformed pattern. It sorts the files, whose numbers give their priority.
	fileNames, _ := fs.Glob(ruleFiles, "rules/*.txt")
	var parsedRules []rule
	var reason Reason
	for _, fileName := range fileNames {
		for _, line := range readLines(fileName) {
			if heading, isHeading := strings.CutPrefix(line, "= "); isHeading {
				reason.TopicID, reason.Text, _ = strings.Cut(heading, ": ")
				continue
			}
			parsedRules = append(parsedRules, parseRule(line, reason))
		}
	}
	return parsedRules
}

func parseRule(line string, reason Reason) rule {
	clauses := strings.Split(line, " ; ")
	pattern, replacement, hasArrow := strings.Cut(clauses[0], " =>")
	if !hasArrow || !strings.Contains(pattern, "[") || !strings.Contains(pattern, "]") {
		panic(fmt.Sprintf("rule=%q must have the form: pattern with [ ] => replacement", line))
	}
	parsedRule := rule{pattern: parsePattern(pattern), replacement: strings.Fields(replacement), reason: reason}
	for _, clause := range clauses[1:] {
		keyword, conditionPattern, _ := strings.Cut(clause, " ")
		parsedRule.conditions = append(parsedRule.conditions, condition{parsePattern(conditionPattern), keyword == "if"})
	}
	return parsedRule
}
