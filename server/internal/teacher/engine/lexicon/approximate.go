package lexicon

import (
	"regexp"
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

const (
	minMisspeltLength   = 4
	twoEditLength       = 8
	maxLengthDifference = 2
)

// FindRomanised returns the entries that mean the Bangla word that text romanises, and that word.
func (lexicon *Lexicon) FindRomanised(text string) ([]*catalog.Word, string) {
	key := bangla.BuildKey(text)
	if strings.ContainsAny(key, "0123456789") {
		return nil, ""
	}
	// A Bangla-script misspelling sounds the same. A romanisation may add a vowel to each consonant.
	bestMeaning, bestDistance := "", len(key)/2+1
	// An English word must spell the Bangla exactly: "hat" is হাত, but "joke" is not যাকে.
	if bangla.HasLetter(key) || lexicon.FindEnglish(key) != nil {
		bestDistance = 1
	}
	soundKey := bangla.BuildSoundKey(key)
	for _, meaning := range lexicon.meaningsBySound[bangla.BuildConsonantKey(key)] {
		if bangla.BuildSoundKey(meaning) != soundKey || startsWithVowel(meaning) != startsWithVowel(key) || swapsFirstSibilant(meaning, key) ||
			addsFinalVowel(meaning, key) || addsDoubling(meaning, key) || omitsDiphthong(meaning, key) || omitsConsonant(meaning, key) {
			continue
		}
		// A compound may be typed as two words, but three words are not one.
		if strings.Count(key, " ") > strings.Count(meaning, " ")+1 {
			continue
		}
		// Two words are one only if they spell it exactly: "choto bon" is not সৎবোন.
		if strings.Count(key, " ") > strings.Count(meaning, " ") && !isSpeltAs(meaning, strings.ReplaceAll(key, " ", "")) {
			continue
		}
		distance := edlib.LCSEditDistance(bangla.Romanise(key), bangla.Romanise(meaning))
		// Romanise drops aspiration, which is all that tells ঝাল from জাল.
		if distance < bestDistance || distance == bestDistance && bestMeaning != "" && isSpeltAs(meaning, key) && !isSpeltAs(bestMeaning, key) {
			bestMeaning, bestDistance = meaning, distance
		}
	}
	if bestMeaning == "" || bangla.HasLetter(key) {
		return lexicon.wordsByMeaning[bestMeaning], bestMeaning
	}
	// Of the words that are typed alike, the learner likelier means the easier one: "ghor" is ঘর before ঘোর.
	for _, other := range lexicon.ListHomographs(key, bestMeaning) {
		if lexicon.findLowestLevel(other) < lexicon.findLowestLevel(bestMeaning) {
			bestMeaning = other
		}
	}
	return lexicon.wordsByMeaning[bestMeaning], bestMeaning
}

func (lexicon *Lexicon) findLowestLevel(meaning string) string {
	return slices.MinFunc(lexicon.wordsByMeaning[meaning], func(first, second *catalog.Word) int { return strings.Compare(first.CEFR, second.CEFR) }).CEFR
}

// ListHomographs returns the meanings, other than meaning, that text spells just as well: "kola" is কলা and কোলা.
func (lexicon *Lexicon) ListHomographs(text, meaning string) []string {
	key := bangla.BuildKey(text)
	return slices.DeleteFunc(slices.Clone(lexicon.meaningsBySound[bangla.BuildConsonantKey(key)]), func(other string) bool {
		return other == meaning || !isSpeltAs(other, key) || startsWithVowel(other) != startsWithVowel(key) ||
			strings.HasSuffix(other, "ো") && !strings.HasSuffix(key, "o") || addsDoubling(other, key) || omitsConsonant(other, key)
	})
}

// FindMisspelt returns the entries of the most common headword within one edit of text, or two
// edits of a long text.
func (lexicon *Lexicon) FindMisspelt(text string) []*catalog.Word {
	key := bangla.BuildKey(text)
	if len(key) < minMisspeltLength || strings.Contains(key, " ") {
		return nil
	}
	bestHeadword, bestDistance := "", 2
	if len(key) >= twoEditLength {
		bestDistance = 3
	}
	for _, headword := range lexicon.headwords {
		lengthDifference := max(len(headword)-len(key), len(key)-len(headword))
		if lengthDifference > maxLengthDifference || headword[0] != key[0] {
			continue
		}
		if distance := edlib.OSADamerauLevenshteinDistance(key, headword); distance < bestDistance {
			bestHeadword, bestDistance = headword, distance
		}
	}
	return lexicon.wordsByHeadword[bestHeadword]
}

// startsWithVowel tells অভিনন্দন from বিনোদন, whose sound keys are equal.
func startsWithVowel(text string) bool {
	return strings.IndexAny(bangla.Romanise(text), "aeiou") == 0
}

// swapsFirstSibilant tells "shala" from চালা. A plain "s" is typed for either sound.
func swapsFirstSibilant(meaning, typed string) bool {
	return strings.HasPrefix(typed, "sh") && strings.IndexAny(meaning, "চছ") == 0 || strings.HasPrefix(typed, "ch") && strings.IndexAny(meaning, "শষস") == 0
}

// addsFinalVowel tells "shala" from শাল.
func addsFinalVowel(meaning, typed string) bool {
	return strings.HasSuffix(typed, "a") && !strings.HasSuffix(bangla.Romanise(meaning), "a")
}

var splitDiphthongRegexp = regexp.MustCompile(`o[^aeiouwy ]+u`)

// omitsDiphthong tells "shoshur" from সৌর: no consonant is typed inside ৌ.
func omitsDiphthong(meaning, typed string) bool {
	return strings.Contains(meaning, "ৌ") && splitDiphthongRegexp.MatchString(typed)
}

var doubledConsonantRegexp = regexp.MustCompile(`bb|dd|gg|jj|kk|ll|mm|nn|pp|tt`)

// addsDoubling tells "bonna" from বোনা: a doubled letter is typed for a conjunct.
func addsDoubling(meaning, typed string) bool {
	return doubledConsonantRegexp.MatchString(typed) && !strings.ContainsAny(meaning, "্ঃং")
}

// omitsConsonant tells "jam" from হ্যাম, "basa" from বয়স and "ada" from আড্ডা, whose sound keys are equal.
func omitsConsonant(meaning, typed string) bool {
	return !bangla.HasLetter(typed) && (strings.HasPrefix(meaning, "হ") && !strings.HasPrefix(typed, "h") && !strings.HasPrefix(typed, "r") ||
		strings.Contains(meaning, bangla.Normalize("য়")) && !strings.ContainsAny(typed, "yweoi") ||
		strings.Contains(meaning, "ড্ড") && !strings.Contains(typed, "dd"))
}

var (
	vowelRemover = strings.NewReplacer("O", "", "o", "")
	// ব is silent in শ্বশুর and জ্বর.
	silentLetterRemover = strings.NewReplacer("sw", "s", "jw", "j")
)

// isSpeltAs reports whether typed is the usual romanisation of meaning, letter for letter.
func isSpeltAs(meaning, typed string) bool {
	spelling, typedSpelling := vowelRemover.Replace(bangla.ListRomanisations(meaning)[0]), vowelRemover.Replace(bangla.RespellTyped(typed))
	return spelling == typedSpelling || silentLetterRemover.Replace(spelling) == typedSpelling
}
