import { DatabaseInUse } from "@/infrastructure/sqlite/database-in-use";

/** A page that is being reloaded lets go well within this. */
const HANDOVER_MS = 2000;

let claimed = false;

/** Takes a lock that the browser releases when the page goes. */
export function claimDatabase(): Promise<void> {
  if (claimed) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(HANDOVER_MS);
    navigator.locks
      .request("coating-database", { signal }, () => {
        claimed = true;
        resolve();
        return new Promise<never>(() => {});
      })
      .catch((error: unknown) => reject(signal.aborted ? new DatabaseInUse() : error));
  });
}
