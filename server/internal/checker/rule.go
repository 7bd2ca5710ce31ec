package checker

import (
	"embed"
	"fmt"
	"io/fs"
	"strings"
	"sync"
)

// uncertainFix marks an error for which no single correction is certain.
const uncertainFix = "?"

//go:embed rules/*.txt
var ruleFiles embed.FS

// rule is one kind of error. docs/checker.md describes the notation.
type rule struct {
	id      string
	topicID string
	reason  string
	cases   []ruleCase
	// exceptions cancel any match that they overlap.
	exceptions []pattern
	// nearMisses are correct texts that resemble the error. The tests check them.
	nearMisses []string
}

// ruleCase is one pattern of a rule.
type ruleCase struct {
	id      int
	pattern pattern
	fix     []string
	// example marks an error and its correction as {wrong>right}. The tests check it.
	example string
}

// getRules returns the rules in the order in which they apply: that of the files' numbers. The files
// are part of the binary, so a malformed one panics in every test.
var getRules = sync.OnceValue(func() []*rule {
	// Glob fails only on a malformed pattern.
	fileNames, _ := fs.Glob(ruleFiles, "rules/*.txt")
	var rules []*rule
	for _, fileName := range fileNames {
		data, err := ruleFiles.ReadFile(fileName)
		if err != nil {
			panic(err)
		}
		rules = append(rules, parseRules(string(data))...)
	}
	caseCount := 0
	for _, parsed := range rules {
		for index := range parsed.cases {
			parsed.cases[index].id = caseCount
			caseCount++
		}
	}
	return rules
})

func parseRules(text string) []*rule {
	var rules []*rule
	var current *rule
	topicID := ""
	for line := range strings.Lines(text) {
		key, value, _ := strings.Cut(strings.TrimSpace(line), " ")
		value = strings.TrimSpace(value)
		switch key {
		case "", "#":
		case "topic":
			topicID = value
		case "rule":
			current = &rule{id: value, topicID: topicID}
			rules = append(rules, current)
		case "reason":
			current.reason = value
		case "match":
			patternText, fix, _ := strings.Cut(value, " =>")
			current.cases = append(current.cases, ruleCase{pattern: parsePattern(patternText), fix: strings.Fields(fix)})
		case "wrong":
			current.cases[len(current.cases)-1].example = value
		case "unless":
			current.exceptions = append(current.exceptions, parsePattern(value))
		case "keep":
			current.nearMisses = append(current.nearMisses, value)
		default:
			panic(fmt.Sprintf("rule line=%q has the unknown key=%q", line, key))
		}
	}
	return rules
}
