package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

const (
	sessionLifetime = 180 * calendar.Day
	tokenIssuer     = "moyna"
)

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Credential is a bearer token with its user.
type Credential struct {
	Token string
	User  User
}

// Identity is an authenticated caller.
type Identity struct {
	User      User
	SessionID uuid.UUID
}

// CreateSession stores a session for user and returns its first token.
func (service *Service) CreateSession(tx *gorm.DB, user User) (Credential, error) {
	row := session{ID: uuid.New(), UserID: user.ID, ExpiresAt: service.Clock().Add(sessionLifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return Credential{}, fmt.Errorf("create session for user_id=%s: %w", user.ID, err)
	}
	return service.signToken(row, user)
}

// RefreshSession extends the caller's session and returns a token with the new expiry.
func (service *Service) RefreshSession(ctx context.Context, caller Identity) (Credential, error) {
	row := session{ID: caller.SessionID, ExpiresAt: service.Clock().Add(sessionLifetime)}
	if err := service.DB.WithContext(ctx).Model(&row).Update("expires_at", row.ExpiresAt).Error; err != nil {
		return Credential{}, fmt.Errorf("extend session_id=%s: %w", row.ID, err)
	}
	return service.signToken(row, caller.User)
}

// RevokeSession invalidates every token of the session.
func (service *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return service.DB.WithContext(ctx).Delete(&session{ID: sessionID}).Error
}

// Authenticate checks the token's signature and expiry, and that its session still exists.
func (service *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return service.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithIssuer(tokenIssuer),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(service.Clock))
	sessionID, idError := uuid.Parse(claims.ID)
	if err != nil || idError != nil {
		return Identity{}, apperror.New(apperror.Unauthorized, "the bearer token is missing, invalid or expired")
	}
	var user User
	err = service.DB.WithContext(ctx).Joins("JOIN sessions ON sessions.user_id = users.id").
		Take(&user, "sessions.id = ? AND sessions.expires_at > ?", sessionID, service.Clock()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, service.buildMissingSessionError(ctx, sessionID)
	}
	if err != nil {
		return Identity{}, fmt.Errorf("read session_id=%s: %w", sessionID, err)
	}
	return Identity{User: user, SessionID: sessionID}, nil
}

func (service *Service) buildMissingSessionError(ctx context.Context, sessionID uuid.UUID) error {
	result := service.DB.WithContext(ctx).Find(&deletedSession{}, "id = ?", sessionID)
	if result.Error != nil {
		return fmt.Errorf("read deleted session_id=%s: %w", sessionID, result.Error)
	}
	if result.RowsAffected > 0 {
		return apperror.New(apperror.Unauthorized, "the account is deleted").WithReason(apperror.AccountDeleted)
	}
	return apperror.New(apperror.Unauthorized, "the session is revoked or expired")
}

// FilterActiveSessions returns those of sessionIDs that are neither revoked nor expired.
func (service *Service) FilterActiveSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var activeIDs []uuid.UUID
	err := service.DB.WithContext(ctx).Model(&session{}).
		Where("id = ANY(?::uuid[]) AND expires_at > ?", database.FormatUUIDArray(sessionIDs), service.Clock()).
		Pluck("id", &activeIDs).Error
	return activeIDs, err
}

func (service *Service) signToken(row session, user User) (Credential, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer: tokenIssuer, Subject: user.ID.String(), ID: row.ID.String(), ExpiresAt: jwt.NewNumericDate(row.ExpiresAt),
	}).SignedString(service.Secret)
	if err != nil {
		return Credential{}, fmt.Errorf("sign token: %w", err)
	}
	return Credential{Token: token, User: user}, nil
}
