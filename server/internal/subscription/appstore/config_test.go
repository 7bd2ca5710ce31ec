package appstore

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
)

func TestSandboxIsAllowedByDefault(t *testing.T) {
	// The error only lists the required settings, which this test leaves out.
	config, _ := env.ParseAsWithOptions[Config](env.Options{Environment: map[string]string{}})

	assert.True(t, config.IsSandboxAllowed)
}
