import { describe, expect, it } from "vitest";
import { periodAt } from "@/domain/analysis/periods";
import { runUsage } from "@/domain/runs/figures";
import { createSteadyShop, STEADY } from "@/test-support/steady-shop";

/** Records one run of these stretches of [seconds, g/s]. */
async function recorded(stretches = [[200, 2]], guns = ["A", "B"]) {
  const shop = await createSteadyShop(guns);
  async function spray(seconds, powderGs) {
    for (const gun of shop.booth.guns()) gun.set({ steady: { ...STEADY, powderGs } });
    await shop.seconds(seconds);
  }
  await shop.workspace.prices.update({ powderPerKg: 10 });
  const runId = shop.record({ job: "Gates" });
  for (const stretch of stretches) await spray(...stretch);
  await shop.workspace.recorder.stop(runId);
  const run = await shop.workspace.runs.get(runId);
  const stretchesNow = async () => {
    await shop.workspace.recorder.flush();
    return shop.workspace.unassigned.stretches(periodAt("day", shop.clock.now()));
  };
  return { shop, run, spray, stretchesNow, ...shop.workspace };
}

const kgOf = (run) => runUsage(run).powderKg;

it("proposes a split in each pause, previews the racks, and gives the weigh-in to one", async () => {
  const morning = [
    [100, 2],
    [60, 0],
    [50, 2],
    [10, 0],
    [50, 2],
    [40, 0],
    [100, 3],
    [5, 0],
  ];
  const { run, mender, runs, prices } = await recorded(morning);
  await runs.edit(run.id, { weighIn: { ...run.weighIn, depositedKg: 0.3, areaM2: 2 } });
  await prices.update({ powderPerKg: 99 });
  const pauses = await mender.pauses(run.id);
  expect(pauses.map(({ splitAt }) => splitAt - run.startedAt)).toEqual([131_000, 291_000]);

  const cuts = [{ at: pauses[0].splitAt }, { at: pauses[1].splitAt, job: "Frames" }];
  const { after, apply } = await mender.split(run.id, cuts, 1);
  expect(after.map(kgOf)).toEqual([0.4, 0.4, 0.6]);
  expect(after).toMatchObject([
    { id: run.id, job: { name: "Gates" }, mended: true, weighIn: { depositedKg: null, areaM2: 2 } },
    { job: { name: "Gates" }, prices: { powderPerKg: 10 }, weighIn: { depositedKg: 0.3 } },
    { job: { name: "Frames" }, weighIn: { depositedKg: null, areaM2: null } },
  ]);
  expect(await runs.get(after[1].id)).toBeNull();
  await Promise.all([apply(), apply()]);
  expect(await runs.get(after[1].id)).toEqual({ ...after[1], rack: 2 });
  expect((await mender.offers(after[1].id)).later.id).toBe(after[2].id);
  await expect(mender.join(after[0].id, after[2].id)).rejects.toThrow("takenMeanwhile");
});

it("leaves a break out of the rack after it, and offers to cut it off the one before", async () => {
  const { run, mender } = await recorded([
    [100, 2],
    [1200, 0],
    [100, 2],
  ]);
  const [{ splitAt }] = await mender.pauses(run.id);
  const { after, apply } = await mender.split(run.id, [{ at: splitAt }]);
  expect(runUsage(after[1])).toMatchObject({ spanMs: 100_000, powderKg: 0.396, missingMs: 0 });
  await apply();
  expect((await mender.offers(run.id)).idleSince).toBe(run.startedAt + 101_000);
});

it("offers Continue after a Stop, until the guns are in another run", async () => {
  const { shop, run, mender, recorder, runs, spray } = await recorded();
  await spray(50, 2);
  expect(await mender.offers(run.id)).toMatchObject({ canContinue: true, canSayEnded: false });
  await recorder.reopen(run.id);
  expect(shop.states()).toEqual(["recording", "recording"]);
  await spray(51, 2);
  await recorder.stop(run.id);
  expect(runUsage(await runs.get(run.id))).toMatchObject({ powderKg: 1.2, missingMs: 0 });

  shop.record({ serials: ["B"] });
  expect((await mender.offers(run.id)).canContinue).toBe(false);
  await expect(recorder.reopen(run.id)).rejects.toThrow("takenMeanwhile");
});

it("offers to cut off a long idle tail, which loses no powder", async () => {
  const { run, mender, stretchesNow } = await recorded([
    [400, 2],
    [900, 0],
  ]);
  const { idleSince } = await mender.offers(run.id);
  const { after, apply } = await mender.endAt(run.id, idleSince);
  expect(runUsage(after[0])).toMatchObject({ spanMs: 401_000, powderKg: kgOf(run), missingMs: 0 });
  await apply();
  expect(await stretchesNow()).toEqual([]);
  expect((await mender.offers(run.id)).idleSince).toBeNull();
});

it("joins a stretch to its neighbour, or discards it, and undoes either", async () => {
  const { run, mender, spray, stretchesNow } = await recorded(
    [
      [200, 2],
      [1, 0],
    ],
    ["A"],
  );
  await spray(60, 0);
  await spray(100, 2);
  await spray(1, 0);
  const [stretch] = await stretchesNow();
  expect(await mender.offersFor(stretch)).toMatchObject({
    earlier: { id: run.id },
    later: null,
  });
  const extended = await mender.extend(run.id, stretch);
  expect(extended.after.map(kgOf)).toEqual([0.6]);
  for (const mend of [extended, await mender.discard([stretch])]) {
    const undo = await mend.apply();
    expect(await stretchesNow()).toEqual([]);
    await undo.apply();
    expect(await stretchesNow()).toEqual([stretch]);
  }
});

