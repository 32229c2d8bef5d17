CREATE TABLE `record_states` (
	`record_key` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
INSERT INTO record_states SELECT rowid, state FROM records;
--> statement-breakpoint
CREATE TABLE `__new_records` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`revision` integer NOT NULL,
	`base_updated_at` integer,
	`is_pending` integer NOT NULL,
	`is_draft` integer NOT NULL,
	`was_deleted` integer NOT NULL
);
--> statement-breakpoint
INSERT INTO `__new_records`
SELECT rowid, id, kind, 1, base_updated_at, is_pending, is_draft, state -> 'deletedVector' != '{}'
FROM `records`;
--> statement-breakpoint
DROP TABLE `records`;--> statement-breakpoint
ALTER TABLE `__new_records` RENAME TO `records`;--> statement-breakpoint
CREATE UNIQUE INDEX `records_id_unique` ON `records` (`id`);--> statement-breakpoint
CREATE INDEX `records_pending` ON `records` (`key`) WHERE is_pending;--> statement-breakpoint
CREATE INDEX `records_draft` ON `records` (`id`) WHERE is_draft;--> statement-breakpoint
CREATE INDEX `records_kind` ON `records` (`kind`);
--> statement-breakpoint
CREATE TRIGGER records_delete AFTER DELETE ON records BEGIN
	DELETE FROM record_states WHERE record_key = old.key;
END;
--> statement-breakpoint
CREATE TRIGGER records_revival AFTER UPDATE OF base_updated_at ON records
WHEN new.was_deleted AND new.base_updated_at IS NOT old.base_updated_at
BEGIN
	-- Another device may have purged this entry, which removes its photos from the server.
	UPDATE photo_states SET upload_state = 'pending', upload_at = 1, upload_failure_count = 0,
		upload_revision = upload_revision + 1
	WHERE id IN (SELECT photos.id FROM entries JOIN photos USING (sort_key) WHERE entries.id = new.id);
END;
--> statement-breakpoint
INSERT INTO entry_search (entry_search, rank) VALUES ('automerge', 8);
