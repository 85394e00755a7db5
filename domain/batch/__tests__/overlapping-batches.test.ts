import fc from "fast-check";
import { expect, it } from "vitest";
import { countResults } from "@/domain/batch/batch";
import { planBatch } from "@/domain/batch/plan";
import { decodeGunFrame } from "@/infrastructure/profile/codec";
import { createVirtualShop } from "@/test-support/virtual-shop";

const GUNS = ["A", "B", "C"];
const DESKS = ["one", "two", "three"];

const gun = fc.constantFrom(...GUNS);
const sender = fc.constantFrom(...DESKS);
const fields = fc.subarray(["kV", "mA"], { minLength: 1 });
const step = (name, rest) => fc.record({ do: fc.constant(name), ...rest });

const steps = fc.array(
  fc.oneof(
    {
      weight: 4,
      arbitrary: step("batch", { sender, fields, to: fc.subarray(GUNS, { minLength: 1 }) }),
    },
    { weight: 3, arbitrary: step("retry", { sender }) },
    { weight: 4, arbitrary: step("wait", { ms: fc.constantFrom(0, 60, 1990, 2000, 4100, 9000) }) },
    {
      weight: 3,
      arbitrary: step("behave", {
        gun,
        echo: fc.constantFrom("always", "second", "never", "lost", "refuse"),
        echoMs: fc.constantFrom(0, 120, 1999, 2500, 4500),
      }),
    },
    step("alone", { gun, fields }),
    step("drop", { gun }),
    step("power", { gun, powered: fc.boolean() }),
  ),
  { minLength: 10, maxLength: 50, size: "max" },
);

/** Notes each accepting echo as it leaves a gun, with the command that it answers. */
function tapEchoes(simulated) {
  const echoed = [];
  const { connectTo } = simulated;
  simulated.connectTo = (central) =>
    connectTo(
      central && {
        ...central,
        notify(bytes) {
          const { echo } = decodeGunFrame(bytes);
          const command = simulated.commands().find((one) => one.sequence === echo?.sequence);
          if (echo?.accepted) echoed.push(command.change);
          central.notify(bytes);
        },
      },
    );
  simulated.dropLink();
  return echoed;
}

it("keeps order, needs an echo for Applied, and gives each gun one result", async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(steps, async (story) => {
      const { workspace, booth, clock, services } = await createVirtualShop({
        guns: GUNS,
        echoMs: 120,
      });
      const { batches, fleet } = workspace;
      const echoes = Object.fromEntries(GUNS.map((id) => [id, tapEchoes(booth.gun(id))]));
      await clock.play(5000);

      // Each new command asks for higher values than any before it, so an older one is a lower one.
      let issued = 0;
      const nextValues = (names) => {
        issued += 1;
        const values = { kV: issued, mA: issued / 1000 };
        return Object.fromEntries(names.map((name) => [name, values[name]]));
      };
      const asked = {};
      const shown = DESKS.map(() => []);
      for (const [index, id] of DESKS.entries()) {
        batches.of(id).watch((batch) => {
          const echoCounts = Object.fromEntries(GUNS.map((one) => [one, echoes[one].length]));
          shown[index].push({ batch, echoCounts, to: asked[id] });
        });
      }

      for (const one of story) {
        if (one.do === "batch") {
          asked[one.sender] = one.to;
          const action = { kind: "set", values: nextValues(one.fields) };
          batches.of(one.sender).send(planBatch(action, one.to.map(fleet.gun)));
        }
        if (one.do === "retry") batches.of(one.sender).retryFailed();
        if (one.do === "alone") void fleet.gun(one.gun).send(nextValues(one.fields));
        if (one.do === "behave") booth.gun(one.gun).set({ echo: one.echo, echoMs: one.echoMs });
        if (one.do === "power") booth.gun(one.gun).set({ powered: one.powered });
        if (one.do === "drop") booth.gun(one.gun).dropLink();
        if (one.do === "wait") await clock.play(one.ms);
      }
      await clock.play(10_000);
      await services.close();

      for (const simulated of booth.guns()) {
        for (const field of ["kV", "mA"]) {
          const sent = simulated.commands().flatMap(({ change }) => change[field] ?? []);
          expect(sent).toEqual([...sent].sort((a, b) => a - b));
        }
      }
      for (const history of shown) {
        for (const [index, { batch, echoCounts, to }] of history.entries()) {
          expect(batch.results.map((result) => result.serial)).toEqual(to);
          const earlier = history[index - 1]?.batch;
          for (const [place, { serial, outcome, change }] of batch.results.entries()) {
            const was = earlier?.action === batch.action ? earlier.results[place].outcome : null;
            // An answer is never changed. Only a failure is taken back, by Retry.
            if (was && was !== outcome) expect([was.status, outcome]).toEqual(["notApplied", null]);
            if (!outcome || was) continue;
            seen.add(outcome.reason ?? outcome.status);
            if (outcome.status !== "applied") continue;
            const echoedByThen = echoes[serial].slice(0, echoCounts[serial]);
            expect(echoedByThen).toContainEqual(expect.objectContaining(change));
          }
        }
        const last = history[history.length - 1];
        if (last) expect(countResults(last.batch).waiting).toBe(0);
      }
    }),
    { numRuns: 200 },
  );
  expect([...seen].sort()).toEqual([
    "applied",
    "noEcho",
    "notConnected",
    "refusedByGun",
    "replaced",
  ]);
});