it("keeps a later run's weight in a join, if the earlier has none", async () => {
  const { shop, run, mender, recorder, runs, spray } = await recorded();
  const laterId = shop.record({ job: "Other" });
  await spray(51, 2);
  await recorder.stop(laterId);
  await runs.edit(laterId, { weighIn: { ...run.weighIn, depositedKg: 0.5 }, note: "Runs" });
  const [joined] = (await mender.join(laterId, run.id)).after;
  expect(joined).toMatchObject({
    job: { name: "Gates" },
    note: "Runs",
    weighIn: { depositedKg: 0.5 },
  });
});

describe("a mend is refused", () => {
  it("when its run was edited, or its readings claimed, after the preview", async () => {
    const { run, mender, runs, spray, stretchesNow } = await recorded();
    const split = await mender.split(run.id, [{ at: run.startedAt + 50_000 }]);
    await runs.edit(run.id, { note: "Typed meanwhile" });
    await expect(split.apply()).rejects.toThrow("changedMeanwhile");
    await spray(30, 2);
    const [stretch] = await stretchesNow();
    const [one, other] = [await mender.claim(stretch), await mender.claim(stretch)];
    await one.apply();
    await expect(other.apply()).rejects.toThrow("changedMeanwhile");
  });

  it("outside its run, and where samples are gone", async () => {
    const { shop, run, mender } = await recorded([[700, 2]]);
    await expect(mender.split(run.id, [{ at: run.endedAt }])).rejects.toThrow("nothingToMend");
    await expect(mender.sprayingHadEnded(run.id)).rejects.toThrow("nothingToMend");
    shop.sql.connection.exec("DELETE FROM block WHERE rowid = 3");
    await expect(mender.split(run.id, [{ at: run.startedAt + 9 }])).rejects.toThrow("samplesGone");
  });

  it.each([1, 3])("for unassigned spraying that has lost %i of its 3 blocks", async (blocks) => {
    const { shop, run, mender, spray, stretchesNow } = await recorded([[300, 0]], ["A"]);
    await spray(700, 2);
    const [stretch] = await stretchesNow();
    shop.sql.connection.exec(`DELETE FROM block WHERE rowid BETWEEN 2 AND ${1 + blocks}`);
    await expect(mender.claim(stretch)).rejects.toThrow("samplesGone");
    await expect(mender.extend(run.id, stretch)).rejects.toThrow("samplesGone");
    await (await mender.discard([stretch])).apply();
    expect(await stretchesNow()).toEqual([]);
  });

  it("for readings that an interrupted run is still to take in", async () => {
    const { shop, mender, spray, stretchesNow } = await recorded([[10, 0]], ["A"]);
    shop.record();
    await spray(10, 0);
    shop.booth.gun("A").set({ silent: true });
    await spray(40, 2);
    shop.booth.gun("A").set({ silent: false });
    await spray(40, 2);
    const [stretch] = await stretchesNow();
    await expect(mender.claim(stretch)).rejects.toThrow("nothingToMend");
    await expect((await mender.discard([stretch])).apply()).rejects.toThrow("openSession");
  });
});

it.each(["a kill", "a full disk"])(
  "leaves all as before or as after, at %s in any statement",
  async (harm) => {
    const { shop, run } = await recorded();
    for (const gun of shop.booth.guns()) gun.set({ silent: true });
    const { connection, run: runSql } = shop.sql;
    const stored = () =>
      ["run", "session", "quarterUsage", "heldPowder"].map((table) =>
        connection.prepare(`SELECT * FROM ${table}`).all(),
      );
    const before = stored();
    let statements = 0;
    for (let done = false; !done; statements += 1) {
      const { apply } = await shop.workspace.mender.endAt(run.id, run.startedAt + 50_000);
      let left = statements;
      shop.sql.run = (...call) => {
        if (left-- > 0) return runSql(...call);
        return harm === "a kill"
          ? new Promise(() => {})
          : Promise.reject(new Error("disk is full"));
      };
      apply().then(
        () => (done = true),
        () => {},
      );
      await shop.clock.play(0);
      shop.sql.run = runSql;
      await shop.restart();
      if (!done) expect(stored()).toEqual(before);
    }
    expect(statements).toBeGreaterThan(4);
    expect(kgOf(await shop.workspace.runs.get(run.id))).toBe(0.196);
    expect(stored()[3]).toHaveLength(2);
    shop.expectSumsAgree();
  },
);

it("stores the readings of a live run while a long one is being split", async () => {
  const { shop, run, mender, runs } = await recorded([[6000, 2]], ["A"]);
  const liveId = shop.record();
  const { rows } = shop.sql;
  // Every read takes a second, in which the gun reports.
  shop.sql.rows = (...call) =>
    new Promise((resolve) => shop.clock.after(1000, () => resolve(rows(...call))));
  let mend = null;
  mender.split(run.id, [{ at: run.startedAt + 3_000_000 }]).then((preview) => (mend = preview));
  const behind = [];
  const stored = shop.sql.connection.prepare("SELECT lastSampleAt FROM session WHERE runId = ?");
  while (!mend) {
    await shop.seconds(1);
    behind.push(shop.clock.now() - (stored.pluck().get(liveId) ?? run.endedAt));
  }
  shop.sql.rows = rows;
  expect(behind.length).toBeGreaterThan(7);
  expect(Math.max(...behind)).toBeLessThanOrEqual(5000);
  await mend.apply();
  expect((await runs.get(liveId)).sessions[0].state).toBe("recording");
});
