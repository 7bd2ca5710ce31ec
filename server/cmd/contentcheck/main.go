// Command contentcheck validates a content directory and prints one line per problem.
package main

import (
	"fmt"
	"os"

	"moyna/server/internal/catalog"
)

func main() {
	if len(os.Args) != 2 {
		exitWithError("usage: contentcheck CONTENT_DIRECTORY")
	}
	if _, err := os.ReadDir(os.Args[1]); err != nil {
		exitWithError(err.Error())
	}
	content, problems := catalog.Load(os.DirFS(os.Args[1]))
	for _, problem := range problems {
		fmt.Println(problem)
	}
	if len(problems) > 0 {
		exitWithError(fmt.Sprintf("problem count: %d", len(problems)))
	}
	fmt.Printf("valid: %d units, %d dictionary rows, %d model answers, %d grammar topics, "+
		"%d listening items, %d tongue twisters, %d teacher answers\n",
		len(content.Units), len(content.Words), len(content.ModelAnswers), len(content.GrammarTopics),
		len(content.ListeningItems), len(content.TongueTwisters), len(content.TeacherAnswers))
}

func exitWithError(message string) {
	fmt.Fprintln(os.Stderr, message)
	os.Exit(1)
}
