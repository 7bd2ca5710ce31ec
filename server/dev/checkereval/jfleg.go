package main

import (
	"fmt"
	"math"
	"math/rand/v2"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/checker"
)

const (
	referenceCount = 4
	maxOrder       = 4
	iterationCount = 500
)

// JFLEG is split into Penn Treebank tokens, which the checker would take for spacing errors.
var (
	detachedRegexp = regexp.MustCompile(` ([,.!?;:)%]|(?:n't|'s|'m|'re|'ve|'ll|'d)\b)|([($]) `)
	attachedRegexp = regexp.MustCompile(`([,.!?;:)%]+(?: |$)|(?:n't|'s|'m|'re|'ve|'ll|'d)\b)|([($])`)
)

// correctSentence returns the tokens after the checker's replacements.
func correctSentence(tokenised, kind string) []string {
	text := detachedRegexp.ReplaceAllString(strings.TrimSpace(tokenised), "$1$2")
	findings := slices.DeleteFunc(listFindings(text), func(finding checker.Finding) bool { return finding.Replacement == nil })
	if len(findings) == 0 {
		return strings.Fields(tokenised)
	}
	for _, finding := range findings {
		printFinding(kind, text, finding)
	}
	return strings.Fields(attachedRegexp.ReplaceAllString(checker.Apply(text, findings), " $1$2 "))
}

func readLines(path string) ([]string, error) {
	data, err := os.ReadFile(path)
	return slices.Collect(strings.Lines(string(data))), err
}

func evaluateJFLEG(directory string) error {
	sources, err := readLines(filepath.Join(directory, "dev", "dev.src"))
	if err != nil {
		return err
	}
	var references [referenceCount][]string
	changedCount := 0
	for index := range references {
		if references[index], err = readLines(filepath.Join(directory, "dev", fmt.Sprintf("dev.ref%d", index))); err != nil {
			return err
		}
		for _, reference := range references[index] {
			if !slices.Equal(correctSentence(reference, "ALARM"), strings.Fields(reference)) {
				changedCount++
			}
		}
	}
	unchanged, corrected := make([][]string, len(sources)), make([][]string, len(sources))
	for index, source := range sources {
		unchanged[index], corrected[index] = strings.Fields(source), correctSentence(source, "EDIT")
	}
	fmt.Printf("GLEU (target 46.5 or more): %.2f; unchanged text: %.2f\n",
		calculateGLEU(corrected, sources, references), calculateGLEU(unchanged, sources, references))
	printShare("Corrected sentences changed (target 5% or less)", changedCount, referenceCount*len(sources))
	return nil
}

// statistics holds one sentence's terms of GLEU (Napoles et al., 2016), against one reference.
type statistics struct {
	length, referenceLength  int
	matchCounts, totalCounts [maxOrder]int
}

func countNGrams(tokens []string, order int) map[string]int {
	counts := map[string]int{}
	for start := 0; start+order <= len(tokens); start++ {
		counts[strings.Join(tokens[start:start+order], " ")]++
	}
	return counts
}

// collectStatistics rewards n-grams of the reference, and penalises those that only the source has.
func collectStatistics(hypothesis, source, reference []string) statistics {
	result := statistics{length: len(hypothesis), referenceLength: len(reference)}
	for index := range maxOrder {
		sourceCounts, referenceCounts, matchCount := countNGrams(source, index+1), countNGrams(reference, index+1), 0
		for nGram, count := range countNGrams(hypothesis, index+1) {
			matchCount += min(count, referenceCounts[nGram])
			if referenceCounts[nGram] == 0 {
				matchCount -= min(count, sourceCounts[nGram])
			}
		}
		result.matchCounts[index], result.totalCounts[index] = max(0, matchCount), max(0, len(hypothesis)-index)
	}
	return result
}

// calculateGLEU averages over random choices of one reference per sentence, as JFLEG's gleu.py does.
func calculateGLEU(hypotheses [][]string, sources []string, references [referenceCount][]string) float64 {
	bySentence := make([][referenceCount]statistics, len(sources))
	for index, source := range sources {
		for choice := range references {
			bySentence[index][choice] = collectStatistics(hypotheses[index], strings.Fields(source), strings.Fields(references[choice][index]))
		}
	}
	random, scoreSum := rand.New(rand.NewPCG(1, 1)), 0.0
	for range iterationCount {
		var total statistics
		for _, choices := range bySentence {
			chosen := choices[random.IntN(referenceCount)]
			total.length += chosen.length
			total.referenceLength += chosen.referenceLength
			for index := range maxOrder {
				total.matchCounts[index] += chosen.matchCounts[index]
				total.totalCounts[index] += chosen.totalCounts[index]
			}
		}
		logScore := min(0, 1-float64(total.referenceLength)/float64(total.length))
		for index := range maxOrder {
			logScore += math.Log(float64(total.matchCounts[index])/float64(total.totalCounts[index])) / maxOrder
		}
		scoreSum += math.Exp(logScore)
	}
	return 100 * scoreSum / iterationCount
}
