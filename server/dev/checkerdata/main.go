// Command checkerdata generates the checker's word tables. docs/checker.md names its sources.
package main

import (
	"bytes"
	"compress/gzip"
	"errors"
	"flag"
	"fmt"
	"log"
	"maps"
	"math"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

	"moyna/server/dev/samples"
	"moyna/server/internal/checker/lexicon"
)

const (
	// contentWeight is the content's share of each probability. The rest comes from SymSpell's counts.
	contentWeight = 0.5
	// contentDiscount lowers each count in the content, which is too small to trust a single occurrence.
	contentDiscount = 0.75
	// listedPairShare estimates how much of running text SymSpell's pairs cover.
	listedPairShare = 0.7
	// minProbability is that of a word in the largest ESDB size that no source counts.
	minProbability = 3e-10
)

func main() {
	esdbPath := flag.String("esdb", "", "scowl.txt, which `make scowl.txt` builds in a checkout of en-wl/wordlist")
	symSpellDirectory := flag.String("symspell", "", "the SymSpell directory in a checkout of wolfgarbe/SymSpell")
	contentDirectory := flag.String("content", "../content", "content directory")
	outputDirectory := flag.String("output", "internal/checker/lexicon/data", "directory for the tables")
	flag.Parse()

	content, contentError := samples.Load(*contentDirectory)
	counts, countError := countUsage(slices.Concat(content.Sentences, content.Essays))
	esdb, esdbError := readESDB(*esdbPath)
	wordShares, wordError := readShares(filepath.Join(*symSpellDirectory, "frequency_dictionary_en_82_765.txt"))
	pairShares, pairError := readShares(filepath.Join(*symSpellDirectory, "frequency_bigramdictionary_en_243_342.txt"))
	if err := errors.Join(contentError, countError, esdbError, wordError, pairError); err != nil {
		log.Fatal(err)
	}
	words := buildVocabulary(content.Words, esdb, counts)
	if err := errors.Join(
		writeTable(*outputDirectory, "words", words.listWordRows(counts, wordShares)),
		writeTable(*outputDirectory, "lexemes", words.listLexemeRows()),
		writeTable(*outputDirectory, "pairs", words.listPairRows(counts, pairShares)),
	); err != nil {
		log.Fatal(err)
	}
}

// readShares reads lines of words and a count, and returns each line's share of all counts.
func readShares(path string) (map[string]float64, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	shares, total := map[string]float64{}, 0.0
	for line := range strings.Lines(strings.TrimPrefix(string(data), "\ufeff")) {
		fields := strings.Fields(line)
		count, err := strconv.ParseFloat(fields[len(fields)-1], 64)
		if err != nil {
			return nil, fmt.Errorf("read path=%s: %w", path, err)
		}
		shares[strings.Join(fields[:len(fields)-1], "\t")] = count
		total += count
	}
	for key := range shares {
		shares[key] /= total
	}
	return shares, nil
}

func (counts *usage) mixProbability(contentCount int, outsideShare float64) float64 {
	contentShare := max(0, float64(contentCount)-contentDiscount) / float64(counts.tokenCount)
	return contentWeight*contentShare + (1-contentWeight)*outsideShare
}

func formatProbability(probability float64) string {
	return strconv.Itoa(int(math.Round(-10 * math.Log10(probability))))
}

func (v *vocabulary) listWordRows(counts *usage, shares map[string]float64) []string {
	var rows []string
	for _, key := range slices.Sorted(maps.Keys(v.wordsByKey)) {
		entry := v.wordsByKey[key]
		floor := minProbability * math.Pow(10, float64(largestSize-entry.size)/15)
		traits := slices.DeleteFunc(slices.Sorted(maps.Keys(entry.traits)), func(trait lexicon.Trait) bool { return !entry.traits[trait] })
		cells := []string{entry.spelling, formatProbability(max(floor, counts.mixProbability(counts.wordCounts[key], shares[key]))), string(traits)}
		if classCounts, isUsed := counts.classCounts[key]; isUsed {
			for _, count := range classCounts {
				cells = append(cells, strconv.Itoa(min(count, math.MaxUint16)))
			}
		}
		rows = append(rows, strings.Join(cells, "\t"))
	}
	return rows
}

func (v *vocabulary) listLexemeRows() []string {
	var rows []string
	for _, entry := range v.lexemes {
		cells := []string{lexicon.ClassNames[entry.class]}
		for _, variants := range entry.forms {
			cells = append(cells, strings.Join(variants, "/"))
		}
		rows = append(rows, strings.Join(cells, "\t"))
	}
	return rows
}

func (v *vocabulary) listPairRows(counts *usage, shares map[string]float64) []string {
	contentCounts := map[string]int{}
	for pair, count := range counts.pairCounts {
		contentCounts[pair[0]+"\t"+pair[1]] = count
	}
	pairs := slices.AppendSeq(slices.Collect(maps.Keys(shares)), maps.Keys(contentCounts))
	slices.Sort(pairs)
	var rows []string
	for _, pair := range slices.Compact(pairs) {
		if first, second, _ := strings.Cut(pair, "\t"); v.wordsByKey[first] != nil && v.wordsByKey[second] != nil {
			rows = append(rows, pair+"\t"+formatProbability(counts.mixProbability(contentCounts[pair], shares[pair]*listedPairShare)))
		}
	}
	return rows
}

func writeTable(directory, name string, rows []string) error {
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	if _, err := writer.Write([]byte(strings.Join(rows, "\n") + "\n")); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	fmt.Printf("%s: %d rows, %d bytes\n", name, len(rows), buffer.Len())
	return os.WriteFile(filepath.Join(directory, name+".tsv.gz"), buffer.Bytes(), 0o644)
}
