// Command translate prints the grammar's translation of each line of standard input, after a tab.
// It loads no content, so it shows what the translator does with a sentence that no lesson has.
package main

import (
	"bufio"
	"fmt"
	"os"
	"strings"

	"moyna/server/internal/teacher/engine/translator"
)

func main() {
	grammar := translator.New(nil)
	for scanner := bufio.NewScanner(os.Stdin); scanner.Scan(); {
		text, _, _ := strings.Cut(scanner.Text(), "\t")
		translation, _ := grammar.Translate(text)
		fmt.Printf("%s\t%s\t%s\n", scanner.Text(), translation.English, translation.Alternative)
	}
}
