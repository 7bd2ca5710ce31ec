// Package league ranks learners by weekly XP. PostgreSQL holds the scores. A Redis sorted set per
// week indexes them for rank queries, and SQL answers while that index is incomplete.
package league

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
	"moyna/server/internal/database"
)

const leaderCount = 50

// Service reads and indexes the weekly ranking.
type Service struct {
	DB    *gorm.DB
	Redis database.Redis
	Clock calendar.Clock
}

type leader struct {
	UserID      uuid.UUID
	DisplayName string
	Score       int64
}

// snapshot holds the league as a set of users sees it.
type snapshot struct {
	week              calendar.Week
	leaders           []leader
	standings         map[uuid.UUID]standing
	lastWeekStandings map[uuid.UUID]standing
}

// GetWeek returns the current week as userID sees it.
func (service *Service) GetWeek(ctx context.Context, userID uuid.UUID) (api.LeagueWeek, error) {
	view, err := service.loadSnapshot(ctx, []uuid.UUID{userID})
	if err != nil {
		return api.LeagueWeek{}, err
	}
	return view.buildResponse(userID), nil
}

// loadSnapshot runs the same number of queries for any number of users.
func (service *Service) loadSnapshot(ctx context.Context, userIDs []uuid.UUID) (snapshot, error) {
	view := snapshot{week: calendar.GetWeek(service.Clock())}
	err := service.selectWeek(ctx, view.week.ID).Select("user_id, display_name, score").
		Joins("JOIN users ON users.id = user_id").
		Order("score DESC, user_id DESC").Limit(leaderCount).Scan(&view.leaders).Error
	if err != nil {
		return snapshot{}, fmt.Errorf("read leaders of week_id=%s: %w", view.week.ID, err)
	}
	if view.standings, err = service.findStandings(ctx, view.week.ID, userIDs); err != nil {
		return snapshot{}, err
	}
	view.lastWeekStandings, err = service.findStandings(ctx, view.week.GetPrevious().ID, userIDs)
	return view, err
}

func (view snapshot) buildResponse(userID uuid.UUID) api.LeagueWeek {
	response := api.LeagueWeek{WeekID: view.week.ID, EndsAt: view.week.End, Entries: make([]api.LeagueEntry, len(view.leaders))}
	for index, row := range view.leaders {
		response.Entries[index] = api.LeagueEntry{
			Rank: index + 1, DisplayName: row.DisplayName, WeeklyXP: decodeXP(row.Score), IsCurrentUser: row.UserID == userID,
		}
	}
	if current, isRanked := view.standings[userID]; isRanked {
		response.CurrentUser = api.LeagueStanding{Rank: &current.Rank, WeeklyXP: decodeXP(current.Score)}
		if current.Rank > 1 {
			// Equal XP ranks below, since it is reached later.
			response.CurrentUser.XPToNextRank = new(decodeXP(current.NextScore) - decodeXP(current.Score) + 1)
		}
	}
	if last, wasRanked := view.lastWeekStandings[userID]; wasRanked {
		response.LastWeek = &api.LeagueResult{Rank: last.Rank, WeeklyXP: decodeXP(last.Score)}
	}
	return response
}
