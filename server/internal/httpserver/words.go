package httpserver

import (
	"context"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

func (h handlers) LookUpWords(ctx context.Context, request api.LookUpWordsRequestObject) (api.LookUpWordsResponseObject, error) {
	words, err := h.Content.LookUpWords(ctx, request.Params.Spelling)
	return api.LookUpWords200JSONResponse(words), err
}

func (h handlers) LookUpPhrases(ctx context.Context, request api.LookUpPhrasesRequestObject) (api.LookUpPhrasesResponseObject, error) {
	words, err := h.Content.LookUpPhrases(ctx, request.Params.Spelling)
	return api.LookUpPhrases200JSONResponse(convertList(words, convertPhraseSummary)), err
}

func convertPhraseSummary(word catalog.Word) api.PhraseSummary {
	summary := api.PhraseSummary{
		ID: word.ID, Headword: word.Headword, Pos: word.POS, Cefr: word.CEFR, MeaningBn: word.MeaningBn,
		InflectedForms: word.InflectedForms, FrequencyBand: word.FrequencyBand,
	}
	if word.AmericanSpelling != "" {
		summary.AmericanSpelling = &word.AmericanSpelling
	}
	return summary
}

func (h handlers) GetEntryPicture(ctx context.Context, request api.GetEntryPictureRequestObject) (api.GetEntryPictureResponseObject, error) {
	picture, err := h.Content.GetEntryPicture(ctx, request.Params.UnitID, request.Params.WordID)
	return api.GetEntryPicture200JSONResponse{Svg: picture.SVG}, err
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
