-- +goose Up
DROP VIEW editor_items;

-- The body that the last import had for an item that an editor has changed since. The next import
-- compares with it to tell a new field from one that the editor cleared.
CREATE TABLE content_sources (
    kind text NOT NULL,
    id text COLLATE "C" NOT NULL,
    body json NOT NULL,
    PRIMARY KEY (kind, id)
);
INSERT INTO content_sources
SELECT * FROM (
    SELECT DISTINCT ON (kind, item_id) kind, item_id, previous_body FROM publications ORDER BY kind, item_id, id
) AS first_publications WHERE previous_body IS NOT NULL;

-- The request that made the item's latest change, so that its retry is not taken for a conflict.
ALTER TABLE content_drafts ADD COLUMN change_id uuid;
CREATE INDEX ON content_drafts (change_id) WHERE change_id IS NOT NULL;

-- What editors list and search, so that no search parses a body. Each kind's Summarize fills them.
ALTER TABLE content_items ADD COLUMN title text NOT NULL DEFAULT '', ADD COLUMN subtitle text NOT NULL DEFAULT '',
    ADD COLUMN category text NOT NULL DEFAULT '', ADD COLUMN search_text text NOT NULL DEFAULT '';
ALTER TABLE content_drafts ADD COLUMN title text NOT NULL DEFAULT '', ADD COLUMN subtitle text NOT NULL DEFAULT '',
    ADD COLUMN category text NOT NULL DEFAULT '', ADD COLUMN search_text text NOT NULL DEFAULT '';

CREATE TEMPORARY TABLE summaries ON COMMIT DROP AS
SELECT is_draft, kind, id,
    CASE WHEN kind = 'unit' THEN concat('Unit ', id, ': ') ELSE '' END ||
        coalesce(body ->> 'headword', body ->> 'titleEn', body ->> 'title', body -> 'lines' ->> 0,
            body -> 'options' ->> least(greatest((body ->> 'answerIndex')::numeric, 0), 3)::integer, '') AS title,
    coalesce(body ->> 'meaningBn', body ->> 'titleBn', body ->> 'tipBn', '') AS subtitle,
    coalesce(body ->> 'pos', body ->> 'cefr', body ->> 'category', body ->> 'contrast', body ->> 'sound',
        body ->> 'sponsorName', upper(replace(translate(body ->> 'exams', '[]"', ''), ',', ', ')), '') AS category,
    lower(CASE WHEN kind = 'word'
        THEN concat_ws(E'\n', body ->> 'headword', coalesce(body ->> 'americanSpelling', ''), body ->> 'meaningBn',
            nullif(translate(body ->> 'inflectedForms', ',[]"', E'\n'), ''))
        ELSE body::text END) AS search_text
FROM (
    SELECT false AS is_draft, kind, id, body FROM content_items
    UNION ALL
    SELECT true, kind, id, body FROM content_drafts WHERE body IS NOT NULL
) AS bodies;
UPDATE content_items AS item
SET (title, subtitle, category, search_text) = (s.title, s.subtitle, s.category, s.search_text)
FROM summaries AS s WHERE NOT s.is_draft AND (s.kind, s.id) = (item.kind, item.id);
UPDATE content_drafts AS draft
SET (title, subtitle, category, search_text) = (s.title, s.subtitle, s.category, s.search_text)
FROM summaries AS s WHERE s.is_draft AND (s.kind, s.id) = (draft.kind, draft.id);

-- Lets editors search a million display names. The owner of a database may create this extension.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX users_display_name_trigram_idx ON users USING gin (lower(display_name) gin_trgm_ops);

CREATE TABLE dictionary_imports (
    id uuid PRIMARY KEY,
    editor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    stage text NOT NULL,
    progress double precision NOT NULL,
    preview json, -- Set in the transaction that publishes the rows.
    error_code text NOT NULL,
    error_message text NOT NULL,
    updated_at timestamptz NOT NULL -- A running job keeps renewing this.
);
CREATE INDEX ON dictionary_imports (editor_id);

CREATE INDEX content_drafts_open_idx ON content_drafts (kind, id) WHERE body IS NOT NULL;

-- Each item as editors see it. The revision changes with every edit and every import of the item.
-- The first join is skipped by a query that reads none of its columns.
CREATE VIEW editor_items AS
SELECT kind, id, sort_order, item.body, item.body AS stored_body, is_published, true AS was_published, false AS has_draft,
    concat(version, '-', left(body_hash, 16), '-', is_published) AS revision, editor_id, updated_at,
    item.title, item.subtitle, item.category, item.search_text
FROM content_items AS item LEFT JOIN content_drafts AS draft USING (kind, id)
WHERE NOT EXISTS (SELECT FROM content_drafts WHERE kind = item.kind AND id = item.id AND body IS NOT NULL)
UNION ALL
SELECT kind, id, coalesce(sort_order, 0), draft.body, item.body, coalesce(is_published, false), item.id IS NOT NULL, true,
    concat_ws('-', version, left(body_hash, 16), is_published), editor_id, updated_at,
    draft.title, draft.subtitle, draft.category, draft.search_text
FROM content_drafts AS draft LEFT JOIN content_items AS item USING (kind, id)
WHERE draft.body IS NOT NULL;

-- +goose Down
DROP VIEW editor_items;
DROP INDEX users_display_name_trigram_idx, content_drafts_open_idx;
DROP TABLE dictionary_imports, content_sources;
ALTER TABLE content_items DROP COLUMN title, DROP COLUMN subtitle, DROP COLUMN category, DROP COLUMN search_text;
ALTER TABLE content_drafts DROP COLUMN change_id, DROP COLUMN title, DROP COLUMN subtitle, DROP COLUMN category, DROP COLUMN search_text;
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
