package httpserver

import (
	"context"
	"encoding/json"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog"
	"moyna/server/internal/editor"
)

func (handlers) ListChoices(context.Context, api.ListChoicesRequestObject) (api.ListChoicesResponseObject, error) {
	choicesByKind := api.ListChoices200JSONResponse{}
	for _, kind := range catalog.ListKinds() {
		if kind.Choices != nil {
			choicesByKind[kind.Name] = kind.Choices
		}
	}
	return choicesByKind, nil
}

func (h handlers) ListItems(
	ctx context.Context, request api.ListItemsRequestObject,
) (api.ListItemsResponseObject, error) {
	params := request.Params
	items, totalCount, err := h.Editor.ListItems(ctx, editor.ItemQuery{
		Kind: readOptionalText(params.Kind), Status: readOptionalText(params.Status), Text: params.Q, Offset: params.Offset, Limit: params.Limit,
	})
	return api.ListItems200JSONResponse{Items: convertList(items, convertItemSummary), TotalCount: totalCount}, err
}

func (h handlers) GetItem(
	ctx context.Context, request api.GetItemRequestObject,
) (api.GetItemResponseObject, error) {
	item, err := h.Editor.GetItem(ctx, string(request.Params.Kind), request.Params.ID)
	return api.GetItem200JSONResponse(convertItem(item)), err
}

func (h handlers) SaveDraft(
	ctx context.Context, request api.SaveDraftRequestObject,
) (api.SaveDraftResponseObject, error) {
	item, err := h.Editor.SaveDraft(ctx, readEditChange(ctx, *request.Body), request.Body.Body)
	return api.SaveDraft200JSONResponse(convertItem(item)), err
}

func (h handlers) PublishItem(
	ctx context.Context, request api.PublishItemRequestObject,
) (api.PublishItemResponseObject, error) {
	item, err := h.Editor.Publish(ctx, readEditChange(ctx, *request.Body), request.Body.Body)
	return api.PublishItem200JSONResponse(convertItem(item)), err
}

func (h handlers) UnpublishItem(
	ctx context.Context, request api.UnpublishItemRequestObject,
) (api.UnpublishItemResponseObject, error) {
	item, err := h.Editor.Unpublish(ctx, readChange(ctx, *request.Body))
	return api.UnpublishItem200JSONResponse(convertItem(item)), err
}

func (h handlers) RevertPublication(
	ctx context.Context, request api.RevertPublicationRequestObject,
) (api.RevertPublicationResponseObject, error) {
	item, err := h.Editor.Revert(ctx, readChange(ctx, request.Body.Item), request.Body.PublicationID)
	return api.RevertPublication200JSONResponse(convertItem(item)), err
}

func (h handlers) DiscardDraft(
	ctx context.Context, request api.DiscardDraftRequestObject,
) (api.DiscardDraftResponseObject, error) {
	return api.DiscardDraft204Response{}, h.Editor.DiscardDraft(ctx, readChange(ctx, *request.Body))
}

func readChange(ctx context.Context, reference api.ItemReference) editor.Change {
	return editor.Change{
		EditorID: getCaller(ctx).User.ID, Kind: string(reference.Kind), ID: reference.ID, Revision: reference.Revision, ChangeID: reference.ChangeID,
	}
}

func readEditChange(ctx context.Context, edit api.ItemEdit) editor.Change {
	return readChange(ctx, api.ItemReference{Kind: edit.Kind, ID: edit.ID, Revision: edit.Revision, ChangeID: edit.ChangeID})
}

func convertItemSummary(item editor.ItemSummary) api.ItemSummary {
	return api.ItemSummary{
		Kind: api.ItemKind(item.Kind), ID: item.ID, Title: item.Title, Subtitle: item.Subtitle, Category: item.Category,
		IsPublished: item.IsPublished, WasPublished: item.WasPublished, HasDraft: item.HasDraft, UpdatedAt: item.UpdatedAt,
	}
}

func convertItem(item editor.Item) api.EditorItem {
	return api.EditorItem{
		Kind: api.ItemKind(item.Kind), ID: item.ID, Title: item.Title, Revision: item.Revision,
		Body: json.RawMessage(item.Body), PublishedBody: json.RawMessage(item.StoredBody),
		IsPublished: item.IsPublished, WasPublished: item.WasPublished, HasDraft: item.HasDraft, IsPermanent: item.IsPermanent,
		EditorEmail: item.EditorEmail, UpdatedAt: item.UpdatedAt, Publications: convertList(item.Publications, convertPublication),
	}
}

func convertPublication(publication editor.Publication) api.Publication {
	return api.Publication{
		ID: publication.ID, Action: api.PublicationAction(publication.Action), EditorEmail: publication.EditorEmail,
		HasPreviousVersion: publication.HasPreviousVersion, CreatedAt: publication.CreatedAt,
	}
}

// readOptionalText returns "" for an absent parameter.
func readOptionalText[Text ~string](text *Text) string {
	if text == nil {
		return ""
	}
	return string(*text)
}
