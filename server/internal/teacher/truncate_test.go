package teacher_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/teacher"
)

func TestReplyOf1200CodePointsIsKept(t *testing.T) {
	text := strings.Repeat("ক", 1200)

	assert.Equal(t, text, teacher.TruncateReply(text))
}

func TestLongReplyIsCutAtWhitespace(t *testing.T) {
	prefix := strings.Repeat("a", 1195)

	assert.Equal(t, prefix+"…", teacher.TruncateReply(prefix+" লক্ষ্মী"))
}

func TestLongReplyWithoutWhitespaceIsCutAtTheLimit(t *testing.T) {
	assert.Equal(t, strings.Repeat("ক", 1199)+"…", teacher.TruncateReply(strings.Repeat("ক", 1201)))
}
