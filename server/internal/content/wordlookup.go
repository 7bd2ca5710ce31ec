package content

import (
	"context"
	"database/sql"
	"slices"
	"strconv"
	"strings"

	"moyna/server/internal/apperror"
	"moyna/server/internal/catalog"
)

// LookUpWords returns the published entries that have spelling as their headword, American spelling
// or inflected form, in any letter case.
func (service *Service) LookUpWords(ctx context.Context, spelling string) ([]catalog.Word, error) {
	// The literal kind lets PostgreSQL use the partial indexes.
	return ListPublished[catalog.Word](service.DB.WithContext(ctx).Where(`kind = 'word' AND (lower(body ->> 'headword') = @spelling
		OR lower(body ->> 'americanSpelling') = @spelling
		OR lower(body ->> 'inflectedForms')::jsonb @> jsonb_build_array(CAST(@spelling AS text)))`,
		sql.Named("spelling", strings.ToLower(spelling))), catalog.KindWord)
}

// GetEntryPicture returns the picture that the unit's published picture set links to the entry wordID.
func (service *Service) GetEntryPicture(ctx context.Context, unitID int, wordID string) (catalog.WordPicture, error) {
	sets, err := ListPublished[catalog.PictureSet](service.DB.WithContext(ctx).Where("id = ?", strconv.Itoa(unitID)), catalog.KindPictureSet)
	if err != nil {
		return catalog.WordPicture{}, err
	}
	for _, set := range sets {
		if index := slices.IndexFunc(set.Words, func(picture catalog.WordPicture) bool { return picture.WordID == wordID }); index >= 0 {
			return set.Words[index], nil
		}
	}
	return catalog.WordPicture{}, apperror.New(apperror.NotFound, "unit %d has no picture of word %q", unitID, wordID)
}
