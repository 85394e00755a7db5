import { expect, it, vi } from "vitest";
import { startBoot } from "@/composition/boot";
import { UnusableDatabase } from "@/domain/ports/storage-errors";
import { DatabaseInUse } from "@/infrastructure/sqlite/connection/database-in-use";

it.each([
  ["damaged", new UnusableDatabase("damaged", "file is not a database")],
  ["newer", new UnusableDatabase("newer", "format 9")],
  ["otherTab", new DatabaseInUse()],
  ["unknown", new Error("disk I/O error")],
])("names a failed start as %s", async (cause, error) => {
  const boot = startBoot(() => Promise.reject(error));
  await expect.poll(boot.state.get).toEqual({ status: "failed", cause, detail: error.message });
});

it("opens again after a failure, and never while it is opening or open", async () => {
  const open = vi.fn().mockRejectedValueOnce(new DatabaseInUse()).mockResolvedValue("app");
  const boot = startBoot(open);
  await expect.poll(() => boot.state.get().status).toBe("failed");

  boot.retry();
  boot.retry();
  await expect.poll(boot.state.get).toEqual({ status: "ready", app: "app" });
  boot.retry();

  expect(open).toHaveBeenCalledTimes(2);
});
