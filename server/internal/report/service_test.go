package report_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

func TestAdsAndLeagueNamesCanBeReported(t *testing.T) {
	server := servertest.StartWithContent(t)
	guest := server.CreateGuest()

	guest.SendReport(uuid.New(), "ad", "book-fair").RequireStatus(204)
	guest.SendReport(uuid.New(), "display_name", "Rude Name").RequireStatus(204)

	assert.Equal(t, 2, servertest.Fetch[api.ReportGroupPage](server.SignInAsEditor(), "/editor/reports?offset=0&limit=25").TotalCount)
}
