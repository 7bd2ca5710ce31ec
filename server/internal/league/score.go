package league

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"moyna/server/internal/calendar"
)

// tieBreakBitCount holds the 604,800,000 milliseconds of a week. The daily XP cap keeps the whole
// score inside the 53 bits that Redis represents exactly.
const tieBreakBitCount = 30

const maxWeeklyXP = 7000

// WeeklyScore is one user's result in one week. Equal scores rank by descending UserID.
type WeeklyScore struct {
	UserID    uuid.UUID
	WeekID    string
	Score     int64
	ReachedAt time.Time
	// IsExcluded is set only by AddXP.
	IsExcluded bool `gorm:"->"`
}

// EncodeScore returns a number that is higher for more XP, and for equal XP reached earlier.
func EncodeScore(xp int, reachedAt time.Time) int64 {
	remainingMilliseconds := calendar.GetWeek(reachedAt).End.Sub(reachedAt).Milliseconds()
	return int64(xp)<<tieBreakBitCount | remainingMilliseconds
}

func decodeXP(score int64) int {
	return int(score >> tieBreakBitCount)
}

// GetXP returns the week's XP.
func (row WeeklyScore) GetXP() int {
	return decodeXP(row.Score)
}

// AddXP adds xp, which may be 0, to the week of now, up to maxWeeklyXP. The caller holds the user's lock in tx, and
// passes a changed score to PublishScore after the commit.
func AddXP(tx *gorm.DB, userID uuid.UUID, xp int, now time.Time) (WeeklyScore, error) {
	row := WeeklyScore{UserID: userID, WeekID: calendar.GetWeek(now).ID}
	err := tx.Table("users").Select("score, reached_at, league_exclusions.user_id IS NOT NULL AS is_excluded").
		Joins("LEFT JOIN weekly_scores ON weekly_scores.user_id = id AND week_id = ?", row.WeekID).
		Joins("LEFT JOIN league_exclusions ON league_exclusions.user_id = id").
		Where("id = ?", userID).Find(&row).Error
	if err != nil {
		return WeeklyScore{}, fmt.Errorf("read weekly score of user_id=%s: %w", userID, err)
	}
	xp = min(xp, maxWeeklyXP-row.GetXP())
	if xp <= 0 {
		return row, nil
	}
	row.Score, row.ReachedAt = EncodeScore(row.GetXP()+xp, now), now
	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "week_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"score", "reached_at"}),
	}).Create(&row).Error
	if err != nil {
		return WeeklyScore{}, fmt.Errorf("write weekly score of user_id=%s: %w", userID, err)
	}
	return row, nil
}

// selectWeek selects the scores that the week ranks.
func (service *Service) selectWeek(ctx context.Context, weekID string) *gorm.DB {
	return service.DB.WithContext(ctx).Model(&WeeklyScore{}).Where("week_id = ?", weekID).Where(isRankedSQL)
}
