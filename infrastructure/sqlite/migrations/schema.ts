import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { BAG_TESTS } from "@/infrastructure/sqlite/migrations/steps/bag-tests";
import { FORMAT_1 } from "@/infrastructure/sqlite/migrations/steps/format-1";
import { FORMAT_2 } from "@/infrastructure/sqlite/migrations/steps/format-2";
import { FORMAT_3 } from "@/infrastructure/sqlite/migrations/steps/format-3";
import { GUN_NAMES } from "@/infrastructure/sqlite/migrations/steps/gun-names";
import {
  gatherJobs,
  JOB_TABLES,
  NUMBERED_RACKS,
} from "@/infrastructure/sqlite/migrations/steps/jobs";
import { MIXED_RECIPE } from "@/infrastructure/sqlite/migrations/steps/mixed-recipe";
import { packSamples, shrinkFile } from "@/infrastructure/sqlite/migrations/steps/packed-samples";
import { PLAIN_FIGURES } from "@/infrastructure/sqlite/migrations/steps/plain-figures";
import { RECOVERY_AND_SETTINGS } from "@/infrastructure/sqlite/migrations/steps/recovery-and-settings";
import { SEARCH } from "@/infrastructure/sqlite/migrations/steps/search";
import { STALE_RUNS } from "@/infrastructure/sqlite/migrations/steps/stale-runs";
import { STREAMS } from "@/infrastructure/sqlite/migrations/steps/streams";

/**
 * SQL, or code that does one piece of a long task and returns how much is left, in any unit.
 * Each call is one transaction, with foreign keys off, and calls go on until nothing is left.
 * Code finds its place in the data, so that it goes on after a kill.
 */
export type Migration = string | ((sql: SqlDriver) => Promise<number>);

/** Entry N takes a database from `user_version` N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [
  FORMAT_1,
  FORMAT_2,
  FORMAT_3,
  GUN_NAMES,
  STALE_RUNS,
  MIXED_RECIPE,
  PLAIN_FIGURES,
  STREAMS,
  packSamples,
  shrinkFile,
  JOB_TABLES,
  gatherJobs,
  NUMBERED_RACKS,
  SEARCH,
  RECOVERY_AND_SETTINGS,
  BAG_TESTS,
];
