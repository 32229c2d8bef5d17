CREATE TABLE `photo_states` (
	`id` text PRIMARY KEY NOT NULL,
	`is_referenced` integer DEFAULT false NOT NULL,
	`reserved_by` text,
	`last_entry_id` text,
	`expires_at` integer,
	`original_byte_count` integer DEFAULT 0 NOT NULL,
	`has_display` integer DEFAULT false NOT NULL,
	`has_thumbnail` integer DEFAULT false NOT NULL,
	`remote_key` text,
	`is_original_uploaded` integer DEFAULT false NOT NULL,
	`upload_state` text DEFAULT 'uploaded' NOT NULL,
	`upload_revision` integer DEFAULT 0 NOT NULL,
	`upload_failure_count` integer DEFAULT 0 NOT NULL,
	`upload_error` text,
	`upload_at` integer,
	`download_failure_count` integer DEFAULT 0 NOT NULL,
	`download_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photo_states_unreferenced` ON `photo_states` (`reserved_by`) WHERE not is_referenced;--> statement-breakpoint
CREATE INDEX `photo_states_upload` ON `photo_states` (`upload_at`) WHERE upload_at is not null;--> statement-breakpoint
CREATE INDEX `photo_states_failed` ON `photo_states` (`id`) WHERE upload_state = 'failed';--> statement-breakpoint
CREATE INDEX `photo_states_missing_thumbnail` ON `photo_states` (`download_at`) WHERE original_byte_count = 0 and not has_thumbnail;--> statement-breakpoint
CREATE INDEX `photo_states_missing_display` ON `photo_states` (`download_at`) WHERE original_byte_count = 0 and not has_display;
--> statement-breakpoint
CREATE TRIGGER photos_insert AFTER INSERT ON photos BEGIN
	INSERT INTO photo_states (id, is_referenced) VALUES (new.id, 1)
	ON CONFLICT DO UPDATE SET is_referenced = 1, reserved_by = NULL, expires_at = NULL;
END;
--> statement-breakpoint
CREATE TRIGGER photos_delete AFTER DELETE ON photos
WHEN NOT EXISTS (SELECT 1 FROM photos WHERE id = old.id) BEGIN
	UPDATE photo_states SET is_referenced = 0, last_entry_id = old.entry_id WHERE id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER records_revival AFTER UPDATE OF base_updated_at ON records
WHEN new.base_updated_at IS NOT old.base_updated_at
	AND EXISTS (SELECT 1 FROM entries WHERE id = new.id AND photo_count > 0)
	AND json_extract(new.state, '$.deletedVector') != '{}'
BEGIN
	-- Another device may have purged this entry, which removes its photos from the server.
	UPDATE photo_states SET upload_state = 'pending', upload_at = 1, upload_failure_count = 0,
		upload_revision = upload_revision + 1
	WHERE id IN (SELECT photos.id FROM entries JOIN photos USING (sort_key) WHERE entries.id = new.id);
END;
