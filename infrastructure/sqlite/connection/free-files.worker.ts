// Answers once expo-sqlite's files can be opened. Only a worker may ask, and asking changes nothing.

const POLL_MS = 100;
const TRIES = 100;

type PoolFile = { createSyncAccessHandle(): Promise<{ close(): void }> };
type Pool = { values(): AsyncIterable<PoolFile> };

async function areFilesHeld(): Promise<boolean> {
  try {
    const root = await navigator.storage.getDirectory();
    const pool = (await root.getDirectoryHandle("expo-sqlite")) as unknown as Pool;
    for await (const file of pool.values()) (await file.createSyncAccessHandle()).close();
    return false;
  } catch (error) {
    // Opening the database reports any other fault.
    return error instanceof DOMException && error.name === "NoModificationAllowedError";
  }
}

async function waitForFiles(): Promise<boolean> {
  for (let tries = 0; tries < TRIES; tries += 1) {
    if (!(await areFilesHeld())) return true;
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
  return false;
}

waitForFiles().then((free) => postMessage(free));
