// Package server embeds the API contract, which requests are validated against.
package server

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contractYAML []byte

// LoadContract parses openapi.yaml.
func LoadContract() (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromData(contractYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return contract, nil
}
