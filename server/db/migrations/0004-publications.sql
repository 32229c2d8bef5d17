CREATE TABLE publications (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	entry_id uuid NOT NULL,
	slug text NOT NULL UNIQUE,
	-- New for each snapshot, so a page that a process has cached under it is never out of date.
	revision_id uuid NOT NULL DEFAULT gen_random_uuid(),
	fingerprint uuid,
	has_place boolean NOT NULL,
	has_weather boolean NOT NULL,
	published_at bigint NOT NULL,
	view_count bigint NOT NULL DEFAULT 0,
	-- The snapshot and its photos.
	byte_count integer NOT NULL,
	-- JSON. The json types refuse the escapes of NUL and of a lone surrogate.
	snapshot text NOT NULL,
	PRIMARY KEY (user_id, entry_id)
) WITH (fillfactor = 70);

CREATE TABLE publication_photos (
	user_id uuid NOT NULL,
	entry_id uuid NOT NULL,
	-- From 1, in the order of the snapshot's photos.
	photo_number integer NOT NULL,
	storage_key text NOT NULL,
	PRIMARY KEY (user_id, entry_id, photo_number),
	FOREIGN KEY (user_id, entry_id) REFERENCES publications ON DELETE CASCADE
);

CREATE TRIGGER publication_photos_enqueue_orphan_file AFTER DELETE ON publication_photos
FOR EACH ROW EXECUTE FUNCTION enqueue_orphan_file();

CREATE TABLE social_posts (
	user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
	entry_id uuid NOT NULL,
	id uuid NOT NULL,
	url text NOT NULL,
	like_count bigint,
	share_count bigint,
	-- The last request to the network, and the last one that succeeded.
	requested_at bigint,
	refreshed_at bigint,
	PRIMARY KEY (user_id, entry_id, id)
);

CREATE FUNCTION charge_publication() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE users SET used_bytes = used_bytes + coalesce(NEW.byte_count, 0) - coalesce(OLD.byte_count, 0)
	WHERE id = coalesce(NEW.user_id, OLD.user_id);
	RETURN NULL;
END $$;

CREATE TRIGGER publications_charge AFTER INSERT OR DELETE OR UPDATE OF byte_count ON publications
FOR EACH ROW EXECUTE FUNCTION charge_publication();

CREATE FUNCTION unpublish_record() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	DELETE FROM publications WHERE user_id = NEW.user_id AND entry_id = NEW.id;
	DELETE FROM social_posts WHERE user_id = NEW.user_id AND entry_id = NEW.id;
	RETURN NULL;
END $$;

-- Only a stored record can be published, so an insert needs no trigger.
CREATE TRIGGER records_unpublish AFTER UPDATE ON records
FOR EACH ROW WHEN (NEW.is_deleted) EXECUTE FUNCTION unpublish_record();
