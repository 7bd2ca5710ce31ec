package engine

import (
	"regexp"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

// A shorter Bangla text is often a loose note, and not a translation.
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

func (entries glossary) findEntry(text string) (catalog.Example, bool) {
	const maxWordCount = 12
	key := buildSentenceKey(text)
	entry, isFound := entries[key]
	if wordCount := len(strings.Fields(key)); !isFound && wordCount >= minBanglaKeyWordCount && wordCount <= maxWordCount {
		entry, isFound = entries[buildSoundSentenceKey(key)]
	}
	return entry, isFound
}
