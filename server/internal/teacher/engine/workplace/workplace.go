// Package workplace gives the Bangla of the English that workers meet: signs, orders, contract lines
// and the terms of pay slips and official papers. It knows only the lines of its data files.
package workplace

import (
	"embed"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"sync"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	// numberPlaceholder stands for any whole number, in both languages of a line.
	numberPlaceholder = "#"
	// A sign often joins several lines: "Danger, high voltage. Do not touch."
	maxJoinedLineCount = 3
)

//go:embed data/*.txt
var dataFiles embed.FS

var (
	// Signs and contracts leave these words out freely, so they are no part of a key.
	optionalWords  = strings.Fields("a an the please kindly your is are")
	spellingFolder = strings.NewReplacer("don't", "do not", "dont", "do not", "authorized", "authorised", "license", "licence", "labor ", "labour ", "s' ", "s ", "'s ", "s ")
	numberRegexp   = regexp.MustCompile(`\d+`)
	digitReplacer  = strings.NewReplacer(strings.Split("0,০,1,১,2,২,3,৩,4,৪,5,৫,6,৬,7,৭,8,৮,9,৯", ",")...)
	numbersByWord  = map[string]string{"one": "1", "two": "2", "three": "3", "four": "4", "five": "5", "six": "6", "eight": "8", "ten": "10", "twelve": "12", "thirty": "30"}
	// A fraction, a time or a grouped number would be read as two numbers.
	separatedNumberRegexp = regexp.MustCompile(`\d[.,:/]\d`)

	getLines = sync.OnceValue(func() map[string]string { return loadTable("lines.txt") })
	getTerms = sync.OnceValue(func() map[string]string { return loadTable("terms.txt") })
)

// buildKey returns the words of text that carry its meaning, and the numbers that it replaced.
func buildKey(text string) (key string, numbers []string) {
	words := slices.DeleteFunc(bangla.SplitWords(spellingFolder.Replace(strings.ToLower(text)+" ")), func(word string) bool { return slices.Contains(optionalWords, word) })
	for index, word := range words {
		if number, isNumber := numbersByWord[word]; isNumber {
			word = number
		}
		if numberRegexp.FindString(word) == word {
			words[index], numbers = numberPlaceholder, append(numbers, word)
		}
	}
	return strings.Join(words, " "), numbers
}

// loadTable reads lines of "English|English = Bangla".
func loadTable(fileName string) map[string]string {
	content, err := dataFiles.ReadFile("data/" + fileName)
	if err != nil {
		panic(fmt.Errorf("read embedded file %s: %w", fileName, err))
	}
	table := map[string]string{}
	for line := range strings.SplitSeq(string(content), "\n") {
		if line == "" || strings.HasPrefix(line, "//") {
			continue
		}
		wordings, textBn, hasBangla := strings.Cut(line, " = ")
		if !hasBangla {
			panic(fmt.Sprintf("line %q of %s lacks \" = \"", line, fileName))
		}
		for wording := range strings.SplitSeq(wordings, "|") {
			key, _ := buildKey(strings.ReplaceAll(wording, numberPlaceholder, "0"))
			if other, isTaken := table[key]; isTaken && other != textBn {
				panic(fmt.Sprintf("wording %q of %s has two translations", wording, fileName))
			}
			table[key] = textBn
		}
	}
	return table
}

// findInOrder returns the Bangla of key, or of up to count entries of table that make it up.
func findInOrder(table map[string]string, key string, count int) (string, bool) {
	if textBn, isFound := table[key]; isFound || count == 1 {
		return textBn, isFound
	}
	for end := strings.LastIndex(key, " "); end > 0; end = strings.LastIndex(key[:end], " ") {
		if firstBn, isFound := table[key[:end]]; isFound {
			restBn, isFound := findInOrder(table, key[end+1:], count-1)
			return firstBn + " " + restBn, isFound
		}
	}
	return "", false
}

func findBangla(table map[string]string, text string, maxEntryCount int) (string, bool) {
	key, numbers := buildKey(text)
	textBn, isFound := findInOrder(table, key, maxEntryCount)
	if !isFound || separatedNumberRegexp.MatchString(text) {
		return "", false
	}
	for _, number := range numbers {
		textBn = strings.Replace(textBn, numberPlaceholder, digitReplacer.Replace(number), 1)
	}
	return textBn, true
}

// TranslateLine returns the Bangla of a whole sign, order or contract line.
func TranslateLine(text string) (string, bool) {
	// "Is the visa expired?" has the words of a statement.
	if opening, _, _ := strings.Cut(bangla.BuildKey(text), " "); opening == "is" || opening == "are" {
		return "", false
	}
	return findBangla(getLines(), text, maxJoinedLineCount)
}

// ExplainTerm returns what a word or phrase means at work, which may not be its only sense.
func ExplainTerm(text string) (string, bool) {
	return findBangla(getTerms(), text, 1)
}
