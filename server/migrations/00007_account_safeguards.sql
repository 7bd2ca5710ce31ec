-- +goose Up
-- The defaults let the previous release's replicas insert codes during an upgrade.
ALTER TABLE sign_in_codes
    ADD COLUMN mailbox text NOT NULL DEFAULT '', -- The address without its tag: see account.getMailbox.
    ADD COLUMN network_hash bytea NOT NULL DEFAULT '', -- The keyed hash of the requester's network.
    ADD COLUMN remaining_foreign_try_count integer NOT NULL DEFAULT 5; -- Shared by all other networks.
UPDATE sign_in_codes SET mailbox = email, remaining_foreign_try_count = remaining_try_count;
CREATE INDEX ON sign_in_codes (mailbox, created_at);

-- The sessions of deleted accounts, with nothing that identifies their owners.
CREATE TABLE deleted_sessions (
    id uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE blocked_names (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name_key text NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, name_key)
);

CREATE TABLE league_exclusions (user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE);

-- The entry that an editor chose for a word that is not itself a headword.
ALTER TABLE word_requests ADD COLUMN linked_word_id text COLLATE "C";

-- +goose Down
ALTER TABLE word_requests DROP COLUMN linked_word_id;
DROP TABLE league_exclusions, blocked_names, deleted_sessions;
ALTER TABLE sign_in_codes DROP COLUMN mailbox, DROP COLUMN network_hash, DROP COLUMN remaining_foreign_try_count;
