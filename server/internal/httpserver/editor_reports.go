package httpserver

import (
	"context"
	"encoding/json"

	"moyna/server/internal/api"
	"moyna/server/internal/editor"
)

func (h handlers) ListReportGroups(
	ctx context.Context, request api.ListReportGroupsRequestObject,
) (api.ListReportGroupsResponseObject, error) {
	params := request.Params
	groups, totalCount, err := h.Editor.ListReportGroups(ctx, editor.ReportQuery{
		TargetType: readOptionalText(params.TargetType), IsClosed: readOptionalText(params.Status) == "closed",
		Offset: params.Offset, Limit: params.Limit,
	})
	if err != nil {
		return nil, err
	}
	page := api.ListReportGroups200JSONResponse{Items: make([]api.ReportGroup, len(groups)), TotalCount: totalCount}
	for index, group := range groups {
		if page.Items[index], err = convertReportGroup(group); err != nil {
			return nil, err
		}
	}
	return page, nil
}

func (h handlers) ResolveReports(
	ctx context.Context, request api.ResolveReportsRequestObject,
) (api.ResolveReportsResponseObject, error) {
	return api.ResolveReports204Response{}, h.Editor.CloseReports(ctx, readReportTarget(*request.Body), request.Body.LastReportedAt)
}

func (h handlers) ReopenReports(
	ctx context.Context, request api.ReopenReportsRequestObject,
) (api.ReopenReportsResponseObject, error) {
	return api.ReopenReports204Response{}, h.Editor.ReopenReports(ctx, readReportTarget(*request.Body))
}

func (h handlers) AcceptAnswer(
	ctx context.Context, request api.AcceptAnswerRequestObject,
) (api.AcceptAnswerResponseObject, error) {
	item, err := h.Editor.AcceptAnswer(ctx, getCaller(ctx).User.ID, request.Body.ExerciseID, request.Body.AnswerText)
	return api.AcceptAnswer200JSONResponse(convertItem(item)), err
}

func readReportTarget(target api.ReportTarget) editor.ReportTarget {
	return editor.ReportTarget{TargetType: target.TargetType, TargetID: target.TargetID}
}

func convertReportGroup(group editor.ReportGroup) (converted api.ReportGroup, err error) {
	convertCount := func(count editor.TextCount) api.TextCount { return api.TextCount{Text: count.Text, Count: count.Count} }
	converted = api.ReportGroup{
		TargetType: group.TargetType, TargetID: group.TargetID, ReporterCount: group.ReporterCount, LastReportedAt: group.LastReportedAt,
		Reasons: convertList(group.Reasons, convertCount), Answers: convertList(group.Answers, convertCount),
		Question: group.Question, ReplyText: group.ReplyText,
	}
	item := group.Item
	if item == nil {
		return converted, nil
	}
	title := item.Title
	if item.Subtitle != "" {
		title += " · " + item.Subtitle
	}
	converted.Item = &api.ReportedItem{
		Kind: api.ItemKind(item.Kind), ID: item.ID, Title: title, Field: item.Field, HasDraft: item.HasDraft,
	}
	if item.Exercise != nil {
		converted.Item.Exercise, err = json.Marshal(item.Exercise)
	}
	return converted, err
}
