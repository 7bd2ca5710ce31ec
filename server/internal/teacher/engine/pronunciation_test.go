package engine_test

import "testing"

func TestCourseWordIsRespeltAsOnItsEntry(t *testing.T) {
	assertReplies(t, map[string]string{"how to pronounce water": "**ওয়া**টার"})
}
