import { expect, it } from "vitest";
import { planBatch } from "@/domain/batch/plan";
import { renderApp } from "@/test-support/app/render-app";

const guns = (...names) => names.map((name) => ({ name, trigger: "on" }));

async function clogged(name, options, fault = { clogged: true }) {
  const app = await renderApp({ holdClock: true, ...options });
  await app.rig.play(15_000);
  app.gun(name).set(fault);
  await app.rig.play(11_000);
  return app;
}

it("warns of a lone gun on every tab and in Live Control, until it is clear again", async () => {
  const app = await clogged("R2", { guns: guns("R2") });
  for (const tab of ["Groups", "Analysis", "History", "Settings", "Devices"]) {
    await app.tab(tab);
    await app.find("button", "R2 low flow: show");
  }
  await app.press(/^R2(?! low)/);
  await app.find("button", "Start session");
  await app.press("R2 low flow: show");
  await app.see(/Check the hopper/);
  app.gun("R2").set({ clogged: false });
  await app.rig.play(1000);
  await app.miss(/low flow/);
});

it("takes a flow as usual on request", async () => {
  const app = await clogged("R2", { guns: guns("R2") });
  await app.press("R2 low flow: show");
  await app.press("Take as usual for R2");
  await app.rig.play(30_000);
  await app.miss(/low flow/);
});

it("says why no powder at all cannot be taken as usual", async () => {
  const steady = { kV: 60, mA: 0.05, powderGs: 0, airM3h: 4, powerW: 30 };
  const app = await clogged("R2", { guns: guns("R2") }, { steady });
  await app.press("R2 low flow: show");
  await app.press("Take as usual for R2");
  await app.see("R2 gives no powder, which is never usual");
});

it("names the gun in the group list, and on the board ahead of good news", async () => {
  const recipes = [{ name: "Matte black" }];
  const app = await clogged("R2", { guns: guns("R1", "R2"), groups: [{ name: "Line" }], recipes });
  const { batches, groups, fleet } = app.rig.workspace();
  const [{ id, serials }] = groups.get();
  batches.of(id).send(planBatch({ kind: "set", values: { kV: 55 } }, serials.map(fleet.gun)));
  await app.rig.play(1000);
  await app.tab("Groups");
  await app.press(/^Line.*R2 low flow/);
  await app.find("button", "R2 low flow: select");
  expect(app.text("board-status")).toMatch(/^\W*R2 low flow.*2 of 2/);
  // The board says it already, and needs the height.
  expect(app.text("flow-warning")).toBe("");
});

it("gives a screen reader the whole of a name that it shortens", async () => {
  const name = "Gun 11 automatic reciprocator";
  const app = await clogged(name, { guns: guns(name), groups: [{ name: "Line" }] });
  await app.find("button", `${name} low flow: show`);
  await app.tab("Groups");
  await app.press(/^Line/);
  await app.find("button", `${name} low flow: select`);
});
