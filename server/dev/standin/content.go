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
	source = dropInvalidItems(source, problems)
	if _, err := service.Import(ctx, directory, source); err != nil {
		return fmt.Errorf("import content from directory=%s: %w", directoryPath, err)
	}
	return nil
}

func dropInvalidItems(source catalog.Catalog, problems []catalog.Problem) catalog.Catalog {
	return slices.DeleteFunc(source, func(entry catalog.Entry) bool {
		return slices.ContainsFunc(problems, func(problem catalog.Problem) bool {
			return problem.Source == entry.Source && problem.Row == entry.Row
		})
	})
}
