-- +goose Up
-- The content version that last wrote the item, so that a phone can ask for the words changed since its own.
ALTER TABLE content_items ADD COLUMN changed_version integer NOT NULL DEFAULT 0;
CREATE INDEX content_items_changed_words_idx ON content_items (changed_version) WHERE kind = 'word';
CREATE INDEX content_items_inflected_forms_idx ON content_items
    USING gin ((lower(body ->> 'inflectedForms')::jsonb)) WHERE kind = 'word';

-- +goose Down
DROP INDEX content_items_inflected_forms_idx;
ALTER TABLE content_items DROP COLUMN changed_version;
