import { REWRITE_FIGURES } from "@/infrastructure/sqlite/migrations/steps/stale-runs";

const each = (names: string, statement: (name: string) => string): string =>
  names.split(/\s+/).map(statement).join("");

export const PLAIN_FIGURES = `
  DROP TRIGGER sessionCopiesRun;
  DROP TRIGGER sessionsFollowRun;
  ${each(
    `runUnweighedByEnd runUnweighedByGroup
     sessionByEnd sessionUnweighedByEnd sessionByGroup sessionUnweighedByGroup`,
    (index) => `DROP INDEX ${index};`,
  )}
  ${each("runEndedAt runGroupId runNeedsWeight", (name) => `ALTER TABLE session DROP ${name};`)}
  ${each("facts gunFacts", (name) => `ALTER TABLE run DROP ${name};`)}
  ${each(
    `powderKg cost costed areaCost areaM2 areaAtLeast weighedKg weighedCost onPartsKg reclaimedKg
     lostKg lostCost weighed estimate atMost doubtful noReclaim unpriced sound shared`,
    (name) => `ALTER TABLE run ADD ${name} NUMERIC NOT NULL DEFAULT 0;`,
  )}
  ${each("recipeId recipeName", (name) => `ALTER TABLE run ADD ${name} TEXT;`)}
  ALTER TABLE run ADD coaters TEXT NOT NULL DEFAULT '[]';
  CREATE INDEX runByNeedsWeight ON run (isDemo, needsWeight, endedAt);

  CREATE TABLE gunFigures (
    isDemo INTEGER NOT NULL, serial TEXT NOT NULL, endedAt INTEGER NOT NULL,
    runId INTEGER NOT NULL REFERENCES run ON DELETE CASCADE, currency TEXT NOT NULL,
    runs INTEGER NOT NULL, powderKg REAL NOT NULL, cost REAL NOT NULL, costedMs INTEGER NOT NULL,
    uncosted INTEGER NOT NULL, unpriced INTEGER NOT NULL,
    PRIMARY KEY (isDemo, serial, endedAt, runId)
  ) WITHOUT ROWID;
  CREATE INDEX gunFiguresByRun ON gunFigures (runId);
  ${REWRITE_FIGURES}
`;
