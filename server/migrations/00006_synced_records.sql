-- +goose Up
CREATE TABLE synced_records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    collection text COLLATE "C" NOT NULL,
    key text COLLATE "C" NOT NULL,
    value json NOT NULL, -- jsonb would refuse a learner's text that contains U+0000.
    byte_count integer NOT NULL,
    version bigint NOT NULL, -- Unique per user, so that a page can end at any record.
    PRIMARY KEY (user_id, collection, key)
);
CREATE INDEX ON synced_records (user_id, version);

-- The latest version and the total size of each user's records.
CREATE TABLE record_logs (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    version bigint NOT NULL,
    byte_count integer NOT NULL
);

-- A device that presents a higher cursor than it was issued has outlived a database restore.
CREATE TABLE sync_devices (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    issued_cursor bigint NOT NULL,
    synced_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE FUNCTION pg_temp.format_instant(instant timestamptz) RETURNS text LANGUAGE sql
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Versions continue from sync_version, so every cursor that a device holds precedes them.
INSERT INTO synced_records
SELECT user_id, collection, key, value, octet_length(key) + octet_length(value::text) + 100,
    coalesce(sync_version, 0) + row_number() OVER (PARTITION BY user_id ORDER BY collection DESC, key)
FROM (
    SELECT user_id, 'mistakes' AS collection, exercise_id AS key, json_build_object(
        'exerciseId', exercise_id, 'chunkId', chunk_id, 'wrongCount', wrong_count, 'correctStreak', correct_streak,
        'dueAt', pg_temp.format_instant(due_at), 'resolved', resolved, 'updatedAt', pg_temp.format_instant(updated_at)
    ) AS value FROM mistakes
    UNION ALL
    SELECT user_id, 'bookmarks', target_type || '/' || target_id, json_build_object(
        'targetType', target_type, 'targetId', target_id, 'isDeleted', is_deleted,
        'updatedAt', pg_temp.format_instant(updated_at)
    ) FROM bookmarks
    UNION ALL
    SELECT user_id, 'badges', badge_id, json_build_object(
        'badgeId', badge_id, 'earnedAt', pg_temp.format_instant(earned_at)
    ) FROM user_badges
    UNION ALL
    SELECT user_id, collection, 'current', value::json
    FROM progress, LATERAL (VALUES ('hearts', hearts), ('streak', streak)) AS single (collection, value)
    WHERE jsonb_typeof(value) = 'object'
    UNION ALL
    SELECT user_id, 'settings', 'current', CAST(settings || jsonb_build_object('changedMsByField', (
        SELECT jsonb_object_agg(name, CAST(extract(epoch FROM CAST(settings ->> 'updatedAt' AS timestamptz)) * 1000 AS bigint))
        FROM jsonb_object_keys(settings - 'updatedAt') AS name
    )) AS json) FROM progress WHERE jsonb_typeof(settings) = 'object'
) AS record LEFT JOIN (SELECT user_id, sync_version FROM progress) AS cursor USING (user_id);

INSERT INTO record_logs SELECT user_id, max(version), sum(byte_count) FROM synced_records GROUP BY user_id;

DROP FUNCTION pg_temp.format_instant;
DROP TABLE mistakes, bookmarks, user_badges, progress;

ALTER TABLE daily_totals
    ADD COLUMN version bigint NOT NULL DEFAULT 1,
    ADD COLUMN attempt_count integer NOT NULL DEFAULT 0; -- Counts from this migration on. It only bounds storage.
ALTER TABLE best_results ADD COLUMN version bigint NOT NULL DEFAULT 1;

-- Every lesson and unit test that learners could ever play. Only these earn League XP.
CREATE TABLE published_lessons (id text COLLATE "C" PRIMARY KEY);

CREATE FUNCTION list_lesson_ids(unit json) RETURNS SETOF text LANGUAGE sql
AS $$ SELECT lesson ->> 'id' FROM json_array_elements(unit -> 'lessons') AS lesson UNION SELECT 'unit-' || (unit ->> 'id') || '-test' $$;

-- +goose StatementBegin
CREATE FUNCTION record_published_lessons() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO published_lessons SELECT list_lesson_ids(NEW.body) ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER record_published_lessons AFTER INSERT OR UPDATE ON content_items
FOR EACH ROW WHEN (NEW.kind = 'unit' AND NEW.is_published) EXECUTE FUNCTION record_published_lessons();

INSERT INTO published_lessons
SELECT list_lesson_ids(body) FROM content_items WHERE kind = 'unit'
UNION
SELECT list_lesson_ids(previous_body) FROM publications WHERE kind = 'unit' AND previous_body IS NOT NULL;
