package httpserver

import (
	"context"

	"moyna/server/internal/api"
)

func (h handlers) ListItems(
	ctx context.Context, request api.ListItemsRequestObject,
) (api.ListItemsResponseObject, error) {
	page, err := h.Editor.ListItems(ctx, request.Params)
	return api.ListItems200JSONResponse(page), err
}

func (h handlers) GetItem(
	ctx context.Context, request api.GetItemRequestObject,
) (api.GetItemResponseObject, error) {
	item, err := h.Editor.GetItem(ctx, request.Params.Kind, request.Params.ID)
	return api.GetItem200JSONResponse(item), err
}

func (h handlers) SaveDraft(
	ctx context.Context, request api.SaveDraftRequestObject,
) (api.SaveDraftResponseObject, error) {
	item, err := h.Editor.SaveDraft(ctx, getCaller(ctx).User.ID, *request.Body)
	return api.SaveDraft200JSONResponse(item), err
}

func (h handlers) PublishItem(
	ctx context.Context, request api.PublishItemRequestObject,
) (api.PublishItemResponseObject, error) {
	item, err := h.Editor.Publish(ctx, getCaller(ctx).User.ID, *request.Body)
	return api.PublishItem200JSONResponse(item), err
}

func (h handlers) UnpublishItem(
	ctx context.Context, request api.UnpublishItemRequestObject,
) (api.UnpublishItemResponseObject, error) {
	item, err := h.Editor.Unpublish(ctx, getCaller(ctx).User.ID, *request.Body)
	return api.UnpublishItem200JSONResponse(item), err
}

func (h handlers) RevertPublication(
	ctx context.Context, request api.RevertPublicationRequestObject,
) (api.RevertPublicationResponseObject, error) {
	item, err := h.Editor.Revert(ctx, getCaller(ctx).User.ID, *request.Body)
	return api.RevertPublication200JSONResponse(item), err
}

func (h handlers) DiscardDraft(
	ctx context.Context, request api.DiscardDraftRequestObject,
) (api.DiscardDraftResponseObject, error) {
	return api.DiscardDraft204Response{}, h.Editor.DiscardDraft(ctx, getCaller(ctx).User.ID, *request.Body)
}

func (h handlers) ListScheduledWords(
	ctx context.Context, _ api.ListScheduledWordsRequestObject,
) (api.ListScheduledWordsResponseObject, error) {
	words, err := h.DailyWords.ListScheduled(ctx)
	return api.ListScheduledWords200JSONResponse(words), err
}

func (h handlers) ScheduleWord(
	ctx context.Context, request api.ScheduleWordRequestObject,
) (api.ScheduleWordResponseObject, error) {
	return api.ScheduleWord204Response{}, h.DailyWords.Schedule(ctx, *request.Body)
}
