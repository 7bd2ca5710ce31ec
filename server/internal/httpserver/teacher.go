package httpserver

import (
	"context"

	"moyna/server/internal/api"
)

func (h handlers) GetChat(ctx context.Context, _ api.GetChatRequestObject) (api.GetChatResponseObject, error) {
	history, err := h.Teacher.GetHistory(ctx, getCaller(ctx).User.ID)
	return api.GetChat200JSONResponse(history), err
}

func (h handlers) AskTeacher(
	ctx context.Context, request api.AskTeacherRequestObject,
) (api.AskTeacherResponseObject, error) {
	response, err := h.Teacher.Ask(ctx, getCaller(ctx).User.ID, *request.Body)
	return api.AskTeacher200JSONResponse(response), err
}
