package engine

import (
	"regexp"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

// A shorter Bangla text sounds like too many others, so only its spelling finds it.
const minBanglaKeyWordCount = 3

var (
	// A written answer pairs English with Bangla as "- **English**: Bangla" or as "English (Bangla)".
	listPairRegexp    = regexp.MustCompile(`(?m)^- \*\*([^*\p{Bengali}]+?):?\*\*:? ([^(\n].*\p{Bengali}.*)$`)
	bracketPairRegexp = regexp.MustCompile(`(?m)^(?:> )?([^*()\p{Bengali}\n]+[.?!]) \((\p{Bengali}[^a-zA-Z()\n]+[।?!])\)$`)
)

// glossary holds the proverbs, abbreviations and expressions that written answers list, by their
// English, their Bangla and the sound of their Bangla.
type glossary map[string]catalog.Example

func newGlossary(writtenAnswers []catalog.TeacherAnswer) glossary {
	entries := glossary{}
	for _, written := range writtenAnswers {
		text := written.Text + "\n" + strings.Join(written.Examples, "\n")
		for _, parts := range append(listPairRegexp.FindAllStringSubmatch(text, -1), bracketPairRegexp.FindAllStringSubmatch(text, -1)...) {
			entry := catalog.Example{TextEn: parts[1], TextBn: parts[2]}
			entries[buildSentenceKey(entry.TextEn)] = entry
			if key := bangla.BuildKey(entry.TextBn); len(strings.Fields(key)) >= minBanglaKeyWordCount {
				entries[buildSoundSentenceKey(key)] = entry
			} else {
				entries[buildSentenceKey(key)], entries[buildRomanisedKey(key)] = entry, entry
			}
		}
	}
	return entries
}

func buildSoundSentenceKey(key string) string {
	var sounds []string
	for word := range strings.FieldsSeq(key) {
		sounds = append(sounds, bangla.BuildSoundKey(word))
	}
	return "/" + strings.Join(sounds, " ") + "/"
}

func buildRomanisedKey(text string) string {
	return "<" + strings.NewReplacer("o", "", " ", "").Replace(bangla.Romanise(bangla.BuildKey(text))) + ">"
}

func (entries glossary) findRomanised(text string) (catalog.Example, bool) {
	entry, isFound := entries[buildRomanisedKey(text)]
	return entry, isFound
}

func (entries glossary) findEntry(text string) (catalog.Example, bool) {
	const maxWordCount = 12
	key := buildSentenceKey(text)
	entry, isFound := entries[key]
	if wordCount := len(strings.Fields(key)); !isFound && wordCount >= minBanglaKeyWordCount && wordCount <= maxWordCount {
		entry, isFound = entries[buildSoundSentenceKey(key)]
	}
	return entry, isFound
}
