-- Entries, preferences and templates alike. A row is removed only with its account.
CREATE TABLE records (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	id uuid NOT NULL,
	updated_at bigint NOT NULL,
	write_id uuid NOT NULL,
	byte_count integer NOT NULL,
	format_version smallint NOT NULL,
	-- True in the trash and after the purge.
	is_deleted boolean NOT NULL,
	key_id text,
	photo_ids uuid[],
	tombstone bytea,
	payload bytea NOT NULL,
	PRIMARY KEY (user_id, id)
) WITH (toast_tuple_target = 8160);

-- Skips pglz, which slows a first push and cannot shrink ciphertext.
ALTER TABLE records ALTER payload SET STORAGE EXTERNAL;

CREATE INDEX records_updated_at ON records (user_id, updated_at);
CREATE INDEX records_trash ON records (updated_at) WHERE tombstone IS NOT NULL;
CREATE INDEX records_with_photos ON records (user_id) WHERE photo_ids IS NOT NULL;

-- Earlier values of users.last_write_id. A cursor that names none of them is from another history.
CREATE TABLE write_log (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	write_id uuid NOT NULL,
	superseded_at bigint NOT NULL,
	PRIMARY KEY (user_id, write_id)
);
CREATE INDEX write_log_superseded_at ON write_log (superseded_at);
