// A test's result is part of the set-up. Its place in this device's streams is history.
export const BAG_TESTS = `
  CREATE TABLE bagTest (
    isDemo INTEGER NOT NULL, serial TEXT NOT NULL, turn INTEGER NOT NULL, testedAt INTEGER NOT NULL,
    reportedKg REAL NOT NULL, bagKg REAL NOT NULL, gsPerPct REAL,
    PRIMARY KEY (isDemo, serial, turn)
  ) WITHOUT ROWID;
  CREATE TABLE bagSpan (
    isDemo INTEGER NOT NULL, serial TEXT NOT NULL, turn INTEGER NOT NULL, testedAt INTEGER NOT NULL,
    keptAt INTEGER NOT NULL, fromAt INTEGER NOT NULL, toAt INTEGER NOT NULL,
    PRIMARY KEY (isDemo, serial, turn, testedAt)
  ) WITHOUT ROWID;
  ALTER TABLE session ADD flowFactor REAL NOT NULL DEFAULT 1;
`;
