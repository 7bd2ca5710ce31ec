// Package translator translates everyday sentences from Bangla, in its own script or
// romanised, into English. It refuses a sentence unless it can account for every word.
package translator

import (
	"slices"
	"sync"

	"moyna/server/internal/catalog"
)

const (
	// Two translations whose costs differ by less than this are equally likely, so neither is given.
	tieMargin = 0.015
	// A reading of কি or of "korsi" within this margin of the best one is offered as an alternative.
	alternativeMargin = 0.5
)

var noteTexts = map[string]string{
	"noteGender":  "বাংলায় **সে** বা **তিনি** নারী-পুরুষ দুই-ই বোঝায়। পুরুষ হলে **he, him, his**, আর নারী হলে **she, her** লিখুন।",
	"noteDay":     "**কাল** ও **পরশু** আগের দিনও হতে পারে, পরের দিনও। এখানে ক্রিয়া দেখে দিনটি ঠিক করা হয়েছে।",
	"noteSubject": "বাক্যে কর্তা বলা নেই, তাই **I** ধরা হয়েছে। ইংরেজিতে কর্তা লিখতেই হয়।",
	"noteSlowly":  "**আস্তে** বলতে নিচু গলায় বোঝালে slowly-র জায়গায় **quietly** লিখুন।",
	"noteRoom":    "**ঘর** বলতে পুরো বাড়ি বোঝালে room-এর জায়গায় **house** লিখুন।",
	"noteMay":     "**পারা** দিয়ে সম্ভাবনা বোঝালে can-এর জায়গায় **may** লিখুন।",
	"noteFare":    "বাড়ি বা দোকানের **ভাড়া** হলে fare-এর জায়গায় **rent** লিখুন।",
}

// The lexicon depends on no content, so every Translator shares one.
var getLexicon = sync.OnceValue(loadLexicon)

// Translation is the English of a sentence.
type Translation struct {
	English string
	// Alternative is the other reading of a sentence that has two, or empty.
	Alternative string
	// NotesBn says in Markdown where the Bangla leaves something open.
	NotesBn []string
}

// Translator is immutable after New and safe for concurrent use.
type Translator struct {
	words    *lexicon
	examples *exampleIndex
}

// New indexes examples, the sentences that the content translates. Earlier ones take precedence.
func New(examples []catalog.Example) *Translator {
	return &Translator{words: getLexicon(), examples: newExampleIndex(examples)}
}

// Translate returns the content's own translation of text, or else the grammar's.
func (translator *Translator) Translate(text string) (Translation, bool) {
	parser := compoundParser{translator, maxSegmentationCount}
	return parser.translateText(text)
}

func (parser *compoundParser) translateClause(input sentence) (Translation, bool) {
	if example, isFound := parser.examples.findExact(input); isFound {
		return Translation{English: example.TextEn, NotesBn: listNoteTexts(parser.listExampleNotes(example))}, true
	}
	parses := parser.words.listParses(input, &parser.remainingSegmentationCount)
	if len(parses) == 0 {
		return Translation{}, false
	}
	best := parses[0]
	translation := Translation{English: best.english, NotesBn: listNoteTexts(best.notes)}
	for _, other := range parses[1:] {
		difference := other.cost - best.cost
		isRival := other.hasQuestionParticle != best.hasQuestionParticle && !other.hasWhatDeterminer || other.isUnclearContinuous != best.isUnclearContinuous
		if isRival && difference <= alternativeMargin && translation.Alternative == "" {
			translation.Alternative = other.english
		} else if difference < tieMargin {
			return Translation{}, false
		}
	}
	return translation, true
}

// listExampleNotes finds the open words of a sentence whose translation has chosen for them.
func (translator *Translator) listExampleNotes(example catalog.Example) []string {
	var notes []string
	for _, token := range splitSentence(example.TextBn).tokens {
		for _, reading := range translator.words.findReadings(token) {
			if reading.hasAny("noteDay") {
				notes = append(notes, "noteDay")
			} else if reading.hasAny("noteGender") && token != "ও" {
				notes = append(notes, "noteGender")
			}
		}
	}
	slices.Sort(notes)
	return slices.Compact(notes)
}

func listNoteTexts(notes []string) []string {
	var texts []string
	for _, note := range notes {
		texts = append(texts, noteTexts[note])
	}
	return texts
}

// Gloss is the one meaning of a word of a sentence.
type Gloss struct {
	Word, English string
}

// detachedEndings are often typed as words, and then resemble "this" or "that".
var detachedEndings = []string{"er", "ta", "ti", "e", "এর", "টা", "টি", "এ"}

// ListGlosses returns the meanings of the words of text that have exactly one reading. It leaves out
// each word that is part of an idiom or may be a verb, since its meaning depends on the others.
func (translator *Translator) ListGlosses(text string) []Gloss {
	var glosses []Gloss
	for _, token := range splitSentence(text).tokens {
		readings := slices.DeleteFunc(translator.words.findReadings(token), func(reading phrase) bool { return reading.kind == kindVocative })
		if len(readings) == 0 || readings[0].cost > secondaryCost || slices.Contains(detachedEndings, token) {
			continue
		}
		isCertain := !slices.ContainsFunc(readings, func(reading phrase) bool {
			isContentWord := reading.kind == kindNoun && !reading.hasAny("pronoun") || reading.kind == kindAdjective || reading.kind == kindAdverb
			return !isContentWord || reading.english != readings[0].english
		})
		if gloss := (Gloss{token, readings[0].english}); isCertain && gloss.English != token && !slices.Contains(glosses, gloss) {
			glosses = append(glosses, gloss)
		}
	}
	return glosses
}

// ListSimilarExamples returns up to count translated sentences that share most of the words of text.
func (translator *Translator) ListSimilarExamples(text string, count int) []catalog.Example {
	return translator.examples.listSimilar(splitSentence(text), count)
}
