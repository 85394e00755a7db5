import { describe, expect, it } from "vitest";
import { createBatchBooth, nudgeKV, RECOAT, setTo } from "@/test-support/batch-booth";

describe("Restore previous", () => {
  it("also takes back a change that landed after Not applied", async () => {
    const { booth, send, sender, clock, held, answers, restorable } = await createBatchBooth();
    booth.gun("A").set({ echo: "lost" });
    await send({ kind: "recipe", recipe: RECOAT });
    expect([answers(), held()]).toEqual([
      ["noEcho", "applied"],
      [90, 90],
    ]);
    sender.restorePrevious();
    await clock.play(5000);
    expect([held(), held("mA")]).toEqual([
      [60, 72],
      [0.06, 0.06],
    ]);
    expect(restorable()).toBe(false);
  });

  it("puts back only its own fields, and leaves a gun that was changed since", async () => {
    const { booth, send, sender, clock, held, answers } = await createBatchBooth();
    await send(nudgeKV(5));
    booth.gun("A").changeAtGun({ powderFlowPct: 20 });
    booth.gun("B").changeAtGun({ kV: 33 });
    sender.restorePrevious();
    await clock.play(500);
    expect([held(), held("powderFlowPct")]).toEqual([
      [60, 33],
      [20, 45],
    ]);
    expect(answers()).toEqual(["applied", "changedSince"]);
  });

  it("is not retried on a gun that was turned by hand after it failed", async () => {
    const { booth, send, sender, clock, held } = await createBatchBooth();
    await send(setTo({ kV: 80 }));
    for (const gun of booth.guns()) gun.set({ echo: "never" });
    sender.restorePrevious();
    await clock.play(5000);
    for (const gun of booth.guns()) gun.set({ echo: "always" });
    booth.gun("A").changeAtGun({ kV: 33 });
    sender.retryFailed();
    await clock.play(500);
    expect(held()).toEqual([33, 72]);
  });

  it("is retried on a gun that comes back with the change that it took unheard", async () => {
    const { booth, send, sender, clock, held } = await createBatchBooth();
    booth.gun("A").set({ echo: "lost" });
    await send(setTo({ kV: 80 }), 500);
    booth.gun("A").set({ powered: false, echo: "always" });
    await clock.play(0);
    sender.restorePrevious();
    await clock.play(500);
    booth.gun("A").set({ powered: true });
    await clock.play(60_000);
    sender.retryFailed();
    await clock.play(500);
    expect(held()).toEqual([60, 72]);
  });

  it("outlasts batches that change nothing, and no other", async () => {
    const { send, sender, clock, held } = await createBatchBooth();
    await send(setTo({ kV: 80 }));
    await send(setTo({ kV: 80 }));
    await send(setTo({ powderFlowPct: 45 }));
    sender.restorePrevious();
    await clock.play(500);
    expect(held()).toEqual([60, 72]);

    await send(setTo({ mA: 0.02 }));
    await send(setTo({ kV: 72 }));
    sender.restorePrevious();
    await clock.play(500);
    expect([held(), held("mA")]).toEqual([
      [60, 72],
      [0.02, 0.02],
    ]);
  });

  it("is not offered when no gun can have changed", async () => {
    const { booth, send, restorable } = await createBatchBooth();
    booth.gun("A").set({ powered: false });
    booth.gun("B").set({ echo: "refuse" });
    await send(nudgeKV(5));
    expect(restorable()).toBe(false);
  });

  it("takes over from a command still in flight", async () => {
    const { booth, send, sender, clock, held, answers } = await createBatchBooth();
    booth.gun("A").set({ echoMs: 1500 });
    await send(nudgeKV(5), 500);
    sender.restorePrevious();
    await clock.play(5000);
    expect([held(), answers()]).toEqual([
      [60, 72],
      ["applied", "applied"],
    ]);
  });
});
