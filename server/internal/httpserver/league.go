package httpserver

import (
	"context"
	"slices"

	"moyna/server/internal/api"
	"moyna/server/internal/league"
)

func (h handlers) GetLeagueWeek(
	ctx context.Context, _ api.GetLeagueWeekRequestObject,
) (api.GetLeagueWeekResponseObject, error) {
	table, err := h.League.GetTable(ctx, getCaller(ctx).User.ID)
	return api.GetLeagueWeek200JSONResponse(convertLeagueTable(table)), err
}

func (h handlers) ListLearners(
	ctx context.Context, request api.ListLearnersRequestObject,
) (api.ListLearnersResponseObject, error) {
	learners, totalCount, err := h.League.ListLearners(ctx, request.Params.Q, request.Params.Offset, request.Params.Limit)
	page := api.ListLearners200JSONResponse{Items: make([]api.Learner, len(learners)), TotalCount: totalCount}
	for index, learner := range learners {
		page.Items[index] = api.Learner{
			ID: learner.ID, DisplayName: learner.DisplayName, CreatedAt: learner.CreatedAt, WeeklyXP: learner.GetWeeklyXP(),
			IsExcluded: learner.IsExcluded, IsInLeague: learner.GetWeeklyXP() > 0 && !learner.IsExcluded,
		}
	}
	return page, err
}

func (h handlers) SetLeagueExclusion(
	ctx context.Context, request api.SetLeagueExclusionRequestObject,
) (api.SetLeagueExclusionResponseObject, error) {
	if request.Body.IsExcluded {
		return api.SetLeagueExclusion204Response{}, h.League.ExcludeUser(ctx, request.Body.ID)
	}
	return api.SetLeagueExclusion204Response{}, h.League.IncludeUser(ctx, request.Body.ID)
}

func convertLeagueTable(table league.Table) api.LeagueWeek {
	week := api.LeagueWeek{
		WeekID: table.Week.ID, EndsAt: table.Week.End, Entries: make([]api.LeagueEntry, len(table.Leaders)),
		CurrentUser: api.LeagueStanding{IsExcluded: table.IsExcluded},
	}
	for index, leader := range table.Leaders {
		week.Entries[index] = api.LeagueEntry{
			Rank: index + 1, DisplayName: leader.DisplayName, WeeklyXP: leader.GetXP(), IsCurrentUser: leader.UserID == table.UserID,
		}
	}
	if standing := table.Standing; standing.Rank > 0 {
		week.CurrentUser.Rank, week.CurrentUser.WeeklyXP = &standing.Rank, standing.GetXP()
		if standing.Rank > 1 {
			week.CurrentUser.XPToNextRank = new(standing.GetXPToNextRank())
		}
	}
	if standing := table.LastWeekStanding; standing.Rank > 0 {
		week.LastWeek = &api.LeagueResult{Rank: standing.Rank, WeeklyXP: standing.GetXP()}
	}
	return week
}

// buildLeagueChange describes week to a client that holds previous, without repeating its names.
func buildLeagueChange(previous, week api.LeagueWeek) api.LeagueChange {
	change := api.LeagueChange{
		WeekID: week.WeekID, EndsAt: week.EndsAt, CurrentUser: week.CurrentUser, LastWeek: week.LastWeek,
		PreviousRanks: []int{}, WeeklyXps: []int{}, NewNames: []string{},
	}
	for _, entry := range week.Entries {
		previousRank := 1 + slices.IndexFunc(previous.Entries, func(other api.LeagueEntry) bool { return other.DisplayName == entry.DisplayName })
		change.PreviousRanks, change.WeeklyXps = append(change.PreviousRanks, previousRank), append(change.WeeklyXps, entry.WeeklyXP)
		if previousRank == 0 {
			change.NewNames = append(change.NewNames, entry.DisplayName)
		}
		if entry.IsCurrentUser {
			change.OwnEntryRank = entry.Rank
		}
	}
	return change
}
