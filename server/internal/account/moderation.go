package account

import (
	"context"
	"fmt"

	"golang.org/x/text/unicode/norm"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

// listedLeaderCount bounds the list without a search, which would otherwise sort every learner.
const listedLeaderCount = 500

// ListLearners returns named users in league order: this week's leaders, or everyone who matches params.Q.
func (service *Service) ListLearners(ctx context.Context, params api.ListLearnersParams) (api.LearnerPage, error) {
	db := service.DB.WithContext(ctx)
	scores := db.Table("weekly_scores").Where("week_id = ?", calendar.GetWeek(service.Clock()).ID)
	query := db.Table("users").Select("id, display_name, created_at, score IS NOT NULL AS is_in_league").
		Where("display_name <> ''").Order("score DESC NULLS LAST, id")
	if params.Q == "" {
		query = query.Joins("JOIN (?) AS scores ON user_id = id", scores.Order("score DESC").Limit(listedLeaderCount))
	} else {
		query = query.Joins("LEFT JOIN (?) AS scores ON user_id = id", scores).
			Where("strpos(lower(display_name), lower(?)) > 0", norm.NFC.String(params.Q))
	}
	learners, totalCount, err := database.ReadPage[api.Learner](query, params.Offset, params.Limit)
	return api.LearnerPage{Items: learners, TotalCount: totalCount}, err
}

// ResetDisplayName empties the name, which the league shows as an unnamed learner.
func (service *Service) ResetDisplayName(ctx context.Context, reset api.NameReset) error {
	result := service.DB.WithContext(ctx).Model(&User{}).
		Where("id = ? AND display_name = ?", reset.ID, reset.DisplayName).Update("display_name", "")
	if result.Error != nil {
		return fmt.Errorf("reset display name of user_id=%s: %w", reset.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.Conflict, "the learner's name is no longer %q", reset.DisplayName)
	}
	service.League.AnnounceChange(ctx)
	return nil
}
