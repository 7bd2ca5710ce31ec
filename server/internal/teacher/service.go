// Package teacher runs the chat: quotas, idempotent questions and stored history. The engine
// package writes the replies.
package teacher

import (
	"context"
	"fmt"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
	"moyna/server/internal/quota"
	"moyna/server/internal/subscription"
	"moyna/server/internal/teacher/engine"
)

var (
	freeQuota       = quota.Quota{Name: "teacher message", DailyLimit: 20}
	subscriberQuota = quota.Quota{Name: freeQuota.Name, DailyLimit: 100}
)

// Service answers questions.
type Service struct {
	DB            *gorm.DB
	Clock         calendar.Clock
	Subscriptions *subscription.Service
	EngineOptions engine.Options

	refreshMutex sync.Mutex
	engine       atomic.Pointer[loadedEngine]
}

// Ask answers and stores a question. A repeated id returns the stored reply and consumes no quota.
func (service *Service) Ask(ctx context.Context, userID uuid.UUID, request api.ChatRequest) (api.ChatResponse, error) {
	request.Question = strings.TrimSpace(request.Question)
	if request.Question == "" {
		return api.ChatResponse{}, apperror.New(apperror.InvalidRequest, "question is blank")
	}
	dailyQuota, err := service.getQuota(ctx, userID)
	if err != nil {
		return api.ChatResponse{}, err
	}
	db := service.DB.WithContext(ctx)
	exchange, err := findExchange(db, userID, request.ID)
	if err == nil && exchange == nil {
		exchange, err = service.createExchange(ctx, userID, request, dailyQuota)
	}
	if err != nil {
		return api.ChatResponse{}, fmt.Errorf("answer question id=%s: %w", request.ID, err)
	}
	remainingCount, err := dailyQuota.GetRemainingCount(db, userID, service.Clock())
	reply := api.ChatReply{ID: exchange.ReplyID, Type: exchange.ReplyType, Text: exchange.ReplyText, Links: exchange.ReplyLinks}
	return api.ChatResponse{Reply: reply, RemainingMessageCount: remainingCount}, err
}

// createExchange holds no lock while the engine works, and consumes quota only with a stored reply.
func (service *Service) createExchange(
	ctx context.Context, userID uuid.UUID, request api.ChatRequest, dailyQuota quota.Quota,
) (*chatExchange, error) {
	now := service.Clock()
	remainingCount, err := dailyQuota.GetRemainingCount(service.DB.WithContext(ctx), userID, now)
	if err != nil {
		return nil, err
	}
	if remainingCount == 0 {
		return nil, dailyQuota.BuildExceededError(now)
	}
	reply, err := service.generateReply(ctx, request)
	if err != nil {
		return nil, err
	}
	var exchange *chatExchange
	err = database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) (err error) {
		// A concurrent retry may have stored its reply first.
		if exchange, err = findExchange(tx, userID, request.ID); err != nil || exchange != nil {
			return err
		}
		if err := dailyQuota.Consume(tx, userID, now); err != nil {
			return err
		}
		exchange = &chatExchange{
			UserID: userID, ID: request.ID, Question: request.Question, CreatedAt: now,
			ReplyID: reply.ID, ReplyType: reply.Type, ReplyText: reply.Text, ReplyLinks: reply.Links,
		}
		return tx.Create(exchange).Error
	})
	return exchange, err
}

func (service *Service) generateReply(ctx context.Context, request api.ChatRequest) (api.ChatReply, error) {
	currentEngine, err := service.loadEngine(ctx)
	if err != nil {
		return api.ChatReply{}, err
	}
	history := make([]engine.Message, len(request.History))
	for index, turn := range request.History {
		history[index] = engine.Message{Role: string(turn.Role), Text: turn.Text}
	}
	reply, err := currentEngine.Answer(ctx, request.Question, history)
	if err != nil {
		return api.ChatReply{}, apperror.New(apperror.Unavailable, "the teacher could not answer").WithCause(err)
	}
	links := make([]api.ChatLink, len(reply.Links))
	for index, link := range reply.Links {
		links[index] = api.ChatLink{Type: api.ChatLinkType(link.Type), ID: link.ID, Title: link.Title}
	}
	return api.ChatReply{ID: uuid.Must(uuid.NewV7()), Type: reply.Type, Text: TruncateReply(reply.Text), Links: links}, nil
}

func (service *Service) getQuota(ctx context.Context, userID uuid.UUID) (quota.Quota, error) {
	hasBenefits, err := service.Subscriptions.HasBenefits(ctx, userID)
	if hasBenefits {
		return subscriberQuota, err
	}
	return freeQuota, err
}
