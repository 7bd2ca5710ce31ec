package engine_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

// The second question is answered with the first in its history.
func FuzzEveryQuestionGetsAReply(f *testing.F) {
	for _, seed := range []string{
		"What does honest mean?", "সাহস এর ইংরেজি কী", "Is this correct: He go to school every day.", "since আর for এর পার্থক্য কী?",
		"Write a paragraph on my village", `translate "তোমার নাম কী?"`, "bhalo mane ki", "I didn't went; she's a honest girls",
		"opposite of honest", "İK ſ ẞ", "্\u200d়", `"" '' ?`, "\x00",
		"", " ", "'", "😀", "he go, isn't it?", "মানে", `check: "a" or "an`, "one of", "more", "the word",
	} {
		f.Add(seed, "another example")
		f.Add("honest মানে কী?", seed)
	}
	f.Fuzz(func(t *testing.T, firstQuestion, secondQuestion string) {
		// The conversion replaces invalid UTF-8, as decoding a request does.
		reply := askInOrder(t, string([]rune(firstQuestion)), string([]rune(secondQuestion)))

		require.NotEmpty(t, reply.Type)
		require.NotEmpty(t, reply.Text)
		require.True(t, utf8.ValidString(reply.Text), "reply is %q", reply.Text)
	})
}
