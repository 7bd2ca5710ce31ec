package editor

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

// Autocorrect and some keyboards type a curly apostrophe, which would make "o’clock" a second entry.
var apostropheReplacer = strings.NewReplacer("’", "'", "‘", "'")

func straightenApostrophes(word *catalog.Word) {
	word.Headword, word.AmericanSpelling = apostropheReplacer.Replace(word.Headword), apostropheReplacer.Replace(word.AmericanSpelling)
	for _, texts := range [][]string{word.InflectedForms, word.Synonyms, word.Antonyms, word.RelatedWords} {
		for index, text := range texts {
			texts[index] = apostropheReplacer.Replace(text)
		}
	}
}

// prepareWord completes an entry from the console's form.
func prepareWord(db *gorm.DB, word *catalog.Word) (err error) {
	straightenApostrophes(word)
	if word.FrequencyBand < 1 {
		word.FrequencyBand, err = readRarestBand(db)
	}
	return err
}

// readRarestBand returns the frequency band of new entries, which rank after the common words.
func readRarestBand(db *gorm.DB) (band int, err error) {
	err = content.SelectPublished(db, catalog.KindWord).
		Select("coalesce(max((body ->> 'frequencyBand')::integer), 1)").Scan(&band).Error
	if err != nil {
		return 0, fmt.Errorf("read highest frequency band: %w", err)
	}
	return band, nil
}

// selectSimilarWords narrows query to the entries that can repeat the examples of word.
func selectSimilarWords(query *gorm.DB, word *catalog.Word) *gorm.DB {
	// The C collation lower-cases only ASCII, which is faster.
	return query.Where(`lower(body::text COLLATE "C") ~ ?`, strings.Join(word.ListRepetitionTokens(), "|"))
}

// readLinkTargets returns the headwords that words may link to: the published ones and their own.
func readLinkTargets(db *gorm.DB, words []catalog.Word) (map[string]bool, error) {
	query := content.SelectPublished(db, catalog.KindWord)
	if len(words) == 1 {
		query = query.Where("title IN ?", words[0].ListLinkedHeadwords())
	}
	var headwords []string
	if err := query.Pluck("title", &headwords).Error; err != nil {
		return nil, fmt.Errorf("read headwords: %w", err)
	}
	isHeadword := map[string]bool{}
	for _, headword := range headwords {
		isHeadword[headword] = true
	}
	for _, word := range words {
		isHeadword[word.Headword] = true
	}
	return isHeadword, nil
}

// findLetterCaseProblems finds the new entries that repeat another in all but letter case, as
// "Banana" does "banana".
func findLetterCaseProblems(db *gorm.DB, words []catalog.Word) (map[string]catalog.Problem, error) {
	query := content.SelectPublished(db, catalog.KindWord).Select("id", "subtitle")
	if len(words) == 1 {
		query = query.Where("lower(id) = lower(?)", words[0].ID)
	}
	var published []content.Item
	if err := query.Find(&published).Error; err != nil {
		return nil, fmt.Errorf("read entry ids: %w", err)
	}
	isPublished, entriesByKey := map[string]bool{}, map[string][]catalog.Word{}
	for _, item := range published {
		key := strings.ToLower(item.ID)
		isPublished[item.ID], entriesByKey[key] = true, append(entriesByKey[key], catalog.Word{ID: item.ID, MeaningBn: item.Subtitle})
	}
	problemsByID := map[string]catalog.Problem{}
	for _, word := range words {
		if isPublished[word.ID] {
			continue
		}
		key := strings.ToLower(word.ID)
		for _, other := range entriesByKey[key] {
			if !isDistinctWord(word, other) {
				problemsByID[word.ID] = catalog.Problem{Field: "headword", Message: fmt.Sprintf(
					"differs from %q only in capitals; edit that entry, or give this word other meanings "+
						"and an example that spells it %q after the first word", other.ID, word.Headword)}
			}
		}
		entriesByKey[key] = append(entriesByKey[key], word)
	}
	return problemsByID, nil
}

// isDistinctWord reports whether word is to other as Turkey is to turkey: it shares no meaning, and
// keeps its letter case inside a sentence.
func isDistinctWord(word, other catalog.Word) bool {
	otherMeanings := splitMeanings(other.MeaningBn)
	sharesMeaning := slices.ContainsFunc(splitMeanings(word.MeaningBn), func(meaning string) bool {
		return slices.Contains(otherMeanings, meaning)
	})
	return !sharesMeaning && slices.ContainsFunc(word.Examples, func(example catalog.Example) bool {
		return strings.LastIndex(example.TextEn, word.Headword) > 0
	})
}

func splitMeanings(text string) []string {
	meanings := strings.FieldsFunc(text, func(character rune) bool { return character == ',' || character == ';' })
	for index, meaning := range meanings {
		meanings[index] = strings.TrimSpace(meaning)
	}
	return meanings
}
