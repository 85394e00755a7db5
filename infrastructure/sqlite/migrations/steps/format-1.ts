export const FORMAT_1 = `
  CREATE TABLE setting (
    isDemo INTEGER NOT NULL, name TEXT NOT NULL, value TEXT NOT NULL,
    PRIMARY KEY (isDemo, name)
  );
  CREATE TABLE device (
    isDemo INTEGER NOT NULL, id TEXT NOT NULL, name TEXT NOT NULL,
    bleId TEXT NOT NULL, firmware TEXT NOT NULL, favourite INTEGER NOT NULL, lastSeenAt INTEGER,
    PRIMARY KEY (isDemo, id)
  );
  CREATE TABLE recipe (
    isDemo INTEGER NOT NULL, id TEXT NOT NULL, name TEXT NOT NULL,
    kV REAL NOT NULL, mA REAL NOT NULL, powderFlowPct INTEGER NOT NULL, airFlowM3h REAL NOT NULL,
    PRIMARY KEY (isDemo, id)
  );
  CREATE TABLE gunGroup (
    isDemo INTEGER NOT NULL, id TEXT NOT NULL, name TEXT NOT NULL, deviceIds TEXT NOT NULL,
    PRIMARY KEY (isDemo, id)
  );
  CREATE TABLE boothSetup (
    isDemo INTEGER NOT NULL, id TEXT NOT NULL, name TEXT NOT NULL,
    groupId TEXT NOT NULL, setpoints TEXT NOT NULL,
    PRIMARY KEY (isDemo, id)
  );
  CREATE TABLE powder (
    isDemo INTEGER NOT NULL, id TEXT NOT NULL, name TEXT NOT NULL,
    pricePerKg REAL, densityGcm3 REAL,
    PRIMARY KEY (isDemo, id)
  );

  CREATE TABLE run (
    id INTEGER PRIMARY KEY AUTOINCREMENT, isDemo INTEGER NOT NULL,
    startedAt INTEGER NOT NULL, endedAt INTEGER,
    groupId TEXT, groupName TEXT, job TEXT NOT NULL, powderId TEXT, powderName TEXT,
    currency TEXT NOT NULL, powderPerKg REAL, airPerM3 REAL, energyPerKWh REAL,
    deletedSessions INTEGER NOT NULL, deletedCoatedKg REAL NOT NULL,
    -- These two and the facts follow from the rest of the run, and are written with it.
    incomplete INTEGER NOT NULL, needsWeight INTEGER NOT NULL,
    weighIn TEXT NOT NULL, facts TEXT, gunFacts TEXT, note TEXT NOT NULL
  );
  CREATE INDEX runByStart ON run (isDemo, startedAt);
  CREATE INDEX runByEnd ON run (isDemo, endedAt);
  CREATE INDEX runUnweighedByEnd ON run (isDemo, endedAt) WHERE needsWeight;
  CREATE INDEX runByGroup ON run (isDemo, groupId, endedAt) WHERE groupId NOT NULL;
  CREATE INDEX runUnweighedByGroup ON run (isDemo, groupId, endedAt) WHERE needsWeight;
  CREATE INDEX runByJob ON run (isDemo, job);

  CREATE TABLE session (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    runId INTEGER NOT NULL REFERENCES run ON DELETE CASCADE,
    deviceId TEXT NOT NULL, deviceName TEXT NOT NULL, state TEXT NOT NULL,
    startedAt INTEGER NOT NULL, endedAt INTEGER,
    recipeId TEXT, recipeName TEXT, recipeMixed INTEGER NOT NULL,
    coated INTEGER NOT NULL, didNotSpray INTEGER NOT NULL,
    firstSampleAt INTEGER, lastSampleAt INTEGER,
    -- The wall clock when the last sample arrived, which measures the gap across a restart.
    lastWallAt INTEGER,
    samples INTEGER NOT NULL DEFAULT 0,
    powder INTEGER NOT NULL DEFAULT 0, air INTEGER NOT NULL DEFAULT 0,
    energy INTEGER NOT NULL DEFAULT 0,
    countedMs INTEGER NOT NULL DEFAULT 0, sprayingMs INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX sessionByRun ON session (runId);
  CREATE INDEX sessionByDevice ON session (deviceId, endedAt, runId);

  CREATE TABLE sample (
    sessionId INTEGER NOT NULL, offsetMs INTEGER NOT NULL,
    voltage INTEGER NOT NULL, current INTEGER NOT NULL,
    powder INTEGER NOT NULL, air INTEGER NOT NULL, power INTEGER NOT NULL,
    PRIMARY KEY (sessionId, offsetMs)
  ) WITHOUT ROWID;
  -- A foreign key would cost a look-up for each sample, and make Delete all data go row by row.
  CREATE TRIGGER samplesFollowSession AFTER DELETE ON session BEGIN
    DELETE FROM sample WHERE sessionId = old.id;
  END;

  CREATE TABLE mark (
    sessionId INTEGER NOT NULL REFERENCES session ON DELETE CASCADE, detail TEXT NOT NULL
  );
  CREATE INDEX markBySession ON mark (sessionId);

  CREATE TABLE quarterUsage (
    isDemo INTEGER NOT NULL, quarter INTEGER NOT NULL,
    runId INTEGER NOT NULL REFERENCES run ON DELETE CASCADE,
    powder INTEGER NOT NULL, air INTEGER NOT NULL, energy INTEGER NOT NULL,
    countedMs INTEGER NOT NULL,
    PRIMARY KEY (isDemo, quarter, runId)
  ) WITHOUT ROWID;
  CREATE INDEX quarterUsageByRun ON quarterUsage (runId);
`;
