package catalog

import (
	"fmt"
	"slices"
	"strings"
)

// linkList is a field of a Word that names other headwords.
type linkList struct {
	field     string
	headwords []string
}

func (word Word) listLinks() []linkList {
	return []linkList{{"synonyms", word.Synonyms}, {"antonyms", word.Antonyms}, {"relatedWords", word.RelatedWords}}
}

// ListLinkedHeadwords returns the word's synonyms, antonyms and related words.
func (word Word) ListLinkedHeadwords() []string {
	return slices.Concat(word.Synonyms, word.Antonyms, word.RelatedWords)
}

func (c checker) checkLinks(word Word) {
	for _, list := range word.listLinks() {
		c.checkDistinctTexts(list.field, list.headwords)
		for _, headword := range list.headwords {
			if headword == word.Headword {
				c.addProblem(list.field, "%q is the entry's own headword", headword)
			}
			if strings.Contains(headword, ",") {
				c.addProblem(list.field, "%q contains a comma; give each headword by itself", headword)
			}
		}
	}
	for _, antonym := range word.Antonyms {
		if slices.Contains(word.Synonyms, antonym) {
			c.addProblem("antonyms", "%q is also a synonym", antonym)
		}
	}
}

// FindUnknownLinks returns a problem for each linked headword that isHeadword lacks.
func (word Word) FindUnknownLinks(isHeadword map[string]bool) []Problem {
	var problems []Problem
	for _, list := range word.listLinks() {
		for _, headword := range list.headwords {
			if !isHeadword[headword] {
				problems = append(problems, Problem{Field: list.field, Message: fmt.Sprintf("%q is not a headword of the dictionary", headword)})
			}
		}
	}
	return problems
}

func findUnknownHeadwords(content Catalog) []Problem {
	isHeadword := map[string]bool{}
	for _, word := range List[Word](content) {
		isHeadword[word.Headword] = true
	}
	var problems []Problem
	for _, entry := range content {
		if word, isWord := entry.Item.(*Word); isWord {
			for _, problem := range word.FindUnknownLinks(isHeadword) {
				problem.Source, problem.Row = entry.Source, entry.Row
				problems = append(problems, problem)
			}
		}
	}
	return problems
}
