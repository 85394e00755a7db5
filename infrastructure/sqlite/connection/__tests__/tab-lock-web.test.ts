import { afterEach, expect, it, vi } from "vitest";
import { claimDatabase } from "@/infrastructure/sqlite/connection/tab-lock.web";

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

it("looks its files up well within the ten minutes that a private window keeps them", async () => {
  const getDirectoryHandle = vi.fn();
  vi.useFakeTimers();
  vi.stubGlobal("window", { location: { href: "http://127.0.0.1/" } });
  vi.stubGlobal("navigator", {
    locks: { request: (_name, _options, hold) => hold() },
    storage: { getDirectory: async () => ({ getDirectoryHandle }) },
  });
  vi.stubGlobal(
    "Worker",
    class {
      set onmessage(hear) {
        hear({ data: true });
      }
      terminate() {}
    },
  );

  await claimDatabase();
  await claimDatabase();
  await vi.advanceTimersByTimeAsync(5 * 60_000);
  expect(getDirectoryHandle).toHaveBeenCalledTimes(5);
});
