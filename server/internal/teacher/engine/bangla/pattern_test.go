package bangla

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPatternMatchesEachKindOfAlternative(t *testing.T) {
	pattern := CompilePattern(`tenses?|the`, `(very )?good`, `\w+ing`, `\d+`, `(ha)+`, `(?i:OK)`, `^ami (\S+ ){0,2}chai$`, `ইংরে?া?জ\S*`)
	for _, key := range []string{"a tense", "the end", "good", "very good", "i am going", "class 9", "haha", "ok", "ami pani chai", "ইংরেজিতে বলুন"} {
		assert.True(t, pattern.MatchString(key), key)
	}
}

func TestPatternMatchesOnlyWholeWords(t *testing.T) {
	assert.False(t, CompilePattern(`tense|the`).MatchString("intense weather"))
}

func TestRequiredLiteralsOmitOptionalText(t *testing.T) {
	assert.Equal(t, []string{"go", "sleep"}, CompilePattern(`(please )?go|sleep(ing)?`).requiredLiterals)
}
