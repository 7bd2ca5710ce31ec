package catalog

import (
	"fmt"
	"regexp"
	"strings"
)

// MaxChunkByteCount is the limit of a chunk's uncompressed body, which the app stores in one row.
const MaxChunkByteCount = 256 * 1024

var chunkIDPattern = regexp.MustCompile(`^[a-z0-9-]{1,100}$`)

// Installed apps choose a chunk's schema by these prefixes of its id, and skip an id that they do
// not know. A chunk of another collection with such a prefix would fail their content refresh.
var collectionsByReservedPrefix = map[string]string{"unit-": "units", "words-": "words", "models-": "models", "grammar-": "grammar"}

func checkChunkID(kind *Kind, chunkID string) error {
	if kind.Collection == "" && chunkID == "" {
		return nil
	}
	if !chunkIDPattern.MatchString(chunkID) {
		return fmt.Errorf("gives the chunk id %q, which does not match %s", chunkID, chunkIDPattern)
	}
	if chunkID == kind.IndexChunkID {
		return fmt.Errorf("gives the chunk id %q, which is reserved for the index", chunkID)
	}
	for prefix, collection := range collectionsByReservedPrefix {
		if kind.Collection != collection && (strings.HasPrefix(chunkID, prefix) || strings.HasPrefix(kind.IndexChunkID, prefix)) {
			return fmt.Errorf("gives a chunk id that starts with %q, which is reserved for %s", prefix, collection)
		}
	}
	return nil
}

// findChunkProblems finds the chunks that are too large, or that hold items of two kinds.
func findChunkProblems(content Catalog) []Problem {
	var problems []Problem
	byteCounts, chunkKinds := map[string]int{}, map[string]*Kind{}
	for _, entry := range content {
		addProblem := func(format string, arguments ...any) {
			problems = append(problems, Problem{Source: entry.Source, Row: entry.Row, Message: fmt.Sprintf(format, arguments...)})
		}
		kind, chunkID := GetKind(entry.Item), entry.Item.Locate().ChunkID
		// The server splits an oversized bucket of words into several chunks.
		if chunkID == "" || kind.Name == KindWord {
			continue
		}
		if otherKind := chunkKinds[chunkID]; otherKind != nil && otherKind != kind {
			addProblem("chunk %q already holds the kind %s", chunkID, otherKind.Name)
		}
		body, err := Encode(entry.Item)
		if err != nil {
			addProblem("%v", err)
		}
		earlierByteCount := byteCounts[chunkID]
		chunkKinds[chunkID], byteCounts[chunkID] = kind, earlierByteCount+len(body)+len(",")
		if earlierByteCount < MaxChunkByteCount && byteCounts[chunkID] >= MaxChunkByteCount {
			addProblem("chunk %q reaches its limit of %d bytes with this item", chunkID, MaxChunkByteCount)
		}
	}
	return problems
}
