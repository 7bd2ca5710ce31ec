package content

import (
	"fmt"
	"hash/crc32"
	"math/bits"
	"slices"
	"strconv"
	"strings"
	"time"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
)

// A word's Location names a bucket, such as words-5. A bucket is served as one chunk of that id until
// it outgrows the size limit, and then as 2, 4, 8… chunks: words-5, words-5-1, words-5-2…

func findChunkIndex(wordID string, chunkCount int) int {
	return int(crc32.ChecksumIEEE([]byte(wordID))) % chunkCount
}

func buildWordChunkID(bucketID string, chunkIndex int) string {
	if chunkIndex == 0 {
		return bucketID
	}
	return fmt.Sprintf("%s-%d", bucketID, chunkIndex)
}

// findWordChunkID returns the chunk of a published word, given the ids of the current chunks.
func findWordChunkID(word Item, chunkIDs []string) string {
	var lastIndex uint64
	for _, chunkID := range chunkIDs {
		if suffix, isInBucket := strings.CutPrefix(chunkID, word.ChunkID+"-"); isInBucket {
			index, _ := strconv.ParseUint(suffix, 10, 32)
			lastIndex = max(lastIndex, index)
		}
	}
	return buildWordChunkID(word.ChunkID, findChunkIndex(word.ID, 1<<bits.Len64(lastIndex)))
}

// splitBucket returns the bodies of the fewest chunks that hold words. One is oversized only if
// splitting cannot help.
func splitBucket(words []Item) [][]byte {
	for chunkCount := 1; ; chunkCount *= 2 {
		wordBodies := make([][]string, chunkCount)
		for _, word := range words {
			index := findChunkIndex(word.ID, chunkCount)
			wordBodies[index] = append(wordBodies[index], word.Body)
		}
		chunkBodies := make([][]byte, chunkCount)
		for index := range chunkBodies {
			chunkBodies[index] = joinBodies(wordBodies[index])
		}
		isOversized := slices.ContainsFunc(chunkBodies, func(body []byte) bool { return len(body) >= catalog.MaxChunkByteCount })
		if !isOversized || chunkCount > len(words) {
			return chunkBodies
		}
	}
}

// rebuildWordBucket replaces the bucket's changed chunks, and removes those that it no longer needs.
func rebuildWordBucket(tx *gorm.DB, kind *catalog.Kind, bucketID string, now time.Time) error {
	var words []Item
	if err := SelectPublished(tx, kind.Name).Select("id", "body").Order("id").Find(&words, "chunk_id = ?", bucketID).Error; err != nil {
		return fmt.Errorf("read words of bucket_id=%s: %w", bucketID, err)
	}
	var currentChunks []chunk
	err := tx.Select("id", "hash").Find(&currentChunks, "replaced_at IS NULL AND (id = ? OR id LIKE ?)", bucketID, bucketID+"-%").Error
	if err != nil {
		return fmt.Errorf("read chunks of bucket_id=%s: %w", bucketID, err)
	}
	bodiesByID, currentHashes := map[string][]byte{}, map[string]string{}
	for _, current := range currentChunks {
		bodiesByID[current.ID], currentHashes[current.ID] = joinBodies(nil), current.Hash
	}
	for index, body := range splitBucket(words) {
		bodiesByID[buildWordChunkID(bucketID, index)] = body
	}
	for chunkID, body := range bodiesByID {
		if hashBytes(body) == currentHashes[chunkID] {
			continue
		}
		if err := replaceChunk(tx, kind.Collection, chunkID, body, now); err != nil {
			return err
		}
	}
	return nil
}
