package league

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

// listedLeaderCount bounds the list without a search, which would otherwise sort every learner.
const (
	listedLeaderCount = 500
	// maxMatchCount keeps a search for a common name from ranking every learner who has it.
	maxMatchCount = 1000
)

var (
	likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)
	// The index cannot serve a search without three letters or digits in a row.
	trigramPattern = regexp.MustCompile(`[\pL\pM\pN]{3}`)
)

// isRankedSQL is the condition on weekly_scores that leaves out excluded users.
const isRankedSQL = "NOT EXISTS (SELECT FROM league_exclusions WHERE league_exclusions.user_id = weekly_scores.user_id)"

// leagueExclusion hides a user from every ranking. The user's scores stay, so it can be undone.
type leagueExclusion struct {
	UserID uuid.UUID
}

// Learner is a user as editors see one.
type Learner struct {
	ID          uuid.UUID
	DisplayName string
	Score       int64
	IsExcluded  bool
	CreatedAt   time.Time
}

// GetWeeklyXP returns the XP of the current week.
func (learner Learner) GetWeeklyXP() int {
	return decodeXP(learner.Score)
}

// ListLearners returns one page in league order, and the total count. It holds this week's leaders and
// every excluded learner or, with a search, those of them whose names contain it. A search with
// three letters in a row adds up to maxMatchCount other such learners.
func (service *Service) ListLearners(ctx context.Context, search string, offset, limit int) ([]Learner, int, error) {
	db, weekID := service.DB.WithContext(ctx), calendar.GetWeek(service.Clock()).ID
	query := db.Table("users").
		Select("id, display_name, created_at, coalesce(score, 0) AS score, league_exclusions.user_id IS NOT NULL AS is_excluded").
		Joins("LEFT JOIN weekly_scores ON weekly_scores.user_id = id AND week_id = ?", weekID).
		Joins("LEFT JOIN league_exclusions ON league_exclusions.user_id = id").
		Order("score DESC, id DESC")
	leaderIDs := service.selectWeek(ctx, weekID).Select("user_id").Order("score DESC").Limit(listedLeaderCount)
	listedIDs := gorm.Expr("(?) UNION SELECT user_id FROM league_exclusions", leaderIDs)
	if search = norm.NFC.String(strings.TrimSpace(search)); search != "" {
		// LIKE, unlike strpos, can use the trigram index.
		hasName := gorm.Expr("lower(display_name) LIKE lower(?)", "%"+likeEscaper.Replace(search)+"%")
		if trigramPattern.MatchString(search) {
			listedIDs = gorm.Expr("? UNION (?)", listedIDs, db.Table("users").Select("id").Where(hasName).Limit(maxMatchCount))
		}
		query = query.Where(hasName)
	}
	query = query.Where("id = ANY (ARRAY(?))", listedIDs)
	return database.ReadPage[Learner](query, offset, limit)
}

// ExcludeUser takes the user out of the ranking until IncludeUser. It fails with NotFound for an unknown user.
func (service *Service) ExcludeUser(ctx context.Context, userID uuid.UUID) error {
	db := service.DB.WithContext(ctx)
	var userCount int64
	if err := db.Table("users").Where("id = ?", userID).Count(&userCount).Error; err != nil {
		return fmt.Errorf("read user_id=%s: %w", userID, err)
	}
	if userCount == 0 {
		return apperror.New(apperror.NotFound, "learner %s does not exist", userID)
	}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&leagueExclusion{userID}).Error; err != nil {
		return fmt.Errorf("exclude user_id=%s: %w", userID, err)
	}
	service.RemoveUser(ctx, userID)
	return nil
}

// IncludeUser returns the user to the ranking, with the XP earned meanwhile.
func (service *Service) IncludeUser(ctx context.Context, userID uuid.UUID) error {
	db := service.DB.WithContext(ctx)
	if err := db.Delete(&leagueExclusion{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("include user_id=%s: %w", userID, err)
	}
	var rows []WeeklyScore
	if err := db.Find(&rows, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("read weekly scores of user_id=%s: %w", userID, err)
	}
	pipeline := service.Redis.Pipeline()
	for _, row := range rows {
		service.addToIndex(ctx, pipeline, row.WeekID, []WeeklyScore{row})
	}
	service.executeAndAnnounce(ctx, pipeline)
	return nil
}

func (service *Service) findExcludedUsers(ctx context.Context, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	var excludedIDs []uuid.UUID
	err := service.DB.WithContext(ctx).Model(&leagueExclusion{}).
		Where("user_id = ANY(?::uuid[])", database.FormatUUIDArray(userIDs)).Pluck("user_id", &excludedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("read league exclusions: %w", err)
	}
	return excludedIDs, nil
}
