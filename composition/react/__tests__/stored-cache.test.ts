import { QueryObserver } from "@tanstack/react-query";
import { expect, it, vi } from "vitest";
import { createStoredCache } from "@/composition/react/stored-cache";
import { createEmitter, createSignal } from "@/core/signal";

function openCache() {
  const stored = createEmitter();
  const workspace = createSignal({ key: "first", onStored: stored.on });
  const cache = createStoredCache({ workspace });
  function observe(name, queryFn, followSamples = false) {
    const options = { queryKey: ["first", name], queryFn, meta: { followSamples } };
    const observer = new QueryObserver(cache, options);
    observer.subscribe(() => {});
    return () => observer.getCurrentResult().data;
  }
  return { cache, workspace, observe, store: stored.emit };
}

function counter() {
  let reads = 0;
  return vi.fn(async () => ++reads);
}

it("reads again after stored samples only where asked to, and not for each flush", async () => {
  const { observe, store } = openCache();
  const [plainRead, followingRead] = [counter(), counter()];
  observe("plain", plainRead);
  await expect.poll(observe("following", followingRead, true)).toBe(1);

  for (let flushes = 0; flushes < 5; flushes += 1) {
    store("samples");
    await new Promise(setImmediate);
  }

  expect(plainRead).toHaveBeenCalledTimes(1);
  expect(followingRead).toHaveBeenCalledTimes(2);
});

it("drops a first read that a change of runs overtook", async () => {
  const { observe, store } = openCache();
  const data = observe("runs", counter());
  store("runs");
  await expect.poll(data).toBe(2);
});

it("forgets a workspace's reads when another takes its place", async () => {
  const { cache, workspace, observe } = openCache();
  await expect.poll(observe("runs", counter())).toBe(1);

  workspace.set({ key: "second", onStored: createEmitter().on });

  expect(cache.getQueryCache().getAll()).toEqual([]);
});
