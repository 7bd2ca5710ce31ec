package test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog/catalogtest"
)

// The contract does not describe an item's body, so a stored item of each kind is the valid example.
func TestInvalidItemBodiesCauseNoServerError(t *testing.T) {
	for _, kind := range servertest.LoadContract().Components.Schemas["ItemKind"].Value.Enum {
		t.Run(kind.(string), func(t *testing.T) {
			editor := servertest.Start(t).SignInAsEditor()
			directory, samples := catalogtest.LoadSamples(t)
			_, err := editor.Server.Content.Import(t.Context(), directory, samples)
			require.NoError(t, err)
			listPath := fmt.Sprintf("/editor/items?kind=%s&%s", kind, firstPage)
			item := editor.FetchItem(kind.(string), servertest.Fetch[api.ItemPage](editor, listPath).Items[0].ID)
			var validBody any
			require.NoError(t, json.Unmarshal(item.Body, &validBody))

			for _, body := range listMutations(validBody) {
				for _, path := range []string{"/editor/item/save", "/editor/item/publish"} {
					edit := fmt.Sprintf(`{"kind": %q, "id": %q, "revision": %q, "body": %s}`, item.Kind, item.ID, item.Revision, body.document)
					if result := assertNoServerError(editor, body, "POST", path, edit); result.Status == http.StatusOK {
						item = servertest.Decode[api.EditorItem](result, http.StatusOK)
						assertNoServerError(editor, body, "GET", listPath+"&q=a", "")
					}
				}
			}
		})
	}
}
