/** How to take back the last import. The triggers see that a deleted person leaves this too. */
export const IMPORT_UNDO = `
  CREATE TABLE import_undo (
    person_id TEXT PRIMARY KEY,
    reversal TEXT NOT NULL  -- JSON
  ) WITHOUT ROWID;
  CREATE TRIGGER import_undo_tombstone AFTER UPDATE OF payload ON records
    WHEN new.payload IS NULL AND new.type = 'person'
    BEGIN DELETE FROM import_undo WHERE person_id = new.id; END;
  CREATE TRIGGER import_undo_removal AFTER DELETE ON records
    WHEN old.type = 'person'
    BEGIN DELETE FROM import_undo WHERE person_id = old.id; END;`;
