export const STREAMS = `
  CREATE TABLE block (
    isDemo INTEGER NOT NULL, serial TEXT NOT NULL, fromAt INTEGER NOT NULL, toAt INTEGER NOT NULL,
    fromMs INTEGER NOT NULL, toMs INTEGER NOT NULL, wallShiftMs INTEGER NOT NULL,
    readings INTEGER NOT NULL, sprays INTEGER NOT NULL, outline BLOB NOT NULL, packed BLOB NOT NULL
  );
  CREATE UNIQUE INDEX blockByGun ON block (isDemo, serial, fromAt);
  CREATE TABLE gunEvent (
    isDemo INTEGER NOT NULL, serial TEXT NOT NULL, kind TEXT NOT NULL,
    at INTEGER NOT NULL, offsetMs INTEGER NOT NULL, detail TEXT NOT NULL,
    PRIMARY KEY (isDemo, serial, kind, at)
  ) WITHOUT ROWID;
  CREATE TABLE heldPowder (
    isDemo INTEGER NOT NULL, serial TEXT NOT NULL, fromAt INTEGER NOT NULL, toAt INTEGER NOT NULL,
    wallAt INTEGER NOT NULL, powder INTEGER NOT NULL,
    PRIMARY KEY (isDemo, serial, fromAt)
  ) WITHOUT ROWID;
  CREATE INDEX heldPowderByTime ON heldPowder (isDemo, wallAt, powder);
  CREATE TABLE streamHead (isDemo INTEGER PRIMARY KEY, head TEXT NOT NULL);

  ALTER TABLE run ADD streamAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE run ADD cutOff INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE run ADD mended INTEGER NOT NULL DEFAULT 0;
  UPDATE run SET streamAt = startedAt;
  ALTER TABLE session ADD fromAt INTEGER;
  ALTER TABLE session ADD toAt INTEGER;
  ALTER TABLE session ADD zeroMs INTEGER;
  ALTER TABLE session ADD lowFlowMs INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE session ADD unknownGap INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE session ADD setpoints TEXT;
  CREATE INDEX sessionByPlace ON session (serial, fromAt);
`;
