package httpserver_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
)

func TestPagesAreInBothLanguages(t *testing.T) {
	anonymous := servertest.Start(t).ConnectAnonymously()
	for path, pattern := range map[string]string{
		"/privacy": "(?s)<h1>গোপনীয়তা.*<h1>Privacy", "/terms": "(?s)<h1>ব্যবহারের.*<h1>Terms", "/delete-account": "<h1>অ্যাকাউন্ট.*Delete",
	} {
		assert.Regexp(t, pattern, string(anonymous.Send("GET", path, nil).RequireStatus(200).Body))
	}
}

func TestPrivacyPageDisclosesWordLookups(t *testing.T) {
	page := servertest.Start(t).ConnectAnonymously().Send("GET", "/privacy", nil).RequireStatus(200).Body

	assert.Contains(t, string(page), "each word that you tap goes to our server")
}
