package servertest

import (
	"fmt"

	"github.com/stretchr/testify/require"
)

// ListTablesContaining returns the tables in which any row holds text.
func (server *Server) ListTablesContaining(text string) []string {
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(server.T, err)
	var matchingTables []string
	for _, table := range tables {
		var hasMatch bool
		query := fmt.Sprintf("SELECT EXISTS (SELECT FROM %q AS item WHERE strpos(item::text, ?) > 0)", table)
		require.NoError(server.T, server.DB.Raw(query, text).Scan(&hasMatch).Error)
		if hasMatch {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}
