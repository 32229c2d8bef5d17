CREATE TABLE photos (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	id uuid NOT NULL,
	variant text NOT NULL,
	key_id text,
	content_type text NOT NULL,
	byte_count integer NOT NULL,
	-- Random for each upload, so that removing a file never races with an upload of the same photo.
	storage_key text NOT NULL,
	-- When the photo is removed unless a record references it. Null once a reference is confirmed.
	expires_at bigint,
	PRIMARY KEY (user_id, id, variant)
);
CREATE INDEX photos_expires_at ON photos (expires_at) WHERE expires_at IS NOT NULL;

-- Files in the PhotoStore that no row owns: uploads in progress, and files waiting for removal.
CREATE TABLE orphan_files (
	storage_key text PRIMARY KEY,
	user_id uuid NOT NULL,
	expires_at bigint NOT NULL DEFAULT 0
);
CREATE INDEX orphan_files_user_id ON orphan_files (user_id);

-- For any table with user_id and storage_key columns.
CREATE FUNCTION enqueue_orphan_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO orphan_files (storage_key, user_id) VALUES (OLD.storage_key, OLD.user_id)
	ON CONFLICT DO NOTHING;
	RETURN NULL;
END $$;

CREATE TRIGGER photos_enqueue_orphan_file AFTER DELETE ON photos
FOR EACH ROW EXECUTE FUNCTION enqueue_orphan_file();
