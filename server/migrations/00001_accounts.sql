-- +goose Up
-- The id prefixes every Redis key, so an index never outlives the database that it was built from.
CREATE TABLE installation (id uuid PRIMARY KEY);
INSERT INTO installation VALUES (gen_random_uuid());

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text UNIQUE, -- Null for a guest.
    display_name text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    code_hash bytea NOT NULL,
    remaining_try_count integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email, created_at);

CREATE TABLE quota_usages (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    date text NOT NULL,
    used_count integer NOT NULL,
    PRIMARY KEY (user_id, name, date)
);

-- +goose Down
DROP TABLE quota_usages, sign_in_codes, sessions, users, installation;
