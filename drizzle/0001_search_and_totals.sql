CREATE VIRTUAL TABLE entry_search USING fts5(
	tokens,
	content = '',
	contentless_delete = 1,
	prefix = '1 2 3',
	tokenize = "ascii tokenchars '#@%&$+=<>^~|'"
);
--> statement-breakpoint
CREATE TRIGGER entries_insert AFTER INSERT ON entries WHEN NOT new.deleted BEGIN
	INSERT INTO day_summaries VALUES (new.local_day, 1, new.word_count, new.photo_count)
	ON CONFLICT DO UPDATE SET
		entry_count = entry_count + 1,
		word_count = word_count + new.word_count,
		photo_count = photo_count + new.photo_count;
END;
--> statement-breakpoint
CREATE TRIGGER entries_delete AFTER DELETE ON entries BEGIN
	UPDATE day_summaries SET
		entry_count = entry_count - 1,
		word_count = word_count - old.word_count,
		photo_count = photo_count - old.photo_count
	WHERE local_day = old.local_day AND NOT old.deleted;
	DELETE FROM day_summaries WHERE local_day = old.local_day AND entry_count = 0;
	DELETE FROM photos WHERE sort_key = old.sort_key;
END;
--> statement-breakpoint
CREATE TRIGGER entries_word_count AFTER UPDATE OF word_count ON entries WHEN NOT new.deleted BEGIN
	UPDATE day_summaries SET word_count = word_count + new.word_count - old.word_count
	WHERE local_day = new.local_day;
END;
--> statement-breakpoint
CREATE TRIGGER entry_tags_insert AFTER INSERT ON entry_tags BEGIN
	INSERT INTO tag_counts VALUES (new.tag, 1) ON CONFLICT DO UPDATE SET entry_count = entry_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER entry_tags_delete AFTER DELETE ON entry_tags BEGIN
	UPDATE tag_counts SET entry_count = entry_count - 1 WHERE tag = old.tag;
	DELETE FROM tag_counts WHERE tag = old.tag AND entry_count = 0;
END;
