// Package league ranks learners by weekly XP. PostgreSQL holds the scores. A Redis sorted set per
// week indexes them for rank queries, and SQL answers while that index is incomplete.
package league

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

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

// Leader is one of the week's top learners.
type Leader struct {
	UserID      uuid.UUID
	DisplayName string
	Score       int64
}

// GetXP returns the week's XP.
func (leader Leader) GetXP() int {
	return decodeXP(leader.Score)
}

// Table is the league as one user sees it. Leaders is in rank order.
type Table struct {
	UserID           uuid.UUID
	Week             calendar.Week
	Leaders          []Leader
	Standing         Standing
	LastWeekStanding Standing
	IsExcluded       bool
}

// snapshot holds the league as a set of users sees it.
type snapshot struct {
	week              calendar.Week
	leaders           []Leader
	standings         map[uuid.UUID]Standing
	lastWeekStandings map[uuid.UUID]Standing
	excludedIDs       []uuid.UUID
}

// GetTable returns the current week as userID sees it.
func (service *Service) GetTable(ctx context.Context, userID uuid.UUID) (Table, error) {
	view, err := service.loadSnapshot(ctx, []uuid.UUID{userID})
	return view.buildTable(userID), err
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
	if len(view.standings) < len(userIDs) {
		if view.excludedIDs, err = service.findExcludedUsers(ctx, userIDs); err != nil {
			return snapshot{}, err
		}
	}
	view.lastWeekStandings, err = service.findStandings(ctx, view.week.GetPrevious().ID, userIDs)
	return view, err
}

func (view snapshot) buildTable(userID uuid.UUID) Table {
	return Table{
		UserID: userID, Week: view.week, Leaders: view.leaders, IsExcluded: slices.Contains(view.excludedIDs, userID),
		Standing: view.standings[userID], LastWeekStanding: view.lastWeekStandings[userID],
	}
}
