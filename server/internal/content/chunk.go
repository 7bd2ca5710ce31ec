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
)

// MaxChunkByteCount is the limit of a chunk's uncompressed body, which the app stores in one row.
const MaxChunkByteCount = 256 * 1024

var collectionsByKind = map[Kind]string{
	KindUnit:          "units",
	KindWord:          "words",
	KindModelAnswer:   "models",
	KindGrammarTopic:  "grammar",
	KindListeningItem: "listening",
	KindTongueTwister: "twisters",
	KindAdCampaign:    "ads",
}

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

func rebuildItemChunk(tx *gorm.DB, kind Kind, chunkID string, now time.Time) error {
	var bodies []string
	err := SelectPublished(tx, kind).Where("chunk_id = ?", chunkID).Order("sort_order, id").Pluck("body", &bodies).Error
	if err != nil {
		return fmt.Errorf("read items of chunk_id=%s: %w", chunkID, err)
	}
	return replaceChunk(tx, collectionsByKind[kind], chunkID, []byte("["+strings.Join(bodies, ",")+"]"), now)
}

// replaceChunk makes body the chunk's current content. An empty array removes the chunk.
func replaceChunk(tx *gorm.DB, collection, chunkID string, body []byte, now time.Time) error {
	if len(body) >= MaxChunkByteCount {
		return apperror.New(apperror.InvalidRequest, "chunk %q would have %d bytes, expected under %d",
			chunkID, len(body), MaxChunkByteCount)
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
