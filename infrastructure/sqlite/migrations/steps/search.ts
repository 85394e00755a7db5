import { REWRITE_FIGURES } from "@/infrastructure/sqlite/migrations/steps/stale-runs";

const tailsOf = (text: string): string => `
  WITH RECURSIVE place (at) AS (SELECT 1 UNION ALL SELECT at + 1 FROM place WHERE at < length(${text}))
  SELECT DISTINCT substr(${text}, at, 8) AS tail FROM place WHERE substr(${text}, at, 1) > ' '`;

const textOf = (run: string): string =>
  `isDemo = ${run}.isDemo AND slice = ${run}.endedAt >> 31 AND text = ${run}.searchText`;

const ENTER = `
  INSERT INTO runText (isDemo, slice, text) SELECT new.isDemo, new.endedAt >> 31, new.searchText
  WHERE new.endedAt NOT NULL AND NOT EXISTS (SELECT 1 FROM runText WHERE ${textOf("new")});`;

const LEAVE = `
  DELETE FROM runText WHERE ${textOf("old")} AND NOT EXISTS (
    SELECT 1 FROM run WHERE isDemo = old.isDemo AND endedAt >> 31 = old.endedAt >> 31 AND searchText = old.searchText);`;

// The browser's SQLite has no FTS5. Each distinct text is indexed by the eight characters from
// each of its places, so any part of a word is found, in scripts without spaces too.
// The index is cut into slices of 2³¹ ms, about 25 days, so that a search can stop at the newest.
export const SEARCH = `
  ALTER TABLE run ADD searchText TEXT NOT NULL DEFAULT '';
  CREATE INDEX runBySearchText ON run (isDemo, endedAt >> 31, searchText, endedAt);
  CREATE TABLE textSlice (
    isDemo INTEGER NOT NULL, slice INTEGER NOT NULL, PRIMARY KEY (isDemo, slice)
  ) WITHOUT ROWID;
  CREATE TABLE runText (
    id INTEGER PRIMARY KEY, isDemo INTEGER NOT NULL, slice INTEGER NOT NULL, text TEXT NOT NULL,
    UNIQUE (isDemo, slice, text)
  );
  CREATE TABLE textTail (
    isDemo INTEGER NOT NULL, slice INTEGER NOT NULL, tail TEXT NOT NULL, textId INTEGER NOT NULL,
    PRIMARY KEY (isDemo, slice, tail, textId)
  ) WITHOUT ROWID;

  CREATE TRIGGER textOfNewRun AFTER INSERT ON run BEGIN ${ENTER} END;
  CREATE TRIGGER textOfDeletedRun AFTER DELETE ON run BEGIN ${LEAVE} END;
  CREATE TRIGGER textOfChangedRun AFTER UPDATE OF searchText, endedAt ON run
  WHEN (old.searchText, old.endedAt) IS NOT (new.searchText, new.endedAt) BEGIN ${LEAVE} ${ENTER} END;
  CREATE TRIGGER tailsOfNewText AFTER INSERT ON runText BEGIN
    INSERT INTO textSlice VALUES (new.isDemo, new.slice) ON CONFLICT DO NOTHING;
    INSERT INTO textTail SELECT new.isDemo, new.slice, tail, new.id FROM (${tailsOf("new.text")});
  END;
  CREATE TRIGGER tailsOfDeletedText AFTER DELETE ON runText BEGIN
    DELETE FROM textTail WHERE isDemo = old.isDemo AND slice = old.slice
      AND tail IN (${tailsOf("old.text")}) AND textId = old.id;
    DELETE FROM textSlice WHERE isDemo = old.isDemo AND slice = old.slice
      AND NOT EXISTS (SELECT 1 FROM runText WHERE isDemo = old.isDemo AND slice = old.slice);
  END;
  ${REWRITE_FIGURES}
`;
