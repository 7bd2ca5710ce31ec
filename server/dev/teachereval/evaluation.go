package main

import (
	"context"
	"fmt"
	"os"
	"regexp"
	"slices"
	"strings"
	"time"

	"moyna/server/internal/teacher/engine"
	"moyna/server/internal/teacher/engine/bangla"
)

var (
	quoteLineRegexp     = regexp.MustCompile(`(?m)^> (.*)$`)
	contractionExpander = strings.NewReplacer(
		"can't", "cannot", "won't", "will not", "n't", " not", "'m", " am", "'re", " are", "'ve", " have", "'ll", " will",
	)
)

type score struct {
	totalCount int
	misses     []string
}

func (result *score) addOutcome(isExpected bool, description string) {
	result.totalCount++
	if !isExpected {
		result.misses = append(result.misses, strings.ReplaceAll(description, "\n", " "))
	}
}

func (result score) print(label string, isVerbose bool) {
	hitCount := result.totalCount - len(result.misses)
	fmt.Printf("%s: %d of %d, %.2f%%\n", label, hitCount, result.totalCount, 100*float64(hitCount)/float64(max(result.totalCount, 1)))
	if isVerbose {
		for _, miss := range result.misses {
			fmt.Println("  " + miss)
		}
	}
}

// readRows reads a tab-separated file, padding each row to columnCount and skipping a header row.
func readRows(path, firstColumnName string, columnCount int) ([][]string, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var rows [][]string
	for line := range strings.Lines(string(data)) {
		cells := strings.Split(strings.TrimRight(line, "\r\n"), "\t")
		if cells[0] != "" && cells[0] != firstColumnName {
			rows = append(rows, append(cells, make([]string, columnCount)...)[:columnCount])
		}
	}
	return rows, nil
}

type evaluation struct {
	teacher   *engine.Engine
	durations []time.Duration
}

func (run *evaluation) askTeacher(question string) engine.Reply {
	startTime := time.Now()
	// Answer fails only when it has a language model.
	reply, _ := run.teacher.Answer(context.Background(), question, nil)
	run.durations = append(run.durations, time.Since(startTime))
	return reply
}

func (run *evaluation) getPercentile95() time.Duration {
	if len(run.durations) == 0 {
		return 0
	}
	return slices.Sorted(slices.Values(run.durations))[len(run.durations)*95/100]
}

func normalizeReply(text string) string {
	return strings.ToLower(strings.ReplaceAll(bangla.Normalize(text), "*", ""))
}

// scoreQuestions requires the expected type and one of the substrings, ignoring case and bold marks.
func (run *evaluation) scoreQuestions(rows [][]string) score {
	var result score
	for _, row := range rows {
		reply := run.askTeacher(row[0])
		hasSubstring := slices.ContainsFunc(strings.Split(row[2], ";"), func(substring string) bool {
			return strings.Contains(normalizeReply(reply.Text), normalizeReply(strings.TrimSpace(substring)))
		})
		result.addOutcome(reply.Type == row[1] && hasSubstring, fmt.Sprintf("%s [%s: %s] => %s: %.70s", row[0], row[1], row[2], reply.Type, reply.Text))
	}
	return result
}

// correctionMarkRegexp matches struck-through words and emphasis marks.
var correctionMarkRegexp = regexp.MustCompile(`~~.*?~~ |\*`)

func buildCorrectionKey(sentence string) string {
	return strings.Join(strings.Fields(strings.Trim(contractionExpander.Replace(bangla.Normalize(sentence)), " .?!")), " ")
}

// scoreSentences sends each sentence bare. The correction must equal an accepted one, apart from
// contractions and the final punctuation mark.
func (run *evaluation) scoreSentences(rows [][]string) score {
	var result score
	for _, row := range rows {
		reply := run.askTeacher(row[0])
		var correction string
		if parts := quoteLineRegexp.FindStringSubmatch(reply.Text); parts != nil && reply.Type == engine.TypeCorrection {
			correction = correctionMarkRegexp.ReplaceAllString(parts[1], "")
		}
		isAccepted := slices.ContainsFunc(strings.Split(row[1], " / "), func(accepted string) bool {
			return buildCorrectionKey(accepted) == buildCorrectionKey(correction)
		})
		result.addOutcome(isAccepted, fmt.Sprintf("%s => %s: %s", row[0], reply.Type, correction))
	}
	return result
}
