-- +goose Up
-- The digest of each user's latest checked text identifies a retry. The text itself is not stored.
CREATE TABLE latest_writing_checks (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    text_digest bytea NOT NULL
);

-- +goose Down
DROP TABLE latest_writing_checks;
