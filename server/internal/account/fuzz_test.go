package account

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"
)

func FuzzNormalizedEmailIsStableAndPrintable(f *testing.F) {
	for _, seed := range []string{" Rina@Example.COM ", "Rina <rina@example.com>", `"a b"@example.com`, "a@[127.0.0.1]", "a@b.c\r\nBcc: d@e.f", "রিনা@example.com", "a\xff@b.c"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		email, err := normalizeEmail(input)
		if err != nil {
			return
		}
		require.Regexp(t, `^[!-~]+$`, email)
		require.Equal(t, 1, strings.Count(email, "@"))
		repeated, err := normalizeEmail(email)
		require.NoError(t, err)
		require.Equal(t, email, repeated)
	})
}

func FuzzNormalizedCodeHasNoSpaceOrBanglaDigit(f *testing.F) {
	for _, seed := range []string{"123456", "১২৩ ৪৫৬", "\u00a0০\t৯", "\xe0\xa7 \xa7"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		code := normalizeCode(input)
		require.False(t, strings.ContainsFunc(code, unicode.IsSpace))
		require.False(t, strings.ContainsAny(code, "০১২৩৪৫৬৭৮৯"))
	})
}

func FuzzNormalizedDisplayNameIsStable(f *testing.F) {
	for _, seed := range []string{" Rina ", "র\u200d্যাব", "বা\u09dcি", "a\u202eb", "\u200d\u200d", "\u2000e\u0301a", "a\x00b"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		name, err := normalizeDisplayName(input)
		if err != nil {
			return
		}
		require.False(t, strings.ContainsFunc(name, unicode.IsControl))
		repeated, err := normalizeDisplayName(name)
		require.NoError(t, err)
		require.Equal(t, name, repeated)
	})
}
