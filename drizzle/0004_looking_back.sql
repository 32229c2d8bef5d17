CREATE TABLE `revision_totals` (
	`byte_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `year_places` (
	`year` integer NOT NULL,
	`place_name` text NOT NULL,
	`entry_count` integer NOT NULL,
	PRIMARY KEY(`year`, `place_name`)
);
--> statement-breakpoint
CREATE INDEX `entries_trash` ON `entries` (`sort_key`) WHERE deleted;
--> statement-breakpoint
INSERT INTO year_places
SELECT substr(local_day, 1, 4), place_name, count(*) FROM entries
WHERE place_name IS NOT NULL AND NOT deleted GROUP BY 1, 2;
--> statement-breakpoint
CREATE TRIGGER entries_place_insert AFTER INSERT ON entries
WHEN new.place_name IS NOT NULL AND NOT new.deleted BEGIN
	INSERT INTO year_places VALUES (substr(new.local_day, 1, 4), new.place_name, 1)
	ON CONFLICT DO UPDATE SET entry_count = entry_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER entries_place_delete AFTER DELETE ON entries
WHEN old.place_name IS NOT NULL AND NOT old.deleted BEGIN
	UPDATE year_places SET entry_count = entry_count - 1
	WHERE year = substr(old.local_day, 1, 4) AND place_name = old.place_name;
	DELETE FROM year_places
	WHERE year = substr(old.local_day, 1, 4) AND place_name = old.place_name AND entry_count = 0;
END;
--> statement-breakpoint
INSERT INTO revision_totals SELECT total(octet_length(text)) FROM entry_revisions;
--> statement-breakpoint
CREATE TRIGGER entry_revisions_insert AFTER INSERT ON entry_revisions BEGIN
	INSERT INTO revision_totals SELECT 0 WHERE NOT EXISTS (SELECT 1 FROM revision_totals);
	UPDATE revision_totals SET byte_count = byte_count + octet_length(new.text);
END;
--> statement-breakpoint
CREATE TRIGGER entry_revisions_delete AFTER DELETE ON entry_revisions BEGIN
	UPDATE revision_totals SET byte_count = byte_count - octet_length(old.text);
END;
