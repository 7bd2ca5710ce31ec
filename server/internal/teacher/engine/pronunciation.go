package engine

import (
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
	"moyna/server/internal/teacher/engine/bangla"
)

const (
	formSoundText = "My dictionary has the sound of **%s** only, and not of its other forms, so I will not guess " +
		"(শুধু মূল শব্দটির উচ্চারণ আমার জানা; অন্য রূপের উচ্চারণ আলাদা হতে পারে)."
	otherSoundText = " Its sound depends on its use (ব্যবহারভেদে উচ্চারণ বদলায়): %s."
)

// describePronunciation declines an inflected term, because an entry has only its headword's sound.
func describePronunciation(term string, words []*catalog.Word) answer {
	word := words[0]
	if !strings.EqualFold(term, word.Headword) && slices.ContainsFunc(word.InflectedForms, func(form string) bool { return strings.EqualFold(form, term) }) {
		return declineFormPronunciation(words)
	}
	introduction := fmt.Sprintf(pronunciationText, word.Headword, word.IPA)
	if sound := bangla.Respell(word.Headword, word.IPA); sound != "" {
		introduction += fmt.Sprintf(banglaSoundText, sound)
	}
	return createWordAnswer(introduction+describeHeteronyms(words), words)
}

// describeHeteronyms returns "" unless entries with the headword of words[0] differ in sound, as those of "live" do.
func describeHeteronyms(words []*catalog.Word) string {
	var sounds []string
	hasOtherSound := false
	for _, word := range words {
		if word.Headword == words[0].Headword {
			sounds = append(sounds, fmt.Sprintf("%s /%s/", word.POS, word.IPA))
			hasOtherSound = hasOtherSound || word.IPA != words[0].IPA
		}
	}
	if !hasOtherSound {
		return ""
	}
	return fmt.Sprintf(otherSoundText, strings.Join(sounds, ", "))
}

func declineFormPronunciation(words []*catalog.Word) answer {
	result := createWordAnswer(fmt.Sprintf(formSoundText, words[0].Headword), takeFirst(words, 1))
	result.Type = TypeUnknown
	return result
}
