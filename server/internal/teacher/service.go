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
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
	"moyna/server/internal/quota"
	"moyna/server/internal/subscription"
	"moyna/server/internal/teacher/engine"
	"moyna/server/internal/teacher/engine/safety"
)

// Service answers questions.
type Service struct {
	DB            *gorm.DB
	Clock         calendar.Clock
	Subscriptions *subscription.Service
	EngineOptions engine.Options

	refreshMutex sync.Mutex
	engine       atomic.Pointer[loadedEngine]
	// Concurrent retries of one question share its reservation, so they must share its work too.
	pendingQuestions singleflight.Group
}

// Question is a learner's message with the conversation before it, oldest first.
type Question struct {
	ID      uuid.UUID
	Text    string
	History []engine.Message
}

// Ask answers and stores a question, and returns how many messages the user has left today.
// A repeated id returns the stored exchange and consumes no quota.
func (service *Service) Ask(ctx context.Context, userID uuid.UUID, question Question) (Exchange, int, error) {
	question.Text = strings.TrimSpace(question.Text)
	if question.Text == "" {
		return Exchange{}, 0, apperror.New(apperror.InvalidRequest, "question is blank")
	}
	dailyQuota, err := service.getQuota(ctx, userID)
	if err != nil {
		return Exchange{}, 0, err
	}
	exchange, err, _ := service.pendingQuestions.Do(userID.String()+question.ID.String(), func() (any, error) {
		return service.findOrCreateExchange(ctx, userID, question, dailyQuota)
	})
	if err != nil {
		return Exchange{}, 0, fmt.Errorf("answer question id=%s: %w", question.ID, err)
	}
	remainingCount, err := dailyQuota.GetRemainingCount(service.DB.WithContext(ctx), userID, service.Clock())
	return *exchange.(*Exchange), remainingCount, err
}

// findOrCreateExchange reserves a message before the engine works, and holds no lock meanwhile.
func (service *Service) findOrCreateExchange(
	ctx context.Context, userID uuid.UUID, question Question, dailyQuota quota.Quota,
) (exchange *Exchange, err error) {
	// A learner in distress gets the helplines even with no message left.
	isDistress := safety.Classify(question.Text).IsDistress()
	err = database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) (err error) {
		if exchange, err = findExchange(tx, userID, question.ID); err != nil || exchange != nil || isDistress {
			return err
		}
		return reserveMessage(tx, dailyQuota, userID, question.ID, service.Clock())
	})
	if err != nil || exchange != nil {
		return exchange, err
	}
	reply, err := service.generateReply(ctx, question)
	if err == nil {
		exchange, err = service.storeExchange(ctx, userID, question, reply, dailyQuota)
	}
	if err != nil {
		service.releaseReservation(ctx, userID, question.ID)
	}
	return exchange, err
}

func (service *Service) generateReply(ctx context.Context, question Question) (engine.Reply, error) {
	currentEngine, err := service.loadEngine(ctx)
	if err != nil {
		return engine.Reply{}, err
	}
	reply, err := currentEngine.Answer(ctx, question.Text, question.History)
	if err != nil {
		return engine.Reply{}, apperror.New(apperror.Unavailable, "the teacher could not answer").WithCause(err)
	}
	return reply, nil
}

// storeExchange replaces the question's reservation with its reply and its charge.
func (service *Service) storeExchange(
	ctx context.Context, userID uuid.UUID, question Question, reply engine.Reply, dailyQuota quota.Quota,
) (exchange *Exchange, err error) {
	err = database.RunUserTransaction(ctx, service.DB, userID, func(tx *gorm.DB) (err error) {
		if err := deleteReservation(tx, userID, question.ID); err != nil {
			return err
		}
		// A retry on another replica may have stored its reply first.
		if exchange, err = findExchange(tx, userID, question.ID); err != nil || exchange != nil {
			return err
		}
		now := service.Clock()
		if err := chargeMessage(tx, dailyQuota, userID, reply.IsAnswer(), now); err != nil {
			return err
		}
		exchange = &Exchange{
			UserID: userID, ID: question.ID, Question: question.Text, CreatedAt: now,
			ReplyID: uuid.Must(uuid.NewV7()), ReplyType: reply.Type, ReplyText: TruncateReply(reply.Text),
			ReplyLinks: append([]engine.Link{}, reply.Links...),
		}
		return tx.Create(exchange).Error
	})
	return exchange, err
}
