// Package api holds the types and strict Fiber interfaces that are generated from openapi.yaml.
package api

//go:generate go tool oapi-codegen -config models.codegen.yaml ../../openapi.yaml
//go:generate go tool oapi-codegen -config server.codegen.yaml ../../openapi.yaml
