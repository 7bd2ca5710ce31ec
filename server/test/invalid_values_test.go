package test

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"moyna/server/dev/servertest"
)

// The values are JSON text, since encoding/json would repair or refuse some of them.
var (
	invalidValues = []string{
		`null`, `true`, `{}`, `[]`, `[null]`,
		strings.Repeat(`[`, 9000) + strings.Repeat(`]`, 9000), strings.Repeat(`{"a":`, 9000) + `1` + strings.Repeat(`}`, 9000),
	}
	invalidStrings = []string{
		`1`, `""`, `" "`, `"a\u0000b"`, "\"a\xff\xc0b\"", `"\ud800"`, `"\u202e'\"%_\\?@a{}"`, `"../.."`,
		`"` + strings.Repeat("🙂", 120) + `"`, `"` + strings.Repeat("a", 100_000) + `"`,
	}
	invalidNumbers = []string{
		`"1"`, `-1`, `0`, `0.5`, `2147483647`, `2147483648`, `9223372036854775807`, `-9223372036854775808`, `1e30`, `1e999`,
	}
	invalidInstants = []string{
		`"1970-01-01T00:00:00Z"`, `"1970-01-01T00:00:00+06:00"`, `"0000-01-01T00:00:00+23:59"`, `"0001-01-01T00:00:00Z"`,
		`"9999-12-31T23:59:59.999999999Z"`, `"9999-12-31T23:59:59-23:59"`, `"2026-09-02T06:00:00+24:60"`,
		`"2026-02-30T00:00:00Z"`, `"9999-99-99"`, `"0000-00-00"`,
	}
)

// listInvalidValues returns the replacements that suit the type of a valid value.
func listInvalidValues(valid any) []string {
	switch typed := valid.(type) {
	case float64:
		return slices.Concat(invalidValues, invalidNumbers)
	case string:
		if _, err := time.Parse(time.DateOnly, typed[:min(len(typed), len(time.DateOnly))]); err != nil {
			return slices.Concat(invalidValues, invalidStrings)
		}
	case servertest.Object, []any, bool:
		return invalidValues
	}
	return slices.Concat(invalidValues, invalidStrings, invalidInstants)
}

// mutation is a JSON document in which the value at path is invalid.
type mutation struct {
	path, value, document string
}

func (m mutation) String() string {
	return fmt.Sprintf("%s=%.40q", m.path, m.value)
}

// listMutations replaces each member of valid in turn. Of an array, it replaces only the first element.
func listMutations(valid any) []mutation {
	var mutations []mutation
	for _, value := range listInvalidValues(valid) {
		mutations = append(mutations, mutation{value: value, document: value})
	}
	// The placeholder marks the member's position in the encoded parent.
	placeholder := uuid.NewString()
	addMember := func(name string, member, parent any) {
		prefix, suffix, _ := strings.Cut(encodeJSON(parent), encodeJSON(placeholder))
		for _, inner := range listMutations(member) {
			mutations = append(mutations, mutation{"." + name + inner.path, inner.value, prefix + inner.document + suffix})
		}
	}
	switch typed := valid.(type) {
	case servertest.Object:
		for _, name := range slices.Sorted(maps.Keys(typed)) {
			parent := maps.Clone(typed)
			parent[name] = placeholder
			addMember(name, typed[name], parent)
		}
	case []any:
		if len(typed) > 0 {
			addMember("0", typed[0], append([]any{placeholder}, typed[1:]...))
		}
	}
	return mutations
}

func encodeJSON(value any) string {
	data, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(data)
}

// uniqueMarker stands for a new UUID in each request, so that no request is answered as a repeat.
const uniqueMarker = "UNIQUE"

// examplesByName holds the values that a schema alone does not give.
var examplesByName = servertest.Object{
	"email": uniqueMarker + "@example.com", "word": uniqueMarker, "evidence": "fake:active:" + uniqueMarker,
	"name": strings.Repeat("0", 64) + ".mp3", "hash": strings.Repeat("0", 64), "chunk": "outline",
	"date": "2026-09-04", "rewardDate": "2026-09-02", "lastActiveDate": "2026-09-02", "reminderTime": "08:00",
	"lessonId": "unit-1-lesson-1", "exerciseId": "unit-1-lesson-1-3", "wordId": "book:noun", "campaignId": "book-fair",
	"total": 10.0, "dailyGoalXp": 20.0,
}

// buildExample returns a value that is valid for schema and has every optional property.
func buildExample(name string, schema *openapi3.Schema) any {
	switch {
	case examplesByName[name] != nil:
		return examplesByName[name]
	case len(schema.AnyOf) > 0:
		return buildExample(name, schema.AnyOf[0].Value)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uniqueMarker
	case schema.Format == "date-time":
		return servertest.StartInstant.Format(time.RFC3339)
	case schema.Type.Is(openapi3.TypeObject):
		example := servertest.Object{}
		for propertyName, property := range schema.Properties {
			example[propertyName] = buildExample(propertyName, property.Value)
		}
		return example
	case schema.Type.Is(openapi3.TypeArray):
		return []any{buildExample("", schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeInteger):
		return 1.0
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	default:
		return "text"
	}
}
