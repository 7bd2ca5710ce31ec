package httpserver

import (
	"context"

	"moyna/server/internal/api"
	"moyna/server/internal/teacher"
	"moyna/server/internal/teacher/engine"
)

func (h handlers) GetChat(ctx context.Context, _ api.GetChatRequestObject) (api.GetChatResponseObject, error) {
	exchanges, remainingCount, err := h.Teacher.GetHistory(ctx, getCaller(ctx).User.ID)
	messages := []api.ChatMessage{}
	for _, exchange := range exchanges {
		reply := buildChatReply(exchange)
		messages = append(messages,
			api.ChatMessage{
				ID: exchange.ID, Role: api.ChatMessageRoleUser, Text: exchange.Question, Links: []api.ChatLink{}, CreatedAt: exchange.CreatedAt,
			},
			api.ChatMessage{
				ID: reply.ID, Role: api.ChatMessageRoleTeacher, Type: &reply.Type, Text: reply.Text,
				Links: reply.Links, ExtraLinks: reply.ExtraLinks, CreatedAt: exchange.CreatedAt,
			})
	}
	return api.GetChat200JSONResponse{Messages: messages, RemainingMessageCount: remainingCount}, err
}

func (h handlers) AskTeacher(
	ctx context.Context, request api.AskTeacherRequestObject,
) (api.AskTeacherResponseObject, error) {
	question := teacher.Question{ID: request.Body.ID, Text: request.Body.Question}
	for _, turn := range request.Body.History {
		question.History = append(question.History, engine.Message{Role: string(turn.Role), Text: turn.Text})
	}
	exchange, remainingCount, err := h.Teacher.Ask(ctx, getCaller(ctx).User.ID, question)
	return api.AskTeacher200JSONResponse{Reply: buildChatReply(exchange), RemainingMessageCount: remainingCount}, err
}

func buildChatReply(exchange teacher.Exchange) api.ChatReply {
	reply := api.ChatReply{ID: exchange.ReplyID, Type: exchange.ReplyType, Text: exchange.ReplyText, Links: []api.ChatLink{}}
	var extraLinks []api.ChatExtraLink
	for _, link := range exchange.ReplyLinks {
		if linkType := api.ChatLinkType(link.Type); linkType.Valid() {
			reply.Links = append(reply.Links, api.ChatLink{Type: linkType, ID: link.ID, Title: link.Title})
		} else {
			extraLinks = append(extraLinks, api.ChatExtraLink{Type: link.Type, ID: link.ID, Title: link.Title})
		}
	}
	if extraLinks != nil {
		reply.ExtraLinks = &extraLinks
	}
	return reply
}
