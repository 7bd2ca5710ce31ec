package test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"moyna/server/internal/api"
	"moyna/server/internal/catalog/catalogtest"
)

// The contract does not describe an item's body, so a stored item of each kind is the valid example.
func TestInvalidItemBodiesCauseNoServerError(t *testing.T) {
	for _, kind := range loadContract().Components.Schemas["ItemKind"].Value.Enum {
		t.Run(kind.(string), func(t *testing.T) {
			editor := startServer(t).signInAsEditor()
			directory, samples := catalogtest.LoadSamples(t)
			_, err := editor.server.Content.Import(t.Context(), directory, samples)
			require.NoError(t, err)
			listPath := fmt.Sprintf("/editor/items?kind=%s&%s", kind, firstPage)
			item := editor.fetchItem(kind.(string), fetch[api.ItemPage](editor, listPath).Items[0].ID)
			var validBody any
			require.NoError(t, json.Unmarshal(item.Body, &validBody))

			for _, body := range listMutations(validBody) {
				for _, path := range []string{"/editor/item/save", "/editor/item/publish"} {
					edit := fmt.Sprintf(`{"kind": %q, "id": %q, "revision": %q, "body": %s}`, item.Kind, item.ID, item.Revision, body.document)
					if result := editor.assertNoServerError(body, "POST", path, edit); result.status == http.StatusOK {
						item = decode[api.EditorItem](result, http.StatusOK)
						editor.assertNoServerError(body, "GET", listPath+"&q=a", "")
					}
				}
			}
		})
	}
}
