-- What each key counts for against the server's cap. Rows count for more than their contents, so that many small
-- ones cannot fill the disk either: a key 64 KB, a report the largest record, a deleted one's marker 4 KB.
ALTER TABLE sync_spaces ADD COLUMN bytes bigint NOT NULL DEFAULT 65536;

CREATE FUNCTION sync_file_weight(size integer) RETURNS bigint IMMUTABLE RETURN size + 1024;
CREATE FUNCTION sync_record_weight(deleted boolean) RETURNS bigint IMMUTABLE
  RETURN CASE WHEN deleted THEN 4096 ELSE 65536 END;

UPDATE sync_spaces SET bytes = bytes
  + (SELECT coalesce(sum(sync_file_weight(size)), 0) FROM report_files WHERE space = sync_spaces.id)
  + (SELECT coalesce(sum(sync_record_weight(deleted)), 0) FROM reports WHERE space = sync_spaces.id);

CREATE FUNCTION sync_count_bytes() RETURNS trigger LANGUAGE plpgsql AS $function$
DECLARE
  change bigint;
BEGIN
  IF TG_TABLE_NAME = 'report_files' THEN
    change := coalesce(sync_file_weight(NEW.size), 0) - coalesce(sync_file_weight(OLD.size), 0);
  ELSE
    change := CASE WHEN TG_OP = 'DELETE' THEN 0 ELSE sync_record_weight(NEW.deleted) END
      - CASE WHEN TG_OP = 'INSERT' THEN 0 ELSE sync_record_weight(OLD.deleted) END;
  END IF;
  UPDATE sync_spaces SET bytes = bytes + change WHERE id = coalesce(NEW.space, OLD.space) AND change <> 0;
  RETURN NULL;
END $function$;

CREATE TRIGGER count_bytes AFTER INSERT OR DELETE ON report_files
  FOR EACH ROW EXECUTE FUNCTION sync_count_bytes();
CREATE TRIGGER count_bytes AFTER INSERT OR UPDATE OR DELETE ON reports
  FOR EACH ROW EXECUTE FUNCTION sync_count_bytes();
