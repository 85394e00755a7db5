import { createRunHistory } from "@/infrastructure/sqlite/history/history-pages";
import { connectDatabase } from "@/infrastructure/sqlite/migrations/migrate";
import { writeRun } from "@/infrastructure/sqlite/runs/run-rows";
import { connectNodeSqlite } from "@/test-support/node-sqlite";

/** A history of these runs, numbered from 1 in their order. */
export async function storedHistory(runs) {
  const sql = connectNodeSqlite();
  const database = await connectDatabase(sql);
  const numbered = runs.map((run, at) => ({
    ...run,
    id: at + 1,
    sessions: run.sessions.map((session) => ({ ...session, id: at * 100 + session.id })),
  }));
  await database.write(async (writing) => {
    for (const run of numbered) await writeRun(writing, 0, run);
  });
  const tables = { database, isDemo: 0 };
  return { sql, tables, runs: numbered, history: createRunHistory(tables) };
}
