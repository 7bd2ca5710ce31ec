package teacher

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/apperror"
	"moyna/server/internal/quota"
)

const (
	// reservationLifetime exceeds the deadline of a request.
	reservationLifetime = 30 * time.Second
	releaseTimeout      = time.Second
)

var (
	freeQuota       = quota.Quota{Name: "teacher message", DailyLimit: 20}
	subscriberQuota = quota.Quota{Name: freeQuota.Name, DailyLimit: 100}
	// unchargedQuota bounds the stored replies that cost no message. Past it, they cost one.
	unchargedQuota = quota.Quota{Name: "uncharged teacher message", DailyLimit: 200}
)

// chatReservation holds one of the user's messages while the engine answers question ID.
type chatReservation struct {
	UserID    uuid.UUID
	ID        uuid.UUID
	ExpiresAt time.Time
}

// reserveMessage fails if the user's other questions in progress hold every remaining message.
// tx must hold the user's row lock.
func reserveMessage(tx *gorm.DB, dailyQuota quota.Quota, userID, id uuid.UUID, now time.Time) error {
	if err := tx.Delete(&chatReservation{}, "user_id = ? AND expires_at <= ?", userID, now).Error; err != nil {
		return fmt.Errorf("delete expired reservations: %w", err)
	}
	var reservedCount int64
	if err := tx.Model(&chatReservation{}).Where("user_id = ? AND id <> ?", userID, id).Count(&reservedCount).Error; err != nil {
		return fmt.Errorf("count reservations: %w", err)
	}
	remainingCount, err := dailyQuota.GetRemainingCount(tx, userID, now)
	if err != nil {
		return err
	}
	if int(reservedCount) >= remainingCount {
		return dailyQuota.BuildExceededError(now)
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true, Columns: []clause.Column{{Name: "user_id"}, {Name: "id"}}}).
		Create(&chatReservation{UserID: userID, ID: id, ExpiresAt: now.Add(reservationLifetime)}).Error
}

func deleteReservation(db *gorm.DB, userID, id uuid.UUID) error {
	return db.Delete(&chatReservation{}, "user_id = ? AND id = ?", userID, id).Error
}

// releaseReservation runs after a failure, which may be the end of ctx.
func (service *Service) releaseReservation(ctx context.Context, userID, id uuid.UUID) {
	releaseContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
	defer cancel()
	if err := deleteReservation(service.DB.WithContext(releaseContext), userID, id); err != nil {
		slog.WarnContext(ctx, "chat reservation left to expire", "id", id, "error", err)
	}
}

func chargeMessage(tx *gorm.DB, dailyQuota quota.Quota, userID uuid.UUID, isAnswer bool, now time.Time) error {
	if !isAnswer {
		if err := unchargedQuota.Consume(tx, userID, now); !apperror.HasCode(err, apperror.QuotaExceeded) {
			return err
		}
	}
	return dailyQuota.Consume(tx, userID, now)
}

func (service *Service) getQuota(ctx context.Context, userID uuid.UUID) (quota.Quota, error) {
	hasBenefits, err := service.Subscriptions.HasBenefits(ctx, userID)
	if hasBenefits {
		return subscriberQuota, err
	}
	return freeQuota, err
}
