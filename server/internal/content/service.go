// Package content stores the published items and serves them as precompressed chunks.
package content

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"

	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/catalog"
	"moyna/server/internal/storage"
)

const (
	// formatVersion rises when a chunk changes in a way that older apps cannot read.
	formatVersion          = 1
	replacedChunkRetention = 2 * calendar.Day
)

// Service publishes and serves content.
type Service struct {
	DB     *gorm.DB
	Clock  calendar.Clock
	Bucket *storage.Bucket

	collectionMutex sync.Mutex
	collections     map[string]cachedCollection

	phraseMutex sync.Mutex
	phrases     cachedPhrases
}

type cachedCollection struct {
	contentVersion int
	gzipBody       []byte
}

// Manifest lists the current chunks, which have at least every change up to ContentVersion.
type Manifest struct {
	FormatVersion  int
	ContentVersion int
	Chunks         []ManifestChunk
}

// ManifestChunk describes one chunk. ByteCount is its gzipped size.
type ManifestChunk struct {
	ID         string
	Hash       string
	Collection string
	ByteCount  int
}

// BuildURL returns the path that serves this version of the chunk.
func (entry ManifestChunk) BuildURL() string {
	return fmt.Sprintf("/content/%s?chunk=%s&hash=%s", entry.Collection, entry.ID, entry.Hash)
}

// GetManifest returns the current chunks and a hash that identifies them.
func (service *Service) GetManifest(ctx context.Context) (manifest Manifest, hash string, err error) {
	manifest.FormatVersion = formatVersion
	if manifest.ContentVersion, err = ReadVersion(service.DB.WithContext(ctx)); err != nil {
		return Manifest{}, "", err
	}
	err = service.DB.WithContext(ctx).Model(&chunk{}).Select("id, hash, collection, length(gzip_body) AS byte_count").
		Where("replaced_at IS NULL").Order("id").Scan(&manifest.Chunks).Error
	if err != nil {
		return Manifest{}, "", fmt.Errorf("read manifest: %w", err)
	}
	body, err := catalog.EncodeJSON(manifest)
	return manifest, hashBytes(body), err
}

// GetChunk returns a chunk's gzipped body. An empty hash selects the current one.
func (service *Service) GetChunk(ctx context.Context, collection, chunkID, hash string) ([]byte, error) {
	query := service.DB.WithContext(ctx).Where("collection = ? AND id = ?", collection, chunkID)
	if hash == "" {
		query = query.Where("replaced_at IS NULL")
	} else {
		query = query.Where("hash = ?", hash)
	}
	var row chunk
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(apperror.NotFound, "collection %q has no chunk %q with hash %q", collection, chunkID, hash)
	}
	return row.GzipBody, err
}

// GetCollection returns all the collection's items as one gzipped array, built once per content version.
func (service *Service) GetCollection(ctx context.Context, collection string) ([]byte, error) {
	if !slices.ContainsFunc(catalog.ListKinds(), func(kind *catalog.Kind) bool {
		return collection == kind.Collection || collection == kind.IndexChunkID
	}) {
		return nil, apperror.New(apperror.NotFound, "collection %q does not exist", collection)
	}
	db := service.DB.WithContext(ctx)
	version, err := ReadVersion(db)
	if err != nil {
		return nil, err
	}
	service.collectionMutex.Lock()
	defer service.collectionMutex.Unlock()
	if cached := service.collections[collection]; cached.contentVersion == version {
		return cached.gzipBody, nil
	}
	var rows []chunk
	// Ordering by length first puts unit-2 before unit-10.
	err = db.Order("length(id), id").Find(&rows, "collection = ? AND replaced_at IS NULL", collection).Error
	if err != nil {
		return nil, fmt.Errorf("read chunks of collection=%s: %w", collection, err)
	}
	elementLists := make([]string, len(rows))
	for index, row := range rows {
		body, err := decompress(row.GzipBody)
		if err != nil {
			return nil, err
		}
		elementLists[index] = string(body[1 : len(body)-1])
	}
	gzipBody, err := compress(joinBodies(elementLists))
	if err != nil {
		return nil, err
	}
	if service.collections == nil {
		service.collections = map[string]cachedCollection{}
	}
	service.collections[collection] = cachedCollection{contentVersion: version, gzipBody: gzipBody}
	return gzipBody, nil
}

// DeleteReplacedChunks removes the chunks that no recent manifest names.
func (service *Service) DeleteReplacedChunks(ctx context.Context) error {
	return service.DB.WithContext(ctx).Delete(&chunk{}, "replaced_at < ?", service.Clock().Add(-replacedChunkRetention)).Error
}
