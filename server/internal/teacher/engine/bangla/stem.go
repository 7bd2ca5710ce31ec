package bangla

import (
	"regexp"
	"strings"
	"unicode/utf8"
)

var (
	emphaticEndings = SplitWords("ই ও")
	caseEndings     = SplitWords("র ের য়ের কে রে ে য় য়ে তে েতে")
	numberEndings   = SplitWords("টি টা টুকু খানা গুলো গুলি গুলা রা েরা দের জন ভাবে")
	verbEndings     = SplitWords(`ি ো ে েন ুন ন ই ও য় তে লে ার ব বো বে বেন ল লো লাম লেন ত তাম তেন
		ছি ছ ছো ছে ছেন ছিল ছিলে ছিলাম ছিলেন চ্ছি চ্ছ চ্ছো চ্ছে চ্ছেন চ্ছিল চ্ছিলাম চ্ছিলেন
		েছি েছ েছো েছে েছেন েছিল েছিলে েছিলাম েছিলেন য়ে য়েছি য়েছ য়েছে য়েছেন য়েছিল য়েছিলাম
		িয়ে িয়েছি িয়েছে িয়েছেন িয়েছিল িয়েছিলাম িনি েনি েননি`)
	verbalNounEndings = SplitWords("া ওয়া ানো")
	irregularRoots    = map[string]string{"গে": "যা", "গি": "যা", "এস": "আস", "এন": "আন"}

	// Conjugation raises a root's last vowel: লেখা gives লিখি, and রাখা gives রেখে.
	loweredVowels   = strings.NewReplacer("ি", "ে", "ু", "ো", "ে", "া", "উ", "ও")
	lastVowelRegexp = regexp.MustCompile(`[িুেউ][^িুেউ ]*$`)
)

func removeEndings(words, endings []string) []string {
	var stems []string
	for _, word := range words {
		for _, ending := range endings {
			if stem, hasEnding := strings.CutSuffix(word, ending); hasEnding && utf8.RuneCountInString(stem) > 1 {
				stems = append(stems, stem)
			}
		}
	}
	return stems
}

func joinEnding(root, ending string) string {
	return strings.ReplaceAll(root+ending, "াা", "া")
}

// ListStems returns normalised text and then the dictionary forms that it may inflect. The list
// overgenerates, so the caller takes the first form that it knows.
func ListStems(text string) []string {
	forms := []string{text}
	forms = append(forms, removeEndings(forms, emphaticEndings)...)
	roots := removeEndings(forms, verbEndings)
	forms = append(forms, removeEndings(forms, caseEndings)...)
	forms = append(forms, removeEndings(forms, numberEndings)...)
	for _, root := range roots {
		if irregularRoot, isIrregular := irregularRoots[root]; isIrregular {
			root = irregularRoot
		}
		loweredRoot := lastVowelRegexp.ReplaceAllStringFunc(root, loweredVowels.Replace)
		for _, ending := range verbalNounEndings {
			forms = append(forms, joinEnding(root, ending), joinEnding(loweredRoot, ending))
		}
	}
	return forms
}
