export const STALE_RUNS = "CREATE TABLE staleRun (id INTEGER PRIMARY KEY);";

/** A step that changes a formula or adds a figure includes this. The rewrite follows the last step. */
export const REWRITE_FIGURES = "INSERT OR IGNORE INTO staleRun SELECT id FROM run;";
