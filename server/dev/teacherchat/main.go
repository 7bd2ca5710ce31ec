// Command teacherchat answers the messages on standard input, one per line, without a language model.
// A line that starts with "+ " continues the conversation of the line before; any other starts a new one.
package main

import (
	"bufio"
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"log"
	"os"
	"strings"
	"time"

	"moyna/server/dev/teachercorpus"
	"moyna/server/internal/teacher"
	"moyna/server/internal/teacher/engine"
)

type exchange struct {
	Message    string        `json:"message"`
	Type       string        `json:"type"`
	Text       string        `json:"text"`
	Links      []engine.Link `json:"links"`
	DurationMs float64       `json:"durationMs"`
}

func main() {
	contentDirectory := flag.String("content", "../content", "content directory")
	isJSON := flag.Bool("json", false, "print one JSON object per message")
	flag.Parse()

	corpus, err := teachercorpus.Load(*contentDirectory)
	if err != nil {
		log.Fatal(err)
	}
	teacherEngine := engine.New(corpus, engine.Options{})

	var history []engine.Message
	lines := bufio.NewScanner(os.Stdin)
	for lines.Scan() {
		message, isContinued := strings.CutPrefix(strings.TrimSpace(lines.Text()), "+ ")
		if message == "" {
			continue
		}
		if !isContinued {
			history = nil
		}
		startTime := time.Now()
		reply, err := teacherEngine.Answer(context.Background(), message, history)
		if err != nil {
			log.Fatal(err)
		}
		result := exchange{message, reply.Type, teacher.TruncateReply(reply.Text), reply.Links, time.Since(startTime).Seconds() * 1000}
		history = append(history, engine.Message{Role: engine.RoleUser, Text: message}, engine.Message{Role: engine.RoleTeacher, Text: result.Text})
		if err := printExchange(result, *isJSON); err != nil {
			log.Fatal(err)
		}
	}
	if err := lines.Err(); err != nil {
		log.Fatal(err)
	}
}

func printExchange(result exchange, isJSON bool) error {
	if isJSON {
		return json.NewEncoder(os.Stdout).Encode(result)
	}
	_, err := fmt.Printf("=== %s\n[%s] %v\n%s\n\n", result.Message, result.Type, result.Links, result.Text)
	return err
}
