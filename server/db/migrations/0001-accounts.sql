-- Every *_at column is milliseconds since the Unix epoch, from the server's clock.

CREATE TABLE users (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	email text NOT NULL UNIQUE,
	password_hash text,
	created_at bigint NOT NULL,
	key_id text,
	wrapped_key text,
	-- Sync state. The lock on this row serialises the account's writes.
	last_updated_at bigint NOT NULL DEFAULT 0,
	last_write_id uuid NOT NULL DEFAULT gen_random_uuid(),
	record_count integer NOT NULL DEFAULT 0,
	used_bytes bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

CREATE TABLE sessions (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	token_hash bytea NOT NULL UNIQUE,
	device_name text NOT NULL,
	created_at bigint NOT NULL,
	last_seen_at bigint NOT NULL
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE magic_links (
	request_secret_hash bytea PRIMARY KEY,
	email text NOT NULL,
	token_hash bytea NOT NULL,
	code_hash bytea NOT NULL,
	attempt_count integer NOT NULL DEFAULT 0,
	expires_at bigint NOT NULL
);

CREATE TABLE rate_limits (
	key_hash bytea PRIMARY KEY,
	request_count integer NOT NULL,
	expires_at bigint NOT NULL
);
