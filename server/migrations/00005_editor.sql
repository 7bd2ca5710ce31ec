-- +goose Up
ALTER TABLE users ADD COLUMN is_editor boolean NOT NULL DEFAULT false;
ALTER TABLE reports ADD COLUMN resolved_at timestamptz;
CREATE INDEX ON reports (target_type, target_id) WHERE resolved_at IS NULL;
CREATE INDEX ON daily_totals (date);

-- A row outlives its draft, so that version never repeats for an item.
CREATE TABLE content_drafts (
    kind text NOT NULL,
    id text COLLATE "C" NOT NULL,
    body json, -- Null while the item has no draft.
    version integer NOT NULL,
    editor_id uuid REFERENCES users ON DELETE SET NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (kind, id)
);
CREATE INDEX ON content_drafts (editor_id);

CREATE TABLE publications (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind text NOT NULL,
    item_id text COLLATE "C" NOT NULL,
    action text NOT NULL CHECK (action IN ('publish', 'unpublish', 'revert', 'import')),
    previous_body json, -- What learners saw before. Null if the item was not published.
    editor_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON publications (kind, item_id);
CREATE INDEX ON publications (editor_id);

-- Each item as editors see it. The revision changes with every edit and every import of the item.
CREATE VIEW editor_items AS
SELECT kind, id, sort_order, coalesce(draft.body, item.body) AS body, item.body AS stored_body,
    is_published, true AS was_published, draft.body IS NOT NULL AS has_draft,
    coalesce(version, 0) AS version, concat(version, '-', left(body_hash, 16), '-', is_published) AS revision,
    editor_id, updated_at
FROM content_items AS item LEFT JOIN content_drafts AS draft USING (kind, id)
UNION ALL
SELECT kind, id, 0, body, NULL, false, false, true, version, version::text, editor_id, updated_at
FROM content_drafts AS draft
WHERE body IS NOT NULL AND NOT EXISTS (SELECT FROM content_items WHERE kind = draft.kind AND id = draft.id);

-- +goose Down
DROP VIEW editor_items;
DROP TABLE publications, content_drafts;
DROP INDEX daily_totals_date_idx;
ALTER TABLE reports DROP COLUMN resolved_at;
ALTER TABLE users DROP COLUMN is_editor;
