package league

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"moyna/server/internal/database"
)

var errIndexIncomplete = errors.New("the league index is incomplete")

// Standing is a user's position, with Rank 0 if unranked. NextScore belongs to the rank above, and is 0 at rank 1.
type Standing struct {
	UserID    uuid.UUID
	Rank      int
	Score     int64
	NextScore int64
}

// GetXP returns the week's XP.
func (standing Standing) GetXP() int {
	return decodeXP(standing.Score)
}

// GetXPToNextRank returns the XP that passes the rank above. Equal XP ranks below, since it is reached later.
func (standing Standing) GetXPToNextRank() int {
	return decodeXP(standing.NextScore) - standing.GetXP() + 1
}

// findStandings omits excluded users and users without XP in the week.
func (service *Service) findStandings(
	ctx context.Context, weekID string, userIDs []uuid.UUID,
) (map[uuid.UUID]Standing, error) {
	var rows []WeeklyScore
	err := service.selectWeek(ctx, weekID).Where("user_id = ANY(?::uuid[])", database.FormatUUIDArray(userIDs)).
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("read scores of week_id=%s: %w", weekID, err)
	}
	standingsByUser := make(map[uuid.UUID]Standing, len(rows))
	if len(rows) == 0 {
		return standingsByUser, nil
	}
	standings, err := service.rankWithIndex(ctx, weekID, rows)
	if err != nil {
		if !errors.Is(err, errIndexIncomplete) {
			slog.WarnContext(ctx, "league index not read", "weekId", weekID, "error", err)
		}
		if standings, err = service.rankWithSQL(ctx, weekID, rows); err != nil {
			return nil, err
		}
	}
	for _, standing := range standings {
		standingsByUser[standing.UserID] = standing
	}
	return standingsByUser, nil
}

func (service *Service) rankWithIndex(ctx context.Context, weekID string, rows []WeeklyScore) ([]Standing, error) {
	key := service.buildIndexKey(weekID)
	pipeline := service.Redis.Pipeline()
	// Writing the scores first keeps these users' ranks right even if an earlier write was lost.
	service.addToIndex(ctx, pipeline, weekID, rows)
	rankCommands := make([]*redis.IntCmd, len(rows))
	for index, row := range rows {
		rankCommands[index] = pipeline.ZRevRank(ctx, key, encodeMember(row.UserID))
	}
	pipeline.ZScore(ctx, key, completeMarker)
	if err := database.ExecutePipeline(ctx, pipeline); errors.Is(err, redis.Nil) {
		return nil, errIndexIncomplete
	} else if err != nil {
		return nil, err
	}

	nextCommands := make([]*redis.ZSliceCmd, len(rows))
	for index, command := range rankCommands {
		nextIndex := max(command.Val()-1, 0)
		nextCommands[index] = pipeline.ZRevRangeWithScores(ctx, key, nextIndex, nextIndex)
	}
	if err := database.ExecutePipeline(ctx, pipeline); err != nil {
		return nil, err
	}
	standings := make([]Standing, len(rows))
	for index, row := range rows {
		nextEntries := nextCommands[index].Val()
		if len(nextEntries) == 0 {
			return nil, errIndexIncomplete
		}
		standings[index] = Standing{UserID: row.UserID, Rank: int(rankCommands[index].Val()) + 1, Score: row.Score}
		if standings[index].Rank > 1 {
			standings[index].NextScore = max(int64(nextEntries[0].Score), row.Score)
		}
	}
	return standings, nil
}

// rankWithSQL scans the ranking once, down to the lowest of rows.
func (service *Service) rankWithSQL(ctx context.Context, weekID string, rows []WeeklyScore) ([]Standing, error) {
	lowestScore := rows[0].Score
	userIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		userIDs[index], lowestScore = row.UserID, min(lowestScore, row.Score)
	}
	var standings []Standing
	err := service.DB.WithContext(ctx).Raw(`
		SELECT * FROM (
			SELECT user_id, score, row_number() OVER ranking AS rank, lag(score, 1, 0) OVER ranking AS next_score
			FROM weekly_scores WHERE week_id = ? AND score >= ? AND `+isRankedSQL+`
			WINDOW ranking AS (ORDER BY score DESC, user_id DESC ROWS CURRENT ROW)
		) AS standings WHERE user_id IN (SELECT unnest(?::uuid[]))`,
		weekID, lowestScore, database.FormatUUIDArray(userIDs)).Scan(&standings).Error
	if err != nil {
		return nil, fmt.Errorf("rank week_id=%s in SQL: %w", weekID, err)
	}
	return standings, nil
}
