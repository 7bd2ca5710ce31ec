package main

import (
	"context"
	"fmt"
	"runtime"
	"strings"
	"syscall"
	"time"

	"moyna/server/internal/teacher/engine"
)

const (
	maxQuestionLength = 500
	maxHistoryLength  = 10
	maxReplyLength    = 1200
	repetitionCount   = 5
)

// Each of these is a prefix and a unit that is repeated up to the longest question allowed.
var costlyMessages = [][2]string{
	{"", "I is. "}, {"Check: ", "he go "}, {"", "a "}, {"", "i "}, {"", "qzxv wkjh "}, {"", "ami kal school e jabo "}, {"", "আমি ভাত খাই "}, {"translate ", "ami jabo "},
	{"", "since for tense voice noun verb "}, {"", "mane ki "}, {"meaning of ", "honset "}, {"Passive: ", "man of "}, {"", "passive "}, {"", `"a" `},
	{"", "He ___ (go) "}, {"Narration: ", `he said, "`}, {"", "kivabe bolbo "}, {"translate to bangla: ", "the "}, {"", "aro example dao "}, {"paragraph ", "bhalobashar golpo "},
}

// costlySentences are short enough for the solver to parse.
var costlySentences = []string{
	"Passive: The man of the man and the man of the man and the man of the man and the fish fish fish.",
	"Simple: Fish that fish that fish that fish that fish that fish that fish that fish and fish fish, fish fish.",
	`Narration: He said, "I think he says she thinks we know they say he thinks I know she says we think he is."`,
	"Tag: Men who fish and men who fish and men who fish and men who fish and men who fish fish.",
}

func repeatUpTo(prefix, unit string, length int) string {
	return string([]rune(prefix + strings.Repeat(unit, length))[:length])
}

func readCPUTime() time.Duration {
	var usage syscall.Rusage
	// Getrusage fails only for an invalid first argument.
	_ = syscall.Getrusage(syscall.RUSAGE_SELF, &usage)
	return time.Duration(usage.Utime.Nano() + usage.Stime.Nano())
}

// printWorstCost sends each message with a full history of the same text, and averages the process's CPU time.
func (run *evaluation) printWorstCost() {
	messages := costlySentences
	for _, parts := range costlyMessages {
		messages = append(messages, repeatUpTo(parts[0], parts[1], maxQuestionLength), repeatUpTo(parts[0], parts[1], maxQuestionLength/4))
	}
	var worstDuration time.Duration
	var worstMessage string
	for _, message := range messages {
		var history []engine.Message
		for range maxHistoryLength / 2 {
			text := repeatUpTo("", message, maxReplyLength)
			history = append(history, engine.Message{Role: engine.RoleUser, Text: text}, engine.Message{Role: engine.RoleTeacher, Text: text})
		}
		// Otherwise collecting the whole index would be charged to one message.
		runtime.GC()
		startCPUTime := readCPUTime()
		for range repetitionCount {
			// Answer fails only when it has a language model or a deadline.
			_, _ = run.teacher.Answer(context.Background(), message, history)
		}
		if duration := (readCPUTime() - startCPUTime) / repetitionCount; duration > worstDuration {
			worstDuration, worstMessage = duration, message
		}
	}
	fmt.Printf("Costliest of %d messages at the limits (budget 50 ms of CPU): %v for %.40q\n", len(messages), worstDuration.Round(100*time.Microsecond), worstMessage)
}
