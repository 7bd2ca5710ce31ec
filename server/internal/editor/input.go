package editor

import (
	"encoding/json"
	"fmt"
	"strings"

	"golang.org/x/text/unicode/norm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
)

// decodeInput trims each text of an editor's body and converts it to NFC, which keyboards do not produce.
func decodeInput(kindName string, body []byte) (catalog.Item, error) {
	var tree any
	if err := json.Unmarshal(body, &tree); err != nil {
		return nil, fmt.Errorf("decode body: %w", err)
	}
	body, err := json.Marshal(normalizeTree(tree))
	if err != nil {
		return nil, fmt.Errorf("encode body: %w", err)
	}
	value, err := catalog.Decode(kindName, body)
	if err != nil {
		return nil, apperror.New(apperror.InvalidRequest, "body: %v", err)
	}
	return value, nil
}

func normalizeTree(tree any) any {
	switch node := tree.(type) {
	case string:
		return normalizeText(node)
	case []any:
		for index, child := range node {
			node[index] = normalizeTree(child)
		}
	case map[string]any:
		for key, child := range node {
			node[key] = normalizeTree(child)
		}
	}
	return tree
}

// Pasted text has no-break spaces. PostgreSQL stores U+0000 in json but cannot read it back as text.
var characterReplacer = strings.NewReplacer("\u00A0", " ", "\x00", "")

func normalizeText(text string) string {
	return norm.NFC.String(strings.TrimSpace(characterReplacer.Replace(text)))
}
