-- +goose Up
CREATE TABLE content_items (
    kind text NOT NULL,
    id text COLLATE "C" NOT NULL,
    chunk_id text NOT NULL, -- Empty for an item that the app does not download.
    sort_order integer NOT NULL,
    body json NOT NULL, -- json keeps the bytes, which chunk hashes depend on; jsonb would not.
    body_hash text NOT NULL,
    is_published boolean NOT NULL,
    is_editor_changed boolean NOT NULL,
    PRIMARY KEY (kind, id)
);
CREATE INDEX ON content_items (chunk_id);
CREATE INDEX ON content_items (lower(body ->> 'headword')) WHERE kind = 'word';
CREATE INDEX ON content_items (lower(body ->> 'americanSpelling')) WHERE kind = 'word';

CREATE TABLE content_chunks (
    id text COLLATE "C" NOT NULL,
    hash text NOT NULL,
    collection text NOT NULL,
    gzip_body bytea NOT NULL,
    replaced_at timestamptz, -- A replaced chunk stays for downloads that began with an older manifest.
    PRIMARY KEY (id, hash)
);
CREATE UNIQUE INDEX ON content_chunks (id) WHERE replaced_at IS NULL;

CREATE TABLE content_version (version integer NOT NULL);
INSERT INTO content_version VALUES (1);

CREATE TABLE daily_words (
    date text PRIMARY KEY,
    word_id text COLLATE "C" NOT NULL,
    headword text NOT NULL
);

CREATE TABLE ad_counts (
    campaign_id text NOT NULL,
    date text NOT NULL,
    impression_count bigint NOT NULL,
    click_count bigint NOT NULL,
    PRIMARY KEY (campaign_id, date)
);

-- +goose Down
DROP TABLE ad_counts, daily_words, content_version, content_chunks, content_items;
