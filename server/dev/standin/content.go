package standin

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"slices"

	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
)

const maxLoggedProblemCount = 10

// ImportValidContent imports a content directory without its invalid items, so that a half-written
// file does not stop the development server.
func ImportValidContent(ctx context.Context, service *content.Service, directoryPath string) error {
	directory := os.DirFS(directoryPath)
	source, problems := catalog.Load(directory)
	for _, problem := range problems[:min(len(problems), maxLoggedProblemCount)] {
		slog.Warn("invalid content skipped", "problem", problem.String(), "problemCount", len(problems))
	}
	source.Units = dropInvalidItems(source.Units, problems)
	source.Words = dropInvalidItems(source.Words, problems)
	source.ModelAnswers = dropInvalidItems(source.ModelAnswers, problems)
	source.GrammarTopics = dropInvalidItems(source.GrammarTopics, problems)
	source.ListeningItems = dropInvalidItems(source.ListeningItems, problems)
	source.TongueTwisters = dropInvalidItems(source.TongueTwisters, problems)
	source.TeacherAnswers = dropInvalidItems(source.TeacherAnswers, problems)
	source.AdCampaigns = dropInvalidItems(source.AdCampaigns, problems)
	if _, err := service.Import(ctx, directory, source); err != nil {
		return fmt.Errorf("import content from directory=%s: %w", directoryPath, err)
	}
	return nil
}

// dropInvalidItems treats an item without a row as its whole file.
func dropInvalidItems[Item any](items []catalog.Sourced[Item], problems []catalog.Problem) []catalog.Sourced[Item] {
	return slices.DeleteFunc(items, func(item catalog.Sourced[Item]) bool {
		return slices.ContainsFunc(problems, func(problem catalog.Problem) bool {
			return problem.File == item.File && (item.Row == "" || problem.Row == item.Row)
		})
	})
}
