package httpserver

import (
	"context"

	"moyna/server/internal/api"
	"moyna/server/internal/content"
)

func (h handlers) LookUpWords(ctx context.Context, request api.LookUpWordsRequestObject) (api.LookUpWordsResponseObject, error) {
	includesPhrases := request.Params.Phrases != nil && *request.Params.Phrases
	words, err := h.Content.LookUpWords(ctx, request.Params.Spelling, includesPhrases)
	return api.LookUpWords200JSONResponse(words), err
}

func (h handlers) GetWordPatch(ctx context.Context, request api.GetWordPatchRequestObject) (api.GetWordPatchResponseObject, error) {
	var afterID string
	if request.Params.After != nil {
		afterID = *request.Params.After
	}
	patch, err := h.Content.GetWordPatch(ctx, request.Params.Since, afterID)
	return api.GetWordPatch200JSONResponse{Changes: convertList(patch.Changes, convertWordChange), HasMore: patch.HasMore}, err
}

func convertWordChange(change content.WordChange) api.WordChange {
	if change.Body == "" {
		return api.WordChange{ID: change.ID}
	}
	return api.WordChange{ID: change.ID, ChunkID: &change.ChunkID, Body: &change.Body}
}
