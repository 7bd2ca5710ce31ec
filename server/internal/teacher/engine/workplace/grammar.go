package workplace

import (
	"embed"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

//go:embed data/*.txt
var dataFiles embed.FS

var (
	// Signs and contracts leave these words out freely, so they are no key words.
	optionalWords  = strings.Fields("a an the please kindly your is are")
	spellingFolder = strings.NewReplacer(
		"don't", "do not", "dont", "do not", "authorized", "authorised", "license", "licence", "labor ", "labour ", "shall ", "will ", "s' ", "s ", "'s ", "s ",
	)
	// numberEndingRegexp separates the ending of "5th" or "8am".
	numberEndingRegexp = regexp.MustCompile(`(\d)(?:st|nd|rd|th)?([ap]m)?\b`)
	numbersByWord      = map[string]string{
		"one": "1", "two": "2", "three": "3", "four": "4", "five": "5", "six": "6", "seven": "7", "eight": "8", "nine": "9", "ten": "10", "twelve": "12", "thirty": "30",
	}
)

// rule is a wording with slots, such as "wear {gear}", and its Bangla.
type rule struct {
	elements []string
	textBn   string
}

// wordings holds one class of the data files.
type wordings struct {
	// banglaByKey has the wordings without slots.
	banglaByKey map[string]string
	rules       []rule
}

// grammar holds the wordings of each class by its name.
type grammar map[string]*wordings

// listKeyWords returns the words of text that carry its meaning, with numbers as digits.
func listKeyWords(text string) []string {
	text = numberEndingRegexp.ReplaceAllString(spellingFolder.Replace(strings.ToLower(text)+" "), "$1 $2")
	words := slices.DeleteFunc(bangla.SplitWords(text), func(word string) bool { return slices.Contains(optionalWords, word) })
	for index, word := range words {
		if number, isNumber := numbersByWord[word]; isNumber {
			words[index] = number
		}
	}
	return words
}

func isSlot(element string) bool {
	return element == numberSlot || strings.HasPrefix(element, "{")
}

func (class *wordings) addWording(wording, textBn string) {
	var elements []string
	for field := range strings.FieldsSeq(wording) {
		if isSlot(field) {
			elements = append(elements, field)
		} else {
			elements = append(elements, listKeyWords(field)...)
		}
	}
	if slices.ContainsFunc(elements, isSlot) {
		class.rules = append(class.rules, rule{elements, textBn})
		return
	}
	key := strings.Join(elements, " ")
	if other, isTaken := class.banglaByKey[key]; isTaken && other != textBn {
		panic(fmt.Sprintf("wording %q has two translations", wording))
	}
	class.banglaByKey[key] = textBn
}

// loadGrammar reads lines of "English|English = Bangla" under headings of "[class]".
func loadGrammar(fileNames ...string) grammar {
	classes := grammar{}
	for _, fileName := range fileNames {
		content, err := dataFiles.ReadFile("data/" + fileName)
		if err != nil {
			panic(fmt.Errorf("read embedded file %s: %w", fileName, err))
		}
		var className string
		for line := range strings.SplitSeq(string(content), "\n") {
			english, textBn, hasBangla := strings.Cut(line, " = ")
			switch {
			case line == "", strings.HasPrefix(line, "//"):
			case line[0] == '[':
				className = strings.Trim(line, "[]")
				if classes[className] == nil {
					classes[className] = &wordings{banglaByKey: map[string]string{}}
				}
			case hasBangla:
				for wording := range strings.SplitSeq(english, "|") {
					classes[className].addWording(wording, textBn)
				}
			default:
				panic(fmt.Sprintf("line %q of %s lacks \" = \"", line, fileName))
			}
		}
	}
	return classes
}
