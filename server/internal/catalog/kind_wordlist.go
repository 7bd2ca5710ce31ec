package catalog

import (
	"errors"
	"fmt"
	"slices"
	"strings"
)

const (
	// KindWordList names the kind of a WordList.
	KindWordList = "word_list"

	maxListWordCount = 150
	maxListPartCount = 100
)

var wordListNames = []string{"a1", "a2", "b1", "b2", "c1", "c2", "ssc", "hsc", "job"}

func init() {
	register(Kind{
		Name:         KindWordList,
		NewItem:      func() Item { return &WordList{} },
		FilePattern:  "word-lists/*.json",
		ParseFile:    parseArray,
		Collection:   "word-lists",
		IDField:      "part",
		Choices:      map[string][]string{"list": wordListNames},
		CheckCatalog: findUnknownWordIDs,
	})
}

// WordList is one part of a level's or an exam's words, most useful first. Its chunk holds the
// published entries that WordIDs name, so that review needs no dictionary download.
type WordList struct {
	ID      string   `json:"id"`
	List    string   `json:"list"`
	Part    int      `json:"part"`
	WordIDs []string `json:"wordIds"`
}

// Locate implements Item.
func (list WordList) Locate() Location {
	return Location{ID: list.ID, ChunkID: "wordlist-" + list.ID, SortOrder: slices.Index(wordListNames, list.List)*maxListPartCount + list.Part}
}

// Summarize implements Item.
func (list WordList) Summarize() Summary {
	title := fmt.Sprintf("%s, part %d", strings.ToUpper(list.List), list.Part)
	return Summary{
		Title: title, Subtitle: strings.Join(list.WordIDs[:min(len(list.WordIDs), 5)], ", "), Category: list.List,
		SearchedTexts: append([]string{title}, list.WordIDs...),
	}
}

// DeriveFields implements Item.
func (list *WordList) DeriveFields(string) error {
	if !slices.Contains(wordListNames, list.List) || list.Part < 1 {
		return errors.New("needs a list and a part number before the item can be saved")
	}
	list.ID = list.buildID()
	return nil
}

// Validate returns the word list's problems.
func (list WordList) Validate() []Problem {
	c := newChecker()
	c.checkEnum("list", list.List, wordListNames)
	c.checkRange("part", "part", list.Part, 1, maxListPartCount)
	c.checkEnum("id", list.ID, []string{list.buildID()})
	c.checkRange("wordIds", "word count", len(list.WordIDs), 1, maxListWordCount)
	c.checkDistinctTexts("wordIds", list.WordIDs)
	for _, wordID := range list.WordIDs {
		c.checkWordID("wordIds", wordID)
	}
	return *c.problems
}

func (list WordList) buildID() string {
	return fmt.Sprintf("%s-%d", list.List, list.Part)
}

func (c checker) checkWordID(field, wordID string) {
	headword, pos, _ := strings.Cut(wordID, ":")
	if headword == "" || !slices.Contains(PartsOfSpeech, pos) {
		c.addProblem(field, "%q is not a headword and a part of speech, such as book:noun", wordID)
	}
}

// findUnknownWordIDs finds the word lists, units and picture sets that name an entry which the dictionary lacks.
func findUnknownWordIDs(content Catalog) []Problem {
	isKnown := map[string]bool{}
	for _, word := range List[Word](content) {
		isKnown[word.ID] = true
	}
	var problems []Problem
	for _, entry := range content {
		for _, wordID := range listLinkedWordIDs(entry.Item) {
			if !isKnown[wordID] {
				problems = append(problems, Problem{Source: entry.Source, Row: entry.Row, Message: fmt.Sprintf("%q is not in the dictionary", wordID)})
			}
		}
	}
	return problems
}

func listLinkedWordIDs(item Item) (wordIDs []string) {
	switch item := item.(type) {
	case *WordList:
		return item.WordIDs
	case *PictureSet:
		return item.listWordIDs()
	case *Unit:
		for _, lesson := range item.Lessons {
			for _, word := range lesson.NewWords {
				if word.WordID != "" {
					wordIDs = append(wordIDs, word.WordID)
				}
			}
		}
	}
	return wordIDs
}
