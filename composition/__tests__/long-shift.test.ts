import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { expect, it } from "vitest";
import { createRandom } from "@/core/random";
import { planBatch } from "@/domain/batch/plan";
import { createSteadyShop } from "@/test-support/steady-shop";

const HOUR_S = 3600;
const GUNS = Array.from({ length: 16 }, (_, index) => `G${index}`);
const EVERY_SAMPLE = { fromMs: null, toMs: null, serials: null, content: "samples" };

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc");

function heapMb() {
  collectGarbage();
  return process.memoryUsage().heapUsed / 1e6;
}

/** The rules of recording, written again in their plainest form. Sums are in the readings' own units. */
function createLedger() {
  let book = { sums: { powderG: 0, airM3: 0, joules: 0, samples: 0 }, last: {} };
  let stored = book;
  return {
    sums: () => book.sums,
    reading(id, second, measures) {
      const last = book.last[id];
      const seconds = last ? Math.min(5, second - last.second) : 0;
      book.sums.powderG += (last?.powderGs ?? 0) * seconds;
      book.sums.airM3 += ((last?.airM3h ?? 0) * seconds) / HOUR_S;
      book.sums.joules += (last?.powerW ?? 0) * seconds;
      book.sums.samples += 1;
      book.last[id] = { second, ...measures };
    },
    nextRack(second) {
      for (const id of GUNS) {
        if (second - book.last[id]?.second < 5) book.sums.samples += 1;
        else book.last[id] = null;
      }
    },
    noteStored() {
      stored = { sums: { ...book.sums }, last: { ...book.last } };
    },
    restart() {
      book = stored;
    },
  };
}

it("records a troubled 8-hour shift of 16 guns whole, in flat memory", async () => {
  let exportedRows = 0;
  const countRows = (text) => {
    exportedRows += text.split("\n").length - 1;
  };
  const files = { create: () => ({ append: countRows, share() {}, discard() {} }), removeAll() {} };
  const shop = await createSteadyShop(GUNS, { autoReport: false, files });
  const random = createRandom(8, "shift");
  const ledger = createLedger();
  const silentUntil = new Map();
  const heap = [];
  let exporting = null;
  let runId = shop.record();
  shop.workspace.onStored(ledger.noteStored);

  for (let second = 1; second <= 8 * HOUR_S; second += 1) {
    await shop.seconds(1);
    const { recorder, batches, fleet, exports } = shop.workspace;
    const someGun = GUNS[random.integer(0, 15)];
    if (second % 97 === 0) silentUntil.set(someGun, second + random.integer(2, 60));
    if (second % 131 === 0) shop.booth.gun(someGun).dropLink();
    await shop.clock.play(0);
    for (const id of GUNS.filter((one) => second >= (silentUntil.get(one) ?? 0))) {
      const powderGs = random.integer(0, 400) / 100;
      const measures = { kV: 70, mA: 0.06, powderGs, airM3h: 2 + powderGs, powerW: 35.5 };
      shop.booth.gun(id).report(measures);
      ledger.reading(id, second, measures);
    }

    if (second % 300 === 0) {
      const action = { kind: "set", values: { kV: random.integer(40, 90) } };
      batches.of("booth").send(planBatch(action, GUNS.map(fleet.gun)));
    }
    if (second % 610 === 0) {
      runId = recorder.nextRack(runId).runId;
      ledger.nextRack(second);
    }
    if (second % 113 === 0) recorder.resume(runId);
    // All in the first hours, since a restart would also clear a leak.
    if (second % 1501 === 0 && second < 2 * HOUR_S) {
      await shop.restart();
      ledger.restart();
      shop.workspace.onStored(ledger.noteStored);
    }
    if (second === 4 * HOUR_S) {
      exporting = exports.share({ ...EVERY_SAMPLE, format: "csv", dialect: "comma" });
    }
    if (second === 3 * HOUR_S) heap.push(heapMb());
  }
  const exported = await exporting;
  heap.push(heapMb());
  await shop.workspace.recorder.stop(runId);

  const totals = `SELECT sum(powder) / 1e5 AS powderG, sum(air) / 3.6e8 AS airM3,
    sum(energy) / 1e4 AS joules, sum(samples) AS samples FROM session`;
  const kept = shop.sql.connection.prepare(totals).get();
  expect(kept.samples).toBe(ledger.sums().samples);
  expect(kept.samples).toBeGreaterThan(16 * 7 * HOUR_S);
  for (const key of ["powderG", "airM3", "joules"]) {
    expect(kept[key] / ledger.sums()[key]).toBeCloseTo(1, 9);
  }
  shop.expectSumsAgree();
  expect(exported).toMatchObject({ status: "shared", rows: exportedRows - 1 });
  expect(exported.rows).toBeGreaterThan(16 * 3.5 * HOUR_S);
  // Five hours of samples would take some 20 MB.
  expect(heap[1] - heap[0]).toBeLessThan(3);
}, 300_000);
