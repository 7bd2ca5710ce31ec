package bangla

import (
	"regexp"
	"slices"
	"strings"
)

// The romaniser omits the inherent vowel, which people type as o, as a, or not at all.
var romaniser = strings.NewReplacer(strings.Split(Normalise(
	"ক্ষ,k,জ্ঞ,g,ম্ব,mb,র্ব,rb,র্য,rj,্য,,্ব,,ড়,r,ঢ়,r,য়,,"+
		"ক,k,খ,k,গ,g,ঘ,g,ঙ,n,চ,s,ছ,s,জ,j,ঝ,j,ঞ,n,ট,t,ঠ,t,ড,d,ঢ,d,ণ,n,ত,t,থ,t,দ,d,ধ,d,ন,n,"+
		"প,p,ফ,p,ব,b,ভ,b,ম,m,য,j,র,r,ল,l,শ,s,ষ,s,স,s,হ,h,ৎ,t,ং,n,"+
		"অ,o,আ,a,ই,i,ঈ,i,উ,u,ঊ,u,ঋ,ri,এ,e,ঐ,oi,ও,o,ঔ,ou,া,a,ি,i,ী,i,ু,u,ূ,u,ৃ,ri,ে,e,ৈ,oi,ো,o,ৌ,ou",
), ",")...)

var (
	typedReplacer = strings.NewReplacer(
		"ch", "s", "c", "s", "f", "p", "v", "b", "z", "j", "q", "k", "x", "ks", "ee", "i", "oo", "u",
	)
	englishRegexp   = regexp.MustCompile(`[st]ion|ture|c[eiy]|ch|c|g[eiy]|gh`)
	englishSounds   = map[string]string{"sion": "sn", "tion": "sn", "ture": "sr", "ch": "s", "c": "k", "gh": ""}
	nonLetterRegexp = regexp.MustCompile(`[^a-z]`)
	aspirateRegexp  = regexp.MustCompile(`([^aeiou])h+`)
	vowelRemover    = strings.NewReplacer("a", "", "e", "", "i", "", "o", "", "u", "", "h", "")
)

func removeRepeats(text string) string {
	return string(slices.Compact([]rune(text)))
}

// Romanise returns the sounds of Bangla or romanised Bangla text in one reduced Latin alphabet.
func Romanise(text string) string {
	if HasLetter(text) {
		text = romaniser.Replace(text)
	} else {
		text = aspirateRegexp.ReplaceAllString(typedReplacer.Replace(text), "$1")
	}
	text = strings.NewReplacer("y", "", "w", "", "ng", "n").Replace(text)
	return removeRepeats(nonLetterRegexp.ReplaceAllString(text, ""))
}

// BuildSoundKey is equal for a Bangla word and its usual romanisations: ভালো, bhalo and valo.
func BuildSoundKey(text string) string {
	return removeRepeats(strings.NewReplacer("a", "", "o", "").Replace(Romanise(text)))
}

// BuildConsonantKey is looser than BuildSoundKey: it keeps only the consonants.
func BuildConsonantKey(text string) string {
	return removeRepeats(vowelRemover.Replace(Romanise(text)))
}

// BuildLoanwordKey is equal for an English word and its spelling in the Bengali script:
// "preposition" and প্রিপজিশন.
func BuildLoanwordKey(word string) string {
	spelling := englishRegexp.ReplaceAllStringFunc(word, func(letters string) string {
		if sound, isListed := englishSounds[letters]; isListed {
			return sound
		}
		return strings.NewReplacer("c", "s", "g", "j").Replace(letters)
	})
	// English s is often voiced, and Bangla writes that sound as জ.
	return removeRepeats(strings.ReplaceAll(BuildConsonantKey(spelling), "j", "s"))
}
