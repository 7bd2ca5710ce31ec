// Command checkereval measures the checker. docs/checker.md describes each measure.
package main

import (
	"context"
	"flag"
	"fmt"
	"log"
	"strings"

	"moyna/server/dev/samples"
	"moyna/server/internal/checker"
	"moyna/server/internal/checker/syntax"
)

var isVerbose = flag.Bool("misses", false, "print each missed error, wrong replacement and false alarm")

func main() {
	jflegDirectory := flag.String("jfleg", "", "checkout of keisks/jfleg, of which only dev/ is read")
	paragraphsPath := flag.String("paragraphs", "", "file of paragraphs with each error marked as {wrong>right/other right}")
	contentDirectory := flag.String("content", "", "content directory, whose English is searched for false alarms")
	text := flag.String("text", "", "text whose labels and findings are printed")
	flag.Parse()

	if *jflegDirectory+*paragraphsPath+*contentDirectory+*text == "" {
		log.Fatal("pass -jfleg, -paragraphs, -content or -text")
	}
	explainText(*text)
	for _, evaluation := range []struct {
		path string
		run  func(path string) error
	}{{*jflegDirectory, evaluateJFLEG}, {*paragraphsPath, evaluateParagraphs}, {*contentDirectory, evaluateContent}} {
		if evaluation.path == "" {
			continue
		}
		if err := evaluation.run(evaluation.path); err != nil {
			log.Fatal(err)
		}
	}
}

func explainText(text string) {
	sentences, _ := syntax.AnalyseText(text)
	for _, sentence := range sentences {
		for _, token := range sentence.Tokens {
			fmt.Printf("%-14s %s\n", token.Text, strings.Join(token.ListLabels(), " "))
		}
	}
	for _, finding := range listFindings(text) {
		fmt.Printf("%s: %s\n  %s\n", finding.RuleID, checker.Apply(text, []checker.Finding{finding}), finding.ReasonBn)
	}
}

func listFindings(text string) []checker.Finding {
	// Check fails only when its context ends.
	findings, _ := checker.Check(context.Background(), text)
	return findings
}

func printShare(name string, count, total int) {
	fmt.Printf("%s: %d of %d (%.2f%%)\n", name, count, total, 100*float64(count)/float64(max(1, total)))
}

// printFinding shows a finding among the words around it.
func printFinding(kind, text string, finding checker.Finding) {
	if !*isVerbose {
		return
	}
	const contextLength = 45
	codePoints, replacement := []rune(text), "?"
	if finding.Replacement != nil {
		replacement = *finding.Replacement
	}
	fmt.Printf("%s %s %q\n", kind, finding.RuleID, fmt.Sprintf("%s{%s>%s}%s",
		string(codePoints[max(0, finding.Start-contextLength):finding.Start]), string(codePoints[finding.Start:finding.End]),
		replacement, string(codePoints[finding.End:min(len(codePoints), finding.End+contextLength)])))
}

func evaluateContent(directory string) error {
	content, err := samples.Load(directory)
	if err != nil {
		return err
	}
	printShare("Dictionary and course sentences with a finding", countFlaggedTexts(content.Sentences), len(content.Sentences))
	printShare("Model answers with a finding", countFlaggedTexts(content.Essays), len(content.Essays))
	return nil
}

func countFlaggedTexts(texts []string) (flaggedCount int) {
	for _, text := range texts {
		findings := listFindings(text)
		for _, finding := range findings {
			printFinding("ALARM", text, finding)
		}
		flaggedCount += min(1, len(findings))
	}
	return flaggedCount
}
