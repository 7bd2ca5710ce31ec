package content

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"unicode"

	"moyna/server/internal/catalog"
)

// maxPhraseCount bounds the response for a word such as "the". No noun or verb has this many phrases.
const maxPhraseCount = 80

var wordInnerMarkRemover = strings.NewReplacer("'", "", ".", "")

// indexedPhrase is an entry of several words. keys holds the phrase key of each of its spellings.
type indexedPhrase struct {
	word catalog.Word
	keys string
}

type cachedPhrases struct {
	contentVersion int
	phrases        []indexedPhrase
}

// LookUpPhrases returns the most basic published entries of several words that contain spelling in
// any of their forms. Each keeps only the inflected forms that contain it.
func (service *Service) LookUpPhrases(ctx context.Context, spelling string) ([]catalog.Word, error) {
	phrases, err := service.loadPhrases(ctx)
	if err != nil {
		return nil, err
	}
	key := buildPhraseKey(spelling)
	var words []catalog.Word
	for _, phrase := range phrases {
		if !strings.Contains(phrase.keys, key) {
			continue
		}
		word := phrase.word
		word.InflectedForms = []string{}
		for _, form := range phrase.word.InflectedForms {
			if strings.Contains(buildPhraseKey(form), key) && !slices.Contains(word.InflectedForms, form) {
				word.InflectedForms = append(word.InflectedForms, form)
			}
		}
		if words = append(words, word); len(words) == maxPhraseCount {
			break
		}
	}
	return words, nil
}

// buildPhraseKey returns the lower-case words of text with a space before and after each, so that
// one key contains another only as whole words.
func buildPhraseKey(text string) string {
	words := strings.FieldsFunc(wordInnerMarkRemover.Replace(strings.ToLower(text)), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return " " + strings.Join(words, " ") + " "
}

// loadPhrases returns every published phrase, the most basic first. It reads them once per content version.
func (service *Service) loadPhrases(ctx context.Context) ([]indexedPhrase, error) {
	db := service.DB.WithContext(ctx)
	version, err := ReadVersion(db)
	if err != nil {
		return nil, err
	}
	service.phraseMutex.Lock()
	defer service.phraseMutex.Unlock()
	if service.phrases.contentVersion >= version {
		return service.phrases.phrases, nil
	}
	// An id is the headword, a colon and the part of speech.
	words, err := ListPublished[catalog.Word](db.Where("id ~ '[ -].*:'"), catalog.KindWord)
	if err != nil {
		return nil, err
	}
	slices.SortStableFunc(words, func(first, second catalog.Word) int {
		return cmp.Or(cmp.Compare(first.CEFR, second.CEFR), cmp.Compare(first.FrequencyBand, second.FrequencyBand))
	})
	phrases := make([]indexedPhrase, len(words))
	for index, word := range words {
		phrases[index] = indexPhrase(word)
	}
	service.phrases = cachedPhrases{contentVersion: version, phrases: phrases}
	return phrases, nil
}

func indexPhrase(word catalog.Word) indexedPhrase {
	var keys []string
	for _, spelling := range append([]string{word.Headword, word.AmericanSpelling}, word.InflectedForms...) {
		if spelling != "" {
			keys = append(keys, buildPhraseKey(spelling))
		}
	}
	return indexedPhrase{word: word, keys: strings.Join(keys, ",")}
}
