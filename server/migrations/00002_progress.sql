-- +goose Up
CREATE TABLE attempts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL,
    lesson_id text,
    correct integer NOT NULL,
    total integer NOT NULL,
    xp_earned integer NOT NULL,
    daily_goal_xp integer NOT NULL,
    completed_at timestamptz NOT NULL
);
CREATE INDEX ON attempts (user_id);

CREATE TABLE daily_totals (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date text NOT NULL,
    xp integer NOT NULL,
    daily_goal_xp integer NOT NULL,
    PRIMARY KEY (user_id, date)
);

CREATE TABLE best_results (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lesson_id text NOT NULL,
    correct integer NOT NULL,
    total integer NOT NULL,
    attempt_count integer NOT NULL,
    PRIMARY KEY (user_id, lesson_id)
);

CREATE TABLE weekly_scores (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    week_id text COLLATE "C" NOT NULL,
    score bigint NOT NULL, -- XP and its tie-break in one sortable number: see league.EncodeScore.
    reached_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, week_id)
);
CREATE INDEX ON weekly_scores (week_id, score DESC, user_id DESC);

CREATE TABLE progress (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    sync_version integer NOT NULL,
    hearts jsonb,
    settings jsonb,
    streak jsonb
);

CREATE TABLE mistakes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    exercise_id text NOT NULL,
    chunk_id text NOT NULL,
    wrong_count integer NOT NULL,
    correct_streak integer NOT NULL,
    due_at timestamptz NOT NULL,
    resolved boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    sync_version integer NOT NULL,
    PRIMARY KEY (user_id, exercise_id)
);

CREATE TABLE bookmarks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_type text NOT NULL,
    target_id text NOT NULL,
    is_deleted boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    sync_version integer NOT NULL,
    PRIMARY KEY (user_id, target_type, target_id)
);

CREATE TABLE user_badges (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    badge_id text NOT NULL,
    earned_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, badge_id)
);

-- +goose Down
DROP TABLE user_badges, bookmarks, mistakes, progress, weekly_scores, best_results, daily_totals, attempts;
