package content

import (
	"context"
	"hash/crc32"
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// partByteCount compresses to about 9 KB, which a dropped 2G connection can afford to lose.
	partByteCount = 40 * 1024

	manifestBucketCount = 32
	// A few edited words change many chunks, so the dictionary shares no bucket with other content.
	wordManifestBucketCount = 8
	bucketDigestLength      = 8
)

// GetChunkPart returns, gzipped, one of the parts that join to a chunk's body. Each is valid
// UTF-8, and one past the last is empty.
func (service *Service) GetChunkPart(ctx context.Context, collection, chunkID, hash string, partIndex int) ([]byte, error) {
	gzipBody, err := service.GetChunk(ctx, collection, chunkID, hash)
	if err != nil {
		return nil, err
	}
	body, err := decompress(gzipBody)
	if err != nil {
		return nil, err
	}
	return compress(body[findPartStart(body, partIndex):findPartStart(body, partIndex+1)])
}

func findPartStart(body []byte, partIndex int) int {
	start := min(partIndex*partByteCount, len(body))
	for start < len(body) && !utf8.RuneStart(body[start]) {
		start++
	}
	return start
}

func findBucketIndex(entry ManifestChunk) int {
	checksum := crc32.ChecksumIEEE([]byte(entry.ID))
	if entry.Collection == "words" || entry.Collection == "word-lists" {
		return int(checksum % wordManifestBucketCount)
	}
	return int(wordManifestBucketCount + checksum%(manifestBucketCount-wordManifestBucketCount))
}

// BuildVersion joins one digest per bucket of chunks. Comparing two versions therefore shows
// which buckets differ, and the server keeps no earlier manifest.
func (manifest Manifest) BuildVersion() string {
	var buckets [manifestBucketCount][]byte
	for _, entry := range manifest.Chunks {
		index := findBucketIndex(entry)
		buckets[index] = append(buckets[index], entry.BuildURL()...)
	}
	var version strings.Builder
	for _, bucket := range buckets {
		version.WriteString(hashBytes(bucket)[:bucketDigestLength])
	}
	return version.String()
}

// ListChunksSince returns at least the chunks that the manifest with earlierVersion lacks or lists differently.
func (manifest Manifest) ListChunksSince(earlierVersion string) []ManifestChunk {
	version := manifest.BuildVersion()
	if len(earlierVersion) != len(version) {
		return manifest.Chunks
	}
	return slices.DeleteFunc(slices.Clone(manifest.Chunks), func(entry ManifestChunk) bool {
		start := findBucketIndex(entry) * bucketDigestLength
		return version[start:start+bucketDigestLength] == earlierVersion[start:start+bucketDigestLength]
	})
}
