package content

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
)

type chunk struct {
	ID         string
	Hash       string
	Collection string
	GzipBody   []byte
	ReplacedAt *time.Time
}

func (chunk) TableName() string {
	return "content_chunks"
}

func rebuildItemChunk(tx *gorm.DB, kind *catalog.Kind, chunkID string, now time.Time) error {
	if kind.Name == catalog.KindWord {
		return rebuildWordBucket(tx, kind, chunkID, now)
	}
	bodies, err := readBodies(SelectPublished(tx, kind.Name).Where("chunk_id = ?", chunkID))
	if err == nil && kind.Name == catalog.KindWordList {
		bodies, err = readListedWords(tx, bodies)
	}
	if err != nil {
		return fmt.Errorf("read items of chunk_id=%s: %w", chunkID, err)
	}
	return replaceChunk(tx, kind.Collection, chunkID, joinBodies(bodies), now)
}

func joinBodies(bodies []string) []byte {
	return []byte("[" + strings.Join(bodies, ",") + "]")
}

// rebuildIndexChunk writes the kind's index, which is alone in a collection of the same name.
func rebuildIndexChunk(tx *gorm.DB, kind *catalog.Kind, now time.Time) error {
	bodies, err := readBodies(SelectPublished(tx, kind.Name))
	if err != nil {
		return fmt.Errorf("read items of kind=%s: %w", kind.Name, err)
	}
	entries := make([]any, len(bodies))
	for index, body := range bodies {
		value, err := DecodeBody(kind.Name, body)
		if err != nil {
			return err
		}
		entries[index] = value.(catalog.IndexedItem).BuildIndexEntry()
	}
	body, err := catalog.EncodeJSON(entries)
	if err != nil {
		return err
	}
	return replaceChunk(tx, kind.IndexChunkID, kind.IndexChunkID, body, now)
}

// replaceChunk makes body the chunk's current content. An empty array removes the chunk.
func replaceChunk(tx *gorm.DB, collection, chunkID string, body []byte, now time.Time) error {
	if len(body) >= catalog.MaxChunkByteCount {
		return apperror.New(apperror.InvalidRequest, "chunk %q would have %d bytes, expected under %d",
			chunkID, len(body), catalog.MaxChunkByteCount)
	}
	err := tx.Model(&chunk{}).Where("id = ? AND replaced_at IS NULL", chunkID).Update("replaced_at", now).Error
	if err != nil || string(body) == "[]" {
		return err
	}
	gzipBody, err := compress(body)
	if err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}, {Name: "hash"}},
		DoUpdates: clause.AssignmentColumns([]string{"replaced_at"}),
	}).Create(&chunk{ID: chunkID, Hash: hashBytes(body), Collection: collection, GzipBody: gzipBody}).Error
}

func compress(body []byte) ([]byte, error) {
	var buffer bytes.Buffer
	writer, err := gzip.NewWriterLevel(&buffer, gzip.BestCompression)
	if err != nil {
		return nil, err
	}
	if _, err := writer.Write(body); err != nil {
		return nil, err
	}
	err = writer.Close()
	return buffer.Bytes(), err
}

func decompress(gzipBody []byte) ([]byte, error) {
	reader, err := gzip.NewReader(bytes.NewReader(gzipBody))
	if err != nil {
		return nil, fmt.Errorf("decompress chunk: %w", err)
	}
	return io.ReadAll(reader)
}
