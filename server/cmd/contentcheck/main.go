// Command contentcheck validates a content directory and prints one line per problem.
package main

import (
	"fmt"
	"os"
	"strings"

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
	if len(problems) == 0 {
		problems = append(catalog.FindLengthBias(content), catalog.FindPositionBias(content)...)
	}
	for _, problem := range problems {
		fmt.Println(problem)
	}
	if len(problems) > 0 {
		exitWithError(fmt.Sprintf("problem count: %d", len(problems)))
	}
	itemCounts := map[*catalog.Kind]int{}
	for _, entry := range content {
		itemCounts[catalog.GetKind(entry.Item)]++
	}
	var counts []string
	for _, kind := range catalog.ListKinds() {
		counts = append(counts, fmt.Sprintf("%s=%d", kind.Name, itemCounts[kind]))
	}
	fmt.Println("valid:", strings.Join(counts, " "))
}

func exitWithError(message string) {
	fmt.Fprintln(os.Stderr, message)
	os.Exit(1)
}
