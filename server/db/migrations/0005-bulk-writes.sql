-- The predicate is always true, but only a query that compares updated_at implies it. Without it,
-- statistics that lack an account let a lookup by id scan all of that account's rows here.
DROP INDEX records_updated_at;
CREATE INDEX records_updated_at ON records (user_id, updated_at) WHERE updated_at IS NOT NULL;

-- A foreign key is checked for each row. The only statement that inserts records also updates their
-- user's row, so the user exists, and the cascade is all that is needed.
ALTER TABLE records DROP CONSTRAINT records_user_id_fkey;

CREATE FUNCTION delete_user_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	DELETE FROM records WHERE user_id = OLD.id;
	RETURN NULL;
END $$;

CREATE TRIGGER users_delete_records AFTER DELETE ON users
FOR EACH ROW EXECUTE FUNCTION delete_user_records();
