-- +goose Up
-- A question in progress holds one of the day's messages. The row expires, so a crash costs none.
CREATE TABLE chat_reservations (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);

-- +goose Down
DROP TABLE chat_reservations;
