-- +goose Up
CREATE TABLE word_requests (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    word text NOT NULL,
    note text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'added', 'rejected')),
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, word)
);
CREATE INDEX ON word_requests (word) WHERE status = 'pending';

CREATE TABLE reports (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    target_type text NOT NULL,
    target_id text NOT NULL,
    reason text NOT NULL,
    answer_text text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE chat_exchanges (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    question text NOT NULL,
    reply_id uuid NOT NULL UNIQUE, -- A version 7 UUID, so it orders the conversation.
    reply_type text NOT NULL,
    reply_text text NOT NULL,
    reply_links jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE purchases (
    store text NOT NULL,
    key text NOT NULL, -- Google's purchase token or Apple's original transaction id.
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    product_id text NOT NULL,
    expires_at timestamptz NOT NULL,
    is_revoked boolean NOT NULL,
    is_replaced boolean NOT NULL,
    is_acknowledged boolean NOT NULL,
    fetched_at timestamptz NOT NULL,
    PRIMARY KEY (store, key)
);
CREATE INDEX ON purchases (user_id);

-- +goose Down
DROP TABLE purchases, chat_exchanges, reports, word_requests;
