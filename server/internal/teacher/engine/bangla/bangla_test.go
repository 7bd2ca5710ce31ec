package bangla_test

import (
	"slices"
	"testing"

	"moyna/server/internal/teacher/engine/bangla"
)

func TestBuildKeyIgnoresEncoding(t *testing.T) {
	for _, pair := range [][2]string{{"বা\u09DCি", "বা\u09A1\u09BCি"}, {"হঠাৎ", "হঠাত্\u200D"}, {"আম", "অ\u09BEম"}} {
		if bangla.BuildKey(pair[0]) != bangla.BuildKey(pair[1]) {
			t.Errorf("keys of %+q and %+q differ", pair[0], pair[1])
		}
	}
}

func TestSplitWordsSeparatesAnEndingFromAnEnglishWord(t *testing.T) {
	if words := bangla.SplitWords("Honestএর মানে?"); !slices.Equal(words, []string{"honest", "এর", "মানে"}) {
		t.Errorf("words = %q", words)
	}
}

func TestBuildSoundKeyMatchesRomanisations(t *testing.T) {
	for romanised, word := range map[string]string{"bhalo": "ভালো", "valo": "ভালো", "shahosh": "সাহস", "shopno": "স্বপ্ন"} {
		if bangla.BuildSoundKey(romanised) != bangla.BuildSoundKey(word) {
			t.Errorf("keys of %q and %q differ", romanised, word)
		}
	}
}

func TestBuildLoanwordKeyMatchesTheBanglaSpelling(t *testing.T) {
	if bangla.BuildLoanwordKey("preposition") != bangla.BuildLoanwordKey("প্রিপজিশন") {
		t.Errorf("key = %q", bangla.BuildLoanwordKey("preposition"))
	}
}
