import { DatabaseInUse } from "@/infrastructure/sqlite/connection/database-in-use";

/** A page that is being reloaded lets go well within this. */
const HANDOVER_MS = 2000;
const TOUCH_EVERY_MS = 60_000;

let holdsLock = false;
let claimed = false;

/** Takes a lock that the browser releases when the page goes. */
function takeLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request("coating-database", options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => {});
      })
      .catch((error: unknown) => (options.signal?.aborted ? resolve(false) : reject(error)));
  });
}

/** A busy database worker outlives its page, and expo-sqlite never recovers from meeting it. */
function untilFilesAreFree(): Promise<void> {
  const probe = new Worker(new URL("./free-files.worker", window.location.href));
  return new Promise<void>((resolve, reject) => {
    probe.onmessage = ({ data: free }) => (free ? resolve() : reject(new DatabaseInUse()));
    probe.onerror = () => reject(new Error("A worker did not load."));
  }).finally(() => probe.terminate());
}

/** In a private window, Chromium discards files that nobody has looked up for ten minutes. */
async function touchFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.getDirectoryHandle("expo-sqlite", { create: true });
}

/** Resolves once this tab alone may open the database. It may be called again after a failure. */
export async function claimDatabase(): Promise<void> {
  // First without a deadline, which a busy machine can miss although the lock is free.
  holdsLock ||= await takeLock({ ifAvailable: true });
  holdsLock ||= await takeLock({ signal: AbortSignal.timeout(HANDOVER_MS) });
  if (!holdsLock) throw new DatabaseInUse();
  if (claimed) return;
  await untilFilesAreFree();
  claimed = true;
  setInterval(touchFiles, TOUCH_EVERY_MS);
}
