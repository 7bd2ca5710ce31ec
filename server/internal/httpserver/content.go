package httpserver

import (
	"bytes"
	"compress/gzip"
	"context"
	"path"
	"regexp"
	"strings"

	"github.com/gofiber/fiber/v3"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

const (
	immutableCacheControl  = "public, max-age=31536000, immutable"
	revalidateCacheControl = "public, no-cache"
)

// A Range header of any other form is ignored, as RFC 9110 allows.
var singleRangePattern = regexp.MustCompile(`^bytes=(\d{1,15}-\d{0,15}|-\d{1,15})$`)

func (h handlers) GetManifest(ctx context.Context, request api.GetManifestRequestObject) (api.GetManifestResponseObject, error) {
	manifest, hash, err := h.Content.GetManifest(ctx)
	if err != nil {
		return nil, err
	}
	if request.Params.IfNoneMatch != nil && strings.Contains(*request.Params.IfNoneMatch, hash) {
		return api.GetManifest304Response{}, nil
	}
	// The ETag is weak, so that compression leaves it alone.
	headers := api.GetManifest200ResponseHeaders{ETag: `W/"` + hash + `"`, CacheControl: revalidateCacheControl}
	version := manifest.BuildVersion()
	body := api.Manifest{FormatVersion: manifest.FormatVersion, Version: &version, ContentVersion: &manifest.ContentVersion}
	chunks := manifest.Chunks
	if since := request.Params.Since; since != nil {
		chunks = manifest.ListChunksSince(*since)
		if *since != version {
			body.ChunkIds = new(convertList(manifest.Chunks, func(chunk content.ManifestChunk) string { return chunk.ID }))
		}
	}
	body.Chunks = convertList(chunks, convertChunk)
	return api.GetManifest200JSONResponse{Body: body, Headers: headers}, nil
}

func convertChunk(chunk content.ManifestChunk) api.ManifestChunk {
	return api.ManifestChunk{ID: chunk.ID, URL: chunk.BuildURL(), Hash: chunk.Hash, ByteCount: chunk.ByteCount}
}

func (h handlers) sendContent(c fiber.Ctx) (err error) {
	collection, chunkID, hash := c.Params("collection"), c.Query("chunk"), c.Query("hash")
	contentType := fiber.MIMEApplicationJSONCharsetUTF8
	var body []byte
	switch {
	case chunkID == "" && hash == "":
		body, err = h.Content.GetCollection(c.Context(), collection)
	case c.Query("part") != "":
		contentType = fiber.MIMETextPlainCharsetUTF8
		body, err = h.Content.GetChunkPart(c.Context(), collection, chunkID, hash, fiber.Query[int](c, "part"))
	default:
		body, err = h.Content.GetChunk(c.Context(), collection, chunkID, hash)
	}
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderCacheControl, revalidateCacheControl)
	if hash != "" {
		c.Set(fiber.HeaderCacheControl, immutableCacheControl)
	}
	c.Vary(fiber.HeaderAcceptEncoding)
	c.Set(fiber.HeaderContentType, contentType)
	if c.Get(fiber.HeaderAcceptEncoding) != "" && c.AcceptsEncodings("gzip") != "" {
		c.Set(fiber.HeaderContentEncoding, "gzip")
		return c.Send(body)
	}
	// Streaming keeps a whole decompressed collection out of memory.
	reader, err := gzip.NewReader(bytes.NewReader(body))
	if err != nil {
		return err
	}
	return c.SendStream(reader)
}

func (h handlers) sendMedia(c fiber.Ctx) error {
	name := c.Params("name")
	object, err := h.Content.Bucket.GetObject(c.Context(), name, singleRangePattern.FindString(c.Get(fiber.HeaderRange)))
	if err != nil {
		return err
	}
	if object.ContentRange != "" {
		c.Status(fiber.StatusPartialContent).Set(fiber.HeaderContentRange, object.ContentRange)
	}
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	c.Set(fiber.HeaderCacheControl, immutableCacheControl)
	c.Set(fiber.HeaderContentType, catalog.MediaTypes[path.Ext(name)])
	return c.Send(object.Body)
}
