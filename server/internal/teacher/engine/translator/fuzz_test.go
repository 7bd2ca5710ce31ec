package translator_test

import (
	"strings"
	"testing"

	"moyna/server/internal/teacher/engine/translator"
)

func FuzzTranslateLeavesNoTemplateSyntax(f *testing.F) {
	for _, text := range []string{"আমি ভাত খাই", "amar khub jor", "বড় হয়ে হাত ধোও", "১০টায় ৫ কেজি, না?", "\xff ki"} {
		f.Add(text)
	}
	subject := translator.New(nil)
	f.Fuzz(func(t *testing.T, text string) {
		if translation, _ := subject.Translate(text); strings.ContainsAny(translation.English, "{}[]<>@%") {
			t.Errorf("Translate(%q) = %q", text, translation.English)
		}
	})
}
