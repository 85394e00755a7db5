import { REWRITE_FIGURES } from "@/infrastructure/sqlite/migrations/steps/stale-runs";

const tailsOf = (text: string): string => `
  WITH RECURSIVE place (at) AS (SELECT 1 UNION ALL SELECT at + 1 FROM place WHERE at < length(${text}))
  SELECT DISTINCT substr(${text}, at, 8) AS tail FROM place WHERE substr(${text}, at, 1) > ' '`;

const ENTER = `
  INSERT INTO runText (isDemo, text) SELECT new.isDemo, new.searchText
  WHERE NOT EXISTS (SELECT 1 FROM runText WHERE isDemo = new.isDemo AND text = new.searchText);`;

const LEAVE = `
  DELETE FROM runText WHERE isDemo = old.isDemo AND text = old.searchText
    AND NOT EXISTS (SELECT 1 FROM run WHERE isDemo = old.isDemo AND searchText = old.searchText);`;

// The browser's SQLite has no FTS5. Each distinct text is indexed by the eight characters from
// each of its places, so any part of a word is found, in scripts without spaces too.
export const SEARCH = `
  ALTER TABLE run ADD searchText TEXT NOT NULL DEFAULT '';
  CREATE INDEX runBySearchText ON run (isDemo, searchText, endedAt);
  CREATE TABLE runText (
    id INTEGER PRIMARY KEY, isDemo INTEGER NOT NULL, text TEXT NOT NULL, UNIQUE (isDemo, text)
  );
  CREATE TABLE textTail (
    isDemo INTEGER NOT NULL, tail TEXT NOT NULL, textId INTEGER NOT NULL,
    PRIMARY KEY (isDemo, tail, textId)
  ) WITHOUT ROWID;

  CREATE TRIGGER textOfNewRun AFTER INSERT ON run BEGIN ${ENTER} END;
  CREATE TRIGGER textOfDeletedRun AFTER DELETE ON run BEGIN ${LEAVE} END;
  CREATE TRIGGER textOfChangedRun AFTER UPDATE OF searchText ON run
  WHEN old.searchText <> new.searchText BEGIN ${LEAVE} ${ENTER} END;
  CREATE TRIGGER tailsOfNewText AFTER INSERT ON runText BEGIN
    INSERT INTO textTail SELECT new.isDemo, tail, new.id FROM (${tailsOf("new.text")});
  END;
  CREATE TRIGGER tailsOfDeletedText AFTER DELETE ON runText BEGIN
    DELETE FROM textTail
    WHERE isDemo = old.isDemo AND tail IN (${tailsOf("old.text")}) AND textId = old.id;
  END;
  ${REWRITE_FIGURES}
`;
